- skill_tag: technique
  kind: agenda
  examples: |
    Shall we set an agenda for today?
    Let's agree what to put on the agenda.
    What would you like to put on our agenda?
    Of those three things, which should we focus on first?
    Could we pick one problem to work on today?
    Let's decide together how to divide up the session.
    Shall we review the homework and then choose one situation to look at?
    Which of these is the priority for us to work on?
    Can we narrow it down to one specific goal?
    Let's make a list of the problems and rank them.
    Would it help to choose one of those worries and look at it properly?
    Can we slow down and take one thing at a time?
- skill_tag: technique
  kind: thought_identification
  examples: |
    What went through your mind at that moment?
    What was going through your mind just then?
    What was going through your head when the email arrived?
    What were you telling yourself?
    What were you saying to yourself as you walked in?
    What thought popped into your head?
    What thoughts were you having right before the panic?
    What was the automatic thought?
    Which of those is the hot thought?
    Can you catch the exact thought you had?
    Can you put that thought into a sentence?
    Did you have an image or a picture in your mind?
    What did you predict would happen?
    When your heart started racing, what did you think it meant?
    Let's rewind to that moment and see what you were thinking.
    Let's try to separate the thought from the feeling.
    What does the critical voice say, word for word?
    If we froze the frame there, what's the thought?
    What runs through your mind when you see her name come up?
    Shall we take one recent situation and pick out the thoughts?
    When you saw his name on the screen, what was the first thought that came?
    What was running through your head as you stood outside?
    What did you tell yourself it meant?
    Let's slow that moment down and catch what you were thinking.
- skill_tag: technique
  kind: belief_rating
  examples: |
    How much do you believe that thought, from 0 to 100?
    How strongly do you believe it, as a percentage?
    Out of a hundred, how true does that feel?
    If you had to rate that belief from nought to a hundred, where is it?
    How much do you believe it now?
    Can you re-rate the thought after looking at the evidence?
    What percentage would you give it?
    How convinced are you, 0 to 100 per cent, that you'll be sacked?
    How likely do you think that is, in per cent?
    Rate how much you believe "I'm a failure" right now.
    On a scale of 0 to 100, how much did you believe it at the time?
    How true does that belief feel out of ten?
- skill_tag: technique
  kind: evidence
  examples: |
    What's the evidence for that thought?
    What evidence do you have that they think you're useless?
    And what's the evidence against it?
    Is there any evidence that doesn't fit?
    Shall we look at the evidence for and against?
    Let's weigh up the evidence together.
    Could we examine that belief and see how well it stands up?
    Let's put that thought on trial.
    What facts support it, and what facts don't?
    What backs that idea up, and what goes against it?
    Is that a fact or an opinion?
    How do you know that's what she was thinking?
    Would that stand up in court?
    How many times have you predicted that, and how many times has it happened?
    Has anything ever happened that suggests it isn't completely true?
    Can we test that thought against what actually happened?
    Let's make two columns, one for and one against.
    What tells you that it's true, and what tells you it might not be?
    Would you be willing to check out that word "never" with me and see if it holds?
    What supports the idea that you're a bad mum?
    Can we take that thought and look at how accurate it is?
    Is there anything you might be discounting or leaving out?
    What would count against that belief?
    I wonder if we could look together at whether the facts bear that out.
    What have you actually seen or heard that tells you they're unhappy with you?
    If we looked at that like detectives, what would the facts be?
    Shall we check that belief against your last appraisal?
    What goes against the idea that you always get it wrong?
    Can we examine that thought for a minute?
- skill_tag: technique
  kind: alternative_view
  examples: |
    What would you say to a friend who thought that?
    If your best friend were in this position, what would you tell her?
    What would a good friend say to you about it?
    Is there another way of looking at it?
    What's another explanation for why he didn't reply?
    What other reasons might there be?
    What might be a more balanced thought?
    Can we come up with a fairer way of putting it?
    How could you reframe that?
    How might someone else see the same situation?
    How will this look in five years' time?
    What's the worst that could happen, the best, and the most likely?
    What would a kinder voice say?
    Would you judge a colleague that harshly for the same mistake?
    If you were being compassionate to yourself, what would you say?
    Let's draw a pie chart of everything that was responsible.
    What would a fly on the wall have seen?
    Could we try to find an alternative thought?
    If your sister said that about herself, how would you answer her?
    What else could her silence have meant?
    What's a more realistic way of seeing it?
