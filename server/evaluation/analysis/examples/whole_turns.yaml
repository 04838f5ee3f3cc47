# Turns of several sentences, labelled with the primary skill.
- skill_tag: opening
  examples: |
    Hello, I'm Maya. We've got fifty minutes today. What would you like to talk about?
    Hi, come in. How are you? Did you get here okay?
    Welcome. What you say here is confidential unless I'm worried about someone's safety. What's brought you?
    Good to see you again. Where would you like to start this week?
    Hi, I'm Tom, I'm a trainee here. Sorry, bit nervous. So, um, why have you come?
    Morning. Have a seat. This time is yours, so begin wherever you like.
    Thanks for coming. I know it can feel odd at first. Shall I explain how it works?
    Nice to meet you. Before we start I need to mention confidentiality. It stays with me and my supervisor unless there's a risk of harm. Is that okay?
    Hello again. It's our fourth session of six. How have things been?
    Hi there. My name's Priti and I'm a counsellor with the service. Tell me a little about what's been going on.
    That's a good question. What you tell me is confidential. The exception is if you or someone else were in danger.
    Come in, sit anywhere. Have you had counselling before? I'll say a little about it first.
    Welcome back. We have the usual time. What feels important today?
    Hello! Lovely to meet you. How are you feeling about being here?
    Good to see you. How have you been since last week?
    Hi, come on in. What's been going on for you?
    Nice to see you again. What would be useful to focus on today?
    Hello, I'm Sam. How are you feeling about coming today?
    Welcome back. How's the week been?
    Hi Jean. Take a seat. What's on your mind?
    Hello there. Thanks for coming in. What would you like to get out of today?
    Hi, welcome. Can you tell me a bit about what's led you to come?
- skill_tag: minimal_encourager
  examples: |
    Mm. Go on.
    Right. I see.
    Okay. Take your time.
    Yes. I'm listening.
    Mm-hm. And then?
    Yeah. Yeah. Mm.
    It's okay. No rush. I'm here.
    Oh. Right. Carry on.
- skill_tag: paraphrase
  examples: |
    Okay. So you've been covering for her since June. Is that right?
    Right. You asked twice and nothing happened. So you stopped asking.
    Mm. So the days are manageable. It's the nights that drag.
    So he moved out in March. And you've been running the house on your own since.
    I see. You'd meant to go, and at the last minute you stayed home. Have I got that right?
    You get in, open the laptop and carry on. There's no real break.
    So it was your wife's idea. You wouldn't have come otherwise.
    Yeah. So work's fine, it's home that's changed.
    So you're saying it only happens at work? Not at home.
    You like the course. It's the people you haven't clicked with. Is that it?
    So you've not told your parents yet?
    So it's been about six months, then?
- skill_tag: empathic_reflection
  examples: |
    Mm. That sounds so lonely. All those people and no one to tell.
    You're exhausted. And frightened of what happens if you stop.
    Oh, that must have hurt. You'd tried so hard.
    It sounds like you feel trapped. Have I got that right?
    You gave them everything. And now you feel discarded.
    Yeah. You miss him. The house just isn't home without him.
    So you kept quiet. And inside you were seething. Is that how it was?
    That sounds really hard. You must feel so worn down by it.
    I can hear how scared you are. It never really lets up, does it?
    There's such a lot of sadness there. And maybe some anger too?
    Gosh. You felt completely humiliated.
    You smile and get on with it. But underneath you feel like you're sinking.
    Not angry, then. More frightened.
    You're feeling a bit lost?
