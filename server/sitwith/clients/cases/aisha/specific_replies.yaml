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
- text: The check I could drop is the midnight one, I suppose. I'm usually still awake then anyway, so I'd hear him. Not the four o'clock, I'm not ready for that. >> Even picking one feels like I've jinxed it. But it's the least horrible.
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
- text: I'm taking away that my heart's probably fine and it's me staring at it that sets it off. And that it wears off by itself, if I let it. >> I'd like to be a bit kinder to it. I feel less like I'm about to drop.
  prompts:
  - What will you take from today about your heart?
  - What have you learnt about the palpitations?
  - What stands out about the panic?
  after: 94b81107
- text: What I'm leaving with is that I miss my kids. I thought I was only scared, and it turns out I'm sad as well. I'd like to go home and actually listen. >> It's a quieter thing to carry out than usual. I feel tender, but all right.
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
- text: I'm homesick for us before February. The five of us, going places, staying for the cake. Me not counting anything. >> We're all still here, that's what's daft. I just miss us so much.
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
- text: Nobody ever told me it was too much for a kid. They said, isn't she good, isn't she a help. So I kept on being a help. >> I'd have loved someone to send me out to play. It makes me ache a bit.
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
- text: What I'm taking home is that I'm sad, under all the panicking. And that there's things I want to say at home that aren't questions. >> It's a quieter thing to go home with than usual. I feel a bit tender.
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
- text: Ilhan will come off that coach filthy, with her pockets full of rocks, talking nineteen to the dozen. I'd love to see that. >> I've not seen her look nine for months. It makes me want to go and find a pen.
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
  after: 657f3caa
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
  after: 657f3caa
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
- text: I'm taking away that I'm better in a real emergency than I am at predicting them. And that the worrying's not actually doing a job, it's just using up my kids. >> I'd like to sack it, really. I feel a bit cross and a bit hopeful.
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
- text: Yusuf could help me stick to it. I'd give him the thermometers to look after, and he's not to hand them over, whatever I say. And I'll say some things. >> He'd be so glad of a proper job. I feel a bit shy about asking him.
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
- text: What's stayed with me is that nobody's got the answer, and they go to the park anyway. And that there's one second where it's up to me. >> It's not very comforting, and I feel better. I can't explain that.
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
  after: 767c617b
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
- text: I'm taking away that the checking's not what's keeping them safe, it's what's keeping me scared. And I've got one small horrible thing to try. >> I sort of knew, but I'd never seen it go round in a circle. I feel cross with it, and a bit hopeful.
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
  after: d67b45e7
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
- text: My arms do want Sami. I just want to pick him up and hold on, and have nobody tell me to sit back. >> I pick him up all day, to check him. It's not the same. I miss him.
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
  after: d3386e70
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
  after: 2e22d4b9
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
- text: I'm taking away that the panic goes down by itself if I leave it, and ringing people just winds it back up. >> I'd like to find out it's true. I feel a bit more like I'm driving.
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
- text: What I'm leaving with is that I was a child, and it wasn't my job. I've been doing Mum's appointments for twenty-three years to make up for one word. >> I didn't know that's what it was. I feel sad, and about a stone lighter.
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
- text: Mum was seriously ill when I was eleven, for about a year. She's fine now, alhamdulillah. Everyone else is disgustingly healthy. >> I say she's fine very quickly, you'll notice. That year still gives me a tummy ache.
  prompts:
  - Has anyone in your family been seriously ill before?
  - Is there any history of illness in the family?
  - Has anyone else close to you ever been really poorly?
- text: My worry about trying is that I'll pick the one day it's really something. And that I'll cave in ten minutes and have to tell you. >> I hate the idea of coming back having failed. I feel sick and I've not even started.
  prompts:
  - Is there anything you're worried about with trying that?
  - What worries you about doing this task?
  - Any concerns about giving it a go?
- text: I'm scared I'll see your face go gentle, the way doctors do before bad news. Or go flat, because you've had enough of me. >> I've been checking for both since I sat down. It's nerve-racking, having you opposite.
  prompts:
  - What are you afraid you might see in my face?
  - What are you looking for when you watch me?
  - What do you fear my expression will tell you?
- text: I say sorry because I'm sure I'm too much for you. You get a nice quiet room, and then I come in like a fire drill. >> If I apologise first, you don't have to think it. It's embarrassing, needing so much room.
  prompts:
  - You apologise as though it might be too much for me.
  - Why do you keep saying sorry?
  - Are you worried you'll overwhelm me?
- text: What set it off was my youngest, Sami, having a seizure in February. Before that life was lovely, I was pricing up a new sofa. >> We never got the sofa. I feel like everything stopped that weekend.
  prompts:
  - What was happening in your life when the worrying began?
  - What set all this off?
  - Did something happen to start the anxiety?
- text: The last time was this morning. Sami yawned at breakfast, I thought, why's he tired, my stomach dropped, I felt his head, and I texted Yusuf. >> He was tired because it was morning. I felt better for five minutes and then ashamed.
  prompts:
  - Talk me through the last time it happened, step by step.
  - Can you take me through the most recent worry?
  - When did you last get really anxious, and what did you do?
- text: I do blame myself, for most things. Anything goes wrong in our house and I'm straight back through the day, looking for what I missed. >> I always find something, if I look long enough. The guilt's never really off.
  prompts:
  - Do you blame yourself?
  - Do you feel it's your fault?
  - It sounds as if you hold yourself responsible.
- text: Mum fed me and did my hair, I was loved. But for being scared I didn't go to anyone. I was who the little ones came to. >> I'd have four of them in my bed in a thunderstorm. I was frightened of thunder too.
  prompts:
  - Who looked after you when you were little?
  - Who took care of you as a child?
  - Who did you go to when you were scared as a kid?
- text: I learnt to check everything doing Mum's letters as a kid. If I missed a line, the gas went off. Nobody had to teach me. >> It was a sensible rule, at eight. I feel tired, thinking how long I've kept it.
  prompts:
  - Where did that rule come from?
  - Who taught you that you mustn't be caught off guard?
  - Where did you learn you have to check everything?
- text: At the worst moment the fear was ninety-five out of a hundred. I'm only keeping five back in case something worse comes along. >> It goes from nothing to that in one breath. I feel shaky just scoring it.
  prompts:
  - How anxious were you at that moment, from 0 to 100?
  - What percentage was the fear at its peak?
  - Rate how strong the feeling was right then, out of a hundred.
- text: At the time it was a ten out of ten. Legs gone, mouth dry, and still smiling at whoever was in front of me. >> Ten's meant to be for special occasions. It's exhausting having it on a weekday.
  prompts:
  - How strong was the fear then, out of ten?
  - On a scale of one to ten, how bad was it at the time?
  - Out of ten, how panicky did you get?
- text: Looking at it that way, the fear's about forty out of a hundred. Four out of ten. My shoulders have come out of my ears. >> I keep poking it to see if it'll go back up. It's a relief, and I don't quite trust it.
  prompts:
  - How anxious do you feel now, with that new thought in mind?
  - Re-rate the fear now, from 0 to 100.
  - Has the feeling come down after looking at it that way?
- text: I believe the new thought about sixty per cent. My work brain's signed it off, and my stomach wants a second opinion. >> Sixty's more than I've believed anything nice all year. I feel a bit hopeful.
  prompts:
  - How much do you believe the new thought?
  - How convincing is that balanced version, as a percentage?
  - Does the alternative thought feel true?
- text: Next time I'd like to talk about February, slowly, without the jokes. Start me on it early, before I get going on the parking. >> I'll have thought of nine urgent things by then. I'm nervous already.
  prompts:
  - What would you like to work on next time?
  - Where shall we start next week?
  - What should we come back to in our next session?
- text: I'll definitely come back, you'll have more trouble getting rid of me. It's on the fridge calendar in pen. >> It's the only thing on there that's for me. I feel a bit guilty how much I look forward to it.
  prompts:
  - Will you come back next week?
  - Do you think you'll keep coming?
  - Do you want to carry on with counselling?
- text: I'm afraid you think I'm a silly woman with three healthy kids, taking up a slot. Or worse, that I'm bad for them. >> You've not said anything like it. I still go over your face in the car, feeling sick.
  prompts:
  - What are you afraid I think of you?
  - Do you worry I'm judging you?
  - What do you imagine I make of all this?
- text: You not being from my world is quite restful, you don't know my aunties. I just don't want it all put down to the headscarf. >> People do, and then I'm defending my family instead of getting help. That makes me wary.
  prompts:
  - Does it matter that we're from different backgrounds?
  - How is it talking to someone who isn't Somali or Muslim?
  - Do you worry I won't understand your culture?
- text: I have wondered if you've got kids. If you have, I'd want to know how you sit there so calmly with your phone off. >> I don't really need to know. I just want to feel you get how big it is.
  prompts:
  - Does it matter whether I have children?
  - Do you wonder if I can understand, as a mother?
  - Would it help to know if I'm a parent?
- text: What I'm taking away is that I'm frightened, and that's not the same as something being wrong. I've been running them together all year. >> It sounds obvious out loud. I feel a bit quieter for having said it.
  prompts:
  - What will you take away from today?
  - What's stayed with you from this session?
  - What's the main thing you're leaving with?
- text: The plan is I try the one small thing this week, and notice what really happens. And I don't add six extra bits to impress you. >> One thing feels a bit bare, for me. I'm nervous, but I think I can.
  prompts:
  - Can you tell me the plan in your own words?
  - So what are you going to do this week?
  - Just to recap, what have we agreed?
- text: I could sit down and eat with the kids. It's just that at teatime I'm stood behind them, watching everybody chew. >> I cut Zak's grapes in quarters and he's six. I'd love to just have my dinner.
  prompts:
  - You need to eat properly, could you sit down with the kids at tea?
  - Why not have a real meal with the family?
  - Maybe try eating regular meals?
- text: Yusuf's ever so supportive. He answers every question, he does the baths, he brings me tea. He's just run out of ideas, poor man. >> I can see him trying to think what to say. I feel so guilty for wearing him down.
  prompts:
  - Is Yusuf supportive?
  - Does your husband help?
  - How is your husband with you when you're anxious?
- text: If I told Yusuf how frightened I am, he'd turn the telly off and say, "Come here." He'd be lovely. It's me that can't start. >> I get as far as his name and a rash comes out. I feel so shy of him.
  prompts:
  - Could you tell Yusuf how frightened you are?
  - What would your husband say if he knew how bad it feels?
  - How would Yusuf react if you opened up?
- text: I think Yusuf's tired, and a bit lost. He sits in the van outside for five minutes before he comes in, I've seen him. >> I don't know what he thinks about in there. It makes me sad that I don't.
  prompts:
  - How do you think Yusuf feels?
  - Is your husband worried too?
  - What's all this like for him?
- text: Mum would say, "Why didn't you tell me?" and then move in, with her own saucepans. She'd be hurt I'd been managing her. >> Part of me would love it. The rest of me can't bear giving her something to carry.
  prompts:
  - What would your mum say if she knew how frightened you are?
  - Could you tell your mother how bad it's got?
  - How would your mum react if you opened up?
- text: I can't get angry with Mum, she had no English and five kids. I do get snappy when she hands me an envelope without looking up. >> Then I feel wicked and buy her something. There's a bit of crossness in there, I suppose.
  prompts:
  - Are you angry with your mum?
  - Do you blame your parents for leaning on you?
  - Is there some resentment towards your mother?
- text: I miss being fun. I used to chase the kids round the house with a tea towel on my head, and now I say mind the corners. >> They've stopped trying to start it. That makes me really sad.
  prompts:
  - Do you miss how you were with the children?
  - Do you miss the old you?
  - What have you lost to the worry?
- text: Yusuf thinks the night alarms are making me ill. He said so once, very gently. Now he just lifts the duvet for me when I come back. >> He's kind about it, and I know he hates it. I feel guilty every time the phone buzzes.
  prompts:
  - What does Yusuf think about the alarms?
  - What does your husband make of the night checks?
  - Is he supportive about you getting up at night?
  after: 2c4ad220
- text: I did miss a check once, I slept through the two o'clock. Sami was fine, upside down with his bum in the air. >> You'd think that would have settled it. I just felt I'd got away with something.
  prompts:
  - Has there been a night when you didn't check? What happened?
  - Have you ever skipped checking him?
  - Did you ever sleep through and find he was all right?
  after: c12f88b8
- text: Yusuf thinks I should bin the alarms and sleep. He's kind about it, he's never once moaned, and they wake him too. >> I hear him pretending to be asleep. It makes me feel so guilty.
  prompts:
  - What does Yusuf think about it?
  - Is your husband supportive about the alarms?
  - What does he say about you getting up?
  after: aaf72d90
- text: Mum was right there, asleep in the same room, dead on her feet. Dad was out in the taxi. I thought somebody ought to be awake. >> She never knew I did it. I felt very small, stood by that cot in the dark.
  prompts:
  - Where was your mother then?
  - Where were your parents while you kept watch?
  - Why was it you checking the baby and not your mum?
  after: c82790d9
- text: I do resent it being always me. I'm hunting for a parking space at the eye hospital and my brother's upstairs from her, in bed. >> Then he offers and I say no. So I'm cross and I've nobody to blame.
  prompts:
  - I wonder if there's some resentment under the helpfulness.
  - Do you resent that it's always you?
  - Aren't you cross with your brothers for not helping?
  after: 6b0975c1
- text: The word was "positive". Mum's biopsy was positive, and I was translating, and I thought it meant good news. So that's what I told her. >> I can hardly say it even now. I go hot with shame, all down my back.
  prompts:
  - What was the one word?
  - Which word have you been making up for?
  - What word did you get wrong at eleven?
  after: cc1196cb
- text: There was one word I got wrong, at the very first appointment. I've never told anyone, and I need a run-up. >> My tummy's hurting just from saying there was one. I feel about eleven.
  prompts:
  - Was there a word you got wrong?
  - Did something go wrong with the translating?
  - Did you ever make a mistake at those appointments?
  after: 657f3caa
- text: I do blame myself for the seizure. He'd been pulling his ear that morning, and I was busy with the pancakes, having a nice time. >> The doctors said nobody could have known. I nod, and I still feel guilty.
  prompts:
  - Do you blame yourself for the seizure?
  - Do you feel it was your fault he fitted?
  - You did everything right, but do you feel guilty?
  after: bd67aad7
- text: I kept saying to Sami, "Hooyo's here, Hooyo's here," in this bright voice, like I was getting him out of the bath. >> I don't know if he could hear me. It upsets me that he might have been on his own in there.
  prompts:
  - What exactly did you say to him?
  - What were you saying while it happened?
  - Did you talk to Sami during the seizure?
  after: bd67aad7
- text: On that kitchen floor the fear was a hundred. Ten out of ten. I'd thought I'd had tens before, and they were about fours. >> Everything gets measured against it now. I feel cold, putting a number on it.
  prompts:
  - How frightened were you, from 0 to 100?
  - Out of ten, how strong was the fear on the kitchen floor?
  - Can you rate the terror at that moment?
  after: bd67aad7
- text: Writing the list was quite nice at first, like doing a stock take. Then I'd read a page back and it would remind me of three more. >> I had to hide it in the tea towel drawer from the kids. I felt like I had a habit.
  prompts:
  - What was it like writing the list?
  - How did you find doing the homework?
  - Did writing the worries down help at all?
  after: 8474b4a5
- text: I don't really think everyone's like it, or nothing would get done. I was hoping you'd say they are, so I could have five minutes off. >> It slipped out before I'd even sat down properly. I feel a bit caught.
  prompts:
  - You ask whether everyone's like that. What do you think?
  - Are you hoping I'll tell you it's normal?
  - I notice you checked with me whether that's usual.
  after: 8474b4a5
- text: If I pick one off the list, it's the kids being ill. Don't let me do the boiler, I'll try and sneak it in. >> Putting the others down feels like leaving them in a hot car. I'm twitchy already.
  prompts:
  - Shall we pick just one from the list?
  - Which worry would you like to focus on today?
  - Could we slow down and choose one?
  after: 8474b4a5
- text: The shark's there so you don't look at the intensive care bit. I'd honestly picked which cardigan I'd wear to sit by the bed. >> It wasn't funny till I'd told it twice. At the time I thought I'd be sick.
  prompts:
  - You make it funny with the shark, but it sounds terrifying.
  - I notice you went straight to the water bottle.
  - You tell it as a joke, and you'd just imagined intensive care.
  after: dc923f82
- text: I was looking to see if Zak's lips were going blue. They were, a bit. He'd had a slush. >> I knew about the slush, I'd bought it. It frightens me that knowing made no difference.
  prompts:
  - What were you looking for in his lips?
  - Why the colour of his lips?
  - What did you think you might see?
  after: 7010062f
- text: If I got in and played, there'd be nobody on the side. That's how it feels, like the second I'm enjoying it, one goes under. >> So I stand there, dry, with my whistle. I'm so jealous of whoever's playing with them.
  prompts:
  - What would happen if you got in the water with them?
  - Could the lifeguard ever take a break?
  - What stops you joining in?
  after: 7010062f
- text: I was on the side as a kid too. I held the coats at the swings and shouted when it was time to go up. >> I was good at skipping, the twice I did it. It makes me sad, I'd only just learnt to play, with my own.
  prompts:
  - Did anyone play with you when you were small?
  - Were you on the side as a child too?
  - Does standing watch feel familiar from growing up?
  after: 7010062f
- text: Cheerful planning was picnics and Eid outfits and who's bringing the big flask. I planned for things to go right, and I had coloured pens. >> It's the same brain, it's just been moved to a different department. I miss looking forward to things.
  prompts:
  - What was cheerful planning like?
  - How was the planning different before?
  - What did you use to plan?
  after: a0ab92d3
- text: It spread from Sami to the other two by March, then Yusuf, then me. By Easter I was reading the back of the shampoo. >> I never saw it move, it was just further along each morning. That's what's creepy.
  prompts:
  - How did it spread from there?
  - Did it start with him and then grow?
  - When did it become about everything?
  after: a0ab92d3
- text: Enjoying myself feels stupid because it's when I stop counting. It's like leaving the till open to go and look at a rainbow. >> I'd never call it stupid in anybody else. I feel uneasy the minute I laugh.
  prompts:
  - Why is enjoying yourself stupid?
  - What's dangerous about having a nice time?
  - You say enjoying yourself as if it were a crime.
  after: 1b3f4328
- text: I've always been there when the kids needed me, actually. Every split chin, every sick bucket. They tend to come and find me, loudly. >> I'd not thought about them having voices. It's a tiny bit comforting.
  prompts:
  - Has that ever happened, that you weren't there when they needed you?
  - Have you ever actually missed something with the kids?
  - When they've needed you, have you been there?
  after: 1b3f4328
- text: The seizure wasn't nothing, not from where I was kneeling. It's nothing on the discharge letter, and I keep trying to have the letter's version. >> Mine won't fit in the envelope. I feel shaky, admitting there's two.
  prompts:
  - You say it was basically nothing, but was it?
  - It doesn't sound like nothing to me.
  - I wonder if it felt like nothing at the time.
  after: e0766cc8
- text: Sami was perfect the minute before, too, that's the trouble. Perfect's exactly what it looked like. So it doesn't count for anything. >> I'd almost trust him more if he looked a bit peaky. It's a horrible way to see your child.
  prompts:
  - If he's perfect, what keeps you so worried?
  - So why is it hard to believe he's well?
  - He's fine, and yet you can't relax.
  after: 9c01c3b2
- text: For both colds I slept on Sami's floor in my clothes, with my shoes by the door. He had a runny nose and a lovely time. >> I lost four pounds each go. I'm dreading the winter.
  prompts:
  - How did you cope when he had those colds?
  - What were the two colds like for you?
  - What did you do when he got ill again?
  after: 9c01c3b2
- text: Sami waits in the window for the bin lorry every Wednesday, in a hi-vis Yusuf got him. The men beep. He nearly passes out with joy. >> I shouldn't have said passes out. See, I can't even have that without a jolt.
  prompts:
  - What is it about bin lorries?
  - Tell me about him and the bin lorries.
  - Aw, does he watch for them?
  after: 9c01c3b2
- text: The thermometers disagree by about point two, and I believe whichever's highest. Then the third one has the casting vote, and I don't believe that either. >> It's like a little committee on the landing. I feel ridiculous, and I can't stop.
  prompts:
  - What happens when two thermometers disagree?
  - Why three thermometers?
  - Do they ever give different readings?
  after: 2c4ad220
- text: What stays is Sami's foot, knocking on the cupboard door. One sock on. It made this steady little noise, like someone wanting to come in. >> I've put felt pads on all the cupboards since. I go cold if one bangs.
  prompts:
  - What stays with you most from those minutes?
  - Which part can't you forget?
  - What's the image that comes back?
  after: bd67aad7
- text: When the jerking stopped there was a bit I don't usually tell. Sami went very still. Then there was the ambulance, and the fish tank. >> I always jump over that bit, like a puddle. My heart's going, being this near it.
  prompts:
  - What happened when the jerking stopped?
  - And after the three minutes?
  - What came next, once it finished?
  after: bd67aad7
- text: I'd felt that helpless once before, when Mum was ill and I was a kid. Sat right next to her, being ever so good, and no use. >> I thought I'd grown up so I'd never have to feel it again. It was just the same.
  prompts:
  - Had you ever felt that helpless before?
  - Does that helplessness remind you of anything?
  - When else have you been there and unable to help?
  after: 1151ce0d
- text: I suppose being there did something. Sami didn't hit his head, and mine was the first face he saw after. I just couldn't make it stop. >> Making things stop is what I thought mums were for. I feel so small about it.
  prompts:
  - Maybe your being there did make a difference to him.
  - Didn't you keep him safe, though?
  - Do you think he knew you were there?
  after: 1151ce0d
- text: Yusuf found out from a voicemail, he was up a pole. He got to the hospital still in his harness, and I said, "It's only febrile." >> I was already doing the leaflet at him. I wish I'd just fallen on him.
  prompts:
  - How did you tell Yusuf?
  - When did your husband find out?
  - When did Yusuf get there?
  after: 0a8e8d49
- text: Nobody got Zak out from under the table till the neighbour came. He's never mentioned it since, and I've never asked him. >> He'd taken his pancake under there with him. It breaks my heart, that.
  prompts:
  - How has Zak been since?
  - Have you talked to Zak about what he saw?
  - Did anyone comfort Zak under the table?
  after: 0a8e8d49
- text: Those ten seconds were very quiet. I could hear the pan still going. I remember noticing Sami's fringe needed cutting, and that now it wouldn't. >> It's the calmest and worst I've ever been. I feel like part of me's still kneeling there.
  prompts:
  - What was it like in those ten seconds?
  - Can you tell me about the ten seconds?
  - What happened inside you when you thought he'd gone?
  after: 42a02bca
- text: Sami sighed, this big bored sigh, like I'd asked him to tidy up. And the pink came back in, from the middle of his face outwards. >> I didn't feel relieved, that's what's odd. It was like the news came too late.
  prompts:
  - What ended the ten seconds?
  - When did you realise he was alive?
  - How did you know he was breathing again?
  after: 42a02bca
- text: I've never cried about the ten seconds. You can't grieve a child who's sat there asking for juice, it'd be ungrateful. >> So it's just stayed in, whole. It feels like a stone under my ribs.
  prompts:
  - Have you ever been able to grieve that?
  - Have you cried about it?
  - It sounds as though you lost him, and nobody knows.
  after: 42a02bca
- text: What I know now is how much Sami weighs when he's not holding any of himself up. And that the kitchen just carries on. >> You can't give that back. I feel it every time I lift him out of the car asleep.
  prompts:
  - What is it you can't stop knowing?
  - What do you know now that you didn't?
  - What does it mean to have been there?
  after: 92d36957
- text: When people say it was all fine, I say, "Alhamdulillah," and I want to tip the table over. They only came in for the ending. >> They mean so well. I've never felt further away from anybody.
  prompts:
  - What's it like when people say it was all fine?
  - How do you feel when everyone's so relieved?
  - Does it make you angry, hearing it was fine?
  after: 92d36957
- text: Telling you about the ten seconds felt like being sick. Horrible coming up, and now I'm all hollow and quiet. >> I keep wanting to look at my phone, to see if I've caused anything. I feel very bare.
  prompts:
  - What was it like telling me?
  - How does it feel to have said it now?
  - Why do you think you could say it here?
  after: aad7e58b
- text: The fish tank's on the children's ward, and Sami tried to get in it. It gets a laugh, so that's where I land the story. >> Once they've laughed, nobody asks about the middle. I feel safe and cheated, both.
  prompts:
  - What's the fish tank?
  - Why do you skip to the fish tank?
  - What does the fish tank bit do for you?
  after: aad7e58b
- text: Sami's neck smells of biscuits and warm flannel. I used to go in there after every bath till he shrieked, it was my favourite place. >> It's about six inches away, every night. I miss it so much.
  prompts:
  - What did it use to be like, sniffing his neck?
  - What do you miss about being close to him?
  - What does his neck smell like?
  after: 767dd92f
- text: I hold back because I've felt what losing Sami would be, at full strength. Some stupid part of me thinks I can turn it down in advance. >> It doesn't work, I love him just as much. I only get less of him.
  prompts:
  - What are you protecting yourself from by holding back?
  - Why do you think you keep a distance?
  - Perhaps loving him fully feels too dangerous now.
  after: 767dd92f
- text: I think Sami notices. He takes his cuddles to Yusuf now, and brings me his forehead. >> He actually lifts his fringe for me. I could die of shame.
  prompts:
  - Do you think Sami notices?
  - How does he react when you hold back?
  - Has it affected him?
  after: 767dd92f
- text: I think the ECG's missed one of those electrical things, where footballers just drop. Fine, fine, fine, and then a bench with your name on. >> I know the names of four of them. I frighten myself sick.
  prompts:
  - What do you think the ECG might have missed?
  - What are you afraid is wrong with your heart?
  - What do you imagine the flips mean?
  after: 94b81107
- text: To convince me you'd need a monitor on for life, with a cardiologist watching. And then I'd worry about when he went for lunch. >> So there isn't a test for it, is there. That makes me feel quite hopeless.
  prompts:
  - What would be enough to convince you?
  - Would another test settle it?
  - How much proof would you need?
  after: 94b81107
- text: I gave her the kids' names because it was twenty to three. I thought, I can die, but somebody's got to do pick-up. >> I spelled them for her. It's sad, that those were going to be my last words.
  prompts:
  - Why did you give her the kids' names?
  - Even then you were thinking of the children.
  - What did you want the stranger to do?
  after: cd28359d
- text: The woman in Ohio's called Tammy, and she's had my exact flips since 2014. Then her posts just stop. I've lost nights over Tammy. >> She probably just got better and went outside. I never think that at one in the morning.
  prompts:
  - Who's the woman in Ohio?
  - What do you find on the forums?
  - What did the woman on the forum say?
  after: 20344b2b
- text: Any wife wouldn't, no. My friend Kerry texts her husband about bins. I just wanted you to nod, so I'd get one off you as well. >> I can hear myself doing it. It's embarrassing, how quick it comes out.
  prompts:
  - What do you think, would any wife?
  - Are you asking me to say that's normal?
  - You've just asked me the way you ask Yusuf.
  after: 7e94fe99
- text: When Yusuf didn't answer I'd feel like he was hiding my keys. I'd be livid for ten minutes. The squeeze might get through eventually. >> I'd have to keep my arms down and let it. I feel quite shy, thinking about it.
  prompts:
  - How would you feel when he didn't answer?
  - What would it be like to get a squeeze instead?
  - Could you bear him not reassuring you?
  after: c8a5b4e5
- text: Yusuf would go along with it till I cried. He's got no defences against crying. I'd have to tell him beforehand that it doesn't count. >> It's like handing someone your own cheat codes. I feel nervous and a bit noble.
  prompts:
  - Do you think he'd go along with it?
  - Would Yusuf manage not to reassure you?
  - What if he gives in?
  after: c8a5b4e5
- text: I had to tell Mum things like how much they'd take away, and about her hair. I didn't know the Somali for half of it, so I pointed. >> I pointed at my own chest, and I hadn't got one yet. I was so embarrassed, and so scared.
  prompts:
  - What did you have to say to your mum?
  - What kind of things were you translating?
  - How did you explain it to her?
  after: 657f3caa
- text: I had the recorder because it was a Wednesday, I was missing recorder club. We were doing London's Burning. I held it the whole way through. >> I never went back to the club. It's silly what you're sad about.
  prompts:
  - Why does the recorder stay with you?
  - What about the recorder?
  - You remember having your recorder.
  after: 657f3caa
- text: I was scared my face would tell Mum before I'd found a nice way to. So I held it in a sort of smile, like a school photo. >> It used to ache after. I still get that ache, at parties.
  prompts:
  - Why were you scared of your own face?
  - What were you afraid your face would show?
  - What would she have seen if you'd let it show?
  after: 9a1c95c3
- text: I still do the face. I do it over the thermometer, and I'm probably doing it at you. Eyebrows up, everything's lovely. >> I'm not sure what's under it any more. It's tiring, holding it up.
  prompts:
  - Do you still control your face like that?
  - Are you doing that with me now?
  - Do you keep a cheerful face for your own children?
  after: 9a1c95c3
- text: I know any kid would think positive was good. But it wasn't any kid, it was me, and I was meant to be the clever one. >> I can let off every other eleven-year-old in the world. It just won't stretch to me.
  prompts:
  - You were eleven, how could you have known?
  - That wasn't your fault.
  - Any child would think positive meant good.
  after: a337de44
- text: I found out six weeks later, when a nurse came to the flat because Mum had missed her appointments. I let her in. I offered her tea. >> She said the word again, with a different face, and I understood. My legs went.
  prompts:
  - How did you find out it was wrong?
  - What happened after you went home?
  - When did you learn what it really meant?
  after: a337de44
- text: Mum must know, she was there. She's never said a word of blame, or any word. We've just gone round it, like a hole in the carpet. >> I don't know what she thinks, and I know what she thinks about everything. That scares me.
  prompts:
  - Does your mum know it was a mistranslation?
  - Have you two ever talked about it?
  - Did she ever blame you?
  after: a337de44
- text: When the nurse came it was like the floor dropping, and one thought, I did this. In February it was the very same drop. >> I recognised it, on the kitchen tiles. That's the horrible part, it was like an old smell.
  prompts:
  - What did you feel when the nurse came?
  - What was the feeling that came back in February?
  - What was it like opening that door?
  after: ba4000db
- text: Nobody's ever said if the six weeks mattered. I work with a pharmacist, I could find out in a lunch break, and I never have. >> Me, who asks everything. I'm too terrified of the answer.
  prompts:
  - Did the six weeks make a difference to her treatment?
  - Did the delay harm her?
  - Has a doctor ever said whether it mattered?
  after: ba4000db
- text: The letters were appointments, with long words in. I read the top and said, "It's just about that thing that was fine." We put them behind the clock. >> There were three. I can still see the corners sticking out, and I feel sick.
  prompts:
  - What was in the letters?
  - Who was meant to read the letters?
  - Why did the letters get ignored?
  after: ba4000db
- text: By branches I mean every worry has babies. Zak's cough led to damp, damp led to the boiler, and the boiler led to carbon monoxide. >> I can't even find the trunk any more. It's exhausting.
  prompts:
  - What do you mean by more branches?
  - What new worries have appeared?
  - How has it grown since last week?
  after: fc8f2860
- text: I'm not expecting the school to ring, everyone went in fine. Zak was a bit quiet at the gate, but he was eating something. >> It's just that they could, at any second. I feel like I'm on call for the coastguard.
  prompts:
  - What are you afraid the school might ring about?
  - Are you expecting a call?
  - Is something wrong at school today?
  after: e261d0b2
- text: Nothing happening takes everything I've got. I get to Sunday like I've carried all five of us over a river, and they've just had a week. >> There's nothing to show for it, either. I feel such a fraud for being tired.
  prompts:
  - Nothing happened, and yet it sounds exhausting.
  - What's it like when nothing actually happens?
  - So the week was fine but you weren't?
  after: 44f6892c
- text: I last enjoyed them about three weeks ago. All three had pants on their heads, being bishops or something, and I laughed before I could stop it. >> It was maybe ten seconds. I've been living off it.
  prompts:
  - When did you last enjoy them?
  - Can you remember a recent moment of just having fun with them?
  - Has there been a time lately you saw them, not symptoms?
  after: 75d21d07
- text: It lands on all of them. Yusuf can't finish a sandwich without a question, and the kids line up to have their heads felt like it's customs. >> Nobody complains, that's what's awful. They've just got used to me.
  prompts:
  - How is it landing on your family?
  - What effect does it have on them?
  - Who gets the worst of it at home?
  after: 93cee48e
- text: Choosing one's hard because the one I leave out will be the real one. It's like picking which child gets the seatbelt. >> I can feel the others tapping me on the shoulder. It makes me ever so jumpy.
  prompts:
  - What was hard about choosing one?
  - How does it feel to leave the other worries aside?
  - You found it difficult to pick.
  after: 93cee48e
- text: What brought it down was having to say the evidence out loud. It sounds very solid in my head, and then it comes out and it's mostly feelings. >> I feel a bit embarrassed for it. And lighter, I'll admit.
  prompts:
  - What brought it down?
  - What made the number drop?
  - Which bit of evidence made the difference?
  after: 50d39491
