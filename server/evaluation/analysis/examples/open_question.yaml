- skill_tag: open_question
  examples: |
    How do you feel about that?
    How does that make you feel?
    How did that feel?
    How did you feel when she said that?
    How are you feeling about it now?
    How are you feeling today?
    How are you?
    How have you been?
    How has your week been?
    How have things been since we last met?
    How are things at home?
    How's work going?
    How's your sleep?
    How have you been sleeping?
    How is your appetite?
    How has this been affecting you?
    How does it affect your relationship?
    How is that impacting on your day-to-day life?
    How did you react?
    How did he respond?
    How did it start?
    How did the two of you meet?
    How did that come about?
    How did it go?
    How did you get on with your parents?
    How do you usually deal with it?
    How do you cope when it gets like that?
    How do you look after yourself?
    How do you spend your evenings?
    How do you see it?
    How do you mean?
    How so?
    How do you make sense of that?
    How do you think she sees it?
    How do you get on with your colleagues?
    How would you describe your marriage?
    How would you like things to be?
    How would you put it?
    How would it be to tell him?
    How would you feel about asking for help?
    How was that for you?
    How was it, going back?
    How is it to say that out loud?
    How does that sit with you?
    How does your partner feel about it?
    How has that changed over time?
    How are you managing with the children?
    How do you feel about being here?
    How might that help?
    And how did that leave you feeling?
    So how does that, um, make you feel?
    What was that like?
    What was that like for you?
    What's that like?
    What is it like to live with that every day?
    What's it like at home at the moment?
    What was he like?
    What was your childhood like?
    What were things like before?
    What are the evenings like?
    What does a typical day look like?
    What does a bad day look like for you?
    What happened?
    What happened next?
    And then what happened?
    What happens when you try?
    What happens for you when he raises his voice?
    What usually sets it off?
    What tends to happen afterwards?
    What's been happening?
    What's been going on for you?
    What was going on in your life at the time?
    What did you do?
    What did you do then?
    What did she say?
    What did you say to him?
    What did you make of that?
    What did you need at that moment?
    What did you want to happen?
    What do you do when you feel like that?
    What do you do to relax?
    What do you do for a living?
    What does your husband do?
    What do you mean by stuck?
    What do you mean when you say it's too much?
    When you say fine, what does fine mean?
    What do you think is going on?
    What do you think about that?
    What do you think?
    What do you miss most?
    What do you enjoy?
    What do you remember about that day?
    What do you need?
    What do you want?
    What do you wish you could tell her?
    What do you imagine they think of you?
    What do your friends say?
    What are you most afraid of?
    What are you worried might happen?
    What are your thoughts on that?
    What are your options?
    What worries you most about it?
    What feelings come up when you think about it?
    What comes up for you when you remember that?
    What's the hardest part?
    What's the worst bit for you?
    What has been most difficult?
    What's changed?
    What's different now?
    What's behind that, do you think?
    What's stopping you?
    What gets in the way?
    What makes it so hard to say no?
    What makes you say that?
    What made you decide to come now?
    What makes it worse?
    What helps?
    What have you tried so far?
    What would help?
    What would you like to be different?
    What would it be like to let someone in?
    What would happen if you said no?
    What support do you have?
    What kind of things do you argue about?
    What sort of person was she?
    What effect is it having on you?
    What impact has that had on the family?
    What else?
    What else is going on?
    What else was there?
    What about your dad?
    What about you, in all this?
    What is it about the meetings that's so difficult?
    What led up to it?
    What's your relationship with your mother like?
    What part does alcohol play in your week?
    In what way?
    In what ways has life changed?
    Where do you think that comes from?
    Where does that leave you?
    Where did you learn that?
    Who do you turn to when things are hard?
    Who else is around for you?
    When did you first notice it?
    When is it at its worst?
    When you think about going back, what comes up?
    When he said that, how did you feel?
    When you're lying awake, what's it like?
    If you did tell her, how do you think she'd react?
    You mentioned your brother, what's he like?
    You said it was strange, how do you mean?
    Looking back, how do you feel about it?
    Tell me more.
    Tell me more about that.
    Tell me about your family.
    Tell me a bit about yourself.
    Tell me what happened.
    Tell me about him.
    Tell me how that's been.
    Please tell me a little more about the mornings.
    Say a bit more about the guilt.
    Talk me through what happened that evening.
    Walk me through a normal day.
    Describe what it's like when it starts.
    Help me understand what that's like for you.
    Give me an example.
    Can you tell me more?
    Can you tell me more about that?
    Can you tell me a bit more about what's been happening at work?
    Can you say more about feeling invisible?
    Can you say a little about how it began?
    Can you describe that feeling?
    Can you give me an example?
    Can you give me a recent example of that?
    Can you help me understand what you mean?
    Can you talk me through the last time it happened?
    Could you tell me about your relationship with your son?
    Could you say a bit more?
    Could you expand on that?
    Could you explain what you mean by losing it?
    Would you like to tell me about her?
    Would you tell me more about the accident?
    Would you mind saying a bit more about that?
    Do you want to say more about that?
    Can I ask what happened?
    Can I ask how you felt about it?
    I wonder what that was like for you.
    I wonder how you felt when he left.
    I'm wondering what's been hardest.
    I'm wondering how that affects you.
    I wonder if you could tell me more about that.
    I'm curious about what happens just before.
    I'm curious what you make of it.
    I'd like to hear more about your mum.
    I'd be interested to know how you see it.
    I'd love to hear what she was like.
    Why do you think that is?
    Why is that?
    Why?
    Why not?
    How come?
    Why do you feel like that?
    Why did you leave?
    Why didn't you tell anyone?
    Why do you think he said that?
    Why does it bother you so much?
    Why do you keep going back?
    Why now?
    Why were you so upset?
    Why haven't you spoken to her?
    How did you feel, and what did you do, and what did he say?
    What happened and how did it make you feel?
    When did it start and why do you think that was?
    What's your take on it, and what does your wife think?
    What was it like when your husband died?
    How did he die?
    What happened at the end?
    How did the relationship end?
    How do you feel about our sessions coming to an end?
    What do you do with your time now?
    What do you think you should do?
    What advice have other people given you?
    What would you want me to say?
    What's that been like for you, day to day?
    What goes on for you when she doesn't reply?
    What was it about that comment that stayed with you?
    What feels most difficult about it at the moment?
    What feels most important to talk about?
    What stands out for you when you look back on it?
    What do you find yourself doing instead?
    What do you notice about the times it happens?
    What do you think she meant by it?
    What do you suppose he was feeling?
    What do you fear would happen if you stopped?
    What would you have liked him to say?
    What would you like from her?
    What would you need in order to feel ready?
    What would it mean to let that go?
    What might it be like to put some of that down?
    What else was happening around that time?
    What sort of things go through your day?
    What has it cost you, keeping that up?
    What have the last few weeks been like?
    What did you love about the job?
    What did the two of you enjoy doing together?
    What's the loneliness like?
    What's it like hearing yourself say that?
    What's your sense of why it's come up now?
    What keeps you there?
    What are the mornings like in your house?
    What were you hoping for?
    How do you feel when you think about next month?
    How did you come to be the one who does it all?
    How does it show up in your day?
    How has your family responded?
    How have you been since the funeral?
    How did things change after that?
    How do the arguments usually end?
    How would your partner describe what's going on?
    How do you feel about yourself afterwards?
    How is all this affecting your sleep?
    How are you finding the course?
    How come you decided to stay?
    Can you tell me what a typical evening is like?
    Can you say more about what you mean by empty?
    Could you describe what happens when you get home?
    Could you take me back to when it first began?
    Tell me a bit more about how things are with your dad.
    Tell me what she was like.
    I'd like to understand more about what that's like.
    I'm wondering what it is you'd most like to change.
    I wonder what made this week different.
    Who's been there for you through this?
    Where would you like to be with it?
    Um, so, what, like, happened after that?
    So why do you think you do that?
    And how's that been going?
    What was the row about?
    What was the meeting about?
    What's that about?
    What was the email about?
    What are the nightmares about?
    What was the reason?
    What was the outcome?
    What was said?
    What was her reaction?
    What was the job?
    What would your wife say about it?
    What would he have said?
    What happens at the end of a shift?
    What do you do when you finish work?
    What makes it hard to stop?
    What's it like when he calls you stupid?
    What makes you say you're pathetic?
    Where does the word lazy come from?
    What do you mean by selfish?
    Who told you that you were too sensitive?
    What's it like when you go to the pub?
    What would it mean to you if we could be friends?
    Let's talk about your family.
    Let's hear a bit more about work.
    What have you got on next week?
