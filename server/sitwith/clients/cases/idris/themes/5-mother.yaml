label: my mum going
cues: mum leaving, mother leaving, mum left, mother left, Portugal, coach, coach station, Pool Valley, nine years old, fortnight, tapes, cassette, phone calls, calendar, abandoned, walked out, came back
example_responses:
  person_centred: This is very tender, and you've kept it to yourself for a long time.
  cbt: What did you conclude about yourself then, and how does it look from here?
  psychodynamic: I wonder whether that goodbye is in the room with ours.
  integrative: We have limited time, so let's decide together how far to open this.
  solution_focused: What helped that boy get through, that you still have?
  motivational_interviewing: You've steered round this for good reasons, and now something in you wants it said.
  gestalt: As you tell me, how old do you feel?
  existential: What has it meant to live with a question that she never answered?
disclosures:
  - text: (No smile) I've always told you Mum moved abroad, like it was a job thing. She went to Portugal for a fortnight, when I was nine. It's been twenty-two years. >> Nobody ever said she'd left. It just kept getting extended.
    level: emotional
    emotions: abandoned, sad, hurt, confused
    key_phrase: for a fortnight
    reflection: She never said that she was leaving, so you never got to stop waiting.
    open_question: What was it like as the fortnight stretched?
    confirmation: I've never been told to stand down.
    transition: I was very organised about the waiting.
    follow_ups:
      feeling: Sort of winded. I usually do it as a funny line, and I've just heard it straight. >> It's really sad, isn't it. It's a really sad thing.
      thought: I thought she was just running late. I thought that till I was about thirteen. >> I feel such a fool for that kid.
      meaning: There was never a day it happened, so there was never a day to cry. >> I've been a bit on hold ever since.
      cause: She was unhappy, I think. She went on a pottery course and found she could breathe. >> I understand it, and it hurts that I was part of the not breathing.
      Why haven't you told me before? What makes you tell me now?: I was saving Mum up. I thought as long as I had one big thing left, you couldn't finish with me. >> And I was scared of it. Both, genuinely.
      What were you told? What did your father say?: Baba said, "After Easter, inshallah." Then, "After the summer." Then he moved her coats. >> He couldn't say it either. I feel for him now.
  - text: Mum rang on Sundays, and I taped the calls. Little cassette recorder, held against the phone. That's how I got into sound. I was trying to get her clearer. >> I'd play them in the week, and leave gaps, and say different things back.
    level: emotional
    emotions: longing, lonely, sad
    key_phrase: trying to get her clearer
    reflection: You made ten minutes of her last all week.
    open_question: What were you listening for?
    confirmation: I eked her out, yeah.
    transition: I worked hard on those calls.
    follow_ups:
      feeling: It's a yearning. I can feel the warm plastic on my ear now. >> I was so lonely, and I thought I had a hobby.
      thought: I thought if I got a good enough recording it'd be like she was in the room. >> I'm still trying, really. Every night, with strangers.
      meaning: My whole trade's a nine-year-old missing his mum. >> I don't know whether to be proud or lie down.
      cause: I'd started forgetting her voice by the Thursday. >> That terrified me. I thought it meant she was forgetting mine.
      Do you still have the tapes? Do you listen to them? What is on the tapes?: I've got thirty-one cassettes in a flight case. It's mostly her describing the weather. I've not played them since I was fifteen. >> It's my own voice I can't face. He's so chirpy.
  - text: I used to prepare material for Mum. Jokes, news, impressions. If I could keep her laughing, she'd stay on. My record was fifty minutes. >> And then she'd say, "Well, my love," and I'd go, wait, wait, one more thing.
    level: emotional
    emotions: desperate, sad, anxious, ashamed
    key_phrase: keep her laughing
    reflection: You performed your heart out to put off the moment she'd hang up.
    open_question: What did you never get to say, while you were being funny?
    confirmation: Anything to stop the click.
    transition: There's one bit I've never told a soul.
    follow_ups:
      feeling: Frantic, under the patter. I'd be sweating. >> And after, I'd feel I'd died on stage.
      thought: I thought, be so great she gets on a plane. >> Every Sunday she didn't, I took as notes.
      meaning: I do it to you. At ten to, every week. One more thing. >> Oh, man. That's upsetting, seeing that.
      cause: I cried once, on the phone, and she didn't ring for three weeks. >> So I never did that again. I was too frightened.
      Did you ever ask her to come home? Did you tell her you missed her?: I never asked her to come home. I said things like, "The cat misses you." >> We didn't get on, me and that cat. I hoped she'd crack the code.
  - text: (Very still) At the coach station, Mum crouched down and said, "I won't go if you don't want me to." And I wanted to be good. So I said, "I don't mind." >> She looked at me for a bit. Then she said, "That's my big boy," and got on.
    level: emotional
    emotions: guilty, heartbroken, regretful
    key_phrase: I don't mind
    reflection: She put that choice on a child, and you've been holding it ever since.
    open_question: What did you want to say to her?
    confirmation: I've never put it down.
    transition: So you can see what I made of that.
    follow_ups:
      feeling: (Wipes his face with his cuff) Like I've been kicked. I minded so much. >> I minded so much I was sick behind the shelter, after.
      thought: I thought it was a manners question. Like the last biscuit. >> I thought she'd know. I can't get over that she didn't know.
      meaning: I had one go, and I fluffed it. >> That's why I can't let you finish without a fight. I'm terrified of doing it twice.
      cause: She looked so hopeful, with her rucksack. I'd not seen her look like that. >> I gave it to her as a present. I loved her.
      What happened after she got on? Who was with you? Did you wave?: I waved till it turned along the front. Baba was waiting in the car. We got chips and didn't eat them. >> I still go round by the Steine to avoid that spot. It makes me feel ill.
  - text: Mum's lovely, when I see her. Once a year, I go and fix her pump. She tells people how easy I was about it all, and I stand there and nod. >> I want to put the spanner through the window. I've never been so much as short with her.
    level: emotional
    emotions: angry, hurt, unseen, resentful
    key_phrase: how easy I was
    reflection: She has made your silence into her comfort, and you're furious.
    open_question: What would you like her to know about how easy it was?
    confirmation: I'm raging, yeah. Twenty-two years of it.
    transition: But it always swings back round to me.
    follow_ups:
      feeling: Angry. It's white, and very old. >> It frightens me, because I adore her as well.
      thought: I think, you asked a nine-year-old. Who asks a nine-year-old? >> That's the first time I've had that thought all the way through.
      meaning: It means she's never had to know what it did. I've protected her from it. >> And nobody protected me. That's bitter.
      cause: If I kick off, I reckon I'll lose the one week a year. >> I'm still scared of her not ringing.
      What is she like when you visit? What happens when you see her?: Mum meets me at Faro in a big hat and cries. By day three she's a bit restless. >> I always leave a day early, before she can want me to. It's wretched.
  - text: (Almost whispering) I think it's my fault she went. She asked, and I let her. And if I'd been a kid worth staying for, she wouldn't have needed to ask. >> So it's my fault both ways. I've got it covered from every angle. >> I'd never say that to an actual child. I'd want to pick him up.
    level: core_belief
    emotions: guilty, unlovable, heartbroken, ashamed
    key_phrase: my fault she went
    reflection: You've blamed that little boy for a decision that was never his.
    open_question: What do you feel towards him, as you see him there?
    follow_ups:
      feeling: Grief, I suppose. Is that what this is. It's enormous. >> It's not killing me, though. I always assumed it would.
      thought: What goes round my head is just, you should have said. You should have said. >> It's been on a loop so long I took it for the room tone.
      meaning: If it's not my fault, then there was nothing I could have done. >> That's worse, in a way. That's just being left.
      cause: If I caused it, I can stop it happening again, by trying harder. >> It gave me a job. I think I needed one.
      Would she have stayed? What if you had said you minded?: She'd have stayed till the spring, maybe, and gone then. She'd already posted her boxes. Baba let that slip once. >> I've known that for years and never let it touch the sides. It wasn't a real question.