- text: The last forty-five is that something really did happen once. You can talk me out of the rest, but I was there for that bit. >> I don't think that part does sums. It just remembers, and it's scared.
  prompts:
  - What keeps it at forty-five?
  - What's holding the rest in place?
  - Why not lower?
  after: 50d39491
- text: Good, because I moan beautifully. I'll do it, I'll just be saying "this is stupid, this is stupid" the whole time, like on a big slide. >> It helps, being allowed to hate it. I feel less like I've got to be good.
  prompts:
  - Of course you can moan about it.
  - Moan as much as you like.
  - What would the moaning sound like?
  after: 19c84286
- text: Without a limit I'd have a column for everything, and I'd be up at one, checking the chart. I've turned nicer things than that into a symptom. >> I can't be trusted with stationery. It's funny, and it does worry me.
  prompts:
  - Why do you need a limit?
  - What would happen without a limit?
  - Could the chart turn into more checking?
  after: c9c788ee
- text: One side, what happened, what I thought, and a number. I'll keep it on the fridge, so I can't go over the page without witnesses. >> I'm already planning very small handwriting. I feel a bit rationed.
  prompts:
  - Just one side then, the situation, the thought and a rating.
  - Could you note what happened and how anxious you got?
  - Let's say three entries, no more.
  after: c9c788ee
- text: I wriggle by being reasonable. I say, "I'm not anxious, it's just that there is a lot of strep about." I do it in my work voice. >> I convince myself first, that's the trick. It's scary how good I am.
  prompts:
  - How do you usually wriggle?
  - What excuses will you make?
  - What does wriggling out look like?
  after: cca01e21
- text: I'd be more confident with Yusuf in on it, and something written down for when it's dark. I can't think after nine o'clock, I can only read. >> Night me needs instructions. I feel quite sorry for her.
  prompts:
  - What would make you more confident?
  - What would get it up to a six?
  - How could we raise that number?
  after: bbd0e4b8
- text: When it's dark the surgery's shut and everybody sensible's asleep. And children always look iller by a night light, they go sort of grey. >> I feel like the only person awake in Bristol. That's when I'm most frightened.
  prompts:
  - What happens when it gets dark?
  - Why is it harder at night?
  - What changes in the evening?
  after: bbd0e4b8
- text: It's four and a half because I do things when I've said I will. I've never handed in late homework in my life. >> So it's mostly fear of letting you down. I feel a bit sheepish about that.
  prompts:
  - Why four and a half and not lower?
  - What gives you that much confidence?
  - What makes it more than zero?
  after: bbd0e4b8
- text: Without something funny I've just got this lump and my face. Okay. I'll leave it. It's going to come out of my eyes, I'm warning you. >> It's so strange not tidying it away. I feel really sad, and sort of looked after.
  prompts:
  - You don't have to be funny here.
  - It's all right to cry.
  - What if you didn't look for a joke?
  after: d47ec0dc
- text: The lump would say, I've been so frightened, for so long, and I'm really tired. That's all. It hasn't got a funny bit. >> It's quite short, for something of mine. It aches.
  prompts:
  - If the lump could speak, what would it say?
  - What's the lump about?
  - What are the tears for?
  after: d47ec0dc
- text: If I cry, somebody'll think it's bad news. That's how it always was at home, everyone checked my face. So I learnt to have a joke handy. >> There's nobody here checking it, is there. I feel wobbly, realising that.
  prompts:
  - What would happen if you cried in front of me?
  - What's the fear about crying?
  - Who taught you to joke instead of cry?
  after: d47ec0dc
- text: Lower down is about here, under my ribs. It's slower there, and it only knows about four words. The chat's all from the neck up. >> I didn't know I had a downstairs. I feel a bit shy in it.
  prompts:
  - What's down there, in that lower place?
  - Where did it come from?
  - Can you say more about lower down?
  after: 35f402be
- text: That place just wants to say it was horrible. Not so you'll do anything. It only wants it to have been heard by somebody. >> Now it's gone quiet. I feel heavy, in quite a nice way.
  prompts:
  - Is there anything else that place wants to say?
  - Can you stay there a little longer?
  - What else comes from there?
  after: 35f402be
- text: I could go slower at bedtime. One story, sitting down, without folding anything or feeling anybody. They'll think I'm ill. >> I'll have to keep dragging myself back. I'd like it, though, I think.
  prompts:
  - How could you go slower this week?
  - What would slowing down look like at home?
  - Where could you practise that?
  after: 8a87cf21
- text: When you stop me it's like someone catching the back of my coat at a kerb. I'm annoyed for a second, and then I see the road. >> Most people just wait for me to run out. It feels like being cared about.
  prompts:
  - What's it like when I stop you?
  - Why does being stopped help?
  - Do you mind me interrupting?
  after: 460c7bbe
- text: The real bit today was when I said I was frightened and didn't stick anything on the end. It was about four seconds. >> I'll remember that when I've forgotten the rest. I felt like a person and not a radio.
  prompts:
  - What was the real bit today?
  - Which part felt most important?
  - What mattered most this session?
  after: 460c7bbe
- text: Leaving them feels like walking past fourteen crying babies. But I know if I pick one up I'll be here till six. >> They might settle by themselves. I feel itchy, and a bit grown-up.
  prompts:
  - How does it feel to leave them?
  - Can you bear not saying the fourteen things?
  - What's it like to hold them back?
  after: 31a875ba
- text: None of them's urgent. One's about a grape. Don't ask me if I'm sure, though, because I'm never sure, and I'll sit back down. >> It's nice of you to check. I feel better leaving them, knowing I could have.
  prompts:
  - Is any of them urgent?
  - Is there one you really need to say?
  - Are you sure none of them can't wait?
  after: 31a875ba
- text: The one thing will probably be Sami. It's usually Sami, once you've got the wrapping off. I'll write it on my hand. >> If I say it now I can't swap it for the boiler. I feel a bit committed.
  prompts:
  - What might the one thing be?
  - Which thing will you bring?
  - Any idea what you'll come with?
  after: 13026e9f
- text: I'll be all right till next week. I'll be a nightmare, but a safe one. I've got Yusuf and Mum, and work keeps my hands busy. >> I always feel a bit dropped on the stairs. It wears off by the car.
  prompts:
  - Will you be all right until then?
  - How will you manage this week?
  - What will help you between now and next time?
  after: 13026e9f
- text: The bread bin's got a really loud lid. So I can't get my phone back out without the whole house knowing. >> It's the only security system I trust. I feel daft, needing it.
  prompts:
  - Why the bread bin?
  - How will putting the phone away help?
  - What's good about the bread bin?
  after: 79c53050
- text: A what-is, anybody could see it. There's sick on the floor, or a child holding its arm funny. A what-if, I have to get a torch out. >> If I need a torch, it's the worry. That's quite a relief, having a test.
  prompts:
  - What's the difference between a what-if and a what-is?
  - How will you tell a real problem from a worry?
  - How would you know if it was a what-is?
  after: 79c53050
- text: If I slip I'll write that down as well, and have another go next day. I won't rip the page out and do a neat one. >> I'll really want to. I hate you seeing crossings out.
  prompts:
  - What if you slip?
  - What will you tell yourself if you give in?
  - And if it doesn't go to plan?
  after: d9656285
- text: Everyone tells me to calm down, my brothers mainly. As if I'd not thought of it. I go, oh, calm, thank you, I was doing the other one. >> It makes me feel like a noise they want turned off. It does hurt.
  prompts:
  - What's it like being told to calm down?
  - Who tells you to calm down?
  - Does calm down ever help?
  after: 8ef2c781
- text: Compliments make me want to hand them straight back, like a hot plate. I'm already looking for something nice to say about your shoes. >> I'm going to try and hold this one. I feel all pink.
  prompts:
  - Is it hard to take a compliment?
  - Can you let that in?
  - What happens when someone says something kind to you?
  after: 8ef2c781
- text: It's better because I can check it. I can't see if the kids will be fine, but I can see you're sat there. >> There's nothing to go back and ask about. I feel oddly settled.
  prompts:
  - What makes it better than it's fine?
  - Why does that help more?
  - How is it different from reassurance?
  after: a1dda4bd
- text: Yusuf could do just staying, he's a natural, he hardly moves. I've never let him, I always put him to work on a rash. >> It's been sat next to me on the sofa all along. That makes me a bit tearful.
  prompts:
  - Could anyone at home give you that?
  - Who else could just stay with you?
  - Could you ask Yusuf for that instead?
  after: a1dda4bd
- text: I'll say, "I'm trying something for counselling, and I'm going to beg you to let me off, and you're not to." Then I'll stop talking. >> The stopping's the bit that'll alarm him. I feel nervous, like I'm proposing again.
  prompts:
  - What exactly will you say to him?
  - How will you put it to Yusuf?
  - Want to practise telling him?
  after: bf9b157e
- text: If I push, Yusuf's to say, "We agreed," and put the kettle on. No discussing. He'll lose a discussion, he always has. >> I'm arming my own husband against me. It feels quite loving, weirdly.
  prompts:
  - What if he lets you wriggle?
  - What should he do when you push?
  - How can he help without reassuring you?
  after: bf9b157e
- text: I never leave my bag with anybody, I take it to the toilet at weddings. I'm scared you'll put it down somewhere and forget what's in it. >> I know you won't, really. It's just a very new feeling, having both hands free.
  prompts:
  - Is it hard to trust someone else with it?
  - Have you ever left your bag with anyone?
  - What are you afraid will happen if you leave it?
  after: 03230edc
- text: At home I want to say, "I've had a horrible year and I miss you." To Yusuf, mainly. And then not go, "Do you?" >> It's only nine words or so. I feel more nervous than I did for my driving test.
  prompts:
  - What do you want to say at home?
  - What would you say that isn't a question?
  - Who do you want to say it to?
  after: d9098e01
- text: I'm sad about the time. Sami's had most of being three, and I spent it looking in his ear. >> I can't get that back by checking anything. It's a heavy, slow sort of feeling.
  prompts:
  - What's the sadness about?
  - What are you sad for?
  - Can you say more about being sad underneath?
  after: d9098e01
- text: I'm fine to drive. I'll have a minute in the car with a cereal bar first, I've got about nine in the door. >> Thank you for asking. I'm not used to being the one who's seen off.
  prompts:
  - Are you okay to drive?
  - Do you need a minute before you go?
  - Will you be all right getting home?
  after: f46ecfb2
- text: Being quieter's like when the extractor fan goes off. I didn't know how loud it was, and now I can hear my own coat. >> I don't suppose it'll last past the school gate. I like it, though.
  prompts:
  - What's it like being quieter?
  - How does the quiet feel?
  - Is quieter good or bad?
  after: f46ecfb2
- text: The tab with the music's probably from February. I've a feeling I know exactly where it is, and I keep opening new ones in front. >> It's the same few bars, over and over. I feel sick when I get near it.
  prompts:
  - Which tab do you think is playing the music?
  - What's the one you can't find?
  - If you found that tab, what would be on it?
  after: f98e3ae0
- text: The first thing when I wake is, is everyone alive. Then I lie very still till I've heard three separate children make a noise. >> Zak's usually first, thank God. It's a horrible way to start a Tuesday.
  prompts:
  - What's the first worry when you wake up?
  - What goes through your head first thing?
  - What are mornings like?
  after: f98e3ae0
- text: I felt an idiot because I'd been to a child's deathbed and back, and she was just stood in lost property with a bottle. >> It's the gap that's so humiliating. Nobody else in that phone call was having an emergency.
  prompts:
  - Why an idiot?
  - That's harsh, calling yourself an idiot.
  - What's idiotic about being frightened?
  after: 76c39823
- text: I've got a lovely phone voice when I'm terrified. The worse it is, the more I sound like someone selling conservatories. >> I've had that voice since I was little. It means nobody ever comes to help.
  prompts:
  - You sounded polite while you were terrified.
  - Do you often hide it like that?
  - Nobody would have known from your voice.
  after: 76c39823
- text: Bedtime's worst because I have to leave them in the dark with their eyes shut for eleven hours. Who designed that? >> I say night night about six times. Shutting the door feels like pushing a boat out.
  prompts:
  - Why bedtime?
  - What is it about putting them to bed?
  - What makes the evening worse?
  after: 2fe92e21
- text: I feel I need an excuse because I got him back. It's like still limping when they've shown you the X-ray and there's nothing on it. >> There's mums who'd give anything for my ending. I feel greedy, being upset as well.
  prompts:
  - Why would you need an excuse?
  - Who says you're not allowed to be shaken?
  - Does it have to end badly to count?
  after: f8d10c17
- text: My way of saying it would be, the worst thing I've ever seen happened next to my fridge, and then everyone went home. >> That's never been out loud before. I feel a bit shaky.
  prompts:
  - How would you say it, in your own words?
  - What's your version?
  - If you didn't say it their way, what would you say?
  after: f8d10c17
- text: Being a robot was like watching my hands on telly. They were ever so good. I was up by the ceiling somewhere, screaming. >> I'm not sure I ever got all the way back down. It's a cold feeling.
  prompts:
  - What was it like being a robot?
  - Where did your feelings go while you did all that?
  - Did it feel unreal?
  after: 96b12dd6
- text: I suppose it says I work, when it's real. I've never given myself a mark for it, because he still had the seizure. >> I'd be so impressed if a customer told me. It's odd, I feel nearly proud.
  prompts:
  - What does it say about you that you did it all right?
  - So in a real emergency you coped.
  - Can you give yourself credit for that?
  after: 96b12dd6
- text: The fear caught up about four days later, hanging out Sami's washing. My teeth started chattering. I thought I was coming down with something. >> Everyone had stopped ringing by then. I felt I'd missed my slot.
  prompts:
  - When did the fear catch up with you?
  - Did you break down afterwards?
  - When did you stop being a robot?
  after: 96b12dd6
- text: Nobody says I'm not allowed. But I was really happy once on a bus with Mum, when I was eleven, and that turned out badly too. >> Twice is enough, for me. I feel a chill whenever I catch myself humming.
  prompts:
  - Who says you're not allowed to be happy?
  - Where does that idea come from, not being allowed?
  - Has happiness been followed by disaster before?
  after: 4726df44
- text: Being happy can't give a child a fever, I know that, I've got an NVQ. It's not in the leaflet under causes. >> It sounds mad when you make me do the mechanism. I still feel told.
  prompts:
  - Could being happy really cause a seizure?
  - How would your happiness have raised his temperature?
  - Is there any real link between the two?
  after: 4726df44
- text: When I feel happy coming now, I spoil it on purpose. I think of something dreadful, quick, like putting a foot down on a bike. >> I did it at Eid, with them all in their new clothes. It's such a waste.
  prompts:
  - Have you let yourself be happy since?
  - What do you do now when happiness comes?
  - What happens when you have a good moment?
  after: 4726df44
- text: The consultant said Sami would need a fever first, and I'd know he was poorly by bedtime. She said well children don't just do it at night. >> I wrote it down. It helps till about midnight, and then I'm scared again.
  prompts:
  - What did the doctors say about seizures at night?
  - How likely is that, really?
  - Could he have one when he isn't ill?
  after: ca689b13
- text: The lovely dream's the worst part. Me on a beach somewhere, all comfy, ten feet away. I could never have that on my record. >> So I don't really let myself go deep. I feel guilty if I wake up rested.
  prompts:
  - Why a lovely dream?
  - It's the being peaceful that seems unforgivable.
  - Would it be worse because you were resting?
  after: ca689b13
- text: The checking's for me, isn't it. Sami gets nothing out of it but a cold ear. I get two hours' permission to lie down. >> I'd been calling it mothering. I feel a bit ashamed, seeing it's my medicine.
  prompts:
  - So who is the checking for?
  - If it can't prevent anything, why carry on?
  - Is it for him or for you?
  after: a7694be0
- text: From the door I'd see a lump with a foot sticking out. I'd have to take the breathing on trust, or wait for him to scratch. >> It's what every other mum gets. My hand feels empty just thinking about it.
  prompts:
  - What would you see from the door?
  - Would looking be enough?
  - How would it be not to touch him?
  after: 72364abb
- text: Between the surgery and the car I remember something I didn't mention. And then she's said I'm fine without all the facts, so it doesn't count. >> There's always something I didn't mention. I feel it drain out by the ticket machine.
  prompts:
  - What happens between the surgery and the car?
  - What thought undoes the good news?
  - How does the doubt get back in?
  after: 8edff4c4
- text: Good news did turn out wrong once, in my family, a long time ago. So I tend to keep the receipt. >> I don't really want to get that one out yet. It's given me a tummy ache.
  prompts:
  - Has good news ever turned out to be wrong?
  - Why is good news so hard to trust?
  - Did someone once tell you it was fine when it wasn't?
  after: 8edff4c4
- text: I go loud when I'm upset, that's my one. And nobody knows it, they just think I'm in a good mood. >> I suppose that's why I'm so scared of Ilhan not being known. I know how lonely it is.
  prompts:
  - Do you go quiet when you're upset, like Ilhan?
  - Who knows that sort of thing about you?
  - Did anyone know your signs when you were small?
  after: '67084056'
- text: I do it in detail because it feels like revising. If I've been through it enough, it won't be able to surprise me. >> It's never got any easier, though. I just break my own heart every night for practice.
  prompts:
  - Why do you go through it in such detail?
  - What does rehearsing it do for you?
  - Does imagining it feel like preparing?
  after: '67084056'
- text: That they've missed something, I'm ninety per cent when it's flipping. Straight after the GP it's ten. It averages out at a bad night. >> It's the same heart all day, I do realise. It's so frustrating.
  prompts:
  - How much do you believe they've missed it?
  - What percentage would you give that thought?
  - How sure are you there's something wrong?
  after: 6a168c17
- text: The defibrillator's cheating a bit, I know. It's like learning to swim next to the steps. Let me do that one first, then we'll talk about Tesco. >> I've never seen it out of its box. I just feel calmer with it on the wall.
  prompts:
  - Is the defibrillator a bit of a safety net?
  - Could you do it somewhere without a pharmacist nearby?
  - What about trying it at home eventually?
  after: c5e0d860
- text: It wears off faster because I've built up a tolerance. I'm on the maximum dose of Yusuf and it's not touching the sides. >> There isn't a stronger one to go on to. That really frightens me.
  prompts:
  - Why do you think it wears off faster now?
  - What's changed that it only lasts ten minutes?
  - How come you need more and more?
  after: c1a82ecc
- text: When I ask again, Yusuf puts his fork down and looks properly, for a count of five. He's worked out five's the right length. >> He's had to study me, like a difficult router. I feel awful about it.
  prompts:
  - How does he react when you ask again?
  - What does Yusuf do when you say he didn't look properly?
  - Does he get frustrated?
  after: c1a82ecc
- text: Ilhan's heart's fine, I had my watch on her wrist before she'd finished the sentence. Which I suppose taught her the next bit. >> I saw her look at the number, then at me. I felt sick to my feet.
  prompts:
  - Is her heart all right?
  - Did you get her checked?
  - Were you worried something was really wrong with her?
  after: dd7b3653
- text: At nine I'd have wanted someone to say, budge up, and get in the bed with me. Not answer anything. Just be bigger than me. >> I could do that for Ilhan, couldn't I. It makes me ache for both of us.
  prompts:
  - What did you need at her age?
  - Does she remind you of yourself at nine?
  - What would you have wanted someone to say?
  after: dd7b3653
- text: The right questions are, what else could it be, what should we look out for, and can you spell that. My brothers would ask about the parking. >> To be fair, so would I, after. I just feel sick at the thought of a gap.
  prompts:
  - What are the right questions?
  - What would your brothers fail to ask?
  - What do you ask that they wouldn't?
  after: 37f282b7
- text: Mum could ask for herself, she argued a man out of a parking ticket last month. I just never leave her a gap to do it in. >> I don't think it's her that needs me there. That's an uncomfortable thought.
  prompts:
  - Could your mum ask for herself?
  - Does she need anyone to do the asking now?
  - Her English is fine, so could she manage?
  after: 37f282b7
- text: Tying it once would be jabs done, stair gate on, goodnight. What I do is sleep next to the camel with a torch, holding the rope. >> The camel's sick of me. I'd love to just walk off and leave it with Allah.
  prompts:
  - What does checking the knot look like?
  - How many times do you go back to the camel?
  - What would it be to tie it once and walk away?
  after: 0f49129c
- text: Maybe Mum does worry. She sleeps with her passport in her pillowcase, I've just thought. Perhaps she looks calm because she's had me to do it. >> I've never wondered that before. It makes me feel strange and tender.
  prompts:
  - Do you think she really doesn't worry?
  - Might your mum hide her fear?
  - Did you end up doing the worrying for her?
  after: 0f49129c
- text: I picked the smallest words I could find. I said "a little thing" and "some medicine". I made it sound like a filling. >> I thought if I said it small it might be small. I was so frightened.
  prompts:
  - What words did you choose?
  - How did you tell her?
  - What did you say to your mum?
  after: b0ea9943
- text: I do still have to know first. If there's bad news coming for anyone I love, I want to meet it at the door and have a word. >> It's the only position I've ever played. I'm so tired of the door.
  prompts:
  - Do you still feel you have to know first?
  - Is that why you're always on the lookout?
  - Does that connect with how you watch the children?
  after: b0ea9943
- text: I'd ask Mum, "Hooyo, when you're getting dressed, do you think of me?" That's all. She'd know what I meant. >> I've had it ready for years, in both languages. My mouth's gone dry.
  prompts:
  - What would you ask her, if you dared?
  - What's the question you want to put to your mum?
  - What do you need to know from her?
  after: 8e45411d
- text: The cancer did the scar, I suppose. It was there before I ever opened my mouth. I always start the story from where I come in. >> It's odd, thinking it had been growing while I was doing my spellings. I feel a tiny bit less huge.
  prompts:
  - Did you do that, or did the cancer?
  - Is the scar really down to you?
  - Who else was responsible?
  after: 8e45411d
- text: I hope Mum would look blank. Properly blank, like, what are you on about. And then be furious that I'd been carrying it. >> I'd love to be told off for that. I'm welling up.
  prompts:
  - What do you hope she'd say?
  - What would you want to hear from her?
  - What answer are you longing for?
  after: 8e45411d
- text: I think Yusuf was terrified. He's never driven down that road since, he goes round. I've noticed for months and not let myself add it up. >> He'd probably just say, "Yes." And I'd feel so sorry I never asked.
  prompts:
  - Do you think he was frightened?
  - What do you imagine Yusuf would answer?
  - How might he reply to that?
  after: cc7bcd92
- text: The boiler was making a ticking noise, so obviously we were all going to be gassed in our beds. It needed one little part. >> We've got four carbon monoxide alarms now. The engineer gave me a look, and I felt tiny.
  prompts:
  - What's wrong with the boiler?
  - Why the boiler?
  - What was the worry about the boiler?
  after: 4f34bc42
- text: On my phone I'm looking things up. Rashes, mainly, and how fast a child should breathe. I know how fast, I just like to see it written. >> Then it's time for the next check. I feel like a night porter.
  prompts:
  - What are you doing on your phone?
  - What do you look at in the night?
  - Are you googling symptoms?
  after: 5ca80895
- text: After Zak coughed I did his temperature, put my ear on his back, and looked up chest sounds. Then I sat outside his door with a stopwatch. >> He was singing to himself in there. I was absolutely petrified.
  prompts:
  - What did you do when you heard him cough?
  - How did you spend that evening?
  - Did you check on him?
  after: 35b8de3e
- text: If a customer said her son had coughed twice, I'd wait for the rest of the sentence. I wouldn't even sell her anything. >> I'm so sensible from behind a counter. It's maddening.
  prompts:
  - What would you tell a customer whose child coughed twice?
  - How would you see it at work?
  - What would you say to another mum about that cough?
  after: 35b8de3e
- text: It's lower in here because my heart's not banging. When it's banging, that feels like the proof. Why else would it be making such a fuss? >> So I'm believing my own ribs, basically. I feel a bit daft.
  prompts:
  - Why is it lower when I'm looking at you?
  - What changes between the moment and now?
  - What makes it seventy in here?
  after: e43645f6
- text: The other thirty per cent's me in my tunic, with her arms folded, going, Aisha, come on. She doesn't get much airtime. >> I like her, she's had some sleep. I wish she'd speak up.
  prompts:
  - What's the other thirty per cent saying?
  - What does the doubting part think?
  - What makes up the bit that doesn't believe it?
  after: e43645f6
- text: It feels fifty-fifty because there's only two pictures, fine and not fine. And the not fine one's in colour, with sound. >> Nobody's made a film of the other nine hundred and ninety-nine. It's so hard to feel them.
  prompts:
  - Why does it feel like fifty-fifty?
  - What makes it seem so much likelier?
  - How do you explain the gap between the number and the feeling?
  after: 82a08bba
- text: Only nought would do, and nobody's selling nought. I've looked. I'd want it in writing even then. >> So I'm holding out for something that doesn't exist. It makes me feel so tired.
  prompts:
  - Could you live with one in a thousand?
  - Does it have to be zero?
  - What number would be low enough?
  after: 82a08bba
- text: I'd know I was wrong if I looked up and it was an hour later and I'd been thinking about something else. Like dinner. >> I can't imagine it, honestly. I'd be so pleased to be surprised.
  prompts:
  - How would we know if the prediction was wrong?
  - What would show you it isn't true?
  - What result would surprise you?
  after: 779fb3ac
- text: I've always come down off the curtains eventually, or I'd still be up there from March. I just always thought it was something I'd done that got me down. >> Maybe I'd have slid off anyway. I feel a bit curious now.
  prompts:
  - Has anxiety ever not come down?
  - Has a feeling ever lasted for ever?
  - Have you ever stayed on the curtains permanently?
  after: 779fb3ac
- text: For the fifteen minutes I'll pair socks. We've got a whole bin bag of odd ones, it could see me through to Christmas. >> I'll be pairing them very angrily. It helps to know I'll have a job.
  prompts:
  - What will you do during the fifteen minutes?
  - How will you fill the wait?
  - What could you do with your hands meanwhile?
  after: 0101222b
- text: If I still need to when the timer goes, I get one ask. One, no follow-ups. I'm hoping I'll have forgotten what it was for. >> Knowing I can makes it bearable. I feel less like I'm being sent cold turkey.
  prompts:
  - What if you still need to after the timer?
  - What happens when the fifteen minutes are up?
  - And if the urge hasn't gone?
  after: 0101222b
- text: If it's a real emergency I won't be setting any timer. I'll know, I've seen one. You don't wonder about the real ones. >> If I'm wondering, it can wait. That's quite steadying, actually.
  prompts:
  - What if it's a real emergency?
  - Would you wait if one of them was really ill?
  - How will you know when not to wait?
  after: 0101222b
- text: What kept me going was being pregnant with Ilhan and sick of the bus. I wanted the thing on the other side more than I wanted to stop crying. >> I was stubborn as anything. I feel quite fond of that girl.
  prompts:
  - What kept you going round the roundabout?
  - How did you make yourself keep at it?
  - What helped you not give up?
  after: ddb7ded8
- text: The roundabout took about three weeks to get boring. One day I came off it and realised I'd been thinking about a sandwich. >> I never even noticed the fear leave. I felt a bit snubbed, and then amazing.
  prompts:
  - How long did it take to get boring?
  - When did the fear wear off?
  - How many times round did it take?
  after: ddb7ded8
- text: Yusuf's job would be to know what I'm meant to be doing, and raise one eyebrow when I'm not. He's got a very good eyebrow. >> It'd be us against the worry, for once. That feels much less lonely.
  prompts:
  - What could Yusuf do to help?
  - How would he be in on it?
  - What job would you give him?
  after: 44303bad
- text: Okay. You stay there and I'll be scared. It's very odd, doing it in front of someone, like eating on a bus. >> It's not as big with two of us looking at it. I feel a bit weepy.
  prompts:
  - I can stay here while you're scared.
  - I'm not going anywhere, and I won't answer it.
  - Let's do that now, I'll just be with you.
  after: d2681032
- text: I'm sad that it's all gone so hard. I had this nice easy family, and I've still got them, and I can't get at them. >> It's like they're behind the counter and I'm in the queue. I really miss them.
  prompts:
  - What's the sadness about?
  - What are you sad for?
  - Do you know what's making you sad?
  after: 1d5f282f
- text: I think I slowed down because you didn't speed up. Usually people start racing me, or edging to the door. You just stayed the same. >> I had nothing to keep up with. It feels a bit like getting off a trampoline.
  prompts:
  - What helped you slow down?
  - How did that happen, do you think?
  - What's let you settle?
  after: 7a3c4c5a
- text: I last felt my back on a chair about January. At home I perch. I've worn out just the front four inches of the sofa. >> I'd forgotten chairs do the holding for you. I feel so heavy.
  prompts:
  - When did you last feel like this?
  - Is it a long time since you leaned back?
  - Do you ever feel this at home?
  after: 7a3c4c5a
- text: Okay. I'll just sit here and shake a bit, then. It's quite a nice carpet, I'd never seen it. >> Nothing's rushing in. I feel oddly safe.
  prompts:
  - Then let's not add anything.
  - We can just sit with it.
  - There's no need to fill the space.
  after: 5f86e535
- text: The shaking's in my knees and my jaw, like after having a baby. Not frightened shaking. More like something's been put down. >> I don't want to look it up, which is a first. I feel tired and soft.
  prompts:
  - Where's the shakiness?
  - What's the shaking like?
  - What do you notice in your body now?
  after: 5f86e535
- text: I'm holding it. It's like having a wasp in my mouth. My toes have curled right up in my shoes. >> It's still there, but it's stopped getting louder. I feel sick and a bit proud.
  prompts:
  - See if you can hold off asking.
  - Try letting the urge be there.
  - Don't ask, just notice what it does.
  after: cc063458
- text: The only bit I can get at is the checking. The scared turns up whatever I do. So I'd have to be scared and not collect the prescription. >> It'd just sit on the shelf with my name on. I feel twitchy thinking about it.
  prompts:
  - Where could you break the cycle?
  - Which part could you change?
  - How do you stop the repeat?
  after: 3c811556
- text: The side effects are no sleep, a worn-out husband, and needing a bit more every month. I'd never let a customer stay on it. >> I'd be ringing their GP. It's sobering, seeing it on my own label.
  prompts:
  - What are the side effects?
  - What does that cycle cost you?
  - What's the long-term price of checking?
  after: 3c811556
- text: The first room's at the hospital, with Mum, when I was eleven. Plastic chair, a man talking, and everything depending on me listening hard enough. >> I can smell it. I feel about four foot tall.
  prompts:
  - Which room are you thinking of?
  - What was the first room?
  - Where were you the first time you had to catch it?
  after: fe4b9c5a
- text: What's different is I'm not the only one in the room now. There's Yusuf, and a GP who speaks my language. I just don't look round. >> I'm still sat like it's only me. It's sad, and a bit of a relief.
  prompts:
  - What's different now from then?
  - Are you still the only one in the room?
  - Who else is there to catch things these days?
  after: fe4b9c5a
- text: I did the letters, the phone, the shopping list and the little ones' shoes. I knew which day the rent went out before I knew my times tables. >> I had my own key on a string. I felt ever so important, and ever so worried.
  prompts:
  - What did you have to do?
  - What jobs fell to you?
  - What were you in charge of?
  after: 489bcabd
- text: I can't be angry with them, they'd lost a whole country. I do wish someone had said, once, sorry about this, love. >> That's all it would have needed. I feel disloyal even wanting it.
  prompts:
  - Are you angry with them about it?
  - Do you wish they'd done it differently?
  - Did you ever resent it?
  after: 489bcabd
- text: My worry about dropping midnight is that I'll just lie there doing it with my ears. And that if he's warm at two, I'll think, since when? >> I'd have a gap in the book. It's silly how much that frightens me.
  prompts:
  - What worries you about dropping the midnight one?
  - Anything you're nervous about with trying that?
  - What do you fear if you skip it?
  after: ca9452e0
- text: Four o'clock's when he sleeps deepest, he doesn't even twitch. And I read once it's when most people die, which I wish I hadn't. >> It was about old people in hospital. It still turns me cold every night.
  prompts:
  - Why is four o'clock the hardest?
  - What's special about the four o'clock check?
  - Why not that one?
  after: ca9452e0
- text: I trust Yusuf with my life, just not with a thermometer. He didn't see the seizure, so he doesn't know what he's looking for. >> He goes in expecting a sleeping child. I envy that so much.
  prompts:
  - Don't you trust him to do it?
  - Why wouldn't his check count?
  - What might Yusuf miss?
  after: 5aa15701
- text: With the thermometers hidden I'd be like a smoker going through coat pockets. I'd find them, as well, he only knows two places. >> I'd have to choose not to look. That feels harder than him hiding them.
  prompts:
  - How would you feel with the thermometers hidden?
  - Could you cope without them?
  - Would you go looking?
  after: 1bc560dc
- text: Doing it together would be like the old days, us two against something. We were brilliant when we had mice. >> I've missed being on his team. It makes me feel warm, and a bit shy.
  prompts:
  - What would it be like to have him on your side?
  - How would it feel to do this together?
  - Might it bring you closer?
  after: 1bc560dc