- skill_tag: technique
  kind: downward_arrow
  examples: |
    If that were true, what would it say about you?
    And if that happened, what would that mean?
    What would be so bad about that?
    And what would be the worst thing about that?
    Suppose they did think that, what would it mean about you?
    What does that say about you as a person?
    And if you did make a mistake, then what?
    Let's follow that thought down, if it's true, what then?
    Finish the sentence for me: "That means I am..."
    If you did fail, what would that mean about who you are?
    What's the rule underneath that, if I don't do it perfectly, then what?
- skill_tag: technique
  kind: formulation
  examples: |
    Shall we map out the thoughts, feelings and behaviours?
    Let's draw this out as a cycle.
    Can we put that into a hot cross bun diagram?
    Let's break it down into the situation, the thought, the feeling and what you did.
    Could we sketch how the checking feeds the worry?
    Let's use the ABC model on that example.
    Shall we trace what happens step by step, from trigger to afterwards?
    Let's fill in a thought record together for that moment.
    If we put it on paper, what comes first in the vicious circle?
    Let's look at how that thought links to what you feel and do.
    Could we draw a timeline of when this has shown up?
    Shall we map your family on a genogram?
- skill_tag: technique
  kind: task
  examples: |
    Would you be willing to keep a thought diary this week?
    How would you feel about noting down each time it happens before we next meet?
    Shall we set up an experiment to test that prediction?
    Could we design a small experiment for this week?
    What could you do this week to test that out?
    As an experiment, could you send one email without rereading it and see what happens?
    For homework, I'd like us to agree on one activity to schedule.
    Between now and next session, would you record your mood each day?
    Shall we plan one small activity and rate how it feels before and after?
    Let's build a ladder of feared situations, starting with the easiest.
    How about we agree a task for the week together?
    Would you be up for tracking your drinks for seven days so we can look at it together?
    Between now and next time, notice what's happening that you'd like to keep.
    What do you predict will happen if you try it, and how will we know?
    Could we try postponing the worry to a set time and see what you find?
    Let's plan when and where you'll do it, and what might get in the way.
    Shall we try an activity schedule?
    Would you like to try a behavioural experiment?
    What if we tested it by leaving on time one day and recording what happens?
    How could we find out whether that prediction is right?
    This week, could you write down the thought each time it comes, and we'll look at it together?
    Would you be willing to try leaving it unchecked once and noting what happens?
    Shall we agree on one thing to try out before next time?
- skill_tag: technique
  kind: grounding
  examples: |
    Let's take a slow breath together.
    Shall we try a short breathing exercise?
    Breathe in for four, hold, and out for six.
    Can you feel your feet on the floor?
    Put both feet on the ground and notice the chair holding you.
    Name five things you can see in the room.
    Would you like to try a grounding exercise with me?
    Close your eyes if you like and just follow your breath.
    Let's pause and slow the breathing down.
    Picture a place where you feel safe and calm.
    Let your shoulders drop and breathe out slowly.
    Let's do a quick body scan, starting from your feet.
    Tense your hands, hold it, and let go.
    Imagine putting that thought on a leaf and watching it float by.
    Look around and tell me three things you can hear.
    I'd like to invite you to try a minute of mindfulness.
    Let's try something, breathe in slowly through your nose and out through your mouth.
    Press your feet into the floor and tell me what you can see around you.
    Shall we take a minute to ground ourselves before going on?
- skill_tag: technique
  kind: best_hopes
  examples: |
    What are your best hopes from our work together?
    What are your best hopes for today?
    What are your best hopes from coming here?
    How will you know that coming here has been worthwhile?
    What would need to happen today for this to have been useful?
    If this conversation helped, what would be different afterwards?
    What would you like instead of the worry?
    What difference would that make?
    And what difference would that make to you and the children?
    How will you know when you don't need to come any more?
    Describe your preferred future to me.
    What will you be doing when things are better that you aren't doing now?
    Suppose our talking turned out to be useful, what would you notice?
- skill_tag: technique
  kind: miracle_question
  examples: |
    Suppose a miracle happened tonight while you were asleep, what would be different tomorrow?
    If you woke up tomorrow and the problem had gone, what's the first thing you'd notice?
    Imagine that overnight a miracle happens and all this is solved.
    How would you know the miracle had happened?
    Who else would notice that the miracle had happened, and what would they see?
    If I had a magic wand and could change it all, what would your day look like?
    If you could wave a magic wand, what would be different?
    Imagine waking up and things are just as you'd like them, what are you doing?
    What would be the first small sign that things had changed?
    Can I ask you a slightly strange question, called the miracle question?
    Suppose you go to bed tonight and something shifts without your knowing.
    What would your wife notice about you on that morning?
    Let's say the anxiety vanished overnight, how would you find out?
    Picture yourself six months from now with this behind you, what's different?
    Suppose you woke tomorrow and this had lifted, what would you do first?
    If everything were sorted overnight, what would your children see?
