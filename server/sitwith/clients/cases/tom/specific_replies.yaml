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
- text: Josh would help, probably, if I asked. He's one I live with. He'd bang on my door at twelve and not make a thing of it. >> It's the asking. I'd have to tell him why.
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
  after: fabb62fd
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
  after: fcd10db9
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
  after: 3506eff8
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
  after: e0893d7f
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
  after: fabb62fd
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
  after: 1347c1a1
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
  after: 8a031e27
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
