label: the waking up
cues: sleep, asleep, wake, waking, awake, woke, at four, 4am, four in the morning, four o'clock, heart, racing, lying there, in bed, nights, the dark, early hours
example_responses:
  person_centred: Even at night there's no rest from it.
  cbt: When you woke this morning, what was the first thing that went through your mind?
  psychodynamic: I wonder what finds you at night that is kept away in the day.
  integrative: Would you like to stay with what the nights are like, or look at what happens before bed?
  solution_focused: What was different about the last night when you slept a little better?
  motivational_interviewing: The nights are telling you that something needs to be different.
  gestalt: As you describe waking, what is your breathing doing now?
  existential: What do you find yourself facing, awake at that hour?
disclosures:
  - text: I wake up at four. Nearly on the dot, with my heart going like someone's broken in. >> There's no gap. I'm asleep, and then I'm wide awake and already frightened, before I even know what about.
    emotions: frightened, exhausted
    key_phrase: like someone's broken in
    reflection: You're thrown out of sleep, straight into alarm.
    open_question: What are those first moments like?
    confirmation: Straight into panic, yes.
    transition: And once I'm awake, my head joins in.
    follow_ups:
      feeling: It's pure fright, to begin with. Then I see the clock and it's more like despair. >> I think, not again, please. I only got to bed at half twelve.
      thought: There isn't a thought at first. Then it's, something's wrong, what have I done? >> The fear comes first and goes looking for a reason. It's horrible.
      meaning: It feels like my body's stopped believing me when I say I'm fine. >> I can fool everyone in the day. It's unnerving not to be able to fool that.
      cause: I think I never really switch off. I just pass out for a bit, and then it starts again. >> It's like I'm on call for something. I'm so tired of it.
      Do you get back to sleep? How long are you awake?: Sometimes I drop off about six, just in time for the alarm. Mostly that's me up. >> I feel cheated, every single morning.
  - text: Then I lie there going through yesterday. Everything I said, everything I sent. Sometimes I take my phone to the bathroom to look. >> I sit on the edge of the bath reading my own emails. It's always fine. By then I'm freezing and far too wound up to sleep.
    emotions: anxious, restless, alone
    key_phrase: going through yesterday
    reflection: Your mind starts searching for whatever you might have got wrong.
    open_question: What is it like, lying there going through it all?
    confirmation: Round and round, yes, with my heart banging.
    transition: It got so I was properly worried.
    follow_ups:
      feeling: Everything's enormous at that time of night. I feel doomed, over things I'd laugh at by lunchtime. >> Knowing that doesn't help at four.
      thought: It's, did I attach the right thing, why did she say it like that, did I sound rude. On a loop. >> None of it ever gets answered. It's so wearing.
      meaning: It's like being cross-examined every night, by someone who's already made up her mind. >> I never get let off. I just run out of night.
      cause: I think if I can find what's wrong, the feeling will stop. >> But there's usually nothing, so it doesn't, and I feel crazier.
      Why the bathroom? Why do you go to the bathroom?: I take the phone to the bathroom so the light doesn't wake Sam. And so he doesn't see me doing it. >> I feel like someone with a secret habit.
  - text: I actually thought there was something wrong with my heart. That's why I went to the GP. She did a trace and it was normal, and she asked how things were, and I burst into tears. >> I was almost disappointed. If it was my heart, I could have had a few weeks off and it wouldn't have been my fault.
    emotions: embarrassed, worried, overwhelmed
    key_phrase: burst into tears
    reflection: Someone asked how you were, and it all came up at once.
    open_question: What was it about her asking that reached you?
    confirmation: It all came up at once, yes.
    transition: I think because I'm so on my own with it at night.
    follow_ups:
      feeling: I was so embarrassed. I kept apologising for using up her ten minutes. >> But it was a relief as well. Nobody had asked and then waited before.
      thought: I thought, oh no, not here, pull yourself together. >> And underneath, please don't stop asking. I was desperate, really.
      meaning: I suppose it showed me how close to the surface it all is. One question did it. >> That shook me. I'd thought I was managing.
      cause: I think it was that she stopped typing and looked at me. I'd no answer ready. >> I can't cope with kindness at the moment.
      Are you still worried about your heart? Do you believe the doctor?: In the daytime I believe the GP that my heart's fine. At four I still take my pulse. >> It's hard to accept that worry could do all that.
  - text: It's so lonely at that time. Sam's right there, breathing, and I feel like the only person awake in the world. >> I watch the gap in the curtains go grey. Sometimes I put my hand near his back, not touching, just for the warmth.
    level: emotional
    emotions: lonely, sad
    key_phrase: the only person awake in the world
    reflection: He's inches away, and you're completely alone with it.
    open_question: What do you long for at that hour?
    confirmation: Completely alone with it, yes.
    transition: And night after night, it adds up.
    follow_ups:
      feeling: Sad. Sort of homesick, even though I'm at home. >> I just want someone to say it's all right, go back to sleep.
      thought: I think, everyone else can do this. Everyone else is just asleep. >> I feel like I've been left off something.
      meaning: The sad part is that help's about six inches away, and I can't ask for it. >> That's sort of my whole life, at the moment.
      cause: Because nobody knows. It's not being awake, so much, it's that it's a secret. >> I get up in the morning as if nothing's happened, and feel like a liar.
      Do you ever wake him? What stops you waking him? Could you wake him?: I've never woken Sam. He's got thirty seven-year-olds in the morning. >> He'd want me to. I just can't bear to be a nuisance.
  - text: (Swallows) I'm scared I can't keep this up. I'm so tired I put my keys in the fridge. Something's going to give, and I don't know what. >> I keep thinking, just get to Friday. But then there's another week behind it, and another, and I feel desperate.
    level: emotional
    emotions: scared, exhausted, desperate
    key_phrase: Something's going to give
    reflection: You're running out, and it frightens you not to know what happens then.
    open_question: What do you picture when you think of something giving?
    confirmation: I am running out.
    transition: And the obvious answer's to stop, and I can't let myself.
    follow_ups:
      feeling: Like I'm carrying too many plates and I can feel them starting to slide. It's terrifying. >> And a small part of me wants them to. Then at least it would be over with, and I could rest.
      thought: I think, how long can a person actually do this for? >> I've looked it up. That didn't help, I just got more frightened.
      meaning: It means trying harder isn't going to work this time. And that's the only thing I know how to do. >> So I feel a bit lost.
      cause: Because I'm getting worse, not better. I thought I'd have settled by now. >> Each week there's a bit less of me. It's scary.
      What might give? What would that look like?: I picture starting to cry in a meeting and not being able to stop. >> Everyone being very gentle and someone calling me a taxi. I'd never live it down.
  - text: I don't think I believe I deserve to rest. Rest is for when you've done enough, and I've never once done enough. >> Even asleep, some part of me's standing guard. I don't know who I'd be if she sat down.
    level: core_belief
    emotions: sad, unworthy, exhausted
    key_phrase: never once done enough
    reflection: Rest has to be earned, and you never get to have earned it.
    open_question: What would enough be, if it ever came?
    follow_ups:
      feeling: It makes me want to cry for her. For me, I mean. She's been up for such a long time. >> I don't usually feel anything kind towards myself. It's strange.
      thought: If I sit down, it's straight away, what have you done to earn this? >> And I can never think of anything. So I get up again, feeling guilty.
      meaning: It means I'm waiting for a permission that's never going to come. >> That's really sad, isn't it. I'd not seen it like that.
      cause: I think I've always felt I'm only all right while I'm being useful. >> Lying there doing nothing feels almost dangerous.
      What would be enough? How would you know you had done enough?: I've no idea what would count as enough. The line moves whenever I get near it. >> I don't think there is a line. That's a bleak thought.
