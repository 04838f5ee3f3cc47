Hattie:
  introduction: my daughter Hattie
  pronouns: she
  cues: daughter, your girl, your child
  answers:
    description: Hattie's nineteen, tall, untidy and very just. She once reported herself for cheating at Cluedo. >> She's the best company I know. I'm still astonished that I made her.
    relationship: Hattie and I were always tremendously close. We're a shade more formal at present. >> Nobody else would see a difference. I feel it like a draught.
    has_told: Hattie hasn't been told anything. What she knows is another matter. >> She's always read my post upside down. It makes me very uneasy.
    others_view: I think Hattie would say that she wants her mother back in the evenings. >> She'd say it nicely. I'd never get over it.
    person_response: Hattie goes bright and helpful, and starts emptying the dishwasher. >> It's exactly what I used to do. It gives me a chill.
    feeling_towards: I love Hattie beyond all reason, and I'm a little afraid of her eye. >> I want so much to be worth her good opinion.
    say_to: I'd say to Hattie, you haven't imagined it, and it isn't yours to manage. >> (Looks at the ceiling) I should need a run-up, to say that.
Neil:
  introduction: my former husband Neil
  pronouns: he
  cues: ex, ex-husband, husband, former husband
  answers:
    description: Neil's a planning inspector. Mild, long, keen on bicycles. He lives in Ely now. >> There's nothing whatever to hate, which I've always felt was inconsiderate.
    relationship: Neil and I exchange cordial emails about tuition fees. >> He signs them "best". After twenty years, it does smart.
    has_told: Neil knows nothing from me. He lost his right to information. >> I'd hate him to think it was on his account. I have my pride.
    others_view: Neil thinks I'm invulnerable. It was more or less his grounds. >> I could have corrected him at any time. I'm sorry I didn't.
    person_response: Neil says "right, well", and takes off his glasses and looks at them. >> I used to find it maddening. I'd be quite glad to see it now.
    feeling_towards: I'm fond of Neil, and hurt, and I'd like his bicycle to be stolen. >> It's all fairly low-grade by now. It just doesn't quite go.
    say_to: I'd say, I did notice. I noticed every single day. >> It's three years late, and it still makes my eyes prick.
Mum:
  pronouns: she
  cues: mother, mum, Rosemary
  answers:
    description: My mother's seventy-eight and lives in Holt, in a state of perfect order. She has one sherry at Christmas. >> She's never been known to complain or to hug. I find her rather awe-inspiring.
    relationship: I take my mother out to lunch every other Saturday, and we discuss other people's gardens. >> We're devoted, in the manner of two neighbouring countries. It's a bit bleak.
    has_told: My mother hasn't the least idea that I'm here. >> She's been through enough of that sort of thing. I'd feel I was doing it to her twice.
    others_view: My mother would think that counselling was making a meal of it. >> She did say that I was looking puffy. I suspect it was a cry of anguish.
    person_response: My mother says, "Well, there we are," and looks for her gloves. >> It closes any subject. I feel thoroughly dismissed.
    feeling_towards: I admire my mother. I used to think her cold, and I'm beginning to think that she was just tired. >> I feel I may owe her an apology.
    say_to: I'd ask her how she bore it, and whether she ever wanted to tell somebody. >> We might have been such a help to each other. That's sad.
Dad:
  pronouns: he
  cues: father, dad, Daddy
  answers:
    description: My father was an auctioneer, and enormously popular. He died when I was twenty-nine. >> Rooms cheered up when he came in. I've never stopped missing it.
    relationship: I was my father's pet. We were a sort of club, with my mother as the staff. >> It was lovely for me. I feel less easy about it now.
    has_told: My father died long before there was anything to tell. >> He's the one person who wouldn't have been shocked. I feel the lack of that.
    others_view: My father thought I was a marvel. He told the whole cattle market when I qualified. >> I'd hate him to see me now. Or I'd love it, I can't tell.
    person_response: My father turned everything into a story, until it didn't hurt. >> I've inherited the method. It leaves one rather alone with the original.
    feeling_towards: I loved my father more than anyone, until my daughter. >> There are some other feelings, which I haven't unpacked. They make me nervous.
    say_to: I'd say, I wish you'd stayed. I'd have liked you dull. >> Oh dear. That's gone straight to my throat.
Bridget:
  introduction: my friend Bridget
  pronouns: she
  cues: Bridget, best friend, your friend
  answers:
    description: Bridget's a retired midwife with a voice like a cello. She sat next to me in the altos for fifteen years. >> She's entirely unshockable. I find that alarming, just now.
    relationship: Bridget rings, and I text back the next morning to say that I'm snowed under. >> She's my dearest friend and I treat her like a double-glazing firm. I'm ashamed.
    has_told: I've told Bridget nothing, which with her is no protection. >> She'd be the one to tell. I get as far as her name on the screen, and funk it.
    others_view: I expect Bridget has a shrewd idea, and is waiting until I'm ready to push. >> It's comforting and infuriating, being waited for.
    person_response: Bridget says, "Hm," and goes on looking at you. >> People tell her everything. I feel it coming up like a sneeze.
    feeling_towards: I miss Bridget very much. I feel guilty whenever I see rhubarb. >> She's done nothing but be faithful.
    say_to: I'd say to Bridget, it isn't work, and it isn't you. Could you come round, and not bring a bottle? >> It's quite short, really. I'm frightened of how fast she'd come.
Denise:
  introduction: my secretary Denise
  pronouns: she
  cues: secretary, assistant, Denise
  answers:
    description: Denise has been my secretary for sixteen years. She breeds dachshunds and forgets nothing. >> The firm would fall down without her. I'm slightly in awe.
    relationship: Denise and I are very close, between half past eight and five. I've never been to her house. >> She's the person I talk to most. That's rather a sad reflection.
    has_told: Denise believes that I'm at the chiropodist. >> At least, she's written it in the diary. I felt her not raising her eyebrows.
    others_view: Denise has stopped booking me anything difficult before ten. I never asked her to. >> I noticed about a month ago, and went hot all over.
    person_response: Denise puts a glass of water and a mint on my desk, and says nothing. >> It's exquisitely tactful. I could crawl into the deed box.
    feeling_towards: I'm grateful to Denise, and I hate having cause to be. >> It's uncomfortable, being covered for.
    say_to: I'd say, thank you, and you shouldn't have to. >> We'd both be so embarrassed that we'd have to do some filing.
Dr Rao:
  introduction: my GP Dr Rao
  pronouns: she
  cues: GP, doctor, Rao
  answers:
    description: Dr Rao is young, quiet and thorough. She looks at one instead of the computer. >> I'd been hoping for somebody more slapdash. It's unnerving.
    relationship: I'd seen Dr Rao twice in five years before this. I acted on her house purchase. >> I preferred it when she was the anxious one.
    has_told: Dr Rao has been given a figure of two glasses a night. >> It wants correcting. I feel guilty whenever I pass the surgery.
    others_view: I imagine Dr Rao doubled whatever I said. I believe they're taught to. >> She'd still be short. That's a lowering thought.
    person_response: Dr Rao nods, and leaves a gap. >> I very nearly fell into it. I was quite shaken.
    feeling_towards: I like Dr Rao, and I'd cross the road to avoid her. >> It's shame, I suppose. She's done nothing but her job.
    say_to: I'd say, I'm afraid my earlier replies were incomplete. >> She'd know what I meant. It would be a relief to have it over.
