- text: Better? Well, I've started noticing when I'm doing it, the worrying. And an ambulance went past on the way here and I only rang home once. >> Normally it's three times. It's tiny, but I was quite proud of myself.
  prompts:
  - What has been better this week?
  - Has anything improved since last time?
  - What went well this week?
- text: The school trip's Ilhan's, to Cheddar. It's a coach, and it's caves, so you can imagine. I've still not signed the form. >> Every time I pick up the pen I see the coach on its side. I feel sick, and then I feel mean.
  prompts:
  - What is the school trip?
  - What worries you about the trip?
  - Where is the trip to?
  after: 8474b4a5
- text: I told myself I was nearly here, and I'd look daft ringing twice. So I kept both hands on the wheel and said a little prayer instead. >> It was horrible for a few minutes, and then I was thinking about parking. I felt almost normal.
  prompts:
  - How did you manage to ring only once?
  - What did you do instead of ringing again?
  - How did you do that?
  after: e5f7e0ae
- text: Dad was out in the taxi all night and asleep all day, and Mum had a baby on each arm and no English. So it was me. >> They weren't neglecting us, they were flat out. I just never felt there was anyone to hand over to.
  prompts:
  - Where were the grown-ups?
  - Where were your parents in all that?
  - Why did it fall to you as a child?
- text: It's all the one fear, really. Something happening to one of the kids, and me not being quick enough. The rest is packaging. >> It's smaller than eleven pages, and it's much worse. I feel it right in my stomach.
  prompts:
  - So it is all one fear.
  - What is the one fear underneath?
  - The same worry in different hats.
- text: Being the one in charge that young, I felt ever so important, and I had a tummy ache most days. I thought everybody did. >> I was proud and scared stiff, both at once. I never knew you could put it down.
  prompts:
  - What was that like for you as a little girl?
  - How did it feel to be responsible so young?
  - What was it like being on duty at eight?
- text: Looking at the watch helps for about a second. It says seventy-eight, and then because I'm looking it says ninety-five, and off we go. >> So I know I'm putting it up myself. It still frightens me every time.
  prompts:
  - Does checking your pulse help?
  - What happens when you look at the watch?
  - Does the watch reassure you?
  after: 94b81107
- text: It's sitting there now, like I've swallowed a cold spoon. Normally I'd have told you three stories by now to get away from it. >> It's horrible, but it's not getting any bigger. I feel a bit shaky.
  prompts:
  - You feel it in your stomach.
  - It is right there in your body.
  - Can you feel that fear now?
- text: The midnight one, I suppose. I'm usually still awake then anyway, so I'd hear him. Not the four o'clock, I'm not ready for that. >> Even picking one feels like I've jinxed it. But it's the least horrible.
  prompts:
  - Which night check would be easiest to drop?
  - Which check could you let go first?
  - Which alarm would you turn off?
- text: It is a lot. I'd have to pick my moment, once the kids are down, and not stick a question on the end. >> I feel nervous just picturing it. I think he'd put the football off, though.
  prompts:
  - That is a lot to say to him.
  - When could you tell Yusuf?
  - Could you really say that to your husband?
- text: I suppose a real heart attack doesn't stop because someone tells you about a caravan. So it was panic, and it ran out by itself. >> I always forget that part. It's a bit steadying, when I remember it.
  prompts:
  - What does it tell you that it wore off?
  - Would a heart attack pass like that?
  - What do you make of it stopping by itself?
  after: cd28359d
- text: I never went on the school trips. It wasn't strictness, I was needed at home, for the little ones and the forms. I sat in with the year below. >> They'd all come back with rubbers from the gift shop. I said I wasn't bothered, and I really was.
  prompts:
  - What were you not allowed to do?
  - Why couldn't you go on things as a child?
  - Did you miss out on trips yourself?
  after: da1e1534
- text: Yusuf's offered to do the night checks, bless him. But I'd only lie there, and then go and check he'd checked properly. >> So he sleeps, and I wake him up with questions instead. I feel bad about it.
  prompts:
  - Does your husband help with the nights?
  - Could Yusuf do one of the checks?
  - Can anyone share the checking?
  after: 2c4ad220
- text: I'll tell Yusuf tonight, once the kids are down. What the plan is, and that he's not to let me wriggle out of it. >> He'll be so pleased to be given a job that isn't looking at a tongue. I feel a bit shy about it.
  prompts:
  - How will you get Yusuf on board?
  - When will you tell your husband the plan?
  - How could he help with it?
- text: I could knock the energy drinks on the head, and have no tea after the school run. Don't ask me to give up the morning one. >> I'll be horrible for three days. But I'd be curious whether the flips calm down.
  prompts:
  - Could you cut down on the caffeine?
  - Would you try less tea this week?
  - What about dropping the energy drinks?
  after: fceee7b1
- text: He'll say, "Okay." That's a speech, for Yusuf. And then he'll probably hide the thermometers, he's been dying to. >> I think he'll be relieved. He's wanted to help for months and not known how.
  prompts:
  - What will he say?
  - How will Yusuf react to the plan?
  - Will your husband go along with it?
  after: bf9b157e
- text: I'd have liked one person to take the kettle off me and say, that must have been horrible for you. And then not say he's fine now. >> I'd have howled. I think I needed to, and I feel sad nobody gave me the chance.
  prompts:
  - What would you have wanted someone to do?
  - What did you need after the seizure?
  - What would have helped back then?
  after: e0766cc8
- text: Nursery first, I know. And I suppose that gives me a week to tell Yusuf myself, before you ask me if I have. >> I feel sick about it. But it'd be a relief to stop making things up.
  prompts:
  - We will start with nursery next week.
  - I have not forgotten about the nursery.
  - Will you tell Yusuf about nursery?
  after: c9728b6d
- text: Same as the roundabout, I suppose. Do the one horrible thing every day, cry if I have to, and keep going till it's boring. >> I'd love to be bored by it. I feel a bit braver, remembering I've done it once.
  prompts:
  - How could you use that here?
  - What does the driving teach you about this?
  - Could the same approach work now?
  after: ddb7ded8
- text: If it went down by itself, then I never needed to ring anybody. It'd just be a feeling that comes and goes, like wind. >> I'd feel a bit daft about all those phone calls. And so relieved.
  prompts:
  - What if the worry fades by itself?
  - What would it mean if the anxiety came down without checking?
  - What would you learn if it passed?
- text: Monday morning, at work. I'll put the watch in the kitchen drawer before the school run, and it stops there till I'm home. >> I'm nervous now it's got a day. My wrist's itching already.
  prompts:
  - Which day will you leave the watch off?
  - When will you try going without the watch?
  - When exactly will you do the watch experiment?
  after: 94b81107
- text: It's odd, leaving it here and going to do the school run. Like leaving a bag with someone. I'll want to come back and check on it. >> I feel lighter and a bit wobbly. I don't want to cover it back up with chat.
  prompts:
  - How is it to leave this here today?
  - How do you feel about stopping there?
  - What is it like to end after saying that?
- text: That my heart's probably fine and it's me staring at it that sets it off. And that it wears off by itself, if I let it. >> I'd like to be a bit kinder to it. I feel less like I'm about to drop.
  prompts:
  - What will you take from today about your heart?
  - What have you learnt about the palpitations?
  - What stands out about the panic?
  after: 94b81107
- text: That I miss them. I thought I was only scared, and it turns out I'm sad as well. I'd like to go home and actually listen. >> It's a quieter thing to carry out than usual. I feel tender, but all right.
  prompts:
  - What will you take with you today?
  - What stays with you from this?
  - What are you leaving with?
  after: 7010062f
- text: Oh, they're on there. I'm pages six to eight, and Mum's got a page to herself, with all her appointments. I just started with the kids. >> I always start with the kids. Mum's been on my list since long before there was a list.
  prompts:
  - Are you on the list yourself?
  - Is your mum on the worry list?
  - Do you worry about your parents too?
  after: 8474b4a5
- text: Us before February. The five of us, going places, staying for the cake. Me not counting anything. >> We're all still here, that's what's daft. I just miss us so much.
  prompts:
  - Who is the us you are missing?
  - What are you homesick for?
  - What was your family like before?
  after: 9a81a11f
- text: We went everywhere. Weston for the donkeys, the farm, swimming on a Sunday. I'd just throw a bag of satsumas in the car and go. >> I never once thought about where the hospital was. I can't believe how free I was.
  prompts:
  - What sort of places did you use to go?
  - What did you do as a family before?
  - What were your days out like?
- text: My stomach drops, my legs go to string, and my heart's banging in my ears. It's all there before I've even had the thought. >> Then I'm trembly for an hour after. It really takes it out of me.
  prompts:
  - What did you feel in your body at that moment?
  - What happens physically when the fright hits?
  - What sensations did you notice?
- text: I suppose it means the checks aren't doing anything. He's been getting through the nights by himself, and I've just been visiting. >> All that sleep, for nothing. I feel a bit cheated, and a bit relieved.
  prompts:
  - What do you make of never finding anything?
  - What does that say about the checks?
  - Are the night checks keeping him safe?
  after: 2c4ad220
- text: The first night I think I'd lie there rigid, listening, with my hand itching for the thermometer. And he'd most likely be snoring. >> It's me I'm expecting not to cope, not him. That's a bit embarrassing.
  prompts:
  - What would the first night be like?
  - What do you predict if you only look in?
  - How would it be without the thermometer?
  after: 2c4ad220
- text: Nine out of ten, to start with. I'd like to say it'd come down, but I've never waited long enough to find out. >> It feels like it'd just keep climbing. I'm a little bit curious, under the dread.
  prompts:
  - How high would the anxiety get?
  - How anxious do you predict you will be, out of ten?
  - How bad would it feel if you didn't check?
- text: In Lidl there was a toddler on the floor having a tantrum, kicking, and I caught him out the corner of my eye. Next thing my heart was off. >> It looked just like Sami did. It upsets me, putting the two together.
  prompts:
  - What set off the panic attack?
  - What happened just before you panicked in Lidl?
  - Do you know what triggered it?
- text: At the park I'll want to follow them round with my arms out, shouting "careful". And feel everybody's forehead on the way home. >> Sitting on my hands will be torture. But that's the point, I suppose.
  prompts:
  - What will you be tempted to do at the park?
  - What safety behaviours might creep in?
  - What would you normally do there?
- text: Nobody said it to me. They said, isn't she good, isn't she a help. So I kept on being a help. >> I'd have loved someone to send me out to play. It makes me ache a bit.
  prompts:
  - Nobody said that to you.
  - Did anyone tell you it wasn't your job?
  - No one let you be a child.
- text: Knowing the leaflet told my hands what to do, on his side, time it. It did nothing for the rest of me. It doesn't say what colour they go. >> I get quite angry with that leaflet. It makes it sound like hiccups.
  prompts:
  - Did your training help on the day?
  - Did knowing about febrile seizures make it easier?
  - Does knowing the facts help?
  after: e0766cc8
