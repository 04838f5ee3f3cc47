- skill_tag: validation
  examples: |
    That makes sense.
    That makes a lot of sense to me.
    That makes complete sense, given what you've been through.
    It makes sense that you'd feel that way.
    It makes sense that you're exhausted, with so much on.
    It makes perfect sense you'd be wary after that.
    It makes sense to me that you kept quiet.
    That's understandable.
    That's completely understandable.
    That's a very understandable reaction.
    It's understandable that you're angry.
    It's entirely understandable to feel lost after a loss like that.
    It's so understandable you'd want to protect yourself.
    Understandably, you were shaken.
    No wonder you're tired.
    No wonder you feel hurt, after the way it was done.
    It's no wonder you can't sleep.
    Little wonder it's been hard to concentrate.
    It's not surprising you feel anxious.
    I'm not surprised you were upset.
    It's hardly surprising, with everything you're juggling.
    Of course you miss him, you were together forty years.
    Of course you're upset.
    Of course it hurts.
    Anyone would be shaken by that.
    Anyone in your position would find that hard.
    Most people would struggle with what you're dealing with.
    A lot of people would feel exactly the same in your shoes.
    I think anybody would have been frightened.
    Who wouldn't be upset by that?
    Given everything that's happened, it's natural to feel low.
    Given how you were treated, your anger seems very reasonable.
    Considering what you've had on, it's a wonder you've kept going.
    After a year like that, feeling flat is a very human response.
    It's natural to feel nervous about coming here.
    It's only natural to want some reassurance.
    It's perfectly normal to feel that way after a bereavement.
    It's very human to feel two things at once.
    It's okay to cry.
    It's okay to feel angry with her.
    It's okay not to know.
    It's okay not to be okay.
    It's all right to be upset here.
    It's fine not to have the words yet.
    Your tears are welcome here.
    You're allowed to be angry.
    You're allowed to find this hard.
    You're allowed to want something for yourself.
    You have every right to feel let down.
    You've every reason to be worried.
    You're entitled to feel that way.
    Your feelings are valid.
    That's a completely valid way to feel.
    What you're feeling is real and it matters.
    Your needs matter too.
    Your reaction makes sense.
    There's no shame in finding it difficult.
    There's nothing silly about feeling that.
    There's no right or wrong way to grieve.
    There's no need to apologise for crying.
    You don't have to apologise for how you feel.
    It doesn't sound stupid to me at all.
    I don't think that's selfish, it's a very ordinary need.
    It isn't weak to need some help.
    That's not a small thing.
    That's a perfectly reasonable thing to want.
    That's a fair question.
    That's a natural thing to wonder.
    I can see why you'd feel that way.
    I can see why that upset you.
    I can understand why you didn't want to go.
    I can completely understand you being wary.
    I get why you'd be cross.
    I can appreciate how hard that decision was.
    That took courage.
    That took a lot of guts.
    That was brave.
    That's very brave of you.
    That's courageous.
    That's a big step.
    That's a real achievement.
    That's impressive.
    That's honest of you.
    That's really good to hear.
    That's great.
    That's brilliant, well done.
    That's kind of you.
    That's lovely.
    That's a lovely memory.
    That's important.
    That's generous.
    That's quite something.
    That's no mean feat.
    That's a hard thing to admit, and you've said it.
    Well done for getting here.
    Good for you.
    It takes real strength to say that out loud.
    It takes a lot to ask for help.
    It can't have been easy to come today, and you came.
    It was a big thing to tell me that.
    Thank you for telling me.
    Thank you for sharing that with me.
    Thank you for trusting me with that.
    Thanks for being so open.
    I appreciate you being so honest about it.
    I'm really glad you told me.
    I'm glad you felt able to say it.
    I know it's not easy to talk about.
    I'm so sorry for your loss.
    I'm sorry to hear that.
    I'm so sorry that happened to you.
    I'm sorry you've been going through this.
    I'm really sorry about your husband.
    You didn't deserve that.
    Nobody should have to go through that alone.
    You've been dealing with a huge amount, and you've kept going.
    You've shown a lot of determination.
    You've worked really hard at this.
    You clearly care a great deal about your children.
    You're someone who doesn't give up easily.
    You obviously take your responsibilities seriously.
    You kept your temper, and that took real effort.
    You noticed it and did something different, which is a real strength.
    You did the best you could with what you knew.
    It says a lot about you that you went back.
    That shows how much you love her.
    The fact that you're here shows how much this matters to you.
    I admire how you've stuck with it.
    Feeling guilty and relieved together is a really common, human thing.
    Wanting a break doesn't make you a bad daughter.
    Being scared in that situation is completely reasonable.
    With so little sleep, of course you're short-tempered.
    Yeah, that's totally fair, I think anyone would be annoyed.
    It's completely natural to feel nervous about something so new.
    It makes total sense that you'd pull back after being hurt like that.
    Anyone who'd been through what you have would be feeling wobbly.
    Given how much you've had to carry, I'm not surprised you're worn out.
    It's really understandable that you'd want to keep that private.
    There's nothing wrong with you for feeling this way.
    There's nothing strange about talking to him still.
    It's not daft at all, he was part of your life for fifteen years.
    You're not being dramatic, that was a frightening thing to go through.
    It's okay to miss her and be angry with her too.
    It's all right to take up space here.
    Whatever you're feeling about it is okay.
    Feeling like that doesn't make you a bad person, it makes you human.
    Many people feel exactly that after a redundancy, and it's a real loss.
    Lots of new parents feel that way, and it's nothing to be ashamed of.
    That's a really normal response to an abnormal situation.
    That sounds like a perfectly fair thing to be upset about.
    That would be a lot for anyone.
    I can see why it's knocked you so much.
    I don't blame you for being wary.
    I think most of us would have reacted the same way.
    You had good reason to be scared.
    You've been through a great deal, and it's okay that it shows.
    It matters, and you're right to take it seriously.
    I want to acknowledge how much it took to say that.
    I really appreciate you trusting me with something so personal.
    It took real honesty to look at your own part in it.
    You've kept showing up even when it's been awful, and that counts for a lot.
    You've clearly given this a great deal of thought.
    You're a devoted son, and it shows in everything you've said.
    You managed three days without it, and that's a real accomplishment.
    I'm impressed that you went back and apologised.
    That shows a lot of self-awareness.
    That was a thoughtful thing to do.
    That's a really brave thing to say.
    That's huge.
    That's wonderful.
    That's okay.
    That's fair enough, given the week you've had.
    I won't judge you.
    I wouldn't think any less of you for that.
    There's no judgement here.
    You're not being silly.
    That isn't pathetic at all.
    You're doing your best in a really hard situation.
    You've been doing the best you can.
    I would never judge you for that.
    I'd never think badly of you for feeling it.
- skill_tag: validation
  kind: autonomy
  examples: |
    It's your decision, and I respect that.
    It's entirely up to you.
    Only you can decide what's right for you.
    You're the expert on your own life.
    Whether you change anything is your choice.
    Nobody can make that choice for you.
    You know yourself best.
    You don't have to talk about anything you don't want to.
    It's up to you how much you say.
    What you do about it is your call.
    I'm not here to push you into anything.
    We can go at your pace.