- skill_tag: technique
  kind: exception
  examples: |
    Are there times when the problem isn't there, or is less strong?
    When was the last time it was even a little bit better?
    Tell me about a time when you expected to lose your temper and didn't.
    Can you think of a time when you coped with it well?
    What was different about that day?
    What's different about the times when it doesn't happen?
    When is it less of a problem?
    Has there been a day recently that was slightly less bad?
    What were you doing differently on the good days?
    Have there been any exceptions?
    When do bits of that miracle already happen?
    Think of an evening when you didn't drink, what was different?
    What's been better since we last met?
    Were there any moments this week when you felt more like yourself?
    When doesn't the worry show up?
    Was there ever a time you felt confident at work, and what was going on then?
    Can you think of a recent occasion when you felt anxious but went anyway?
    Tell me about the last time you two got on well, what were you doing?
    When are things even slightly easier?
- skill_tag: technique
  kind: scaling
  examples: |
    On a scale of 0 to 10, where are you today?
    On a scale of one to ten, how bad is the anxiety?
    On a scale from 1 to 10, how would you rate your mood this week?
    If ten is your best hopes and zero is the opposite, where are you now?
    Out of ten, how stressed do you feel?
    Where would you put yourself on that scale?
    What makes it a four and not a three?
    What would a five look like?
    What would one point higher look like?
    What would it take to move up one point?
    How would you know you'd moved half a point up the scale?
    What number would be good enough?
    If nought is the worst it's been and ten is the best, what number is today?
    Can you give the anger a number from 0 to 10?
    How intense was the feeling, from zero to a hundred?
    What's the highest you've been on that scale?
    What's keeping you from being lower on the scale?
    Could you rate it out of 10 for me?
    Say 1 is awful and 10 is great, where's your sleep?
    Where are you on a scale of one to ten, if ten is coping really well?
    From nought to ten, how strong is that feeling now?
    What would tell you that you'd gone from a three to a four?
    How come you're at a three and not a zero?
- skill_tag: technique
  kind: resources
  examples: |
    How have you managed to keep going?
    How did you manage to do that?
    With all that going on, how do you get out of bed each morning?
    What's stopped things from getting even worse?
    What strengths did you draw on?
    What does it say about you that you got through it?
    What has helped you get through hard times before?
    What's already working, even a bit?
    What would the people who know you best say you're good at?
    What skills from that time could you use now?
    How did you do that, when it was so difficult?
    What keeps you going despite everything?
    What qualities have got you this far?
    What are you already doing that helps you cope?
- skill_tag: technique
  kind: next_step
  examples: |
    What's one small step you could take this week?
    What would be the smallest step in that direction?
    What might a first step look like?
    What's one thing you could do tomorrow to move a little closer?
    So what's your next step?
    What small thing could you do differently before we meet again?
    What's the tiniest change that would tell you you're on track?
    Which bit of that feels doable in the next few days?
    What could you do more of?
    How could you turn that into a specific, achievable goal?
- skill_tag: technique
  kind: importance_confidence
  examples: |
    On a scale of 0 to 10, how important is it to you to cut down?
    How important is making this change, out of ten?
    And how confident are you that you could, from 0 to 10?
    On the same scale, how confident do you feel about doing it?
    How ready are you to change, from one to ten?
    Why a six and not a two?
    Why did you pick five rather than a lower number?
    What would raise your confidence from a four to a seven?
    What would make it more important to you?
    If zero is not at all ready and ten is completely ready, where are you?
    Thinking of a ruler, how motivated are you to stop smoking?
    Out of ten, how sure are you that you'll manage it?
- skill_tag: technique
  kind: decisional_balance
  examples: |
    What are the good things about drinking, and the not so good things?
    What do you like about it, and what do you like less?
    Shall we look at the pros and cons?
    Let's weigh up the costs and benefits of staying as you are.
    What would you gain by changing, and what would you lose?
    What are the advantages and disadvantages of leaving?
    What does the wine do for you, and what's the downside?
    And what's the other side, the less good things?
    Could we list the reasons for changing and the reasons for not?
    What would you miss if you gave it up, and what wouldn't you?