- skill_tag: summary
  examples: |
    Let me check I've got it all. Work has doubled, you're not sleeping, and you haven't told Raj. Have I missed anything?
    We've covered a lot. You talked about your dad, and the house. You also said how tired you are of being strong.
    So, to recap. The panic began in May. You've stopped taking the bus. And you're worried about your job. Is that right?
    You've told me about the redundancy and the applications. You've also mentioned things being tense at home. And through it all you feel you've lost your place.
    There's the course, which you've fallen behind on. There's your flatmates. And there's the worry about telling your mum. Which feels biggest?
    Can I pull some of this together? You enjoy a drink and it helps you unwind. At the same time you're sleeping badly and your son's comment stung.
    Okay. So far I've heard about the rows, the silence afterwards and how guilty you feel. Does that cover it?
    You came in feeling flat. We talked about the night shifts and that one call. And you said you don't feel much of anything at home now.
    So it started with the move. Then your mum got ill, and you took on her care. Now your own health is suffering and you feel there's no one to ask.
    Can I try and sum up? You've been low since the break-up, you're not eating much, and you feel your friends have taken her side.
    Let me see if I've got this. Your mum's moved in, your hours have gone up, and your partner's away a lot. You're running on empty.
    So today you've talked about the accident and the nightmares. You've also said you've been snapping at the kids. And you want to feel like yourself again.
    We started with work. Then we got on to your dad, and how he never praised you. And we've ended up with this feeling of never being enough.
    I'd like to pause and recap. There's the debt, there's the secret, and there's the fear she'll leave. Is that a fair picture?
    Okay, so you've said quite a lot there. There's the job, and the house, and then your son. And you're not sleeping.
    So far I'm hearing three things. You're lonely, you're worried about money, and you miss having a purpose.
    Right, so, just to summarise, um, you're stressed, and there's the exams, and also your boyfriend. I think that's everything?
    Since we began you've gone back to choir, spoken to your daughter and started on the spare room. The evenings are still hard.
- skill_tag: open_question
  examples: |
    That sounds really hard. How have you been coping?
    You sound exhausted. What's been keeping you up?
    Mm. What was that like for you?
    Okay. And how did he take it?
    So you left early. What happened then?
    I'm sorry to hear that. Can you tell me more about him?
    That makes sense. What would you like to happen?
    You mentioned your sister. How do you two get on?
    Thank you for telling me. How does it feel to have said it?
    It sounds like a lot has changed. What's been the hardest part?
    Right. Why do you think that is?
    How did you feel? What did you do? Did you tell anyone?
    What happened? How did she react?
    You said "trapped". Say more about that.
    You felt invisible. Tell me what that's like.
    I see. Is it bad at home too? What's it like there?
    That's a long time. How has it affected you?
    You're worried they'll find out. What do you imagine would happen?
    We'll come back to work in a moment. How are things at home?
    I can't tell you what to do. What are you leaning towards?
- skill_tag: closed_question
  examples: |
    That sounds tough. Have you told your manager?
    Okay. Are you sleeping?
    I see. And do you live on your own?
    Oh no. Was he ill for long?
    Right. Do you drink? Do you smoke? Are you on any tablets?
    You sound worn out. Did you get any rest at the weekend?
    So it started in January. Had anything like it happened before?
    That makes sense. Does your partner know?
    Mm. How long has that been going on?
    I'm sorry. Were you with her?
    You mentioned a brother. Is he older?
    Is it every day? Or just at work?
- skill_tag: validation
  examples: |
    Of course you're tired. Anyone would be, with all that.
    Thank you for telling me. That can't have been easy to say.
    That makes so much sense. You'd been let down before.
    It's okay to cry. You've been holding this for a long time.
    You went anyway. That took real courage.
    It isn't silly at all. It mattered to you, and it's natural to grieve it.
    Mm. No wonder you were angry. You had every right to be.
    I'm so sorry. That's a huge loss, and it makes sense that you're reeling.
    Well done. That's a big step, and you did it yourself.
    Of course it still hurts. It's only been a few months.
    It's no wonder you snapped. You'd had no sleep and no help.
    That's so understandable. Anyone would have doubts after that.
    There's no need to be embarrassed. It's a very human thing to feel.
- skill_tag: reassurance
  examples: |
    Oh, don't worry. I'm sure it'll all be fine.
    That's not true. You're a lovely person. Everyone can see that.
    That sounds hard. But it will get better, I promise.
    Don't cry. He's at peace now.
    You'll be fine! Everyone gets nervous. It'll go brilliantly.
    I understand. But honestly, it's probably nothing. Try not to worry.
    You're not useless. You're doing great. Things will pick up.
    It's okay. These things happen. It'll be forgotten in a week.
    I know it feels bad now. Give it time. You'll come out stronger.
    Aw, don't say that. You're not a failure. You're brilliant.
    Honestly, it'll be fine. These things always blow over.
    Oh, you poor thing. It'll all be okay, I promise.