- text: I'd tell that little girl, put the baby down, darling, and go and play out. Somebody bigger's counting them now. >> She wouldn't believe me at first. I feel so sorry for her, with her little list.
  prompts:
  - What would you say to that little girl?
  - What did she need to hear?
  - If you could speak to yourself at eight?
- text: If one of them fell, I'd pick them up and have a look, and it'd be a graze. I've got plasters in four sizes. I'm good when it's real. >> It's the before that I can't do. Actual blood I'm quite calm about.
  prompts:
  - How would you cope if one of them fell?
  - What would you do if they got hurt at the park?
  - What if there was a small accident?
- text: My phone, downstairs, all night? Oh, my days. I could try it in the bread bin. I'd have to buy an actual alarm clock. >> I feel twitchy just thinking about it. I might get to sleep before one, though.
  prompts:
  - Could you leave your phone downstairs at night?
  - What about no googling in bed?
  - Could you keep the phone out of the bedroom?
- text: I suppose the dream's the hospital again, isn't it. Words I can't read, and them all smiling, and me handing it over like I know. >> It's the smiling that's the worst. They trust me so much, and I feel such a fraud.
  prompts:
  - What do you make of the dream?
  - What does that dream bring to mind?
  - What might the dream be about?
  after: caa34b93
- text: I could tell Ilhan, "That's a worry, darling, I get them too. Come and sit with me till it goes." And not promise. >> It'd go against every bone I've got. But it's what I'd have wanted at nine.
  prompts:
  - What could you say to her instead of promising?
  - How might you respond to Ilhan next time?
  - What does your daughter need from you when she asks?
  after: dd7b3653
- text: It's strange, someone else doing the working out. I'm normally the one who explains things. I kept wanting to help you. >> It's a bit like being driven. I was braking with my foot, but I did like it.
  prompts:
  - How has it been letting me do some of the work?
  - What is it like not being the one in charge here?
  - How is it to be the one who is helped?
- text: That I'm sad, under all the panicking. And that there's things I want to say at home that aren't questions. >> It's a quieter thing to go home with than usual. I feel a bit tender.
  prompts:
  - What will you take with you?
  - What stays with you from today?
  - What feels most important from this session?
- text: When we have to stop I get panicky, like last orders. I think, what if the thing I've not said yet is the important one? So I speed up. >> I'm sorry about running over. It's just a whole week till I can put it all down again.
  prompts:
  - What is it like when we have to stop?
  - I notice we ran over both times.
  - How do you find the end of sessions?
- text: If I knew what it was I'd have said it, probably twice. I just go home every week with this feeling I never got to the actual thing. >> It's something to do with February, I think. I get near it and then I'm on about the boiler.
  prompts:
  - What is the thing you haven't said?
  - What doesn't get said here?
  - What is the important one?
- text: I'm always on call. I can't remember the last time I was somewhere and just there, with no bit of me listening out. >> It's like having one shoe on all day. I'm so tired of being ready.
  prompts:
  - You are on call even here.
  - Part of you is always listening out for the phone.
  - You can never quite be off duty.
- text: If I didn't fill it, it'd go quiet, and I get this cold drop, like missing a stair. So, anyway, do you want to hear about the parking? >> It's not about anything, it's just fright. I'd rather be boring than feel it.
  prompts:
  - What would happen if you didn't fill the silence?
  - What if you stopped talking?
  - Why do you need to fill the gaps?
- text: Mum doesn't know it's a secret. She thinks nursery's got a bug going round and I'm being sensible. So I'm fibbing to her as well. >> She'd march him down there herself if she knew. I feel about twelve.
  prompts:
  - Does your mum know about the nursery?
  - Is your mum in on it?
  - What have you told your mum?
  after: c9728b6d
- text: When it's busy at work I've got one thing in my hands, and I finish it before I pick up the next. And my phone's not out, I haven't got time. >> I'm not trying not to worry, there's just no room for it. I feel like the old me.
  prompts:
  - What are you doing differently then?
  - What is it about work that helps?
  - What is different in that hour?
- text: I get the talking from Dad. But I got good at it as a kid, in waiting rooms with Mum. If I kept chatting, she didn't look so frightened. >> So it's always been a sort of job. I feel a bit sad, saying that.
  prompts:
  - Who taught you to keep talking?
  - Where did you learn to fill silences?
  - When did the chatting start?
- text: When Sami had his seizure I just went calm. On his side, time it, get the ambulance rung. I did it all right, like a robot. >> It was only afterwards the fear got me. I forget that I was any good.
  prompts:
  - How did you get through Sami's seizure?
  - How did you cope on the day?
  - What did you do when it really happened?
- text: Nobody was looking after me, really. Mum was too ill and Dad was working. I seemed fine, I was chatting. >> I don't think it crossed anyone's mind. It didn't cross mine till just now, and it hurts.
  prompts:
  - Who was looking after you back then?
  - Who took care of you when your mum was ill?
  - Did anyone notice how you were as a child?
- text: An appointment to worry? I love an appointment. I could do eight o'clock, once they're down. I don't know that the worries will wait their turn, though. >> They're like my customers, they all think they're urgent. I'm curious, I'll admit.
  prompts:
  - Shall we try worry time?
  - Could you postpone worries to a set time each day?
  - How about saving worries for a fifteen-minute slot?
- text: I could turn my attention to whatever's in my hands, I suppose. The washing up, or whichever child's talking. Actually listen to the end. >> It sounds so simple. I'll have to drag it back about ninety times.
  prompts:
  - What could you focus on instead?
  - Where could you put your attention?
  - What would you go back to doing?
- text: Sami would get a night without something stuck in his ear. And he might stop thinking he's poorly. He does his teddy's temperature, you know. >> I'd like him to think he's sturdy. It makes me feel guilty, and keen.
  prompts:
  - What difference would it make to Sami?
  - What would Sami notice if you checked less?
  - How would that help him?
- text: Put my pulse up on purpose? Oh, my days. Okay. You do know where the defibrillator is? Right. I'm going, I'm doing it. >> It's banging away and I'm still stood here. I feel sick, and a bit triumphant.
  prompts:
  - Can we try running on the spot?
  - Let's bring the sensations on deliberately.
  - Would you raise your heart rate here with me?
  after: 94b81107
- text: It's thumping, and I'm hot, and my fingers are fizzy. And it's already slowing down. By itself, I'm not doing anything. >> It's just what it does on the stairs. I feel a bit silly, and quite pleased with it.
  prompts:
  - What do you notice now?
  - What is your heart doing now you've stopped?
  - How does your body feel after that?
  after: c35cbe4a
- text: I would like someone to see it. Everyone gets the funny version, so they think it's a quirk. They don't see me after, on the step stool. >> It's my own fault for making it funny. It's still lonely.
  prompts:
  - You would like someone to see what it costs you.
  - Nobody sees how much it takes out of you.
  - People don't realise how hard it is.
- text: We could do Weston for an afternoon. It's got a hospital, I've checked. Chips on the front and home by bedtime. >> It's outside my circle, so I feel a bit sick. But they could use the buckets.
  prompts:
  - What would be a small step towards a day out?
  - Could you go somewhere closer to home?
  - Where could you take them first?
- text: I was terrified. I still am. It doesn't get any smaller for someone else having had it worse, does it. >> I keep waiting to qualify. It's a relief to just say it.
  prompts:
  - And still, you were terrified.
  - Your fear counts too.
  - It doesn't have to be a war to be frightening.
- text: On the trip there's her teacher, two helpers, the coach driver, and the cave people, who do it every day. And Ilhan's got sense. So I'm a sliver. >> I'd had it down as the whole pie. It's odd, I feel almost left out.
  prompts:
  - Who else is responsible for her on the trip?
  - Who else has a slice of the pie?
  - Is it really all down to you if you sign?
  after: da1e1534
- text: Yusuf would be the most surprised. He'd ask if I was feeling all right, and then he'd have the car packed before I changed my mind. >> I'd love to see his face. I've not given him a nice surprise in ages.
  prompts:
  - Who would be most surprised?
  - What would your husband make of that?
  - Who would be pleased to see you do it?
- text: I'd love to go back to Zumba. I could stand at the back, by the door, and only do the arms to start with. >> I miss being sweaty and stupid with my friends. It scares me, and I want it.
  prompts:
  - Would you like to go back to Zumba?
  - Could you start exercising again?
  - How about trying one class?
- text: Coming here was brave, I suppose. And I leave them at that school gate every single morning and walk away. Nobody knows what that takes. >> I'd never counted it. I feel a bit taller, saying it.
  prompts:
  - When have you been brave this year?
  - What have you done despite the fear?
  - Tell me about a time you showed courage.
- text: I could leave the aspirin and the water in the car. Not at home, let's not go mad. In the car. >> I feel like it's only that bottle holding me together. It'd be good to find out it's not.
  prompts:
  - Could you go without the aspirin and water?
  - What about dropping your safety things?
  - Could you leave them behind?
  after: 94b81107
- text: She'll come off that coach filthy, with her pockets full of rocks, talking nineteen to the dozen. I'd love to see that. >> I've not seen her look nine for months. It makes me want to go and find a pen.
  prompts:
  - What will Ilhan be like when she gets home from the trip?
  - What would it mean to her to go?
  - How will she react if you sign it?
  after: da1e1534
- text: If I didn't look at my phone, that'd be the five minutes the school rang. I know it's on loud. It doesn't count unless I've seen it. >> My hand's creeping towards it now. It's so embarrassing.
  prompts:
  - What would happen if you didn't look at your phone?
  - Could you put the phone away for five minutes?
  - Why does the phone need to be out?
- text: If Mum cried, I'd have to be all right again, quick, and look after her. So I'd have had about ten seconds of my turn. >> She's the wall I lean everything on. I'm scared of seeing it wobble.
  prompts:
  - Her tears frighten you.
  - What is so hard about your mum crying?
  - You couldn't bear to upset her.
- text: A seven would do me. I don't need ten, I'll always be someone with wipes. I just want to sleep and go places. >> It's a relief, not having to get all the way. Seven feels like somewhere real.
  prompts:
  - What number would be good enough?
  - Where would you like to get to on the scale?
  - How will you know you've done enough here?
- text: Feeling relaxed is when I get the jolt. Like nodding off on a bus. As if something's been waiting for me to put my feet up. >> So I can't even enjoy the good bits. It's so unfair.
  prompts:
  - Even ease feels like a warning.
  - It doesn't feel safe to relax.
  - Feeling calm makes you nervous.
- text: It's quite nice, you doing the clock. I'm usually the one who knows what time everything is. I'm a bit offended and a bit looked after. >> It means I don't have to know when to stop. That's a rest, actually.
  prompts:
  - What is it like when I keep the time?
  - How do you feel about me ending on time?
  - What is it like me holding the boundary?
- text: Slowing down's been strange. I've said about a tenth of what I normally do, and I feel like you know more. >> It's a bit like taking my shoes off. I feel bare, but I like it.
  prompts:
  - How has it been, slowing down?
  - What was it like going at this pace?
  - How did you find the quiet today?
