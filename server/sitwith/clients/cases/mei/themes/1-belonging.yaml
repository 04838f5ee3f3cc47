label: not fitting anywhere
cues: belong, belonging, fit in, identity, Chinese, British, meeting, clients, investors, Hong Kong, office, Alistair, website, token, secret weapon, two worlds, in between, outsider, cladding
example_responses:
  person_centred: People keep deciding what you are, and you can't find yourself in any of it.
  cbt: Could we slow down one moment when you felt out of place, and see what you told yourself?
  psychodynamic: I wonder where you first learned to watch how a room was seeing you.
  integrative: Shall we stay with how this feels, or look closely at one occasion? You can choose.
  solution_focused: Where have you felt even a little more at home in yourself?
  motivational_interviewing: You want your place there, and you want it on terms that you can live with.
  gestalt: What happens in you as you describe being looked at?
  existential: What would belonging mean, if you were the one to define it?
disclosures:
  - text: I'm still on that meeting. Alistair brought me in for some clients from Hong Kong. One of them spoke to me in Cantonese, and I just stood there. >> I don't speak Cantonese. Nobody had asked. Eight people watched me not be what I looked like. >> The meeting was two months ago and my ears still burn.
    emotions: ashamed, humiliated, exposed, frozen
    key_phrase: I just stood there
    reflection: You were put on show, and some part of you is still standing in that room.
    open_question: What stays with you most from that moment?
    confirmation: I've never quite left that room.
    transition: I'd been so pleased to be asked, as well.
    follow_ups:
      feeling: I felt humiliated. Hot from the collar up. I wanted to be a piece of furniture. >> Everyone was very tactful, and the tact was unbearable.
      thought: I thought, you know this, you used to know this. >> I recognised the tune of the sentence. There were just no words in it.
      meaning: I disappointed both sides of the table at once. >> Usually I get to disappoint English people and Chinese people separately.
      cause: Alistair looked at my face and assumed. I suppose I feel my face was right and I was wrong. >> Alistair made the mistake, and I'm the one who came out ashamed.
      What did the client say? How did the clients react? What happened next?: The client said, in perfect English, "Ah, born here." She patted my arm. Then I poured the water. >> The client looked sorry for my parents. That went in deep.
      What was the meeting about? Who were the clients?: The clients were two investors, for a block of flats in Salford. We got the job. >> There was cake. I had a slice and felt about an inch high.
  - text: I'd thought I was in that meeting for my drawings. I'd done the staircase. Then at the door Alistair introduced me as "our secret weapon". >> I had the drawings under my arm the whole hour. I never unrolled them.
    emotions: hurt, foolish, disappointed, overlooked
    key_phrase: our secret weapon
    reflection: You came to be seen for your work, and found you were wanted for your face.
    open_question: What was it like to realise why you were there?
    confirmation: For my face, yes.
    transition: After that I started noticing other things.
    follow_ups:
      feeling: I felt foolish. I'd bought a shirt for that meeting. >> It hurts more for having been happy that morning.
      thought: I thought, oh. Of course. Why else would they ask an assistant? >> I was embarrassed at not having worked it out.
      meaning: It makes me wonder why they hired me at all. >> There's no way of asking why they hired me, so the doubt just stays.
      cause: I think he believed he was including me. >> It's hard to be hurt by someone who's beaming at you. I managed, though.
      What were the drawings? Tell me about the staircase?: My staircase is folded steel, five storeys, with a seat on each landing for anyone who needs a rest. >> The staircase is the best thing I've done. I'm sad that I can't look at it now.
      Did you say anything to Alistair? Did he apologise?: Afterwards Alistair said, "My fault, I just assumed." And I apologised to him. Twice. >> I wince at that more than anything he did.
  - text: I'm on the office website four times. There are thirty of us and I'm the most junior. In one I'm pointing at a building I never worked on. >> And the accounts man still calls me Grace. Grace was Korean. She left before I started.
    emotions: resentful, unseen, hurt, exposed
    key_phrase: on the office website four times
    reflection: You're displayed everywhere there, and hardly known.
    open_question: How is it to see yourself used like that?
    confirmation: Displayed is about right.
    transition: It isn't any easier the other way round.
    follow_ups:
      feeling: The website makes me feel a bit cheap. And annoyed, in a small, indoor way. >> I did smile for the photographer, so I feel I signed for it.
      thought: I think, there she is, doing her real job. >> It's a sour thought. I didn't use to be sour.
      meaning: I'm very easy to spot and nobody's looking at me. >> It's an odd kind of lonely, being noticed and not seen.
      cause: I'm the only one there who isn't white. It helps with council tenders. >> No one's said that. I feel grubby even knowing it.
      Who is Grace? Do you correct him? What do you do when he calls you Grace?: Grace had my desk before me. She's six inches taller. I corrected him once, and now I answer to it. >> He was so mortified that I had to look after him. It was tiring.
  - text: (Long pause) In Chinatown they look at me and start talking, and then they fetch the English menu. So there isn't a room where I'm the ordinary one. >> I always thought there was somewhere I'd match, in reserve. It's lonely finding out there's not.
    level: emotional
    emotions: lonely, ashamed, sad, excluded
    key_phrase: there isn't a room
    reflection: Wherever you go you're the exception, with nowhere to rest.
    open_question: What is it like to have no such room?
    confirmation: Nowhere to sit down, really.
    transition: And I don't know what to do with how that feels.
    follow_ups:
      feeling: I feel homesick. I couldn't tell you for where. >> It comes on in supermarkets, oddly.
      thought: I think, they can tell. Before I've opened my mouth, it's in how I walk. >> I feel I'm trespassing.
      meaning: From white people I can call it ignorance. From Chinese people it feels like an expert opinion. >> So that's the one that shames me.
      cause: I look like one thing and sound like Morecambe. >> Someone's always having to adjust their face, and I hate watching it.
      What happens in Chinatown? What do you do when they bring the English menu?: I say thank you and point at things I've eaten all my life. Once they brought a fork. >> I used it, so as not to embarrass the waiter. I was close to tears.
  - text: Sometimes I'm so angry my hands shake on the mouse. But everyone's nice. There's nobody to be angry at, so by the evening it's turned into me. >> I go through what I should have said, and end up disgusted with the person who didn't say it.
    level: emotional
    emotions: angry, ashamed, powerless
    key_phrase: it's turned into me
    reflection: The anger has nowhere to go, so you end up taking it yourself.
    open_question: What would the anger say, before it turns?
    confirmation: I'm the only one available.
    transition: And then I get to what I really think.
    follow_ups:
      feeling: Like a kettle with the lid taped down. Then just flat. >> I'm frightened of how much of it there is.
      thought: First it's, how dare you. Then it's, well, you let them. >> The second one lasts longer.
      meaning: It means they all go home comfortable and I do the clearing up. >> I resent doing the clearing up. There, I've said it.
      cause: If I'm angry out loud, I'm the one who made it about race. >> I'd dread walking in the next morning.
      Who are you angry with? What makes your hands shake?: I'm angry with Alistair, for a start. And anyone who asks where I'm from and isn't satisfied with the answer. >> Each one's tiny. I feel petty, and there are thousands.
  - text: (Very low) I think I'm cladding. Chinese on the front, English on the back, and if you took the panels off there'd be no building. Nobody real. >> Other people seem to be made of something all the way through. I'm ashamed to be near them. >> I would like to be wrong about it.
    level: core_belief
    emotions: ashamed, empty, frightened, lonely
    key_phrase: Nobody real
    reflection: You fear that behind what each side sees there is no you, and that's a painful thing to let me hear.
    open_question: How is it to have let me see that?
    follow_ups:
      feeling: Hollow. And very bare, now it's been said. >> I can't quite look at you yet.
      thought: The words are, you're not a proper anything. >> It's said quite calmly, and I never argue.
      meaning: It would mean nobody can know me, however hard they tried. >> That's the bleakest part.
      cause: I spent so long being whatever drew least attention. I don't think I kept an original. >> I grieve for her a bit, whoever she'd have been.
      What do you mean by cladding? What are the panels?: Cladding's the skin you hang on a building. It looks like brick, but it's twenty millimetres thick and holds nothing up. >> I specify it all day, and feel got at.