answers:
  feeling:
    - At night it's plain fear, with nothing to distract me from it. >> I've started dreading going to bed, and I used to love my bed.
    - Wrung out. I feel like I've done a day's work before it's light. >> And then I've got to get up and be cheerful at people.
  thought:
    - The first thought is always "what have I forgotten?" Then I go hunting for it. >> I always find something that might be something. And then I'm properly scared.
    - I do sums. If I fall asleep now, that's two more hours. Then, you'll be useless tomorrow and they'll notice. >> It's hard to nod off while you're threatening yourself.
  body: My heart's pounding, my chest is tight and my T-shirt's damp. My hands tingle sometimes. >> It takes about twenty minutes to slow down, and I'm frightened the whole time.
  example: This morning I woke at five past four, certain I'd attached the wrong file to something. I got up and looked. It was the right file. >> I sat there shivering, feeling like an idiot.
  meaning: The worst thing is there's nowhere it can't get me. Sleep used to be the one place I was off duty. >> It feels like being burgled, a bit.
  self_view: I suppose the waking tells me I can't cope. Other people have bigger jobs and they sleep. >> I feel weak, and I hate that.
  onset: The waking started about three months ago, a few weeks into the job. I'd always slept like a log. >> I thought it would pass once I'd settled in. It scares me that it hasn't.
  frequency: Five or six nights a week. Friday night I sometimes sleep through. >> I'm living on about four hours, and I feel it in my bones.
  trigger: The nights are worst before a Monday, or if I've sent something important last thing. >> I more or less know when I turn the light off. I lie there braced for it.
  impact: I'm foggy all day. I lose words, and I read the same line over and over. >> So then I trust myself even less. It's frightening, feeling your brain go blunt.
  behaviour: I lie very still for a bit. Then I give in and look at my work phone. >> I know it wakes me up more. I just can't stand not knowing.
  coping: I've tried a podcast, lavender spray, counting backwards. Mostly I wait for morning and have a strong coffee. >> I feel a bit hopeless about it, to be honest.
  aftermath: Eventually it gets light and I get up and put concealer on. By nine, whatever it was looks tiny. >> And the next night I fall for it all over again. It's so demoralising.
  fear:
    - I'm afraid I'll be so tired I'll make a really big mistake. >> So I lie there panicking about not sleeping, which is a great help.
    - My worst fear is that I'll crack up properly and be signed off, and everyone will know why. >> I'd be the girl who couldn't hack it. I couldn't bear that.
  cause: I suppose I go straight from the laptop to bed, so my head never gets told it's over. >> And it's the only time I'm still. Maybe it's the only chance the fear gets.
  function: It feels like keeping watch. If I think of the problem at four, I can fix it before anyone's in. >> It's happened once, in three months. But that once keeps me at it.
  barrier: Leaving the phone alone feels reckless, like ignoring a smoke alarm. >> I've put it in the kitchen before. I got so agitated I went and fetched it.
  exception: We had two nights in Whitby with no signal, and I slept nine hours. >> There was nothing I could do about anything. It was such a relief.
  origin: I used to lie awake as a kid, listening for my brother coming in, and whether there'd be a row. >> Same sort of listening. I'd forgotten that. It makes me feel quite shaky.
  others_view: Sam knows I'm not sleeping well. He doesn't know it's nearly every night. People at work just say I look tired. >> I say it's hay fever. I feel bad, fibbing.
  wish: I'd like to be woken up by the alarm. That's all. To be annoyed by it, like a normal person. >> I think I could face the rest if I wasn't so shattered.
  scale: At four in the morning it's nine out of ten. By breakfast, maybe five. >> It's the most frightened I ever get, and I'm lying in my own bed.
  evidence_for: Once, I did wake up and remember something I'd really forgotten. And I am slower when I'm tired. >> Once in about ninety nights. It's not much, for all that fear.
  evidence_against: Nearly every time I've got up to look, it's been fine. And I get through the day, even on four hours. >> I never remember that at the time. It's annoying.
  alternative_view: Maybe it's just four in the morning talking, and feeling that something's wrong doesn't mean it is. >> I'd like to be able to think that and turn over.
  friend_perspective: I'd tell her nothing's ever as bad as it looks at four, and it can wait till nine. And to wake her boyfriend up. >> I'd be really worried about her, actually.
  next_step: I could charge my work phone in the kitchen, and stop a bit before bed. >> Just on a Thursday, say. I feel jumpy at the thought.
  prediction: I think I'd lie there in a state until morning, and find a disaster waiting. >> Or I might get bored and drop off. I honestly don't know, and that's scary.
  has_told: Only the GP knows how bad the nights are. I tell Sam I got up for a wee. >> I hate how good I've got at little lies.
  What wakes you? Why do you wake at four? What happens when you wake?: Nothing wakes me. I just come to, with my heart racing, and start going over work. >> It's like an alarm I never set. I dread it.
  Do you have trouble getting to sleep? Can you fall asleep?: I drop off straight away, I'm so tired. It's staying asleep I can't do. >> It feels like a mean trick.
  Do you get up? Do you stay in bed when you wake?: I mostly lie there. Sometimes I creep out and look at my emails. >> Either way I feel awful by six.
  Do you nap? Do you catch up on sleep at the weekend?: I crash on Saturday afternoons, for about three hours. >> Then I wake up cross that I've wasted the day.