- text: I've always read faces. I did the talking for Mum in offices and at the doctor's, and you could tell it was bad before they'd said a word. >> I'd be watching their eyebrows with my tummy in a knot. I don't think I ever stopped.
  prompts:
  - Have you had to watch people's faces before?
  - Where did you learn to look out for bad news?
  - Who else's face did you have to read?
- text: Ringing the school back helped for about five minutes. Then I thought, she sounded a bit odd, and I wanted to ring again. >> It never lasts. I only didn't because I was too embarrassed, so I just felt sick instead.
  prompts:
  - Did ringing the school back help?
  - How long did the relief last after you rang them?
  - Did checking with the school settle it?
  after: 56617caf
- text: It is lonely. I'm surrounded by people all day, I never stop talking to them, and not one of them knows how frightened I am. >> You'd think you couldn't be lonely in a house with that much noise in it. It's a sort of ache.
  prompts:
  - That sounds lonely.
  - You feel alone with it.
  - Nobody really knows what it's like for you.
- text: I do know what it's like, being the one who doesn't go. Everyone gets on the coach and you wave. And now I'm doing it to Ilhan. >> She'll say she's not bothered, same as I did. That's what makes me feel so rotten.
  prompts:
  - You know how it feels to miss out.
  - You were left behind yourself.
  - She's missing out just as you did.
  after: da1e1534
- text: Nobody does come, because nobody knows I need them to. I'm the one who comes. They all just assume Aisha's got it. >> And I let them think it. I'd love someone to just turn up and take over, and I'd probably not let them.
  prompts:
  - Nobody comes for you.
  - There's no one for you to turn to.
  - You look after everyone and no one looks after you.
- text: Nobody did ask. Not when Mum was ill, and not after Sami's seizure. I was being so good, both times. You don't ask the one who's coping. >> And I made sure I looked like I was. I feel really sad about that, and a bit cross.
  prompts:
  - Nobody asked how you were, then or now.
  - No one checked on you either time.
  - You were overlooked as a child and again this year.
- text: I'll ring my brother tonight, before I can think of reasons. Mum's feet are Thursday, so he's got no time to forget. >> He'll say, "Yeah, course," like it's nothing. I'll be a bit offended, and a bit sick.
  prompts:
  - When will you ask your brother?
  - When could you speak to him about taking her?
  - How will you arrange it with your brother?
  after: 97a6d5dc
- text: I was a bit cross with you, if I'm honest. You could have just said it's fine, and you sat there. But you didn't go anywhere, either. >> I'm not used to being cross with someone and them staying nice. It makes me nervous, telling you.
  prompts:
  - Perhaps you're angry with me too.
  - Are you annoyed with me for not reassuring you?
  - I wonder if some of that anger is for me.
- text: I feel nervous about the plan, but good nervous. It's small, and I picked it, so I can't even blame you. >> It's the first time in ages I've gone home with something to do instead of something to check.
  prompts:
  - How do you feel about the plan?
  - How does it feel to leave with that to try?
  - How are you feeling about giving it a go?
- text: We're all right, alhamdulillah. The kids are fine. Well, Zak had a cough, but it's gone. I think it's gone. I'm the only one who's a wreck. >> They're all bouncing off the walls and I'm following behind with a thermometer. I'm worn out.
  prompts:
  - How are the kids?
  - How's everyone at home?
  - Are the children all well this week?
- text: I suppose I hope you'll go through the list with a red pen and tell me which ones I can stop. Or spot the real one. >> I've been the only one reading it all week. I'd just like someone else to have it for a bit.
  prompts:
  - What do you hope I'll do with the list?
  - What would you like from me with all these worries?
  - Why did you want to show me all of it?
  after: 8474b4a5
- text: I've never really had anyone to hand things to. I'm the eldest of five, things got handed to me. >> There's loads of people who'd take it now, if I let go. My hands just don't know how.
  prompts:
  - Has there ever been anyone you could lean on?
  - Who could you hand things over to?
  - Did anyone ever take things off you?
- text: In Lidl I sat straight down on the floor, so I wouldn't fall, and got two fingers on my neck. And I kept dead still, to spare my heart. >> I honestly thought that's what saved me. I've been careful of it ever since.
  prompts:
  - What did you do during the panic attack?
  - What did you do to stay safe in the shop?
  - How did you try to stop it when it was happening?
  after: cd28359d
- text: In the ambulance I kept thinking, he'll wake up and it won't be me holding him. He'll think I've gone. >> I was about two foot away. I still feel like I left him.
  prompts:
  - What went through your mind in the ambulance?
  - What were you thinking when you couldn't hold him?
  - What was the thought as you sat on your hands?
  after: 0deb4beb
- text: If I relaxed, Ilhan would stop watching me and go and be annoying. Leave her rocks everywhere, answer back, let someone else find the boys' shoes. >> I'd love to have to tell her off. She's been so good it breaks my heart.
  prompts:
  - What would Ilhan do differently if you were calmer?
  - How would your daughter change?
  - What difference would it make to Ilhan?
- text: So my heart goes, I panic about it, and the panic makes it go more. It's me setting off my own alarm and then running from it. >> I've explained that to customers. It's a relief, and a bit embarrassing, to be so ordinary.
  prompts:
  - Fear releases adrenaline, which speeds your heart, which frightens you more.
  - That's the panic cycle. Does it make sense?
  - Misreading the sensations makes them stronger.
- text: The googling never makes me feel better. I'm looking for the page that says I'm fine, and I always come off more frightened than I went on. >> And the next night I'm back on it. I feel sick and a bit grubby after.
  prompts:
  - Does googling make you feel better?
  - Does looking it up help?
  - Do you get any reassurance from searching online?
- text: I did let you know, didn't I. I've never even told anyone there is one. It's to do with when Mum was ill. >> I've gone hot just getting that far. I think I want you to ask, and I'm praying you won't.
  prompts:
  - You've let me know there's a story you don't tell.
  - You mention it and then hold it back.
  - Part of you wants me to know it's there.
  after: c8b5d7da
- text: I think it was hearing myself say it to someone else. I'd never let a friend talk about herself like that, so it sounded a bit shaky. >> It's still there. It's just got a crack in it now, and that's a relief.
  prompts:
  - What shifted it?
  - What made the number come down?
  - Why do you believe it less now?
- text: I've not been back in that Lidl since. I go the long way so I don't pass it, and get the shopping delivered. I say it's for the points. >> I feel pathetic, being scared of a shop. I really miss the middle aisle.
  prompts:
  - Have you been back to Lidl since?
  - Do you still go to that shop?
  - Do you avoid the supermarket now?
  after: 32bbdc12
- text: That I'll collapse? Sat here, maybe twenty per cent. I'd have said ninety when I came in. Ask me again on my own at bedtime. >> It's the lowest it's been since June. I don't quite trust it, but it's lovely.
  prompts:
  - How likely does it seem now that you'll collapse?
  - How much do you believe it's your heart now?
  - What are the chances a fast pulse means danger?
  after: b9cabd72
- text: The kids have stopped asking to go places, that's the worst of it. Zak does an impression of my "be careful" face. It's very accurate. >> I laughed, and then I went and felt terrible. They shouldn't have had to learn not to ask.
  prompts:
  - How do the kids feel about it?
  - Have the children said anything?
  - Do your children notice the worrying?
- text: I could do the stairs at home, fast, every day, with the washing. And not sit on the landing after with my fingers on my neck. >> The kids will think I've lost it. I'm nervous, but it's only stairs.
  prompts:
  - Could you raise your pulse on purpose each day?
  - What exercise could you try for homework?
  - How could you practise getting your heart going?
  after: 63f0b221
- text: Checking Sami doesn't bring me closer. I've got my hands on him all day and it's never a cuddle. It's more like stocktaking. >> He can tell, as well. He goes all patient. I miss him so much.
  prompts:
  - Does the checking bring you closer to him?
  - Is checking the same as holding him?
  - Does it help you feel connected to Sami?
  after: 767dd92f
- text: I have been waiting, I think. For someone to come out and say, that wasn't your job, love. It's daft, she's thirty-four now. >> I didn't know I was still listening out for it. It's made my throat hurt.
  prompts:
  - That girl has been waiting for someone to speak to her.
  - Nobody ever told her it wasn't her fault.
  - You've needed to hear something for a long time.
  after: 1253b400
- text: One cuddle with Sami, with no forehead. After his bath, when he's all warm in the towel. I could sniff his neck, like I used to. >> I'll probably cry on him. I'm scared of how much I want to.
  prompts:
  - Could you hold Sami once a day without checking?
  - Try just cuddling him.
  - How could you get close to him again this week?
  after: 767dd92f
- text: If I really let myself enjoy Sami, I think the picture will come, and I'll want to put him down and feel his head. Eighty per cent. >> But I might get a few seconds of him first. I'd put up with a lot for that.
  prompts:
  - What do you predict will happen when you cuddle him?
  - What do you expect if you don't hold back with Sami?
  - What might happen if you let yourself enjoy him?
  after: 767dd92f
- text: We're all right, you and me. You said sorry and you didn't explain it away. I'm not used to that, I had a whole speech ready. >> I feel better for having said it, actually. You can have the long version back next week.
  prompts:
  - Are we okay now?
  - How are things between us after that?
  - Have we repaired what happened last week?
  after: 0deb4beb
- text: I might talk to Mum. Not this week. Maybe when she's doing my hair, so I don't have to see her face. >> Even saying might has made my hands go cold. But I don't want to do another twenty years of biscuits.
  prompts:
  - Will you talk to your mum about it?
  - Could you ask her what she remembers?
  - Do you think you could raise it with her?
  after: 8e45411d
- text: So it's the watch in the drawer for a morning, and get my pulse up on purpose, and not check. And write down whether I die. >> I'm joking, but my mouth's gone dry. I do want to find out.
  prompts:
  - Can you recap the homework about your heart?
  - What are you going to do with the watch this week?
  - Tell me the plan in your own words.
  after: c5e0d860
- text: Thank you. I like the idea of it being here, with you, and not in my handbag all week. >> I'll probably still go over it at two in the morning. But it's less lonely, knowing you've got a copy.
  prompts:
  - I'll hold on to it until next week.
  - You can leave it here with me.
  - It will be here when you come back.
- text: I'm a bit wrung out, like after a big cry, only I didn't have one. But I'm all right. I'm quieter than when I came in. >> I might sit in the car a minute and not ring anybody.
  prompts:
  - How are you as we finish?
  - Are you okay to leave now?
  - How are you feeling at the end of today?
- text: I do feel there's only so much of you, and I've got to get it all in. Same with the GP. I'm watching for when people have had enough. >> So I go faster, and then they have had enough. It makes me feel so greedy.
  prompts:
  - You feel there isn't enough of me to go round.
  - You're afraid of using me up.
  - It's as if you have to cram it all in before I run out.