- skill_tag: immediacy
  examples: |
    You've gone quiet. I'm wondering what's happening between us just now.
    Can I pause us? Something feels different in here since I mentioned your mum.
    I notice I feel sad as you say that. I wonder if you feel it too.
    You said "fine" and looked away. I felt you go a bit further off. What happened just then?
    I'm aware we're both being very polite. How is this for you, with me, right now?
    Mm. As you tell me that, I feel a real weight. It's here in the room.
    We've been quiet for a while. I'm not sure if it's a comfortable silence or if I've lost you.
    I'm noticing something here. Each time I get close, you make a joke, and I feel us slide away.
    Can I share what I'm feeling right now? I feel quite distant from you, and I'm not sure why.
    You've gone very quiet. I'm wondering where you are.
- skill_tag: self_disclosure
  examples: |
    Oh, I know. My mum was exactly the same. It drove me mad.
    I lost my dad two years ago. It was awful. So I do get it.
    That sounds hard. I had something similar at my last job, and I ended up leaving.
    Me too! I can never switch off. I was up until two last night.
    I've been there. When I was a student I barely went in. It got better for me in third year.
    I had a rotten week myself. My car broke down and my son's been ill. What would you do?
    I remember that feeling from my own divorce. I wonder if it's similar for you.
    Oh, I totally get that. I was the same at school. I used to hide in the library.
    I know how you feel. My dad left when I was little too.
    Honestly, same. I've barely slept this week either.
- skill_tag: challenge
  examples: |
    You say it's fine. But you've been in tears twice telling me about it.
    Can I offer a challenge? You want them to notice, and you work very hard to hide it.
    Earlier you said it was two glasses. Just now it was a bottle. I'm wondering which is nearer.
    You tell me you don't care what he thinks. Yet you've rehearsed this all week. What do you make of that?
    I hear that it's their fault. And I also notice it's happened in three different jobs.
    Hmm. You want to be there for the kids. You're also out five nights a week. How do those fit together?
    You say you always fail. You passed every exam. Both can't be true.
    You say you're not bothered. But you've checked your phone four times since you mentioned her.
    Can I be honest? You say you want help, but you turn down everything that's offered.
    You told me family is everything. And you haven't seen them since March. I'm curious about that gap.
- skill_tag: interpretation
  examples: |
    Your dad never said well done. I wonder if you're still waiting to hear it, from your boss now.
    I could be wrong. But perhaps this is the same feeling you had when your mum left. Does that fit?
    You had to be the good one at home. Maybe that's why a single mistake feels so dangerous.
    That sounds familiar. It's rather like how you described your brother. Perhaps the two are linked.
    You laughed just then. I wonder if joking keeps the pain at a distance.
    You keep very busy. Perhaps if you stopped, the grief would catch up. What do you think?
    It's just a thought. Maybe the anger is easier to bear than the shame.
    Your mum needed you to be fine. I wonder if you've been being fine for people ever since.
    This is only a guess. Perhaps the checking is a way of keeping everyone alive.
- skill_tag: technique
  examples: |
    So the thought is "I'm useless". What's the evidence for that? And against?
    That's a painful thought. Shall we test it together? What supports it?
    Okay. Let's look at that belief. What facts back it up?
    Think of a scale from nought to ten. Ten is the best you could be. Where are you today?
    A four. Okay. What makes it a four rather than a two?
    That sounds rough. Out of ten, how bad has it been this week?
    Here's an odd question. Suppose tonight a miracle happens and the problem's gone. What would you notice first?
    Imagine you wake up tomorrow and it's all sorted. What's different? Who notices?
    Let's slow down. What do you notice in your body right now?
    Your hand went to your chest. Stay with that. What's there?
    You sound sad. Where do you feel it, physically?
    Would you try something? Imagine he's in that chair. What do you want to say?
    She's sitting there now. Tell her. Take your time.
    Let's pause. Feet on the floor. Breathe in slowly with me, and out.
    I have an idea for an experiment. This week, you'd check once instead of five times and note what happens. Would you be willing?
    Shall we set a task? Each time it happens, jot down the situation and the thought. We'll review it next week.