- skill_tag: open_question
  kind: meaning
  examples: |
    What does that mean to you?
    What did the job mean to you?
    What does it mean for you to be a good daughter?
    What gives your life meaning now?
    Where do you find a sense of purpose?
    Who are you without the work?
    Who are you when you're not looking after someone?
    What has his death made you ask about your own life?
    What makes a day feel worth living?
    What does getting older mean for you?
    How do you want to live, knowing time is limited?
    What meaning do you make of all this?
    What does home mean to you?
    What would a life that was really yours look like?
    How do you live with not knowing?
    What is it all for, as you see it?
- skill_tag: open_question
  kind: values
  examples: |
    What matters most to you?
    What really matters to you in all this?
    What's important to you about that?
    What kind of father do you want to be?
    What sort of person do you want to be in this?
    What do you value most in a friendship?
    What do you want to stand for?
    How does that fit with what you care about?
    How would you like to be remembered?
    What would being true to yourself look like?
    Which of your values is being trodden on here?
    What does that tell you about what you care about?
- skill_tag: open_question
  kind: choice
  examples: |
    What choices do you feel you have?
    What are you choosing when you stay silent?
    Where is your freedom in this?
    What would you choose if it were only up to you?
    What part of this is yours to decide?
    What would it mean to take responsibility for that choice?
    If not deciding is also a choice, what are you choosing?
    What would you have to give up if you chose that?
    Whose decision is it, in the end?
    What possibilities are still open to you?
- skill_tag: open_question
  kind: past_link
  examples: |
    Who does that remind you of?
    What does that remind you of from earlier in your life?
    When have you felt like this before?
    Where have you met that feeling before?
    Whose voice is that?
    How was anger handled in your family when you were growing up?
    What happened when you were upset as a child?
    What's your earliest memory of feeling that way?
    How far back does that feeling go?
    How old do you feel when she speaks to you like that?
- skill_tag: open_question
  kind: change_talk
  examples: |
    What concerns you about your drinking?
    What makes you think it might be time for a change?
    Why might you want to cut down?
    What would be your reasons for changing?
    How would life be better if you stopped?
    If you did decide to change, how would you go about it?
    What worries you about carrying on as you are?
    What would you like to do about the smoking, if anything?
- skill_tag: open_question
  fault: judgement
  examples: |
    Why on earth would you do that?
    What were you thinking, doing something so stupid?
    What's wrong with you?
    How could you do that to your own children?
    Why can't you just get on with it like everyone else?
    What kind of mother does that?
    Why are you being so difficult?
    How could you be so selfish?
    What did you expect, behaving like that?
    Why are you making such a fuss?
    Why would anyone be so careless?
    What sort of man shouts at a child?