- text: I was at work when the school rang, halfway through labelling someone's statins. Marek was right there, he's the pharmacist, he had to finish them. >> He didn't say anything, he just moved the step stool nearer. I was mortified.
  prompts:
  - Where were you when the school rang?
  - Who was with you when the call came?
  - What were you doing at the time?
  after: dc923f82
- text: I've always been told I'm a lot. Every school report said it. And at home there wasn't room for me to need much, Mum had enough on. >> So it all came out as talking. I still feel like I take up more than my share.
  prompts:
  - Where did you learn that you're too much?
  - Who made you feel you were too much?
  - Has feeling too much for people got a history?
- text: I pictured Zak on the playground, not moving, with a coat over him. Then a hospital corridor, and me running down it in my tunic. >> It's so clear, it's got lighting. I feel as if I've actually been there.
  prompts:
  - What did you picture when the school rang?
  - What image came into your mind?
  - What did you see happening?
  after: dc923f82
- text: Mum has Sami for me, she's only four streets away. And there's my sister, and about forty aunties. I've got loads of help, I just hardly ever switch off. >> I leave instructions. Mum's raised five, and I leave her instructions. It's embarrassing.
  prompts:
  - Who helps with the children?
  - Does your mum help with the kids?
  - Do you have any childcare?
- text: That nobody can promise they'll live? I can look at it for about a second, like the sun. Then I want to go and ring someone. >> I do know it's true. I just don't see how you're meant to know it and still make packed lunches.
  prompts:
  - Nobody can guarantee they'll be safe. How is it to face that?
  - There is no certainty.
  - What's it like to sit with not knowing?
- text: I used to take my frights to the lift, in our block. Nine floors. I'd say it all out loud going down, and be fine by the bottom. >> It smelt of wee and it never answered. I suppose that's quite a lonely thing for a kid.
  prompts:
  - Where did you take your fears as a child?
  - Who did you tell when you were little and scared?
  - What did you do with your feelings back then?
- text: This year the school's rung about a water bottle, nits, dinner money, and Zak's shoe being on the roof. Twice, the shoe. >> Not one ambulance. I feel a bit daft, hearing it as a list.
  prompts:
  - What has the school actually rung about?
  - What else could a call from school mean?
  - What were the other calls about?
  after: dc923f82
- text: When the school rings I could think, it's probably a shoe. If it was really bad they'd say so in the first three words. >> It won't stop my stomach going. But it might stop me getting as far as intensive care.
  prompts:
  - What's a more balanced thought when the school rings?
  - What could you tell yourself next time the phone goes?
  - How else could you see the call?
  after: dc923f82
- text: The sensible version? Sat here, about eighty per cent. When it's actually happening, more like ten. It doesn't travel well. >> I suppose it needs practice. It's frustrating, knowing it and not feeling it.
  prompts:
  - How much do you believe the balanced thought?
  - How convincing is that new thought?
  - Do you believe the alternative?
- text: You being in charge for a bit. That's a lovely thought, and I've gone all tense. I want to check you know where everything is. >> I'll try. My shoulders have come down about an inch, and I feel a bit tearful.
  prompts:
  - Perhaps I could be in charge for a while.
  - You don't have to hold it all in here.
  - Could you let me take the watch for a few minutes?
- text: Mum and I have never talked about it. We talk three times a day, and never that. She lost so much, the rule is you face forwards. >> I'd feel selfish, dragging her back there. But I do feel it, under all the chat.
  prompts:
  - Have you ever talked to your mum about her illness?
  - Does she know how hard the interpreting was?
  - Have the two of you discussed that time?
  after: 1253b400
- text: Maybe, a good mum turns up when something happens. She doesn't have to have seen it coming. That's a rule I could actually keep. >> It feels a bit slack, like big knickers. But I could breathe in it.
  prompts:
  - How could you rewrite that rule?
  - What would be a more flexible rule?
  - What's a kinder standard for being a good mum?
- text: I'll sign Ilhan's form tonight, at the table, with her watching. Then it goes straight in her book bag, so I can't fish it out. >> She'll try not to look pleased, in case I change my mind. That'll finish me off.
  prompts:
  - When will you sign the form?
  - When exactly will you do the trip form?
  - How will you make sure the form goes in?
  after: 14244ad7
- text: They are here today. All three, probably hitting each other. I spend so long on the day I might lose them that I miss the one I've got. >> It's such a waste. It makes me want to go and get them out of school.
  prompts:
  - They're alive today, and so are you.
  - All you really have is now.
  - You can't have certainty, but you do have today.
- text: Today I'd pick the kids up and take them for chips, and look at them. Just look, not check. And ask Yusuf how he is. >> It's nothing, is it. It's a Tuesday. I really want it.
  prompts:
  - What would you do with today?
  - How do you want to spend this evening?
  - What would living, rather than guarding, look like tonight?
- text: I think I want to tell Yusuf about the ten seconds. Not ask him anything. Just tell him, and let him have it too. >> I'm scared of what it'll do to his face. But I don't want to be the only one any more.
  prompts:
  - What do you want to do now you've said it?
  - Is there anyone else you'd like to tell?
  - Could you share that with your husband?
  after: 42a02bca
- text: This week I'd like to just let it sit, and not turn it into a story for my sister. I'll probably have a cry in the car. >> It feels like something that'd go off if I kept opening it. I feel quite protective of it.
  prompts:
  - What will you do with this during the week?
  - How will you carry this until next time?
  - How will you look after yourself after today?
- text: Friday, after tea, when everyone's home and nobody's got to be anywhere. Not a Saturday morning, I'm funny on Saturdays. >> If I tell the kids, they'll hold me to it. I've got butterflies already.
  prompts:
  - Which evening will you do it with the kids?
  - When could you fit in some fun with the children?
  - What day shall we say for playing with them?
- text: That I'm better in a real emergency than I am at predicting them. And that the worrying's not actually doing a job, it's just using up my kids. >> I'd like to sack it, really. I feel a bit cross and a bit hopeful.
  prompts:
  - What's your main takeaway about the worrying?
  - What have you learnt about worry today?
  - What will you remember from what we've worked out?
- text: I'd want you to say, they'll all be fine, Aisha, they'll all live to be ninety. In a really sure voice. And I know you can't. >> I'd only believe it as far as the car park. I still want it so much.
  prompts:
  - What would you like me to say?
  - What answer are you hoping for from me?
  - What do you want to hear when you ask if it'll be all right?
- text: I'm scared Ilhan's learning it off me. She's nine, and she checks my face before she decides if something's all right. >> I was that girl, and I know what it does to you. I feel so guilty.
  prompts:
  - What worries you about your daughter watching you?
  - What do you think Ilhan is learning from this?
  - What's it doing to your daughter?
- text: I suppose the dream's about everyone trusting me to know, and me not knowing. I did all Mum's translating as a kid. I was guessing half the time. >> It's the smiling that's the worst. I wake up feeling such a fraud.
  prompts:
  - What do you make of that dream?
  - What do the labels you can't read remind you of?
  - What might the dream be about?
  after: caa34b93
- text: You'd see me on the floor with them, doing voices. Or on a bench at the park with my back half turned, eating their crisps. >> Not touching anybody's forehead. I can picture her so clearly, and I miss her.
  prompts:
  - What would I see you doing if you were enjoying the kids?
  - What would that look like in practice?
  - How would we know you'd reached that goal?
- text: Nobody knows. I hate that. I keep thinking there's a grown-up somewhere who's been told, and if I ask enough people I'll get to them. >> It's horrible, thinking there isn't one. It's like finding out nobody's driving the bus.
  prompts:
  - None of us knows what will happen.
  - I don't know any more than you do.
  - Nobody can tell you the future.
- text: The book shows thirty-six point something, every single night. Two colds, and even then he hardly went up. It's the most boring book ever written. >> I'm on my third one. It ought to prove something, and I still feel I need tomorrow's page.
  prompts:
  - What do the temperature records show?
  - Has the book ever shown anything wrong?
  - What have all the readings been?
  after: 0ee49227
- text: The old me was a laugh. Always had wipes, but I'd take them anywhere, I took all three to Morocco on my own. I sang in the kitchen. >> She just assumed everyone would be alive at teatime. I really miss her.
  prompts:
  - What was the old you like?
  - What were you like before February?
  - Who were you before all this?
- text: We went to Agadir, for ten days. Yusuf couldn't get the time off, so I just went, with a baby on my front. Everybody was sick on the coach and I thought it was hilarious. >> I look at the photos and think, who let her do that? I can't imagine it now.
  prompts:
  - Where did you go in Morocco?
  - Tell me about that holiday.
  - How did you manage taking them abroad alone?
- text: There is less of me. There used to be a whole person who did henna and told jokes. Now I'm mostly a sort of alarm with a handbag. >> I catch sight of her sometimes, at work. I'm scared she'll get bored of waiting.
  prompts:
  - The worry has taken you over.
  - There's not much of you left.
  - You've lost yourself in all this.
- text: I do that, I give the ending first. "Nobody died, but." It's for both of us, I suppose. So nobody has to sit in the bit where you don't know. >> I had to sit in it for a year, once. I can't bear doing it to anyone.
  prompts:
  - You tell me it's fine before you tell me what happened.
  - Are you reassuring me or yourself?
  - You rush to the happy ending.
- text: I do want it said to me, by name. Everything's always "most people" and "usually". I'm not most people, I'm the one with three kids. >> And even when the GP does say it, it's gone by the car. It makes me feel bottomless.
  prompts:
  - You want someone to tell you personally that you're safe.
  - General reassurance isn't enough.
  - You need it to be about you.
  after: 20344b2b
- text: I can't give the apron away and I can't wash it. It's in my knicker drawer for now. Maybe one day I'll get him a bigger one. >> That'd mean making pancakes. I'm not there yet, but I didn't feel sick saying it.
  prompts:
  - What will you do with the apron?
  - Will you keep it?
  - Did the apron go in the charity bag?
  after: a602b8df
- text: So every time we don't go, I think, phew, good job we didn't. And I never find out we'd have just had a nice day. >> The fear's been taking the credit for eight months. That's so annoying, it's done none of the work.
  prompts:
  - Avoiding things keeps the fear going. What do you make of that?
  - Staying home stops you learning it's safe.
  - Each time you avoid it, the anxiety grows.
- text: I've not told Yusuf about the apron. I'd have to say why it floored me, and we've never really talked about that morning. >> I show him rashes all day and I couldn't show him that. It makes me sad.
  prompts:
  - Does Yusuf know you found the apron?
  - Did you show it to your husband?
  - Have you told anyone about finding it?
  after: a602b8df
- text: It is a relief, having one place I can say it. You've not told me to calm down, and you've not rung anyone. >> I feel like I've taken my shoes off. I didn't know how much they were hurting.
  prompts:
  - I'm glad you can say it here.
  - You don't have to hide it in this room.
  - This is somewhere it can be spoken.