- skill_tag: technique
  kind: change_talk
  examples: |
    If nothing changed, where do you see yourself in five years?
    Looking ahead a year, what happens if you carry on, and what if you stop?
    Think back to before the drinking crept up, what was different?
    What are your three best reasons for making the change?
    What's the worst that might happen if you don't change, and the best if you do?
    Suppose you did succeed, looking back, what would have made it work?
    Imagine you'd cut down for six months, what would life be like?
- skill_tag: technique
  kind: present_awareness
  examples: |
    What are you aware of right now?
    What are you noticing in your body as you say that?
    Where do you feel that in your body?
    Where in your body does the sadness sit?
    What's happening inside you at this moment?
    What are you experiencing right now?
    What do you notice now?
    Can you stay with that feeling for a moment?
    Stay with that.
    Just stay with the tightness and see what happens.
    See if you can breathe into that place and notice what's there.
    Bring your attention to your chest.
    Notice what your hands are doing.
    Can you describe the sensation, its shape or colour or weight?
    What's happening to your breathing as you talk about him?
    Let's pause and check in with your body.
    Take a moment to turn inwards and sense what's there.
    If that knot had a shape, what would it be?
    What do you feel here and now, as you tell it?
    Try starting a sentence with "Now I am aware".
    What sensations are there in your stomach just now?
    Would you be willing to sit with that heaviness and just notice it?
    As you say those words, what happens in your throat?
    As you tell me that, what do you notice happening in your body?
    Can you stay with that sadness for a moment and tell me where it is?
    I'd invite you to notice your jaw right now.
    What's that tightness like, if you give it your attention?
- skill_tag: technique
  kind: empty_chair
  examples: |
    Imagine your father is sitting in that chair, what would you say to him?
    If she were here now, what would you want to tell her?
    Would you be willing to try talking to him as though he were in the empty chair?
    Let's put your manager in that chair.
    Can you say it directly to her, as if she were here?
    Now swap chairs and answer as your mum.
    Tell him, not me.
    What does he say back?
    Shall we try some chair work?
    Could we put the critical part in one chair and you in the other?
    Picture him sitting opposite you and tell him what you never got to say.
    Speak to your younger self as if she's sitting beside you.
    Let the two sides of you talk to each other.
    I'd like to suggest an empty chair experiment, if you're willing.
    If your husband could hear you now, what would you say to him?
    Imagine your mum's sitting across from you now, and tell her what you needed.
    Would you be up for speaking to him as if he were here in the room?
    Move over to the other seat and reply as him.
- skill_tag: technique
  kind: enactment
  examples: |
    Could you say that again, a bit louder?
    Try saying "I won't" instead of "I can't".
    Would you say that again, starting with "I"?
    Can you exaggerate that movement with your hand?
    Do that again with your foot, and make it bigger.
    If your fist could speak, what would it say?
    If the tears had words, what would they be?
    Give that knot in your stomach a voice.
    Be the anxiety for a moment and speak as it.
    Try this sentence on and see how it fits: "I'm angry with you."
    Say it once more, slowly, and notice how it feels.
    Shall we role-play the conversation, with me as your boss?
    Let's rehearse what you'd say.
    Would you like to try a little experiment, here in the room?
    Can I invite you to try something?
    Show me with your body what that feels like.
    Could you pick a stone to stand for each person in your family?
    If you drew the feeling, what would it look like?
    Try saying "I matter" out loud and see what happens.
    If that clenched hand had a voice, what would it tell me?
    Let's practise it now, I'll be your manager and you ask me.
- skill_tag: technique
  kind: dream
  examples: |
    Have you had any dreams lately that stayed with you?
    Tell me the dream as if it's happening now.
    What do you associate with the house in the dream?
    What comes to mind about that part of the dream?
    Do you remember any of your dreams?
    Shall we explore that dream together?
    What was the feeling in the dream?
    What have you been dreaming about?
- skill_tag: technique
  kind: free_association
  examples: |
    Just say whatever comes to mind.
    Say whatever comes into your head, however silly it seems.
    Let your mind wander and tell me where it goes.
    What's the first thing that comes to mind when you hear that word?
    Try not to censor it, just follow the thoughts.
    What do you associate with that?
    See what memories or images float up.
- skill_tag: technique
  kind: values
  examples: |
    Imagine you're eighty and looking back, what would you want to have done?
    If you had one year left, how would you spend it?
    What would you want people to say about you at your funeral?
    Shall we try sorting out your top five values?
    Imagine writing your own epitaph, what would it say?
    If you had to live this same life over and over, what would you change?