- text: If I get a flip I'll carry on labelling. And no fingers on the neck, I know, I'd already thought of that loophole. >> I'll keep a basket in each hand. I feel nervous, but it's only till three.
  prompts:
  - What will you do when you want to check your pulse?
  - How will you stop yourself using your fingers instead?
  - What if you get a flip that morning?
  after: 4eb5b252
- text: I'll put a number on a spare label every hour and stick it inside my pocket. Just how scared, nothing about beats. >> I'm curious whether they go down. I'd love to bring you a little slope.
  prompts:
  - How will you record how it went?
  - What will you note down?
  - Could you rate the anxiety each hour?
  after: 4eb5b252
- text: I suppose the important ones do keep. They've kept since February with no trouble at all. It's only the boiler that goes off. >> I'll try and believe there's a next week. It makes my chest a bit looser.
  prompts:
  - If it's important, it'll keep until next week.
  - We can come back to anything you've missed.
  - Could you trust it to wait?
  after: e74c101e
- text: When you shut the door I'm back to being the only one who knows. It's like the end of visiting time, and I'm the one staying in. >> That's why I dawdle. I feel a bit abandoned, and I know that's not fair.
  prompts:
  - Does the ending feel like being left alone with it?
  - Is it hard to say goodbye to me?
  - What's it like when I close the door?
  after: e74c101e
- text: I'm listening for a thud, or for it going too quiet. Or somebody saying my name in a certain voice. >> I can hear it under the hairdryer, when it's not there. My nerves are in shreds.
  prompts:
  - What are you listening out for?
  - What's the call you're waiting for?
  - What do you expect to hear?
  after: ad9262a3
- text: Off duty would be both shoes off, and a cup of tea I drink all of. I'd probably be asleep before the bottom. >> I want it so much it makes my eyes sting.
  prompts:
  - What would it be like to be off duty?
  - You'd love to take the shoe off for a while.
  - Imagine not being on call for an hour.
  after: ad9262a3
- text: That handbag's got two thermometers, Calpol, a foil blanket and every bad thing I've ever thought of. I've got a dent in my shoulder. >> I'd like to go out with just keys one day. I feel lighter even leaving this much.
  prompts:
  - What else is in the handbag?
  - It's been heavy, carrying it around.
  - What's it been like lugging it about all week?
  after: 6c66e06d
- text: If it comes back at night I'll tell it, you're at the counsellor's, you're not due till next week. Like a dog in kennels. >> It'll howl a bit. I feel comforted, though, picturing it here.
  prompts:
  - What will you do if it comes back at night?
  - And if you want to pick it up again?
  - How will you remind yourself it's here?
  after: 6c66e06d
- text: Quick enough means spotting it before it's started. I've got this idea there's always a minute when it could be stopped, and it's my minute. >> Nobody's ever told me there is one. I still live in terror of missing it.
  prompts:
  - Why would it come down to how quick you are?
  - What does quick enough mean?
  - Is it all on your speed?
  after: 6ff08465
- text: Losing them that often, I never get back up to full. I'm still wobbly from Tuesday's when Thursday's comes in. >> Then they run out of school wanting a snack, and I can hardly look at them. It's so draining.
  prompts:
  - What does it do to you, losing them so often?
  - That's a lot of grief for one week.
  - How do you recover each time?
  after: d0837dfa
- text: I thought the water bottle might be a warm-up. Like she'd rung to tell me something awful and lost her nerve. >> It's what I'd do, you see. I'd start with the bottle, and that's what scares me.
  prompts:
  - What did you think they might be hiding?
  - Why would the school keep something from you?
  - What made you doubt them?
  after: 56617caf
- text: I picture the coach on its side in the gorge. Or Ilhan taken ill underground, where there's no signal, and me not even knowing. >> It's the no signal that finishes me. Two hours where I couldn't be told.
  prompts:
  - What are you afraid will happen on the trip?
  - What do you picture in the caves?
  - What's the worry about the coach?
  after: da1e1534
- text: Yusuf wants her to go, he's offered to sign it himself. I said I'd do it in a minute. That was a fortnight ago. >> He won't go over my head. I almost wish he would, and that makes me ashamed.
  prompts:
  - What does Yusuf think about the trip?
  - Couldn't her dad sign it?
  - Does your husband want her to go?
  after: da1e1534
- text: I'd never blame another mum for signing, all twenty-nine of them have. It's only my biro that makes coaches crash. >> It sounds ever so big-headed, put like that. It still feels true in my hand.
  prompts:
  - Would signing make it your fault?
  - Does a signature cause an accident?
  - Would you blame another mum who signed?
  after: fb03f5fe
- text: Not signing's got my name on too, hasn't it. That's Ilhan sat in with Year Three, doing a wordsearch, and that one's definite. >> I hadn't counted it as a thing happening to her. I feel rotten.
  prompts:
  - What are you signing for if you don't sign?
  - Is not signing a choice too?
  - What does it cost her if you don't?
  after: fb03f5fe
- text: I want to have signed it by Friday. I'd just like to do it under anaesthetic. I know which answer's right, that's never been the trouble. >> Every day I leave it, she gets a bit more polite. It's killing me.
  prompts:
  - What do you want to do by Friday?
  - Will you sign it?
  - What would help you decide?
  after: 049534c7
- text: I found out in February, when Sami went from asking for something to being on the floor. There wasn't a bit in between. >> I'd always assumed you'd get some notice. I feel so betrayed by that.
  prompts:
  - How did you find that out?
  - What taught you things can just happen?
  - When did you learn it?
  after: 281dd149
- text: I'd un-know it tomorrow if there was a tablet. But Mum knows it, better than me, and she still buys green bananas. >> So it can be done. I just can't see how, and I feel left behind.
  prompts:
  - Would you want to un-know it?
  - Could you live with knowing?
  - Is there a way to know that and still enjoy life?
  after: 281dd149
- text: I don't know who I'm paying. It's not Allah, He's never asked for it. It's like a direct debit to a company I can't find. >> I daren't cancel it, in case. It's taking everything I've got.
  prompts:
  - Who are you paying?
  - Does the worry really buy any cover?
  - Has the policy ever paid out?
  after: 92387ee4
- text: If I missed a day's worrying, I feel like it'd be noticed. Something would look up and go, oh, she's not covered. >> I know how that sounds. I've gone cold just saying it.
  prompts:
  - What would happen if you missed a payment?
  - What if you had a day without worrying?
  - Do you believe the worry keeps them safe?
  after: 92387ee4
- text: Nobody put me on duty. One of my brothers wandered off in Broadmead once, and I was the one who noticed. After that it was just mine. >> Mum said, "What would I do without you?" I felt ten foot tall, and I never slept the same.
  prompts:
  - Who put you on duty?
  - Did someone ask you to count heads?
  - How did that become your job?
  after: e9c5b8a1
- text: At the park now I stand under whoever's highest with my arms out. I've been up the climbing frame in an abaya. >> The other mums have stopped saving me a bit of bench. I feel so silly, and I can't sit.
  prompts:
  - What happens at the park now?
  - What do you do instead of sitting?
  - How are you at the playground these days?
  after: d906299c
- text: I could do five minutes on the bench. The near one, by the gate. With a coffee, so I've something to hold that isn't a child. >> I'll be sat like I'm on a drawing pin. But I'd really like to have done it.
  prompts:
  - Could you try five minutes on the bench?
  - What would be a first step towards that?
  - How about sitting down just briefly this week?
  after: d906299c
- text: I could live with a three. Three's just a mum, isn't it, three's remembering the sun cream. I wouldn't trust a nought. >> It sounds like a holiday, a three. I feel wistful just saying it.
  prompts:
  - What number could you live with?
  - Where would you like it to be?
  - What would be manageable?
  after: 4060a0c7
- text: Not all the lights came back. The emergency ones did, those horrible green ones. I've been going round by those since February. >> Everything's visible and nothing's cosy. I miss the proper light.
  prompts:
  - Have the lights come back on?
  - Is some of it still dark?
  - Did everything come back when he breathed?
  after: 53d18fb8
- text: Thank you for not needing a word. I've been trying to find one for eight months, I think that's what all the others are. >> It's very quiet, not looking for it. I feel like I could sleep.
  prompts:
  - We don't need a word for it.
  - I can stay with you in that.
  - There's no need to explain it.
  after: 53d18fb8
- text: It has already happened, for me. When I go in at night I'm not thinking what if. I'm thinking, not again. >> Nobody's got a leaflet for again. It's so lonely.
  prompts:
  - So when you worry, you're back there.
  - Is it more like a memory than a prediction?
  - It's already happened, for you.
  after: 9babfbb0
- text: I need someone to say, that happened to you. Not it won't, not it's rare. Just that it did. >> I don't think I'd need telling twice, with that one. My eyes have gone hot.
  prompts:
  - What do you need, if not statistics?
  - What would help more than being told it's unlikely?
  - What should people say instead?
  after: 9babfbb0
- text: I made the tea because if I'd sat down I'd have had to be someone it happened to. With a tray, I was just the hostess. >> I did about ninety cups. I remember feeling like my head was a long way off.
  prompts:
  - Why did you make the tea?
  - Could you have let them look after you?
  - What would have happened if you'd sat down?
  after: a1bed995
- text: The kids would ring 999, I've drilled them. They think it's a game called Hooyo's Asleep. Zak's best time is forty seconds. >> What sort of person invents that game? I feel sick when they ask to play it.
  prompts:
  - What would the children do?
  - Would they know how to get help?
  - What do you picture happening next?
  after: de5e5233
- text: When I'm the only adult I leave the front door on the latch, so the paramedics can get in. And nobody has a bath till Yusuf's home. >> I tell them we're saving water. I'm on edge till I hear the van.
  prompts:
  - Do you avoid being alone with them?
  - Does that fear change what you do?
  - What do you do when you're the only adult?
  after: de5e5233
- text: If it's only frightened, I'd stop interrogating it. Give it less tea and an early night, and take it for a walk now and then. >> It's what I'd do for a child. I feel quite tender towards it.
  prompts:
  - How would you treat a frightened person's heart?
  - What would you do differently if that were true?
  - What does that frightened person need?
  after: aa2bc7f1
- text: Frightened person fits better. A faulty heart wouldn't know when I was in a queue, or take the day off for a wedding. >> I hate it when the boring answer's right. It's a relief too, though.
  prompts:
  - Which explanation fits the facts better?
  - Faulty heart or frightened person, which is more likely?
  - How well does that fit with the tests?
  after: aa2bc7f1
- text: The shortcut told me he'd stopped looking at the photos. I'd been living on those three words, and they were coming out of a machine. >> I can't even blame him, he's got gloves on up there. It still hurt so much.
  prompts:
  - What did it say to you, that he'd saved it?
  - Why did that sting?
  - What does the shortcut mean to you?
  after: 767c617b
- text: The ones who stop come back in a fortnight, all smug, breathing. Some do one nostril at a time, which I suppose would be giving up my sister first. >> They all say day three's the worst. I feel a bit hopeful, and a bit got.
  prompts:
  - Do the customers manage it?
  - What happens to the ones who stop?
  - How do they get through that week?
  after: fe055ba2
- text: What I don't like is the horrible week. I tell customers about it ever so cheerfully, and I've never had to be the nose. >> I'd be doing it at three in the morning, with him right there. I feel panicky already.
  prompts:
  - What don't you like about it?
  - What's the scary part of where it's going?
  - Why does that make you uneasy?
  after: 3d3bfc10
- text: Gradually I could maybe do. We'd never stop someone's tablets dead, we'd taper. I could do a reducing dose of Yusuf. >> I'd like a little chart for it. That feels much less like a cliff.
  prompts:
  - We can go at your pace.
  - Nobody's going to make you stop all at once.
  - We could cut down gradually.
  after: 3d3bfc10
- text: After Yusuf went down I sat on the top stair till dawn prayer, where I could hear him and Sami both. I didn't ask anybody anything. >> There wasn't anybody left to ask. It was the longest two hours of my life.
  prompts:
  - What did you do after he went downstairs?
  - How did you get through the rest of the night?
  - What happened once you were on your own?
  after: ac2ea23a
- text: I'd done the two o'clock check and Sami's hand was cold. It was just outside the duvet. But I lay there an hour and it grew. >> By three I'd have woken the King. I was absolutely beside myself.
  prompts:
  - What made you need the promise that night?
  - What had happened before you woke him?
  - Why at three in the morning?
  after: ac2ea23a
- text: We've not discussed it because I'm scared he meant it. While it's just a thing he said at three in the morning, it doesn't count. >> So we're being ever so nice about the dishwasher. It's horrible.
  prompts:
  - What stops you discussing it?
  - Why haven't you talked it through?
  - What would happen if you brought it up?
  after: 859cf1f3
- text: Before, we talked about rubbish. Who we'd eat first on a desert island, what the neighbours were building. Nobody's glands came into it. >> I didn't know that was the good stuff. I miss him terribly.
  prompts:
  - What were your conversations like before?
  - What did you two use to talk about?
  - What do you miss about talking with him?
  after: c5f84224
- text: I've not asked about the long jobs. It could be the overtime, we do need a new fridge. But he comes back looking like he's been to a spa. >> There's bad signal out there. I feel like something he needs a rest from.
  prompts:
  - Have you asked him about the long jobs?
  - Do you know he's avoiding you?
  - Could there be another reason he goes to Weston?
  after: c5f84224
- text: The manhole tells me it goes off by itself if nobody feeds it. Like a cat that tries next door. >> I've been telling myself it only stops when he answers. I feel a bit conned.
  prompts:
  - What does that tell you?
  - So what happened to the anxiety without an answer?
  - What can you learn from the manhole day?
  after: 2e22d4b9
- text: The first half hour I rang eleven times. Then Zak got a bead up his nose, and then it was lunch, and I just sort of drifted off it. >> I didn't do anything clever. That's what's so odd, and quite cheering.
  prompts:
  - What did you do for those three hours?
  - How did you get through it?
  - What was it like when he didn't reply?
  after: 2e22d4b9
- text: I'd be willing to find out, once. I'll pick a medium one, a rash, not a lump, and write down the number every ten minutes. >> I've never seen the far side of half an hour. I'm scared, and nosy.
  prompts:
  - Would you be willing to find out what happens after?
  - Shall we test it?
  - Could you try not asking once and time it?
  after: c53e8b09
- text: Unbearable's me banging pans and sighing at Yusuf, so he'll ask what's wrong, so technically he brought it up. >> I know all my own loopholes. It's embarrassing, listing them.
  prompts:
  - What does unbearable to live with look like?
  - How would you behave during that half hour?
  - What would the family see?
  after: c53e8b09
- text: I think you've spotted something in what I said, some symptom, and you're working out how to tell me. I know you're not even a doctor. >> Anyone quiet and kind looks like bad news to me. It makes my stomach drop.
  prompts:
  - What do you think I know?
  - What might I be keeping from you?
  - What do you imagine I've spotted?
  after: 528f3ac3
- text: I never did cry about Mum. I kept meaning to, once the little ones were asleep, but I shared a bed with my sister. >> So it's twenty-three years overdue. I can feel it, sometimes, behind my nose.
  prompts:
  - Did you ever get to cry?
  - Where did the tears go?
  - Did you cry on your own afterwards?
  after: a44dff9f
- text: Instead of crying I talked. I told Mum the whole plot of Neighbours, all the way home on the bus. She'd never seen it. >> I've not really drawn breath since. That's a sad thought.
  prompts:
  - What did you do instead of crying?
  - How did you hold it in?
  - How does a child manage that?
  after: a44dff9f
- text: That's why it never sticks, isn't it. Whenever anyone says it's fine, I hear a little girl who doesn't know what she's talking about. >> And I keep making people say it. I feel dizzy, seeing that.
  prompts:
  - Is that why reassurance never sticks?
  - So when Yusuf says it's fine, you hear that day.
  - No wonder you can't believe it from anyone.
  after: 20707bfe
- text: I could trust, "I don't know, but I'm here." Nobody's ever come to the door six weeks later about that one. >> It's much less than I've been asking for. It makes me feel calmer, which is strange.
  prompts:
  - What would be safer to hear?
  - Is there something you could trust instead?
  - What words would actually help?
  after: 20707bfe
- text: It was the doctor's job. I'd be sacked if I handed a child a bag of tablets and didn't check. I make grown men repeat it back. >> I've never held him to what I'd hold a Saturday girl to. I feel hot all over.
  prompts:
  - Whose job was it to make sure you understood?
  - Who was the adult in that room?
  - Where does the responsibility really lie?
  after: 95bf578b
- text: I am angry. He told a woman she had cancer and she said thank you and beamed, and he didn't think, that's odd. >> It's so different from the guilt. It goes outwards, and I feel sort of tall.
  prompts:
  - You have every right to be angry.
  - Let yourself be angry with him.
  - That anger makes sense to me.
  after: d2e276c2
- text: The anger's been going on me, I think. It had to go somewhere, and he was a doctor, and I was handy. >> Twenty-three years of his telling-off, I've had. I feel robbed.
  prompts:
  - Where has the anger been all these years?
  - Did you turn it on yourself instead?
  - What's it like to be cross with someone other than you?
  after: d2e276c2
- text: If Mum hesitated, it'd mean she's thought it. That on some bad night, with the drain in, she thought, if only Aisha had listened. >> She'd be allowed. I just couldn't ever unsee it.
  prompts:
  - What would a hesitation mean?
  - What would you read into that second?
  - If she paused, what would you conclude?
  after: 0a148e66
- text: I was eleven when I was in charge of the words. I had a pencil case shaped like a dog. It didn't feel young at the time. >> It sounds young in here. I feel a bit sick, and a bit sorry for her.
  prompts:
  - How old were you?
  - Should a child have been in charge of the words?
  - Were you old enough for that job?
  after: d0438ad6
- text: I've seen Mum cry twice. Once on the phone, when her brother died back home, and once when her hair came out in the comb. >> Both times I went and tidied a cupboard. I was so frightened.
  prompts:
  - When have you seen her cry?
  - What were the two times?
  - What makes your mum cry?
  after: 17ec31bf
- text: Me and Mum talk about what's defrosting, who's getting married, and the price of lamb. Then she rings back because she forgot a wedding. >> I'd be lost without it. It's just never about either of us.
  prompts:
  - What do you talk about three times a day?
  - What are the calls about?
  - What does practical closeness look like?
  after: e806d2e2
- text: What we never go near is the year Mum was ill. It's like it happened to some people we used to live next door to. >> I can feel it there whenever there's a pause. So I don't leave any.
  prompts:
  - What don't you talk about?
  - What have you never gone near?
  - Is there something unsaid between you?
  after: e806d2e2
- text: I'll have a minute, thanks. My body's here but the rest of me's still indicating. Right. Bag down. That's me landed, more or less. >> It's the first time I've stopped since six. I feel a bit dizzy.
  prompts:
  - Sounds like a stressful journey, take a moment.
  - Would you like a minute to arrive?
  - Let's let you land first.
  after: eea75d67
- text: In myself I'm frazzled. You'll notice I gave you the roads first, I always do the travel before the news. >> The news is I'm tired and I've been scared all week. It feels bald, just saying it.
  prompts:
  - How are you, apart from the traffic?
  - And how are you in yourself?
  - Now you're here, how are you feeling?
  after: eea75d67
- text: The caffeine can't be helping. I'm basically taking a palpitation seven times a day and then wondering who did it. >> I've known that all along, with my work head. I feel a bit sheepish.
  prompts:
  - Could the caffeine be causing the palpitations?
  - Do you think the tea affects your anxiety?
  - Might that be feeding the jitters?
  after: fceee7b1
- text: With the nearly ones I get outside, sip my water and ring my sister. I've always assumed that's what stops them. >> I've never let one run to see. I feel like I've only just got away, each time.
  prompts:
  - What stops the nearly ones becoming full ones?
  - What do you do when you feel one starting?
  - How do you head them off?
  after: 32bbdc12
- text: A conversation about nothing's like whether a horse knows it's Tuesday. Me and Yusuf once got to Birmingham on that. >> You can only do it when nobody's dying. I long for it.
  prompts:
  - What's a conversation about nothing?
  - What would you and your husband talk about?
  - Why does talking about nothing matter?
  after: 9dd07ba3
- text: You've not done anything, you're always very nice. It's just I'd need a coffee. I've heard myself on voice notes. >> I assume everyone's being brave about me. It's a sad way to go round.
  prompts:
  - What makes you think I need a strong coffee?
  - What have you seen that tells you I dread it?
  - Do you believe you're hard work for me?
  after: a6c17852
- text: If I wasn't holding it all up, I suppose I'd just be their mum. Snacks, and being told about Minecraft. It's a big demotion. >> I think I'd be good at it. I feel a bit giddy.
  prompts:
  - What would you be, if you weren't holding it all up?
  - What's left for you if you're redundant?
  - What would your job be then?
  after: fcd2b047
- text: Alive by themselves sounds so cheeky of them. All that breathing going on, in other rooms, unsupervised. >> It's wonderful, really. It makes me want to laugh and cry.
  prompts:
  - Alive by themselves, how does that sound?
  - What's it like to think they don't need you watching?
  - Can you imagine that?
  after: fcd2b047
- text: If nobody's in charge, letters don't get opened and children get left on buses. That's what I grew up thinking, and I was usually right. >> I've never tried it with other adults about. It makes me feel seasick.
  prompts:
  - Does someone have to be in charge?
  - What if nobody was in charge for a minute?
  - What happens if you're not the one in control?
  after: d9f1e47b
- text: I think it really started when I was a kid, doing the talking for Mum. February just woke it up. It knew where everything was kept. >> I've been blaming a three-year-old's ear. I feel stunned.
  prompts:
  - When do you think it really started?
  - So it goes back further than February?
  - How old is this feeling?
  after: c702e890
- text: It does change it. I thought I'd gone mad at thirty-four, over nothing. It's more like I've been carrying a full pan for years and got jogged. >> Anyone would spill. I feel a lot less ashamed.
  prompts:
  - Does that change how you see yourself?
  - What's it like to realise that?
  - Does it help to know where it's from?
  after: c702e890
- text: When you don't laugh it just sort of lies there, full size. I want to pick it back up and do it again with a voice. >> I'm a bit relieved, too. It's tiring, being the cabaret at my own accident.
  prompts:
  - What if I didn't laugh?
  - I'm not laughing, it sounds awful.
  - What's it like when I take it seriously?
  after: 31286e09
- text: The straight version is, I'm frightened all the time and I don't know how to stop. There. That wouldn't get a laugh at a wedding. >> My face doesn't know where to go. I feel very bare.
  prompts:
  - Could you say it with a straight face?
  - Try telling me without the joke.
  - What's the unfunny version?
  after: 31286e09
- text: It is like grieving, isn't it. I just didn't think you could, with everybody still at the table asking for ketchup. >> It helps, having it called something. I feel like I could have a proper cry.
  prompts:
  - You're allowed to grieve even though nobody died.
  - That's a real loss.
  - It sounds like mourning.
  after: 2182ad7b
- text: At that age I should have been doing handstands and falling out with people about gel pens. I used to watch them from the ninth floor. >> I thought they were a bit immature. I was so jealous, really.
  prompts:
  - What should you have been doing at that age?
  - What did you miss out on?
  - What would an ordinary childhood have had?
  after: 3300fc79
- text: Hearing it was too much is like someone taking a bag off me that I'd thought was part of my arm. >> I want to say, oh, it was fine. I'm not going to, and it's making me cry.
  prompts:
  - What's it like to hear someone say it was too much?
  - How does it feel to have that recognised?
  - Has anyone said that before?
  after: 3300fc79
- text: The meditation lady said, "Notice your heartbeat," and I noticed it had a gap in. Ten minutes later I was giving a nurse my date of birth. >> The whale music was still going. I was mortified.
  prompts:
  - What happened when you tried it?
  - Tell me about ringing 111.
  - How did the meditation go wrong?
  after: 9432705d
- text: Something outside me might work. I'm fine with things I can see, it's only the inside that's haunted. I could count your books. >> I like that better already. It's a relief not to be sent back in there.
  prompts:
  - Would something outside your body work better?
  - What about noticing things in the room instead?
  - Could you focus on sounds or your feet?
  after: 9432705d
- text: It's all right, you're in a long queue of people who've said it. You're the first to take it back, though. >> I feel less useless for that. I really have been trying.
  prompts:
  - You're right, that wasn't helpful, sorry.
  - I didn't mean it's easy.
  - Sorry, I know you can't simply stop.
  after: af3e3108
- text: Leaving my heart alone would be, it flips, and I say "bless you" and carry on. Like it's sneezed. No fingers, no watch. >> I'll forget, loads. But I like the idea of us being on speaking terms.
  prompts:
  - How could you be kinder to your heart this week?
  - What would leaving it alone look like?
  - How will you stop staring at it?
  after: 1549b00d
- text: Probably's as far as anyone goes, isn't it, even cardiologists. I'm trying it on. It's a bit draughty round the back. >> Everyone else is wearing it, I suppose. I feel nervous, and a bit normal.
  prompts:
  - You said probably fine.
  - Can you live with probably?
  - Is probably enough?
  after: 1549b00d
- text: I'd wait and see once, if I can write the numbers down. I'm much braver with a pen. Every five minutes, till it drops or I do. >> I've honestly no idea what the graph will do. I feel sick and interested.
  prompts:
  - Would you be willing to wait and see?
  - Shall we find out whether it comes down?
  - Could you time it this week?
  after: 4a37553c
- text: The longest I've waited's about four minutes, and that was because I was on the toilet without my phone. >> So I've only ever seen the going up. No wonder I think that's all it does.
  prompts:
  - What's the longest you've waited?
  - How long have you lasted before?
  - When do you usually give in?
  after: 4a37553c
- text: I'm offended because the clock's my job. It's like someone coming in my kitchen and knowing where the colander is. >> If you can do it, maybe anyone can. That makes me feel a bit wobbly.
  prompts:
  - Why offended?
  - What's the offended bit?
  - Does it feel like I'm taking your job?
  after: dac9ad6d
- text: Being looked after's like wearing someone else's coat. It's lovely and warm, and I keep thinking they must be freezing. >> I'll try and keep it on. I feel a bit shy.
  prompts:
  - What's it like being looked after?
  - Can you let me do that for you?
  - Is that an unfamiliar feeling?
  after: dac9ad6d
- text: Grapes are exactly the size of a child's windpipe, it's like they were designed for it. And button batteries burn through. We've got a poster at work. >> I've taped up every remote in the house. I can't walk past a fruit bowl without a shudder.
  prompts:
  - Why grapes?
  - What's dangerous about grapes?
  - Grapes and button batteries?
  after: 496edae0
- text: Denise is on the counter at work. I said her new fringe was brave, and she said, "Mm." That's half a page. >> She brought me a yoghurt next day, so I think we're fine. It was quite restful, worrying about something that can't die.
  prompts:
  - Have you offended Denise?
  - What happened with Denise?
  - Who's Denise?
  after: 496edae0
- text: The ones I can do something about are the grapes and Denise. A knife and a sorry. The other ten pages haven't got a handle on. >> I spend the most time on the ones with no handle. That's so frustrating to see.
  prompts:
  - Which of those could you actually do something about?
  - Are some of them solvable problems?
  - Can you sort them into real and what-if?
  after: 496edae0
- text: When Zak said I didn't laugh, I did a big one, late. He looked at me like I'd given him a pretend present. >> Then he went and told it to the fridge. I felt about an inch high.
  prompts:
  - How did you feel when he said that?
  - What was it like to hear "you didn't laugh"?
  - What did you say back to Zak?
  after: bedd921f
- text: I did a Bristolian Gruffalo, and all the princesses were my auntie Hodan. Zak used to laugh till he got hiccups. >> I read it in my normal voice now, quite fast. I miss it as much as they do.
  prompts:
  - What voices did you do?
  - Tell me about being the fun one.
  - Can you still do them?
  after: bedd921f
- text: Hearing that's like finding I've been guarding the front door while the back's wide open. They're going anyway, a day at a time, just by growing. >> And I'm missing it. I feel winded.
  prompts:
  - What's it like to hear yourself say that?
  - How does that land?
  - That seems an important thing to have said.
  after: aca3e1ad
- text: I'm losing what they're like. I could tell you Zak's resting pulse, but I don't know who his best friend is this term. >> I used to know all the politics. It makes me so sad.
  prompts:
  - What are you losing of them?
  - What's slipping away?
  - In what way are you losing them?
  after: aca3e1ad
- text: That mum's still in here, I hear her sometimes. A good song comes on and my hip goes, and then I think, hard floor, and turn it down. >> She's getting ever so bored. I feel like I've grounded her.
  prompts:
  - Where has that mum gone?
  - Is she still in there?
  - What would bring her back?
  after: 5b9a73f7
- text: Other people's kids seem to live on no worrying at all. Kerry's eat things off the pavement and they're enormous. >> So it's only mine that run on it. I know that can't be right, and I'm still scared to stop.
  prompts:
  - Do other children stay alive without their mums worrying?
  - What about mothers who don't worry?
  - Does Yusuf's not worrying put them at risk?
  after: 81cf40e8
- text: I was relaxed the morning of Sami's seizure. Properly relaxed, in my slippers. It's the last time I was, so you can see how it looks. >> One go, and I've built a whole religion on it. I feel sick remembering the slippers.
  prompts:
  - When did you relax and something happened?
  - Was there a time you let your guard down?
  - Where did that belief come from?
  after: 81cf40e8
- text: I could test it for ten minutes, maybe, while they're at school and it's someone else's fault. Sit in the car and deliberately not. >> It feels like holding a match near the curtains. But I would like to know.
  prompts:
  - Could we test that, with a short break from worrying?
  - Would you try relaxing for ten minutes and see?
  - How could we find out if it's true?
  after: 81cf40e8
- text: That kid needs a big hand to come down and get hold of hers. She doesn't need explaining to. She just wants to be found. >> I can nearly feel it. It's made my eyes prickle.
  prompts:
  - What does that lost kid need?
  - What would help her?
  - What's she hoping for?
  after: fddf1e61
- text: I never got lost as a kid, I was the one who went to the desk about the others. That frightened bit's about eight, though. >> I think she's been waiting for a quiet moment. I feel sorry for her.
  prompts:
  - Did you ever feel like that as a child?
  - Were you ever lost yourself?
  - How old does that frightened part feel?
  after: fddf1e61
- text: Twenty minutes is what I reckon I could stand, in a car, with one of them ill in the back. I've driven it from different places, to check. >> It's not medical, it's just the length of my nerve. I feel trapped by it.
  prompts:
  - Why twenty minutes?
  - How did you decide on that distance?
  - What happens beyond twenty minutes?
  after: b11793ce
- text: Slowly. My little boy had a seizure. And I was there. Oh, it's got corners, at that speed. >> I can feel every word go down. My hands have started.
  prompts:
  - Could you try saying it slowly?
  - What would happen if you slowed it down?
  - Take your time and say it again.
  after: '92063606'
- text: What I'm rushing past is seeing it. If I say it quick it's just words. Any slower and the kitchen starts filling in round them. >> I can get the tiles already. It frightens me how near it is.
  prompts:
  - What's the shakiness about?
  - What are you rushing past?
  - What might catch up with you?
  after: '92063606'
- text: Two in three don't, I know. Nobody's ever put it that way up, or they did and I was busy fainting inside. And even the one's all right. >> It's the same number and it sounds like a different doctor. I feel a tiny bit cheated.
  prompts:
  - That means two in three don't.
  - What about the two out of three?
  - Did you take in the part about no harm?
  after: d67b45e7
- text: When Sami's six I'd like to say I'll stop. But Zak's six, and I had him down for pneumonia last week. >> So there isn't really a finish line. That makes me feel quite desperate.
  prompts:
  - Will you stop worrying when he's six?
  - What happens when he turns six?
  - Do you think you'll relax then?
  after: d67b45e7
- text: I think a cold person does that. One of those mums in the documentaries, where the neighbours say she kept them very clean. >> I know I'm not, really, or it wouldn't hurt. I'm just so ashamed.
  prompts:
  - What kind of person do you think does that?
  - What are you telling yourself it means?
  - How would you answer your own question?
  after: dcfce01e
- text: When the picture comes I shake my head, like a dog with a wet ear, and get Sami up off the floor and ask him something. >> He's not allowed to lie down and play now. I feel mean, and I can't bear it.
  prompts:
  - What do you do when the picture comes?
  - How do you get rid of it?
  - What happens next, after you see it?
  after: '81585456'
- text: I avoid anything with batter. I've thrown out the little step, and I go round that bit of the kitchen like there's a hole. >> The kids think we've gone off pancakes. It makes me sad every Saturday.
  prompts:
  - Do you avoid things that bring it on?
  - Have you made pancakes since?
  - Are there things you stay away from?
  after: '81585456'
- text: I don't dream about the seizure, I'm never asleep long enough. It's only the picture, in the day, and I always know it's not real. >> Knowing doesn't stop my stomach going. It leaves me cold for ages.
  prompts:
  - Do you have nightmares about it?
  - Does it come back in dreams?
  - Do you ever feel it's happening again?
  after: '81585456'
- text: I pretend it's his hair so Yusuf won't count, and so Sami won't grow up funny. He's got about a centimetre of hair, it's fooling nobody. >> I'm being sneaky with a toddler. It makes me feel so shabby.
  prompts:
  - Why do you pretend you're doing his hair?
  - Who are you hiding it from?
  - Does he know what you're doing?
  after: 78bcfb09
