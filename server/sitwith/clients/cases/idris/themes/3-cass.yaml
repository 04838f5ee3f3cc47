label: the Cass situation
cues: Cass, ex, ex-girlfriend, girlfriend, break-up, breakup, broke up, split up, her key, spare key, her flat, Rob, new boyfriend, move on, get back together, shelves, dating
example_responses:
  person_centred: You're still finding out how to be without her.
  cbt: What do you expect would happen if you left her next request unanswered for a day?
  psychodynamic: I wonder what staying close to her saves you from feeling.
  integrative: We've talked about her a good deal. What feels unfinished to you?
  solution_focused: How have you managed to step back as far as you already have?
  motivational_interviewing: Being there for her keeps her near, and you can see what it keeps you from.
  gestalt: Try saying it as though she were here. What do you notice?
  existential: What would you have to face, if that part of your life were over?
disclosures:
  - text: Cass update. I'm still down to one text a week, mostly. But I've still got her key. She's asked for it twice, and I keep bringing the wrong bunch. >> I've never used it without being asked. I just like it being on there.
    emotions: sheepish, reluctant, sad, guilty
    key_phrase: still got her key
    reflection: You've let go of a lot, and that's the piece you can't hand over.
    open_question: What does having the key mean to you?
    confirmation: It's the last bit, yeah.
    transition: And there's a reason she wants it now.
    follow_ups:
      feeling: I feel guilty about the key. Cass is being so patient, and I'm doing a whole pantomime with my pockets. >> I know it's hers. I feel like a thief.
      thought: I think, next time, when it's a better moment. >> There's no good moment for it, and I dread all of them.
      meaning: While I've got a key I'm still someone who could be rung in an emergency. >> Without it I'm a bloke she used to know. That's bleak.
      cause: She gave it me when she moved, for letting in the gas man. I took it as a sign. >> It was a sign she needed the gas doing. I feel a mug.
      What did she say about the key? How did she ask?: Cass said, "No rush, Id, but I do need my key." In her work voice, the one for dads who are fainting. >> I felt handled, and I deserved to.
  - text: Cass is seeing someone. Rob. He's a tree surgeon, he's annoyingly sound. I know because I went round and set up his speakers. >> I did a beautiful job. I hid all the cables.
    emotions: jealous, hurt, foolish, sad
    key_phrase: set up his speakers
    reflection: It hurt that she's with someone, and what you did with the hurt was help.
    open_question: What was going on in you while you did it?
    confirmation: That's me. Stab me and I'll tidy your wires.
    transition: She did warn me I do this.
    follow_ups:
      feeling: Jealous as hell, and grinning. My face hurt on the drive home. >> His boots were where mine used to go.
      thought: I thought, if I'm brilliant about this, they'll keep me on. >> Like a butler who comes with the house. It's humiliating.
      meaning: It means she's not having a think. I'd been telling myself she was having a think. >> Eight months is a long think. I feel daft and sad.
      cause: Cass mentioned Rob was struggling with his speakers, and I'd offered before she'd finished the sentence. >> It was that or feel it.
      How did you find out? How long has she been with Rob? What is Rob like?: She told me herself, six weeks ago, nicely. He's big and quiet, and he doesn't try at all. >> That's what gets me. He just stands there being loved.
  - text: When Cass left, she said living with me was like being followed round by a really lovely waiter. She said she never once found out what I wanted. >> I said, "What would you like me to want?" I genuinely said that.
    emotions: hurt, ashamed, confused
    key_phrase: a really lovely waiter
    reflection: You gave her everything you could think of, and what she missed was you.
    open_question: What did you want, back then?
    confirmation: I wasn't on the menu, no.
    transition: I never told you how I was on the day.
    follow_ups:
      feeling: It still smarts. Mainly because it's such a good line. >> I thought I was being a wonderful boyfriend. I was so shocked.
      thought: I thought, but I did everything. >> And she said, "I know, it was exhausting." I'd no answer.
      meaning: It means the thing I do to keep people is the thing that gets rid of them. >> And I've not got another thing. That's frightening.
      cause: If I wanted something and she didn't, that'd be a gap, and gaps get wider. >> So I agreed for three years, out of pure fear.
      What did she mean by waiter? What did you do for her?: I warmed her side of the bed. I met her off every night shift. I asked if she was okay about nine times a day. >> What I meant was, are you going. She could hear it, poor woman.
  - text: (Shakes his head) I drove the van, when Cass moved out. I carried her boxes, I made a playlist. I never said don't go. I never even said ouch. >> Then I went home and lay on the kitchen floor till it got light.
    level: emotional
    emotions: heartbroken, regretful, lonely, ashamed
    key_phrase: never even said ouch
    reflection: Your heart was breaking, and you made it as easy for her as you could.
    open_question: What would you have said, if you'd let yourself?
    confirmation: I gave it five-star service.
    transition: And I'm not sure it's even her I'm hanging on to.
    follow_ups:
      feeling: Heartbroken, with a bad back. And sort of proud, which is sick. >> I wanted her to think, what a man I'm leaving.
      thought: I thought, if I don't make it horrible, she can come back without any awkwardness. >> I was keeping her seat. It's pitiful.
      meaning: She probably thinks I wasn't that bothered. >> Three years, and she never saw what she meant. I regret that so much.
      cause: If I'd asked her to stay and she'd still gone, that'd be that. I'd have had my answer. >> I was too scared to ask the question.
      What was on the playlist? What was moving day like?: The moving-out playlist was all upbeat. Stevie Wonder. We sang along on the A27, and she was crying and I wasn't. >> I can't hear any of it now without feeling ill.
  - text: I don't think I want Cass back, that's the weird part. I just can't stand there being a last time. I'd rather be her handyman for ever than have it be finished. >> And it's not fair on her. She can't get a clean run at her life with me up a ladder in it.
    level: emotional
    emotions: sad, afraid, guilty, stuck
    key_phrase: there being a last time
    reflection: It's the finality you can't bear, even more than losing her.
    open_question: What do you imagine comes after a last time?
    confirmation: It's the full stop, yeah.
    transition: I know what I think a full stop means.
    follow_ups:
      feeling: Stuck, and ashamed of hanging about. >> There's a big sadness parked just behind it, with the engine running.
      thought: I think, just keep it ticking over, and nobody has to be dead. >> Dead's a strong word. It's how it feels, though.
      meaning: I can't start anything new, because I've never finished anything. >> I'm lonely, in a very crowded way.
      cause: I reckon if I let one thing end, all the other ones will turn up wanting their go. >> I'm afraid I'd never get off that floor.
      What would the last time be? What would finishing it involve?: A proper goodbye with Cass would be key on the table, tell her it hurt, tell her it was good, and not offer to look at the boiler. >> I can see it so clearly, and it makes my throat close.
  - text: (Voice cracks) If it ends, it wasn't love. That's what I think. Real ones don't stop. So every time someone goes, it goes backwards and takes all the good bits with it. >> So I've never been loved, by my own maths. I've just had some long misunderstandings.
    level: core_belief
    emotions: unloved, heartbroken, hopeless
    key_phrase: If it ends, it wasn't love
    reflection: For you an ending cancels everything before it, so you're left with nothing to keep.
    open_question: What if it was love, and it also ended?
    follow_ups:
      feeling: Robbed. I can't even look at holiday photos. They've all turned into evidence. >> I'd love to just miss her, like a normal person.
      thought: I look back at a happy day and think, was she already going, then? >> It poisons the lot.
      meaning: It means I'm the one wiping the tapes. Nobody else is doing it. >> That's awful. It's a bit hopeful as well.
      cause: It was the only way I could make sense of someone loving you and still going. >> One of the two had to be false, and I'd seen the going with my own eyes.
      What were the good bits? What would you like to keep?: One good bit I've still got is Cass asleep on the ferry to Dieppe with her hand in my hood. >> That happened. I'd like to be allowed to have that.
