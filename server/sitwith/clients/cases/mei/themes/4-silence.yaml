label: going quiet
cues: going quiet, quietness, silences, speak up, speaking up, finding words, lost for words, shy, explain yourself, explaining, footnotes, our difference, my background, different from you, understand you, stereotype
example_responses:
  person_centred: Finding words takes time, and you want them to be received as you meant them.
  cbt: Just before you decide not to speak, what do you expect to happen?
  psychodynamic: I wonder what you expect me to do with what you tell me.
  integrative: What pace would suit you here? We can work that out together.
  solution_focused: What is different on the occasions when words come more easily?
  motivational_interviewing: Keeping quiet protects you, and you've come here to be heard.
  gestalt: Could we notice the quiet together, without having to end it?
  existential: What is it like to live so much of your life unspoken?
disclosures:
  - text: I know I go quiet a lot. It isn't empty. I'm drafting. By the time I've got a sentence that's accurate, people have usually moved on. >> Or they finish it for me, wrongly, and I let theirs stand.
    emotions: frustrated, unheard, awkward
    key_phrase: It isn't empty
    reflection: There's a great deal going on in the quiet, and people rarely wait for it.
    open_question: What do you need from me when you go quiet?
    confirmation: Hardly anyone waits.
    transition: And then it gets put down to something.
    follow_ups:
      feeling: I feel frustrated. Like running for a train that's pulling out, all day. >> I've a great backlog of things I nearly said.
      thought: I'm thinking, is that true, is it fair, and how will it be taken. >> Very little gets through all three checks. It's laborious.
      meaning: People end up knowing a version of me that they wrote. >> I feel a bit absent from my own life.
      cause: If I say it slightly wrong, I'll be stuck with it. >> I'm anxious about being misquoted, I suppose.
      What are you drafting? What happens in the quiet?: I get the feeling first, as a sort of shape. Then I try words against it. >> If someone speaks, I drop it and have to start again. It's maddening.
  - text: Every school report said "quiet and hard-working". I hate that I'm quiet, because it's what they expect from a Chinese girl. I can't even have it as a personality. >> My brother never shuts up, and nobody thinks that's cultural.
    emotions: frustrated, trapped, resentful, unseen
    key_phrase: can't even have it as a personality
    reflection: Even your quietness gets taken from you and made into a type.
    open_question: What is your own quiet like, apart from what they make of it?
    confirmation: It gets confiscated.
    transition: So I have to think about who I'm talking to.
    follow_ups:
      feeling: I feel boxed in. Whichever way I behave, it's about them. >> It makes me cross, silently, which doesn't help.
      thought: I think, there you go, proving them right. >> And that shuts me up further. It's a neat trap.
      meaning: I can't tell which bits of me are mine. >> That's disorienting, at twenty-four.
      cause: People like a reason they've already got. >> It saves them meeting me. I feel skipped.
      Who expects that? What do they expect?: It's teachers, tutors, men on apps. They all expect someone sweet who's good at maths. >> I got a C, and I'm not sweet. I'm tired of being a let-down.
  - text: Before I tell anyone anything, I work out how many footnotes it'll need. Who's who, why we do that, no, they weren't strict. I do it here as well. >> Often it's not worth the outlay, so I tell you something smaller.
    emotions: weary, wary, lonely
    key_phrase: how many footnotes
    reflection: Being understood takes so much work, even with me, that you often go without.
    open_question: What is it like to have to do that with me?
    confirmation: Even with you, yes.
    transition: I've been wondering whether to say this next thing.
    follow_ups:
      feeling: Tired. Like being the guide on a tour of myself. >> I never get to just look out of the window.
      thought: I think, if I mention Mum, I'll have to defend her first. >> So I feel protective when I wanted to moan.
      meaning: By the time I've explained the thing, I've stopped feeling it. >> I come away informative and no less lonely.
      cause: Without the footnotes people fill in from films. >> I can see them doing it, and my heart sinks.
      What have you left out here? What haven't you told me?: It's mostly family things I leave out. I gave you the outline, the first week, like a planning statement. >> The outline I gave you was all true. I felt safe behind it, and a bit cheated.
  - text: (Long pause) I don't know what you see when you look at me. I'm scared you'll make it all about being Chinese. And I'm scared you'll politely never mention it. >> I realise that leaves you quite a narrow ledge. It's the one I live on.
    level: emotional
    emotions: scared, wary, exposed, torn
    key_phrase: what you see when you look at me
    reflection: I could miss you either way, and it's a risk to tell me so.
    open_question: How have I been doing with that, so far?
    confirmation: Either way, yes. Thank you for not arguing.
    transition: It matters more than I'd planned.
    follow_ups:
      feeling: I'm nervous. My pulse is going in my neck. >> I've never said that to the actual person.
      thought: I'm thinking, now I've offended you, and I'll have to mend it. >> I'm trying to sit on my hands and not smooth things over. It's uncomfortable.
      meaning: If it can't be done here, where it's your job, it probably can't be done. >> So I feel a lot is riding on it.
      cause: I don't know what you've lived. Even if it were the same as me, I'd only worry you did it better. >> There's no counsellor I'd not have been wary of.
      What would you like me to do? How can I get it right? What if I get it wrong?: I'd like you to ask, instead of knowing. And if you get it wrong, don't be so sorry that I have to help. >> I could relax, a little, with that.
  - text: After last week I sat on a wall outside for twenty minutes with everything I'd meant to say. I want someone to know me so badly, and I just sit here. >> It's like being behind shop glass. I can see you trying, and I feel I'm wasting you.
    level: emotional
    emotions: lonely, ashamed, frustrated, sad
    key_phrase: I want someone to know me
    reflection: Behind the quiet there's a great longing to be reached.
    open_question: What is it like to let me know about the longing?
    confirmation: It is a longing.
    transition: I think I know what stops me.
    follow_ups:
      feeling: Desperate, in a well-behaved way. >> It's embarrassing to want something that much.
      thought: I think, say it now. Now. After this breath. >> Then the hour's gone, and I'm furious with myself.
      meaning: I could go my whole life like this and no one would know anything was wrong. >> That scares me more than speaking does, some days.
      cause: The more it matters, the tighter my throat shuts. >> So the longest silences are the important ones. I feel exposed telling you that.
      What had you meant to say? What were you thinking on the wall?: What I'd meant to tell you was that I'm not calm. People always think I'm calm. >> I'd only needed three words, last week, and I was so disappointed to be taking them home.
  - text: I think if I said things as they came, unchecked, you'd see there's something wrong with me. Not the Chinese part or the English part. Just me. >> The quiet's a hoarding round the site. I'm ashamed of what's behind it, and I've never even looked.
    level: core_belief
    emotions: ashamed, frightened, exposed
    key_phrase: something wrong with me
    reflection: You keep silent to hide something you fear is wrong at the root, and you've just risked saying so.
    open_question: What is it like to have said that unchecked?
    follow_ups:
      feeling: I feel shaky. That one came out without a draft. >> I'm waiting to feel worse, and so far I don't.
      thought: The thought is, least said, least seen. >> It's kept me company for years, grimly.
      meaning: It would mean I can't blame anyone. I'd be odd anywhere. >> That's the lonely version.
      cause: When you're stared at from being small, you assume there's something to see. >> I feel sorry that nobody told me otherwise.
      What do you think is wrong with you? What would I see?: I don't know what's behind the quiet. Something cold, I suspect, and a bit spiteful. >> It may only be that I'm angry. I'd be relieved if that's all.