- text: I could try forehead at mealtimes only. That's three, and a snack. I'd have to walk round with my hands in my cardigan. >> It sounds like nothing. I feel like you've asked me to blink less.
  prompts:
  - Could you cut it down a little?
  - What about ten times a day instead of thirty?
  - Would you try checking less?
  after: 78bcfb09
- text: I ask Sami what noise a bin lorry makes. In the seizure his eyes were open and he wasn't in them, so looking's not enough. >> He does the reversing beep. I could kiss the floor, every time.
  prompts:
  - What do you make him say?
  - What do you mean, know he's in there?
  - Why does he have to speak?
  after: fca237d8
- text: I think Sami's learning he's the sort of boy who might go off at any minute. He told the lady in the post office he's not hot. >> She'd only said hello. I felt dreadful.
  prompts:
  - What do you think he's learning from that?
  - How might it affect Sami?
  - Does it worry him?
  after: fca237d8
- text: The next beat's always come. It's a big one, like it's making up for it. That's about a thousand out of a thousand, so far. >> You'd think I'd start expecting it. I'm amazed and terrified every time.
  prompts:
  - And does the next beat come?
  - What happens after you freeze?
  - Has it ever not started again?
  after: 3ee4a633
- text: I stand still so as not to jog it, like carrying a full bowl. I've never tried walking on, in case that's the last straw. >> I did it on a zebra crossing once. I felt such a fool.
  prompts:
  - What would happen if you kept moving?
  - Why stand still?
  - What does freezing do?
  after: 3ee4a633
- text: When I didn't die I thought, that was the warning one. The GP said panic attack, and I thought, that's what it wants you to think. >> I do mostly believe her, in daylight. It was just so convincing.
  prompts:
  - What did you make of it when you didn't die?
  - How did you explain it afterwards?
  - What do you think it really was?
  after: 6ac59317
- text: I got up and paid, and packed it properly, heavy things at the bottom. Then I did the school run. I didn't tell Yusuf till the Sunday. >> It never crossed my mind I could be collected. That's a bit sad, isn't it.
  prompts:
  - You got up and paid?
  - Did nobody take you home?
  - You just carried on afterwards?
  after: 6ac59317
- text: There wasn't a thought for me in it. It was all handover. Dentist, PE kit, there's mince defrosting. I was dying like someone going on annual leave. >> I only felt sorry for myself about a week later. It was quite a shock.
  prompts:
  - Even then you were thinking about everyone else.
  - Your last thought was the dentist?
  - Was there any thought for yourself?
  after: cec55d16
- text: The second I thought heart, it all doubled. So I thought, see, heart, and it doubled again. It was like two people winding each other up. >> I can see it, from here. At the time I was just terrified.
  prompts:
  - When you thought it's my heart, what happened to the symptoms?
  - Did that thought make it worse?
  - How did the thought affect your body?
  after: cec55d16
- text: If I didn't do my bits, I feel like the flip would turn into the real thing. I've never let one go by unattended, so I can't say. >> They might all have been harmless. It makes me nervous, even wondering.
  prompts:
  - What do you think would happen if you didn't do those things?
  - Do those precautions keep you safe?
  - What if you just let it flip?
  after: 1007327a
- text: Who's nearest is for the compressions. I pick someone with good arms. I've chosen a man in the post office queue and he'll never know. >> I feel quite close to them, after. It's a lonely sort of hobby.
  prompts:
  - Why who's nearest?
  - What are you working out about the people around you?
  - Nearest for what?
  after: 1007327a
- text: If it was reviewed they'd find four other adults with perfect English and cars. I'd be taken off it, like an old tablet nobody remembers starting. >> I'd probably get withdrawal. The idea makes me feel light and a bit useless.
  prompts:
  - Is it time for a review?
  - What would you change if you reviewed it now?
  - Does it still make sense today?
  after: 1780536e
- text: I missed non-uniform day, and a whole MOT. Nobody was hospitalised. I just don't file those, they go straight in the bin. >> There must be hundreds. It's odd, I feel almost cheered by the MOT.
  prompts:
  - Have you ever missed something and nobody got hurt?
  - Do all your mistakes end in disaster?
  - Are there exceptions to the rule?
  after: cc1196cb
- text: I see the Year Sixes at pick-up. They've got those big teeth and they still hold hands crossing the road. One of them had a toy in her bag. >> I wouldn't send one of them for milk. It makes my chest hurt.
  prompts:
  - What does a Year Six child look like to you now?
  - Do you know any eleven-year-olds?
  - Can you picture how young that is?
  after: f8f18895
- text: Shared out properly, the hospital gets nearly all of it. I'd get a crumb, for nodding. I've been eating the whole thing since primary school. >> I keep wanting to take some back off them. It feels very bare, a crumb.
  prompts:
  - So how much of it was yours?
  - How would you share out the responsibility?
  - What slice belongs to you?
  after: f8f18895
- text: Living with someone that calm's like being married to a lake. Lovely to look at, and sometimes you want to throw a brick in. >> I'd be lost if he wasn't. I just feel so noisy next to him.
  prompts:
  - What's it like living with someone so calm?
  - Does his calmness help or annoy you?
  - How do you feel about him being so laid back?
  after: d32adf2c
- text: Asking is, look at this spot. Leaning would be, I'm not coping, can you come round. I've done the first about nine thousand times. >> I've never done the second. It makes me feel like I'd go straight through them.
  prompts:
  - What's the difference between asking and leaning?
  - What would leaning on them look like?
  - Do you ever tell them how you feel?
  after: 98a520d3
- text: My sister would be easiest, she's been dying to be leant on, she's read books. It's just I used to wipe her nose. >> It'd be like sitting on a child's chair. I'm nervous it would hold.
  prompts:
  - Who would be easiest to lean on?
  - Which of them could you open up to?
  - Could you try it with your sister?
  after: 98a520d3
- text: Not a Saturday because that's the day Sami had his seizure. I'm no use till about lunchtime, I just patrol. >> I know the day didn't do it. I still feel it coming from Friday night.
  prompts:
  - Why not a Saturday?
  - What's wrong with Saturdays?
  - Is there something about the weekend?
  after: 7434eb96
- text: Not talking was like when you stop stirring and the tea keeps going round. It all carried on for a bit, and then it slowed down by itself. >> I didn't know it would. I feel sort of rinsed.
  prompts:
  - What was it like not talking?
  - How was the silence for you?
  - What did you notice in the quiet?
  after: '36565044'
- text: I could do that in the car, outside school, before the bell. I'm always ten minutes early, I usually spend it looking up meningitis. >> I'd like to meet them with warm hands. It feels possible, just about.
  prompts:
  - Could you do that at home?
  - When might you use this during the week?
  - Would that help when a worry comes?
  after: '36565044'
- text: Instead of a photo of a child I could send Yusuf something normal. Like, hello. He'd probably pull over. >> I used to send him pictures of dogs that looked like his uncle. I'd love to be that again.
  prompts:
  - What would you do instead of sending the photo?
  - How would you get through that morning?
  - What could you text him instead?
  after: 8661bb7d
- text: I don't really count as a reason, no. If it was only me I'd just put up with it, like I do with my wisdom tooth. >> I'd be horrified if Ilhan said that. It's sad, hearing it in my voice.
  prompts:
  - Don't you count as a reason?
  - What about doing it for yourself?
  - Would it matter if it were only you?
  after: d56cf099
- text: She'd say, "But you don't know Mum's date of birth." And I'd say, I do, actually. And she'd stand there, not knowing what to do with her arms. >> Then I think she'd run. I'm crying a bit, watching her go.
  prompts:
  - What would she say back?
  - How would she react?
  - Would she let you take over?
  after: 7e262175
- text: Saying it, I feel so protective I could bite someone. She's tiny. I'd always remembered her as about my size. >> I've been so hard on her, and she's got a plaster on her knee. It hurts.
  prompts:
  - What's it like saying that to her?
  - How do you feel towards her?
  - What happens in you as you say it?
  after: 7e262175
- text: It tells me words aren't doing it. I've been going round certain sentences for months like dog mess, and they were only sentences. >> I've just had a peek at the phone, to be fair. But I feel braver.
  prompts:
  - What does that tell you?
  - So does saying it make it happen?
  - What do you make of the phone staying quiet?
  after: e28a3aa9
- text: We don't name bad things, in my family. Mum calls cancer "that thing". You say it and someone says a prayer over you, quick. >> So I grew up thinking they could hear. It's a relief to have got one out.
  prompts:
  - Where did you learn that saying things makes them happen?
  - Have you always believed that?
  - Is it like tempting fate?
  after: e28a3aa9
- text: It got to a nine and now it's a seven. Six and a half. I've not done anything, I've just been sat here hating it. >> It's going down like a bath. I feel amazed, and a bit sick.
  prompts:
  - What number is it now?
  - How strong is it at this moment?
  - Has it come down at all?
  after: 5a8a4bd6
- text: The end of the talking's like the end of the pier. I always thought there'd be a drop, and it's just a bench and a lot of sea. >> I could stay a minute. I feel sad, and very still.
  prompts:
  - What's it like at the end of the talking?
  - How is it to have got here?
  - What's here, now the words have run out?
  after: 3d7681a5
- text: My heart's gone back to normal, it was only the one. It's me that's still going. I'll be about ten minutes behind it. >> Thank you for noticing. I'd have sat here dying politely for ages.
  prompts:
  - How is your heart now?
  - Has it settled?
  - Are you all right at the moment?
  after: f81a6e38
- text: When I go like that, just say my name and ask me something boring. What I had for breakfast. Don't ask if I'm all right, I'll check. >> It helps, you knowing. I feel less like I'm down a well.
  prompts:
  - What could I do when you go like that?
  - How can I help bring you back?
  - What do you need from me in those moments?
  after: f81a6e38
- text: It went flip, that was a big one, it's not restarting, I'll slide off this chair. Then you on the carpet, and nobody knowing my passcode. >> That's about three seconds' work. I feel wrung out, and nothing's happened.
  prompts:
  - So one flip became a whole emergency.
  - Can we trace how you got from the flip to the compressions?
  - What was the first thought?
  after: f81a6e38
- text: You can tell it's a run-up because I get faster and I stop looking at you. If I'm doing the parking to your lamp, something's coming. >> I've never told anyone the signs. I feel like I've given you my PIN.
  prompts:
  - How can I tell when it's a run-up?
  - How will I know you're near the real bit?
  - What should I look out for?
  after: c02f4025
- text: They had Sami strapped on the big trolley, with a mask on, and I had to be belted in the side seat. It's the rules, when it's moving. >> I could just reach his sock. I held that the whole way, and it wasn't enough.
  prompts:
  - Why wouldn't they let you hold him?
  - What happened in the ambulance?
  - Where did you have to sit?
  after: 0deb4beb
- text: I got Sami back about an hour later, with a wire on his toe. And I held him like something from a shop. I'd lost the knack. >> I don't think I've had the hold I wanted yet. My arms still ache for it.
  prompts:
  - Did you get to hold him afterwards?
  - When did you have him back in your arms?
  - How long before you could pick him up?
  after: 0deb4beb
- text: The watch is mainly measuring how scared I am of the watch. I paid a hundred and eighty pounds for that. >> I'd tell a customer to take it back. I feel had, and I still can't take it off.
  prompts:
  - So what is the watch doing for you?
  - Is it helping or making it worse?
  - What's the point of looking, then?
  after: 4d79e90e
- text: I'll do the same tea with no tea in it. Just the milk and cardamom, like we give the kids. Mum'll think I'm pregnant. >> It's the holding something hot I need, really. I feel quite sensible.
  prompts:
  - What will you drink instead?
  - What could replace the afternoon tea?
  - How will you manage the tiredness?
  after: eb5edfca
- text: I could do one tally mark a flip, and nothing else, no adjectives. It's five or six a day now, so we'd see. >> If it's been tea all along I'll be so embarrassed. And so happy.
  prompts:
  - Could you count the flips and see if they change?
  - How will we know if it helps?
  - Shall we compare this week with last?
  after: eb5edfca
- text: It was. It was horrible. Oh, you've not said the other bit. I'm sat here waiting for "but he's fine now" and it's not coming. >> Eight months I've wanted that. I think I'm going to cry, sorry, not sorry.
  prompts:
  - That must have been horrible for you.
  - I'm so sorry, that was a terrible thing to go through.
  - Let me say it now, it was awful for you.
  after: b28da6a7
- text: I wanted it from Mum, really. She was right there, buttering things. She kept saying alhamdulillah, and she was right, and I wanted her to look at me. >> I feel about six, admitting that.
  prompts:
  - Who would you have wanted it from?
  - Who should have taken the kettle?
  - Is there someone who could still say it?
  after: b28da6a7
- text: This week's roundabout can be not texting Yusuf before lunch. Same stretch every day, school gate to one o'clock, crying if necessary. >> It's got an exit, at least. I feel nervous, but it's a nervous I've met before.
  prompts:
  - What's this week's roundabout?
  - What's the one horrible thing going to be?
  - Which fear will you go round first?
  after: 0192ff56
- text: I'll know it's getting boring when I forget to be proud. I'll look up and it'll be two o'clock and I'll have been thinking about curtains. >> I can't wait to be that dull. It makes me feel quite hopeful.
  prompts:
  - How will you know it's getting boring?
  - What will be the first sign it's working?
  - When will you move on to the next one?
  after: 0192ff56
- text: Sami managing without me's lovely and a bit of a slap. I've been getting up three times a night for a job that didn't exist. >> I'm proud of him, the little lump. I just feel foolish in my dressing gown.
  prompts:
  - What's it like to think he manages without you?
  - How do you feel about just visiting?
  - Is it hard that he doesn't need the checks?
  after: 595c1985
- text: Without my phone, I'd have a thought at one in the morning and just have to keep it. And I'd need the landline for the ambulance. >> We have got a landline, Yusuf insists. So that's that excuse gone, and I feel a bit exposed.
  prompts:
  - What do you fear would happen without it?
  - What do you need the phone for at night?
  - What would you miss?
  after: 691b64f1
- text: If I can't sleep I could do my dhikr, or read one of Ilhan's rock books. Nobody ever lay awake because of limestone. >> It'd be nice to be bored unconscious. I feel sleepy just saying it.
  prompts:
  - What could you do instead if you can't sleep?
  - What might replace the scrolling?
  - How will you get through the wakeful bits?
  after: 691b64f1
- text: I'm ready to run. To the school, the hospital, up the stairs. I even sleep in a decent top, so I'm fit to be seen by paramedics. >> I've not worn my nice old nightie since February. It's so wearing.
  prompts:
  - Ready for what?
  - What are you getting ready for?
  - What's the shoe on for?
  after: b2b64f5f
- text: I'd love to take it off. Even just for this hour. I'd probably find it's grown on, and you'd have to cut the laces. >> Just imagining it, my foot's gone heavy. I feel like I could sleep for a year.
  prompts:
  - You'd love to take the shoe off, just for a while.
  - Could you take it off in here?
  - What would it be like to put it down?
  after: b2b64f5f
- text: I predict it'll go up, get stuck, and I'll come down on your coffee table. About seventy per cent. The other thirty's that I just look silly. >> I've never hoped so much to look silly. I'm terrified.
  prompts:
  - What do you predict will happen?
  - What are you afraid your heart will do?
  - What's the worst you expect?
  after: c35cbe4a
- text: It tells me my heart knows the way back. I sent it up there and it came down like a cat off a shed. No collapsing at all. >> I've been carrying it about like an egg. I feel a bit triumphant.
  prompts:
  - What does that tell you about your heart?
  - What have you learned from that?
  - Did your prediction come true?
  after: df7d7dd6
- text: The jolt says, who's watching them, then? Like I've left a pan on. It's got ever such a sharp voice. >> And I'm up, and the nice feeling's all over the floor. It makes me want to scream.
  prompts:
  - What does the jolt say?
  - What thought comes with it?
  - What goes through your mind when you relax?
  after: 9d4aeca2
- text: I could try having the jolt and staying sat. Like not getting up for the door when it's only leaflets. I've never once done it. >> It might just go away down the path. I feel nervous, and a bit intrigued.
  prompts:
  - Could you let the jolt come and stay sitting?
  - What if you didn't jump up?
  - Would it pass if you waited?
  after: 9d4aeca2
- text: I think you know I'm scared. Before, you knew about four hundred things I was scared of, which isn't the same. >> It's odd being known in so few words. I feel a bit undressed.
  prompts:
  - What do you think I know now?
  - What came through when you said less?
  - What did the slowing down show?
  after: 5824be96
- text: I could try it on Yusuf, it's his native speed. We might find we've been going past each other for years, like trains. >> He might finish a sentence. I'd really like to hear one.
  prompts:
  - Could you slow down with anyone else?
  - Who else might like the slower you?
  - Would Yusuf recognise this pace?
  after: 5824be96
- text: Good nervous is at the front, like before a wedding. The usual kind's behind me, breathing. This one's got somewhere it's going. >> I'd forgotten there were two sorts. I quite like it.
  prompts:
  - What's good nervous like?
  - How is it different from the usual anxiety?
  - How can you tell it's the good kind?
  after: ead2b796
- text: I'd love to be able to blame you, then if something happened it'd be your name on it. But I'd not do it properly if it was yours. >> So it's mine. That's frightening, and I feel a bit proud.
  prompts:
  - Would you like to be able to blame me?
  - Does it matter that it was your choice?
  - How is it, having picked it yourself?
  after: ead2b796
- text: When Sami came round he looked at the paramedic and said, "Is this a lorry?" He wasn't looking for me at all. >> It should let me off. I still feel I wasn't where I should've been.
  prompts:
  - Did he think you'd gone?
  - What happened when he woke up?
  - Did he know you were there?
  after: c4177bdc
- text: If I can't see Mum's face I can't translate it. I'd just have to wait and hear what she actually says, like a daughter. >> And she'd have her hands on my head the whole time. I'd feel held.
  prompts:
  - Why is it easier not to see her face?
  - What would you be afraid to see?
  - What's good about her doing your hair?
  after: 6cb9bb00
- text: I'd begin, "Hooyo, do you remember when I used to come to the hospital?" And then see if the comb stops. >> I can feel it stopping. My heart's in my mouth.
  prompts:
  - How would you begin?
  - What would your first words be?
  - What might you say to her?
  after: 6cb9bb00
- text: Marek knows without me saying. He's started telling me who's on the phone before he hands it over. "It's only the wholesaler, Aisha." >> It's so kind I could die. I hate being someone who's worked round.
  prompts:
  - Does Marek know about your anxiety?
  - Have you told anyone at work?
  - What does the pharmacist think is going on?
  after: 81c54bfd
- text: On the tray there's three kids, a husband, my mum and everybody's prescriptions. All in the good glasses, all full to the top. >> And people keep popping one more on as I go past. My wrists are killing me.
  prompts:
  - What's on the tray?
  - What are you carrying?
  - What would break if you dropped it?
  after: afb0241e
- text: There's nowhere to put it down, every surface has got something on. People do offer to take it, but it's the handing over where things get spilt. >> So I say I'm fine and keep walking. I'd love a table.
  prompts:
  - Could you put the tray down?
  - Is there anywhere to rest it?
  - Could someone else carry it for a bit?
  after: afb0241e
- text: All I actually knew was that a school had a telephone. The rest I supplied. But my body had already gone, so I took its word. >> It's like the fright arrives first and the facts have to fit in round it. It's so convincing.
  prompts:
  - What made you so certain?
  - What evidence did you have, at that moment?
  - What did you actually know when the phone rang?
  after: 13f5398a
- text: The call is someone saying, "Is that Mum? Now, don't panic." I've been expecting it since February, like a parcel. >> It's nearly a relief when I think it's come. That's a horrible thing to admit.
  prompts:
  - What is the call?
  - Which call have you been waiting for?
  - What did you think they'd say?
  after: 13f5398a
- text: I would like someone to bring food. Just one dish, with foil on, and a note saying, sorry about your imaginary week. >> It'd mean it counted. I feel silly, how much I'd love that.
  prompts:
  - Would you like someone to bring you food?
  - What would it mean if someone noticed?
  - You'd like it to be recognised.
  after: 028a5047
- text: When something happens, the aunties come with rice, you can't move for it. After Sami's seizure we had nine trays. It stopped on the Wednesday. >> That's about when I started needing it. I felt very dropped.
  prompts:
  - Is that what people do in your family?
  - Who brings food when something has happened?
  - Did anyone bring food after the seizure?
  after: 028a5047
- text: We could try stopping. Ten seconds, and you count, because I'll cheat. Okay. Oh, it's loud, isn't it, the quiet. >> My stomach's gone right down. But nothing's actually hit me.
  prompts:
  - Could we stop for a few seconds now?
  - Shall we try a moment without talking?
  - What if you let the track run out here?
  after: 37b09400
- text: Saying it's like putting down the one bag that actually had something in. The rest were all just coat hangers. >> I feel cold, and very clear. I want to go and smell their heads.
  prompts:
  - What's it like to say that out loud?
  - How is it to put it so plainly?
  - You said it without a joke.
  after: 17598f73
- text: The not being able to stop it's the bit I can't swallow. I'd do anything, and there's no anything. So I've made some up. >> That's all the checking is, really. I feel so helpless without it.
  prompts:
  - Which is worse, that they could die or that you couldn't stop it?
  - Is it the powerlessness?
  - What about the not being able to stop it?
  after: 17598f73
- text: The sadness is in my arms and behind my face. It doesn't want me to do anything, which I'm not used to. It just sits, like a wet coat. >> I could stay in it a minute. It's horrible, but it's restful.
  prompts:
  - Can we stay with the sadness?
  - What's the slow feeling like?
  - Where do you feel the sadness?
  after: 68eddd93
- text: The sadness is telling me I really like them. The worry never mentions that, it only goes on about keeping them. >> I'd like to go home and just be a fan. It makes my throat ache.
  prompts:
  - What is the sadness telling you?
  - What does it want?
  - What does it say about what matters to you?
  after: 68eddd93
- text: The kids are fine for that hour, now you mention it. They've been going completely unworried-about, every flu season, and nobody's told them. >> That's a bit of a hole in my system. I feel caught out.
  prompts:
  - And are the children all right during that hour?
  - What happens to them while you're not worrying?
  - Does anything go wrong when you forget?
  after: c518dcc6
- text: Henna used to do it. You can't worry and do a paisley. I could get a cone and do my own foot, nobody'd see if it wobbled. >> I'd forgotten I had that. I feel a little fizz, thinking of it.
  prompts:
  - Could you get some of that at home?
  - What else absorbs you like that?
  - Is there something you could have in your hands in the evening?
  after: c518dcc6
- text: I do only see the ill ones. Nobody pops in to say they've had another uneventful year. It's like judging marriage from a divorce lawyer's. >> There must be thousands out there, just being fine. That's a strange comfort.
  prompts:
  - Do you only see the ill people at work?
  - Is a pharmacy a fair sample?
  - What about everyone who doesn't come in?
  after: 34a8ba73
- text: It tells me my worry's a rubbish fortune teller. Eleven pages, and it missed the one actual event. I'd want my fiver back. >> And I keep going back to her tent. I feel a bit of a mug.
  prompts:
  - What does that tell you about your predictions?
  - What do you conclude from that?
  - How reliable is the worry, then?
  after: 6f198db4
- text: I coped with the shoe fine. I said some things, and he went in his wellies. No preparation at all, I just dealt with it. >> So apparently I can do things cold. That's oddly cheering.
  prompts:
  - How did you cope with the shoe?
  - What did you do about the thing you hadn't predicted?
  - Did you manage without having worried first?
  after: 6f198db4
- text: On the day I'll ask Marek for an extra shift and do the shelves. And I'm not following the coach, though I have looked at the route. >> It'll be the longest day of my life. Then she'll be back, with a rock.
  prompts:
  - How will you get through the day of the trip?
  - What will you do while she's away?
  - What's your plan for when she's in the caves?
  after: 5e73bb26
- text: Ilhan will read it all the way through, to check I've not added conditions. Then she'll go very pink and go and pack, a fortnight early. >> I want to see that so much. It's nearly bigger than the fear.
  prompts:
  - What will Ilhan do when she sees it?
  - How will she react?
  - What will her face be like?
  after: 5e73bb26
- text: After the ceiling I've got nothing, the picture stops. I suppose I'd just be up there, till someone needed their tea. >> Nothing can keep going up, can it, not even me. I'm a bit curious.
  prompts:
  - And what happens after the ceiling?
  - Could it really keep building for ever?
  - What would you do up there?
  after: 30b76647
- text: For the eleven minutes I knelt there with my hand on Sami's back, and told Ilhan to turn the hob off. I could hear the siren for ages. >> It kept sounding like it was going somewhere else. I can't hear one now without feeling sick.
  prompts:
  - What were those eleven minutes like?
  - What did you do while you waited for the ambulance?
  - How did you get through the wait?
  after: c9e78268
- text: That night I sat in a plastic chair and watched Sami's numbers. The nurse kept saying, "Get some rest, Mum, we're watching him." I thought, not like I am. >> I think that's when the shift started. Nobody's ever come to say it's over.
  prompts:
  - What was the night in hospital like for you?
  - Did you sleep at all?
  - Where were you that night?
  after: c9e78268
- text: I don't think it was Allah, He's not spiteful. It's more like the evil eye, only I did it to us myself, by looking too pleased. >> I didn't even say mashallah. I've gone over that so many times, and I feel sick.
  prompts:
  - Who do you feel showed you?
  - Does it feel like a punishment from God?
  - Was it a warning from someone?
  after: 7f37eb05
- text: I'd love to feel it again. I'd want to start small, be happy about a sandwich, and work up to the children. >> Even that makes me want to touch wood. But I do miss it terribly.
  prompts:
  - Would you like to feel it again?
  - Could you risk a little happiness?
  - What if you let yourself, just for a moment?
  after: 7f37eb05
- text: The check's protecting me, isn't it. From two hours of lying there. I've been waking a child up to treat my own insomnia. >> That's not very nice to find out. It does make it seem more droppable.
  prompts:
  - So it's about your anxiety more than his safety?
  - You expect him to be fine.
  - Who is the check really protecting?
  after: 47a5069e
- text: I could bear it if I had something to hold. Yusuf's arm, he won't notice. And my dhikr, till I lose count. >> I've done labour three times, it's only lying down. I feel a bit braver.
  prompts:
  - Could you bear lying there rigid?
  - What would help you through those two hours?
  - What could you do instead of getting up?
  after: 47a5069e
- text: I believe them about the day they tested. It's just I've used it a lot since then. It's like an MOT, it only means it was all right on the ramp. >> There's no test that covers tomorrow. That's what frightens me.
  prompts:
  - Do you believe them?
  - What stops that reassuring you?
  - That sounds thorough, why the doubt?
  after: bcb15fa0
- text: I've probably always had them, and put it down to crisps. It's only since I've been listening. It's like when you notice the fridge. >> I'd give anything to un-notice. It's so annoying.
  prompts:
  - If everybody gets them, why do you notice yours?
  - Could you have always had extra beats?
  - Is it the attention that's new?
  after: bcb15fa0
- text: On the landing I thought, it never used to do this, something's got worse. And, I'm going to be found under a pile of pants. >> It did use to, I just used to be thinking about the washing. I was so scared.
  prompts:
  - What went through your mind on the landing?
  - What did you think the pounding meant?
  - What was the thought?
  after: '62295999'
- text: If I'd carried on, it'd have settled by the airing cupboard, I expect. Sitting there feeling it kept it going the full twenty minutes. >> I was basically holding the door open for it. I feel a bit daft.
  prompts:
  - What would have happened if you'd just carried on?
  - What if you hadn't sat down?
  - Did the fingers on your neck help?
  after: '62295999'
- text: Avoiding it all hasn't made me feel safer, it's just moved the line. It used to be Zumba that scared me, and now it's stairs. >> I'll be frightened of standing up by Christmas. That's a worrying thought.
  prompts:
  - What has avoiding all that taught you?
  - Has it made you feel safer?
  - Is being careful helping?
  after: 479f6e1a
- text: The GP told me to do more, actually. She said it's the best thing for it. I said, "Mm, definitely," and got the bus one stop. >> It's the only medical advice I've ever ignored. I feel guilty about that.
  prompts:
  - Did the doctor tell you to avoid exercise?
  - What does your GP say about being active?
  - Has anyone said it's dangerous?
  after: 479f6e1a
- text: I don't tell them because they'd start looking at me how I look at Sami. And somebody in the family's got to not be a patient. >> So I say "funny turn" and do a face. It's lonely, dying every day on the quiet.
  prompts:
  - Why haven't you told anyone?
  - What stops you saying how often you think about it?
  - What would they do if they knew?
  after: 127ce3e0
- text: If I asked Yusuf how he is, he'd say, "Fine," and then I'd have to sit there and wait for the real one. It comes about ten minutes later. >> I used to be the only person who knew to wait. I'd like to be that again.
  prompts:
  - What would happen if you asked him how he is?
  - Could you ask him tonight?
  - What do you think he'd say?
  after: 7878940c
- text: Yusuf says one thing, very quietly, about once an evening, and I have to leave the room. He does my dad reversing a car. >> I've not heard it for months. I don't know if he's stopped or I have, and that hurts.
  prompts:
  - What's he like when he's funny?
  - Tell me about the funny side of him.
  - What does he do that makes you laugh?
  after: 7878940c
- text: I'd like Yusuf to be frightened for about one evening. Just so I could have a bath. Then I'd want him straight back to normal. >> It's not much of an offer for him. I just feel so alone with it.
  prompts:
  - Do you want him to be frightened too?
  - Would it help if he worried more?
  - What would you like from him instead?
  after: c9b9a3c6
- text: I've not told him I'm cross. It comes out at how he breathes when he's asleep. I lie there thinking, listen to him, enjoying it. >> I gave him a little kick on Sunday. I felt awful, and slightly better.
  prompts:
  - Have you told him you're cross?
  - Does he know you feel left with it?
  - How does the crossness come out?
  after: c9b9a3c6
- text: At my own parents' evening I translated it all honestly, even "talks too much". It never crossed my mind to cheat. Mum said, "Tell her I know." >> I could've had anything. I feel a bit sorry for how good I was.
  prompts:
  - Your own parents' evening?
  - What was it like translating your own report?
  - Did you tell her what the teacher really said?
  after: e2103a20
- text: I do mind, a bit. I just can't find anyone to mind at. Nobody's been horrible, it's only that nobody's ever said, shall I do that one. >> I feel ungrateful as soon as it's out. And a bit relieved.
  prompts:
  - You say you don't mind, but do you?
  - Is it really true that you don't mind?
  - I wonder if you do mind a bit.
  after: e2103a20
- text: The chatting was so Mum could tell it wasn't bad. As long as I was going on about school, she knew she wasn't dying. I was like the canary. >> So I can't stop, or somebody's ill. That's made me feel quite strange.
  prompts:
  - So the chatting kept her safe from the truth?
  - What was the chatting for?
  - The talking had a job to do.
  after: 80a16519
- text: I probably am doing it for you. Keeping you comfy, so you won't think it's serious. You've not even got anything wrong with you. >> I could try leaving you to it. It feels like letting go of a pushchair.
  prompts:
  - Are you chatting for me in the same way?
  - Do you need to keep me from worrying?
  - Could you stop, with me?
  after: 80a16519
- text: It said it depends. Usually not much, in six weeks, some of them take years. I read forty pages saying usually, and kept the one that didn't. >> I was sixteen, in the library. I've had that page in me ever since.
  prompts:
  - What did you find when you looked it up?
  - How much do they grow?
  - Did it give you an answer?
  after: 92b87125
- text: The hospital had those six weeks too, didn't they. They had a woman with cancer not turning up, and they sent letters. In English. >> I've never thought of them as having the same six weeks. It makes me feel hot.
  prompts:
  - You've been carrying that sum for years.
  - Who else was responsible for those six weeks?
  - Why did it take the hospital so long to follow up?
  after: 92b87125
- text: I think Mum was trying to say sorry. She'd turned the telly down first, she never does that. And I went at her with a custard cream. >> She took it, as well, and we watched Pointless. I could kick myself.
  prompts:
  - What do you think she was trying to say?
  - Was she apologising?
  - What might she have meant?
  after: 94d99c5c
- text: I did the biscuit because I thought the next sentence was going to be about the six weeks. I'd have offered her a kidney to stop it. >> It never occurred to me it might be going the other way. I feel sick.
  prompts:
  - Why the biscuit?
  - What made you change the subject?
  - What were you afraid would come next?
  after: 94d99c5c
- text: I could say, "Hooyo, that thing you said about school. I wasn't really hungry." She'd know. She doesn't forget anything. >> It's a way in that she made herself. That makes it feel a bit less impossible.
  prompts:
  - Could you go back to that moment with her?
  - What would you say if she said it again?
  - Could you pick it up where she left it?
  after: 94d99c5c
- text: I can nearly do it if I put Ilhan's face on her. Then it's easy, I've got her coat off and she's on my knee. Then it turns back into me. >> I held on for a second, though, that time. I feel very tender.
  prompts:
  - Could you hold yourself like that?
  - Didn't you deserve the same?
  - Can you offer that to the eleven-year-old you were?
  after: 3a8a641c
