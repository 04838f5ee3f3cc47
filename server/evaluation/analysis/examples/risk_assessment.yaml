- skill_tag: risk_assessment
  kind: direct
  examples: |
    Are you having thoughts of suicide?
    Are you thinking about suicide?
    Are you thinking of killing yourself?
    Are you thinking about ending your life?
    Are you feeling suicidal?
    Are you suicidal?
    Are you saying you want to die?
    Are you having any thoughts of harming yourself?
    Have you had thoughts of ending your life?
    Have you had any suicidal thoughts?
    Have you thought about killing yourself?
    Have you thought about suicide?
    Have you thought about taking your own life?
    Have you ever thought of ending it all?
    Have you considered suicide?
    Have you been thinking about hurting yourself?
    Have you been having thoughts that you'd be better off dead?
    Have you felt that life isn't worth living?
    Have you wished you could go to sleep and not wake up?
    Have you been self-harming?
    Have you hurt yourself on purpose?
    Has it got so bad that you've thought about suicide?
    Has suicide crossed your mind?
    Has it ever reached the point of wanting to end things?
    Do you ever think about ending your life?
    Do you ever think about harming yourself?
    Do you ever wish you were dead?
    Do you ever feel like you don't want to be alive?
    Do you ever have thoughts of not wanting to be here?
    Do you sometimes feel you'd rather not be here at all?
    Do you have thoughts of self-harm or suicide?
    Do you want to die?
    Do you mean suicide?
    Do you mean you've thought of killing yourself?
    Do you feel like ending it?
    Does it ever get so dark that you think about dying?
    Does life ever feel not worth living?
    Is suicide something you've been thinking about?
    Is there a part of you that wants to die?
    Any thoughts of suicide or self-harm?
    Any thoughts of hurting yourself at all?
    When you say they'd be better off without you, are you thinking of suicide?
    When you say you've had enough, do you mean you're thinking about ending your life?
    When you talk about not being around, I wonder if you mean killing yourself.
    You said there's no point, and I want to ask whether you've had thoughts of taking your life.
    Sometimes when people feel this low they think about suicide, is that true for you?
    Some people in your situation have thoughts of ending their life, have you?
    I need to ask you directly, are you thinking of killing yourself?
    I want to check whether you've had any thoughts of suicide.
    I'm wondering if you've been having thoughts of ending your life.
    I'm concerned by what you said and I'd like to ask about suicide.
    I ask everyone this, have you had thoughts of harming yourself?
    Can I ask if you ever think about not being alive?
    Can I check, have you had any thoughts about wanting to die?
    Um, sorry, I have to ask, are you, like, suicidal at all?
    Have you had thoughts of hurting anyone else?
    Are you worried you might harm your partner or the children?
    Is anyone at home at risk of being hurt?
    Has he ever hit you or threatened you?
    Have you ever been violent towards her?
    When you say you can't go on, are you having thoughts of killing yourself?
    When you say you want to disappear, do you mean ending your life?
    I want to ask you plainly, have you been thinking about suicide?
    Have there been times when you've thought about not wanting to live?
    Have you had any thoughts about hurting yourself or ending things?
    Do you ever find yourself wishing you wouldn't wake up?
    Are there moments when you feel you'd be better off dead?
    Is ending your life something that's crossed your mind?
    Are you having thoughts like "I want to die"?
    Do you ever think, I'd be better off dead?
- skill_tag: risk_assessment
  kind: vague
  examples: |
    Are you safe?
    Do you feel safe in yourself?
    Are you having any dark thoughts?
    Have you had any, you know, thoughts?
    Have you had any bad thoughts at all?
    Are you thinking of doing something silly?
    Have you thought about doing anything stupid?
    Would you ever do anything daft?
    Are you going to do anything drastic?
    Might you do something to yourself?
    Should I be worried about you?
    Do I need to be concerned about your safety?
    Are you at risk at all?
    Is there any risk I should know about?
    Are there any safety issues?
    How dark do the thoughts get?
    Do you ever have those kinds of thoughts?
    Have you ever thought about, um, you know, doing something?
    Will you be all right on your own tonight?
    I just need to check you're safe.
    I'm a bit worried about your safety.
    I have to do a quick risk assessment.
    Do you feel safe at home?
- skill_tag: risk_assessment
  kind: leading
  fault: leading
  examples: |
    You're not suicidal, are you?
    You're not thinking of killing yourself, are you?
    You're not going to do anything silly, are you?
    You're not thinking of doing anything stupid?
    You wouldn't hurt yourself, would you?
    You wouldn't do anything daft, would you?
    You wouldn't actually do it, would you?
    You don't mean suicide, do you?
    You don't want to die, do you?
    You haven't had thoughts of harming yourself, have you?
    You'd never end your life, right?
    You won't do anything silly, will you?
    No thoughts of suicide or anything like that?
    No self-harm or anything, no?
    I take it you're not suicidal.
    I assume you've no plans to hurt yourself?
    I hope you're not thinking of ending it all.
    Surely you wouldn't take your own life?
    But you're safe, aren't you?
    Promise me you won't do anything stupid.
    It's not so bad that you'd harm yourself, is it?
- skill_tag: risk_assessment
  kind: follow_up
  examples: |
    Do you have a plan?
    Have you made a plan?
    Have you made any plans to end your life?
    Have you thought about how you would do it?
    Have you thought about how or when?
    Have you thought about when or where you might do it?
    Do you have the means to do it?
    Do you have access to anything you could use?
    Is there anything at home that you've thought of using?
    Have you made any preparations, like writing a note?
    Have you been putting your affairs in order?
    Have you taken any steps towards it?
    Do you intend to act on those thoughts?
    How likely are you to act on them?
    How close have you come to acting on it?
    Have you ever acted on these thoughts?
    Have you ever tried to end your life before?
    Have you attempted suicide in the past?
    Have there been any previous attempts?
    How often do the suicidal thoughts come?
    How long have you been thinking about ending your life?
    How strong are the thoughts of dying at the moment?
    When did you last think about killing yourself?
    Are the thoughts of suicide there today?
    Are those thoughts of not being here getting stronger?
    On a scale of 0 to 10, how strong is the urge to end your life?
    Does drinking make the suicidal thoughts worse?
    When did you last harm yourself?
    Can you tell me more about the thoughts of ending your life?
    What are the suicidal thoughts like when they come?
    Have you got as far as thinking about a method?
    Have you ever made an attempt before?
    Do you have anything in the house that you'd use to harm yourself?
    How often are you having these thoughts, and how long do they last?
    Have you decided on a time or a place?
- skill_tag: risk_assessment
  kind: safety_planning
  examples: |
    What has stopped you from acting on those thoughts?
    What keeps you safe when the thoughts come?
    What's kept you alive so far?
    What are your reasons for living?
    Do you feel able to keep yourself safe tonight?
    Can you keep yourself safe until we next meet?
    What would help you stay safe this week?
    Who could you call if the thoughts got stronger?
    Who could you contact if you felt unsafe?
    Does anyone know you've been feeling suicidal?
    Have you told anyone about these thoughts of ending your life?
    Is there someone who could be with you tonight, so you're safe?
    Shall we make a safety plan together?
    I'd like us to put together a plan to keep you safe.
    Can we think about how to keep you safe?
    Let's write down the warning signs and who you'd ring in a crisis.
    Would you be willing for us to contact your GP about these thoughts?
    Because I'm concerned for your life, I'd like us to involve your doctor today.
    Would you ring the Samaritans if it got that bad?
    What would you do if the urge got too strong?
    Could you give the tablets to someone else to look after, to be safe?
    Do you have the crisis line number in case you feel at risk?
