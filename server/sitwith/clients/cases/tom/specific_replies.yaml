- text: My hands are damp. They keep pulling my sleeves down over themselves. I don't know where to put them. >> They want to be in my pockets, really. I feel daft, paying them this much attention.
  prompts:
  - Stay with your hands.
  - What are your hands doing?
  - What do you notice in your hands?
- text: The welfare woman asked if I was all right, and when I'd last talked to anyone. Then she said to try this. >> She wasn't cross. I'd been braced for cross, so I didn't know what to do with it.
  prompts:
  - What did welfare say to you?
  - What did the welfare officer ask?
  - What did she say when she rang?
- text: I couldn't think when I'd last talked to anyone. Not properly. Probably the start of October, apart from family on the phone. >> It frightened me a bit, having to count back. That's why I said yes to this.
  prompts:
  - When did you last talk to anyone?
  - When did you last have a proper conversation with someone?
- text: There's no evidence he thinks I'm a joke, really. He was only crossing the road. I don't think he even saw me. >> It's just what I think, with his face on. It felt dead certain at the time.
  prompts:
  - What's the evidence he thinks you're a joke?
  - Did he do anything to show that?
  - How do you know what he was thinking?
  after: a1e46d15
- text: Could be he was just crossing a road, thinking about his dinner. If he did see me, he'd probably just have nodded. >> It's a bit of a comedown, not being that interesting. It's a relief as well.
  prompts:
  - What's another way of seeing that moment?
  - What else might that lad have been thinking?
  after: a1e46d15
- text: I stay down. I keep still, so nobody can ask me anything. It's different, said like that. Like it's me doing it. >> I'd thought it was just happening to me. I don't much like it.
  prompts:
  - 'Say it as yourself: I stay down.'
  - Try saying that with "I".
  - 'Can you own that: I keep myself down?'
- text: Tomorrow, about three. Past the postbox and down as far as the Co-op, then back. Not campus, yet. >> It's only five minutes further. It's embarrassing how big it feels.
  prompts:
  - Where would you walk to, and when?
  - How far could you get next time?
  after: 10e98800
- text: I'm not eating much, cereal and toast, mainly. And I hardly drink now. I only ever did with people. >> It all tastes like the box. I've gone in a notch on my belt.
  prompts:
  - Are you eating properly, and do you drink?
  - How's your appetite, and what about alcohol?
- text: It's in my throat, mostly. And a bit lower down, in my chest, like something's sat on it. >> It's not sharp. It's just heavy, and it doesn't shift when I swallow.
  prompts:
  - Where do you feel it?
  - Where is that in your body?
  - Whereabouts do you notice the sadness?
- text: Being like Dad used to mean steady. Now it's more that neither of us can say anything, and I've seen what that costs. >> He gets up and goes to work, though. I've only got the quiet half.
  prompts:
  - What's changed about being like your dad?
  - You used to be proud of being like him.
- text: I'm mud. I'm flat and cold and I don't go anywhere. I've got hold of his boots and I'm not letting go. >> That felt daft, and then it didn't. It's not trying to hurt me, it's just heavy.
  prompts:
  - Be the mud and speak as it.
  - Can you speak as the mud?
- text: Dad, probably, if I was going to shout for anyone. Or Josh, he's only downstairs. I don't, though. >> I don't want to bother them. I sort of hope they'll just look over.
  prompts:
  - Who would you shout for?
  - Who would you want to come?
  - If you could call out to someone, who would it be?
- text: The honest answer's no, I'm not okay. I've not been for ages, and I don't know why. >> It's the not knowing why that stops me saying it. People want a reason.
  prompts:
  - What would the honest answer be?
  - If he asked whether you're okay, what would you truthfully say?
  - Are you okay, really?
- text: If I don't manage it, I'll want to not come back here. That's what I do. I suppose I come anyway and say so. >> I'm nervous of that bit. I hate turning up with nothing.
  prompts:
  - What if you don't manage it?
  - What will you do if it doesn't happen this week?
- text: Since the summer, Dad. I've not been going in, or getting up. I'm sorry. I didn't want you to know. >> My voice has gone. I've never said that much to him in one go.
  prompts:
  - Answer him.
  - Tell your dad how long it's been going on.
  after: 2ebe858e
- text: Tomorrow teatime, I could go down to the kitchen. Somebody's always in about six. I'll take my mug, so I've got a reason. >> If I leave it till the weekend I'll have talked myself out of it.
  prompts:
  - When might you try going down to the kitchen?
  - Which day will you make that brew?
  after: 526afa66
- text: I'm always checking people's faces. I'm looking for the bit where they've had enough of waiting for me. >> It's knackering. It's partly why I stay upstairs, there's no faces.
  prompts:
  - You keep checking my face.
  - That's a lot of work, watching how I react.
  - What are you looking for when you check?
- text: If I thought you'd had enough of me, I'd not say anything. I'd just stop coming, and mean to email. >> That's what I do with everything. I don't want to, with this.
  prompts:
  - What would you do if you thought I was fed up?
  - And if you saw it in my face?
- text: I'm tired all the time, however much I sleep. Not sleepy, exactly. More like everything's uphill, even putting socks on. >> I put it on the form because it was the only bit I was sure of.
  prompts:
  - Tell me about the tiredness.
  - What do you mean by just tired?
  - What kind of tired is it?
- text: Nobody's actually said it's decided, that I've read. The welfare woman said people come back from longer. >> I just assume it's in the emails. It's hard to believe anything else at four in the morning.
  prompts:
  - Has anyone actually said they'll throw you off the course?
  - Would they really kick you out?
- text: Ellie's messages don't want anything off me. It's just a picture of the dog, and I give it a mark. I can manage that. >> She never asks how I am. It's a rest, not having to be anything.
  prompts:
  - What is it about your sister's messages?
  - Why can you answer Ellie and nobody else?
- text: I've still got a bit of confidence because I did it all last year. And I got myself here today. So it's in there somewhere. >> I'd not have counted that if you hadn't asked. It's not nothing.
  prompts:
  - What gives you those three points?
  - Why a three for confidence and not a zero?
- text: I reckon Dad'd be thinking, all that money, and he couldn't even get up. He'd not say it. He'd just put the radio on. >> I'd rather he shouted. I'd be sat there filling it in for him.
  prompts:
  - What do you imagine your dad would be thinking?
  - What would go through his head if he had to fetch you?
- text: Hardly drink now, I only ever did with people. And I don't take anything. Tried weed once in halls, that's it. >> I went even quieter on it. Nobody needed that.
  prompts:
  - Do you drink or take drugs?
  - Any alcohol or other substances?
- text: If it was one thing, it'd be getting up while it's still light. Everything else sort of hangs off that. >> I can't go in, or see anyone, if I'm asleep. It feels like the bottom brick.
  prompts:
  - If you changed one thing, what would it be?
  - Where would you want to start?
  - Which change would make the most difference?
- text: Josh might've stopped knocking because he thought he was mithering me. I did say no five times. He could be being polite. >> That's not the same as giving up on me. I'd not thought of it from his side of the door.
  prompts:
  - Is there another reason Josh might have stopped?
  - What else could explain him not knocking?
  after: 632d6e98
- text: It's good to know I can still be gutted about something. It means I've not gone off it, the course. I just can't get at it. >> It's like hearing your phone go in another room.
  prompts:
  - The sadness shows you still care.
  - So you're still in there somewhere.
  after: 0721e508
- text: I could knock for Josh, for once. Or text him, "Wednesday?" That's one word. Then I'd know. >> I'm scared he'll say he's going with someone else now.
  prompts:
  - How could you find out what Josh thinks?
  - How could you test that with Josh?
  after: 632d6e98
- text: I reckon Josh'd say he's busy, or he's going with someone else now. About seventy per cent sure. >> The other thirty, he just says "sound" and gets his bag. I daren't think about that one much.
  prompts:
  - What do you predict Josh will say?
  - How sure are you that he'd turn you down?
  after: 632d6e98
- text: If I had to give the feeling a name, lonely, maybe. Or sad. I'm guessing, it's like naming a bird from a long way off. >> I'm not used to having to say which. It makes me feel a bit thick.
  prompts:
  - If the feeling had a name, what would it be?
  - What would you call this feeling?
  - Can you put a word to it?
- text: I know the lying can't go on. I'm home for Christmas in three weeks, and she'll see my face. >> I keep thinking I'll have fixed it by then. I feel sick when I count the days.
  prompts:
  - You can't keep lying to them, can you?
  - How long can you keep that up?
  - They'll find out eventually.
  after: db46da35
- text: I could leave my door open again, I suppose. Just a bit, when they're in. I'd not have to go down, even. >> I'd have to shift the bowls first. It makes me nervous, but it's only a door.
  prompts:
  - How could you use that now?
  - Could you do something like that again?
  after: bb418935
- text: If Josh said yes, it'd mean he'd not given up on me. He was just waiting. And I'd been wrong for a fortnight. >> I'd not mind being wrong. I'd be chuffed, actually.
  prompts:
  - If Josh says yes, what would you learn?
  - What would it tell you if he still wanted to go?
  after: 632d6e98
- text: I could text Josh tonight, while I'm still awake and it's still a good idea. Then it's done before Wednesday. >> I'll probably send it and put the phone under the pillow.
  prompts:
  - When will you text Josh?
  - When are you going to send it?
  after: 632d6e98
- text: Josh would help, probably, if I asked. He's one I live with. He'd bang on my door at twelve and not make a thing of it. >> It's asking Josh that's hard. I'd have to tell him why.
  prompts:
  - Is there anyone who could help you stick to it?
  - Could someone give you a knock or go with you?
- text: I do hope I'm wrong about being someone who gives up. I keep setting the alarm, so some of me must think so. >> It's only a small bit. I'm scared of wearing it out.
  prompts:
  - Part of you hopes it isn't true.
  - You haven't entirely given up on yourself.
  after: 9722e6aa
- text: I'll start rewording the text, that's what'll stop me. I can spend two hours on one line, and then it's too late to send. >> It has to be just right, or it feels like it'll make things worse.
  prompts:
  - What could stop you sending the text?
  - What might get in the way of messaging him?
- text: Opening one of Dr Kaur's emails is about a seven out of ten. The newest one's a nine. >> My hands are sweating now, and my phone's in my pocket.
  prompts:
  - How anxious does opening the email make you, out of ten?
  - How hard would it be to open one?
  after: a4c14689
- text: I'd have said, don't go. That's all it needed, really. Don't go, I'm trying. >> It's only a few words. I've had them ready ever since.
  prompts:
  - What would you have said to her, if you could?
  - What did you want to shout?
  - What were the words that wouldn't come?
  after: c08c32ab
- text: When I think "tomorrow", I could say, you said that yesterday. Just put your shoes on, you can come straight back. >> It's a bit like talking to a dog. It might work, though.
  prompts:
  - What would you say back to that thought?
  - How could you answer "I'll do it tomorrow"?
- text: Not right this second, if that's all right. I'd not be able to talk after. I could open it in your corridor, on the way out. >> I do want to. I just don't want watching while I read it.
  prompts:
  - Would you like to open the email now?
  - Shall we look at it together here?
  after: a4c14689
- text: Stopping's a bit of a shame, actually. I'd only just got going. Now it's back to the room. >> I didn't think I'd mind. I'd been planning how to get out early.
  prompts:
  - How does it feel to stop?
  - What's it like that we're ending now?
- text: A whole tea's a lot. I could go down and make a brew while one of them's there, maybe. >> I don't want to say yes and then not. I've done enough of that.
  prompts:
  - Your homework is to eat with your housemates once.
  - Could you go down for tea with them?
  after: 526afa66
- text: Text Josh about Wednesday, one word, no editing. See what he actually says, instead of what I reckon. Then tell you. >> It sounds easy in here. I'm nervous, but I'll do it.
  prompts:
  - Can you recap what you'll do about Josh?
  - So what's the plan for this week?
  after: 632d6e98
- text: I turned back because I started picturing walking in, everyone looking. My legs just went heavy, by the postbox. >> It wasn't a decision. I was halfway home before I'd caught up with it.
  prompts:
  - Why did you turn back?
  - What stopped you at the end of the road?
  after: 10e98800
- text: I'd been awake all night anyway, and it was sunny, and I thought, go on then. I'm sick of missing it. >> I'd actually thought it was the day. That's what makes it worse.
  prompts:
  - What made you want to try yesterday?
  - What got you out of the door?
  after: 10e98800
- text: I went home and packed fish all summer. It wasn't a great one, to be honest. I came back already tired. >> I did every shift they'd give me. It stopped me thinking, I suppose.
  prompts:
  - What did you do over the summer?
  - How was your summer?
  - What happened between first year and now?
- text: Everyone's always said I was quiet. Teachers, aunties. It was on every school report. I don't remember not knowing it. >> It gets said in front of you, like you're a dog. After that it's hard to start talking.
  prompts:
  - Who first told you that you were quiet?
  - Have you always been the quiet one?
- text: Most people don't wait for me to finish. Teachers, seminars. Mum, even, she just answers for me. It's not nasty, the gap's just too long. >> By the time I've got it ready they're on something else. So I've mostly stopped getting it ready.
  prompts:
  - Who doesn't wait for you?
  - Do people usually give you time to answer?
- text: The fish packing's cold and boring. Six till two, putting haddock in boxes. I never missed a shift, though. >> You just stand there and it comes to you. That's what confuses me, I could get up for that.
  prompts:
  - What was the summer job like?
  - Tell me about packing fish.
- text: Lying in my room's nothing like what I wanted. I came here to be out on hills, finding stuff out. >> It's like I saved up for a holiday and I'm spending it in the airport.
  prompts:
  - How does that fit with what you want for yourself?
  - Is this the life you came here for?
- text: The first one I missed was a Tuesday, hydrology. I had a cold. Then I didn't follow the Thursday one, and it piled up. >> It was only two days' cold. It went, and I stayed in bed.
  prompts:
  - Which was the first lecture you missed?
  - What happened the first time you didn't go?
- text: At four minutes she puts the first equation up, and I don't know what the letters are. So I pause it to look them up, and don't. >> I feel ill when I see the tab. I can't close it, either.
  prompts:
  - What happens four minutes into the recording?
  - Why did you pause the lecture there?
- text: Going up the Bole Hills told me it still works, a bit. Outside still does something, if I can get to it. >> I'd half forgotten by the next day. I should've written it down.
  prompts:
  - What did that walk tell you?
  - What do you make of feeling better up there?
  after: 82860fe5
- text: If my throat hadn't gone, I'd have said, no, Dad, I'm not. Can you come and get me? >> It was right there. I felt about seven.
  prompts:
  - What would you have said to your dad if you could?
  - What did you want to tell him on the phone?
  after: fe8579db
- text: Dr Kaur takes hydrology. She's my tutor as well, which doesn't help. Small, walks really fast, wears boots indoors. >> She's the sort you want to do well for. So it's her face I'm pausing.
  prompts:
  - Who's the lecturer?
  - Who teaches that module?
- text: I don't think I could text Niamh. She asked when she needed it. It'd not be fair, landing on her now. >> I'd only spend two hours on it and put "hope you're well".
  prompts:
  - Could you text her and explain?
  - Have you thought of telling Niamh how you felt?
  after: 0c6ef7e6
- text: The book's about rivers. Old, with her pencil notes down the side. I read it all in a week, last spring. >> It's under some bowls now. I feel like I've nicked it.
  prompts:
  - What book did she lend you?
  - What was the book about?
  after: 8d2e4c97
- text: If a mate walked in late, I'd not think anything. I'd look up, and then go back to my notes. >> I can't remember one person who's come in late. Which is the point, I suppose.
  prompts:
  - What would you think of someone else who walked in late?
  - Do you judge other people who miss lectures?
- text: I can't resent Mum and Dad, they never pushed. I do wish, sometimes, they'd been a bit less proud. It'd weigh less. >> That's a rotten thing to say. I feel bad already.
  prompts:
  - Does part of you resent your parents' hopes?
  - Are you ever angry about the pressure from home?
- text: If you asked twice, I'd say no, I'm not all right. I've not been since the summer. >> That's all it takes, it turns out. It's a bit scary how near the top it was.
  prompts:
  - And if I asked you twice?
  - 'I''m asking again: are you all right?'
- text: I'd not thought of staying in bed as saying anything. If it is, it's saying, I can't carry all this. >> I'd never say that with my mouth. It makes me uneasy, that it might be getting out anyway.
  prompts:
  - Perhaps staying in bed says something you can't.
  - Could the bed be a kind of protest?
- text: If I was fair, I'd say, you've had a bad few weeks, and nobody's keeping score. Just go and sit at the back. >> It sounds like someone else talking. I quite like him.
  prompts:
  - What would you say to yourself if you were being fair?
  - Can you offer yourself what you'd offer a friend?
- text: Bump-starting would be putting my shoes on and going out before I've asked myself if I fancy it. Just round the block. >> I'd feel nothing for the first bit. I'd have to not take that as the answer.
  prompts:
  - What would bump-starting look like for you?
  - How could you act before you feel like it?
- text: The kinder version, I believe about forty per cent. More while I'm sat here than I will tomorrow. >> It's more than I'd have said when I came in. That's something.
  prompts:
  - How much do you believe the fairer thought?
  - How convincing is that new way of seeing it?
- text: About three in the afternoon, probably. I'm up by then, and it's still light. >> Any earlier and I'd be asleep through it, and then feel bad.
  prompts:
  - What time would you do it?
  - When in the day would suit you best?
- text: I'd keep to it better if someone was going to ask. I could tell my sister I'm sending her a photo from outside every day. >> She'd be merciless if I missed one. That'd help, weirdly.
  prompts:
  - How would you keep yourself to it?
  - What would help you stick with it?
- text: The bottom rung's probably just walking through campus. In the evening, when it's empty. Not going in anywhere. >> Then maybe the library. The lecture's about nine rungs up, and it makes me queasy.
  prompts:
  - What would be the first rung of the ladder?
  - What's the easiest step towards going in?
- text: About a five out of ten, with someone checking. Three on my own. >> Five's quite high, for me. I don't trust myself much lately.
  prompts:
  - How confident are you, now there's someone to check on you?
  - Out of ten, how sure are you with that help?
- text: I feel rubbish, and then I feel rubbish for feeling rubbish. The second lot's worse, I think. >> The first lot's just weather. The second's me having a go.
  prompts:
  - You feel bad about feeling bad.
  - So there's the low mood, and then the shame on top.
- text: I'd normally have my hood up and headphones on, and stare at my phone. So nobody can catch my eye. >> I'd feel a bit naked without. I could do the hood, maybe.
  prompts:
  - What do you do to feel safer when you're out?
  - Are there things you do to avoid being noticed?
- text: I'd not put that together. Me and Niamh was me and Dad, only I was Dad. She was the one waiting on the line. >> So I know exactly what it was like for her. That's horrible.
  prompts:
  - It's like you and your father on the phone.
  - You went silent with her the way your dad does.
  after: 0e167214
- text: I'm normally the one who answers and turns up. I don't recognise myself, blanking people. >> I keep wanting to tell them it's not really me. Only it is, at the minute.
  prompts:
  - That's not who you are.
  - This isn't like you, ignoring people.
  after: 3f69ce6c
- text: If Dr Kaur's worried, it means she cares, and I've left her worrying for weeks. Fed up, I could just take. >> People being kind sets me off. I've got nothing to put up against it.
  prompts:
  - Why would worried be harder to read?
  - What's difficult about her being concerned?
  after: 3f69ce6c
- text: I've always known with Dad. He's never said it, but I knew. So I thought she'd know, as well. >> You have to grow up with it to read it, I suppose. Nobody gave her the key.
  prompts:
  - You knew your dad loved you without him saying.
  - Did you expect her to just know, as you do with him?
- text: I do miss climbing with Josh. Not even the climbing, so much. Just being sat next to him on the mats. >> It was the easiest bit of my week. I feel sad every Wednesday.
  prompts:
  - Do you miss climbing with Josh?
  - Do you miss him?
  after: 632d6e98
- text: Go outside once a day, before it's dark, whether I feel like it or not. Only round the block. And tell somebody I've done it. >> It's not much of a plan. It's the first one I've not made at three in the morning, though.
  prompts:
  - What's your plan for getting out of your room?
  - Put the plan in your own words.
- text: I reckon I'll bump into someone off my course, and they'll ask where I've been, and I'll go red. >> I know it's a big campus. It feels about the size of a lift.
  prompts:
  - What do you predict will happen on campus?
  - What are you expecting if you walk through?
- text: I have talked, haven't I. It's because you left the gap. It turns out there's stuff there, if I'm given a run-up. >> I'm a bit surprised. I'd thought it was empty.
  prompts:
  - You've found the words today.
  - You did speak, when I waited.
  - You've said a lot, for someone who doesn't talk.
- text: I can't just turn up to climbing, not after saying no five times. It's gone past where you can just turn up. >> If it was that easy I'd have done it. I feel useless being told.
  prompts:
  - You should just go climbing on Wednesday.
  - Why not go with Josh this week?
  after: 632d6e98
- text: It is a commitment, for a week, anyway. I'll not promise more than a week. >> I've said "tomorrow" that many times, I'm wary of my own word.
  prompts:
  - Is that a commitment?
  - So will you do it?
  - Are you committing to that?
- text: If anyone asks, I could say, "Not been great, actually. Getting there." And keep walking. >> It's true, and it's short. I'd have to practise it on the stairs.
  prompts:
  - What could you say if someone asks where you've been?
  - Could you have an answer ready?
- text: Knowing Dr Kaur, she'd probably just say, come and see me. She's never been sharp with me. >> I'm still scared. But it's hard to picture her actually being horrible.
  prompts:
  - What is Dr Kaur most likely to say?
  - Realistically, how would your tutor reply?
- text: (puts his hands in his hoodie pocket) That's better, with my hands away. My shoulders have come down a bit. There's less of me showing. >> It's like being back under the duvet. Safe, and a bit stuck.
  prompts:
  - Put your hands in your pockets and see how that is.
  - Let your hands do what they want. What do you notice?
  after: 406de44b
- text: Nobody else knows about the meeting. Not the lads, not Mum and Dad. You're the first I've said it to. >> It's a bit better now someone else knows the date. I was going to just let it go past.
  prompts:
  - Have you told anyone about the meeting?
  - Do your parents know about the letter?
  after: ec4912f7
- text: The timetables all start at nine, and I get up at two. So I'm behind on them before I've put a foot on the floor. >> Then it's just one more thing I've not done. So that night I make another one.
  prompts:
  - Do you stick to the timetables?
  - What happens to the plan in the morning?
  after: f946ad41
- text: When I was upset it didn't go anywhere, really. I took it up to my room and waited for it to wear off. >> It always did, before. I suppose I'm still up there waiting.
  prompts:
  - What did you do with your feelings as a child?
  - Where did the sadness go, if nobody talked about it?
- text: We went to the indoor wall, down near the station. Bouldering, so no ropes, just big mats. We'd walk down together about seven. >> It was the easiest bit of my week. I've not been once this term.
  prompts:
  - Where did you go climbing?
  - What kind of climbing did you do?
  after: 632d6e98
- text: I do sort of wait for someone to come and get me. At home somebody'd shout you for tea. Nobody shouts you, here. >> It feels babyish, wanting that. I'd never ask for it.
  prompts:
  - Perhaps you're hoping someone will come and find you.
  - Part of you wants to be fetched.
- text: I was all right at climbing. Slow, but I'd work it out. Josh just jumps at stuff, he's got the arms for it. >> My hands have gone soft now. I was proud of them calluses.
  prompts:
  - Were you good at climbing?
  - Who was the better climber, you or Josh?
  after: 632d6e98
- text: I don't want leaving alone, not really. I just don't want asking. I'd like him to knock and not need a reason off me. >> It's a lot to expect, when I've not said. I miss him, that's all.
  prompts:
  - Do you want Josh to leave you alone?
  - Would you like him to knock again?
  after: 632d6e98
- text: Femi's the calm one, cooks proper meals. Ollie's loud and burns things. They're both sound. I just never see them now. >> Femi asks if I'm good, and Ollie shouts it up the stairs. I don't know what to say to either.
  prompts:
  - What are Femi and Ollie like?
  - Tell me about your other housemates.
  after: 3c35d528
- text: I could text Mum before Thursday, so it's said before she rings. Wednesday teatime, when she's in from work. >> Then I'd not have to do the voice on Thursday. I feel sick thinking about it, but a bit lighter.
  prompts:
  - When will you text your mum?
  - What day would you send her that message?
  after: b4db297a
- text: (looks up, then away) Looking at you's hard. My face goes hot and I want to check the carpet. You don't look fed up, though. >> I've not looked at anyone properly for weeks. It's a lot, but it's not horrible.
  prompts:
  - What's it like to make eye contact with me?
  - Try looking at me. What happens?
- text: We used to all eat together, Sundays mainly. Now I just do toast or cereal, once the kitchen's empty. >> I can smell whatever they're having from my room. It's a bit grim.
  prompts:
  - Do you eat with your housemates?
  - Do you cook for yourself?
  after: 74f64ce3
- text: (quietly) I need someone to expect me. That's hard to say to a face. It's true, though. >> It feels babyish, and my heart's going. I don't ask people for things.
  prompts:
  - Say to me, "I need someone to expect me."
  - Can you tell me directly that you need someone?
- text: I'm not cross with you. It's your job, there's a clock. Bit let down, maybe, and then I feel daft for it. >> I don't really do cross. I just go quiet and say it's fine.
  prompts:
  - Perhaps you're angry with me for ending the session.
  - Are you annoyed with me?
- text: Biscuit's a Staffy. A fat one, with a big daft head. He just leans on you. >> He's at home in Grimsby. I could really do with him here.
  prompts:
  - What breed is your dog?
  - Tell me about the dog.
- text: Euro Truck, it's called. I do five or six hours a night, on my own. >> It tells you your total. I've covered that bit up, it's embarrassing.
  prompts:
  - What's the game, and how long do you play it for?
  - How much time do you spend on that game?
  after: c3f7d7b6
- text: Stuff doesn't show on me much. People think I'm not bothered, because my face just sits there. I usually am. >> It takes a while to get from inside to out. By then they've mostly decided.
  prompts:
  - What you feel doesn't show on the outside.
  - People might think you don't care when you do.
- text: I don't think I'm addicted to the game. I don't even like it much. If it broke I'd just look at something else. >> It's just somewhere to be till I can sleep. It's not the game that's the problem.
  prompts:
  - Are you addicted to gaming?
  - Is the gaming the real problem?
  after: c3f7d7b6
- text: We were together eight months. She finished it because I didn't talk, basically. There wasn't anyone else. >> There wasn't even a row. I'd have known what to do with a row.
  prompts:
  - How long were you with her, and why did it end?
  - What went wrong between you and Niamh?
  after: 0c6ef7e6
- text: It was just four others off my course, and Dr Kaur going between the groups. I didn't know them much. I did the stopwatch. >> It's easy with people when there's a job on. I felt like one of them.
  prompts:
  - Who were you with on the field trip?
  - Who else was in your group that day?
  after: 0721e508
- text: Noticing was Mum's job, when I was little. She could tell from how I shut a door. I never had to say anything. >> So I never learned how you tell someone. It doesn't work from seventy miles off.
  prompts:
  - Who noticed when you were unhappy as a child?
  - Who looked out for you when you were small?
- text: It gets bigger, the fear, every time I stay off. It was about a three the first week. It's an eight now. >> So the thing that makes me feel better's making it worse. That's annoying.
  prompts:
  - What does avoiding it do to the anxiety in the long run?
  - Does staying away make it easier or harder next time?
- text: I've practised saying I've been a bit down. Then they'd ask what about, and I've not got a what about. >> That's the bit I dread. Them all looking, and me with nothing.
  prompts:
  - Why not just tell your housemates you're low?
  - I'm sure they'd understand if you told them.
  after: 526afa66
- text: If I went red and couldn't talk, I'd just sit down, I suppose. It'd be horrible for a minute, and then the lecture'd carry on. >> I've never thought past the going red. It sort of stops there, in my head.
  prompts:
  - How would you cope if everyone did stare?
  - Suppose you walked in and froze. What then?
- text: Everyone else is setting off when I've hardly been to sleep. I hear them all start up, and I pull the duvet over. >> It's like being on the wrong side of the road from everybody. It's lonely, that bit.
  prompts:
  - The world starts its day and you're left behind.
  - You're out of step with everyone else.
  after: c3f7d7b6
- text: I'd say, hang on. Don't go without me, I'm coming. I've not even got my boots, but wait. >> I'd never have shouted it. It's made my eyes sting, saying it in here.
  prompts:
  - What would you say to the people on the coach?
  - Speak to the coach as it pulls away.
  after: 385fe6b7
- text: Being waited for's strange. I keep expecting you to fill it in for me. When you don't, the rest of it turns up. >> It's nice, actually. I'm not used to getting to the end of one.
  prompts:
  - What's it like when I wait for you?
  - How is it to be given time?
- text: Bumping into someone off my course feels about eighty per cent. If I actually work it out, in the evening, more like ten. >> There's thirty thousand students. It just feels like they're all on my course.
  prompts:
  - How likely is it you'd meet someone you know on campus?
  - What are the chances of running into a coursemate?
- text: I do like it, you being curious. And I'm waiting for you to get to the end of me. It didn't take her that long. >> So I sort of want to go slow. Make it last.
  prompts:
  - My interest in you might feel risky.
  - Perhaps it's frightening that I want to know you too.
  after: 0c6ef7e6
- text: (to the chair) Mum, hang on. Let me finish. I'm not done, I've just not got there yet. >> That felt rude. And a bit good. She'd be mortified, she doesn't know she does it.
  prompts:
  - Tell your mum to let you finish.
  - Say to her, "Wait for me to answer."
- text: Tomorrow, about seven, I could walk through campus. It's dark by then, and most people have gone. >> I'll have been up five hours, so I've no excuse. It makes me queasy, putting a time on it.
  prompts:
  - When will you do the campus walk?
  - What day will you try going onto campus?
- text: Josh'd probably go, "Oh, mate," and not know what to do with his arms. Then he'd get chips in. >> He'd not laugh, I know that. It's me I don't trust, I might go to bits.
  prompts:
  - What do you think Josh would say if you told him about Niamh?
  - How would he react to hearing you got dumped?
  after: 0c6ef7e6
- text: I might not come back, is the honest answer. I'd mean to, and then it'd be next week. I don't want to do that with this. >> It's what I do with everything. It helps a bit that you've said it first.
  prompts:
  - I wonder if you'll drop out of this too.
  - Might you avoid coming here, like the lectures?
- text: I nearly went home, after the coach. But I was already nearer here than there, so I just kept walking. >> I'd said I'd come, as well. I don't like leaving someone sat waiting.
  prompts:
  - How did you get yourself here after that?
  - What kept you from turning back today?
  after: 385fe6b7
- text: Just Tom. And I'm twenty. Twenty-one in June. >> Thomas is only for when I'm in trouble. I did wonder if I was.
  prompts:
  - What do you like to be called, and how old are you?
  - Can I check your name and age?
- text: I sleep loads, five in the morning till about two. And I'm not that hungry. It's cereal and toast, mainly. >> I never feel like I've slept, and nothing tastes of much.
  prompts:
  - How are you sleeping and eating?
  - Any changes to your sleep or appetite?
- text: I live with three other lads, in Crookes. And I'm single. I was seeing someone, till the summer. >> It's a bit of a sore one, that.
  prompts:
  - Who do you live with, and are you in a relationship?
  - Do you live with a partner or friends?
- text: It's for me, mainly, making it sound smaller. If I say it properly I've got to hear it. >> And a bit for you. I don't want you thinking I'm a waste of a slot.
  prompts:
  - Who are you playing it down for?
  - Is that to protect me or yourself?
  after: f0367cf3
- text: I was scared Femi'd stop and ask properly. Like, "No, but are you?" And I'd be stood there with nothing. >> He'd only have been being nice. That's sort of what I can't face.
  prompts:
  - What did you think Femi would say?
  - What were you afraid of on the landing?
  after: fcd74421
- text: Dad doesn't let on, if he struggles. He goes quiet and does jobs. When Grandad died he did the whole fence. >> I've wondered since what was going on in there. I never thought to, at the time.
  prompts:
  - Has your dad ever been low?
  - Have you ever seen your father upset?
- text: I don't really want someone else. It's not a vacancy. It was her. >> I know people mean well, saying it. It's partly why I said I wasn't bothered.
  prompts:
  - You'll find someone new.
  - There are plenty of other people out there.
  after: 0c6ef7e6
- text: I didn't plan the walk. I'd got my shoes on for the milk, and I just didn't turn round. It's easier once you're already out. >> It's the door that's the hard bit. After that my legs know what they're doing.
  prompts:
  - How did you manage to get up to the Bole Hills?
  - What made that walk possible?
  after: 82860fe5
- text: If I see a green coat I look at the floor and go another way. Then I go home and read our old messages. >> It doesn't help. I just feel sick, and then blank for a day.
  prompts:
  - What do you do when something reminds you of her?
  - How do you react when you think you've seen Niamh?
  after: 0c6ef7e6
- text: I've not thought it was Niamh, why I stopped. That was August, and I stopped in October. I had a cold. >> I was already dragging by then, though. I don't know. I don't like thinking it might be.
  prompts:
  - Do you think the break-up is why you stopped going to lectures?
  - Is all this because of her?
  after: 0c6ef7e6
- text: I know it's me that stays away. I still feel left out. I want them to come and get me, and I'd hide if they did. >> It makes no sense. I can't even be annoyed with anybody.
  prompts:
  - You shut yourself away and then feel excluded.
  - Part of you wants to be included and part of you hides.
  after: 18ced193
- text: I'd not thought of it as mourning. Nobody's died. But I've not really got going since, and it does feel like I'm not allowed to. >> I had one job, which was to say something. Maybe I think this is about what I've earned.
  prompts:
  - Perhaps you're grieving for her.
  - I wonder if staying in bed is a way of punishing yourself.
  after: 0c6ef7e6
- text: If Josh said he was busy, I'd put "no worries" and feel rubbish for a night. I could ask about the week after, I suppose. >> He asked me five times. I probably owe him more than one go.
  prompts:
  - What if Josh says no?
  - How would you cope if he turned you down?
  after: 632d6e98
- text: Josh, if it was one person. He's the easiest. You don't have to say much to Josh for it to count. >> I'd only need "all right" and he'd do the rest. I do miss him.
  prompts:
  - Who would you most like to speak to?
  - Which of them would be easiest to start with?
- text: Going in the kitchen with them there's about a six out of ten. Eight if it's all three. >> It's daft, for a room with a kettle in. My hands are sweating, though.
  prompts:
  - How anxious does going down to the kitchen make you, out of ten?
  - Rate how hard it would be to face your housemates.
  after: 526afa66
- text: A better rule might be, if you can't sort it yourself, tell somebody before it's been six weeks. >> It's not very catchy. It'd have saved me a lot of ceiling, though.
  prompts:
  - What would be a more helpful rule to live by?
  - How could you rewrite that rule?
- text: It's sad, hearing it out loud. It's so short. It would've fitted in the time she gave me, easy. >> I feel sick that she's not the one who got it. But it's a relief it's been said somewhere.
  prompts:
  - How does it feel to say the words you couldn't say to her?
  - What's it like to hear yourself say that to Niamh?
  after: 0c6ef7e6
- text: What'd stop me telling Josh is it's been three months. It's a weird thing to come out with now, over a kettle. >> And I might cry, and he'd not know where to look. That's the main bit.
  prompts:
  - What would get in the way of telling Josh about her?
  - What makes it hard to tell him the truth about the break-up?
  after: 0c6ef7e6
- text: I'd not thought of that, you being the one who goes. I'll say something this time, then. I'd like to come back. >> That was quicker than I usually manage. My heart's going.
  prompts:
  - Our ending today is a bit like her leaving.
  - Now I'm the one leaving you on the bench.
  after: 0c6ef7e6
- text: It is a bit like that, in here. You don't make me fill the gaps. Only you're facing me, which takes some getting used to. >> I don't mind it as much as I did at the start.
  prompts:
  - Is it a bit like that here, with me?
  - Maybe this is like sitting next to Josh.
- text: I'm saying no to being looked at, I think. Walking in, and being asked where I've been. It's not the lectures themselves. >> I'm saying no to all the good bits with it, though. That's the stupid part.
  prompts:
  - What are you refusing by staying in bed?
  - What is it you're really avoiding?
- text: The day's not really gone at one, I suppose. There's three hours of light left. It just feels spoiled, like a page with a mistake on. >> I always want to start on a clean one. So I never use any of them.
  prompts:
  - Is the whole day really wasted if you wake late?
  - Could you still do something with the afternoon?
- text: Nobody had set it, that was the difference. I wasn't catching up, I just wanted to know something about glaciers. >> The minute it's for uni it goes heavy. On its own it's still interesting.
  prompts:
  - What was different the night you read the textbook?
  - Why could you read then, and not other times?
  after: 7ec1752c
- text: I could read something that's not on the list. Just ten minutes, whatever I fancy, and not count it as catching up. >> I've got a book about rivers somewhere. It'd be nice to like it again.
  prompts:
  - How could you do more of what interests you this week?
  - How might you bring some of that curiosity back?
- text: It was good, her being the talker. It suited us, I thought. She did the words and I did the listening. >> Turned out it only suited me. I didn't notice till about June.
  prompts:
  - Were you and Niamh very different?
  - What was it like being with someone so talkative?
  after: 8e725134
- text: The geography's mine. Mum and Dad never pushed it. It's just got their hopes strapped to it now, so it's heavier to pick up. >> I'd want it even if nobody knew. I'd forgotten that.
  prompts:
  - Are you doing the degree for yourself or for your parents?
  - Whose dream is it?
- text: There's a bit of me that's not given up, I suppose. It sets the alarm every night. It got me here. >> It's only small, and it gets outvoted every morning. I'm glad it's there, though.
  prompts:
  - Part of you is still trying.
  - Something in you hasn't given up.
- text: I could try getting up half an hour earlier each day. It slid later a bit at a time, so it might slide back. >> Straight to eight I'd never do. Half one I can just about picture.
  prompts:
  - Could you move your waking time earlier gradually?
  - What about getting up a little sooner each day?
- text: I could stop the game at three, instead of five. Park the lorry up somewhere. It's the lying there after I'm not keen on. >> That's when it all starts up in my head. I'd need something for that bit.
  prompts:
  - Could you set a time to stop playing?
  - What about cutting down the gaming at night?
  after: c40e54c4
- text: Ellie'd notice I was answering in the daytime. And I might send her a picture back, for once, of something outside. >> She'd ask who'd nicked my phone. I'd like that.
  prompts:
  - What would your sister notice if things were better?
  - How would Ellie know you'd improved?
- text: Nobody came after me, when I packed in football. I'd said I'd gone off it, so they believed me. Dad just put my boots in the shed. >> I used to go and look at them. I wanted somebody to say, don't be daft, get in the car.
  prompts:
  - Did anyone notice when you stopped going to football?
  - Did your parents try to get you to go back?
  after: fff5319b
- text: When it's quiet at night I go through it all. What I've missed, who I've not answered, what I'll say. Then round again. >> It never gets anywhere. It's like a washing machine with nothing in.
  prompts:
  - What goes through your mind when you try to sleep?
  - What do you lie there thinking about?
  after: 1efbb094
- text: If the email's bad, at least I'd know. I'd probably go to bed for a day. Then I could bring it here. >> It can't be much worse than the ones I've written for her in my head.
  prompts:
  - What will you do if the email is bad news?
  - How would you cope if Dr Kaur is cross?
  after: 3f69ce6c
- text: I'd want you not to believe me, if I said I was fine. I'll probably say it anyway. You'd have to ask twice. >> It's not very fair, making people do that. It's the only way I know.
  prompts:
  - Perhaps you want me to see through the "fine".
  - Should I believe you when you say you're okay?
- text: Text, probably. I could message Josh, "knock for me at twelve?" Then I'd not have to do it with my face. >> He'd just send a thumbs up. It's daft how hard it feels.
  prompts:
  - What would be the easiest way to ask Josh for help?
  - How could you bring it up with him?
- text: I'd rather have it straight. If you'd told me it'd all be fine, I'd have said "yeah" and not come back. >> It's easier to believe the other stuff you say, now.
  prompts:
  - You prefer honesty to reassurance.
  - You don't want to be fobbed off.
- text: If I miss a day, I suppose I just go the next one. And not decide the whole week's spoiled. >> That's the bit I'm bad at. One miss and I usually pack in.
  prompts:
  - What will you do if you miss a day?
  - What if you slip up?
- text: Tell them, I suppose. If they find out by themselves it's the lying they'll remember. I'd sooner it came from me. >> I've said that now, haven't I. It's made my stomach go.
  prompts:
  - Would you rather tell your parents or have them find out?
  - Are you going to tell them before Christmas?
  after: db46da35
- text: You don't let much go, do you. It's been a bit like being got out of bed. I think I needed it. >> I'd have said "dunno" for an hour otherwise. I'm knackered, mind.
  prompts:
  - How has it been, me challenging you?
  - Was I too direct with you today?
- text: I like it being practical. There's something to actually do, and it's not massive. I thought it'd be all lying on a settee. >> I'm a bit nervous of having homework again. At least I know what the letters stand for.
  prompts:
  - How do you find the CBT approach?
  - Does this way of working suit you?
- text: Scared, mainly, thinking of them all looking. And embarrassed. My face goes hot and I'm not even there yet. >> It's only a room with people in. I feel pathetic, being that frightened of it.
  prompts:
  - How do you feel when you picture everyone staring?
  - What emotion comes with the thought of walking in?
  after: cbc6ed19
- text: Josh'd notice I was in the kitchen, in daylight, with my shoes on. And eating something that wasn't cereal. >> He'd not make a thing of it. He'd just put extra toast in, and I'd be chuffed.
  prompts:
  - What would Josh see that was different?
  - How would Josh know things had changed?
  after: 9b27cfb1
- text: Dad's, I suppose, if it's anyone's disappointment. And Mum's. They've never actually been disappointed in me. I've just never given them the chance. >> They'd not shout. They'd go quiet and be nice, and I couldn't stand that.
  prompts:
  - Who are you afraid of disappointing?
  - Whose disapproval do you expect?
- text: In between, it's just me and the room. Nobody comes in, so there's nothing to stop me going over it. All day, really. >> It's dead quiet up there. I get sick of my own head.
  prompts:
  - You're alone in your room with all of this.
  - And the rest of the week you're on your own with it.
  after: db46da35
- text: I just set the alarm without thinking. At night I always reckon tomorrow might be the one. Some bit of me must still believe it. >> It's a bit daft, after six weeks. I'd be scared if I stopped, though.
  prompts:
  - What keeps you setting the alarm?
  - How have you managed not to give up on the alarm?
  after: ad58519d
- text: I reckon Josh has given up on me. Not nastily. He just thinks I'm more bother than I'm worth, and he's got other mates. >> I can't blame him. It still makes me feel sick, on a Wednesday.
  prompts:
  - What do you think it means that Josh stopped knocking?
  - What do you assume Josh thinks of you now?
  after: 632d6e98
- text: With the smoke alarm I didn't have time to think. We were all just out there, and nobody was looking at me, they were looking at Ollie. >> There was no walking in to do. I was already there, and it was easy.
  prompts:
  - What was different the night of the smoke alarm?
  - How did you manage to join in out in the yard?
  after: 97be5e92
- text: There's nothing I want, is the thing. I go through stuff I could get up for, and none of it does anything. So I stay put. >> It's not even horrible. It's just blank, and I'm sick of it.
  prompts:
  - Nothing seems worth getting up for.
  - There's nothing pulling you out of bed.
  after: 8265774b
- text: I reckon the email says where've you been, and this isn't good enough. Politely. And then something about a meeting. >> It might only say, are you all right. I can't get myself to believe that one.
  prompts:
  - What do you predict the email will say?
  - What are you expecting to find when you open it?
  after: a4c14689
- text: I've never been someone who lies to them. I used to own up to stuff before they'd even found it. I don't recognise myself. >> I come off the phone and I don't like who's holding it.
  prompts:
  - Lying isn't like you.
  - That's not how you've been with your parents before.
  after: db46da35
- text: The plate doesn't really fit with Josh having given up, does it. You don't put foil on for someone you're done with. >> I'd not put them two next to each other. It makes me feel better, and worse for not saying thanks.
  prompts:
  - What does the plate of food tell you about Josh?
  - Would he cook for you if he'd given up on you?
  after: c0eea322
- text: I could open the email tonight, about nine. I'm most awake then, and she won't be at her desk, so nothing can happen. >> If I leave it till tomorrow it'll go the way of everything else. I feel sick already.
  prompts:
  - When will you open the email?
  - What day and time could you read it?
  after: a4c14689
- text: I do sort of expect you to give up on me, like she did. People wait for a bit, and then they've got somewhere to be. >> So I'm rushing to find something to say, and that's when it all jams.
  prompts:
  - You're afraid I'll leave as she did.
  - Perhaps you expect me to give up on you too.
  after: 0c6ef7e6
- text: Ellie could ask me, my sister. She messages every day anyway. She'd not need to know why, she just likes having something on me. >> She'd be merciless. It'd help, weirdly.
  prompts:
  - Who else could check how it went?
  - Is there anyone who could ask you about it?
- text: What'll stop me is thinking I'll do it in a minute. Then I'll put a video on, and it'll be four in the morning. >> I never decide not to. It just slides, and then I feel rubbish.
  prompts:
  - What might get in the way of doing it tonight?
  - What could stop you?
- text: Ellie'd say I'm good at nothing, to my face. But she'd tell her mates I know stuff. And that I always answer her. >> She does think I'm all right, underneath. It's nice, being somebody's big brother.
  prompts:
  - What would your sister say your strengths are?
  - What does Ellie value about you?
- text: I could tell myself, it's two minutes, and you'll feel sick whether you do it or not. So you may as well have done it. >> It's not very inspiring. I might listen to it, though, because it's true.
  prompts:
  - What could you say to yourself when you start putting it off?
  - How would you talk yourself into it?
- text: I suppose he does get out now and then, the old me. I've not had anyone to say stuff to. It's nice that you noticed. >> I thought he'd gone altogether. It's a relief if he's only been indoors.
  prompts:
  - I can see some of the old you here today.
  - Your sense of humour is still there.
  after: d9e231f5
- text: It is a lot, for five minutes on a bench. I'd not give anyone else that long. I just can't seem to let myself off. >> I keep going back and doing it again, and I still don't say anything. It's knackering.
  prompts:
  - You're punishing yourself very hard for freezing.
  - Can you forgive yourself for not speaking that day?
  after: c08c32ab
- text: Go down and make a brew while one of them's in the kitchen. Stay as long as the kettle takes. Then tell you how it went. >> It's three minutes. I'm nervous, but it's a size I can picture.
  prompts:
  - Remind me what you're going to do about the kitchen.
  - Can you recap the plan with your housemates?
  after: b6453947
- text: Found it okay, ta. And I've never had counselling. This is the first, so I don't really know what happens. >> I've only seen it on telly. I'm a bit nervous.
  prompts:
  - Did you find us all right, and is this your first time?
  - Did you get here okay? Ever seen a counsellor?
- text: The rest I can't get hold of. I know something's up, I just couldn't tell you what. I've stopped going to lectures, I know that much. >> It's like trying to describe a smell. I feel stupid, not knowing.
  prompts:
  - It's hard to put your finger on what's wrong.
  - Apart from the tiredness, it's all unclear.
- text: I wasn't going to go because they'll ask me why, and I've not got a why. I'd just be sat there going red. >> If I don't go, at least I don't have to watch them decide. It's cowardly, I know.
  prompts:
  - Why weren't you going to go to the meeting?
  - What puts you off attending it?
  after: ec4912f7
- text: It's embarrassing in front of everyone, really. People on my course, the lads I live with. You, a bit. Anyone who just gets up and goes. >> It's such an easy thing not to be able to do. I go hot thinking about it.
  prompts:
  - Who do you feel embarrassed in front of?
  - Whose eyes do you imagine on you?
  after: cbc6ed19
- text: I don't know what Dad's doing, in the car. Just sitting, with the engine off. Getting himself ready to be all right, maybe. >> That's what I do, on the stairs. It's sad if he's been doing it all this time.
  prompts:
  - What do you think your father is doing, sat in the car?
  - What goes on for him out on the drive?
  after: 38e4ecd5
- text: Six weeks, I've been off. And I'm miles behind. There's an essay and a lab report I've not handed in. >> Exams are in January, as well. I feel sick when I add it up.
  prompts:
  - How long has it been, and have you fallen behind?
  - How far behind are you with the work?
  after: 6a2a841a
- text: It might be to do with Niamh. It's the same time, when you say it. I'd just thought I was over it, because it went quiet. >> It seems a lot to come from getting dumped. I'd feel soft if that's all it is.
  prompts:
  - Could the low mood be connected to the break-up?
  - It started around when she ended things.
  after: 0c6ef7e6
- text: I reckon the emails say she's fed up with me. And then there's a date to clear off by. >> They could just be worried, I suppose. I'd find that nearly harder to read.
  prompts:
  - What do you imagine is in the emails?
  - What do you think your tutor has written?
  after: 3f69ce6c
- text: I could text Josh, I suppose. Just "you about?" or something. It's been that long, I'll probably stare at it for an hour first. >> He'd be fine about it. It's me that makes it a big thing.
  prompts:
  - Could you just send Josh a message?
  - How about texting your housemate?
- text: In bed I'm about a three. Up the Bole Hills was maybe a five. Not happy, but I could feel my face. >> Two points, for a walk. It's more than I'd have guessed.
  prompts:
  - How did your mood on the walk compare with being in bed?
  - Rate how you felt up the hill, out of ten.
  after: 82860fe5
- text: We get on fine, me and the lads. I just don't go out, or see them much. Not since the start of October. >> Nobody's fallen out. I've just sort of gone upstairs and stayed there.
  prompts:
  - Do you get on with your housemates, and do you go out?
  - Do you socialise with the people you live with?
- text: The letter says you can bring someone, I think. I stopped reading about there. It'd be better than going in on my own. >> I'd have to ask them, though. That's always the bit.
  prompts:
  - Could you take someone with you to the meeting?
  - Could the union support you at it?
  after: ec4912f7
- text: Josh did think of me, I suppose. I keep telling myself he'd just made too much. But you don't put foil on by accident. >> It doesn't go with what I think about myself. I don't know where to put it.
  prompts:
  - And yet Josh went to the trouble of feeding you.
  - He seems to treat you as a real friend.
  after: c0eea322
- text: I do think I'm just your two o'clock. You're being nice, but you'd be nice to whoever it was. That's fair enough, it's your job. >> I'd feel daft thinking it was anything to do with me. I'd sort of like it to be.
  prompts:
  - Perhaps you feel you're just another client to me.
  - Do you think you matter to me?
- text: Josh'd just go, "No worries, mate," and mean it. Then he'd probably ask if I wanted chips. He's not one for making a thing. >> I know that, when I think about it. It doesn't stop me being scared.
  prompts:
  - How do you think Josh would respond?
  - What would Josh say if you told him you'd been struggling?
- text: It's safer, assuming people aren't that fussed. Then you can't be wrong in the embarrassing direction. >> You never find out, though. I suppose that's the price, and it's a bit lonely.
  prompts:
  - It's safer to assume you don't matter to people.
  - If you expect nothing you can't be let down.
- text: I'd tell the meeting I want to stay. That it's not that I can't be bothered, I've just not been right. And ask if there's a way back. >> It's about three sentences. I'd have to have it written on something.
  prompts:
  - What would you want to say at the meeting?
  - What do you want the department to know?
  after: ec4912f7
- text: They'd not be angry, Mum and Dad. They don't shout. They'd just go quiet and be hurt, and I could cope with shouting. >> It's their faces I can't stand thinking about.
  prompts:
  - Would your parents be angry?
  - Are you scared they'd be cross with you?
  after: db46da35
- text: I did come, didn't I. Nobody fetched me. I think I'd got more sick of the room than I was scared of here. >> It's not like me, going first. I'm a bit surprised at myself.
  prompts:
  - You came here of your own accord.
  - This time you came to find someone instead of waiting.
- text: If one of them actually came up, I'd pretend to be asleep. Then I'd listen to them go back down, and be gutted. >> It's mad. It's the only thing I want, and I'd lie there holding my breath.
  prompts:
  - What would you do if a housemate did come and find you?
  - And if someone knocked on your door?
  after: 526afa66
- text: I was hoping you'd tell me what's up with me, I suppose. What I expect is you'll be nice for a bit and then run out. >> That's not about you. It's just what I reckon happens, if you take too long.
  prompts:
  - What do you expect from me?
  - What were you hoping I would do?
- text: You'd have to ask me twice, probably. The first one I just say I'm fine, it comes out on its own. Hardly anybody asks twice. >> It's not fair on people. They're only believing what I tell them.
  prompts:
  - People would have to try twice to reach you.
  - You need someone to persist.
- text: If Josh answers nicely, it'd mean he's not gone off me. And that I've been hiding from someone who'd have been fine about it. >> I'd feel a bit of a prat. A happy one, though.
  prompts:
  - What would it tell you if Josh replied warmly?
  - What would you learn if he's glad to hear from you?
  after: 5e086ae4
- text: That's about all of it, yeah. It sounds more sortable when you say it in order. >> In my head it's just one big lump. It's a relief it's got bits.
  prompts:
  - Have I summed that up right?
  - Is there anything I've left out?
- text: The tiredness came first. I was dragging from about the end of August. I didn't stop going in till October. >> I thought I could walk it off. It just kept getting heavier.
  prompts:
  - Which came first, being tired or missing lectures?
  - Were you low before you stopped going in?
- text: I've never asked Dad about it. You don't, with him. I just used to watch from the landing till he came in. >> He'd come through the door and say "all right", and that was that. It worried me, though.
  prompts:
  - Have you ever asked your dad about sitting in the car?
  - Did you talk to him about it?
  after: 38e4ecd5
- text: I'm in second year. First year was good, actually. Got a sixty-four, hardly missed anything. >> I liked it, as well. I can't work out where that's gone.
  prompts:
  - What year are you in, and how did last year go?
  - How far into your course are you?
- text: The worst bit of someone asking is I'd have no answer. I'd just stand there, and they'd see there's no reason. I've just been in bed. >> Then they'd know what I'm like. That's what makes me go hot.
  prompts:
  - What would be so bad about being asked where you've been?
  - What's the worst thing about going red in front of them?
- text: I do it here as well. I sat outside for ten minutes, getting my face sorted. You're getting the tidied-up version. >> I don't know what the other one'd look like. I'm nervous of finding out.
  prompts:
  - Are you putting on a front with me too?
  - Do you prepare yourself before you let me see anything?
- text: Underneath, it's probably just me sat here not saying anything, or crying. No jokes in it. I don't think it'd be very interesting. >> The jokes are so it's not a waste of your time. It's tiring, keeping them coming.
  prompts:
  - What would I see if you dropped the front?
  - What's under the jokes?
- text: I can feel it going, and I still lie there. That's what I can't get over. I'm watching myself waste it. >> It's like it's somebody else's tap. I get so fed up with him.
  prompts:
  - You can see your life slipping by.
  - Time is passing and you can't stop it.
  after: 1623bc77
- text: She was right, about nothing coming back. It all went in, though. I heard every word. I just never said. >> From her end it must've been like talking to a wall. I hate that.
  prompts:
  - Do you think she was right about you?
  - Was what she said fair?
  after: 0e167214
- text: You're getting the true stuff, just the short version. I've not lied to you. I'm leaving out the bits I don't know how to say. >> It's still more than anyone else has had. It makes me nervous, how much.
  prompts:
  - Are you giving me an edited version too?
  - I wonder what you're leaving out with me.
- text: It's sad about all of it, I think. That I had a life here and I liked it, and I've let it go quiet. And nobody knows. >> I thought I was just tired. It's odd, finding that underneath.
  prompts:
  - What is the sadness about?
  - What do you think you're sad for?
- text: It'd not be the end of the world, Mum knowing. It'd be one horrible phone call, and then it'd be done. It's just getting to the other side of it. >> I'd probably be relieved. I can't feel that bit in advance, only the horrible bit.
  prompts:
  - Would it really be so bad if your mum knew?
  - What's the worst that could happen if you told her?
- text: I do wish one of them would just say it. "Tom, what's going on?" I'd hate it, and then it'd be out. >> They're all being so tactful. It's lonely, being given that much space.
  prompts:
  - You wish your housemates would ask you directly.
  - Part of you wants one of them to say something.
  after: 526afa66
- text: What's stuck is that it was the same week. Seeing Niamh, and stopping. So there might be a reason, after all. >> I've been calling it idle for six weeks. It's a relief, and it hurts more.
  prompts:
  - What's staying with you from today?
  - What will you take away about Niamh?
  after: feeca319
- text: I could put, "I've been low since the summer and haven't been able to come in." That's true. It just looks small, for a box that size. >> I keep thinking they want a death or a broken leg. I'd feel a fraud handing it in.
  prompts:
  - What could you write on the form?
  - How would you explain it in the box?
  after: 62e02304
- text: Two things is about my limit. I reckon I'll manage one, and feel bad about the other. I'll have a go at both. >> It's more than I've done in six weeks. I'm nervous of promising.
  prompts:
  - Is that too much homework?
  - Do those two tasks feel manageable?
- text: It's good to know you'd notice, if I didn't turn up. I'd probably not open the letter. I'd know it was there, though. >> It makes it harder to vanish. I think I want it to be harder.
  prompts:
  - I would notice if you didn't come.
  - If you miss a session I'll get in touch.
- text: Mum does the talking, at ours. And my sister. Me and Dad just sort of stand near it. >> It's always worked fine. It's only now I could do with having had some practice.
  prompts:
  - Who does the talking in your family?
  - Is anyone at home a talker?
- text: I know it gets worse the longer I leave it. I think about that most of the day. Knowing doesn't seem to move my legs. >> It just adds on to the pile. I feel thick, knowing and still not going.
  prompts:
  - The longer you stay away, the harder it'll be.
  - You know avoiding it makes it worse?
  after: 7dc74e98
- text: Mum and Dad are in Grimsby, hour and a half off. I've not been back since September. I keep saying I've too much work on. >> Last year I went every month. I miss it, I just can't face them.
  prompts:
  - Do your parents live nearby, and do you see them?
  - How often do you see your family?
- text: Telling myself I don't care makes it hurt less, I suppose. If I'm not bothered, I'm not missing anything. It only works till you see a coach. >> It's taken a lot of keeping up. I'm a bit relieved to stop.
  prompts:
  - What does telling yourself you don't care do for you?
  - Why have you needed to believe you weren't bothered?
  after: 385fe6b7
- text: Me and Dad just sat, at the football. Same two seats, flask, pie at half time. Mostly we lost. We'd say about six words. >> It was the best bit of the week. You didn't have to do anything to be with him.
  prompts:
  - What was it like going to the football with your dad?
  - What did you and your father do together?
- text: If you stop pulling, you don't sink any more. You don't get out, either. You're meant to shout for someone, at that point. >> I've got as far as lying still. It's the shouting I can't do.
  prompts:
  - What happens if you stop struggling in the mud?
  - How does a person get out of mud like that?
  after: d145aa64
- text: Then I'm not in bed till five, so the next day's gone before it starts. And everything I wasn't thinking about is still there. >> It's like borrowing off tomorrow. I feel grim when I hear the first bus.
  prompts:
  - What does the gaming cost you the next day?
  - What's the downside of playing all night?
  after: c3f7d7b6
- text: I'm not on anything, and there's nothing wrong with me that I know of. I've not been to the doctor, mind. >> I did hope it was glandular fever, for a bit. At least that's a thing.
  prompts:
  - Any medication or health problems?
  - Are you physically well, and do you take anything?
- text: It'd help to have something on that wasn't a screen. The radio, maybe. The shipping forecast, Dad has that. Just so there's a voice. >> It's the quiet that lets it all in. I'd feel less on my own with some bloke droning.
  prompts:
  - What could you do instead when you're lying awake?
  - What might make it easier to settle at night?
  after: 1efbb094
- text: It was a bit of a shock, you noticing I'd gone. Nobody does, usually. It was like the landing light going on. >> I didn't know I wanted fetching till you did it. I feel a bit shy now.
  prompts:
  - How was it when I came after you just then?
  - What was it like that I noticed you'd drifted?
- text: Mum used to leave the landing light on, and I could hear them downstairs, washing up. I'd not need anything. I just knew they were there. >> I slept fine, then. I've not felt that safe since I left.
  prompts:
  - What do you remember about bedtime as a child?
  - What does the landing light bring back?
- text: I've been carrying something since the summer, I think. I came back in September already worn out. I've not really looked at what. >> I've a rough idea. It's a bit of a sore one.
  prompts:
  - It sounds as if something was weighing on you before the cold.
  - You were already exhausted when term began.
  after: 42d8502a
- text: They'd think, there's that lad who couldn't hack it. Or they'd be trying to remember who I was. I don't know which is worse. >> I know they've probably got their own stuff on. It doesn't feel like it, at the door.
  prompts:
  - What are you afraid people on your course would think?
  - What would they think of you if you walked in?
- text: I could say a bit about it, I suppose. Something happened in the summer, and I told everyone I was fine. >> I wasn't fine. It's strange, saying even that much in a room.
  prompts:
  - We could look at it, if you want to.
  - Would you like to say what you've been carrying?
  after: b3290149
- text: You'd think Dad's Saturdays would get me up. It works the other way. The more I think about it, the heavier I get. >> So then I've wasted another one of his shifts. I hate myself a bit, for that.
  prompts:
  - Doesn't your dad's sacrifice motivate you?
  - Does that make you want to try harder?
  after: 838f76fa
- text: One lass off my course messaged, about group work. She put, "hope you're ok." That's the only sign I've had, and it was nice. >> I never answered her. I'd sort of not counted it, because I feel bad.
  prompts:
  - Has anyone on your course shown what they really think?
  - Have any coursemates been in touch?
- text: I could put, "Sorry, I've been off. Not been great. Is it too late to do my bit?" That's all she needs, really. >> It's short enough that I might actually send it. I feel bad she's had to wait.
  prompts:
  - What could you write back to your coursemate?
  - How might you reply about the group work?
  after: 1c468e36
- text: I've not talked about the summer to anyone. If I'd started I'd have had to say the rest, and I'd told them all it was nothing. >> So it's just been me and it, since August. It's been heavy, on my own.
  prompts:
  - You've kept her to yourself all this time.
  - Nobody's known how much it hurt.
  after: b254d90a
- text: I reckon I'll get no answer, or something short and narked. About seventy per cent. I've left it long enough. >> I'd deserve it, really. I'm still going to be checking my phone all night.
  prompts:
  - What do you predict will happen when you send the message?
  - What reply do you expect?
- text: I am waiting for something like that, I think. For Dad to just turn up and put a coat on me, and not ask. >> It's not going to happen. He doesn't know I'm cold. That's my doing.
  prompts:
  - You're longing for your dad to look after you like that again.
  - Perhaps you're still waiting for his coat.
  after: c3bfe7d4
- text: It's just how we are at ours, not bothering people. Dad'd drive himself to hospital. Nobody ever said it, you just picked it up. >> I thought it was manners. I'd not noticed it could go too far.
  prompts:
  - Where does not wanting to bother people come from?
  - Who taught you not to make a fuss?
- text: I'd not thought the tiredness was from anything. It would make sense, if I've been holding something down all this time. >> It's a bit of a relief. It's better than just being faulty.
  prompts:
  - No wonder you're exhausted, carrying that.
  - Keeping it all in must take a lot of energy.
- text: I don't mind the questions. It's not like being sat with Dad, but it's something. You do wait for the answer. >> I'd not have thought talking could feel a bit like that. It's tiring, though.
  prompts:
  - Do my questions feel like too much?
  - I can only offer you words.
- text: It's nice, being expected. It's made my chest go funny. It means there's a day next week that's different from the others. >> I'll be scared of letting you down, now. I'd still rather have it.
  prompts:
  - How is it to hear that I'll be expecting you?
  - What's it like to be expected somewhere?
- text: It does feel a bit like telling tales, being here. Dad's never needed anything like this. I'd be embarrassed if he knew. >> It's like I'm saying our way's not good enough. I feel bad, because it nearly is.
  prompts:
  - Does coming to counselling feel disloyal to your family?
  - What would your dad think of you being here?
- text: I do that, telling people it's fine. I don't like anyone feeling bad on my account. It's quicker to just say it's all right. >> Then they go off happy and I'm still sat there. It's my own fault.
  prompts:
  - You're quick to look after my feelings.
  - You protect other people from how you feel.
- text: It's warm, the feeling in my chest. A bit tight, like before you cry. It's not the heavy one, it's different. >> I'd forgotten there were other ones. I don't want to move in case it goes.
  prompts:
  - What's that feeling in your chest like?
  - Describe the sensation.
  after: 557941b7
- text: I suppose coming here's a sort of shout. A quiet one. I picked up the phone and I turned up, which is loud, for me. >> I'd not given myself that. I'm a bit glad somebody heard.
  prompts:
  - Coming here was a way of asking for help.
  - Part of you did reach out today.
- text: I think I just needed someone to know. I don't need anything doing about it, yet. It's enough that it's not only in my head. >> I might want something else later. For now I'm just tired, in a better way.
  prompts:
  - What do you need, now you've said it?
  - What would help right now?
- text: I could ask Josh to knock for me again, on Wednesday. Then there'd be two things in the week with somebody on the end of them. >> I'd go, if he was stood there. I hate letting people stand about.
  prompts:
  - How could you build in more of being expected?
  - Who else could expect you somewhere this week?
- text: I'll send Dr Kaur something, if I can do it straight after reading hers. If I leave a gap it'll turn into another draft. >> I'll probably shut my eyes to press it. At least then it's her turn.
  prompts:
  - Will you reply to your tutor?
  - Can you commit to sending the email?
  after: 3f69ce6c
- text: What'd stop me asking Josh is having to explain. He'll want to know where I've been, and I'll go blank. >> He probably wouldn't even ask. I'm just braced for it.
  prompts:
  - What might get in the way of asking Josh?
  - What makes it hard to approach him?
- text: Talking to a chair felt daft, for about ten seconds. Then it didn't. I said more to it than I've said to anyone. >> I'm a bit wobbly. I didn't know all that was ready to come out.
  prompts:
  - How did you find the chair work?
  - What was it like doing that exercise?
  after: 300a413c
- text: I'll be fine getting home, ta. It's only twenty minutes, the back way. Might do me good. >> It's the getting in I'm less keen on. It'll be just the same as I left it.
  prompts:
  - Will you be all right getting home?
  - Are you okay to leave now?
- text: Around the time I stopped, I had a cold and missed a Tuesday. I'd been dragging since summer, though. It wasn't a good week, generally. >> The cold went and I stayed in bed. I feel stupid that that's all I've got to show for it.
  prompts:
  - What was happening around the time you stopped going?
  - Did something happen six weeks ago that made you stop going in?
  - What was going on in your life when you stopped going to lectures?
- text: Nobody said anything to set it off, and the work was all right. I got a cold in October, on top of a bad summer. >> There's a bit more to the summer. I go heavy when I get near it.
  prompts:
  - Was there something that set it off?
  - Was it a piece of work, or something someone said?
  - Did anything in particular trigger all this?
- text: I've been tired since about the end of August, so three months. I thought coming back to Sheffield would shift it, and it got worse. >> It's a long time to be waiting to wake up. I'm fed up of it.
  prompts:
  - How long have you been tired?
  - Your form says you're just tired, how long has that been going on?
  - When did the tiredness start?
- text: Growing up it was Dad's face I watched. He was never cross, he just didn't say, so you had to get it off his eyebrows. >> I got good at it. It's tiring, never being sure you've read it right.
  prompts:
  - Whose face did you have to keep an eye on, growing up?
  - Who did you have to watch when you were little?
  - Did you learn to check faces at home?
- text: I do miss the lads. Josh used to knock for me, and I kept saying next week. Nobody really comes up the attic stairs now. >> I still listen for it. I feel daft, when it's me that put them off.
  prompts:
  - Do you miss your housemates?
  - Do they ever knock on your door?
  - Do the lads ever come up to check on you?
- text: Last night I heard them in the kitchen and thought, they'll ask what I've been up to. So I sat on my top stair till they'd gone. >> It was forty minutes, for two bits of toast. I felt ridiculous.
  prompts:
  - What went through your mind the last time you heard your housemates in the kitchen?
  - Take me to the last time you waited for the kitchen to empty.
  - What do you think when you hear them downstairs?
- text: Walking would be the easiest to start again. It's free and you don't have to explain yourself. There's a park five minutes from ours. >> Climbing's got people in it. I'm not up to that yet, and it's a shame.
  prompts:
  - Which of those would be easiest to do a small version of this week?
  - Which of your old hobbies could you pick up again?
  - What's the easiest activity to restart, climbing or walking?
- text: What makes telling people hard is the next question. They'll ask why, and why I didn't say before, and I've not got either. >> Every day I leave it there's more to explain. It makes me feel sick.
  prompts:
  - What makes it hard to tell them?
  - What stops you telling people how you are?
  - Why is it so difficult to say something to them?
- text: Feeling bad's mostly heavy and grey, from when I wake up. I look at stuff I used to like and it's just stuff. >> It's been every day for months. It's a relief to be asked about that bit.
  prompts:
  - Can you tell me about feeling bad?
  - I do want to hear it, how bad have you been feeling?
  - What's the feeling bad actually like?
- text: I do blame myself. Nobody's locked the door, have they. Every morning there's a bit where I could get up, and I watch it go past. >> It'd be easier if there was someone else in the frame. I get sick of being cross with me.
  prompts:
  - Do you blame yourself?
  - Do you feel this is all your fault?
  - It sounds like you hold yourself responsible for all of it.
- text: I am lonely, I think. I said thanks to the self-checkout the other night, and it was the first thing I'd said all day. >> I always thought I liked being on my own. It's different when it's all there is.
  prompts:
  - Are you lonely?
  - Do you feel alone with all this?
  - It sounds a very isolated way to live.
- text: Mum looked after me, mainly. If I was upset she'd bring toast up and sit on the end of the bed, talking about something else. >> I never had to say what it was. I miss that more than I'd like.
  prompts:
  - Who looked after you when you were little?
  - Who did you go to as a child when you were upset?
  - Who comforted you growing up?
- text: I looked after my sister a bit, walking her to school. She was a loud baby, so my job was mostly being the easy one. >> Mum used to say you'd not know you had me. I was proud of that, at the time.
  prompts:
  - Did you have to look after anyone as a child?
  - Were you the responsible one growing up?
  - Did you take care of your sister when you were young?
- text: The first time I felt like this was Year Three. I came in late from the dentist, and stood with the coats till playtime. >> Nobody knew I was there. I remember being safe and miserable at once.
  prompts:
  - What's your earliest memory of feeling like this?
  - When did you first feel that kind of embarrassment?
  - Can you remember feeling this way as a child?
- text: My uncle has bad spells, where he doesn't open his curtains. Nobody in the family calls it anything. They just say he's not so good. >> I've thought about his curtains a fair bit lately. It worries me.
  prompts:
  - Is there any depression in your family?
  - Has anyone in your family had mental health problems?
  - Does low mood run in the family?
- text: Right at that moment it was about eighty-five out of a hundred. My face was boiling and my legs had packed in. >> It looks a lot, as a number. I'd have told you I was a bit uncomfortable.
  prompts:
  - How strong was the feeling at that moment, 0 to 100?
  - What percentage would you put on the anxiety right then?
  - Rate how intense it was out of a hundred.
- text: At its worst it was an eight out of ten. It only stays up there a minute, then it goes heavy instead. >> I doubt anything showed. It's odd, being an eight with a face like a two.
  prompts:
  - How bad was it at that moment, out of ten?
  - On a scale of one to ten, how strong was it then?
  - Give that feeling a mark out of ten at its worst.
- text: Thinking of it that way, the feeling's about fifty-five out of a hundred. Five or six out of ten. My shoulders have come down. >> I didn't think it'd move just from sitting here. I'm a bit suspicious of it.
  prompts:
  - How strong is the feeling now, with that new thought in mind?
  - Re-rate the feeling now, 0 to 100.
  - Has the emotion come down after looking at it that way?
- text: My worry about trying it is that it's so small. If I can't even do that, I've found out something I didn't want to know. >> I'd still rather have a go. I'm just nervous of it turning into more proof.
  prompts:
  - Do you have any worries about the task?
  - How do you feel about doing this before next week?
  - Is anything bothering you about trying it?
- text: Next time I'd like to work on what to say to people. Just a first sentence, for uni or home. I've not got one. >> I'll probably think of something better on the way back. I usually do, and it's annoying.
  prompts:
  - What would you like to work on next time?
  - What should we pick up next week?
  - Is there something you want to come back to next session?
- text: I'm scared you think there's nothing up with me. That you've got people with real stuff waiting, and here's a lad who likes a lie-in. >> You've not done anything to make me think it. I brought it in with me.
  prompts:
  - What are you afraid I think of you?
  - Do you worry I'm judging you?
  - What's the worst thing I could be thinking about you?
- text: You being different from me's all right. I did think you've probably never missed a lecture, and you'd know which fork to use. >> It might be easier, you not being from ours. I'd be more ashamed with someone who was.
  prompts:
  - Do you think I can understand, being so different from you?
  - Does it matter that we come from different backgrounds?
  - What's it like talking to someone who isn't like you?
- text: What I'm taking away is that I said some of it out loud, and you didn't look at me like I was idle. >> I'd been so sure of that look. I feel a bit lighter for not getting it.
  prompts:
  - What will you take away from today?
  - What's stuck with you from this session?
  - What's been most useful about talking today?
- text: The plan's to do what we said, in the afternoon, without waiting till I fancy it. Then come back and tell you what happened. >> It fits in my head, at least. I'm nervous, but it's a normal sort of nervous.
  prompts:
  - Can you tell me the plan in your own words?
  - So what are you going to do this week?
  - Just to recap, what have we agreed?
- text: If Mum and Dad knew, she'd ask why I never said, about six times. He'd go quiet and start looking for his car keys. >> Neither of them would shout. It's picturing them being decent that makes me feel ill.
  prompts:
  - What would your parents say if they knew?
  - How would your mum and dad react if they found out you'd stopped going?
  - What do you think would happen if you told your family?
- text: I could tell Mum, in theory. I've got as far as "Mum" a couple of times, and then asked how the dog is. >> She always sounds so pleased it's me. I can't bear to spoil it.
  prompts:
  - Could you tell your mum?
  - Have you thought about being honest with your mum?
  - Would you be able to talk to your mum about this?
- text: I can't picture telling Dad. It'd have to be in the car, both looking at the road, and it'd need to be a long way. >> I think he'd listen. I'm just scared of the quiet after.
  prompts:
  - Could you tell your dad?
  - Is your dad someone you could talk to about this?
  - Would you ever open up to your father?
- text: I do miss Dad. It's hard to miss him down a phone, because what he does is be in the room. >> I'd like to just sit in the shed while he sorts his hooks. I'd feel better for it.
  prompts:
  - Do you miss your dad?
  - Do you wish you saw more of your father?
  - You sound like you miss him, your dad.
- text: I'm not angry with the lads. I did think one of them might've come up and just opened the door by now. >> I'd have hated it, so it's not fair. I'm still a bit hurt.
  prompts:
  - Are you angry with your housemates?
  - Do you blame the lads for not doing more?
  - Do you feel let down by your friends?
- text: Last time, the alarm went at eight and I thought, five minutes. Then I heard the others leave, worked out I'd be late, and turned over. >> It's the same every time, like a bus route. I feel rubbish by ten past nine.
  prompts:
  - Talk me through this morning, step by step.
  - What happened the last time you tried to get up for a lecture?
  - Take me through the last time you missed one.
- text: I am ashamed, I suppose. I cross the road from anyone with a rucksack. They all look like they know where they're meant to be. >> It's a hot sort of feeling. It's about the only warm thing I've got.
  prompts:
  - Do you feel ashamed?
  - Is there shame in this for you?
  - It sounds like you're ashamed of how things have got.
- text: The summer wasn't the job, or home. Home was fine. I'd been seeing someone, and by September I wasn't. >> I've not really gone into it with anybody. My throat's gone a bit tight.
  prompts:
  - Was it just the job or was there stuff at home too?
  - What made the summer so bad?
  - Did something happen over the summer, with family or friends?
  after: 307c9565
- text: There was something I didn't want to think about. A person, really. It went wrong in August, and haddock doesn't ask you how you are. >> It worked as long as the belt was moving. It's still sore when I stop.
  prompts:
  - There was something you needed not to think about.
  - What were you trying not to think about?
  - Stopped you thinking about what?
  after: fa83daf5
- text: Something did get me, I suppose, back in the summer. I didn't think it had gone in that far. I'd not noticed I said else. >> I've been lying very still round it since. I'm nervous of having a look.
  prompts:
  - That sounds as though something has already got you.
  - Nothing else? What got you the first time?
  - Has something already hurt you?
  after: 8e71b866
- text: I'm not angry with Niamh. I've tried, in the shower, and I end up agreeing with her. >> There's a tiny bit that thinks she knew I was quiet when she started. I feel mean even saying that.
  prompts:
  - Are you angry with Niamh?
  - Do you blame her for ending it?
  - Is there any anger towards her for leaving?
  after: 0c6ef7e6
- text: If Niamh knew, she'd be round with soup and about forty questions. Then she'd be upset that I'd not said, again. >> I'd hate her finding out. I'd love the soup.
  prompts:
  - What would Niamh say if she knew how you are now?
  - How would she feel if she could see you?
  - What if she found out you'd stopped going in?
  after: 0c6ef7e6
- text: I've not been to a lecture for six weeks. The last one I sat through was a Monday, and I didn't know it was the last. >> I'd have paid more attention. It's a bit sad, thinking of it.
  prompts:
  - How long is it since you went to a lecture?
  - When did you last go in?
  - How many weeks have you missed?
  after: cbc6ed19
- text: Instead of lectures I'm in bed, mostly. I know what room they're all in and what time it finishes, so I sort of attend from there. >> It's more tiring than going was. I feel guilty for the whole hour.
  prompts:
  - What do you do instead of going to lectures?
  - Where are you when the lectures are on?
  - So how do you spend that time?
  after: cbc6ed19
- text: Uni's noticed, because you tap a card at the door. My tutor's emailed a few times, and then a woman from welfare rang. >> So it was a card reader that missed me first. It's a bit bleak.
  prompts:
  - Does the university know?
  - Has anyone from uni noticed you're not there?
  - Has your tutor been in touch?
  after: cbc6ed19
- text: When tomorrow comes it's just today again, and I feel the same. I lie there working out the latest I could leave, till it's gone. >> The night before, I really believe it. I feel conned every morning.
  prompts:
  - What happens when tomorrow comes?
  - What goes wrong in the morning?
  - You mean to go, and then what?
  after: 906922c6
- text: It's embarrassing because it's so easy. It's a ten-minute walk and a sit down. People manage it hungover, in their pyjama bottoms. >> If it was hard I'd have an excuse. I go red even telling you.
  prompts:
  - What's embarrassing about it?
  - Embarrassing how?
  - Why does it embarrass you?
  after: 906922c6
- text: It does feel like it happened to me. There's a night-time me who packs the bag, and a morning me who's never heard of him. >> The morning one's got the legs, so he wins. I'm sick of the pair of them.
  prompts:
  - It's as if it happened to you, rather than you choosing it.
  - If you didn't decide, who did?
  - Part of you wants to go and part doesn't.
  after: 906922c6
- text: I could've asked for someone's notes. I picked out who, even. But I only knew him to nod to, and it seemed a big jump. >> Then a week had gone and it was more notes. I feel daft, it was one question.
  prompts:
  - Could you have asked someone for their notes?
  - Did you ask the lecturer for help?
  - Why not tell someone you were lost?
  after: 42d8502a
- text: What's piled up is about sixty hours of lectures, an essay and a lab report. And the emails about them, which is a separate pile. >> I can't see round it any more. It makes me tired just listing it.
  prompts:
  - What piled up?
  - How big is the pile now?
  - How far behind are you?
  after: 42d8502a
- text: I do feel I've got to understand it all first. I've never sat in a class not knowing. It's the only thing I had going. >> If I'm lost and quiet, I'm just furniture. That frightens me a bit.
  prompts:
  - Do you have to understand everything before you go back?
  - Is it all or nothing with you?
  - What would be so bad about sitting there a bit lost?
  after: 42d8502a
- text: What stopped me was picturing the door noise. It's got a creak, and I thought of eighty heads coming up at once. >> I stood there till my breath steamed the glass. I felt pathetic.
  prompts:
  - What stopped you opening the door?
  - Why didn't you go in?
  - What happened at the door?
  after: 522f5e78
- text: I did get as far as the door. I'd had a shower the night before, and I just kept telling myself I was only going for a look. >> I've only ever counted it as not going in. It's odd hearing it the other way up.
  prompts:
  - You got as far as the door, though.
  - How did you manage to get that far?
  - Something got you all the way there that day.
  after: 522f5e78
- text: I've not been back to that door since. Getting there early might work, before there's anyone to turn round. It's just early's not my strong point. >> I've thought about it a lot for something I've not done. It makes my stomach go.
  prompts:
  - Have you tried again since?
  - Was that the last time you went to campus?
  - Could you try getting there early next time?
  after: 522f5e78
- text: Looking in's fairly familiar. At parties I'm usually the one in the garden with the dog. Only I always knew I could go back inside. >> This time it felt like the glass had got thicker. That was lonely.
  prompts:
  - On the outside looking in. Is that a familiar feeling?
  - Have you often felt you were watching through a window?
  - Does being outside the door remind you of anything?
  after: 522f5e78
- text: Four emails is a lot for someone who's finished with you, I suppose. She's busy, as well. She eats her dinner walking. >> I'd been counting them like yellow cards. I feel worse if she's just been worried.
  prompts:
  - Four emails sounds like someone who cares.
  - Why would she keep writing if she'd given up on you?
  - Could she be worried rather than cross?
  after: 3f69ce6c
- text: The first email starts, "Hi Tom, missed you on Tuesday". They get less hi as they go. The last is, "Tom, I'm getting rather". >> I know them all off by heart, as far as they go. It makes my guts drop.
  prompts:
  - What does the first line say?
  - What can you see without opening them?
  - How do the emails start?
  after: 3f69ce6c
- text: I don't know who I'd be explaining to, really. There's a lad called Sam who might say "all right, stranger". That's about the size of it. >> In my head it's more of a tribunal. I still feel sick about Sam.
  prompts:
  - Who would you have to explain yourself to?
  - Would anyone actually ask?
  - Do you really owe them an explanation?
  after: ab864fae
- text: Everyone staring feels about ninety per cent. If I'm honest, most of them are looking at trainers on their laptops. >> A few would glance up. It's daft how much a glance weighs.
  prompts:
  - How likely is it that everyone would stare?
  - What's the evidence they'd all look?
  - Do people stare when someone else comes back?
  after: ab864fae
- text: Waster's a word from home. It's what they call blokes who are in the bookies at eleven. Nobody's ever said it about me. >> I've got in first, I suppose. It stings, even off me.
  prompts:
  - Waster is a harsh word. Whose is it?
  - Who would call you a waster?
  - Where does that word come from?
  after: 13756c0a
- text: A proper waster would be having a nicer time, I suppose. He'd not have his timetable up on the wall. >> So I'm not even good at that. It does make me wonder a bit, though.
  prompts:
  - Would a waster be this bothered?
  - Does a waster feel this bad about it?
  - What doesn't fit with being a waster?
  after: 13756c0a
- text: I believe I'm a waster about eighty-five per cent. It's nearer a hundred when I hear the bin men and I've not been to sleep yet. >> It doesn't feel like an opinion. It feels like my height, and it gets me down.
  prompts:
  - How much do you believe you're a waster?
  - Out of a hundred, how true does that feel?
  - Do you really think that about yourself?
  after: 13756c0a
- text: October was mostly the cold, and it getting dark. There was one bad afternoon by the library, that week. I've not thought about it much. >> I've made a bit of an effort not to. It makes me feel funny now.
  prompts:
  - What else was going on in October?
  - Was anything different about that week?
  - Anything else happen around then?
  after: d1095e29
- text: Before I stopped I was going to everything and taking none of it in. My September notes are just the date and a title. >> I looked fine, I think. It was like carrying a wardrobe round without mentioning it.
  prompts:
  - How were things before you stopped?
  - Were you managing up until then?
  - What was September like?
  after: d1095e29
- text: What's wrong is me, as far as I can tell. It's the same course and the same hills. I've just got no pull in me. >> I'd love it to be something you could swap. It's worrying when it's the engine.
  prompts:
  - What is wrong, if it's not the course?
  - So what do you think the problem is?
  - If the course is fine, what isn't?
  after: 6a5c19d9
- text: I want to stay because I like knowing why things are where they are. I can't go over a bridge without looking which side the gravel's on. >> I still do that, even now. It's nice to remember I do.
  prompts:
  - What makes you want to stay?
  - What do you like about geography?
  - What would you miss if you left?
  after: 6a5c19d9
- text: I've not told anyone I want to stay. From their end it must look like I've voted with my feet. Or my back. >> I'd not thought they might not know. That's worried me.
  prompts:
  - Have you told anyone you want to stay?
  - Does your tutor know that?
  - Could you say that to the university?
  after: 6a5c19d9
- text: Lying there I mostly think about what I should be doing at that exact time. Now I'd be walking in, now I'd be getting my pen out. >> It's like listening to a match you've been dropped from. I feel useless.
  prompts:
  - What goes through your mind while you're lying there?
  - What do you think about, watching the skylight?
  - What are you telling yourself in bed?
  after: 8265774b
- text: I set an alarm every night. I tried it across the room, and I walked over, turned it off, and brought it back to bed. >> Waking's not the problem. It's depressing, being up for four seconds.
  prompts:
  - Have you tried setting an alarm?
  - Could you get up a bit earlier?
  - What about putting your alarm across the room?
  after: 8265774b
- text: Grey to dark's about right for inside, as well. There's never a bit where it's properly day. It just gets less dark for a while. >> I'd not meant it as a poem or anything. It's sad that it fits.
  prompts:
  - Grey to dark. Is that how it feels inside too?
  - That sounds like a picture of your mood.
  - Life going by overhead while you watch.
  after: 8265774b
- text: What I like about the lorry is somebody wants the yoghurt. You get there, it says well done, and nobody asks you anything. >> It's the only place I'm any use, at the minute. That's a bit tragic.
  prompts:
  - What do you like about the game?
  - What does driving the lorry give you?
  - Why that game in particular?
  after: c3f7d7b6
- text: It is like doing a shift. Dad drives a forklift, and I'm up all night moving pretend pallets. I'd not noticed that. >> His are real, and he gets cold. I feel a bit ashamed, put side by side.
  prompts:
  - Your dad drives for a living too.
  - Is there something of your father in that, driving through the night?
  - It sounds like doing a shift.
  after: c3f7d7b6
- text: The numb came on about the end of August. I remember eating chips on the front and thinking, these are just hot. >> I thought it was the chips. It's creepy, how quietly it came in.
  prompts:
  - When did the numbness start?
  - How long have you felt dead like that?
  - Do you remember when you stopped feeling things?
  after: 40e2cc9b
- text: A foot goes dead from being sat on too long, doesn't it. And it kills when it comes back. I think that's why I'm keeping still. >> I don't know what I've been sat on. Well, I've an idea, and I'm scared of it.
  prompts:
  - A foot goes dead when it's had weight on it.
  - What's been pressing on you?
  - What might you feel if the feeling came back?
  after: 40e2cc9b
- text: I think it's permanent because I can't remember how the other way felt. I know I was happy last year, like I know the capital of Peru. >> You'd think it'd leave a trace. It scares me that it hasn't.
  prompts:
  - What makes you think it's permanent?
  - What's the evidence this is your personality?
  - Why would it be for ever?
  after: a3f9f3cd
- text: I'd like it to be something I've got, not something I am. It did come on in about a month, which is quick for a personality. >> I'm scared of hoping that, in case it's just me after all.
  prompts:
  - Could it be depression rather than your personality?
  - What if it's an illness and not who you are?
  - This sounds like something you have, not something you are.
  after: a3f9f3cd
- text: August wasn't a good month. Something finished that I'd not wanted to finish, and I went to work the next morning as normal. >> I thought I'd got away with it. It's uncomfortable, saying the two together.
  prompts:
  - What happened at the end of August?
  - Was there something going on in August?
  - Why August, do you think?
  after: aee84de2
- text: Between August and October I was running on habit. At home there's shifts and Mum shouting you. Here, nothing happens if you don't get up. >> So one day I didn't, and nothing happened. That was the frightening bit.
  prompts:
  - What changed between August and October?
  - How did you keep going until October?
  - So the flatness came first, then the bed.
  after: aee84de2
- text: The summer started all right. Then something I'd been counting on went wrong, and I did a lot of overtime. >> That's the short version. I get a lump when I go near the long one.
  prompts:
  - What wasn't great about the summer?
  - Can you say more about the summer?
  - What happened over the summer?
  after: b6eac55a
- text: I've never been low in winter before. I used to like it, you get the hills to yourself. Last December was about the best month I've had. >> So I can't really pin it on the clocks. I'd like to.
  prompts:
  - Do you get low every winter?
  - Is it the dark evenings, do you think?
  - Could it be seasonal?
  after: b6eac55a
- text: Not knowing why's nearly the worst bit. If I'd a reason I could hand it to people, like a sick note, and they'd stop looking. >> Without one I just feel like I'm putting it on.
  prompts:
  - Does there need to be a big reason?
  - It bothers you, not knowing why.
  - What's it like not having an explanation?
  after: b6eac55a
- text: The sunrise wasn't even a good one. But there was mist lying in the valley, and I caught myself working out why it was there. >> I stood holding the milk for about twenty minutes. It was nice, being interested.
  prompts:
  - What was it like watching the sun come up?
  - What did you see from up there?
  - Tell me about that sunrise.
  after: 82860fe5
- text: I've not been up the Bole Hills since. I could, it's ten minutes from our door. I think I've been waiting to run out of milk. >> I'm a bit scared it won't work twice. Then I'd not even have that.
  prompts:
  - Could you do that walk again?
  - Would you go back up there this week?
  - Have you been up since?
  after: 82860fe5
- text: I could start tomorrow. If I say Monday it'll join all the other Mondays. Up at twelve, coat on over whatever I slept in. >> It makes me nervous, it being that close. That's probably a good sign.
  prompts:
  - Which day will you start?
  - When could you first try that?
  - Could you do that tomorrow?
  after: c25e1525
- text: It'd help if I left the skylight blind open and my shoes where I'd tread on them. And the phone out of reach. >> It's like setting a trap for myself. I feel a bit more hopeful with one, though.
  prompts:
  - What would help you get up by twelve?
  - How will you make sure you wake up?
  - What could make getting out easier?
  after: c25e1525
- text: Twelve might be pushing it, going to bed at five. One o'clock I'd believe. There'd still be light to go out in. >> I always aim for the impressive one and then do none. It's a relief to go smaller.
  prompts:
  - Is twelve realistic when you're up till five?
  - Is that too big a jump?
  - Should we make it smaller?
  after: c25e1525
- text: If I went down with them there, they'd all be dead nice, and someone would ask how my course is going. I'd have to lie or not. >> I don't fancy either, holding a bowl. It's easier being hungry.
  prompts:
  - What would happen if you went down while they were there?
  - What are you afraid they'd say?
  - Why wait until it's empty?
  after: 526afa66
- text: Last year I was always in the kitchen. I'd sit on the side while they argued about pasta. I didn't say much, but I was in all the photos. >> I never had to think before I went through a door. I miss that.
  prompts:
  - Was it always like that with them?
  - How were things with them last year?
  - Did you use to spend time together?
  after: 526afa66
- text: I do wish Josh would knock again. I've decided I'd say yes. It's easy to decide, now he's not going to. >> I put my trainers by the door last Wednesday, just in case. I felt a right idiot.
  prompts:
  - Do you wish he'd knock again?
  - Would you go if he asked now?
  - Part of you wanted him to keep knocking.
  after: 632d6e98
- text: Lying to Mum's like doing an exam I've nicked the answers for. She's so pleased with every bit, and asks what it means. >> I explain it quite well, that's the horrible part. I feel filthy after.
  prompts:
  - What's it like lying to your mum?
  - How do you feel during those calls?
  - That must be a strain every Thursday.
  after: db46da35
- text: If I told Mum, she'd go back over every Thursday and work out which ones were made up. It's all of them. >> She's been telling the other dinner ladies about floodplains. I can't bear it.
  prompts:
  - What do you think would happen if you told her?
  - What stops you telling them the truth?
  - Why can't they know?
  after: db46da35
- text: Mum might suspect a bit. She's started saying "and you're eating?" twice. But she's no idea what uni's meant to sound like, so she takes my word. >> I'm using that, really. It makes me feel rotten.
  prompts:
  - Do you think she suspects?
  - Might your mum already know something's wrong?
  - Has she noticed anything?
  after: db46da35
- text: I tell myself it's to protect them. It's half that. The other half's I like being the one they're proud of. >> I'm not ready to hand that back. It feels selfish, said out loud.
  prompts:
  - You're protecting them.
  - Who are you keeping it from them for?
  - It sounds like you're looking after their feelings.
  after: db46da35
- text: They've never been ashamed of me, that I know of. I've never tried them with anything big. I dropped a trifle once, and Dad ate it off the tray. >> That's not much to go on. I'm scared of finding where it stops.
  prompts:
  - Have they ever been ashamed of you?
  - What makes you think they'd be ashamed?
  - What's the evidence for that?
  after: 151f6c74
- text: It's probably me that's ashamed, and I've just given them a go of it. I do their faces for them, in my head. >> The real ones might be different. I'm too frightened to check.
  prompts:
  - Is it you who's ashamed?
  - Could that be your own shame you're putting on them?
  - Whose shame is it really?
  after: 151f6c74
- text: I'd want Dad to stay in the room. He'd not have to say anything. Or take me out to the car with him, and give me the torch. >> That'd do, honestly. It's being left in the kitchen I dread.
  prompts:
  - What would you want him to do instead?
  - What do you need from your dad?
  - How would you like him to respond?
  after: 22dcdc39
- text: My room's my version of the car, I suppose. We both go and be near something that doesn't talk. His comes out with its oil changed. >> When I do it, it's not because I don't care. I'd not thought that might go for him.
  prompts:
  - He goes quiet and goes off, a bit like you.
  - Are you and your dad alike in that?
  - Is your room your version of the car?
  after: 22dcdc39
- text: Keeping it from home's like having a second job. I've got to remember what week I'm meant to be on, and what I said I'd handed in. >> I never get to just ring them. I feel a long way off.
  prompts:
  - What's it like keeping that secret?
  - That's a lot to carry on your own.
  - How does it feel that nobody knows?
  after: 0dc5967f
- text: Easiest to tell at home would be my nan, oddly. She'd say "oh dear" and carry on with her programme. But it should be Mum. >> It'd be round the family by teatime either way. That makes my stomach go.
  prompts:
  - Who at home would be easiest to tell?
  - Is there one person in the family you could tell?
  - Who would you tell first?
  after: 0dc5967f
- text: Niamh talks like she's running downhill. She'd stop dead in the street to tell you something. I liked never having to think what came next. >> Everything was more interesting with her doing the commentary. I miss it badly.
  prompts:
  - What was Niamh like?
  - Tell me about her.
  - What did you like about her?
  after: 0c6ef7e6
- text: I was about as bothered as I've ever been. I was sick in the toilets at work the next morning, and blamed the fish. >> Then I went back on the line and finished my shift. It's a relief to tell somebody.
  prompts:
  - How bothered were you, really?
  - What was it really like when she ended it?
  - You were much more hurt than you let on.
  after: 0c6ef7e6
- text: Saying Niamh felt like standing on a foot I've been keeping off. It came out normal, which surprised me. I thought it'd have gone rusty. >> I used to say it about fifty times a day. It's made my eyes go.
  prompts:
  - What's it like saying her name now?
  - How did it feel to say Niamh out loud?
  - You've just said it here, with me.
  after: ac0f2a5e
- text: I've not said her name because I didn't trust my voice with it. And after I'd said I was fine, there was no reason for it to come up. >> People stopped asking in about a week. I was gutted they did.
  prompts:
  - Why haven't you said her name?
  - What would have happened if you'd talked about her?
  - What's kept you from mentioning her?
  after: ac0f2a5e
- text: What hurts most is about six o'clock, when she used to ring and tell me her day. I still sort of clear a space for it. >> I never even said much back. It's so quiet now at six.
  prompts:
  - What hurts the most?
  - What do you miss most about her?
  - Which part still hurts?
  after: ac0f2a5e
- text: When she said voicemail I said, "Right." I heard it as it came out. It was basically the beep. >> She sort of laughed, and then cried more. I wanted the ground to open.
  prompts:
  - What did you say when she told you that?
  - How did you answer her?
  - Did you say anything back?
  after: 0e167214
- text: I do worry I'm a voicemail in here. You say a thing and I hear the gap going. More's come back than she ever got, though. >> That feels unfair on her. It makes me sad I couldn't do it then.
  prompts:
  - Do you worry you're like a voicemail with me?
  - Does that happen in here too?
  - Something is coming back to me now, though.
  after: 0e167214
- text: I didn't go after her. You can see the station from that bench, and I watched the train sit there for six minutes. >> I'd have only stood on the platform not saying it. I hate that I didn't try.
  prompts:
  - Why didn't you go after her?
  - Did you think about following her to the station?
  - What did you do when she walked away?
  after: c08c32ab
- text: I did freeze. It's the same as trying to go in to uni, now you say it. Everything's ready, and the last bit won't go. >> From outside it looks exactly like not caring. That's what I can't stand.
  prompts:
  - It sounds like you froze, rather than didn't care.
  - That wasn't a choice, was it?
  - Is that the same freezing as at the lecture door?
  after: c08c32ab
- text: I used to do lectures, climbing on Wednesdays, pub on Fridays, and a walk most Sundays. I cooked, even. I'd a chilli I was known for. >> It sounds like a different lad's week. I get a bit envious of him.
  prompts:
  - What did you use to do?
  - What have you stopped doing?
  - What would a normal week have been before?
  after: 6a2a841a
- text: The people I'd like to see are just the lads I live with. Josh, mainly. It's daft, I'd not even need a coat. >> They're the nearest and they feel the furthest. It gets me down.
  prompts:
  - Who would you most like to see?
  - Which people do you mean?
  - Who do you miss seeing?
  after: 0490840b
- text: Getting going would be up by ten most days, and in a couple of lectures a week. And one tea with other people, by Christmas. >> Last year that would've been a bad week. I'd be chuffed with it now.
  prompts:
  - How would you know you'd got going again?
  - What would that look like in a month?
  - Can we make that a specific goal?
  after: 0490840b
- text: The person I was seeing was at uni here. It went on eight months and then it didn't. It wasn't my idea. >> I usually say it fizzled out. It's sorer than that.
  prompts:
  - What happened with them?
  - Do you want to say how it ended?
  - Who were you seeing?
  after: d7abb56e
- text: I've told people I'm over it. It was in August, so I should be. I still go the long way round certain streets. >> I've not really checked, to be honest. I'm wary of poking it.
  prompts:
  - Are you over it?
  - Was the break-up hard?
  - How have you been since it ended?
  after: d7abb56e
- text: What I liked about climbing is it's a puzzle you do with your feet. You can stare at it ten minutes, and nobody thinks you're being odd. >> My head went completely quiet, halfway up. I've not had that since.
  prompts:
  - What did you enjoy about climbing?
  - What did climbing give you?
  - What's good about being on the wall?
  after: 98b1fadb
- text: I stopped because it felt wrong having fun when I'd not been in. Like going out to play when you're off school poorly. >> Then I stopped fancying it anyway. So now I've got neither, and it's miserable.
  prompts:
  - Why did you stop doing those things?
  - What's got in the way of your hobbies?
  - How come you've not done any lately?
  after: 98b1fadb
- text: I like Ordnance Survey maps, the orange ones. I read them in bed like other people read books. You can see the hills stand up, with practice. >> I've not unfolded one since summer. I feel bad, like they're waiting.
  prompts:
  - Maps? What is it about maps?
  - What kind of maps do you like?
  - Tell me about the maps.
  after: 98b1fadb
- text: The hardest part's about four, when it's going dark and I've only just started. You can hear people coming home from having done things. >> That's when I know I've lost another one. It sits on my chest.
  prompts:
  - Which part of the day is hardest?
  - When's the worst time?
  - Is there a point in the day when it's heaviest?
  after: 92f170a8
- text: The best bit's the toast, probably. About one in the morning, with the kitchen to myself, and it still warm from their tea. >> I stand where they've been stood. That sounds sadder than I meant.
  prompts:
  - Is there any part of the day you enjoy?
  - Does anything in that give you pleasure or achievement?
  - What's the best bit of your day?
  after: 92f170a8
- text: Start with the getting up, I think. The going in's got people in it, so it's harder. Getting up's only got me. >> I can't do the second without the first anyway. It feels better having an order.
  prompts:
  - Which shall we start with?
  - Which of the two feels more important?
  - Do you want to begin with the getting up?
  after: 6ce49c85
- text: They're connected, I think. If I sleep till two, the lectures have gone and I never had to decide. It's quite convenient, in a horrible way. >> I'd not thought I might be doing it on purpose. That's uncomfortable.
  prompts:
  - How are the two connected?
  - Does one lead to the other?
  - Do you stay in bed so that you can't go in?
  after: 6ce49c85
- text: Small's under ten minutes, with no talking in it. Something I can do in the hoodie I've already got on. >> It's embarrassing, having to ask for it that size. I might actually do it, though.
  prompts:
  - What would count as small?
  - How small does it need to be?
  - What feels manageable?
  after: b8ccf05b
- text: Saying tomorrow's lovely, for about a minute. It's like being let off games. And I still get to be someone who's going to. >> Then it wears off and I've the whole day to lie in. I feel cheated.
  prompts:
  - What does saying tomorrow do for you?
  - How do you feel right after you think that?
  - What's the pay-off of putting it off?
  after: d4af0837
- text: It'd go up a couple if somebody knew I was meant to be doing it. I'm fine at turning up for other people. >> It's only me I stand up. That's a bit sad, when I hear it.
  prompts:
  - What would make it a four or five?
  - What would raise your confidence?
  - What would help you feel more sure?
  after: f3c5afcb
- text: Mum used to expect me, at five, for tea. And the foreman, at six in the morning. I was never late for either. >> I didn't know it was holding me up. I feel a bit floppy without.
  prompts:
  - Who used to expect you?
  - Has anyone ever expected you like that?
  - Who was waiting for you before?
  after: 702c917c
- text: I reckon everyone's a bit cross by now, with being kept waiting. Nobody's said so. It just builds up in my head, like library fines. >> So the longer I leave it, the more I can't afford to go back. It's horrible.
  prompts:
  - Why would they be cross?
  - You expect people to be cross with you.
  - Who do you think is cross with you now?
  after: 702c917c
- text: I thought you'd ask how I felt and I'd say dunno, and we'd both look at the clock. Or there'd be a leaflet. >> I'd been dreading it for ten days. It's a relief to be wrong about something.
  prompts:
  - What did you think it would be like?
  - What were you expecting?
  - Better than you thought in what way?
  after: f0335190
- text: It's easier here because you don't know the old me, so I'm not letting you down. And I'll not bump into you in the kitchen. >> I don't have to keep anything up. It's restful, in a tiring way.
  prompts:
  - What makes it easier to talk here?
  - Why is it different with me?
  - What's helping you talk?
  after: f0335190
- text: You've not done anything. A teacher said pulling teeth at parents' evening once, and everyone laughed. I've assumed it since. >> I laughed as well. I can still feel my ears going.
  prompts:
  - What makes you think that?
  - Have I done something to suggest it's hard work?
  - Where does the idea that you're like pulling teeth come from?
  after: 7dcecc2b
- text: It's good of you to say I'm not hard work. I'll probably decide on the way home you had to. I've got it for now, though. >> I don't know where to look. It's nice, and it makes me nervous.
  prompts:
  - It isn't like pulling teeth for me.
  - I'm not finding you hard work.
  - Actually I'm interested in what you say.
  after: 7dcecc2b
- text: It's less heavy from someone else having hold of a corner, I think. And I've been upright for an hour, with a light on. >> Nothing's actually fixed. It's odd that it helps anyway.
  prompts:
  - What's made it less heavy?
  - What do you think helped?
  - What's shifted since you came in?
  after: d74296a5
- text: It might last if I don't go straight back to bed. I could sit at the desk, even. It's the duvet that undoes things. >> I'm a bit scared of losing it on the stairs.
  prompts:
  - How could you keep hold of that?
  - Will it last when you get home?
  - What might keep that lighter feeling going?
  after: d74296a5
- text: Hiding makes it bigger because every day's another day to explain. It started as one lecture. Now it's basically a missing person case. >> And I've never once found out if they'd mind. That's annoying to realise.
  prompts:
  - How does hiding make it bigger?
  - What have you noticed about the hiding?
  - Say more about it getting bigger.
  after: eabd2c9c
- text: If it's not idleness, I could tell someone without it being a confession. You can say you're poorly. You can't ring in idle. >> I don't fully believe it yet. It's a relief just having it as an option.
  prompts:
  - What's it like to think it isn't idleness?
  - How does it feel that it might be a real thing?
  - What changes if you're not just idle?
  after: eabd2c9c
- text: Hiding less could be going down for my toast when there's someone in. Not a speech. Just being seen with some bread. >> It's made my hands sweat, so it probably counts.
  prompts:
  - What would be one step out of hiding?
  - How could you hide a bit less this week?
  - What will you do with that?
  after: eabd2c9c
- text: Saying that much has been like the first walk after flu. Bit wobbly, and everything's louder than I remember. >> I'll probably go over it all tonight and cringe. I'm glad I did, though.
  prompts:
  - What's it been like saying so much?
  - How do you feel after talking this much?
  - Was it hard to say all that?
  after: c6f9256e
- text: Nothing was unhelpful, really. If I go quiet, it's usually still coming, so you can leave it a bit longer than feels polite. >> I feel cheeky, giving notes. Nobody's asked before.
  prompts:
  - Was anything unhelpful?
  - Is there anything I could do differently?
  - What would make it better next time?
  after: c6f9256e
- text: After this I might get some chips, since I'm out and dressed. It seems a waste of a shower to go straight home. >> I'll see how I feel at the corner. I'm a bit nervous of the room.
  prompts:
  - What will you do when you leave here?
  - What's the rest of your day look like?
  - Where are you off to now?
  after: ccd87333
- text: There's a bit more, probably. It's at the back, behind some other stuff. I'd need a week's notice to get it out. >> I'm not being cagey. I'm just about empty for today.
  prompts:
  - You said for now. Is there more?
  - Is there something you're keeping for another time?
  - Anything you nearly said?
  after: ccd87333
- text: Any time after two next week's fine. I'll put it in my phone now, with two alarms. It's not going to clash with anything. >> It looks funny, one dot on the calendar. I quite like it.
  prompts:
  - Would three o'clock suit you?
  - Same time next week?
  - Shall I book you an afternoon slot?
  after: 77fd75ae
- text: What'd stop me is oversleeping once and then being too embarrassed. If I don't turn up, text me. Put the nice bit in the first line. >> That's the only bit I read. I feel daft asking, but I mean it.
  prompts:
  - What might stop you coming?
  - What if you wake up and don't feel like it?
  - What should I do if you don't turn up?
  after: 77fd75ae
- text: There's nothing else in the week, bar Mum ringing. I could put a walk in, I suppose. Sunday, so it's not all on you. >> Two things is nearly a routine. It makes me a bit nervous.
  prompts:
  - What else could go in the week?
  - Could you add one more thing to look forward to?
  - Is there anything else in your diary?
  after: 3cdb72ec
- text: Empty weeks are like a field with no fences. You'd think you'd run about, but you just stand there. I only know it's Tuesday from the bins. >> I never thought I'd miss a timetable. I really do.
  prompts:
  - What's it like having empty weeks?
  - The days have had no shape.
  - You've missed having somewhere to be.
  after: 3cdb72ec
- text: I'd tell you if that changed. I know I sit on stuff, but I'd not sit on that. It's not been there at all. >> It's easier now you've asked once. I'd know it was allowed.
  prompts:
  - Would you tell me if that changed?
  - If you ever did have those thoughts, could you say?
  - Will you let someone know if it gets worse?
  after: d775c920
- text: Rubbish is flat and tired, and fed up of myself. At its worst I just want to be asleep till it's sorted, and then get up. >> It's the getting up after that I'm interested in. I do want my life back.
  prompts:
  - What does feeling rubbish mean for you?
  - Tell me more about feeling rubbish.
  - How bad does the rubbish feeling get?
  after: d775c920
- text: It's fine that you asked. I'd have wondered about you if you hadn't, with the bed and everything. >> It's nice to get one I know the answer to. I feel a bit looked after.
  prompts:
  - Was it okay that I asked?
  - I hope that question didn't upset you.
  - Sorry, I have to ask that.
  after: d775c920
- text: What I want is the seat. Wet coat, someone's flask going round, getting off somewhere and being told to look at a hill. >> It's such an ordinary thing to want. It aches, though.
  prompts:
  - What is it you want?
  - What was it about that seat?
  - What do you care about, there?
  after: 9f536c0a
- text: I was adding up hours. Sixty-odd missed, then how many a day to catch up by January. It comes out at more than there are. >> I do it again in case I've got it wrong. I never have, and I go all heavy.
  prompts:
  - What were you adding up?
  - What was the total?
  - What did the sum come to?
  after: 71471b64
- text: If I go grey again, just say my name, or ask something small. What colour the door is. I need something near enough to grab. >> I'm not ignoring you when it happens. I'm glad to be got out.
  prompts:
  - What helps you come out of the grey?
  - How can I help when that happens?
  - What should I do if you switch off again?
  after: 71471b64
- text: It wasn't anything you did. Uni came up, and I saw the timetable in my head, and I was off down it. >> I could still hear you, like a telly next door. I feel rude.
  prompts:
  - What were we talking about when you went?
  - Did something I said make you drift off?
  - What happened just before it went grey?
  after: 71471b64
- text: Going back to the room's like getting into a bath that's gone cold. It'll smell of toast and sleep, and I'll notice, for a bit. >> Then I'll stop noticing. That's what I'm dreading.
  prompts:
  - What's it like going back to the room?
  - How do you feel about going back there now?
  - What's waiting for you in the room?
  after: 9c135497
- text: Picking it up next week's good. I might need ten minutes to get going again, like an old laptop. I'll try and remember where we were. >> It's nice, something being left open on purpose.
  prompts:
  - We can pick it up next week.
  - There'll be more time next session.
  - We'll carry on from here.
  after: 9c135497
- text: I don't think it was the work that tired me. I did the same job the summer before and came back fit. This was further in. >> Sleep didn't touch it. I've been a bit scared to ask myself why.
  prompts:
  - Tired from the work, or from something else?
  - What wore you out?
  - Was it just physical tiredness?
  after: 307c9565
- text: Being home was all right. Same bed, same tea. I felt a bit like I was stopping with relatives, only they were my mum and dad. >> Nobody did anything wrong. I just didn't quite fit the gap I'd left.
  prompts:
  - What was it like being back home?
  - How was living with your parents again?
  - Did you get on with your family over the summer?
  after: 307c9565
- text: The longer you leave a pan, the less you want to take the lid off. It was only beans to start with. It's probably got a government by now. >> So I just live next to it. It makes me feel a bit sick all day.
  prompts:
  - And the longer you leave the pan, the worse it gets.
  - What happens to the pan if you leave it?
  - You don't want to lift the lid.
  after: 446f587e
- text: Dealing with it would be looking at my uni emails, I suppose. That's the lid. I've not logged in properly since October. >> I'd not have to scrub anything, just look. It still makes my guts go.
  prompts:
  - What would washing the pan look like?
  - What's the first bit of dealing with it?
  - How would you start on it?
  after: 446f587e
- text: It's on my mind pretty much all the time. I get a break about three in the morning, when nobody could be at a lecture. >> People think I'm getting away with something. I've never felt less on holiday.
  prompts:
  - Is it on your mind all the time?
  - Do you ever get a break from it?
  - Can you forget about it for a while?
  after: 446f587e
- text: It has to be Monday so it's a whole week, with none missing. Starting on a Wednesday feels like putting on a sock that's already wet. >> So if I miss the Monday, that's seven days gone. It's a stupid system, and I'm fed up of it.
  prompts:
  - Why Monday?
  - Why does it have to be a fresh start?
  - Could you start on a Wednesday instead?
  after: 58979f08
- text: There's been six Mondays. Sunday night I lay my clothes out, and then I'm that nervous I don't sleep till six. >> So the fresh start's what wrecks it, really. That's annoying.
  prompts:
  - What happens on Monday?
  - How many Mondays have there been?
  - Has the fresh start ever worked?
  after: 58979f08
- text: Starting fresh is up at seven, all my lectures, library till nine, and a vegetable. I've never done that, even when I was fine. >> No wonder I stay in bed, with him waiting. It makes me tired saying it.
  prompts:
  - What would starting fresh involve?
  - What do you expect of yourself on that Monday?
  - What's the plan for Monday?
  after: 58979f08
- text: I've always gone red. Register, shops, anyone singing happy birthday. Then someone tells you you've gone red, in case you'd missed it. >> It used to pass off. Now it feels like it's giving me away, and I dread it.
  prompts:
  - Do you get that hot face in other places?
  - Have you always blushed?
  - Does that happen a lot?
  after: adcc3e60
- text: The fear went as soon as I turned round. By the stairs I felt lovely. By Tesco I felt like something on a shoe. >> The lovely bit's the trouble. I keep going back for it, and I'm ashamed of that.
  prompts:
  - What happened to the fear when you walked away?
  - Did it ease once you left?
  - How did you feel afterwards?
  after: adcc3e60
- text: I've no evidence she's fed up, apart from I would be. She once waited ten minutes in the rain for a lad who'd lost a welly. >> She wasn't even sarcastic. It's odd how sure I feel anyway.
  prompts:
  - What's the evidence she's fed up?
  - Has she ever been fed up with you before?
  - How do you know that's what it says?
  after: d8839459
- text: What made me happy was it all worked. You'd read about it, and then there it was, pushing on your legs, doing what the book said. >> And I'd a job, and people needed my numbers. I've not felt that useful since.
  prompts:
  - What made you so happy that day?
  - What was so good about it?
  - What did you love about standing in that stream?
  after: 0721e508
- text: I don't know if he's still in there. If he saw me he'd not tell me off. He'd just be baffled, and ask if I'd seen the weather. >> I'd like to think he's only having a lie-down. I do miss him.
  prompts:
  - Is that lad still in there?
  - Where's that Tom gone?
  - What would he say to you now?
  after: 0721e508
- text: Kinder's a train and a big walk. There's a stream down the Rivelin valley, though, twenty minutes from ours. I could go and look at that. >> I'm scared I'd stand there and it'd just be water. I'd still like to see.
  prompts:
  - Could you get out to the Peaks again?
  - Would you go back up Kinder Scout?
  - Is there a stream nearer you could visit?
  after: 0721e508
- text: Too late to go back without it being a thing. Nobody's given me a date. It's always about three days ago, whenever I check. >> It follows me along, like the moon in a car. It makes me feel hopeless.
  prompts:
  - Too late for what?
  - When did it become too late?
  - Who says it's too late?
  after: 928fd1c2
- text: When I think it's too late, I sort of go slack and get back under the duvet. There's no use running for it, so I don't. >> It's nearly restful. Then it's a day later, and I feel worse.
  prompts:
  - What do you do when you think it's too late?
  - How does that thought affect you?
  - What does that thought lead to?
  after: 928fd1c2
- text: Getting there early would do it, actually. There's a two o'clock on Thursdays, and the room's empty before. Then they'd be the ones walking in. >> It's annoying how simple that is. My hands have still gone damp.
  prompts:
  - Could you get there early, so you're already sat down?
  - What if you arrived before everyone else?
  - Could you be first in the room?
  after: 36d481ea
- text: Walking in with someone would help. People look at the one in front. I've not really got anyone on the course I could ask, though. >> There's a lass from my group who's nice. I feel shy just thinking of it.
  prompts:
  - Could someone walk in with you?
  - Would it help to go in with a friend?
  - Is there anyone you could meet outside?
  after: 36d481ea
- text: I did walk in here. It helped that you came and said my name, so I only had to follow you. And there's just one of you. >> It was still the worst ten seconds of the week. I'm a bit pleased I did them.
  prompts:
  - You walked in here today.
  - How did you manage this door?
  - Was coming in here the same?
  after: 36d481ea
- text: I'd open it outside, I think, on a wall somewhere. If I read it in bed it'll get in the bed, and I've got to live there. >> Then I can walk it off after. I feel queasy, but that's a plan.
  prompts:
  - Would you want someone with you when you open it?
  - Where will you be when you read it?
  - What would make opening it easier?
  after: a4c14689
- text: Last year I got up because someone was banging on about breakfast, and there was a nine o'clock. I never needed a reason, there was just a next thing. >> I didn't know I was lucky. I miss there being a next thing.
  prompts:
  - What did you use to get up for?
  - What got you out of bed last year?
  - What would be worth getting up for?
  after: '31281422'
- text: It's a rest from the nagging, mainly. All day there's this you should, you should. On the motorway it shuts up, because I'm doing what I should. >> There's something under the nagging as well. I'm wary of what.
  prompts:
  - Restful from what?
  - What is it you need a rest from?
  - What would you be feeling otherwise?
  after: 99e8b065
- text: I'd love a satnav for real life. When you go wrong it doesn't ask why. It just says, turn around when possible. >> I was half hoping you'd be one. It's scary, having to pick the road.
  prompts:
  - You like being told where to turn.
  - Do you wish someone would give you directions in real life?
  - Would you like me to tell you where to turn?
  after: 99e8b065
- text: I'm closest to Josh. He's loud as well, but he's got an off switch. We can walk all the way to town without either of us saying anything. >> It's hard to find, that. I feel bad I've let it slide.
  prompts:
  - Which of them are you closest to?
  - Who do you get on with best?
  - Is there one you'd call a proper friend?
  after: f19f1fc0
- text: Being the quiet one with loud people's ideal, normally. They do all the work, and when you do say something they act like the dog's spoken. >> I used to love that. Now the noise just shows me where I'm not.
  prompts:
  - What's it like being the quiet one among them?
  - Do you feel you fit in with loud people?
  - Do you get a word in?
  after: f19f1fc0
- text: I don't know if they miss me. Ollie said "where's Tom when you need him" once, about a quiz question. It was capitals. >> I knew it, as well. I said it to the ceiling, and felt awful.
  prompts:
  - Do you think they miss you?
  - Might they wish you were there?
  - Would they want you to come down?
  after: e801f0c9
- text: I used to listen from bed when I was little, to the telly and Mum laughing. It was nice then. It meant everything was still going. >> It's the same sound now, and it does the opposite. That's sad.
  prompts:
  - Did you listen from upstairs as a child?
  - Does that remind you of being little?
  - Have you been the one listening from another room before?
  after: e801f0c9
- text: It was the foil that nearly did it. He'd tucked it under all the way round, to keep it warm. That's what my mum does. >> I'd been fine with being ignored. I'd no defence against foil.
  prompts:
  - What made you nearly cry?
  - What was it about the plate that got to you?
  - Why did that touch you so much?
  after: c0eea322
- text: I could take Josh his plate back, I suppose. Then I'd have something to hold, and "cheers for that" would sort of come with it. >> It's on my desk, ready. I get nervous every time I look at it.
  prompts:
  - Could you thank him now?
  - Is it too late to say thanks?
  - What about taking the plate back to him?
  after: c0eea322
- text: I think Josh was saying, I know, and you don't have to come out. It's how we'd do it at home. You say it with your tea. >> So I understood it perfectly. That's why I feel so bad not answering.
  prompts:
  - What do you think Josh was trying to tell you?
  - What did he mean by it?
  - Food instead of words. Is that familiar?
  after: c0eea322
- text: It says they've not written me off, I suppose. Femi did the socks in pairs. He doesn't do that with his own. >> I'd filed it under them being nice people. It's strange thinking it might be about me.
  prompts:
  - What does that tell you about how they feel?
  - Does that fit with them being sick of you?
  - What do you make of them doing all that?
  after: c6dafafc
- text: The nice things go in as stuff I owe. So instead of cheering me up they just go on the bill. >> I've never tried just having them. It feels like shoplifting.
  prompts:
  - Why do you discount those things?
  - How come that doesn't count?
  - Do you tend to overlook the kind things?
  after: c6dafafc
- text: I could put something in the chat with actual words. Or get the milk in, the big one. I'm at the Co-op anyway. >> It's not much against folded washing. I'd feel less of a ghost, though.
  prompts:
  - Could you do something back for them?
  - How could you show you've noticed?
  - Could you reply in the chat?
  after: c6dafafc
- text: I'd say, "Anyone want one?" That's the good thing about a brew, it comes with its own line. Then there's who has sugar. >> That's a minute filled already. I feel a bit less sick, having words.
  prompts:
  - What would you say to them?
  - How would you start the conversation?
  - What's your opening line?
  after: b6453947
- text: Scum's what it felt like. She'd turned the telly off to listen. She asked if Grimsby's on a floodplain, and I heard her tell Dad. >> I took something nice off her that I'd not paid for. I can't find a softer word.
  prompts:
  - Scum is a strong word.
  - Why scum?
  - That's a harsh thing to call yourself.
  after: c08b9bbb
- text: I lied because she sounded tired, and I'm her good news. It wasn't to get away with anything. I just couldn't be another thing. >> It doesn't make it not a lie. It does make me feel a bit less evil.
  prompts:
  - Why do you think you lied?
  - Were you lying to hurt her, or because you were scared?
  - What were you trying to do by telling her that?
  after: c08b9bbb
- text: I did read up on floodplains, for the call. It's the only work I do all week, twenty minutes on a Thursday, to lie to my mum. >> It was quite interesting, as well. That made me feel worse.
  prompts:
  - You still knew enough to explain it.
  - So you read up on floodplains for her?
  - You're doing some geography after all.
  after: c08b9bbb
- text: Dad's never asked for anything back. He asked once if the house was warm enough. That's the only report he's wanted. >> I'd find it easier if he kept a tab. It's it being free that flattens me.
  prompts:
  - Did he ask for anything in return?
  - Does your dad expect something for it?
  - Has he ever made you feel you owe him?
  after: 838f76fa
- text: We're both in a freezer, sort of, only he gets a coat and a break. I don't think I'd let myself have a nice day, while he's in there. >> It's no use to him, me being miserable. It just feels like the least I can do.
  prompts:
  - He's in the cold and you've gone numb.
  - You're both frozen, in a way.
  - Is staying in bed a kind of punishment?
  after: 838f76fa
- text: I could ring Dad back. He has his break at ten, in the cab. I'd say, "You know you asked if I was all right." >> I've never rung him in my life. He'd think the house was on fire, and my heart's going now.
  prompts:
  - Could you ring him back?
  - What if you called your dad and gave a different answer?
  - Is it too late to tell him you're not all right?
  after: fe8579db
- text: Good lad's what you get for being no trouble. I don't know what he says if you say no. I've never heard that half of it. >> It might be good lad as well. I'm too scared to find out.
  prompts:
  - What does good lad mean to you?
  - How did it feel to hear good lad?
  - Do you have to be all right to be a good lad?
  after: fe8579db
- text: Niamh spoke first, obviously. She'd put a red sock in with everything and wanted a witness. I said one thing about pink, and she laughed for ages. >> I took my washing out and put it back in, so I could stay. I was so happy.
  prompts:
  - What drew you to her?
  - How did you get talking?
  - Who spoke first?
  after: c81b0cd2
- text: Inside it was like a fire drill. Everything shouting, my heart going in my ears. And my face just sat there looking at a boat. >> If she'd put her hand on my chest she'd have known. I wish she had.
  prompts:
  - What was going on inside?
  - What was the panic like?
  - What would she have seen if she could see in?
  after: 3ed238ee
- text: Niamh doesn't know it was panic. As far as she knows, she poured her heart out and I had a look at the view. >> That's what she's been left with. It keeps me up more than losing her.
  prompts:
  - Does she know you were panicking?
  - Did you ever tell her what was happening for you?
  - So she thought you didn't care?
  after: 3ed238ee
- text: It might be why I stopped. The library's on the way to everything. I think I decided not to go past it, and that was all of uni gone. >> I never said that to myself in words. It's made me go a bit cold.
  prompts:
  - Do you think seeing her is why you stopped?
  - The same week. Is that a coincidence?
  - Are you avoiding campus because of her?
  after: feeca319
- text: Seeing her laugh was worse than seeing her cry. It was the big one, with her head back. I'd sort of thought that one was mine. >> I do want her to be all right. I just felt so left behind.
  prompts:
  - What was it like seeing her laugh?
  - What did her laughing mean to you?
  - How did it feel that she looked happy?
  after: feeca319
- text: If I saw her again I'd like to manage "hiya" and stay on the pavement. I'd not try for the whole speech. >> It's not much of an ambition. My stomach's dropped just picturing the coat.
  prompts:
  - What would you do if you saw her again?
  - Could you face bumping into her?
  - What could you say if you met her?
  after: feeca319
- text: What's shaken me is it was there the whole time, and I walked round it. I've told myself the cold story so often I could see the tissues. >> It makes me wonder what else I've not noticed. I feel a bit wobbly.
  prompts:
  - What's shaken you about it?
  - What's it like putting them together?
  - How does it feel to see that link?
  after: c7d59c96
- text: A cold's allowed. Anyone can have one. Taking to your bed over a girl is like something off Mum's programmes. >> I'd sooner have been idle than soft. That's daft, when I hear it.
  prompts:
  - Why was the cold easier to believe?
  - What did the cold story protect you from?
  - Why did it need to be the cold?
  after: c7d59c96
- text: You've only had an hour of me, though, and I've been saving up for months. I don't know what I'd bring next week. >> I'd like to believe you. It's made my throat hurt that you said it.
  prompts:
  - I don't find there's not much to you.
  - There's been a lot to you in this room.
  - That doesn't match the person I've been listening to.
  after: c490dee6
- text: Not saying it's not the same as not having it, I suppose. It's never quiet in here. I just assumed if it was any good it'd come out. >> I'd not thought of it as stuck, only as missing. That's a bit less awful.
  prompts:
  - Is not saying much the same as not being much?
  - Could there be plenty there that just doesn't get out?
  - Is it empty, or just hard to reach?
  after: c490dee6
- text: I've thought it since school, a bit. We had to write five interesting things about ourselves, and I got to two. One was the dog. >> Then she came along and I thought I'd been wrong. It's worse, having had it back.
  prompts:
  - Did you believe that before Niamh?
  - How long have you thought there's not much to you?
  - Where did that idea start?
  after: c490dee6
- text: I'm a lot like Dad. Same walk, same ears, same amount of chat. Mum says it's like living with two wardrobes. >> I never minded till this year. Now I wonder what it's been like for him.
  prompts:
  - Are you like your dad?
  - Do you take after him?
  - Forty words a day. Is that where you get it?
  after: edaea72f
- text: I used to go fishing with Dad most Sundays. We never caught much. He'd pour the flask and pass it without looking, and I'd be there. >> I don't think it was about fish. I miss it a lot.
  prompts:
  - Did you go fishing with him?
  - What do you do together?
  - Do you spend time with him?
  after: edaea72f
- text: I don't need Dad to say more, mostly. I'd just like to know if he's ever been fed up for no reason. That's about nine words. >> I'd never ask. I'd feel so much less odd if he had.
  prompts:
  - Do you wish he said more?
  - What would you like to hear from him?
  - Is forty words enough?
  after: edaea72f
- text: Me and Niamh don't speak. She's still at uni here, so she's about, somewhere. I know her timetable, which doesn't help. >> I mostly use it to be elsewhere. It's a sore way to know someone.
  prompts:
  - Do you still see her around?
  - Are you still in touch?
  - Do you and Niamh speak?
  after: 8e725134
- text: She did matter. I could do you an hour on her, no bother. She knocked a pint over once, describing a different pint. >> It's nice talking about her, till I get to the end of the sentence. Then it hurts.
  prompts:
  - You light up a bit when you describe her.
  - You remember her very clearly.
  - She sounds like she mattered a lot.
  after: 8e725134
- text: I'm tired because I got to sleep about five. That's normal, at the minute. This is more or less the middle of the night for me. >> I'm tired whatever I do, though. It's getting boring.
  prompts:
  - Tired from what?
  - Did you not sleep well?
  - Late night?
  after: 6f936288
- text: Getting here took four alarms and a sit on the edge of the bath. I'd been working up to it since about Sunday. >> It's the only thing I've done this week. I'm shattered already.
  prompts:
  - Was it hard to get here today?
  - Did it take a lot to come?
  - How did you manage to get up for this?
  after: 6f936288
- text: When welfare rang I went cold all over. I thought, that's it, they've found me. I did the whole call stood up in my pants. >> She was nice, which I wasn't ready for. I felt shaky for an hour after.
  prompts:
  - How did you feel when she rang?
  - What was that phone call like?
  - Were you worried when welfare called?
  after: c7a15043
- text: She didn't make me come. She said it was up to me, and then left a gap, and I said yes to end the gap. >> I could've not turned up, though. I'm good at that. So some of me must want to.
  prompts:
  - Did you want to come, or were you told to?
  - Is being here your choice?
  - Do you feel you had to come?
  after: c7a15043
- text: Talking's hard because I'm on a delay, like them reporters abroad. By the time my answer's arrived, people have usually started again. >> So I say "dunno" to let them off. It's frustrating, because I often do know.
  prompts:
  - What's hard about talking?
  - Why isn't talking your thing?
  - What happens when you try to talk?
  after: 95ab54b2
- text: It's easier if you ask me stuff, and then don't worry if nothing happens for a bit. And I might look at the floor. It's not rudeness. >> I think better at a carpet. I feel less nervous for having warned you.
  prompts:
  - What would make it easier?
  - How can I help you feel less nervous?
  - Would questions help, or would you rather have space?
  after: 95ab54b2
- text: My thing's more walking along next to people. Or carrying something for them. I'm good if you're moving house. >> There's not much call for it in here. I feel a bit unarmed.
  prompts:
  - What is your thing?
  - What are you more comfortable doing?
  - If not talking, then what?
  after: 95ab54b2
- text: I don't know where to start, really. The lectures, probably. That's the bit that's got me sent here, and it's the easiest to point at. >> There's other stuff round it. I'm nervous I'll tell it in the wrong order.
  prompts:
  - Where would you like to start?
  - Shall we make a start, then?
  - What feels like the place to begin?
  after: 4c78611d
- text: Okay, I'll say if I think of one. It'll most likely come to me about Thursday, in the shower. >> I'm not great at asking things. It's nice to be told I can.
  prompts:
  - You can ask me anything as we go.
  - Just say if something comes to mind.
  - Stop me any time if you're unsure.
  after: 4c78611d
- text: What keeps me up is I'm finally awake. The house goes quiet about midnight, and I can be on the computer without being late for anything. >> And if I go to sleep it'll be tomorrow. I dread that a bit.
  prompts:
  - What keeps you up until five?
  - Why so late?
  - What are you doing all night?
  after: 27ad5118
- text: My sleep was normal last year, twelve till eight. Once I stopped going in there was nothing holding it, and it drifted off like a lilo. >> I didn't notice how far out I'd got. It's a bit frightening.
  prompts:
  - How did your sleep get turned round?
  - Has it always been like that?
  - When did the pattern shift?
  after: 27ad5118
- text: I've not been to the doctor because I don't know what I'd say. "I'm tired" to someone who's been up since six. And you've to ring at eight. >> I'd feel I was taking a poorly person's go. It's embarrassing.
  prompts:
  - What's stopped you going to the doctor?
  - Why haven't you seen the GP?
  - Is there a reason you've not been?
  after: 09564a7f
- text: Writing it down for the doctor would help. Tired, flat, not eating, three months. I could just hand it over, like a bank robber. >> Then I can't say I'm fine by accident. That's a relief, actually.
  prompts:
  - Would it help to write down what to tell the doctor?
  - Shall we work out what you'd say to the GP?
  - Could you take a note with you?
  after: 09564a7f
- text: Flat's like round ours, where you can see for miles and there's nothing coming. No bad bits sticking up, particularly. No good ones either. >> I'd nearly take a bad one, for the scenery. It wears you down.
  prompts:
  - What does flat feel like?
  - Can you describe the flatness?
  - What do you mean by flat?
  after: 370c1c6e
- text: The other fifteen per cent's last year, I suppose. It did happen, there's photos. I can't get that to fit, so I've left it a bit of room. >> It's only a small bit. I'm glad you asked after it.
  prompts:
  - What's in the other fifteen per cent?
  - Why not a hundred?
  - What's the part of you that doesn't believe it?
  after: 42418d97
- text: It's stronger when I wake because I've just seen the clock. It's like being handed the evidence before I've got my eyes open. >> By midnight it's more like seventy. It's odd, a fact having opening hours.
  prompts:
  - Why is it stronger when you wake up?
  - What is it about mornings?
  - So the belief changes with your mood?
  after: 42418d97
- text: I'll put what I did and a number for how I felt. Just in my notes. "Toast, three." That sort of thing. >> It'll not be a page-turner. I'm a bit curious if the numbers move.
  prompts:
  - What will you write down?
  - What would you record each day?
  - How will you keep track?
  after: 03d35662
- text: Okay, I'll put bed when it's bed. I'd have been tempted to make up a walk, so you'd have something to read. >> It helps, knowing it's not marked. I'm sick of making things sound better.
  prompts:
  - Bed is useful information too.
  - It's fine if it's mostly bed.
  - It isn't a test, just write what happens.
  after: 03d35662
- text: I'll fill it in when I plug my phone in, last thing. It's in my hand eleven hours a day, so I can't say I'd not got it on me. >> If I miss one I'll want to bin the lot. I'm wary of that.
  prompts:
  - How will you remember to do it?
  - When will you fill it in?
  - Could you set a reminder?
  after: 03d35662
- text: It'd help if you asked. Ask early on, so I'm not sat waiting for it. I'll probably do it the night before, like homework. >> That'd still be doing it. I feel better with it written down somewhere that's not me.
  prompts:
  - I'll ask you next week how it went.
  - Would it help if I asked?
  - Shall I check in with you about it?
  after: e2f7be0c
- text: I've stopped trusting myself because I've promised me about forty times and not turned up. You'd stop lending to a mate like that. >> I used to just do what I'd said. It's horrible, not being able to count on it.
  prompts:
  - What's made you stop trusting yourself?
  - Why don't you trust yourself?
  - When did you lose faith in your own word?
  after: e2f7be0c
- text: I think it's stayed because I'd not said I was cold. He just knew. It smelled of diesel, and he sat there in his jumper. >> He must've been perishing. I feel safe even now, thinking about it.
  prompts:
  - What did that coat mean to you?
  - What was good about that moment?
  - Why do you think that memory has stayed?
  after: c3bfe7d4
- text: I've never told Dad I remember it. He'd say, "Was it a Sunday?" and try and work out what we caught. >> He'd be pleased, though, somewhere down there. It makes me sad he doesn't know.
  prompts:
  - Does he know you remember it?
  - Have you ever told your dad about that?
  - Do you think he remembers?
  after: c3bfe7d4
- text: The bigger portion was mostly enough. There was once, about thirteen, I wanted someone to ask. I just ate four Yorkshires and went to bed. >> I'd not have known what to answer. It was still a bit lonely.
  prompts:
  - Did you ever want more than a bigger portion?
  - Was that enough for you?
  - Did you wish someone would ask?
  after: 3c338169
- text: It is all new, this. It's like being asked to do the French oral when you've only ever been to France on a ferry. >> I know what I mean, I've just not got the vocab. It's a relief it's not only me being thick.
  prompts:
  - So talking like this must be new.
  - No wonder it's hard to put it into words.
  - You never got to practise saying how you feel.
  after: 3c338169
- text: If the thing in my throat could talk, I think it'd just say "help". Not loudly. More like someone locked in a toilet. >> That's embarrassing. It's gone tighter now I've said it.
  prompts:
  - If it could speak, what would it say?
  - What's stuck in your throat?
  - Are there words in it?
  after: bc0f6396
- text: It's like when you've swallowed a crisp wrong. About the size of a conker, just under where my voice comes from. Things have to get round it. >> It's there quite a lot, now I look. It aches a bit.
  prompts:
  - Can you describe it?
  - What size or shape is it?
  - What does it feel like, if not a lump?
  after: bc0f6396
- text: It might be crying that's not set off yet. It gets this far and then sits there with the engine running. >> I'd not mind if it came. I'm just a bit scared of it having no end.
  prompts:
  - Might it be tears?
  - Do you feel like crying?
  - Is it close to crying?
  after: bc0f6396
- text: I've not heard my voice this much for weeks. It mostly does "yeah" and "ta". I'd forgotten I've got an accent. >> It feels like I'm using up someone's hot water. It's sort of nice, though.
  prompts:
  - When did you last hear your own voice this much?
  - Have you not been speaking much?
  - You're not used to hearing yourself.
  after: f02229b0
- text: It's good it's not loud from over there. I've spent that long trying not to creak, anything feels like shouting. >> I think I don't mind being heard. It's just a bit bare.
  prompts:
  - It doesn't sound too loud to me.
  - You're allowed to take up space here.
  - Is it all right to be heard?
  after: f02229b0
- text: The ache's a missing sort of ache, I think. People, mostly. It's like homesick, only not for anywhere you could get a bus to. >> I've been lying on top of it for months. It's sad, and it's quite a relief.
  prompts:
  - What's the ache about?
  - What is it aching for?
  - Do you know what the ache wants?
  after: e4f24588
- text: The blank's more of a lid, then. I thought it went all the way down. It's like snow on a car, there's been a car there the whole time. >> I don't know if I want to dig it out. I'm glad it's there, though.
  prompts:
  - So the blank is covering something.
  - Is the numbness protecting you from the ache?
  - You're not empty after all.
  after: e4f24588
- text: I was worried about my parents, yeah. They don't know there's anything to know. They think I'm having a smashing time. >> I'd like it to be me that tells them, if anyone does. I feel easier now.
  prompts:
  - Were you worried about your parents finding out?
  - You mentioned your parents. Don't they know?
  - Is it important that your family don't hear?
  after: f6ff2e5e
- text: It does make it easier. I'd been working out a version for if it went on my record. I can probably do you the real one. >> It's not much more exciting. I'm just less tense about it.
  prompts:
  - Does that make it easier to talk?
  - Do you feel okay to go on?
  - Are you comfortable with that?
  after: f6ff2e5e
- text: I believe it about as far as the door. It's hard to take in, someone being there on purpose. I keep wanting to say you don't have to. >> I'm not going to say it. I'd like you to stay.
  prompts:
  - Is it hard to believe?
  - Do you believe me?
  - What's it like to hear that?
  after: f22773c4
- text: People have got fed up of waiting before. Teachers, mainly. And someone this summer, who'd waited longer than anyone. I can't blame them. >> You can see it go, in their face. I dread that bit.
  prompts:
  - Who's got fed up of waiting before?
  - Has someone given up waiting for you?
  - Where have you learned that people stop waiting?
  after: 7c7c8b31
- text: It helps, you saying you don't mind waiting. It comes quicker when I'm not timing it. Like a kettle, or a wee. >> I'll probably need telling again in ten minutes. I do feel calmer, though.
  prompts:
  - I'm not fed up. Take as long as you need.
  - I don't mind waiting.
  - There's no hurry with me.
  after: 7c7c8b31
- text: It felt like my seat. It's where I'd have gone, near the back, by the window. Nobody had even put a bag on it. >> It was like it hadn't heard I'd stopped coming. That got me in the chest.
  prompts:
  - Whose seat was it?
  - Was that your seat?
  - An empty seat, like a place kept for you.
  after: 31a1bd13
- text: A minute would be good, ta. It's not too much, exactly. My head's just gone to the screensaver. >> It does come back on. I feel bad making you watch.
  prompts:
  - Do you want to take a break?
  - Shall we pause for a second?
  - Is this too much right now?
  after: 9623d991
- text: I'll stay as long as the kettle takes, and not carry it straight upstairs. If I drink the top inch down there, that counts. >> Any more's a bonus. It's less scary with an end on it.
  prompts:
  - How long will you stay?
  - Will you stay and chat?
  - What counts as having done it?
  after: b6c47c93
- text: If I freeze on the stairs, I'll make a noise on purpose. Cough, or tread on the loud one. Then they've heard me and I've got to. >> It's a dirty trick to play on myself. I'm nervous it'll work.
  prompts:
  - What if you get to the stairs and freeze?
  - What might stop you going down?
  - What if you lose your nerve?
  after: b6c47c93
- text: The mug's so it looks like I've come for tea and not for people. If it goes badly, I was only ever after tea. >> It's sad, needing a ticket for my own kitchen. I'm still taking it.
  prompts:
  - Do you need a reason to be in your own kitchen?
  - Why the mug?
  - What does the mug do for you?
  after: b6c47c93
- text: I'm least tired after I've been outside, oddly. And messaging my sister's more or less flat ground. Everything else has a slope on. >> You'd think doing less would save it up. It's annoying that it doesn't.
  prompts:
  - Is anything less uphill than the rest?
  - Is there anything that gives you energy?
  - When are you least tired?
  after: 065cec04
- text: I'll put, "Still going Wednesday?" No sorry in it, or it'll turn into an essay. He only reads the first line anyway. >> It looks so normal. My heart's going like I've sent it.
  prompts:
  - What will the text say?
  - What will you write to Josh?
  - Shall we word it now?
  after: 7ef9e9f4
- text: I could send it now, but then I'd spend the rest of this listening to my pocket. I'll do it on your stairs, going out. >> That's sooner than tonight, isn't it. I've scared myself a bit.
  prompts:
  - Why not send it now?
  - Could you text him while you're here?
  - Do you want to do it before you leave?
  after: 7ef9e9f4
- text: Dad would've come. He'd have said "right", and I'd have heard the indicator stop. He'd have been outside by eight, still in his work boots. >> I've never doubted it, that's the daft part. It makes me want to cry.
  prompts:
  - Would he have come?
  - What do you think your dad would have done?
  - What if you had said it?
  after: 1a5b1572
- text: Saying it here's made my chin go. It's a little kid's sentence, isn't it. It's what you say from a sleepover. >> I still mean it. I feel sad, and a bit less full.
  prompts:
  - What's it like saying that here?
  - How does it feel to hear those words out loud?
  - You've just said it now.
  after: 1a5b1572
- text: I don't want to go home for good. I just want fetching. A weekend, and a proper dinner, and then bringing back. >> I'd thought it had to be all or nothing. It's a relief there's a weekend size.
  prompts:
  - Do you want to go home?
  - Is being fetched what you want?
  - Would you want to leave uni?
  after: 1a5b1572
- text: If I went red, I'd be a red person in a street for a minute. They'd probably say "see you, then", and go and get their bus. >> It's not fatal, said like that. It just feels it.
  prompts:
  - And if you did go red, what then?
  - What would be so bad about blushing?
  - Could you survive that?
  after: 1ec3978f
- text: Monday dinnertime I just think, well, there you are, then. Like someone who'd bet against me. And I start on about next Monday. >> I don't even get cross any more. It's more of a sinking.
  prompts:
  - What do you say to yourself on Monday dinnertime?
  - How do you talk to yourself when it hasn't happened?
  - What's the worse feeling?
  after: 670f850d
- text: I do keep meaning it. You'd think I'd have stopped by now, and saved myself the bother. I still pack the bag on a Sunday. >> I'd not counted that as trying. It's a bit of a comfort if it is.
  prompts:
  - You do mean it, so some part of you still wants to go.
  - It sounds like you haven't given up.
  - You keep trying, every week.
  after: 670f850d
- text: Too long was about day ten. Up to then you can say you had a cold. After that you need something with a longer name. >> I remember lying there feeling it go past. It was like missing your stop.
  prompts:
  - How long is too long?
  - When did it tip into too long?
  - Too long for what?
  after: d48c5198
- text: I don't know what made me tired to start with. I came back from the summer with it, like sand in a bag. >> I'd not had a good August. I get uncomfortable about there.
  prompts:
  - What made you so tired in the first place?
  - Where did the tiredness come from?
  - Why were you tired to begin with?
  after: d48c5198
- text: Saying completely's like taking my coat off. I've not said it like that before, even in my head. In my head I'm having a bit of a gap. >> It sounds serious. I feel a bit sick, and a bit more honest.
  prompts:
  - What was it like to say completely?
  - How does it feel to say it straight?
  - That's the first time you've put it plainly.
  after: f0367cf3
- text: There might be another bus. There's new modules in February, where everyone starts from nothing. I'd not thought past this one. >> I'd have to still be at the stop, I suppose. It's a bit less hopeless than I'd had it.
  prompts:
  - Is there another bus?
  - Could you catch the next one?
  - What if you stopped running and waited for another?
  after: edbd4d13
- text: It's the people on the bus, really, looking out the back. I'd sooner slow down and make out I was never after it. >> I've done that with actual buses. I've walked miles, out of embarrassment.
  prompts:
  - Who would think you looked stupid?
  - Who's watching you run?
  - Is looking stupid worse than missing it?
  after: edbd4d13
- text: I tried to catch up for about a week. I did one night with the textbook till three, and understood less at the end. >> That's when I stopped running. I felt thick, and I'm not used to it.
  prompts:
  - When did you stop running?
  - Did you try to catch up at first?
  - How long did you keep trying?
  after: edbd4d13
- text: It probably wasn't only the cold. It's like when a bank goes, on a river. It's one wet Tuesday, but it's been undercut for months. >> I know that about rivers. It's strange feeling it might go for me.
  prompts:
  - Do you think it was only the cold?
  - Could something else have been going on?
  - Was the cold the last straw?
  after: 03c1b5cb
- text: It says I'm flimsy. My dad's gone to work with a broken toe. I got a runny nose and packed in my whole life. >> I'd always assumed I was like him. It's a let-down, finding out.
  prompts:
  - What does that say about you, that it only took a cold?
  - Why does that get to you?
  - Do you feel you should have been stronger?
  after: 03c1b5cb
- text: I think my hand knew I'd not got a face ready. The rest of me was going in, and it had more sense. >> It's horrible, being outvoted by a hand. I didn't trust myself after that.
  prompts:
  - What was your hand afraid of?
  - What do you think your hand knew?
  - Part of you said no.
  after: 7d2c0152
- text: On time, I might have gone in with the crowd. I think I walked slow on purpose, though. I retied a lace that was fine. >> So I'd made sure of my two minutes. I feel sly, admitting that.
  prompts:
  - Would you have gone in if you'd been on time?
  - Did the two minutes matter that much?
  - What was it about being late?
  after: 7d2c0152
- text: I last felt like him about May. We'd finished exams and I lay in the park with my shoes off. He didn't come back with me in September. >> I think I left him at home, on the front. I miss him.
  prompts:
  - When did he go?
  - Where do you think he's gone?
  - When did you last feel like him?
  after: 7191171b
- text: I look at the photo most nights. I zoom in on the face, like there might be a clue. It just goes to squares. >> It's proof he existed, anyway. It hurts, but I'd not delete it.
  prompts:
  - Why do you keep looking at the photo?
  - What are you looking for in it?
  - Do you look at it often?
  after: 7191171b
- text: It's sad because I didn't know it was the good bit. I thought it was the start, and there'd be loads more streams. >> I'd have stood in it longer. It's a proper ache, that.
  prompts:
  - What's the sadness about?
  - What have you lost?
  - What makes that one sad?
  after: c1368806
- text: It's here now, a bit. Behind my nose, like when you've been swimming. I'm trying not to move, in case it goes back in. >> It's funny, wanting to keep hold of sad. It's warmer than the blank.
  prompts:
  - Can you stay with the sadness a moment?
  - Is it here now?
  - Can you feel it as you tell me?
  after: c1368806
- text: Sad's better than nothing, yeah. Sad's about something. Blank's just like a waiting room with no posters. >> It means the wires still go somewhere. I'm quite relieved, when it comes.
  prompts:
  - So sad is better than nothing.
  - You'd rather hurt than be numb?
  - Is feeling anything a relief?
  after: 7ddd8234
- text: I miss looking forward to things. That fizzy bit on a Friday afternoon. I'd even take being annoyed about the washing-up. >> I never thought they were anything, when I had them. I feel a bit robbed.
  prompts:
  - What other feelings do you miss?
  - What would you like to feel again?
  - Which feeling do you want back first?
  after: 7ddd8234
- text: Someone who'd properly given up wouldn't have had a shower for this, I suppose. I can't tell if I've packed in or just broken down. >> They look the same from the road. I'd really like it to be the second.
  prompts:
  - Would someone who gives up have come here?
  - You're here, though.
  - Is this giving up, or being knocked down?
  after: 9722e6aa
- text: Nobody gives up at ours. They don't like their jobs, they just go. Twenty-six years, Dad's done. It's the only thing we're famous for. >> And I got the nice version and couldn't hack it. I'm so ashamed of that.
  prompts:
  - What's so bad about giving up, in your family?
  - What would your dad say about someone who gives up?
  - Where did you learn that stopping is shameful?
  after: 9722e6aa
- text: Sat on the bed I kept thinking, if I go now I'll make it. Then, if I go now I'll only be a bit late. Then it was easier. >> I watched every minute of it on my phone. I felt like I was glued.
  prompts:
  - What went through your mind, sitting on the bed?
  - What were you thinking for that hour?
  - What stopped you standing up?
  after: 4a91c3b3
- text: I did get as far as shoes. I'd not slept, so I was awake anyway, and I did it quick before I noticed. It was sitting down that did it. >> If I'd done my laces stood up I might be a different man. It's maddening.
  prompts:
  - You did get dressed, though.
  - That's further than most days.
  - What got you as far as shoes?
  after: 4a91c3b3
- text: At twelve I thought, they'll be coming out now. Then I got back in bed in my jeans and slept till it was dark. >> I was as tired as if I'd been. I felt a complete fraud.
  prompts:
  - What did you do at twelve?
  - What happened afterwards?
  - How did you feel when it was over?
  after: 4a91c3b3
- text: I could find out. The welfare woman would know, and she gave me her number. While I don't ask, I'm still a student, though. >> It's like not checking your balance. I feel sick either way.
  prompts:
  - Could you find out where you stand?
  - Who could tell you what the rules are?
  - Wouldn't it be better to know?
  after: 2ce4cddd
- text: I had one for this because you'd have had to sit in here with me. I can do it for somebody else's nose. >> It took about eight minutes. It's embarrassing, after five days of dreading it.
  prompts:
  - You had a shower for this.
  - What made you shower for today?
  - So you can do it when there's a reason.
  after: c13a3d44
- text: I could take one bowl down each time I go for toast. It'd be a week before they're all back, and nobody'd see a stack. >> It's like getting rid of soil in a prison film. I feel quite cheered by that.
  prompts:
  - Could you take one bowl down?
  - What if you did just a little bit of the room?
  - What's the smallest bit of tidying you could do?
  after: c13a3d44
- text: It was hard saying about the shower. I nearly made it three days. I didn't know other people went like that, I thought I'd invented it. >> You've not moved your chair back. I'm relieved, honestly.
  prompts:
  - I'm not judging you for that.
  - That's very common when people are low.
  - Was it hard to tell me that?
  after: c13a3d44
- text: It scared me because that song's never not worked. It was my spare key. I thought, if that doesn't get in, nothing's going to. >> I've not tried any others, in case I use them all up. It's lonely with no music.
  prompts:
  - What scared you about it?
  - What did you think it meant, that nothing happened?
  - Why was that frightening?
  after: ede5a8a7
- text: That song used to make me walk faster. I'd feel like I was in a film about someone from the north who was going to be all right. >> I only wanted ten seconds of that. I felt stood up.
  prompts:
  - What did it use to make you feel?
  - What did that song mean to you?
  - What were you hoping would happen?
  after: ede5a8a7
- text: I liked that he was easy. He'd say yes to stuff and find out what it was on the way. He didn't lie about thinking about himself. >> I never rated him much at the time. I feel bad about that now.
  prompts:
  - What did you like about him?
  - What was all right about the old you?
  - What do you miss about him?
  after: 77558db2
- text: The old me would go and see what the river's doing, after all this rain. He'd not make a plan of it. He'd just get his coat. >> I've still got the coat. It makes me a bit hopeful, and a bit tired.
  prompts:
  - What would he do this week?
  - What's one thing the old you would do?
  - How could you invite him back?
  after: 77558db2
- text: I was up for anything someone else had thought of. Night walks, pub quiz, going to Leeds for a sandwich. I'd just be in the car. >> I never needed persuading. It's sad, I'd need a crane now.
  prompts:
  - What sort of stuff were you up for?
  - What would you say yes to?
  - What did you use to get up to?
  after: d9e231f5
- text: I could test it, I suppose. Number in bed, number after I've been up an hour. It's only timing the orange, really. >> I'd want a few readings before I believed it. I'm slightly interested, which is new.
  prompts:
  - Could you test that thought?
  - What if you got up and rated your mood before and after?
  - Shall we treat it as an experiment?
  after: be7004e0
- text: I miss the climbing most. Cooking I only did so I could eat, and going out was mainly standing. Climbing I actually thought about in between. >> I used to do the moves on the bus, with my fingers. It's sad, they've stopped.
  prompts:
  - Which do you miss most?
  - Which would you like back first?
  - What's the biggest loss out of those?
  after: 9b1ff576
- text: Climbing went first, then going out, then cooking, because that's in the kitchen. It was like shops shutting on a high street. >> Each one seemed sensible at the time. It's bleak when you walk down it now.
  prompts:
  - Which went first?
  - Did they all stop at once?
  - How did it shrink?
  after: 9b1ff576
- text: I did a chilli, and a thing with sausages. I could probably manage beans on the toast I'm already having. That's technically cooking. >> It'd be nice to eat something hot with a fork. I'd feel more like a person.
  prompts:
  - What did you use to cook?
  - Did you enjoy cooking?
  - Could you make one simple meal?
  after: 9b1ff576
- text: If the feeling doesn't turn up, I'd have had a walk, I suppose. I should give it more than one go. You don't get a river from one shower. >> I'd want to pack in after the first. That's the bit I'm nervous of.
  prompts:
  - What if the feeling doesn't turn up?
  - How long would you give it?
  - What if you do it and feel nothing?
  after: 0a02a85f
- text: It's happened with climbing. Half the time I didn't fancy it, and I never once came home wishing I'd not been. >> I'd forgotten I didn't always fancy it. That's quite encouraging.
  prompts:
  - Has that ever happened for you?
  - Can you think of a time you felt better after starting?
  - Any evidence it works that way?
  after: 0a02a85f
- text: There's no cat, that's the stupid part. If they saw the mouse they'd offer it some pasta. I think that's what it's scared of. >> I'd not know where to put myself. It's tiring, hiding from nice people.
  prompts:
  - What's the mouse afraid of?
  - Who's the cat?
  - What would happen if the mouse got seen?
  after: edec2183
- text: I listen for Josh most. He takes the stairs in twos and whistles. Femi's in slippers, and Ollie sounds like a delivery. >> I probably know more about their day than they do. It's lonely, knowing it all from above.
  prompts:
  - You pay very close attention to them.
  - You know them so well, from a distance.
  - Whose footsteps do you listen for most?
  after: edec2183
- text: I know it's my house too. My name's on a shelf in the fridge. It just feels like you earn the kitchen by having been out. >> I've not done a day, so I don't get a teatime. It sounds harsh, said aloud.
  prompts:
  - You've as much right to be there as they have.
  - It's your house too.
  - Don't you deserve to use the kitchen?
  after: edec2183
- text: When I hold my breath I'm hoping both. Please knock and please don't, about the same amount. Then the front door goes and I know which I meant. >> It's always that I wanted him to. I feel gutted for the rest of the night.
  prompts:
  - What are you hoping for when you hold your breath?
  - Do you want him to come up or go past?
  - Are you hoping or dreading?
  after: b81c2ef6
- text: I suppose he slows down because he's deciding. He's stood there with his bag, thinking, shall I or is it mithering. >> So we're both holding our breath, really. That's daft, and it makes me sad.
  prompts:
  - Why do you think he slows down?
  - What might Josh be thinking at the bottom of the stairs?
  - That doesn't sound like someone who's given up.
  after: b81c2ef6
- text: I could just shout "hang on". It's two words, and he's right there. I'd have to have trousers on, in advance. >> I've had it in my mouth twice. My heart goes like mad.
  prompts:
  - What if you called down to him?
  - Could you open your door when you hear him?
  - What could you do in that moment?
  after: b81c2ef6
- text: With no times in it, the week's like soup. I had to look up what day it was to come here, and I was two out. >> Wednesday used to stick up out of it. I feel a bit lost without.
  prompts:
  - What's it like with no times in the week?
  - How do the days feel without anything fixed?
  - So now there's nothing to mark the days.
  after: 6570fd47
- text: This has got a time on it, so that's one. I could do the Co-op at three instead of five to ten. It'd need someone on the other end, really. >> A time's no good if it's only me that knows. I just move it, and feel rubbish.
  prompts:
  - What could you put in the week with a time on it?
  - Could you make a new fixed point?
  - This session has a time on it.
  after: 6570fd47
- text: The knock meant somebody had come up a whole flight of stairs on the off chance of me. Even when I said no, I'd been asked. >> I'd live on it till about Friday. I didn't know till it stopped.
  prompts:
  - What did the knock mean to you?
  - What was it about the knock?
  - Why the knock more than the climbing?
  after: f6971a4d
- text: Being the first means there's nobody to ask. They think it's like school with a bar. Nobody at ours knows you can get it wrong. >> So I'm finding out the bad bits on my own. It's a bit lonely out in front.
  prompts:
  - What's it like being the first?
  - Is that a lot of pressure?
  - You're carrying the whole family's hopes.
  after: f01d7684
- text: I've no plan for Christmas. I thought about saying I'd got a job here, but Mum's already bought my pyjamas. I'll have to say something or act for a month. >> I'm no good at acting. I feel sick whenever I hear sleigh bells.
  prompts:
  - What will you do about Christmas?
  - Will you tell them before you go home?
  - How will you get through the holidays?
  after: f01d7684
- text: The letter's at eye level, so I get it every time I want milk. It says they're delighted. It's like a photo of someone who's died. >> She straightens it when she goes past. I can't stand how much I'd hate it gone.
  prompts:
  - How do you feel when you see the letter on the fridge?
  - What does that letter mean to her?
  - What does the letter say to you now?
  after: f01d7684
- text: They'd mind the lying more. Stopping, they'd not really understand, so they'd let it go. But Mum'd want to know why I thought I had to. >> She'd take it as something about her. That's what I can't face.
  prompts:
  - Which would they mind more?
  - Would the lie hurt more than the stopping?
  - What would upset them most?
  after: ccca7d25
- text: I could say, "I've not been going in, and I was too ashamed to tell you." That's both, isn't it. The second one explains itself. >> It's shorter than I thought. It's made my eyes prickle.
  prompts:
  - Could you say both in one sentence?
  - How might you word it?
  - What would you say to them?
  after: ccca7d25
- text: They might understand it. Mum had a lump checked last year and told us after it was fine. Keeping quiet's sort of the family trade. >> I was upset she'd been on her own with it. So I know how they'd feel, and it's horrible.
  prompts:
  - Might they understand why you lied?
  - Have they ever hidden things to spare you?
  - Would they forgive it?
  after: ccca7d25
- text: She wanted to know daft stuff. What I thought about when I was little, which stone was my favourite. I'd not known I had answers till she asked. >> It was like someone going round putting lights on. I miss being asked.
  prompts:
  - What did she want to know about you?
  - What sort of things did she ask?
  - What was it like, someone being curious?
  after: e2f234be
- text: Mum and Dad love me, but they're not curious. They think they've got me already, from when I was four. Quiet, likes stones, no peppers. >> It's not wrong. It's just a bit lonely, being finished.
  prompts:
  - Aren't your family curious about you?
  - Has nobody else wondered about you?
  - What about your mum and dad?
  after: e2f234be
- text: I kept all sorts. That she's scared of escalators going down but not up. That she felt left out by her sisters. She said that in February, by a pond. >> I'd a really good answer by March. It's sad she never got it.
  prompts:
  - What did you keep?
  - Tell me one thing she said.
  - What do you still remember her saying?
  after: 4671356e
- text: She didn't know I'd kept them. I'd show it sideways, like always taking the stairs with her. I thought that was as good as saying. >> She probably thought I liked stairs. I could kick myself.
  prompts:
  - Did she know you kept them?
  - Did you ever show her you'd heard?
  - How would she have known?
  after: 4671356e
- text: Four pages is more than I did for my last essay. It's all there, when nobody's looking at me and there's no clock. It's even got paragraphs. >> So it's not that I've nothing to say. That's a bit of a shock, really.
  prompts:
  - Four pages, from someone who thinks he has nothing to say.
  - So the words are there.
  - That's a lot of feeling for a quiet person.
  after: 134cded4
- text: I'd tell Josh walking somewhere, so we're both facing front. The chip shop's about the right distance. I'd start at the postbox. >> Then if it goes wrong there's chips. I feel wobbly, but I can picture it.
  prompts:
  - Where would you tell him?
  - When would be a good moment?
  - How would you bring it up?
  after: 38f644b4
- text: If Mum knew, she'd be on the first train with bin bags and a casserole. She'd cry on the way, so she'd be done when she got here. >> I'd love it and I'd want to die of shame. Mostly I'd love it.
  prompts:
  - What would she do if she knew?
  - How would your mum take it?
  - What if she saw how things really are?
  after: bbb2b506
- text: I do wish Mum would guess. I leave little gaps on the phone, to see if she'll fall in one. She just tells me about next door. >> She'd have it in a second if she could see me. It's lonely, getting away with it.
  prompts:
  - Do you wish she'd guess?
  - Would you like her to see through it?
  - Part of you wants to be found out.
  after: bbb2b506
- text: Sitting with Dad's the easiest thing I know. It's like being next to a radiator. Nobody's waiting for you to say something. >> I've never found it anywhere else, except a bit with Josh. I miss it.
  prompts:
  - What's it like sitting with him?
  - Is the silence comfortable?
  - Do you feel close without talking?
  after: 9469b972
- text: Fine's always been enough. It's only now I've got something to tell him, and we've no slot for it. It's like a wall with no letterbox. >> It's nobody's fault. I just feel stuck outside.
  prompts:
  - Is fine enough?
  - Do you want more from him than that?
  - Does that work now you're struggling?
  after: 9469b972
- text: There's a home game on Boxing Day. I could maybe say it there, second half, if we're losing. We will be. >> He'd keep watching the pitch, and that'd help. My stomach's gone, thinking about it.
  prompts:
  - Could you go to a match with him at Christmas?
  - Might the football be a place to tell him?
  - Could you talk side by side?
  after: 9469b972
- text: I envy her a bit. If Ellie's upset the whole street knows, and by teatime it's dealt with. It's like watching someone with proper drains. >> I never minded her having the room. I just wish I knew how it's done.
  prompts:
  - Do you envy her the words?
  - Do you wish you were more like her?
  - Did she get all the attention too?
  after: 0ccaff30
- text: We're close, in a not-mentioning-it way. Mum and my sister talk, me and Dad listen, and the dog gets the settee. >> It's a good house to be in. I feel a long way from it.
  prompts:
  - Are you close to them?
  - Do you get on with your family?
  - What are they like?
  after: 0fbdbfc2
- text: I'd like to ring and moan. Say the lecture was boring and I got rained on. Just something true that's not worth telling. >> Mum'd go "aw", and that'd be it. I'd be so happy.
  prompts:
  - What would you like to be able to tell them?
  - What would you say on that call?
  - What would you have actually done?
  after: c1935bd6
- text: If I went for a walk on Wednesday, I'd have one true thing for Thursday. I could make it last, with the route. >> It'd be nice having a bit of the call I'm not sweating through.
  prompts:
  - What's the smallest true thing you could tell them this week?
  - Could you do one thing worth reporting?
  - Could you have a bit of that now?
  after: c1935bd6
- text: The long way's up through the park and round the boating lake. It's about half an hour. There's usually a heron, stood about like me. >> I've not seen it since spring. I'd quite like to check it's still there.
  prompts:
  - Where does the long way go?
  - Which way would you walk?
  - What would you see on the way?
  after: a7b45eee
- text: If someone sees the bowls, I'll say, "Found these." They've been eating cereal out of mugs, so they'll be too pleased to ask. >> It'll be embarrassing for about four stairs. I can probably stand that.
  prompts:
  - What if someone sees you with the bowls?
  - Will you do the bowls when they're in?
  - What if you meet a housemate on the stairs?
  after: a7b45eee
- text: Bored's when the eyes go to just behind my ear, and the nodding speeds up. I know it like a weather front. >> You've not done it yet. It makes me nervous that I might've missed it.
  prompts:
  - What would bored look like?
  - What are you checking for?
  - What do you expect to see on my face?
  after: 52c19e65
- text: You not being bored's confusing. I keep thinking you must be very well trained. The other explanation's harder to look at. >> I'd like it to be the other one. I've gone red.
  prompts:
  - What's it like that I'm not bored?
  - What do you make of not finding it?
  - Could it be that I'm interested?
  after: 52c19e65
- text: I learned checking on Dad. He doesn't say, so you go by his face. And teachers, for the moment they gave up and asked someone else. >> I thought everyone did it. It's knackering, now I notice.
  prompts:
  - Whose face did you have to watch when you were young?
  - Who did you check on like that, growing up?
  - Where did you learn to keep checking?
  after: 52c19e65
- text: I last felt properly sad in August, for about a week. Then it stopped, like a fridge cutting out, and I thought that was good. >> It might've just been waiting. It's strange having it turn up here.
  prompts:
  - When did you last feel properly sad?
  - How long since you cried?
  - How long is a while?
  after: 67facfb4
- text: The small thing's the one we said, and no adding to it. I know what I'm like, I'll have it up to a new life by midnight. >> I'll put it in my phone in your words. I feel safer with it staying small.
  prompts:
  - What's the small thing, exactly?
  - Which thing will you do?
  - Can you name it?
  after: '39589523'
- text: Compliments are hard. I always think they've not got all the information. I sort of hold it for a bit and then put it down somewhere. >> We don't do them at ours. I do like it, I just don't know what my face should do.
  prompts:
  - Is it hard to take a compliment?
  - You brushed that off.
  - What happens when someone says something good about you?
  after: d52fa831
- text: I'd give myself turning up. And not saying I was fine the whole time. That's about as far as I can go with a straight face. >> It's two more than I had this morning. I'm a bit pleased.
  prompts:
  - What would you give yourself credit for?
  - Is there anything you'd accept?
  - What would you say you've done well?
  after: d52fa831
- text: With ice, a bit melts, so the ground's darker, so it warms up and more melts. It works backwards too, though. A bit of snow makes more snow. >> I'd forgotten it goes both ways. That's actually quite cheering.
  prompts:
  - How does it work with ice sheets?
  - Tell me about the ice sheet loop.
  - What's the feedback with ice?
  after: de093e37
- text: I can't do much about the feeling rubbish, so it'd have to be the doing nothing. That's the only arrow I can reach. >> It'd not need to be much, with a loop. That makes me a bit hopeful.
  prompts:
  - Where could you break the loop?
  - Which part could you change?
  - Where would you step in?
  after: de093e37
- text: Nobody calls the ice sheet lazy, I suppose. It's just what happens once it's started. You'd lose marks for blaming it. >> I've never given myself that. It's a relief, being a process.
  prompts:
  - Does the ice sheet get blamed?
  - Is a feedback loop anyone's fault?
  - Does seeing it as a loop change how you judge yourself?
  after: de093e37
- text: In my room it'd need something from outside. An alarm with a stupid noise, maybe, or my sister messaging. Standing up sometimes does it. >> I just never think of it while I'm in there. It's like trying to remember you're dreaming.
  prompts:
  - What could interrupt it in your room?
  - How could you bring yourself back when you're alone?
  - What might break the spell at home?
  after: 5ec38242
- text: It does take someone else. It only needs a word. At home Mum'd say "you've gone again" and flick me with the tea towel. >> I'd no idea that was a service. I miss it.
  prompts:
  - You need another person to bring you back.
  - It makes a difference having someone there.
  - Nobody's there to notice you've gone.
  after: 5ec38242
- text: If he's being polite, then he's just down there waiting to be told. It's not over, it's my go. >> That's better and scarier. I'd got comfy with it being too late.
  prompts:
  - How does it feel to see it that way?
  - What changes if he was being polite?
  - Does that make a difference?
  after: 0b376fd9
- text: Mithering's pestering. Going on at someone. It's about the worst thing you can do, at ours, after showing off. >> He never was, though. I feel bad he might think so.
  prompts:
  - What does mithering mean?
  - Mithering?
  - Sorry, I don't know that word.
  after: 0b376fd9
- text: Texting's easier. If I knock he'll open it, and I'll be there. With a text I can be under the duvet when it lands. >> It's a bit cowardly, from one floor up. It's the one I'd actually do.
  prompts:
  - Which is easier, knocking or texting?
  - Would you rather text or knock?
  - Which will you choose?
  after: 38e5dd49
- text: I'd be rubbish on the wall now. I could go and do the green ones, or just sit on the mat and tell him where his foot goes. >> That was most of what I did anyway. I'd be happy with the mat.
  prompts:
  - Do you have the energy to climb?
  - What if he says yes and you don't feel up to it?
  - Could you just go and watch?
  after: 38e5dd49
- text: The seventy's not based on much. I've only ever heard one set of feet go out on a Wednesday. It's just what I'd deserve. >> That's not really a forecast, is it. I feel a bit daft.
  prompts:
  - What's the seventy per cent based on?
  - What evidence is there he's found someone else?
  - Why do you think he'd say no?
  after: d9347087
- text: I'd do it for Josh like a shot. I'd be chuffed to be asked. I'd not want a reason, I'd just want to know how hard to bang. >> I never think it might be like that for him. It's odd, turning it round.
  prompts:
  - Would you do it for him?
  - If Josh asked you for that, would you mind?
  - Would you need a reason from him?
  after: fc34dc86
- text: Outside's bigger than me, that's all. In my room I'm the main thing going on. Up there I'm just a bit of what the wind's hitting. >> It's a rest, being small like that. I feel better just describing it.
  prompts:
  - What is it about outside?
  - What does being outdoors do for you?
  - Why does outside help?
  after: b115f684
- text: What's between me and outside is two flights of stairs and the kitchen door. It's the house I can't get through, not the hill. >> It's empty from about ten till four, mind. I've not been using that, and I feel daft.
  prompts:
  - What makes it hard to get to?
  - What's between you and outside?
  - What would help you get out there?
  after: b115f684
- text: I'm not all right, no. I'm tired and I'm on my own a lot, and I don't know how to get back. Ta for asking again. >> That came out in one go. I feel shaky, and about a stone lighter.
  prompts:
  - Are you all right, Tom?
  - I'm asking twice, then. How are you really?
  - So I'll ask again. Are you okay?
  after: 4e9405a3
- text: I could try putting the second answer first. Or say "ask me again in a minute". That's nearly a joke, so I might manage it. >> People can't know there's a knack. It's a bit unfair, and I feel bad.
  prompts:
  - Could you tell people to ask you twice?
  - Could you answer the first time?
  - What if you didn't wait for the second ask?
  after: 4e9405a3
- text: It'd be a seven if it was once this week, not every day. Every day's got too many chances to spoil it. >> I'd sooner do one and be surprised. That feels less like a trap.
  prompts:
  - Should we make it smaller, so it's a seven?
  - What would get it above five?
  - Is five enough to go on?
  after: cb6aa360
- text: They've no way of knowing I'm waiting. A shut door looks the same whether you want leaving or fetching. I've been doing it very quietly. >> It's hide and seek where nobody's been told we're playing. That's sad, really.
  prompts:
  - How would they know you're waiting?
  - Do they know you want fetching?
  - What signal are you giving them?
  after: 539b8c76
- text: I thought you were meant to grow out of needing shouting. Everyone else seems to have it built in. Maybe they've just got each other. >> It helps, you not laughing. I do feel young, a lot of the time.
  prompts:
  - There's nothing babyish about needing that.
  - Everyone needs someone to call them in.
  - It's a big change, leaving home.
  after: 539b8c76
- text: With Josh it could just be the chip shop. It's six minutes each way, and he's always hungry, so it's not like asking a favour. >> I'd only have to say "chips?" It's daft that my hands are sweating.
  prompts:
  - What could you do with Josh?
  - What would be an easy way to see him?
  - What small thing could you suggest to him?
  after: 0416057f
- text: I am waiting for it to be too late, I think. Then it's not me that's not going, it's just the time. >> I lie there like I'm seeing off a train. It's a bit cowardly, and I know it.
  prompts:
  - Are you waiting for it to be too late?
  - Is it a relief when it's too late?
  - So the clock decides for you.
  after: 7a961fbf
- text: Between eight and nine I do the whole thing in my head. Stairs, road, door, heads turning. I get to the heads and start again. >> I've been in about ten times by half past. I'm worn out with it.
  prompts:
  - What goes through your mind between eight and nine?
  - What are you thinking as you look at the ceiling?
  - What do you picture when the alarm goes?
  after: 7a961fbf
- text: Last year I was in halls, so you got swept along. There was always someone going where you were. And I'd company, from about Christmas. >> I thought I was good at uni. I might've just been well surrounded, and that's a worry.
  prompts:
  - What was different last year?
  - What made first year work?
  - What did you have then that you don't now?
  after: 9882acf9
- text: I was proud of the sixty-four. I had to explain to Dad it's not like sixty-four out of a hundred at school. He wrote it on the calendar. >> It's just made it further to fall, now. I can't enjoy it.
  prompts:
  - Sixty-four is a good mark.
  - So you're clearly capable.
  - Were you proud of that?
  after: 9882acf9
- text: I don't know what to do with it counting. I keep wanting to tell you about people who've got it worse, so you can go and see them. >> I've wanted someone to say it for weeks. It's made my chin go.
  prompts:
  - It does count, Tom.
  - You don't need a reason to deserve help.
  - Your suffering matters even if nobody died.
  after: e98bdef1
- text: I'd never call a mate weak for it. I'd not ask to see his reasons, either. I'd just think, poor sod, and put the kettle on. >> It's only me that has to show a ticket. That's not very fair, is it.
  prompts:
  - Would you call a friend weak for this?
  - Would you say that to Josh if he felt this way?
  - Does anyone else need a right to be low?
  after: e98bdef1
- text: Nothing's happened that you'd send a card for. There was the summer, and being a long way from home, and not fitting there either. It's all just small. >> I suppose you can get buried in small stuff. It feels like cheating to add it up.
  prompts:
  - Has nothing happened, really?
  - Haven't you lost anything this year?
  - Are you sure there's been nothing?
  after: e98bdef1
- text: Nobody's told me there's a number of goes. It's just what I'd reckon. You ask a couple of times, and after that you're being a nuisance. >> Josh went well over, to be fair. I feel like I spent them all.
  prompts:
  - Who decides how many goes you get?
  - Is there really a limit?
  - Where does that rule about goes come from?
  after: 5f8fb0c3
- text: If it was Josh upstairs, I'd stop knocking about the same. But I'd not have stopped bothering. I'd just be downstairs, not knowing what else to try. >> I'd not thought he might be that. It makes me feel a bit sick for him.
  prompts:
  - How many goes would you give him?
  - Would you give up on Josh after five?
  - If it were the other way round, would you stop caring?
  after: 5f8fb0c3
- text: I do wish it'd stop working. Every week I think, she'll never swallow that, and she says, "Ooh, lovely." It's like pushing a door with nothing behind it. >> I've fallen a long way in, now. It's lonely being believed.
  prompts:
  - Do you wish it wasn't working?
  - Would you rather be caught?
  - Is it worse that they believe you?
  after: a097290f
- text: The guilt makes me ring less and get off quicker. So she thinks I'm busy, and sends more biscuits, and I feel guiltier. >> I've a drawer full I can't eat. It's a horrible little circle.
  prompts:
  - What does the guilt make you do?
  - How do you deal with feeling guilty?
  - Does the guilt make you avoid them more?
  after: a097290f
- text: Niamh never said hard work. She said she was tired, and I did the rest. She said it was worth it when she got something. >> I tend to leave that half off. It's harder to hear, somehow.
  prompts:
  - Did she say you were hard work?
  - Whose words are those?
  - Is that what Niamh thought, or what you think?
  after: '46289219'
- text: My sister doesn't seem to find it work. Or the dog. But they're not after anything from the bottom of the jar. >> I'm easy enough if you don't need telling. It's sad that's the condition.
  prompts:
  - Does anyone find you easy to love?
  - Is it hard work for your mum, or your sister?
  - Who doesn't have to work at it?
  after: '46289219'
- text: You don't bother scraping a jar you didn't like, I suppose. She was at it eight months, with a long spoon. >> I'd only ever thought about her arm aching. That's made me feel a bit funny.
  prompts:
  - People only scrape the jar when they like what's in it.
  - So there is something in the jar.
  - She thought it was worth the effort.
  after: '46289219'
- text: One version said, "No, I'm not, I think about you all the time." I had my thumb over it. Then I took words off till it was safe. >> There were two left. I felt like I'd done the bench again.
  prompts:
  - What did you want to write?
  - What were the other versions?
  - What did you delete?
  after: a61f8cf0
- text: She put, "Good, I'm glad," with one kiss. That's the last thing in there. She'd normally have put about nine. >> I think she was giving me one more go. I feel sick that I missed it.
  prompts:
  - Did she reply?
  - What did she say back?
  - Have you heard from her since?
  after: a61f8cf0
- text: I think she texted because she's kind, and she knew I'd not have told anyone. She's the only one who'd have guessed. >> I didn't want to read more into it. I did, for about a week, and it hurt.
  prompts:
  - Why do you think she texted?
  - Doesn't that show she still cared?
  - What did it mean that she got in touch?
  after: a61f8cf0
- text: I say was because I don't know if it keeps. I've never left one this long. It might be like milk or it might be like tins. >> I'm scared to open it and see. I'd be gutted if it's off.
  prompts:
  - Or was?
  - Why do you say was?
  - Do you think the friendship's over?
  after: 5cd0a278
- text: Me and Josh never fell out. I just started saying I was knackered, and then timing my toast so I'd not meet him. >> He's done nothing wrong at all. That's what makes me feel so bad.
  prompts:
  - What happened in October?
  - Did you fall out?
  - Why have you hardly spoken?
  after: 5cd0a278
- text: I could send Josh that as it is. It's shorter than a pizza order. It's the "not been right" that sticks, once it's typed it's official. >> He knows anyway, probably. It's still made my hands go cold.
  prompts:
  - Could you send him exactly that?
  - What stops you saying it to him?
  - Could you put that in a text?
  after: 3c35d528
- text: I think Josh would knock about four seconds later. He'd not even wait for Wednesday. He'd be stood there with his phone still in his hand. >> I'd have to be ready for it working. That's nearly the scariest bit.
  prompts:
  - What do you think he'd do?
  - Would he knock?
  - How would Josh respond to that?
  after: 3c35d528
- text: That could be the email, I suppose. I'd thought it needed a reason in it, and paragraphs. It's only two lines, with "Dear" on. >> It's further than I've got in a month. I feel a bit sick and a bit pleased.
  prompts:
  - Could that be your email?
  - Why not send her just that?
  - That sounds like a reply you could write.
  after: edee3a0d
- text: I do worry she thinks it's her. She puts loads into them, she brings in actual gravel. And I'd been one of the ones nodding. >> I don't like thinking of her looking at my seat. I feel like I've been rude.
  prompts:
  - You're worried she's taken it personally.
  - Why tell her it wasn't her lectures?
  - You're looking after her feelings.
  after: edee3a0d
- text: Grimsby's flat and smells of fish fingers when the wind's right. There's a big tower and a lot of sky. It's better than people think. >> I couldn't wait to see a hill. Now I miss being able to see who's coming.
  prompts:
  - What's Grimsby like?
  - Do you miss Grimsby?
  - Tell me about where you're from.
  after: 845e916d
- text: I got into geography off a teacher who took us to see the cliffs falling in, up the coast. There was half a road. I couldn't stop thinking about it. >> I'd not known the ground was up to anything. I was dead excited, for me.
  prompts:
  - Why geography?
  - What made you choose that subject?
  - How did you get into geography?
  after: 845e916d
- text: It's new, not being able to read. Last year I could do three hours in the library and forget my dinner. Now I can't finish a cereal box. >> I'm scared it's gone for good. It was the one thing I had.
  prompts:
  - Has your concentration always been like that?
  - Could you read fine before?
  - Is that new for you?
  after: 7375b589
- text: When it slides off I read it again, crosser. After three goes I think, you've gone thick, and shut the laptop. >> It's like being locked out of my own head. It's frightening, a bit.
  prompts:
  - What do you tell yourself when it slides off?
  - Do you think it means you're stupid?
  - What do you do when you can't take it in?
  after: 7375b589
- text: The attic's got a slopey ceiling and its own little stairs. I picked it for the view. It turns out it's very easy not to be passed. >> Nobody's on their way to anywhere, up there. It gets lonely.
  prompts:
  - What's the attic like?
  - Do you like your room?
  - How is it, being up at the top?
  after: 343092ed
- text: It came down from having to say the evidence out loud. Some of it sounded a bit thin, with someone listening. And I'd left stuff out. >> I'd get marked down for that in an essay. It's a relief to be a bit wrong.
  prompts:
  - What brought it down?
  - What made it shift?
  - Which bit made the difference?
  after: 027f5bf9
- text: It's still sixty-five because I've not actually done anything yet. If I went out and did one thing, it'd have to come down a bit more. >> I need some fieldwork, basically. I'm nervous what I'll find.
  prompts:
  - What keeps it at sixty-five?
  - What would bring it lower?
  - What would you need to see to believe it less?
  after: 027f5bf9
- text: There could be one I can't see. You can't see what's under a field, but it's why the field's wet. I've only really looked at the top. >> I've not wanted to dig, much. I'm a bit scared of hitting something.
  prompts:
  - Could there be a reason you can't see yet?
  - Might the reason just be hard to find?
  - Does not finding one mean there isn't one?
  after: 4d7fd261
- text: If I assumed I'd a reason, I'd probably stop having a go at myself and make some dinner. That's what I'd do for someone else. >> It feels like letting myself off. It also sounds quite nice.
  prompts:
  - What if you gave yourself the same benefit of the doubt?
  - Could you assume you have a reason too?
  - What would change if you treated yourself like them?
  after: 4d7fd261
- text: I'd be happy with a six. I don't think I've ever been a ten, I'd not know what to wear. Six is going in and having tea with people. >> It looks a long way from here. It's nice it's not ten, though.
  prompts:
  - Where would you like to be?
  - What number would be good enough?
  - What are you aiming for?
  after: 7074fa95
- text: I did it before I could think, with a box of Weetabix. I told myself it was for the air. Then I just had to sit there and stand it. >> I felt like a shop with nothing in. It was horrible for about an hour.
  prompts:
  - How did you make yourself do it?
  - What gave you the courage then?
  - What helped you prop it open?
  after: bb418935
- text: It says I don't have to go and get people. I just have to be gettable. I can manage that sort of brave, the sitting still sort. >> I'd forgotten there was a way that suits me. That's cheered me up a bit.
  prompts:
  - What did that teach you?
  - What does that say about what works for you?
  - What can you take from that?
  after: bb418935
- text: All this is the course, and the lads, and having hills at the end of the road. It's the first life I've picked myself. >> I'd only just got it how I like it. It scares me how easily it's going.
  prompts:
  - What is it you don't want to lose?
  - What's all this?
  - Why is it so important?
  after: 1c11ef39
- text: It's that high because I've seen the other option. It's the fish factory and my old bedroom, and everyone being nice about it. >> I didn't think I'd an eight in me about anything. It's good to know.
  prompts:
  - Why an eight or nine and not a five?
  - What makes it that high?
  - That's high, for someone who feels flat.
  after: 1c11ef39
- text: What I think he's not saying is, "I'd have loved your chances." And, "Get up." In a level sort of voice, looking out the window. >> I've never heard him say either. It still makes me shrivel.
  prompts:
  - What do you think he's not saying?
  - What does the voice say?
  - What words do you put in his silence?
  after: 77c3d6e2
- text: He could be not saying all sorts, I suppose. He could be not saying he misses me. It'd sound exactly the same. >> I've only ever filled it in the one way. That's made my throat go.
  prompts:
  - What else might be in his silence?
  - Could he be not saying something kinder?
  - What if you've guessed wrong?
  after: 77c3d6e2
- text: It's mine, really, with his accent on. It carries more weight if it's him. I'd not listen to me. >> He'd be upset if he knew what I've had him saying. I feel bad about that.
  prompts:
  - So is it his voice or yours?
  - Could it be your own voice?
  - You've written his lines for him.
  after: 77c3d6e2
- text: It thinks if I get up I'll be seen, and asked things, and want stuff I can't have. It reckons I've had enough for one year. >> It's not completely wrong. I feel a bit sorry for it.
  prompts:
  - Safer from what?
  - What's it protecting you from?
  - What does it think would happen if you got up?
  after: b51e567c
- text: I'd say, ta, but I can't stop here for ever. I'm getting bedsores. Can I just go to the shop and we'll see? >> It's not keen. It feels better asking it than fighting it, though.
  prompts:
  - What would you say back to it?
  - Can you answer it?
  - What does the other part of you say?
  after: b51e567c
- text: That month I kept thinking, someone'll say something tomorrow. I was dreading it. Then nobody did, and that was a different sort of horrible. >> I found out how long I can be missing. I wish I didn't know.
  prompts:
  - What was that month like?
  - Were you waiting for someone to notice?
  - How did it feel that nobody rang?
  after: dd7c3f6c
- text: Depression's a big word for something so boring. I thought it'd be crying in the rain. It does fit, though, like finding your coat at a party. >> I don't want it to be mine. I'm a bit relieved it's something.
  prompts:
  - What's it like to hear that word?
  - How do you feel about calling it depression?
  - Does the word fit?
  after: d3b0f54d
- text: I did one of them quizzes, about four in the morning. It went red and said speak to someone. So I did it again and rounded down. >> It still went orange. I felt caught out.
  prompts:
  - What made you wonder?
  - Had you looked it up?
  - When did you first suspect?
  after: d3b0f54d
- text: Nobody says depression at ours. You're not so good, or you're a bit off it. I don't know what they'd do with the proper name. >> Mum'd look it up and not sleep. I dread doing that to her.
  prompts:
  - What would your family make of that word?
  - Could you say that word at home?
  - Do people talk about depression where you're from?
  after: d3b0f54d
- text: Being hard on myself's not moved me an inch. I keep thinking one more really good telling-off will do it. It's like shouting at a flat battery. >> It just uses up what's left. I'm tired of it.
  prompts:
  - What would being harder achieve?
  - Has being hard on yourself worked?
  - Does the criticism get you moving?
  after: 70a5317d
- text: If I eased off, I'm scared I'd be comfy. Feeling terrible's the only bit of uni I'm still doing. It shows I've not left. >> That's daft, isn't it. I'd feel guilty not feeling guilty.
  prompts:
  - What are you afraid would happen if you eased off?
  - What if you were kinder to yourself?
  - Why do you need to be hard?
  after: 70a5317d
- text: I've not been looking after myself much. It's not on purpose, it's more like a garden nobody's been in. Toast, and the odd shower. >> I don't want to come to harm. I just can't be bothered with the upkeep.
  prompts:
  - Have you been looking after yourself otherwise?
  - Are you taking care of yourself?
  - Are you eating and washing?
  after: 3618b4f6
- text: When it's really bad I get right under the duvet and put a video on. Or look at pictures of the dog. It goes off after a bit. >> It never gets dangerous, just heavy. I'd tell you if it did.
  prompts:
  - What do you do when it feels really bad?
  - How do you cope at the worst times?
  - What gets you through the bad moments?
  after: 3618b4f6
- text: I'll be all right till then. It's been in my pocket five days already. It's a bit smaller now it's got an appointment. >> I'll probably not read it again. I feel less sick than when I came in.
  prompts:
  - Will you be all right with it until then?
  - How will you manage the week with that letter?
  - Is it okay to leave it till next time?
  after: 0c3c7c26
- text: The last proper one was Josh, walking to the pub. It was about whether you could beat a swan in a fight. It went on a good while. >> I'd have made more of it if I'd known. It's sad that's the one.
  prompts:
  - Who was it, at the start of October?
  - What was that last proper conversation?
  - Who did you last really talk to?
  after: b73d6243
- text: Going that long, your thoughts go a bit stale. Nobody's opened a window on them. You start believing stuff you'd laugh at if you heard it. >> I didn't notice I was lonely. I just thought everything was true.
  prompts:
  - What's it like going that long without talking?
  - That's a long time to be silent.
  - How has that affected you?
  after: b73d6243
- text: The calls home don't count because I'm not really in them. It's more like doing a voice for someone who's doing well. >> I come off feeling more on my own. It's a rotten swap.
  prompts:
  - Don't the family calls count?
  - Why isn't the phone proper talking?
  - What about your mum?
  after: b73d6243
- text: If it's me doing it, I could do it a bit less, I suppose. Not stop. Just stay down till one instead of two. >> It's worse and better than it being weather. I feel a bit more in charge.
  prompts:
  - If it's you doing it, could you do something else?
  - Does that give you any choice?
  - What does it change, if you're the one doing it?
  after: 7c3fb77b
- text: The one I'm hiding from is "what's up?" Said nicely. I've no answer, and I think my face would go while I was looking for one. >> It's only two words. I've given up a whole term to avoid them, and that's frightening.
  prompts:
  - What don't you want to be asked?
  - Which question are you hiding from?
  - What might they ask?
  after: 7c3fb77b
- text: I've lost a bit of weight. I've not got scales, but my jeans need the belt now. I'm not trying to, I just forget to be hungry. >> Mum'll see it straight off. That worries me more than the weight.
  prompts:
  - Have you lost weight?
  - Are your clothes looser?
  - Is it affecting your weight?
  after: 684b57e1
- text: It's half not being hungry and half the kitchen. Toast's two minutes, so you can be in and out. Anything with a pan, you might get caught. >> So I eat what I can do at a run. It's a bit grim.
  prompts:
  - Is it that you're not hungry, or avoiding the kitchen?
  - Why only cereal and toast?
  - What stops you having a proper meal?
  after: 684b57e1
- text: I could maybe fancy haddock and chips, done properly, with the skin on. They don't get it right here. I'd settle for a jacket potato. >> That's the first time I've thought about food on purpose for ages. It's quite nice.
  prompts:
  - What would you fancy eating?
  - Is there any food you'd enjoy?
  - Could you have one proper meal this week?
  after: 684b57e1
- text: I could try asking. "Have you had enough?" It'd come out very small. You'd have to promise to say if you had. >> I've never checked with anyone, I just leave. It's scary, and it'd save a lot of walking.
  prompts:
  - Could you check with me instead?
  - Would you ask me before disappearing?
  - What if you told me when you thought that?
  after: 097bc31e
- text: I do go first. I take myself off so nobody has to ask me to. I've always thought of it as good manners. >> It probably just looks like I've gone off them. That's horrible to think.
  prompts:
  - So you'd leave before I could.
  - You go first, so you can't be left.
  - Is that what happened with uni and the lads?
  after: 097bc31e
- text: It's me that's decided, I suppose. I had the meeting on my own, about three in the morning, and nobody spoke up for me. >> I've been serving it ever since. It's odd to think they might not have heard.
  prompts:
  - So who decided it's over?
  - Where has the idea come from, then?
  - Is it you who's decided?
  after: 8aa50cb4
- text: I believed her about other people. I assumed they'd had proper things wrong, and came back with a letter. She didn't say that, though. >> She said it like it was ordinary. I felt a bit of hope, and didn't trust it.
  prompts:
  - Did you believe her?
  - What did you feel when she said that?
  - Could you be one of those people?
  after: 8aa50cb4
- text: The last one was Biscuit asleep with his lip stuck on a tooth. I gave it a nine. You lose marks if he looks dignified. >> I spent a good while on it. It's the only marking I'm up to date with, and I enjoy it.
  prompts:
  - What marks does the dog get?
  - What was the last picture?
  - Tell me about the dog photos.
  after: 56b6c79c
- text: Everyone else's messages have got a question mark on. Even "hope you're ok" wants something back. It's like forty little bills. >> They're only being nice. I feel hunted by it, and then guilty.
  prompts:
  - Does everyone else feel like they want something?
  - What do other people's messages want?
  - Why are the others harder to answer?
  after: 56b6c79c
- text: I could send Josh the dog, I suppose. No words, just the picture. He'd give it a mark without being told the rules. >> It'd be a way of saying I'm alive. That feels nearly doable.
  prompts:
  - Could you have something that easy with a friend?
  - Could you send one of the lads a picture like that?
  - Could you contact Josh in the same low-key way?
  after: 56b6c79c
- text: He might be thinking, what do I say, what do I say. The radio might be to help me out. He did it when my rabbit died. >> I'd thought of it as a door shutting. It could be him being stuck, and that's sad.
  prompts:
  - What else might he be thinking?
  - Could the radio mean something different?
  - Might he just not know what to say?
  after: 3f10c335
- text: It's my thought, really. I'm the one who's worked it out per day. Dad's never mentioned money to me in his life, except to ask if I've enough. >> I've been having a go at myself in his coat. I feel bad for borrowing it.
  prompts:
  - Is that his thought or yours?
  - Are you the one thinking that about the money?
  - Whose words are those really?
  after: 3f10c335
- text: If my door was open, Josh would probably come up and stand in it, eating something. He'd talk about the skylight for a bit. >> That's all I'd want. I'm scared nobody would, and I'd have to shut it again.
  prompts:
  - What do you think would happen?
  - Would anyone come in?
  - What might they do if they saw it open?
  after: d3ee986a
- text: I could do it tomorrow, six till seven, when they're all in. An hour's about what I can stand. I'll put the big light on, so it shows. >> I'll be sat there like a man fishing. It makes me nervous already.
  prompts:
  - When could you try it?
  - Which evening would you do it?
  - How long would you leave it open?
  after: d3ee986a
- text: I could give myself till the kettle boils, and whatever's there goes. The first one's usually the same as the last one anyway. >> It's the two hours in between that's the waste. It's scary, not checking.
  prompts:
  - Could you set a time limit?
  - What if you sent the first version?
  - How could you stop yourself editing?
  after: b3041489
- text: I'm scared it'll sound too keen or not bothered enough. There's about a millimetre between them. I move a full stop in and out for ages. >> Nobody else's texts have been near a proofreader. I feel daft, knowing that.
  prompts:
  - What are you afraid of getting wrong?
  - What would a wrong text do?
  - Why does it have to be perfect?
  after: b3041489
- text: The newest's a nine because she'll have run out of nice by then. They go up, don't they, like gas bills. That'll be the red one. >> It's probably the only one I need to read. That makes me feel sick.
  prompts:
  - What makes the newest a nine?
  - Why is the last one worse?
  - What's different about the most recent?
  after: 7e6da670
- text: I suppose it'd go up to nine while it loaded, and then drop. You can't be scared of what it says once you know what it says. >> I've been at seven for a month to save two minutes of nine. That's annoying.
  prompts:
  - What do you think happens to the seven after you've opened it?
  - Would the anxiety come down?
  - How long would it stay that high?
  after: 7e6da670
- text: I might believe the coming straight back. It'd have to be true, though. If I get to the gate and want to, I've got to let me. >> Otherwise I'll not fall for it twice. It feels fairer that way.
  prompts:
  - Would you believe yourself?
  - Do you think that would work?
  - Will you listen to that in the morning?
  after: 9536e016
- text: I could make it the name of my alarm. Then it'd come up on the screen, "shoes on, you can come back", instead of just the time. >> It's better than what I usually wake up to. I'm quite pleased with that.
  prompts:
  - Where could you put that so you'll see it?
  - Could you write it down?
  - How will you remember it when you wake?
  after: 9536e016
- text: Ta. I thought you'd be disappointed. I'd normally have said yes and then gone funny for the rest of the hour. >> It's odd, saying no and nothing happening. I feel more like doing it now.
  prompts:
  - That's fine, it's your choice.
  - Good for you for saying no.
  - There's no pressure to do it now.
  after: d73b2c32
- text: If it's bad I'll sit on your stairs a minute, then walk the long way. I'll not be in any danger, I'll just be red. >> And I can bring it next week. It helps, having somewhere to take it.
  prompts:
  - Will you be okay reading it alone?
  - What will you do if it upsets you?
  - What's your plan for after the corridor?
  after: d73b2c32
- text: If you watched, you'd see it land before I'd had a chance to tidy it. I like to have my feelings first and show people later. >> Usually a lot later. I'd feel too bare, otherwise.
  prompts:
  - What's hard about being watched?
  - Why don't you want me to see?
  - What might I see on your face?
  after: d73b2c32
- text: I'm about a seven that I'll send it. It's one word, and I've told you now. I'd feel a prat coming back without. >> That's high, for me. My stomach's gone, which probably means I'm going to.
  prompts:
  - How sure are you that you'll send it?
  - Out of ten, how likely is it?
  - Will you really do it?
  after: 48a1898e
- text: I suppose it counts if I send it, whatever he puts. That's my half. An experiment doesn't fail because you don't like the reading. >> I'll still be gutted if it's no. But I'd have done something.
  prompts:
  - Does it count even if he says no?
  - What makes it a success?
  - Is sending it the win, whatever he says?
  after: 48a1898e
- text: When someone answers for me it's usually nearly right, so I let it go. But it's like always getting the next size down. >> After a while people know a version of me I never said. That's a bit lonely.
  prompts:
  - What's it like when they answer for you?
  - How does it feel to be talked over?
  - Does it annoy you?
  after: 8f1bac27
- text: At three I'm normally on my phone, working up to being hungry. So it's not like I'm giving much up. Some rugs will get cleaned without me. >> It's putting the phone down that'll be the hard bit. I'm wary of one more video.
  prompts:
  - What would you be doing at three otherwise?
  - What usually happens at that time?
  - What will you have to stop doing?
  after: 9052ae6f
- text: I'll set an alarm for ten to, with a different noise. The usual one just means feel bad, I don't even hear it as an instruction. >> There's one that's a duck. I'd feel silly ignoring a duck.
  prompts:
  - Will you set a reminder?
  - How will you remember at three?
  - What will prompt you?
  after: 9052ae6f
- text: Next would be campus in daylight. Then inside the geography building, just to use the toilet. Then sit in the lecture theatre when there's nothing on. >> It's like getting a horse used to a trailer. I feel less sick with it in bits.
  prompts:
  - What would the next rung be?
  - What comes after that?
  - What are the steps in between?
  after: d22cd8c9
- text: Campus in the evening's about a four out of ten. Six going past the library. It's mostly just buildings, by then. >> I can do a four. It's embarrassing, needing a run-up at a pavement.
  prompts:
  - How anxious would that make you, out of ten?
  - How hard is that first step?
  - What number would you give the evening walk?
  after: d22cd8c9
- text: If I had my hood down, I'd see if anyone was actually looking. I've never checked. I've been going on the feeling on the back of my neck. >> They might all be looking at their own feet. I'm nervous to find out.
  prompts:
  - What would happen if you left the hood down?
  - Could you try without the headphones?
  - What if you looked up?
  after: ad9c7f0c
- text: It feels like it helps. But I get home thinking, that was close, good job I had the hood. So I never find out it wasn't close. >> And I probably look like I'm about to rob something. That's a bit embarrassing.
  prompts:
  - Does it actually help?
  - Does hiding make you feel safer?
  - Might it make you more noticeable?
  after: ad9c7f0c
- text: With Dad it's things like my bike tyres never being flat. I was fifteen before I found out they go down on their own. >> He's been saying it every week for years, with a pump. It chokes me up a bit.
  prompts:
  - How did you know, with your dad?
  - What told you he loves you?
  - How does he show it?
  after: 416b7984
- text: I'd have said I didn't need it saying. But I've kept a birthday card where he put "love Dad" himself, instead of Mum doing it. >> So maybe I do know what she was on about. That's sore.
  prompts:
  - Would you have liked him to say it?
  - Did you ever need to hear it from him?
  - Is knowing the same as being told?
  after: 416b7984
- text: If it's raining I'll go anyway. I like rain, there's fewer people and you're allowed a hood. It's sunny days that make me feel got at. >> I've a good coat going to waste. I'm nearly looking forward to it.
  prompts:
  - What if it's raining?
  - Will you go in bad weather?
  - What if you really don't want to?
  after: cb0b9f88
- text: I could go and see her, if it was a set time and I didn't have to knock. Her office is all maps, so there's places to look. >> I'd take her book back, for something to hold. I feel sick, but I can picture it.
  prompts:
  - Could you go and see her?
  - What would it be like to meet her?
  - Would you go if she asked?
  after: 328b975b
- text: The horrible version's just me in her boots. I've had a month to work on it, and the real one's not had a chance to answer. >> She'd be quite offended, probably. It's a relief to remember what she's like.
  prompts:
  - So why does your mind expect the worst?
  - Where does the horrible version come from?
  - If she's never been sharp, who are you hearing?
  after: 328b975b
- text: It's me that's not allowing it. If I got up and had a nice term, it'd be like saying it didn't matter much. And I've already told her that once. >> So I'm proving it did, where she can't see. That's so stupid, and so sad.
  prompts:
  - Not allowed by whom?
  - Are you punishing yourself?
  - Who says you can't get going?
  after: a1e92f66
- text: I lost who I was with her, as well. He went to things and got told he was funny. And next year, we'd sort of planned next year. >> There's no funeral for that. I just feel it's gone every time I wake up.
  prompts:
  - What have you lost, as well as her?
  - What is there to mourn?
  - What died, if nobody did?
  after: a1e92f66
- text: Doing it properly would be telling someone and having a cry, I suppose. And going to one of our parks on purpose, instead of round it. >> I've done the first bit now, nearly. It hurts, but it's a cleaner hurt.
  prompts:
  - What would grieving properly look like?
  - Could you let yourself be sad about her?
  - What do you need in order to mourn?
  after: a1e92f66
- text: I suppose I would cope. A day in bed's what I'm doing anyway, so it's not much of a threat. At least it'd be about something. >> I'd never thought past the reading it. It's less scary with a day after.
  prompts:
  - So you could cope, even with the worst one.
  - It sounds like you'd survive it.
  - You have a plan for the bad version.
  after: 6611c9d0
- text: If it's kind I'll probably cry in the street. And then I'll have to answer, because you can't leave a kind one. >> That's the one I've not got a plan for. I'd like it, though.
  prompts:
  - And if it's kind?
  - What if the email is nice?
  - What would you do if she's just concerned?
  after: 6611c9d0
- text: If I'm not a student, I'm a brother, I suppose. And a tenant. I'm somebody's son, but that's going badly. >> It's not much for a badge. I feel a bit like a gap where someone was.
  prompts:
  - Who are you, if you're not a student?
  - Is there more to you than going to lectures?
  - What else are you, besides that?
  after: 4a0e54a7
- text: The bloke in the room's mainly waiting. He knows the noises the house makes. He's not unhappy enough to do anything about it. >> I'd feel sorry for him if he was someone else. I'm mostly just bored of him.
  prompts:
  - What's it like being a bloke in a room?
  - Tell me about the bloke in the room.
  - How does he feel?
  after: 4a0e54a7
- text: The note let me off acting normal. I'd been doing a walk and a face since September. With a cold you're allowed to look how you feel. >> Femi brought me a Lemsip. I was so grateful I felt a fraud.
  prompts:
  - A note letting you off what?
  - What did you need excusing from?
  - What did the cold give you permission for?
  after: 7155fec9
- text: You need a note, where I'm from. You can't just say you've had enough. It's got to be something that shows on a thermometer. >> Mine ran out after two days, and I've been off without one since. That's why I feel so guilty.
  prompts:
  - Do you need to be ill to be allowed to stop?
  - Could you have stopped without a note?
  - Is illness the only acceptable reason?
  after: 7155fec9
- text: Can't is worse. Not bothering's at least a bit cool, and you can stop when you like. Can't means there's something actually wrong. >> I'd been keeping going back in my pocket, for later. It was scary finding it wasn't there.
  prompts:
  - Which is worse, won't or can't?
  - What was it like to find you couldn't?
  - Why did that shake you?
  after: 2cb69a1e
- text: It doesn't go with lazy, does it. A lazy person wouldn't walk all that way to not go in. He'd not be shaking in Tesco. >> I've been calling it both, whichever hurt more. That's not very fair.
  prompts:
  - If you couldn't, is it still laziness?
  - Doesn't that show you're not lazy?
  - Can't isn't the same as idle.
  after: 2cb69a1e
- text: I've had about two hundred endings out of it, and she only wrote one. It'd be less reading to just open it. >> I know that. My thumb still won't, and I feel stupid.
  prompts:
  - A fortnight on half a sentence.
  - Is imagining it worse than reading it?
  - The real ending is one tap away.
  after: 48979bba
- text: Leaving them shut means it's still October in there. I'm only a bit behind, and she's only a bit puzzled. It's like that cat in the box. >> I can't afford for it to be dead. I know it's starting to smell.
  prompts:
  - What does not knowing give you?
  - So not opening them keeps hope alive?
  - What do you gain by leaving them shut?
  after: 1b9cea13
- text: There could be help in them, I suppose, with a date on. So I might be getting kicked out by not reading how not to be. >> I'd not thought of it that way round. That's made me go cold.
  prompts:
  - What if there's help in them?
  - Could you be missing something useful?
  - What if there's a deadline in there?
  after: 1b9cea13
- text: I used to think they'd had it too easy. There was a lad on our corridor who never came out, and we called him the Lodger. >> Nobody knocked. I think about him a lot now, and I feel terrible.
  prompts:
  - What did you use to think of them?
  - What did you say about those students?
  - How did you judge them?
  after: 31498ad8
- text: I wonder now how many of them were just upstairs feeling like this. You can't tell from the empty seat. I thought they were all hungover. >> I'd not call them wasters any more. It's only me I've kept it for.
  prompts:
  - Do you see them differently now?
  - Might they have been struggling too?
  - What would you say to one of them now?
  after: 31498ad8
- text: September I'd get there and sit very still. I'd laugh when other people did, about a second late. Then go home and lie on the floor. >> Nobody could tell. It was the hardest work I've done at uni.
  prompts:
  - What was it like, dragging yourself in?
  - How did you manage in September?
  - What were those weeks like?
  after: 63f64eff
- text: I did keep going about a month, on nothing. I've never counted that bit. I start the story at the stopping. >> It's a bit different if you start it earlier. I feel slightly less of a waster.
  prompts:
  - So you kept going for weeks while feeling like that.
  - That doesn't sound like someone lazy.
  - You tried hard before you stopped.
  after: 63f64eff
- text: It's anyone off my course, or my tutor. And there's one person in particular, who's not on my course. I know which buildings she's in. >> I'd rather not do that one yet. It's made my stomach go.
  prompts:
  - Who are you afraid of seeing?
  - Is there someone in particular?
  - Who might you bump into?
  after: 78f0b902
- text: A realistic one would start at three and have one thing on. It'd look pathetic. I'd not even need the ruler. >> I might do it, though, which would be a first. That's a bit unnerving.
  prompts:
  - What would a realistic one look like?
  - Could you make one that starts when you wake?
  - What if it only had one thing on it?
  after: f946ad41
- text: While I'm making one I'm the lad who's going to do it. He's great. He's got a colour for revision and a colour for lunch. >> It's like looking at houses you can't afford. I feel rotten when I shut it.
  prompts:
  - What do you get from making them?
  - Why does it feel good to plan?
  - Is planning a way of not starting?
  after: f946ad41
- text: If I woke up full of beans tomorrow, I still don't think I'd go. The tiredness dug the hole, but it's the embarrassment that's sat on the lid. >> I've been waiting for the wrong thing to wear off. That's annoying.
  prompts:
  - So it's a different problem now.
  - If the energy came back, would you go?
  - Is embarrassment the bigger barrier?
  after: 7dc74e98
- text: It'd probably last about ten minutes, if I went. Embarrassment's only got the one go in it. It's just I keep saving it up. >> It's like a cold sea. I know that, and I'm still stood here up to my ankles.
  prompts:
  - Does embarrassment ever go by waiting?
  - What would get you past the embarrassment?
  - How long would it last if you went?
  after: 7dc74e98
- text: The slow scared's mostly when I see the date. Or my nails need cutting again, and I've done nothing since the last time. >> It's like damp, you only notice when you move something. It gives me a chill.
  prompts:
  - When do you notice it most?
  - When does the slow scared come?
  - Is it there all the time?
  after: 602b783f
- text: I've not told anyone I'm scared. It doesn't look like scared, it looks like a lad having a lie-down. You're the first. >> It's a bit quicker now I've said it. I think I prefer that.
  prompts:
  - Have you told anyone you're scared?
  - Does anyone know it frightens you?
  - Am I the first to hear that?
  after: 602b783f
- text: The fizz went about the end of August. It's still the same stuff, same colour and everything. You'd only know if you had a sip. >> So I don't let anyone have a sip. It's a bit lonely.
  prompts:
  - When did the fizz go?
  - Who left the top off?
  - When did you last have any fizz?
  after: ab9ec0d8
- text: It gets me to the other end of the day, that's all. It's like going on a long coach trip and getting off where you got on. >> I've done about forty of them. I'm sick of the view.
  prompts:
  - Does it help, waiting it out?
  - Is that working for you?
  - How do you feel after a night like that?
  after: 97c08d23
- text: I didn't feel like coming here. I never once felt like packing fish, either. I suppose I've done most things without feeling like it. >> I don't know when I started needing to. That's a bit of a thought.
  prompts:
  - Did you feel like coming here?
  - Do you ever do things without feeling like it?
  - Did you feel like packing fish?
  after: c95502fc
- text: It's about a point and a half. Three before, four and a bit after. It lasts till my hair's dry, roughly. >> I've been sniffy about it for not being ten. It's the only thing that moves it, though.
  prompts:
  - How much better, in numbers?
  - What's the difference out of ten?
  - Could you rate before and after?
  after: cc9708f4
- text: I forget it helps. From the bed it looks like all cost. It's as if the one who has the shower never leaves a note for the next one. >> Maybe he should. It's daft, being surprised every time.
  prompts:
  - Why don't you do it more, if it helps?
  - What stops you, if you know it works?
  - Do you forget that it helps?
  after: cc9708f4
- text: It's mostly rugs being cleaned, and men making knives. Sometimes I go on the map and look at our house in Grimsby. Dad's car's in the drive. >> It's always sunny on there. I stay longer than I mean to.
  prompts:
  - What do you look at on your phone?
  - What are you watching?
  - What do you scroll through?
  after: 61bfbb27
- text: After a few hours I feel like I've eaten a whole loaf. Full, and not fed. My eyes go gritty and my arm's dead. >> I don't even like it while it's happening. That's what gets me down.
  prompts:
  - How do you feel after a few hours of that?
  - Does it make you feel any better?
  - Do you enjoy it?
  after: 61bfbb27
- text: Last week Ollie set fire to a wrap, and I had, "That's the best it's ever tasted." It's not much now. It was all in the timing. >> I said it to the duvet. I was a bit proud and then very sad.
  prompts:
  - What would you have said?
  - Give me an example.
  - What was the line they missed?
  after: 31fc0909
- text: I am sort of still in it. I'm just doing my bit on mute. There's even a gap sometimes, about where I'd go. >> I might be imagining the gap. I'd like it to be real.
  prompts:
  - So you're still joining in, from upstairs.
  - Part of you is still in that room.
  - You haven't lost your place in it.
  after: 31fc0909
- text: They did ask me to share, and there were other people going. And Josh has gone to a fair bit of bother, for a number. >> I've always had a reason it didn't count. It's getting hard to keep up, and that's unsettling.
  prompts:
  - Would someone who just doesn't mind you knock five times?
  - Does that fit with how Josh has behaved?
  - Why would they ask you to live with them?
  after: f8869560
- text: They're my actual friends. I'd give Josh a kidney, if he didn't make a speech. I just assumed it only went the one way. >> I've never said, so he might think he's making my numbers up. That's a horrible thought.
  prompts:
  - Are they your actual friends?
  - Do you just not mind them?
  - How do you feel about them?
  after: f8869560
- text: I'm sick of me, definitely. I suppose I've just assumed it's going round. They've hardly had enough of me lately to get sick. >> I'm the only one getting the full dose. It's a relief, sort of.
  prompts:
  - Is it you that's sick of you?
  - Could that be your own feeling about yourself?
  - Are you reading their minds?
  after: 7de71138
- text: I could say, "Dunno, I've just been a bit low." And then ask what's for tea, so they've somewhere to go. >> I'd always thought I needed the whole answer. It's less scary with a short one.
  prompts:
  - What could you say if they asked?
  - Could you just say you don't know?
  - Would a short answer do?
  after: 638255f1
- text: One would be loads easier. It's the three faces, like a panel. If I told Josh, he'd tell the other two, and I'd never have to. >> That's cheating, and I'd be very glad to cheat.
  prompts:
  - Would it be easier with one of them?
  - What about telling just one?
  - Does it have to be all of them at once?
  after: 638255f1
- text: I picture the telly getting paused. Someone'd move a coat so I could sit down, and they'd all be really careful about not looking. >> It'd be like coming out of hospital. I go hot just imagining it.
  prompts:
  - What would the event be like?
  - What do you picture when you walk in?
  - What would they do?
  after: 7fbd3c32
- text: It'd be an event for about five minutes. They've not got the attention span for more. The second time it'd just be me, getting a fork. >> So there's only one bad one to get through. That's a bit better.
  prompts:
  - How long would it stay an event?
  - What about the second time?
  - Would it be normal after five minutes?
  after: 7fbd3c32
- text: I could put in the chat, "Coming down, nobody clap." Then the event's happened on the phone, and I can just turn up after. >> Ollie would clap. I think I'd quite like it, if I'd set it up.
  prompts:
  - Could you warn them first?
  - Could you ask them not to make a fuss?
  - What if you messaged before going down?
  after: 7fbd3c32
- text: Thinking they might care's like getting in a warm car. I don't totally trust it, I keep waiting for someone to say it's the wrong car. >> I'd like to sit in it a bit, though. It's made my eyes go.
  prompts:
  - What's it like to think they might care?
  - Can you let that in?
  - How does it feel, that nice thought?
  after: cb6fabe4
- text: Them being sick of me's down to about fifty per cent. It was ninety. It's hard to keep it up against the folding. >> It'll creep back tonight, I expect. It's nice for now.
  prompts:
  - How much do you believe they're sick of you now?
  - Has that changed the thought?
  - Does that shift it at all?
  after: cb6fabe4
- text: They'd not love me less. They loved me when I was just a kid with stones in his pockets, and there was no prospect of a return. >> It's me that's made it a race. I don't know how to get out of the stalls.
  prompts:
  - Do they love you as a bet?
  - Are you a horse to them, or a son?
  - Would they love you less if you lost?
  after: d001b984
- text: Worth it would be a degree and a job with a lanyard, and buying Dad a shed. I'd never ask it of our Ellie. She's worth it just being gobby. >> It's only me that's on a meter. That's sad, when I hear it.
  prompts:
  - What would make you worth it?
  - Worth it how?
  - Does a child have to be worth it?
  after: d001b984
- text: It's not Mum's fault at all. I'd tell her it was the right thing, coming, and I'd come again. It's just gone wrong in the middle. >> She'd not listen, she blames herself for rain. It makes me ache.
  prompts:
  - Would it be her fault?
  - Do you think she did anything wrong?
  - What would you tell her if she thought that?
  after: 5d6596c6
- text: I've always kept an eye on Mum. She feels things for the whole house. If you tell her something bad, you end up making her a tea. >> So it's quicker to have it myself. It does leave me a bit short.
  prompts:
  - You're looking after her feelings.
  - Is it your job to protect your mum?
  - Who's looking after you, while you spare her?
  after: 5d6596c6
- text: It says he might be all right with me. He's never called my uncle a skiver. He just takes a paper round and does his gutters. >> I'd had him down for a different man. I feel bad, and a lot better.
  prompts:
  - What does that tell you about how he'd react?
  - Does that fit with him being ashamed of you?
  - So how might he be with you?
  after: 12f7c0e6
- text: My uncle goes to bed for a few weeks, most winters. He doesn't answer the door or shave. Then he's back, and nobody mentions it. >> It's a lot like this, now I say it. That's scary, but he does come back.
  prompts:
  - Tell me about your uncle's bad spells.
  - What happens with your uncle?
  - Is it like what you've got?
  after: 12f7c0e6
- text: Over the chips he said, "That's a bad junction." That was all. He gave me his scraps, which he never does. >> I'd been dreading his face all the way out the test centre. I felt so let off.
  prompts:
  - What did he say over the chips?
  - What was that like, after the driving test?
  - How did the chips feel?
  after: 12f7c0e6
- text: It's hard being tired at them. They're both on their feet all day, one freezing and one boiling. I've got eleven hours of sitting down. >> I'd be ashamed to yawn in front of them. It makes me feel soft.
  prompts:
  - Do you feel guilty that they work so hard?
  - How do you feel, comparing yourself to them?
  - Is it hard being a student when they do jobs like that?
  after: a23f5e66
- text: It was a thing for me. Everyone gets toothache as well, I suppose, and they still lie on the floor. I just thought you weren't meant to mention it. >> There's all them songs, so someone must've minded. I feel less daft, thinking that.
  prompts:
  - Is it not a thing, if it happens to everyone?
  - Does being common make it hurt less?
  - It was a thing for you.
  after: ab468d97
- text: If she'd been nasty I could've thought, well, she's wrong, and had a pint. But she was upset, so it was just true. >> There's nobody to be against. It all has to go on me.
  prompts:
  - Why would nasty be easier?
  - What would you have done if she'd been cruel?
  - How would that have helped?
  after: ba17ef4a
- text: When she cried I gave her a napkin from the doughnuts. It had sugar on. I wanted to put my arm round her, and I thought I'd lost the right. >> I can still see the sugar on her cheek. It kills me.
  prompts:
  - What was it like seeing her cry?
  - What did you do when she cried?
  - Did you comfort her?
  after: ba17ef4a
- text: I suppose she was crying because she didn't want to be doing it. You'd not cry, cancelling something you'd gone off. >> So she still liked me, right then. That's worse and better.
  prompts:
  - What do you think her tears meant?
  - She cried because you mattered.
  - Would she cry over someone she didn't care about?
  after: ba17ef4a
- text: I was good at the listening. It's just only half, it turns out. It's like catching the ball really well and then taking it home. >> Nobody told me you're meant to chuck it back. I feel so stupid.
  prompts:
  - You can be a good listener and still not answer.
  - Weren't you good at listening?
  - Was it the listening that was missing?
  after: 02a068f3
- text: It's mostly me. She did ask things in threes, so I'd be on the first when she got to the third. And it was all on the phone, that summer. >> I've never let that count. It feels like grassing on her.
  prompts:
  - Was it all down to you?
  - Did she have any part in it?
  - Is that the whole story?
  after: dcffebb0
- text: I am talking now. It's three months late and to the wrong person, but it's coming out in order. So it might be a thing you can get better at. >> That's good for next time. It's sad it's no use for her.
  prompts:
  - You're talking now.
  - Could you learn to, do you think?
  - Is that something that can change?
  after: dcffebb0
- text: She'd say, "Oh, Tom," and then, "Have you got a temperature?" And then she'd go quiet, which I've never heard, and ask how long. >> I don't think she'd be cross for a second. That's what sets me off.
  prompts:
  - What do you think she'd say?
  - How would your mum respond?
  - What would she do next?
  after: da6303a9
- text: I'd thought I had to know what it was first, like taking something back to a shop. But Mum'd not need that. She's never waited for facts. >> I could just hand it her as it is. That's a relief, and terrifying.
  prompts:
  - Is it okay not to know what's up?
  - Do you need a reason before you tell her?
  - Could she help you work it out?
  after: da6303a9
- text: My best guess is I've gone flat, like a battery left in a drawer. There was some stuff in the summer, but I don't see how that'd do all this. >> I go round it a lot. It's frustrating, I'm usually good at working out what happened to things.
  prompts:
  - What's your best guess?
  - Do you have any ideas yourself?
  - What do you think it might be?
  after: 16dacfb6
- text: If I knew what it was I could tell people, and I'd know if it's the sort that ends. At the minute it's just me, being rubbish. >> Even a bad answer would do. I'm tired of being a mystery.
  prompts:
  - How would knowing help?
  - What would change if you understood it?
  - Why does it matter to know?
  after: 16dacfb6
- text: I came the back way so I'd not go through campus. It's all bins and garages. I know about six ways round it now. >> I'm getting good geography out of it, at least. It's a bit pathetic.
  prompts:
  - Why the back way?
  - Were you avoiding something?
  - Isn't there a quicker route?
  after: e4ba523e
- text: The walk was all right, once I was on it. There's Christmas lights up, I'd no idea. My legs were a bit surprised. >> I'd forgotten air had a temperature. I felt slightly better, annoyingly.
  prompts:
  - How was it, being outside?
  - Did the walk help?
  - What was the walk like?
  after: e4ba523e
- text: A three's when you can do things, but you can't see why you would. Nothing hurts. It's like a long car journey with nobody talking. >> You'd not ring anyone about a three. It's just the amount of it that wears you out.
  prompts:
  - What does a three feel like?
  - Describe a three to me.
  - What's it like living at three?
  after: 4dffd331
- text: Last year I was about a seven, most days. Nine in the spring. I never went round thinking I was happy, I just was busy. >> It's a long way down, written out. I miss seven.
  prompts:
  - When was it last higher?
  - What were you at last year?
  - What's normal for you?
  after: 4dffd331
- text: They've tried. The lads put stuff in the chat, and one from school's sent "you dead?" twice. I read it off the lock screen so it doesn't show. >> I mean to do them all properly, one day. I feel guiltier every time it buzzes.
  prompts:
  - Have they tried to get in touch?
  - Do they message you?
  - Have your friends reached out?
  after: 9fa74c4d
- text: I've not seen them because they'd ask what I've been up to. It takes some doing, with three of them in the same house. I go by the floorboards. >> It's not that I've gone off anyone. I miss them, really.
  prompts:
  - Why haven't you seen them?
  - What's kept you away from your friends?
  - How come you don't see people you live with?
  after: 9fa74c4d
- text: Josh would, that I live with. And Mum, like a shot. Probably my tutor, even. It's quite a good squad, on paper. >> They're all just waiting for a whistle I've not blown. I feel daft, put like that.
  prompts:
  - Who would, if you asked?
  - Which people?
  - Who are you thinking of?
  after: 31fddc6b
- text: The other seventy's something boring. A meeting, a form, some resits in August. Being a bit embarrassed in a corridor. >> I never lie awake picturing that one. It's quite a relief, how dull it is.
  prompts:
  - What's the other seventy per cent?
  - What's more likely to happen?
  - What's the realistic version?
  after: f699747a
- text: Answering my tutor would knock ten off straight away. Most of the thirty's made of me not saying anything. >> So it's partly up to me. I liked it better as fate, but it's more hopeful.
  prompts:
  - What would bring the thirty down?
  - What could you do to lower the odds?
  - So what you do makes a difference?
  after: f699747a
- text: After, I'll put a tick on the timetable on my wall. It's not had anything good happen to it for a while. And maybe chips. >> It's a bit primary school. I'd be pleased with a tick, though.
  prompts:
  - What will you do afterwards?
  - How will you mark that you've done it?
  - Will you give yourself something after?
  after: 01885e7f
- text: I'd go to Stanage. You get the bus to the middle of nowhere and walk along the top, with all the old millstones lying about where they were left. >> You can see weather happening to other people. I'd love that.
  prompts:
  - Where would you go?
  - Which walk would you do first?
  - What's your favourite place out there?
  after: 9295b62e
- text: I'd go with Josh, or on my own. I always meant to take Dad. He's never been up anything, and he'd like the flask side of it. >> I was saving it till I'd something to show him. That's made me sad.
  prompts:
  - Who would you go with?
  - Would you go alone or with someone?
  - Is there someone you'd take?
  after: 9295b62e
- text: I suppose Dad's expected at six every morning, and nobody calls him a baby. Everyone's got someone, they just don't have to say it. >> It's only showing because mine's fallen off. That makes me feel a bit less soft.
  prompts:
  - It doesn't sound babyish to me.
  - Everyone needs to be expected somewhere.
  - That's a very human thing to need.
  after: 2af43990
- text: Nobody said needing's babyish. But when my sister came along I was the big one, and I got praised for managing. I just kept it up. >> I was six. It's a long time to have been managing.
  prompts:
  - Who taught you that needing is babyish?
  - What's wrong with needing things?
  - When did you stop being allowed to need?
  after: 2af43990
- text: I might be in the box, yeah. Name sewn in and everything. It's not that nobody wants the jumpers, they just don't know that's where they are. >> You'd only have to tell someone. That's made my throat go tight.
  prompts:
  - Do you feel like lost property?
  - Are you waiting to be claimed?
  - Is that you, in the box?
  after: 49dfb412
- text: The box was outside the office, and smelled of wet dog. I used to sort it, at playtime. I'd put the ones I knew on top, so they'd be seen. >> I never told the kids. I just hoped, and felt sad when they walked past.
  prompts:
  - What do you remember about it?
  - Where was the box?
  - Did you ever lose anything in it?
  after: 49dfb412
- text: I thought your face would change. Or I'd start and not be able to stop, and you'd have to get someone. >> You've just carried on sitting there. I feel a bit silly, and relieved.
  prompts:
  - What did you think would fall down?
  - What were you expecting to happen?
  - What did you fear if you said it?
  after: 6ba59be4
- text: I might be able to say it again, now it's been out once. It's like a jar someone's loosened. Josh, maybe, not home yet. >> It's different when they've to live with you after. I'm nervous, but less.
  prompts:
  - Could you say it to someone else?
  - If nothing fell down here, might it be okay elsewhere?
  - Who else could hear that?
  after: 6ba59be4
- text: That's good, not having to say anything. It's my best subject. I'll just have it here for a minute, then. >> It's warm, a bit. I'm not used to quiet that isn't my fault.
  prompts:
  - You don't have to say anything.
  - It's fine to just let it sit.
  - No need to reply.
  after: 73b8f512
- text: I'm not used to it in words. At home it'd be a sandwich, and you know what to do with a sandwich. >> I do like it. I just feel I should be giving you something back.
  prompts:
  - Are you not used to hearing things like that?
  - Do people not say that to you?
  - Is kindness hard to take?
  after: 73b8f512
- text: When I see it, I say "dunno" or "doesn't matter", and let them go. They always look relieved, so I think I was right. >> I've dropped a lot of sentences that way. Some of them I really wanted.
  prompts:
  - What do you do when you see it?
  - What happens when they've had enough?
  - And if you spot that look?
  after: 3e4b200d
- text: It started with teachers, I think, when they'd asked me something. And Mum, who can't stand a gap. I'd see her getting my answer ready for me. >> It was a race, and I always lost. I still feel rushed by a kind face.
  prompts:
  - Whose face did you have to watch, growing up?
  - Who did you first do that with?
  - Where did the checking start?
  after: 3e4b200d
- text: I could be misreading it. I've never stayed to check. It might just be what faces do when they've been left on a while. >> My own looks fed up all the time, and I'm not. That's a bit of a thought.
  prompts:
  - Could you be misreading them?
  - Are you ever wrong about the look?
  - Might they just be thinking?
  after: 3e4b200d
- text: Josh doesn't know I miss it. As far as he's heard, I've been tired five times. You'd think I'd gone off it, or him. >> I'd like him to know. I'd just like it to get there without me.
  prompts:
  - Does he know you miss it?
  - Could you tell him that?
  - Have you said so to Josh?
  after: b0539904
- text: It's like being with Dad, yeah. Two people facing the same way, and a flask. It's the only way I know of being close to anyone. >> I found one here, out of thirty thousand. I can't believe I've let it go.
  prompts:
  - Is that like sitting with your dad?
  - Side by side, not talking. Is that familiar?
  - Who else can you be with like that?
  after: b0539904
- text: Saying it was like stepping off a kerb that's higher than you thought. I've never told anyone I need something, apart from a lift. >> You've not laughed. My legs have gone a bit funny.
  prompts:
  - What was it like saying that to me?
  - How does it feel to ask for something?
  - You just told someone what you need.
  after: 3a67f5d7
- text: The sleep's been like that about six weeks. The eating went off earlier, end of summer. I was leaving bits of Mum's dinners, which caused comment. >> It's crept up, so it feels normal. It sounds worse, said to someone.
  prompts:
  - How long has it been like that?
  - When did your sleep and appetite change?
  - Since when?
  after: 5b16f517
- text: If he says he's about, I'd have to go down, I suppose. Or he'd come up. We'd probably just watch something, with him eating. >> That's all I'm after. It's daft how much my heart's going.
  prompts:
  - What would you want to happen next?
  - And if he says yes, he's about?
  - What would you do if he replied?
  after: 5e086ae4
- text: I could type it now, so it's sat there ready. Then later it's only pressing a button, not writing anything. >> I'm better at buttons. I still feel a bit sick.
  prompts:
  - How could you avoid staring at it for an hour?
  - What would help you just send it?
  - Could you give yourself a time limit?
  after: 5e086ae4
- text: Without it, I've dropped out of my own degree and not told anyone. Including me. That's the full-size one. >> It sounds like someone off the news. I feel a bit sick, hearing it.
  prompts:
  - How bad is it, without that in front?
  - What's the full-size version?
  - If you didn't soften it, what would you say?
  after: 5dc676b3
- text: I could go back first, I suppose, and just be lost for a bit. Half of them are lost and they've been to everything. >> It'd never occurred to me you could do it in that order. It feels like going out with no trousers on.
  prompts:
  - Could you go back without catching up?
  - What if you went in first and caught up later?
  - Does it have to be that order?
  after: 41395dbc
- text: I'd need to have done all of it, and the reading. And they keep making more while I'm not doing it. It's like bailing with the tap on. >> So it's a way of never going, really. I feel a bit caught out.
  prompts:
  - How much would you need to catch up?
  - Would you ever feel caught up enough?
  - When would it be enough?
  after: 41395dbc
- text: It could be I'd been holding on too long. On the wall, you don't come off because you're not trying. Your fingers just open. >> Nobody calls you lazy for that. It's a kinder way to have fallen off.
  prompts:
  - Were you holding on to something else?
  - Or had you been holding on too long?
  - Maybe your hands were just tired.
  after: 62ad15ab
- text: A bit of me wanted to let go. The first morning I stayed off, it was bliss. I remember thinking, oh, thank God. >> I've felt guilty about that ever since. It's like I pushed.
  prompts:
  - Did part of you want to let go?
  - Was it a relief to stop?
  - Did you want out?
  after: 62ad15ab
- text: I could let it run and not understand, like having the cricket on. She might explain the letters at five minutes, for all I know. >> I'll be so annoyed if she does. It makes my stomach go, even so.
  prompts:
  - Could you watch just five more minutes?
  - What if you let it play without understanding?
  - Could you try a different lecture?
  after: 197abe3b
- text: I'd not call anyone else pathetic. There's a lad at the wall who's scared of the top, and we all just say, take your time. >> Nobody tells him it's only a wall. I could do with some of that.
  prompts:
  - What would you say to someone else who was scared of it?
  - Would you call a friend pathetic?
  - Is it pathetic, or just frightening?
  after: 231353c8
- text: It's not the room. It's that they've all been carrying on being fine, and I'd be the one who hadn't. Like turning up in a dressing gown. >> They'd not even have to look. I'd feel it anyway.
  prompts:
  - Is it the room, or what they might think?
  - What is it about the people?
  - What makes those people frightening?
  after: 231353c8
- text: It'd most likely be someone being friendly. "Where've you been" is just what you say. It doesn't usually want a full account. >> I hear it like a policeman. I know that's me, and I still go hot.
  prompts:
  - Who would actually say that?
  - Has anyone ever done that to a latecomer?
  - Might they just be pleased to see you?
  after: 302407c8
- text: The true answer's, about a mile away, lying down. I've been nowhere, that's the trouble. If I'd been to prison I'd at least have a story. >> It's such a small answer for six weeks. I'm ashamed of it.
  prompts:
  - Where have you been?
  - What's the true answer?
  - If you answered honestly, what would it be?
  after: 302407c8
- text: When it buzzes I think, that's it, that's the one. Like it'll just say "get out" on the lock screen, with the uni crest. >> I've had that about thirty times a day for a month. I'm worn out with it.
  prompts:
  - Who do you think it'll be?
  - What do you expect when it buzzes?
  - What goes through your mind at the buzz?
  after: 28c2a5ac
- text: I leave it face down and lift one corner, like checking a pancake. If it's got the uni's name on, I put it under a jumper. >> I can feel it through the jumper. It's no way to carry on.
  prompts:
  - What do you do when it goes?
  - Do you look?
  - How do you deal with it?
  after: 28c2a5ac
- text: If I had to bet, it's worried. You don't really say "rather fed up" to a student. I think I've known that all along. >> I picked the one I could stand. That's a bit of a shock.
  prompts:
  - Which do you think is more likely?
  - Knowing her, is it worried or fed up?
  - What would you bet on?
  after: f25af0df
- text: Good ones go as well, I suppose, with enough snow on. You can tell after, because it's white inside and it doesn't come away clean. >> I've not come away clean. I'm still sort of hanging off, and that's a bit of hope.
  prompts:
  - Could the branch just have had too much on it?
  - Is it rotten, or overloaded?
  - Don't healthy branches break too?
  after: c992c1fc
- text: It does feel like rotten. Soft, where there should be something. I didn't know it'd sound that bad to someone else, I'm used to it. >> You looked a bit sad just then. That's made me feel it more.
  prompts:
  - Rotten is a very harsh word for yourself.
  - It hurts to hear you call yourself rotten.
  - Do you really feel rotten inside?
  after: c992c1fc
- text: Now I've said it, it's sort of lying on the carpet between us. It's smaller than it felt, and a bit wet. >> I keep waiting for you to agree with it. I'm glad you've not.
  prompts:
  - What's it like to have said it?
  - How do you feel now it's out?
  - Thank you for trusting me with that.
  after: b28df2ae
- text: I'd like it to be that I'm someone who got stuck and then got out. That's not even a good person, it's just a normal one. >> I could live with having had a bad term. I want that so much.
  prompts:
  - What would you like to be true instead?
  - What would you rather believe?
  - If it's not true, what is?
  after: b28df2ae
- text: Going back once would do it. Someone who gives up doesn't go back, that's the whole point of him. It'd only need the one. >> That's why I daren't, in case I can't. It's a lot to put on a door.
  prompts:
  - How could we find out if it's true?
  - What would show you it isn't?
  - What would count as evidence against it?
  after: b28df2ae
- text: It's ten minutes of nice for about seven hours of dirt. I'd not take that deal off anyone else. It's just the ten minutes comes first. >> I fall for it every morning. I feel like a pigeon in an experiment.
  prompts:
  - What does the relief teach you?
  - So avoiding works, for ten minutes.
  - Is the ten minutes worth it?
  after: ccc4ad58
- text: If I went, it'd be ten horrible minutes and then all right till tea. It's the same two things, swapped over, in better amounts. >> I'd not seen that. It's annoyingly good.
  prompts:
  - What would it be like the other way round?
  - How would you feel till tea if you'd gone?
  - What if you had the ten bad minutes instead?
  after: ccc4ad58
- text: It's bin bags because we came with boxes and I recycled them. I've done it that often I know where he parks. The lads are at the window. >> I picture it most nights. It always makes me feel about six.
  prompts:
  - Why bin bags?
  - You've pictured it in detail.
  - How often do you imagine that?
  after: 3a7d6f39
- text: A bit of me wants it. It'd be over, and he'd be there, and the heater would be on. I'd just like it without having failed. >> That's a horrible thing to find in your worst fear. I miss him, I suppose.
  prompts:
  - Is there a part of you that wants to be fetched?
  - Would it be a relief as well?
  - Would it be all bad, him coming?
  after: 3a7d6f39
- text: The worst bit's the services. He'd still stop, and still buy me a sausage roll. And I'd have to eat it. >> If he'd just be horrible I could look out the window. It's the kindness I can't stand.
  prompts:
  - What's the worst part of that drive?
  - What can't you stand about it?
  - Which bit is unbearable?
  after: c0bf1ec8
- text: Nobody can ask me to the pub, either. Or if I want a tea. It doesn't sort the questions, it just stops them all. >> I've turned the water off because of one tap. It's got very dry.
  prompts:
  - What does staying away cost you?
  - What do you lose by it?
  - What else can't happen if nobody can ask?
  after: d8eb604f
- text: You've asked me about forty things and I'm still here. It's not as bad as I'd built up. "Dunno" turns out to be allowed. >> I thought it'd be like an exam. It's a bit of a relief, honestly.
  prompts:
  - I'm asking you things. How's that?
  - You're being asked now, and you're managing.
  - Is it as bad as you feared, being asked?
  after: d8eb604f
- text: They said a glacier can move thirty metres in a day, and I thought, that's never right. It is, though. They sit for years and then go. >> It's called surging. I felt a bit hopeful, for some reason.
  prompts:
  - What did you want to check?
  - What was it about glaciers?
  - What caught your interest?
  after: 7ec1752c
- text: It does still work, then, if it doesn't know it's being watched. I'd been thinking it had gone altogether. >> It's like seeing the cat you thought was run over. I was really pleased.
  prompts:
  - So your brain still works.
  - What does that tell you about your concentration?
  - The interest is still there.
  after: 7ec1752c
- text: It's weird because it's got a sound now. Before, it was just a sort of smell in my room. Now it's a thing that's happened to someone. >> I feel a bit bare. It's better than I thought.
  prompts:
  - What's weird about it?
  - How does it feel to have told someone?
  - What's it like saying it with your mouth?
  after: c0365233
- text: It's easier with you because you've nothing riding on it. You've not paid for anything, and you don't have to see me at Christmas. >> And you asked and then shut up. I mean that nicely.
  prompts:
  - Why me?
  - What made you able to tell me?
  - How come you could say it here?
  after: c0365233
- text: The second would be Josh, I think, that I live with. He half knows, so it'd only be half a telling. >> It's odd to be thinking of a second. It makes my hands go.
  prompts:
  - Who might be the second?
  - Who would you tell next?
  - Could you tell one more person?
  after: c0365233
- text: The form would move my two hand-ins to after Christmas, and stop them being noughts. It's basically a way back, on two sides of A4. >> It's been on my desk ten days, under a bowl. I feel sick when I see the corner.
  prompts:
  - What would the form give you?
  - How would extra time help?
  - What happens if you fill it in?
  after: 62e02304
- text: I could bring it here. It'd help, having someone sat there while I did the box. You'd not have to do anything. >> I didn't know you were allowed to use this for that. I feel quite relieved.
  prompts:
  - Shall we work on it together?
  - Would you like to bring the form here?
  - Could I help you word it?
  after: 62e02304
- text: Honestly it'd say, "Had a bad summer, went flat, got embarrassed." That's seven words, and there's room for about two hundred. >> All that white underneath would look like it was laughing. I feel a fraud.
  prompts:
  - What did happen to you?
  - If you could write anything, what would it say?
  - What's the honest answer to the box?
  after: 4801f314
- text: A letter would help, if someone'd do one. Then it's not just me saying so. It'd be a thing with a heading on. >> I'd believe it more myself, to be honest. That's a bit sad.
  prompts:
  - Could a doctor's note help with that?
  - Would a letter from here help?
  - Could someone else back it up?
  after: 4801f314
- text: It's a bit lighter on the landing, and lighter again outside. So it is partly the room. It's just you need the most strength where there's least. >> It's like a rocket, it's all in the first bit. That's annoying.
  prompts:
  - Is it lighter anywhere else?
  - Does the gravity change when you leave the room?
  - Is it just the room?
  after: fb1601bb
- text: I think the weight's everything I've not done, sat on the duvet. Every day there's another one gets on. >> There's something older at the bottom, that I can't see. It makes me tired to think about.
  prompts:
  - What's weighing you down?
  - What's the heaviness made of?
  - What do you think the weight is?
  after: fb1601bb
- text: You're through it a bit. It's thinner than usual, more like a shower curtain. Some of what you've said has come through quite clear. >> It makes me jump, when it does. I don't want it to stop.
  prompts:
  - Am I through the wall too?
  - Does it feel like that with me now?
  - Is the wall here in this room?
  after: 178dc67f
- text: I suppose it doesn't need to be agony. It's like a wet sock. You'd not go to hospital, but try having one on for three months. >> I keep thinking I've not earned a fuss. I'm so tired of it, though.
  prompts:
  - It doesn't have to be agony to matter.
  - Something that never stops is exhausting.
  - You're playing it down.
  after: 600407f4
- text: With the energy I'd just go somewhere on a bus. Anywhere with a different ceiling. I'm bored of the same four thoughts, mainly. >> They're not even good ones. I'm sick of the sound of me.
  prompts:
  - What would you do if you had the energy?
  - What would fix the bored?
  - What are you bored of?
  after: 3ca9c3c3
- text: It might be the bored that's tiring. I was less tired doing eight hours of haddock. It's like a car, it goes flat from not being driven. >> So resting's the wrong medicine. That's a bit of a blow, I've had loads.
  prompts:
  - Could the boredom be making you tired?
  - Might doing nothing be what drains you?
  - Which comes first, tired or bored?
  after: 3ca9c3c3
- text: Sundays used to be a walk, and then all of us doing a roast badly. It'd be ready about nine at night. I did the Yorkshires. >> I could smell them having it, this week. They'd bought frozen ones, and I felt awful.
  prompts:
  - What did Sundays use to be like?
  - How was a Sunday last year?
  - What would a good Sunday be?
  after: 5f069e03
- text: About half two the sun came on the wall, and I thought, I could go out in that. I thought, after this video. Then it had moved. >> There's one of them most days. I feel sad when I notice it go.
  prompts:
  - Was there a moment you could have done something else?
  - Where could that day have turned?
  - Did you think of getting up at any point?
  after: 5f069e03
- text: The ten per cent was having cold ears and wanting a bacon sandwich. And I said "morning" to a man with a dog, first, before he did. >> It's not much of a person. I was so glad to see him, though.
  prompts:
  - What did the ten per cent feel like?
  - What's it like, feeling like a person?
  - What was different in you?
  after: 0e40dec5
- text: At dinner I went to bed, because I'd not been yet. When I woke up it was dark and it had gone, like a stamp off your hand. >> I half thought I'd dreamed it. The milk was there, though.
  prompts:
  - What happened at dinner?
  - Why did it wear off?
  - What ended it?
  after: 0e40dec5
- text: I'm about eighty per cent sure I'd feel the same. Hundred per cent on colder. I've been wrong about showers, mind. >> I'd like to be wrong. I just don't want to get my hopes up for a pavement.
  prompts:
  - How sure are you of that?
  - What percentage would you put on feeling the same?
  - How strongly do you believe that prediction?
  after: 0c848449
- text: I'd be willing to find out. I've only got an afternoon to lose, and I was going to lose it anyway. >> At least I'd have a result. I'm a bit curious, under the can't-be-bothered.
  prompts:
  - Would you be willing to find out?
  - Shall we test it?
  - What have you got to lose?
  after: 0c848449
- text: On a wall you can see when someone doesn't care if they get up it. I'd have let go of easy ones. He'd have known in five minutes. >> And he'd have said, "What's up with you?" I couldn't face it.
  prompts:
  - What would he have seen?
  - What were you hiding from him?
  - What shows on a wall?
  after: fabcae85
- text: I've seen Josh be rubbish, when his gran was poorly. He fell off everything and we went for chips early. I liked him more, if anything. >> I never think it works that way for me. It's a bit arrogant, really.
  prompts:
  - Would it be so bad if he saw?
  - Have you seen him on a bad day?
  - Does Josh need you to be on form?
  after: fabcae85
- text: Five times says he wanted me to come, I suppose. You'd do two for manners. The last one he'd brought my shoes up. >> I've only been counting the two he didn't. That's not very good data.
  prompts:
  - What does five times tell you?
  - That's a lot of knocking.
  - Would he do that if he didn't care?
  after: f0c73d9b
- text: I said "next week" through the door, every time. I did a bit of a cough for the first two. After that I didn't even do the cough. >> He always said, "No worries." I felt like dirt, listening to him go down.
  prompts:
  - What did you say each time?
  - How did you turn him down?
  - What did you tell him?
  after: f0c73d9b
- text: I took the silence as three. It could've been nobody knowing, and all feeling bad. You can't tell through a carpet. >> Ollie did say "or four". I keep leaving that bit out, and I don't know why.
  prompts:
  - What do you think the silence meant?
  - Why did nobody answer?
  - Is there another way to read that?
  after: 0595bc65
- text: I could tell them it's four. I could just put "4" in the chat, and let them work out I heard. >> It's the shortest message there is. I'm terrified nobody would put a thumb on it.
  prompts:
  - Could you tell them it's four?
  - Have you said you want to stay?
  - What if you answered the question yourself?
  after: 0595bc65
- text: I wanted to bang on the floor and shout "four". I had my heel up. Then I put it down again, really quietly. >> I lay there like someone at their own funeral. It was horrible.
  prompts:
  - What did you want to do when you heard it?
  - Did you think of going down?
  - What did you do?
  after: 0595bc65
- text: I used to talk to the lads, in bits, while doing something else. And there was someone I saw most days, till the summer. It added up. >> I never needed much. It's a shock how different none is.
  prompts:
  - Who did you use to talk to?
  - Who was there before?
  - Who would you normally go to?
  after: 147be480
- text: Stupid times is breakfast at half three and tea at one in the morning. It's whenever the kitchen's clear, like a fox. >> I've not had a meal with a table in it for weeks. It's a bit grim.
  prompts:
  - What do you mean, stupid times?
  - When do you eat?
  - Are you eating properly?
  after: 147be480
- text: The first one's just hello, everyone knows that. The second one means they actually want it, and they've got somewhere to put it. >> I'd never lumber someone who'd only asked once. So I'm left holding it.
  prompts:
  - Why twice?
  - What does the second ask do?
  - What's different about being asked again?
  after: 47e9aa41
- text: He did stay on. All that indicator. That might've been his second ask, and I was waiting for it in words. >> I of all people should've heard it. That's really got me.
  prompts:
  - Might he have been hoping you'd say more?
  - Could he have been waiting too?
  - Was staying on the line his way of asking again?
  after: 47e9aa41
- text: I'm sorry for the money, and the fridge, and for letting them be proud in front of people. And for not being happy, after all that. >> That last one's the worst. It's all they wanted.
  prompts:
  - What are you sorry for?
  - What would you apologise for?
  - Sorry for what, exactly?
  after: e8c9dc27
- text: Mum'd say, "What are you sorry for, you daft lump?" She'd be cross I'd been sorry on my own. Dad would put his hand on my neck. >> I can nearly feel it. I'm going to go, in a minute.
  prompts:
  - What do you think they'd say to your sorry?
  - Would they want you to be sorry?
  - How would your mum answer that?
  after: e8c9dc27
- text: It's not really healed, it's the same colour it was in August. I've never looked at it, I just put a jumper on. >> I thought leaving it alone was the treatment. It's sore even saying that.
  prompts:
  - Has it had a chance to heal?
  - Have you looked after that bruise at all?
  - Is it getting any better?
  after: cebea048
- text: It's put me off being known, yeah. I reckon everyone's got about eight months in them, and I'd rather not start the clock. >> I've thought it about you, a bit. It's a lonely way to save people up.
  prompts:
  - Is that why you keep people out now?
  - Are you afraid I'll go if I get to know you?
  - So being known means being left?
  after: e431c500
- text: As a kid I was mostly crouching. Rock pools, drains, anything with something going on in it. I'd be there till I was shouted. >> Nobody thought it was a problem then. I was dead happy.
  prompts:
  - What were you like as a quiet kid?
  - What did you do on your own?
  - Were you happy being quiet?
  after: 6690b496
- text: I'd a couple of mates on our street. I was the one who went along and held the bikes. I was never left out, I was just never the reason. >> It didn't bother me much then. It does a bit, looking back.
  prompts:
  - Did you have friends?
  - Were you lonely as a child?
  - Who did you play with?
  after: 6690b496
- text: Nothing was hard, really. Grandad dying, and a year when Dad was on short time and we had a lot of eggs. That's the whole list. >> I've been through it looking for something. I feel a fraud, coming up empty.
  prompts:
  - Was anything hard?
  - Fine? Was it all fine?
  - Did anything difficult happen when you were young?
  after: 6690b496
- text: I'm not in debt, apart from the big one everyone's got. Toast's cheap. It's the best I've ever been with money, and the worst I've felt about it. >> It's all just sitting there being wasted on rent. That gets to me.
  prompts:
  - Are you in debt?
  - Are you worried about money?
  - Can you afford to eat?
  after: 81f714a9
- text: I don't know what my face is doing, that's the worry. It's been off duty six weeks. I keep trying to set it to listening. >> It feels like it's on a stick. I'm embarrassed even mentioning it.
  prompts:
  - What's your face doing, do you think?
  - What are you worried it shows?
  - What's it like being seen?
  after: 365ac69d
- text: It might help if we both looked at the window a bit. I'm better sideways. It's nothing against your face. >> That's easier already. I feel daft for how much.
  prompts:
  - Would it help if I looked away?
  - Would you like to turn the chair a bit?
  - Would sitting side by side be easier?
  after: 365ac69d
- text: With the skylight open you get all the roofs, and a bit of moor at the end. And the cold comes straight down your neck, so bed's spoiled. >> I picked the room for that view. I've not stood up to look since September.
  prompts:
  - What would you see out of the skylight?
  - Why the skylight?
  - What would opening it do?
  after: 90d0a206
- text: After that I'd pull the duvet right off, on to the floor, so there's nothing to get back into. Then socks. I've not planned past socks. >> It feels a bit brutal. It might work, though.
  prompts:
  - And then what?
  - What's the step after that?
  - What stops you getting back in?
  after: 90d0a206
- text: It makes sense, yeah. I'd only wondered if I'm meant to talk the whole time, because I don't think I've got that much. >> I did a practice on the way, and it took four minutes. I'm a bit worried about the rest.
  prompts:
  - Do you have any questions about that?
  - Is there anything you'd like to ask before we start?
  - Does that all make sense?
  after: 5fcd86ad
- text: I could go in a bit, if you're stopping there. I'd not want to on my own. It's the sort you might not find the door of, after. >> It's come a bit nearer already. My eyes are stinging.
  prompts:
  - Would you like to go into it a little?
  - Could we sit with the sad for a bit?
  - Can you let it come closer?
  after: 44ec85a1
- text: I hid because they'd have waved. Someone would've said, "You coming?" and I'd be there in trainers, going to counselling. >> I read the whole timetable for the 52. I felt about two foot tall.
  prompts:
  - Why did you hide?
  - What stopped you going over?
  - What would have happened if they'd seen you?
  after: ca29e24d
- text: What winded me was they looked so normal. Someone had a flask. I'd sort of thought it all stopped when I wasn't there. >> And it's been going on the whole time, with sandwiches. That really hurt.
  prompts:
  - What winded you?
  - What hit you so hard?
  - What was it about seeing them?
  after: ca29e24d
- text: I did want to be on it. My legs actually set off a bit. I've not wanted anything for that long, I didn't know what it was. >> I thought it was stitch. It's still aching now.
  prompts:
  - Did you want to be on it?
  - Did you wish you were going?
  - Part of you wanted to get on that coach.
  after: ca29e24d
- text: I can't complain because I did it. You can't miss a bus on purpose for six weeks and then be hurt it's gone. >> I am, though. It doesn't seem to care whose fault it is.
  prompts:
  - Why can't you complain?
  - Aren't you allowed to feel it anyway?
  - You can feel left behind even if you stayed away.
  after: 0faff2db
- text: I've had it before. Someone got on a train in the summer, and I watched that go as well. I seem to do a lot of standing near transport. >> It's the same feeling exactly. I'd not noticed till now.
  prompts:
  - Is being left behind an old feeling?
  - Have you felt that before?
  - Who else has left you behind?
  after: 0faff2db
- text: It's further than I've been with a bag for three weeks. It's about two hundred metres. I'd only measured how far it was from the lecture. >> I suppose you can measure from either end. That's a bit less gutting.
  prompts:
  - You got further than usual, though.
  - The end of the road is further than the bed.
  - Isn't that some progress?
  after: 5d554061
- text: He might understand, then. I'd had him down as the last person who would. He might be the only one in the house who does. >> I could just get in the passenger side, at Christmas. That's made my chest go.
  prompts:
  - Might he understand, then?
  - Could your dad know how this feels?
  - Maybe you're not so alone in it.
  after: 38e4ecd5
- text: The letter came five days ago. It's paper, so I opened it by accident, I thought it was from my nan. I've had it on me since. >> I didn't want to leave it alone in the room. It's gone all soft.
  prompts:
  - When did the letter come?
  - How long have you had it?
  - How long have you known about the meeting?
  after: ec4912f7
- text: If I don't go, they decide without me. It says so, in bold. So not going's the same as going and saying I don't care. >> And I do care. That's why I've told you, I think, and I feel sick.
  prompts:
  - What happens if you don't go?
  - Do you know what they'll do if you miss it?
  - Wouldn't not going decide it for you?
  after: ec4912f7
- text: It didn't say I'm out. It said "to discuss your progress and any support". I only really saw "progress", and then it all went swimmy. >> There might've been nicer bits further down. I was too scared to get to them.
  prompts:
  - What do you remember it saying?
  - What did the letter actually say?
  - Did it say you're being thrown out?
  after: ee90bdbb
- text: Saying I'm not okay's like putting shopping down. I've got lines in my fingers from it. I didn't know I was going to till it was out. >> Nothing's happened, has it. I feel a bit shaky and a bit better.
  prompts:
  - What's it like to say you're not okay?
  - Thank you for the honest answer.
  - How does it feel to admit that?
  after: 2f4a2755
- text: It helps, not needing the why yet. I'd thought you had to bring it with you, like a PE kit. >> I'd have come sooner if I'd known. That's a bit sad.
  prompts:
  - You don't need to know why yet.
  - We can work out the why together.
  - It's all right not to have a reason.
  after: 2f4a2755
- text: Ages is since August. I was okay in July, I've got a photo of me with an ice cream, meaning it. >> It's only four months. It feels like something I read about.
  prompts:
  - How long is ages?
  - When were you last okay?
  - Since when?
  after: 2f4a2755
- text: I'd aim for twelve. That's four hours of light, this time of year. It's not early for anyone else, but it's dawn for me. >> I'd be happy with four days out of seven. It's nice, having a number.
  prompts:
  - What time would you aim for?
  - How early is realistic?
  - What time do you want to be up by?
  after: b0d7a2eb
- text: With the daylight I'd just go and be in it, to start with. Round the block. The house is empty then, so I could have a proper breakfast. >> An egg, even. It's embarrassing how good that sounds.
  prompts:
  - What would you do with the daylight?
  - What would you get up for?
  - What would you do once you're up?
  after: b0d7a2eb
- text: I was trying so hard. I used to write down things to say before she rang. I had a list by the bed, and I'd still not get to them. >> She never knew about the list. I wish I'd just shown her it.
  prompts:
  - Were you trying?
  - What were you trying to do?
  - Did she know you were trying?
  after: c7a17792
- text: She might have stayed, for a bit. I'd still have been me on the Monday. But she'd have gone home knowing I minded. >> That's the bit I'd go back for. It hurts that she doesn't.
  prompts:
  - Would it have changed anything?
  - Do you think she'd have stayed?
  - What if you had said it?
  after: c7a17792
- text: It'd do for nearly everyone, that. The lads, my tutor. Don't go, I'm trying. It's the same bench, really, and they've not got the train yet. >> I've still got some of the five minutes left. That's frightened me, in a useful way.
  prompts:
  - Is there anyone you need to say that to now?
  - Could you say don't go to Josh, or the course?
  - Who else needs to hear I'm trying?
  after: c7a17792
- text: If staying off makes it bigger, going must make it smaller. I don't like that, but I can't find anything wrong with it. >> I was hoping for a way that's done lying down. It makes me queasy.
  prompts:
  - What would make it smaller?
  - If staying off makes it grow, what shrinks it?
  - What do you think would bring it down?
  after: 85f4d1b6
- text: In another month it'll be a ten, and then I suppose it starts on other things. It's already got the kitchen and the big Tesco. >> So this is the easiest it's going to be. That's a horrible thought.
  prompts:
  - What will it be in another month?
  - Where does that end up?
  - What if you leave it longer?
  after: 85f4d1b6
- text: I'd have to do it before the first video. There's no such thing as after. If the phone's on the desk, I've at least got to get up for it. >> It's like keeping crisps in the shed. I feel a bit more hopeful, with a trick.
  prompts:
  - How could you get round that?
  - What would stop the sliding?
  - Could you do it before you pick up the phone?
  after: e09939b5
- text: Just before the video there's a little lurch, like a lift. That's me nearly doing it. The video's so I don't have to have the lurch. >> It's only about a second long. It's mad what I'll do to miss it.
  prompts:
  - What does in a minute protect you from?
  - What are you feeling when you reach for the video?
  - What's the video for, just then?
  after: e09939b5
- text: If Josh asked, I'd have to say "not really". I can't lie to someone who's taken the peppers out. And then it'd be started. >> I don't know what comes after "not really". That's what scares me.
  prompts:
  - What would you answer?
  - And if he did ask?
  - What would the true answer be?
  after: eea959d6
- text: He knows already, doesn't he. You don't leave tea outside the door of someone who's fine. I'd only be agreeing with him. >> That's a lot less than confessing. It makes me feel a bit braver.
  prompts:
  - Doesn't he already know you're not okay?
  - Hasn't the plate already asked?
  - What would be new to him?
  after: eea959d6
- text: After three days it comes out like a gate. I sometimes say something to the pigeon, just to check it's still connected. >> You start to feel a bit made up. It's not nice.
  prompts:
  - What's it like after three days?
  - What happens to you, not speaking that long?
  - How does it feel when you finally speak?
  after: 70a251de
- text: I never thought I'd miss talking, I did so little. But it turns out I needed my forty words, same as anyone. >> It's like salt. You only notice when there's none, and it's miserable.
  prompts:
  - Do you notice at the time?
  - Do you want to speak to someone?
  - Do you miss talking?
  after: 70a251de
- text: When I hear the stairs I think, they're coming to have a word. They've had a meeting and sent one up. It's usually just the airing cupboard. >> Then I'm disappointed, as well as sweating. It makes no sense.
  prompts:
  - What do you think is about to happen?
  - What goes through your mind when you hear them?
  - What are you afraid of, on the stairs?
  after: d6ba490f
- text: If it didn't shut I'd probably just say "hiya". Or "I'm in". It's not a speech that's stuck, it's only letting on I'm there. >> It's such a small thing to not be able to do. I feel pathetic.
  prompts:
  - What would you say if your throat didn't shut?
  - What's it shutting on?
  - What wants to come out?
  after: d6ba490f
- text: Femi sort of stayed there a second, with his washing. Then he said, "Good to see you, man," to the bathroom door. >> I had the tap running. I heard it, though, and it made me feel awful.
  prompts:
  - What did Femi do?
  - How did he look?
  - Did he say anything else?
  after: fcd74421
- text: Next time I could say, "Been better." It's still only two words, and it's got a door in it, if he wants. >> I'd have to not be already walking. That's the hard part.
  prompts:
  - What could you say next time?
  - How would you like to have answered?
  - What's one notch more honest than yeah?
  after: fcd74421
- text: They might've stopped because it was starting to feel like picking on me. I did look quite ill every time they asked. >> So it could be kindness. It feels exactly like the other thing.
  prompts:
  - Why might they have stopped asking?
  - Is there another reason for that?
  - Could it be because you kept saying no?
  after: 3f720be5
- text: The quiet would last about three seconds. Then Ollie would say something stupid, because he can't help it, and Femi'd tell him off. >> I always stop the film before Ollie. It's not so bad with him in.
  prompts:
  - How long would the quiet last?
  - And then what would happen?
  - What comes after they look at each other?
  after: 3381794c
- text: The look might just be, he's here, nobody scare him. Like when a deer comes in the garden. That's not the same as not wanting it. >> I'd rather not be a deer. It's nicer than what I'd thought, though.
  prompts:
  - What might the look mean?
  - Could they be pleased rather than awkward?
  - Why would they look at each other?
  after: 3381794c
- text: I'm scared she'd always check, after. I'd say I was fine and there'd be a little gap. I've never had a gap off Mum. >> Mind you, a gap's what I need at the minute. That's confusing.
  prompts:
  - Are you afraid of losing her trust?
  - Would she trust you again?
  - What would it do to her trust if she knew?
  after: 7bdf428c
- text: I'd not thought of it as me not trusting her. She's never dropped anything I've given her. I've just never given her anything heavy. >> She lifts them big tins all day. I feel bad for assuming.
  prompts:
  - Could you trust her back?
  - Do you trust her with the truth?
  - She trusts you. Do you trust her?
  after: 7bdf428c
- text: I suppose he's paying for me to have a roof. He'd pay it if I had glandular fever. He's not buying lectures, he doesn't know how many there are. >> It's me that's put it on a meter. That's a bit of a thought.
  prompts:
  - Is that what he's paying for?
  - What does he think he's paying for?
  - Would he see it that way?
  after: 948acf18
- text: He'd hate me feeling like this about it. That's why he's never said. He'd be mortified I even know. >> So I'm spoiling his present, as well. I can't win, and it's me that's running it.
  prompts:
  - Would he want you to feel like this about it?
  - What would he say if he knew you felt so guilty?
  - Does he do it to make you feel bad?
  after: 948acf18
- text: I don't know if Dad likes it. I asked once and he said, "It's steady." He comes in and stands against the radiator for ten minutes with his eyes shut. >> He's never moaned, not once. I wish he would, I'd feel less of a worm.
  prompts:
  - Does he like his job?
  - How does he feel about it?
  - Does he ever complain?
  after: 48b9d1df
- text: He took me in once, when I was ten. Your nose hairs freeze. He said, "That's why you do your homework," and took me out again. >> It's the only careers advice I've had. It makes me feel sick, now.
  prompts:
  - Have you ever been there?
  - Have you seen where he works?
  - What's it like in the cold store?
  after: 48b9d1df
- text: What I want's the dog on my feet, and someone else deciding when it's morning. And Mum's gravy. I'd like to be told to shift so she can hoover. >> It's nearly all I think about. It aches, wanting it and dreading it.
  prompts:
  - What do you want about going?
  - What are you looking forward to?
  - What's the pull of home?
  after: 2f77bcfb
- text: The bit I dread's the platform. She'll be stood there with her face all ready, and I'll see it change when she gets a look at me. >> I've thought about getting off a stop early. It makes my guts go.
  prompts:
  - What's the dread about?
  - Which bit do you dread most?
  - What's the worst moment you imagine?
  after: 2f77bcfb
- text: If they knew first, I could just go home and be poorly. It'd be all the good half without the acting. >> It's one horrible phone call for a month of that. I'm nearly tempted.
  prompts:
  - Would it be easier if they knew beforehand?
  - Could you tell them before you go?
  - What if you didn't have to hide it all month?
  after: 2f77bcfb
- text: I could try "not really". It's only next door to "yeah". He'd probably say "right", and that'd be us in new territory. >> Neither of us would have a map. It's scary, but I'd like to see it.
  prompts:
  - Could you teach each other a new one?
  - What word would you add?
  - Could you try a different answer?
  after: 33c37257
- text: I could ask if he wants to come and look at my radiator. He'd know that wasn't about the radiator. He'd be here Sunday with his bag. >> That's actually a way. It's made my heart go.
  prompts:
  - Do you need words, with him?
  - Is there another way to tell him?
  - How else do you two communicate?
  after: 33c37257
- text: I remember all of them. Swimming a length, carrying Grandad's chair, my results. One was for not crying when I got a hook in my thumb. >> They're mostly for not making a fuss, now I list them. That's a bit sad.
  prompts:
  - What were the other five for?
  - When else has he said it?
  - Do you remember the others?
  after: ff6c196a
- text: It might not have been for the "yeah". It might just be what he says when he means the other thing, and he'd rung up to say it. >> Then I'd get to keep it. That's made my eyes go.
  prompts:
  - Might he have meant it anyway?
  - Could good lad just mean he loves you?
  - Was it really for the lie?
  after: ff6c196a
- text: They'd not rather have a kitchen. Mum likes telling people why she's not got one. She says, "That's our Tom's degree, that drawer," when it sticks. >> She's so happy when she says it. That's what makes it unbearable.
  prompts:
  - Would they rather have a kitchen?
  - Is that what they'd choose?
  - Do you think they regret it?
  after: 178b229a
- text: Ellie would've turned up. She'd be running the place. I keep thinking there's only one go in the tin, and I've had it. >> Nobody's said that. I still can't look at her school photo.
  prompts:
  - Does your sister deserve it more than you?
  - Why would she be worth it and not you?
  - Have you taken something from Ellie?
  after: 178b229a
- text: I'm guilty of taking the money and saying it's going well. The not getting up I might get off with. It's the cheerful voice. >> I do it every Thursday, on purpose. That's what I can't shift.
  prompts:
  - What are you guilty of?
  - What have you done wrong, exactly?
  - What's the guilt for?
  after: ef218d4a
- text: You have to stop and take your shoe off, don't you. Tell them. I keep thinking it'll work its way out if I walk funny. >> It's not going to. I feel sick, knowing that.
  prompts:
  - What would take the stone out?
  - What would ease the guilt?
  - How could you get rid of it?
  after: ef218d4a
- text: It terrifies me because I'd never find out how bad it was. It'd just be there at every Christmas, like a chair nobody sits in. >> You can't be forgiven if nobody's said anything. I'd be waiting for ever.
  prompts:
  - Why does that terrify you?
  - What's so frightening about it never being mentioned?
  - What would the silence mean?
  after: cba23585
- text: I could bring it up, in theory. Follow him out to the car and say, "Are you ashamed of me?" He'd drop his spanner. >> He'd say no, I think. I'd just have to survive asking.
  prompts:
  - Could you be the one to bring it up?
  - Does it have to be left to him?
  - What if you asked him what he thought?
  after: cba23585
- text: I could write it, I suppose. A proper letter, so I'm not there when it goes off. Or tell Ellie, which is the same as a loudhailer. >> A letter feels most like me. It makes my hands cold, though.
  prompts:
  - How could they know without you saying it?
  - Could you write it down instead?
  - Could someone else tell them?
  after: 1aa7e7d6
- text: She'd do mince and dumplings, it's what she does for bad news. Nobody'd say much. I'd get the big plate, and Dad would pass me things I'd not asked for. >> I can smell it. I want it so much I feel ill.
  prompts:
  - What would that tea be like?
  - What would she make?
  - What happens after the tea goes on?
  after: 1aa7e7d6
- text: Skivers are the ones who ring in and then get seen at the races. They're having a nice time at your expense. I've only got the expense half. >> I don't know if he'd see the difference. I'm scared to ask him to.
  prompts:
  - Are you a skiver?
  - Is what you're doing skiving?
  - Would he see this as skiving?
  after: 7e1d5d8f
- text: I'd put, "Not been doing great this term, Mum. I'm safe, just low. Don't panic." She'll panic, but it's in writing that I said not to. >> It looks so bald. My thumb's gone funny just thinking about it.
  prompts:
  - What would you put?
  - How would you word the text?
  - What would it say?
  after: b4db297a
- text: I'd have to pick up, or she'd ring the police. I'd probably just go "hiya" and then not be able to do any more. She'd do the rest. >> For once I'd be glad she talks. I'm scared, but I can hear it.
  prompts:
  - Would you pick up?
  - Could you answer when she rings?
  - What would you do when the phone went?
  after: e0093adc
- text: I could put "ring me at seven, not now". Then I've time to get my breath, and she's time to tell Dad and put her coat on and off. >> It's bossy, for me. It makes it feel a bit more possible.
  prompts:
  - Could you ask her to text back first?
  - Could you tell her when to ring?
  - What would make the call easier?
  after: e0093adc
- text: There's a bit about how she says sorry to cash machines. And how she'd walk on the road side, so I could look at the walls. It's all that sort of thing. >> I noticed everything. It's such a waste that she thought I wasn't there.
  prompts:
  - What other small stuff?
  - What else is in there?
  - Tell me another of the small things.
  after: 3a4ec1d8
- text: She said it in April, on a bus. I squeezed her hand, quite hard. I thought that was obviously a yes. >> She said it a few more times, and then she stopped. I feel sick about that.
  prompts:
  - Did you ever tell her you loved her?
  - Did she know?
  - Did she say it to you?
  after: 3a4ec1d8
- text: It's odd, aloud. It's shorter than it feels. I'd thought it'd need a special voice, and it just came out in mine. >> I could've done that. It's sad and it's a relief, both at once.
  prompts:
  - What's it like to have said it aloud?
  - How does it feel, hearing it?
  - You've said it now.
  after: 46e258a0
- text: It might be her more than the lectures. I've been blaming hydrology. I'd go to a lecture tomorrow if it was in Rotherham. >> That's a bit of a giveaway, isn't it. I feel daft I didn't see it.
  prompts:
  - So campus is where she is.
  - Is it her you're avoiding, more than lectures?
  - No wonder you can't go in.
  after: 994ae933
- text: English is right over the other side. I saw her by accident about twice all last year, and that's when I was trying to. >> So it's not really any corner. It just feels like she's in the air.
  prompts:
  - How often would you really see her?
  - How likely is it you'd meet?
  - Is she anywhere near your department?
  after: 994ae933
- text: I did loads of that for Niamh. I fixed her bike, and bled her radiator. I used to get to the library early and warm her a seat. >> I was practically shouting. It's sad she couldn't hear it.
  prompts:
  - Did you do things like that for Niamh?
  - What was your version of de-icing the car?
  - How did you show her?
  after: 9a621077
- text: It seems to be enough for Mum. She looks out the window and says, "He's done my car," like it's flowers. She's had twenty-odd years to learn it. >> I've wondered lately if she'd like the words as well. That makes me a bit sad.
  prompts:
  - Is it enough for your mum?
  - Does your mum know what it means?
  - Does it work for them?
  after: 9a621077
- text: I'd like to do both. I'd not want to give up the de-icing, it's good. I'd just like to be able to do the subtitles. >> I'd be the first in the family at that too. It's a bit daunting.
  prompts:
  - Would you like to be able to say them?
  - Do you want to do it differently?
  - Could you learn to do both?
  after: 9a621077
- text: That way round, she didn't look inside and leave. She just couldn't get the lid off. So nobody's actually seen it and said no. >> I'm still unopened, basically. It's sad, but it's a lot less final.
  prompts:
  - How does that version feel?
  - What's different about seeing it that way?
  - Does that change anything for you?
  after: 6eb9ca61
- text: It fits what she actually said better than mine does. I'd give it about half. The other one's had three months' start. >> I'd like it to win. It's strange, being on my own side.
  prompts:
  - How much do you believe that?
  - Which version seems truer?
  - Does it fit with what she said?
  after: 6eb9ca61
- text: I could say the thing when it's only half ready, instead of waiting till it's right. Or just say, "There's something, hang on." >> That's all she needed, probably. It hurts, how small it is.
  prompts:
  - What could you do about it?
  - What would you do differently?
  - How could you let someone know you?
  after: 8e991b8e
- text: I could start with Josh. He's lower stakes, I'm not in love with him. And I suppose I've started with you. >> It's like the green routes at the wall. I feel all right about that.
  prompts:
  - Who could you start with?
  - Who would you like to know you better?
  - Could you practise with someone now?
  after: 8e991b8e
- text: It helps that you'd not mind. You've got the tissues out ready, I saw when I came in. I'd thought they were for other people. >> It's quite near, now you've said. I might just let it sit there.
  prompts:
  - I'd know where to look.
  - It's all right to cry here.
  - I wouldn't mind if you cried.
  after: 0970e59d
- text: I've never seen a man cry, apart from relegation. I don't know what happens after. I imagine everyone just has to move house. >> It's probably just a wet face and then a tea. I'm still scared of it.
  prompts:
  - What would be so bad about crying?
  - What happens when someone cries, at home?
  - Have you seen a man cry?
  after: 0970e59d
- text: As I am, she'd get the same silence and a smell. She'd end up looking after me, and I'd let her. She's done enough waiting outside me. >> I'd want to have something to bring. That's sad, but I think it's right.
  prompts:
  - As you are?
  - What do you mean, as you are?
  - Why shouldn't she have you back?
  after: b6e83cc1
- text: A bit of me hopes. I've not changed my phone picture. But I think mostly I want August back, and she's not got that either. >> It's hard to stop waiting when you've nothing else on. It wears me out.
  prompts:
  - Do you hope she'll come back?
  - Would you want to try again?
  - Are you waiting for her?
  after: b6e83cc1
- text: I don't think she lends them to everyone. I'd stayed behind to ask about a bend, and she went and got it off her own shelf. >> I carried it home inside my coat. I felt picked, and I've never been.
  prompts:
  - Why do you think she lent it to you?
  - What did it mean that she gave you her book?
  - Does she do that for everyone?
  after: 8d2e4c97
- text: Taking the book back would be a reason to go. I'd not be there about me, I'd be there about a book. The rest might come up. >> I'd be sad to lose it, mind. It's the only proof I've got she rated me.
  prompts:
  - Could you take the book back?
  - Might returning it be a way in?
  - What if you used the book as a reason to see her?
  after: 8d2e4c97
- text: A yes is frightening as well, actually. Then I'd have to do it, with her watching. At the minute I've only failed in private. >> I'd still rather have yes. I'd not noticed I was scared of both.
  prompts:
  - What if the answer's yes?
  - Is a yes frightening too?
  - And if there is a way back?
  after: 73d3f3b3
- text: I'm different in that I want to know why things are. Dad's happy that they are. And I'm here, talking, which he'd sooner eat his flask. >> It feels a bit disloyal, being different. I'm quite glad of it, though.
  prompts:
  - In what ways are you different from him?
  - Are you really just like him?
  - What's yours that isn't his?
  after: 79d6e1f7
- text: Ellie's worked out something. She sent, "why r u awake," and then, "ur not a baker." She's not told Mum, which isn't like her. >> I think she's keeping it for me. I feel bad, putting that on her.
  prompts:
  - What do you think she's worked out?
  - Has she guessed?
  - Does she suspect something?
  after: c3f3a340
- text: I'm meant to be the one that shows it can be done. She's got my old prospectus in her room, with the corners turned down. >> I don't want to be why she doesn't go. That really worries me.
  prompts:
  - Do you need to be the strong big brother?
  - What would it mean for her to know?
  - Are you protecting her?
  after: c3f3a340
- text: She told me why, quite often. She said I was the only person who didn't wait for their turn, I actually listened. And that I was funny on a delay. >> I thought she was being nice. I wish I'd believed her at the time.
  prompts:
  - Did you ever ask her?
  - What did she say she liked about you?
  - Did she tell you why?
  after: be8afb42
- text: It's hard to believe, being chosen. I thought there'd been a mix-up, and I kept quiet so nobody'd notice. >> That's probably not the best way to go out with someone. It's sad, looking back.
  prompts:
  - Was it only luck?
  - Might she have seen something in you?
  - Is it hard to believe someone would choose you?
  after: be8afb42
- text: It frightened me because I'd thought I was just having a quiet patch. Then I was counting on my fingers, and I ran into October. >> She'd gone quiet as well. I felt like I'd been shown an X-ray.
  prompts:
  - What frightened you about that?
  - Why did that question get to you?
  - What was it like not being able to answer?
  after: 94c2ebfe
- text: I thought there'd be a couch, and you'd ask about my mother. Or you'd give me a sheet with a sad face and a happy face on. >> It's more just a room. I'm not sure what I'm meant to do in it.
  prompts:
  - What did you expect it to be like?
  - What do you imagine happens here?
  - What have you heard about counselling?
  after: 9ac45c59
- text: I want to be here because I can't think of anything else to try, and I'm sick of it. I've had six weeks of my own ideas. >> You're the first new thing. I'm trying not to put too much on it.
  prompts:
  - What makes you want to be here?
  - Why do you want to be here?
  - What are you hoping for?
  after: 00ab2d72
- text: That's good, if it shows. I've been told I look like I'm waiting for a bus, even at things I like. I looked like this at Alton Towers. >> It's a relief not to have to do a keen face.
  prompts:
  - I can see that you want to be here.
  - It does look like it, to me.
  - You got yourself here, which says a lot.
  after: 00ab2d72
- text: I used to eat like a skip. I was known for finishing other people's. Now I get halfway down a slice and it seems a long way. >> I don't even fancy chips. That's when I knew something was up.
  prompts:
  - Did you use to enjoy food?
  - Is that a change for you?
  - What was your appetite like before?
  after: 28ff75f6
- text: I've lost some, I think. My watch goes round further. I'm not doing it on purpose, I just don't get the reminder any more. >> I go a bit dizzy on the stairs. It does worry me slightly.
  prompts:
  - Have you lost any weight?
  - Are you eating enough?
  - Is it showing physically?
  after: 28ff75f6
- text: There might be an online form, I've not looked. Or I could just stay up till eight and ring then. I'm only three hours off. >> That's the first use I've found for my body clock. I might actually do that.
  prompts:
  - Could you book online?
  - Is there another way to get an appointment?
  - Could you ring before you go to sleep?
  after: 40c91bff
- text: It's not only the eight o'clock. It's the receptionist asking what it's regarding. I'd go if someone else had done that bit. >> I'd probably say it was my knee. I'm embarrassed even thinking about it.
  prompts:
  - Is it only the eight o'clock?
  - Is something else putting you off?
  - Would you go if it were booked?
  after: 40c91bff
- text: I freeze when someone's waiting for me to say something that matters. Seminars, doors, the phone. The more they're waiting, the solider I go. >> It's like being a photo of myself. I hate it.
  prompts:
  - When does that happen?
  - What makes you freeze?
  - What sets it off?
  after: 24a5e98e
- text: It lasts till they give up, usually. Then I thaw out about ten minutes later, on my own, with the perfect answer. >> I've said some great things to bus shelters. It's so frustrating.
  prompts:
  - How long does it last?
  - What brings you out of it?
  - How does it end?
  after: 24a5e98e
- text: I said wanted, didn't I. It's not gone, it's more that I don't feel I'm allowed it at the minute. Like pudding. >> I still look at the jobs sometimes, at night. It hurts, in a way I don't mind.
  prompts:
  - You said wanted. Do you still?
  - Is that in the past tense now?
  - Has that dream gone?
  after: 13776d5f
- text: We had a big surge when I was little, and the sea came over, up the coast. I remember a man in a yellow coat who knew where it'd go next. >> Everyone was listening to him and he was hardly saying anything. I thought, I could be that.
  prompts:
  - Why flood defences?
  - What draws you to that?
  - Where did that come from?
  after: 13776d5f
- text: Iceland's not finished, that's why. You can stand there and watch it being made. There's a bit where you can have a foot on each plate. >> I've had the route planned since I was fifteen. It cheers me up slightly, even now.
  prompts:
  - Why Iceland?
  - What would you do in Iceland?
  - What's there for you?
  after: 13776d5f
- text: I've built a fairly good wall, I suppose. They teach you that's the worst way. It just goes round, or it all comes at once. >> You're meant to give it a field to go in. Maybe this is the field.
  prompts:
  - You're good at keeping floods back.
  - Are you holding something back yourself?
  - Is there a flood you're defending against?
  after: 13776d5f
- text: I can feel the chair on the backs of my legs. There's a radiator ticking, and someone's laughing a long way off. Your plant needs turning. >> I'd not noticed any of it till now. It's quite nice, being somewhere.
  prompts:
  - What else can you notice?
  - What can you hear or see in the room?
  - Can you feel the chair?
  after: 636feb0f
- text: I could do it when I go grey in my room. Feet on the floor, find three things. I'd have to clear a bit of floor. >> It's not much to remember. I feel like I might actually do it.
  prompts:
  - Could you use that when you go blank at home?
  - Might that help in your room?
  - When could you try this yourself?
  after: 636feb0f
- text: I'd have a fried egg sandwich, with brown sauce, stood up. Ollie'd be in the way. Someone would've finished the milk and I'd be annoyed. >> I'd love to be annoyed about milk. That's how far it's got.
  prompts:
  - What would you have for breakfast?
  - What would you be hungry for?
  - What would you eat?
  after: 9b27cfb1
- text: The going down's the only bit that doesn't need a miracle. I can't make it morning or be hungry. I could be in the kitchen, though. >> It's annoying that it's the scariest bit that's available.
  prompts:
  - Which bit of that could you do now?
  - Is any small part of it possible this week?
  - What's the nearest piece of that miracle?
  after: 9b27cfb1
- text: That's how I like it, yeah. Nobody says "good to have you back", there's just more toast than there was. You can't get it wrong. >> It's how they'd do it at home. It makes me feel warm, thinking of it.
  prompts:
  - That's a kind of welcome you'd understand.
  - No words, just toast.
  - Is that how you like to be cared for?
  after: e2cfd873
- text: I did just say that, didn't I. When it's pretend, I know exactly what he'd do. It's only when it's real I think he hates me. >> The pretend one's based on more evidence. That's a bit of a shock.
  prompts:
  - So you do believe he'd be glad.
  - You don't really expect him to reject you.
  - Part of you knows he'd welcome you.
  after: e2cfd873
- text: I notice when people have had their hair cut, or they're not all right. In here, your clock's a bit slow and that chair's been somebody's favourite. >> I don't usually do anything with it. It's nice to be asked.
  prompts:
  - What sort of things do you notice?
  - Give me an example of noticing.
  - What have you noticed in here?
  after: 0bd5af85
- text: I could try the patience on me, I suppose. I'll wait all day for a heron. I give myself about four seconds. >> I'd not thought of it as something you could point inwards. It feels odd.
  prompts:
  - How could those strengths help you now?
  - Could you be patient with yourself?
  - Could you use any of that on this?
  after: 0bd5af85
- text: I'm the one who has the spare key. I've fed three cats and never lost one. If I said I'd be there, I was there early, stood outside. >> That's why this is so horrible. It's the one thing I was sure of.
  prompts:
  - Usually reliable?
  - Who relies on you?
  - When have you been reliable?
  after: 0bd5af85
- text: It'd be the same as now, but with Mum tiptoeing. I'd be under my old map of the world, with the pins in where I was going to go. >> I'd get shifts and be all right, in a way. It frightens me how easily.
  prompts:
  - What would that be like?
  - How would it feel, being back in that bedroom?
  - What would you do there?
  after: ec01067b
- text: It's not certain. There's three weeks of term left, and a form, and a tutor who keeps writing. It's only what happens if I keep lying still. >> It's the default setting. That scares me, because I'm good at defaults.
  prompts:
  - Is that certain, or can it be changed?
  - What would have to happen to avoid that?
  - Is there still time?
  after: ec01067b
- text: There's a bit that wants it. Nobody'd expect anything ever again. But I'd be looking at them hills on the weather forecast for the rest of my life. >> I'd be safe and sorry. That's not what I want, really.
  prompts:
  - Is there any part of you that wants that?
  - Would going home be a relief?
  - Is it tempting?
  after: ec01067b
- text: Outside's the easiest. It's not been told anything, and it won't ask where I've been. I could have that one back by tomorrow. >> One out of three's a fail, but it's a better fail. That's something.
  prompts:
  - Which could you move towards this week?
  - Which of those is easiest to get back?
  - Could you do something small for one of them?
  after: e11c2515
- text: Not letting people down's just what you are, at ours. You can be thick or ugly, but you turn up. It's on Grandad's bench, nearly in them words. >> So I've broken the only rule. That's why I can't look at anyone.
  prompts:
  - Why is not letting people down so important?
  - Where does that one come from?
  - What happens if you let someone down?
  after: e11c2515
- text: They do still matter, or I'd not feel so rotten. I suppose you can't be nought for three at a game you've stopped playing. >> It's like a compass that works, in a drawer. That's a bit comforting.
  prompts:
  - It hurts because you still care about them.
  - Those values haven't gone.
  - The sadness shows they still matter.
  after: 42f997c1
- text: I did come outside to get here, and I didn't let you down. And I answer my sister. So it's about a quarter of each. >> That's nearly one, added up. I feel a bit cheeky, claiming it.
  prompts:
  - Is it really nought?
  - Aren't you doing anything for any of them?
  - You came outside to get here.
  after: 42f997c1
- text: I don't shout because they're having a nice day. They've got ice creams. And I think, it's only up to my knees, I'll wait till it's serious. >> It's always a bit too early, and then it's too late. I wake up so annoyed.
  prompts:
  - Why don't you shout?
  - What stops you calling out?
  - What would happen if you shouted?
  after: 9fc74c0b
- text: It's Mum and Dad on the front, usually, and sometimes the lads. Mum waves, and I wave back. That's the worst bit, I do a cheerful one. >> So it's my own fault they don't come. I feel sick when I wake.
  prompts:
  - Who's on the front?
  - Who are the people you can see?
  - Do you recognise them?
  after: 9fc74c0b
- text: It's not very subtle, is it. The tide's January, probably. It comes in round the back, at ours, so you're cut off before you're wet. >> Even my dreams are geography. It does frighten me, though.
  prompts:
  - What do you think the dream means?
  - Is that like your life at the moment?
  - What's the tide, do you think?
  after: 9fc74c0b
- text: I do feel a bit like one. It's not as if I'm hard to trace, I've got my name in. I'm just somewhere nobody's thought to look. >> I keep thinking someone'll come at the end of term. That's made me sad.
  prompts:
  - Are you waiting for someone to come for you?
  - Do you feel like one of those jumpers?
  - Nobody's come for you either.
  after: b3a28fe6
- text: I thought nobody wanted them. But there was probably some mum going spare, turning the house over. She just didn't know about the box. >> I've never thought of her end. That's got me, a bit.
  prompts:
  - Why do you think nobody came?
  - Did they not want them?
  - Were they forgotten, or just not found?
  after: b3a28fe6
- text: You get out by spreading your weight and going slow, one leg at a time. Usually someone comes with a board. And you lose your boots. >> Nobody minds about the boots. I'd not thought I could come out with less and still be out.
  prompts:
  - How do people get out of that mud?
  - What are you supposed to do?
  - What's the way out?
  after: d145aa64
- text: I'm in about to the thighs. Not going down, particularly, just not going anywhere. I can see the sea wall, it's not even far. >> That's what's embarrassing. You could throw a sandwich to me.
  prompts:
  - How far in are you?
  - How deep has it got?
  - How long have you been stuck in it?
  after: d145aa64
- text: I've not been going in. I've been in my room, and I've been saying I'm fine because I wanted to be. I'm sorry it's taken me so long. >> That's all of it, I think. I'm shaking a bit.
  prompts:
  - What else do you want to tell them?
  - Keep going. What's the next bit?
  - Is there more you'd say?
  after: 300a413c
- text: I don't need you to fix it. Just don't go quiet on me. And maybe ask again next week, because I'll say I'm better. >> I've never asked for anything like that. It's made my face hot.
  prompts:
  - What do you need from them?
  - Can you ask them for something?
  - Tell them what would help.
  after: 300a413c
- text: Daft sod's about as loving as it gets, at ours. You only get it if they've had a fright. I'd been expecting something a lot politer. >> I'd love to be called it for real. My eyes have gone.
  prompts:
  - What's it like to hear that?
  - How does it feel to be called a daft sod?
  - That sounds affectionate.
  after: 2ebe858e
- text: I think that is what I'd get. It came out on its own, I didn't pick it. The disappointed one I have to work at. >> So I've known all along, somewhere. That's a bit of a shock.
  prompts:
  - Is that what he'd really say?
  - Do you think that's how it would go?
  - That's not the reaction you'd feared.
  after: 2ebe858e
- text: It might be wrong about everyone being fed up of me. And it being too late. It's all from the same bloke, and he never goes out. >> I'd not let him near an essay. It's a relief, and a bit embarrassing.
  prompts:
  - What else might your head be wrong about?
  - What other things has it told you?
  - If it's unreliable on that, what else?
  after: 5fbbcd9a
- text: I'd have to go and look, like with a river. You don't ask what it's probably doing, you get in with a stick. >> I used to like that about the subject. It's scarier when it's me.
  prompts:
  - How could you check it in future?
  - What would be a more reliable source?
  - How would you test what it tells you?
  after: 5fbbcd9a
- text: Worth it would be something big at the bottom. A proper secret, so you could go, ah. I'm scared it's just a lad who got sad and stopped. >> It feels like making you dig for a bottle top. I'd be embarrassed for us both.
  prompts:
  - What would make it worth it?
  - What do you think I'm hoping to find?
  - Worth it how?
  after: b84fef0b
- text: I don't know how to be here without earning it. I've been trying to give good answers. It's odd to think I could give a rubbish one and stop. >> It's let something down, in my back. I hadn't known I was holding it.
  prompts:
  - You don't have to be worth it.
  - You don't have to earn my interest.
  - It's already been worth it, to me.
  after: b84fef0b
- text: Someone did go to a lot of trouble, once. She was really patient, for months. It didn't end with her being glad she had. >> So I'm a bit wary of people with spades. It's sore.
  prompts:
  - Has someone gone to that trouble before?
  - Did that happen with someone else?
  - Who got you to talk and was disappointed?
  after: b84fef0b
- text: Not being lazy's like finding out the smell's the drains and not you. It still smells. But you can stop scrubbing yourself. >> I'll have forgotten by two tomorrow. It's nice for now.
  prompts:
  - What's it like to think you're not lazy?
  - How does that feel?
  - Does that change how you see yourself?
  after: d0cae2c1
- text: If it's that sort of tired, lying down's not going to fix it. I've been waiting to be rested, and it's not a thing that rests. >> I'd have to take it out with me, like a dog. That's annoying, but it makes sense.
  prompts:
  - What would you do differently, if it's part of being low?
  - How would you treat the tiredness now?
  - Does resting help that sort of tired?
  after: d0cae2c1
- text: What gets me up's someone needing something. Or needing a wee. It's never once been me calling myself a waster. >> You'd think I'd have noticed the pattern. I feel a bit daft.
  prompts:
  - What might get you out of bed?
  - If criticism doesn't work, what does?
  - What has got you up, when you have?
  after: d9eb0708
- text: I could try talking to myself like I do the dog. "Come on, then, good lad, shall we see what's outside." It works on him, and he's lazier. >> I'd feel a prat. I'd rather be a prat than this.
  prompts:
  - Could you try encouragement for a week?
  - What if you were kind instead?
  - How would you coax someone else out?
  after: d9eb0708
- text: I don't know who I wanted to notice. Somebody at the front, I suppose, looking up and going, hang on, where's that lad. It's a big room. >> At school they rang home by half nine. I never thought I'd miss that.
  prompts:
  - Who should have noticed?
  - Who are you a bit angry with?
  - Who do you wish had stopped it all?
  after: bd02e1cb
- text: The angry bit would say, I was there every week for a year, and it took you a month. I sat in the same seat. >> That came out louder than I meant. My heart's going, and it's not horrible.
  prompts:
  - Say more about the bit that's angry.
  - What would the angry bit say?
  - Let the maybe-a-bit speak.
  after: bd02e1cb
- text: I suppose you can be cross without it being anyone's fault. You can be cross at rain. I've just never had one with nowhere to send it. >> I usually readdress it to me. It's odd leaving it out.
  prompts:
  - Does it have to be someone's job?
  - Can you feel it even if nobody's to blame?
  - You're allowed to be angry anyway.
  after: 18f6e937
- text: I do take it back. Nobody's angry at ours, they just wash up louder. I've never really seen it done and people still like you after. >> I'm checking your face now. I feel like I've trodden on something.
  prompts:
  - You take it back as soon as you say it.
  - What happens when you get angry?
  - Was anger allowed at home?
  after: 18f6e937
- text: I'm a bit just agreeing. I've a lot of shoulds already, and that's gone on the pile. It's not that you're wrong. >> I say "yeah" so people can stop worrying. I feel bad, owning up.
  prompts:
  - You don't sound sure.
  - That sounded like a should, not a want.
  - Are you just agreeing with me?
  after: 063831b8
- text: What makes it hard is starting. There's no gap in a normal conversation that's the right shape. You can't go from bins to that. >> So I wait for them to ask, and then I say I'm fine. It's so frustrating.
  prompts:
  - What makes it hard to tell them?
  - What gets in the way of talking to them?
  - Sorry, I'm telling you what to do. What stops you?
  after: 063831b8
- text: It could be, "Can I tell you something a bit rubbish?" Then they're warned, and I've got to go on, because they're looking. >> That's not bad, actually. It's made my stomach go, so it'd probably work.
  prompts:
  - What could the first sentence be?
  - Shall we work out how to start?
  - How might you open it?
  after: 063831b8
- text: What's in the way is about twelve steps. Sit up, socks, find a top, listen for the landing. The actual walk's the easy bit at the end. >> People only ever suggest the end bit. It makes me feel thick.
  prompts:
  - So what gets in the way?
  - You know it helps. What stops you?
  - What happens between knowing and doing?
  after: 8862bfff
- text: Feeling like me's like hearing your own accent on holiday. It's only a bit, and he's in a state. But I'd know him anywhere. >> I'd thought he'd left. I'm so glad it hurts, which is a weird thing to say.
  prompts:
  - What's it like to feel more like you?
  - You've come back a bit.
  - Tell me about feeling like yourself.
  after: 5d4b252b
- text: I'd rather care. The other's easier, but it's like living in a lift. At least this is pointing at something. >> I might not say that at four in the morning. I mean it now.
  prompts:
  - Is it worth the hurt?
  - Would you rather care or be numb?
  - Do you want to keep caring?
  after: 5d4b252b
- text: It wants me on the next coach, I think. There's another trip in spring. I'd have to still be on the course, which means answering someone. >> That's the first time it's been for something and not because. It's scary.
  prompts:
  - What do you want to do, now you know you care?
  - Where does that caring point?
  - What does it ask of you?
  after: 5d4b252b
- text: I could read it a second time, right to the bottom. And there's an advice place at the union. I might look at their door. >> I'll not promise going through it. It's less frightening with a week in hand.
  prompts:
  - Is there anything you need before then?
  - Could you do anything about it this week?
  - Would you contact the students' union meanwhile?
  after: 8bce2dca
- text: Okay. It'll be in this pocket, it lives there. Ta for not making me do it now. >> I nearly took it home without saying. I'm glad I didn't.
  prompts:
  - I'll see you then. Bring the letter.
  - We'll start with it next time.
  - Take care until next week.
  after: 8bce2dca
- text: My hands want to go in. They'd say, don't look at us, we've not done anything for weeks. They used to be quite good hands. >> They've gone all soft and white. I feel a bit sorry for them.
  prompts:
  - What do your hands want to do?
  - If your hands could speak, what would they say?
  - What are they telling you?
  after: 406de44b
- text: It's strange having any bit of me looked at this long. I mostly think of myself as a head with some luggage. >> It's not horrible. I just keep wanting to apologise for them.
  prompts:
  - Is it strange having attention on you?
  - What's daft about it?
  - Are you not used to being noticed?
  after: 246df82a
- text: I told her I was fine, just tired. She said, "Mm," and didn't move on. So I said, "Quite tired." That's how I've ended up here. >> It's the most I'd told anyone. I felt like I'd confessed to a murder.
  prompts:
  - What did you tell her?
  - What did you say when she asked if you were all right?
  - How did you answer?
  after: 1dafbe81
- text: I expected cross because it's attendance, and I've not got any. I'd my sorry all ready. She asked if I'd eaten. >> I had to sit down on the stairs. Nice is a lot harder.
  prompts:
  - Why did you expect her to be cross?
  - What was it like that she wasn't angry?
  - You were braced for a telling-off.
  after: 1dafbe81
- text: It's cost me someone I really liked, over the summer. And it's cost me and Dad about twenty years of finding out what the other one thinks. >> It always looked so restful, from outside. It's sad, seeing the bill.
  prompts:
  - What has it cost?
  - What have you seen it cost?
  - Cost who?
  after: a6a6b631
- text: I'd keep the steady, and the turning up, and how he is with animals. I'd just like a bit of a speaker fitted. >> It doesn't feel like leaving him, put that way. That's a relief.
  prompts:
  - Can you keep the steady and add the words?
  - Does it have to be all of him or none?
  - Which parts of him do you want to keep?
  after: a6a6b631
- text: I'd shout, "I'm stuck." That's all. Not even help, just so they know it's not a choice. >> It's two words and I've not managed it in six weeks. It makes my throat ache.
  prompts:
  - What would you shout?
  - If you did call out, what would it be?
  - What would you want to say to them?
  after: 2e733bd7
- text: They'd be more bothered I hadn't. Dad would be out there in his good shoes before I'd finished. He'd be livid I'd stood there being polite. >> I know that, really. It makes me feel worse and safer.
  prompts:
  - Would it be a bother to them?
  - Would they mind?
  - How would they feel if they knew you hadn't shouted?
  after: 2e733bd7
- text: He'd say, "Right." Then he'd be quiet for a bit. Then he'd say, "Have you had owt to eat?" and get his keys. >> That's him saying all of it. I can't really see, hang on.
  prompts:
  - What does he say back?
  - What would your dad do now?
  - How does he answer?
  after: 40ef4782
- text: I didn't want you to know because you were so pleased, Dad. You never said, but you washed the car to bring me. I didn't want to take that back off you. >> I didn't know I'd noticed about the car. That's done me in.
  prompts:
  - Why didn't you want him to know?
  - Can you tell him why you hid it?
  - What were you afraid of?
  after: 40ef4782
- text: I'm all right. I'm a bit wobbly, like after being sick. It's only a chair, and I can't look at it. >> I feel sad, and really tired, and sort of clean.
  prompts:
  - Take your time. How are you doing?
  - What's happening for you now?
  - That took a lot.
  after: c4323ab6
- text: It's closer, now I know the words go in that order. The real one would move about more. I'd want us both facing the same way. >> Maybe at Christmas, in the car. I'm scared, but it's not nothing.
  prompts:
  - Could you say it to the real him?
  - Might you tell him for real?
  - Is it closer to possible now?
  after: c4323ab6
- text: The bits I'm not sure of are whether I'm sad, and whether it's my fault. There wasn't a box for "sort of gone". >> I had "lonely" typed, and took it out. It looked too much like asking for something.
  prompts:
  - What are the bits you're not sure of?
  - What didn't you put on the form?
  - What else might you have written?
  after: beee4c07
- text: The form took me two nights. There was a big space for describing your difficulties, and I'd got four words. I made the font bigger. >> I thought you'd read it and think, time-waster. I was nervous about that.
  prompts:
  - What was it like filling in the form?
  - Was it hard to write?
  - How long did the form take?
  after: beee4c07
- text: Today I had a time, and somebody waiting, and I didn't ask myself if I wanted to. I just did the next bit, like a recipe. >> That's three things I could use again. I hadn't thought of it as a method.
  prompts:
  - How did you get yourself here?
  - What did you do today that worked?
  - What could you borrow from today?
  after: c903dced
- text: I think it's just seized, like a bike left out. It'd want using gently, somewhere flat, where nobody's watching. >> It'll make a horrible noise at first. I'm a bit hopeful, all the same.
  prompts:
  - Where do you think it's gone?
  - How could you get at it?
  - What would bring it out?
  after: c903dced
- text: I miss the pub more than the beer. There's a corner we always got, and I'd do the quiz machine while they talked. I was good on rivers. >> They'll be losing a fortune. It makes me sad, Fridays.
  prompts:
  - Do you miss going to the pub?
  - Do you miss drinking with people?
  - What did you like about going out?
  after: 0eed795e
- text: I've not been tempted. There's four cans been under my bed since September. It'd mean going down to put them in the fridge. >> I can't even be bothered to go off the rails. It's a bit pathetic.
  prompts:
  - Have you been tempted to drink alone?
  - Do you use anything to help you sleep?
  - Are you using anything to cope?
  after: 0eed795e
- text: She'll see I'm grey and I've lost weight, and I'm not looking at her. She'll have it before I'm through the barrier. >> She'll not say, till the car. That's the longest car park I can think of.
  prompts:
  - What will she see in your face?
  - What will give you away?
  - What do you think she'll notice?
  after: c5bae10d
- text: I can't fix it in three weeks. I couldn't fix the bowls in three weeks. I've been hoping to turn up with it already a funny story. >> So she's getting it as it is. That's frightening, but it's simpler.
  prompts:
  - Can you really fix it in three weeks?
  - Is fixing it first realistic?
  - Does it need to be fixed before you tell her?
  after: c5bae10d
- text: If I'm wrong about Josh, I might be wrong about my tutor and all. I've used the same method on everyone. >> It'd be a lot of people to have been hiding from for nothing. I'd feel sick and delighted.
  prompts:
  - What would that tell you about your other predictions?
  - If you're wrong about Josh, what else?
  - Might you be wrong about others too?
  after: 19412ab4
- text: It's worth a text. The worst case is what I already think, and I've been living on that for a fortnight. >> I've nothing to lose but a bit of not knowing. My hands are going.
  prompts:
  - Is it worth the risk to find out?
  - So will you ask him?
  - Does that make you want to try?
  after: 19412ab4
- text: He might not need a why, actually. I once asked him to hold a bag of gravel for an hour, and he never asked what for. >> It's me that thinks you've to show your working. That's a bit of a relief.
  prompts:
  - Would you have to tell him why?
  - Would he need a reason?
  - Could you ask without explaining?
  after: 23548db3
- text: The shortest why's, "My sleep's knackered and I'm a bit low." He'd say "sound". That'd be the whole meeting. >> I've been preparing for a public inquiry. I feel a bit daft.
  prompts:
  - What would you tell him?
  - What's the shortest why?
  - How much would you need to say?
  after: 23548db3
- text: The one that sets the alarm's quite stubborn. He doesn't say much. He's been let down forty times and he just does it again, eight o'clock. >> He's a bit like Dad, actually. I'd not thought I had any of that in me.
  prompts:
  - Tell me about the part that sets the alarm.
  - What does that bit of you believe?
  - What's he like, the one who sets it?
  after: 01fa2a89
- text: I suppose it's the longest I've ever stuck at something that wasn't working. That's not what I'd have called it. >> It's an odd place to find it. It's made me want to cry, a bit.
  prompts:
  - Forty nights running doesn't sound like giving up.
  - Isn't that persistence?
  - You've not given up once, then.
  after: 01fa2a89
- text: I could give him one he can win. Set it for one o'clock, and actually get up. He's not had a result since October. >> I owe him that. It feels nice, being on his side.
  prompts:
  - How could you help that part?
  - What does he need from you?
  - How could you stop him wearing out?
  after: 01fa2a89
- text: Ta. I'd normally have said yes to the tea and then hidden from you as well. It's odd, haggling. >> I might actually do this one. It feels like mine.
  prompts:
  - That sounds a good size.
  - A brew is plenty.
  - Good for you for saying what's too much.
  after: f5e73c6c
- text: I think I was a bit quiet, and then I got it as a job. Once you're the quiet one, it's a big announcement if you speak. >> I might only be medium. I've never had the chance to find out.
  prompts:
  - Is quiet who you are, or what you were told?
  - Do you think you really are quiet?
  - Did the label stick because it was true?
  after: 263ba270
- text: There's good bits. You see more, and animals come up to you. People tell you things, because you're like a shed. >> I'd not want to swap it. I'd just like it to be a choice.
  prompts:
  - Is there anything good about being quiet?
  - What do you like about it?
  - Is quiet a bad thing?
  after: 263ba270
- text: The factory had a gap in the line if I wasn't there. Someone called Maureen would've had to do double. At uni there's no Maureen. >> Nothing piles up at anyone else's end. It's sad that's what I need.
  prompts:
  - Why could you get up for that?
  - What was different about the factory?
  - What did the job have that uni doesn't?
  after: 50c20aee
- text: I counted, mostly. Twelve to a box. If anything else came into my head I'd lose count, so it didn't. >> By the end of August I was very fast. I'd a lot not to think about.
  prompts:
  - What did you think about all day?
  - Where did your mind go?
  - Was it a relief not to think?
  after: 50c20aee
- text: Her notes are from when she was a student. There's one that just says "no idea", with an arrow. And "ask someone!!" on the equations. >> I'd forgotten that. She was lost on the same page, and it's made me feel funny.
  prompts:
  - What do her notes say?
  - What did she write in it?
  - What was it like reading her notes?
  after: c01c685f
- text: I could get it out and wipe it, at least. It deserves better than being a coaster. I might look at the bit about meanders. >> That's where they go the long way round and still get there. I'd like that.
  prompts:
  - Could you get it out from under the bowls?
  - Would you read a bit again?
  - Could you give it back?
  after: c01c685f
- text: They might do the same for me, I suppose. Look up, look down. I've been assuming I'm the one latecomer in history anyone'd remember. >> It's quite big-headed, for someone with my opinion of himself. That's nearly funny.
  prompts:
  - So might they think the same about you?
  - Why would it be different for you?
  - Could that be how they'd see you?
  after: eee94b08
- text: If he'd been off six weeks I'd think, oh good, he's not dead. I might move my bag. I'd not dream of asking why. >> I'd be quite pleased to see him. It's odd to think someone might be.
  prompts:
  - And if he'd been away six weeks?
  - What if he'd been missing for ages?
  - Would you judge him for a long absence?
  after: eee94b08
- text: I'd send her ugly stuff, to keep in with the theme. A bin, a pigeon with one foot. She could mark them. >> It'd give me something to look for. I'm quite looking forward to that.
  prompts:
  - What would you take photos of?
  - What would you send her?
  - What would the first one be?
  after: 4af94fb0
- text: I'll say it's for a project. It's not a lie, exactly. She'll know, and she'll not say, and she'll be horrible about the photos. >> That's her way of holding your hand. I feel better, thinking of it.
  prompts:
  - Will you tell her why?
  - What will you say to her?
  - Would she ask what it's for?
  after: 4af94fb0
- text: The second lot says, look at you, lying there feeling rubbish, with your nice family and your loan. It's got a clipboard. >> It never lets up, even when the first lot does. I'm sick of it.
  prompts:
  - What does the second lot say?
  - What do you tell yourself about feeling bad?
  - What's the having a go?
  after: 17659ddc
- text: With just the first lot I'd be a tired lad having a bad winter. You could take him for a walk. It's the second lot that won't let him out. >> That's about half of it, gone. I'd be so glad of half.
  prompts:
  - What if you only had the first lot?
  - Could you drop the second layer?
  - What would it be like without the criticism?
  after: 17659ddc
- text: It's like holding the phone really hard and thinking, go on, please. You know it's there, and that makes it worse. She had eight months of that. >> I only had about a minute, and I was wrecked. I'm so sorry for her.
  prompts:
  - What was it like for her, then?
  - What do you know now about how she felt?
  - What's it like to be the one waiting?
  after: 3374f626
- text: It means Dad's probably got it all in there, going round, and can't get it to the door. He might've sat in that lay-by kicking himself. >> I've been hurt by the exact thing I do. It makes me want to ring him.
  prompts:
  - And what does it tell you about your dad?
  - So you know what it's like for him too.
  - Might he have four pages in him as well?
  after: 3374f626
- text: Somebody's got to go first, and he's had fifty years not to. I've at least had a practice now. >> I don't want to be on either end of that call again. It scares me, but I mean it.
  prompts:
  - Could it stop with you?
  - Do you want to change that pattern?
  - Could you be the one who speaks?
  after: 3374f626
- text: I could do it for her, actually. "I'm alive, sorry, I'm getting some help." It's a lot easier if it's so she can stop worrying. >> I can always do things for other people. It's a bit of a cheat, but I'll take it.
  prompts:
  - Could you put her mind at rest?
  - What would one line do for her?
  - Could you answer for her sake?
  after: 13a62057
- text: Cross, you can just stand there and let it go over. Kind gets in. It's like coming indoors when you're frozen, that's when it hurts. >> I'm scared I'd thaw all over somebody. That's why I keep away.
  prompts:
  - Why is kindness so hard to take?
  - What happens when people are kind?
  - Why is care worse than anger?
  after: 13a62057
- text: It's like finding another room in a house you've lived in for years. It's full of junk, but it's a room. >> I keep thinking that's the last of it, and there's more. I'm a bit chuffed.
  prompts:
  - What's it like finding there's stuff there?
  - How does it feel to have talked?
  - Are you surprised at yourself?
  after: 1878c4e0
- text: I could tell people, "Give us a minute, it's coming." I've never said. I just let them think it's not. >> Josh would wait, he'd be eating anyway. It's a nice thought.
  prompts:
  - Could you ask other people for a run-up?
  - Who else might leave you a gap?
  - How could you get that outside here?
  after: 1878c4e0
- text: It's all right. It is what you'd do, if you were normal. I just need it in smaller bits than that. >> I went a bit sulky. It's only because I'd love to be able to.
  prompts:
  - Sorry, I made it sound easy.
  - You're right, that was too quick of me.
  - I jumped to advice there.
  after: e14793ef
- text: First I'd have to have spoken to Josh, about anything. Just so the climbing's not the first time. A kettle's worth would do. >> Then it's only going out with someone I've seen. That's less of a cliff.
  prompts:
  - What would have to happen first?
  - What would make it possible?
  - What's the step before turning up?
  after: e14793ef
- text: If they ask more I could say, "Long story," and ask what I've missed. People love telling you what you've missed. >> That'd get me to the door. I feel better with a spare.
  prompts:
  - What if they ask more?
  - And if they want details?
  - What if they don't let you keep walking?
  after: 18bac43b
- text: Not been great, actually. Getting there. That was all right, wasn't it. I went a bit high on "there". >> It's easier than "fine". I don't have to hold my face up.
  prompts:
  - Try saying it to me.
  - Shall we practise? Where've you been, Tom?
  - Let's rehearse it.
  after: 18bac43b
- text: Mum would come up after a bit, with washing that didn't need bringing. She'd put it away very slowly. That was usually enough. >> Nobody's got any washing to bring, here. I miss it.
  prompts:
  - Did anyone come up after you?
  - Did anyone notice you'd gone to your room?
  - Were you left there?
  after: 4bce3615
- text: I think this one's too big to wear off. And there's no tea to come down for, so there's no end to the waiting. >> It might be the sort you have to actually do something with. I've never had one, and it's scary.
  prompts:
  - Why hasn't it worn off this time?
  - What's different now?
  - Is this one too big to wait out?
  after: 4bce3615
- text: The problem's what's there when it's off. It's just me and the ceiling and the list. The game's only a thing to put in front. >> Take it off me and I'd need something else. That's what worries me.
  prompts:
  - Sorry, I didn't mean to label you.
  - Fair enough. So what is the problem?
  - If it's not the game, what is it?
  after: 2cc04b42
- text: I'd rather be asleep, honestly, having been somewhere. I never played it last year, I was too tired from having a life. >> It'd go on its own if there was anything else. That's quite a hopeful thought.
  prompts:
  - What would you rather be doing?
  - What would you do with those hours instead?
  - What could replace it?
  after: 2cc04b42
- text: I'm still shutting doors in a meaningful way. It's just the lads don't speak it. They think it's a door. >> I've been saying it as loud as I know how. It's lonely, not being heard.
  prompts:
  - So now nobody's noticing.
  - You're still shutting doors and waiting.
  - Are you hoping someone will read the signs?
  after: f72fc2ba
- text: In words, the door's saying, "Something's up, come and put my socks away." I suppose the first half would do. >> It's like learning to ride a bike at twenty. I feel embarrassed, but I could.
  prompts:
  - Could you learn to tell people?
  - How would you say it in words?
  - What would the door be saying?
  after: f72fc2ba
- text: It's out by a factor of eight. If that was a flood model you'd sack someone. And I've been evacuating on it for six weeks. >> It's quite funny, and it makes me want to lie down.
  prompts:
  - What do you make of that gap?
  - Eighty against ten. What does that tell you?
  - So the feeling overestimates?
  after: 8d5e2222
- text: In by the park gate, past the geography building, and out by the tram stop. It's about eight minutes. I'll leave the library for another day. >> I know every slab of it. It's made my legs go heavy already.
  prompts:
  - What route will you take?
  - Where will you walk?
  - How far will you go?
  after: 13da50b6
- text: If I want to turn back I'll stop and stand, instead. Read a poster. Then do one more lamp post and see. >> It's what you do on the wall, shake out and go again. That makes it feel a bit more like me.
  prompts:
  - What will you do if you get anxious?
  - What if you want to turn back?
  - How will you keep going?
  after: 13da50b6
- text: '"Oh, mate" and chips would be perfect. I don''t want advice. I just want someone to know while I''m eating. >> I can nearly taste it. It''s the first time I''ve fancied chips in weeks.'
  prompts:
  - Would that be enough?
  - Is that what you'd want?
  - How would that feel?
  after: 1d0492d7
- text: If I went to bits he'd look at the menu till I'd finished. He'd probably get me a sausage as well. We'd never mention it, in a nice way. >> That's not actually terrible. I'm still scared of the noise I'd make.
  prompts:
  - What if you did go to bits?
  - Would he cope if you cried?
  - What would happen if you broke down?
  after: 1d0492d7
- text: A text on the day would help. Nothing clever, just "see you at three". And knowing I can come if I've done nothing. >> It's turning up empty-handed that'd stop me. I feel better for saying.
  prompts:
  - What would help you come back?
  - How can we make it more likely?
  - What could I do to help you return?
  after: 1b1b922b
- text: That's good to know. It's the one after the missed one I can never do. If that's allowed, I might be all right. >> I've never had it in writing, so to speak. It's a real relief.
  prompts:
  - If you miss one, you can still come back.
  - Missing a week wouldn't be the end.
  - There's no too late here.
  after: 1b1b922b
- text: I thought I'd better warn you. I usually just let people find out. It's the first time I've said it in advance. >> It feels less likely, now I have. That's odd.
  prompts:
  - Thank you for being honest.
  - I'm glad you told me that.
  - That's useful to know.
  after: 1b1b922b
- text: It's all right. Everyone says it, there's even fish in it. I just went a bit cold, because I'd only just got her out to show you. >> Ta for taking it back. I feel like I can carry on now.
  prompts:
  - I'm sorry, that was clumsy of me.
  - You're right, she's not replaceable.
  - I shouldn't have said that.
  after: f1a16295
- text: It was that she found everything worth mentioning. A bin, a cloud, me. I'd been noticing things on my own for twenty years, and she said them. >> It was like getting the sound on. I miss it all day.
  prompts:
  - What was it about her?
  - Tell me why it was her.
  - What made her special?
  after: f1a16295
- text: I'd thought one of them had to be a lie. It's a bit like a cat, wanting the door open and not going through it. >> Nobody thinks the cat's lying. It helps, you not making me pick.
  prompts:
  - It makes sense to want both.
  - You can want them and dread them at once.
  - Both of those are real.
  after: e3a92cb7
- text: I could bear it if they came up about something else. Needing a charger. And then just sat down, and didn't leave. >> It's very specific. I can't expect them to guess, and that's sad.
  prompts:
  - What kind of coming to get you could you bear?
  - How would you want them to do it?
  - What would work?
  after: e3a92cb7
- text: I'd survive it. It'd be one bad night, and I have them anyway. At least it'd be a bad night with a reason. >> It's smaller than I'd thought. That makes it a bit more possible.
  prompts:
  - So a no wouldn't be the end.
  - You could survive that.
  - You'd have a way to carry on.
  after: ab3ac0e3
- text: Five would be fair. I don't think I've five in me, but I could do two. Then we'd be only three apart. >> I didn't know it took so much, asking. I feel bad for how easy I thought he had it.
  prompts:
  - How many goes would you give it?
  - Would you ask five times, like he did?
  - Would you keep asking?
  after: ab3ac0e3
- text: That's good. I said a thing and the person's still here. I'm just going to have a look at that for a second. >> It's how it was meant to go. I feel sad and really pleased.
  prompts:
  - I'd like you to come back.
  - I'll be here next week.
  - I'm glad you said it.
  after: 1ee7b6a9
- text: It was like catching a glass. I didn't think, or I'd have missed. It wasn't even well put. >> It didn't need to be, did it. I wish I'd known that in August.
  prompts:
  - What was it like to say it in time?
  - How did it feel to speak up?
  - You didn't look at the sea this time.
  after: 1ee7b6a9
- text: I'll just not take a job that goes past three. It tells you how long they are. I'll do local ones, like Dad on short time. >> It's daft, but I'd not leave a load half delivered. I can use that.
  prompts:
  - How will you stop at three?
  - What will make you turn it off?
  - Could you set a limit?
  after: 1efbb094
- text: I could put that I don't know why. She's a scientist, she's used to that. She says it's the most useful sentence there is. >> I never thought it'd apply to me. It's a bit of a relief.
  prompts:
  - Would she need a why?
  - Could you reply without explaining?
  - Could you say you don't know why?
  after: acab5599
- text: It's still possible, on paper. Nobody's going to ask about one autumn when I'm forty and stood in a ditch. It just looks a long way off from bed. >> I'd been treating it as cancelled. It hurts more, it being possible.
  prompts:
  - Is that still possible?
  - Have you lost that future, or just sight of it?
  - Could you still do it?
  after: e538f399
- text: I told Dad, sort of. I said, "You can get paid for it, you know." He said, "What, paddling?" But he told my uncle the same night. >> He'd got the job title right and everything. That's what makes me feel so bad.
  prompts:
  - Did you tell anyone?
  - Who knew you'd found your thing?
  - Did you share that with your dad?
  after: e538f399
- text: If I was a valley, I'd say something big came through, not long ago, and then melted. It's all scraped flat, with a little stream that's too small for it. >> They're called misfit streams. That's made me go a bit quiet.
  prompts:
  - If you were a valley, what would you say had happened?
  - Could you read yourself like that?
  - What's happened to you, looking at the shape?
  after: b07f4dd0
- text: I'd not thought of this as fieldwork. That's better, actually. You don't blame a valley, you just walk about in it till it makes sense. >> I could be interested in that, nearly. It's less like being in trouble.
  prompts:
  - That's a bit like what we're doing here.
  - Counselling is something like that.
  - We could be patient and work you out the same way.
  after: b07f4dd0
- text: Ta. I'll stop with the carpet for a bit. There's a mark on it like Norway. I'm still listening. >> It helps, not having to do eyes as well. I'll come back up in a minute.
  prompts:
  - You don't have to look at me.
  - That's all right, look wherever you like.
  - Take your time.
  after: 12c5b508
- text: I think I'd see you agreeing, but nicely. That sort of sorry smile vets do. I'd rather not have it to remember. >> I've had a quick look. It's not that, and I don't know what to do now.
  prompts:
  - What do you think you'd see if you looked?
  - What are you afraid is on my face?
  - Could you check?
  after: 12c5b508
- text: My legs would say, don't take us there, it's horrible. They're like a dog outside the vet's. They're fine going to the Co-op. >> So it's not really tiredness, if it knows the address. That's a bit of a giveaway.
  prompts:
  - What are your legs trying to tell you?
  - What do they want?
  - What would your legs say?
  after: da86868b
- text: You can walk in wet jeans, I suppose. It's just horrible, and you go slow. They dry quicker if you keep moving. >> I've been taking it as a no. It might only be a moan.
  prompts:
  - Can you walk with heavy legs?
  - Do you have to wait for it to pass?
  - Could you go anyway?
  after: da86868b
- text: I've not told anyone because I kept thinking it'd be over by Monday. You don't announce something you're about to stop doing. >> Then it had been so long, the not telling needed telling too. I feel trapped by it.
  prompts:
  - Why haven't you told anyone else?
  - What's kept you from telling people?
  - What stops you saying?
  after: c191c195
- text: It's lonely, only being known about by a spreadsheet. Everyone who'd actually mind thinks I'm fine. >> I did that on purpose, and I still feel hard done by. It's daft.
  prompts:
  - What's it like that it's only on a screen?
  - So nobody who loves you knows.
  - That sounds lonely.
  after: c191c195
- text: It makes it loads worse. It's like being miserable at a wedding. You've the misery, and then you're spoiling the photos. >> I keep thinking I'll be asked about these years later. I dread having nothing to say.
  prompts:
  - Does that make it worse, being told that?
  - Is it a pressure, the best years?
  - Do you feel you're wasting them?
  after: 7ac4b923
- text: It's mostly said by people who didn't go. And there were four others in your waiting room, all with their hoods up. >> We all looked at the same leaflet. It was weirdly comforting.
  prompts:
  - Do you believe it's true for everyone?
  - Might other students be struggling too?
  - Are these really the best years?
  after: 7ac4b923
- text: It had a start, which makes me think patch. I could nearly give you the date. Personalities don't usually begin on a Saturday. >> I only think that in the daytime. At night I'm sure it's me, and it's frightening.
  prompts:
  - Which do you think it is?
  - What does your gut say?
  - What's the evidence it's a patch?
  after: 27c860f3
- text: I suppose it's the same either way. Get up, go out, tell someone. I've been waiting for the diagnosis before I start. >> It's a good excuse, not knowing. I'm a bit sorry to lose it.
  prompts:
  - Would you do anything different, either way?
  - Do you need to know before you act?
  - What would help in both cases?
  after: 27c860f3
- text: I'd not do it with anything else. I'd eat half a pizza. It's only days I want in mint condition. >> I've binned about forty half days. That's three weeks, and it makes me feel sick.
  prompts:
  - Would you write off anything else like that?
  - Would you bin a whole meal for one burnt bit?
  - What would half a day be worth?
  after: '10055373'
- text: The wardrobe was nice. It was all shoes and dark, and you could hear the house going on without needing to be in it. I took my stones. >> I always left the door open a crack. I did want finding.
  prompts:
  - What was it like in the wardrobe?
  - What did you do in there?
  - Why the wardrobe?
  after: 8102b17a
- text: It'd be small stuff. Being laughed at in assembly, or Mum and Dad being short with each other about money. I'd just go in till it had settled. >> I never said what it was, and nobody asked. It felt normal then.
  prompts:
  - What sent you in there?
  - What kind of thing would be up?
  - What were you hiding from?
  after: 8102b17a
- text: I wanted a Twix, about a fortnight ago. It lasted till the stairs. I was that pleased, I didn't even mind not getting it. >> It's like seeing one swallow. I keep looking out for another.
  prompts:
  - When did you last want something?
  - What's the last thing you fancied?
  - Has there been any flicker?
  after: 03cd8d0a
- text: I could make one anyway, and see if the wanting turns up at the smell. It does for everyone else in the house. >> They'd all come down, mind. That might be two birds, and it makes me nervous.
  prompts:
  - Could you have the sandwich without wanting it?
  - Might the wanting come after the first bite?
  - What if you made one anyway?
  after: 03cd8d0a
- text: I could say, "Only just." That'd get a laugh, and it's true, so I'd have sort of told them. >> That's not bad. I feel a bit less sick with a line ready.
  prompts:
  - What would you say back?
  - How could you answer that?
  - Could you joke back?
  after: 0a4f5714
- text: It's that it means they've been talking about it. There's been a whole thing going on downstairs called Tom, and I'd be walking into it. >> I like to think I've not been noticed. And I'd hate that as well.
  prompts:
  - What's so bad about them saying that?
  - What does he's alive mean to you?
  - Why would that be unbearable?
  after: 0a4f5714
- text: I'm creeping so nobody has to deal with me. It's meant to be considerate. I know which stairs go, I do them like a crab. >> It's probably much creepier than just walking. I feel daft.
  prompts:
  - Who are you hiding from?
  - What are you afraid of, in your own house?
  - Why creep?
  after: b716f964
- text: If I walked normally they'd know I was about, and someone might shout hello. That's all, probably. They might be glad of the noise. >> It'd be like leaving the door open, but with feet. I could maybe try that.
  prompts:
  - What if you made a normal amount of noise?
  - Could you just walk down the stairs?
  - What would happen if they heard you?
  after: b716f964
- text: I could say, "Absolutely nothing." People say that anyway, it's just usually not true. Then ask them back, quick. >> It's funny that the truth would pass as small talk. That's helped a bit.
  prompts:
  - What could you say?
  - What would a true answer be?
  - How might you reply?
  after: 01a11f30
- text: It's just what you say, really. Ollie asks it when you've been to the toilet. It's only me that hears it with a lamp in my face. >> I know that. I still go hot.
  prompts:
  - Do they want a real answer?
  - Is it just a greeting?
  - Are they checking up on you?
  after: 01a11f30
- text: I said he looked like he'd come to read the will. It's maroon, with a crest. Femi had to hold on to the bin. >> I went over it for about three days. It's the best thing I've done this term.
  prompts:
  - What did you say about the dressing gown?
  - What was the joke?
  - What made them laugh?
  after: 97be5e92
- text: They didn't seem sick of me. Josh kept looking over, pleased, like I was a dog that had come back. I put the mood up, if anything. >> I'd filed it as a fluke. It's nice, getting it out again.
  prompts:
  - What does that tell you about how they feel?
  - Did they seem sick of you?
  - Does that fit with bringing the mood down?
  after: 97be5e92
- text: They might be worried, and feeling useless. They've probably had a conversation that went, "Should we?" and, "Dunno," and then played Mario Kart. >> It's exactly what I'd do. I feel quite fond of them, thinking that.
  prompts:
  - What might they be feeling?
  - What do you think it's like for them?
  - Could they be worried?
  after: ad59ac29
- text: I could tell them, just act normal, and shout me for tea. That's the whole instructions. They'd be good at it, if they knew. >> It's odd to think I'm the one with the information. It makes me nervous.
  prompts:
  - Could you tell them what to do?
  - What would you want them to know?
  - How could you make it easier for them?
  after: ad59ac29
- text: It's like ringing them from behind glass. They're being lovely to someone who's not me, and I'm stood next to him. >> I get homesick while I'm on the phone. It's horrible.
  prompts:
  - What's it done to how close you feel?
  - Has lying put distance between you?
  - Do you feel cut off from them?
  after: d04dfc58
- text: I think he was waiting in case. He'd not know what for. It's how he fishes, he just leaves it in the water a bit longer than there's any point. >> And I was right there, looking at the hook. It makes me want to cry.
  prompts:
  - What do you think he was waiting for?
  - Why did he stay on the line?
  - What was happening in that silence?
  after: 9afcd5f2
- text: He said, "Right, well, your mum'll be wondering." I said, "Yeah." Then neither of us could find the button for a bit. >> I listened to the nothing afterwards. I felt about seven.
  prompts:
  - How did the call end?
  - Who hung up?
  - What happened after?
  after: 9afcd5f2
- text: It might be a bit soon to say. They believed in me for twenty years, and I've got six weeks against. They'd not think that was much of a sample. >> They'd just carry on believing, annoyingly. That's made my throat go.
  prompts:
  - Were they wrong to believe in you?
  - Is it too soon to say they were wrong?
  - Does one bad term make them wrong?
  after: 1995fb61
- text: I suppose it's not a loan. I believe in our Ellie, and I'm not expecting anything for it. It's just what I think of her. >> If she went to bed for a term, I'd still think it. I'd never turned that round.
  prompts:
  - Is belief something you have to pay back?
  - Was it a loan or a gift?
  - Do they want paying?
  after: 1995fb61
- text: They've not had a holiday since I started. The car's making a noise they're both ignoring. And Dad's doing extra, which I'm not meant to know. >> They never mention any of it. I can see it all, like a price tag left on.
  prompts:
  - What have they given up?
  - What has it cost them?
  - What sacrifices do you mean?
  after: d0004437
- text: It's my rule. They never put a condition on, apart from ring your mother. I just thought good news was the least I could send back. >> It's the only thing I make. I feel rotten that it's fake.
  prompts:
  - Who says it's got to be going well?
  - Is that their rule or yours?
  - Did they make that a condition?
  after: d0004437
- text: When they got here Mum would start on the bowls, and Dad would stand under the skylight, too tall. Then we'd go somewhere with a carvery. >> It doesn't sound like the end of the world. It sounds quite nice, and that's confusing.
  prompts:
  - What would it be like when they arrived?
  - And when they got here?
  - What would happen then?
  after: c540bc7e
- text: They would come. I never even considered they'd not. I've been that busy with them being ashamed, I'd not noticed they're on the motorway. >> That's really got me, that.
  prompts:
  - That sounds like love, not shame.
  - They'd come for you.
  - So you expect them to turn up, not turn away.
  after: c540bc7e
- text: I wasn't lonely at all, that's the awful bit. It was the least lonely I've ever been. I thought we were both having it. >> I was warm and she was freezing, in the same bed. I hate that.
  prompts:
  - Were you lonely too?
  - What was it like for you, sat there?
  - Did you feel alone as well?
  after: 8f507136
- text: I didn't mean to. I didn't know till about June, and then I was that scared I got worse. It's like being told to relax. >> I'd let someone else off for that. I've not managed it with me.
  prompts:
  - Did you mean to?
  - Can you forgive yourself for what you didn't know?
  - Could you have known?
  after: 8f507136
- text: If anyone had been kind, it'd have been real. Mum would've done her face, and I'd have gone, right there by the fridge, and had to be someone that'd happened to. >> So I had a yoghurt and went to work. It's been waiting ever since.
  prompts:
  - What would kindness have done?
  - Why couldn't you let them be kind?
  - What were you afraid would happen?
  after: 365e9ed6
- text: You're the first person who's said sorry about it. I didn't know I'd been wanting that. It's gone straight in, like water on a dry pot. >> Give me a minute. I'm not holding it together very well.
  prompts:
  - Can I be kind about it?
  - I'm sorry she left, Tom.
  - That was a real loss.
  after: 365e9ed6
- text: She might think I've gone off it, or I'm ill, or under a bus. I've given her nothing to go on. She hates a gap in the data. >> I'd not thought of her not knowing as a thing I was doing. I feel bad.
  prompts:
  - What do you think she imagines?
  - What might she be thinking?
  - What does she make of your silence?
  after: 23f87cbe
- text: Ta. I might come back to it. It's sort of at the bottom of the bag, and I'd have to get everything else out first. >> I'm glad you know it's there. That's more than anyone else does.
  prompts:
  - We can leave it for now.
  - You don't have to go into it.
  - We can come back to that when you're ready.
  after: f821c1e1
- text: We get on. We've never had a row, that I can think of. It's all very warm and nobody says anything, like a launderette. >> I'd always have said close. It's harder to say, with what I'm not telling them.
  prompts:
  - Do you get on with them?
  - Are you close to your parents?
  - What's your relationship like?
  after: '44254734'
- text: I do miss it. Nobody knows where I am now, at any given time. I could be anywhere, and I'm always in the same place. >> I didn't know being known where you are was a thing you needed. It's lonely without.
  prompts:
  - Do you miss that?
  - Is that what's missing now?
  - Does anyone know where you are now?
  after: e13a4d31
- text: The course is going fine, I think. It's just going without me. I've not been in for six weeks. >> I hear it's on glaciers now. I feel a bit sick, saying it.
  prompts:
  - How's the course going?
  - How are your studies?
  - Are you keeping up?
  after: 099c1034
- text: I did want finding. It's like when you've got a really good place in hide and seek, and then you hear them all go in for their tea. >> You don't know when to come out. I've been feeling like that since October.
  prompts:
  - You wanted to be found.
  - Were you hoping someone would look?
  - It hurts that nobody came looking.
  after: 32d3f639
- text: I took it to mean I don't leave much of a hole. It could just mean I'm good at hiding, and everyone's got deadlines. >> The first one feels truer. It's the one that hurts, so it would.
  prompts:
  - What did you take it to mean?
  - What did it say about you, that it was easy?
  - Does it mean you don't matter?
  after: 32d3f639
- text: Much would be all of it, fixed, by Friday. Anything less just looks like the bit that's left. >> So nothing I can actually do counts. That's a rubbish way to score, isn't it.
  prompts:
  - What would feel like much?
  - What would count?
  - Would anything be enough?
  after: a143e13c
- text: Measured from the bed, it's quite a way. I keep measuring from last year, when I could do it all without noticing. >> It's like learning to walk and moaning about your time. I feel a bit better.
  prompts:
  - Is it much for someone who's been in bed six weeks?
  - Compared with last week, is it more?
  - What if you measured from where you've been?
  after: a143e13c
- text: It works on the outside stuff. It's no good for what's already in with you. And everything else has been piling up against the door. >> It's not as safe as it was. I'm a bit scared of that.
  prompts:
  - Does keeping still work?
  - Has it kept you safe?
  - What's the cost of keeping still?
  after: 8e71b866
- text: I'd want to do it like a tortoise. One leg, and see. Something where I can be back under the duvet in ten minutes, no questions. >> If that went all right I might risk the head. It's a bit less frightening like that.
  prompts:
  - What would be a safe way to move a little?
  - Could you move just a bit?
  - What would tell you it's safe to come out?
  after: 8e71b866
- text: I think it was just you being nice, and me being tired. It's not about one thing. It's like when it thaws and all the gutters go. >> It's running down my sleeve. I don't really want it to stop.
  prompts:
  - What are the tears about, do you think?
  - What touched you just then?
  - What brought them?
  after: 4b7e9023
- text: Okay. I'm not very good at it, it's been a while. It's mostly coming out of my nose. Ta for not making a thing of it. >> It hurts less than holding it did. I'm so tired.
  prompts:
  - Let them come.
  - There's no need to stop.
  - It's okay to cry here.
  after: 4b7e9023
- text: I could do it tonight, it's not like I'm busy at three in the morning. I'll ask for an afternoon. I've got the login somewhere. >> It's one form, with no phoning. I feel like I might actually do it.
  prompts:
  - When could you book it?
  - Will you do that today?
  - Could you do it before next week?
  after: 2df72b4f
- text: I'll put it on the booking form, so she's already read it. Then if I say I'm fine, she's got it in writing that I'm not. >> It's like grassing myself up in advance. That's a relief, weirdly.
  prompts:
  - How will you stop yourself saying you're fine?
  - What will you tell the doctor?
  - Could you write it down first?
  after: 2df72b4f
- text: It was like getting to the front of a long queue and it's the wrong window. I put the phone down and got back in bed. >> I'd thought someone was finally going to ask. I felt stupid for getting ready.
  prompts:
  - What was it like, being treated as a number?
  - How did that leave you?
  - That must have hurt.
  after: ca5def25
- text: I nearly didn't. I'd normally just go off you quietly and you'd never know. It's the first complaint I've ever made. >> My heart's going like mad. You don't look cross, though.
  prompts:
  - Thank you for telling me.
  - I'm glad you said that.
  - That can't have been easy to say.
  after: ca5def25
- text: What scares me is it might not come back. I keep trying things on it, like tapping a dead phone. I'm only twenty, and there's a lot to get through like this. >> I do want to be here for it. I'd just like to feel it.
  prompts:
  - What scares you about it?
  - What's the frightening part?
  - What are you afraid it means?
  after: 401fa9c8
- text: I practised it about twenty times, to the skylight. I had a version with "sorry" on the front, and took it off. >> It's the only thing I've prepared all term. I'm glad it's been handed in.
  prompts:
  - How many times did you practise it?
  - You'd been holding that a while.
  - I'm glad I got to hear it.
  after: 401fa9c8
- text: There could be another. I'd maybe not call it the day, next time. It's a lot for a Tuesday to live up to. >> I could just call it a walk with a bag. That feels less likely to go wrong.
  prompts:
  - Could there be another day?
  - Will you try again?
  - Does one turn-back mean it's over?
  after: 0276e296
- text: After a long walk I'd have a bath and a big tea. I could do the shower and some beans. It seems a shame to waste being hungry, if I am. >> I think I might be, a bit. That's new.
  prompts:
  - What will you do now, to look after yourself?
  - How do you recover after a long walk?
  - What do you need after this?
  after: 1839584a
- text: It's the nobody knowing that's lighter. All the actual stuff's still there. It's just not only mine now. >> I'd not realised that was most of the weight. It's a relief.
  prompts:
  - What feels lighter?
  - What have you put down?
  - Which bit's eased?
  after: 1839584a
- text: If we'd talked about it, you'd have said I should go, and I'd have said yeah. Then it'd be another thing I'd said yeah to. >> I just wanted it to be somewhere that's not my pocket. I feel a bit sly.
  prompts:
  - What were you afraid we'd say?
  - Why didn't you want to talk about it?
  - What would talking about it have meant?
  after: 3f83b1b8
- text: I did say it. I had my hand on the door and thought, not another one. I've left enough places with it still in my mouth. >> It's about fifty minutes late. That's quick, for me.
  prompts:
  - But you did say it.
  - Part of you wanted me to know.
  - You could have left without telling me.
  after: 3f83b1b8
- text: It's me from the outside, in the doorway, really red, with my bag on both shoulders. All the rows going up, and every face turned. Nobody's blinking. >> It's always the same one, like a poster. It makes me feel sick.
  prompts:
  - What was the picture, exactly?
  - What did you see in your mind?
  - Describe the image.
  after: 3ee76315
- text: Really, half of them would be looking at laptops, and I'd be sat down in four seconds. Mine's a photo, so it never gets to the sitting. >> If I let it play, it's quite boring. That helps a bit.
  prompts:
  - Is that picture accurate?
  - What would it really look like?
  - Could you run it on further?
  after: 3ee76315
- text: Next time I could only be going to the next corner. It's thinking about the far end that does it. The postbox itself is harmless. >> I could take a letter, to have a reason. I feel slightly more hopeful.
  prompts:
  - What could you do at the postbox next time?
  - How could you get past that point?
  - What would help when your legs go heavy?
  after: 3ee76315
- text: Properly, it's that I'm not well, and I've been on my own with it for months, and I'm frightened. No "bit" in it. >> That was horrible. It's also the first thing today that's felt the right size.
  prompts:
  - What would you hear, if you said it properly?
  - What's the proper version?
  - Can you try it full size?
  after: 233f9550
- text: It helps till someone believes me. Then I get a small amount of help, for the small problem I described. >> I've been under-ordering. It's my own fault, and I'm still hungry.
  prompts:
  - Does making it smaller help?
  - Has that worked?
  - What does shrinking it cost you?
  after: 233f9550
- text: Half one tomorrow, then one, then half twelve. If I stick at twelve for a bit, that'd do. It's about a week to get to morning. >> It's like a tide table. I quite like having it worked out.
  prompts:
  - What time tomorrow, then?
  - Where would you start?
  - What's the first target?
  after: c40e54c4
- text: I'd have to leave the room straight off, or I'll sit on the bed and that's that. Go down and put the kettle on. They're all out then. >> I've not had the kitchen in daylight for ages. It might be quite nice.
  prompts:
  - What will you do when you're up?
  - How will you stay up?
  - What stops you going back to bed?
  after: c40e54c4
- text: It's never got to an answer. It feels like working on it, that's the con. I'm knackered after, and not one person's been replied to. >> I could've done the whole lot in one night's worth. That's depressing.
  prompts:
  - Does it ever reach an answer?
  - Does going over it help?
  - Has it solved anything?
  after: '98082113'
- text: I could write the list once, on paper, and tell it I'll see it at three tomorrow. It might go round less if it knew it was written down. >> It's probably only about six things. It feels like hundreds, in the dark.
  prompts:
  - Could you write it down and leave it?
  - What if you gave it a time in the day instead?
  - Could you park it till the afternoon?
  after: '98082113'
- text: I'll tell myself it's a missing reading, not a failed experiment. You just leave a gap in the table and do the next one. >> Nobody ever binned a river for that. I feel better with it put that way.
  prompts:
  - What will you tell yourself when you miss one?
  - How will you stop it spoiling the week?
  - What would help you carry on?
  after: b5f71efc
- text: That's exactly what happened with lectures. One Tuesday. If I'd known how to miss one thing, I'd not be here. >> So that's the bit to practise, really. It's odd, hoping to slip up.
  prompts:
  - Is that what happened with lectures?
  - One miss and you pack in. Is that the pattern?
  - Have you done that before?
  after: b5f71efc
- text: It's just the word. Homework's what I've got a pile of. If we could call it something else, I'd be less likely to hide from it. >> Fieldwork, maybe. I've always done my fieldwork.
  prompts:
  - What makes you nervous about homework?
  - It isn't marked, you know.
  - What if it doesn't get done?
  after: eb121550
- text: There's maybe some stuff underneath we've not got to. I don't mind. I'd rather be out of bed when we do. >> It's nice to be asked. I'd not like it to get forgotten.
  prompts:
  - Is there anything the practical side is missing?
  - Do you want space to talk as well?
  - Is there anything we're skipping over?
  after: eb121550
- text: After, I'll make toast, whatever it says. And message my sister for a picture of the dog. Then I'm not just left lying under it. >> It's like having a biscuit after an injection. I feel a bit less sick.
  prompts:
  - What will you do straight after?
  - What's the plan once you've read it?
  - How will you look after yourself afterwards?
  after: 3c6388f7
- text: One would be better, if that's allowed. Then I can do all of it, instead of half. It's the same amount, but I'd feel different. >> I didn't like to say. I'm relieved you did.
  prompts:
  - Shall we make it just one?
  - Would one be better?
  - Let's drop one, then.
  after: 6445f84e
- text: If the second's a bonus, I might even do it. I'm much better at things I don't have to. >> That's a bit of a trick, isn't it. I don't mind, I feel lighter.
  prompts:
  - Could the second be a bonus?
  - What if one counts as success?
  - Do you have to feel bad about the other?
  after: 6445f84e
- text: What moves my legs is someone stood waiting, or having run out of something. It's never been a good argument. >> So I could stop having the argument, I suppose. That'd free up the day.
  prompts:
  - What does move your legs?
  - If knowing doesn't, what does?
  - What's got them going before?
  after: 20ca4332
- text: It's all right. It's true, it's just I've got that one. I've got it in several sizes. >> Ta for noticing. I'd started going under a bit.
  prompts:
  - Sorry, you don't need me telling you that.
  - You've heard that enough from yourself.
  - That wasn't helpful, was it?
  after: 20ca4332
- text: I've done it with the lads, and climbing. And one other thing, in the summer, which is where I learned it. It's a very good coat, it goes with everything. >> I'm not sure what I'd have left if I took it off. It's a bit scary.
  prompts:
  - What else have you told yourself you don't care about?
  - Is it only the course?
  - Where else do you do that?
  after: 55b863ef
- text: Admitting it's like getting pins and needles. It's horrible, and you know it's the blood coming back. >> I care loads, as it turns out. I don't know what to do with it all.
  prompts:
  - What's it like to admit you do care?
  - How does it feel to stop pretending?
  - So you do care.
  after: 55b863ef
- text: It says one of them noticed, and wasn't laughing. She'd every right to be narked, I've left her with my third of a poster. >> I've had one actual reading and it was kind. I've been ignoring it for the ones I made up.
  prompts:
  - What does her message tell you?
  - Does that fit with everyone judging you?
  - So someone did notice.
  after: 1c468e36
- text: I'll send it from your stairs, before it's had time to grow. If I take it home it'll get an introduction and a conclusion. >> My thumb's gone sweaty. I do want to, though.
  prompts:
  - When will you send it?
  - Could you send it today?
  - Will you do it now?
  after: 3fa4b6b7
- text: It is knackering. I probably put in more hours on uni than anyone on the course. It's just none of them are any use. >> From outside it looks like I couldn't care less. That's what gets me.
  prompts:
  - That sounds exhausting.
  - So it isn't that you don't care.
  - You're working hard, just invisibly.
  after: 9bd70861
- text: It gets stuck because I think about all of it at once. There's never one thing to do, there's just It. You can't put your shoes on for It. >> So I lie there under the whole lot. I feel pinned.
  prompts:
  - What stops the thinking turning into doing?
  - What happens between the thought and the action?
  - Where does it get stuck?
  after: 9bd70861
- text: It's not gone yet. It's more like a balloon on the ceiling, you could get it with a chair. I just keep looking at it. >> That's nearly worse than it being gone. It makes me feel sick and a bit hopeful.
  prompts:
  - Has it gone yet?
  - Is the chance still there?
  - Could you still catch it?
  after: ff44cff3
- text: A chance to do something I like, indoors or out, and not be cold for money. Nobody in our family's had that offered. >> I feel like I've been handed the baby and gone to sleep.
  prompts:
  - A chance of what?
  - What was the chance?
  - What would it have given you?
  after: ff44cff3
- text: I suppose they answered an email and felt sick, and then went and sat at the back. There's probably no trick. >> I might've sat next to one and never known. That's quite a nice thought.
  prompts:
  - How do you think those people came back?
  - What do you imagine they did first?
  - What would it take to be one of them?
  after: 7a045591
- text: A river's never the same shape two years running, and it's never wrong. If it goes the long way round, there's a reason in the ground. You just have to find it. >> That's me going on. It felt quite nice, actually.
  prompts:
  - Go on about it to me.
  - Tell me something about rivers.
  - What's your favourite thing about it?
  after: d7668558
- text: Mum got most of it, on the phone. And there was someone last year who used to ask me what things were, on walks, just to set me off. >> Nobody's asked in a while. I miss being set off.
  prompts:
  - Who did you go on about it to?
  - Who used to listen?
  - Who did you share that with?
  after: d7668558
- text: A round number feels like a proper start. Three minutes past is just lying in bed, but stood up. I know that's mental. >> It's the same as waiting for Monday, only smaller. I feel daft seeing it.
  prompts:
  - What's special about a round number?
  - Why does it have to be on the hour?
  - Could you get up at three minutes past?
  after: 94f336e4
- text: When it comes I look at it for the whole minute. I sort of tense. Then it's gone one past, and I'm so relieved. >> So I don't really want it to come. That's a bit of a giveaway.
  prompts:
  - What happens when the number comes?
  - What do you do at the round number?
  - Do you ever get up then?
  after: 94f336e4
- text: It switches off the bit that keeps saying my name in a disappointed voice. I'm just some hands and a road. >> It's sad that not being there's my favourite. I'd like a better one.
  prompts:
  - What are you switching off?
  - What goes quiet?
  - Switched off from what?
  after: 879d48b3
- text: Proper all right had things in it. Being hungry, someone being annoying. This is more like all right with the furniture taken out. >> It's not the same. I'd nearly forgotten there was the other sort.
  prompts:
  - What did all right use to feel like?
  - Is switched off the same as all right?
  - Is there a better kind of all right?
  after: 879d48b3
- text: The first bus means people are starting, and I've not finished. It's about when Dad gets up. I think of him putting his socks on in the dark. >> We sort of pass each other. I feel ashamed every morning.
  prompts:
  - What does the first bus mean?
  - Why does that make you feel grim?
  - What do you think when you hear it?
  after: 215af0f9
- text: After the bus I park up and set my alarm for eight, which is three hours off. I honestly think I might. Then I lie there listening for the second bus. >> It's the worst bit of the day. I feel like I've been sick on it already.
  prompts:
  - What do you do then?
  - Do you go to sleep at that point?
  - What happens after the bus?
  after: 215af0f9
- text: It's the only time I'm not late, yeah. If I go to bed I'm using up the good bit, and I'll wake up in the bad bit. >> So fixing my sleep means giving up my only time off. No wonder I don't.
  prompts:
  - So night is the only time you're off the hook.
  - You stay up for the peace.
  - No wonder you don't want to go to bed.
  after: 86d67b43
- text: I could say I'm off sick, officially, even just to me. Then two in the afternoon wouldn't be skiving, it'd just be two. >> I might go out in it, then. That's a strange thought, and quite a relief.
  prompts:
  - Could you have guilt-free time in the day?
  - What if you let yourself off for an afternoon?
  - Could you decide you're not meant to be anywhere?
  after: 86d67b43
- text: It was good because nobody expected anything, so whatever I said was a bonus. I'd sit there all night, warm, getting one ready. >> I didn't need to be any more than that. I felt I'd got it sorted.
  prompts:
  - What was good about the system?
  - Why did it suit you?
  - How did it work?
  after: 6a73fae0
- text: I don't know if I could go and not have one. It was sort of my rent. They'd probably not notice, it was only the one. >> I'd feel like I was there without paying. That's a bit sad, isn't it.
  prompts:
  - Could you go back with no funny thing?
  - Would they have you without the joke?
  - Do you have to earn your seat?
  after: 6a73fae0
- text: Anything would leave a mark, at this point. Getting rained on. One chat. I'd like to get to Christmas with about three things. >> That's not greedy. It makes me want to go and get one.
  prompts:
  - What would leave a mark?
  - What could make a day memorable?
  - What would you like to remember from December?
  after: 1623bc77
- text: Today will. I've been outside and said things, and I know what your room looks like. It's like a stone in a field. >> I'll be dating things from it. It's nice, having a day.
  prompts:
  - Will today leave a mark?
  - Will you remember this?
  - Is today different?
  after: 1623bc77
- text: It's the bed, the bit of floor with the charger, and the way to the door. Everything I need's in reach of one arm. >> I used to do fifteen miles on a Sunday. It's frightening how well I fit.
  prompts:
  - What's in the three square metres?
  - Describe your patch.
  - What's your world like now?
  after: 8b0ac3c5
- text: I could take in the desk. Sit at it, to do the same nothing. Then maybe the landing. It's like reclaiming land. >> They do it a field at a time, round ours. That feels doable.
  prompts:
  - How could you make it a bit bigger?
  - What would four square metres be?
  - Could you extend it slightly?
  after: 8b0ac3c5
- text: The first week I thought he'd forgotten. The second, I heard him go straight past, and knew he'd decided. That's when it went. >> I'd had my "next week" all ready. I felt stupid, lying there with it.
  prompts:
  - What changed after the first week?
  - When did relief turn to gutted?
  - Why gutted?
  after: '72534947'
- text: I never asked him to stop. I said next week, and I meant it, in a way. What I was asking for was him to keep on for ever and not mind. >> That's not a fair thing to ask. I still wish he had.
  prompts:
  - Did you really ask for it?
  - Is that what you wanted?
  - Did next week mean stop?
  after: '72534947'
- text: I'm guessing. All I've actually got is a gap and a kettle. I've built quite a lot on it. >> I'd not accept that off anyone else. It feels so certain, though.
  prompts:
  - Do you know that, or are you guessing?
  - What's the evidence they want three?
  - Could you be mind-reading?
  after: 8266fac8
- text: I could sit on the top stair with my door open. It's the same thing with one less floor. Someone might come up for the toilet, mind. >> I think I'd half want them to. It makes my heart go.
  prompts:
  - Could you manage a little more?
  - What would be one step closer?
  - Could you listen from the stairs?
  after: c1fdd72e
- text: I do want to be near them. I'd thought I'd gone off people, but you don't turn your telly down for something you've gone off. >> It's just gone very small and sneaky. I'm glad it's still there.
  prompts:
  - You want to be near them.
  - So you haven't stopped needing people.
  - Part of you is still reaching out.
  after: c1fdd72e
- text: It's not actually happened. I was quiet all last year and the mood was fine. I don't know that they'd tell the difference. >> It's a different quiet from inside. I feel like it must smell.
  prompts:
  - Has that ever happened?
  - What's the evidence you'd bring it down?
  - Have you spoiled the mood before?
  after: edad3a12
- text: When Ollie failed a module he lay on the floor for two days, and we just stepped over him and passed him things. Nobody minded. >> It was quite nice, actually. I never thought I could have the floor.
  prompts:
  - Do you have to be cheerful to be there?
  - Is anyone else allowed to be low?
  - What happens when one of them is down?
  after: edad3a12
- text: I could tell them it's not them. Even just on the fridge. "Not gone off you, just gone off." They'd get that. >> It's easier if it's to make them feel better. I might really do it.
  prompts:
  - How could you let them know you haven't?
  - What would put them right?
  - What would you want them to know?
  after: '64141561'
- text: So I'm upstairs thinking they're sick of me, and they're downstairs thinking I'm sick of them. And we're all being polite about it. >> That's so stupid it might be true. I feel awful, and better.
  prompts:
  - So you each think the other has gone off you.
  - What if it's a misunderstanding both ways?
  - They might be hurt too.
  after: '64141561'
- text: He's not mentioned it so I'd not feel like this. He's hiding his Saturdays and I'm hiding my weekdays, both so the other one won't worry. >> We're a right pair. It makes me want to cry.
  prompts:
  - Why do you think he's never mentioned it?
  - Why did he keep it from you?
  - What does his not saying tell you?
  after: f29292dc
- text: She said he couldn't come to the phone, he was having a lie-down after work. I said, "It's Saturday." She went, "Oh, bugger." >> She made me promise not to say. So that's another one I'm keeping.
  prompts:
  - How did your mum let it slip?
  - How did you find out?
  - What did she say?
  after: f29292dc
- text: It's a bit of both. It's partly I don't deserve it, and partly it's like keeping him company. I lie there with cold feet till two, when he finishes. >> It's the nearest we've been all term. That's daft, and sad.
  prompts:
  - Are you punishing yourself?
  - Why do you have to be cold too?
  - Is that a way of being with him?
  after: 4c99f0d9
- text: He'd go spare. He's stood in a freezer specifically so I can have the heater on. It's the entire point of him. >> So I'm wasting it either way. I might put it on this week, for his sake.
  prompts:
  - What would he say about the heater?
  - Would your dad want you cold?
  - Isn't he doing it so you can be warm?
  after: 4c99f0d9
- text: If it was Ellie, I'd not give a toss about the lectures. I'd just keep thinking of her in that room, and me ringing up about the dog. >> That's what I'm saving up for them, every week I leave it. It's horrible.
  prompts:
  - How would you feel if it were Ellie?
  - What would upset you, in their place?
  - If your sister hid this, what would you mind?
  after: 941bc13a
- text: It makes it more urgent, really. I'd thought waiting was sparing them. It's just making the bit they'll mind longer. >> I could do Thursday. My stomach's gone, saying that.
  prompts:
  - Does that make it easier to tell them?
  - What would that mean for telling them?
  - Could you let them be with you in it?
  after: 941bc13a
- text: I expected it from the launderette. People like her don't end up with people like me, they have a go and move on. I just tried to enjoy it quietly. >> I never really unpacked. That's sad, looking back.
  prompts:
  - Why was it always going to happen?
  - What made you so sure?
  - Did you expect her to leave from the start?
  after: 7e3217bc
- text: It might've made me say less. There didn't seem much sense handing things over, if she'd be leaving with them. And that's why she left. >> So I sort of arranged it. That's made me feel sick.
  prompts:
  - Did expecting it make you hold back?
  - Could that belief have played a part?
  - Were you protecting yourself by saying less?
  after: 7e3217bc
- text: It didn't need to be right. She said "say something", she didn't say "say something good". I could've said "mud". >> I made it an exam and she just wanted a noise. That kills me.
  prompts:
  - Did it need to be right?
  - Would anything have done?
  - What did she need, a perfect answer or any answer?
  after: 4cce9de5
- text: It's the same with everything. The email, texting Josh, telling Mum. They're all sat in drafts, being got right. >> I've lost more by checking than I ever would've by getting it wrong. That's a horrible thought.
  prompts:
  - Is that the same with the emails and texts?
  - Do you always feel you only get one go?
  - Where else does getting it right stop you?
  after: 4cce9de5
- text: I suppose there's no deadline, it's not an essay. I'm slow at everything else, it makes sense I'd be slow at this. >> Maybe this is just when it's arrived. It's a relief to be allowed.
  prompts:
  - Is there a deadline for being upset?
  - Who says it's too late?
  - It isn't too late here.
  after: d69169f1
- text: This might be it, mightn't it. Going to bed for six weeks is what people do, in books. I just did it without the crying, so I didn't recognise it. >> I've been heartbroken and calling it idle. That's made my eyes go.
  prompts:
  - Have you been upset all along, without calling it that?
  - Might these six weeks be the being upset?
  - Could this be it?
  after: d69169f1
- text: It's like being sick, you dread it for ages and then it's mostly relief. And it's nice having her in the room, a bit. >> I've missed talking about her. I didn't know you could miss that.
  prompts:
  - What's it like, doing it?
  - How is it, talking about her here?
  - Not so bad in what way?
  after: 171f1137
- text: I've not told anyone because I don't come out of it well. Fizzled out's nobody's fault. The real one's got me sat there like a bollard. >> I'm ashamed of it, more than sad. Well, both.
  prompts:
  - Why haven't you told anyone?
  - What's kept it secret?
  - What would they think if they knew?
  after: 5e9a3888
- text: I feel guilty because he's been a good mate and I've given him a door. He's had to go climbing on his own and tell people I'm busy. >> He's never once been funny about it. That makes it worse.
  prompts:
  - What are you guilty about?
  - What have you done to him?
  - Why guilty?
  after: 541dae39
- text: He whistles the Match of the Day tune, wrong, in the same place every time. I wait for the wrong bit. >> It's the most company I get. It makes me smile and feel rotten.
  prompts:
  - What does he whistle?
  - Is it nice to hear him, too?
  - What's it like hearing him?
  after: 541dae39
- text: I've only got the one voice for Dad, the one for scores and what time's the train. You couldn't say this in it, it'd not take the weight. >> I'm scared the other one would come out squeaky. I'd be so embarrassed.
  prompts:
  - What voices have you got with him?
  - What voice would you need?
  - What do you mean, what voice?
  after: 8c1d011f
- text: I got up because it had a time, and I'd told the welfare woman I would. I slept in my clothes to save a step. >> I was sure I'd miss it. I'm a bit amazed to be here.
  prompts:
  - How did you manage to get up for it?
  - What got you out today?
  - What helped you make it?
  after: f73a871c
- text: It's all right, ta. It's probably good for me. I'm just like something from under a plant pot at the minute. >> Nobody's asked if I'm comfy for a while. It's quite nice.
  prompts:
  - Is the light too much in here?
  - Would you like the blind down?
  - Shall I turn the lamp off?
  after: f73a871c
- text: I'd survive it. I'd be twenty-one and smell of haddock, and then I'd be a second year again. It's a year, it's not a leg. >> I still don't want it. But it's stopped being a cliff.
  prompts:
  - So you'd survive it.
  - That's not the end of your life.
  - It sounds bad but bearable.
  after: 09761d49
- text: They'd all be there, that's the thing. Mum, Dad, the dog. I'd be less on my own in the worst case than I am now. >> That's a funny thing to notice. It makes me sad.
  prompts:
  - Who would help you through it?
  - Who'd be there for you?
  - Would you be on your own with it?
  after: 09761d49
- text: The rule doesn't cover that. It assumes you'll manage in the end. So you just stay out of the way, till you're found by builders. >> It's got a hole in it, hasn't it. I'm in the hole.
  prompts:
  - What if you can't ever sort it yourself?
  - What does the rule say when it doesn't work?
  - How long do you keep out of the way?
  after: a1f80e14
- text: A fuss is anything that makes someone put down what they're doing. So this is a massive one. You've got a room for it. >> I'd never call it a fuss in anyone else. I feel embarrassed just sitting here.
  prompts:
  - What counts as a fuss?
  - Is asking for help a fuss?
  - Is this making a fuss?
  after: a1f80e14
- text: It's like finding a tenner in a coat. It's been there the whole time I thought I was skint. I've just not had that coat on. >> I want to spend it on something before it goes. It's a good feeling.
  prompts:
  - What's it like to hear yourself care?
  - That surprised you.
  - Where has the caring been?
  after: 8263fcdc
- text: It wants me to tell uni I'm still here, I think. Just that. Before they give my peg to someone else. >> It's the first time it's been a want and not a should. I'm nervous.
  prompts:
  - What could you do with that today?
  - How could you act on it?
  - What does the caring want you to do?
  after: 8263fcdc
- text: It's been different people. Dad, only that was a sea wall. Josh. Someone last spring, though she did talk. It just has to be someone who's not waiting for anything. >> I've been lucky, really, to have three. I miss all of them.
  prompts:
  - Who's the other person?
  - Who would you want up there?
  - Who have you done that with?
  after: a31ed916
- text: The last time was June, up Stanage, in the evening. We stayed till the midges got us. I remember thinking, I'll do this all the time next year. >> I've not been since. It's only a bus, and that's what makes me sad.
  prompts:
  - When did you last have that?
  - How long since you felt that?
  - When were you last up somewhere high?
  after: a31ed916
- text: It is like a tide. I'd thought if I let it in it'd just keep coming. But it gets so far and thinks better of it. >> I grew up next to one, you'd think I'd know. It's a relief.
  prompts:
  - Like a tide.
  - So it moves, it isn't stuck.
  - It doesn't overwhelm you.
  after: cdb1e78c
- text: When it comes up there's faces in it. Mum, mainly, and one other. My nose stings. Then it slides back and leaves me a bit cleaner. >> I could do a few more. It's not as bad as holding it.
  prompts:
  - What's it like when it comes up?
  - What comes with it?
  - What do you notice at the top?
  after: cdb1e78c
- text: I thought I'd have to come out with it all in order, like a witness. I've been worrying I'd not fill the time. >> It's easier if I can just have a go at bits. I feel less sick.
  prompts:
  - Were you feeling under pressure?
  - Did you think you had to perform?
  - What did you think I expected?
  after: 9b9120e7
- text: Nobody's said it nastily. I'm just always the last to answer. I get there, it's just everyone's usually got their coat on. >> It's mostly a good answer, by then. It's a shame nobody hears it.
  prompts:
  - Who told you that you're not quick?
  - Is being slow a bad thing?
  - Has that been a problem for you?
  after: e2da64f8
- text: That's good. My speed's about canal boat. You can get off and walk alongside, if you need to. >> Nobody's offered before. I feel my shoulders have come down.
  prompts:
  - Slow is fine here.
  - We'll go at your speed.
  - I'm not in a hurry.
  after: e2da64f8
- text: Stranded's like being on a sandbank. You can see everyone, and it's quite a nice day. There's just a bit of water you can't get across. >> It's been since the summer. I'd stopped looking for boats.
  prompts:
  - What's it been like, stranded?
  - How long have you been on your own in it?
  - Tell me about being stranded.
  after: 2b95df97
- text: It's what Dad does. If something's up he goes and stands in the shed till it's not. I never saw the middle bit, just him going in and coming out. >> I thought that was all there was to it. Maybe he does something in there I don't know about.
  prompts:
  - Where did you learn to go quiet?
  - Who else in your family does that?
  - Is that how things were handled at home?
  after: 955f0bc1
- text: Someone came out and held it for me, so it was ruder not to. That's all it was. I'd have been there yet. >> I get through most things by being polite. I'm glad, this time.
  prompts:
  - What got you through the door?
  - How did you manage to come in?
  - What made the difference?
  after: 2449500f
- text: It was bad for about four steps. Nobody looked up. The woman on the desk was eating a yoghurt. >> I'd had it down as much longer. It's made me wonder about other doors.
  prompts:
  - Was it as bad as you expected?
  - How was the walking in, in the end?
  - What happened when you did?
  after: 2449500f
- text: I'd ring home, or that night line the uni has. It's on the back of my student card, I've read it enough times, lying there. >> I don't think I'll need it. It's good to have said, though.
  prompts:
  - Who would you ring?
  - Do you have a number you could call?
  - Who's the someone?
  after: 89f91a81
- text: I suppose it doesn't have to be an emergency. It's funny, I'd go straight down for that, and I won't for just being miserable. >> I've been waiting to be bad enough. That's a daft thing to wait for.
  prompts:
  - Could you knock for Josh before it got that bad?
  - Does it have to be an emergency?
  - Could you knock just because you're low?
  after: 89f91a81
- text: It's mine, but the one from the back of the class. It waits till I've made an effort. It never bothers when I'm in bed. >> So bed's the only place it leaves me alone. That's a rotten trick.
  prompts:
  - Whose voice is that?
  - Who talks to you like that?
  - That's a mocking voice.
  after: 09d9a0e6
- text: I wasn't kidding, I'd put a pen in and checked it worked. I could've said, I'm a student, it's my bag, clear off. >> I never think of it at the time. It feels good saying it now.
  prompts:
  - Were you kidding anyone?
  - Wasn't it a real attempt?
  - What could you say back to it?
  after: 09d9a0e6
- text: It's about the size of our dog, and it's settled in the same way. It's not attacking me. It's just not thinking of moving. >> I've been breathing round it for months. I'm tired.
  prompts:
  - What's sat on it?
  - If it had a shape, what would it be?
  - Can you describe the thing on your chest?
  after: 3b848a4d
- text: I think it wants noticing, mainly. It's gone a bit softer since we've been on about it. I got a whole breath in, just then. >> It came out wobbly. I feel a bit sad, and better.
  prompts:
  - What does it need?
  - What would help it shift?
  - Can you breathe into it?
  after: 3b848a4d
- text: I was going to say I had a lecture. It's the only excuse I could think of. I'd not spotted the problem with it till I was sat down. >> I'm glad I didn't need it. It's been ages since I wanted to stop somewhere.
  prompts:
  - What was your escape plan?
  - How were you going to get out early?
  - What would you have said?
  after: 0eddc1d5
- text: It was about when I took ages over something and you didn't help. I thought, oh, I'm allowed to finish. Then I forgot to look at the clock. >> I'd like some more of that. It's a bit embarrassing how much.
  prompts:
  - What changed your mind?
  - What made you want to stay?
  - When did you stop planning to leave?
  after: 0eddc1d5
- text: There's a bit of me that's had enough, yeah. It only gets a word in when I'm too tired to argue. It got me dressed, though. >> I'd like to hear from it more. It sounded like me.
  prompts:
  - So part of you is sick of missing it.
  - That wanting is still there.
  - Something in you said go on then.
  after: 8c4ae531
- text: No sleep probably didn't help. Everything looks like a threat by nine in the morning. An afternoon one, after a kip, would be a fairer go. >> I picked the hardest version and called it proof. That's a bit daft.
  prompts:
  - What could you try next time, after some sleep?
  - Did having no sleep make it harder?
  - What would give you a better chance?
  after: 8c4ae531
- text: It's worse, it being her. There's a soils one on Fridays with a bloke who's never looked up in his life. I could probably go to that. >> I'd not thought of starting with an easy one. That's a bit of a relief.
  prompts:
  - Is that why hydrology's the hardest to go back to?
  - Does it being her make it worse?
  - Would another lecture be easier?
  after: 58efa012
- text: It's about half for her. The other half's that she might answer, nicely, and then it'd be properly finished. >> While I've not sent anything, it's still my go. I'm not ready for it not to be.
  prompts:
  - Is it for her sake or yours, not texting?
  - Are you protecting her or yourself?
  - Is fairness the real reason?
  after: 4422ab96
- text: All this is being the one who went, and being fine about the summer, and being no bother. None of it's heavy on its own. >> It's like carrying all the shopping in one go so nobody has to come out. My fingers have gone.
  prompts:
  - What's all this?
  - What can't you carry?
  - What's too heavy?
  after: 00d91bfe
- text: It's to Mum and Dad, I suppose. Which is stupid, because I'm making very sure they don't get it. It's like writing a letter and lying on it. >> I'd have to actually post it. That scares me.
  prompts:
  - Who's it saying it to?
  - Who needs to hear that?
  - Who do you want to get the message?
  after: 00d91bfe
- text: If someone reliable stopped turning up, I'd think they were ill. I'd not think they'd been secretly rubbish all along. >> It's only with me I've gone for the second one. That's not very fair.
  prompts:
  - What does it tell you, that it's so unlike you?
  - Could that mean something's wrong, rather than you're bad?
  - If it's not like you, what is it?
  after: 2f276faf
- text: I could send the same thing to all of them. "Sorry, not been myself, it's not you." It'd clear about thirty in one go. >> It's a bit like a round robin. I'd feel so much lighter, though.
  prompts:
  - Could you tell them it's not really you?
  - What would you want them to know?
  - Who would you tell first?
  after: 2f276faf
- text: There's a bit more. I think I've been lonely for longer than this term. It's just there were enough people about that it didn't show. >> I didn't know that till I'd said it. That's what happens if you wait.
  prompts:
  - What's turning up now?
  - Is there more coming?
  - I'm still waiting, if there's more.
  after: cd0d650b
- text: The first half's usually just the facts, and the end's how I felt. So people have had twenty years of first halves. >> No wonder they think I'm calm. It's a bit sad.
  prompts:
  - What's been lost, when people fill it in?
  - What doesn't get said?
  - What's in the rest of it, usually?
  after: cd0d650b
- text: I'd pick something on Iceland, with pictures. There's one about a flood that came out from under a glacier, with icebergs as big as houses. >> It's no use for any module. That's why I quite fancy it.
  prompts:
  - What would you pick?
  - What do you fancy reading?
  - What would be first?
  after: 20605f6e
- text: I'd do it about midnight, when my head comes on, before I start the game. At the desk, if I can find it. >> Ten minutes, and I'm allowed to stop. I'm nearly looking forward to it.
  prompts:
  - When would you do it?
  - Where would you read?
  - What time of day?
  after: 20605f6e
