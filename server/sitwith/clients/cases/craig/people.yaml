Lorna:
  introduction: my wife Lorna
  pronouns: she
  cues: wife, partner, other half, missus
  answers:
    description: Lorna's an optician. Five foot two, very dry, misses nothing. She's the only person that's ever been able to tell me to shut up. >> She's cleverer than me and never makes a thing of it. I'm still a bit amazed she said yes.
    relationship: Lorna and I were best pals for fourteen years. Just now we're more like two folk sharing a lift. >> It's all still there underneath, I think. I'm anxious not to be wrong about that.
    has_told: Lorna knows I come here and that work's tight. She gets the headlines. >> She asks how it went and I say "aye, fine". I see her face fall and I feel mean.
    others_view: Lorna would say there's something eating me and I'd rather wreck the house than tell her what. >> She has said it, in fact. It was uncomfortably near the mark.
    person_response: Lorna goes very still and says my name, once. She never shouts back. >> It's like running into a glass door. I feel about two feet high.
    feeling_towards: I think the world of Lorna. I'm also sore at her, for being able to picture life without me. >> I can't picture it the other way round. That makes me feel weak.
    say_to: I'd tell Lorna, you were right to do it. And don't give up on me yet, I'm slower than I look. >> That's easier said to you than across a kitchen.
Finn:
  introduction: my boy Finn
  pronouns: he
  cues: son, little boy, youngest, wee man
  answers:
    description: Finn's seven. No front teeth, and knows everything there is to know about sharks. Soft-hearted. He moves snails off the path. >> I don't know where we got him. I'm daft about him.
    relationship: Finn was my shadow. Had his own wee tape measure. He's keeping a bit of distance just now. >> I keep turning round to tell him something. It's a sore miss.
    has_told: Finn's been told Daddy's seeing somebody to help with the shouting. >> He asked if it was a kind of dentist. I didn't know whether to laugh or cry.
    others_view: Finn would tell you I can fix anything and I'm sometimes very loud. >> He'd check I wasn't listening before the second part. That pains me.
    person_response: Finn goes quiet and tidies. Lines his shoes up. >> I'd far rather he had a tantrum. It's pitiful to see.
    feeling_towards: I love Finn that much it's like a stitch. >> And I can't look at him without feeling what I owe him.
    say_to: I'd say to Finn, none of it's your fault, pal. You spill whatever you like. >> (Clears his throat) Give me a second. That's gone right for me.
Erin:
  introduction: my daughter Erin
  pronouns: she
  cues: daughter, eldest, your girl
  answers:
    description: Erin's twelve, just started the high school. Plays in goal. Argues like an advocate. >> She's got my chin and my fuse. I'm proud of her and worried for her.
    relationship: Erin and I get on in the van, going to her football. In the house she's not got much to say to me. >> Some of that's being twelve. I'm afraid not all of it is.
    has_told: Erin knows where I am today. She said, "Good." >> Just the one word, over her cereal. It fairly stung.
    others_view: Erin thinks I'm a hypocrite. I sent her upstairs for slamming a door and she just looked at me. >> I'd not a leg to stand on. I was mortified.
    person_response: Erin gets between me and her brother. She doesn't say anything, she just happens to be standing there. >> It's brave, and I hate that she's needed to be.
    feeling_towards: I admire Erin. I'm a wee bit scared of her opinion. >> I feel guilty that I fret about the wee one and assume she's coping.
    say_to: I'd say, you can stand down, hen. Looking after everybody is my job. >> I'd need to earn that first. It's a humbling thought.
Lewis:
  introduction: my apprentice Lewis
  pronouns: he
  cues: apprentice, the lad, trainee
  answers:
    description: Lewis is eighteen, second year. All wrists and Adam's apple. He's got lovely hands when nobody's watching. >> He'll be better than me if I don't ruin him. That's on my conscience.
    relationship: I picked Lewis out of thirty. I run him home, I bought him his first decent square. And he's scared to ask me a question. >> I meant to be the gaffer I never had. It's disappointing.
    has_told: Lewis has no idea I come here, or that I feel bad. >> He likely thinks I've forgotten all about it. I wish I had.
    others_view: Lewis probably thinks I've no time for him. >> It's the opposite, I only shout at the ones I rate. That's a rotten system, when you hear it.
    person_response: Lewis says "sorry, Craig" and goes red, and then makes another mistake because he's shaking. >> I can see it happening and I still pile in. I feel a brute.
    feeling_towards: I'm fond of Lewis, and he drives me up the wall. >> Mostly I feel guilty. His mother thanked me for taking him on.
    say_to: I'd tell Lewis, you made a mistake and I made a worse one. You're going to be a good joiner. >> Nobody ever told me that. I'd have lived on it for a year.
