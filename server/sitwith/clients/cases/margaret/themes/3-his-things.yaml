label: Colin's things
cues: his things, belongings, clothes, wardrobe, jacket, coat, greenhouse, tomatoes, seedlings, seeds, labels, charity shop, clear out, clearing, answering machine, his voice, smell, forget him, forgetting, let go
example_responses:
  person_centred: These aren't just things to you. They're where he still is.
  cbt: When you think of moving something of his, what do you tell yourself it would mean?
  psychodynamic: I wonder whether caring for his things is a way of still caring for him.
  integrative: Nothing has to be decided here. Would you like to tell me about one thing of his?
  solution_focused: Which of his things brings you some comfort, and how do you make use of that?
  motivational_interviewing: Other people have views about his things, and only you can say what you're ready for.
  gestalt: Imagine holding something of his now. What do your hands notice?
  existential: What of Colin do you most want to carry with you?
disclosures:
  - text: I haven't moved any of Colin's things. His glasses are on the arm of the chair, and his gardening jacket's on the back door. I dust round them. >> I lift the glasses, and do underneath, and put them back at the same angle. It looks as if he's just popped out, and I need it to.
    emotions: sad, bereft, protective
    key_phrase: I dust round them
    reflection: You're keeping his place for him, just as he left it.
    open_question: What is it like to have his things around you?
    confirmation: I'm keeping his place, that's just what it is.
    transition: Some things wouldn't stay as they were, of course.
    follow_ups:
      feeling: His things are a comfort and a stab, both at once. I never know which I'll get. >> I'd rather be stabbed than have a bare hook.
      thought: I think, he'll want those. >> I know perfectly well he won't. But I should feel so awful if he did and they'd gone.
      meaning: He put them down there himself. It's the last of his arranging. >> Once I move them, everything in the house will be where I put it. That's a desolate thought.
      cause: I did get some bags from the hospice shop. I got as far as opening the sock drawer. >> They were all in pairs, waiting. I felt like a burglar.
      What else have you kept? What things of his are there?: There's his razor, his slippers, and a library book about canals with the marker at page ninety. >> I keep renewing it. It upsets me that he'll never know how it comes out.
      Do you sit in his chair? Where is his chair?: His chair's by the sitting-room window. It still has the dent. Nobody sits in it. >> The vicar very nearly did, and I was shocked at how fierce I felt.
  - text: Colin had started his tomatoes, you see. Thirty-six seedlings. I've never gardened, but I couldn't let them die, so I've been in that greenhouse all summer with his notebook. >> They did very well. I was so proud, and there was only one person who'd have been interested.
    emotions: sad, proud, devoted, lonely
    key_phrase: couldn't let them die
    reflection: You finished what he began, and you wanted so much to show him.
    open_question: What has it meant to you, looking after them?
    confirmation: I did so want him to see them.
    transition: But it's October now.
    follow_ups:
      feeling: I felt useful to him, among the tomatoes. It was the nearest I came to being happy. >> My hands smelt like his when I came in.
      thought: I kept thinking, he touched these. They were alive when he was. >> It made me terribly anxious about greenfly.
      meaning: Those plants were the last thing he had in mind. He was expecting August. >> Getting them there felt like keeping an appointment for him.
      cause: I went down the morning after, and they were drooping. It was the one thing there that could still be saved. >> I was in my nightdress. I've never been so determined about anything.
      What is in the notebook? What did he write?: Colin's notebook is dates, weights and temperatures, in pencil, back to 1994. Here and there it says, "M. liked these." >> I hadn't known he was writing that down. I had to sit on the bucket.
      What did you do with the tomatoes? Did you eat them?: I left most of the tomatoes on people's steps. I ate one, warm, standing in the greenhouse. >> It was like being handed something by him. I could hardly swallow.
  - text: The plants are finished. There are four tomatoes left, on the kitchen windowsill, and they're starting to wrinkle. I can't eat them and I can't throw them away. >> When they've gone, there'll be nothing else coming from him. Everything after that will be just mine. I do dread it.
    emotions: sad, afraid, stuck, bereft
    key_phrase: four tomatoes left
    reflection: They're the last thing he'll give you, and you can't make them stay.
    open_question: What happens in you when you look at them?
    confirmation: They won't keep, whatever I do.
    transition: It's the same with everything of his.
    follow_ups:
      feeling: I feel a sort of panic, over four tomatoes. I turn them every morning. >> It's like sitting by a bed. I never got to do that for him.
      thought: I think, not yet. Just give me until the weekend. >> I don't know whom I imagine I'm asking. It's rather pitiful.
      meaning: It means the year's going on without him. There'll be a spring he hasn't sown anything for. >> I feel I'm being carried off on a bus, and he's still at the stop.
      cause: If I eat them they're gone, and if I don't they rot. I can't find a way of doing it that keeps him. >> I'm not used to a problem with no procedure. I feel quite helpless.
      Could you save the seeds? Will you grow them again? What will you do with them?: There's a page in his notebook on saving seed. One dries it on kitchen paper. I've read it several times. >> It would mean intending to be in that greenhouse next April. I feel shy of that, somehow.
  - text: (Looks away) I put my face in his jacket, at night, when I lock up. And it's going. It used to smell of him, and now it mostly smells of door. >> I've rationed myself, in case I'm wearing it out. I'm so frightened of the night when there's nothing there.
    level: emotional
    emotions: frightened, bereft, sad, embarrassed
    key_phrase: And it's going
    reflection: He's fading from it, and it's like losing him again by inches.
    open_question: What do those moments with his jacket give you?
    confirmation: By inches, and I can't stop it.
    transition: And it's not only the jacket that's fading.
    follow_ups:
      feeling: For a second, with my face in it, I feel safe. Then I'm an old woman hugging a coat. >> The second's worth it, though.
      thought: I think, stay, stay. And I breathe in as slowly as I can. >> I'd be so embarrassed if anyone saw through the glass.
      meaning: That smell is the last of his actual body. Photographs are only what he looked like. >> I can't get a copy made. That's what's so desperate.
      cause: It's about the height he was, on that hook. It's the closest I can get to being held. >> Nobody's put their arms round me properly since the spring.
      What did he smell of? What does the jacket smell like? What is the jacket like?: Colin's jacket is brown corduroy, and it smelt of coal tar soap, twine and extra strong mints. >> I bought the soap, but it's not right without him underneath it.
  - text: (Unsteadily) Last week I couldn't get his voice. I tried, and it wasn't there. I had to ring our own number from the mobile, to hear the answering machine. >> He says, "We're not able to come to the telephone." We. I rang it five times, standing in the hall beside it.
    level: emotional
    emotions: frightened, heartbroken, guilty
    key_phrase: couldn't get his voice
    reflection: You reached for him and he wasn't there, and it terrified you.
    open_question: What was it like to hear him again?
    confirmation: I was beside myself.
    transition: I think I know why it matters so.
    follow_ups:
      feeling: It was sheer fright, like missing a child on a school trip. >> And then hearing him was so sweet that my knees went.
      thought: I thought, six months, and you've mislaid him already. >> I felt so careless. What will be left in six years?
      meaning: It means I can't trust my own head to keep him. >> I'd thought that was the one place he was safe.
      cause: I dare say I was trying too hard. It's like a name that won't come until you leave it alone. >> But I'm afraid to leave it alone.
      What does the message say? What was his voice like? How does he sound?: He gives the number, very distinctly, and asks you to speak after the tone. It's a slow voice, with a bit of Shropshire in it. >> There's a breath at the end, where he's looking for the button. I love that breath.
  - text: I'm all that's keeping him here. If I let one thing go, or stop hurting for one day, then I've left him. And a decent wife doesn't leave. >> (A long breath) It said till death us do part. I never thought it meant only one of us.
    level: core_belief
    emotions: afraid, devoted, guilty, sad
    key_phrase: all that's keeping him here
    reflection: The hurting is how you stay faithful, so you daren't put it down.
    open_question: What is it like to be the one who has to keep him here?
    follow_ups:
      feeling: I feel like a sentry nobody's come to relieve. Proud, in a way, and dropping with tiredness. >> I shouldn't go even if they did come.
      thought: I say to him, I'm still here, I haven't gone anywhere. >> As if he were the one who'd been left. It wrings my heart to think of him lonely.
      meaning: It means I can't afford to feel better. Everyone's wishing it on me, and it's the thing I fear most. >> I hadn't understood that until this minute.
      cause: He was such a quiet man. He didn't leave much of a mark, except on me. >> So I feel I mustn't heal over.
      What would Colin want? Would he want you to keep hurting? Is there another way to keep him?: Colin couldn't stand to see me with a headache. He'd hate to be kept in the form of a pain. >> He'd prefer to be tomatoes, I should think. Oh, that's nearly made me laugh.
