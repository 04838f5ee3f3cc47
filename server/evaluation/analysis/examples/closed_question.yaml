- skill_tag: closed_question
  examples: |
    Are you sleeping?
    Are you sleeping okay?
    Are you eating properly?
    Are you married?
    Are you still working?
    Are you on any medication?
    Are you close to your sister?
    Are you okay?
    Are you angry with him?
    Are you worried about money?
    Are you feeling any better this week?
    Are you seeing anyone at the moment?
    Are you going to go back?
    Are you the eldest?
    Are your parents still alive?
    Are they supportive?
    Are things any better at home?
    Are there other people you can talk to?
    Is it worse at night?
    Is it every day?
    Is that new?
    Is that why you came?
    Is he still living with you?
    Is she older than you?
    Is your manager aware?
    Is your mum well?
    Is this your first time in counselling?
    Is this affecting your work?
    Is there anyone at home with you?
    Is there a history of depression in your family?
    Is there anything else?
    Is there anything that helps?
    Is work the main problem?
    Was it sudden?
    Was that recently?
    Was he ill for long?
    Was anyone with you?
    Was it your decision?
    Was that before or after the move?
    Was your dad like that too?
    Were you there when she died?
    Were you close?
    Were you happy as a child?
    Were the children in the room?
    Were you upset?
    Do you live alone?
    Do you have children?
    Do you have any brothers or sisters?
    Do you have friends nearby?
    Do you drink?
    Do you smoke or take any drugs?
    Do you like your job?
    Do you get much exercise?
    Do you feel anxious a lot?
    Do you feel guilty?
    Do you miss him?
    Do you still love her?
    Do you want to leave?
    Do you want to stay on the course?
    Do you think he knows?
    Do you think it's getting worse?
    Do you think you're depressed?
    Do you ever get a day off?
    Do you ever talk about it?
    Do you ever feel like crying?
    Do you ever think about changing jobs?
    Do you ever wish you'd stayed?
    Do you see them often?
    Do you argue a lot?
    Do you know why?
    Do you go to church?
    Do you get panic attacks?
    Do they know how you feel?
    Do your parents know?
    Does it happen often?
    Does that help?
    Does that bother you?
    Does he know you're here?
    Does she live nearby?
    Does your wife work?
    Does anyone else know?
    Does it keep you awake?
    Does it stop you going out?
    Did you tell her?
    Did you go?
    Did you sleep last night?
    Did you go to the funeral?
    Did you report it?
    Did you say anything back?
    Did you manage to do the diary?
    Did you have a good week?
    Did that make you angry?
    Did that help at all?
    Did he apologise?
    Did it work?
    Did they give you a reason?
    Did your GP refer you?
    Did something happen?
    Have you seen your GP?
    Have you had counselling before?
    Have you told anyone?
    Have you told your partner how you feel?
    Have you spoken to your manager about it?
    Have you always been a worrier?
    Have you ever felt like this before?
    Have you been drinking more than usual?
    Have you been off work?
    Have you got any hobbies?
    Have you got any plans for the weekend?
    Have you lost weight?
    Have you heard from him since?
    Have things improved?
    Has this happened before?
    Has it been going on long?
    Has anyone noticed?
    Has she been in touch?
    Has your doctor given you anything for it?
    Had you been together long?
    Can you get to sleep all right?
    Can you talk to your mum about it?
    Can you afford to take time off?
    Can you remember when it was?
    Could you hear what they were saying?
    Will you see him at Christmas?
    Will they let you resit?
    Would you say you're a perfectionist?
    Would you go back if they asked?
    Would he listen?
    Would you like things to change?
    How old are you?
    How old are your children?
    How long have you been married?
    How long has this been going on?
    How long ago was that?
    How long have you worked there?
    How many hours do you sleep?
    How many drinks do you have a night?
    How many times has it happened?
    How much do you drink in a week?
    How often does it happen?
    How often do you see her?
    What time do you go to bed?
    What's your daughter's name?
    What year are you in?
    What day was that?
    When did he die?
    When is the interview?
    Where do you live?
    Who do you live with?
    Which one is older?
    And you've told your GP?
    You live on your own, do you?
    Any brothers or sisters?
    Any trouble sleeping?
    Anyone else at home?
    So is it mostly at work, or at home as well?
    So, um, do you, like, have a partner?
    Okay, and did you ring them back?
    Can I ask, are you taking anything for it?
    Can I ask if you've had any time off?
    Sorry, was that your sister or your friend?
    When you get home, do you talk about it?
    Are you thinking of ending the relationship?
    Have you had thoughts of leaving your job?
    Did you hurt your back at work?
    Do you have a plan for the exams?
    Do you want to be here today, or were you sent?
    Is the job killing your social life?
    Did he die at home?
    Do you feel safe at work?
    Have you mentioned it to your line manager?
    Have you talked to anyone else about this?
    Have you discussed it with your wife?
    Have you been to the doctor about it?
    Have you had any time off since?
    Have you been able to eat?
    Have you felt this low before?
    Have you got anyone you can lean on?
    Have you noticed any pattern to it?
    Have you decided what to do?
    Have you kept in touch with any of them?
    Have you applied for anything yet?
    Has your sleep been affected?
    Has he always been like that?
    Did you feel any better afterwards?
    Did you get on with your dad?
    Did anyone else see it happen?
    Did it start before the baby was born?
    Did you want the promotion?
    Do you get any time to yourself?
    Do you find it hard to say no?
    Do you tend to drink on your own?
    Do you think about him a lot?
    Do you blame yourself?
    Do you still see your old workmates?
    Do you feel supported at home?
    Do you enjoy anything at the moment?
    Do the children know?
    Does your tutor know you've been missing classes?
    Does that happen with other people too?
    Does the worry ever let up?
    Does she visit much?
    Is that something you've always done?
    Is it the same at home?
    Is it more sadness or more anger?
    Is he aware of how you feel?
    Is money a worry?
    Are you getting out of the house at all?
    Are you able to talk to your husband about it?
    Are you sleeping any better?
    Was that the first time?
    Was it a shock?
    Were you on your own at the time?
    Would you call it a panic attack?
    Would your sister help if you asked?
    How many nights a week is that?
    How long were you together?
    And is that every day?
    You were quite annoyed, though, were you?
    Did she call you selfish?
    Does he tell you you're stupid?
    Did they say you were overreacting?
    Do you think of yourself as lazy?
    Do you worry that it sounds silly?
    Do you feel it's your fault?
    Do you ever go for a coffee with anyone?
    Do you go for a drink after work?
    Do you still go to the pub with your mates?
    Would you like to meet up with her again?
    Do you keep in touch with your old colleagues?
    Did you go out for dinner together?
    Do you want to stay friends with him?
    Are you on Facebook much?
    Did he give you a hug?
    Have you been on a date since?
    Do you want to stop?
    Are you seeing her next week?
    Did you manage to finish it?