answers:
  feeling:
    - About Mum going, I mostly feel a big blank, with a sore edge. >> If I press on it I'm nine straight away.
    - I miss her. Not her now. The one who did the voices at bedtime. >> It's a homesick sort of feeling.
  thought:
    - I think, I could have kept her, if I'd played it better. >> It makes me feel sick and responsible.
    - I think, other people's mums were unhappy and they stayed. >> Then I feel disloyal and change the subject.
  body: Talking about Mum, my throat goes thick and my feet go cold. >> I feel like I've been stood outside a long time.
  example: A woman at a matinee was doing up her lad's zip, right to the chin, and I missed a cue. >> I was so envious of a six-year-old I couldn't see.
  meaning: The worst is that she's happy. It worked. Leaving me was the right call. >> I don't know how you get over that.
  self_view: I see myself as the kid who wasn't quite a good enough reason. >> It's a quiet sort of shame.
  onset: Mum went in the February, when I was nine. I didn't start feeling it till Cass left. >> It all came in one delivery, and flattened me.
  frequency: I'd have said I never think about Mum going. I think it might be all the time. >> Like mains hum. It's unnerving, noticing.
  trigger: Coaches bring Mum back. Diesel and a bit of drizzle. And Sunday, about six. >> I get restless and sad and don't know why till Monday.
  impact: Since Mum, I've never let anyone go without a struggle, or ever told them why. >> It's cost me a lot of people. I'm sorry about that.
  behaviour: When Mum comes up I say, "Free holidays!" and move it along. >> People look relieved, and I feel a bit more alone.
  coping: I coped by being the cheeriest boy in Hove. >> It got me through. I'm tired of him now.
  aftermath: After I've spoken to Mum I clean the van, inside and out. >> I feel numb till it's done, then I sleep for ten hours.
  fear:
    - I'm scared if I told her what it did, she'd just go a bit vague and ring less. >> I'd have been left twice by the same person.
    - I'm scared of opening this with two sessions to go. >> I don't want to be left holding it on the pavement.
  cause: Nobody ever said it was over, so I never learned things can be over and you live. >> I only know waiting, and I dread it.
  function: If I never call it leaving, she's still sort of on her way. >> It's kept a little light on. I'd be sad to switch it off.
  barrier: Me and Baba have got a deal where we don't mention it. I'd be breaking the deal. >> I'm afraid of what his face would do.
  exception: One night in Portugal, she started to say something, shelling beans. She said, "I do know, you know." >> I made a joke. But I felt it land, and I've kept it.
  origin: There's nothing before Mum going. That's the master tape. Everything else is a copy. >> It's strange, and a relief, to have got back to it.
  others_view: The aunties thought I took it marvellously. It's family legend. >> It's lonely, being a legend for that.
  wish: I wish she'd sat me down and said, I'm not coming back, and it isn't you. >> I'd have screamed the place down. I long to have had that.
  scale: Mum going is a ten, when I let it be. I generally keep it muted. >> It's about a seven now, and I'm still here.
  evidence_for: I never asked her to come back. Not once, in all those years. >> That's always felt like the clincher.
  evidence_against: I was nine. I couldn't work the grill. She was thirty-six, with a ticket. >> Laid out like that, I feel a bit indignant.
  alternative_view: Maybe she loved me and she left, and it was about her, and it was wrong. >> That's a lot of things to have on at once. It feels truer, though.
  friend_perspective: I'd tell anyone else, that was never your job, mate. Kids don't keep parents. >> I'd be in floods, saying it.
  next_step: I could ask Baba when he knew she wasn't coming back. >> We'd have to be doing something with our hands. I'm nervous, but I'd like to.
  prediction: Baba would polish his glasses for a very long time, and then he'd tell me. >> I think he's been waiting. That makes me ache.
  has_told: I've never told anyone how Mum went. Cass got the brochure version. >> It feels huge, you having it.
  Why did your mum leave? Why did she go to Portugal?: Mum's said she was disappearing, in Hove. There wasn't a man, or not for a while. >> I've never asked why she didn't take me. I'm too scared.
  Are you in contact with your mum? Do you see her now?: Mum sends voice notes about her fig tree, and I go out every September. >> I answer within the minute, every time, and hate myself a bit.
  Did she ever come back? Did she visit?: Mum came back for a week when I was twelve, and stayed in a B and B. >> I'd tidied my room for her to live in. I was crushed.
  Who looked after you? How did your dad cope?: Baba did everything. Learned to plait bread for harvest festival, off a library book. He never said a word against her. >> He stayed, and I've spent my life thinking about the one who didn't. I feel bad about that.