- text: Tonight, before I can talk myself out of it. No, tomorrow. No, tonight. Sami's not got a sniffle, so there's no excuse. >> My stomach's just turned over. But if I wait for a good night there'll never be one.
  prompts:
  - Which night will you start?
  - When will you first skip the check?
  - Could you begin tonight?
- text: Live knowing it. That's what everyone else is doing, isn't it, all those mums at the park. I thought they just hadn't realised. >> Maybe they have, and they go anyway. That's either mad or really brave, and I'd like to learn it.
  prompts:
  - Perhaps the task is to live with knowing that.
  - Can you know life is fragile and still live it?
  - Everyone lives with that uncertainty.
- text: I think I'll do Weston. Sunday, if it's dry. And if it's not dry, because otherwise I'll be praying for rain. >> I'll tell the kids, then I can't get out of it. I feel sick and a bit like a person.
  prompts:
  - So what do you think you'll do about the day out?
  - Will you go to Weston?
  - When might you take them to the seaside?
  after: 254e72b8
- text: A turn that's just mine. I wouldn't know what to do with it. I keep wanting to ask how your week's been. >> It's like being left alone with a whole cake. I feel greedy, and a bit like crying.
  prompts:
  - Here you can have your turn.
  - This time is just for you.
  - You don't have to look after anyone in here.
- text: I could show Yusuf the apron. I wouldn't even have to say anything, I could just put it on his knee. >> He might cry. I've never thought of him needing to. That scares me a bit.
  prompts:
  - Could you show him the apron?
  - Maybe you could share it with your husband.
  - What if you let him see it?
  after: a602b8df
- text: My heart's just going along, actually. I'd forgotten about it. It's not flipped once since I started telling you the real stuff. >> Oh, now I've looked, it'll start. But that was nice, while it lasted.
  prompts:
  - What's your heart doing right now?
  - Have you had any flips while we've been talking?
  - How is your chest as we sit here?
  after: 94b81107
- text: Yusuf could. I'd give him the thermometers to look after, and he's not to hand them over, whatever I say. And I'll say some things. >> He'd be so glad of a proper job. I feel a bit shy about asking him.
  prompts:
  - Who could support you with the night checks?
  - How could your husband help?
  - Who can help you stick to leaving the thermometer?
- text: Maybe it does settle when someone's listening. Like a toddler, it only plays up when it's being ignored. Or stared at. >> I'd not thought of it as wanting anything. It makes me feel a bit softer towards it.
  prompts:
  - Your heart seems calmer when you feel heard.
  - It settles when you talk about the real fear.
  - Perhaps the palpitations are asking for attention.
  after: 94b81107
- text: If somebody sneezes, we carry on. A sneeze is a sneeze. It's only off if there's a proper temperature, and Yusuf gets to be the judge. >> I'll want a recount. But I feel better having a rule that isn't me.
  prompts:
  - What will you do if one of them sneezes?
  - How will you stop yourself calling it off?
  - What's your plan if that obstacle comes up?
- text: Just thinking about it, I'm about a seven. My hands have gone cold. It'll be a nine by bedtime. >> But it's a sort of excited seven. I've been so bored of being frightened the same way every day.
  prompts:
  - How anxious do you feel thinking about doing it?
  - What's your anxiety now, imagining it?
  - How do you feel about trying that?
- text: That nobody's got the answer, and they go to the park anyway. And that there's one second where it's up to me. >> It's not very comforting, and I feel better. I can't explain that.
  prompts:
  - What will you take home about living with uncertainty?
  - What stays with you about not knowing?
  - What have you understood today about choice?
- text: Quietly. Okay. I've never left anywhere quietly. I'll just pick up my bag, then, and not say anything about the parking. >> It's really hard. It's quite nice, too.
  prompts:
  - Let's end quietly today.
  - Perhaps we can finish without filling the space.
  - We could just sit for the last minute.
- text: I spotted Yusuf's mole from behind, while he was praying. It's the size of a lentil. It's been seen twice, and I still photograph it next to a five pence. >> He just tips his head now and carries on eating. I know it's a freckle, and I still feel sick when I see it.
  prompts:
  - Tell me about the mole on his neck.
  - How did you notice the mole?
  - What worries you about your husband's mole?
  after: 8474b4a5
- text: Ilhan's nine, the sensible one, rocks in all her pockets. Zak's six and thinks he's a comedian. And Sami's three, he's a little tank who loves bin lorries. >> They're so lovely, when I describe them. I wish I spent more time looking at them like that.
  prompts:
  - What are your children like?
  - Tell me about the three of them.
  - Can you describe each of the kids?
- text: Sami, the little one. He had a seizure in February, from a fever. He's been fine ever since, and I've not taken my eyes off him. >> I worry about the other two as well, but with Sami I've seen it. That's what makes it so frightening.
  prompts:
  - Which child do you worry about most?
  - Is there one you worry about more than the others?
  - Who is most of the worry about?
- text: Counting Zak's breaths helped while I was counting. Twenty-two a minute, perfect. Then I'd stand up and think I'd miscounted, and sit back down. >> I was there till gone midnight. I went to bed more frightened than I started.
  prompts:
  - Did counting his breaths help?
  - Did listening at his door bring the fear down?
  - How long did the relief last after checking Zak?
  after: 35b8de3e
- text: We were in the kitchen, making pancakes, just me and the kids. Yusuf was at work. Ilhan rang 999 and Zak hid under the table. >> So I was the only grown-up. I kept looking at the door for someone, and it was me.
  prompts:
  - Where were you when Sami had the seizure, and who was there?
  - Where did the seizure happen?
  - Who was with you when he had the fit?
- text: When my hand goes to Sami's forehead I'm thinking, he looks a bit pink, it's starting, and if I catch it now I can stop it. >> It came on so fast last time. I feel like I've got about a minute's head start, and I daren't waste it.
  prompts:
  - What goes through your mind when you feel his forehead?
  - What's the thought just before you check him in the day?
  - What are you thinking as you reach for his head?
- text: I do want to know I'm like everybody else. If everyone's like it, then it's just being a mum. If it's only me, something's wrong with me. >> And I've a horrible feeling it's only me. The other mums don't look like this.
  prompts:
  - You want to know whether you're like everybody else.
  - It matters to you that this is normal.
  - You're checking that you're not the only one.
- text: All my checks go like that. Sami's forehead, my pulse, asking Yusuf. Lovely for a minute, and then I think, but did I do it properly? >> So I do it again, and it lasts a bit less. I feel like a hamster.
  prompts:
  - Do you see that pattern with other checks?
  - Is it the same with the other things you check?
  - Does the relief always wear off like that?
- text: I shouted at Ilhan to get my phone, and she just did it. She was eight. She gave the postcode so nicely, and went and opened the front door. >> She didn't cry once. Everyone said how brilliant she was, and I feel terrible that she had to be.
  prompts:
  - How did Ilhan manage ringing the ambulance?
  - Your daughter made the 999 call?
  - What did Ilhan do that morning?
  after: 0c23d282
- text: I'd borrowed Yusuf's phone to text his mum. I typed H, for hello, and up it came, the whole sentence, with my name in. >> I never said anything. I just gave it back and felt like a bit of admin.
  prompts:
  - How did you find out he'd saved it on his phone?
  - How do you know he's got the reply saved?
  - When did you discover the saved text?
  after: 65ddafc1
- text: I do think something's wrong with me. I used to be normal, and then my youngest had a seizure in February, and everyone got over it except me. >> He's fine, he was fine by teatime. So I feel like I've no excuse.
  prompts:
  - You're afraid there's something wrong with you.
  - You feel you're not like you should be.
  - It's as if something in you has gone wrong.
- text: I am still there. Everyone else went home from that hospital, and I'm still on the kitchen floor with Sami, really. >> They keep talking to me from October. It's so lonely.
  prompts:
  - Everyone else has moved on and you're still there.
  - Part of you never left that day.
  - It's over for them, but not for you.
- text: The night checks on Sami cost the most. Twelve, two and four, every night. I've hardly had two hours' sleep in a row since February. >> And then I'm ratty all day with the very children I'm doing it for. I'm so tired.
  prompts:
  - Which of the checks costs you the most?
  - Which check takes the most out of you?
  - Which one would it help most to change?
- text: The fear's easier than the sadness, in a way. I know where I am with fear, there's things to do. With sad you just have to sit there. >> And I'm no good at sitting there. I feel like I'd sink.
  prompts:
  - Perhaps fear is more familiar than sadness.
  - The panic came just as you began to feel sad.
  - Maybe being frightened keeps the grief away.
- text: It was the bus into town from Barton Hill, to the housing or the clinic. Mum had the buggy, and I had the little ones and the letter. >> I never looked out the window. I was too scared of losing one.
  prompts:
  - Where were you going on the bus as a child?
  - Which bus was that?
  - Where did you take the little ones?
- text: I use all the other words so I don't have to use the real ones. As long as I'm on about the boiler, I'm nowhere near it. >> It's like packing round something breakable. I feel a bit bare without it.
  prompts:
  - And yet you use so many words.
  - All the talking keeps you away from the thing itself.
  - You talk so as not to say it.
- text: I translated everything for Mum. Gas bills, the housing, the doctor, my own parents' evening. If it was bad news, I got it first and had to find the words. >> I was guessing half the time. I'd say it in a confident voice, with my heart banging.
  prompts:
  - What sorts of things did you have to translate?
  - What did you have to tell your mum?
  - What did interpreting for her involve?
- text: If I told Yusuf how bad it was, he'd have it in his head too. And he's the calm one. I need somebody in that house who still thinks it's fine. >> If I saw him frightened I don't know what I'd hold on to. So I keep it to myself, and it's lonely.
  prompts:
  - What stops you telling Yusuf?
  - Why haven't you told your husband how frightened you were?
  - What are you afraid would happen if he knew?
- text: That toddler looked like my Sami. He had a seizure in February, on the kitchen floor, and his legs went just like that. >> I didn't even know I'd thought it, my body just went. It upsets me, putting the two together.
  prompts:
  - Why would the toddler upset you?
  - Did the child on the floor remind you of something?
  - What was it about seeing him kicking?
  after: cd28359d
- text: I did it for Mum. She was ill when I was eleven, and I did the translating, so I heard everything first. I used to take the edges off. >> I'd keep my face nice and cheerful. Nobody knew I was scared stiff.
  prompts:
  - Have you had to protect someone from bad news before?
  - Who else have you shielded like that?
  - Is it familiar, keeping the worst to yourself?
- text: It's going to me having to stop asking Yusuf, isn't it. And it being horrible for a week. I've walked right into that. >> I know it's right, I'd tell anyone. It makes me feel like you're taking my inhaler.
  prompts:
  - Where do you think it's going?
  - What would that advice mean for you?
  - How might that apply to asking your husband?
  after: c1a82ecc
- text: I miss not thinking about it. Just being in the kitchen with the radio on and somebody on the step, and it not meaning anything. >> I didn't even know I was happy, most days. I'd give anything for one ordinary morning.
  prompts:
  - What do you miss most?
  - What is it you've lost?
  - What do you miss about how life was before?
