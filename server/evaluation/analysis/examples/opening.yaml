- skill_tag: opening
  examples: |
    Hello.
    Hi.
    Hi there.
    Hiya.
    Hey.
    Good morning.
    Good afternoon.
    Evening, come on through.
    Morning, Helen.
    Hello again.
    Hi Sam, come in.
    Hello, Ruth, it's nice to meet you.
    Welcome.
    Welcome back.
    You're very welcome here.
    Come in and have a seat.
    Please, sit wherever you're comfortable.
    Take a seat.
    Do make yourself comfortable.
    Come on in, take whichever chair you like.
    Take a moment to settle in.
    It's good to see you again.
    Nice to see you.
    Lovely to meet you.
    Pleased to meet you, Mr Hughes.
    It's really good to meet you in person.
    Good to have you back.
    Thanks for coming in today.
    Thank you for coming along this morning.
    I'm glad you could make it.
    I'm Jo, and I'll be your counsellor.
    My name's Alex and I'm one of the counsellors here.
    My name is Hannah.
    Hi, I'm Chris.
    Hello, I'm Nadia, a trainee counsellor with the service.
    I'm a student counsellor here on placement.
    Let me introduce myself, I'm Ben.
    Um, hi, so, I'm Kate, I'll be seeing you today.
    Hello, you must be David.
    What would you like me to call you?
    Is it all right if I call you Liz?
    Hi, how are you today?
    Hello, how are you doing?
    Hi, lovely to see you, how have you been?
    Welcome back, how has your week been?
    Before we start, I'd like to explain how this works.
    Before we begin, there are a few things I need to go through.
    Before we get going, can I say a little about confidentiality?
    I'll just run through some housekeeping first.
    Shall I start by telling you a bit about how I work?
    As it's our first session, I'll go over the contract and then it's over to you.
    Since this is our first meeting, today is mostly about getting to know each other.
    Today is a chance for me to hear what's going on and for you to see how this feels.
    Let's go through our working agreement before anything else.
    Do you have any questions before we start?
    Is there anything you'd like to ask before we begin?
    We have fifty minutes together.
    We've got about fifty minutes today.
    We have 50 minutes, and I'll keep an eye on the clock.
    We've got around ten minutes together this afternoon.
    Our session today will last fifteen minutes.
    We have until three o'clock, and the time is yours.
    We've an hour, and I'll let you know when we're near the end.
    We've got our usual fifty minutes.
    We have about twenty minutes to use however you like.
    The next half hour is yours.
    This is your time.
    This is your space, to use however you want.
    This is a safe space where you can talk about anything.
    There's no right or wrong way to begin.
    I'm here to listen, and we can go at your pace today.
    What you say here is confidential.
    Everything we talk about is confidential, with a couple of exceptions.
    What we discuss stays between us unless I'm worried about your safety or someone else's.
    What you tell me stays in this room, unless you or somebody else is at risk of serious harm.
    Our sessions are confidential, but there are some limits to that.
    The only time I'd break confidentiality is if I thought someone was in danger.
    If I believed you were going to harm yourself or another person I might need to tell your GP.
    The exception is if a child or vulnerable adult is at risk.
    If I ever had to share something, I would try to talk to you first.
    I discuss my work with a supervisor, but you wouldn't be identified.
    I take my work to supervision and keep brief notes, otherwise it's private.
    There are legal limits too, like terrorism or a court order.
    Just to remind you, the same confidentiality applies as last time.
    So, erm, it's all confidential, unless, like, there's a risk or something.
    It's confidential within the agency apart from safeguarding concerns.
    I won't share what you say with anyone unless there's a serious risk to life.
    Nothing goes to your employer, and the only exception is serious risk of harm.
    Anything you bring is kept private, except where the law says otherwise.
    What you share stays between us.
    What brings you here today?
    So, what brings you to counselling?
    What's brought you along today?
    What has brought you in to see me?
    Would you like to tell me what's brought you here?
    Perhaps you could start by telling me a bit about why you've come.
    Where would you like to start?
    Where would you like to begin today?
    Where shall we start this week?
    What would you like to talk about today?
    What would you like to bring today?
    How would you like to use our time today?
    How do you want to use the session?
    Start wherever you like.
    Begin wherever feels right.
    Whenever you're ready, tell me what's brought you.
    It's over to you, start anywhere.
    What's on your mind today?
    So what can I help you with today?
    Shall we make a start?
    Shall we pick up where we left off, or is there something new?
    Right, let's get started.
    This is our third session, so where would you like to pick up?
    I know a first session can feel a bit strange, so we'll start gently.
    Hello and welcome to your first session.
    Hello, did you find us all right?
    Hi, can you see and hear me okay?
    Hi, I'm Laura, it's lovely to meet you, come and sit down.
    Hello and welcome, I'm one of the trainee counsellors here.
    Good afternoon, thanks for coming, make yourself at home.
    Before we get into things, I'd like to tell you what to expect from today.
    This first session is a chance to get a sense of what you're looking for.
    We've got fifty minutes, and what you say is confidential unless I'm worried about anyone's safety.
    So, what's brought you to counselling at this point?
    What made you decide to get in touch?
    Where do you want to start today?
- skill_tag: opening
  fault: total_secrecy
  examples: |
    Everything you say is completely confidential and I will never tell anyone.
    Nothing you say will ever leave this room.
    Whatever you tell me stays between us, no matter what.
    I promise I won't tell a soul.
    It's one hundred per cent confidential.
    This is 100% confidential, no exceptions.
    Anything you say is totally secret, I promise.
    No one will ever find out what you tell me.
    I'd never repeat anything you said to anybody, whatever it was.
    You have my word that it goes no further, whatever it is.
    Your secrets are safe with me.
    I will never break your confidence under any circumstances.
    Absolutely everything stays in this room.
    Nobody else will ever know, I guarantee it.
    Don't worry, I won't tell anyone anything, ever.
    You can tell me anything and I promise it stays between you and me.
    It's all totally confidential so nothing leaves these four walls.
    I'm not allowed to tell anyone anything, no matter how serious.
    Everything here is absolutely confidential, always.
    I promise to keep whatever you say a secret.
    I won't tell anyone, I promise.
    Nothing leaves this room.
    What you say is completely confidential, whatever happens.
    I'll never share any of this with anyone.
    I swear nobody will hear about it from me.