answers:
  feeling:
    - About Cass, it's a dull ache now. It used to be a fire alarm. >> I almost miss the alarm. It was company.
    - I feel replaced. Like finding your old job advertised. >> It hurts, even though I was rubbish at it.
  thought:
    - I think, if I stay handy, she'll never completely go. >> It calms me down, and I despise it.
    - I think, what's he got? And the answer's a personality of his own. >> That's a painful one to keep arriving at.
  body: When her name comes up on my phone I'm on my feet before I've read it. Chest all fizzy. >> Then it's about a parcel, and I go heavy.
  example: Last month Cass mentioned a wobbly shelf, in passing, and I was there in twenty-five minutes with a spirit level. >> She looked so tired when she opened the door. I felt about two foot tall.
  meaning: The hardest thing is that nobody did anything. I can't even hate her. >> I'm left with all this feeling and no villain.
  self_view: With Cass I come out as a bit of a limpet, I think. A helpful limpet. >> I'm not proud of him.
  onset: Cass left eight months ago. I'd been expecting it since our second date. >> It was nearly a relief, for about an hour.
  frequency: I think about Cass a couple of times a day now. It was every minute when I started here. >> I feel oddly disloyal about the drop.
  trigger: Quarter to eight in the morning sets me off. That's when her night shift ended. >> I still wake up to go and get her, and then I feel useless.
  impact: Hanging on to Cass means I've not so much as had a drink with anyone else. Half the wardrobe's still empty. >> I'm living like a caretaker, and it's lonely.
  behaviour: When I miss her I find something of hers to return. I've been rationing them. >> I'm down to a colander. It's getting desperate.
  coping: I do what we worked out. Wait an hour, get in the sea, text Tash. >> It does work, and I'm a bit chuffed when it does.
  aftermath: After I've seen Cass I'm high till teatime, then flat for two days. >> It's a terrible exchange rate.
  fear:
    - I'm afraid that once she doesn't need anything, I'll just never hear from her again. >> And I'll know that's all it was.
    - I'm afraid I'll do the exact same to the next person. >> I'd see it happening and not be able to stop. That's grim.
  cause: Cass was the first person I lived with. I'd let myself think I was safe. >> So it went in a lot deeper than the others.
  function: Doing her odd jobs means I get twenty minutes in her kitchen. >> It takes the edge off. It also keeps the edge going.
  barrier: To let go I'd have to have an actual goodbye, with my actual face. >> I'd sooner rewire her whole building.
  exception: At a festival in Wales I went four days without thinking of her. No signal, lots to lift. >> I felt like a whole bloke. It surprised me.
  origin: I'm friends with every ex I've got. I've done the sound at two of their weddings. >> I used to think that was maturity. Now it makes me wince.
  others_view: Everyone says how well we've handled it. Tash says it's like watching a hostage make the tea. >> I felt seen, and not in the nice way.
  wish: I'd like to bump into Cass one day and just be pleased, and not check her tyres. >> That'd feel like freedom.
  scale: Cass is about a four now. She was a ten when I walked in here. >> Don't write that down, it weakens my case.
  evidence_for: Cass does only ring when something's broken. >> So it feels like the jobs are all that's holding it.
  evidence_against: Cass has told me in plain words she'd like me better if I stopped helping. And she went anyway, when I was at my handiest. >> That's uncomfortable. It never worked in the first place.
  alternative_view: Maybe she's already gone, and she's still fond of me, and neither's got anything to do with shelves. >> That's sad, but it's sort of restful.
  friend_perspective: I'd say, mate, give the woman her key. You're not a spare part. >> I'd feel so sorry for him, stood there with his toolbox.
  next_step: I could take her key off the ring tonight, and hand it over this week, while I've still got you to tell. >> My stomach's just gone. But that's the one.
  prediction: She'll say thanks, I'll cry in the van, and then I'll want chips. >> It's survivable, put like that. I'm still dreading it.
  has_told: Cass has never heard how bad it was. You've had it all, and Tash has had the trailer. >> I didn't want her feeling guilty. So I've felt it for both of us.
  Why did you break up? Why did Cass leave? What went wrong?: Cass said she was lonely, being agreed with. There wasn't anyone else. >> I'd have preferred someone else. It'd have felt less like a review.
  How long were you together? How did you meet Cass?: Me and Cass had three years. She came up to the desk at a gig to say it was too loud, and she was right. >> I was smitten before the encore.
  Do you still love her? Do you want her back?: I love Cass like you love a house you grew up in. I don't think I could live there. >> It's taken me twelve weeks to say that, and it's sad.
  Are you seeing anyone? Have you thought about dating again?: There's a cellist called Marco who keeps asking me for a drink. I keep lending him cables instead. >> I like him, so I'm already scared of how it ends.