- text: You are a bit like the lift. I get in, say it all, and I'm fine by the bottom. Only you answer back, and you smell better. >> The lift never looked at me, though. That's the bit I find hard.
  prompts:
  - I wonder if I'm a bit like that lift.
  - Perhaps you use this room the way you used the lift.
  - Is coming here like talking to the lift?
  after: 20c59d2a
- text: Leave here not fine? I'd have to do the school run with my real face on. People would ask, and I'd not have a story ready. >> It makes me feel quite naked. A bit of me would like someone to notice, though.
  prompts:
  - What would it be like to leave here not fine?
  - Could you go without tidying it all away?
  - What if you let people see you're not all right?
- text: I'm rubbish at letting anyone look after me. If someone says "sit down, I've got it", I say "oh, lovely", and follow them round. >> I want it so much, and the second it's offered I go stiff as a board.
  prompts:
  - Can you let anyone say that to you?
  - Could you let someone else take over?
  - What happens when someone offers to look after you?
- text: The silences have been horrible, and then not. I kept waiting for you to rescue me, and you didn't, and things came up by themselves. >> I didn't know there was anything under the talking. It's left me a bit shaky.
  prompts:
  - What has it been like having these silences?
  - How was it when I stayed quiet?
  - How did you find the quiet today?
- text: That the checking's not what's keeping them safe, it's what's keeping me scared. And I've got one small horrible thing to try. >> I sort of knew, but I'd never seen it go round in a circle. I feel cross with it, and a bit hopeful.
  prompts:
  - What's the main thing you're taking from today?
  - What have you learnt about the checking?
  - What will you remember from this session?
- text: At pick-up I've not seen them for six hours, so anything could have happened. I'm reading the teacher's face from across the playground, and then I'm feeling foreheads. >> All the other mums are chatting, and I can't breathe till I've counted two heads.
  prompts:
  - Why is it worst at pick-up?
  - What happens at the school gate?
  - What goes on for you when you collect them?
- text: I'm sorry for being so much, I suppose. You asked for a few notes and I've brought you a novel. I'm always apologising for the amount. >> I can see people sag a bit when I start. So I get the sorry in first.
  prompts:
  - What are you apologising for?
  - I notice you said sorry.
  - Why do you feel you need to apologise?
- text: Sami's not poorly, that's the daft thing. He's three and fit as a flea. He had a seizure in February, from a fever, and I've been checking ever since. >> Everyone else has stopped thinking about it. I feel like I'm the only one still on shift.
  prompts:
  - Is your youngest ill?
  - Why do you need to check on him?
  - Is there something wrong with him?
- text: I've done the ambulance for real, that's the thing. My youngest, Sami, had a seizure in February. So my head's already got all the pictures. >> It doesn't have to make anything up. It just presses play, and I'm terrified.
  prompts:
  - Where have you seen that picture before?
  - Has anything like that really happened?
  - Where does the image of the ambulance come from?
- text: I'd know you'd had enough from your eyes. They go a bit flat, people's eyes, and then they look at the clock and say "mm" too early. >> You've not done it yet. I'm checking about every ten seconds, and it's wearing me out.
  prompts:
  - How would you know I'd had enough?
  - What signs are you watching for in me?
  - How can you tell when people are tired of you?
- text: Sami's the third, he's only three, so he's not at school yet. He's the one it's really all about. He had a seizure in February. >> I get to him last, so I'm practically running by then. I feel sick till I've got my hand on him.
  prompts:
  - And the third child?
  - What about your youngest?
  - Where's the little one while the others are at school?
- text: The proof is everybody's worn out. My sister just sends a thumbs up now, the GP's rationed me to once a month, and my husband shuts his eyes. >> They're all lovely people, so it must be me. That really hurts.
  prompts:
  - What's the proof that you're too much?
  - What makes you think people have had enough of you?
  - What evidence is there that you wear people out?
- text: There was a time it was bad. Mum had breast cancer when I was eleven, and I did the appointments, because there was no interpreter. She's fine now. >> I used to watch the doctor's face so hard, trying to work it out. I had a tummy ache for a year.
  prompts:
  - Was there a time when the news really was bad?
  - Did anything serious ever come up at the doctor's?
  - Was your mum ever properly ill?
- text: It's about nine hundred nights till Sami's six. I've got it on a countdown app, the sort people use for holidays. >> Three checks a night, times nine hundred. I did that sum and had to sit down.
  prompts:
  - How many nights is it until he's six?
  - How long until he grows out of it?
  - You're counting the nights?
  after: ed0cea21
- text: Your eyebrows aren't doing anything, which is very annoying. One went up a bit earlier, and I've been thinking about it ever since. >> When I can't read someone I fill it in myself, and it's never good news.
  prompts:
  - What do my eyebrows say now?
  - What do you see in my face?
  - What are you reading in my expression?
- text: It does feel like I abandoned him. I know they needed the room, I know it's the rules. But he was lying there, and his mum just sat. >> I've never said sorry to him, he wouldn't know what for. It sits on my chest.
  prompts:
  - It feels as though you left him.
  - You feel you let him down in the ambulance.
  - You blame yourself for not holding him.
  after: 0deb4beb
- text: I always fill a gap with something bad. A blank face, a text with no kiss, a doctor typing. If nobody tells me, I assume the worst. >> It feels safer to get there first. It's a miserable way to go on, though.
  prompts:
  - When you can't tell, you assume something bad.
  - You fill in the blanks with the worst.
  - Not knowing turns straight into bad news.
- text: If I kept hold of Sami with the picture there, I suppose it'd go, and he'd still be there, all warm and cross. I've never waited to see. >> I always put him down and get the thermometer. It makes me want to cry, thinking I could just hang on.
  prompts:
  - What if the picture came and you kept holding him?
  - What would happen if you stayed with the cuddle?
  - Could you let the image pass without checking?
  after: 767dd92f
- text: I want to ask if they're all going to be all right. It's the only question I've got, really. It just wears different hats. >> I know you can't tell me. It's pushing at the back of my teeth.
  prompts:
  - What is it you want to ask me?
  - What's the question you're holding back?
  - What's the one question underneath?
- text: I've not told anybody that part. Everyone gets the short version, with the happy ending. I always skip that bit. >> It's been in there on its own since February. It feels strange having it out in the room.
  prompts:
  - You've not been able to tell anyone this part.
  - You've kept that bit to yourself.
  - Nobody else knows about that.
- text: The first time was Mum's cancer, when I was eleven. And then Sami's seizure, in February. Both times it was just an ordinary day. >> They're both fine, I know. But I was the one stood there, both times, and I've never felt safe since.
  prompts:
  - What were the two times?
  - Which two things came out of nowhere?
  - When have you been caught out before?
- text: It's a relief, finding it stops going up. I always thought it'd just keep climbing till I burst. I've always got off before the top. >> I feel a bit cheated, all that running. And a tiny bit proud.
  prompts:
  - What's it like to discover it has a top?
  - How is it to find the fear levels off?
  - You stayed with it and it didn't get worse.
- text: My arms have gone heavy. They're not reaching so much, they just ache, like after carrying shopping. I'd quite like to hold something. >> I think they've been tensed since that ambulance. It makes me want to go and get him.
  prompts:
  - What's happening in your arms now?
  - How do your arms feel as you say that?
  - Can you notice your arms?
  after: 0deb4beb
- text: Nobody did stay with me. There wasn't anyone spare. I'd get frightened, and then it was time to do the little ones' tea. >> So I never got to the end of one. I think they're all still going.
  prompts:
  - Nobody stayed with you when you were frightened as a child.
  - There was no one to sit with you then.
  - You were left alone with the fear back then.
- text: They do want him. I just want to pick Sami up and hold on, and have nobody tell me to sit back. >> I pick him up all day, to check him. It's not the same. I miss him.
  prompts:
  - Your arms want him.
  - You're longing to hold him.
  - You just want to hold your boy.
  after: 0deb4beb
- text: My slice of the seizure? It's always felt like the whole pie. But it's nearly all ear, really, and bad luck. Five per cent, for not spotting he was warm. >> I keep wanting to make my bit bigger. If it's mine I can stop it next time, and that's less scary.
  prompts:
  - How much of the seizure was your responsibility?
  - How big is your slice of the blame for that day?
  - How much was really down to you?
  after: 6dedefe0
- text: I told Zak, "Don't you ever say that," really sharp. And then I squashed him so hard he said it hurt. >> He only wanted a turn. I've felt rotten about it ever since.
  prompts:
  - What did you say to Zak when he asked that?
  - How did you answer him?
  - What did you do when he asked about the cuddles?
  after: fdc0c54e
- text: I was sure you'd think I was a monster, holding back from my own baby. Frightened's a nicer word for it. It's probably the true one. >> I've been so ashamed. It's a relief to have it looked at and you not flinch.
  prompts:
  - That sounds like fear, not coldness.
  - I don't hear a bad mother, I hear a frightened one.
  - You hold back because you love him so much.
  after: 767dd92f
- text: I could do a kitchen disco with Zak, just us two. And let him tell me his jokes, all the way through, and actually listen. >> He'd be beside himself. It's so little, I feel bad it needs planning.
  prompts:
  - What could you do with Zak this week?
  - Could you give your middle one some time?
  - What would be fun to do with him, with no checking?
- text: I'd say it to Yusuf, my husband. He'd do it, as well, he'd put down whatever he was holding. I just never ask for that. >> I ask him to look at a rash instead. It makes me feel so shy, and we've been married eleven years.
  prompts:
  - Who would you ask to hold you?
  - Who would you want to look after you?
  - Who could you say that to?
- text: I'd put, "It was his ear, not you. You're allowed to enjoy this." That'd fit on a card. I might laminate it. >> I don't believe it yet. But I'd like to have it in my hand when the cold feeling comes.
  prompts:
  - What would you write on a card for those moments?
  - What could you tell yourself when things are nice and the fear comes?
  - What's a kinder statement to remember?
  after: 4726df44
- text: Zak would pick the one about the poo emoji, nine times. Then something with a dance he can do upside down. >> I used to know all the moves. I'd love to see his face when I get up.
  prompts:
  - What song would he pick?
  - What would Zak want to dance to?
  - What music would you put on?
  after: 5c46db90
- text: Tonight, at bath time. Sami's in at half six. I'll put the thermometer on top of the wardrobe first. >> If I leave it till tomorrow I'll find a reason. I've got butterflies, nice ones mostly.
  prompts:
  - When will the first cuddle be?
  - When will you start holding him without checking?
  - Which bath time will you try it?
  after: e0cc586f
- text: Fall apart here? I'd quite like to. Only I've got pick-up at quarter past three, and I don't know how long it takes. >> I'm scared that if I start there won't be anyone to put me back. I've never had a go.
  prompts:
  - Perhaps there's room to fall apart a little here.
  - You don't have to hold it together with me.
  - Could you let go a bit in this room?