answers:
  feeling:
    - Among his things I feel tender, and on guard. Like an attendant in a small museum. >> There are no visitors, which is sad, but I shouldn't like them touching.
    - Sometimes his things make me cross. That a pair of slippers should last longer than he did. >> Then I'm sorry, and I straighten them.
  thought:
    - I think, if I part with his things I shall start to forget him. >> Each one has a bit of him attached that I mightn't think of otherwise. It makes me anxious.
    - I think, some man could be glad of that overcoat, and here am I hoarding it. >> But I might meet it coming down the High Street. I couldn't stand that.
  body: When I open his wardrobe my arms go weak, right down to the wrists. >> It's as if they've declined the job. I feel rather faint.
  example: On Friday I knocked his glasses off the chair with the duster, and I couldn't remember which way they'd faced. >> I tried them both ways for half an hour. I was trembling.
  meaning: His things are the proof. Without them I might have been a single woman all along, who'd imagined somebody. >> I need to see that it was two people's house.
  self_view: I suspect I'm becoming a bit odd. I was always so scornful of Queen Victoria. >> I feel I owe her an apology.
  onset: I never decided to keep everything. I said I'd see to it after the funeral, and then after the summer. >> It's grown harder with each month, which I hadn't bargained for.
  frequency: I go round his things every day, morning and night. It takes about ten minutes. >> It's like doing the register. I'm uneasy until they've all answered.
  trigger: It's worst when anybody offers to help me sort through. They say it so brightly. >> My heart bangs as if they'd proposed an operation.
  impact: I can't have people in, in case they move something. And I can't use half my own home. >> It's made me lonelier, keeping him company.
  behaviour: I take out a shirt, and fold it, and look at the bag. Then I hang it up again and do up the top button. >> I feel relieved and defeated together.
  coping: I've told myself that nothing need go until the year's up. >> That calms me. I try not to notice that April's coming either way.
  aftermath: After I've been among his things I'm soothed for a little. Then the house seems emptier than before. >> It's like drinking sea water, I suppose.
  fear:
    - I'm afraid of forgetting him. Not the facts, but how he came into a room. >> It's the part that isn't written down anywhere.
    - I'm afraid that when I die, somebody will put it all in a skip in one afternoon. >> And that will be the end of Colin Corfield. It makes me feel frantic.
  cause: He looked after things. He had the same trowel for forty years. It would seem so rude to bundle them out. >> I feel they're bereaved as well.
  function: While his things are out, I needn't believe it all the time. I can have a few seconds off. >> I rely on those seconds more than I like to say.
  barrier: I can't give away his shoes. I get that far and think, but how will he manage? >> I'm not confused. It's only that some part of me won't be told.
  exception: Neil gave our grandson Colin's tape measure, and that didn't hurt at all. The child went round measuring everything. >> It felt like Colin going on, rather than going. I was quite cheered.
  origin: My mother cleared my father out in a day. I came home from school and even his peg had been unscrewed. >> I hadn't so much as a button. I've minded that for sixty years.
  others_view: My daughter thinks it's morbid to leave everything out. She doesn't say so, she says "whenever you're ready". >> I feel her eyes go to that back door, and I bristle.
  wish: I'd like to have a few things of his because I love them, and not all of them because I daren't do otherwise. >> That would feel more like a marriage and less like a duty.
  scale: The thought of clearing his things is nine out of ten. Just living with them is about four. >> So you can see why I stay as I am.
  evidence_for: I can't remember my father's face, and nothing of his was kept. And bits of Colin are slipping already. >> That seems to me quite a strong case. It scares me.
  evidence_against: Our first car went for scrap in 1990, and I can see Colin in it as plain as day. >> So he isn't only in the objects. That's a little reassuring.
  alternative_view: Perhaps he's in me, more than in the wardrobe. I do catch myself checking the greengrocer's scales. >> I like that idea. I don't altogether trust it yet.
  friend_perspective: I'd tell a friend to keep every stitch for as long as she liked, and that she'd no more forget him than her own feet. >> I sound very sure, when it's for somebody else.
  next_step: I could write down some of the things he used to say, in the back of his notebook. >> Then they'd be on file. I think I might rest easier.
  prediction: If I moved one thing of his, I expect I'd feel a traitor all evening, and get up in the night to put it back. >> Or I might not. That worries me nearly as much.
  has_told: Nobody knows how I go on with his things. They think I just haven't got round to it. >> I, who have always got round to everything. I feel rather furtive.
  What did Colin do for a living? What was his job?: Colin was a weights and measures inspector for the county. Petrol pumps, butchers' scales, pints. >> He liked people to get what they'd paid for. I was always proud of that.
  Where are his ashes? Is there a grave? Do you visit the grave?: His ashes are in the churchyard, under a small square stone. I go on Fridays with the scissors. >> I don't feel he's there. I feel more of him by the water butt.
  Do you have photographs? Do you look at photos of him?: There's one of Colin on the sideboard. There aren't many, because he was always holding the camera. >> I've albums full of me, looking at him. It's sad, but I do look fond.
  Do you go in the greenhouse? How is it to be in the greenhouse? Who does the garden now?: I go down to the greenhouse every day. People think I'd avoid it, but it's the one place I feel expected. >> The rest of the garden's getting away from me, and I feel I'm letting him down.