Shug:
  introduction: my fitter Shug
  pronouns: he
  cues: Shug, fitter, workmate
  answers:
    description: Shug's fifty-eight and has never hurried in his life. Had his own firm once. Keeps canaries. >> He's the nearest thing I've got to a best pal. I'd be lost without him.
    relationship: Shug and I have shared a van for nine years and discussed nothing but football and sandwiches. >> It's very restful. I trust him completely.
    has_told: Shug thinks I'm at the physio. >> He asks after my shoulder with a bit of a look. I feel shabby about it.
    others_view: Shug said to me, "You're not yourself, and whoever you are, I don't care for him." >> That's a long speech for him. It hit home.
    person_response: Shug waits till I've finished and says, "Are you done?" Then he puts the kettle on. >> It takes the wind right out of me. I'm grateful, after.
    feeling_towards: I've a lot of respect for Shug, and I feel responsible for him. >> He'd not get another start easily at his age. That worries me.
    say_to: I'd ask him how he got through it, when his own firm went. >> He'd tell me, too. It's only pride stopping me.
Dad:
  pronouns: he
  cues: father, dad, old man, Alec
  answers:
    description: My father's seventy-two. Joiner, kirk elder, very exact. He had a stroke and he doesn't get out now. >> He wasn't an easy man. I get uncomfortable going much past that.
    relationship: I see my father every Sunday. We were never what you'd call chatty, even when he could. >> I do what needs done. I'm always glad to get back in the van.
    has_told: My father knows nothing about any of this, and he'll not be hearing it. >> I'd be ashamed, and he's the last man with any right to make me.
    others_view: My father would think paying a stranger to listen to you was the end of civilisation. >> I hear him every time I come up your stair. It puts my back up.
    person_response: My father gives you a look. He's lost most things, but he's kept that. >> It still works on me, which is infuriating.
    feeling_towards: I respect my father's work. The rest is complicated. >> I get a knot just being asked.
    say_to: I'd ask my father if he knew what it was like for us. >> I'm not sure which answer would hurt more.
Mum:
  pronouns: she
  cues: mother, mum, Moira
  answers:
    description: My mother was a dinner lady. Wee, quick, always smoothing something. She died five years ago, of cancer. >> She was a great laugh when she was out of the house. I miss her badly.
    relationship: I was close to my mother. I'd drop in for soup on a Wednesday when she had the place to herself. >> I still slow down at the road end on Wednesdays. It catches me out.
    has_told: My mother was gone before any of this started. >> I'm glad she never saw it, and I wish I could ask her what to do.
    others_view: My mother would have said, "Oh, Craig, not you." >> That's all she'd have needed to say. I can hardly stand to imagine it.
    person_response: My mother kept the peace. Whatever happened, she'd put the kettle on and talk about something else. >> I used to think that was calm. It makes me sad now.
    feeling_towards: I loved my mother. There's a wee bit of me wishes she'd put her foot down. >> I feel a traitor for that. She'd nowhere to go.
    say_to: I'd tell her I married somebody who wouldn't put up with it. >> I think she'd be delighted. That makes me smile, and it hurts.
Gillian:
  introduction: my sister Gillian
  pronouns: she
  cues: sister
  answers:
    description: Gillian's thirty-eight, does something with safety for an oil company in Aberdeen. Very calm, does yoga. >> She got away, and good luck to her. I'm a bit envious.
    relationship: Gillian and I phone about my father's carers. We're fond of each other at a hundred and fifty miles. >> We were thick as thieves when we were wee. I'm sorry that's gone.
    has_told: I've not told Gillian about the door or about this. >> I was her big brother that looked after her. I'd hate to lose that.
    others_view: Gillian thinks I'm a saint for doing the Sundays. >> If she knew the rest she'd be shocked. I feel a fake.
    person_response: Gillian says, "You're a star," and sends a hamper. >> I'd rather she came down. I get a bit resentful, eating the chutney.
    feeling_towards: I'm protective of Gillian yet, and narked that I'm left with everything. >> I've never said. I'd feel petty.
    say_to: I'd say, come down and take a Sunday. And stay for your tea, I want to ask you something. >> It's not much to ask. It feels enormous.
