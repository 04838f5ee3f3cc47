label: staying in touch
cues: in touch, contact, be friends, mates with me, meet up, meet for coffee, guest list, invitation, invite, emails, emailed, emailing, gift, headphones, looked me up, follow request, boundary, boundaries, rules, outside sessions
example_responses:
  person_centred: You want to keep hold of something that has felt real between us.
  cbt: When I keep to our limits, what do you tell yourself that it means?
  psychodynamic: I wonder what you hope would be different if you knew me outside this room.
  integrative: I'll stay your counsellor and nothing else. Can we look at what you're wishing for?
  solution_focused: What have you found here that you could also find with someone in your life?
  motivational_interviewing: You'd like more of me, and you also value what this is because of its limits.
  gestalt: Could you tell me directly what you want from me, and notice how that feels?
  existential: Can something be real between two people and still have edges?
disclosures:
  - text: I had a thought, right. Once we're done, I'm not a client. So we could just get a coffee. I've put you on the guest list for the twentieth, anyway. >> Plus one. No pressure. I've only checked three times that they spelled you right.
    emotions: hopeful, nervous, longing
    key_phrase: just get a coffee
    reflection: You'd love a way to keep me in your life. I won't be meeting you outside, and the wish matters to me.
    open_question: I won't be coming, and I'd like to understand. What would it mean to you if I did?
    confirmation: I would love it. I sort of knew you'd say that.
    transition: I suppose we ought to mention the emails.
    follow_ups:
      feeling: Inviting you feels like I've asked someone to the school disco. Sweaty. >> I'm braced for the kind voice.
      thought: I thought, it's a loophole, everyone wins. >> I was so happy for the two days I believed that.
      meaning: If you came, it'd mean you'd have picked me anyway, unpaid. >> That's what I'm longing to know. The coffee's neither here nor there.
      cause: We get on. You laugh at my stuff, and not always on purpose. >> It seems such a waste, to bin that.
      What is on the twentieth? What is the gig?: The gig on the twentieth is an oud player and a string quartet. It'll be the best thing I mix all year. >> You've only ever seen me useless. I'd love you to see me be good at something.
      What would we talk about? What would coffee be like?: If we had a coffee I'd ask about you, for once. And then I'd probably start fixing your wifi. >> Huh. I'd have lost this inside ten minutes. That's a sad thought.
  - text: I know I sent three emails this week. The first was a song. The second was sorry about the song. The third was just checking the other two arrived. >> I got the automatic reply each time. I read it all the way through, each time.
    emotions: embarrassed, anxious, lonely
    key_phrase: three emails
    reflection: You were reaching for me in the night, and checking I was still there. I'd like us to have that here.
    open_question: I keep email for appointments. What was happening for you when you wrote?
    confirmation: Checking you were there, yeah.
    transition: It gets slightly worse.
    follow_ups:
      feeling: I'm mortified about the emails, by daylight. At the time it felt completely urgent. >> It's a lonely hour, after a gig.
      thought: I thought, one line back, that's all, and I'll sleep. >> Then nothing came, and I decided you were sick of me.
      meaning: I can't seem to keep hold of you between times. You sort of fade out. >> I get frightened I made you up.
      cause: I'd got in at two, ears ringing, nobody there, and the date going round my head. >> Pressing send felt like touching the side of the pool.
      What was the song? Why that song?: The song I sent is an old Sudanese one Baba plays, by Mohammed Wardi. It's about a migrating bird. >> I told myself it was for the production. I'm blushing now.
      How was it when I didn't reply? What did you want me to write back?: I wanted "Got it, see you Tuesday." I know we agreed email's only for appointments. >> I was hurt, and a tiny bit glad you did what you said you would.
  - text: I looked you up, as well. And sent a follow request, and cancelled it. And I've bought you some headphones, they're in my bag. That's everything. That's the full set. >> It sounds like a lot in a row. Each one seemed perfectly normal by itself.
    emotions: sheepish, exposed, anxious, hopeful
    key_phrase: I looked you up
    reflection: You've been trying every door, and it took some courage to tell me.
    open_question: What were you hoping to find, or to give me?
    confirmation: Every door and a couple of windows.
    transition: I think I know what I'm after, really.
    follow_ups:
      feeling: Exposed. Like I've turned out my pockets at customs. >> Bit relieved, too. I hate having secrets from you.
      thought: I'm thinking, that's it, I'm a case now, there'll be a meeting. >> I'd hate you to be uneasy about me.
      meaning: You know everything about me, and I don't know if you've got a cat. >> It's so lopsided it makes me seasick.
      cause: I wanted a bit of you to keep, and a bit of me left at yours. >> It's what I always do. I leave jumpers at people's houses.
      What did you find? What did you see online?: I found next to nothing. Your name on a register. I've never gone near where you live, and I wouldn't. >> I looked at the name for a while and felt like a creep.
      Why headphones? How much did the gift cost? What if I can't accept them?: The headphones were two hundred quid. You'd use them daily, see, and think of me. I've kept the receipt. >> If you can't take them I'll be stung. I could maybe do a card.
  - text: (Leans forward) I just need to know if it was real. Whether you actually like me, or whether that's the service, and the three o'clock gets the same face. >> Because it was real my end. It's about the realest thing I've had.
    level: emotional
    emotions: insecure, longing, vulnerable, afraid
    key_phrase: if it was real
    reflection: You need to know that you've mattered to me, as yourself.
    open_question: What have you felt from me, in these twelve weeks?
    confirmation: As myself. Not as the two o'clock.
    transition: And here's the daft part.
    follow_ups:
      feeling: Needy. Wide open. I can't believe I said it with no joke on the end. >> My heart's going like the clappers.
      thought: I think, you fell for someone doing their job, you plum. >> Then I remember you tearing up once, or nearly, and I'm confused again.
      meaning: If it wasn't real, then nor's the getting better. It was all built on that. >> I'd feel conned, and I'd have to give it all back.
      cause: I'm lovely to bands all night, and I couldn't name them by Thursday. >> I know how good professional warmth can be. That's what haunts me.
      What would make it real? How would you know?: The only proof I've ever gone by is someone breaking a rule for me. >> It's a rotten test. Anyone decent fails it, and I end up hurt.
  - text: If you said yes, come round, be mates, I think I'd be thrilled for a day and then feel sick. You're the one person I've never had to look after. >> So I keep shoving at this door, and praying it holds. It's knackering.
    level: emotional
    emotions: torn, scared, confused, relieved
    key_phrase: never had to look after
    reflection: You push for more, and you also need me to stay exactly where I am.
    open_question: What has it given you, that I stay put?
    confirmation: Yeah. Please don't move. I'll keep asking, but don't.
    transition: I just can't get my head round being cared about like that.
    follow_ups:
      feeling: Torn in half. Both halves are shouting. >> Underneath, when you hold steady, I feel safe. I hate admitting it.
      thought: I think, go on, crack. And then, oh God, don't crack. >> It's alarming, not being on my own side.
      meaning: It means the fence is half of why it's worked. >> So I can't keep it by climbing over. That's gutting.
      cause: With mates I'm on duty. I'm watching their levels the whole time. >> Here I've been able to be a misery. It's been bliss.
      Why would you feel sick? What would you lose if we were friends?: If you gave in, I'd know you could be got round. Then I'd wonder who else had, and whether you were okay. >> I'd be worrying about you by the weekend, and I'd have nowhere to take it.
  - text: (Looks at his hands) I don't believe I exist for people when I'm not in front of them. If I'm not pinging away, I just get wiped. >> So no contact doesn't sound like a boundary to me. It sounds like never having been here.
    level: core_belief
    emotions: frightened, forgotten, lonely, sad
    key_phrase: I just get wiped
    reflection: You fear that unless you keep reminding people, you vanish from them altogether.
    open_question: What would it be like to be remembered without doing anything?
    follow_ups:
      feeling: Cold. Proper frightened, like a kid in a big shop. >> It's a relief to have found the actual thing, mind.
      thought: The thought is, out of sight, out of mind. I took that as physics. >> It never crossed my mind it was only a saying.
      meaning: It means I can never just leave a friendship running. I've got to keep my finger on it. >> I've got about sixty fingers on things. I'm worn out.
      cause: Someone went away once and seemed to manage it very easily. >> I suppose I drew my conclusions, and they still hurt.
      Do you remember people who have gone? Do you forget people when they leave?: I remember everybody. I think about a dinner lady from 2003. >> It's never occurred to me anyone might be doing that with me. That's choked me a bit.