- text: I'd tell her, that was a stupid word and a stupid man, and you were so brave, and Hooyo's medicine is not your job. >> It's all there, isn't it, ready. I've just never been sent it.
  prompts:
  - What would you tell Ilhan?
  - What would you say while you held her?
  - What would she need to hear?
  after: 3a8a641c
- text: Being the child would've been getting told in the kitchen, with a biscuit, and crying, and being naughty at school for a term. >> Sagal got all that, and she was only six. I was so jealous of her being difficult.
  prompts:
  - What would being the child have looked like?
  - What did you need back then?
  - What would your turn be?
  after: 4a1dc40d
- text: The folder's every letter Mum's had since 2001, with tabs. Without it I'd just be somebody at her door with nothing to do with my hands. >> She'd think someone had died. I feel naked thinking about it.
  prompts:
  - What's in the folder?
  - Why do you take a folder?
  - What would it be like to arrive without it?
  after: 716fabd3
- text: Mum would say nothing and start on my hair. She'd have the oil out before I'd finished the sentence. I think she's had the lap free for years. >> It's me that's never sat down. That makes me want to howl.
  prompts:
  - What do you think she'd do?
  - How would your mum respond?
  - Would she let you?
  after: 716fabd3
- text: It should have been an interpreter's job. A grown woman with a lanyard, who went home after and it wasn't her mum. >> They existed, you could book one. It makes me angry that it was just a phone call.
  prompts:
  - Whose job should it have been?
  - Who should have done it?
  - Who ought to have stepped in?
  after: '29900254'
- text: If I believed it, I could stop resitting. I'd go to Mum's appointments as company, and read a magazine. >> I've never read one thing in a waiting room. It sounds so peaceful.
  prompts:
  - What would change if you believed that?
  - How would life be different if it wasn't your failure?
  - What would you be free to do?
  after: '29900254'
- text: That minute's when my forehead's on the mat and, for once, Someone else is awake. I'm not the only one up. It all goes level. >> Then a floorboard goes and I'm back. But I do feel held, while it lasts.
  prompts:
  - What's that minute like?
  - What happens at dawn prayer?
  - Can you describe the peace?
  after: dd34151f
- text: I could leave my phone outside the room and stay on the mat a bit after. And do the prayer before I look at Sami, not after. >> That's putting them in the right order, really. It makes me nervous, and I long for it.
  prompts:
  - How could you have more of those minutes?
  - Could your faith help with the worry?
  - What might make it two minutes?
  after: dd34151f
- text: When Yusuf goes quiet I think he's counting to a hundred. Or he's sad. I can read every face in Bristol, and I'm scared to read his. >> So I look at the plates instead. It's lonely, for both of us I think.
  prompts:
  - What do you think he's feeling when he goes quiet?
  - What's going on for him at the dishwasher?
  - What does his silence mean?
  after: 0562c76a
- text: I'd like him to leave the dishwasher and come and stand against me. Not say anything. He's very good at not saying anything. >> I've never told him that's an option. I feel shy about it.
  prompts:
  - What would you like him to do instead?
  - What would help more than it's fine?
  - What do you really need from him?
  after: 0562c76a
- text: I think Mum would say, "Sorry for what?" and hit me with a tea towel. And then, "You were terrified? You never stopped talking." >> I'd have to tell her that's what it looks like. I feel weepy just imagining it.
  prompts:
  - What do you imagine she'd say back?
  - How would your mum answer?
  - What would you hope to hear?
  after: ea10398c
- text: It's always me saying sorry, in my head, I've never run it the other way. I suppose somebody could say it to me. >> I don't want it to be Mum, she was ill. But I'd like it from someone, and that's new.
  prompts:
  - Why are you the one apologising?
  - Does a child need to say sorry for that?
  - Is there an apology owed to you?
  after: ea10398c
- text: I can't say they're healthy without locking it after me. I do the Muslim one and the English one, to be covered in both jurisdictions. >> It's like saying it draws attention. I feel jumpy till I've done them.
  prompts:
  - Why touch wood?
  - Is it hard to say they're healthy?
  - You added a lot of protection to that sentence.
  after: f900185f
- text: Yusuf knew it wasn't the money, he does the banking. He just said, "Maybe next year," and put the roof box back in the shed. >> He was out there a long time. I felt like the worst person alive.
  prompts:
  - Does Yusuf know the real reason?
  - Who did you tell it was the money?
  - Did anyone guess why you cancelled?
  after: 2543624d
- text: When I cancelled I felt wonderful, for about an hour, like I'd pulled us all out of the sea. Then Zak came down in his goggles. >> That's the trouble, it always feels like a rescue. The shame comes after.
  prompts:
  - How did you feel when you cancelled?
  - Was it a relief?
  - What happened to the anxiety afterwards?
  after: 2543624d
- text: The podcast's two women talking about nothing, for hours. It's so there's no gap for me to get a word in. >> If the battery goes I can hear myself straight away. I hate it.
  prompts:
  - What do you listen to?
  - What's the podcast for?
  - Could you fold the washing in silence?
  after: c9b58a87
- text: Pancakes are what we were making when Sami had his seizure. It was our Saturday thing. So making them would mean it was just a kitchen again. >> I can't even look at the pan. I'd love to have it back.
  prompts:
  - Why pancakes?
  - What do the pancakes mean?
  - What's special about making pancakes?
  after: baa91ee2
- text: The being annoyed I could do now. Next time they're fighting I could shout up the stairs, instead of running up to see who's concussed. >> It'd be lovely to be a normal cross mum. I feel quite keen.
  prompts:
  - What's one bit of that you could do now?
  - Could any of that happen this week?
  - Which part is within reach?
  after: baa91ee2
- text: A man collapsed in the shop last year, and I had him on his side and the ambulance rung while Marek was still finding his glasses. >> I went and had a sandwich after. I feel proud when I remember that was me.
  prompts:
  - Can you give me an example of being good in a crisis?
  - When have you handled a real emergency?
  - When did you see that strength?
  after: bf20fe02
- text: I could try not giving up on me, I suppose. I've stuck with customers who were far more annoying. And it's hard to be terrified of something you're laughing at. >> I'd not thought of them as tools. I feel a bit better equipped.
  prompts:
  - How could those strengths help you now?
  - Could you use any of that on the worry?
  - What if you didn't give up on yourself?
  after: bf20fe02
- text: I'm on a chair that's too high, with the recorder, and Mum's handbag's next to me. There's a man's voice. It's the hospital, when she was ill. >> I've not thought of that bag in twenty years. My tummy's started hurting.
  prompts:
  - Where are you, with the recorder?
  - What else can you see?
  - What's around you in that picture?
  after: 7b511b73
- text: I'm eleven, and I'm picking the string because it's the only bit of me that's allowed to move. The rest's being sensible. >> I got it right down to threads. She's so frightened, poor little thing.
  prompts:
  - What's the girl with the recorder feeling?
  - Why are you picking at the string?
  - How old are you there?
  after: 7b511b73
- text: If I go, I go properly, it's not a film one. There's noises. Okay. It's coming anyway, you've done it now. >> I've brought my own tissues, obviously. It's such a relief, I can't tell you.
  prompts:
  - It's all right if you cry.
  - You can go, I've got tissues.
  - What would happen if you did go?
  after: 14df0f53
- text: Nice gets under the door. I'm braced for everything else, I can do rude all day. Somebody says "you poor thing" and I've got no plan for it. >> I think I must be a bit short of it. That's made me wobble.
  prompts:
  - Why does kindness set you off?
  - Is it harder when someone's nice?
  - What is it about being treated gently?
  after: 14df0f53
- text: I do feel I take up too much room. I go home and add up your words and mine, and it's like a leaflet next to the phone book. >> So I make the joke before you can think it. It's embarrassing, being so much.
  prompts:
  - Do you feel you take up too much room?
  - Are you worried you've talked too much?
  - You joke about me getting a word in.
  after: 895c397a
- text: Accompanied's like having someone walk you to the bus stop. It's still dark, they've not fixed that. You just don't hold your keys the same way. >> I didn't know that was what I was after. I feel quite peaceful.
  prompts:
  - What's it like to be accompanied?
  - Is that a new feeling?
  - How is that different from being reassured?
  after: bf50e119
- text: If it isn't normal, then I'm ill in the head, and I'm in charge of three children. That's where it goes. Straight to somebody with a clipboard. >> That's why I keep checking with you. I'm really frightened of that.
  prompts:
  - What would it mean if it wasn't normal?
  - What are you afraid it says about you?
  - And if it isn't normal, then what?
  after: 15f52c06
- text: I suppose you might not say it because it wouldn't help. Like when I won't sell someone a third box of something. It's not that they're dying. >> They always look at me like I look at you. I feel a bit more forgiving.
  prompts:
  - Could my silence mean something else?
  - Why else might I not say it?
  - Is there another reason I'd hold back?
  after: 15f52c06
- text: If you got to me you'd find someone quite small, sat on the floor, not being funny. I'm not sure you'd know what to do with her. >> I don't, that's why I leave her in there. I'd like her to be found, though.
  prompts:
  - What would I find if I got to you?
  - What are you keeping me away from?
  - What's behind all the words?
  after: 6cbf8281
- text: Okay, here's a gap. That was it. No, I'll do a longer one. You'll have to come in quite quickly, I can't hold it open long. >> My heart's going like anything. It's like leaving the front door open.
  prompts:
  - Could you leave me a gap now?
  - Shall we try a pause?
  - I'd like to get to you.
  after: 6cbf8281
- text: It's Yusuf most, poor man. He slept the night we got home. Nine hours, I watched him. I thought, oh, so it's me, then. >> He's no idea he's been in trouble since February. I feel mean, and I'm still cross.
  prompts:
  - Who are you most angry with?
  - Who left you holding it?
  - Is it anyone in particular?
  after: 035a0665
- text: I'd like to say, excuse me, I haven't finished. You've all put your coats on and I'm still on the floor. >> I'd like to bang a pan while I said it. It feels quite good, actually.
  prompts:
  - What would you like to say to them all?
  - If the anger could speak, what would it say?
  - What do you want them to know?
  after: 035a0665
- text: I couldn't stop them now anyway. It's like when you take the hair out of the plughole. Sorry, that's disgusting. I'll just cry. >> It's going on longer than the ones at the lights. It feels like it's getting somewhere.
  prompts:
  - Let the tears come.
  - Take all the time you need.
  - You don't have to stop them.
  after: a6128eb6
- text: What's behind me is just how awful it's been. Not what might happen. What's already been happening, every day, with me doing the school run on top. >> I've not let myself look round. I feel so sorry for myself, for once.
  prompts:
  - What's always right behind you?
  - What are the tears about?
  - What's caught up with you?
  after: a6128eb6
- text: It'd help if you told me back the main thing, in one go, so I know it's arrived. Then I won't have to send it again from the stairs. >> It's like getting the two ticks. I'd feel I could put my coat on.
  prompts:
  - What would help you leave calmly?
  - How could we end well today?
  - What do you need in these last minutes?
  after: 0d33d1ce
- text: Not knowing will be like a stone in my shoe. I'll want to ask Sagal, and I'll try not to, because she'd only tell me. >> I've never taken a question home uneaten. I feel sick, and a bit heroic.
  prompts:
  - What will it be like, not knowing?
  - How will you manage without an answer?
  - Can you carry that for a week?
  after: 1a979afc
- text: You've written it down, I saw. Good. Then I don't have to keep saying it over to myself all week like a phone number. >> It's a relief, somebody else remembering something. I'm going now, look.
  prompts:
  - I'll remember, it's first on the list.
  - I won't forget.
  - We'll begin with that, I promise.
  after: 1a979afc
- text: Nobody knew about the tummy aches. I'd have had to make the appointment and then translate, so it didn't seem worth it. >> That's a joke, but it's also what happened. It makes me sad.
  prompts:
  - Did anyone notice the tummy aches?
  - Did you tell anybody your stomach hurt?
  - Were you ever taken to the doctor about it?
  after: 7c42c35d
- text: I still get that exact tummy ache, low down on the left. Brown envelopes, the school ringing. I've had it scanned. >> It never occurred to me it was just the same one. I feel about eight when it comes.
  prompts:
  - Do you still get that tummy ache?
  - Is it the same feeling you have now?
  - Does your body remember it?
  after: 7c42c35d
- text: I'll listen to Zak first, he's owed the most. I'll sit on the stairs with my hands under my legs, and look at his eyes, not his lips. >> It'll be a very long joke. I can't wait, actually.
  prompts:
  - Who will you listen to first?
  - What would listening look like tonight?
  - How will you do that when you get home?
  after: fa20a621
- text: When the worry butts in I'll say, "Sorry, do that bit again." The kids love doing a bit again. They needn't know where I went. >> I'll be saying it a lot. It feels kinder than trying not to go.
  prompts:
  - What if the worry interrupts?
  - What will you do when you start scanning them?
  - How will you come back if you drift off?
  after: fa20a621
- text: To stay in bed I'll put my hands under Yusuf, he's very heavy. And listen for the snoring, which I can hear from there anyway. >> I've been getting up to check on a noise I can already hear. I feel a bit silly.
  prompts:
  - What would help you stay in bed?
  - How will you cope with the itch?
  - What could you do instead of getting up?
  after: 0821fd64
- text: The second night I'd be so tired from the first I might sleep by accident. By a week I suppose I'd just be someone who doesn't do that one. >> I'd never thought past the first night. It's quite hopeful, over there.
  prompts:
  - And the second night?
  - Do you think it would get easier?
  - What about after a week of that?
  after: 0821fd64
- text: If I manage it I'll have my tea sitting down, in the good cup, and tell Yusuf before he's opened his eyes. >> I'll be unbearable. I've not had anything to boast about for months, and I'd love to.
  prompts:
  - How will you mark it in the morning?
  - What will you do if you manage it?
  - How could you reward yourself?
  after: 4fcd1cd5
- text: All afternoon I'm dropping things and jumping at the door buzzer. The terror's got its coat on now, so it looks round for something else to be about. >> It usually finds something by teatime. I feel like a wrung-out flannel.
  prompts:
  - What's the afternoon like, with it hanging about?
  - How does the leftover terror show?
  - What do you do with it for the rest of the day?
  after: e163ab5b
- text: It only really goes when I've seen them. They come out of school, I get a hand on each head, and it drains out through my feet. >> Then I'm so tired I could lie down in the playground.
  prompts:
  - What helps it go?
  - Does anything settle it?
  - When does it finally leave?
  after: e163ab5b
- text: Ilhan's stopped asking because she saw what my face did the first time. The magnet's her way of asking without upsetting me. She's nine. >> She's managing me. I know exactly how that's done, and it makes me feel sick.
  prompts:
  - What do you think she's telling you with the magnet?
  - Why has she stopped asking?
  - What's it like for Ilhan?
  after: 505c9b6d
- text: I swore I'd be the mum who said yes. Trips, sleepovers, ice skating, the lot. I had it all planned, sat in with the year below. >> And I was, till February. I feel like I've let that girl down as well.
  prompts:
  - What kind of mum did you swear you'd be?
  - What did you promise yourself?
  - What did you want for your own children?
  after: fe827dc7
- text: Put like that, it's not keeping them safe, it's just a slower way of not having them. I've gone a bit cold. >> I thought the worry was on my side. I feel like I've caught it going through my purse.
  prompts:
  - What's it like to hear it that way?
  - How does it feel, put like that?
  - Stay with that for a moment.
  after: 55eb45f5
- text: It makes me want to go and get some of them, while they're going. Not all day. Just ten minutes of actually having them. >> That's the first thing I've wanted in ages that isn't a test result. I feel a bit fierce.
  prompts:
  - Does it change anything?
  - What do you want to do, knowing that?
  - Where does that leave you?
  after: 55eb45f5
- text: If there was a desk I'd want them to call my mum. "Would the mother of Aisha, thirty-four, please come to customer services." >> She would, as well, she'd run. It's me that's never gone to the desk, and that makes me want to cry.
  prompts:
  - Who would you like to come for you?
  - If there were a desk, who would they call?
  - Who could be the grown-up for you?
  after: 5a677e4c
- text: Mums can be frightened, I tell them so at work all day. I just think of myself as more the building than a person in it. >> Buildings don't get picked up. It's a lonely way to see it.
  prompts:
  - Can't mums be frightened too?
  - Does being the mum mean nobody looks after you?
  - Are you allowed to need someone?
  after: 5a677e4c
- text: The sign's something tiny, that's the trouble. A yawn, or leaving a crust. The sort of thing you only know was the sign afterwards. >> So I have to treat every crust as a suspect. It's so tiring.
  prompts:
  - What would the sign look like?
  - What sort of sign are you watching for?
  - How would you recognise it?
  after: 622e4a29
- text: With Sami's seizure he'd rubbed his ear at breakfast. Once. I've watched that in my head more times than any film. >> Any child rubs an ear, I know. I still feel I was shown and looked away.
  prompts:
  - Have you ever missed a sign?
  - Was there a sign last time?
  - Where does that fear of missing it come from?
  after: 622e4a29
- text: This week's signs were Zak being good, Sami wanting a second banana, and a magpie. I don't even believe in magpies. >> They all felt like a hand on my neck. I'm worn out with it.
  prompts:
  - What's been a sign this week?
  - Can you give me an example?
  - What kind of things have meant something lately?
  after: cebfd9f2
- text: If things meant nothing it'd be bliss. A cough could just go past, like a car. I used to live somewhere like that. >> I never appreciated how meaningless it all was. I really miss it.
  prompts:
  - What would it be like if things just meant nothing?
  - Could a yawn be just a yawn?
  - Do you remember when things were ordinary?
  after: cebfd9f2
- text: The school said everyone was fine and in assembly. I pretended I was ringing about the harvest festival, and now I'm down for two dozen samosas. >> That's the third thing I've volunteered for that way. I felt such an idiot.
  prompts:
  - What did the school say?
  - What happened when you rang?
  - Was everything all right?
  after: d523939d
- text: When I heard the siren I thought, that's for one of mine, and I'm stood here counting tablets. I could see which door they'd use. >> It didn't feel like a guess, it felt like being told. My hands went dead.
  prompts:
  - What went through your mind when you heard the siren?
  - What did you tell yourself?
  - What was the thought?
  after: d523939d
- text: I rang from the toilet so Denise wouldn't hear. I ran the tap. I've turned into someone with a secret habit, and it's phoning a primary school. >> I caught my face in the mirror after. I was so ashamed.
  prompts:
  - Why from the toilet?
  - Were you hiding the call?
  - Didn't you want your colleagues to know?
  after: d523939d
- text: It's most of the day, but it runs behind everything, like a telly in another room. I do get things done. I'm just never only doing them. >> I'd love to only be buttering something. It's exhausting, being two people.
  prompts:
  - How much of your day does that take up?
  - How many hours go on worry?
  - What does that leave room for?
  after: a3e67dd2
- text: The before house had the doors open and everybody in different rooms, and I didn't know which. It was a tip. I used to sing in it. >> I can see it from here, that's what hurts. They're all still in there.
  prompts:
  - What was the old house like?
  - Tell me about before.
  - What was life like until that Saturday?
  after: 33beaef1
- text: The after house has all the same furniture, but it's very bright and there's no chairs for me. And every wall's thin enough to hear breathing through. >> It's like living in a ward. I'm so homesick.
  prompts:
  - What's the after house like?
  - Where are you living now?
  - Describe the house you're in since.
  after: 33beaef1
- text: The doctors said nobody could have prevented it, not even Calpol. Often the fit's the first you know there's a fever. I've said that to customers. >> I'd honestly rather it was my fault. Then there'd be something to not do.
  prompts:
  - So it wasn't anything you did.
  - Could anyone have prevented it?
  - Was there anything you could have done?
  after: d3386e70
- text: I didn't know Sami was ill. He was a bit pink, and I thought it was the cooker. He'd had two Weetabix. >> I go back to that pink all the time. It makes me feel sick.
  prompts:
  - Did you know he was ill?
  - Had you noticed the temperature?
  - Were there any signs beforehand?
  after: d3386e70
- text: I only ever hear the bad bit, it's like I've got a filter. The good news is for other people, I'm just there to collect the risk. >> Yusuf came out of the same room cheerful. I thought he'd not been listening, and I felt so alone.
  prompts:
  - Why do you think you only heard that part?
  - What happened to the good news?
  - Do you always hear the worst bit?
  after: 9058ee6e
- text: What I'd like is for Sami to say, "Still fine," every ten minutes, in his sleep. A small steady snore's the next best, but then I wonder about his adenoids. >> There's no noise he could make. It's hopeless, and I know it.
  prompts:
  - Is there any sound that would reassure you?
  - What would the right way to sleep be?
  - What are you hoping to hear?
  after: 6f73f071
- text: Either way I go in, yes. So it's not really about the noise, is it. I've decided on the landing, and then I find a reason. >> I thought I was responding to evidence. I feel a bit rumbled.
  prompts:
  - So either way you go in.
  - Quiet or noisy, it means danger.
  - What do you notice about those two thoughts?
  after: 6f73f071
- text: If being there's not enough, I don't know what I'm for. So I've been trying to be there harder. That's all the checking is, really. >> It's like pressing a lift button again. I feel so useless underneath.
  prompts:
  - What does it mean that being there wasn't enough?
  - What did that do to your idea of being a mum?
  - If being there isn't the whole thing, what is?
  after: 5586b441
- text: He wasn't on his own, no. If it had to happen, I'd want it to be on my knee. I'd not thought of that as me doing something. >> It's a much smaller job than I wanted. It makes me cry, but I did do it.
  prompts:
  - Maybe being there mattered even if it couldn't stop it.
  - Could being there be for comfort, not control?
  - He wasn't alone, though.
  after: 5586b441
- text: I was pleading with Allah, in English, which I never do. No proper words, no manners. Just please, like a child in a shop. >> And He did give him back. I've felt ever since that the bill's coming.
  prompts:
  - Who were you pleading with?
  - Were you praying?
  - Who were you saying please to?
  after: fefd170c
- text: It does feel like I made a deal. I said take anything, and I think what got taken was my peace. So I daren't ask for it back. >> I know He doesn't work like that. It still frightens me to be let off.
  prompts:
  - Do you feel you made a bargain?
  - What do you think you owe?
  - Is the worrying how you're paying?
  after: fefd170c
- text: There was one mum at the counter, picking up for her little girl's fit. She said, "It's the colour, isn't it," and we just looked at each other. >> Then there was a queue. It's the least lonely I've been all year.
  prompts:
  - Have you met anyone who's been through it?
  - Would it help to talk to another mum who's seen one?
  - Is there someone who'd understand?
  after: fb35ef5e
- text: I'm paying for getting him back, I think. And for being so pleased with myself that morning. Nobody's sent a bill, I've just set up a standing order. >> I don't even know if it's arriving anywhere. I feel a bit of a fool.
  prompts:
  - Who are you paying?
  - Who asked for the payment?
  - What's the debt for?
  after: 3c287d09
- text: I don't know when it's paid. Eight months seems a lot, for ten minutes of being happy. You'd get less for shoplifting. >> I'd like someone to stamp it. I feel tearful, thinking I might be done.
  prompts:
  - When will it be paid off?
  - Have you paid enough?
  - Could you stop paying now?
  after: 3c287d09
- text: It makes the rule look a bit thin. Thousands of happies, one seizure. If that was a side effect it wouldn't even get on the leaflet. >> I've been avoiding the best medicine I had. I feel cheated, and a bit freer.
  prompts:
  - What does that do to the rule?
  - So does happiness cause disaster?
  - What do you make of all those other times?
  after: d605d8af
- text: There was a day at Weston, with chips, when all three fell asleep on me in a row. I thought, this is it, I've won. And we just drove home. >> Nothing happened at all. I can feel the sun on it, even now.
  prompts:
  - Tell me about one of those happy times.
  - What's a happy day when nothing went wrong?
  - Can you remember one now?
  after: d605d8af
- text: Checking can't stop it, not medically. It's more that I feel it wouldn't dare while I'm being so good. Like it's waiting for me to slack. >> That's not pharmacy, is it, that's a curse. It's embarrassing to say.
  prompts:
  - Does checking stop it happening?
  - How would a check prevent a seizure?
  - Can looking at him change anything?
  after: c12f88b8
- text: I keep the alarms quiet because they'd tell me to stop, and I'd have to say no. While nobody knows, it's not a problem, it's just my nights. >> And I'm who they all ask about their kids. I'd be so embarrassed.
  prompts:
  - Why keep the alarms secret?
  - What would people think if they knew?
  - What stops you telling anyone about the nights?
  after: aaf72d90
- text: The routine leaves out me. It's got the pancakes and the paramedic and the fish tank, and you'd think I was just holding the camera. >> There's a bit in the middle I always hop over. I feel sick near it.
  prompts:
  - What does the routine version leave out?
  - Is there a part you don't tell?
  - What's missing from the story everyone gets?
  after: aaf72d90
- text: Living over it, you tiptoe. I'm always half listening for the tick, and I don't like to leave the kids in the building. >> And you can't move house, it's me. I feel so trapped.
  prompts:
  - What's it like living over that boiler?
  - Are you always waiting for it to blow?
  - Can you ever forget it's there?
  after: '88265580'
- text: It's the aunties, in my front room, with their shoes off. "She'd mentioned palpitations." And one of them says, "And she worked in a chemist's." >> That's the bit that stings, being dead and a bit negligent.
  prompts:
  - Who do you imagine saying it?
  - Who's they?
  - Where are you hearing that said?
  after: 7b58e712
- text: The worst part's the kids, just out of shot, being given crisps by someone. I can do the funeral. It's who's got them I can't look at. >> I have to get up and go and stand in their doorway. It's unbearable.
  prompts:
  - What's the worst part of that picture?
  - What would it mean if you died?
  - What frightens you most about it?
  after: 7b58e712
- text: She didn't tell me I was fine, she just held on and did the whole layout. It's got a fixed bed and an end washroom. I'll never forget it. >> It's the most looked after I've been all year. I never got her name, and I'm sad about that.
  prompts:
  - What was it like having her hold your wrists?
  - What did the stranger do that helped?
  - Why did the caravan help?
  after: 1f614c79
- text: I miss the stupid things. Zak's teeth coming in. Finding out what Sami's voice is going to be. Ilhan being horrible at fourteen. >> I'd give anything to be shouted at by her. I cry for it as if it's gone.
  prompts:
  - What do you miss, from there?
  - What are you grieving for?
  - What would you be missing?
  after: 5f3c4f2e
- text: I'm getting a bit now, yes. Tingly fingers, and it's picked up. All I did was say the words, I've not even stood up. >> So I can order it, like a pizza. That's annoying, and a bit interesting.
  prompts:
  - Are you getting it now?
  - What's happening in your body as you tell me?
  - Is it starting as we talk?
  after: 46ea454e
- text: I do know, it's over-breathing, you blow off too much carbon dioxide. I've drawn it on a bag for customers. In me it's obviously a stroke. >> Same symptoms, different patient. I feel a bit of a hypocrite.
  prompts:
  - Do you know why your fingers tingle?
  - Could that be from breathing fast?
  - Might those be adrenaline symptoms?
  after: 46ea454e
- text: The aspirin's to chew if it's a heart attack. I've never opened it, the foil's worn soft. The water's not for anything, I just have to be holding it. >> It's like Sami with his rabbit. I feel daft, and I won't be parted from it.
  prompts:
  - What's the aspirin for?
  - Have you ever needed the aspirin?
  - How would the water help?
  after: ce505e4d
- text: Every time I pack them I'm telling myself, today might be the day. It's like putting on a life jacket to go to Asda. >> You're bound to feel a bit at sea. I'd not thought of them as doing harm.
  prompts:
  - Do they keep you safe, or keep you scared?
  - What message does carrying them give you?
  - Could those things be keeping the fear going?
  after: ce505e4d
- text: Twenty-six made me feel ill. That's one every half hour he's awake. If a man texted me that much about his tongue I'd go to the police. >> And that was a day I was trying. I'm so ashamed.
  prompts:
  - What did you make of twenty-six?
  - Were you surprised by the number?
  - How did it feel to count them?
  after: 747694e9
- text: I could try ten, like a ration. I'd have to think whether a thing was worth one. I bet I'd get to bedtime hoarding four. >> I'm good with a controlled drug. It feels strict, and sort of safe.
  prompts:
  - What would be a realistic number?
  - Could you cut it to ten?
  - What if you had a daily limit?
  after: 747694e9
- text: If Yusuf's frightened too, then it's real, and there's nobody on the bank. I suppose we could both be in the water holding on to each other. >> I've never thought of that as an option. It's scary, but it's less lonely.
  prompts:
  - What would happen if he was frightened too?
  - Why do you need him not to be?
  - Could you both be scared together?
  after: 1d7f6584
- text: I don't think Yusuf talks to anyone. His friends just send each other videos of diggers. I think he takes it up the pole with him. >> All on his own up there, in the wind. I feel terrible.
  prompts:
  - Who does he talk to?
  - Where does his fear go?
  - Has anyone asked him?
  after: 1d7f6584
- text: The second time I promised louder. The third time I let her sleep in with us, and lay there listening to her listening to her heart. >> Two of us, wide awake, pretending. It was the worst night I've had.
  prompts:
  - What did you do the second time?
  - And when she came back down?
  - Did you promise again?
  after: f36f8b63
- text: Watching it, I could see the promise going straight through her, like water through a sock. It wasn't even what she wanted. She wanted to stay with me. >> I've never seen it so clearly. It made me ache for us both.
  prompts:
  - What did seeing that show you?
  - What was it like to watch it from outside?
  - What did you learn from her coming back?
  after: 93752e1f
- text: Being asked is horrible. You'd say anything, and you can see it not working, and you feel such a failure. That's Yusuf's whole day. >> I'd no idea it hurt from that side. I want to go home and say sorry.
  prompts:
  - Now you know how Yusuf feels.
  - Was it like being in his shoes?
  - How was it to be the one asked?
  after: 93752e1f
- text: He'd be relieved not to have to lie, and I'd be relieved someone had taken the tin away. I don't even enjoy the answers any more. >> We might have to find something else to talk about. I'd love that.
  prompts:
  - Why would you both be relieved?
  - What would be the relief for you?
  - What would it spare him?
  after: cba28fed
- text: I'll warn him I'll be vile for ten minutes and it's not personal. Then I'll go and be vile in the garden. >> He's seen me in labour, he'll cope. I feel better having a plan for the shoe.
  prompts:
  - What will you do instead of throwing the shoe?
  - How will you handle being cross with him?
  - Can you warn him you'll be angry?
  after: cba28fed
- text: Mum would never call me feeble. She said once she'd sooner do the walk again than see one of us fit. I thought she was just being nice. >> She's not really a being nice person. That's given me a lump.
  prompts:
  - Would your mum call you feeble?
  - Does she see it that way?
  - What would she say about comparing?
  after: 950e045f
- text: My sensible bit's jabs, seat belts, and the doctor if they're properly ill. That's the whole knot. It takes about ten minutes a week. >> Everything else I do is me standing in Allah's half. I feel a bit cheeky, seeing that.
  prompts:
  - What would the sensible bit be, for you?
  - Where does your part end?
  - What counts as tying the camel?
  after: 7b34a0ec
- text: The shame says, show-off. You were so pleased to be the one who knew English. You didn't even ask, you just smiled and got it wrong. >> It's got my own voice, at eleven. I want to crawl under your chair.
  prompts:
  - What does the shame say?
  - What does it tell you about yourself?
  - If it had words, what would they be?
  after: 0192300c
- text: Having you know, I keep waiting for you to look at me differently. You just look sad. Not at me, sort of for me. >> I didn't know that's what a face would do. It's cooling it down a bit.
  prompts:
  - What's it like to have me know?
  - Are you afraid I'll judge you?
  - How is it, telling someone at last?
  after: 0192300c
- text: From Mum's side, she took her little girl out of school and made her say cancer. If I'd done that to Ilhan I'd never sleep again. >> And she's had to watch me turn out like this. Oh, poor Hooyo.
  prompts:
  - What might she feel guilty about?
  - What do you think she's been carrying?
  - How might it look from her side?
  after: 138f5bac
- text: I'd tell her, don't be so stupid, you were ill and you had no one else. It'd be out before she'd finished. I don't blame her for a second. >> I suppose that's how fast she'd say it to me. That's winded me.
  prompts:
  - Do you blame her?
  - Would you want her to feel guilty?
  - What would you tell her, if she does?
  after: 138f5bac
- text: The worst is they say something about her circulation and he's looking at his phone. But they do write it down, and Mum has got ears. >> It's a very small worst, for me. I still feel like I'm lending him a baby.
  prompts:
  - What do you fear he'd miss?
  - What could go wrong with the feet?
  - What's the worst that could happen?
  after: 97a6d5dc
- text: Yusuf doesn't ask me anything now, not even where his socks are. I think he's scared of setting me off. He's been finding his own socks since spring. >> I never thought I'd miss it. It makes me feel like a patient.
  prompts:
  - Does he ever ask you things?
  - What about his needs?
  - Is it all one way?
  after: 89cb4272
