- skill_tag: rupture_repair
  kind: bare_apology
  examples: |
    Sorry.
    I'm sorry.
    I'm so sorry.
    Oh, sorry.
    Sorry about that.
    I'm really sorry about that.
    I apologise.
    My apologies.
    Oops, sorry.
    Sorry, sorry.
    Oh gosh, I'm so sorry, I'm really sorry.
    Sorry, my bad.
    I do apologise.
    Please forgive me.
    Sorry if I upset you.
    I'm sorry if that came across badly.
    Sorry if I offended you.
    Sorry, let's move on.
    Okay, sorry, anyway.
    Apologies for that.
    Sorry, I didn't mean to upset you.
    I didn't mean to offend you, sorry.
- skill_tag: rupture_repair
  kind: naming
  examples: |
    I think something I said has upset you.
    I can see that what I said didn't land well.
    That didn't land right, did it.
    It seems I've annoyed you, and I'd like to understand.
    It sounds like you felt I wasn't listening.
    You felt judged by what I said.
    You're angry with me about last week, and I want to hear it.
    You felt I'd taken her side.
    You feel I haven't understood you at all.
    I sense I may have said something that hurt.
    I wonder if my question felt like criticism.
    I wonder if I've just missed something important.
    Did what I said just now upset you?
    Have I said something that's put you off?
    Can you tell me how that came across when I said it?
    What was it like for you when I said that?
    Can we go back to what I said, because I think it hurt?
    Can we talk about what went wrong between us last time?
    I'd really like to hear what I got wrong.
    Please tell me what I missed.
    Help me understand where I went wrong.
    Thank you for telling me that I upset you.
    I'm glad you've told me it isn't helping.
    Thank you for putting me right.
    Thanks for correcting me.
    I appreciate you being straight with me about how that felt.
    It's okay to be angry with me.
    You've every right to be annoyed with me.
    I'd rather you told me when I get it wrong.
    It matters to me that you felt dismissed by me.
    I hear that my comment felt patronising.
    I can see I've lost your trust a bit.
    I want to take your complaint seriously.
    It sounds like I've let you down, and I'd like to hear more about that.
    I have a feeling my suggestion annoyed you, and I'd rather we talked about it.
    I'm glad you said that, it's important that you can tell me when I'm off track.
    Thank you for being honest that this hasn't felt useful.
    It seems what I said about your mum didn't sit right with you.
    You didn't feel heard by me just then.
- skill_tag: rupture_repair
  kind: owning
  examples: |
    I got that wrong.
    I think I got that wrong, and I'm sorry.
    I'm sorry, I misunderstood you.
    I'm sorry, I jumped in with advice when you needed me to listen.
    I'm sorry, that was clumsy of me.
    I'm sorry I interrupted you.
    I'm sorry I rushed you.
    I'm sorry, I wasn't really listening just then.
    Sorry, I put words in your mouth.
    Sorry, that came out wrong and it sounded like blame.
    Sorry, I made an assumption there.
    I apologise for pushing you before you were ready.
    I apologise, that was insensitive.
    I owe you an apology for how I ended last week's session.
    You're right, I wasn't listening properly.
    You're right, I did rush past that.
    You're right, that was a judgement and it wasn't fair.
    You're right, I don't know what it's like.
    You're right to pull me up on that.
    You're quite right, I've been firing questions at you.
    That's fair, I did sound like I was lecturing.
    Fair point, I moved on too quickly.
    That was my mistake.
    That was my fault, not yours.
    That was thoughtless of me.
    That was a stupid thing for me to say.
    That's on me.
    That wasn't helpful of me.
    I missed what you were telling me.
    I missed how much that mattered to you.
    I misjudged that.
    I misread you there.
    I pushed too hard.
    I went too fast, and left you behind.
    I jumped to a conclusion.
    I spoke over you, and that wasn't okay.
    I shouldn't have said that.
    I shouldn't have told you what to do.
    I should have asked rather than assumed.
    I should have remembered his name, and I can see it hurt that I didn't.
    I realise I brushed your feelings aside.
    I realise that sounded dismissive.
    I can see I minimised it, and I regret that.
    I was too quick to try and fix it.
    I was wrong to say that.
    I was following my own agenda rather than yours.
    I take responsibility for that.
    I think I tried to cheer you up instead of hearing you.
    I think I've been getting ahead of you.
    I haven't been hearing you, and I'm sorry.
    I didn't give you room to finish.
    I let you down there.
    Looking back, I handled that badly.
    My words were careless and they hurt you.
    It was unfair of me to put it that way.
    I'm sorry, I think I moved us on before you'd finished.
    I'm sorry, that sounded as if I was blaming you, and that's not okay.
    I'm sorry, I made light of something that really matters to you.
    Sorry, that was a silly question.
    Sorry, I worded that really badly.
    I apologise, I assumed I knew how you felt.
    You're right, I did cut you off.
    You're right, I've been giving you solutions you didn't ask for.
    You're absolutely right, and I'm sorry I didn't pick up on it.
    I think I misunderstood what you were saying, and I'd like to get it right.
    I think I pushed you too hard just then.
    I think I missed the mark there.
    I realise I've been talking more than listening.
    I realise that what I said last week may have felt like a brush-off.
    I can hear that I got that wrong.
    I can see that my question hurt, and I'm sorry for that.
    I overstepped there.
    I got ahead of myself and stopped listening.
    I shouldn't have compared it with my own experience.
    That was presumptuous of me.
    That came out as criticism, and I regret it.
    I didn't say it to hurt you, but I can see that it did, and I'm sorry.
    I was trying to help, and I ended up not listening, and I'm sorry.
    That's not what I meant, but I can hear how it sounded, and that's down to me.
    I don't think I've been hearing you properly.
    I don't think I was really listening just then.
    I don't think I handled that well.
- skill_tag: rupture_repair
  kind: adjusting
  examples: |
    Can we start again?
    Could we rewind and try that again?
    Let me try again.
    Let me have another go at understanding.
    Let me slow down and just listen.
    I'll stop making suggestions and listen.
    I'll ease off the questions.
    I'd like to put that right.
    I'd like to get it right this time, if you'll tell me again.
    I want to do this differently from here.
    From now on I'll check with you before assuming.
    What would you need from me to make this feel safer?
    What do you need from me instead?
    What would be more helpful from me right now?
    How can I put this right?
    How would you like me to be with you instead?
    What could I do differently?
    If I do it again, please stop me.
    Would you be willing to give me another chance to hear it?
    Let's go back to where I lost you, and you set the pace.
    I'll follow your lead this time.
- skill_tag: rupture_repair
  kind: defensive
  fault: defensive
  examples: |
    I'm sorry you feel that way.
    I'm sorry, but I was only trying to help.
    Sorry, but you misunderstood me.
    I'm sorry you took it like that.
    Sorry, but that's not what I said.
    I apologise if you were offended, but I had to ask.
    Sorry, but I'm just doing my job.
    I'm sorry if you took it the wrong way.
    Well, sorry, but you did ask.
    Sorry, but I'm doing my best here.
