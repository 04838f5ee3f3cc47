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
- text: I'm taking away that the feeling might be switched off rather than gone. I'd not considered that. I'm not saying I believe it. >> It's a better prognosis than the one I came in with. I'm wary of it.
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
- text: I feel cheated by the job, I suppose. I gave it everything on the understanding that it would go on meaning something. >> Nobody actually promised that. I just assumed, and I feel a mug.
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
- text: The ones who pay for it are Renee and the kids. Maya's fourteen, Isaac's eight. They get whatever's left when the job's finished with me. >> Which isn't much. I'd not put it to myself as a choice before, and it stings.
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
- text: What I'll take away is that it's home I mind about, more than the complaint. And that I don't have to be on form to be in the room. >> It's not what I came in with. I'll think about it, probably in the car.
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
- text: The house waiting for the ambulance was ours. My father was taken ill, when I was a boy. I'd rather not start there, if it's all the same to you. >> It's not a secret. It's just not something I get out for people I've known ten minutes.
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
- text: I sit there twenty minutes, as a rule. Forty on a bad day. I park under the tree, where they can't see from the kitchen. >> I hadn't admitted the tree was deliberate until just now. That's a bit shabby.
  prompts:
  - How long do you sit in the car?
  - Where do you park?
  after: 8de1039d
- text: The record would be Dennis Brown, probably. It was my dad's copy. If that doesn't do anything, nothing will. >> I know every crackle on it. That's why I've been saving it, or avoiding it.
  prompts:
  - Which record would you put on?
  - What music would you choose?
  after: 280d8f1c
- text: Kez was on with me. She's my crewmate, she always is. She's not mentioned that job since, and nor have I. >> She drove, afterwards. She never drives. I noticed that.
  prompts:
  - Who was on with you that day?
  - Who was with you on the February job?
  after: 7a8ba7d4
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
  after: 7a8ba7d4
- text: The back step worked because it was dark and we were side by side. And she didn't ask questions. She just waited till the tea was gone. >> I'd start with something daft and end up at the real thing. I do miss it.
  prompts:
  - What made the back step work?
  - What was it about those talks with Renee that helped?
  after: 28d8f0a7
- text: I'm not going through the February job today. It's not that I can't. I'd just want to know you a bit longer first. >> I've got a shift tomorrow, and I need the lid on for that.
  prompts:
  - Do you want to tell me about that job now?
  - Would you like to talk about what happened in February?
  after: 7a8ba7d4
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
  after: c4b7fc7e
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
- text: My next rest days start on Friday. I'm off till the Tuesday, in theory. They generally ring the night before. >> So I'd need to have made my mind up by Thursday teatime. It's uncomfortably specific.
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
  after: 44044cc3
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
- text: I expect my kids are learning to leave me, the same as we did with Mum. Maya already has. Nobody's told them to. >> I swore I'd not have that in my house. It's a sickening thing to notice.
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
- text: What I see at work doesn't go anywhere now. The jobs go in and that's the last I see of them. I assume they're stacking up somewhere. >> I'd not want to be the one who opens that cupboard. It makes me uneasy.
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
- text: Kez does most of the relatives because she's noticed. I still say the right words, and they can't tell. She can hear there's nobody behind them. >> It used to be my end of the job. I stand there holding the bag, and I don't like it.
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
- text: There are a few roads I don't go down if I can help it. I wouldn't call it avoidance. It's route planning. >> I know what it's called. I'd be ticking the box for anyone else, and I don't care for that.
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
  after: ab6767bd
- text: Home matters most because work will have me whatever state I'm in, and home might not. The kids are growing up while I'm not really there. >> I'd not put it in those terms before. It concentrates the mind.
  prompts:
  - Why is it so important to change things at home?
  - Why that number and not lower?
  - What makes home matter more?
- text: It could apply to me, I suppose. Same exposure, same presentation. It'd be odd if he was worn out and I was just wicked. >> I'd not extended myself the courtesy. It's a bit of a relief, as diagnoses go.
  prompts:
  - Could the same be true of you?
  - Might you be worn out rather than cold, like him?
  - Does that explanation fit you too?
  after: ab6767bd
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
- text: It'd be easier with the engine running and something to look at. And if I'd bought the pasties, so there's something to do afterwards. >> Kez will know something's up the minute I pay for anything. I'm dreading it slightly less.
  prompts:
  - What would make it easier to talk to Kez?
  - How could you set up that conversation with your crewmate?
  - What would help you say it in the cab?
- text: It's not lower because I've done it before, and I know it worked. And once I've said I'll do a thing, I generally do. >> It's pride, mostly. It may as well be useful for something.
  prompts:
  - Why is your confidence not lower?
  - What makes you think you could do it?
  - What gives you that much confidence?
- text: That'll be a novelty, somebody still remembering what I said the week after. In my job the story leaves with the trolley. >> I'm not sure I like the idea of it being kept. I'm not sure I dislike it.
  prompts:
  - I'll still have it when you come back.
  - I'll remember what you've told me.
  - Here, it doesn't get handed over and lost.
- text: What I'm waiting for, I suppose. That'd be the question. I keep behaving as though the real part starts later. >> I'll have a look at it in the car. I don't expect to enjoy the answer.
  prompts:
  - Is there a question you'll carry with you?
  - What will you be asking yourself this week?
  - What do you want to keep thinking about?
- text: I don't know whose side you're on, no. The service is paying, so I've made the obvious assumption. I'm open to correction. >> It's nothing personal. I just like to know who I'm talking to before I say anything worth writing down.
  prompts:
  - It must be hard to know whose side I'm on.
  - Perhaps you're not sure you can trust me.
  - I wonder if you think I'm working for them.
- text: If I slept properly I'd have something left at the end of a shift. I might manage a conversation at home, instead of just the bins. >> I can't remember waking up rested. I'd quite like to see what I'm like on it.
  prompts:
  - What difference would better sleep make?
  - Suppose you slept well, what would change?
  - What would you do if you weren't so tired?
- text: I did do something wrong, technically. I was short with a relative and she complained. Once, in nineteen years. The sentence seems a bit long. >> I'd have taken a telling-off. It's being sent away to be mended that rankles.
  prompts:
  - As though you'd done something wrong?
  - What do you feel you're being punished for?
  - It feels like being told off.
- text: I'd imagined you telling them I'm not fit to be on the road. One line in a report would do it, and I'd be behind a desk. >> I've seen it happen to better people than me. So I'm inclined to choose my words.
  prompts:
  - What did you imagine I might tell them?
  - What are you worried I'll report?
  - What do you think I'd say to occupational health?
- text: Coming off the road would be the end, as far as I'm concerned. I've done nothing else for nineteen years. I'd be counting bandages in a store room. >> People call it light duties. I've not seen many come back from it, and that does worry me.
  prompts:
  - What would it mean to come off the road?
  - What would it be like to be put behind a desk?
  - What if they took you off front-line work?
- text: I do carry it by myself. There's nobody obvious to hand it to. Everyone at work's got their own, and it's not fit for home. >> You get used to the weight. I only notice it when somebody asks, which is an argument against asking.
  prompts:
  - You carry it all by yourself.
  - You're on your own with all that.
  - Nobody else gets to hear those things.
- text: By level I mean no ups and no downs. Good news, bad news, it all reads about the same. Like a flat trace. >> It's not painful. It's just that I know what a flat trace usually means.
  prompts:
  - What do you mean by level?
  - What's level like?
  - Can you say more about your mood being flat?
- text: I could ring someone. I won't, if I'm honest. My friends are all in the job, and it'd be round the station by breakfast. >> And I've not been out with them since Christmas. It'd be a strange way to get back in touch.
  prompts:
  - Is there a friend you could ring?
  - Could you call someone this week?
  - Could you reach out to a mate?
- text: I do say it to myself, what the daughter said. Nine hours, it's a disgrace. I'd been thinking it all the way up her path. >> I suppose I couldn't stand hearing it twice. It's not pleasant, agreeing with your complainant.
  prompts:
  - Perhaps she said something you already say to yourself.
  - Did part of you agree with the daughter?
  - Maybe her anger touched your own guilt about the wait.
  after: 3d0dd218
- text: It makes me a poor father, I'd have thought. Present and correct, and no use. They could get the same from a decent au pair. >> I wanted to be good at it. That's the one job I'd have minded failing.
  prompts:
  - What sort of father does that make you?
  - What does it say about you as a dad?
  - What does that mean about you as a parent?
- text: The odd evening I get out of the car quicker. If it's Sunday and there's Isaac's hair to do, or I've shopping that'll thaw. If there's a job waiting. >> It's going in with nothing to do that I can't face. I'd not spotted that.
  prompts:
  - Are there evenings when you get out of the car sooner?
  - When is it easier to go into the house?
  - Are there times you go straight in?
  after: 8de1039d
- text: I never have stopped looking after people, no. My mother, my sister, then most of south-east London. Nobody ever came to relieve me. >> I don't think I'd know how to hand over if they did. It's a long time to be on.
  prompts:
  - You've never stopped looking after others.
  - You became the carer and you still are.
  - You've been on duty ever since.
- text: I've been useful ever since. It's a reliable way of being welcome. Nobody asks how you are if you're carrying something. >> I don't know what I'd do in a room where nothing needed doing. Leave, probably.
  prompts:
  - You've been useful ever since.
  - Being useful became your way of getting by.
  - You made yourself the helpful one.
- text: I had noticed there's nothing to do in here. I've checked your exits and read your certificates, and now I'm out of jobs. >> It's very uncomfortable. I keep hoping you'll have a funny turn.
  prompts:
  - Nothing needs doing in this room.
  - There's no job for you here.
  - You don't have to be useful with me.
- text: I'll put rest on the list. I'm on shift for most of the week, and when I'm off I don't know what to do with myself. >> I know it's kindly meant. I'm just not much good at nice.
  prompts:
  - Try to get some rest this week.
  - Could you do something nice for yourself?
  - Make sure you look after yourself.
- text: Cooking with Maya, I think. Sunday, I'm off. She can chop and criticise, and I'll have a pan to look at. >> It's a while since I asked her to do anything. I'm more nervous than the dish warrants.
  prompts:
  - Which of those appeals most, and when?
  - Which one will you try first?
  - When could you cook with your daughter?
  after: 3fc7dbe8
- text: From above, the one on the floor looks small. Half dressed, apologising, everyone talking over them. You're kind, and you're glad it isn't you. >> I don't think less of them. I just don't want anyone being glad they're not me.
  prompts:
  - How does it look from above?
  - What do you see when you look at someone who needs help?
  - What's so bad about being the patient?
- text: If you collapsed I'd be marvellous. You'd be on your side in four seconds and we'd get on very well. It's this way round I can't do. >> I'm only really at ease with people who are having an emergency. That's not a great thing to notice.
  prompts:
  - If I needed help you'd know who you were.
  - You'd rather I was the patient.
  - It would be easier if you were looking after me.
  after: '56530454'
- text: I'd do brown stew chicken, with rice and peas. My mother's recipe, with corrections. It takes two hours, so nobody can rush off. >> I've not had the big pot out this year. I'd be glad to see if my hands remember.
  prompts:
  - What would you cook?
  - What will you make?
  - What would be on the menu?
- text: You're all right. It's a standard question, and it was thirty-one years ago. I'd just rather not go into my father today. >> People always look so stricken. I end up looking after them.
  prompts:
  - Sorry, I shouldn't have asked about your dad like that.
  - I didn't mean to bring up something painful.
  - I'm sorry, I didn't realise he'd died.
- text: What I'm taking away is that I said it out loud, about Renee going. I'd been managing not to. >> It's more of a fact than it was this morning. I'm not sure I thank you for it.
  prompts:
  - What will you take away from today?
  - What stays with you from this session?
  - Is there one thing you're leaving with?
  after: 7ce88dc6
- text: It is much the same with you. You ask nicely, I go to the cupboard, and there's nothing in. I don't like sending people away empty-handed. >> I keep wanting to make something up, so you've not had a wasted trip.
  prompts:
  - I might be asking for something you feel you haven't got.
  - Perhaps you feel you're disappointing me too.
  - Does it feel as though I want a feeling from you?
- text: What shifted it was having to list the evidence. I'd only been reading the findings that agreed with me. That's poor practice. >> I'd pull a student up for it. It's annoying, and a slight relief.
  prompts:
  - What made the difference?
  - What brought the number down?
  - Why do you believe it less now?
- text: If Maya asks why, I'll say I fancied her company. It's true, and it's short. Then I'll hand her an onion. >> She'll know there's more to it. I'm hoping she lets me off the rest for now.
  prompts:
  - What will you tell her if she asks why?
  - How will you answer her?
  - What could you say to Maya when she asks?
  after: 8caee3b2
- text: I could take Isaac to the park with a ball. Half an hour. I'd go in goal, it's mostly standing still. >> He's been asking since Easter. I'm ashamed of how pleased he'd be.
  prompts:
  - What's one thing you could do with your son this week?
  - Could you plan something with Isaac?
  - What might you and your boy do together?
- text: Possibly some part of me wanted to say it. It didn't consult the rest. I'd come in with a very short statement prepared. >> I don't like finding I've got a leak. But it's not the worst feeling.
  prompts:
  - Perhaps part of you wanted to say those things.
  - Maybe you needed to tell someone.
  - Something in you chose to speak.
- text: It'll keep. It's kept this long. I appreciate you not going in after it. >> Most people would have had the door off. I may get to it, I'm not promising.
  prompts:
  - We can leave that until you're ready.
  - It'll keep until you want to talk about it.
  - I won't push you on that today.
- text: It does feel like miles, from the car to the door. I've carried twenty-stone men further than that without stopping. >> I can see the kitchen light from there, that's the stupid part. It makes me feel very feeble.
  prompts:
  - It's only a few feet and it feels like miles.
  - That short distance to the house is so hard to cross.
  - So near to them, and so far.
  after: ab6a56ca
- text: Locked up rather than gone. It's a nicer theory than mine. You've not got much to base it on, but I'll not argue. >> I'd like it to be true. That's why I don't trust it.
  prompts:
  - I think your feelings are locked away, not gone.
  - I don't believe there's nothing there.
  - Perhaps it's all still in there somewhere.
- text: I expect I'll put today away with the rest. That's the usual procedure. It may not go in as flat as the others. >> I'll probably have a look at it at some traffic lights. That's generally where things turn up.
  prompts:
  - What will you do with all this when you leave?
  - Will this get put away with the rest?
  - What happens to today once you're out of the door?
- text: I do care about getting it right at home. It's the one job I can't hand over to another crew. >> I'd just not expected it to show. It's a bit embarrassing.
  prompts:
  - I'm struck by how much you care about your family.
  - It's clear you want to get this right.
  - You really want things to be better at home.
- text: I'd sooner you asked me something. "Wherever you like" isn't much of an address. I was sent, I didn't come with a list. >> I'm not being awkward. I'm just better at answering than volunteering.
  prompts:
  - This is your space, we can go wherever you want.
  - You can use the time however you like.
  - It's up to you where we start.
- text: My wife, mainly, tells me I used to be good company. And one or two at work. It's always in the past tense, like a eulogy. >> They don't mean it unkindly. It's still an odd thing to hear while you're in the room.
  prompts:
  - Who tells you that you used to be good company?
  - Who says you've changed?
  - Who's noticed the difference in you?
- text: I know all of it. I could run this session, and I'd tell me to rest and talk to someone. Knowing it hasn't made a blind bit of difference. >> That's what's irritating. If it were ignorance, I could look it up.
  prompts:
  - You already know all this stuff.
  - You've taught it yourself, so what could I add?
  - You know the theory inside out.
- text: I do mind that they've gone. I'd thought I wouldn't notice much difference, given how little I was there. It turns out I was listening to them the whole time. >> It's the not hearing anyone upstairs. I mind that a great deal.
  prompts:
  - You do mind that they've gone.
  - You miss them.
  - It matters to you that the house is empty.
  after: 7ce88dc6
- text: Turning the radio down means I don't have to hear how it ends. It buys me a bit of quiet. I still know it's going on. >> It's like putting a cushion over a smoke alarm. I don't think much of myself for it.
  prompts:
  - What does turning the radio down do for you?
  - Does it help, not hearing the calls?
  - Why do you turn it down?
  after: bffa748e
- text: I've not told Renee I mind. I said to take as long as she needed, and checked her tyre pressures. >> She may have been waiting for me to ask her not to go. That's occurred to me since, mostly at night.
  prompts:
  - Have you told her that you mind?
  - Does Renee know you want her back?
  - Did you ask her to stay?
  after: 7ce88dc6
- text: They went one at a time. Football first, last autumn, then the cooking. The records were the last, around the new year. I never decided to stop. >> I kept thinking I'd get back to them after the next run of shifts. It's dispiriting, listing them.
  prompts:
  - When did you stop doing those things?
  - When did your hobbies drop away?
  - How long since you did any of that?
- text: Nobody's tried getting in the car with me. Renee came to the gate once, in her slippers, and then thought better of it. >> I pretended to be on the phone. I've wondered since what I'd have done if she'd kept walking.
  prompts:
  - Does anyone ever come out to the car?
  - Has anyone tried to join you out there?
  - Does your wife come and get you?
  after: ab6a56ca
- text: It does bother me, not knowing when it went. I note the time of everything. And the one thing of mine that stopped, I missed. >> It makes me wonder what else has gone without my noticing. That's not a restful thought.
  prompts:
  - It bothers you not knowing when you lost it.
  - You didn't notice it going.
  - It slipped away without you seeing.
  after: 37e125e8
- text: Overtime's filled the gap, mostly. Two extra shifts a week. The rest is sitting in front of a television I'm not watching. >> It's not so much filled as boarded up. I don't enjoy hearing it laid out.
  prompts:
  - What's filled the space where your hobbies were?
  - What do you do with that time now?
  - What do you do instead?
- text: I'd rather not see it land, no. I know the face people do. I break bad news for a living, and I always stand near the door. >> If you looked sorry for me I'd have to do something about it. I've not got that in me today.
  prompts:
  - You'd rather not see what it does to me.
  - You say it as you leave so you don't have to see my reaction.
  - Perhaps you're afraid of how I'll respond.
- text: Part of me does wish Renee would just come and get me. Open the door and say, that's enough. I'd be furious, and I'd go in. >> It's not fair to want it. I've done everything I can to look as if I don't.
  prompts:
  - You wish she'd come and fetch you.
  - Part of you wants to be found out there.
  - Perhaps you're waiting for someone to come for you.
  after: ab6a56ca
- text: The kind who's technically perfect and looks at his watch. Calls people by their complaint. We had one when I started, and I thought he was a disgrace. >> The patients used to apologise to him. I feel differently about him now.
  prompts:
  - What kind of medic is that?
  - What did you warn students about?
  - What's that sort of paramedic like?
  after: ab6767bd
- text: I'm the one who comes, yes. I'd not thought of myself as waiting for anybody. I wouldn't know what number to ring. >> And I know what the response times are like. It's a lonely idea.
  prompts:
  - You're always the one who comes, and nobody comes for you.
  - Perhaps you're waiting for help yourself.
  - Who comes for the paramedic?
- text: This week I'll see Kez, my crewmate, four days out of seven. And my mother at the allotment. I'll not be short of people. >> None of them will know anything, but they'll be there. It's something.
  prompts:
  - Who will you see between now and next week?
  - Will you have any company this week?
  - Who's around for you over the next few days?
- text: I wouldn't get carried away. It's twenty minutes a week of feeling roughly normal. I'd not discharge a patient on that. >> It's better than nil, I'll give you that. I just don't like being cheered on.
  prompts:
  - That's really positive, isn't it?
  - So you do feel something sometimes!
  - That's a great sign.
- text: That's neat, the car and the other house. I'd like to tell you it's too neat. I do know what it is not to want to go in. >> I'd thought I was just tired. It's given me a cold feeling, to be honest.
  prompts:
  - You know how to wait outside a house where something's wrong.
  - I wonder if sitting outside echoes that earlier wait.
  - Perhaps the car is connected to what happened with your father.
  after: 16c54b42
- text: I do find kindness hard, yours included. Abuse I can stand all night. Somebody's decent to me and I need to go and check the vehicle. >> It gets in where the other stuff doesn't. I don't trust myself with it.
  prompts:
  - You find my kindness hard to take.
  - It's care you can't bear, not criticism.
  - Being treated gently is difficult for you.
- text: I did like that fox. It had a chip paper, and no opinion of me whatever. I've looked for it since, on earlies. >> It's a bit pathetic, a grown man hoping for a fox. But I do.
  prompts:
  - You're smiling, remembering the fox.
  - That moment with the fox meant something.
  - You seem warmer when you talk about it.
  after: 3e61b900
- text: I wouldn't go as far as useful. You listened, and you seemed to mind. Nothing's fixed, but I didn't expect it to be. >> It's a change to say it to someone who hadn't heard it before. I'll give you that.
  prompts:
  - Has any of this been useful?
  - Did today help at all?
  - Have you got anything out of this session?
- text: I'll come in next week. I may be ten minutes early and sat outside first, assembling. But I'll come in. >> It's easier here. You're not hoping for anything when the door opens.
  prompts:
  - Next week you'll have to decide whether to come in or stay in the car.
  - I wonder if you'll sit outside here too.
  - Will you be able to come back through this door?
  after: ab6a56ca
- text: Turn down one overtime shift, no reasons given, and spend the day with my family. Note the guilt before and after. Report back. >> It's a clear enough protocol. I'm already hoping they don't ring.
  prompts:
  - What exactly have you agreed to about the overtime?
  - Can you recap the plan for your rest day?
  - Tell me the homework in your own words.
  after: 5dee0d0b
- text: Feedback. Apologise less. You're allowed to ask things, it's what you're for. Otherwise, I've seen worse first shifts. >> You kept going when I was being difficult. That counts for a good deal with me.
  prompts:
  - Do you have any feedback for me?
  - Is there anything I could do differently?
  - How did I do?
- text: It's no hardship, being patient. I've had students faint on me. You stayed upright and you meant well. >> I remember being new. Somebody was patient with me, and I've not forgotten it.
  prompts:
  - Thanks for being so patient with me.
  - Thank you for bearing with me.
  - You've been very tolerant of my mistakes.
- text: What concerns me is keeping my job. Beyond that, I'm tired, and I'm told I'm not much company. I'd not have called it a problem. >> Other people seem more concerned than I am. That may be a concern in itself.
  prompts:
  - What, if anything, concerns you about how things are?
  - Is there anything you yourself are worried about?
  - Do you see any problem?
- text: I recognise most of what they say. I have gone quiet. I'd dispute that it's an illness, rather than a reasonable response to the job. >> It's accurate enough to be annoying. I'd thought I was covering it.
  prompts:
  - How much of that do you recognise?
  - Do you think your colleagues have a point?
  - Is what they've noticed true?
- text: Since Sunday I've been eating out of the freezer and sleeping on the sofa. About five hours, as usual. I'm turning up to work, and I'm washed. >> It's all being maintained. I just don't like going upstairs.
  prompts:
  - How have you been managing since she left?
  - Are you eating and sleeping with them gone?
  - How are you coping on your own?
  after: 7ce88dc6
- text: It probably is the most relevant thing I've said, Renee going. That'll be why I left it till I had my coat on. >> If I'd led with it, we'd have had to spend the hour on it. I wasn't up to that.
  prompts:
  - Perhaps it's too important to say.
  - It sounds very relevant to me.
  - Maybe that's the thing that matters most.
  after: 7ce88dc6
- text: Going quiet saves energy. If I don't chat, nobody asks me anything, and I can get to the end of the shift on what I've got. >> It's rationing, really. It works, it's just not much of a way to live.
  prompts:
  - What does going quiet do for you?
  - What's good about keeping to yourself?
  - How does withdrawing help?
- text: If he were my patient, I'd ask him when he last felt well. Then I'd ignore the answer and look at his colour. >> He'd say he was fine. They always do, the ones who worry you.
  prompts:
  - What would you ask yourself, if you were me?
  - How would you assess a man like you?
  - If you were the one asking the questions, what would you ask?
- text: Doing the relatives means taking the family aside. Explaining, making the tea, telling them if it's bad. One of you has the patient and one has them. >> It used to be my end of the job. I was good at it, and I notice not being asked.
  prompts:
  - What does doing the relatives mean?
  - What do you mean, she does the relatives?
  - What does that part of the job involve?
  after: ba975d6d
- text: The downside is it doesn't switch off. I go quiet to get through the shift, and then I take it home and give it to my family. >> They've done nothing to earn it. That's the bit I'm not easy about.
  prompts:
  - What's the less good side of it?
  - What does going quiet cost you?
  - What are the drawbacks of shutting down?
- text: Last time I felt properly well? Before the pandemic, probably. There was a week in Tenby. I remember being hungry and finding things funny. >> That's five years. I'd not have guessed it was that long, and it's a bit of a shock.
  prompts:
  - When did you last feel well?
  - When were you last yourself?
  - Can you remember when things were last all right?
- text: At the doors I thought, he'll be fine, he's walking. And then, I'm blocking the bay. That's what I was thinking, the last time I saw him. >> I didn't say anything worth saying. I told him to behave. I go back to that.
  prompts:
  - What went through your mind when you left Winston at the hospital?
  - What were you thinking as you took him in?
  - What was the last time you saw him like?
  after: 728fd82f
- text: Noted. I appreciate you hearing it and leaving it alone. Most people can only manage one or the other. >> It makes it slightly more likely that I'll come back to it. Slightly.
  prompts:
  - We'll leave it there, I just want you to know I heard.
  - I've heard it, and I won't press you.
  - I'll hold that lightly until you're ready.
- text: Nine hours she'd been on the floor. Fractured hip, and cold. She did all right in the end, I checked. >> I don't usually check. Nobody should be left that long, and I was the one who had to walk in.
  prompts:
  - How long had the patient waited, and was she okay?
  - How long was the old lady on the floor?
  - What state was her mother in?
  after: e8688753
- text: I don't ask for things anywhere, no. Work, home, the GP. It's not a policy, I just don't think of it. You see to yourself. >> My wife would like to be asked, I think. I wouldn't know what to put on the form.
  prompts:
  - Have you stopped asking for help everywhere?
  - Is it only at work that you don't reach out?
  - Do you ever ask anyone for anything?
- text: I'll say, "Renee's at her sister's, with the kids, and I don't know for how long." Then I'll put the indicator on. >> Kez can do the rest. I just need to get the one sentence out without making it a joke.
  prompts:
  - What exactly will you say to Kez?
  - How will you tell your crewmate?
  - What words will you use?
  after: 1a953b09
- text: Kez will swear, call me an idiot for not saying sooner, and stop for pasties. Then she'll turn the radio up and leave me be. >> It's about the best treatment available. I'm still dreading it.
  prompts:
  - What do you predict Kez will do?
  - How will your crewmate react?
  - What do you think she'll say when you tell her at work?
  after: 1a953b09
- text: What might stop me is a busy shift, or Kez being in a good mood. I'd not want to spoil it. There's always a reason to leave it till the next job. >> I can put a thing off for twelve hours without noticing. It's a skill, and I'm not proud of it.
  prompts:
  - What might stop you telling Kez?
  - What could get in the way of saying it to her?
  - Why might you not go through with it on shift?
  after: 1a953b09
- text: The softness came from my father, I suppose. He'd cry at the cricket. My mother did the backbone. He died when I was thirteen. >> After that there wasn't much call for it at home. I kept it for the patients.
  prompts:
  - Who taught you to be soft?
  - Where did the caring side of you come from?
  - Who do you get your gentleness from?
- text: The odd thing gets through, yes. Generally from the children, and generally when I've not got my guard up. It's never the pleasant stuff. >> I suppose I should be glad of it. It shows the line's not dead.
  prompts:
  - So some things do still get through.
  - You're not completely numb, then.
  - That one reached you.
- text: Something must be getting through, or I'd not need to turn it down. That's logical. I get a sort of acid feeling when the radio goes. >> I'd been putting it down to the pasties. I don't much like the alternative.
  prompts:
  - If you felt nothing you wouldn't need to turn it down.
  - So something must be getting through.
  - The radio does still affect you.
  after: bffa748e
- text: When I noticed I'd drifted off at the table, I got up and did the washing-up. Everyone said how good I was. >> It's the usual exit. I was in there forty minutes, and I felt a fraud.
  prompts:
  - What did you do when you realised at Sunday lunch?
  - What did you do next, at the table?
  - How did you handle being so far away from them?
  after: 8c8730cb
- text: It has run out, even for the patients. I can still do the voice. But I reach for whatever used to be behind it, and the shelf's bare. >> That was the one place I was sure of myself. It's a bad thing to lose.
  prompts:
  - Now it's run out even for your patients.
  - You've nothing left to give them either.
  - The caring has gone at work too.
- text: It's not lower because once I've said I'll do a thing, I generally do it. And I've said it now, in front of a witness. >> It's pride, mostly. I'd hate to come back and report a no-show.
  prompts:
  - Why is your confidence a four and not a two?
  - What makes you think you might manage it?
  - Why not lower?
- text: Renee's been soft with me, when I've let her. That's my wife. And Winston, my first crewmate, in his way. I'm not easy to do it to. >> I tend to get up and put the bins out. It must be like stroking a wardrobe.
  prompts:
  - Who has ever been soft with you?
  - Has anyone been tender towards you since?
  - Who's been gentle with you?
- text: I seem to have decided, yes. I've named a day and a beverage. I'd look a fool backing out now. >> I didn't come here intending to decide anything. It's unsettling, and a bit of a relief.
  prompts:
  - It sounds as if you've decided.
  - So are you going to do it?
  - Is that a commitment?
  after: ec19f6b3
- text: When somebody's tender with me, my chest goes tight and I need a job to do. It's very quick. It's like the tones going off. >> I think if I stayed put, something would give. I've never stayed put.
  prompts:
  - What happens in you when someone is gentle with you?
  - What do you feel just before you get up and leave?
  - What's it like when your wife reaches for you?
- text: It's in there somewhere, what I feel for Renee. It comes out all right when she's not in the room. That's the design fault. >> I didn't know I was going to say it. It's left me a bit winded.
  prompts:
  - That came from somewhere very much alive.
  - You clearly still love her.
  - There was real feeling in that.
  after: 1bf7e881
- text: A date night. We'd sit opposite each other with a candle, and she'd get a really good look at the problem. I don't think so. >> It's not the venue that's lacking. I'd be dreading it all week.
  prompts:
  - Maybe you could book a date night?
  - Why not take your wife out somewhere nice?
  - Could you two go away for a weekend?
- text: Renee would see me come in and sit down, instead of finding a job. I'd be taking the mickey out of her. I might have a record on. >> She'd probably take my temperature. I'd like to give her the shock.
  prompts:
  - What would your wife see you doing if things were better?
  - How would Renee know you were back?
  - What would be different at home?
- text: Tell Kez on Thursday, in the cab, one sentence, no joke. Buy the pasties. Report back. >> It's the shortest care plan I've ever been given. I'm still nervous of it.
  prompts:
  - Recap the plan about telling Kez.
  - What have you agreed to do on your next shift?
  - So what's the task with your crewmate?
  after: 1a953b09
- text: I'm willing to pick this up again next week. I can't promise I'll be as forthcoming. You may have to remind me what I said. >> I'll have had seven days to tidy it away. I'd not mind being made to get it out again.
  prompts:
  - Perhaps we could begin there next week.
  - Shall we come back to that next time?
  - I'd like to pick this up in our next session.
- text: The problem's me. I sit there with nothing to say and nothing going on. My wife's very good company, and I'm like a coat on a chair. >> You can get away with it at home, there's the telly. I hate her seeing it close up.
  prompts:
  - What do you mean, the problem?
  - What would your wife see?
  - What is it that's wrong between you?
- text: The record's easiest to start with. It doesn't involve anyone else. Sitting down with the family's the advanced course. >> If it does nothing, only I need know. That suits me.
  prompts:
  - Which of those would be easiest to start with?
  - What's the smallest of those steps?
  - Where would you like to begin with that?
  after: fb769500
- text: I don't need anything before I go. My coat. Possibly a minute in the corridor, where nobody's looking at me. >> It's good of you to ask. I'm not used to being the one who's checked before discharge.
  prompts:
  - Is there anything you need before you go?
  - Can I do anything for you before we finish?
  - What do you need right now, as we end?
- text: I've not always been like this. I was the noisy one. I did the cooking, I did the jokes, you couldn't shut me up. It's the last year or two. >> Ask anyone. It's odd to be nostalgic for yourself.
  prompts:
  - Have you always been like that?
  - Were you always this quiet?
  - Is this how you've always been?
- text: What changed is the pandemic, I suppose, and then the queues. It wore off a bit at a time, like a brake pad. >> There wasn't a day I could point to. Well, not one I'm going to.
  prompts:
  - What do you think changed?
  - What happened to make you go quiet?
  - Why do you think you're different now?
- text: I'll come back and report on the teas. Times, quantities, outcome. If it's a disaster you'll hear that too. >> It helps, oddly, having someone to report to. I'd not like to turn up with nothing.
  prompts:
  - Will you come back and tell me how it went with Renee?
  - I'd like to hear how the back step goes.
  - Can we review the two teas next week?
  after: ec19f6b3
- text: Overall, better than I'd feared. You pushed once, and you noticed, and you stopped. I can work with someone who does that. >> I'd not meant to mention half of it. I don't feel as bad about that as I expected.
  prompts:
  - How has it been, given that I pushed you?
  - Was it all right, even though I went too fast?
  - How did you find today, including the difficult bit?
- text: I did come in to tick a box. I seem to have been talked into something, and I can't find the point where you did it. >> I'll go over the tape later. I'm not as annoyed as I ought to be.
  prompts:
  - You came in ticking a box and you're leaving with a plan.
  - You've come a long way in one session.
  - That's more than you expected from today.
- text: I might tell Renee, if she rings. I'm not good on the phone. I tend to ask whether she's found the stopcock. >> I'll have a sentence ready, in case. I won't promise it gets used.
  prompts:
  - If Renee rings, you might tell her what you told me.
  - Could you say some of this to your wife this week?
  - Will you talk to her while she's away?
  after: 7ce88dc6
- text: I'll tell you if you do it again. Or I'll start inspecting your fire equipment, which amounts to the same thing. >> I'm not good at saying stop. It's easier to go quiet and let people work it out.
  prompts:
  - Tell me if I push too hard again.
  - Will you let me know if I go too fast?
  - Please say if I get it wrong.
- text: Life's work, mostly. Sixty hours a week, then home, then asleep. It's all ticking over. I'm told I'm not much fun. >> There's nothing I'd dial 999 about. It's just all one colour.
  prompts:
  - How is life for you just now?
  - Tell me how things are in your own words.
  - How are things generally?
- text: Isaac turned eight. He wasn't upset, that was the worst of it. He said, "It's okay, Dad, people need you." >> He's had it explained to him too often. I'd have preferred a tantrum.
  prompts:
  - Was your son upset that you missed his birthday?
  - How did Isaac take it?
  - How old was he, and did he mind?
  after: 9edbf89b
- text: Winston, he was called. My first crewmate. He's the middle name of the three, and they've given him his full initials, which he'd have hated. >> It's odd seeing him in brass. He never stood still that long.
  prompts:
  - What was your crewmate called?
  - Who was the one you knew well on the plaque?
  - What was his name?
  after: 1e70785f
- text: The daughter was about sixty. Anorak over her nightie, been up all night. She'd written the time of every call on the back of an envelope. >> She'd done everything right. I could see that even as I was saying it.
  prompts:
  - What was the daughter like?
  - Can you picture the woman who complained?
  - Describe the patient's daughter.
  after: e8688753
- text: Stuart, mainly, my team leader. He signed the referral. And behind him, whoever thinks the answer to a nine-hour wait is to send me for a chat. >> It's easier to resent Stuart. He's got a face.
  prompts:
  - Who are you most resentful of?
  - Who do you blame for sending you?
  - Who is the resentment aimed at?
- text: Minding about it would mean sitting here knowing I'd hurt him, with nothing to do about it. I'm not sure I've got the equipment. >> I can see where the feeling would go. I'm a bit wary of what else is plumbed into it.
  prompts:
  - What would minding about it be like?
  - What would it mean to let yourself feel it?
  - What if you did mind?
  after: 46edfd11
- text: Winston taught me to always accept the cup of tea. And to kneel down, so you're lower than the patient. The clinical side I had to get elsewhere. >> I still kneel. I've let the tea go, and he'd have something to say about that.
  prompts:
  - What else did Winston teach you?
  - What did you learn from him?
  - What kind of mentor was he?
  after: df551530
- text: Renee didn't say anything about the birthday. She just moved my chair out of the way to make room for the entertainer. >> She'd not even looked surprised. That's what I keep coming back to.
  prompts:
  - What did your wife say when you took the shift?
  - Did Renee mind about the birthday?
  - How did she react to you missing the party?
  after: 9edbf89b
- text: Egg, usually. That's the sandwich. I've eaten one with a man's ribs still in my wrists, and noticed it needed pepper. >> I used to be off my food for a day after an arrest. I'd quite like to lose my appetite again.
  prompts:
  - What sort of sandwich?
  - What do you eat after a cardiac arrest?
  - You can really eat straight afterwards?
  after: c40fbd18
- text: I've gone quiet because I've nothing to say. I go to make a remark and there isn't one there. It's not sulking. >> It used to just come, the chat. It's tiring, hunting for it.
  prompts:
  - Why have you gone quiet?
  - What's behind you not talking so much?
  - Why don't you chat any more?
- text: I do give myself a hard time for it, the car. Half an hour's rest and an evening of feeling shabby. It's a poor rate of exchange. >> I'd not begrudge anyone else a sit-down. It's just that they're in there waiting.
  prompts:
  - You need the time in the car, and then you punish yourself for it.
  - You feel guilty for taking that space.
  - You can't let yourself have even that.
  after: ab6a56ca
- text: My ten per cent is handing over a bit slower than I might. Having a tea. Going to the toilet. Any minute I wasn't moving. >> Said aloud, I'm blaming myself for having a bladder. It still feels like mine.
  prompts:
  - What's in your ten per cent?
  - Which part do you think is your fault?
  - What exactly are you responsible for?
  after: bbb3e91f
- text: Kez noticed first, my crewmate. She sits two feet away. She didn't make a speech, she just started offering me half her flapjack. >> My wife wasn't far behind. I was about the last, which is embarrassing.
  prompts:
  - Who first noticed the change in you?
  - Who spotted that something was different?
  - Who saw it before anyone else?
- text: When the picture comes I get up. Make a tea, read a journal article, check the kids are breathing. It's gone by the time the kettle's boiled. >> Then I can't get back off. It's only seconds, and it costs me the rest of the night.
  prompts:
  - What do you do when the picture comes?
  - How do you deal with it at night?
  - What happens after you get that image?
  after: c4b7fc7e
- text: What I got near is that I've stopped being what he taught me to be. Winston would hardly know me. And I miss him. >> I'd not let those two meet before. It's a nasty combination.
  prompts:
  - What was it you got near, about Winston?
  - What came up just before the shutter came down?
  - What was sore about that question?
  after: df551530
- text: He was an old boy we had to take in, and he knew he wasn't coming back. He explained it all to the dog. Very reasonably. >> I had to go and rearrange the oxygen. I'd give a lot to be that undone again.
  prompts:
  - What happened with the man and his dog?
  - Tell me about the last job you cried at.
  - What was it about him that got to you?
  after: 2edc47ce
- text: An elderly faller would be easiest. They always offer, and they've generally got the cups out already. Ten minutes, while I do the paperwork. >> I know exactly how it's done. I'm nervous I'll sit there and it'll just be tea.
  prompts:
  - Which sort of patient would it be easiest to have tea with?
  - When might you accept the cup of tea?
  - What kind of job could you try it on?
  after: 90fb592d
- text: I didn't get a goodbye with my father. He went in a morning, when I was thirteen. I think the last thing I said was about my PE kit. >> I've stood in on a lot of other people's since. It's not the same, I find.
  prompts:
  - Is there a goodbye you didn't get to say?
  - Did you get to say goodbye to your dad?
  - Who did you never get to take leave of?
- text: If it's just tea, I'd conclude it's gone for good. Which is bad science, on one cup. I'd need to run it a few times. >> I'd be disappointed, though. I hadn't realised I was hoping.
  prompts:
  - What would you conclude if you felt nothing?
  - And if it's just tea?
  - What if the experiment doesn't work?
  after: 734c367e
- text: I saw my father on the lino, with one slipper off, going a colour I didn't know people went. And the toast burning. >> I've seen it since, hundreds of times. It's only ever been that one, really.
  prompts:
  - What had you seen, when your father died?
  - What do you remember of that kitchen?
  - What's the picture you have of that morning?
  after: 9c83d456
- text: Kez will be with me, she always is. My crewmate. She'll notice straight away and make a point of not saying anything. >> I'd almost rather do it in front of a stranger. She knew me when it came naturally.
  prompts:
  - Who'll be with you on those shifts?
  - Who are you crewed with this week?
  - Will anyone at work see you try it?
- text: Saturday morning, for the park. I'm off, in theory. I'd have to tell Isaac beforehand, so that I can't take a shift. >> He'll have his boots on by seven. I'd better not let him down twice.
  prompts:
  - When could you take Isaac to the park?
  - Which day will you go with your son?
  - When will you make it up to him?
  after: ebcb9812
- text: I have kept them steady. It was the best thing he ever said about me, and I've been living up to it since I was six. >> I don't suppose he meant all of me, or for ever. That's rather a sad thought.
  prompts:
  - You've kept steady ever since, whatever it cost.
  - You've been living up to your father's words.
  - Steady hands became who you had to be.
  after: 3c73ebc6
- text: It's not what I'd planned, telling you all that. I've known people twenty years who haven't had it. It may be easier because you're nobody. >> No offence. I feel as though I've left a door open somewhere and can't go back to check.
  prompts:
  - You've told a stranger a great deal.
  - You've exposed a lot to someone you've only just met.
  - I'm mindful of how much you've shared today.
- text: The tea's enough for one week. If I start thanking Kez as well, she'll have me drug-tested. >> I will say it. I'd just like to have something to show her first.
  prompts:
  - Will you tell Kez this week, or is that enough for now?
  - Could you thank her as well?
  - Is one task enough?
  after: e23887a4
- text: By next week I may well wish I'd said less. I'll probably turn up and talk about response times. You're allowed to notice. >> It's what I do after a big job, I go very technical. It won't mean I didn't say it.
  prompts:
  - You may want to take it all back by next week.
  - I wonder if you'll regret having opened up.
  - Next time you might want to close it down again.
- text: The knock was two, a gap, and a scratch, like a dog. I had a key, obviously. It was so the kids could come and let me in. >> They'd fight over who got the door. I can't think when I last did it, and that hurts.
  prompts:
  - What was the special knock?
  - Tell me about the knock you used to do.
  - How did you use to come home?
  after: cc540d38
- text: It's kind of you, but you've known me half an hour, and all I've told you is that I missed his birthday. I'd want more data. >> I used to be a good one. I'd rather earn it back than be told.
  prompts:
  - I think you're a really good dad.
  - You're obviously a great father.
  - Your kids are lucky to have you.
- text: I'll manage tonight. There are people I could ring, and I know the numbers. I don't say I'll tell anyone anything, but they're there. >> Knowing that is generally enough. I'd sooner not be anybody's call-out.
  prompts:
  - Have you got anyone with you tonight?
  - Will you be on your own this evening?
  - Who'll be at home when you get back?
- text: Accept three cups of tea, from patients, sitting down. Note what I predicted and what I got. Report back. >> It's the first prescription I've had that Winston would've approved of. I'm faintly looking forward to it.
  prompts:
  - So what's the homework about the tea?
  - Recap the experiment with the patients for me.
  - What have you agreed to try on shift?
  after: 734c367e
- text: Tonight I'll be tired. I'll go home, eat, and probably be awake at three, which is no change. I'm not going to do anything daft. >> It may be noisier in my head than usual. I've had worse nights for less reason.
  prompts:
  - How will you be tonight?
  - Will you be all right this evening, after all that?
  - What will tonight be like for you?
- text: The plan's fine. It's small, it's got a date on it, and I can't see how to get out of it. That's what you want in a plan. >> I'm more nervous than it deserves. I'd like to get one thing right.
  prompts:
  - How do you feel about the plan?
  - Are you happy with what we've agreed?
  - Does that feel manageable?
- text: It's both. I love hearing Dad's laugh come out of Isaac, and I generally have to leave the room. I'd not connected that with anything. >> He must think he's done something. That's an uncomfortable thought.
  prompts:
  - Is it a comfort or painful, hearing his laugh in your son?
  - Might that be why it's hard to feel things at home?
  - What's it like when Isaac laughs like your father?
  after: fc386b6e
- text: The tenner was because I couldn't say it. It's an apology that doesn't need me to be there. She spent it, so I assume it was received. >> It's what my mother would have done, with a cake. I know it's not the same.
  prompts:
  - Why did you give her money?
  - Why a tenner instead of saying sorry?
  - What was the tenner meant to say?
  after: 3abea557
- text: It's enough to have said it here, for today. I'd not want to go home and make a speech. I might just go in a bit sooner. >> They needn't know why. I'll know, and that's about as much as I can manage.
  prompts:
  - Is there anything you'd like to say to them tonight?
  - Is it enough to have said it here?
  - Will you take any of this home with you?
- text: The last time I got home was Monday. Sat outside half an hour, went in, Isaac showed me a drawing, and I said "very good" to the wall behind it. >> My wife watched me do it and said nothing. I ate standing up and felt like a lodger.
  prompts:
  - Talk me through the last time you got home and couldn't switch back on.
  - What happened the last time you came home from a shift, step by step?
  - Where were you and who was there, the last evening it happened?
- text: What my wife sees is a man who comes in, does the bins and looks at the television. Perfectly polite. She says it's like having a considerate lodger. >> She watches me when she thinks I'm not looking. It's uncomfortable, being missed by someone in the same room.
  prompts:
  - How are things at home? What does your wife see?
  - What does Renee notice when you come in?
  - What would I see if I were your wife?
- text: I looked after things, from thirteen, once my father had died. Mum was on nights, so I did the shopping, the meter and my sister's packed lunch. >> Nobody appointed me. I just noticed it wasn't getting done, and I've felt on duty since.
  prompts:
  - Who looked after things in your family when you were growing up?
  - Who took care of everyone when you were a boy?
  - Were you the one who coped as a child too?
- text: My father looked after me, while he was there. After thirteen I was largely self-catering. Mum kept us fed and shod, and that took all she had. >> I didn't like to add to her list. I suppose it was lonely, though I'd not have called it that.
  prompts:
  - Who looked after you when you were young?
  - Was anyone there for you as a child?
  - Who did you go to when you were upset as a boy?
- text: I'll come next week. I'd like to say it's purely because of the letter, and it's about eighty per cent the letter. >> The other twenty is curiosity. It's a while since I had any, so I'm reluctant to waste it.
  prompts:
  - I wonder whether you'd choose to come next week.
  - You didn't ask for these sessions, so will you come back?
  - Would you come again if it were up to you?
- text: Next week, then. I'll be here, barring a late job. It's decent of you to put it as a choice. >> I'm more tired than I'd be after a shift. It's not an altogether bad sort.
  prompts:
  - We'll stop there, and I'll be here next week if you choose to come.
  - That's our time, the door's open next week.
  - Let's finish there, I hope to see you again.
- text: Next time I'd like to work on home. How you get a man from the end of a shift to his own kitchen table in one piece. >> Work can look after itself. It's a bit embarrassing to have a request.
  prompts:
  - What would you like us to work on next time?
  - Where should we pick up next session?
  - How do you want to use the other five sessions?
- text: The plan is to do the one small thing we talked about, this week, without waiting to feel like it. Then come back and tell you how it went. >> I don't leave jobs open. I'm more nervous than something that size deserves.
  prompts:
  - Can you tell me back what the plan is for this week?
  - So what are you going to do before we meet again?
  - Just recap what we've agreed.
- text: The complaint was about my manner. An old lady had waited nine hours on the floor, her daughter had a go, and I said there were sicker people. >> It was true, and it was a rotten thing to say. I've not enjoyed having both on file.
  prompts:
  - So what was the complaint about?
  - What did you say to them that got the complaint?
  - Is that when the complaint happened, what did you say?
- text: It is odd, being on this side of the questions. I keep noticing what I'd have asked next, and where I'd have put the chair. >> I'm used to being the one who can leave. I don't much care for sitting still.
  prompts:
  - You're usually the one asking the questions, it must be odd on this side.
  - What's it like being the patient for once?
  - Is it strange being the one who's assessed?
- text: Lately the job's mostly queuing and apologising. I still cope, in that everything gets done. I just used to come off shift feeling I'd been somewhere. >> Now I come off feeling nothing in particular. It's wearing, in a way I can't find on examination.
  prompts:
  - What's the job been like lately?
  - How has it been recently, always being the one who copes at work?
  - How is work at the moment?
- text: If my crewmate needed help I'd drive her to the appointment myself, and I'd have her back on my vehicle the day she was ready. >> I'd think no less of her at all. It's irritating that I can't get the same terms.
  prompts:
  - If your crewmate needed help, would you say they were no use?
  - Would you think less of a colleague who was struggling?
  - What if Kez was the one who needed help?
- text: My wife may be right about depression. I've the sleep and the loss of interest. I'd just always pictured it hurting more than this. >> She's generally right, it's one of her faults. I don't like the word being so near my name.
  prompts:
  - Do you think you might be depressed?
  - Could Renee be right that it's depression?
  - Do you think your wife might be right about you?
- text: It crept in after the pandemic, when the queues started and nobody got a breather. Then last winter was a bad one, and I didn't come back up. >> I'd always come back up before. It's unnerving when a thing you rely on just doesn't.
  prompts:
  - What was going on in your life when this started?
  - What set all this off?
  - Did something happen around the time you changed?
- text: I'm hardly ever alone, so lonely seems an odd finding. But I can go a whole week without saying anything I'd not say to a stranger. >> I suppose that would meet the definition. I don't like how it sounds.
  prompts:
  - Do you feel lonely?
  - It sounds very isolating.
  - Are you on your own with all this?
- text: I do blame myself, on the whole. Other people have done the same shifts and can still be pleasant at breakfast. >> I know all the mitigating factors. I'd accept them from anyone else, and I feel a fraud using them.
  prompts:
  - Do you blame yourself?
  - Do you think this is your fault?
  - It sounds like you hold yourself responsible for how you've become.
- text: There's heart trouble on my father's side, and Mum's got blood pressure. Nothing psychiatric in the family, though nobody would have said if there were. >> I have my cholesterol done more often than is strictly indicated. It's on my mind more than I let on.
  prompts:
  - Is there any illness in the family?
  - Does anything like this run in your family?
  - Any family history of depression or heart trouble?
- text: The first time I remember going blank was my father's funeral. I counted the hats. Thirty-four, and everyone said how well I was doing. >> It was quite peaceful, as I recall. I didn't know I'd be keeping it.
  prompts:
  - What's your earliest memory of feeling numb?
  - When did you first switch off like this?
  - Have you ever gone blank like this before, when you were young?
- text: I learnt that rule at home, watching my mother. Widowed, two children, and she never missed a shift. Then I joined a job where they give you a badge for it. >> Nobody ever said it in words. It's hard to argue with something that was never said.
  prompts:
  - Where did you learn that you mustn't need help?
  - Where does that rule about staying standing come from?
  - Who taught you that you have to be the one who copes?
- text: At the moment itself, about twenty out of a hundred. Seventy by three the next morning. Mine come on a delay, when they come. >> It's like a bruise coming out. I'd rather have it at the time and be done.
  prompts:
  - How strong was the feeling at that moment, 0 to 100?
  - What percentage would you give that feeling at the time?
  - Rate how intense it was then, out of a hundred.
- text: Six out of ten, right then. Bear in mind I've seen tens, so my scale's on the stingy side. >> It's high, for me. I'd not realised until you made me put a figure on it.
  prompts:
  - Out of ten, how bad was it right then?
  - How intense was that on a scale of one to ten?
  - Give me a number out of ten for that moment.
- text: Looking at it that way, the feeling's down to about forty. Four out of ten, if you prefer. Still there, but I could work with it. >> It's a modest response to treatment. I'm slightly put out that it moved.
  prompts:
  - How strong is the feeling now, with that new thought?
  - Re-rate the feeling after looking at it that way.
  - Has the intensity come down at all now?
- text: I believe the new version about forty per cent. It's sound on paper. It just hasn't had any road testing. >> The old one's got a lot of miles on it. I'm wary of trusting something because I'd like it.
  prompts:
  - How much do you believe the new thought?
  - How true does that balanced version feel, as a percentage?
  - Do you actually buy that alternative?
- text: My worry is that I do the task properly and nothing happens. At present I've got an untried treatment in reserve, and I'd have used it up. >> It's not a reason not to. It does make me want to leave it in the packet.
  prompts:
  - Any worries about doing this task?
  - What concerns you about trying it?
  - Is there anything about the homework that makes you uneasy?
- text: I'm afraid you think you wouldn't want me turning up to your mother. That's the test we use on each other. >> I used to pass it without trying. It matters more than I'd like, what you'd answer.
  prompts:
  - What are you afraid I think of you?
  - Do you worry I'm judging you?
  - What's the worst I could be thinking right now?
- text: Your not having done the job does slow things down. I have to translate. On the other hand, you won't try to top my story. >> In the mess room someone's always had a worse one. It's oddly restful, not competing.
  prompts:
  - I've never done your job, does that get in the way?
  - What's it like talking to someone who isn't a paramedic?
  - Do you feel I can't understand, not having been there?
- text: The difference between us is there. I'm a large Black man, so I check how I'm coming across in any room, including this one. You asking doesn't hurt. >> I'll tell you if you miss something. It's tiring, always being the one who adjusts.
  prompts:
  - How is it for you, as a Black man, talking to me?
  - Do the differences between us matter here?
  - We come from different backgrounds, does that affect what you can say?
- text: What I'm taking away is that there's more to this than tired. I came in with that as my whole statement, and it's not stood up. >> I don't enjoy revising a diagnosis. It's a slight relief, all the same.
  prompts:
  - What are you taking away from today?
  - What's stuck with you from this session?
  - What's one thing you'll remember from our conversation?
- text: I'm not angry with Renee. She's only asking for the man she married. I get a flicker of irritation when she's patient, and that's hardly her fault. >> It'd be simpler if she'd done something wrong. I've looked, I'm ashamed to say.
  prompts:
  - Are you angry with Renee?
  - Do you blame your wife at all?
  - Do you resent Renee for wanting more from you?
- text: I do miss Renee, which takes some doing when you share a bathroom. She used to save things up all day to make me laugh. >> I think she tells her sister now. It's a small thing to be jealous of.
  prompts:
  - Do you miss Renee?
  - Do you miss how you two used to be?
  - It sounds like you miss your wife.
- text: I think Renee feels shut out, and tired of being reasonable about it. She's started reading in the kitchen, with the door pulled to. >> I can list her symptoms perfectly well. It's wretched, being the cause.
  prompts:
  - How do you think Renee feels?
  - What's it like for your wife, living with this?
  - How is this affecting Renee?
- text: If Renee heard all this she'd say, "And you told a stranger first." Then she'd sit down and want the rest. >> She'd have a point about the stranger. I feel a bit unfaithful.
  prompts:
  - What would Renee say if she knew all this?
  - How would your wife react if she heard you now?
  - What if Renee could hear what you've told me?
- text: I could tell Renee, physically. I get as far as her name, she looks up all hopeful, and I ask if we need milk. >> It's the hopeful look that does it. I'm afraid what I've got won't be worth the wait.
  prompts:
  - Could you tell Renee how it really is?
  - What stops you talking to your wife about this?
  - Have you thought about opening up to Renee?
- text: I can't really be angry with my mother. She had two children and one wage. I might have liked to be asked, once, if I was managing. >> I'd have said yes. It feels disloyal even to have wanted the question.
  prompts:
  - Are you angry with your mother?
  - Do you blame your mum for leaning on you?
  - Did you resent your mum working all the time?
- text: If my mother knew I was struggling she'd ask if I was eating, and send me home with a yam. We'd not refer to it again. >> She may have noticed already. The bags of vegetables have been getting heavier, and that gets to me a bit.
  prompts:
  - What would your mum say if she knew you were struggling?
  - Could you talk to your mother about this?
  - Does your mum know how tired you are?
- text: I miss my father when something needs mending. I've got his screwdrivers, and I still put them back in his order. >> It's not constant. It just catches me under the sink now and then.
  prompts:
  - Do you miss your dad?
  - Do you still think about your father?
  - You must miss him, your father.
- text: Angry with my father seems unfair, he hardly planned it. I did once kick his toolbox, at about fifteen, when the boiler went. >> Then I tidied it. I felt terrible for a week.
  prompts:
  - Were you angry with your dad for dying?
  - Do you ever feel your father left you with it all?
  - Is there any anger towards your father?
- text: Claudette and I are close, in one direction. She rings with a problem and I solve it. She thinks I was born about forty. >> She'd listen if I asked. I'd hate to hear her voice change.
  prompts:
  - Are you close to your sister?
  - Could you talk to Claudette?
  - What does your sister make of how you are?
- text: The children notice. Maya's stopped bringing me things, and Isaac's started bringing me a blanket. Neither of them's said a word about it. >> They're adapting, which children do. I'd rather they didn't have to.
  prompts:
  - Do your children notice?
  - How is this affecting the kids?
  - What do Maya and Isaac make of how you are?
- text: I'm annoyed with Stuart, my team leader, more than angry. He had the referral typed before he asked me to sit down. I could see it on the printer. >> I'd probably have done the same. It still smarts, from someone I trained.
  prompts:
  - Are you angry with Stuart for referring you?
  - Do you blame your team leader?
  - Do you feel betrayed by your manager?
- text: Burnout's probably the right code for the form. I dislike the word. It suggests I was left on by mistake, when somebody kept putting money in the meter. >> I'd spot it in a colleague across a car park. It's galling to be a textbook case.
  prompts:
  - Do you think you're burnt out?
  - Does burnout sound right to you?
  - Would you call this burnout?
- text: Afterwards I thought, that's not you, Clarke. And then, a bit further down the road, well, who was it, then? >> I've not had a satisfactory answer. It's unsettling, hearing a stranger use your voice.
  prompts:
  - What did you think about yourself afterwards, once you'd said that?
  - What did you tell yourself after saying that to the daughter?
  - How did you judge yourself for the remark?
  after: 3d0dd218
- text: The daughter said, "Nine hours. You wouldn't leave a dog that long." I'd not got my bag off my shoulder. >> She was quite right, you wouldn't. I think that's why I had nothing decent to say.
  prompts:
  - What exactly did the daughter say to you?
  - What were her words when she had a go?
  - How did the daughter start on you?
  after: 3d0dd218
- text: I don't altogether recognise the man who said that to the daughter. He had my voice and my epaulettes, and he seemed quite at home. >> I keep listening out for him on other jobs. It's not a comfortable way to work.
  prompts:
  - Uneasy that you might be turning into someone you don't recognise.
  - Are you worried this is who you are now?
  - You're not sure you're still that person.
  after: 5ed552cd
- text: Stuart said, "This isn't a disciplinary, Daniel, it's a conversation." Then he said people missed the old me, and slid a leaflet across. >> I thanked him and corrected the date on the form. I was smarting all afternoon.
  prompts:
  - What exactly did Stuart say?
  - What words did your team leader use?
  - How did that conversation with Stuart go?
  after: 24c3dd90
- text: Maya said her friend had stopped saving her a seat, and everyone knew why except her. She'd got about that far when I asked who'd died. >> She'd waited up to tell me. Me, specifically. That's what I can't get past.
  prompts:
  - What exactly did Maya say to you?
  - What was she upset about?
  - What had happened with her friend?
  after: 464f4a7f
- text: Monday's a fair example. Home at eight, everyone in the kitchen, my son telling me about a goal. I stood there with my coat on, waiting to be interested. >> I said "well done" in the wrong place. He started again from the beginning, and I felt dreadful.
  prompts:
  - Can you give me a recent example of not switching back on?
  - When did that last happen at home?
  - Take me through one evening when you couldn't switch on.
  after: 9f6670fc
- text: Attendance only, then. I can work with that. It doesn't mean I've anything to say, but I'll stop drafting it for a panel. >> I'd been braced for a longer answer. It's a bit of a relief.
  prompts:
  - So only attendance goes back. Does that make it easier?
  - Only attendance, nothing else.
  - That's right, they just hear that you came.
  after: f16cb7fe
- text: To be worth my time, talking would have to change something I could measure. Hours slept, say. I'm not interested in feeling heard. >> That sounded ruder than I meant. I've just had a lot of things offered that turned out to be posters.
  prompts:
  - What would talking have to do to be worth your time?
  - What would make these six sessions useful?
  - Is there anything you'd want out of it, since you're here?
  after: f0e5d545
- text: Instead of this I'd be asleep, or on an overtime shift. They did offer me one. I had to say I'd an appointment. >> I let them think it was the dentist. It's not pleasant, having something to be vague about.
  prompts:
  - You didn't choose to be here. What would you be doing instead?
  - Where would you rather be?
  - What else would you have done with today?
  after: f0e5d545
- text: I teach the new starters to spot the signs. Withdrawal, irritability, picking up extra shifts. There's a slide with a bucket on it. >> I've looked at that slide quite hard lately. It's uncomfortable, being the worked example.
  prompts:
  - What's it like to have taught it and now be sent yourself?
  - You've taught the wellbeing module?
  - What do you teach the others about wellbeing?
  after: 9594dfcf
- text: The box gets ticked either way, so I suppose the hour's going spare. I've no objection to it being used. I just haven't brought anything. >> I'm not used to time that isn't for something. It makes me fidgety.
  prompts:
  - What if it were more than ticking a box?
  - Is any part of you here for yourself?
  - Since the box gets ticked anyway, could we use the time?
  after: 9594dfcf
- text: The tissues are angled towards my chair. Somebody's decided in advance how this goes. I put the vomit bowl out the same way. >> You'll not be needing to restock. It's irritating to be so confidently expected.
  prompts:
  - What is it about the tissues?
  - The box of tissues bothers you?
  - Do you think I'm expecting you to cry?
  after: 3bb115cb
- text: After nineteen years I'd thought I had some credit. One bad afternoon's worth, at least. It turns out it doesn't accrue. >> I wasn't after a medal. It stings that nobody looked at the rest of the file.
  prompts:
  - Nineteen years and this is the thanks you get.
  - Do you feel unappreciated after all that service?
  - What did you expect after nineteen years?
  after: 3bb115cb
- text: By changed he means I've gone quiet. I used to run the mess room, more or less, and now I have my sandwich in the cab. >> I'd have thought they'd enjoy the peace. It's odd to be reported for it.
  prompts:
  - Changed how?
  - What does he mean by changed?
  - In what way does your team leader think you're different?
  after: 08f69caf
- text: I've changed a bit, I'll give him that. I say less. I'd put it down to age, if it hadn't come on so quickly. >> I don't like him having got there first. It's my history, after all.
  prompts:
  - Do you think you've changed?
  - Is he right?
  - Would you agree you're different?
  after: 08f69caf
- text: She waited nine hours because she was breathing and talking, so everything else went ahead of her. We only got the job twelve minutes before we arrived. >> Nobody tells the family that part. You just walk in wearing the whole nine hours, and it's heavy.
  prompts:
  - Nine hours? Why did it take so long?
  - How come she waited all that time?
  - Is a nine-hour wait normal?
  after: 3d0dd218
- text: I've not apologised in person. The service sent a letter regretting any distress, and I was advised not to make contact. >> I was relieved to be advised that. I'm not proud of the relief.
  prompts:
  - Have you apologised to them?
  - Did you say sorry to the daughter?
  - Could you write to the family?
  after: 3d0dd218
- text: Before that job I'd done eleven hours, five of them in the hospital car park, and no break. But I've had worse days and been charming. >> So I can't honestly plead the shift. I'd feel better if I could.
  prompts:
  - Were you exhausted that day?
  - What had the shift been like before that job?
  - What was going on for you just before you said it?
  after: 3d0dd218
- text: Feeling nothing's fairly usual now. It's only that this time it had words attached, and a witness. Normally I put some expression on before I speak. >> I forgot to, that's all. It's worrying, how little there was underneath.
  prompts:
  - Is it usual for you to feel nothing?
  - Does that blankness happen at other times?
  - Have you noticed that flatness elsewhere?
  after: 513569e9
- text: If I was angry, I didn't get the message. I checked my pulse in the cab afterwards, out of interest. Sixty. >> I'd have liked it to be a hundred. That would at least have been a reason.
  prompts:
  - Like a bus timetable. Was there anger underneath?
  - Might you have been angrier than you knew?
  - I wonder where the anger went.
  after: 513569e9
- text: Normally I'd have said, "You're right, it's too long, and I'm sorry. Now let's get your mum warm." It takes four seconds and it always works. >> I've said it hundreds of times. It bothers me that it wasn't there when I reached for it.
  prompts:
  - What would you normally have said?
  - How would the old you have handled the daughter?
  - What's in character for you?
  after: 409f608f
- text: The head tilt's what we do for the confused and the bereaved. Fifteen degrees, eyebrows up. It means the decision's been taken and you're being brought along. >> I taught him that as well. It's humiliating to have it done properly at you.
  prompts:
  - What does the head tilt mean to you?
  - What's wrong with the head tilt?
  - It felt patronising, the way he looked at you?
  after: 24c3dd90
- text: Myself, as they remember him, did a curry for the whole station on nights and sang on the way to jobs. Quite tiring, I'd have thought. >> I know who they mean. It's like being asked after a brother who's emigrated.
  prompts:
  - Who is yourself, if you're not yourself?
  - What were you like before?
  - What are they comparing you to?
  after: 24c3dd90
- text: I told Stuart I was fine and asked if he had any concerns about my clinical practice. He said no. I said, "Well, then." >> I won the exchange and got referred anyway. I felt rather stupid in the corridor.
  prompts:
  - What did you say to Stuart?
  - How did you respond when he said that?
  - Did you argue with him?
  after: 24c3dd90
- text: You're not the punishment, you're where it's being served. Some of the irritation will land on you, I expect, as you're nearest. >> I know what that's like, it's most of my day. I feel slightly bad about it already.
  prompts:
  - Does it feel like I'm part of the punishment?
  - Am I one of them, to you?
  - Is some of that irritation with me?
  after: 7047ab1c
- text: I don't know what made me say it to the daughter. She was no ruder than most. I opened my mouth for the apology and the other thing came out. >> It's like picking up the wrong drug. You go cold afterwards, thinking how easy it was.
  prompts:
  - What made you snap at her?
  - Why do you think you said it?
  - What got into you that day?
  after: e8688753
- text: I read the daughter's letter in Stuart's office. Two sides, handwritten, no exaggeration. She'd even put that I was gentle moving her mother. >> I could have coped with an unfair one. It's the accuracy that stays with me.
  prompts:
  - How did you feel when you heard she'd complained?
  - What was it like getting the complaint?
  - Did you read what she wrote?
  after: e8688753
- text: I kept people going with food and insults, mainly. If someone had a bad job I'd find them in the garage and talk rubbish until their colour came back. >> Somebody else must be doing it now. I've not asked, and I feel I've left a post.
  prompts:
  - How did you keep everyone going?
  - What did you use to do for the others?
  - What was your role on the station?
  after: d4a3b919
- text: Nobody keeps me going, particularly. It wasn't set up as a two-way arrangement. I think they assumed I ran on something of my own. >> So did I. It's disconcerting to find there was a tank.
  prompts:
  - Who keeps you going?
  - And who did that for you?
  - Does anyone do the same for you now?
  after: d4a3b919
- text: What used to recharge me was a night's sleep, a game of football and a noisy dinner. I could go from empty to full in a day. >> I've tried the sleep on its own, and nothing happens. It's worrying when the charger's not the problem.
  prompts:
  - What used to recharge you?
  - What charged the battery before?
  - What gave you energy in the past?
  after: 142ec17e
- text: What drains me is being pleasant, oddly. The lifting and the blood I don't notice. It's producing a suitable face forty times a day. >> It used to come free with the job. I resent having to generate it.
  prompts:
  - What's draining the battery?
  - What takes the most out of you?
  - Where does all the energy go?
  after: 142ec17e
- text: Occupational health did my bloods. Thyroid, iron, sugar, all boringly normal. I'd been rather hoping for the thyroid. >> There's a tablet for that. It was a let-down, being so well.
  prompts:
  - Have you had the tiredness checked by a doctor?
  - Could it be something physical?
  - Have you had blood tests?
  after: 142ec17e
- text: Not feeling anything does worry me, in a theoretical way. Like a noise in the engine that's not affecting the drive. I keep meaning to have it looked at. >> I'm aware that being calm about it is part of the problem. That's a bit circular for comfort.
  prompts:
  - Does it worry you that you don't feel anything?
  - Are you bothered by being so unaffected?
  - Is that okay with you, getting nothing?
  after: c40fbd18
- text: When I started, an arrest would have me shaking for an hour. After my first I sat on the back step of the vehicle and couldn't work a crisp packet. >> I was embarrassed about it then. I feel quite tender towards him now.
  prompts:
  - Were you always able to do that?
  - What were you like after an arrest when you started?
  - Did it use to affect you?
  after: c40fbd18
- text: It's thorough in that it's taken the lot. I expected to stop minding blood. I didn't expect to stop minding whether Palace win. >> Nobody mentions that in training. I feel slightly mis-sold.
  prompts:
  - More thorough how?
  - What else has dropped off?
  - What has it taken that you didn't expect?
  after: a31746e5
- text: What it's like is wearing two pairs of gloves. I can do everything, I just can't tell what anything's made of. >> That's as near as I can get without a diagram. It's a bit lonely in here, if you want the truth.
  prompts:
  - That's the mechanism, but what's it like for you?
  - You explain it very well. How does it feel?
  - I notice you give me the science rather than yourself.
  after: a31746e5
- text: A dead arm's generally been lain on too long, so I suppose that's the job. You don't notice while you're asleep on it. >> And it hurts like anything coming back. I do know that, and it puts me off moving.
  prompts:
  - What have you been lying on, to make it go dead?
  - A dead arm has had weight on it too long.
  - What cut off the circulation?
  after: 6d4d26ce
- text: The jobs that stay aren't the messy ones. It's when something in the house is like something in yours. Same kettle, same wallpaper. >> You can't see them coming, that's the nuisance. I don't like having a gap in the kit.
  prompts:
  - What makes a job stay with you?
  - Why do some stick and not others?
  - What is it about the ones you remember?
  after: 7a8ba7d4
- text: I did mention February, didn't I. I was being complete. You list everything in a history, including what you've ruled out. >> I may not have ruled it out very thoroughly. I'd like to move on, if that's all right.
  prompts:
  - You say it's not relevant, but you mentioned it.
  - Why bring up February if it doesn't matter?
  - I wonder if it's more relevant than you'd like.
  after: 7a8ba7d4
- text: Off paper, there was a family member present, and I've not been able to put him away with the rest. That's as much as I'll say for now. >> My mouth's gone dry, which is tiresome. I'd like a different question.
  prompts:
  - On paper. And off paper?
  - What wasn't routine about it?
  - It sounds like it wasn't routine for you.
  after: d0fb5cf5
- text: I'd rather talk about the queues. Or sleep, or home, if you must. Anything that hasn't got a date on it. >> Thank you for not pressing. I was all set to be unpleasant, and it's a relief not to be.
  prompts:
  - What would you rather talk about?
  - We can leave that. Where shall we go instead?
  - That's fine, what feels easier to discuss?
  after: d0fb5cf5
- text: I came with the switch already fitted. The other students had to learn it. My tutor said he'd never seen anyone so calm at twenty-five. >> I took it as a compliment. It's only lately I've wondered where I got it, and I don't like wondering.
  prompts:
  - Who taught you to use the switch?
  - Where did you learn to switch off?
  - Did you have that switch before the job?
  after: 37e125e8
- text: At the second set of lights I'd notice I was hungry, and put the radio on. Then the day would come through, sad or funny, and be done by Sydenham. >> It was a good system. I still glance at those lights, like a dog at a door.
  prompts:
  - What happened at the second set of lights?
  - What was it like when it came back on?
  - How did you know you'd switched back?
  after: 37e125e8
- text: I've tried a week's leave, a cold shower and a film about a dying dog. The rest of the room was in pieces. I noticed the vet's technique was poor. >> That's the extent of my research. It's discouraging, when the dog doesn't work.
  prompts:
  - Have you tried to switch it back on?
  - What have you done to get it working again?
  - Is there any way to flip it back?
  after: 37e125e8
- text: February was a busy month, and there was one job I didn't care for. I'm not saying the two are connected. >> I'm not saying they aren't. I'd rather come at it another day, it makes my neck stiff.
  prompts:
  - What happened in February?
  - Why February?
  - Was there something particular about February?
  after: df4cc18f
- text: My son looked straight round for me, and I was a second late with my arms. He waited for them. Then he ran back to the halfway line. >> I think he's started allowing for the delay. That's a rotten thing for a boy to have learnt.
  prompts:
  - Did your son notice?
  - What did he do when he scored?
  - Do you think he could tell you were faking?
  after: 4c4a1814
- text: Two years ago I was asked to stand further back by the referee. I once ran the length of the touchline holding somebody else's toddler. >> My wife's got it on her phone. I can't watch it, it's like seeing a relative who's died.
  prompts:
  - What would you have done before, when he scored?
  - How did you use to be at his matches?
  - What did that use to feel like?
  after: 4c4a1814
- text: I'd count a foot moving, or wanting to hear the other side. I'm not expecting tears. Any sign of a pulse would do. >> I'll be watching myself like a monitor, which may not help. I'm nervous of a flat line.
  prompts:
  - What would count as something happening?
  - How would you know if the record had worked?
  - What will you look out for while it plays?
  after: 280d8f1c
- text: What would stop me is deciding the stylus needs cleaning, and then the shelves. I could spend a whole afternoon getting ready to listen. >> I'd have to leave the duster in the kitchen. It's daft to be this wary of a record.
  prompts:
  - What might stop you putting it on?
  - What could get in the way of listening?
  - Will you actually sit down for it?
  after: 280d8f1c
- text: The picture's a kitchen floor, and somebody's back. No sound. It lasts about as long as a sneeze, and then I'm wide awake. >> There's nothing gruesome in it. I don't know why it leaves me so cold, or I'd rather not.
  prompts:
  - What's the picture of?
  - What do you see at night?
  - Can you describe the image?
  after: c4b7fc7e
- text: I don't call it post-traumatic stress because I always know I'm in bed. A flashback, you think you're there. Mine's more like being shown a photograph. >> It's a fine distinction, and I lean on it rather hard. I'd not like it to give.
  prompts:
  - Do you think it could be PTSD?
  - Have you wondered about trauma?
  - Why wouldn't you call them flashbacks?
  after: c4b7fc7e
- text: What the queuing does to me is hard to say. I used to get out of the cab wound up. Now I get out much as you'd leave a launderette. >> I'd thought that was adjusting. It may be something less healthy, which is an unwelcome thought.
  prompts:
  - That's the system. What's it doing to you?
  - And where are you in all that?
  - How does all that waiting affect you personally?
  after: b83063cc
- text: While we're parked I do obs every half hour, fetch bottles and blankets, and hear about the patient's grandchildren. I've seen whole seasons change in that car park. >> I used to like the grandchildren. Now I just watch the doors, and it's deadening.
  prompts:
  - What do you do while you're parked there?
  - How do you pass the hours outside A and E?
  - What happens in the back while you wait?
  after: b83063cc
- text: Home is fine, that's the puzzle. Nobody in there's done anything. It's warm, there's a dinner. The only thing wrong with it arrives about eight in a Skoda. >> I'd find it easier if there were something to avoid. It makes me feel defective.
  prompts:
  - Home's fine, but you can't go in.
  - You say fine, yet you sit outside for forty minutes.
  - Is home really fine?
  after: ab6a56ca
- text: What gets me out of the car is usually the windows steaming up, or a neighbour going by twice. Embarrassment, basically. >> I'd like it to be wanting to see them. It's a poor reason to go home.
  prompts:
  - What finally gets you out of the car?
  - How do you make yourself go in?
  - What ends the sitting?
  after: ab6a56ca
- text: The sitting doesn't work, no. I go in exactly as I parked, only later and with cold feet. I keep thinking another ten minutes would do it. >> I'd stop any other treatment with those results. It's a bit shaming that I haven't.
  prompts:
  - Does the decompression work?
  - Do you feel better after sitting there?
  - Does it help?
  after: ab6a56ca
- text: I can tell what's going on in the kitchen from the shadows. Homework, then the dishwasher, then somebody being told about their teeth. It looks like a nice family. >> I feel quite fond of them, from there. It's only close up that it goes.
  prompts:
  - What do you imagine is going on in the kitchen?
  - What do you see when you look at that light?
  - What's it like watching them from outside?
  after: 3840c138
- text: I'm waiting to feel like somebody who's coming home. There used to be a sort of lift, turning the key. I sit there giving it time to arrive. >> It's like waiting for a bus on a route they've withdrawn. I feel a fool, but I keep looking.
  prompts:
  - What would the right moment feel like?
  - What are you waiting for, out there?
  - What would need to happen for you to open the door?
  after: 3840c138
- text: The true answer would be, "I met some people having a terrible time and I didn't mind." You can see why I go with busy. >> She'd not know what to do with it, and nor do I. It's lonely, editing.
  prompts:
  - What would you say if you didn't say busy?
  - What's the true answer when she asks about your day?
  - What's behind the word busy?
  after: 5fb2be66
- text: Nobody's said I don't pull my weight. I seem to have prepared the defence anyway. I could give you the bin days for three years. >> I suppose it's the only charge I could beat. That's not a comfortable thing to notice.
  prompts:
  - Is anyone saying you don't pull your weight?
  - It sounds like you're defending yourself.
  - Who are you making that case to?
  after: 5fb2be66
- text: When I say busy, Renee nods and says, "I bet." She leaves a little gap, in case there's more, and then she runs the tap. >> The gap's been getting shorter. I've timed it, and it worries me.
  prompts:
  - What does Renee do when you say busy?
  - How does she react to that answer?
  - Does she accept that?
  after: 5fb2be66
- text: My mother had a version. "Is anybody bleeding?" She'd come off a ward, and you'd be stood there with some business about a football boot. >> I learnt to sort my own cases before presenting. It's sickening to hear it come out of me.
  prompts:
  - Did anyone say that sort of thing to you as a child?
  - Were your own upsets allowed to matter?
  - Does that sound like anyone from your past?
  after: 464f4a7f
- text: I wish I'd said, "That's horrible, come here." It's all Maya wanted. I say more than that to people who've fallen off bar stools. >> I had it ready by the time her door shut. It's been sat in me since.
  prompts:
  - What do you wish you'd said to her?
  - What did Maya need from you?
  - How would you do it differently?
  after: 464f4a7f
- text: We went in, Kez took over the chest and I did the airway and the drugs. Forty minutes, by the book. The boy stood by the fridge and watched every second. >> I kept my back between him and his father's face. It's the only part I'm sure was any use.
  prompts:
  - What did you do when you got there?
  - Talk me through what happened when you went in.
  - What happened next in that kitchen?
  after: f2d52c6d
- text: I know the thirty-eight minutes weren't mine. Once we were released I did it in four. But it was me he saw come through the door late. >> I've re-driven it on my day off, looking for seconds. I feel guilty whatever the watch says.
  prompts:
  - Do you blame yourself for the thirty-eight minutes?
  - Was the delay your fault?
  - Could you have got there any faster?
  after: f2d52c6d
- text: The boy was on his own. His mother had left early for work. He'd propped the front door open with his school bag, like they tell you to. >> I stepped over it going in. I see that bag more often than I'd like.
  prompts:
  - Where was the boy's mother?
  - Was he on his own with his dad?
  - Was anyone else in the house?
  after: f2d52c6d
- text: The lad did nothing wrong. Right depth, right rate, for thirty-eight minutes. I've seen firemen give up sooner. >> It was the best bystander effort I've ever attended, and he doesn't know. That's hard to sit with.
  prompts:
  - Had he done it wrong?
  - Was there anything more the boy could have done?
  - What was the true answer to his question?
  after: 63dc7516
- text: Telling you, I've got the weight of him back in my arms. He was very light, and soaked through. I'd like to put him down and there's nowhere. >> My throat's going. I'd forgotten it could.
  prompts:
  - What's it like telling me about him now?
  - What's happening in you as you say that?
  - How do you feel remembering lifting him off?
  after: 63dc7516
- text: Mum came home in her uniform, looked at the floor and got the mop. She asked if my sister had eaten. We've never discussed that morning. >> I think we were each sparing the other. It's been a long, polite sort of loneliness.
  prompts:
  - Did you ever talk to your mum about that morning?
  - What happened when your mother got home?
  - Does your mum know what you saw?
  after: 9c83d456
- text: My father whistled through his teeth and took things apart on the good table. He'd let me keep the screws in a saucer. He smelt of solder and Polos. >> I don't often get him out alive. It's usually just the morning, and that seems unfair on him.
  prompts:
  - I won't point it out. What was he like?
  - Tell me about your dad.
  - What do you remember of him before that day?
  after: 9c83d456
- text: Tired is something the rota did. Burnout's something I've got. One of them's fixed with more staff, and the other goes on my file. >> So I've a preference. I'll admit it's not a purely clinical one.
  prompts:
  - What's the difference between tired and burnt out, to you?
  - Why don't you like the word burnout?
  - You don't agree with the form?
  after: 097f0c40
- text: I'd never have come by myself. I'd have carried on until something fell off. I've handed out your sort of leaflet for years without reading the back. >> It hadn't occurred to me it was addressed to me. It still feels like opening someone else's post.
  prompts:
  - Would you ever have come by yourself?
  - Had you thought about getting help before?
  - If nobody had sent you, would you be here?
  after: 2a143561
- text: If you don't do the letter, then I've nothing to be on my best behaviour for. That's inconvenient. I'd prepared a very well man. >> I'm not sure who to send in his place. It leaves me a bit at a loss.
  prompts:
  - I can't write that letter. How is that for you?
  - I don't decide whether you're fit for duty.
  - What if I can't give you a letter?
  after: 4add7171
- text: I'm fit for duty. My drug doses are right and my driving's dull. Whether I'm fit for anything afterwards is a different certificate. >> Nobody's asked for that one. I'm not confident I'd get it.
  prompts:
  - Do you think you're fit for duty?
  - Are you safe to be working?
  - Would you sign yourself off as fit?
  after: 4add7171
- text: More in the room would be hearing the end of a sentence. Somebody tells me about their day and I ask a second question, because I want to know. >> At present I do the first question and leave. It's a low bar, and it's sad to be under it.
  prompts:
  - What would being more in the room look like?
  - What would you be doing differently at home?
  - How would your family know you were really there?
  after: 63a482c5
- text: When I'm not in the room I'm not anywhere. People assume I'm reliving something. It's more like the screen that says "no signal". >> I come to and the programme's changed. It's unnerving, losing bits of evening.
  prompts:
  - Where are you when you're not in the room?
  - Where does your mind go at home?
  - Where do you go instead?
  after: 63a482c5
- text: I did say use. It's the unit I measure in. I don't suppose my family are short of use, they've got a dishwasher. >> I don't know what else a person brings. That's an awkward gap to find at forty-four.
  prompts:
  - Interesting that you say use.
  - Do you have to be of use at home?
  - Is being useful what they want from you?
  after: 63a482c5
- text: The leaflet was clear enough. There's a woman on the front looking at the sea. I gather I'm to be offered a safe space. >> I generally check that for myself on arrival. It didn't raise my hopes.
  prompts:
  - What did you make of the leaflet?
  - Did the leaflet tell you what you needed?
  - Anything in it you weren't sure about?
  after: 45ccee74
- text: Nothing wakes me, that I can find. My eyes open at three as if the tones had gone, and I lie there ready, with nowhere to be sent. >> Sometimes an old job drifts past. It's the readiness that's so tiring.
  prompts:
  - What wakes you up?
  - What's on your mind when you're awake in the night?
  - What happens at three in the morning?
  after: 5eeade34
- text: It's not only the shifts, to be fair. I did the same rota for seventeen years and could sleep on a stretcher in a car park. >> So the circadian rhythm's a bit of an alibi. I don't enjoy losing it.
  prompts:
  - Is it only the shifts?
  - Did you sleep better on shifts before?
  - Do you sleep any better on days off?
  after: 5eeade34
- text: My drinking's gone down, if anything. People drink to take the edge off, and I haven't got an edge. I leave half of the second one. >> I used to really enjoy that first beer. It's one more thing that's gone to cardboard.
  prompts:
  - Has your drinking gone up lately?
  - Do you ever drink to switch off?
  - Are you ever tempted to have more?
  after: 871cbff1
- text: I say it's a true figure because we double whatever the patient tells us. I assumed you did the same. >> I don't like being on the end of the arithmetic. It makes me over-explain.
  prompts:
  - A true figure. Are there other figures that aren't?
  - Do you expect me not to believe you?
  - Why say it's a true figure?
  after: 871cbff1
- text: The first forty records were my father's. I added the rest from markets, on Saturdays, over twenty-five years. I could tell you where I got each one. >> It's the nearest thing I've kept to a diary. It's sad, walking past it with the washing.
  prompts:
  - How did you get into records?
  - Where did the collection come from?
  - What does the music mean to you?
  after: cdba8159
- text: I miss the cooking most. Two hours with the door shut, and at the end everybody's happy and nobody's been taken to hospital. >> I miss it in the way you'd miss a town you once lived in. I don't seem to want to go.
  prompts:
  - Do you miss those things?
  - Which do you miss most?
  - What did you get from football and cooking?
  after: cdba8159
- text: A result would be anything that differs from my prediction. I'll put down what I expect beforehand, so I can't fiddle it afterwards. >> I'd be quite capable of fiddling it. It's odd to find I'm curious.
  prompts:
  - What would count as a result?
  - How will we know if the experiment worked?
  - What will you measure?
  after: 0d6a3a70
- text: If it goes badly, that's one data point, and I'll try not to write the obituary from it. You don't stop after the first shock. >> I'd be more disappointed than I'd let on. You may have to ask.
  prompts:
  - What if it doesn't go well?
  - And if the trial fails?
  - How will you handle it if nothing changes?
  after: 0d6a3a70
- text: On Thursday I'll park, turn the engine off and undo the belt in one movement. Then boots off, in, and do what we said before I've time to review it. >> It's how I get out at a job. It's a bit sad to need it for my own house.
  prompts:
  - What exactly will you do on Thursday?
  - Walk me through Thursday evening.
  - What's the first step when you get home that night?
  after: b2ce0937
- text: If Thursday overruns, I'll do it Friday. I'm off then, so I'll have no excuse that I'd accept from anyone else. >> I notice I'm half hoping for a late job. That's not encouraging.
  prompts:
  - What will you do if you finish late on Thursday?
  - Is there a backup day?
  - What if Thursday falls through?
  after: b2ce0937
- text: I'll tell Renee by text, from work. "Trying something this week, don't make a thing of it." That's about my limit. >> She'll make a very small thing of it, with her eyebrows. I'm nervous, but it'll hold me.
  prompts:
  - Will you tell Renee beforehand, then?
  - When could you let her know?
  - What would you say to Renee about it?
  after: 0430daad
- text: The shed's where I go to be at home without attending. I've sorted the screws twice this year. There's a chair in there that I pretend is for standing on. >> Nobody's fooled. They bring my tea down the garden, and I feel like a lodger.
  prompts:
  - What's in the shed?
  - Why the shed?
  - Do you hide in the shed?
  after: 5dee0d0b
- text: I'd go up a point or two with a day, a time and a first move. I'm fine once there's a protocol. It's "be more open" I can't do. >> Give me something I can get wrong in a definite way. I'd find that reassuring.
  prompts:
  - What would get your confidence up a point?
  - What would make it a five or six?
  - What would help you feel more sure?
  after: 4c22aa37
- text: I'd triage myself as a category three. Not dying, shouldn't be left. The sort that waits nine hours and turns out to have broken something. >> I hadn't meant that to come out so apt. It's given me a bit of a chill.
  prompts:
  - Is this an emergency of your own?
  - What if you treated yourself like a patient?
  - How would you triage yourself?
  after: 4c22aa37
- text: The pressure came on a minute or two ago, when we got near home. I get it turning into our road, as well. Relieved by doing the bins. >> I've always taken it for indigestion. It's awkward that it answers to a topic.
  prompts:
  - When did the pressure start?
  - What were we talking about when it came?
  - Have you felt that in your chest before?
  after: d6074a02
- text: I do rule out my heart first, every time. There's family history. This doesn't radiate, and it's worse for being asked about, so it's one of yours. >> I'd almost prefer mine. I'd know what to give for it.
  prompts:
  - Non-cardiac. Do you worry about your heart?
  - You checked it isn't your heart.
  - Are you sure it's not physical?
  after: d6074a02
- text: I've been carrying that one a good while. You swap hands and keep walking, and after a bit you think that's just the length of your arms. >> I'm not sure I could say everything that's in it. It aches, now I've stopped.
  prompts:
  - How long have you been carrying that bag?
  - What's in the bag?
  - Have you had it a long time?
  after: 313f02a3
- text: I'll have to pick the bag up again at the door, I've a shift to do. But it can stay on your carpet till then. >> I keep wanting to check on it. It's strange, having both hands free.
  prompts:
  - Do you have to pick it up again?
  - Could you leave some of it here?
  - What would it be like to leave it down for a bit?
  after: 313f02a3
- text: I'd not planned to say anything that wasn't on the referral. I had the tiredness and the queues ready. The rest got out while I was holding the door for those. >> I don't usually lose track of what I'm carrying. It's left me a bit light-headed.
  prompts:
  - What did you say that you hadn't planned to?
  - Which bit surprised you?
  - What slipped out?
  after: 2c37dc13
- text: Next time, if I start on a lecture, stop me sooner. I can do twenty minutes on patient flow without once being present. >> I'll be annoyed when you do. I'd still rather you did.
  prompts:
  - Was there anything that didn't help?
  - What should I do differently next time?
  - Anything I got wrong?
  after: 2c37dc13
- text: I'd been expecting whale music and being asked where I feel it. A colleague went once and was given a raisin to look at. >> So the bar wasn't high. I'm still a bit surprised not to be angry.
  prompts:
  - What had been advertised?
  - What were you expecting?
  - What did you think it would be like?
  after: 2c37dc13
- text: It can go on next week's list. Put "other", and I'll see if I recognise it when we get there. >> It's nothing that'll go off in the meantime. I'm just too tired to lift it today.
  prompts:
  - Could you give me the headline, for next time?
  - Shall we note it for next week?
  - Is it something we should come back to?
  after: 73e76d74
- text: It's nothing for you to worry about. I'm safe, and I'd tell you. It's just old, and long, and wouldn't summarise. >> You're right to check at the door. That's where they always tell me, too.
  prompts:
  - Is it anything I should be worried about?
  - Are you safe to leave it until next week?
  - Will you be all right till then?
  after: 73e76d74
- text: If I didn't have to come, I'd mean to and then take a shift. So it's probably as well that I have to. >> That's the nearest you'll get to enthusiasm. I'm slightly embarrassed by it.
  prompts:
  - Would you come if you didn't have to?
  - Is it only because you're down for six?
  - Do you want to come, though?
  after: 61d91e19
- text: If a shift clashes I'll ring you. The rota's fixed, it's only the overtime that moves, and I suppose I could not say yes to it. >> It'd be a novelty, having a prior engagement. I don't altogether mind.
  prompts:
  - What if a shift clashes?
  - Shall we fit it round your rota?
  - Will you let me know if you can't make it?
  after: 61d91e19
- text: With those jobs it's the families that stay with me. There's nothing for us to do, so you end up in the kitchen with whoever rang, making tea nobody drinks. >> I used to think about them for weeks. It bothers me that lately I don't.
  prompts:
  - What's it been like, going to those jobs?
  - How has attending suicides affected you?
  - That's a lot to have seen. Do they stay with you?
  after: 83990ef0
- text: I've known two in the service who took their own lives. Neither on my station. Both the sort everyone said was fine. >> So I don't mind being asked. I'd think less of you if you hadn't.
  prompts:
  - Have you lost colleagues that way?
  - You mention the figures. Has it touched your station?
  - Do you know anyone in the job who has?
  after: 83990ef0
- text: For the rest of today I'll do as you're told after giving blood. Tea, biscuit, no heavy machinery. I might even go to bed when I'm tired. >> I feel about a pint lighter. It's not unpleasant, just a bit unsteady.
  prompts:
  - What will you do for the rest of the day?
  - How will you look after yourself tonight?
  - What happens when you get home?
  after: a20438c9
- text: On this side you don't know where the questions are heading. When I ask them, I've usually got the answer by the third one and the rest is manners. >> I keep wondering what you've already concluded. It makes me want to see the clipboard.
  prompts:
  - What don't you like about this side?
  - What's hard about being the one who's asked?
  - What's wrong with answering for once?
  after: 55e410cc
- text: If I do say things like that now, then there'll be another one, and I won't hear it coming. I've started running sentences past myself first. >> It makes me slow, and even quieter. I don't like not trusting my own mouth.
  prompts:
  - What if it isn't past tense?
  - What would it mean if you do say things like that now?
  - Are you afraid it'll happen again?
  after: 5ed552cd
- text: When she apologised I said, "Not at all," and checked her pulse again. Kez was the one who got down and held her hand. >> I knew what was needed, I could have dictated it. I'm ashamed to have stood there with a watch.
  prompts:
  - What did you say when she apologised?
  - How did you answer the old lady?
  - Did you reassure her?
  after: 45df58e5
- text: The old lady was very like my mother. She'd lie on a floor all night sooner than be a bother. I dare say I would too. >> I'd have put a clean shirt on as well. It's uncomfortable, recognising the type from inside.
  prompts:
  - Does she remind you of anyone?
  - Do you know someone who'd apologise like that?
  - Are you someone who hates to waste people's time too?
  after: 45df58e5
- text: It does get to me, so there's presumably something there to get to. It's just a poor sort of caring that turns up three days after the patient's gone. >> It's no use to her. I suppose it's some use as a sign.
  prompts:
  - It gets to you, so you do still care.
  - Would a man who didn't care be bothered by that?
  - Doesn't that show there's still feeling there?
  after: 45df58e5
- text: The regulars used to ask if Daniel was on. One old boy in Bellingham kept ginger cake in for me. I'd pretend it was a nuisance. >> It was the best thing anyone's ever thought of me. I feel I've let the name go to somebody else.
  prompts:
  - What was it like to be asked for by name?
  - Who used to ask for you?
  - How did it feel to be that paramedic?
  after: 68ceb9d4
- text: I'd have told her that if she wanted a man in uniform round, she only had to ask. Terrible stuff. It works better than gas and air. >> I've still got all the lines. It's sad, they just sit there like a dead man's suits.
  prompts:
  - How would you have made her laugh?
  - What would you have said to her back then?
  - What did you use to do?
  after: 68ceb9d4
- text: Those Christmases cost me most of the stockings. I've seen my children open their presents on a phone, in a lay-by, eleven times. >> I thought it was going into some sort of account. I feel a mug.
  prompts:
  - What did those Christmases cost you?
  - What did you miss by working Christmas?
  - How did your family take you working every Christmas?
  after: 4c4a69a9
- text: I always said yes because somebody had to, and the others had small children. So did I, as my wife pointed out. >> I liked being the one they could count on. It's galling to find nobody was counting.
  prompts:
  - Why did you always say yes?
  - Could you have refused?
  - What makes you the one who covers?
  after: 4c4a69a9
- text: What's disconnected is knowing from minding. I know a thing's sad, I could tell you exactly how sad. The message just doesn't get passed downstairs. >> It's like a doorbell with the wire cut. I can see people pressing it, and that's unpleasant.
  prompts:
  - What's been disconnected from what?
  - Disconnected from whom?
  - What's on the other end of that connection?
  after: de4ddc54
- text: At work it means steady hands and no bad nights. On the other hand, it got me a complaint. So it's an asset up until somebody needs speaking to. >> Which is most jobs, when I think about it. That's rather spoilt my argument.
  prompts:
  - Is it really an asset at work?
  - How does it help professionally?
  - Does being numb make you better at the job?
  after: de4ddc54
- text: If I had to guess, it was sticking for a year or two, and seized altogether late last winter. I noticed about March, when I couldn't get out of the car. >> I could probably narrow it down. I find I'm not keen to.
  prompts:
  - What was going on around the time it stopped?
  - Roughly when did you notice?
  - If you had to guess, when did it stop coming back?
  after: 7bc6e9d9
- text: I'd like it back on for home and the good jobs. If it's all or nothing, I'd want to see what's been piling up first. >> So I'm pressing the switch with one hand and holding it down with the other. It's tiring.
  prompts:
  - Do you want it to come back on?
  - Would you switch it on if you could?
  - Is part of you glad it's stayed off?
  after: 7bc6e9d9
- text: A good job was a choking toddler in Forest Hill. One grape, out it came, and he was furious. I came home and danced Renee round the kitchen. >> I can remember it in every detail, like someone else's holiday. I'd like to feel it again.
  prompts:
  - What counted as a good job?
  - Tell me about a job that left you buzzing.
  - Can you remember one of those days?
  after: 7601bd9b
- text: I do miss being like that. It was inconvenient, I was forever having to look out of windows. But I never wondered if I was there. >> I didn't know it could be mislaid. I'd have taken more care.
  prompts:
  - Do you miss being like that?
  - Do you miss him?
  - What's it like remembering that version of you?
  after: 7601bd9b
- text: With the old couples it was the practicality. Sixty years, and he's got her teeth in his pocket for her. I used to think, that'll be us. >> I saw a pair last week and thought about the stairs. It's a sad sort of efficiency.
  prompts:
  - What was it about the old couples?
  - Why did that move you?
  - What touched you about them holding hands?
  after: 7601bd9b
- text: The good went a bit at a time, on about twenty thousand people. I don't grudge any one of them. I just never saw anything coming back in. >> I thought it was a spring and it was a tank. I feel emptied.
  prompts:
  - Where did the good go?
  - Who did you spend it on?
  - What used it up?
  after: 950065ea
- text: You don't find me cold. Well, you've had me on an unusual day. I'd like to dispute it, and I find I'd rather you were right. >> It's gone in somewhere. My eyes are stinging slightly, which I'm putting down to your heating.
  prompts:
  - I don't experience you as cold.
  - You don't seem a cold man to me.
  - A cold man wouldn't be sitting here hurting about it.
  after: 950065ea
- text: I've always assumed goodness was rationed. Everything else was, in our house. It's not occurred to me that anyone might top it up. >> I wouldn't know where to present myself. It's a strange, rather hopeful thought.
  prompts:
  - Is goodness something that runs out?
  - Where did you get the idea there's a fixed amount?
  - Could it be refilled?
  after: 950065ea
- text: I wasn't taking it at all. It was like a parcel left with a neighbour. I did my homework and polished everybody's shoes. >> They mistook that for character, and so did I. It's sad nobody looked closer.
  prompts:
  - Were you taking it well?
  - What was really going on inside you then?
  - What was under that, as a boy?
  after: 0c0201db
- text: That time it lasted about three years. Then I was at a party in Camberwell, somebody put a bass line on, and I noticed I had legs. >> So it has come back once. I'd forgotten that, and it's a bit of a comfort.
  prompts:
  - How long did it last that time?
  - Did the feeling come back after your dad?
  - What brought you out of it then?
  after: 0c0201db
- text: Something may have knocked against my father, this last winter. It's the same blank, the same taste to it. I recognised it straight away. >> I'm not ready to say what. It makes me cold, just having the two in one sentence.
  prompts:
  - Has something stirred that up again?
  - Could this numbness be connected to your dad?
  - Why do you think it's come back now?
  after: 0c0201db
- text: Being called a lodger, I thought, that's very good, that's exactly it. I waited to be hurt. Then I asked if she'd finished with the iron. >> It's come back to me most days since. So perhaps it's hurting slowly.
  prompts:
  - What was it like hearing her say that?
  - How did you feel being called a lodger?
  - Did that hurt?
  after: bec79e95
- text: A husband leaves his things about and has opinions. She'd like to be interrupted, I think, and have her chips stolen. A lodger just keeps his shelf tidy. >> I've been trying so hard to be no trouble. It's miserable to learn that's the trouble.
  prompts:
  - What does she want instead of a lodger?
  - What's the difference between a lodger and a husband?
  - What's missing for her?
  after: bec79e95
- text: You tell stunned from dead by giving it a small dose of something and seeing if it twitches. Dead tissue doesn't respond at all. >> I suppose I've had the odd twitch. I've been writing them off as artefact, and I'm nervous of counting them.
  prompts:
  - How do you tell stunned from dead?
  - What would be the first sign it's coming back?
  - How would you test which it is?
  after: 33412d4b
- text: What stuns a muscle is going too long without supply. In my case, about five years of it, and then one bad morning on top. >> It shuts down to stay alive, that's the theory. I feel a bit less disgusted with it, put like that.
  prompts:
  - What stunned it?
  - What was the blow?
  - What cut off the supply?
  after: 33412d4b
- text: The other twenty is that the first bar goes in and brings everything else with it. And I'm on the front room carpet when the kids get home. >> It's not likely. It's just that I'd have no crew, and that makes me nervous.
  prompts:
  - What's in the other twenty per cent?
  - And if something does happen?
  - What might you feel, if you felt anything?
  after: 127a63b8
- text: If I feel nothing, I'll want to call it. But one side of one record isn't an adequate trial, and I'd say so to anyone else. >> I'd have to go again. I'd be more cast down than I'd show.
  prompts:
  - What would it mean if you felt nothing?
  - And if you're right, what then?
  - Would feeling nothing once prove anything?
  after: 127a63b8
- text: The maddening part I used to take to five-a-side and kick. Now I tidy the drugs bag. It's in alphabetical order, which isn't even useful. >> I don't know where the rest goes. Into my back teeth, according to the dentist.
  prompts:
  - What do you do with the maddening part?
  - Where does the frustration go?
  - How do you let it out?
  after: a522b5d6
- text: Doing nothing's exhausting because you never stand down. It's five hours at the lights with your foot on the clutch, and somebody poorly watching your face. >> I've never been any good at standing by. It makes me feel about thirteen.
  prompts:
  - Why is doing nothing so exhausting?
  - What's tiring about waiting?
  - What's it like for you to be unable to act?
  after: a522b5d6
- text: Somebody gets to them eventually, from the next borough. You hear the crew book on scene, and twenty minutes later you hear them book clear. That's how you know. >> Clear that quickly means nobody was taken anywhere. It goes very quiet along the row.
  prompts:
  - What happens to the person two streets away?
  - Does anybody get to them?
  - Do you find out how those calls end?
  after: bffa748e
- text: I've had my hand on the key. But there's someone on my stretcher who's also mine, and you can't put them out on the tarmac. >> I've thought about simply running there with the bag. It's a wretched thing to be sensible about.
  prompts:
  - Have you ever been tempted to just go?
  - What stops you driving off to help?
  - Couldn't one of you leave?
  after: bffa748e
- text: There's one call I heard go out and then got sent to, in the end. In the winter. I'd listened to the whole wait, and then I had to walk into it. >> I'd rather not do the details yet. It's sitting right behind my teeth.
  prompts:
  - Is there one of those calls that's stayed with you?
  - Has that happened with a particular patient?
  - Did you ever get there too late after hearing it?
  after: bffa748e
- text: When the dispatcher's voice goes up, you know she's got the caller in her other ear. She's about twenty-three. She says "any vehicle" as if we might be hiding one. >> I'd like to answer just so somebody has. It makes my stomach turn over.
  prompts:
  - What's it like hearing the dispatcher's voice go up?
  - What does that voice do to you?
  - How do you feel when they ask again?
  after: 93fd631a
- text: I expect I have turned more down than the radio. It seems to be all on the one knob. Home's gone very faint. >> I only meant to get a bit of peace. It's alarming how well it worked.
  prompts:
  - Have you turned other things down too?
  - Is that what you've done with your feelings?
  - It sounds like you've turned yourself down as well.
  after: 93fd631a
- text: Winston said the tea lets them do something for you, so they're not just a patient. And you find out more in one cup than in the whole assessment. >> He had about fourteen a day. I miss the sound of him stirring.
  prompts:
  - Why always accept the tea?
  - What was the tea about?
  - What did he mean by that?
  after: a3b0b37c
- text: Winston was the only person who ever told me to go and sit down. He'd take the bag off me. I was twenty-five and nobody had done that in years. >> I never told him what that was. It aches, now I come to look at it.
  prompts:
  - What was he to you?
  - Was Winston like a father to you?
  - Did he look after you?
  after: a3b0b37c
- text: For those two days I move between the bed and the sofa like something being rehabilitated. People lower their voices. I'm brought toast I don't want. >> By the time I can follow a conversation, I'm ironing a shirt again. It's dismal.
  prompts:
  - What are those two days like?
  - What do you do while you recover?
  - How do you spend the first days off?
  after: 031d7442
- text: Cutting my hours would be the obvious treatment. But the tiredness only really lands when I stop, so I've been avoiding it by not stopping. >> I'd be scathing about that in a patient. I feel a bit sheepish.
  prompts:
  - Then why do overtime?
  - Could you cut back your hours?
  - Have you thought about going part time?
  after: 031d7442
- text: I was thirteen, when I did my waiting. Old enough to give the postcode. I remember being very clear and polite with the operator. >> She said they were on their way. I say that myself now, and it never sits right.
  prompts:
  - How old were you?
  - When was that?
  - Were you a child at the time?
  after: 2833046a
- text: The waiting's mostly listening. Every engine's them, and then it's a bus. You can't believe the rest of the street's still going to work. >> I think of it on every late job, going up the path. I know exactly what they've been hearing.
  prompts:
  - What was the waiting like?
  - What do you remember of that wait?
  - What's it like in that house?
  after: 2833046a
- text: When the phone goes I'll turn it face down and stand in the garden till it stops. It's six rings. I've held a tourniquet for longer. >> I expect I'll listen to the message four times. I feel twitchy already.
  prompts:
  - What will you do when the phone rings?
  - How will you stop yourself answering?
  - Where will the phone be?
  after: c5947733
- text: Filling the rota is somebody's actual job, and it isn't mine. There's a list of forty names. I'm just at the top because I pick up. >> I've been treating it as a personal appeal. It's a bit deflating, and a bit of a relief.
  prompts:
  - Would it be your fault if the shift went uncovered?
  - Whose job is it to fill the rota?
  - Are you really the only one they can ring?
  after: c5947733
- text: The face is pleasantly tired. Eyebrows slightly up, ready to be told things. I check it in the mirror on the visor. >> It holds till about the pudding. It's a strain, wearing it for people I love.
  prompts:
  - What sort of face?
  - What does the face look like?
  - Which face do you put on?
  after: 9d998aaa
- text: Without the face they'd get a man looking at them as if they were a bus timetable. Nothing hostile. I think it would frighten the little one. >> I caught it once in the hall mirror. It frightened me, a bit.
  prompts:
  - What's under the face?
  - What if you went in without it?
  - What would they see if you didn't assemble one?
  after: 9d998aaa
- text: I did assemble one for you, yes. It's a different model. Cooperative but unconvinced. It took about ten minutes, across the road. >> It may have slipped once or twice. I feel a bit draughty.
  prompts:
  - Did you assemble one to come in here?
  - Are you wearing the face now?
  - Do you do that with me?
  after: 9d998aaa
- text: Renee wants somebody to sit down. That's all, as far as I can tell. Sit down, and be a bit of a nuisance, and ask what she's reading. >> It's less work than the kettle. I don't know why it feels like so much more.
  prompts:
  - What does she want, do you think?
  - If not staff, then what?
  - What was Renee asking for?
  after: '43491481'
- text: If I'd answered, I'd have said, "Staff's all I've got at the moment, and I'm giving you the lot." It's meant as affection, the kettle. >> I can see it doesn't read that way. It makes me sad, how clean everything is.
  prompts:
  - What would you have said if you hadn't descaled the kettle?
  - What answer do you wish you'd given?
  - What did you want to tell her?
  after: '43491481'
- text: The five minutes has never once done it. I go in eventually, no readier, and find they only wanted me to open a jar. >> You'd think I'd have learnt from the results. It's a bit humbling.
  prompts:
  - Does the five minutes ever do it?
  - Do you ever feel ready?
  - Has waiting ever made it easier?
  after: c2438180
- text: My father came home like a brass band. You'd hear him from the gate, and he'd have you upside down before his coat was off. >> That's what I think it's meant to be. I feel a very poor copy.
  prompts:
  - What was your own dad like coming home?
  - Who's your model for being Dad?
  - Whose standard are you trying to meet?
  after: c2438180
- text: The announcement would be, "I'm not all right, and I haven't been for a while." Ten words. She's known for a year, so it's hardly news. >> It's hearing it in my voice that would do it. I feel sick just reading it out to you.
  prompts:
  - What would the announcement be?
  - If you did announce it, what would you say?
  - What's the first sentence?
  after: acb189eb
- text: I could start small, I suppose. Tell her about one patient, a nice one, while we're doing the dishwasher. No sitting down. >> She'd know exactly what it was. I'd be relying on her to pretend she didn't.
  prompts:
  - Could you start with something small?
  - Does it have to be a big conversation?
  - What's the smallest thing you could tell her?
  after: acb189eb
- text: Renee might be right. I meet a fair few of the criteria, if I'm marking honestly. I'd just thought depressed people felt sad, and I'd quite like to. >> She left an article on my pillow. I corrected a statistic, and I've felt bad since.
  prompts:
  - Do you think Renee might be right?
  - Is she right, are you depressed?
  - What do you make of her thinking that?
  after: 7c384174
- text: My own word would be absent. Depressed sounds like something's pressing, and tired sounds like it'd be fixed by Sunday. I'm just not in. >> I've not offered that at home. It's a bleaker word than either of theirs.
  prompts:
  - And what do you think you are?
  - Depressed, tired, or something else?
  - What's your own word for it?
  after: 7c384174
- text: If it were Renee, tired would do fine. She had flu at New Year and lay on the sofa like a dropped coat, and I liked having her there. >> It never crossed my mind she was failing to perform. It's annoying how obvious that is.
  prompts:
  - Would tired do, if it were Renee?
  - Would you want them there even when they're not on form?
  - Do you need your family to be on form?
  after: 61d0123a
- text: I could test it by going in and lying on the front room floor while they watch their programme. No jobs, no remarks. See if anyone objects. >> Isaac would probably sit on me. I find I wouldn't mind that.
  prompts:
  - How could you find out if that's true?
  - Could you test that at home?
  - What would just being in the room look like?
  after: 61d0123a
- text: I'd know it was spoilt if they all found reasons to go upstairs. Maya first, then Renee with some washing. Room empty inside a quarter of an hour. >> That's measurable, at least. I don't look forward to holding the stopwatch.
  prompts:
  - How would you know the evening was spoilt?
  - What would you actually see if it went badly?
  - What would spoiling it look like?
  after: 2e6e155b
- text: They notice already, of course. At present they get a flat man at quarter to nine. I'd only be offering them the same man earlier. >> Put like that it's hard to see what I'm protecting. I feel a bit silly.
  prompts:
  - Don't they notice already?
  - Is sitting in the car spoiling it less?
  - What happens to the evening when you stay away?
  after: 2e6e155b
- text: It won't file because there's already something in that drawer. Thirteen's an age I know a bit about. >> I keep trying to push it shut, and it's the same folder. It makes my hands cold.
  prompts:
  - Why won't it file?
  - What makes this one different?
  - What is it about him being thirteen?
  after: 28f7e2c9
- text: I could hear the counting from the path. The phone was on speaker on the lino, and he was counting with her, and his voice hadn't broken yet. >> He'd got so hoarse it was just breath. I hear that more than I see anything.
  prompts:
  - Could you hear the counting when you arrived?
  - What did you hear as you went in?
  - What do you remember of the call-taker?
  after: 28f7e2c9
- text: Kez got down and said, "You did brilliant, darling, you did everything." It was right. But he was still looking at me. >> He'd asked the man in charge, and the man had said nothing. I know what he'll have made of that.
  prompts:
  - What did Kez say to him?
  - How did Kez answer him?
  - What did she tell the boy?
  after: a9a09b03
- text: I'd say, "You did it right, son. It was perfect. We were late, and that's ours, and none of it's yours." >> There, it comes out fine in here. It hurts like anything, months too late.
  prompts:
  - What would you say to him now?
  - If he were here, what would you tell him?
  - What do you wish you'd said?
  after: a9a09b03
- text: Kez is the best because she's frightened of nothing and sorry for everyone. I've seen her take a knife off a man and then ask about his mum. >> I used to be her equal at the second part. I feel I'm being towed.
  prompts:
  - What makes her the best?
  - What do you value about Kez?
  - Why do you two work so well?
  after: e13512ff
- text: It was sudden. His heart, at home, on a school morning. He'd been perfectly well the night before, he was rewiring a lamp. >> It stayed on the table for a year. I'd rather leave it there for now, if you don't mind.
  prompts:
  - I'm sorry. What happened to him?
  - How did your father die?
  - Was it sudden?
  after: 2d1b2f23
- text: I did the mending, after. I had his toolbox and a library book. I put a washer on the kitchen tap the week after the funeral. >> Mum said, "Good," and I was the man of the house. I felt about ten feet tall and sick.
  prompts:
  - Who mended things after he died?
  - Did you take over from him?
  - Are you the one who mends things now?
  after: 2d1b2f23
- text: I've been level since the end of the winter. Before that there were still some bumps. I used to be quite hilly, as a matter of fact. >> I complained about it at the time. I'd give a lot for a bad mood.
  prompts:
  - When did you last feel up or down?
  - Has it always been this level?
  - How long have you been level?
  after: a4ef7f44
- text: Low would be better, I think. Low's a place, you can be fetched from it. Level just goes on, like Lincolnshire. >> Nobody sends for help for level. It's a lonely thing to have wrong with you.
  prompts:
  - Is level better or worse than low?
  - Would you rather feel low?
  - Is it comfortable, being level?
  after: a4ef7f44
- text: Ticking over means the bills are paid and everyone's got clean socks. Engine running, not actually going anywhere. It used to be a noisier house. >> I think I was most of the noise. It's sad to hear how well it runs without.
  prompts:
  - Ticking over. Is that enough?
  - What does ticking over mean?
  - That sounds like an engine idling.
  after: 672875ab
- text: We get on without incident. The three of them are close. I'm more of an associated service, at the moment. >> Nobody's shut me out. I just seem to be always in the hall, and I don't like it.
  prompts:
  - How do you get on with your wife and kids?
  - How are things between you all?
  - Are you close as a family?
  after: 672875ab
- text: Busy meant up at six, Claudette's hair, two breakfasts, school, the market, and dinner on before Mum woke for her shift. Homework after that. >> I had a list on the fridge. I don't recall being unhappy, there wasn't a slot for it.
  prompts:
  - Busy how?
  - What do you mean, then it was busy?
  - What did you have to do after he died?
  after: 83d0a262
- text: Before, it was Saturday markets with my father, and records on while Mum did her hair. I was a bit of a clown. I got sent out of Sunday school. >> It's like hearing about a cousin. I'd have liked to see how he turned out.
  prompts:
  - What was happy about it before?
  - What do you remember from before thirteen?
  - Tell me about the good years.
  after: 83d0a262
- text: The helpline's answered by Sandra, mostly, who I trained with. She'd be lovely. Then she'd have to look at me in the car park for sixteen years. >> Even with a stranger I'd end up asking about her shift. I don't know how to be the call.
  prompts:
  - What stops you ringing the helpline?
  - Why does knowing them matter?
  - What if they didn't know you?
  after: efcdd322
- text: If I talked to anyone it'd be my wife. It used to be. I'd not want someone new, I'd just like the old line reconnected. >> It's at my end, the fault. That's what's so dispiriting.
  prompts:
  - Would you like someone to talk to?
  - Do you wish you had somebody?
  - Who would you pick, if you did talk?
  after: efcdd322
- text: There was a time I didn't know what to do, when I was young, and I didn't care for it. I thought I'd see it didn't happen twice. >> I didn't say that at the interview. It still makes my collar feel tight.
  prompts:
  - Why did that matter so much, knowing what to do?
  - Was there a time you didn't know what to do?
  - Where did that wish come from?
  after: d6973a53
- text: With this I've no idea what to do. There's no airway to open. I keep going back to the top of the algorithm and finding everything's normal. >> It's the thing I joined to never feel. I hate it.
  prompts:
  - Do you know what to do now?
  - And what about this, do you know what to do about it?
  - What's it like not knowing, this time?
  after: d6973a53
- text: What keeps it at sixty-five is that arguments are only arguments. I'd need to see something happen, outside this room, with witnesses. >> I've been talked round before and it wore off by the lights. I'm wary of feeling better.
  prompts:
  - What keeps it at sixty-five?
  - What's holding up the rest of the belief?
  - Why not lower?
  after: 394b1c0d
- text: To get it to fifty I'd want one evening that didn't fit the theory. Just one, that I couldn't explain away as a fluke. >> I'm very good at explaining away. I'm a little afraid of wasting it.
  prompts:
  - What would bring it down further?
  - What evidence would you need?
  - What would get it to fifty?
  after: 394b1c0d
- text: I'll put in a column for feelings. Nought to ten, like a pain score. If I can't name it I'll describe the site and character. >> It'll be a narrow column. I'll feel foolish, ruling it.
  prompts:
  - Could you note feelings as well as times?
  - Will you write down what you thought and felt?
  - Can you add a column for emotions?
  after: b1966a5c
- text: I'll fill it in at the end of each shift, in the pocket book I use for drug times. Back pages. Nobody looks in another man's pocket book. >> It'll be odd to turn up in there myself. I've never been an entry.
  prompts:
  - When will you fill it in?
  - Where will you keep the record?
  - How will you remember to write it down?
  after: b1966a5c
- text: To not pick up, I'd have to give the phone to someone. Isaac would do it. He'd guard it like a dog, and enjoy the power. >> It's a bit much, needing an eight-year-old as a sponsor. It would work, though.
  prompts:
  - How could you stop yourself picking up?
  - What would help you not answer?
  - What's your plan for when they ring?
  after: dfb02103
- text: When they ring I see an ambulance parked up with nobody in it, and somebody on a floor. And just behind that, a whole day at home I won't have to manage. >> I only ever mention the first one. The second's rather shaming.
  prompts:
  - What goes through your mind when they ring?
  - What makes you say yes?
  - What's the thought just before you agree?
  after: dfb02103
- text: He sounds pleased with himself, and about a hundred years old. Everything's a neat remark. You'd want to shake him and ask if anybody's home. >> I suppose that's what my wife hears. It's not pleasant, getting the playback.
  prompts:
  - What don't you like about him?
  - How does he sound to you?
  - What do you hear in that voice?
  after: 5a792148
- text: If he were a patient I'd think, this one's talking too well. I'd get him sat down and put a blanket on him, whatever he said. >> He'd object. I think he'd keep the blanket, though, and that gets to me a bit.
  prompts:
  - Could you feel sorry for him?
  - What would you think if he were a patient?
  - What does he need?
  after: 5a792148
- text: I make it sound like a job sheet because then I'll do it. If I thought about what's riding on it, I'd find a gutter to clear. >> There's a fair bit riding on it. I'd sooner not look down.
  prompts:
  - You make it sound like a job sheet.
  - Is it just another task to you?
  - What does it mean to you, beyond the protocol?
  after: ed0ae0f0
- text: Risk to me or a patient, you'd have to act. That's as it should be. You won't need it, but I'd not trust you if you left it out. >> I give the same speech, faster. It's oddly steadying to hear it done properly.
  prompts:
  - The only exception is if someone's at serious risk.
  - I would have to act if you or a patient were in danger.
  - There are limits, around safety.
  after: f16cb7fe
- text: On my first shift I got the carry chair stuck in a lift with the patient in it and me outside. She went up and down twice. >> Somebody was decent about it, and I've tried to pass that on. It's nice to be reminded.
  prompts:
  - Do you remember being new?
  - What were you like when you started?
  - How was your first shift?
  after: 683e1118
- text: I am looking after you, aren't I. It's a great relief, to be honest. You wobbled, and I felt at home for the first time since I came in. >> I'd happily spend the hour on you. That's probably not what the service is paying for.
  prompts:
  - You're looking after me now.
  - I notice you reassured me straight away.
  - Is it easier when I'm the one who needs help?
  after: 683e1118
- text: It's not safe because I'm six foot two and Black. A colleague raises his voice and he's had a long day. I raise mine and someone fetches security. >> It's happened, in uniform, with a patient on my trolley. I've not forgotten how that felt.
  prompts:
  - Why isn't it safe?
  - What would happen if you were seen angry?
  - Is that about being a Black man?
  after: 5e51961f
- text: The anger's for whoever decided this would do. The queues, and the people we lost, and the emails about wellbeing. I've never been able to find him. >> So it just idles. I can feel it through the seat, some days.
  prompts:
  - Who is the anger for?
  - What are you angry about?
  - If you let it out, who would get it?
  after: 5e51961f
- text: It might be safe in here. I'd want to see your face when I got above a certain volume. People think they're fine with it, and then they look at the door. >> I'd notice, and I'd never do it again. So I'm reluctant to spend the one go.
  prompts:
  - Could it be safe here?
  - You can be angry in this room.
  - What would it be like to show me some of it?
  after: 5e51961f
- text: Two o'clock Friday, front room, in the armchair. That gives me an hour and a bit before the school run, and no time to start on the garden. >> I've never had an appointment with a chair. I feel faintly ridiculous, and a bit nervous.
  prompts:
  - What time on Friday?
  - Where will you be when you do it?
  - Can we make that more specific?
  after: bb20fc9b
- text: I need the house empty because they'd be so hopeful. Renee would hear and stop on the stairs. I can't be watched for signs of life. >> If it works I might let them in on the second go. That's a daunting thought.
  prompts:
  - Why do you need the house to yourself?
  - What if someone saw you?
  - Would it be harder with the family there?
  after: bb20fc9b
- text: If it's only switched off, then there's something to be done, and I'm not just managing a decline. My kids might get their father back. >> I'd been quietly planning for the other thing. It's unsettling, having to hope.
  prompts:
  - What difference would it make if it's only switched off?
  - Why does that matter?
  - What would that change?
  after: '57951867'
- text: What's left is a man who can load a dishwasher and say "mm". About an hour of him, and then he goes to sleep with his mouth open. >> They're very good about it. I wish they'd complain to somebody.
  prompts:
  - What's left, when the job's finished with you?
  - What do they actually get?
  - What do you have for them at the end of a day?
  after: e19a77fa
- text: I'd like them to get first go, for once. Me at ten in the morning, with my wits about me, the way some drunk in Lewisham does. >> It's not a lot to ask of a father. It stings that it'd be a treat.
  prompts:
  - What would you like them to get?
  - What do they deserve from you?
  - How would you want it to be?
  after: e19a77fa
- text: This week I'll try going in and sitting where they are, in whatever state I've arrived in. No jobs for the first ten minutes. >> I shan't know what to do with my hands. I'm nervous, in a way I quite respect.
  prompts:
  - What will you do with that this week?
  - How might that change tonight?
  - What would acting on that look like?
  after: 574bfa8a
- text: It did surprise me that it's home. I'd have sworn I was here about my registration. Then I heard which bits I slowed down for. >> It's like finding the injury's on the other side. I feel I've been treating the wrong leg.
  prompts:
  - Did it surprise you that it's home?
  - When did you realise it was home that mattered?
  - You came about a complaint and found your family.
  after: 574bfa8a
- text: The porch light says she's still expecting me. It's on in June, in broad daylight. I don't think it's for seeing the step. >> I dread the night I come round the corner and it's off. I check from the end of the road.
  prompts:
  - What does the porch light say to you?
  - What's it like seeing the light left on?
  - What do you think she means by it?
  after: '72690031'
- text: Renee used to say, "Where've you gone, Daniel?" quite cheerfully, then less cheerfully. I kept answering, "I'm right here." You can only be told that so often. >> I won that argument. It's the worst thing I've ever won.
  prompts:
  - Why did she stop saying so?
  - When did she give up telling you?
  - What did she use to say?
  after: '72690031'
- text: Once we were out there I'd start with something small. A man who kept offering us mints. And see if the next thing came along behind it. >> It used to. I'm scared I'll get to the end of the mints and that'll be all there is.
  prompts:
  - What would you say to her then?
  - And once the kettle's on?
  - How would you begin?
  after: ce009af8
- text: Renee would welcome it, I've no real doubt. What stops me is that she'd be so glad, and I'd have to see how long she's been waiting. >> It's easier to keep someone waiting than to walk in late. I of all people know that.
  prompts:
  - It sounds like she'd welcome it.
  - So she wouldn't be upset?
  - Then what's stopping you?
  after: ce009af8
- text: I don't think I'm faulty. Worn, possibly. If you ran any part at that load for nineteen years, you'd not write to the part. >> There's a small voice says the other parts are managing. I don't care for him.
  prompts:
  - Do you think you're faulty?
  - Is there a part of you that agrees with them?
  - Do you feel broken?
  after: 0e4a9232
- text: If you're not here to fix me, I'm not sure what the procedure is. I'd come prepared to resist being repaired. >> It leaves me with nothing to lean against. It's not unwelcome, just awkward.
  prompts:
  - I don't see you as a faulty part.
  - I'm not here to fix you.
  - What if nobody here thinks you're the problem?
  after: 0e4a9232
- text: It was unfair, strictly. I'd come as fast as I was sent. But it's unfair six times a shift, and I'd always been able to afford it before. >> That day there was nothing in the account. It's embarrassing to have bounced in public.
  prompts:
  - So you felt unfairly blamed.
  - Did it feel unjust, her having a go at you?
  - You were taking the blame for something you hadn't done.
  after: e50d430f
- text: I suppose I'd have liked the daughter to know I minded about the nine hours as well. That we were on the same side of it. >> What I told her was more or less the opposite. That's what I regret.
  prompts:
  - What would you have liked her to know?
  - What did you want from the daughter?
  - What did you need just then?
  after: e50d430f
- text: I imagine it went, "Forty-four-year-old male, gradual onset, not eating with the others, denies any problem." And somebody said, "Shame, he was good." >> It's the "was" I keep hearing. I've no evidence anyone said it, and it still stings.
  prompts:
  - What do you imagine they said?
  - How would the handover go?
  - What do you think they're saying about you?
  after: d2bc6db9
- text: If they'd said it to my face I'd have said I was fine and asked after their mother. One or two may have tried, now I think. >> I'm not an easy door to knock on. It's uncomfortable to admit they went round the back for a reason.
  prompts:
  - Would you have listened if they had said it to your face?
  - Why do you think they didn't come to you?
  - Are you easy to approach?
  after: d2bc6db9
- text: Just me in a house is a man with nothing to be called to. I'd hear the fridge. And sooner or later I'd sit down, and everything would catch up. >> I've kept a shift between me and that for years. It frightens me, frankly.
  prompts:
  - What's so bad about just you, in a house?
  - Who would you be, in that house?
  - What would you have to face at home all day?
  after: 2f4ca26b
- text: My children aren't for anything, and I'd not swap them. So I accept it's possible in principle. I've just never thought it applied to the staff. >> I don't know what I'd say when I came in a room. It makes me feel very unemployed.
  prompts:
  - Does a person have to be for something?
  - Are your kids for something?
  - What if you didn't need a purpose to be wanted?
  after: 2f4ca26b
- text: I didn't ask because I know what he'd say, and he'd have the job number. There was one in February. I'd prefer not to be summed up by it. >> He's probably right to the week. That's what makes me so short with him.
  prompts:
  - Why didn't you ask him?
  - Do you know why he says February?
  - What happened in February?
  after: f313bc7c
- text: Between February and May I thought I was doing rather well. Nothing was bothering me at all. I remember thinking I'd finally got the hang of it. >> It's like the ones who feel warm just before they freeze. That's a sobering comparison.
  prompts:
  - Had you noticed anything before the complaint?
  - What were those months like?
  - Were you aware of being off?
  after: f313bc7c
- text: When I'm home and it hasn't come on, I park and give it a bit longer. That's how the sitting in the car started. Extra time. >> I've tried going round the block for another go at the lights. I felt a complete fool.
  prompts:
  - What do you do when it hasn't come back?
  - And then you're home, what then?
  - What happens when you arrive still switched off?
  after: a22f0b69
- text: At the lights I'm waiting for my shoulders to come down and to wonder what's for tea. Nothing grand. Just to be somebody who's finished work. >> It used to be the best minute of the day. I miss it like a person.
  prompts:
  - What are you hoping to feel?
  - What would any minute now be like?
  - What is it you're waiting for at the lights?
  after: a22f0b69
- text: I've delivered eleven, and for the first ten I was useless for the rest of the day. I used to ring Renee from the garage and tell her the weight. >> I didn't ring her about this one. She heard it from Kez, and I felt caught out.
  prompts:
  - What would you have felt before?
  - What's a birth usually like for you?
  - How did you use to react to delivering a baby?
  after: 18606f5f
- text: I held her first. A girl, warm, furious, perfect colour. The father kissed me on the ear. I thought, nine out of ten at one minute. >> They sent a photograph to the station. I'm smiling in it, and it gives me the creeps.
  prompts:
  - Did you hold the baby?
  - What was it like having the baby in your hands?
  - Did the parents notice?
  after: 18606f5f
- text: It seems stupid because I spent years wishing the job wouldn't get to me. Now I've got exactly what I asked for, and I want a refund. >> Like a man in a fairy story. I feel I've been had, and by myself.
  prompts:
  - Why is that stupid?
  - What's stupid about missing it?
  - It doesn't sound stupid to me.
  after: 4476985a
- text: The patients get the same drugs either way. But I think people can tell whether they're being done to or accompanied. I used to accompany. >> If it were my mother, I'd want the other fellow. That's a hard thing to know.
  prompts:
  - Are you the wrong person now?
  - Do you have to be upset to be the right person?
  - Do the patients need you to feel it?
  after: 4476985a
- text: I told the students, the day you stop noticing the photographs on the wall, take some leave. I used to say it rather impressively. >> I couldn't tell you what's on anybody's wall since the winter. It shames me.
  prompts:
  - What did you use to tell the students?
  - What was the warning?
  - What did you say to watch out for?
  after: ab6767bd
- text: It may not be the whole truth. The old one we had never lay awake about it, as far as I know. Though I never asked him. >> Perhaps he did. That's a thought I don't enjoy, for either of us.
  prompts:
  - Is that the whole truth about you?
  - Would your students say that about you?
  - Is that fair on yourself?
  after: ab6767bd
- text: I rang the ward because I couldn't get her cardigan out of my head. I said it was for audit. They told me she was sitting out and eating. >> I said "good" and sat on the stairs for a while. It may have been relief.
  prompts:
  - What made you ring the ward?
  - Why did you check on her?
  - What were you hoping to hear?
  after: 04551d94
- text: It suggests the caring's still going on somewhere without telling me. Like a night shift. I just find things done in the morning. >> I'd prefer to be informed. But it's better than the building being empty.
  prompts:
  - What does that say about you?
  - So what do you conclude from that?
  - How does that fit with having stopped caring?
  after: 04551d94
- text: The shower and the tea get through because they're hot and they don't want anything. It's about four seconds of being definitely somewhere. >> I've been having two showers a day. It's a bit sad, as a social life.
  prompts:
  - What is it about the showers?
  - What do you get from that first mouthful?
  - Why do those still get through?
  after: ff1c3d1d
- text: I could look for more in that line. Simple, physical, no audience. Cold air does it, a bit. And peeling an orange, for some reason. >> It's hardly a reason to live it up. I'm mildly interested, which is unusual.
  prompts:
  - Could you build on those?
  - Are there other small things like that?
  - How could you get a few more moments like it?
  after: ff1c3d1d
- text: The nine hours was a retired bus driver with a bad chest. We did his whole life, both marriages. The shift changed round us, and I handed him to the night crew. >> He thanked me for a lovely day. I've rarely felt so useless.
  prompts:
  - What was the nine-hour one like?
  - Tell me about your record wait.
  - Who were you with for nine hours?
  after: fae6be91
- text: You don't get a break in the queue, as you've technically got a patient. One of you runs for sandwiches. A charity brings a tea urn in winter. >> It's come to something when we're the ones being ministered to. I take the tea, though.
  prompts:
  - Do you get a break while you wait?
  - Can you eat or rest?
  - Who looks after you during all that?
  after: fae6be91
- text: When their shoulders dropped, mine did. It meant somebody had come, and it was me. I never got tired of it, not in fifteen years. >> I think I needed it more than they did. I feel the draught where it was.
  prompts:
  - What did that look give you?
  - What was it like when their shoulders dropped?
  - How did it feel to be the one they were glad to see?
  after: c5c1b7a4
- text: I say, "Sorry for the wait, we've been very busy," like a man bringing a cold starter. I meant it for the first couple of thousand. >> Now it's just the noise I make coming through a door. I don't like what that's done to the word.
  prompts:
  - What do you say when you apologise?
  - How does the apology go?
  - Do you mean it when you say sorry?
  after: c5c1b7a4
- text: Nobody's apologised to us. We had an email acknowledging a challenging period, and a voucher for a coffee, which had expired. >> I'd be surprised how much a plain sorry would do. It annoys me to want one.
  prompts:
  - Has anyone apologised to you?
  - Who says sorry to you?
  - Does anyone acknowledge what it's like for the crews?
  after: c5c1b7a4
- text: Actual bin bags, for about a fortnight, with holes cut for the arms. I undressed in the garden every night and slept in the box room for three months. >> I was frightened the whole time, and there was no one to mention it to. I don't think I've fully come indoors since.
  prompts:
  - Bin bags, literally?
  - What was it like without proper protection?
  - Were you frightened during Covid?
  after: e9db8949
- text: I cried at the first clap, if you want to know. Stood in the road in my socks. By the sixth I was going round the back to avoid it. >> It felt like being paid in something that wasn't going to be accepted anywhere. I was right, and I'm bitter.
  prompts:
  - What was the clapping like for you?
  - How did you feel when they clapped?
  - Did the applause mean anything?
  after: e9db8949
- text: Saying I'm angry, I notice I've lowered my voice and put my hands flat. It's in my forearms and my teeth. It's quite warm. >> It's the first warm thing I've had in months. I'm wary of how much I like it.
  prompts:
  - What's it like to say you're angry?
  - Where's that anger in your body now?
  - You have every right to be angry.
  after: e9db8949
- text: If they fill it in ten minutes, then all those days I gave up weren't needed. I missed things for nothing. I'd rather it was a crisis. >> It's a poor reason to wish a crisis on Lewisham. I'm a bit ashamed of it.
  prompts:
  - Why would you mind them filling it?
  - What's hard about being replaceable?
  - What would it mean if they managed without you?
  after: f376a2b8
- text: I expect the guilt would peak about ten and wear off by lunch, like most things. I could sit it out. I've sat out worse in that car park. >> I'll still be working out where each siren's headed. It'll be an itchy sort of day.
  prompts:
  - Could you feel guilty and stay home anyway?
  - How long do you think the guilt would last?
  - What will you do when you hear a siren?
  after: f376a2b8
- text: When the minute's up I award myself another. It's very like the hospital queue. Nobody ever says forty minutes, it's always just about to move. >> I'm keeping my own family waiting outside a door, in effect. That's not a nice thought.
  prompts:
  - What happens when the minute's up?
  - And after that minute?
  - How many minutes does it take?
  after: a9de0eb3
- text: What I'm putting off is the hall. Three faces turning round, pleased, and me having to find something to be pleased back with. >> It's about five seconds' work. I dread it more than a stabbing.
  prompts:
  - What are you putting off?
  - In a minute, what?
  - What is it you have to do next?
  after: a9de0eb3
- text: If I went in without him they'd get a tired man with nothing to say. I've always assumed that's worse than late. I've not actually put it to them. >> They might prefer it. I'm oddly frightened of finding that out.
  prompts:
  - What if you went in without him?
  - Could you go in as you are?
  - Do they need you to be someone?
  after: 068b57d6
- text: Nobody's said I'm supposed to be anyone. It's my own standard. I used to come in and lift the whole house, and I assume the post's still open. >> I set the bar on a good year. It's dispiriting, walking under it every night.
  prompts:
  - Who says you're supposed to be someone?
  - Whose expectation is that?
  - Have they asked that of you?
  after: 068b57d6
- text: Renee's asking for five minutes of me, with the lid off. Some small thing I thought or felt. I go and look, and it's all just addresses and times. >> I'd hand it over if I had it. It's wretched, having her think I'm withholding.
  prompts:
  - What is it she's asking for?
  - What are you out of stock of?
  - What does she want that you haven't got?
  after: 41f11e78
- text: I've never told Renee I'm out of stock. It hadn't struck me that would count as an answer. It's at least true, which busy isn't. >> She might settle for it. I feel a bit winded that it could be that simple.
  prompts:
  - Could you tell her you're out of stock?
  - Does she know you've nothing left?
  - What if you said exactly that to her?
  after: 41f11e78
- text: The back step stopped in the pandemic. I was keeping two metres off her anyway, and what I had to tell wasn't fit. Then it was over and I didn't go back. >> There's a bag of compost on it now. I put it there, and I feel bad whenever I see it.
  prompts:
  - When did you stop?
  - Why did the back step end?
  - What changed, that you don't sit there now?
  after: 28d8f0a7
- text: I do miss the step. I'd tell her a job and it would turn into something that had happened, instead of something that was happening. Then I'd sleep. >> I never thought of it as treatment. It's sad to find out by stopping.
  prompts:
  - Do you miss it?
  - What did those talks give you?
  - What was it like after telling her?
  after: 28d8f0a7
- text: Doing his hair works because he's facing the other way. I can be fond of the back of his head without having to show it on my face. >> And he's warm, against my shins. I notice that, most weeks.
  prompts:
  - What makes that time different?
  - Why is doing his hair all right?
  - What works about Sunday nights?
  after: 3c35bac6
- text: There's something, when I do his hair. A sort of quiet in the hands. I go slower than the job needs, and he's never pointed it out. >> I'd not like to call it anything in case it stops. It's the best twenty minutes I have.
  prompts:
  - Do you feel anything while you do it?
  - Is there some tenderness there?
  - What's it like having him so close?
  after: 3c35bac6
- text: My father did mine, on a kitchen chair, with the cricket on. Then I learnt on my sister, from thirteen, by trial and error. She still mentions the error. >> I hold Isaac's head the way Dad held mine. I'd not noticed till now, and it's caught me.
  prompts:
  - Did anyone do your hair as a boy?
  - Who taught you to do it?
  - Did your dad do that for you?
  after: 3c35bac6
- text: If she asks for more I could say, "Not tonight, but thanks for asking." It's still an advance on busy. It admits there's a more. >> She'd hold me to the not tonight. That makes me nervous, and I suppose it's the point.
  prompts:
  - What if she asks for more?
  - What if she wants the details?
  - How much would you have to tell her?
  after: 0c322c95
- text: I'll set five minutes on my watch, and when it goes I'll treat it as a call. I've never once sat through an alarm. >> It's a bit much, being dispatched to my own house. But I'll move.
  prompts:
  - How will you get yourself out of the car?
  - What would help you keep to five minutes?
  - Could you set a timer?
  after: 0c322c95
- text: His back was so narrow. Shoulder blades going under the shirt, and the label sticking up. He was putting his whole weight in, and he hadn't got any. >> I wanted to tuck the label in. It's that I can't stand, of all of it.
  prompts:
  - What was it about his back?
  - What did you see in that back?
  - Why did that get to you?
  after: ddb64e0f
- text: He did remind me of someone, and it wasn't my son. I knew that kitchen from the inside, put it that way. >> I've gone cold to the elbows, saying that much. Give me a second.
  prompts:
  - Did he remind you of someone?
  - Did you see yourself in him?
  - Was it your own son you thought of?
  after: ddb64e0f
- text: I was in the hall, doing my tie. I called out, "Butterfingers." Then there was a heavier noise, and I went and looked round the door. >> That's the last thing I said while he could hear. I've never liked the word since.
  prompts:
  - Where were you when you heard the plate?
  - What did you do when you heard it?
  - What happened next?
  after: 8f0ce30b
- text: Telling you, I can smell it. The toast went on burning, nobody got it. I feel about five foot tall and I want to open a window. >> It's very strange to have it in a room with another person. I'm shaking a bit, I notice.
  prompts:
  - What's it like to tell me?
  - How is it, saying that after all these years?
  - What do you feel as you remember the plate?
  after: 8f0ce30b
- text: I looked after my mother by being no trouble. I had the tea made when she came in, and I listened outside her door at night to check she was crying normally. >> I never went in. I just stood guard, and it was very cold on that landing.
  prompts:
  - How did you look after your mother?
  - What did that involve, at thirteen?
  - What did you do for her?
  after: 053e09c3
- text: Being told to look after her, I was grateful, to be honest. It was something to do. A deacon shook my hand, and I thought, right. >> Nobody ever came back to say I could stop. I'm tired, thinking of it.
  prompts:
  - What was it like being told that?
  - How did it feel to be handed that job?
  - Was that fair on a child?
  after: 053e09c3
- text: Kez is hardly ever wrong about who's poorly. She can tell from the doorway. So if she thinks I'm in trouble, I'd be a fool to go by my own obs. >> I've seen her look at me the way she looks at the quiet ones. It puts the wind up me.
  prompts:
  - Do you think you're in trouble?
  - Is Kez right?
  - Do you trust her judgement?
  after: ba975d6d
- text: Being covered for is like being helped across a road. I'm grateful, and I'd like to shake her off. I've not thanked her, as that would make it official. >> I fill the vehicle with diesel so she doesn't have to. It's not equivalent, and I know it.
  prompts:
  - How do you feel about her covering for you?
  - What's it like being looked after by Kez?
  - Have you thanked her?
  after: ba975d6d
- text: Maya used to come record shopping with me and mark the sleeves out of ten. We had a running argument about whether a cello could do reggae. >> She was winning. I don't know when I stopped turning up for it, and I'm sorry.
  prompts:
  - What did you two use to do together?
  - What was it like when you were close?
  - Tell me about being thick as thieves.
  after: 963c13fd
- text: It changed over the last year. I gave Maya one-word answers first, to be fair. She kept going for a good while, and then she matched me. >> She's always been quick to pick things up. It hurts, hearing how well she does me.
  prompts:
  - When did that change?
  - What happened between you?
  - Why the one-word answers?
  after: 963c13fd
- text: Nobody's told me mine count, no. I've been running myself on the same policy as Maya. If there's a pulse, there's no complaint. >> I can see it's no way to bring up a child. It's odd to think I was one.
  prompts:
  - Do your things matter, if nobody's died?
  - Does that go for you too?
  - Did anyone ever tell you that?
  after: cebfd8fd
- text: I'd have said it would respond to four thousand more hospital beds and a month asleep. Neither's available, I gather. >> So conversation's what's on the vehicle. I've treated people with less, though not hopefully.
  prompts:
  - What do you think it would respond to?
  - If not conversation, then what?
  - What would help, in your opinion?
  after: 853e11ca
- text: The nights were average. Two fallers, a stabbing, a man who'd lost his remote control, and a great deal of car park. >> I couldn't tell you which night was which. It all goes through without touching the sides.
  prompts:
  - How were the nights?
  - What was the run of shifts like?
  - Was it a hard set of nights?
  after: 24ba2c7e
- text: Fine's what I tell everyone, yes. It means airway clear, breathing, able to walk to the vehicle. It's not a detailed finding. >> Nobody usually asks for the breakdown. I'm not sure I've got one.
  prompts:
  - Is fine what you tell everyone?
  - What does fine mean?
  - Are you really fine?
  after: 24ba2c7e
- text: I'm all right to carry on. I've made bigger decisions on less sleep. If I go quiet it's not necessarily profound. >> It's civil of you to ask. I'm so used to being tired that I forget it shows.
  prompts:
  - Are you okay to go ahead today?
  - Are you too tired for this?
  - Would you like a coffee or some water?
  after: 24ba2c7e
- text: The pebble was to represent where we were on our journey. I picked a grey one. We'd been under a bus four hours earlier. >> It's still in my locker, I don't know why. It makes me cross whenever I see it.
  prompts:
  - What was the pebble for?
  - Did you pick one?
  - What were you meant to do with the pebble?
  after: 80e0ac3f
- text: The bus crash was twelve years ago. Thirty casualties, two dead. I was upset for a fortnight and then I got better, in the ordinary way. >> I look back on it almost fondly. That's how it's supposed to work, and I miss it working.
  prompts:
  - What was the bus crash like?
  - Do you want to say more about the crash?
  - Did that job affect you?
  after: 80e0ac3f
- text: People who need it are the ones who can't get to work, or can't stop crying. I've brought plenty in. I'm at work early and I can't start. >> I suppose that could be the same thing from the other end. I'd not thought of that, and I don't like it.
  prompts:
  - Who are the people who need it?
  - What kind of person needs counselling?
  - How are you different from them?
  after: fb1e1242
- text: The symptoms on the letter are withdrawal, detachment and reduced empathy. I read it and thought, poor sod. Then I saw the date of birth. >> They do fit, that's the irritating part. It's like being handed your own coat and not knowing it.
  prompts:
  - Whose symptoms are they?
  - Do none of them fit you?
  - Which symptoms do you mean?
  after: fb1e1242
- text: The family's about. The kids are upstairs by then, and my wife sits with me for a bit and then takes her book to the kitchen. >> She says it's for the light. There's a perfectly good lamp, and I feel it when she goes.
  prompts:
  - Where's your family while you watch television?
  - Do you spend any of the evening together?
  - Does anyone sit with you?
  after: 8de1039d
- text: Evenings used to be loud. I'd eat out of the pan, do the bedtime story with voices, and keep my wife up talking when we both had work. >> Same house, same hours. It's eerie how little of it I use now.
  prompts:
  - What did evenings use to be like?
  - How were your evenings before?
  - What would a good evening be?
  after: 8de1039d
- text: I'd have said the colleague, being recent. But it's my father I put first, wasn't it. I suppose the others have all gone in on top of him. >> I've never taken them out to look. It's a lot to have in one drawer, and it's heavy.
  prompts:
  - Which of those losses is hardest?
  - Which one stays with you most?
  - Who do you think about?
  after: 0a808b7c
- text: I used to give each patient the drive back to station. Radio off, think about them, done. Now there's no drive back, you go straight to the next. >> So there's a few years' worth not been seen to. It sits on me, when I'm still.
  prompts:
  - Do you ever grieve for the patients?
  - What do you do with several hundred deaths?
  - Do you remember them?
  after: 0a808b7c
- text: I'd not have said it unasked, no. I don't volunteer. But I've never been able to give a false history to a direct question. >> Most people don't ask twice. It's a bit alarming that you've found the knack.
  prompts:
  - Would you have said it if I hadn't asked?
  - Do people usually not ask?
  - Does it take someone asking?
  after: ac05654f
- text: My assessment so far is that you're steadier than you look. You've not flinched or gone soppy. I've only given you the light stuff, mind. >> I'd like to be able to stop checking. It's tiring, monitoring the person who's meant to be monitoring me.
  prompts:
  - And how much do you think I can take?
  - What's your assessment of me so far?
  - Am I passing?
  after: 6b7fb81f
- text: I hear that I needn't look after you. People always say they're fine with it, and then I'm holding their hair back. But noted. >> I don't know what I'd do with my attention if it wasn't on you. That's an uneasy thought.
  prompts:
  - You don't have to look after me.
  - It's not your job to protect me from it.
  - I can look after myself, you can tell me.
  after: 6b7fb81f
- text: I do it with everyone. Wife, mother, crewmate. I work out the safe dose and give them slightly under. It's generally come out at nil. >> I've never checked my figures with any of them. It's a lonely way to prescribe.
  prompts:
  - Do you do that with everyone?
  - Do you work out how much Renee can take too?
  - Who else do you protect like that?
  after: 6b7fb81f
- text: I think the sadness is mostly people. Some I got to late, one I worked with, and one from a long way back, at the bottom, holding the rest up. >> I can tell you that much from the top of the stairs. I don't want to put the light on.
  prompts:
  - What's the sadness about?
  - What do you think is down there?
  - Who is the sadness for?
  after: c8b31587
- text: If I went down there I'm not confident I'd be up in time for work. I've no idea of the depth. You don't enter water you can't see the bottom of. >> That's just training. It's also plain fear, if I'm honest.
  prompts:
  - What are you afraid would happen if you felt it?
  - What if you went down there?
  - What keeps you from it?
  after: c8b31587
- text: A little at a time, possibly. With someone on the rope, and a time to be out by. I'd not go in on my own. >> I've not had a second crew offered before. It makes my chest ache, rather.
  prompts:
  - Could we look at a little of it together?
  - We could go slowly, just a bit at a time.
  - Would you let me come near it with you?
  after: c8b31587
- text: I would tell Renee, for that. I'm bad at asking for small things, but I know a red flag, and I'd not leave her to find out. >> I've been to the houses where nobody said. I feel very clear about it.
  prompts:
  - Would you really tell Renee?
  - Could you actually ask for help if it came to that?
  - You don't find it easy to ring people. Would you?
  after: 043026bf
- text: Thank you for taking my word. I'd expected a form. You can ask again any week, I shan't be offended. >> It's the first thing today that's felt like my sort of conversation. I'm steadier for it.
  prompts:
  - Thank you, I believe you.
  - I'll take your word.
  - I appreciate you being straight with me.
  after: 043026bf
- text: When I caught myself warming it, I stopped dead with the thing on my sleeve. It was his arm. The patient asked if I was all right. >> It's the nearest I've come to anything in months. It went through me and was gone.
  prompts:
  - What was it like catching yourself doing that?
  - How did it feel, warming the stethoscope?
  - What happened in you when you noticed?
  after: df551530
- text: I've more of Winston's than I thought. I say "Now then" going through a door. I put their slippers where they'll find them when they come home. >> My hands have been keeping him up without me. That's rather got to me.
  prompts:
  - So he's still with you in the work.
  - You carry some of him.
  - What else of Winston's do you still do?
  after: df551530
- text: If you'd jumped in I'd have let you, and been glad. He only comes if there's a gap. There aren't many gaps, in my line. >> I'm not sure whether to thank you. My throat's a bit thick.
  prompts:
  - Why does it matter that I didn't jump in?
  - What would have happened if I'd spoken?
  - What was the silence like?
  after: df551530
- text: Behind the shutter it's quite peaceful. I can hear you, like a radio next door. I read things. I've done your extinguisher and most of your spines. >> I don't choose it, and I can't lift it from inside. That's the part that bothers me.
  prompts:
  - What's it like behind the shutter?
  - Where do you go when you clock off?
  - What happens inside when it comes down?
  after: 5e34349b
- text: When it happens again, just say so. "You've gone, Daniel." Plain, no sympathy. It's like a sternal rub, unpleasant but effective. >> I may be short with you. I'd still rather be fetched.
  prompts:
  - What should I do when it happens again?
  - Do you want me to call it when I see it?
  - How can I help when you go?
  after: 5e34349b
- text: I don't know if Renee's coming back. She took the school uniforms, which is only sensible. She also took the big casserole, and I've been thinking about that. >> You don't need it for a week. I've not let myself finish the thought.
  prompts:
  - Do you think she's coming back?
  - Is it just for the week?
  - Are you afraid she's left you?
  after: 7ce88dc6
- text: If Kez is kind I might go, and I'd be doing thirty through Catford at the time. Swearing I can steer through. >> She does a thing where she just says "mate". I've seen it fell grown men, and I'm scared of it.
  prompts:
  - What's hard about her being kind?
  - Why is kindness the difficult bit?
  - What would happen if Kez was kind to you?
  after: 1a953b09
- text: At home nothing's wrong with anyone, so my hands have no orders. People just want to be near me. I stand about like a man waiting to be shown the patient. >> I end up wiping something. It's a horrible feeling, being off duty in front of people.
  prompts:
  - What don't you know what to do with at home?
  - What happens to your hands at home?
  - Why do you need to get out of the house?
  after: 70ed9a50
- text: The overtime's a hiding place, yes. They are short, which is what makes it such a good one. Nobody can tell you off for saving lives. >> I've been getting thanked for running away. That's not comfortable to say.
  prompts:
  - So the overtime is a way of avoiding home.
  - Is work a hiding place?
  - It's not really about them being short, then.
  after: 70ed9a50
- text: I could put the thing from the freezer on a plate, and sit down to it. That would be a step up. Possibly a vegetable. >> It's not what you'd call pampering. I feel faintly self-indulgent all the same.
  prompts:
  - Could you do one kind thing for yourself tonight?
  - What would make the evening a bit better?
  - Is there anything you'd enjoy this evening?
  after: 02e5977e
- text: My father played it on Sunday mornings, low, before Mum could object. He'd sing the high parts into a screwdriver, doing up his church shoes. >> He'd written his name on the sleeve, in case of parties. It gets me, that handwriting, or it used to.
  prompts:
  - What do you remember of your dad playing it?
  - What does that record bring back?
  - When did he use to put it on?
  after: 5833b669
- text: Face to face is harder, yes. It's how we sit for bad news. You might try looking at the window now and then, and leaving the odd gap. >> I'll probably fill it. It's embarrassing to need handling like a horse.
  prompts:
  - Would it help to be side by side here?
  - Is it hard being face to face with me?
  - Should I ask fewer questions?
  after: 457ae9b7
- text: I think Renee misses it. I came home late in April and she was out there on her own, with one mug. I went round the front. >> I told myself she wanted the peace. I've felt a coward about it since.
  prompts:
  - Do you think Renee misses it too?
  - Does she still go out there?
  - Is she still waiting, do you think?
  after: 457ae9b7
- text: I'd need to know you won't make it into something. No gasp, no theory. And that there'd be time afterwards to get my face straight. >> I'm not being coy. I've only got the one go at telling it, and I'm afraid of it being dropped.
  prompts:
  - What would you need to know about me first?
  - How will you know when you're ready?
  - What would make it safe enough?
  after: 847271de
- text: That Monday was double chemistry. The form teacher said he was sorry for my trouble, and a boy gave me his crisps. I got nineteen out of twenty. >> I remember being annoyed about the one. It's chilling, looking back.
  prompts:
  - What was that Monday like?
  - How was it going back to school?
  - Did anyone at school say anything?
  after: 88742e79
- text: Thirteen's younger than Maya, and she can't find her own shoes. I'd not leave her in charge of a casserole. I'd always pictured myself as bigger. >> There's a photograph, and the suit's down to my knuckles. It makes me feel a bit ill.
  prompts:
  - Thirteen is very young.
  - You were only a child.
  - Your daughter's about that age. Could she do what you did?
  after: 88742e79
- text: It was the general feeling at the funeral that I'd be useful. Uncles, mostly, on their way out to their cars. "You're the man now." >> Then they went back to Croydon. I've only lately thought to be annoyed.
  prompts:
  - Who said you had to be useful?
  - Apparently? Who decided that?
  - What did they expect of you?
  after: 88742e79
- text: I do go over Winston. He'd swapped a shift with me the week he caught it. There's no way of knowing, and I've worked it out a number of times. >> His wife sends a card at Christmas. I can't open it till January.
  prompts:
  - Do you feel guilty about Winston?
  - Do you blame yourself that he died and you didn't?
  - Do you wonder if you could have done more for him?
  after: 728fd82f
- text: I miss Winston at about four in the morning, on nights. That's when he used to get philosophical and produce a boiled egg. >> I still save things up to tell him. It's a jolt each time, having nowhere to take them.
  prompts:
  - I'm so sorry. Do you miss him?
  - What do you miss about Winston?
  - He meant a lot to you.
  after: 728fd82f
- text: You'll remember it, then. I suppose that's what a handover is. I've just never been the one who gets to walk away lighter. >> I'll probably want to ring and check on it. It's an odd feeling, and not a bad one.
  prompts:
  - I will remember.
  - It won't leave with the trolley, I'll hold on to it.
  - I'll keep it in mind until next week.
  after: 5be361fb
- text: I'd like to hear the endings, yes. I've had twenty thousand first chapters. You leave them at the doors and they stay like that, in your head, mid-sentence. >> Most of them presumably got better. It's strange that I never get to feel it.
  prompts:
  - Do you wish you knew what happened to your patients?
  - What's it like never hearing the ending?
  - Is it hard, always handing over?
  after: 5be361fb
- text: If I've closed up, read me back my own words. Exactly, no paraphrase. I can't argue with contemporaneous notes. >> I'll say I was tired when I said it. I'd be relieved if you didn't accept that.
  prompts:
  - How should I remind you?
  - What if you've closed up again by then?
  - What shall I do if you're less forthcoming?
  after: 4ea0b34c
- text: I'll be less forthcoming because I'll have had four shifts to get the lid back on. And I'll have been through today for errors. >> I always feel a bit sick the morning after I've been honest. It passes, unfortunately.
  prompts:
  - Why might you be less forthcoming?
  - What happens between now and then?
  - Do you think you'll regret today?
  after: 4ea0b34c
- text: Some of it may have come in with me. You can't work in a sewer and say the smell's structural. I'd just like it noted where it started. >> If we only look at me, they get off. That's what sticks in my throat.
  prompts:
  - Is any of the problem in here too?
  - Has what's out there got into you?
  - Is it all out there?
  after: 67384b8d
- text: That's the first accurate thing anyone's said to me in this process. Everyone else has implied the queue would look shorter if I breathed differently. >> I'd been all set for an argument. It's rather taken the wind out of me.
  prompts:
  - You're right, I can't fix the service.
  - I can't put an ambulance on the road, no.
  - Talking won't change the queues, I agree.
  after: 67384b8d
- text: I checked because I wanted to know how carefully to talk. I read the policy twice and rang the union. It's on page eleven. >> I'm not generally suspicious. It's just a lot to have riding on a chat.
  prompts:
  - You checked. Were you worried?
  - What made you check?
  - It mattered enough to look it up.
  after: 19448de3
- text: I didn't answer the daughter. If I had, it would have taken the rest of the shift. A lot's happened to us people, a bit at a time. >> She's the only one who's asked, and it was rhetorical. That's rather sad, when you think.
  prompts:
  - What has happened to you?
  - How would you answer her question?
  - Did you have an answer for her?
  after: 1904e097
- text: I did wonder which people she meant, you always do. But she was looking at the uniform. She meant the ambulance, the ones who used to be kind. >> I'd have known what to do with the other sort. This one got in.
  prompts:
  - How did you hear you people?
  - Did you people land as something racial?
  - Who did she mean by you people?
  after: 1904e097
- text: It's unnerving because pain's what makes people ring. The dangerous things are the painless ones. I could go on like this for years and never be uncomfortable enough to stop. >> I've met people who've sat on a dead foot till it had to come off. That's on my mind.
  prompts:
  - What's unnerving about it not being unpleasant?
  - Would you rather it hurt?
  - Why does that worry you?
  after: 0bdcc8ba
- text: Part of me's very comfortable. Nothing's spoilt my dinner since the winter. It's like the hour after a general, before they make you sit up. >> I'm not sure I'd have come round voluntarily. That's not something I'm proud of.
  prompts:
  - Is part of you comfortable like this?
  - Is there a relief in the numbness?
  - Do you like it, in a way?
  after: 0bdcc8ba
- text: The cost is that you can't tuck one in with it on, either. A child, I mean. I stand at my son's bed with the same lovely steady hands. >> It's the right equipment in the wrong house. That grieves me, or would.
  prompts:
  - So it's protected you. What does it cost?
  - What's the price of that?
  - And what does it stop you doing?
  after: f2f4ee31
- text: I did cannulate children for seventeen years with my heart in working order. It just waited outside till I'd finished. So the numbness isn't strictly required. >> I'd been telling myself it was professionalism. It's awkward to lose that.
  prompts:
  - Could you work when you did feel things?
  - Did you manage before, with your heart in it?
  - Do you really need to be numb to do the job?
  after: f2f4ee31
- text: With the fox it was something like being pleased. A small lift, under the ribs. There it was and there I was, both up early, neither in charge. >> I held my breath so as not to put it off. The feeling, I mean, as much as the fox.
  prompts:
  - What did you feel, with the fox?
  - Can you name the something?
  - What was that feeling?
  after: 3e61b900
- text: The fox does suggest there's a pulse. One beat in several months, and for vermin. But you'd not stop resuscitating on that. >> I've not told anyone, it seemed too small. I've been rather hoarding it.
  prompts:
  - So the feeling isn't dead.
  - Doesn't that show you can still feel?
  - What does the fox tell you?
  after: 3e61b900
- text: Nobody needs anything at about five in the morning, and at the far end of my mother's allotment. That's about twenty minutes a week, all told. >> I could go looking for more, I suppose. It feels like skiving.
  prompts:
  - When else does nobody need anything?
  - How often do you get a moment like that?
  - Could you find more times when no one needs you?
  after: 4f4c249b
- text: She said it folding towels, quite thoughtfully, as if she'd finally placed an actor. Then she handed me my pile. >> It had obviously been a long time coming to her. I felt like something she'd finished working out.
  prompts:
  - How did she say it?
  - What was her tone?
  - When did she tell you that?
  after: cdc7a4cb
- text: You're the first to have it. I've been watching to see if you'd move your chair back. It's a bit like showing someone a rash. >> It looks smaller in this light. I feel slightly less of a monster.
  prompts:
  - You've told me. What's that like?
  - How does it feel to have said it here?
  - Am I the first to know?
  after: a72a070a
- text: There may be others. I can think of two who've gone very smooth. We pass each other in the garage, all doing our impressions. >> It hadn't occurred to me we might be a ward. That's sad, and a bit less lonely.
  prompts:
  - Do you think other paramedics feel the same?
  - Might your colleagues be numb too?
  - Are you sure you're the only one?
  after: a72a070a
- text: I drive it in my head. Left at the lights, second right, over the bumps. I park, I get the bag, I'm on the stairs. Then my patient asks for some water. >> I've done some of my best work that way. It leaves me wrung out.
  prompts:
  - What do you do with that thought?
  - And then what happens?
  - What's it like knowing that and not moving?
  after: c0c1f78c
- text: It's not my responsibility, on paper. But I'm the nearest person who knows how, and I'm eating a flapjack. It's hard to feel that as a staffing matter. >> Knowing the road makes it personal. I wish I knew London less well.
  prompts:
  - Is it your responsibility to be there?
  - Do you feel it's on you?
  - Could anyone expect you to go?
  after: c0c1f78c
- text: The adverts I look at are teaching, mostly, and once a post on a wind farm. Two hundred healthy men and a first aid box. I read that one several times. >> It was the quiet that appealed. I felt unfaithful, just scrolling.
  prompts:
  - What adverts do you look at?
  - What other job would you do?
  - What are you drawn to?
  after: 58232a07
- text: Who'd be left is my crewmate and a lot of twenty-three-year-olds. And the patients, who don't get to look at adverts. >> I've never walked out on a job that was still going. I can't see how this one ever stops, and that's the trap.
  prompts:
  - Who would be left?
  - Who do you think you'd be abandoning?
  - Why is it down to you to stay?
  after: 58232a07
- text: I don't come into it much. It's not nobility, I just forget to count the driver. It's a common error at big incidents. >> I'd be sharp with a student for it. It's uncomfortable to be the one left off the list.
  prompts:
  - Are you allowed to think of yourself?
  - What about what you need?
  - Where do you come in that?
  after: 58232a07
- text: I expect Isaac thinks it's something he's done. They do, at eight. He's been very good lately, he's started putting his own shoes away. >> I know what it means when a boy gets good all of a sudden. It makes me feel sick.
  prompts:
  - What do you think Isaac makes of it?
  - What might he be thinking, seeing you out there?
  - Do you worry he thinks it's about him?
  after: 44044cc3
- text: I saw Maya put it away. You could watch it happen, like someone closing a shop. She even wiped the table where she'd dripped. >> I know that look from the inside. I'd hoped never to be the cause of it.
  prompts:
  - What did you see in her face?
  - What was it like watching her go upstairs?
  - How do you think she felt?
  after: e83b4a74
- text: I doubt the tenner did it. Maya's not stupid, she knows what it was instead of. She said thanks for the money, in the voice she uses for aunts. >> I'd have done better with two words and no cash. I feel cheap, at ten pounds.
  prompts:
  - Do you think the tenner did the job?
  - Did she understand it was an apology?
  - Was that enough for her?
  after: 3abea557
- text: Almost normal is not checking. I'm just doing a parting and hearing about hammerheads, and ten minutes have gone without my supervising them. >> I only find out afterwards, like sleep. It's a great relief while it lasts.
  prompts:
  - What does almost normal feel like?
  - What's normal like, in those minutes?
  - How do you know you feel normal?
  after: 6bd66dbe
- text: When I'm asked something I have to go and look, and then I find the shelves empty again. If nobody asks, I needn't keep discovering it. >> You'll appreciate that makes this hour a bit of a trial. No offence.
  prompts:
  - What's hard about being asked things?
  - Why does it help that he doesn't ask?
  - What happens when someone does ask?
  after: 6bd66dbe
- text: When Renee tries, I agree with her. "You're right, I'll work on that." It's like throwing a ball at a curtain. Then I take the recycling out. >> It's the most unkind thing I know how to do, and it looks so reasonable. I feel shabby after.
  prompts:
  - Where are you when you don't turn up?
  - What do you do when she tries to have it out?
  - How do you avoid a row?
  after: 0c0132a3
- text: We used to have excellent rows. One about a sofa went on from Croydon to Sydenham and we had to pull over to laugh. >> You have to care where the sofa goes. I miss having opinions.
  prompts:
  - Did you use to argue?
  - What were your rows like before?
  - Were you ever able to fight with her?
  after: 0c0132a3
- text: I rang 999, and I put my sister in the front room. After that there's a stretch I don't generally go into. It was a very ordinary kitchen. >> The radio was on the whole time. I've gone cold just getting that far.
  prompts:
  - What did you do?
  - What happened when you found him?
  - What was it like being the one who was there?
  after: 33e56f2b
- text: I was a child, I suppose. I don't remember it that way. I remember being the most senior person present. >> Nobody's ever said it was terrible. It's gone straight to my throat.
  prompts:
  - You were a child, alone with that.
  - That's a terrible thing for a boy to face.
  - I'm so sorry you were on your own.
  after: 33e56f2b
- text: For the twenty-five minutes I watched the clock on the cooker, and him, and the clock. I kept going to open the front door, and it was already open. >> I can do you any one of them on request. It's the longest I've ever known anybody.
  prompts:
  - What did you do for those twenty-five minutes?
  - Where were you while you waited?
  - What do you remember of the wait?
  after: a63ced83
- text: Two men came, and one moved me out of the doorway by the shoulders, like a chair. They were very calm. I thought, I want to be that. >> Neither of them spoke to me. I've always made a point of speaking to the child, or I had.
  prompts:
  - What happened when the crew arrived?
  - Did the ambulance men say anything to you?
  - What do you remember about the paramedics?
  after: a63ced83
- text: Every late job's that morning, yes. Only now I'm the twenty-five minutes. I've become the thing I was listening for. >> I'd never put it in a sentence. It's a horrible one, and it fits.
  prompts:
  - And now you're the one who's late.
  - Is that why the delays hurt so much?
  - So every long wait is that morning again.
  after: a63ced83
- text: I don't know how long Renee can hang on. She's got a good grip, but she's had no word from the ground for a year. People last longer if you talk to them. >> It's the first thing we teach. It frightens me that I've not done it.
  prompts:
  - Do you think she can hang on?
  - How long do you think she'll wait?
  - Are you afraid she won't?
  after: 1bf7e881
- text: I could write it. I'm better on paper, I don't have to do the face. I could leave it in her book, where she's up to. >> Then I'd have to be in the house while she found it. My stomach's just gone.
  prompts:
  - Could you write it down for her?
  - Would a note be easier?
  - What if you sent it as a text?
  after: 1bf7e881
- text: Being managed by Stuart is like being tucked in by your own child. He does it correctly. I can hear my own phrases coming back with a lanyard on. >> I'm a bit proud of him, which makes it worse.
  prompts:
  - What's it like being managed by someone you trained?
  - Is it hard that he's your boss now?
  - How do you feel about him being in charge?
  after: 455fe4e3
- text: Stuart probably is worried. His neck went blotchy when he told me, same as on his first cardiac arrest. I don't suppose he'd slept. >> I made it as hard for him as I could. I'm not proud of that.
  prompts:
  - Could he be genuinely worried about you?
  - Do you think he cares?
  - Might he be trying to look after his old mentor?
  after: 455fe4e3
- text: I was asked to go for it twice. I didn't want an office. I joined to go through doors, not to ask other people how they felt about it. >> So I've no grievance there. It's a pity, I could use one.
  prompts:
  - Did you ever want his job?
  - Why didn't you go for team leader?
  - Were you passed over?
  after: 455fe4e3
- text: A shrug would feel like too late. Though at fourteen it can mean anything, up to and including thank you. I'd need to wait for the bloods. >> She might come and stand near me a day or two later. I'd be watching for it pathetically.
  prompts:
  - What would a shrug mean?
  - If she shrugs, does that mean it didn't matter?
  - How would you take it if she did?
  after: ef4f3b10
- text: The best time would be driving her to cello on Saturday. Twenty minutes, both facing front, and she can't go upstairs. >> I'd do it at the last set of lights, so she can get out after. My hands are damp already.
  prompts:
  - When could you say it?
  - Where would be easiest to tell her?
  - Is there a good moment with Maya?
  after: ef4f3b10
- text: Being with Isaac's like standing next to a fountain. You needn't contribute. I say "Really?" every so often, and he takes it for conversation. >> I used to know all the sharks. I feel bad, coasting on his goodwill.
  prompts:
  - What's it like being with him?
  - How are you with Isaac?
  - Do you enjoy his company?
  after: 36ef63da
- text: I was just like Isaac at eight. Mine was telephones. I followed my father round the house explaining his own job to him. >> I'd like him to get longer at it than I did. That's a fear I don't look at much.
  prompts:
  - Were you like him at eight?
  - Does he remind you of yourself?
  - Do you see yourself in Isaac?
  after: 36ef63da
- text: If what we do in here's my choice, I'll stay, and I'll pick what we talk about. That's about as voluntary as I can make it. >> It's a small thing, being asked. It's taken the edge off, annoyingly.
  prompts:
  - You can leave if you want, I won't keep you.
  - In here, at least, it's your choice what we do.
  - What would make it feel more like your choice?
  after: 51e893a2
- text: People shorten it when they're about to ask for something. My mother chose all six letters and she expects them used. >> The referral letter said Dan. It didn't get us off on the right foot.
  prompts:
  - Daniel it is. Do people shorten it?
  - Why not Dan?
  - Does it bother you being called Dan?
  after: 8b43d407
- text: Good company meant I stayed to the end and did the impressions. Now I'm the one who offers to go and get the car. >> Nothing happened, that I could put on a form. It's dispiriting to have just tailed off.
  prompts:
  - Used to be? What happened?
  - What was good company like?
  - Aren't you good company now?
  after: bca284be
- text: I did put paramedic first. Ahead of the wife and children, I notice. It's the one I'm surest I'm doing properly. >> I'd not like Renee to have heard the running order. It's a bit shaming.
  prompts:
  - You put paramedic first.
  - Is the job the main thing about you?
  - Who are you apart from the job?
  after: bca284be
- text: Switched on, I'd come in and want to know things. Who said what at school, what's that smell. I'd pinch something off somebody's plate. >> It's not much, is it. I'd give a month's pay to be that nosy again.
  prompts:
  - What would switching on look like?
  - How would you know you'd switched back on?
  - What would be different at home?
  after: 9f6670fc
- text: It's been slow at home for a year or more, and since about March it hasn't come on at all. That's when I started sitting outside in the car. >> I kept thinking it was that particular week. It's been a lot of weeks.
  prompts:
  - How long has that been going on?
  - When did you first notice it at home?
  - When did you stop being able to?
  after: 9f6670fc
- text: The fifteen is that I've been sure before and wrong. And the person making the assessment is the patient, who's had five hours' sleep. >> I'd not accept his opinion on anything else. It's a small comfort.
  prompts:
  - What's the other fifteen per cent?
  - Where's the room for error?
  - What makes you doubt it at all?
  after: 8eb71a57
- text: I used to sing Gregory Isaacs, mostly, with the sirens for backing. Kez said it was a clinical risk. She knows all the words now, against her will. >> She hummed one at me last month, hopefully. I couldn't think how it went on.
  prompts:
  - What did you use to sing?
  - Singing in the cab?
  - What would Kez hear?
  after: 8ab9e27a
- text: I teased Renee about her lists. She has a list of her lists. I used to add things, "admire husband", and she'd tick them off without comment. >> There's one on the fridge now, with nothing on it but shopping. It looks bare, and I feel it.
  prompts:
  - What did you tease Renee about?
  - How did you take the mickey?
  - What was that like between you?
  after: 8ab9e27a
- text: Seven would do. I've never been a ten, I'd find it tiring. Seven's glad to be home most nights and upset by the right things. >> I was a seven for years and took it for nothing. I feel a bit wistful about that.
  prompts:
  - What number would be good enough?
  - Where would you like to be?
  - What are you aiming for?
  after: 8d1f1463
- text: I've managed it by being stubborn and having a routine. And I do go home. I may sit outside it, but I've never once driven past. >> I've thought of that as the least a man could do. It's odd to hear it as an achievement.
  prompts:
  - How have you managed that?
  - What's kept you from going the way they did?
  - What does that say about you?
  after: 151246a3
- text: One's in a bedsit in Penge, and I've been called to him. He was the best we had. He started by going quiet and doing a lot of overtime. >> He asked after my kids while I did his blood pressure. It scared me more than I let on.
  prompts:
  - What happened to those men?
  - Who are you thinking of?
  - Are you afraid of ending up like them?
  after: 151246a3
- text: A true thing might be, "I met a woman of ninety who still does the crossword in pen, and I wish I'd enjoyed her." That sort of size. >> The second half's the true part. I'd be tempted to leave it off.
  prompts:
  - What might the one true thing be?
  - What would you tell her about today?
  - Can you think of an example?
  after: 5005762b
- text: Of the two, football would be easier and the step would do more good. The lads would have me back. They're always short of someone who'll go in goal. >> I notice I've gone straight to the easier one. I'm scared of the other.
  prompts:
  - Could either of those help now?
  - What about trying those again?
  - Which would be easier to restart?
  after: 3b1e1458
- text: The bus was one thing, on one day, and it was on the news. Everyone knew to ask. This has no date, it's just gone on, like damp. >> You can't go out to the step and say, it's everything. So I've not gone, and I regret it.
  prompts:
  - What's different this time?
  - Why haven't you done that now?
  - Why did you talk then and not now?
  after: 3b1e1458
- text: The man in the flat has one good pan and does every Christmas. He sees his children alternate weekends and takes them to things. Everyone says he's marvellous with the students. >> He isn't even unhappy. That's what turns my stomach.
  prompts:
  - What's he like, the man in the flat?
  - Picture that flat. What's in it?
  - What would his life be?
  after: 4431011d
- text: I don't want the flat. I notice that's come out quite strongly. It's the first thing I've been sure of wanting, or not wanting, in some time. >> It'd be so easy, that's the horror. I'd only have to carry on.
  prompts:
  - Is that what you want?
  - How does it feel to picture that?
  - Are you willing to let that happen?
  after: 4431011d
- text: Before I was useful I liked drawing aeroplanes and making my father laugh. I wanted to be a DJ. I had a name picked out, which I'm not telling you. >> I've not thought of him in years. He'd find me very dull, and that stings.
  prompts:
  - Who were you before you were useful?
  - What did you like as a boy?
  - Was there a you before the stopcock?
  after: 598e0cd8
- text: Renee would say I'm funny and a snob about music. The kids would say I do the voices. None of them would mention the stopcock, come to think. >> They seem to like all the parts I regard as packaging. That's confusing.
  prompts:
  - What would your family say you are?
  - Who do your kids see, without the uniform?
  - What does Renee love about you?
  after: 598e0cd8
- text: I'd like to find out, in a guarded way. As you might want to know what's under the lino. It could be boards, it could be a hole. >> I'd want somebody with me when it came up. That's as near as I'll get to asking.
  prompts:
  - Would you like to find out?
  - Are you curious who's under there?
  - Could we explore that here?
  after: 598e0cd8
- text: I'm the one doing the sending. Control only offers. I'm the one who presses the button and says, "Show us available." >> It's been asking me for some time, I think. I feel I've been a bad employer.
  prompts:
  - Who's doing the sending?
  - Who is it saying that to?
  - Who keeps sending it?
  after: bdaacdca
- text: I'd say what I'd say to any crew. "Stand down, get yourselves a tea, I'll find someone else." I'm not sure it would believe me. >> I've promised it before and then taken a shift. I feel ashamed in front of my own chest.
  prompts:
  - What would you say back to it?
  - Can you answer that part of you?
  - What does it need from you?
  after: bdaacdca
- text: I don't mean dying, no. You're right to check. I mean any more jobs, any more kitchens. I want to be stood down, not got rid of. >> I'd like to be here for a long time, doing less. It's a relief to be clear on that.
  prompts:
  - When you say you can't take any more, do you mean ending your life?
  - I need to check, is that about suicide?
  - Does can't take any more mean you want to die?
  after: bdaacdca
- text: I'm no good with praise. I look behind it for the shift they want covered. If there isn't one, I don't know where to put it. >> It rolls about in the back all day. It's not unpleasant, just unsecured.
  prompts:
  - Is it hard to accept a compliment?
  - You brush it off quickly.
  - What happens when someone praises you?
  after: 855ac2a4
- text: I might like it, in theory. Someone else deciding things for an afternoon. Being told where to sit and having a blanket put on. >> I've done it for thousands and I've sometimes envied them. That's a shameful thing, envying a broken hip.
  prompts:
  - Would you like someone to?
  - Do you want to be looked after?
  - What would being looked after be like?
  after: 8359e1f0
- text: I write the rota, I suppose. I put myself down for everything years ago, and nobody's liked to query it. >> My wife's been trying to get on it for some time. I feel bad about that.
  prompts:
  - Who writes that rota?
  - Did you put yourself down for every shift?
  - Is it really just how it worked out?
  after: 8359e1f0
- text: An explanation would help. What happens, how long, and who hears about it. I always tell people what I'm going to do before I do it. >> It's the not knowing that makes them grip the rail. I find I'm gripping it slightly.
  prompts:
  - Shall I explain how this works?
  - Would it help if I told you what to expect?
  - Let me tell you a bit about the sessions.
  after: cbf1c131
- text: Good. Then somebody's got it besides me. I'd been carrying it round since Sunday like a sample with no label. >> I nearly took it home again. I feel a bit lighter, and a bit sick.
  prompts:
  - It's on the record, and I'm glad you told me.
  - I've heard it, and I won't forget.
  - Thank you for not leaving without saying it.
  after: d957ec25
- text: I'll do it in the first queue, before ten. If I leave it till after lunch I'll decide it's not fair on her so late in the day. >> I'll be no use to the first patient, rehearsing. I'm dreading it already.
  prompts:
  - When in the shift will you say it?
  - Could you pick a moment?
  - What time will you do it?
  after: cf1f3dca
- text: The place to break it is the staying away. I can't make home less strange by thinking about it in a car park. I'd have to go and be strange in it for a while. >> It'll get worse before it's better, like getting a hip moving. I'm not looking forward to it.
  prompts:
  - Where could you break the loop?
  - Which bit could you change?
  - What's the weak point in that cycle?
  after: 644624fc
- text: Seeing it laid out, I'm relieved there's a mechanism. I'd been putting it down to being a rotten husband. A loop you can do something about. >> It's also entirely my own work, which is less cheering.
  prompts:
  - What's it like to see it laid out?
  - How do you feel about that loop?
  - Does seeing it change anything?
  after: 644624fc
- text: If there's no flicker, it means not that day, with that stimulus. I'll try to leave it there and not call the family in. >> I know I'll want to. It's hard, being the clinician and the relatives.
  prompts:
  - And if there's no flicker?
  - What if you feel nothing?
  - What would nothing mean?
  after: 627fd473
- text: A flicker would be a catch in the breath, or the hair going up on my arms. I'd count anything I hadn't done on purpose. >> I'll have to resist explaining it. I'm a bit excited, which may be one already.
  prompts:
  - Would you notice a flicker?
  - How small could it be and still count?
  - What would a flicker feel like?
  after: 627fd473
- text: Watching on the phone, he was about an inch long, and it kept buffering. Kez held it so I could take my gloves off. >> I remember thinking the sound was poor. That's all I had, for Winston, and it shames me.
  prompts:
  - What was it like watching on your phone?
  - How did it feel to miss the funeral?
  - That's no way to say goodbye.
  after: 8a9fae54
- text: I could go to the grave. It's only Hither Green, I pass it twice a week. I'd take a flask, and have the tea. >> I've been telling myself there's nowhere to park. It makes my chest hurt, so it's probably right.
  prompts:
  - Would you like to say goodbye properly?
  - Is there a way you could mark it now?
  - Could you make time to grieve him now?
  after: 8a9fae54
- text: I'd have said he was the worst driver and the best man I ever sat next to. And that I'd have left in my first year without him. >> He'd have told me to behave. I'd give a lot to hear it.
  prompts:
  - What would you have said at his funeral?
  - What would you want to tell Winston?
  - If you could speak to him now?
  after: 8a9fae54
- text: It was "Silly Games", the bit before the high note. I don't know where it came from. I'd not heard it in a year. >> So there's a radio on in there somewhere. That cheered me, briefly.
  prompts:
  - What were you humming?
  - Do you remember the song?
  - What was the tune?
  after: c3858968
- text: I stopped because I'd been seen. Kez looked so pleased that I felt I'd have to keep it up, and then it was a job. >> It only works if nobody's hoping. That's a sad condition to have to set.
  prompts:
  - Why did you stop?
  - What happened when you noticed?
  - What made you cut it off?
  after: c3858968
- text: I did say nobody. I'd be in the chair, but I don't feel I'd count as an audience. It'd be like playing them to the coat stand. >> Those singers meant it so much. I'd be ashamed to sit there and not.
  prompts:
  - To nobody? Aren't you somebody?
  - You'd be there, though.
  - Why nobody?
  after: 48135bdb
- text: The clean job was a woman with a wasp sting, closing up fast. Five minutes to get there, one injection, and she was apologising for the state of the hall. >> That's the whole trade, when it works. I'd forgotten how light you feel.
  prompts:
  - What was the clean job?
  - Tell me about getting there in time.
  - What happened on that job?
  after: 9e5a59bb
- text: I could turn one down without a boiler, in principle. I'd have to regard myself as an appliance that needs somebody to stay in for it. >> That's more persuasive than it should be. I feel a bit foolish.
  prompts:
  - Could you turn one down without a boiler?
  - Do you need an excuse to rest?
  - What if you were the reason next time?
  after: 755f7bb4
- text: I waited in from eight till one and wasn't allowed to go anywhere or start anything. I fell asleep on the stairs. Best morning I'd had all year. >> He said it only needed the pressure letting out. I didn't care for the way he looked at me.
  prompts:
  - What did you do that day off?
  - How was the day at home?
  - What was it like, waiting in?
  after: 755f7bb4
- text: I'll do the live album, side one. He talks a bit first, about his grandmother, so you're in before you know it's started. >> It's like a good cannula. I'm almost looking forward to it, which I'll note.
  prompts:
  - Which song?
  - Which Bill Withers will you play?
  - What will you start with?
  after: 7c607512
- text: Anything pompous set my father off. A pastor's chair once collapsed during the notices and he had to be taken outside. You could still hear him. >> I used to save things up to get it out of him. I was good at it, and I miss the work.
  prompts:
  - What made him laugh?
  - What did he find funny?
  - What set your dad off?
  after: 0cb29d37
- text: Afterwards the house made the noise of people being considerate. Doors closed with the handle down. Mum asleep in the day, and us in our socks. >> It's very like my own house now. I'd not noticed that, and it's horrible.
  prompts:
  - What was the house like afterwards?
  - What noise did the house make instead?
  - How quiet did it get?
  after: 0cb29d37
- text: If she doesn't come out, I'll have two teas and try again Friday. She'd be entitled to leave me there a night or two. >> I'd feel about as big as the mug. But I'd know I'd been.
  prompts:
  - What if she doesn't come out?
  - What if Renee says no?
  - And if she's busy?
  after: ec19f6b3
- text: I hope she sits down and puts her cold feet against my leg, like she used to. That's all. If any talking happens, that's extra. >> I can feel the exact spot. It's a while since I wanted something so particular.
  prompts:
  - What do you hope will happen?
  - How would you like it to go?
  - What would be a good outcome?
  after: ec19f6b3
- text: Strong, one sugar she pretends not to have, in the mug with the chip. I make it every morning and leave it by the bed. >> The only new part's staying while she drinks it. It's daft how much that frightens me.
  prompts:
  - How does she take her tea?
  - Do you still know how she likes it?
  - You'll remember how she has it?
  after: ec19f6b3
- text: The filter keeps in a fair bit. "Why did you ring us." "I can't help you." "I'd like to go home." Nothing you wouldn't hear in any cab. >> It's the last one that's been getting louder. I'd hate for that to be next out.
  prompts:
  - What else does the filter keep in?
  - What else have you thought a thousand times?
  - What's behind the filter?
  after: 9fbaa69f
- text: I think the filter runs on caring what happens next, and that had gone flat. It's not a thing you can see on the morning checks. >> I'd assumed manners were bolted on. It's alarming to find they were being powered.
  prompts:
  - Where had the filter gone?
  - What wore the filter out?
  - Why wasn't it there that day?
  after: 9fbaa69f
- text: I think it stuck because it wasn't an insult. She really wanted to know. She'd had us down as good people, and she was disappointed. >> Abuse you can wipe off. Disappointment soaks in, and I've been damp with it since May.
  prompts:
  - Why do you think it stuck?
  - What is it about those words?
  - If you had to guess why that one?
  after: '21582226'
- text: I've been called everything, including the obvious, generally by someone I'm holding a sick bowl for. One gentleman asked for a proper paramedic, while I restarted his wife. >> You write it on a form and carry on. It goes somewhere, I suppose, and it's not light.
  prompts:
  - What sort of things have you been called?
  - Do you get a lot of abuse?
  - Do you get racist abuse on the job?
  after: '21582226'
- text: I checked on her because I wanted one part of that job to have come out right. I rang on my day off and pretended it was paperwork. >> I was hoping they'd say she'd not remembered me. It's a sorry thing to hope for.
  prompts:
  - Why did you check?
  - What made you follow her up?
  - Do you usually find out how they did?
  after: 4e4ef85a
- text: Stuart's right that I've stopped joining in, and that I used to be better with people. He had examples. He'd written them on his hand. >> I couldn't fault one of them. It's very irritating to be accurately observed.
  prompts:
  - Which part is he right about?
  - What has Stuart got right?
  - Where do you agree with him?
  after: 3c501e66
- text: He thinks it signifies that I'm unwell. I think it signifies that I've been paying attention. Anyone still cheerful in that job hasn't understood it. >> Though my crewmate's understood it and she still laughs. That does weaken my position.
  prompts:
  - What significance does he give it?
  - What do you think it signifies?
  - Where do you disagree?
  after: 3c501e66
- text: Some time off might be indicated. If it were anyone else I'd have had their keys. But I've a feeling it's only the going in that's holding me up. >> Like those people who are fine until you lift the car off them. That's what scares me.
  prompts:
  - Do you think you should be off the road?
  - Would some time off be such a bad thing?
  - Might a break be what you need?
  after: f60baee1
- text: I know you're not the one who decides. But if you find it, then I'll have heard it, and I'm quite capable of reporting myself. >> It's not really you I've been keeping it from. That's an uncomfortable discovery.
  prompts:
  - I'm not here to find things against you.
  - I'm not assessing you for them.
  - Nothing you say here decides that.
  after: f60baee1
- text: It's not pleasant, admitting I'm worried. I'd been getting on so well with being scornful. It's a lot less draughty. >> I feel as though I've shown you where it hurts and now you'll press it. That's what I'd do.
  prompts:
  - Thank you for being straight with me.
  - That took something to say.
  - How is it to admit you're worried?
  after: f60baee1
- text: It's a recording of me, about ten years ago, on a good day. I meant every word then. I must have said it so often it wore a groove. >> He sounds a nice man. It's eerie, working with him.
  prompts:
  - Whose voice is it a recording of?
  - When was it real?
  - Did you use to mean it?
  after: 577dfbaa
- text: I did the voice on Renee once, when she was upset about her mother. She said, "Don't you dare 'my love' me, I'm not on your trolley." >> She's the only one who can hear the join. I felt caught, and a bit grateful.
  prompts:
  - Do you do the voice at home?
  - Does your family get the recording too?
  - Do you use it with Renee?
  after: 577dfbaa
- text: Nobody's said it to me, no. I'd know it for what it is. We say "doing really well" when there's nothing else to be done. >> I still think it might work, that's the daft part. I'd probably go to pieces.
  prompts:
  - Has anyone ever said that to you?
  - Would you like to hear it yourself?
  - Who puts a hand on your shoulder?
  after: 577dfbaa
- text: I did help them, I suppose. They were frightened and then less so. A hot-water bottle doesn't mean it either, and nobody calls that fraud. >> I'd just aspired to be more than a hot-water bottle. It's a comedown.
  prompts:
  - Did you help them, even so?
  - Is it deception if they were comforted?
  - Haven't you earned the thanks anyway?
  after: 9cbc316e
- text: The cards generally say they could tell I really cared. I used to pin them up in my locker. Now they go in the door pocket with the de-icer. >> The last one had a robin on it and a fiver. I felt like a con man.
  prompts:
  - What do the cards say?
  - What do you do with the cards?
  - Do you read them?
  after: 9cbc316e
- text: I ought to be thinking, this is somebody's Brian. That's all it used to take. You'd see the reading glasses on the arm of the chair, and you'd be in. >> I still see the glasses. They're just glasses, and I feel a cheat.
  prompts:
  - What would you like to be thinking instead?
  - What do you think you owe them?
  - What should be happening in you?
  after: 50075da9
- text: It may be a way of coping. I do notice the worse the job, the more interested I get in the parking. At a really bad one I can do you the whole bay layout. >> So it's graded, which means something's measuring. That hadn't occurred to me.
  prompts:
  - Could thinking about parking be a way of coping?
  - Is your mind protecting you?
  - Maybe it goes to parking because it's too much.
  after: 50075da9
- text: I was frightened that there'd be no more wages. That I'd be doing the bad ones for another sixteen years with nothing coming in. >> And behind that, that it'd be the same at my daughter's wedding. That one really went through me.
  prompts:
  - Frightened of what?
  - What was the fear?
  - What did you think it meant?
  after: 2d6d3d50
- text: Fright is a feeling, yes. Trust you to spot that. It's not the one I'd ordered, but it did arrive. >> So the post's getting through, it's just all bills. That's marginally better than nothing.
  prompts:
  - Fright is a feeling.
  - So you did feel something.
  - You felt frightened, at least.
  after: 2d6d3d50
- text: The answer I get is, a cold one. The kind you read about, where the neighbours say he kept himself to himself. I generally change the subject there. >> I know it's melodramatic. At three in the morning it seems quite a measured view.
  prompts:
  - And what answer do you get?
  - What sort of person, do you think?
  - Where does that question go?
  after: 446a7a1e
- text: An exhausted person would present the same, I suppose. Or one in shock. They're often very polite and ask about the parking. >> I'd never think badly of them for it. It's a kinder differential than I've been running.
  prompts:
  - Might it be an exhausted person?
  - What about someone who's seen too much?
  - Could an injured person be unbothered too?
  after: 446a7a1e
- text: Doing the sum gets me nothing. It's like pressing a lift button that's already lit. But if I stop, it feels as though I've agreed to it. >> It's the only protest I've got left. It wears me out more than it does them.
  prompts:
  - What does doing the sum do to you?
  - Does the counting help?
  - Why do you keep calculating?
  after: b16f628c
- text: I do picture the four. There's always one on a bathroom floor, and one who's said not to make a fuss. I've given them wallpaper. >> They're not even real and I'm late for them. It's a mad way to spend an afternoon.
  prompts:
  - Who are the four jobs?
  - Do you picture the people waiting?
  - Do you imagine them?
  after: b16f628c
- text: The company's worth something to them, I dare say. One lady told me it was the longest anyone had sat with her since her husband died. >> I should have been moved. I was thinking about the calls stacking up, and I regret that.
  prompts:
  - Is keeping someone company worth nothing?
  - Might it matter to the person you're with?
  - Doesn't the company count?
  after: 964041c6
- text: I trained to restart hearts and put tubes in people upside down in cars. I'm good at it. Most days the most advanced thing I do is find a blanket. >> It's like being a pianist who's kept on to move the piano. It's galling.
  prompts:
  - What did you train to be?
  - What are you capable of that isn't used?
  - What would you rather be doing?
  after: 964041c6
- text: Nobody's holding the collar, that's what's maddening. It's a nurse with no bed, who's sorrier than I am. You turn round to hit someone and it's her. >> So you say, "No problem," and go and sit down. It chokes you, by degrees.
  prompts:
  - Who's holding the collar?
  - What's holding you back?
  - Who has you by the collar?
  after: 121dc1ab
- text: I've been that useless once before, as a boy. I went to a lot of trouble not to be again. And now it's rostered. >> I'd rather not go into the once. It's the same feeling in the legs, that's all.
  prompts:
  - Have you felt useless like that before?
  - Is that an old feeling, being unable to help?
  - When did you first feel that useless?
  after: 121dc1ab
- text: It seems very odd now. If a student lost her best friend I'd send her home for a fortnight. I checked his kit back into stores and did twelve hours. >> Somebody had already wiped his name off the board. I remember thinking that was efficient, God help me.
  prompts:
  - Does it seem odd now?
  - What do you think now about going straight back?
  - Looking back, what should have happened?
  after: 558cff2c
- text: If I'd stopped I'd have had to be at home knowing it. And a third of the station was off sick. It was a very good time to not have feelings, everyone was grateful. >> I meant to come back to it after. There wasn't an after, and I feel I've left him waiting.
  prompts:
  - What would have happened if you'd stopped?
  - Why did you go back so soon?
  - Could you have taken time off?
  after: 558cff2c
- text: Hearing the three, I noted the postcodes and offered the man some water. By the third I'd moved so my shoulder was over the radio, so he wouldn't hear. >> He heard. He asked if he was holding us up, and I felt like dirt.
  prompts:
  - What was it like hearing those three calls?
  - How did you feel, sitting through that?
  - What went through you on Tuesday?
  after: 16e7d5c1
- text: That night I sat outside the house for forty minutes and then told my wife it had been busy. It had been the least busy day imaginable. >> There isn't a word for what it had been. I went to bed feeling like a wet coat.
  prompts:
  - How were you when you got home that night?
  - What did you do afterwards?
  - Did you tell anyone about that day?
  after: 16e7d5c1
- text: When it's too late, you do it all anyway, briskly, so they can see everything was tried. Then you wash the face and straighten the rug. >> And they thank you. That's the bit I'd pay to be excused.
  prompts:
  - What do you do when you get there too late?
  - What's it like arriving after it's any use?
  - What's left to do then?
  after: 9fab6b63
- text: Sometimes they ask, "Would it have made a difference?" I say, "It's impossible to know." It's quite often possible to know. >> So I take it away with me, to save them having it. It mounts up.
  prompts:
  - Do the families know it could have been different?
  - Do they ask if it would have helped?
  - What do you tell them?
  after: 9fab6b63
- text: Another shift's the only thing I can think of that's shaped like an answer. If there aren't enough of us, be two. >> It's like drinking sea water, I do know. It feels so much like doing something.
  prompts:
  - Why another shift?
  - What does picking up a shift do for you?
  - Isn't that more of what's hurting you?
  after: 017924e9
- text: Nobody reads the paperwork, unless there's an inquest. I put the delay in every box that'll take it. One day someone will add them up. >> It's a message in a bottle, really. I feel a bit of a crank.
  prompts:
  - Who reads the paperwork?
  - Why so thoroughly?
  - What's the paperwork for?
  after: 017924e9
- text: The humour used to work. You'd say something unforgivable, everyone would groan, and that was the job buried. It needs you to have been upset first, though. >> Without that it's just being unpleasant. I've noticed people wincing, and I don't like it.
  prompts:
  - Does the humour help?
  - What does the black humour do for you?
  - Is it still working?
  after: cc1c06c0
- text: What would really help is twenty minutes after a bad one, with the radio off and somebody older saying, "That was a nasty one." We used to get that. >> Now I'm the somebody older. It's bleak, looking round for him and finding it's me.
  prompts:
  - What would the unofficial pathway be?
  - What would really help?
  - What do you need besides flapjack?
  after: cc1c06c0
- text: Nil by mouth means nothing's coming in. It's not rest, it's just a pause in being asked. You don't get any better on it, you only don't get sick. >> You can't keep a patient on it for long. I've been on it since March, and I'm getting thin.
  prompts:
  - Nil by mouth. What are you going without?
  - What do you mean, nil by mouth?
  - So nothing goes in either?
  after: 623670d8
- text: I've sat there and asked myself what I want, and it's like ringing an empty house. Once I thought I might want a pear. >> It had passed off by the time I got in. I was quite sorry to see it go.
  prompts:
  - What do you want, when nobody wants anything?
  - Is there anything you want?
  - What would nourish you?
  after: 623670d8
- text: I suppose I am lonely. I hadn't thought I was entitled, being the cause. It's the same eight inches of mattress from either side. >> I miss her most when I can hear her breathing. That's a stupid arrangement.
  prompts:
  - Are you lonely too?
  - Do you feel that loneliness as well?
  - Is it lonely on your side of the bed?
  after: 61bc8175
- text: I wish I'd said, "I know. So am I." That's all it needed. It wouldn't have fixed anything, but there'd have been two of us in it. >> It came to me the next day, on a roundabout. I could have wept, if I did that.
  prompts:
  - What do you wish you'd said to her?
  - What did she need to hear?
  - If you had that moment again?
  after: 61bc8175
- text: It was about a month ago, in bed, with the light off. She said it to the ceiling. I think she'd half hoped I was asleep. >> I thought about pretending to be. I'm ashamed how close it was.
  prompts:
  - When did she say that?
  - Where were you when she told you?
  - What led up to her saying it?
  after: 61bc8175
- text: I think I was afraid she'd roll into it and cry, and I'd lie there feeling nothing, and she'd know. At eight inches you can't fake it. >> So I kept it by my side, as a kindness. It felt like the worst thing I'd ever done.
  prompts:
  - What stopped your arm?
  - What would have happened if you'd reached out?
  - What were you afraid of, lying there?
  after: 91dba0b0
- text: It's happened twice before, not being able to move. Both in kitchens. It seems to be when it's somebody I can't afford to get wrong. >> Strangers I can always reach. That's a cruel bit of design.
  prompts:
  - Have you been frozen like that before?
  - Does that not being able to move remind you of anything?
  - When else has your body refused?
  after: 91dba0b0
- text: I could manage a hand, perhaps. Not the whole arm. Put it on the duvet, on her side, and leave it there like something I'd forgotten. >> She'd find it. My heart's going, just planning it.
  prompts:
  - Could you put your arm out tonight?
  - What about just a hand?
  - Could you try, even without the feeling?
  after: 91dba0b0
- text: I used to stand at the cooker, with everyone having to go round me. That was my spot. Maya does her homework there now, on a stool. >> I don't like to ask for it back. I hover by the fridge, and feel in the way.
  prompts:
  - Where did you use to stand?
  - What was your place in the house?
  - Where do you belong at home?
  after: 1fac20c9
- text: They don't make me a visitor. I started it, wiping my feet and asking if anyone's using the bathroom. They've only been good hosts. >> Renee asked if I'd like a towel putting out. It was a joke, and neither of us laughed.
  prompts:
  - Who treats you like a visitor?
  - Do they make you feel that, or do you?
  - Would they say you're a visitor?
  after: 1fac20c9
- text: A typical conversation is, "Are you Thursday?" "I can be." "It's PE." That's a long one. A lot of it's done on the calendar. >> We've never run so smoothly. I'd give a lot for a pointless remark.
  prompts:
  - What do the logistics sound like?
  - What do you and Renee talk about?
  - What's a typical conversation at home?
  after: 39759ba6
- text: I say traffic because the truth is, "I've been twelve feet away for forty minutes, not coming in." There's no way to say that which isn't about her. >> It isn't about her. But I'd not believe that either, and I feel rotten.
  prompts:
  - Why say the traffic was bad?
  - What stops you saying you were outside?
  - What if you told her the truth?
  after: 9a9834ab
- text: I eat on my own, mostly, they've had theirs. Renee used to sit opposite with a tea. Now she wipes round me. >> It's always something I like. That's what makes it hard to swallow.
  prompts:
  - Do you eat alone?
  - Does anyone sit with you while you eat?
  - What's that meal like?
  after: 9a9834ab
- text: Renee's never asked to be protected. She does evictions and damp and dead tenants, she's not made of icing. It's been my decision entirely. >> I'd call it paternalistic in a doctor. It's uncomfortable to see it in the mirror.
  prompts:
  - Has she asked to be protected?
  - Is that your decision to make for her?
  - Might she rather know?
  after: 47442b6d
- text: I could leave out the pictures, I suppose. Say what it weighed and not what it was. It had honestly not struck me that they came separately. >> I've been refusing her the whole parcel because of one item. I feel a bit dim.
  prompts:
  - Could you tell her how you feel without the details?
  - Does she need the pictures to understand?
  - Is there a way to share without the gore?
  after: 47442b6d
- text: You do seem to be all right. I've been checking your colour. But you get to go home from it, and she'd have to sleep next to it. >> Still, it's one person who's had a dose and not keeled over. I'll note that.
  prompts:
  - I have it in my head now, and I'm all right.
  - Are you worried about putting it in my head too?
  - You've told me some. Has it harmed me?
  after: 47442b6d
- text: The plate says she's expecting me to live here. Every night, foil on, low oven. It's a lot of trouble to take over a man you've written off. >> I've been eating it for months without reading it. I feel a bit choked.
  prompts:
  - What does the plate tell you?
  - What do you make of her keeping it warm?
  - So what does that say about whether they want you?
  after: 1bf6f53f
- text: I could say thank you for the plate, properly, looking at her. Or get in while it's still on the table and save her the foil. >> That second one would mean more. It makes me nervous, which is usually the sign.
  prompts:
  - How could you answer the plate?
  - Could you thank her for it?
  - What could you do back?
  after: 1bf6f53f
- text: On the drives I'm quite good. Eyes front, something to do. Maya once told me half a thing between Penge and Beckenham, and I nearly missed the turn on purpose. >> Then we arrived. I was sorry, and I didn't say.
  prompts:
  - What happens in the car with them?
  - Do you talk on the way?
  - What are those drives like?
  after: 94fd3729
- text: I'd like to be present in the sense of getting out at the other end. Watching the thing, and knowing the names, and having a view on the way home. >> At the moment I wait in the car park. I seem to spend my whole life in them.
  prompts:
  - What other sense would you like to be present in?
  - What would you like to do with them?
  - What's missing?
  after: 94fd3729
- text: I meant the boy. I'd been that boy, same age, same sort of morning. It was like opening a door at work and finding my mother's kitchen behind it. >> For a second I didn't know which one I'd come as. It still makes me giddy.
  prompts:
  - What did you mean, it's me?
  - Who did you see?
  - In what way was he you?
  after: e1276e21
- text: I got on with it by shutting everything off at the mains. I felt it go, like a fridge stopping. Then I did a textbook resuscitation. >> I meant to put it back on in the vehicle. I've not been able to find the cupboard since.
  prompts:
  - How did you get on with it?
  - What did it take to carry on?
  - Where did you put that thought?
  after: e1276e21
- text: My question's the same as his. Did I do it wrong. I've had it since I was thirteen, about my father, and there was never anyone to put it to. >> I thought if I learnt enough I'd be able to answer it myself. It doesn't work like that, and it hurts.
  prompts:
  - What's your question?
  - When did you ask it?
  - Who did you want to ask?
  after: 8c959f8c
- text: I'm afraid the answer's a pause. Not even a yes. Just somebody kind, taking a moment too long. Which is exactly what I gave that lad. >> That's why I can't forgive it. I know what he heard.
  prompts:
  - What answer are you afraid of?
  - What do you think the answer is?
  - What would you want to hear?
  after: 8c959f8c
- text: I did ring, yes. And I got my sister out of the way. If a child did that on one of my jobs I'd tell him he'd been brilliant. >> I've always left those out as not counting. It's strange to hear them read back.
  prompts:
  - You rang 999. That's not nothing.
  - But you did do something, you called for help.
  - You got the ambulance and protected your sister.
  after: 1d7a422d
- text: Nobody had taught me, and they didn't talk you through it then. The operator took the address and rang off. That lad had a voice with him the whole way. >> I'd never compared the conditions. It's not a fair trial, is it. That's winded me.
  prompts:
  - How could you have known how?
  - Who had taught you CPR at thirteen?
  - The lad had someone counting with him. Did you?
  after: 1d7a422d
- text: If it were one of mine in that doorway I'd want them to stay there. I'd not want them to see. I'd be lying on the floor thinking, good, stay back. >> He might have been thinking that. Oh. I'll need a minute.
  prompts:
  - What would you say to Isaac if he'd stood in that doorway?
  - Would you blame your own child?
  - If it were Maya in the doorway?
  after: 1d7a422d
- text: On the other twenty thousand I went in. I've been counting only the two where I didn't, on the grounds that those were the real exam. >> The others would be surprised to hear they were mocks. It's not a sound method, I do see.
  prompts:
  - Is that true of the other twenty thousand jobs?
  - How many times have you not stood there?
  - Did none of the others count?
  after: b1ca8aac
- text: In anyone else I'd call it shock. It's what a body does when it's hit somewhere it's been hit before. It's not a character reference. >> I've explained that to people very kindly. I'd like to be able to hear it in that voice.
  prompts:
  - What else could freezing mean?
  - Could standing there be shock rather than failure?
  - What would you call it in someone else?
  after: b1ca8aac
- text: It's not complicated, no. Nor's a broken leg. I've been thinking that since I could explain it, I ought to be able to walk on it. >> It hurts a good deal, as it happens. I don't think I've said that in so many words.
  prompts:
  - It may not be complicated, but it's painful.
  - Simple doesn't mean it doesn't hurt.
  - You understand it, but have you felt it?
  after: 60843fa0
- text: The lino was brown and cream, in squares, meant to look like tiles. Ours had a burn by the cooker. I knelt down in Catford and looked for the burn. >> I actually looked. That's how far gone I was, and it frightens me.
  prompts:
  - What do you remember about the lino?
  - Tell me about the lino.
  - What was it about the floor?
  after: 60843fa0
- text: Renee's not missed any of it. The car, the not sleeping, the records. She knew before the service did. She's just stopped reading out the findings. >> I can feel her knowing, from across a room. It's like standing near a radiator.
  prompts:
  - What hasn't she missed about you?
  - What has Renee noticed?
  - What does she see when she looks at you?
  after: f4d74522
- text: What made it good was that we liked each other. We'd go round the supermarket together for the company. People used to ask what we were laughing at. >> We do a click and collect now. It's quicker, and I hate it.
  prompts:
  - What made it good?
  - What was the marriage like at its best?
  - What did you have that's missing now?
  after: f58aca8a
- text: I am worried about it. Nothing's wrong that you could point to. But I've been to a lot of people who were comfortable and chatting and quietly bleeding inside. >> It's the ones with good numbers that catch you out. That keeps me awake.
  prompts:
  - Are you worried about the marriage?
  - Do you think it could end?
  - Is it in danger?
  after: f58aca8a
- text: The look's the one relatives give the monitor. She doesn't expect it to say anything new, she just can't not check. >> I'd like to give her a blip. It's wretched, lying there being flat at her.
  prompts:
  - What's in the look?
  - What do you see when she looks at you?
  - What do you think she's thinking?
  after: b302b1c2
- text: When she pushed, she'd follow me round the house asking. I'd answer politely and keep moving. I once cleaned the whole bathroom to get away from a question. >> She stopped about Easter. I'd won, and I've felt sick about it since.
  prompts:
  - What did you do when she pushed?
  - How did she use to push?
  - Why did she stop?
  after: b302b1c2
- text: I do expect him to stop. His sister did. One day I'll come in and he'll just look up from the telly, and it'll be very peaceful. >> I listen for his feet every night from the hall. I'm dreading the night they don't come.
  prompts:
  - Yet? Do you expect him to give up?
  - Are you afraid he'll stop?
  - What happens when he does give up?
  after: bc048c81
- text: When he runs at me I catch him and say, "Oof," and count three. He smells of school. Then I put him down and ask about his reading book. >> Three's about what I can manage. He'd stay for ten, and I know it.
  prompts:
  - What do you do when he runs at you?
  - How do you respond?
  - What's it like when he reaches you?
  after: bc048c81
- text: It's four because nothing hurts and I can still do a day's work. Below four you're not getting washed. I'm always washed. >> It's a pass mark, just. I don't feel much about it, which I suppose is the finding.
  prompts:
  - What are the four points for?
  - Why four rather than lower?
  - What keeps it at four?
  after: 3e57638a
- text: I'm watching whether you hand things back with a bow on. Or save them up and produce them later, like a barrister. So far you've just put them down where I can see them. >> It's how I'd want my belongings treated. I'm cautiously satisfied.
  prompts:
  - What are you watching for?
  - What might I do with things?
  - What would worry you?
  after: ae7db919
- text: Be the same next week, mainly. And if you don't know something, say so. I can work with anyone who doesn't bluff. >> It's not a high bar, but you'd be surprised. I'd like you to clear it.
  prompts:
  - What would make you trust me more?
  - How can I earn your trust?
  - What do you need from me?
  after: ae7db919
- text: At thirteen my father died, and there was a vacancy. My mother was on nights and my sister was eight. I was the tallest person available. >> It was meant to be temporary, I assume. I'm tired, when I think how long it's run.
  prompts:
  - What happened at thirteen?
  - Why since thirteen?
  - What changed when you were thirteen?
  after: e58317f3
- text: It's too neat because it lets the service off. I may have come ready-made, but they saw me coming and they've had nineteen years out of it. >> Both can be true, I suppose. I just don't want it all put down to my childhood.
  prompts:
  - What's too neat about it?
  - What does my version leave out?
  - What have I missed?
  after: e58317f3
- text: I've never not coped, so I've no data. I picture everyone standing round looking at me, and nobody knowing where anything's kept. >> They'd probably manage. I can't tell if that's the comfort or the fear.
  prompts:
  - What would happen if you stopped coping?
  - Who would you be if you didn't cope?
  - Have you ever not coped?
  after: e58317f3
- text: What was getting close was something about home, I think. I felt it come up under the ribs, and next thing I was explaining something. >> It's still there, a bit further off. I don't much want to whistle for it.
  prompts:
  - What was getting close just then?
  - What did you steer away from?
  - Can we go back to just before the facts?
  after: c78f9d5e
- text: Facts stay the size you left them. You can hand one to somebody and they don't look at you differently. I've always found them very good company. >> They don't keep you warm, I'll admit. It's a bit like sleeping under a map.
  prompts:
  - What do the facts do for you?
  - How do facts keep you safe?
  - Why facts?
  after: c78f9d5e
- text: It's all right. Everyone gives me the sleep advice, it's like being handed a parking ticket. At least you've noticed it doesn't fit. >> I was sharper than I needed to be. I get tired of being the exception to leaflets.
  prompts:
  - Sorry, that was a daft suggestion.
  - You're right, that advice doesn't fit your life.
  - I should have thought about your shifts.
  after: 1b1265b2
- text: What wakes me is being ready. Three o'clock, eyes open, heart going, like someone's called my name. Sometimes there's a picture with it. >> No blind's going to help with that. I lie there feeling like the only one on.
  prompts:
  - What does wake you, then?
  - So what's really disturbing your sleep?
  - If it isn't the light, what is it?
  after: 1b1265b2
- text: You've not said anything wrong, particularly. I was about to get somewhere, and then there was some talking, and I've lost the address. >> It's no great matter. I just feel a bit further off than I did.
  prompts:
  - Did I say something wrong?
  - Have I annoyed you?
  - Did I miss something?
  after: 5b3b9f04
- text: The relief tells me I'd been dreading my own son's birthday, and hadn't been informed. You don't get relief unless something's been lifted. >> So I'd been carrying it all week, with the cake and the balloons. That's a nasty finding.
  prompts:
  - What does the relief tell you?
  - What do you make of feeling relieved?
  - What does it mean that it was relief?
  after: b4efa35e
- text: It doesn't make me a good one. I'd tell anyone else a feeling's not a crime. But I acted on it, and he had a party with a gap in it. >> I keep seeing the place they'd have laid for me. It sits badly.
  prompts:
  - Does feeling relieved make you a bad father?
  - Are you judging yourself for that?
  - Is it okay to have felt that?
  after: b4efa35e
- text: I don't know that they had a better time. Isaac saved me a party bag and wouldn't let anyone touch it. He'd written Dad on it, in case of doubt. >> That's not the act of a boy who's relieved. I'd not put it in evidence before.
  prompts:
  - Did they have a better time without you?
  - What's the evidence they're better off?
  - Do you know that's true?
  after: fd69ac68
- text: Isaac would take the coat rack, I expect. He'd hang things on it and tell it about sharks. He's never asked for me to be any good. >> It's me that's been turning it down on his behalf. That's a bit rich, isn't it.
  prompts:
  - Would Isaac rather have a coat rack than nobody?
  - What would your son say about that?
  - Did he need you to be more than there?
  after: fd69ac68
- text: I wanted to say, "Don't." It was right there. I said the A205 would be quicker at that time of day. >> She waited a second with the window down. I've been back to that second a good deal.
  prompts:
  - What did you want to say as she left?
  - Did you ask her to stay?
  - What didn't you say?
  after: 2f8db0c1
- text: I carried the bags because they were heavy and it was something I could do. I packed the boot very well. Everything she needed to leave me was easy to get at. >> I only saw how it must have looked afterwards. I feel sick about it.
  prompts:
  - Why did you carry the bags?
  - You helped her leave?
  - What was it like carrying them out?
  after: 2f8db0c1
- text: I've not eaten the lasagne. It's got the date on in her writing. While it's in there, she's only gone for as long as a lasagne keeps. >> That's three months, I looked. It's not a rational position.
  prompts:
  - Have you eaten the lasagne?
  - What did the lasagne mean to you?
  - She still left you dinner.
  after: 2f8db0c1
- text: I'll keep the Saturday. The kids are off, so it's the one that costs something. Keeping a Monday would be like giving up sprouts for Lent. >> I'll write it on the calendar, where it can be seen. That makes me feel rather committed.
  prompts:
  - Which of those days will you keep?
  - Could you protect just one of them?
  - Which day would matter most?
  after: 4077761e
- text: I did cheer. It was done by hand, but it was done. I suppose a father who didn't care wouldn't have bothered to look it up. >> It's like breathing for someone with a bag. Not the real thing, but it keeps them going till it comes back.
  prompts:
  - Doesn't remembering to cheer show you care?
  - You still cheered. Does that count?
  - Maybe a father who's trying?
  after: fa6a1582
- text: I don't know what the other dads were feeling. One was on his phone, and one's getting divorced. From across the pitch I expect I looked like them. >> It could be a whole touchline of men doing impressions. That's bleak, and slightly cheering.
  prompts:
  - Do you know what the other dads were feeling?
  - Could some of them be faking too?
  - Are you comparing your inside with their outside?
  after: fa6a1582
- text: I think you've found that I'm not all right and I know it. I'd been hoping to get away with one or the other. >> It's the second that's embarrassing. I can't plead ignorance now.
  prompts:
  - What do you think I've found?
  - What have I seen that you'd rather I hadn't?
  - What does the survey show?
  after: 3a6188fe
- text: There's some relief in it. It's like when they finally cut the boot off. You've been dreading it, and then at least somebody else is looking at the foot. >> I'd not go so far as grateful. But I've stopped holding it so still.
  prompts:
  - Is there any relief in being seen?
  - Is it only disconcerting?
  - Does part of you want to be found?
  after: 3a6188fe
- text: Not knowing means it's not been dealt with. An unexplained collapse is the one you don't leave at home. I've had an unexplained remark, and I've been left at home with it. >> I keep going back over the history. It nags like a stone in a boot.
  prompts:
  - What's it like, not knowing?
  - Why does not knowing bother you so much?
  - Do you always need a reason?
  after: 0e94a91b
- text: I would like to know why, as it happens. If you can help with that, it'd be a use for you. I'd want a proper cause, not just "stress". >> That's the first thing I've asked you for. I feel slightly compromised.
  prompts:
  - Shall we try to work it out together?
  - Would you like to understand it?
  - Could that be something we look at here?
  after: 0e94a91b
- text: I eat in the cab because the mess room expects a turn. I walk in and people look up, ready to laugh. It's easier to disappoint a windscreen. >> I can hear them through the wall. I'd not call it peaceful.
  prompts:
  - Why do you eat in the cab?
  - What keeps you out of the mess room?
  - What's better about eating alone?
  after: 778f7743
- text: The chat was whose wedding's that, and where did you get the parrot. It gave them something to be besides ill. I stopped when I noticed I wasn't listening to the answers. >> It seemed more honest to be quiet. I don't think they've found it an improvement.
  prompts:
  - What was the chat like?
  - Why did you stop chatting with patients?
  - What did you use to say to them?
  after: 778f7743
- text: It turned up in the Co-op, by the yoghurts. An old lady said sorry for being in my way. I had to put the basket down. >> I stood there with my ears burning for about a minute. It was almost nice to have them do something.
  prompts:
  - Where were you when it turned up?
  - What brought the shame on?
  - What happened three days later?
  after: d772c2fd
- text: The shame says I kicked someone who was already on the floor. I'd always thought, whatever else, I wasn't that. >> It's a low thing to find in your own kit. I can't seem to put it down.
  prompts:
  - What does the shame say about you?
  - What are you ashamed of exactly?
  - What does it tell you?
  after: d772c2fd
- text: I did rather slap it on the counter. It's a real one, though. I'm only rude about it because I don't like having it looked at. >> It's the only one I've got in at the moment. I'm a bit protective.
  prompts:
  - You don't have to produce feelings for me.
  - That sounded like you were handing in homework.
  - There you are? Is it for my benefit?
  after: d772c2fd
- text: It shouldn't frighten me at all. It's a nice house. Most men would love six months in it. I've been into burning buildings with less reluctance. >> So there's something in there I'm not admitting to. It's probably just me, sitting down.
  prompts:
  - How much should it frighten you?
  - Who says it's more than it should?
  - Why shouldn't it be frightening?
  after: '67860714'
- text: The fear is a weekday, about eleven in the morning. Everyone out, nothing ringing. And me at the kitchen table, finding out what I think about. >> I've not been unoccupied since I was a boy. I don't know who'd turn up.
  prompts:
  - What exactly is the fear?
  - What do you picture happening?
  - What's the worst of it?
  after: '67860714'
- text: Quite a lot's stopped, now I look. Football, cooking, singing in the vehicle. Ringing my sister. None of it with any announcement. >> It's like a high street. You don't see them go, you just notice it's all shutters, and it's depressing.
  prompts:
  - What else might have stopped without you noticing?
  - What else has gone?
  - Have other things slipped away like that?
  after: 3e6d0904
- text: On my birthday the kids made a cake shaped like an ambulance. It took them all day. I looked at it and thought, the wheels are Jaffa Cakes. >> I said all the right things. I'd have given a finger to mean one of them.
  prompts:
  - What happened on your birthday?
  - How was your own birthday?
  - Even your birthday?
  after: 9b2af59b
- text: I'd like my family bigger. The stabbings can stay as they are. It's having my son the same size as a parking ticket that I object to. >> I know which matters, I could put them in order. It's just knowledge, and it's cold.
  prompts:
  - What would you like to be bigger?
  - What should stand out?
  - Which things do you want back at their proper size?
  after: 9b2af59b
- text: The tiredness is behind the eyes and in the thighs. It's like the last flight of stairs with a heavy patient, only it's been the last flight for about two years. >> You can't put them down on the stairs. So I keep going, and I'm sick of it.
  prompts:
  - Tired counts. What's the tiredness like?
  - Tell me about the tired.
  - Where do you feel the tiredness?
  after: 2a899079
- text: The shelf used to be quite well stocked. Temper, mostly short. A lot of soppiness. Being pleased about small things, like a good parking space. >> I can see the marks where they stood. It's a bit forlorn.
  prompts:
  - What used to be on the shelf?
  - What would you expect to find there?
  - What's missing from it?
  after: 2a899079
- text: Thank you. Most people keep shaking the tin. If nothing's an acceptable answer, I can stop rummaging and just sit here. >> That's actually eased something. I don't know what, before you ask.
  prompts:
  - It's okay not to find anything.
  - You don't have to have a feeling for me.
  - Nothing is an answer too.
  after: 2a899079
- text: The should comes from memory. I know what went there. It's like reading the label on an empty drawer, "pity", or "horror", in my own writing. >> I'm the only one checking. It's a dreary sort of stocktake.
  prompts:
  - Who says you should?
  - What should you be feeling?
  - Where does that should come from?
  after: 33d66f34
- text: With a vehicle I never let it go below a quarter. It's a disciplinary matter. With myself I've been seeing how far the light goes. >> Quite a long way, it turns out. I'm not easy about where I'll be when it stops.
  prompts:
  - What do you do when the fuel's low?
  - What would refuelling be?
  - Do you ever stop and fill up?
  after: 33d66f34
- text: It goes to the idea that there's nobody left in here worth coming home to. I've only seen it from the top of the road. >> I turn round in somebody's drive at that point. It makes my stomach cold.
  prompts:
  - Where does it go?
  - What's at the end of that thought?
  - What are you afraid you'd conclude?
  after: '28604444'
- text: We could go a little way. I'd want to be able to say stop and have you stop. I've only ever been down there at night, on my own. >> It may look different in office hours. I'm not keen, but I'm less not keen.
  prompts:
  - Could we follow it a little way together?
  - Would you pursue it here?
  - Might it be less frightening with company?
  after: '28604444'
- text: I make of it that a woman had the worst minute of her life and I was only half at it. She'll remember my face for ever, and it was thinking about cod. >> She'll never know. I do, and it's not a nice thing to have in the house.
  prompts:
  - What do you make of thinking about chips?
  - Do you judge yourself for that?
  - What does that say to you?
  after: 007a5598
- text: I sat her down, used the word died, and waited. She said, "But he's just had his hair cut." Then she held my sleeve till her son came. >> That would have finished me, once, the haircut. I noticed it was the sort of thing that would.
  prompts:
  - How did she take it?
  - What did she say?
  - What did doing it well look like?
  after: 007a5598
- text: I think he saw a man waiting for a bus. Just for a second, before I got the arms up. He's eight, a second's plenty. >> His own face dipped and came back. I'd rather have been kicked.
  prompts:
  - What did he see when he looked?
  - What was on your face?
  - Do you think he noticed?
  after: 5d34eb86
- text: He did look for me first. Not the coach, not his mates. It's a lot of faith to have in somebody who's been out since February. >> I don't know how many more looks I get. That's what frightens me.
  prompts:
  - What does it mean that he looked for you?
  - You're the one he wanted to see.
  - He still looks for you first.
  after: 5d34eb86
- text: I used to look round for mine. He'd be doing a dance, with his van keys. I went on looking for a season or so after he died, from habit. >> So I know what it is to turn round and find nobody there. I'd not meant to pass it on.
  prompts:
  - Did you look round for your own dad?
  - Who did you look for, at his age?
  - Did your father watch you play?
  after: 5d34eb86
- text: Going down would be in bed with the curtains shut, not answering. I've been called to men like that. Big capable men, in a vest, looking at the wall. >> I don't mean harming myself. I mean just stopping, and it terrifies me.
  prompts:
  - What would going down look like?
  - What do you picture?
  - What do you mean by not get up?
  after: e94bd3d6
- text: Renee would help me up, I suppose. She earns, and there's six months' sick pay, which I've never touched. On paper the house wouldn't fall in. >> I've just never pictured anyone else lifting. It's a strange, giddy idea.
  prompts:
  - Would anyone help you up?
  - Would you have to hold it all alone?
  - Couldn't Renee carry things for a while?
  after: e94bd3d6
- text: Most of them get up, to be fair. The man at Deptford was off four months, and he's back, and he's got an allotment. He's rather better company. >> I only ever tell the first half of that story. It's interesting that I stop there.
  prompts:
  - Do most people who go down stay down?
  - Have you seen people recover?
  - What happened to others who broke down?
  after: e94bd3d6
- text: I keep filing so nobody can say they weren't told. Each one's a person, with the minutes. It's the nearest they'll get to a headstone from us. >> I know it goes to a machine. I still check the spelling, which is pathetic.
  prompts:
  - What keeps you filing them?
  - Why forty-one?
  - Why go on if nobody answers?
  after: 2a3d4525
- text: I'd like one line from a human being. "We read this, and it shouldn't have happened." I'd not even need them to fix it. >> It's not much to be hungry for. It makes me angry that I am.
  prompts:
  - What reply would you want?
  - What would you like them to say?
  - What would a real answer be?
  after: 2a3d4525
- text: It's like ringing 999 and getting the hold music. I do see the irony. I've been reporting an emergency for three years, and I'm in the queue. >> You stop expecting the door to go. It's a lonely thing to get used to.
  prompts:
  - That must feel like shouting into nothing.
  - Do you feel ignored?
  - Nobody's coming when you call, either.
  after: 2a3d4525
- text: It's thirty-one years by the calendar. Some mornings it's about as far off as the next room. It depends what I've been sent to. >> I'd thought it would get smaller as I drove away. It's unsettling that it hasn't.
  prompts:
  - Does it feel a long time ago?
  - Is it still with you?
  - How near does it feel?
  after: 3acf9861
- text: I used to say, "Have a quick word now, while I sort the ramp." The ramp didn't need sorting. Most of them said something about phone chargers. >> I knew what it was and they didn't. I've got about sixty of those, and they've never been unpacked.
  prompts:
  - What was it like telling them they couldn't come?
  - How did the families react?
  - Were those their last goodbyes?
  after: a5522f71
- text: I was terrified of bringing it home. I stripped in the garden and didn't touch the kids for eleven weeks. Isaac used to wave at me on the landing. >> I got very good at keeping away from them. I'm not sure I ever got the all-clear.
  prompts:
  - Were you scared for your own family?
  - Did you worry about bringing it home?
  - How did you protect them?
  after: a5522f71
- text: I've never asked for the ten minutes. You have to say it over the radio, with everyone listening, and then hear your job go to someone further away. >> I tell the students they must. I feel a hypocrite every time.
  prompts:
  - Have you ever asked for the ten minutes?
  - Would you take it?
  - Why don't you ask?
  after: '40776213'
- text: What I'd use is being told. "You're off for half an hour, it's not up to you." If it's an order I can take it. It's the asking that's beyond me. >> Which I suppose is what this is. That's an annoying thought.
  prompts:
  - What support would you actually use?
  - What should they offer?
  - What would work better?
  after: '40776213'
- text: It's the slippers because they were put there by someone who was expecting to get up. Side by side, pointing out. All that confidence. >> I used to have to look away from them. Now I just note them, and I miss the looking away.
  prompts:
  - Why the slippers?
  - What is it about the slippers?
  - What do the slippers mean?
  after: f83591cf
- text: It's all right. People ask it at barbecues, with a sausage in their hand. I keep one about a man and a ferret for the purpose. >> You got the true answer, for some reason. I'm slightly surprised at myself.
  prompts:
  - Sorry, that was an intrusive question.
  - Do you mind people asking that?
  - Do you get tired of being asked the worst thing?
  after: f83591cf
- text: The thing she wants is me, sat down, looking at her, with something going on behind it. Ten minutes would do. She'd live with the bins. >> It's the one job I can't do by trying harder. That's what defeats me.
  prompts:
  - What is the thing she wants?
  - What does she actually want?
  - What would give her that?
  after: f9f3b472
- text: I could leave the packed lunches and sit down instead. She'd think I'd had some results back. And I'd have nothing to hold. >> It'd be a very long five minutes. I think I'd like to have done it.
  prompts:
  - What if you did one job less and sat with her?
  - Could you swap a chore for five minutes together?
  - What would happen if you left the bins?
  after: f9f3b472
- text: My mother-in-law was perfectly well. She'd had a sherry. I'd already decided which chairs to move and who'd take the children out. >> I do it with everyone, at weddings, on buses. It's no way to have a dinner.
  prompts:
  - Was she actually unwell?
  - Was there anything wrong with your mother-in-law?
  - Did she need help?
  after: 8c8730cb
- text: I'm always expecting someone to go down. Meals especially. It's when everything's nice and ordinary that it happens, in my experience. >> So the happier the table, the harder I'm watching. It's exhausting, and nobody knows I'm doing it.
  prompts:
  - Do you always expect someone to collapse?
  - Are you always on the lookout?
  - Where does that watchfulness come from?
  after: 8c8730cb
- text: Just before March was February, and there was a job then that I've not shaken off. I came home from it and couldn't go in straight away. That was the first time. >> It seemed a sensible precaution. I'd rather not go further into it just now.
  prompts:
  - What happened just before March?
  - Why March?
  - Was there something that set it off?
  after: b7722d84
- text: The quiet year was just wear. The queues had set in, people were leaving, and I'd come home with nothing I wanted to repeat. So I didn't. >> I thought I was sparing them a dull story. It's sad how fast it set.
  prompts:
  - What was the quiet year about?
  - What made you go quiet?
  - What was happening that year?
  after: b7722d84
- text: The gutter saves me from the sofa. On the sofa somebody might lean on me, and I'd be sat there like a bollard, hoping they couldn't tell. >> Up a ladder nobody expects warmth. It's lonely, but I'm not letting anyone down.
  prompts:
  - What are you getting away from?
  - What would happen if you stayed in the room?
  - What does the gutter save you from?
  after: bf7b65a9
- text: When I go up I lie on top of the covers and listen to them having the evening. I can follow the whole thing through the floor. >> I'm not asleep till long after they are. It's the nearest I get to joining in.
  prompts:
  - What do you do when you go up?
  - Do you sleep when you go upstairs?
  - Are you really tired?
  after: bf7b65a9
- text: I think she lets it go because she's afraid of the answer. If she said, "I saw you out there," one of us would have to say why. >> So we've both got very fond of the traffic. It's a miserable thing to have in common.
  prompts:
  - Why do you think she lets it go?
  - What if one of you didn't let it go?
  - What would happen if she said she knew?
  after: d4421309
- text: It's a grubby feeling. I'd never lied to her before this, not about anything. And now I do it nightly, about the South Circular. >> It's her being kind enough to believe it that I can't stand.
  prompts:
  - What's the worse feeling?
  - Worse how?
  - How does lying to her feel?
  after: d4421309
- text: I used to stand in the kitchen with her tea going cold, judging when. You could see her shoes through the banisters. I thought I'd done something, or not done it. >> I'd have been fourteen. It made my stomach hurt, and I'd forgotten that.
  prompts:
  - What was it like for you, leaving her?
  - How did you feel, seeing her there?
  - What did you do while she sat?
  after: fb2ea7d9
- text: I know exactly what she was doing, now. She was waiting to turn back into our mother. She'd been laying people out all night, and there we were, wanting breakfast. >> I thought she didn't want to see us. It was the opposite, and that's rather broken me up.
  prompts:
  - What do you think she was doing there?
  - Do you understand her differently now?
  - What was going on for your mum?
  after: fb2ea7d9
- text: We carried on so the boy would see it taken over by professionals and still not work. That way it isn't his failure. It's a kind of theatre. >> I've never pressed on a chest so carefully for nothing. It was all I had to give him.
  prompts:
  - What was it like working on him, knowing?
  - How did it feel to carry on for the boy?
  - Why for the boy's sake?
  after: b60d0843
- text: I called it at ten past nine. Kez had him in the hall by then. I put a tea towel under the father's head, and turned the grill off. >> Then I went out to him, and I had nothing. That's the part I go back to.
  prompts:
  - Who told the boy?
  - How did you stop?
  - What happened when you called it?
  after: b60d0843
- text: When it comes at night I fold my own arms and hold them till it stops. It's about a hundred and ten a minute. He had the rate exactly. >> Renee thinks I'm cold and puts the blanket over. I lie there with him.
  prompts:
  - What do you do when you feel it at night?
  - How do you cope when it comes?
  - What happens then?
  after: 5447a02d
- text: I can feel it now, just here, on the inside of the forearms. A sort of tapping. He'd not been told he could stop, you see. >> I don't think I have either. That's come out of nowhere, and it hurts.
  prompts:
  - Can you feel it now?
  - Is it in your arms as we talk?
  - What are your arms doing?
  after: 5447a02d
- text: I suppose I did protect her. She never saw him. She remembers that morning as the time she was allowed cartoons before school. >> I've always been glad of that, and a bit jealous. Somebody should have shut me in the front room.
  prompts:
  - You protected her.
  - So even then you were looking after someone.
  - That was a loving thing to do.
  after: ab1bd5e4
- text: Claudette's asked, once, when she was pregnant. I told her it was very quick and peaceful. She's got that version now, and she's fond of it. >> So I'm still holding the door shut. My arm's tired.
  prompts:
  - Have you ever talked about it with her?
  - Does Claudette know what you saw?
  - What does your sister remember?
  after: ab1bd5e4
- text: Nobody could be that good. You'd have to be in every street at once. It's the kind of plan you make at thirteen, and I never took it out and checked it. >> I've been working to a child's rota. I feel sorry for him, and worn out.
  prompts:
  - Could anyone be good enough for that?
  - Was that ever possible?
  - That's a huge promise for a boy to make.
  after: ae8c025b
- text: There've been some I got to. A dad in Brockley, with twins watching, who sends a card every year. There are children who've still got fathers and don't know my name. >> I've never let them count, because they weren't mine. That's a hard way to keep books.
  prompts:
  - How many kids didn't have to stand there, because of you?
  - Were there times you did get there in time?
  - Does that one cancel all the others?
  after: ae8c025b
- text: Saying it, I feel as if I've been told what I've been doing for a living. I thought I'd just liked the hours. >> It's very sad, isn't it. I can actually tell that it's sad.
  prompts:
  - What was it like to say that?
  - How do you feel, hearing yourself?
  - You've never put that together aloud before.
  after: ae8c025b
- text: The sentence was, "You did it right." Four words. I say longer things to people about their parking. >> I've said it to the windscreen a few hundred times since. It's no good to him there.
  prompts:
  - What would the sentence have been?
  - What should you have said?
  - If you could say it now?
  after: 87674db3
- text: What stops me is that thanking Kez admits there's something to cover. At present we can both pretend she's just developed an interest in relatives. >> She'd never use it against me. It's me that doesn't want to hear it said.
  prompts:
  - What stops you saying it?
  - Why haven't you thanked her?
  - What would be hard about that?
  after: e23887a4
- text: She's good. She's doing the Elgar, the slow bit, over and over through the ceiling. I missed her last two concerts for overtime. >> I stand on the landing sometimes while she practises. She doesn't know, and I wish I could tell her.
  prompts:
  - Do you go and hear her play?
  - Is she good at the cello?
  - What's it like listening to her?
  after: 704206a2
- text: I'd not actually be asleep, to be truthful. I'd be lying down in the right position. It's more that nobody asks you anything while you're doing it. >> That's the attraction, really. It's a poor sort of hobby.
  prompts:
  - No offence taken. Is sleep hard to come by?
  - Do you get enough sleep?
  - Would you actually sleep if you were home?
  after: 40c40eba
- text: With the kids I'm reliable and not much fun. The little one hasn't noticed yet, or pretends not to. The big one has. >> I used to be the fun one. It's a hard post to be demoted from.
  prompts:
  - How do you get on with them?
  - What are you like as a dad?
  - How are things with the kids?
  after: 86e5e96b
- text: Maya plays the cello and cross-examines people. Isaac's football and sharks, and hasn't drawn breath since he was two. They're both better than I deserve at present. >> I can describe them very well. It's a bit like reading it off a card.
  prompts:
  - Tell me about them.
  - What are they like?
  - What sort of kids are they?
  after: 86e5e96b
- text: I see the family in the gaps. An hour at night on days, breakfast on nights. We had a whole Sunday in April, and I cleaned the patio. >> It's not the rota's fault, the rota leaves four days. I'm the one who fills them, and I know it.
  prompts:
  - When do you see your family?
  - What's left for home?
  - When do you rest?
  after: 0afe4d65
- text: I raised my voice once, in my second year, to get a corridor cleared. It was written up as intimidating. The man I was clearing it for lived. >> I've not been above conversational since. It's a long time to keep your voice down.
  prompts:
  - What happens if you do look angry?
  - Has that cost you at work?
  - Have you been treated as a threat?
  after: df27af1a
- text: This is exactly telling people your business. My mother would sooner I was seen coming out of a betting shop. I looked both ways on your step. >> I can hear her kissing her teeth from here. It makes it hard to get a run at anything.
  prompts:
  - So being here goes against how you were raised.
  - What's it like telling me your business?
  - Is this telling people your business?
  after: df27af1a
- text: I've wondered if a white colleague would have been referred. I know two who've said worse and got a chat. I can't prove it, and I did say the thing. >> So I've that to not think about as well. It's tiring, never being sure.
  prompts:
  - Do you think race played a part in the complaint?
  - Would a white colleague have been referred?
  - Has that affected how this was handled?
  after: df27af1a
- text: Past the calm there used to be quite a loud man. Opinions, a temper, a laugh you could hear in Bromley. I put him away for work, and then it was simpler not to get him out. >> I don't know if he's kept. I'd be sorry if he hadn't.
  prompts:
  - What's past the edge of the calm?
  - What's under the calm?
  - What would be there if you stopped doing calm?
  after: 8ac143d6
- text: It's good of you to say I needn't. But I've not got another setting to hand. It used to come off at five-a-side, and in my own kitchen. >> If it slips in here, don't make a thing of it. I'd be mortified, and relieved.
  prompts:
  - You don't have to do calm here.
  - Could you drop it in this room?
  - Is there anywhere you don't have to be calm?
  after: 8ac143d6
- text: Work's a four because I can do it like this indefinitely. The patients get the right drugs from a man who isn't there. It doesn't work with children. >> I'd have sworn it was the other way round when I came in. It's rearranged things.
  prompts:
  - Why only four for work?
  - What makes work less important?
  - Doesn't the job matter as much?
  after: 30c5493a
- text: I don't know what would give it a point now. Possibly something smaller. Fewer people, for longer. I've three at home I've hardly started on. >> It seems a comedown from saving lives. It may be harder, which is some comfort.
  prompts:
  - What might give it meaning now?
  - Where else could you find purpose?
  - What matters to you these days?
  after: 0cb050bf
- text: It's still true, I suppose, even late. It's less bad with us than without. I've just stopped being able to taste it. >> It's like being told the soup's nourishing. I believe it, and I'm not cheered.
  prompts:
  - Isn't that still true, even when you're late?
  - Don't you still make the day less bad?
  - Has it really stopped being true?
  after: 0cb050bf
- text: I could be tired for a minute, I suppose. If I shut my eyes, it's not a comment. Nobody's going to call me, are they. >> It's like getting into a bath. I'd no idea how much of me was holding the rest up.
  prompts:
  - Can you let yourself be tired for a minute?
  - You can just rest here.
  - What if you didn't fight it?
  after: 4e8db75a
- text: I've been this tired for years, I think. It's not last week's. Some of it feels as if it's still in school uniform. >> I don't know why I said that. It's made me want to put my head down on your table.
  prompts:
  - How long have you been this tired?
  - How old is that tiredness?
  - When did you last properly rest?
  after: 4e8db75a
- text: It wants me to tell you about handover times. I've a very good bit on that. I'm going to leave it and see what happens. >> It's getting heavier for being ignored. I don't like this, but I'm still here.
  prompts:
  - What does it want you to talk about instead?
  - Where does it want you to go?
  - Can you resist changing the subject?
  after: 819ead5a
- text: It's about the size and weight of an oxygen cylinder, the small one. Cold, lying crossways. It's been there so long I've been breathing round it. >> I expect it's full. That's what makes me careful with it.
  prompts:
  - What shape is it?
  - Can you describe the heaviness?
  - If it were an object, what would it be?
  after: 819ead5a
- text: It's a change from being managed. Everyone I've seen so far has had somewhere they wanted me to get to, and a form for when I got there. >> I don't quite know what to do with a free hand. It's making me less awkward, which is awkward.
  prompts:
  - A change from what?
  - Do people usually push you?
  - Are you used to being pressured?
  after: 350342f8
- text: I don't lie, as a rule. I say fine, and busy, and traffic. It's more a matter of giving the short version until it stops being true. >> I'd meant to give you the short version. I'm not sure where it went.
  prompts:
  - Have you been tempted to lie?
  - Do you lie to other people about it?
  - Who don't you tell the truth to?
  after: ca7d5e16
- text: Dropping it would be your eyes filling up, or you reaching for a leaflet. Or telling someone. Any of those and I'd take it back and say it was nothing. >> I'd be very nice about it. You'd just never get it again, and I'd be sorry too.
  prompts:
  - What would dropping it look like?
  - How would you know I'd dropped it?
  - What are you afraid I'd do?
  after: e77f1388
- text: I did my back in, six years ago, and Renee had to put my socks on for a week. I was so rude that she did it with oven gloves. >> She said afterwards it was the closest she'd felt to me in ages. I've never known what to do with that.
  prompts:
  - Have you ever let someone help you?
  - When were you last looked after?
  - Has anyone ever helped you up?
  after: 8c797597
- text: I've assumed they go quiet because I spoil it. It could be they're trying to keep the noise down for me. I did once say the cutlery hurt. >> So they may be being kind and I'm taking it as a verdict. That's sad for all concerned.
  prompts:
  - What do you think they're feeling when you come in?
  - Why do you think they go quiet?
  - Could the quiet mean something else?
  after: 53d8f01e
- text: I could say, "Don't stop, what was it?" They'd have to explain, and it wouldn't be funny any more. But I'd have asked to be let in. >> I've not tried that. It makes me feel like the new boy.
  prompts:
  - What would happen if you asked what was funny?
  - Could you join in?
  - What if you told them to carry on?
  after: 53d8f01e
- text: Renee comes on at the end and asks if I'm eating. I say yes. Then we both listen to the line for a bit, and she says she'd better do baths. >> I can hear her waiting. I've never hated a telephone so much.
  prompts:
  - Do you speak to Renee when you ring?
  - Does she come to the phone?
  - What do you and Renee say?
  after: e15bbe7e
- text: I doubt Maya's in the shower. Nobody's that clean. I say, "Tell her I rang," and Isaac shouts it, and there's no water running. >> She's entitled. It goes in like a splinter every night at five past seven.
  prompts:
  - Is Maya really in the shower?
  - Do you think she's avoiding you?
  - How is it, not getting to talk to her?
  after: e15bbe7e
- text: I could book the aquarium. He's been on about it since Christmas. They're timed tickets, and not refundable, which would weigh with me. >> He'd tell me everything before the signs did. I think I could stand that quite well.
  prompts:
  - What could you book?
  - Where would you take him?
  - What would you promise Isaac?
  after: ea4612f4
- text: Needing a rest isn't a reason, where I work. Everyone needs a rest. It'd be like saying you can't come in because of gravity. >> I know how that sounds. I'd feel a fraud, staying home just for me.
  prompts:
  - Isn't needing a rest reason enough?
  - Why do you need an excuse?
  - Could you say no just for yourself?
  after: ea4612f4
- text: With no eye contact they can't see there's nobody at the window. Side by side, I'm just a warm arm passing things. That much I can do honestly. >> And now and then something does come, when it's not being watched for. I'd like more of that.
  prompts:
  - Why is no eye contact easier?
  - What's hard about being looked at?
  - What do you fear they'll see in your eyes?
  after: 3fc7dbe8
- text: I'll be tempted to triage it and give her three options. I'll have to sit on the floor and hold a cushion. "That sounds horrible" is all I'm allowed. >> It's less than I do for a nosebleed. I'm far more nervous.
  prompts:
  - What would make it hard to just listen?
  - What will you be tempted to do?
  - How will you stop yourself fixing it?
  after: cc2bb72e
- text: I'll say sorry first. "I said a stupid thing and I've thought about it every day." She'll want it on the record before she gives evidence. >> She may make me say it twice. I'd think the more of her.
  prompts:
  - Will you apologise as well?
  - Could you say sorry for what you said?
  - What will you say first?
  after: cc2bb72e
- text: I'll knock on Friday, when the cello stops. There's a gap of about ten minutes before the headphones go on. >> I've stood outside that door a few times already. It's the knuckles that are new.
  prompts:
  - When will you knock?
  - Which evening could you do it?
  - Could you do it this week?
  after: cc2bb72e
- text: Tired doesn't explain why I can't go into my own house, or why I've not played a record since the new year. Tired people like a sit-down and some music. >> I've been leaving those off the chart. It's not good practice, and I know it.
  prompts:
  - What doesn't that theory explain?
  - Does tiredness account for everything?
  - Is there anything that doesn't fit?
  after: 1cc8dd83
- text: '"Sorry, I''m already committed." And now I want to say, "Unless you''re really stuck." That''s the bit I''ll have to bite off. >> My pulse has gone up, and you haven''t even got a rota. That''s ridiculous.'
  prompts:
  - Shall we practise? I'll be the one ringing.
  - Daniel, we're really short, can you do Saturday?
  - Try saying it to me now.
  after: 6cf12e36
- text: Committed to my family, I suppose. It's even true. I did say so, in a church, some time before I met the scheduling department. >> They've a prior booking. It's shaming that I've never thought to honour it.
  prompts:
  - Committed to what?
  - Who are you committed to?
  - Is it true that you're committed?
  after: 6cf12e36
- text: If they push I'll say it again, the same words, like we do with drunks. They always say there's nobody else, and there's always been an ambulance out. >> I'll feel dreadful for about an hour. I'll have to just have that.
  prompts:
  - What if they push?
  - And if they say there's nobody else?
  - How will you hold the line?
  after: 6cf12e36
- text: The best bit's checking the vehicle. Quarter to six, nobody about, everything where it should be. For ten minutes nothing's gone wrong yet. >> It's downhill from there. It's a bit sad when the highlight's counting dressings.
  prompts:
  - Is there anything in that day for you?
  - Which part do you enjoy?
  - Is there a best bit?
  after: b16aefb1
- text: The hardest is between drive home and eat. I left it off the list. There's a stretch there where I'm parked outside my own house. >> The rest I can do in my sleep. That bit I have to be awake for, and I dread it.
  prompts:
  - Which part is hardest?
  - What's the worst point of the day?
  - When do you struggle most?
  after: b16aefb1
- text: It has to be me because it always has been, and everyone's arranged themselves accordingly. It'd be like moving a pillar. >> Nobody's actually tested whether the roof would stay up. I'm afraid to, in case it does.
  prompts:
  - Why does it have to be you?
  - Who decided you're the one?
  - Could someone else take a turn?
  after: d3a10d81
- text: It's more of a posture than an argument. I took it up at thirteen, in a front room full of crying adults, and I've not had the order to stand easy. >> It did a job then. It's just got very stiff.
  prompts:
  - If it's not an argument, what is it?
  - Where does that belief come from?
  - How old is that rule?
  after: d3a10d81
- text: I'd like to give the ninety back, but there's no counter to take it to. I've tried the incident forms. It just comes home with me in the boot. >> It helps a bit to know it's not mine. It's like minding someone's luggage instead of owning it.
  prompts:
  - What would you say to the ninety per cent?
  - Can you give the rest back?
  - Who should be carrying the other ninety?
  after: bbb3e91f
- text: Before we did the sum I'd have said all of it, without thinking that was a figure. It's only when you make me list the other parties that they turn up. >> Ten's a lot lighter. I don't trust it yet.
  prompts:
  - What did it feel like before you worked it out?
  - What figure would you have given before?
  - How much does it feel like?
  after: bbb3e91f
- text: My shoulders have dropped, about an inch, and my tongue's come off the roof of my mouth. I didn't know it was up there. >> It's annoying that it works. I've always privately thought it was for other people.
  prompts:
  - What's dropped?
  - What do you notice now?
  - Where do you feel the difference?
  after: 5d0157a3
- text: I could do it in the car, I suppose. It'd be something to do out there besides look at bins. A minute of that and then the door. >> It might just make me fall asleep. But it's a use for the time, and I feel a bit less shabby about it.
  prompts:
  - Could you use that in the car?
  - Might that help before you go in at home?
  - When else could you do it?
  after: 5d0157a3
- text: I'd like to be bored by them properly. Sit through a whole account of a dream, or a maths teacher, and have views. And take them to the lido again. >> It's nothing you'd put in a frame. I want it quite badly, it turns out.
  prompts:
  - What would you do with them?
  - What would having them back look like?
  - What do you want with your kids?
  after: 2edaca1b
- text: I've not lost them yet. Isaac's still there for the asking. Maya's drifted out a fair way, but she's still facing the beach. >> I'd need to go in now, though, not after the next run of shifts. That puts the wind up me.
  prompts:
  - Have you lost them?
  - Is it too late?
  - Do you think you can get them back?
  after: 2edaca1b
- text: If this were a scene, the first thing's to stop the bleeding, which is the overtime. Then get the patient somewhere warm, with his own people. >> It's obvious, put like that. It's embarrassing how long I've been stood in the doorway.
  prompts:
  - How could you use that on yourself?
  - What's the first thing to do here?
  - If this were a scene, where would you start?
  after: dbdd8d2e
- text: I get the staying from my mother and the hands from my father. Neither of them ever left a job half done, until he did. >> It's nice to have something of theirs in working order. I don't often think of it as mine.
  prompts:
  - Who do you get that from?
  - Where does the steadiness come from?
  - Have you always been steady?
  after: dbdd8d2e
- text: I'd regret the car. All those forty minutes, added up. I've worked it out, it's about three full days since March, twelve feet from everyone I'd be asking for. >> I'd want them back, at the end. I'd be livid.
  prompts:
  - What would you want your last words to be?
  - What would you regret, at the end?
  - What would you wish you'd done?
  after: 53a5a7ae
- text: What's shaken me is how ready it was. I thought I'd have to make something up for you, and it was stood right behind the door with its coat on. >> It's been there a good while, I think. I feel I've been ignoring a call bell.
  prompts:
  - What's shaken you about it?
  - Did you know that was in there?
  - What's it like to hear yourself say that?
  after: f06ea437
- text: I can't stop sending it altogether, there's a mortgage. I could stop volunteering it. That would be two days a week it didn't have to go. >> It's not what it asked for, but it's an answer. I feel I owe it one.
  prompts:
  - Will you listen to it?
  - What will you do about what it said?
  - Can you stop sending it?
  after: f06ea437
- text: Dead weight's a technical term. It's someone who can't help with their own lifting. It's how I feel on the sofa, with everyone working round me. >> I don't mean they'd be better off if I were gone. I'd just like to take some of my own weight.
  prompts:
  - Where did dead weight come from?
  - Is that how you see yourself?
  - Do you feel like a burden?
  after: de17fcc0
- text: If it went all right I'd do it again, same conditions, and then try it on a bad day. You don't know a thing works till it's worked in the rain. >> I notice I've started planning as if it might. That's new, and a bit alarming.
  prompts:
  - And then what would you do?
  - What would you try next?
  - How would you build on it?
  after: de17fcc0
- text: It counted most when I was thirteen. My mother was at work, the ambulance was somewhere else, and afterwards everyone was very busy being bereaved. >> None of them did anything wrong. It's hard to have a grievance with nobody in it.
  prompts:
  - When did it count?
  - Who wasn't available?
  - What happened that time?
  after: 42947c0a
- text: The service had us through the pandemic on promises, and then went back to the stopwatch. I'd expected someone to come round afterwards and ask what we'd seen. >> They sent a badge. It's in the drawer with the dead batteries, and I feel much the same.
  prompts:
  - How has the service let you down?
  - What did you expect from them?
  - What should they have done?
  after: 42947c0a
- text: If I put the call in, it'd be, "Male, forty-four, conscious and breathing, can't get up. No rush." I'd tell them not to use the sirens. >> I'd probably ring back and cancel. It makes me sad, how well I know that caller.
  prompts:
  - What would the call say, if you put it in?
  - What would you ask for?
  - If you did ring, what would you need?
  after: fcca2fa3
- text: Somebody else put this call in. I'm the one on the floor saying I didn't want an ambulance. But I notice I've not sent you away. >> They generally don't, once you've got your coat off. I'm a little glad you came.
  prompts:
  - Is coming here putting the call in?
  - Have you put a call in today?
  - Are you expecting me not to turn up?
  after: fcca2fa3
- text: I had a week at Easter and painted the hall. Two coats and the woodwork. The family went to the seaside for the day and I stayed to do the radiator. >> So it's possible I've not tried rest as such. I felt safer up the ladder.
  prompts:
  - What was the leave like?
  - What did you do with the time off?
  - Did you actually rest?
  after: 003e54ac
- text: It's all right. It's what I'd have said. It's just that a week off is like taking a man out of the sea for a minute to see if he dries. >> I appreciate you not insisting. I get tired of declining things.
  prompts:
  - You're right, that was too simple.
  - Sorry, a holiday isn't the answer.
  - I can see rest alone won't fix it.
  after: 003e54ac
- text: I look after myself like a hire car. It gets fuel and it's returned on time. I've had a tooth wanting seeing to since January. >> It's not deliberate. I just never seem to be the most urgent thing.
  prompts:
  - Do you look after yourself?
  - How are you eating?
  - Are you neglecting yourself at all?
  after: 97a468d4
- text: I'll keep it behind my registration card, where I'll see it every shift. I would use it, if it came to that. I don't expect it to. >> It's odd being handed one. I've always wondered what they did with them.
  prompts:
  - Where will you keep it?
  - Will you put it somewhere you'd find it?
  - Would you actually use it?
  after: b2f4dbba
- text: I could ask Renee to call it. She used to, and I'd say I was just tired, so she stopped. I'd have to promise not to deny it. >> It would be like giving her back a key. I think she'd take it, and that frightens me.
  prompts:
  - What would it be like if Renee called it?
  - Do you want someone at home to notice?
  - Could you ask your family to say when you've gone?
  after: 94888a27
- text: When you called it, it was like someone putting the big light on. I was annoyed, and then I was back in the room, which I hadn't known I'd left. >> Nobody's come in after me for a while. I'm more grateful than I look.
  prompts:
  - How was it when I called it?
  - What was it like to be noticed?
  - Did it help that I said something?
  after: 94888a27
- text: I get as far as the third stair, the one that creaks, and step over it. Then I remember. I've stood there on one leg a couple of times. >> All that creeping about, and I could have been making a noise. It's a wretched thing to realise.
  prompts:
  - So as not to wake anyone. And there's nobody there.
  - You're still being careful of them.
  - What's it like when you remember they're not there?
  after: 903fae3e
- text: I go straight in now. That's the joke. There's nobody to be ready for, so I'm through the door in ten seconds. >> I'd give anything to be sat outside with the kitchen light on. I didn't know that was the good version.
  prompts:
  - Do you still sit in the car?
  - Is it easier to go in now it's empty?
  - Do you go straight in now?
  after: 903fae3e
- text: My own assessment is that something's stopped, and I don't know if it's the sort that restarts. I've been putting off the next test. >> While it's pending I can carry on. It's cowardly, and I see it in patients all the time.
  prompts:
  - What's your own assessment so far?
  - What have you found, when you look?
  - What do you think the result will be?
  after: 87fdd429
- text: If I can lead, and you're just holding the torch, I could stand that. I'd want to be told what you see as you see it. >> No going quiet and writing things. That's what frightens people.
  prompts:
  - Could we look together, at your pace?
  - You can lead the assessment.
  - What if you stayed in charge of it?
  after: 87fdd429
- text: I think Maya believes we're splitting up and nobody's got the decency to say. She's got friends it's happened to. It always starts with an aunt. >> I'd like to tell her she's wrong. I can't, and it's tearing at me.
  prompts:
  - What do you think Maya believes?
  - What does she think is happening?
  - What would you like to tell her?
  after: 7c80d122
- text: Dad's working is what they've been told about everything since they were born. It's never needed checking. It's the family's word for not here. >> It's even true, I've taken extra. I'm ashamed how well it covers.
  prompts:
  - Dad's working. Is that the usual story?
  - How do you feel about that explanation?
  - Is that what they're always told?
  after: 7c80d122
- text: I do like being rung first. It's pathetic, but when that number comes up I feel like somebody. It's the only call I get that I know how to answer. >> I suspect I'm just top of a list marked "mugs". I'd rather not see the list.
  prompts:
  - How does it feel to be the first they ring?
  - Do you like being relied on?
  - Is there something in being needed?
  after: d5babda5
- text: Renee asked me to stop, last year. Now she just rubs it off the calendar. She's gone over to pencil for anything involving me. >> I noticed the pencil. It said more than the asking did.
  prompts:
  - What does Renee think of the overtime?
  - How does your family feel about it?
  - Has your wife asked you to stop?
  after: d5babda5
- text: I doubt Mum believed me. She said, "In term time," and went on tying in. Then she gave me enough beans for one. >> She's never wrong about portions. I nearly told her then, and I dug instead.
  prompts:
  - Do you think your mum believed you?
  - Did she guess?
  - What did your mother say?
  after: 6e862570
- text: If it's a fact, then I'm a man whose wife has left, and people will bring me things in foil. At present I'm just a man with a tidy house. >> And I'd have to do something. I'm frightened there's nothing to do.
  prompts:
  - What would it mean if it were a fact?
  - Why keep it from everyone?
  - What are you afraid of if people know?
  after: 6e862570
- text: I gave it my back, my Christmases and the first half of my children. And the soft part, which I'd not realised was included. >> I'd do it again, if it had gone on being what it was. That's what makes me feel such a fool.
  prompts:
  - What did you give it?
  - What has the job had from you?
  - What did it cost you?
  after: b488a507
- text: I'd like the meaning back, chiefly. Failing that, I'd like somebody senior to come and look at what's left of me and say, "Yes, we did that." >> It won't happen. It's a relief to have said what the bill is.
  prompts:
  - What do you think you're owed?
  - What would make it fair?
  - What do you want back?
  after: b488a507
- text: My prediction is that it'd be a mess, in front of people, and I'd not be looked at the same after. No evidence, just a strong feeling in the knees. >> I'd not let a student get away with that. It feels like fact, all the same.
  prompts:
  - What do you think would happen?
  - What's your prediction?
  - If you did let it, what then?
  after: 5e8b837e
- text: A small trial, possibly. Five minutes, somewhere with a door, and nothing on afterwards. You start with a test dose and stand by. >> I can't object to the method, it's mine. I'm still not keen.
  prompts:
  - Could you run a very small trial?
  - What would a safe test look like?
  - Is there a low-dose version?
  after: 5e8b837e
- text: The man she met was twenty-five and couldn't stop talking. I took her to a sound system in New Cross and explained every record. She married me anyway. >> She's been very patient about the substitution. I'd like her to have him back.
  prompts:
  - What was that man like?
  - How were you different then?
  - Who did she fall for?
  after: f89795c1
- text: I liked that she wasn't impressed. Everyone else goes soft at the uniform. She looked at nine tons of emergency and said it was on a dropped kerb. >> She's still the only one who tells me the truth. I've made it very hard for her.
  prompts:
  - What did you like about her?
  - What made you go back?
  - What drew you to Renee?
  after: f89795c1
- text: If I went in I could just ask what she's reading, and sit on the other chair while she told me. It needn't be a summit. >> She'd keep her finger in the page, in case I wasn't stopping. I'd like to see her take it out.
  prompts:
  - What would you do if you went in?
  - What might you say to her?
  - How could you cross those twelve feet?
  after: 6bcba0e2
- text: I think she's listening too. The pages go very slowly some nights. Nobody takes that long over a thriller. >> So there's two of us, either side of a wall, keeping quiet. It's heartbreaking, if you look at it.
  prompts:
  - Do you think she's listening for you too?
  - What's it like for her, in there?
  - Is she waiting for you?
  after: 6bcba0e2
- text: I do know her, that's the thing. I've not lost the manual. She'll do anything if she's allowed to be sarcastic throughout. >> I'd be glad of the sarcasm. It's the politeness I can't stand.
  prompts:
  - It sounds like she might say yes.
  - So there's a way in.
  - You know her well.
  after: 8caee3b2
- text: For her birthday we went to a Turkish place. I faced the door and kept an eye on a man with a bad colour. She said it was lovely and we were home by half nine. >> She'd bought a dress. I remember noticing on the way back, and feeling sick.
  prompts:
  - What was her birthday like?
  - How did that evening go?
  - Where did you go?
  after: cf4870c6
- text: I could suggest a walk. Crystal Palace, round the dinosaurs. It's side by side, and there's something to be rude about. >> She'd check my temperature. But it'd mean a lot, coming from me, and that makes me nervous.
  prompts:
  - Could you suggest something yourself?
  - What would you actually enjoy doing with her?
  - Is there something easier than a meal out?
  after: cf4870c6
- text: I'll know it's getting bad when my hands go cold and I start reading number plates. That's me leaving. I'll stop there, not ten minutes after. >> I'm apt to push on and call it thoroughness. I'll try to be a sensible patient.
  prompts:
  - How will you know it's getting bad?
  - What are your warning signs?
  - When would you stop?
  after: efe1af34
- text: I could go indoors, I suppose, and stand near Renee. I needn't give a history. It's not in the drill, but it's what I tell relatives. >> It hadn't occurred to me there's a person twelve feet away. That's rather telling.
  prompts:
  - Could you ring someone too?
  - Would you tell Renee if it was hard?
  - Do you have to manage it alone?
  after: efe1af34
- text: He didn't recover, no. They came, and they did what there was to do. I was thirteen. That's the outline, and I'd like to leave it as an outline. >> It's not that you asked wrongly. It just takes the heat out of my hands.
  prompts:
  - Did he recover?
  - Was he all right?
  - Did the ambulance get there in time?
  after: 16c54b42
- text: I think Kez is waiting for me. She saw something that day she'd not seen before, and she's too decent to say what. We go the long way round that road without discussing it. >> She just doesn't indicate. I've never been so grateful for bad navigation.
  prompts:
  - Why do you think neither of you has mentioned it?
  - What keeps you both quiet?
  - Is she waiting for you to bring it up?
  after: ffe5a7ba
- text: I've never asked how Kez was about it. She had the worse end, in some ways. It's not like me, I always ask. >> If I asked her, she'd ask me. So I've left her on her own with it, and I feel rotten.
  prompts:
  - Was it hard for her too?
  - How did it affect Kez?
  - Have you asked how she is about it?
  after: ffe5a7ba
- text: Maya came to me, that night. Her mother was in the next room and available. So she'd evidently made her own assessment of who she wanted. >> I overruled it and referred her on. It shames me, put like that.
  prompts:
  - Is she better off?
  - Is that true, or is it a way out?
  - Did Maya want her mother, or you?
  after: f3ab8708
- text: A good father would have said the stupid thing and then gone upstairs. Mine put his foot in it constantly, but he always came and sat on the bed. >> So it's the second half I failed. That's still open, I suppose.
  prompts:
  - What would a good father do next?
  - Do good fathers never get it wrong?
  - Can it be repaired?
  after: f3ab8708
- text: Renee could always get me, with a look, at the wrong moment. Funerals, parents' evenings. I once had to leave a nativity. >> She still sends the look over sometimes. I see it land and nothing goes off, and I'm sorry for us both.
  prompts:
  - What used to make you laugh?
  - What did you find funny?
  - Who could make you laugh?
  after: 31d12977
- text: I can still make them. It's like a cook with no sense of smell. I know what goes in, and I watch other people enjoy it. >> It keeps everyone at a nice distance, too. It's lonely on the serving side.
  prompts:
  - You're very funny, though.
  - You make jokes all the time.
  - You've made me want to laugh today.
  after: 31d12977
- text: If it keeps waiting, one day I'll get round to it and they'll have been seen by someone else, or got better on their own. People do leave the queue. >> I've always thought of them as stable. I'm not sure they are, and it frightens me.
  prompts:
  - What happens if it keeps waiting?
  - What are you afraid you'll lose?
  - How long do you think you've got?
  after: 3ae89f3a
- text: Tonight I could go in first and be tired second. Straight from the car, before I've assembled anything. It's not much, but it's the right order. >> I feel as if I'm about to go on a roof. I suppose that means it counts.
  prompts:
  - What will you do about it?
  - What's one thing you could do tonight?
  - How could you show them it matters?
  after: 3ae89f3a
- text: I could tell him, "Sometimes my head's still at work and I wait for it to catch up. It's never because of you." He'd understand that. He has to be got out of the bath. >> He'd probably offer to wait with me. I don't know that I could bear it.
  prompts:
  - What could you tell him instead?
  - What would be an honest answer for an eight-year-old?
  - Could you go back to him about it?
  after: 9d53cf4e
- text: I was tactful like that, a bit older. I knew which questions not to ask my mother. I thought it was being grown-up. >> It's horrible from this side. I want to tell him to be a nuisance.
  prompts:
  - Were you tactful with your parents at that age?
  - Does he remind you of yourself?
  - What's it like seeing him protect you?
  after: 9d53cf4e
- text: I could budge up. There's a passenger seat, it's only got my bag on it. Isaac would be out there in his pyjamas like a shot. >> I'd not have to be anyone, he'd just do the radio. It makes my throat ache, how easy that is.
  prompts:
  - Could you budge up for your kids?
  - Would you let Isaac sit in the car with you?
  - Is there room on your stair?
  after: 7615e990
- text: I got as far as the stair below, once. She put her hand on my head, without looking, and said, "Go and get your breakfast." >> I can still feel the hand. I lived on it for about a year.
  prompts:
  - Did you ever try sitting with her?
  - What would have happened if you had?
  - Did you ask her?
  after: 7615e990
- text: I could give Renee the phone for the day. If it's a real major incident it'll be on the news, and she can hand it back with a clear conscience. >> She'd enjoy that more than is decent. I'd feel as if I'd had a limb off.
  prompts:
  - Could someone else hold the phone?
  - What if you turned it off?
  - How could you get past the second ring?
  after: 843b3fb2
- text: In nineteen years the second call's been a major incident once. The rest were somebody's childcare. So about one in four hundred. >> I'd not ring an ambulance on those odds. It's irritating to have done the sum.
  prompts:
  - Has it ever been a major incident?
  - How likely is that really?
  - How many times has the second call been an emergency?
  after: 843b3fb2
- text: I'd put the problem in the hospital car park. But I'll grant that it follows me home, and the car park doesn't. Something's carrying it. >> If you want to look at that bit, I'll not object. I'd just like the rest acknowledged.
  prompts:
  - What do you think the problem is?
  - If not your thoughts, then what?
  - Where would you put the problem?
  after: ad1820e8
- text: If we're agreed the queue's real, I can work with you. I'd sooner start with what I do. I can observe that, and it doesn't involve a worksheet with clouds on. >> That's gone better than I expected. I'd come ready to be told to reframe it.
  prompts:
  - I'm not saying your thoughts are wrong.
  - The queues are real, I agree.
  - We could look at what you do, rather than what you think.
  after: ad1820e8
- text: I'd prescribe little and often, and stop before it hurts. Ten minutes of something I used to like, daily, whether or not it does anything. >> And come back in a fortnight. It's sound advice, and I resent it.
  prompts:
  - What would you prescribe yourself?
  - What's the first exercise?
  - Where would you start, with a bad back?
  after: 3a6ccc60
- text: If it's for good, my children get a well-mannered stranger for the rest of their lives, and they'll think that's what I was. The little one won't remember different. >> That's the part I can't look at. I could manage it for myself.
  prompts:
  - What would it mean if it were for good?
  - How would you live with that?
  - What's the worst of that thought?
  after: '24418225'
- text: It's not had much chance, I suppose. I go back for another injection four days a week, and two extra. You'd not expect a lip to come round on that. >> So I can't really say it's permanent. That's the first cheerful thing I've thought in weeks.
  prompts:
  - Are you still topping up the anaesthetic?
  - Could it wear off while you work sixty hours?
  - Has it had a chance to wear off?
  after: '24418225'
- text: The supply would be sleep, music, and my wife being rude to me. And sitting with people who aren't ill. It's all still there, I've just had a clamp on. >> You're meant to take it off slowly. It stings, going back in.
  prompts:
  - What's the supply, for you?
  - What would restoring the supply mean?
  - What feeds you?
  after: f7cf5a76
- text: I'll be a terrible waiter. I'll be taking its pulse every ten minutes. I suppose I do what we tell the families, talk to it and don't expect an answer. >> They always say they feel silly. I expect I shall.
  prompts:
  - Can you be patient with it?
  - What will you do while you wait?
  - How will you stop yourself checking?
  after: f7cf5a76
- text: Isaac's going on eight years' data, and I'm going on the last few months. He may have the better sample. He seems to think I'm just in there having a lie-down. >> I'd like him to be right. It's a lot to be believed in by someone that short.
  prompts:
  - What does he see in you?
  - Why do you think he runs at you?
  - What does Isaac know that you don't?
  after: 802c18bb
- text: A fairer description would be a decent father who's off sick and still turning up. Reduced duties. Hair and lifting only. >> I can just about sign that. It's a good deal easier to go home as.
  prompts:
  - So what's a fairer way to describe yourself?
  - How would you put it now?
  - If not a bad father, then what?
  after: 802c18bb
- text: They used to go out by the back step, mostly. I'd tell Renee, or have a cry in the sluice, or kick someone at football. There was a through-flow. >> Now it's the same as the hospital. Nothing's being discharged, so it's backed up to the door.
  prompts:
  - Where did they use to go?
  - How did you deal with them before?
  - What used to happen to the jobs?
  after: 2c44ccad
- text: I could take one out, perhaps. A small one, from the front. There's a man with a budgie I've been meaning to feel something about since May. >> I'd want to shut it again after. I'm nervous of what's leaning on it.
  prompts:
  - Could you take one out, here?
  - What if we opened it a crack?
  - Which one's on top?
  after: 2c44ccad
- text: I've never sat on the bench. It'd be like sitting on them. I stand a bit to one side and read it, as if I were checking a rota. >> I keep expecting to feel it. What I get is a wish to go and do something else.
  prompts:
  - What's it like seeing their names?
  - How do you feel when you pass it?
  - Do you ever sit on the bench?
  after: 1e70785f
- text: It could easily have been mine. Same vehicles, same masks, same week. There's a space at the bottom of the plaque, and I always notice it's about my length. >> I don't wish it. I just can't find the reason, and that sits badly.
  prompts:
  - Could it have been your name?
  - Do you wonder why them and not you?
  - Do you feel guilty for surviving?
  after: 1e70785f
- text: It's humiliating that Kez can hear it, and a bit of a comfort. If nobody could tell the difference, there'd never have been one. >> She's the only evidence I've got that I used to mean it. I need her to keep noticing.
  prompts:
  - What's it like that she can hear it?
  - How do you feel about her knowing?
  - Is it a relief that someone can tell?
  after: 052571b0
- text: I would like it back. I could ask her for one, an easy one, somebody's husband who just needs telling where to park. >> She'd hand him over like a newborn. I'm afraid of doing it correctly and no more.
  prompts:
  - Would you like that part of the job back?
  - Could you take one of the relatives yourself?
  - Do you miss doing it?
  after: 052571b0
- text: If Winston saw me now he'd say nothing, drive us to the café at Lee Green, and book us off with a puncture. He had a lot of punctures. >> And he'd wait. I'd have told him by the second egg, and I miss that more than I can say.
  prompts:
  - What would he say about how you are now?
  - Would he understand?
  - What would Winston do if he saw you like this?
  after: d5303abf
- text: Nobody's said so. But work's got a policy for people like me, and home's just got Renee. She's been covering my shifts there for two years. >> Anyone would put in for a transfer eventually. I'd not blame her, and it terrifies me.
  prompts:
  - Do you really think home might not have you?
  - Has Renee said that?
  - What makes you think they'd give up?
  after: 8376f8f8
- text: I've missed Maya getting taller than her mother. It happened some time in the spring and I found out from a photograph. Isaac can swim, apparently. >> I was in the house for all of it. That's what's so hard to forgive.
  prompts:
  - What are you missing of their growing up?
  - What have you missed already?
  - What don't you want to miss?
  after: 8376f8f8
- text: It would help if you put the pen down, yes. And perhaps weren't quite so square on. We always kneel, and come in from the side. >> Thank you. It's a small thing, but I feel less like an incident.
  prompts:
  - Would it help if I put the pen down?
  - Shall we change the seating?
  - What would make it feel more equal?
  after: 4486ed3a
- text: Being the job, I want to apologise for the mess and tell you there are people worse off. I finally see why they all do it. >> I always say, "You're who we're here for." It's very hard to believe from down here.
  prompts:
  - What's it like being the job?
  - How does it feel to be the one attended to?
  - Can you bear being on the floor for a bit?
  after: 4486ed3a
- text: There's a bit I'm not prepared to mention, yes. There always is, in a handover. You give them enough to be going on with, and the rest comes out on the ward. >> It's not dangerous. It's just heavy, and I'd like to see how you manage this lot first.
  prompts:
  - And what aren't you prepared to mention?
  - So there's more?
  - Prepared to mention?
  after: ce5a4e54
- text: If I took that handover I'd not leave him in the corridor. I'd want him where I could see him, and I'd ask if anyone had rung the wife. >> It's different, hearing it about a third party. I feel rather sorry for the man.
  prompts:
  - If you heard that handover, what would you think?
  - What would you do for that patient?
  - How worried would you be about him?
  after: ce5a4e54
- text: The pasties are so there's a next thing. Otherwise it just hangs there in the cab, and somebody has to have a face. You can't be pitied with your mouth full. >> It's how we've always done it. I feel safer with pastry.
  prompts:
  - Why do you need something to do afterwards?
  - What happens after you've said it?
  - What are the pasties for?
  after: b78c3734
- text: If I feel nothing, he'll still have had half an hour of shots at his dad. It's his outing, after all. I can be a goalpost with a good attitude. >> That takes the pressure off, oddly. I might even let one in by accident.
  prompts:
  - What will you do if you feel nothing?
  - What if you're just going through the motions?
  - Does it matter if you don't enjoy it?
  after: ebcb9812
- text: I predict two out of ten for me and eleven for him. I'll be cold, I'll check the time twice, and I'll assess a jogger. >> I'll write that down and see. I'd be pleased with a three.
  prompts:
  - What do you predict it'll be like?
  - How much do you expect to enjoy it, out of ten?
  - What do you think will happen?
  after: ebcb9812
- text: I'd be proved wrong if I noticed something different at home without being told to look. Or if my wife did. She's the more reliable instrument. >> I'd come and tell you, too. I'm a good loser, I just don't get much practice.
  prompts:
  - What would prove you wrong?
  - How would you know it had helped?
  - What would count as evidence?
  after: 116b0e78
- text: No promises suits me. I never tell them they'll be fine. I say, "Let's have a look at you," and that's generally enough to be going on with. >> So have a look, then. I feel a bit less like a sales prospect.
  prompts:
  - I can't promise it'll work.
  - I don't know if it'll help either.
  - Shall we find out, without promises?
  after: 116b0e78
- text: It wasn't kind, no. It's accurate that everybody dies, and I don't open with it. I know perfectly well what facts are for and that wasn't it. >> I keep saying accurate because it's the only bit I can defend. It's wearing thin.
  prompts:
  - It was accurate. Was it kind?
  - Is being right the whole story?
  - Would you want that said to you?
  after: 0e179ff6
- text: I was proud of the clean sheet. I used to mention it to students, in passing, about once a week. Now it's got one line on it, in someone else's writing. >> It's like the first scratch on a car. It's all I can see.
  prompts:
  - Your first complaint in nineteen years. That must sting.
  - What's it like to lose a clean record?
  - Were you proud of never having one?
  after: 0e179ff6
- text: Temper would mean there'd been too much of something. You can sleep that off. This was too little, and I don't know what you take for that. >> It's the difference between a fire and a power cut. I find the dark more worrying.
  prompts:
  - Why would temper have been better?
  - What nags about it?
  - What does it mean that you weren't angry?
  after: d2c849ce
- text: What I was covering is that I'm not really there. I thought if I did all the actions nobody would count heads. >> It seems they've been counting for months. I feel like a man who's been walking round with his flies undone.
  prompts:
  - Covering what?
  - What did you think you were hiding?
  - What's the it?
  after: dfcc130b
- text: I covered it by laughing when the others did and bringing in biscuits. I had a reminder on my phone to ask people about their weekends. >> It took more out of me than the shifts. It's galling that it didn't even work.
  prompts:
  - How were you covering it?
  - What did you do to hide it?
  - How much effort did that take?
  after: dfcc130b
- text: I trust it on anything with a pulse. It's my judgement of myself that's taken a knock. I had me down as fine, and I was the only one. >> If I can miss that, at that range, it makes me wonder. I don't like wondering.
  prompts:
  - Do you question it yourself now?
  - Has it shaken your confidence?
  - Do you still trust your judgement?
  after: e0a27c75
- text: Being sure is what I bring. People open the door in bits, and there's a man who knows. Without that I'm just somebody else who's come to look. >> I've been somebody who only looked. I'll not go back to it.
  prompts:
  - Why does being sure matter so much?
  - What does your judgement mean to you?
  - What would you be without it?
  after: e0a27c75
- text: The wrong thing would be anything with "can't" in it. Can't sleep, can't feel, can't face it. I've been steering round that word since I sat down. >> I seem to have just said it three times. That's made my neck hot.
  prompts:
  - What would the wrong thing be?
  - What are you afraid of saying?
  - What mustn't you tell me?
  after: b343ebc9
- text: I got my hopes up after the pandemic. I really thought they'd look after us. I told the young ones it'd be different now, I gave my word. >> They still bring it up, kindly. I'll not be that mug again.
  prompts:
  - When did you get caught out?
  - What happened when you did get your hopes up?
  - What taught you to be sceptical?
  after: 1e1f1bc6
- text: The downside's that nothing's ever a nice surprise. You're right a lot, and it's no fun. My wife says it's like living with a surveyor. >> I'd quite like to be taken in by something. I'm just scared of the bill.
  prompts:
  - What does it cost you?
  - Does it keep good things out too?
  - Is there a downside?
  after: 1e1f1bc6
- text: It got in the way of getting the tea on. If I'd stopped to find out how I was, I might not have started again, and there was my sister to collect. >> So I said, "Fine, thank you, miss." I've been saying it ever since, and I'm hoarse.
  prompts:
  - In the way of what?
  - What would have happened if you'd answered?
  - Why couldn't you let them ask?
  after: 5187e93d
- text: You're not fussing, quite. But when you ask how I am, I do get the old feeling that something's boiling over somewhere and I should be seeing to it. >> There isn't anything. It's very odd to have no pan.
  prompts:
  - Does it feel like I'm fussing?
  - Am I getting in the way?
  - Is it like that when I ask?
  after: 5187e93d
- text: If I were signed off tomorrow I'd have exactly what I had in April, and I wasn't enjoying that. It would only mean nobody was looking. >> That's all I'm really asking for. It doesn't sound much of a wish, said aloud.
  prompts:
  - And if you were signed off tomorrow, would things be all right?
  - Would that solve it?
  - What would still be wrong?
  after: babcfbda
- text: I've been left alone for years, to be fair, and this is the result. So it's not got a strong evidence base. It's just the treatment I'm used to. >> I don't know what I'd ask for instead. That makes me uneasy.
  prompts:
  - Left alone. Is that really what you want?
  - Do you want to be left?
  - Has being left alone helped?
  after: babcfbda
- text: Mine doesn't, no. I can sleep eleven hours and wake up in the same place. It's as if it's not the body that's tired, it's whoever's driving. >> I don't know how you put him to bed. It does concern me.
  prompts:
  - And yours doesn't?
  - What do you make of that?
  - So what kind of tired is yours?
  after: b7bbd264
- text: I miss how interested he was. He'd come out of a house knowing the dog's name and what the husband did in the war. Every day had people in it. >> He was always late finishing and he cried at adverts. I'd have him back tomorrow.
  prompts:
  - What do you miss about him?
  - What was good about being soft?
  - Would you want him back?
  after: 8a92025a
- text: More than somewhat. I put that on the end like a bit of tape. I miss him about as much as I've missed anyone. >> There, that's without the tape. It's made my eyes feel odd.
  prompts:
  - Only somewhat?
  - Somewhat sounds like an understatement.
  - How much do you really miss him?
  after: 8a92025a
- text: Behind the glass it's very clear and a bit cool. You can see everyone's mouths going. It's like the viewing window at the baby unit, only I'm the one being kept sterile. >> I'd knock, if I thought it would carry. It's a very lonely spot.
  prompts:
  - What's it like behind the glass?
  - Can you describe the glass?
  - What can you see from there?
  after: 20d96b0b
- text: The glass is here now, yes, though it's thinner than in the lift. I can hear you without the delay. At home it's double glazed. >> It seems to go by how much I'd mind. That's a cruel way to fit it.
  prompts:
  - Is the glass here now?
  - Are you behind it with me?
  - Is it there at home too?
  after: 20d96b0b
- text: The crying finished the job. Two minutes, run the tap, and that person had been properly seen off. Then I could want my lunch with a clear conscience. >> Now none of them's been signed out. I feel as if I've not had a wash since the winter.
  prompts:
  - What did the crying do for you?
  - What does clean mean?
  - How did it help?
  after: ba3e22f4
- text: It was the sluice because it's got a bolt and a loud tap. Winston knew. He used to stand outside and tell people it was being descaled. >> Nobody's minded the door since he went. I wonder if that's part of it.
  prompts:
  - Did anyone know you cried?
  - Was it always on your own?
  - Why the sluice?
  after: ba3e22f4
- text: My throat's trying to do something it's not done for a while. It's like a tap coughing when the water's been off. I'll leave it running, shall I. >> It hurts, quite a lot. I find I don't want it to stop.
  prompts:
  - What's the tightness trying to do?
  - Can you stay with your throat?
  - What's in your throat?
  after: 5c064c9b
- text: Painful, then. I say interesting when I mean painful, it's a habit of the trade. And no, it's not what you'd expect from a man with nothing left. >> So that's a finding. I'm a bit afraid to be pleased.
  prompts:
  - Interesting, or painful?
  - You're observing it rather than having it.
  - Would a cold man's throat go tight?
  after: 5c064c9b
- text: Sitting there, I'm a fire extinguisher behind glass, watching the curtains go. Fully charged and in date. It's not a thing you can keep being without something giving. >> I think what gave was the minding. It had to be something.
  prompts:
  - What are you, if you can't do what you're for?
  - Who are you while you're sitting there?
  - What does that do to you?
  after: b0844732
- text: It got through because she wasn't asking for anything. I've a guard up for requests. That was just a statement, left on the pillow. >> It's still in there. I catch it when I turn over.
  prompts:
  - What was it about her words that got through?
  - Why that one?
  - How did it get past the numbness?
  after: 039b0f31
- text: Renee's no idea it got through. From her side it went into the dark and nothing came back. She probably thinks I was asleep by the end of it. >> I could tell her it landed. It's a month late, but she'd want to know, and I'm ashamed I haven't.
  prompts:
  - Does she know it got through?
  - Did you tell her it hurt?
  - Could you let her know?
  after: 039b0f31
- text: I could do the first three without the glad. Pull up, get out, go in. It might turn up later and find me already there. >> I've been waiting for it in the car, and perhaps it's in the house. That's a thought.
  prompts:
  - Which bit could you do now?
  - Could you do the going in without the glad?
  - Does the gladness have to come first?
  after: 2b345750
- text: I was last glad about two summers ago. I remember taking the path at a run, because I could smell onions and I had something to tell her. >> I've no idea what it was. I'd love to have something to tell.
  prompts:
  - When did you last feel that?
  - Can you remember being glad to get home?
  - What was it like?
  after: 2b345750
- text: It could mean they miss me. You're not lonely for someone you'd be better off without. I've been reading it as a complaint, and it may be more of a missing person report. >> Same findings, different diagnosis. That's shaken me a bit.
  prompts:
  - Is there another explanation?
  - Does that prove they're better off without you?
  - Could it mean they miss you?
  after: 2a942d8b
- text: The other times mattered to them. That one mattered to me, which is why I couldn't do it. It turns out I'm only fluent when it's not my language. >> I'd been rehearsing that answer for thirty-one years. It's bitter, to have dried.
  prompts:
  - Was it the only time it mattered?
  - Didn't all the other times matter?
  - Why does that one outweigh the rest?
  after: 19e2fa06
- text: I know that's so. I've known it for years, from the neck up. But nobody's ever said it to me, out loud, in a room. Would you mind not saying anything else for a second. >> It's gone somewhere it hasn't been. I think I might be about to make that noise.
  prompts:
  - You were thirteen. You didn't let him die.
  - It wasn't your fault.
  - A child can't be responsible for that.
  after: 0b4e1e37
- text: My father would be appalled. He wouldn't let you pay for a fuse. He'd say, "Who told you that, son?" and want to go round and see them. >> And it'd be me. He'd put his hand on my neck, and I can't go on with that.
  prompts:
  - What would your dad say about that debt?
  - Would he want you to keep paying?
  - If your father could hear you?
  after: 0b4e1e37
- text: If I stopped paying, he'd just be dead. There'd be nothing going on between us any more. It's been a way of keeping in touch. >> I'd have to miss him like an ordinary person. I don't know if I'm strong enough for ordinary.
  prompts:
  - What would it mean to stop paying?
  - What if the debt was never owed?
  - Who would you be without it?
  after: 0b4e1e37
- text: Renee would say February. She doesn't know what happened, but she could give you the week. She says I came in and hung my coat up differently. >> She's never asked. She's just kept the date, and it unnerves me.
  prompts:
  - Which day was it?
  - When does she think you didn't come back?
  - Could she name the day?
  after: 5c00c98b
- text: She's right. I think I'm still on scene somewhere. I booked clear, but it was only the vehicle that left. >> Somebody ought to go and fetch me. I don't know who you'd send.
  prompts:
  - Is she right?
  - Do you feel you never came back?
  - Where are you, if you didn't come back?
  after: 5c00c98b
- text: I know because I still warm the car for her, and I can't hear of a crash on her route without ringing her office about nothing. It's all still running. >> It's like a house with the lights on timers. I'd like to be in when they come on.
  prompts:
  - How do you know, if you can't feel it?
  - What tells you that you love her?
  - What does the love look like now?
  after: a49ec3a1
- text: It frightens me more than the rest put together. I look at her across the kitchen and wait, like pressing a bruise that's healed. >> I'd know her anywhere and I can't feel a thing. It's the loneliest fact I've got.
  prompts:
  - Does that frighten you?
  - Are you afraid the feeling won't come back?
  - What's it like not to feel it?
  after: a49ec3a1
- text: At three I go over jobs. Not upset, just checking them, like a man counting his change. There's one I always come to last, and then it's five. >> I don't get to the bottom of it. I just get up, feeling I've done a shift.
  prompts:
  - What do you think about at three?
  - What's on the ceiling?
  - What goes through your mind then?
  after: 79ade702
- text: I'm very good at lying still. I do a sleeping breath, for her benefit. It's crossed my mind that she may be doing one for mine. >> Two people acting asleep, for hours. It's a sad bit of teamwork.
  prompts:
  - Does Renee know you're awake?
  - Do you ever wake her?
  - Could you tell your wife when you can't sleep?
  after: 79ade702
- text: I mind a bit now, on his behalf. I see boys that age outside the chicken shop, doing nothing, beautifully. I never did nothing. >> I'd not have known how. It gives me a pang, and I don't get many.
  prompts:
  - Do you mind now?
  - Looking back, how do you feel about it?
  - Should you have had to?
  after: 510b55ac
- text: I think I don't remember because I wasn't looking round. It's like a blue-light run, you couldn't say afterwards what shops you passed. >> I can do you the price of everything in 1994. It's odd to have only the receipts.
  prompts:
  - Why do you think you don't remember?
  - What happened to those years?
  - Is it a blank?
  after: 510b55ac
- text: They told me she'd had the operation and was asking for her own nightie. I said, "Good," and then I said it again, after I'd put the phone down. >> So something was pleased. I didn't enquire further, in case it stopped.
  prompts:
  - What did they tell you?
  - How was she?
  - What did you feel when you heard?
  after: 64c37dc2
- text: For an overload injury you take the weight off, support it, and bring it back gradually. What you don't do is test it every day by jumping on it. >> I've been doing the last one exclusively. It's no wonder it's not knit.
  prompts:
  - How would you treat that injury?
  - What would the treatment be?
  - What does an injury like that need?
  after: cd06e065
- text: If it's an injury, it happened to me, rather than being me. I could tell my wife that. You can say, "I've been hurt," where you can't say, "I've gone off." >> It's a good deal less shameful. I feel I could sit down with it.
  prompts:
  - How does it feel to call it an injury?
  - What changes if it's an injury?
  - Is that easier to live with?
  after: cd06e065
- text: If that's what happens, I'll have been awkward for ten minutes. I've been sick on by a magistrate. I expect I'd pull through. >> It's odd how large it looks beforehand. I'm a bit embarrassed by the fuss.
  prompts:
  - And if that's exactly what happens?
  - Could you cope with awkward?
  - Would that be so terrible?
  after: a22fb44a
- text: The other thirty is that nobody makes anything of it, and it's just quite nice. I've not planned for that at all. >> I'd not know what to do with my face. It makes me more nervous than the seventy.
  prompts:
  - What's the other thirty per cent?
  - What else might happen?
  - What's the best case?
  after: a22fb44a
- text: I don't want to leave, particularly. I just like to have it in hand. You always know your way out of a house, in case the son comes home drunk. >> There's nothing in here more dangerous than a question. That seems to be enough.
  prompts:
  - What do you want the door for?
  - Do you want to leave?
  - What would make you go for the door?
  after: 044f7ec7
- text: My jaw's holding back something like, "Can we not." It's been saying it since the waiting room. If I loosen it I expect I'll yawn or swear. >> There, it's a yawn. I'd no idea how hard I was biting.
  prompts:
  - What's your jaw holding back?
  - If your jaw could speak?
  - Can you loosen it?
  after: 044f7ec7
- text: Normally I'd have straightened your blind and offered to look at that radiator. At home it'd be the dishwasher. It goes off in about a minute, once my hands are busy. >> Or I stop hearing it. I've never stayed to see which, and it's making me itch.
  prompts:
  - What would you have done?
  - What would you normally get up and do?
  - What job would you find?
  after: 6f8fa1fa
- text: Left alone, it's gone up to a four and spread out a bit. It's less like a pressure and more like an ache. It's not doing anything alarming. >> It seems to just want to be there. I'm not used to a symptom with no next step.
  prompts:
  - What's it doing now you've left it?
  - Is it getting stronger?
  - What happens as you stay with it?
  after: 6f8fa1fa
- text: A good while is longer than the job. I think it was there when I applied. It may have filled in the form. >> I've been calling it my back. It's strange to meet it properly after all this time.
  prompts:
  - How long is a good while?
  - When did the ache start?
  - How old is it?
  after: 5c8202c3
- text: The ache doesn't need much. It'd like a hand on it, I think. There. That's what I'd do for anyone, while we waited. >> It's eased, slightly. I feel a complete fool, and I'm leaving the hand where it is.
  prompts:
  - What does the ache need?
  - What would you do for it?
  - How could you look after it?
  after: 5c8202c3
- text: Nothing there applies. I'm no risk to myself or the public. You're welcome to ask properly, and I'd think better of you for it. >> I'd rather be asked than wondered about. It saves us both time.
  prompts:
  - Is there anything there I should know about?
  - Does any of that apply to you?
  - Any risk I should be aware of?
  after: eef39741
- text: Hero's what they call you when they're not going to pay you or protect you. Heroes don't need masks, or lunch. It went very quiet once we started asking for things. >> So when someone admires me I check my pockets. It's a sour way to be, I know.
  prompts:
  - What was wrong with being called a hero?
  - How did it end?
  - Why does that word bother you?
  after: 72f721b2
- text: You've done no harm. I'd just sooner hear "that sounds hard" than "you're amazing". The first one's about me, and the second's about a poster. >> I can be a bit quick on it. It's an old burn.
  prompts:
  - Sorry, I didn't mean to put you on a pedestal.
  - I'll go easy, then.
  - What would you rather I said?
  after: 72f721b2
- text: What was getting near was something about home, and not being much use there. It came up quite fast, and my hands went to see to it. >> It's backed off a yard now. I can still feel it looking at me.
  prompts:
  - What was getting near?
  - What's close right now?
  - What were you about to feel?
  after: 64b257ab
- text: You can keep pointing it out. I'd want a colleague to call a change in the patient. Just don't do it in the soft voice. >> It's useful, being told. I don't get the readings myself.
  prompts:
  - Shall I keep telling you when I see it?
  - Is it all right that I point it out?
  - Do you mind me noticing?
  after: 64b257ab
- text: The referral would say, "Thirteen, recently bereaved, caring for sibling, mother on nights. Presents as coping. Please don't be fooled." I'd underline the last bit. >> Nobody wrote it. It's a strange feeling, doing the paperwork thirty-one years late.
  prompts:
  - What would the referral say?
  - What would you write about him?
  - What would you want done for that boy?
  after: 0f314633
- text: Nobody noticed because I was doing it well. Clean shirt, homework in. You only get help if you drop something, and I'd have died first. >> It's much the same now. It took a complaint, and I can't decide whether to be grateful.
  prompts:
  - Why did nobody notice?
  - Did anyone step in?
  - Where were the adults?
  after: 0f314633
- text: Lately the coping's all that's left. I do the shift, I do the bins, and there's nobody in there having a life. He's still got the list on the fridge. >> I don't think he was ever told it was over. I feel tired for the pair of us.
  prompts:
  - And he grew up to be the one who copes. What's that been like lately?
  - He's still doing it, in the job. How is that now?
  - How's the coping going these days?
  after: 1b3c461c
- text: It's a shortage of anything to say it with. The words are all there. It's like having plenty of syringes and nothing to draw up. >> So being told to talk is a bit like being told to inject. It makes me feel more broken, not less.
  prompts:
  - What is it a shortage of?
  - If not talking, then what?
  - What's really missing?
  after: 4931f7c3
- text: It's all right. It's on all the posters, you were bound to pick it up. I was a bit short, and you didn't deserve the whole of it. >> I do notice when someone takes a thing back. It doesn't happen much, where I work.
  prompts:
  - That was a glib suggestion, sorry.
  - Fair enough, that didn't help.
  - You're right, it's not that simple.
  after: 4931f7c3
- text: I want to see how the kids turn out. And I've an idea I might enjoy things again, and I'd be annoyed to miss it. >> It's not a burning passion. But it's solid, I've leant on it and it holds.
  prompts:
  - What keeps you wanting to be alive?
  - What do you look forward to?
  - What do you live for?
  after: b387ca32
- text: I'm tired of arriving late and saying sorry. I'm not tired of the actual work, on the days I'm let do it. It's like being tired of a marriage because of the in-laws. >> I'd not leave. I'd just like it to stop being like this.
  prompts:
  - Tired of the job in what way?
  - Which part of the job?
  - Do you want to leave it?
  after: b387ca32
- text: It ran out in March. I do it everywhere, restaurants, weddings. It gives me something to look at when I'd rather not be looked at. >> You might take it as a sign that I've stepped out. I'm not proud of the method.
  prompts:
  - Is it? Thanks, I'll get it checked.
  - Well spotted.
  - Do you always check the safety equipment?
  after: 3efa5ae2
- text: It could be both. You do pain relief and splinting, you don't pick. I suppose I'd want the plan first, so there's something to hold while I mind. >> That's the most I've ever agreed to. I feel I've been got round.
  prompts:
  - Could it be both?
  - Maybe you need a plan and to mind.
  - Do you have to choose?
  after: 46edfd11
- text: Minding scares me more, obviously. A plan's only got so many steps. I've no idea how long minding takes, or what you do with your hands. >> Which probably tells you which I need. I was hoping you'd not ask it that way round.
  prompts:
  - Which one scares you more?
  - Which are you avoiding?
  - Which would be harder?
  after: 46edfd11
- text: Being forgiven's like being handed change when you've not paid. I'm stood there with it. And it means she's stopped expecting the money. >> I'd rather be owed-to and shouted at. It'd mean the account was still open.
  prompts:
  - What's hard about being forgiven?
  - Why can't you accept her kindness?
  - What does being forgiven feel like?
  after: 7ea1ca57
- text: I expect Renee's furious, underneath. She's being careful because she thinks I'm ill. I could tell her she's allowed to let me have it. >> She'd need a run-up, and then it'd be tremendous. I think I'd feel married again.
  prompts:
  - Could you tell her you'd rather she shouted?
  - What if you asked her to be honest about her anger?
  - Do you think she's angry underneath?
  after: 7ea1ca57
- text: You can ask about feelings, in among the other things. I'm better if they come up while we're doing something, like with the kids. It's the full hour I'd dread. >> I may have had one or two today without mentioning it. I'm not saying where.
  prompts:
  - Would you mind if we did ask about feelings sometimes?
  - Is there room for feelings next time?
  - Were you relieved not to be asked?
  after: dec7fd01
- text: I mean they're the only people I'd mind being like this in front of. I can be empty at anyone else all day. It's because it's them that I can't get out of the car. >> It's a rotten sort of compliment. I don't suppose it's been received as one.
  prompts:
  - What do you mean, the reverse?
  - You stay away because you love them?
  - How is it the reverse?
  after: 98836e7f
- text: I could say that much. "It's not you, I'm just a bit broken down, and I'm having it looked at." Isaac would want to know what part. >> Maya would pretend not to listen. I'm scared, but it's short enough to carry in.
  prompts:
  - Could you tell them just that?
  - How might you let them know?
  - What if you said it isn't you?
  after: 98836e7f
- text: You don't feel short-changed. That's decent of you. I suppose showing someone the cupboard is something. I generally just say we're closed. >> It's a relief to stop rummaging. I might lean on the counter for a bit.
  prompts:
  - You're not sending me away empty-handed.
  - You don't have to give me anything.
  - An empty cupboard is worth knowing about.
  after: fd54f243
- text: It's exactly that with Renee, nightly. Only I've never let her see it's empty. I just say I'll have a look later, so she thinks I'm keeping it for someone else. >> That must be worse. I'd not seen that, and I feel sick about it.
  prompts:
  - Is that how it feels with Renee?
  - Does she go away empty-handed too?
  - Could you show her the cupboard?
  after: fd54f243
- text: The statement was, "I've been a bit tired, I've reflected, and I've learnt from it." I was going to do that six times with small variations. >> It was a good statement. I'm slightly sorry it never got its outing.
  prompts:
  - What was the prepared statement?
  - What had you planned to say?
  - What was the short version?
  after: c5798ce2
- text: I think that part wants you to know it's been trying to get someone's attention for some time. It may have been behind the complaint. >> That's a disturbing idea. It's like finding the dog's been ringing the vet.
  prompts:
  - What else does that part want to say?
  - Shall we consult it now?
  - Is there more it wants me to know?
  after: c5798ce2
- text: You can ask me each week, once, in an ordinary voice. "Any movement on that?" And take no for an answer until it isn't. >> I'd like to know it's not been forgotten. I'd just hate to be stalked with it.
  prompts:
  - Will you tell me when you're ready?
  - Can I check in about it another week?
  - How should I ask, next time?
  after: 7e2d2421
- text: If I told her I mind, she might come back to exactly what she left, and I'd have got her there under false pretences. I can't promise there's any more of me. >> But she might like to know, even so. It's been going round my head since Sunday.
  prompts:
  - What would happen if you told her?
  - Could you tell her you mind?
  - What if you asked her to come home?
  after: 0da1c055
- text: The tyres were it, yes. Thirty-two all round, I love you, don't go. I did the screenwash as well, which was practically begging. >> She used to be able to read that sort of thing. I think she's tired of translating.
  prompts:
  - Were the tyres your way of saying it?
  - Is checking her tyres how you say you love her?
  - Do you think she understood?
  after: 0da1c055
- text: The evenings I'll be on my own. I'll ring the kids, eat something, and be asleep on the sofa by ten. It's dismal, but it's not dangerous. >> If it got worse than dismal I'd ring someone. I do mean that.
  prompts:
  - What about the evenings?
  - And when you're home on your own?
  - Who's there at night?
  after: e3c690c2
- text: The sentence would be, "I went to that appointment, and I talked about you." She'd get the rest from that. She's very quick. >> I'd have to not follow it with the stopcock. My mouth's dry already.
  prompts:
  - What would the sentence be?
  - What do you want her to know?
  - If you had one line, what is it?
  after: 28d74b53
- text: I could ring her. It's just that when I ring she thinks someone's died, as it's the only time I do. I'd have to open with, "Nothing's wrong." >> And then explain that it is. I suppose that's as good a way in as any.
  prompts:
  - Could you ring her instead of waiting?
  - Why wait for her to ring?
  - What if you called first?
  after: 28d74b53
- text: The people I referred weren't faulty. They'd had too much and I didn't want to lose them. I used to tell them it was a compliment. >> One of them threw a glove at me. I understand her a lot better now.
  prompts:
  - What did you think of the people you referred?
  - Did you see them as faulty?
  - Why did you write those referrals?
  after: 4a19bf6f
- text: There are a few more points he hasn't got, at home. If I plotted them I'm afraid they'd fall on his line. >> That's what's annoying. It's bad method and the right answer.
  prompts:
  - Where does the line go?
  - Is he wrong about the trend?
  - Are there more data points he doesn't know about?
  after: d3d105d6
- text: It's like driving with a police car behind. I'm doing nothing wrong and I've never been so aware of my hands. I say good morning to people on purpose. >> It makes me worse company, which is the charge. I feel a bit trapped.
  prompts:
  - What's it like having it hang over you?
  - How does the review affect you day to day?
  - Are you worrying about it?
  after: 9e2d5969
- text: You would make that of it. I did leave it lying where you'd find it. She may have mattered a bit. >> I'd like it not to be made a fuss of. It's the only one I've got and it's not very big.
  prompts:
  - I make of it that you care.
  - It sounds like she mattered to you.
  - I think you felt bad about her.
  after: 1935fbad
- text: If it shows, the patients might see it, and they've enough on. And the young ones look at me to find out whether to panic. >> I'm meant to be the wall. It's mortifying to have been the damp patch.
  prompts:
  - What's so bad about it showing?
  - Why mustn't it show?
  - What would it mean for people to see?
  after: f0bec218
- text: I knew I had something, yes. I'd put it down as a bit of wear, to be looked at when things were quieter. I've been saying that for two years. >> It's what they all tell me, on the bathroom floor. I feel a fool.
  prompts:
  - So you knew you had something.
  - What did you think you had?
  - Whatever you had?
  after: f0bec218
- text: My presentation's a man going through the motions very accurately. Flat affect, poor eye contact, excessive interest in stock levels. >> I'd have picked it up in a colleague inside a week. It's humbling.
  prompts:
  - What is your presentation?
  - How would you describe it, now you know?
  - What do the others see?
  after: 061ad41d
- text: The five years were a pandemic, then the queues, with no gap between. We lost three off our station and about half the rest left. Nobody ever said it was over. >> I keep waiting for the debrief. I'm worn out with waiting.
  prompts:
  - What happened in those five years?
  - What have the last five years been like?
  - What have you been through?
  after: 505f06db
- text: It was me because I was the one they'd been steering by. The others have been going quietly wrong for years. When I went, it frightened people. >> So it's a sort of compliment. I'd rather have had the lie-down.
  prompts:
  - Why do you think it was you?
  - Are the others struggling too?
  - Does it feel unfair?
  after: 505f06db
- text: She'd got her daughter to fetch the good cardigan, and put it on lying down, with a broken hip. So as to be decent for the ambulance. That's how much she thought of us. >> And I came in and was that. I can still see the buttons, done up wrong.
  prompts:
  - What did the cardigan mean to you?
  - Why does the cardigan stay with you?
  - She'd dressed for you.
  after: aa49e7cb
- text: One or two have come back. A woman at New Cross did four months in stores and she's on the cars now, and sleeping. I tend to leave her out. >> It's the collections you remember. I'm frightened enough to be selective.
  prompts:
  - Does everyone who goes on light duties leave?
  - Has anyone come back?
  - Is that the only way it goes?
  after: a14f00ac
- text: When I see a rhythm I don't like, I say so, out loud, and get the pads ready. What I don't do is turn the monitor to the wall. >> Which is what I've been doing with this. It's a cold thing to admit.
  prompts:
  - What do you do when you see a rhythm you don't like?
  - What would you do for a patient?
  - How do you handle that at work?
  after: dac1526f
- text: I've been leaving out how long it's gone on, and how little I've got left. I've been giving you last year's figures. >> This year's are a good deal worse. It's a relief to stop cooking them.
  prompts:
  - What have you been leaving out?
  - What are you managing right now?
  - What would you say if you didn't manage it?
  after: 8d00ff03
- text: I could stop for a minute. You'd get it in the wrong order, with no conclusion. I've not talked like that since the back step. >> I'd feel undressed. But I'm very tired of being my own press office.
  prompts:
  - You don't have to manage it here.
  - What would help you stop managing?
  - Could you rest from that for a minute?
  after: 8d00ff03
- text: At the party it's everyone I know, and me as I was. I can hear myself laughing. It's not that I wasn't asked, I just can't find the street. >> I keep walking towards it and it's always three streets off. It makes me ache.
  prompts:
  - Who's at the party?
  - What can you hear?
  - Would you like to go?
  after: ec161d33
- text: I'm homesick for my own kitchen, which is absurd, as I'm in it every night. It's the one from about four years ago I want. >> Same tiles. I'd give anything to be let back in.
  prompts:
  - Homesick for where?
  - Where's home?
  - What are you homesick for?
  after: ec161d33
- text: I suppose they matter whether I feel it or not. It's not my reaction that makes a man somebody's father. I've been confusing the gauge with the tank. >> And I do still remember every address. You don't do that for things that don't matter.
  prompts:
  - Did it only matter if you were upset?
  - Can it matter without the feeling?
  - Do they still matter to you?
  after: d023ad58
- text: Dead tissue doesn't hurt, no. That's how you know it's dead. It's the bit round the edge that hurts, the part that's still fighting for supply. >> And I do hurt, round the edge. That's the part you can save, if you're quick.
  prompts:
  - Does dead tissue hurt like this?
  - Would something dead be this worried?
  - But it hurts, doesn't it?
  after: 3ba0cedb
- text: When I stop, I notice I don't want anything. On a shift that passes for focus. On a Sunday afternoon there's no disguising it. >> So I get myself sent somewhere. It frightens me, a blank Sunday.
  prompts:
  - What would you notice if you stopped?
  - What happens when you're not busy?
  - What's there when you keep still?
  after: 65edc003
- text: With the real suits you can't get out on your own. It takes a second person, behind you, peeling it down in the right order. It's in the procedure. >> I've been trying to do it alone in a Skoda. I suppose that's what you're for.
  prompts:
  - Have you tried to get it off?
  - What's keeping it on?
  - Do you need help getting out of it?
  after: 649a84c3
- text: Anything with an old man and a dog used to do it. Or a child running at an airport. The kids used to turn round and watch me instead of the telly. >> They still glance over, at Christmas. I hate to disappoint them.
  prompts:
  - What used to move you?
  - Which adverts used to get you?
  - What would have done it before?
  after: 138fc9a8
- text: It's worn away the bit that used to hurry. I'd hear a job come in and something would jump. You can only jump and be sat on so many times. >> Now I just finish my sentence and put the lid on my tea. I don't like that in myself.
  prompts:
  - Wearing how?
  - Tell me about the wearing part.
  - Never mind the diagram, what's it worn away?
  after: c9619999
- text: In the diagram I'm the bit of pipe where it all backs up. Just before the blockage, under the most pressure, not marked as anything. >> That's the bit that goes, as any plumber will tell you. I'd not thought to put myself in.
  prompts:
  - Where are you in the diagram?
  - Where would you draw yourself?
  - Which bit of the flow is you?
  after: c9619999
- text: My son still does the look. Shoulders and all, every night. I've been going without it all day and then sitting outside the one house where it's on offer. >> That's only just struck me. It's rather a stupid way to starve.
  prompts:
  - Does anyone still look glad to see you?
  - Do you get that look anywhere?
  - Who's pleased when you come through the door?
  after: 6eae8e1e
- text: It's not all down to me. There are about four hundred vehicles. My extra shift's a quarter of one per cent, I've worked it out. >> But it's somebody's quarter of a per cent. I can't get the sum to let me off.
  prompts:
  - Is that all down to you?
  - Can one man fix that?
  - Would the service collapse without your overtime?
  after: b54ecd03
- text: If I don't ease off, it's my family that waits. They've been holding about two years. And if I go altogether, that's a vehicle off for good. >> I've only ever done the one side of the sum. The other side's worse, and I feel a bit sick.
  prompts:
  - Who waits when you don't ease off?
  - Isn't your family waiting too?
  - What happens if you burn out completely?
  after: b54ecd03
- text: It falls on whoever's in, which is generally my crewmate and some child in their first year. They get no break and finish two hours late. >> They'd never say a word. I'd just know, all day, at the park.
  prompts:
  - Who is left holding it?
  - Who would it fall on?
  - Who are you protecting?
  after: 7dc8bcfd
- text: Other people say no all the time. Kez says, "Not a chance," and hangs up. I think she's very sensible and I've never held it against her. >> It's only desertion when I do it. I can hear that's not a regulation.
  prompts:
  - Do others say no?
  - Do you think less of colleagues who refuse?
  - Is anyone else allowed to?
  after: 7dc8bcfd
- text: I stood there about five minutes, with a hand on the post. I could hear her not crying, on purpose. Then I went and did the packed lunches. >> I gave her two biscuits. It's not an adequate response, and I knew it.
  prompts:
  - How long did you stand there?
  - What did you do in the end?
  - What happened next?
  after: fabc4f65
- text: I'd like to get back in. But you'd have to open something that's healed, and it'd hurt them, and I might not stay. I'd want to be sure I was stopping. >> I'll never be sure from out here. I do know that, and it scares me.
  prompts:
  - Do you want to open it up again?
  - Could there be room for you still?
  - How would you get back in?
  after: dde87148
- text: Nobody could have been ready. The kit's rated for other people's tragedies. It was never tested against my own coming the other way. >> I've been blaming the equipment. It's a bit of a relief to think it was just outside spec.
  prompts:
  - Could anyone have been ready?
  - What would ready have looked like?
  - Should you have been?
  after: 30720b08
- text: It hit something I'd put at the very back, when I was about his age. I'd built the whole kit round it. It went straight to the spot, like it had the address. >> I've been walking about with it in ever since. You're not supposed to pull them out.
  prompts:
  - What did it hit?
  - Where did it go in?
  - What did it reach?
  after: 30720b08
- text: If someone had asked, I'd have told them, I think. I had it all ready, for about a week. I used to stand near people. >> Then it set. It's strange to be asked now, it's like a bus coming after thirty-one years.
  prompts:
  - What would it have meant to be asked?
  - Did you want someone to ask?
  - Who should have asked?
  after: fa24b5aa
- text: It's a low noise, not like crying. More like furniture being moved. People make it in hallways when I've told them, and they don't know it's them. >> I've always thought, there's mine, that's what it'd be. It makes my hair stand up.
  prompts:
  - What sort of noise?
  - Have you heard it before?
  - What would it sound like?
  after: 1344c45b
- text: They do stop. Ten minutes, twenty. Then they ask if I'd like a biscuit. I've never had to take anyone in for it, in nineteen years. >> They look better after, if anything. I'd not applied that to myself.
  prompts:
  - Do the people who make it stop?
  - What happens after the noise?
  - Have you ever known it not to end?
  after: 1344c45b
- text: It's good of you. I've had a look at your walls and they're not up to it. But I'll bear it in mind, that there's somewhere. >> Just knowing's loosened it a notch. I'd better stop there for today.
  prompts:
  - You could make it here.
  - I wouldn't be frightened by it.
  - There'd be room for that noise here.
  after: 1344c45b
- text: I was too short, so my corner didn't take any weight. I had my hand flat on the underneath, and pushed up the whole way, so it'd be true. >> My arm hurt for a week. I was sorry when it stopped.
  prompts:
  - What was it like carrying the coffin?
  - What do you remember of the funeral?
  - You carried him, at thirteen?
  after: f5cf8cac
- text: I don't know if you can, this late. I suppose I'd go to the allotment on my own and not dig. Just sit on his bucket. >> I've never been there without a job to do. It makes my chest tight, so there may be something left to do it with.
  prompts:
  - Could you grieve for him now?
  - Is it too late?
  - What would grieving look like?
  after: f5cf8cac
- text: Holding the torch, you had to point it where he was looking, not where you were. He'd talk the whole time, to the pipe. I thought it was the most important job in London. >> I'm still good at knowing where someone needs the light. It's nice to remember where I got it.
  prompts:
  - What was it like holding the torch?
  - What did you do together?
  - Tell me about helping him.
  after: 8c0e78b3
- text: I'll take that one, then, if you're sure. Thank you. Most people tell me there's nothing to worry about, which isn't the point. >> That's better. I can give you about ten per cent more attention now.
  prompts:
  - Would you like to swap seats?
  - Shall we move the chairs?
  - Sit wherever suits you.
  after: 7baffbc4
- text: It's from the job. You never let anyone get between you and the way out. I do it in restaurants, and at my son's assembly. >> My wife just leaves me the seat now. I can't remember when I last had my back to a room.
  prompts:
  - Where does the habit come from?
  - Why the door?
  - Do you always need to see the exit?
  after: 7baffbc4
- text: I make of it that it's not a sleep debt. I've paid that off, on leave, and the letters keep coming. So it's owed somewhere else. >> I don't know where. It's the finding that worries me most.
  prompts:
  - What do you make of that?
  - Why do you think sleep doesn't help?
  - So it isn't just lack of sleep?
  after: 7c3a8938
- text: I was a child up to thirteen, and quite good at it. After that I played football on Saturdays, with one eye on the time because of the launderette. >> I don't feel I was robbed, exactly. More that I left early.
  prompts:
  - Did you get to be a child?
  - Did you ever play?
  - Was there any time for fun?
  after: 3d1de513
- text: My father had died and my mother was on nights. Nobody gave it to me, it was just lying there. I was the one who could reach the meter. >> She never asked. I think that's why I could never stop.
  prompts:
  - Who gave you all that responsibility?
  - Why did you have to be responsible?
  - Where were your parents?
  after: 3d1de513
- text: The charge is that I've stopped being a decent man and am just doing the actions. I'm prosecuting, and I'm also the only witness. >> It's not what you'd call a fair trial. I've been rather pleased with how it was going.
  prompts:
  - A case for what?
  - What's the charge?
  - What does it prove?
  after: 4f08b9b2
- text: On purpose, I'd choose them. It's not even close. I'd keep the job, but it would get its four days and no more, like any other employer. >> I've just never been asked to say it with both in the room. It's very clear, and rather frightening.
  prompts:
  - What would you choose, if you chose on purpose?
  - What do you want to choose?
  - Could you choose differently?
  after: ec7ee654
- text: In the dream I never get the address. But the streets get more and more like Peckham. There's a launderette I've not seen since I was at school. >> I've never let myself notice that. I'd rather not arrive, I think.
  prompts:
  - Where's the job, in the dream?
  - Who are you trying to get to?
  - Do you know the address?
  after: fe33243c
- text: I should think it means I'm late for something that's already happened. I don't need a book for that. It's two minutes because two minutes would have done it. >> I wake up still trying. It's a rotten way to start a shift.
  prompts:
  - What do you think it means?
  - What do you make of the dream?
  - What's it telling you?
  after: fe33243c
- text: Hearing it, I see why they grab your sleeve. It's only a few words, but it does make the room smaller. I used to mean it every time. >> I'm checking whether you do. So far I can't fault it, which is unsettling.
  prompts:
  - What's it like to hear it instead of say it?
  - How is it on the receiving end?
  - Do you mean it when you say it?
  after: a7434255
- text: Nothing to do about it. That's the hardest instruction I've had. I'll just sit here, then, being accompanied. >> It's like being carried down stairs. You keep wanting to put a hand out, and it only makes it worse.
  prompts:
  - You don't have to do anything.
  - There's nothing to do about it.
  - Could you just let it be true?
  after: 07b209e4
- text: You'd interrupt it at the end of the shift. I need it on for the job. What's missing is a step where it comes off, on purpose, like the gloves. >> I've been waiting for it to fall off by itself. A procedure I could manage.
  prompts:
  - Where could we interrupt it?
  - What would you change first?
  - How do you break a loop like that?
  after: c1d427b8
- text: I meet exhaustion, and detachment, with distinction. The third's reduced effectiveness, and I dispute that, unless you count at home. >> You probably do count at home. That's the full set, then, and I don't enjoy it.
  prompts:
  - Which criteria do you meet?
  - Which ones fit?
  - What do you recognise in yourself?
  after: b0f17e00
- text: Without the code, I'd say I've been left on too long and something's melted. It still lights up. It just doesn't get warm. >> That's more use to me than the proper word. It feels less like a charge.
  prompts:
  - We don't have to name it.
  - Forget the label, what's it like?
  - What would you call it?
  after: b0f17e00
- text: If I didn't explain it I'd have to have a good many dead people, and the look on my wife's face. Just have them, sat there, with no mechanism. >> I can feel them waiting for me to finish talking. It's why I go on so.
  prompts:
  - What would you have to have, if you didn't explain it?
  - What's the explaining keeping off?
  - What happens if you don't explain?
  after: f0ed89e0
- text: All right. No theory. It's heavy, and it's sad, and I'd like to go home and be glad to. >> That's it. It's very short without the working, and I don't like how it sounds.
  prompts:
  - Could you try not explaining, for a minute?
  - Can you have a little of it now?
  - What's there right now, without the theory?
  after: f0ed89e0
- text: I'd start with whoever wrote the resilience email and work upwards. What worries me is that it might carry on to people who didn't mean it. My mother. My father, even. >> You can't be angry with a man for dying. That's why I keep the whole lot shut.
  prompts:
  - Who would you start with?
  - Who's first on the list?
  - Who might it reach?
  after: 0f41e244
- text: Without the joke, it was sad and I couldn't help. That's under nearly all of them. It's not much of a repertoire. >> You can see why we dress it up. It's very bare, said like that.
  prompts:
  - What's under that joke?
  - What would you say without the humour?
  - Can you tell it straight?
  after: 2df8649b
- text: It's not dealt with, no. It's wrapped, so you can stack it. I've got some very well-wrapped things. >> Some of them have started to smell. I'd been hoping nobody else could tell.
  prompts:
  - Is it dealt with, though?
  - Does making it funny work?
  - Does the joke really finish it?
  after: 2df8649b
- text: It is hard to admit. I'd rather have told you I'd hit someone. There's a form for that. >> You've not recoiled, I notice. I'm doing enough of it for both of us.
  prompts:
  - That's hard to admit.
  - It takes honesty to say that.
  - I'm not judging you for it.
  after: 3c6e4c63
- text: I'm tidying so it'll be nice if they come back. And so there's no evidence that they haven't. I've put Isaac's trainers out by the door, at an angle. >> It took me three goes to make it look dropped. I know what that is.
  prompts:
  - What's the tidying for?
  - Why keep it so tidy?
  - Who are you tidying for?
  after: 295b0c3c
- text: Out of uniform he was lazy, greedy and musical. He'd lie on the floor on a Sunday with children on him and refuse to be useful till noon. >> I can't imagine it now, the lying there. I'd like to ask him how it was done.
  prompts:
  - What was he like?
  - Tell me about the man out of uniform.
  - What did Renee love about him?
  after: 52808cfc
- text: Thank you. Most people take it personally, being tested. I'll put something light on it today and see if it creaks. >> I expect it'll hold. I just like to have seen it.
  prompts:
  - That's fair, test it as long as you need.
  - Take your time trusting it.
  - I'd do the same in your place.
  after: d1c0d4e8
- text: Her face said, oh, you're just one of them. She'd been waiting nine hours for the cavalry, and she watched it turn into a department. >> I saw the exact moment. I'd give a lot to have it back.
  prompts:
  - What did her face say?
  - What did you see in it?
  - What does that look mean to you?
  after: cebacea2
- text: I could tell them, I suppose. "If you all ignore me, I might turn up." They could get on with their evening, and I'd be in the corner, like a nervous rescue dog. >> Renee would see the sense in it. I'd feel an idiot, and it might work.
  prompts:
  - Could your family have time with you without wanting anything?
  - What if they knew that?
  - Is there a way to be with them off duty?
  after: 03daa876
- text: Being needed shuts it because the first time I was really needed, feeling was no help at all. I learnt to put it down to free my hands. >> It's never been told the difference between an emergency and a bedtime story. That's sad, really.
  prompts:
  - Why does being needed shut it?
  - Where did you learn that?
  - When did need start meaning duty?
  after: 03daa876
- text: The one behind is checking whether I'm feeling it yet. He's got a clipboard. Of course nobody could feel anything with him stood there. >> I'd like to send him to wait in the car. It'd make a change.
  prompts:
  - What's the one who's watching doing?
  - Why do you stand behind yourself?
  - What's he watching for?
  after: efdc011c
- text: I could swing him anyway. My back's good for about two turns. He'd not know the difference, and it's hard to take notes while you're going round. >> It might even shake something loose. I feel a bit of a stir, thinking of it.
  prompts:
  - Could you swing him round anyway?
  - What if you did it without waiting to feel it?
  - Could you try tonight?
  after: efdc011c
- text: It could be both. A burn's a reasonable response to a kettle, and you still dress it. I've been so busy blaming the kettle I've not looked at the hand. >> That's a fair point, and I made it myself. I'm slightly annoyed.
  prompts:
  - Could it be both?
  - Can a reasonable response still need help?
  - Does it matter which it is?
  after: 056d24cb
- text: Proportionate would be a bad evening and then forgetting it. I've forgotten people dying in less time. So it's evidently standing in for something. >> I think it's the first time I saw myself from outside. I didn't care for him.
  prompts:
  - Why disproportionate?
  - Maybe it matters more than you'd like.
  - What would be proportionate?
  after: 6ab15147
- text: The voice says they've already decided I'm not all right and would like me to come quietly. It's pitched for someone on a ledge. >> I want to answer in a very deep, well voice. It makes me feel about ninety.
  prompts:
  - What's wrong with the voice?
  - What do you hear in it?
  - Why does that set you off?
  after: 2e06ba39
- text: I'd rather be asked like you'd ask about a van. "How's it running?" Then I can say, "Rough," and nobody has to hold my hand. >> I might tell you quite a lot, that way. It's the sympathy I seize up at.
  prompts:
  - How would you rather be asked?
  - How should I ask?
  - What would work better?
  after: 2e06ba39
- text: You've done it once or twice, at the ends of sentences. You're mostly in your own. I'll raise a finger if it comes on again. >> I don't hold it against you. I'm just allergic, from handling it.
  prompts:
  - Am I using it now?
  - Have I done the voice?
  - Will you tell me if I do it?
  after: 22fb9bc4
- text: The tea says, "I've seen, and I'm not going to make you talk about it." It's got two sugars in on bad days, and I don't take sugar. >> So I know what she thinks by the taste. It's the best care I get.
  prompts:
  - What does the tea say?
  - Why is it all right from Kez?
  - What's different about her way?
  after: af14a822
- text: A response means getting something out of stores, and there's nothing in. The tea I can just drink. It's the only kindness I can't get wrong. >> I wish everyone would do it that way. I feel so rude, the rest of the time.
  prompts:
  - What's hard about having to respond?
  - Why does a response cost so much?
  - Is it easier when nothing's expected?
  after: '46343988'
- text: It annoys me that it's true because it shouldn't be. A woman of that age on a floor ought to be the sickest person I hear about all day. >> And I told her daughter off for it. I'm angry with everyone, me first.
  prompts:
  - Why does it annoy you that it was true?
  - Annoyed at whom?
  - Which annoys you more?
  after: 57c22781
- text: It's like being on hold. There's a faint hum, and I'm told my life is important to them. I'd like to be put through, on the whole. >> But I've got used to the music. That's what bothers me.
  prompts:
  - Where are you, if you're not there?
  - What's it like not being there?
  - Do you want to be there?
  after: e136fce2
- text: I've not quite given up. I still take that route, and there's a quicker one. So somebody in here's still hoping. >> I'd not noticed that till now. It's a bit touching, in a stupid way.
  prompts:
  - Have you given up on it?
  - What's it like to stop expecting?
  - Do you still hope at all?
  after: 8c84754c
- text: I was proud because it meant I could be both. Ice on scene and soft at home. Most people have to pick, and I thought I'd got away with it. >> I used to feel rather sorry for the others. That's a bit rich now.
  prompts:
  - Why were you proud of it?
  - What did the switch say about you?
  - What did it let you be?
  after: d1baba31
- text: The gaps went about five years ago. We used to get back to station, have some toast, and tell it to somebody. Twenty minutes, and you were a person again. >> It looked like idling, so they cut it. It was the bit that made the rest possible.
  prompts:
  - When did the gaps go?
  - What did you use to do between jobs?
  - What was in the gap?
  after: 709f6313
- text: I could take two minutes after wiping down, before I press the button. Stand by the back doors and think, that was Mrs So-and-so. >> Nobody would die of it, probably. I'd feel I was stealing.
  prompts:
  - Could you make a gap of your own?
  - How could you put one back?
  - Where might you find a pause?
  after: 709f6313
- text: It was very efficient. I got through more jobs than anyone on the station that year. I had a certificate. I just don't remember Isaac being seven. >> It's a poor exchange, looking at it. I feel robbed, and I did the robbing.
  prompts:
  - And was it efficient?
  - What did the saving cost?
  - What did you do with the time you saved?
  after: 59c1f4c4
- text: I'd not thought of it as something I was missing out on. It's my life as well, I suppose, that I'm not attending. >> I've only ever put it in as a complaint on behalf of others. It's odd to be an injured party.
  prompts:
  - Do you deserve to be in, too?
  - What about what you deserve?
  - Is it only for their sake you want it back?
  after: 9cecd858
- text: If it's not tiredness, then something's been shut off on purpose, by me, without my being told. You don't get it that complete by wear. >> Which means there's something it's shut off from. I don't like that inference.
  prompts:
  - If it isn't tiredness, what is it?
  - So what do you think it is?
  - What's your diagnosis now?
  after: 4c797e2b
- text: Once I knew, I did what everyone does with a lump. I told nobody and checked it daily. And I put in for two extra shifts. >> I've been so scornful of patients for that. I understand them completely now.
  prompts:
  - What did you do, once you knew?
  - Did you tell anyone?
  - What did you do with the fear?
  after: 50cf1170
- text: It's like finding a pound in an old coat. Not much, but it suggests there may be other coats. I'm trying not to grab at it. >> It's still there. It's sad, and I'm absurdly pleased with it.
  prompts:
  - What's it like to have one?
  - How is it, finding a feeling?
  - Can you stay with it a moment?
  after: ed16ea56
- text: I'd like them to be people again. Number forty was a Mr Adeyemi, who'd been a tailor, and felt my sleeve while I was doing his blood pressure. He didn't think much of it. >> There, he's come back a bit. I'd forgotten I had him.
  prompts:
  - What would you like them to be?
  - Who were they, before they were addresses?
  - Can you tell me about one as a person?
  after: bc4f1e02
- text: I'd love to cry. I feel like a man who needs to sneeze and has done for a year and a half. I've looked at lights and everything. >> It gets as far as the bridge of my nose. It's a miserable sort of blockage.
  prompts:
  - Do you want to cry?
  - Do you miss crying?
  - Would it be a relief?
  after: 2edc47ce
- text: A man who loses sleep over it would be one who still cares and can't get at it. Locked out, rather than moved away. >> It's a more uncomfortable thing to be. But I'd rather be him.
  prompts:
  - So what kind of man loses sleep over it?
  - What does that make you, then?
  - If not cold, then what?
  after: ccc2567b
- text: He retired on a Friday, and about six people came. I heard he died within two years, and that he'd kept every thank-you card, in order, in a shoebox. >> Nobody knew. I think about that shoebox a good deal.
  prompts:
  - What became of him?
  - What happened to that medic?
  - Where is he now?
  after: 50e18403
- text: It might not have to. With a crush injury you release it slowly, with fluids running and somebody watching the monitor. It's lifting it all off at once that does the damage. >> So there's a way of doing it. I'd just assumed I'd be on my own.
  prompts:
  - Does it have to come all at once?
  - Could it come a bit at a time?
  - What if we let it in slowly?
  after: 93dcce9b
- text: The whole church gave me credit. "Not a tear, and so good to his mother." I was held up to other boys. One of them hit me for it, and I took that well too. >> After that I could hardly start crying. I felt I'd signed for it.
  prompts:
  - Who gave you the credit?
  - What did they say?
  - What was it like being praised for it?
  after: abd18081
- text: The other two are my son, hot water, and guilt. It drops to about a six on Sunday nights, doing his hair. At work it's a flat ten. >> So it does vary. I'd have told you it didn't, and that's mildly encouraging.
  prompts:
  - What's in the other two points?
  - What gets through?
  - When is it less than eight?
  after: 833b4a87
- text: I was one of the ones who cared most. I can say that, it's in the past tense. So by my own account it's an occupational injury and not a verdict. >> It sounds thinner in the first person. But I didn't choke on it.
  prompts:
  - Were you one of the ones who cared most?
  - Does that apply to you?
  - Could you say it to yourself?
  after: 01e57bfc
- text: If I marked it straight I'd be over by a couple. Then there'd be a name for it, and a pathway, and someone else driving my vehicle. >> There'd also be treatment, which I gather works. I try not to think about that part.
  prompts:
  - What would happen if you met them?
  - What if you were honest on the form?
  - Are you really under them?
  after: be05a9e1
- text: I did all of it for about a year. I was sick in lay-bys. Then one morning it was none, and I thought, oh, that's better. >> I don't remember being consulted. I'd have liked a setting in between.
  prompts:
  - And you chose none?
  - Which did you go for?
  - What was it like feeling all of it?
  after: 12a4dc41
- text: I'm not the problem, I'm just the only part of it that comes to the house. Nobody gets to shout at a bed shortage. >> I know that on the way up the path. By the doormat I've generally forgotten.
  prompts:
  - Are you the problem?
  - Is being its face the same as causing it?
  - Is that fair on you?
  after: a0f0bf3a
- text: I don't know what else I could have done. I filed the reports and I went on the picket. Short of chaining myself to the doors, which would've blocked the bay. >> It's more that I stopped being surprised. That's what feels like collaborating.
  prompts:
  - What could you have done instead?
  - Did you really go along with it?
  - What would not going along look like?
  after: c4b9e3ec
- text: The particular people are an old lady with a hip, a friend I lost, and a lad I met in the winter. And my wife. That's the short list. >> I'd sooner do bed occupancy. But you can have the list.
  prompts:
  - Which particular people?
  - Who are you not talking about?
  - Could you tell me about one person?
  after: 2fa5559b
- text: On the doorstep I want to say, "I came as soon as they let me." It sounds like a child's excuse, so I say sorry and wipe my feet. >> I can feel the hours in the hall, like heat. It's a horrible thing to walk into.
  prompts:
  - What do you feel on the doorstep?
  - What's that moment like?
  - What do you want to say to them?
  after: 28e8f043
- text: I can't be in two places either, strictly. I've just always felt I should have found a way. I'd not accept that from him for a second. >> I could try using the voice on myself. It's never been pointed that way kindly.
  prompts:
  - Could you be that firm with yourself?
  - Why doesn't that apply to you?
  - Can you be in two places?
  after: fbebec64
- text: It was bad because he wasn't upset. He'd just worked out where I live and wanted to know the reason, like asking why fish are in the sea. >> It had become a fact about his dad. I felt the floor go a bit.
  prompts:
  - What made it so bad?
  - What did you feel when he said it?
  - What went through you?
  after: 3b7b8b6e
- text: When it hurts her she tucks her hair behind her ear and finds something to read on a packet. I've seen her get through a whole box of rice. >> I could chart it. I'd give anything to just go over there instead.
  prompts:
  - What do you see, when it hurts her?
  - How can you tell?
  - What does she do?
  after: 3f2c5cde
- text: There's generally one suitable bit, if I looked. Somebody's parrot. But it'd be a lie by selection, and she'd hear the rest standing behind it. >> She might be glad of the parrot, though. I've never offered it.
  prompts:
  - Is there nothing suitable at all?
  - Could you pick one small bit?
  - Does it have to be suitable?
  after: fd77fc13
- text: It was the first year of the pandemic. What I had to tell was that people were dying in their front rooms and I might be bringing it home to her. >> So I said "busy". It was meant to be temporary, and I'm sorry it took.
  prompts:
  - Which year was that?
  - What made it unfit to tell?
  - What happened that year?
  after: 355c8772
- text: For Maya it was a category one. At fourteen your friend's your airway. I'd have known that once, I'd have gone on lights. >> I mis-triaged my own daughter. It makes me feel sick.
  prompts:
  - What category was it for Maya?
  - How big was it to her?
  - What would she have rated it?
  after: 02f04637
- text: I think the sum is how long you wait for someone, with two children, at forty-three. And whether it's worse for them if she stays. I've not asked. >> She's very good at maths. I keep hoping she'll lose her place.
  prompts:
  - What do you think the sum is?
  - What's she working out?
  - Have you asked her?
  after: 777bd696
- text: It's not decided, or she'd have stopped looking like that. I could give her a new figure. That I know, and I'm trying, and I mind. >> She's been doing it on no information from me. That's frightening, and it's something I can fix.
  prompts:
  - Could you change the answer?
  - Can you give her something to put in the sum?
  - Is it decided yet?
  after: '41930037'
- text: It's not working, no. They've not got the pictures, but they've got the silence, and it's all over everything. My son brings me blankets. >> I've kept out the germs and let in the cold. That's hard to face.
  prompts:
  - Has keeping away kept them clean?
  - Is the distance working?
  - Aren't they affected anyway?
  after: 5358c65f
- text: They'd catch knowing that it can all stop on a weekday morning. I've had it since I was thirteen and you never get rid. They still think breakfast is safe. >> I love that about them. I'd do anything not to breathe on it.
  prompts:
  - What exactly would they catch?
  - What is it you'd get on them?
  - What are you afraid of passing on?
  after: 5358c65f
- text: I've been out on that step a good while, in all weathers. It's odd to have someone say I'm not footwear. I'd like to think I was the man who'd been wearing them. >> He could come in, couldn't he. That's got me in the throat.
  prompts:
  - You're not the boots.
  - That's a painful way to see yourself.
  - Do you really belong outside?
  after: a6ca20b6
- text: Real protection would be being there. That's all I wanted from mine, and he'd have given anything to do it. I've been doing voluntarily what killed me to have done to me. >> I'll have to go in. I feel sick, and quite clear.
  prompts:
  - What would protection really look like?
  - How could you put that right?
  - What do they need instead?
  after: 204cb64e
- text: I fitted it the summer before Isaac, with Maya passing screws. I put the worktop two inches high, for my back, because I was going to be at it for forty years. >> Everyone else has to reach. It's the only sign I live there.
  prompts:
  - What was it like, fitting it?
  - What did you imagine when you built it?
  - Who did you build it for?
  after: '27670403'
- text: I'd not call a patient pathetic. If I found a man who couldn't get out of his car, I'd get in beside him and ask how long it had been like this. >> I'd be very gentle with him. It's a pity he's not got a crew.
  prompts:
  - Pathetic is a harsh word.
  - Would you call a patient pathetic for that?
  - Could it be exhaustion rather than pathetic?
  after: 1f26f074
- text: At work the noise means something and I can act on it. At home it's just life going on, with no instructions. I keep trying to triage the cutlery. >> And I've my guard down, so it gets in. It's like having no skin from the gate onwards.
  prompts:
  - Why does it hurt at home and not at work?
  - What do you make of that?
  - What's different about home noise?
  after: 15a2f7c8
- text: I say it's for them. They've never asked for it. If you offered them the overtime money or me on a Saturday, I don't think they'd need to confer. >> So it may be for me. That's an uncomfortable thing to find under the noble bit.
  prompts:
  - Is it for them, really?
  - Would they want you to do it for them?
  - Have they asked for that?
  after: 0eb4c307
- text: I hated that she was home and I still couldn't have her. When she was at work I could just miss her. On the stairs she was twelve feet away and shut. >> My wife's said almost exactly that. I've gone cold all over.
  prompts:
  - What did you hate about it?
  - Why did you hate it?
  - What was the worst part?
  after: 964035f0
- text: They'd remember. If I did it tonight there'd be a silence, and then I think both of them would come, even Maya, pretending to be passing. >> I'd have to be ready for that. It makes my eyes prickle, just the thought of the feet.
  prompts:
  - Could you do the knock without wanting to?
  - What would happen if you did it tonight?
  - Would the kids remember it?
  after: cc540d38