answers:
  feeling:
    - About not seeing you after, I feel shut out. Like I've got the wrong wristband. >> I know it's not personal, and that's the bit that hurts.
    - Embarrassed, for asking. I can hear myself being a lot. >> I can't seem to find the fader.
  thought:
    - I think, if you really cared, you'd want to stay in touch. >> It's so simple at night, and it makes me miserable.
    - I think, one more message and I'll have put it right. >> Then that one needs putting right, and I panic.
  body: It's an itch in my thumbs, and a sort of tug under the ribs, towards the phone. >> It's properly physical, like wanting a cigarette.
  example: Saturday I thought I saw you in the Lanes, and I had a whole casual hello ready. It was a stranger. >> I was crushed, and then I thought, what was I going to do, show you my shopping?
  meaning: The hard bit is that it's the closest I've been to anyone, and it doesn't count as anything. There's no word for what you are. >> You can't even tell people you miss your counsellor.
  self_view: I see myself as a bit of a Labrador. Friendly, and in the way. >> It's funny till I think about it, then I'm ashamed.
  onset: I was good as gold till we set the date. Not one email in eleven weeks. >> So it's panic, really, more than cheek.
  frequency: I get the urge to message you most nights. I've only given in three times. >> I'd like some credit for the other four, pathetic as that is.
  trigger: It's getting home after a show that does it. All that noise, then the fridge. >> That's when I feel there's nobody on the other end of anything.
  impact: Wanting to stay in touch has made me sly with you, and I never was. >> I miss just coming in and saying things.
  behaviour: I dress it up as something for you. A song, a ticket, a useful link. >> That way I never have to say I'm lonely.
  coping: I've started leaving the phone in the van overnight. Twice, I've managed. >> I lay there feeling noble and frantic.
  aftermath: After I've sent something I get ten seconds of peace, then I refresh till it's light. >> By breakfast I'm disgusted with myself.
  fear:
    - I'm scared I've spoiled it, and you'll remember me as the one who got weird. >> I wanted to be your favourite. There it is.
    - I'm scared you'll be relieved when I've gone. >> I picture you opening the window. That really stings.
  cause: I've never lost anyone completely. I always keep a thread. You're the first who won't give me one. >> So I feel like I'm scrabbling.
  function: If there's a coffee pencilled in, even one that never happens, it's not goodbye. >> I could live for years on a pencilled coffee.
  barrier: To stop asking, I'd have to trust I'd gone in, without any proof. >> That feels like mixing with the speakers off.
  exception: After week nine I didn't need to get in touch at all. You'd said something, and it stayed warm for days. >> I felt settled. So it can be done.
  origin: I was a great letter-writer, as a kid. Three out for every one back. >> It's the same feeling, listening for the flap.
  others_view: Tash says, "You can't go for a pint with your dentist just because he's been in your mouth." >> She's right, and I felt told off.
  wish: I'd like to be able to tell you how it turns out. One postcard, in ten years. >> It makes me so sad that you won't get the end of the story.
  scale: The urge to keep hold of you is a nine at night, and about a five in here. >> It drops when we talk about it, weirdly.
  evidence_for: Everyone else who's liked me has given me their number. >> That's just how I've always measured it, so this feels like a no.
  evidence_against: You've been here every week you said you would, and you've never once wanted anything off me. >> People with my number can't say that. It's humbling.
  alternative_view: Maybe saying no is you looking after it. Like not taping over something. >> I can feel that's true for about a second at a time.
  friend_perspective: If a mate's counsellor started taking him for drinks, I'd say, that's dodgy, get out. >> Oh, that's irritating. I'd be really worried for him.
  next_step: I could write the emails in a notebook and bring them in, instead of sending. >> Reading them out will be excruciating, so that should cut them down.
  prediction: If I don't message, I reckon I'll turn up and you'll need a second to place me. >> It's mad, out loud. I'm still anxious about it.
  has_told: Tash knows about the guest list. Nobody knows the rest of it. >> I knew what face she'd do, and I was ashamed.
  Do you have feelings for me? Are you attracted to me? Is it romantic?: I did wonder if I fancied you. It isn't really that. It's more I want to live in your spare room. >> That's more embarrassing than a crush, if anything.
  Do you understand why we can't be friends? Do you know why the boundary is there?: I get the reasons. It's to protect me, it's not level, and I might need to come back one day. >> My head's signed up. The rest of me feels chucked.
  How do you feel when I say no? What is it like that I can't meet you? How does that boundary land?: Being told no stings like anything. But I prefer it straight. It's when people go woolly that I start hoping. >> Hoping's the bit that does me in.
  What if we bump into each other? What should we do if we meet by chance?: You said at the start you'd not say hello unless I did. I'd nod, and keep walking. >> Then I'd need a sit-down. But I'd be proud of the nod.