answers:
  feeling:
    - I feel out of place, mainly. Like a word in the wrong font. >> It's a low, steady embarrassment at being there.
    - I feel self-conscious. I see myself from across the office all day. >> It's wearing, being both the person and the camera.
  thought:
    - I think, you're only here for how you look, and you can't even do that properly. >> It takes the pleasure out of anything I draw.
    - I think, was that about race, or am I being touchy? >> I can lose an afternoon to it and still be unsure.
  body: My ears burn, and my tongue feels too big. >> Then I go very still, and hope it passes over.
  example: On Tuesday a contractor told me my English was excellent. I said, "Thanks, so's yours," but only in the car, afterwards. >> When the contractor said it, I smiled. I felt sick about the smile.
  meaning: The worst is that I don't know what the right answer would be, if someone did ask me properly what I am. >> I feel lost, at an age when I thought I'd know.
  self_view: I see myself as a poor copy of two different things. >> I don't enjoy seeing myself as a copy. It makes me feel second-hand.
  onset: Feeling out of place is old. It's only been this loud since the meeting, two months back. >> I'd thought I'd grown out of it, so I'm disappointed.
  frequency: Something reminds me I'm different two or three times a week. The waiting for it is daily. >> The waiting is what tires me.
  trigger: Introductions set it off. That little tilt of the head before the second question. >> I tense up before they've asked it.
  impact: I've stopped putting ideas forward, and I eat my lunch by the canal. >> I'm getting smaller there, and it saddens me.
  behaviour: When someone puts their foot in it, I laugh and help them out. >> I'm very good at it. I despise it slightly.
  coping: I put headphones on and do door schedules. Doors don't ask anything. >> It numbs things until half five.
  aftermath: Afterwards I hold an inquiry, all the way home. >> It always finds against me, and I go to bed low.
  fear:
    - I'm afraid that if I objected, they'd all be careful round me for ever. >> I'd be lonelier than I am now.
    - Further down, I'm afraid I'll be sixty and still hovering in doorways. >> A whole life as a visitor. That chills me.
  cause: I think I'd bet everything on nobody noticing I was Chinese. And they'd all noticed, the whole time. >> I feel I gave a lot up for nothing.
  function: Blending in has kept me safe, mostly. People like me. >> I'd be nervous to find out if it's conditional.
  barrier: Alistair signs my experience record, and he'll write my reference. >> So I feel I can't afford to be awkward.
  exception: I'm all right in the model shop, cutting card. Nobody's from anywhere, in there. >> I feel peaceful, and about the right size.
  origin: I was the only Chinese child in my year. At New Year they stood me up in assembly. >> It's the same heat in the ears now as in that assembly, exactly.
  others_view: At the office they'd say I'm quiet and no trouble. >> They'd be astonished by any of this, which is isolating.
  wish: I'd like to walk into a room and be asked about the staircase. >> It's a modest ambition. I ache for it, rather.
  scale: Feeling out of place is a six, most days. The meeting was a ten. >> I don't remember a nought.
  evidence_for: The only client meeting I've ever been invited to was the Hong Kong one. >> That's hard to get round, and it smarts.
  evidence_against: The practice shortlisted from portfolios with the names taken off. And my stair is getting built. >> I forget that they chose my work. Remembering steadies me slightly.
  alternative_view: Possibly I'm good at the job and they also used me. Both. >> That would make it their embarrassment. It feels strange to hand it over.
  friend_perspective: I'd tell a friend that nobody owes anyone a language because of their face. >> I'd be livid for her, actually.
  next_step: I could ask to present my own drawings at the next design review. >> It's one email. I feel queasy, but it's one email.
  prediction: I expect Alistair would go pink and agree to anything. >> If Alistair said yes, I'd worry it was only guilt.
  has_told: I told the meeting as a funny story, once. Only you have had it straight. >> The story got a laugh, and I felt I'd sold something.
  Do you feel more British or Chinese? How do you identify?: I tick "Chinese" on forms, and feel I'm fibbing. I'd tick "Lancashire" if there was a box. >> Being asked to pick makes me feel I've failed both.
  Have you been to Hong Kong? Have you visited China?: I went to Hong Kong once, at fifteen. From behind I was invisible, and it was wonderful. >> In Hong Kong it was fine until I spoke. My cousins were kind about it, and I was wretched.
  Have you complained? Is there an HR department? Could you report it?: Our HR is Alistair's wife, on Wednesdays. >> I wouldn't know what to put in a complaint, anyway. I'd feel ridiculous.
  Was it racist? Do you see that as racism? Is it discrimination?: If it happened to someone else I'd call it racism. For me I keep looking for a smaller word. >> It's a relief not to be the first to raise it.