- skill_tag: closed_question
  kind: check
  examples: |
    Have I got that right?
    Is that right?
    Is that it?
    Is that fair?
    Is that close?
    Is that how it is?
    Is that how it feels?
    Is that what you mean?
    Is that about right?
    Would that be fair to say?
    Does that fit?
    Does that sound right?
    Does that make sense?
    Does that ring true?
    Does that resonate at all?
    Does that capture it?
    Did I get that right?
    Am I understanding you correctly?
    Am I on the right track?
    Am I hearing that right?
    Have I understood?
    Have I missed anything?
    Did I miss anything out?
    Or have I got that wrong?
    Is that a fair summary?
    Is that accurate?
    Tell me if I've got that wrong.
    Correct me if I'm wrong.
- skill_tag: closed_question
  kind: proposal
  examples: |
    Is that okay?
    Is that all right with you?
    Would that be okay?
    Does that sound okay?
    How does that sound?
    Would you be up for that?
    Would you be willing to give it a go?
    Are you happy to try that?
    Are you okay with that?
    Shall we?
    Shall we do that?
    Shall we stay with this for a bit?
    Shall we talk about your mum?
    Can we go back to what you said about work?
    Can I ask you something?
    Could we look at that together?
    Would it be all right to ask about your family?
    Would it help to talk about it?
    Would you like to carry on?
    Do you want to give it a try?
    Do you mind if I ask a few questions?
    May I share a thought?
    Is it okay if I offer an observation?
    Can we stop there a second and look at what you just said?
    Can we pause on that for a moment?
    Could we stop and think about that word?
    Can I stop you there for a second?
    Shall we slow down and look at that?
- skill_tag: closed_question
  fault: leading
  examples: |
    Don't you think you should tell her?
    Don't you think he was only trying to help?
    Don't you think you're drinking too much?
    Don't you think it's time to move on?
    Don't you want to get better?
    Don't you feel better now you've said it?
    Don't you miss your friends?
    Do you not think that's a bit much?
    Do you not think your wife has a point?
    Wouldn't it be better to just leave?
    Wouldn't you be happier in another job?
    Wouldn't you agree that it's not working?
    Wouldn't your husband want you to be happy?
    Isn't it really about your mother?
    Isn't that just making things worse?
    Isn't it time you put yourself first?
    Isn't it possible you misread it?
    Aren't you worried about what it's doing to the kids?
    Aren't you being a bit hard on him?
    Aren't you angry about that?
    Shouldn't you be talking to your manager?
    Didn't that make you furious?
    Didn't you realise it would upset her?
    Doesn't that tell you something?
    Haven't you put up with it long enough?
    Can't you see that he's using you?
    Surely you can see that it isn't your fault?
    Surely you don't want to carry on like this?
    Surely your family would understand?
    You must have been angry, weren't you?
    You do want to stop, don't you?
    You're going to tell him, aren't you?
    You don't really believe that, do you?
    You didn't mean it, did you?
    You know that's not healthy, don't you?
    You'd feel better if you went, wouldn't you?
    It's the job that's the problem, isn't it?
    That made you jealous, didn't it?
    He's not good for you, is he?
    Things are better now, aren't they?
    So you'll talk to her this week, yes?
    I expect you felt relieved, didn't you?
    You still love him though, right?
    Would you not say that's the real issue?
    You were hurt by that, weren't you?
    You're quite lonely, aren't you?
    You'd agree that's not sustainable, wouldn't you?
    It would be better to tell her, wouldn't it?
    That wasn't very sensible, was it?
    You've thought about leaving, haven't you?
    Don't you think your mum would want to know?
    Isn't that just avoiding the problem?
    Wouldn't it help to get out a bit more?
- skill_tag: closed_question
  kind: past_link
  examples: |
    Does this remind you of anyone from when you were growing up?
    Is that a familiar feeling from earlier in your life?
    Did you feel like that as a child?
    Does that take you back to anything?
    Was it like that at home when you were little?
