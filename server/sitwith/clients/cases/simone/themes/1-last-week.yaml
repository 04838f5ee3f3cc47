label: how we left things last week
cues: strong, strength, what I said, my words, my comment, that word, left early, fortnightly, cancel, car park, our last session, upset you, hurt you, got it wrong, between us, polite, since we met, tissue
example_responses:
  person_centred: Something feels different between us today, and I'd like to understand how it is for you.
  cbt: Before we set an agenda, what was helpful last time, and what didn't sit well?
  psychodynamic: I wonder whether something happened here last week that is hard to bring to me.
  integrative: I'd like to pause and check how we're doing, including anything I may have got wrong.
  solution_focused: What would I be doing differently today if this hour were really useful to you?
  motivational_interviewing: Whether you carry on is your decision, and I'd value hearing what gives you pause.
  gestalt: I notice I feel further from you today. What do you notice between us?
  existential: What is it like to be back in this room with me?
disclosures:
  - text: (Bright smile, jacket still buttoned) I've kept beautifully busy since last week. Onwards and upwards. I did wonder about going down to fortnightly. >> It's only a thought. It seems greedy to take a slot every week, when I'm apparently managing so well.
    emotions: guarded, hurt, distant
    key_phrase: going down to fortnightly
    reflection: You're thinking of coming less, and I notice that follows last week.
    open_question: How were you left feeling after our last session?
    confirmation: I've taken a small step back, I suppose.
    transition: And I did listen, you know.
    follow_ups:
      feeling: Oh, perfectly level. A little formal, perhaps. >> I feel rather as if I'm here for parents' evening.
      thought: I thought, you've had four goes, Simone, that's probably your allowance. >> It's a flat sort of thought. I wasn't having it a fortnight ago.
      meaning: It needn't mean anything. People do taper off. >> I'll admit it's how I usually leave things. Gradually, and with a nice card.
      cause: There's the school show coming up. And I came away last time feeling we'd rather covered it. >> Or that it had been covered. One or the other.
      What have you been busy with? What has kept you busy?: I've been busy with rehearsals and marking, and I've regrouted the bathroom. >> I did that last Thursday, as it happens, until one in the morning. I couldn't seem to sit down.
      When did you start thinking about fortnightly? Do you want to come less often? Do you want to stop?: Going fortnightly occurred to me on your stairs last week, on the way out. I haven't decided. >> I'd been looking forward to Thursdays, until then.
      Are you managing well? What do you mean by apparently? Who says you are managing?: It's the general view that I'm managing. I gathered it was yours. >> And one doesn't like to contradict a good review.
  - text: I took on board what you said, about my being a very strong person. So I've been being one. Not a tear all week. >> (Smooths her sleeve) I'm good at taking a note. You only ever have to give it to me once.
    emotions: hurt, guarded, resentful
    key_phrase: Not a tear all week
    reflection: I called you strong just as you began to cry, and you haven't cried since. I wonder if I shut something down.
    open_question: What did you hear me saying, when I said that?
    confirmation: It did rather turn the tap off.
    transition: I didn't go straight home, as it happens.
    follow_ups:
      feeling: I feel dry. Very tidy and dry. >> There's a sort of pressure behind my face, but I expect that's sinuses.
      thought: I thought, ah, that's my cue to stop. >> It was so familiar that I'd done it before I felt anything.
      meaning: I took it to mean that was enough of that, and I had it in me to do better. >> I'm sure it was a compliment. It's how they're usually wrapped.
      cause: When somebody tells me what they like about me, I supply more of it. >> It's practically a reflex. It leaves me a bit cold afterwards.
      What is a note? What do you mean by taking a note?: A note is what a director gives you after a run. Less of this, more of that. >> You don't argue. You say thank you and feel it later.
      Have you wanted to cry? Did you feel like crying?: Once or twice this week the crying started to come up. I found something to descale. >> It had taken five months to arrive, so I don't suppose it'll hurry back.
      Do you feel strong? Do you agree that you are strong?: I can carry a great deal, certainly. >> Nobody's ever asked whether I'd like to.
  - text: I sat in your car park for forty minutes afterwards. I wasn't doing anything. I wrote you a very charming message, cancelling, and didn't send it. >> The message said I'd found it all enormously helpful. I was shaking rather, so it took a few goes.
    emotions: shaken, hurt, torn, alone
    key_phrase: a very charming message
    reflection: You left here shaken, and came close to slipping away without my ever knowing why.
    open_question: What would the message have said if it hadn't had to be charming?
    confirmation: I very nearly wasn't here today.
    transition: I suppose I may as well say it.
    follow_ups:
      feeling: In the car park I felt foolish. Like coming out of the sea and finding someone's moved your towel. >> I was cold right through, with the heater on.
      thought: I kept thinking, well, that's that tried. >> I'd had quite high hopes, you see.
      meaning: This was meant to be the one place I didn't have to go and recover from. >> So it was a disappointment. I don't use that word lightly.
      cause: I didn't send it because it's precisely what I came here to stop doing. >> That annoyed me very much. It was a beautifully worded message.
      What made you come back? Why did you come today?: I came back out of stubbornness, partly. And the first three weeks were good. >> I think I wanted to see whether you'd notice.
      Why did you leave early? What made you leave early last week?: I said I was leaving early because of the parking. I had an hour left on the ticket. >> I needed to be out of the room before my face went again.
      What did the message say? What did you write?: The message said that I was feeling so much better, and work was frantic, and thank you for everything. >> There was an exclamation mark. You'd never have suspected a thing.
  - text: (The smile goes) It hurt. I'd finally started crying, after five months, and you told me I was strong. It was like being handed my coat. >> I'd got one foot over the doorstep. I don't think you know what it took to get it there.
    level: emotional
    emotions: hurt, dismissed, angry, embarrassed
    key_phrase: like being handed my coat
    reflection: You let me see your grief, and what I said showed you the door. I'm sorry.
    open_question: What did you need from me in that moment?
    confirmation: Shown out, yes. Very courteously.
    transition: And it's that word in particular.
    follow_ups:
      feeling: Humiliated, at the time. Sitting there with my nose running, being congratulated. >> Now I'm mostly frightened, because I've told you.
      thought: I thought, even here. Even when I'm paying. >> And then I thought, don't make them feel bad, and I thanked you.
      meaning: It told me you preferred the other one. The one with the anecdotes. >> Everybody does. I'd just hoped you might not.
      cause: Because I wasn't being strong. I was being something else, for once, and you didn't seem to want it. >> I felt I'd brought the wrong thing to the party.
      What did you need from me? What would have helped? What should I have said? needs: I needed you to say nothing, and not look at the clock, and let me get to the end of it. >> I've never found out how long it goes on for.
      What were the tears about? What were you crying about?: I was crying about Adrian's half of the wardrobe. The hangers knock together when I open the door. >> It's such a small noise. It's the loneliest thing I know.
  - text: I've been called strong all my life. Black women are. It's what people say just before they don't help you. >> Doctors say it. Head teachers say it. Adrian said it with his suitcase in his hand. I am so tired of that word.
    level: emotional
    emotions: weary, angry, unseen, hurt
    key_phrase: just before they don't help you
    reflection: That word has been used to leave you alone with things, as a Black woman, and then you heard it from me.
    open_question: What has it cost you, being seen that way?
    confirmation: It comes with a long history, yes.
    transition: And ordinarily you'd never have heard about it.
    follow_ups:
      feeling: Being called strong makes me bone-weary. And angry, in a very well-lit, well-spoken way. >> It's lonely, being admired from a safe distance.
      thought: When I'm called strong I think, right, so nobody's coming. >> And I pick up my own bags.
      meaning: It means I'm thought not to feel things as much. That's what is underneath it. >> I feel them exactly as much. I'd like that minuted.
      cause: It suits everyone. They get to say something nice and go home. >> And I play it well, so I can't even claim to be miscast.
      Did it feel racist? Was it about race? Did you feel stereotyped by me?: I don't believe you meant anything about race. It landed on that spot all the same. >> I don't need you to be mortified. I'd only end up looking after you.
      What happened with the doctors? When else have you heard it? Who else calls you strong?: I walked about on a broken ankle for nine days, because a doctor thought I seemed to be coping. >> I'd told him it was agony. I suppose I told him too nicely.
  - text: (Very still) I think if I ever let someone see they've hurt me, I become too much. And then they're polite, and then they're gone. >> So I forgive people instantly, and never go near them again. >> You're the first person I've stayed in the room with. I've no idea what comes next.
    level: core_belief
    emotions: frightened, exposed, sad
    key_phrase: I become too much
    reflection: Showing hurt feels like the way to lose someone, and you've risked it with me.
    open_question: What are you seeing in me, now that you've said it?
    follow_ups:
      feeling: Like drying on stage. Heart in my ears, and no next line. >> It's horrible, and I feel more present than I have for months.
      thought: I'm thinking, any second now they'll start being careful with me. >> I'd hate that more than the original remark.
      meaning: It means nobody's ever had the chance to make it up to me. >> I've a whole address book of people who don't know we fell out. That's desolate, really.
      cause: The few times I objected to anything, as a girl, the objecting became the crime. >> Nobody ever got back to what I'd been upset about.
      Are you afraid I will leave? Do you think you are too much for me?: I'm half expecting you to suggest a colleague who might be a better fit. >> I'd say it was a marvellous idea. And it would break my heart slightly.