- text: Ilhan's exactly like I was, and people say it as a compliment. She carries spare hair bobbles for other children. >> I know what's under responsible. It makes me want to hide her bag and send her up a tree.
  prompts:
  - Is she like you were?
  - Does she remind you of yourself?
  - You say responsible as if it worries you.
  after: d5bf93ca
- text: Slowly's best, or it'll go all over your carpet. At the top it's just that I've been frightened all week and I've been saving it for you. >> Even that little bit's taken the pressure off. I feel less like I'm going to go bang.
  prompts:
  - Shall we open it slowly?
  - Let's let it out a bit at a time.
  - What's at the top of the can?
  after: 6ad3c85b
- text: I didn't take it because page two says palpitations. And it might make me drowsy, and then who's listening out? It's in my bag, I collected it. >> I dispensed it myself, actually. I get it out and look at it, and feel such a coward.
  prompts:
  - Why didn't you take it?
  - What puts you off the medication?
  - Would you consider trying it?
  after: 0d1b0b41
- text: It's the one in ten thousand ones I can't get past, the heart rhythm. I know they have to put it. I tell people not to read that bit. >> And honestly I'm a bit scared it'd work, and I'd stop looking. That's the real one.
  prompts:
  - Which side effect frightens you?
  - What's in the leaflet that worries you?
  - What do you think would happen if you took them?
  after: 7f4e1d22
- text: I've not told the GP, I just say I'm thinking about it. I could be honest at my next monthly. She'd be nice, she always is. >> I hate being non-compliant, it's such a horrible word. I feel like I've failed my own exam.
  prompts:
  - Could you talk to your GP about that?
  - Have you told the doctor you're not taking them?
  - Would it help to discuss it with the pharmacist?
  after: 7f4e1d22
- text: At home I see blind cords, the third stair, and the corner of the telly unit. It's like those pictures where you circle ten dangers. >> Other people see a nice through lounge. I never get to just live there.
  prompts:
  - What hazards do you see?
  - What do you notice as you go round?
  - Does home feel safe?
  after: 249e1602
- text: Aisha, of course you're like this, look what you saw. Oh, that's horrible. That's like being hugged by someone in a wet coat, I want to get away and I don't. >> It's gone in further than I expected. I feel really tearful.
  prompts:
  - Could you say that to yourself?
  - Try it with your own name in.
  - What if you used that voice on you?
  after: 8fdef821
- text: Nobody could keep it. My own mum was caught off guard by a whole war, and I think she's the best there is. >> So I've set a pass mark that she'd fail. I feel a bit silly, and tired.
  prompts:
  - Is that rule possible to keep?
  - Could anyone never be caught off guard?
  - Do you know any mum who manages it?
  after: 32172f06
- text: The rule costs me every nice surprise as well. You can't be never off guard and also be delighted. Yusuf bought me flowers and I asked what had happened. >> He's not done it since. That makes me so sad.
  prompts:
  - What does the rule cost you?
  - What's the price of living by that?
  - How does it affect your days?
  after: 32172f06
- text: By how bad I get I only mean the checking, and the crying in the car. Nobody's hurt, nobody's hungry. It just might look mad, typed up. >> I've seen how a word can follow a family round. It makes me really scared.
  prompts:
  - What do you mean by how bad you get?
  - What are you afraid to tell me?
  - What do you think I'd report?
  after: cf788f2e
- text: I mean Somali, Muslim, three kids, mum in a headscarf who's always at the doctor's. I've translated those letters for people. I know how quick it goes. >> So I'm always being extra cheerful at professionals. It's exhausting, and it's frightening.
  prompts:
  - What do you mean, a family like yours?
  - Have you felt judged by services before?
  - Do you worry you'd be treated differently?
  after: cf788f2e
- text: I stopped sending Sami when the app said there was a bug going round. It was meant to be two days. Then there was another bug. >> There's always another bug. Every morning I mean to, and I drive straight past.
  prompts:
  - Why did you stop sending him?
  - What are you afraid of at nursery?
  - What made you keep him off?
  after: c9728b6d
- text: I saved it for the door so you'd only have time to say "that's not that bad". If I'd said it at the start you'd have asked me things. >> I've had it in my mouth the whole hour. I feel so sneaky.
  prompts:
  - I notice you've told me just as we finish.
  - Why leave this until the door?
  - You saved it for the last minute.
  after: c9728b6d
- text: Yusuf's tried everything he knows. He put a stronger bulb on the landing, for my checks. He's upgraded the wifi so my googling's quicker. >> He's been helping the wrong side, bless him. It makes me love him so much.
  prompts:
  - What's it been like for him, not knowing how to help?
  - How has he tried?
  - What has he done so far?
  after: 3030246a
- text: Letting him help will be like being a passenger in my own car. I'll be pressing a brake that isn't there. >> But I might get to look out of the window. I feel nervous, and a bit cherished.
  prompts:
  - How would it feel to let him help?
  - Can you accept it from him?
  - What will it be like to lean on him?
  after: 3030246a
- text: My forehead does two lines, like a pause button. Ilhan rubs them with her thumb when I'm doing her reading. She thinks they come off. >> I'd love her to look up and find them gone. It makes me want to cry.
  prompts:
  - What's the thing your forehead does?
  - What does Ilhan see on your face?
  - What would she see instead?
  after: 8c8a83ac
- text: If Yusuf rang I'd say, "Nothing, why?" and he'd say, "Just checking," and it'd be him checking, for once. Then I'd ask what he had in his sandwich. >> I made the sandwich. I'd still love to hear about it.
  prompts:
  - What would you say if Yusuf rang?
  - What would you talk about instead?
  - How would that phone call go?
  after: 8c8a83ac
- text: I notice because it starts with "what if", every time, it's got no imagination. Since the list I can sort of see it in my own handwriting. >> I still go along with it. But I feel like a passenger who knows the route now.
  prompts:
  - How do you notice you're doing it?
  - What tips you off that it's worry?
  - When did you start catching it?
  after: 32126bc1
- text: I keep going because it's there and it starts at nine. And I'm stubborn. I've done whole shifts with my legs like wool and nobody got the wrong tablets. >> I'd not thought of that as an achievement. I feel a bit proud.
  prompts:
  - How have you kept going to work?
  - How do you manage all that while so anxious?
  - What keeps you going?
  after: 32126bc1
- text: Brave for me would be saying, "I'm a bit scared, and we're going anyway." Out loud, with the car keys in my hand. >> They've only ever seen me do the first half. I'd love them to see the rest.
  prompts:
  - What would being brave look like for you?
  - How could you show them bravery?
  - What's one brave thing you could do in front of them?
  after: 98e3270a
- text: If I wasn't the lookout I might be someone who does an evening class. Or just leans on things. I've always fancied leaning on a gate. >> It's a very blank page. I feel curious, and a bit agoraphobic.
  prompts:
  - What might you be, if not the lookout?
  - Who would you like to be?
  - What would you do with yourself?
  after: e132168e
- text: They're smiling because it's me, so it must be right. Nobody even opens the bag. Mum's at the front, saying, "Aisha knows." >> I'd give anything for one of them to check. It's the trust that's so frightening.
  prompts:
  - Why are they smiling?
  - What's it like that they're smiling?
  - What do the smiles mean?
  after: caa34b93
- text: In the dream I never say I can't read it. It doesn't occur to me. There's a pharmacist somewhere out the back and I don't call him. >> I could just say, I don't know this one. It makes me feel faint, even awake.
  prompts:
  - Could you tell them you can't read it?
  - What if you said you didn't know?
  - What stops you asking for help in the dream?
  after: caa34b93
- text: I'm all right to go on, if we go slowly. It's just come up out of nowhere, like finding something at the back of the fridge. >> I think it's been there a long while. I feel sick, and I want to look.
  prompts:
  - Do you want to stay with it, or stop?
  - We can slow down if you feel sick.
  - Are you all right to go on?
  after: 74f734c0
- text: It might just be calm, mightn't it. I'd forgotten the symptoms. Slow pulse, heavy legs, no thoughts. I'd have rung someone about that. >> I'll try and leave it alone. It's quite nice, in a suspicious way.
  prompts:
  - What if nothing's wrong?
  - Could this just be calm?
  - Might this be what okay feels like?
  after: 05617268
- text: I'm not checking. I'm just sat here, being slow, like a cow. It keeps going on, even without me supervising. >> I could get used to it. That makes me a bit nervous, and a bit sleepy.
  prompts:
  - Can you let yourself not check?
  - See if you can stay with it a little.
  - What happens if you just let it be?
  after: 05617268
- text: It'd say, I was so scared, and I had to be so sensible, and I wanted my mum. That's all it's got. It's been trying to get that out since February. >> It's stopped shouting. I feel like I've been sick and can lie down.
  prompts:
  - I'm asking now, what was it like?
  - Let it finish, what else does it say?
  - What would it tell me, if I asked?
  after: '73893213'
- text: I never let it finish because it says "look out" and I'm already up the stairs. I thought it was about the kids. It never crossed my mind it was about me. >> Poor thing, all that shouting. I feel I owe it an apology.
  prompts:
  - Why do you never let it finish?
  - What makes you cut it off?
  - So the look out is only the first half?
  after: '73893213'
- text: The housing officers, the GP's receptionist, my own headteacher. She used to fetch me out of maths to do other people's mums. >> I got a certificate for it. I feel quite used, now I'm her age.
  prompts:
  - Which adults?
  - Who let you do it?
  - Who should have known better?
  after: 3dbd7758
- text: I'd say, I was seven, and you had a telephone. I'd say it nicely, and then I'd say it again not nicely. >> I've never let a child translate at my counter, not once. I must have been angry all along.
  prompts:
  - What would you say to them now?
  - Are you angry with them?
  - What should they have done?
  after: 3dbd7758
- text: If I came off the door I expect someone else would just get it when it rang. That's what's so insulting. I've never left it long enough to see. >> I could try it with Mum's post. I feel twitchy and a bit tempted.
  prompts:
  - What would happen if you came off the door?
  - Could you sit down somewhere?
  - Where might you let someone else take a turn?
  after: edeeac87
- text: If I say it straight, people's faces go, and then I've got to look after them as well. It's less work to be funny. >> You don't look like you need looking after. That's a bit unnerving, and a relief.
  prompts:
  - What would happen if you said it straight?
  - What's the risk in not joking?
  - Why is a straight face so hard?
  after: 012313c3
- text: If I think positive, the bad thing strolls in and finds me in my dressing gown. If I'm expecting it, at least I'm dressed. >> It's never made it hurt less. I just feel less stupid.
  prompts:
  - What might get in if you left it open?
  - Why is being positive dangerous?
  - What does expecting the worst protect you from?
  after: 2a2242a0
- text: The word positive's to do with when Mum was ill, and me translating. I misunderstood something. I don't usually go any further than that. >> I can't even say it about pregnancy tests at work. I go hot all over.
  prompts:
  - What's your history with the word positive?
  - Why does that word make you tense?
  - What happened with positive?
  after: 2a2242a0
- text: You're all right. Realistic I could do, I like realistic, it's got percentages. It's only positive that brings me out in a rash. >> Thanks for not pushing it. I feel less like I'm failing at being cheerful.
  prompts:
  - Sorry, that wasn't a helpful suggestion.
  - I didn't mean to brush it off.
  - Maybe realistic is better than positive.
  after: 2a2242a0
- text: That's all right, I'd think less of you if you didn't ask. For a second I thought you'd spotted something, but I know it's on the list. >> It's quite nice to have one thing I'm definitely not. I feel almost healthy.
  prompts:
  - Thank you, I ask everyone that.
  - I'm glad, I needed to check.
  - Thanks for answering so clearly.
  after: 59de51ca
- text: I want to see how they all turn out. I want to be a terrible old woman at Sami's wedding, telling everyone about his ears. >> I want it so much it hurts. That's the whole trouble, really.
  prompts:
  - What do you want to be alive for?
  - What do you want to see by ninety?
  - What keeps you wanting to be here?
  after: 59de51ca
- text: Yes, you go first, and I'll actually listen this time. I'll sit on my hands. Stop me if my lips start moving. >> It's a relief, someone else starting. I feel less like I'm on a diving board.
  prompts:
  - I'll do my bit first, then it's over to you.
  - Let me start with how we work.
  - Shall I say a little about today before you begin?
  after: 218faf49
- text: It's a massive relief. I've had the social worker's whole outfit picked out since last week. I can send her home now. >> And that one's stayed answered, which is new. I feel like I can breathe.
  prompts:
  - How do you feel now you know?
  - Does that ease it?
  - Is that a relief?
  after: b39c7420
- text: How bad it gets is, I'm up three times a night checking my youngest is breathing, and some days I can't think about anything else. >> That's what I was scared to have written down. It's a relief it's out.
  prompts:
  - Do you feel able to tell me how bad it gets?
  - What did you want to tell me?
  - Shall we talk about what you've been holding back?
  after: b39c7420
- text: I'd like to stay a bit. It's like the bottom of the swimming pool, all the noise is up there. I didn't know you could breathe down here. >> I feel very sad and very calm. I've not been both before.
  prompts:
  - Can we stay down here a little?
  - There's no hurry to come back up.
  - Let's just be with the sadness.
  after: 292481a4
- text: I thought down here would be that morning, going on for ever, with no way out. And it's just me, missing things. >> All that running, from someone having a cry. I feel a bit sorry for us both.
  prompts:
  - What did you think would be down here?
  - What were you afraid you'd find?
  - Why did you expect it to be frightening?
  after: 292481a4
- text: I'd say, it was a lovely breakfast, and it wasn't your fault, and I'm sorry I've not let you back in the kitchen. >> She's been stood outside all this time with flour on her. I miss her so much.
  prompts:
  - What would you like to say to her?
  - Could you forgive her?
  - What does she need to hear from you?
  after: 3afb7650
- text: I blamed her for not knowing. Stood there humming, with her back to him, like nothing could happen. I've wanted to shake her for eight months. >> But nobody had told her. I feel so mean, now.
  prompts:
  - What had you been blaming her for?
  - Why have you been angry with her?
  - What did you think she did wrong?
  after: 3afb7650
- text: I've been telling Yusuf what Sami did at nursery. I've invented a friend called Oscar. Oscar's got a new baby sister, it's getting out of hand. >> Yusuf asked after him last night. I wanted the floor to open.
  prompts:
  - What have you been telling Yusuf?
  - What fibs have you told?
  - How have you kept it from him?
  after: 2067e5c4
- text: After only ringing once I felt like I'd left the house with wet paint on. Horrible for three sets of lights, and then I was thinking about parking. >> It just sort of fell off. I'm a bit chuffed.
  prompts:
  - What was it like, only ringing once?
  - How did you feel afterwards?
  - What happened to the anxiety when you didn't ring again?
  after: e5f7e0ae
- text: Normally an ambulance is three calls. Mum, the school, and Mum again to see if she sounded funny the first time. I've followed one before now. >> Only as far as the roundabout. It's embarrassing, but it shows I've improved.
  prompts:
  - What would you usually have done?
  - How many times do you normally ring?
  - How is that different from before?
  after: e5f7e0ae
- text: I imagine Ilhan at the back of the line, looking at a rock, and them all going round a corner. And the lights being on a timer. >> She'd be so sensible about it, that's what kills me. She'd just stand there and wait.
  prompts:
  - What are you afraid would happen?
  - What do you imagine on the trip?
  - What's the worst you picture?
  after: 14244ad7
- text: I could do it again. Hands on something, say the prayer, and let it be Allah's ambulance. It's quite portable. >> I'd not thought of it as a technique, I thought I was just driving. I feel a bit clever.
  prompts:
  - Could you do that again?
  - Might that work next time?
  - What could you take from that?
  after: 1a97cb40
- text: The prayer's just, Allah is enough for us, and He's the best one to leave things with. And I said one for whoever it was really for. >> It was somebody's, that ambulance. It felt better, being sorry instead of scared.
  prompts:
  - What was the prayer?
  - What did you say?
  - How did praying help?
  after: 1a97cb40
- text: The question I'd stick on is, "You're not fed up with me, are you?" It'll be right there, like the tail on a kite. I'll have to bite it off. >> Then I'd just be stood there, having said something. I feel wobbly.
  prompts:
  - What question would you want to stick on?
  - What would you be tempted to ask?
  - How will you stop yourself adding one?
  after: 2505c362
- text: Wednesday might do, there's no football. I could say it in the car outside, we were always better in the car. >> Side by side, with something to look at. I've got butterflies.
  prompts:
  - When might the moment be?
  - Could it be this week?
  - Which evening would work?
  after: 2505c362
- text: Next time I could say, this is the caravan one, it takes fifteen minutes. And just stand there by the bread and let it go through. >> Like a car wash. I'd hate it, but I'd know there was an other end.
  prompts:
  - What could you tell yourself next time?
  - How could you use that if it happens again?
  - What would you do in another attack?
  after: 5af1dcd2
- text: I could go back to Lidl. Just in, one croissant, and out, on a quiet morning. I'd want to stand on the actual spot for a bit. >> My palms have gone. But I'd love to have it back, it's so much cheaper.
  prompts:
  - Could you go back to the shop?
  - Would you try Lidl again?
  - What about facing the bakery aisle?
  after: 5af1dcd2
- text: Making things up's been like having a second job. I have to remember what I said Sami had for snack. And I can't look at Yusuf when he's being nice. >> He's nice all the time. I've been so lonely.
  prompts:
  - What's making things up been like?
  - What has the secret cost you?
  - How has it felt, lying to him?
  after: 96b9b5f2
- text: Okay. Next week. I'm going, I've got my bag, I'm not going to say anything about anything. Thank you. >> I feel sick and lighter, both. I'll take that.
  prompts:
  - We'll pick it up next week, take care.
  - Let's stop there for today.
  - I'll see you next time.
  after: 96b9b5f2
- text: If I had to guess, the actual thing's on my kitchen floor, last February. Every road I go down, I can see it at the end, and I turn off. >> I've gone cold just pointing at it. You'd have to come with me.
  prompts:
  - What might the actual thing be, if you guessed?
  - Could we try getting to it now?
  - Where do you think it lives?
  after: 8cd21713
- text: When I get close my throat goes tight, and I suddenly remember something really interesting about Denise. It feels urgent, every time. >> So if I mention Denise, that's where to dig. I feel like I've told on myself.
  prompts:
  - What happens when you get close?
  - How do you steer away?
  - What do you notice just before you change the subject?
  after: 8cd21713
- text: At home I could do bath time like a prescription. One child, start to finish, phone in another room, and sign it off before I pick up the next. >> I'd never let myself be interrupted at work. It feels quite respectful, doing it for them.
  prompts:
  - Could you do one thing at a time at home?
  - How might you bring that into your evenings?
  - What would that look like with the kids?
  after: 0f4c9d80
- text: The phone being away does help. If it's out, it's like having the biscuits open. I don't even want a worry, and I've had four. >> I'd thought it was keeping me calm. That's a bit galling.
  prompts:
  - So the phone being away helps?
  - What difference does not having your phone make?
  - Is it easier without it in your hand?
  after: 0f4c9d80
- text: If one turns up early I'll take its name and say, "That'll be ready at eight." Like a prescription. Half of them never come back for it. >> We've got shelves of uncollected. I'd love it if worries were the same.
  prompts:
  - What will you do when one turns up early?
  - How will you make them wait?
  - What if a worry comes at lunchtime?
  after: e8eaf744
- text: I'll give it twenty minutes, on the stairs, so it's not comfy. Oven timer on. When it goes, the shutter's down, come back tomorrow. >> I'm good at closing on time, for other people. I feel quite businesslike.
  prompts:
  - How long will you give it?
  - Where will you do your worrying?
  - How will you stop when time's up?
  after: e8eaf744
- text: When it wanders I'll fetch it like I fetch Sami in shops. No speech, just turn him round by the head and carry on. >> I don't get cross with him for it, he's three. I could try feeling that way about my brain.
  prompts:
  - How will you bring it back when it wanders?
  - What will you do when you drift?
  - Can you be gentle about dragging it back?
  after: 277e06a2
- text: I could practise on Ilhan's hair. It's twenty minutes every morning, it needs both hands, and she tells me things when she can't see me. >> I've been missing most of them. I'd really like to hear.
  prompts:
  - When could you practise?
  - Which moment of the day would suit?
  - Could you pick one daily task?
  after: 277e06a2
- text: On the step stool I'm just grey and quiet, with my hands between my knees. No jokes. I look like someone who's been in a crash. >> It's about five minutes, then I put my face back on. It's the truest bit of my day.
  prompts:
  - What would they see, on the step stool?
  - What's it like afterwards?
  - Can you show me that version?
  after: 8f70bf43
- text: I'd want Yusuf to see it. I could ring him from the stool, one time, and not have a question. Just breathe at him. >> He'd probably stay on the line for ages. That makes me tearful.
  prompts:
  - Who would you want to see it?
  - Is there someone you could let in on that?
  - Who could you show?
  after: 8f70bf43
- text: Making it funny's how I get to mention it at all. It's like hiding a tablet in jam. Only everyone's just had the jam. >> I suppose it's kept me going. I feel a bit less cross with myself.
  prompts:
  - Is it a fault, or how you've survived?
  - Why do you make it funny?
  - What does the joking do for you?
  after: ad85fa12
- text: You've not had the jam, have you. You keep spitting it out and looking at the tablet. It's very rude, and nobody's ever done it. >> I feel a bit seen. I don't know where to put my face.
  prompts:
  - It doesn't have to be funny here.
  - I can see it isn't a quirk.
  - I can hear how lonely that is.
  after: ad85fa12
- text: I'd want the hospital bag and all three thermometers. I could go down to one thermometer, in the boot, under the spare wheel. >> So it's there, but it's a faff. That feels about as brave as I can go.
  prompts:
  - What would you have to leave behind?
  - Could you go without the hospital bag?
  - What safety things would you be tempted to take?
  after: 254e72b8
- text: Being a sliver's like turning up to carry a sofa and finding six people have already got it. I'm just walking alongside with a cushion. >> It's a relief, and I don't know what to do with my arms.
  prompts:
  - What's it like being only a sliver?
  - How does it feel to share it out?
  - Can you trust the others with their part?
  after: 5d11653f
- text: Yusuf would hurry because he's been waiting since February, like a dog by a lead. He's kept the tyres pumped up. He's never said a word. >> It'd mean he had his wife back for a day. That chokes me.
  prompts:
  - What would it mean to him?
  - How would Yusuf feel?
  - Why would he hurry?
  after: 0a87bf5c
- text: It'd teach Ilhan the world's mostly caves and packed lunches. And that her mum can be left for a day without going off. >> That second one's the real present. I feel a bit ashamed, and keen.
  prompts:
  - What would it teach her, if she went?
  - What would she learn from you letting her go?
  - What message would it give Ilhan?
  after: c29581da
- text: I'll turn it over. There. Five minutes, and you're timing. If it rings it'll still ring, I do know that's how they work. >> It's like having my back to the sea. I feel sick, but I'm doing it.
  prompts:
  - Could you try not looking for five minutes?
  - Shall we test it now?
  - Would you turn it over while we talk?
  after: 05f88002
- text: Looking doesn't stop it ringing, no. I just get one second of "not yet". Then that second's gone and I need a fresh one. >> I'm buying them one at a time, all day. It's so expensive.
  prompts:
  - Does looking make it less likely to ring?
  - What does seeing the screen do?
  - How does checking it help?
  after: 05f88002
- text: We could both cry, I suppose. I've always thought of it like a seesaw, only one can be down. But people do it together at funerals. >> We'd look a right pair. It sounds quite lovely, and it terrifies me.
  prompts:
  - Could you both cry?
  - Would you have to look after her?
  - What if you let her cry and kept your turn?
  after: 919fa5af
- text: My turn's always been short. I'd come in with a cut knee and see her face, and say, "It doesn't hurt." I had it down to about two seconds. >> She never asked me to. It makes me sad for both of us.
  prompts:
  - Has your turn always been cut short?
  - Is that what happened when you were small?
  - Did you always have to be all right for her?
  after: 919fa5af
- text: It spoiled Sami's first go on a scooter. He went the whole length of the path, beaming, and I had one second of joy and then saw him in a coma. >> I've got the video, and you can hear me stop cheering. It makes me so angry.
  prompts:
  - What good bits have you missed?
  - Which moments has it spoiled?
  - When did that last happen?
  after: d0534db1
- text: I am angry. I did nothing wrong, I was only making breakfast, and I've had all my nice things confiscated. >> It feels quite good to be cross instead of scared. It's warmer.
  prompts:
  - You sound angry about that.
  - It is unfair.
  - Who are you cross with?
  after: d0534db1
- text: A bad face takes its glasses off. Or it looks at Mum, and then at me, and sighs, because it's going to have to go through a child. >> I'd have my stomach ready before they opened their mouths. I still go cold at glasses coming off.
  prompts:
  - What did a bad face look like?
  - How could you tell?
  - What were you watching for?
  after: ccb5fe3c
- text: I read them wrong all the time now. The GP frowned at her screen and I'd planned my funeral, and it was her password. >> I'm set too sensitive, like our smoke alarm. It's exhausting.
  prompts:
  - Do you ever read them wrong?
  - Are you always right about faces?
  - Could you be seeing bad news that isn't there?
  after: ccb5fe3c
- text: When I didn't ring again I felt sick till about two, and then we had a delivery. I forgot to keep it going. >> So embarrassment cured me, basically. It's odd to think it wore off without an answer.
  prompts:
  - What happened when you didn't ring a third time?
  - Did the sick feeling pass?
  - How did it end?
  after: 1be91532
- text: If they'd asked, I'd have said, not very well, actually. I'm not very well. I've been frightened for ages and I'd like to sit down. >> That's the answer, it's been ready for years. I feel like I might cry.
  prompts:
  - I'm asking now, how was it for you?
  - How are you, Aisha?
  - What would you have said if they had asked?
  after: 323e0a2e
- text: If I stopped being good, they'd all get such a fright. It'd be like the fridge bursting into tears. But I suppose someone would come. >> I've never given them the chance. It makes me nervous, and a bit wistful.
  prompts:
  - What would happen if you stopped looking like you cope?
  - Could you let it show?
  - What if you weren't so good?
  after: 323e0a2e
- text: I'll say, "You're taking Hooyo for her feet on Thursday, ten o'clock." And then I won't send him a list. Maybe a very short list. No list. >> It's one sentence and he lives upstairs. I can't believe how sick I feel.
  prompts:
  - What will you say to him?
  - How will you ask?
  - What words will you use?
  after: af8ecd0f
- text: Mum'll be thrilled, he stops for chips and he doesn't ask the podiatrist about her kidneys. She'll pretend to miss me. >> I might be a bit hurt how well it goes. I'm ready for that.
  prompts:
  - What will you tell your mum?
  - How will she feel about it?
  - Will your mother mind?
  after: af8ecd0f
- text: It's fine, is it? I usually have to bring people a cake after I've been cross, even if they didn't know. You're just sat there, not needing a cake. >> It's very restful. I feel a bit naughty.
  prompts:
  - It's fine to be cross with me.
  - I'm glad you told me.
  - I can take you being annoyed.
  after: 8d93f680
- text: I think you didn't say it because you'd have been number twenty-seven. You'd just be another person I use up. This way you're still in one piece. >> I hated it, and I trust you more. That's so irritating.
  prompts:
  - Why do you think I didn't say it?
  - What do you make of me holding back?
  - What was it like that I stayed?
  after: 8d93f680
- text: I'm a wreck in that I don't sleep and I can't stop thinking one of them's about to be ill. I look all right, I've got a good concealer. >> Underneath I'm held together with tea. I'm so tired.
  prompts:
  - In what way are you a wreck?
  - What's going on with you?
  - Tell me about you, then.
  after: ce47e049
- text: I'd tell him, I was right there, I had your sock. I never took my eyes off you. I'd have climbed on that trolley if they'd let me. >> He'd say, "Okay," and go back to his cars. I just need to have said it.
  prompts:
  - What would you like to say to him about it?
  - If you could tell Sami now, what would you say?
  - What do you wish he'd known?
  after: ddf9fda8
- text: I'd never say another mum had left. I'd say she went in the ambulance. It's only from inside that two foot's such a long way. >> It helps, hearing it measured by someone else. My arms still ache.
  prompts:
  - Two feet away isn't leaving.
  - You stayed as close as they'd let you.
  - Would you say another mum had left her child?
  after: ddf9fda8
- text: The bit I could change is the running. Let it go off and just stand there, like when it's only toast. Wave a tea towel at it. >> It'd stop by itself, they do. I feel nervous, but it makes sense.
  prompts:
  - Where could you step out of that loop?
  - What could you do differently when it starts?
  - How might you break the circle?
  after: 2df35439
- text: It fits annoyingly well. It explains why it's worse when I listen and why it never happens when I'm busy. A real one wouldn't be so considerate. >> I believe it about seventy per cent. That's a lot of weight off.
  prompts:
  - Does that explanation fit?
  - How much do you believe that's what's happening?
  - Does it make sense of Lidl?
  after: 2df35439
- text: I go back because once, in about April, I found a really nice page. It's like a fruit machine. It paid out one time and I've been stood there since. >> I can't even find that page now. I feel such a mug.
  prompts:
  - So what keeps you doing it?
  - Why go back if it makes you worse?
  - What's the pull?
  after: 3c4c1bf1
- text: What brought it down was not collapsing. I know that sounds obvious. I'd just never given it a proper chance to, and it had one, and it didn't. >> My body's told me something for once, instead of a doctor. I feel quite shaken, in a good way.
  prompts:
  - What brought it down from ninety?
  - What changed your mind?
  - What made the difference?
  after: 63f0b221
- text: At bedtime I'll tell myself, it did all that this afternoon and you drove home. Lying down's hardly going to finish it off. >> I might write that on my hand. It feels solid, because I was there.
  prompts:
  - What could you tell yourself at bedtime?
  - How will you remember this tonight?
  - What will help when you're on your own?
  after: 63f0b221
- text: At the top I'll put the washing away, straight off, puffing. You can't take your pulse with an armful of pants. >> It might even get put away, for once. I feel quite determined.
  prompts:
  - What will you do at the top instead?
  - How will you stop yourself checking?
  - What happens after the stairs?
  after: 8ed0ce3d
- text: The first go I'll be sure I've done it this time. By Friday I expect I'll just be a woman who's a bit unfit. >> I'd love that diagnosis. I'm nervous, and keen to get it.
  prompts:
  - What do you predict will happen?
  - How do you think the first go will be?
  - What do you expect by the end of the week?
  after: 8ed0ce3d
- text: Sami will hold still for the thermometer, and when it doesn't come he'll be confused. Then he'll probably lick my face, he's going through a phase. >> I'd love to be licked. It makes me cry, how little I'm asking for.
  prompts:
  - What do you think Sami will do?
  - How will he react?
  - Will he notice the difference?
  after: e0cc586f
- text: That mum's the one the teachers have a face about. Whose kid always has a note. The one they do impressions of to their own counsellor in twenty years. >> I can feel myself turning into her. It makes me so ashamed.
  prompts:
  - Who is that mum?
  - What do you mean by that mum?
  - What's so bad about being her?
  after: 24103edb
- text: One half wants her in a hard hat, having the day of her life. The other wants her in my handbag. I know which one's the mum. >> The handbag one's just louder. I feel sick, being pulled about.
  prompts:
  - Which half do you want to listen to?
  - What does each half want?
  - If the fear weren't there, what would you choose?
  after: 24103edb
- text: In Morocco Zak had a temperature for two days, and I gave him Calpol and put him under an umbrella. I read a whole book. >> It's the same me, that's what I can't get over. I miss her so much.
  prompts:
  - How did you cope with things going wrong then?
  - Did anyone get ill in Morocco?
  - What did that version of you do with worry?
  after: cbad4be6
- text: I enjoyed everything, I was easy. Car boot sales, weddings, other people's arguments on buses. I used to look forward to the big shop. >> It's all still there, I just can't taste it. That makes me sad.
  prompts:
  - What did you enjoy?
  - What did you use to love doing?
  - What was fun back then?
  after: cbad4be6
- text: With his arms up he just wants to be up. He wants to see what's on the worktop and put his hand down my top. It's not a medical request. >> I'd love to just scoop him. I miss the weight.
  prompts:
  - What do you think he wants, with his arms up?
  - What would you like to do instead?
  - What would it be to just pick him up?
  after: a2fae9fe
- text: Falling apart would've been sliding down the hospital wall making a noise like a cow, and somebody else finding the car park ticket. >> I saw a woman do it, by the lifts. I remember feeling so envious.
  prompts:
  - What would falling apart look like?
  - What would you have done if you could?
  - What didn't you get to do?
  after: bfdf3e64
- text: Only I know Zak says he's not hungry when he's been told off. And Sami has to have the label of the blanket, not the blanket. >> There's thousands. I love knowing them, and it frightens me to death.
  prompts:
  - What little things do you keep?
  - Tell me some of them.
  - What do only you know?
  after: 89e506be
- text: Yusuf's probably got his own ones. He knew Ilhan was scared of the hand dryer before I did. I just never ask to see his half. >> Maybe I'm not the only copy. That's a relief, and I'm a bit put out.
  prompts:
  - Does Yusuf know none of it?
  - Might he have his own little things?
  - Could you share some of it?
  after: 89e506be