- skill_tag: information
  examples: |
    What you're describing sounds like a panic attack. Adrenaline speeds up the heart and breathing. It passes by itself.
    That's very common. Grief tends to come in waves rather than stages. It can be set off by small things.
    In CBT we look at thoughts and behaviour. They feed each other. Does that make sense?
    The guidance is fourteen units a week. A large glass is about three.
    I can hear you'd like that. I'm not able to meet outside our sessions. That boundary is part of what keeps this safe.
    There's a helpline that's open all night. It's free. I can give you the number.
    It's a cycle. Checking lowers the anxiety briefly. Then the brain learns it needs to check.
    Panic attacks can't hurt you. They're a surge of adrenaline. They usually pass in minutes.
    Let me explain how that works. When we avoid something, the fear drops. That teaches the brain to avoid it again.
    Just so you know, we offer six sessions. After that we can review.
- skill_tag: advice
  examples: |
    That sounds hard. You should talk to your manager. She might not realise.
    I'm sure she'd understand. Just give her a call.
    Don't worry. Just make a list and work through it.
    Okay. Have you tried exercise? It's really good for stress.
    You need a break. Book some leave. Get away for a few days.
    Right. I think you should tell them. It'll be a weight off.
    Why don't you join a club? You'd meet people that way.
    It sounds like you're tired. Maybe go to bed earlier and leave your phone downstairs.
    Alcohol is bad for sleep. You really need to cut down.
    I did that once. What you should do is go to HR.
    I bet they miss you. Send them a message tonight.
    Honestly, I'd leave. Life's too short. Start looking for something else.
    You can't go on like that. You need to tell your boss.
- skill_tag: rupture_repair
  examples: |
    You're right. I jumped in with advice. I'm sorry. What did you want me to hear?
    I'm sorry. That was clumsy. Can we go back?
    I notice you've gone quiet. I think I got that wrong. Would you tell me how it landed?
    Thank you for saying so. I did rush you, and I can see it hurt. I'll slow down.
    That's fair. I wasn't listening well. Tell me again, and I'll stay with it.
    Oh. I've misunderstood, haven't I? Sorry. You weren't angry, you were scared.
    You're annoyed with me, and I understand why. I sounded like I was taking her side.
    I hear you. Last week I cut you off just as you got to something important. That was my mistake.
    Oh God, sorry, that came out all wrong. I didn't mean it like that. Can I try again?
    You're right to be cross. I forgot something important, and that's my responsibility.
    I hear that. I wasn't with you just then. What did I miss?
- skill_tag: risk_assessment
  examples: |
    You said they'd be better off without you. Are you thinking about suicide?
    That sounds very bleak. I want to ask you directly. Have you had thoughts of ending your life?
    I'm glad you told me. Can I check something? Do you ever think of killing yourself?
    Sometimes people who feel this way think about suicide. Have you?
    You mentioned not being around. What do you mean by that? Are you thinking of ending your life?
    Thank you for telling me. That took courage. Have you thought about how you would do it?
    Okay. I'm taking that seriously. Do you have a plan? Have you ever tried before?
- skill_tag: ending
  examples: |
    We're nearly out of time. You've talked about work and your dad today. What will you take away?
    That sounds really important. We only have two minutes, so let's start there next week.
    Thank you for today. You've shared a lot. See you next Thursday.
    Okay. Time's up. Bye.
    I'm glad you told me. I don't want to rush it, and we do have to stop. Can we give it proper time next session?
    We have five minutes left. How are you feeling now?
    Let's leave it there. Take care of yourself. Same time next week?
    I'm aware of the time. To sum up, it's been a heavy week and you've coped better than you thought. We'll carry on next time.
    This is our last session. I've valued working with you. I wish you well.
    Oh, sorry, I've just seen the clock. We need to finish. Is that okay?
    That's a big thing to bring, and I want to give it room. We're at time now. Let's begin with it next week.
    Right, well, that's the time gone. Um, thanks. See you next week, I guess.
    We need to finish there. You've worked hard today. Go gently.
- skill_tag: other
  examples: |
    Um. Sorry. I've forgotten what I was going to say.
    Hang on. Let me think. No, it's gone.
    Okay. Well. Anyway.
    Sorry, I missed that. Could you say it again?
    It's chilly in here. Let me put the heater on.
    Horrible weather, isn't it? I got soaked.
    Sorry, that's the fire alarm test. It'll stop in a second.