answers:
  feeling:
    - About last week, a little bruised, perhaps. Nothing to write in about. >> I'm sitting further back than usual, I notice.
    - Wary. I used to come up those stairs quite eagerly. >> I miss that, and it's only been seven days.
  thought:
    - I think, you don't really want to see me upset. You'd like me to be getting on with it. >> It's not an accusation. Most people would.
    - What I think is that I misjudged the room last week, and I shan't do it twice. >> It's a chilly little resolution.
  body: My back's very straight, and my jaw's set. I'm breathing from the top, which I tell the children never to do. >> It's how I sit in a disciplinary meeting. It aches.
  example: I passed the end of this road on Monday, and found I'd turned the radio right up. >> I hadn't thought I was bothered until then.
  meaning: I'd begun to think of this as somewhere I could be off duty. Now I'm not certain. >> It matters more than I'd like it to.
  self_view: I tell myself I'm oversensitive. It takes talent to be put out by a compliment. >> I'm embarrassed to have given it so much thought.
  onset: It dates from about ten to five last Thursday. >> We'd been getting on so well, up to then. That's what makes it sad.
  frequency: Last week's session has crossed my mind most days. Generally while I'm brushing my teeth. >> I do both parts. I'm much more forthcoming in the bathroom.
  trigger: Being told how well I'm coping, mainly. >> It's always said with the head on one side. Something in me just bolts the door.
  impact: I've come with less to say. I went through it all beforehand and took out anything damp. >> It makes for a dull hour, and I feel the waste of it.
  behaviour: When I'm put out I get nicer. I agree with things and ask after people's holidays. >> If I ever tell you something's lovely, you should probably worry.
  coping: I've kept moving since last week. There isn't an unwiped surface in my house. >> It works until I stop, so I haven't.
  aftermath: Once I've smoothed a thing over, the other person feels marvellous, and I go off them. >> Quite quietly. It's a loss every time.
  fear:
    - I'm afraid that if I made anything of last week, you'd explain what you meant. And I'd have to say I quite understood. >> I do understand. That's never been the difficulty.
    - My fear is that if I complained, I'd be written down as difficult. >> I've spent thirty years staying off that list. It frightens me how quickly one gets on it.
  cause: I think I showed you a little more than usual last week, and then wished I hadn't. >> The timing was unfortunate. Shall we put it like that.
  function: Being pleasant gets me out of the room in one piece. >> Nobody can tread on what I haven't put down.
  barrier: You meant well. It's very hard to complain of someone who meant well. >> One feels such a brute.
  exception: In our second week I stopped halfway through a sentence, and you simply waited. >> I thought about that for days. I felt I'd been given a seat on a train.
  origin: I was brought up to say thank you for a present whether or not it fitted. >> I've a cupboard full, so to speak. It's wearying.
  others_view: Anyone watching would have said it was a nice moment. Counsellor says kind thing, client rallies. >> That's what makes me feel slightly mad.
  wish: I'd like to be able to be in a state here, and have nobody cheer me up. >> It's a peculiar thing to long for.
  scale: How much last week bothered me? I'd tell you two out of ten. >> The true figure is a seven. That's how much last week bothered me.
  evidence_for: I got upset, and within about ten seconds I was being encouraged. >> I know a wind-up signal when I see one. It stung.
  evidence_against: You've never hurried me otherwise. And you did once ask what was under a joke. >> So it may not be the whole of you. I'm reluctant to concede that.
  alternative_view: Possibly you were moved, and reached for something, and it was the wrong thing. >> I've done it to children. It softens me a little, thinking so.
  friend_perspective: I'd tell her to go back and say so. If you can't tell your counsellor, who on earth can you tell? >> I give excellent advice. I'd be terrified for her.
  next_step: I could tell you at the time, when something lands badly. Even just put a hand up. >> I'd need you to ask, the first few times. I'd be too nervous to volunteer.
  prediction: I expect you'd be very professional, and like me slightly less. >> I'd be watching for it like a hawk.
  has_told: I've told nobody about last week. Bea asked how it went, and I said "powerful". >> I felt oddly protective of you, which is absurd.
  Did I say something that upset you? Did I say something last week that hurt you? Did I upset you last week? Have I done something wrong? Was it something I said?: (A beat too long) You were very kind. It just wasn't quite where I was, that's all. >> I was some way further down, and it rather went over my head.
  Are you angry with me? Are you annoyed with me? Are you upset with me?: Angry's a big word, and I'm careful with it. I've been a little cool towards you, perhaps. >> It's uncomfortable to admit even that much.
  What did I say? Can you remind me what I said? What were my words?: You said, "You're clearly a very strong person." I had a tissue halfway to my face. >> I have it word perfect, you'll notice.
  Do you really agree? Are you just saying that? Are you being polite?: I'm always being polite. It doesn't necessarily mean I disagree. >> Though it's not a bad rule of thumb, today.
  Do you still trust me? Can we put this right? Do you feel safe here?: I'd like to trust you. I came back, which I don't generally. >> It may take me a little while to unbutton.