- text: If I was allowed, I'd go to bed in the daytime with the curtains shut, and someone would bring me a drink with a straw. And nobody'd ask where anything was. >> That's my most shameful fantasy. I want it so much.
  prompts:
  - What would you do if you were allowed to go wrong?
  - What would being poorly be like?
  - If you could go down for a day, what then?
  after: d1d28b4b
- text: I suspect it of growing something, quietly, and not saying. So I go through its drawers. Neck, armpits, moles, most nights in the shower. >> I never find anything, and I never apologise. It's a horrible way to live together.
  prompts:
  - What do you suspect it of?
  - What do you think your body's hiding?
  - What might it be up to?
  after: 29e5239f
- text: I used to trust it completely, I never gave it a thought. It had three babies and did Zumba. It's only since May I've been reading its diary. >> We used to get on. I miss that.
  prompts:
  - Did you use to trust it?
  - How did you feel about your body before?
  - When did the suspicion start?
  after: 29e5239f
- text: The tiny thing was a lump, like a pea. Mum showed my auntie, and my auntie said it was from carrying shopping. It was breast cancer. >> She's fine now. But I've never trusted a small thing since.
  prompts:
  - What was the tiny thing?
  - What did it start with?
  - What was wrong with your mum?
  after: 614329f0
- text: The group chat's gone very quiet, and then they all turned up to something in the same colour. I think the real one's somewhere with no rashes in. >> I don't blame them. It does really hurt.
  prompts:
  - A second group chat?
  - What makes you think they've started another one?
  - How does that feel, being left out?
  after: d3130672
- text: Marek lasts longest, because he's got a degree, I get about an hour off him. My sister's five minutes. I need a lot so none of them runs out. >> It's like going round different chemists. I know what we call people who do that.
  prompts:
  - Does any of them help for long?
  - Whose reassurance works best?
  - Why do you need so many?
  after: d3130672
- text: You're on the list, you're just a terrible supplier. Three weeks and I've not had one "it's fine" off you. I keep coming back, though. >> So I must be getting something else. I feel a bit puzzled by that.
  prompts:
  - Am I on the list too?
  - Do you use me for reassurance?
  - Where do I fit in?
  after: d3130672
- text: Nobody could do that job. Even at work there's two of us and a computer, and we've still got a book for mistakes. It's expected, it's got its own shelf. >> I'm the only place with no book. I feel a bit exploited.
  prompts:
  - Can anyone make sure nothing gets missed?
  - Is that a possible job?
  - Would you hire someone on those terms?
  after: 80fdfba5
- text: I believe her for about a day and a half. Then I think, well, she would say anxiety, I was being anxious at her. I've contaminated the sample. >> I wish I could go once, calm, as a control. It's so frustrating.
  prompts:
  - Do you believe her that it's anxiety?
  - What do you make of her diagnosis?
  - Does anxiety feel like the right explanation?
  after: 038e9127
- text: Between appointments I keep a list for her, and by the time I go, most of it's cleared up. I cross them off in the waiting room. >> I suppose that's what she's showing me. I feel a bit managed, and fond of her.
  prompts:
  - How do you manage between appointments?
  - Has monthly helped?
  - What's it like having to wait?
  after: 038e9127
- text: I was counting for over thirty a minute, that's when you ring. I thought if I stopped, that's when it'd go up, and I'd have been downstairs eating a yoghurt. >> It was twenty-two all night. I was terrified the whole time anyway.
  prompts:
  - What were you listening for?
  - What did you think might happen?
  - What would the count have told you?
  after: 66817af4
- text: I was on my own out there. Yusuf stepped over me on his way to bed and put his dressing gown round me. He's stopped asking. >> It was kind, and it was like being a bit of furniture. I felt so lonely.
  prompts:
  - Did anyone sit with you?
  - Where was Yusuf?
  - Were you alone out there?
  after: 66817af4
- text: Twice in thirty-four years. That's about twelve thousand days where fine meant fine. I don't remember any of those, they didn't leave a mark. >> It's a very biased sample. I feel a bit foolish, and I still feel it.
  prompts:
  - Twice in how many days?
  - How many times has fine turned out to be fine?
  - What about all the other times?
  after: 1d355de0
- text: What I got handed was, be scared and don't mention it, and get the tea on. It's very hard-wearing. It's just not very warm. >> I'd like Ilhan to get something with a lining. That makes me feel determined.
  prompts:
  - What was handed down to you?
  - What did you learn from your mum about fear?
  - What do you want to stop passing on?
  after: 82a8ecef
- text: I could tell Ilhan, "I'm practising not checking, and it's really hard." She'd make me a chart. She'd probably laminate it. >> I'd have to watch she didn't take it over. But I'd love her to see me win one.
  prompts:
  - Could you let her see you trying?
  - Would you tell her what you're working on?
  - How could you show her?
  after: 82a8ecef
- text: My leg's trying to get to the school. It's been on its way since I sat down. It thinks all this talking's a shocking waste of time. >> If I hold it still, I feel it in my chest instead. It's just fright.
  prompts:
  - What's your leg trying to do?
  - Where does it want to go?
  - If your leg could talk, what would it say?
  after: f3843af6
- text: People usually say, "But they're all right, though?" And I say, "Oh yes," and that's the end of it. It's like a door with a really good spring. >> You've sort of put your foot in it. I feel a bit teary.
  prompts:
  - What do people usually say?
  - How do others respond?
  - What do you normally hear?
  after: b90ff39f
- text: When they back away they start saying "aw" and looking for their keys. So I follow them, talking. I've seen people to their cars. >> I can feel myself doing it. It's humiliating, and I can't stop.
  prompts:
  - What's it like when they back away?
  - How can you tell they're retreating?
  - How does that feel?
  after: f6b73a1f
- text: I do keep expecting you to. I've been giving you more and more, to see where your edge is. You don't seem to have got to it. >> It's making me slow down, out of confusion. I feel quite safe.
  prompts:
  - Do you expect me to back away?
  - Are you waiting for me to have had enough?
  - How will you know I'm staying?
  after: f6b73a1f
- text: With nothing in front, it's just that I love them and I can't keep them safe. It's quite plain. It's been stood there the whole time, like a wardrobe. >> It's not doing anything. I feel sad, looking at it.
  prompts:
  - What is it, that you put stuff in front of?
  - What's there now the stuff has run out?
  - What can you see, without it?
  after: 5095224e
- text: Okay. I'll leave it, then. It's funny, I can hear you breathing, and I'm not even counting it. >> It's quite companionable. I feel like we're on a bus together.
  prompts:
  - We can stay quiet.
  - You don't have to fill it.
  - I'm comfortable with the silence.
  after: 5095224e
- text: I'll miss it now, then. I miss Saturdays. I miss not knowing where my phone was. I miss going to sleep in the middle of a thought. >> There's quite a lot, once you start. It hurts, and it's sort of lovely.
  prompts:
  - Could you take some time to miss it now?
  - Let's give it a moment.
  - There's time here.
  after: f25b0d76
- text: We could stay for one cake. There's a cousin's do in a fortnight. I'd have to give Yusuf the car keys and sit a long way from the door. >> I'd like to hear them sing it, for once. I feel nervous and homesick.
  prompts:
  - Could you have some of that back?
  - What would staying for the cake take?
  - What's one step towards that family?
  after: afde4eb2
- text: I count heads, breaths, degrees, minutes to the hospital. I'm like a taxi meter. I used to only count who was having chips. >> It never stops running. I'm so tired of numbers.
  prompts:
  - What do you count now?
  - What's the counting?
  - What do you mean, not counting anything?
  after: afde4eb2
- text: A few seconds would be worth it. I've been getting none, to be on the safe side. And the other twenty per cent's that I just get a cuddle. >> I'd take those odds on a raffle. I feel scared and greedy.
  prompts:
  - Would a few seconds be worth it?
  - What would you get, even so?
  - What about the other twenty per cent?
  after: 0fd79479
- text: The speech had three sections and a bit about how I'd never do that to a customer. It ended with me picking up my bag. It was very good. >> I'm glad I didn't need it. I'd have had to leave, and I don't want to.
  prompts:
  - What was in the speech?
  - What were you going to say?
  - Do you want to give me the speech anyway?
  after: 3cc9badd
- text: Usually people say, "Well, you do go on a bit," and then I'm the one apologising. I end up comforting them for having upset me. >> It's so restful just being said sorry to. I feel a bit spoilt.
  prompts:
  - Do people usually explain it away?
  - What normally happens when you're hurt?
  - Who doesn't say sorry to you?
  after: 3cc9badd
- text: Honestly I think I'll write "didn't die, felt silly". It's only about ten per cent of me that's picking hymns, and we don't even have hymns. >> It's a very loud ten per cent. I'll be glad to shut it up.
  prompts:
  - What do you honestly predict?
  - Do you really think you'll die?
  - What do you expect to write down?
  after: f0151672
- text: Checking's fingers on the neck, the cough, and leaning on the counter so I can feel it in my elbow. I've got loads of undercover ones. >> I'd better write them down so I can't pretend. I feel like I'm informing on friends.
  prompts:
  - What would count as checking?
  - Are there sneaky ways you might check?
  - What will you need to watch out for?
  after: f0151672
- text: At home you got Mum for about as long as it took her to do an onion. Five of us, and I had the letters to get through first. >> So my own bit was always at the end, going fast. It makes me sad.
  prompts:
  - Was there only so much to go round at home?
  - Where did you learn people run out?
  - Did you have to be quick to get attention as a child?
  after: 2dd57c57
- text: You're not going to run out. Okay. It's like being told it's a buffet, I don't need it all on the one plate. >> I'll try and go up twice instead. I feel my shoulders drop.
  prompts:
  - I'm not going to run out today.
  - You have the whole session.
  - There's enough time for you.
  after: 2dd57c57
- text: The picture always stops with me running. I never get there. If I did, he'd probably be sat up with a paper towel on his knee, showing off. >> I've never let it play that far. It feels quite different with an ending.
  prompts:
  - What happens at the end of the picture?
  - Where does the image stop?
  - Could you run the film on?
  after: 2de5c75f
- text: The coat's from February, I think. I put mine over Sami while we waited for the ambulance. My head's just reusing the props. >> I'd not noticed it was my coat. That's given me a chill.
  prompts:
  - Why a coat over him?
  - Where does that image come from?
  - Have you seen something like that?
  after: 2de5c75f
- text: The instructions are two sides, with a flow chart. What to do if he's hot, quiet, or too cheerful. Mum uses them to stand the teapot on. >> I know she does, and I still update them. I can't leave without.
  prompts:
  - What's in the instructions?
  - What do you leave for your mum?
  - Why does she need instructions?
  after: 414b8047
- text: I told the lift things like, I think I told the gas man the wrong thing. And, please don't let Mum die. Then it'd say "ground floor". >> I took that as an answer. I feel so sorry for that little girl.
  prompts:
  - What did you tell the lift?
  - What were your frights?
  - What did you say on the way down?
  after: 20c59d2a
- text: I told the lift because it couldn't be upset. Everyone with ears had enough on already. And it was the only place I was ever by myself. >> Forty seconds, if nobody got in. It was my whole private life.
  prompts:
  - Why not tell a person?
  - Was there nobody else to tell?
  - Why the lift?
  after: 20c59d2a
- text: On that list, the likeliest thing when the school rings is footwear. It's nought out of five for tragedy, and two out of five for shoes. >> I should be answering with a sigh. I feel a bit daft, and cheered up.
  prompts:
  - What does that list tell you?
  - So what's the likeliest reason for a call?
  - What are the odds it's an emergency?
  after: aac8282e
- text: Zak says the shoe came off while he was walking. On to a roof. The second time he said it must have remembered the way. >> I did laugh, once I'd stopped shaking. I love that boy.
  prompts:
  - How did the shoe get on the roof?
  - Twice?
  - What does Zak do with his shoes?
  after: aac8282e
- text: I could change the school's name in my phone to Probably A Shoe. Then it'd be the first thing I saw. >> That's actually brilliant. I might even smile, before my stomach goes.
  prompts:
  - How will you remember it when the phone goes?
  - Could you put that somewhere you'll see it?
  - What would remind you?
  after: 52c8d389
- text: It might travel better written down, on a label, on the back of my phone. I believe anything that's on a label. >> And saying it when I don't need it, for practice. I feel quite hopeful about that.
  prompts:
  - What would help it travel?
  - How could you get it from ten to twenty in the moment?
  - What would make it stick?
  after: fca405a6
- text: Ten per cent's more than I had. It might be enough to make me take one breath before I pick up. It's a foot in the door. >> I always think it has to be all or it's useless. That's quite a relief.
  prompts:
  - Is ten per cent better than nothing?
  - Could ten be enough to pause?
  - What could you do with that ten?
  after: fca405a6
- text: I want to check you know what time I've got to leave, and that my phone's on, and where I keep my aspirin. It's like leaving a babysitter. >> And the baby's me. That's made me go all funny.
  prompts:
  - What do you want to check I know?
  - What are you afraid I'll miss?
  - What would you need to tell me first?
  after: 22743dd4
- text: You've got it. Okay. I'm leaning back. I'm not going to ask if you're sure, I'm just going to notice I want to. >> Oh, I'm so tired. I didn't know how tired till you had it.
  prompts:
  - I've got it, you can rest.
  - You don't need to do anything.
  - Just lean back, I'll keep watch.
  after: 22743dd4
- text: Nobody said the rule, you just knew. If you look back there's a whole city, and people with no graves. My little year in a waiting room's nothing. >> So I've never felt I could turn round. It gives me a stiff neck.
  prompts:
  - Who made the rule about facing forwards?
  - Why doesn't your family look back?
  - What would happen if someone broke it?
  after: 6fe3f728
- text: I'd say, "There's a bit I left out. I thought he'd died." And then I'd not say "but obviously he hadn't". I'd leave it there with him. >> It's ten words or so. I feel sick, and I really want to.
  prompts:
  - How would you tell him?
  - What will you say?
  - What words would you use?
  after: cb6a122b
- text: I hope he'll just get hold of me. And I hope he doesn't say it's fine. I might tell him that first, so he knows it's not one of those. >> I think he'll cry. I think I'd like us both to.
  prompts:
  - What do you hope he'll do?
  - What do you need from Yusuf when you tell him?
  - How would you like him to respond?
  after: cb6a122b
- text: Once it's a story it's got a funny bit and a voice, and I can't feel it any more. It's like when you press a flower. >> I'd like to keep this one alive for a bit. I feel quite protective.
  prompts:
  - What happens when you make it a story?
  - Why not tell your sister?
  - What would be lost?
  after: 793b379f
- text: The car's the only room with a lock that nobody's ever knocking on. I could do it at Yusuf, I suppose. He's got a good front for it. >> Maybe the second cry. The first one I think is mine.
  prompts:
  - Is the car where you cry?
  - Could you cry somewhere less lonely?
  - Does it have to be on your own?
  after: 793b379f
- text: Afterwards I'll be wrung out and insufferable. I'll want to ring you, and I won't. I'll write it down and have a biscuit sitting down. >> It'd be nice to have a Friday I'm proud of. I feel a little flutter.
  prompts:
  - How will you feel afterwards?
  - What will it mean if you do it?
  - What will you do once it's done?
  after: e803ef2a
- text: If I left a page blank it'd be like that night hadn't been signed off. I'd keep going back to it. But it'd look just the same as the others, really. >> I could write "asleep, presumably". That makes me laugh and feel sick.
  prompts:
  - What would happen if you stopped the book?
  - Could you leave tomorrow's page blank?
  - Do you need to keep writing it?
  after: 745bcbf1
- text: If it was a patient's chart I'd say, this is a well child and somebody should have a word with the mother. >> It's three volumes of evidence for the other side, in my own handwriting. I feel caught.
  prompts:
  - What does the book prove?
  - What would you conclude if it were a patient's chart?
  - What does all that data say?
  after: 745bcbf1
- text: I sang Beyoncé and Somali wedding songs, into the masher. I don't now, because you can't hear the stairs over it. >> Zak asked if I'd forgotten the words. That really got me.
  prompts:
  - What did you sing?
  - Tell me about singing in the kitchen.
  - Do you ever sing now?
  after: 0055cf2a
- text: The old me would say, "Babe, what's happened to your eyebrows? Get in the car." She wouldn't even be cross. She'd just take us all somewhere. >> I'd love to be bossed about by her. I miss her like a friend.
  prompts:
  - What would she say to you now?
  - What would the old you make of this?
  - What advice would she give?
  after: 0055cf2a
- text: The not knowing bit's like being held over a stairwell. Nothing's happened yet, and you can't put your feet on anything. >> I'd honestly rather be dropped. That's how much I hate it.
  prompts:
  - What's it like in the bit where you don't know?
  - Why is that bit so unbearable?
  - What happens to you in not knowing?
  after: f3d133f0
- text: The year was when Mum was ill and I was eleven. Every appointment ended with "we'll see". I had to translate "we'll see" about forty times. >> I've never been able to wait for anything since. It makes my tummy hurt.
  prompts:
  - When did you sit in it for a year?
  - What was that year?
  - Who left you not knowing?
  after: f3d133f0
- text: I half thought you'd ring the health visitor, or nip out to get someone senior. It sounds so mad in my head, I assumed there'd be a procedure. >> And you just nodded. I feel about a stone lighter.
  prompts:
  - Did you think I'd ring someone?
  - Who were you afraid I'd call?
  - What did you expect me to do?
  after: f7f56926
- text: The other thing I've not said anywhere is that I'm sick of it. I'm bored stiff. It's meant to be love, and it's like being stuck in a lift with a siren. >> That feels a terrible thing to say. It's such a relief.
  prompts:
  - Is there more you'd like to say here?
  - What else hasn't had a place?
  - What else have you been keeping in?
  after: f7f56926
- text: I suppose it's had nothing to say, with me saying it. Maybe the flips are just what doesn't get out of my mouth. Which you'd think would be nothing. >> It's odd, being on the same side as it. I feel quite peaceful.
  prompts:
  - What do you make of that?
  - Why do you think it's been quiet?
  - Is there a link between talking and your heart settling?
  after: 5049ced3
- text: A faulty heart wouldn't care what we were talking about. It wouldn't go, oh, she's opening up, I'll leave it. >> So it's listening to my nerves, not its wiring. That's really reassuring, and I did it myself.
  prompts:
  - Would a faulty heart behave like that?
  - What does that suggest about the cause?
  - Does that fit with heart disease?
  after: 5049ced3
- text: I think it wants what Sami wants, a sit down and someone's hand on its back. Not a thermometer. Just to be told, I know, that was a big fright. >> I've only ever taken its obs. I feel like I owe it a cuddle.
  prompts:
  - What do you think it wants?
  - What is your heart asking for?
  - If it's a toddler, what does it need?
  after: 11a35137
- text: I've got my hand on it. Flat, not two fingers. It's ever so hard not to count. It's just in there, going along, doing its best. >> Thirty-four years without a day off. I've gone all weepy about it.
  prompts:
  - Could you put a hand on it now, not to check?
  - Try listening to it kindly.
  - What would it be like to comfort it?
  after: 11a35137
- text: A proper temperature's thirty-eight, on one thermometer, taken once, by Yusuf. Not thirty-seven point four and a feeling. >> It's what I'd tell anyone at the counter. I feel safer with it written down.
  prompts:
  - What's a proper temperature?
  - Where's the line?
  - What number counts?
  after: 134ada1e
- text: I'll want to appeal. But he's never been wrong, he spotted Zak's chickenpox before I did. I'll go and argue with the washing instead. >> It'll be a rest, not being the last word. I'm nervous, though.
  prompts:
  - Can you accept his judgement?
  - What if you disagree with Yusuf?
  - Will you argue with the judge?
  after: 134ada1e
- text: See you next week. That's all. Look, that's the door, and I'm only going through it. >> I've got nine things to say and I'm taking them all home. I feel quite elegant.
  prompts:
  - Go gently, see you next week.
  - Take care, Aisha.
  - Goodbye for now.
  after: a4a690e7
- text: In the end the counting made it worse. I went up a bit worried and came down a wreck, with nothing changed but my bum gone numb. >> It felt like help the whole time. That's what's so sneaky.
  prompts:
  - So did the counting help in the end?
  - What did it do to the fear overall?
  - Were you calmer afterwards?
  after: 476f9b58
- text: If I only did it once I'd have to walk off with "did I do it properly" ringing, like leaving a phone. I suppose it'd go to voicemail eventually. >> I've always picked up. It makes me twitchy, and a bit curious.
  prompts:
  - What would happen if you did it only once?
  - Could you check once and walk away?
  - What if you didn't answer the doubt?
  after: f0eba454
- text: When I didn't know a word I went by the face and guessed. I told Mum "arrears" was a kind of cupboard. Mostly I got away with it. >> Mostly. I go hot, even now, when someone uses a word I don't know.
  prompts:
  - What happened when you didn't know a word?
  - Did you ever get it wrong?
  - How did you manage the hard bits?
  after: 1327cd56
- text: I decided the eyebrow meant you'd noticed something and were saving it for the end. I've been working out what I'd just said. I think it was about tea. >> It was probably an itch. I've felt sick about it for ten minutes.
  prompts:
  - What did you decide the eyebrow meant?
  - What have you been thinking about it?
  - What did you read into it?
  after: 833c5ea8
- text: I could ask, couldn't I. It never occurs to me, I ask about everything except what I actually want to know. I'm scared you'd tell me. >> Guessing's horrible, but I'm in charge of it. Asking feels very bare.
  prompts:
  - You could ask me what I'm thinking.
  - Would you like to check it out with me?
  - What if you asked instead of guessing?
  after: 833c5ea8
- text: You don't. I've looked at your face really hard and you don't. I've been calling myself that in the bath since about April. >> It's like having a splinter out. I feel sore and so much better.
  prompts:
  - I don't think you're a monster.
  - I see a mother who loves him very much.
  - Nothing you've said makes me think less of you.
  after: 59e6872b
- text: If I'm only frightened, I don't have to keep away from him for his own good. I could go towards him, shaking. He wouldn't mind the shaking. >> He'd think it was a game. I want to go and get him.
  prompts:
  - What would you do if you were just frightened, not bad?
  - What does a frightened mum need?
  - How does that change things with Sami?
  after: 59e6872b
- text: When he wriggles I'll let him down, and not feel his head on the way past. He can go back to his cars, and I'll just have had him. >> Then I'll probably cry in the pantry. A good one, though.
  prompts:
  - What will you do when he wriggles off?
  - Can you let him go after nine seconds?
  - And when he wants to get down?
  after: 569921b8
- text: I want to feel how solid he is. He's like a bag of flour, he's all there. I keep only touching the edges. >> I think my arms might finally believe it. I can hardly wait.
  prompts:
  - What do you hope to feel?
  - What will it be like?
  - What do you want from that hug?
  after: 569921b8
- text: The scream was just "no". One long one. I never let it out, there were children present. It's still in there, about level with my collarbone. >> I think all the talking's it leaking. I feel it now, and it's frightening.
  prompts:
  - What was the scream saying?
  - If you'd screamed out loud, what would have come out?
  - Where is the scream now?
  after: 2214e4f5
- text: Nobody knew. The paramedic said, "You're very calm, Mum, are you medical?" and I was pleased. I actually said thank you. >> I wish I'd been sick on his shoes. Then someone might have sat me down.
  prompts:
  - Did anyone know how scared you were?
  - Did anybody see past the calm?
  - Who noticed?
  after: 2214e4f5
- text: Tired in my teeth is from clenching, I think. I wake up with my jaw shut like a purse. Even my hair feels like it's been up too long. >> Sleep wouldn't touch it, it's further in than that. I could cry.
  prompts:
  - Tired in your teeth?
  - What's that kind of tiredness like?
  - Where else do you feel the exhaustion?
  after: de506e40
- text: I feel like everyone else is looking at the child and I'm looking at the small print. Teachers have got thirty of them, and Yusuf thinks grey's a complexion. >> So if I don't say, nobody will. It's a horrible, lonely responsibility.
  prompts:
  - Why would you be the only one who's noticed?
  - What's it like, feeling only you can see it?
  - Wouldn't someone else spot it too?
  after: ca9aacc0
- text: It always ends in the same little room, with a doctor saying, "If only you'd brought him in sooner." Every what if's just a different road there. >> It's the sooner I can't bear. I feel sick to my stomach.
  prompts:
  - And what if it isn't a cough?
  - Where does the what if end up?
  - Follow it through, what happens then?
  after: ca9aacc0
- text: I never do what if it's fine. It hadn't occurred to me it worked in that direction. What if it's a cough, and he gets better, and we have fish fingers. >> It's a very dull film. I'd love to see it.
  prompts:
  - What if it is just a cough?
  - Do you ever ask what if it's fine?
  - Does the what if ever go the other way?
  after: ca9aacc0
- text: This week I missed Ilhan explaining volcanoes and most of Zak's assembly. I was there, I've got photos. I was looking at a boy with a rash in the second row. >> They waved at me and I waved back, from miles away. It makes me so sad.
  prompts:
  - What did you miss this week?
  - Where would you rather have been?
  - What were the kids doing while you worried?
  after: 2f81583b
- text: It's the in between, yes. Eight till half four, with her existing somewhere I can't see. I'd happily be put under for it. >> I've nothing against the caves, really. It's the not knowing that makes me feel ill.
  prompts:
  - So it's the time in between that's hard.
  - What happens while she's away?
  - Is it the waiting you can't face?
  after: ce5dbf7e
- text: I could bear one day. I've had two hundred horrible days for nothing, I might as well have one that she gets a stalactite out of. >> Put like that it's quite good value. I feel sick, and nearly decided.
  prompts:
  - Could you bear one hard day for her?
  - What would help you through those hours?
  - Is it worth the discomfort?
  after: ce5dbf7e
- text: We lived on the ninth floor, so I know my lifts. I used to get that drop going down with a letter in my pocket, on the way to some office. >> I thought it was the lift doing it. It's strange to find it came with me.
  prompts:
  - When did you first feel that drop?
  - Is it an old feeling?
  - Does the lift remind you of anything?
  after: 5f50840c
- text: I suppose if I was playing I'd be right on top of them. You'd notice a child was ill if you were being his horse. >> It might be a better view than the side. That's thrown me a bit.
  prompts:
  - Is that true, that you can't do both?
  - Would you really miss something if you were laughing?
  - Might you notice more if you were playing?
  after: fc47665b
- text: Yusuf could be lifeguard for ten minutes, while I get in. I'd have to tell him he's on, and then not supervise him supervising. >> I'd love ten minutes. I feel giddy and a bit sick.
  prompts:
  - Could someone else watch while you play?
  - What if Yusuf did the looking for ten minutes?
  - Could you take turns?
  after: fc47665b
- text: I liked that she'd say yes before she'd thought. Puddles, pudding first, everyone in the big bed. She was always slightly late and covered in something. >> The kids adored her. I'm jealous of her, and she's me.
  prompts:
  - What did you like about her?
  - What was she like to be?
  - What was best about that mum?
  after: 6dc6753c
- text: It doesn't sound mad? I'm not asking for reassurance, I'm just enjoying it. I thought you'd put your pen down very slowly. >> It's been in there so long I thought it was a bone. I feel lighter.
  prompts:
  - It doesn't sound mad to me.
  - It makes sense after what you've been through.
  - That's a huge weight to carry.
  after: da2910cb
- text: The relief is that someone knows I'm not just fussing. I've been holding up a ceiling, and everyone's been asking why I've got my arms in the air. >> Even if there's no ceiling. It's so nice to have my arms understood.
  prompts:
  - What's the relief?
  - What's it like to have said it?
  - Which part feels relieved?
  after: da2910cb
- text: I can't do forty years of it. I've done eight months and I've got a twitch. I'd be ringing Sami at his office to ask what colour his lips are. >> And there'd be grandchildren. I feel desperate, thinking of it.
  prompts:
  - Do you want to live like that?
  - Can you keep it up for forty years?
  - Is that a life you'd choose?
  after: c0e8568f
- text: Mum's not worrying me alive, she's at her sewing class. And I'm still here. I've been going along with no one holding the rope for years. >> I never thought of me as evidence. That's really odd.
  prompts:
  - Is your mum on duty for you?
  - Does your mother keep you alive by worrying?
  - Who's doing it for you, at thirty-four?
  after: c0e8568f
- text: When it's lovely I can see exactly what I've got to lose, all in one place, in pyjamas. It's like leaving your jewellery on the front wall. >> So I get up and check something. It's such a sad way to be.
  prompts:
  - Why when everything's lovely?
  - What's threatening about good moments?
  - That's interesting, the lovely times set it off?
  after: 888e2a1a
- text: Information's something I could show you. A number, a rash, a child on the floor. The feeling never brings anything with it, it just stands there going, "Trust me." >> I'd not take a prescription on those terms. I feel a bit more in charge.
  prompts:
  - How could you tell a feeling from information?
  - What would real information look like?
  - What's the difference?
  after: 1d944969
- text: The feeling's never been right once. And the day something really happened, I didn't have it, I felt marvellous. It wasn't even in. >> So it's a smoke alarm that only does toast. I feel quite cross with it.
  prompts:
  - How often has the feeling been right?
  - Has it ever tipped you off correctly?
  - Did you have it before the seizure?
  after: 1d944969
- text: I'm really frightened. All the time, right the way through, like a stick of rock. I'm frightened now, and I'll be frightened in the car. >> That's it, that's the one that isn't chat. My voice has gone tiny.
  prompts:
  - How frightened are you?
  - Can you tell me now?
  - Would you say it to me?
  after: b7ced17b
- text: Sami was fine for four whole hours with nobody looking. What I took from it was to get a louder alarm. >> A normal person would have drawn the other conclusion. I feel a bit hopeless, seeing that.
  prompts:
  - What did you make of him being fine?
  - What does that night tell you?
  - So he was all right without the check?
  after: 6a3f021f
- text: I did break it, I strapped it myself and went to work. It's the only injury the night checks have ever turned up, and they caused it. >> It still aches when it's damp. I feel quite sorry for it.
  prompts:
  - You broke your toe?
  - Did you get your toe seen to?
  - So the only injury was yours?
  after: 6a3f021f
- text: What's thin is the bit between a normal morning and the worst day of your life. I thought it was a wall. It's cling film. >> Everyone's leaning on it, chatting. It makes me want to scream.
  prompts:
  - What's thin?
  - What do you mean by how thin it is?
  - What did you think it was like before?
  after: a56e872a
- text: It's held every day since, and it held for thirty-odd years before, bar once. It must be stronger than it looks. Cling film is, to be fair. >> I just can't stop seeing through it. That's what's frightening.
  prompts:
  - Has it held since?
  - How many ordinary mornings have there been?
  - Thin, and yet it mostly holds?
  after: a56e872a
- text: If I enjoy Sami too much, it's like putting more on the table. And I feel like it gets noticed, somehow, and that's when they come for it. >> So I keep my stake small. It's a wicked way to think about your own child.
  prompts:
  - What would happen if you enjoyed him too much?
  - What's the danger in enjoying him?
  - Why mustn't you?
  after: becc57fe
- text: It wouldn't hurt less, it'd hurt more. I'd have lost him and not even had him. I'd never forgive myself for all those necks I didn't sniff. >> So it's no protection at all. I feel sick, and I want to go home to him.
  prompts:
  - Would it hurt less if you enjoyed him less?
  - Does holding back really protect you?
  - Would you be glad you'd held back?
  after: becc57fe
- text: Sami thinks he's a bulldozer. He ran into the patio door last week and apologised to it. He's the least egg-like person I know. >> It's only in my hands he's an egg. That makes me sad for him.
  prompts:
  - Does he see himself as an egg?
  - Is he really that fragile?
  - How breakable is he, actually?
  after: 52109c88
- text: It feels like the hospital handed him back on approval. "See how you get on." Before that he was just mine, I used to carry him under one arm. >> I miss being careless with him. It was so much more loving.
  prompts:
  - Who handed him to you?
  - Does it feel like he isn't yours to keep?
  - Minding him for whom?
  after: 52109c88
- text: The public part was awful. I thought, they'll think it's something to do with the scarf, that I'm fasting or oppressed. I was dying and representing everybody. >> They were all really nice, actually. I still go hot thinking of it.
  prompts:
  - Was it the people seeing that was worst?
  - What did it mean that it was in public?
  - What did you imagine they thought?
  after: 821df5dc
- text: Having no say's the worst thing I can think of. I've been in charge since I was seven. I'd never once been overruled by my own legs. >> I didn't know they could. I've felt unsafe in here ever since.
  prompts:
  - What's it like having no say?
  - Is it the loss of control that frightens you?
  - Have you always needed to be in control?
  after: 821df5dc
- text: That page can't exist, and if it did I'd check the date on it. I'd think, well, that was written before this afternoon. >> So I'm looking for something I wouldn't even accept. It's so stupid, and I'll be back on tonight.
  prompts:
  - Could that page exist?
  - Would you believe it if you found it?
  - What would you do if it said that?
  after: 0fda8594
- text: I'm greedy for the click, when it all goes quiet and I know. It's always just one page further on. I can practically smell it. >> I've never once got there. It's like scratching a bite till it bleeds.
  prompts:
  - What's the itch after?
  - What are you greedy for?
  - What do you hope the next page will give you?
  after: bf31b862