answers:
  feeling:
    - When I can't get words out I feel stranded. >> The longer it goes, the better the sentence has to be, and I panic.
    - Some silences I like. If nobody's tapping their foot, I feel almost held. >> The good silences are rare, and I'm grateful for them.
  thought:
    - I think, they won't get it, and I'll have spent it for nothing. >> So I keep it, and feel alone with it.
    - I think, hurry up, they're getting bored. >> Nothing slows me down like that does.
  body: My throat narrows, and my tongue presses on the roof of my mouth. >> It's quite a physical effort, saying nothing.
  example: At Monday's review I spotted a fire door opening the wrong way. While I was phrasing it, someone else said it. >> The man who said it got a "well caught". I was sick with annoyance.
  meaning: People take silence for agreement. I've agreed to a lot, that way. >> I feel misrepresented, by me.
  self_view: I think I must be hard work to be with. >> I feel apologetic towards anyone sat next to me.
  onset: I was a noisy toddler, apparently. I went quiet in the infants. >> It's sad to think there was a particular term.
  frequency: I lose my words most days. Always, with more than three people. >> I'm resigned to it in pubs.
  trigger: Being asked two things at once shuts me down. Or an encouraging face. >> I feel the meter running.
  impact: Being quiet means I'm liked by everyone and rung by nobody. >> It's a mild, continuous loneliness.
  behaviour: I look at a corner of the room and work out how it's built. >> It calms me, but I know it looks like leaving.
  coping: I ask people about themselves. It can last years. >> I feel safe, and slightly invisible.
  aftermath: The right sentence turns up about an hour later, perfect. >> It's infuriating. I've nowhere to send it.
  fear:
    - I'm afraid of saying the real thing and getting a blank, kind look. >> I'd feel more alone than before I spoke.
    - I'm afraid you'll give up on me and start filling in. >> I'd let you, and be so disappointed.
  cause: I started school with hardly any English. I learned to check everything before it left. >> I never felt it was safe to stop.
  function: Nobody can laugh at what I haven't said. >> It's secure. It's like living in a bank.
  barrier: To speak sooner I'd have to be willing to be approximate. >> That makes my skin prickle.
  exception: I talk in cars. With Dad, at night, both facing forwards. >> I feel loose, then. I go on a bit, even.
  origin: In Reception I asked for the toilet in the wrong language, and the class laughed. >> I can still feel that carpet. I was mortified.
  others_view: People think I'm serene, or else stuck-up. >> Neither's ever checked. It hurts a little.
  wish: I'd like to start a sentence without knowing the end. >> It looks exhilarating when others do it.
  scale: Talking here is about a six for difficulty. The first week was nine. >> I'm a bit encouraged by that.
  evidence_for: I tried telling a tutor once, and he recommended a film about geishas. >> I felt so stupid for trying.
  evidence_against: You've followed some of it. And my brother gets things in half a sentence. >> So it's not impossible. That's faintly hopeful.
  alternative_view: Perhaps someone could get two thirds, and that would be worth having. >> I'm not used to tolerances that wide. It's a relief, though.
  friend_perspective: I'd tell a friend that the right people will wait. >> I'd wait for her gladly.
  next_step: I could say, "Hang on, I'm thinking," instead of giving up. >> Four words. I feel I could manage four.
  prediction: I expect people would stop and look at me. Then probably wait. >> The looking is what I dread.
  has_told: I've never explained the quiet to anyone before. >> It's a peculiar relief, talking about not talking.
  Would you prefer a Chinese counsellor? Would you rather see someone from your own background?: I looked at a list of Chinese counsellors. I was scared they'd say hello in Cantonese. >> So I took whoever had a Wednesday. I'm not sorry, so far.
  Does our difference matter? How is it that we have different backgrounds? Do you worry I won't understand?: It matters a bit, whatever your background is. There'll be things you miss. I'd sooner we both knew that. >> I feel easier for our backgrounds having been mentioned. It's one less thing to step over.
  Are the silences okay? Do you want me to wait? Should I ask more questions?: If I'm looking down, I'm working, so wait. If I'm looking at the ceiling, I've gone, and you can fetch me. >> I've never given anyone the manual. It feels quite intimate.
  Have you always been quiet? Are you shy?: I don't think I'm shy. I've a lot of opinions. They're just all in storage. >> I'd be pleased if someone suspected.