- text: I'd say to that doctor, I was eleven. You could see my school jumper. You watched us go off smiling, and you went and got your lunch. >> I've never been cross with him before, only with me. I'm shaking a bit.
  prompts:
  - What would you want to say to the doctor?
  - If that consultant were here, what would you tell him?
  - What do you wish you could say to him?
  after: a337de44
- text: I'm going to Mum's from here, to get Sami, so I won't be on my own. And Yusuf's home at six. I'll be all right. >> I'll have a minute in the car first and sort my face out. I feel a bit wobbly, that's all.
  prompts:
  - Is there someone who can be with you afterwards?
  - Will you be on your own after the session?
  - Where are you going when you leave here?
- text: I'm not near anything now, you're all right. I've done the real one. Anything else would just be the parking. >> Thank you for asking first. It makes it feel like stopping, and not being stopped.
  prompts:
  - Before I stop you, are you near something?
  - Is this an all right place to stop?
  - Have you said what you needed to today?
- text: I think I'll have one eye on Sami the whole time, and feel like a fraud. And then maybe I'll forget for a chorus. >> The forgetting's what I'm scared of, and it's what I want. My stomach's going already.
  prompts:
  - What do you predict you'll feel, playing and not watching Sami?
  - What will it be like to have fun without checking?
  - How do you expect the kitchen disco to go?
- text: One proper cuddle with Sami after his bath, every night, no forehead, and if the picture comes I hang on anyway. >> It sounds so small in one sentence. It feels like bungee jumping.
  prompts:
  - Can you give me the cuddle plan in one sentence?
  - What have you agreed to do with Sami this week?
  - Recap the homework about holding him.
  after: e0cc586f
- text: When I get home I want to pick Sami up and just hold him. Not his forehead, all of him. For as long as he'll put up with it. >> That'll be about nine seconds. I'm welling up just thinking about it.
  prompts:
  - What do you want to do when you get home?
  - What would you like to do after today's session?
  - What will you do when you see Sami?
- text: You were fine, love, honestly. Everybody gives me advice, I'd have been worried if you hadn't. The best bit was when you just stayed there. >> I don't get that much. I feel a bit less on my own with it.
  prompts:
  - Was today okay? I know I got some things wrong.
  - Did I do all right?
  - Sorry if I wasn't much help today.
- text: I nearly didn't tell you I was hurt. I was going to do my bullet points and be polite for ever. I'm glad I said it. >> I thought you'd go off me. It's a relief that you haven't.
  prompts:
  - Thank you for telling me I'd hurt you.
  - I'm glad you told me you were upset with me.
  - It took courage to raise that.
  after: 346cfe26
- text: No full panic attack this week. But my heart's been doing its flips, five or six a day, and I had a near one on the stairs on Monday. >> I got through it, but I was wobbly all evening. I'm always waiting for the big one.
  prompts:
  - Any panic attacks since I last saw you?
  - Have you had physical symptoms this week?
  - How has your heart been this week?
- text: Here's one. "Tuesday, eleven ten. School rang. Thought, ambulance. Ten out of ten. Was a water bottle." And then there's half a page about the water bottle. >> It looks so silly in biro. It didn't feel silly, my legs went.
  prompts:
  - Could you read me one entry from the record?
  - Pick one worry from your list for us to look at.
  - Give me an example from the diary.
- text: I keep my phone where I can see it, in case it's the school. I can put it away if it's rude. Well, I can put it on the arm of the chair. >> If I can't see it I get this crawling feeling. It's like having a child in another room.
  prompts:
  - I notice you've got your phone out.
  - You're keeping an eye on your phone.
  - Why is the phone on your knee?
- text: It does feel like it all depends on me watching. As if they only stay all right while I'm looking, like a plate on a stick. >> I know that's not how children work. But I daren't look away to find out.
  prompts:
  - It's as if everything depends on you watching.
  - You feel it's your vigilance that holds it all together.
  - You can't take your eyes off anything.
- text: Nobody takes over. People have the kids for me, but they don't have the worrying. I take that with me, like my handbag. >> I wouldn't trust anyone else to do it properly. It's so tiring, never handing over.
  prompts:
  - Who takes over from you?
  - Does anyone ever give you a break from it?
  - When do you get to go off duty?
- text: Children's antibiotics are what my Sami came home on, for his ear, after his seizure in February. I smell that banana stuff and I'm back there. >> I look at the mum and think, you've no idea, it could be tonight. It makes me feel sick.
  prompts:
  - Why do children's antibiotics upset you?
  - What is it about the kids' prescriptions?
  - Why do your hands shake at work?
- text: It's usually Zak I picture at school, because he climbs things. Ilhan would fill in a risk assessment first. She gets illnesses, he gets accidents. >> I've cast them all, it's like a horrible little theatre company. I feel awful admitting it.
  prompts:
  - Why did you picture Zak and not Ilhan?
  - Do you imagine different things for each child?
  - Why was it your son you thought of?
- text: Nobody watched me much, I did the watching. I'm the eldest of five. Mum had her hands full and Dad was driving the taxi. >> I was the one you didn't have to worry about. I was proud of that, and it's a bit sad now.
  prompts:
  - Who watched over you when you were small?
  - Who kept an eye on you as a child?
  - Who worried about you, growing up?
- text: I did want someone to worry about me. I used to pretend to be asleep on the sofa so somebody would carry me to bed. They just put a coat on me. >> I've never told anyone that. It's such a small thing to still feel sad about.
  prompts:
  - Did you ever want them to worry about you?
  - Did you wish someone would look after you as a child?
  - Was there a part of you that wanted to be the little one?
- text: I'm glad he's fine. Everyone's got one who's fine now, a nephew or a neighbour. It helps for a minute, and then I think, but he's not mine. >> I collect them, all the ones who were fine. It never adds up to feeling safe.
  prompts:
  - My nephew had one and he's totally fine now.
  - I know a child who had febrile seizures and grew out of them.
  - My friend's little boy had the same thing.
- text: The office lady said, "It really was just the bottle, Mrs Warsame." Very slowly and kindly. She knows my voice now. >> She'd said my name before I had. I was so embarrassed.
  prompts:
  - What did the school say when you rang back?
  - How did the office respond?
  - What did she tell you the second time?
  after: 56617caf
- text: Maybe the worries are me asking to be looked after. Nobody's going to pick up a grown woman. But they'll look at a rash. >> It's about the only way I know to get someone to come. That's a bit embarrassing.
  prompts:
  - Perhaps the worries are a way of asking to be cared for.
  - I wonder if the questions are really a request for comfort.
  - Maybe worrying is how you get people to come to you.
- text: What Yusuf doesn't get is how frightened I am. He gets "is this a rash". He doesn't get "I'm terrified one of them's going to die". >> I've never said it to him in those words. It makes my throat go, saying it here.
  prompts:
  - What's the feeling he doesn't get to see?
  - What are you not telling your husband?
  - What's underneath the questions you ask him?
- text: It does stir something. That was me, at her age, doing the grown-up talking for my mum. I even heard my own voice come out of her. >> I swore none of mine would ever have to. It makes me feel sick with guilt.
  prompts:
  - Does Ilhan making that call remind you of anything?
  - A little girl having to be grown-up in an emergency.
  - I wonder if you saw yourself in your daughter.
  after: 0a8e8d49
- text: With you, it'd be you deciding things. Telling me to put the phone down and sit back, and that you'll listen out for a bit. >> I'd argue, obviously. But my shoulders have dropped just imagining it.
  prompts:
  - What would being looked after by me be like?
  - What would you want from me here?
  - How could I carry some of it?
- text: I can't assume it any more. Once you've seen one of them go down on an ordinary Saturday, you can't get it back, the assuming. >> I watch other mums doing it and I'm so jealous. They don't even know they've got it.
  prompts:
  - You can't take it for granted that they'll be all right.
  - You've lost that innocence.
  - You can't assume they're safe any more.
- text: I function on tea and terror, basically. I'm still accurate at work, I check everything three times. But I tried to open my front door with my work fob. >> It's when I sit down that it hits me. I'm so tired I could weep.
  prompts:
  - How do you function on so little sleep?
  - How do you manage at work when you're up all night?
  - How do you keep going?
- text: That's what I'm looking for, on all of them. That colour. I check everybody's lips, I do it to people on the bus. >> I'd never put it together. It's like I'm waiting for it to come back, and it frightens me.
  prompts:
  - That's why you were looking at Zak's lips.
  - You're still watching for that colour.
  - You search their faces for what you saw that day.
  after: bd67aad7
- text: I did sit through it, didn't I. Nobody told me it was fine, and I didn't come apart. It was only about a minute, mind. >> But it was my minute. I feel like I've stood up on a bus without holding on.
  prompts:
  - And yet you've just sat through that silence.
  - You managed that without any reassurance.
  - You stayed with it, and you're still in one piece.
- text: I honestly couldn't tell you what I'd wanted to ask. Something about a rash, probably. At ten o'clock it was life and death, and by one it was gone. >> I was almost annoyed. I'd put so much into it.
  prompts:
  - What had you wanted to ask him that day?
  - What was the worry, when he had no signal?
  - Can you remember what it was about?
  after: a64d31f4
- text: You've not missed anything, that's all of it. It took me forty minutes and you did it in one breath. >> It sounds manageable when you say it. I wish I could take your version home instead of mine.
  prompts:
  - Did I miss anything?
  - Is that a fair summary?
  - Have I got all that right?
- text: You don't feel far away, actually. You're about the nearest anyone's got. You didn't say "but he's fine now". >> It's a bit alarming, having someone this close to it. I don't want you to move, though.
  prompts:
  - Do I feel far away right now?
  - Does it feel as if I'm with you in this?
  - Are you alone with it here too?
- text: My only concern is that'll be the one time it's something. That's always my concern. Apart from that, it's a lovely plan. >> I know that's the whole point of doing it. I still feel a bit sick.
  prompts:
  - Any concerns about the homework?
  - Is there anything that worries you about the plan?
  - Any reservations about trying it?
- text: That the panic goes down by itself if I leave it, and ringing people just winds it back up. And that it's usually a shoe. >> I'd like to find out it's true. I feel a bit more like I'm driving.
  prompts:
  - What are you taking from today about the anxiety?
  - What have you learnt about ringing and checking?
  - What's the main message for you?
- text: Leave something unsaid. On purpose. That's like asking me to leave the iron on. But okay, I'll try, if you'll be here. >> I'll think of it in the car, you know I will. It makes me itch.
  prompts:
  - Could we let something stay unsaid until next week?
  - You don't have to get it all in today.
  - Perhaps it can wait till next time.
- text: Sami's on the list most, my youngest, he's on every page. Then me, then the other two. And Mum's got a page all to herself. >> Poor Yusuf only gets his mole. It's like a league table of who I'm frightened for.
  prompts:
  - Who turns up on the worry list most?
  - Who are most of the worries about?
  - Which people feature in your diary?