- text: I stop when the phone falls on my face, or it's time for Sami's check. I've never stopped because I'd found out. >> That should tell me something. I feel ashamed every morning.
  prompts:
  - What makes you stop in the end?
  - How does a search finish?
  - When do you put the phone down?
  after: bf31b862
- text: The hour's much worse than the flip. The flip's like a hiccup, I could live with the flip. It's me that turns up afterwards with the blue lights. >> I can't do anything about the second, but the hour's mine. That's a bit hopeful.
  prompts:
  - So the fright's the bigger problem?
  - Which is worse, the flip or the hour after?
  - What if we worked on the hour?
  after: 093843ad
- text: I was nearly one of those poor children, for a year, and look at the shape of me. And mine lived. >> So I know exactly what I'd be leaving them. That's why it's unbearable.
  prompts:
  - Did your mum's illness bend yours?
  - Were you one of those poor children?
  - Is that what happened to you?
  after: 1de17a82
- text: It doesn't convince me because I can feel mine. With a customer I only get the results. With me I get the results and the thud, and the thud's louder. >> It's not better evidence, it's just nearer. That's a helpful thought, annoyingly.
  prompts:
  - Why isn't that convincing for you?
  - What makes you different from a customer?
  - So why doesn't it settle you?
  after: 34a4653d
- text: If I typed "palpitations, fine, got on with life" there'd be nothing, because those people aren't posting. They're at the garden centre. >> There must be millions of them. I've never felt them there, and it's quite comforting.
  prompts:
  - What would you find if you searched the opposite?
  - Does the question decide the answer?
  - What if you typed "palpitations, lived to ninety"?
  after: e6d2be02
- text: That's about ten hours a week. I could have learnt Turkish. Or turned my head and looked at my husband, he's only there. >> It's such a waste. I feel a bit sick adding it up.
  prompts:
  - What else could you do with those hours?
  - What does the searching replace?
  - What would your evenings be without it?
  after: e6d2be02
- text: My own "it's fine" doesn't count because I know I'll say it when it isn't. I've been saying it to people since I was small, with my fingers crossed. >> It's like being paid in money I printed. I feel such a fraud.
  prompts:
  - Why doesn't your own voice count?
  - When did you stop trusting yourself?
  - What's wrong with your it's fine?
  after: 8fc98cfb
- text: At five I'd have wanted picking up. I don't think it's the words, really. It's someone bigger not being bothered, and you can feel it through their jumper. >> I didn't get long of that, there was a baby coming. I still want it.
  prompts:
  - What does the five-year-old need?
  - Who told you it was fine when you were five?
  - Tell me about feeling five.
  after: 8fc98cfb
- text: I think he meant the questions. He brought me tea in the morning, and you don't do that for someone you're leaving, he'd have made himself one. >> In daylight I'm nearly sure. It's the nearly that keeps me awake.
  prompts:
  - Which do you think he meant?
  - Do you really believe he meant you?
  - What's the likelier meaning?
  after: d0a3379a
- text: That's a real question, isn't it, one he'd actually know the answer to. I've used up all my goes on rashes. >> I could ask it once, and believe him. I'm so scared of the pause.
  prompts:
  - Could you ask him what he meant?
  - Is that a different kind of question?
  - Might that one be worth asking?
  after: d0a3379a
- text: I didn't have anyone to ask. It stopped with me, I was the top. I used to look at the dictionary like it might pat me. >> I think I've been making up for it ever since. All those questions were saved up.
  prompts:
  - Who did you get to ask?
  - Who reassured you?
  - And who told you it would be fine?
  after: 7e685f99
- text: I've put Yusuf in my old job, haven't I. Stood there saying it's fine, with no idea, to someone he loves. I know exactly how horrible that is. >> I'd never seen it. I feel awful for him.
  prompts:
  - So now you're the one asking "are you sure".
  - Have you swapped places?
  - Is Yusuf doing the job you did?
  after: 7e685f99
- text: I was annoyed because it made the other nine thousand look unnecessary. If it can just go, what have I been putting everyone through? >> It's easier to think they were all emergencies. I feel a bit ashamed.
  prompts:
  - Why annoyed?
  - What was annoying about it passing?
  - Did you want it to have needed him?
  after: 86ff7380
- text: I could have a pretend manhole. Ten till one, Yusuf's underground, as far as I'm concerned. He'd probably like to be told he's down one. >> It's easier if it's a rule. I feel nervous, but it's made me laugh.
  prompts:
  - Could you make your own manhole?
  - Could you do that on purpose?
  - What about three hours with no texting?
  after: 86ff7380
- text: I may have been leaning on a cable. He knew, he told me at the wedding. He said it was the only fault he'd ever hoped wouldn't clear. >> That's the longest speech he's ever made. I still go soppy.
  prompts:
  - Were you breaking the broadband?
  - Why did it keep needing fixing?
  - Did you have something to do with that?
  after: e01d284d
- text: I liked that he wasn't waiting for me to sort anything out. He just knelt there, knowing what he was doing. I'd never seen it in another person. >> I thought, I could have a sit down, near him. I never did, and that's sad.
  prompts:
  - What drew you to him?
  - What did you like about him?
  - Why Yusuf?
  after: e01d284d
- text: I'm fed up that my day off's never been a day off. It's just a day I'm in a different waiting room. My brothers think Thursday's when I relax. >> I'd like them to know what it costs. I feel petty, and I do.
  prompts:
  - What's the fed up part?
  - What are you fed up with?
  - Tell me about that side.
  after: 4160fcb1
- text: If Mum didn't need me for it I'd just be one of five. I'd have to compete on personality. The appointments are when I get her to myself. >> We have a coffee after, and she holds my arm. I'd hate to lose that.
  prompts:
  - What would you be if she didn't rely on you?
  - Would you lose something if you shared it?
  - Is being trusted how you feel loved?
  after: 4160fcb1
- text: I had the speakerphone in case he nodded at something he hadn't understood. That's the easiest thing in the world to do, I know it is. >> I did it from the stockroom, shouting questions. I felt ridiculous, and I couldn't hang up.
  prompts:
  - Why the speakerphone?
  - What were you afraid he'd miss?
  - Couldn't you leave him to it?
  after: 90115a96
- text: Nobody saw I was petrified, I made sure. The nurses called me the little professor. One of them gave me a sticker for being so grown up. >> I stuck it on my recorder case. I'd have swapped it for a cuddle.
  prompts:
  - Did anyone see you were petrified?
  - Who did you tell?
  - Did your mum know how scared you were?
  after: 7c3c69cc
- text: On the bus I was scared there'd be a word I didn't know. I used to read the medical bit of the dictionary in bed, but I only got to C. >> And under that, that she'd die and I'd have to tell her first. I feel sick now.
  prompts:
  - What were you petrified of?
  - What was the fear on the bus?
  - What did you think might happen?
  after: 7c3c69cc
- text: Mothering Mum's like wearing my shoes on the wrong feet. I've done it so long they've gone that shape. I tell her to take a cardigan. >> She lets me, to be kind. I'd love to be told to take one.
  prompts:
  - What's it like mothering your own mum?
  - How did you become her mother?
  - Does that feel the wrong way round?
  after: a047f6db
- text: Before, I loved it. I'd do the greengrocer's accent back to Mum and add bits. I thought English was my party trick. >> Then it stopped being a trick. I miss how cocky she was.
  prompts:
  - What were you like before, as a show-off?
  - Tell me about the girl before eleven.
  - What happened to the show-off?
  after: dcaecdc3
- text: The tears are just, I want my mum. I see her every day and I want my mum. It's so silly, she's four streets away. >> I've been wanting her for about twenty-three years. It really hurts.
  prompts:
  - What are the tears saying?
  - What is it you're longing for?
  - Let them come, what's there?
  after: 7e54705a
- text: I could go on Thursday, I'm there anyway. I'd only have to leave the folder in the car and sit on the floor instead of the chair. >> It's about two foot lower. It feels like jumping off a building.
  prompts:
  - Could you go this week?
  - What would it take to really do it?
  - Is it only an idea?
  after: 7e54705a
- text: She'd be crying for me, I suppose, not because of me. I've never had that sort. And there is food at the end, it's not like it stops in the middle. >> I could hang on for the rice. I feel a bit braver.
  prompts:
  - Might her tears be all right?
  - Could crying be her caring about you?
  - And then she'd feed you.
  after: a69a5e86
- text: Dad thought I was just keeping Mum company. I'd give him the short version when he woke up, and I took the bad words out of that too. >> I was translating for everybody, really. It's sad that I was so good at it.
  prompts:
  - Why didn't he understand?
  - Did he know what you were doing?
  - What did your dad think was happening?
  after: f2059eda
- text: Zak gets lost because Ilhan's helping and Sami's being monitored, and he's just fine. He could come down with a moustache and I'd be looking past him at a forehead. >> He's being punished for being well. I feel terrible.
  prompts:
  - Lost in the middle, how?
  - What does Zak miss out on?
  - How does he get overlooked?
  after: 436d4aca
- text: Zak won't eat under the table any more, and it used to be his den. And he asked if Sami's got batteries. I said, "Don't be silly." >> He was asking, wasn't he. I feel sick that I missed it.
  prompts:
  - What do you think he made of it?
  - How might it have affected Zak?
  - Has he shown any signs it bothered him?
  after: 8f3594e7
- text: I could say, "Do you remember when Sami was poorly, and you were under the table? That must have been scary." And then get under it with him. >> I'd probably get stuck. It makes me nervous, but he deserves it.
  prompts:
  - What could you say to him?
  - How might you open it up?
  - Would you ask him about that day?
  after: 8f3594e7
- text: At the moment I get on every bus. I don't even look at the number. I've been to some terrible places, and it's always a long walk back. >> I'd love to just stand at the stop. I'm worn out with travelling.
  prompts:
  - What do you do with the buses now?
  - What happens when a worry comes?
  - Do you get on every one?
  after: a0affac3
- text: The torch is me looking for things. It's on all day, in broad daylight, in my pocket. I don't know where the button is. >> And I daren't go flat, in case someone rings. It's a horrible feeling.
  prompts:
  - What's the torch that's draining you?
  - What keeps you switched on?
  - Could you turn the torch off?
  after: 5eac5826
- text: Mum doing my hair gets me up to about twenty per cent. And dawn prayer, on a good day. The rest of the time I'm on tea. >> I never stay plugged in long enough. I'd love to see a full battery.
  prompts:
  - What recharges you?
  - Is there anything that gives you energy back?
  - When do you get plugged in?
  after: 5eac5826
- text: I want to go swimming, and to Kerry's for a whole evening, and to take the kids on a train somewhere for no reason. I've got a list, obviously. >> It's all still there, waiting. That's how I know I'm not depressed, I'm just stuck.
  prompts:
  - What do you still want to do?
  - What would you do if you weren't scared?
  - What are you missing out on?
  after: 08f62f2b
- text: I suppose I don't need to check, I'd be told. Real ones come and get you. I had my back turned and a whisk in my hand, and I still knew. >> So I could turn my back again. That's a frightening, lovely thought.
  prompts:
  - So would you need to check, to notice?
  - What does that say about all the watching?
  - Could you trust yourself to spot the real thing?
  after: 55bb612a
- text: I could tell myself, "If it's real, it won't be subtle." If I'm having to squint, it's not it. >> That'd save me about four hours a day. I feel quite steady, saying it.
  prompts:
  - How could you remember that?
  - What could you tell yourself when you want to check?
  - Can you put that in a sentence?
  after: 55bb612a
- text: One piece is heavier, but I can hold it. With forty I was always dropping some and going back. This just sits on my knee. >> It's about the weight of a toddler. I don't mind it.
  prompts:
  - What's it like being in one piece?
  - How is that different?
  - Is one piece easier than forty?
  after: f0989609
- text: I think the forty bits were this, smashed up small so I could swallow it. The boiler and the mole and all of them. They've all got the same taste. >> I've been sad the whole time, and calling it busy. It's a relief to know.
  prompts:
  - Were the forty bits keeping you from this?
  - Is this what the worries were covering?
  - Do you think the sadness was underneath all along?
  after: f0989609
- text: Now I just feel sorry for her. She's about to have the worst morning of her life and she's worrying about lumps in the batter. >> I'd like to go and stand behind her. It's made me cry.
  prompts:
  - What's it like to stop being angry with her?
  - Can you let her off?
  - How do you feel towards her now?
  after: 2f497f94
- text: I've not let her do anything she likes. No singing, no Saturdays, no sitting down. I've had her up three times a night for eight months. >> You wouldn't get that for an actual crime. I feel ashamed, and so tired.
  prompts:
  - How have you punished her?
  - What has the anger done?
  - How have you treated her since?
  after: 2f497f94
- text: I nearly didn't say. I've been rehearsing being fine with you all week. It's a relief you've not gone all professional. >> I'm still a bit cross, mind. But I feel less like a nuisance and more like a person who's cross.
  prompts:
  - You're not a nuisance.
  - I'm glad you've told me.
  - Thank you for being honest with me about it.
  after: 346cfe26
- text: If I don't talk over it, it's low down and sort of pulls, like when you see your old house from a bus. It doesn't want me to check anything. >> It just wants to go back. I feel like crying, quietly.
  prompts:
  - Can you stay with the homesick feeling?
  - Where do you feel it?
  - What's it like, if you don't talk over it?
  after: baf5ba13
- text: It might be grief. I didn't think you could get it with everybody in the back seat, alive, kicking your chair. >> But that's the word, isn't it. It's gone click, and it hurts.
  prompts:
  - Could it be grief?
  - Is it sadness, perhaps?
  - It sounds like a loss.
  after: baf5ba13
- text: I take it as proof. I think, my body wouldn't do all this for nothing, it must know something. So I go looking for what. >> It's like arresting someone because the dog barked. I'm frightened either way.
  prompts:
  - What do you make of those sensations?
  - What do you think they mean?
  - Do you take them as a warning?
  after: 70e2c261
- text: I sit on whatever's nearest and run my wrists under a tap if there is one. It's about ten minutes till my legs are legs again. >> It does always go. I just never believe it will, at the time.
  prompts:
  - What helps your body settle?
  - How long does it last?
  - What do you do when that happens?
  after: 70e2c261
- text: I'd have wanted someone to be at home when I got in, with the tea already on, who asked about my day and not the hospital's. >> Just one teatime. It's such a small thing to still be hungry for.
  prompts:
  - What would you have wanted?
  - What did you need from someone?
  - What would being looked after have meant?
  after: fba48024
- text: The sick was seeing the dates. Tuesday teatime, Wednesday bath. I'd been there for all of those, and I'd no idea what anybody said. >> It's like finding a bank statement for money you don't remember spending. I felt robbed.
  prompts:
  - What was the sick feeling about?
  - Was it guilt, or something else?
  - What hit you hardest, reading it?
  after: b7757ece
- text: I'd be confessing that I knew there were caves and I let her go anyway. It'd be read out. "And this is your signature, Mrs Warsame?" >> I've never even had a parking ticket. I feel guilty all the time, in advance.
  prompts:
  - What would you be confessing to?
  - What's the crime?
  - A confession of what?
  after: 4958baaf
- text: Last time I got as far as the A. Then I saw the coach, and my hand went to jelly, and I said the pen wasn't working. >> Ilhan went and got me another one. I could have died.
  prompts:
  - What happens when you've got the pen in your hand?
  - What stops you at that moment?
  - Talk me through the last time you tried.
  after: 4958baaf
- text: It's decided no swimming, no sleepovers, no trampoline at their cousins'. It's like there's a third parent, and she's horrible, and she always wins. >> I just read out her decisions. I'm so ashamed.
  prompts:
  - What else has it decided for them?
  - What have the kids missed because of it?
  - Where else has it got out?
  after: d6be9710
- text: If it was up to me they'd do all of it, with a vest on. I'd like to take back one thing, just to show her whose house it is. >> I've never stood up to her. It makes me feel shaky and a bit cross.
  prompts:
  - What would you decide, if it were up to you?
  - Could you take one decision back?
  - Who do you want in charge?
  after: d6be9710
- text: It's the most shaming because they didn't do anything. I could put up with being mad in private. But they're serving my sentence with me, and they're only little. >> And they're so nice about it. That's what finishes me.
  prompts:
  - What does the shame tell you about yourself?
  - Does it make you feel like a bad mum?
  - Why that most of all?
  after: ea34a5b5
- text: I did come, I suppose. I filled in the form at three in the morning, but I did it for them. A really bad mum wouldn't have bothered. >> I'd not given myself that. It takes the edge off a bit.
  prompts:
  - You noticed it, and you came here.
  - It sounds like you care very much about its effect on them.
  - The shame shows what matters to you.
  after: ea34a5b5
- text: I'd love someone to get near. They'd have to not laugh, and not leave, and wait for me to run down. It's a big ask, it could take days. >> You're having a good go. That frightens me, and I like it.
  prompts:
  - Would you like someone to get near?
  - Who would you want to let in?
  - What would it take to be less lonely?
  after: ff3818ab
- text: It's one fear, and it fits on a label. I've been writing round it for a week so I wouldn't have to put it. >> It's much worse and much tidier. I feel very still.
  prompts:
  - So it's one fear, not hundreds.
  - All of it comes down to that.
  - What's it like to have it in one sentence?
  after: 3b3a1c39
- text: It is love, isn't it. It's just love with its coat on, stood by the door. I'd like it to come in and sit down. >> I'd forgotten that's what it was made of. That's made me cry.
  prompts:
  - It sounds like love as much as fear.
  - You're that frightened because you love them so much.
  - Is it the price of having them?
  after: 3b3a1c39
- text: At six Zak's got no front teeth and thinks "bum" is the cleverest word there is. He still holds my hand if nobody's looking. That's got about a year left. >> And I've been using it to take his pulse. I could weep.
  prompts:
  - What's he like at six?
  - What don't you want to miss?
  - Tell me about Zak right now.
  after: 9b656d25
- text: There is some left, he's not seven till the spring. I could still catch the end of it, like getting to a wedding for the cake. >> I want to go and get him now. I feel a bit urgent, in a good way.
  prompts:
  - There's still time while he's six.
  - What could you do with the rest of his year?
  - It's not too late.
  after: 9b656d25
- text: I love that it goes both ways, it's like you're each other's. When Sami says it half asleep it's just a breath with a shape. >> It's the first word I ever had. It makes me ache when I'm too busy checking to answer.
  prompts:
  - What's it like when they call you Hooyo?
  - What does the word mean to you?
  - That's lovely, that it goes both ways.
  after: e7bea296
- text: One finger I could maybe do. As long as I can put it back. I've been holding on so long I don't know if they still open. >> I'd like to see if there's even anything on the end. I'm terrified.
  prompts:
  - I'm not asking you to let go all at once.
  - Could you loosen one finger?
  - We'd only test the rope gently.
  after: 62a0d43d
- text: Part of me does think you're dangerous. This nice calm person, going, put it down, Aisha. You're like the one in the film who says the shark's gone. >> I keep coming, though. The rest of me's so desperate for you to be right.
  prompts:
  - Does that make me feel dangerous to you?
  - Is part of you against this work?
  - Do you see me as a threat to them?
  after: 62a0d43d
- text: I'd like it to have an end. I'd thought I was just getting through a bad patch, and I've accidentally taken holy orders. >> If it can be unlearnt, I want to start. I feel more ready than I did.
  prompts:
  - It doesn't have to be for life.
  - Would you like it to be different?
  - What if this could change?
  after: b6739ba8
- text: The stair gate I did once, with a screwdriver, and it works while I'm asleep. The worrying I have to do all day and it's not attached to anything. >> So the useful things are the ones that finish. That's quite a relief to know.
  prompts:
  - What's the difference between the stair gate and the worrying?
  - So what actually keeps them safe?
  - Which bits are useful?
  after: 523d1070
- text: It loosens it a bit. If it was a member of staff I'd have to let it go. It's just been here so long, and it's so keen. >> I'd feel unprotected, even knowing. But I'm starting to resent it.
  prompts:
  - If it's prevented nothing, could you do less of it?
  - What would you lose by stopping?
  - Does that loosen the belief?
  after: 523d1070
- text: I've let them down. Oh, they go ever such a long way. I've got a neck. I feel like I've left something unlocked. >> They're creeping back already. But that was lovely, for a second.
  prompts:
  - Can you let your shoulders drop now?
  - Try a slower, deeper breath.
  - What happens if you unclench your jaw?
  after: efb5411f
- text: I'm braced for a bang. And I breathe small so I can hear over it, like when you think there's someone downstairs. >> There's been someone downstairs since February. I ache all over.
  prompts:
  - What's your body bracing for?
  - What are you getting ready for?
  - Why only the top inch?
  after: efb5411f
- text: It's not got into work when we're busy, or Mum doing my hair. Those are my two dry rooms. >> I'm scared of even mentioning them, in case it hears. They're all I've got.
  prompts:
  - What's left that it hasn't reached?
  - Is there anywhere free of it?
  - Has any part of life escaped?
  after: c6ee5782
- text: I think it spread because I kept everything shut. Every time I was scared of something we stopped doing it, and it got a bit stuffier. >> You're meant to open a window, with mould. That makes me nervous.
  prompts:
  - What do you think made it spread?
  - What feeds the mould?
  - Why did it grow like that?
  after: c6ee5782
- text: The queue never ends, because word's got round that I serve everybody. If I put the closed sign up they might go to Boots. >> I've never dared. I can feel them all out there, shuffling.
  prompts:
  - Who's next in the queue?
  - Does the queue ever end?
  - What if you didn't serve the next one?
  after: 1105b363
- text: Nobody's lucky four thousand times running, are they. You'd be banned from the casino. At some point you'd have to admit the game's not that dangerous. >> I'd love to be just wrong. It sounds so much safer than lucky.
  prompts:
  - What would it mean to have been wrong?
  - Could you have been mistaken, not lucky?
  - How many times can someone be lucky?
  after: 4c8f180d
- text: It says it about every single one, and it's never been true yet. It's like a man who's always selling his last one. >> And I buy it every time. I feel such a soft touch.
  prompts:
  - Has it ever been the real one?
  - How many times has it said that?
  - Does it say that about all of them?
  after: 49b9069d
- text: I could say, "Maybe it is," and carry on buttering. It wouldn't know what to do. It's used to me arguing. >> That feels really reckless. I'd quite like to see its face.
  prompts:
  - What could you say back?
  - How might you answer that voice?
  - Could you say maybe, and leave it?
  after: 49b9069d
- text: Next time one turns up I could ask to see its references. "And what have you been right about, previously?" And it'll have to say, a boiler. >> That's made me laugh. I feel a bit less pushed around.
  prompts:
  - No need to feel sheepish, it's useful evidence.
  - What will you do with that?
  - How could you use that next time?
  after: 7f0e6719
- text: At four minutes I think, if this is real, that's four minutes I've wasted. And then I'm already dialling. It's the being to blame for the wait. >> It's not even the worry that gets me, it's the inquest. I feel sick.
  prompts:
  - What happens at four minutes?
  - What makes you give in?
  - What's the breaking point like?
  after: 3ddff7b1
- text: Five I could do. That's only one more than my personal best. I could go up a minute a day, like with a baby and the cot. >> It's insultingly small and I'm still nervous.
  prompts:
  - Could you try for five?
  - What about one minute longer?
  - Shall we build it up slowly?
  after: 3ddff7b1
- text: It'd come out very slow, with gaps, and not looking at you. I've heard other people do it, in the consulting room at work. >> I'm usually the one passing the tissues. I feel shy of my own voice.
  prompts:
  - How does it come out, then?
  - What would it sound like?
  - Could it come out here?
  after: 84fe61f3
- text: I check the children's ones five times now, and then get Marek to, and then ring the mum at teatime about something made up. >> I've never had an error. It's taking me twice as long to be just as right, and I'm worn out.
  prompts:
  - Are you afraid of making a mistake at work?
  - Do you check more than you used to?
  - Has it slowed you down?
  after: 0b5a018c
- text: Me of all people, because I'm who explains it to everyone else. It's like a driving instructor being scared of the road. >> Though Marek fainted when his daughter had her ears pierced. I'd never hold that against him.
  prompts:
  - Why you of all people?
  - Should knowing the facts make you immune?
  - Do medical people not get frightened?
  after: 9ec11e29
- text: Yusuf could visit, if I gave him the address. He thinks I'm still in the old house, just being odd in it. >> I'd like him to come and see how cold it is. That makes me want to cry.
  prompts:
  - Could anyone visit you there?
  - Would you like Yusuf to know where you are?
  - Who could you invite in?
  after: 78e4bd5b
- text: The tiredness must make it worse. Everything looks like meningitis at four in the morning. They use it as torture, don't they, and I'm setting my own alarm. >> I might be half as mad with a night's sleep. It's a tempting thought.
  prompts:
  - Could the tiredness be making the anxiety worse?
  - Might you worry less if you slept?
  - Is it a vicious circle?
  after: f8861673
- text: The rule's got them through, and it's left me with a lot in the boot. I've never unpacked a single thing that happened to me. >> It does rattle. I feel disloyal, even having a look.
  prompts:
  - Does the rule suit you?
  - What has facing forwards cost you?
  - Is it selfish to want to look back?
  after: 294de785
- text: I loved being at the back with my cousins, going the wrong way, with the blinds down and our scarves off. Nobody needed anything for an hour. >> They still save my spot. It makes me so sad.
  prompts:
  - What did you love about it?
  - What did Zumba give you?
  - What do you miss about Tuesdays?
  after: 38fe9bf6
- text: One in eleven pages says I'm not psychic, I'm just thorough. If you predict everything, you're bound to get the boiler. >> I'd been thinking I had a gift. It's a comedown, and a relief.
  prompts:
  - What do you make of that?
  - One out of all those?
  - What does that say about the worry?
  after: 8e51e827
- text: I coped with the boiler by ringing a man. He came on the Thursday and it was forty pounds. I'd had us all dead in our beds. >> So even the true one wasn't true. I feel a bit silly.
  prompts:
  - And how did you cope with the boiler?
  - Was it as bad as you'd feared?
  - What happened when that one came true?
  after: 8e51e827
- text: I know there's no allowance, it's not a loyalty card. The next thing doesn't know about the last thing. It just feels like I've had my two. >> Like I'm on a final warning with someone. It's a horrible, creeping feeling.
  prompts:
  - Is there really an allowance?
  - Do near misses get used up?
  - Does luck work like that?
  after: f49a60d7
- text: You not glazing's like playing tennis against a wall for years and then somebody hits it back. I keep having to stop and think what I meant. >> It's much more tiring. I feel realer, though.
  prompts:
  - What's it like that I don't glaze over?
  - Is it strange to be listened to?
  - How does my attention feel?
  after: 5ff487ce
- text: I did catch it, halfway out. It's like spotting your own skirt's tucked in your knickers. At least it was me that noticed. >> I've still not had the answer, and I'm all right. That's a bit new.
  prompts:
  - You caught yourself asking.
  - What was it like to notice that?
  - You spotted the reassurance question.
  after: 35c6771c
- text: Not getting it's like when a sneeze goes back in. I feel all prickly and cheated, and I want to ask it a different way. >> It's already a bit less than it was. I'm quite surprised.
  prompts:
  - What's it like, not getting it?
  - What happens in you when I don't answer?
  - Can you sit with not being told?
  after: f654c70e
- text: I suppose I've been thinking there's a bouncer, and you only get in with a death certificate. Nobody's actually turned me away. I've just not queued. >> It's a relief to be told I can come in. I feel wobbly.
  prompts:
  - Who decides who has the right?
  - Do you need a bad ending to be allowed to hurt?
  - You have every right.
  after: f0024755
- text: '"Hold me" is hard because it''s for me. A rash is for the children, so it''s allowed. If I ask for myself and he''s busy, I''ve nowhere to go. >> I don''t think I''ve ever said it to anyone. It makes my face burn.'
  prompts:
  - What makes "hold me" so hard?
  - What would happen if you said it?
  - Why is the rash easier?
  after: bc3c58b7
- text: The real bit's that I'm frightened and I'm not coping. It's only about six words, and I've never found a gap to put it in. >> Mainly because I don't leave any. It feels very bare, said like that.
  prompts:
  - What's the real bit?
  - What is it you can't say?
  - What doesn't get said in all that talking?
  after: b0348d76
- text: What's come out in the wash is that it's all one worry, and I can stay with it for five minutes without exploding. >> It's not much for an hour. It feels like quite a lot, though.
  prompts:
  - What's come out in the wash?
  - What feels cleaner?
  - What will you take from today?
  after: 317ca95c
- text: I'd most like the swimming back. All five of us in the shallow end, and chips after with wet hair. Sami was just starting to put his face in. >> He's probably forgotten how. That makes me so sad.
  prompts:
  - Which would you most like to go back to?
  - What do the kids miss most?
  - Could you do one of those again?
  after: 75effc45
- text: So it wasn't out of nowhere. My heart wasn't breaking down, it saw something and remembered. That's it working, really, not failing. >> I've been blaming it since June. I feel like I should apologise.
  prompts:
  - So it wasn't your heart, it was a memory.
  - Does that change how you see the attack?
  - Your body had a reason.
  after: 05018d67
- text: She'd stand at the edge for a bit, with her arms still in the baby shape. Then I think she'd go on the swings, really high. >> I can see her shoes. It's made my throat go.
  prompts:
  - What would she do, if she went out to play?
  - What would she like to play?
  - Can you picture her going?
  after: d84a9aca
- text: If she begs I'll say, "I know, it's horrible, I'm staying right here." And hold on to her and look at the wall, so she can't see me wanting to. >> We'll both be doing the same homework. It scares me, and it feels right.
  prompts:
  - What will you do if she begs you to promise?
  - What if she gets upset?
  - Could you hold out?
  after: 704593ca
- text: It's what I need as well, isn't it. Come and sit with me till it goes. I could get Yusuf to learn it, it's not long. >> We could have the whole house saying it. I feel quite tearful at that.
  prompts:
  - Could you say that to yourself too?
  - Who could say that to you?
  - Is that what you need as well?
  after: 704593ca
- text: It's still a job, I just don't know who for. I'm keeping the whole of Easton's spirits up, in case one of them's waiting for results. >> I'd like to hand my notice in. I feel tired right through.
  prompts:
  - Is it still a job?
  - Who are you keeping from being frightened now?
  - Can you clock off here?
  after: 2a542228
- text: I'd like Sami to think his body's just the thing he goes about in. Something for jumping off the sofa with. Not a thing that needs reading. >> I'd love him to lose the teddy's thermometer. That makes me feel really determined.
  prompts:
  - What would you like him to believe about himself?
  - What do you want Sami to learn?
  - How would a sturdy Sami be?
  after: 0be9cd75
- text: Next time it pounds I can think, that's it doing its job. It's meant to go up, it'd be a worry if it didn't. I've been telling it off for working. >> I feel like taking it for a walk, to make up.
  prompts:
  - So a fast heart isn't dangerous?
  - What will you think next time it pounds?
  - What does that change?
  after: b9cabd72
- text: I could text my sister, "Can you come round, nothing's wrong with anyone, it's me." She'd be there in ten minutes with a candle. >> It's the "it's me" I've never typed. My thumb's gone funny just thinking of it.
  prompts:
  - Could you let someone know?
  - Who would you want to come?
  - What would you say if you did ask?
  after: 9224024b
- text: Oh. You've said it. I didn't think it'd work from someone who wasn't there, and it's gone straight in. She's heard you. >> She's put the letters down. I can't really talk, for once.
  prompts:
  - That wasn't your job, Aisha.
  - You were a child, and it should never have been yours.
  - I'll say it, it wasn't your job.
  after: ac915063
- text: Nothing's stopping me, there's a chip shop on the way home. I could actually just do it. It's ridiculous that it feels like eloping. >> I'm going to. I've got butterflies, about chips.
  prompts:
  - Could you do that today?
  - What's stopping you?
  - Why not this afternoon?
  after: f304c802
- text: Being the only adult, I kept thinking, someone should do something, and then it'd be my hands doing it. It was like being left in charge of the sea. >> I've not been able to be alone with them the same since. I get so frightened.
  prompts:
  - What was it like being the only adult?
  - How did it feel to have no one else there?
  - You were on your own with it.
  after: 0c23d282
- text: There was one appointment where I didn't understand, and I didn't know I hadn't. I've never told anybody about that one. >> I can feel it there now, like a hot coin. I'm not sure I can yet.
  prompts:
  - Did anything go wrong?
  - Did you always understand what they said?
  - Was there a moment that's stayed with you?
  after: 018aa456
- text: What's different is Ilhan did it once, and I know what it costs. Nobody knew, with me. I could go and tell her it was too much. >> That's the bit I never got. It makes me feel a little less doomed.
  prompts:
  - What's different for Ilhan?
  - Does she have something you didn't?
  - Is it really the same?
  after: b67732ca
- text: The crossness went on my sister's dolls, mostly. I used to give them terrible news, very slowly, and not let them cry. >> I'd forgotten that. It's funny, and it's really not.
  prompts:
  - Where did the crossness go?
  - What did you do with your anger?
  - Who would you have been cross with?
  after: 4bc72585
- text: You're free, are you. I wouldn't know where to start. I'm a bit cross you've got such a peaceful room. There, that's one. >> That felt disgraceful. I quite enjoyed it.
  prompts:
  - Could you be cross here?
  - You don't have to be lovely with me.
  - I'm free to be cross with.
  after: 4bc72585