- text: I am out of breath, I ran from the car. Well, walked fast, I don't run, because of my heart. And now I'm wondering if it's too out of breath. >> I can't even be late like a normal person. Give me a second and I'll stop listening to it.
  prompts:
  - You seem a little out of breath.
  - You look as if you've rushed to get here.
  - You've arrived in a bit of a hurry.
- text: Mum's not ill, it's just routine bloods, she's got a bit of diabetes. She walks faster than me. I still felt sick till the results came. >> She was properly ill when I was a kid, so I never quite believe routine.
  prompts:
  - Is your mum ill?
  - Why did your mum have blood tests?
  - Is something wrong with your mother?
- text: I feel sick. Oh. I really do, it's right here. It's not the nursery, it's that I look Yusuf in the face every night and make it up. >> Said slowly, it's not a quick thing at all, is it. I feel so ashamed.
  prompts:
  - 'Say that again slowly: I feel sick.'
  - Stay with the sick feeling about hiding it.
  - Let yourself feel what the fibbing is like.
  after: c9728b6d
- text: I went to pneumonia because it's the worst thing that starts with a cough. My head doesn't do the middle ones. It goes straight past cold. >> I know it's nearly always a cold. But if I think cold and it's not, I'd never forgive myself.
  prompts:
  - Why did you think it was pneumonia?
  - What made you jump to the worst?
  - Why not just a cold?
  after: 35b8de3e
- text: Nobody left, exactly. They were just all busy. Dad was working, Mum was poorly for a year. There wasn't anyone free to be cross with. >> So I was lovely, instead. I think I still am, and it's exhausting.
  prompts:
  - Who went away?
  - Did someone leave when you were angry?
  - Who wasn't there for you?
- text: Yusuf, he's not been going. He's been at Mum's. I was too scared to leave him and too ashamed to tell you. I'm sorry about the paintings. >> That's the first time I've heard it out loud. My hands are shaking.
  prompts:
  - Imagine Yusuf's here, and tell him about the nursery.
  - What do you want to say to him about Sami not going?
  - Try confessing it to the empty chair.
  after: c9728b6d
- text: He'd say, "I know. I do the washing, there's never any paint on him." And then he'd say, "Why didn't you just tell me?" >> He wouldn't shout. He'd look hurt, and that's what I can't face.
  prompts:
  - 'Be Yusuf now: what does he say about the nursery?'
  - How would he answer your confession?
  - What would he say if you told him Sami's not been going?
  after: e7eaad4f
- text: I've never been so scared in my life. I looked calm, I did all the right things. Inside I was screaming. >> And it never properly went off. I've been that scared, on a low heat, ever since.
  prompts:
  - Were you scared when he had the seizure?
  - That must have been frightening.
  - How did you feel when it happened?
- text: I've no idea if the coughing works. I cough, and I don't die, so I keep doing it. I got it off a forum. >> People keep offering me lozenges. I feel such an idiot, but I daren't not.
  prompts:
  - Does the coughing work?
  - Does coughing help when your heart flips?
  - Why do you cough?
  after: 1007327a
- text: I have had to keep it up, being amazing. Once you're the one who copes, you can't really resign. Everybody's so pleased with you. >> I'd love to be a disappointment for a week. I wouldn't know how to start.
  prompts:
  - You've had to go on being the one who copes.
  - Perhaps you've never been able to stop being amazing.
  - The praise became a kind of trap.
- text: I do want to be your best one. I did the homework in colours. I thought, if I'm really good at counselling, you won't mind how long I go on. >> It's the same as with doctors, I'm ever so well prepared. It's tiring, being top of the class at falling apart.
  prompts:
  - Perhaps you feel you have to be a good client for me.
  - Were you trying to please me with the homework?
  - You work hard to get it right for me, too.
- text: Dhikr's remembering God. You say a little phrase, thirty-three times, counting on your finger joints. It slows me down, and it's the one counting I do that isn't medical. >> Mum does it at bus stops. When I manage it, I feel held for a minute.
  prompts:
  - What's dhikr?
  - How does the dhikr help you?
  - Tell me about the prayer you do on your fingers.
  after: 79c53050
- text: I'm scared of finding someone just like me. Thirty-four, three kids, normal ECG, and then it's her husband writing the last post. >> And I keep going till I find her. Then I lie there, stiff with fright.
  prompts:
  - What are you most frightened of finding online?
  - What are you afraid the search will tell you?
  - What's the worst thing you could read?
  after: 20344b2b
- text: A statement. Okay. I'm frightened, and I want you to make it all right. Oh, that's much worse without the question mark. >> It's mine, when I say it like that. I feel wobbly, but sort of taller.
  prompts:
  - Don't ask it, turn it into a statement.
  - Say it without the question.
  - What's the statement behind that question?
- text: Lovable just sat there, doing nothing? I'd like to think so. I've never left it long enough to find out, I'm always up getting someone a plate. >> It's made me go all hot. I don't know where to look when people say things like that.
  prompts:
  - Perhaps you're lovable without being useful.
  - You don't have to earn your place.
  - People might want you just for yourself.
- text: Yusuf says he doesn't mind. But he's started breathing out through his nose before he answers, and he takes the long jobs now. >> He's too nice to say. I know I'm wearing him out, and I feel awful.
  prompts:
  - Does your husband mind all the questions?
  - How does Yusuf feel about being asked so much?
  - Doesn't he get fed up with it?
  after: 7e94fe99
- text: To leave, I need to put my coat on and not say "one more thing". Then get down the stairs without coming back up. >> I've never done it. My feet feel like they're stuck to your carpet.
  prompts:
  - What do you need to do in order to leave?
  - How will you get yourself out of the door?
  - What would help you to end on time?
- text: I've tried asking him less. I save them up and do three in one go. Or I type it and don't send it, and then I send it. >> I'd love to. It's like being asked to sneeze less, and I feel such a failure.
  prompts:
  - Could you ask him less?
  - Have you tried cutting down on the questions?
  - Can't you hold back from asking your husband?
  after: 7e94fe99
- text: My feet want to stay here, where somebody knows. And they want to run to the car and ring home. One each. >> No wonder I can't get out of a room. It's quite funny, and I feel torn in half.
  prompts:
  - What do your feet want?
  - If your feet could speak, what would they say?
  - Which way does your body want to go?
  after: 55f82e78
- text: I'd know because Mum would still have feet. And they send a letter after, so I could read that. Once, not four times. >> If it says the same as it always does, I've been sitting in waiting rooms for nothing. I'd feel a bit robbed.
  prompts:
  - How would you know whether your brother missed anything?
  - How could you check your prediction about the appointment?
  - What would show you it went all right without you?
  after: 97a6d5dc
- text: Okay. I'm standing up. Look at that, I'm vertical, and I'm not talking. Well, I am, but I'm not starting anything. >> It feels like getting out of the bath. Cold, and I want to get back in.
  prompts:
  - Stand up when you're ready.
  - Let's get up and finish now.
  - Take your time getting to the door.
- text: If I slip I'll say, well, that's one, it used to be twenty-six. And put the timer on for the next one. >> What I'll want to say is, you useless woman. I'll have to watch that voice.
  prompts:
  - What will you say to yourself if you slip?
  - How will you handle it if you ask anyway?
  - What if you don't manage it every time?
- text: I did think you might just let me do it all. Most people do, it's restful for them. I've been waiting to see if you'd take an end. >> You have, a bit, today. I don't quite trust it yet.
  prompts:
  - Perhaps I'm another adult who lets you do all the work.
  - I wonder if you expect me to leave it all to you.
  - Do you feel you have to run this session too?
- text: Both of us, tiptoeing round it for twenty-three years. Her thinking she ruined my childhood, me thinking I nearly killed her. And all those biscuits. >> It's so stupid, and so sad. I want to go round there.
  prompts:
  - You've both been silent about it.
  - Perhaps you've each been carrying guilt alone.
  - Two of you, protecting each other.
  after: 138f5bac
- text: Standing's all right, actually. I feel taller than when I came in, and a bit sick. I've not got anything in my mouth waiting to be said. >> It's very peculiar. I think this might be what finished feels like.
  prompts:
  - What's it like, standing?
  - How is it to be ready to leave?
  - What do you notice now you're on your feet?
- text: While they're at the appointment I'll go to Mum's and do her ironing, with my phone in the hall. No. I'll go and have a coffee, like a lady. >> I've never had a Thursday. I'll probably hate it, and I'm a bit excited.
  prompts:
  - What will you do while your brother takes her?
  - How will you spend the time during her appointment?
  - How will you stop yourself ringing them?
  after: 97a6d5dc
- text: One sentence. "I said the real thing and I'm still here." That'll do. I'm not adding to it. >> I've got about six more queued up. It feels good, leaving them in.
  prompts:
  - Is there a sentence you'd like to leave with?
  - What are your last words for today?
  - Sum it up in one line before you go.
- text: It was mine. I did have it, that morning, it wasn't a trick. I'd been remembering it as the bit before, like the music in a horror film. >> It was just a nice breakfast. I'd like to have it back as that.
  prompts:
  - That happiness was real, and it was yours.
  - The morning really was lovely, whatever came after.
  - What happened next doesn't cancel it.
  after: 4726df44
- text: That I was a child, and it wasn't my job. I've been doing Mum's appointments for twenty-three years to make up for one word. >> I didn't know that's what it was. I feel sad, and about a stone lighter.
  prompts:
  - What's the main thing you've learnt today about you and your mum?
  - What will you take from talking about the biopsy?
  - What stays with you from today?
  after: a337de44
- text: I quite liked her too, the slow one. I didn't know she was in there. She doesn't get much of a word in. >> I'd like to bring her next week, if she'll come. I feel a bit shy of her.
  prompts:
  - I enjoyed meeting the slower you.
  - It's been good to see you without the rush.
  - I liked the quieter Aisha.
- text: Don't change anything. Well, stop me sooner. I can feel myself setting off and I'm always hoping someone will grab my coat. >> I pull a face, but it's such a relief. I get to the end feeling I've actually been somewhere.
  prompts:
  - Is there anything I could do differently?
  - How could I be more helpful next time?
  - Any feedback for me?
- text: I'd like to leave slowly, for once. Not do my coat and my phone and my list all at the same time. Just walk to the car. >> I want to keep this feeling as far as the school gate. It's a bit like carrying soup.
  prompts:
  - How do you want to leave today?
  - How would you like to end?
  - What would be a good way to finish?
- text: I'll try and go easy. I might have a bath with the door shut and let Yusuf do bedtime. I'll be listening, but I'll be lying down. >> I don't really know how you do easy. I feel like I've been given a day off school.
  prompts:
  - Go easy on yourself this evening.
  - Be gentle with yourself after today.
  - Look after yourself tonight.
- text: Not today, no. I'll just carry it about for a bit, knowing I could ask her. That's already more than I had this morning. >> It's like having the number and not ringing it. I feel shaky, and a bit hopeful.
  prompts:
  - You needn't decide today about talking to your mum.
  - There's no hurry to ask her.
  - You can take your time with that conversation.
  after: 6cb9bb00
