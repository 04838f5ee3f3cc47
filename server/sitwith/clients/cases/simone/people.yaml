Adrian:
  pronouns: he
  cues: ex, partner, ex-partner, boyfriend, ex-boyfriend
  answers:
    description: Adrian plans bus lanes for the council. He's thirty-nine, gentle, stooping, apologises to furniture. >> It's very inconvenient, being left by someone nice. I've nobody to hiss at.
    relationship: Adrian and I had seven years without a row, and now we're the best of friends. >> I don't know which half of that depresses me more.
    has_told: Adrian believes I've bounced back. I've never told him otherwise. >> He's so relieved that I haven't the heart.
    others_view: Adrian thinks I'm remarkable, and that I never needed him. >> I needed him like a leg. It hurts that he couldn't tell.
    person_response: Adrian peers at me and says, "Are you sure?" And when I say yes, he believes me. >> I've always held that against him, most unfairly.
    feeling_towards: I love Adrian, and I'd like to push him into a canal. >> Only a shallow one. It's tiring, feeling both.
    say_to: I'd say, Adrian, I wasn't fine. I wasn't fine on the day, and I'm not now, and I want my colander. >> Goodness. My hands have gone cold.
Mum:
  pronouns: she
  cues: mother
  answers:
    description: Mum's seventy, a retired ward sister, five foot two. Consultants used to stand up straighter. >> She's the most impressive person I know. It's not restful.
    relationship: Mum and I are devoted, and formal. Like two heads of state. >> I'd trade a good deal of the respect for a sprawl on the sofa.
    has_told: Mum knows the facts. She doesn't know I'm unhappy, or that I come here. >> She'd think it was like paying someone to watch you undress.
    others_view: Mum thinks I've turned out well. She'd say least said, soonest mended. >> I've said the least, and I'm not mended. I feel I've let the method down.
    person_response: Mum goes very upright and gives you a job to do. >> I've shelled a lot of peas at moments of crisis. It's a lonely sort of comfort.
    feeling_towards: I adore Mum, and I'm a bit afraid of her. >> And sorry for her, lately. She'd hate that most.
    say_to: I'd say, Mummy, there's nobody looking. We could both stop. >> I haven't called her that since I was small. That's caught me out.
Dad:
  pronouns: he
  cues: father
  answers:
    description: Dad tuned pianos. He's seventy-three, dreamy, calls everybody "duck". >> He's the soft one. I feel my shoulders come down when he's in a room.
    relationship: Dad and I are easy together. He comes to every school show, both nights. >> He leaves the difficult things to Mum, though. I've sometimes wished he wouldn't.
    has_told: I haven't said anything to Dad. I suspect he can hear it. >> He can tell when a thing's a quarter-tone flat. It's comforting and no practical use.
    others_view: Dad once said he missed my noise. I was about fifteen. >> I pretended not to know what he meant. I've never got over it.
    person_response: Dad pats whatever bit of you is nearest and drifts off to the piano. >> It's meant lovingly. One's left rather holding the thing.
    feeling_towards: I feel nothing but fondness for Dad. Well, nearly nothing. >> He might have stuck up for me a bit more. That's a small, old bruise.
    say_to: I'd say, the noise is still in here, Dad. I'm trying to find where I put it. >> He'd cry. He's the only one of us who does.
Bea:
  introduction: my friend Bea
  pronouns: she
  cues: best friend, closest friend
  answers:
    description: Bea and I were at drama school together. She's chaotic and warm, with two small boys and paint in her hair. >> She says whatever she feels as it occurs. I've always found it thrilling.
    relationship: Bea's been my best friend for eighteen years. I've been keeping her at arm's length since the autumn. >> I miss her horribly, and it's entirely in my gift.
    has_told: Bea knows I come here, she found me your name. She gets the edited highlights. >> She used to get the rushes. I feel mean about it.
    others_view: Bea says I've gone shiny. It's her word for when she can't get a grip on me. >> It's unnervingly accurate.
    person_response: Bea flings her arms round you and gets more upset than you are. >> It's lovely, and there's not always room left for me.
    feeling_towards: I love Bea, and I'm nursing a grievance against her like a hot-water bottle. >> It's gone cold, really. I'm just used to holding it.
    say_to: I'd say, Bea, I needed you that night and you didn't ring, and I've been pretending ever since. Can I come round? >> She'd say yes before I'd finished. That makes me want to weep.
Fran:
  introduction: my head of faculty Fran
  pronouns: she
  cues: head of faculty, manager, boss, line manager, head of department
  answers:
    description: Fran runs the arts faculty. Harassed, well-meaning, always eating a yoghurt on the move. >> She's not a villain. She goes where the ground's softest, and I resent being it.
    relationship: Fran and I get on famously. She calls me her rock. >> People do tend to stand on those.
    has_told: Fran knows I've had a break-up. I told her it was all very amicable, and she gave me the Year Nine trip. >> To take my mind off it. I could have screamed.
    others_view: Fran thinks nothing bothers me. She's said she wishes she had ten of me. >> I felt like a stackable chair.
    person_response: Fran says, "You're a star," and she's already walking away. >> I'm left smiling at a fire door.
    feeling_towards: I like Fran, and I've been furious with her for about four years. >> She'd be astonished. I feel a bit guilty about that.
    say_to: I'd say, ask somebody else first, for once. And I want my studio back. >> It's not exactly Medea, is it? Yet my pulse is racing.
Joel:
  introduction: my brother Joel
  pronouns: he
  cues: brother
  answers:
    description: Joel's thirty-three, mends bicycles, and is late for everything. He has a little girl. >> He ambles through life being forgiven. I'm fond and envious in equal parts.
    relationship: Joel and I tease each other and I lend him things. >> I'm the big sister. It's never occurred to either of us that I might need a turn.
    has_told: I've told Joel nothing that matters. >> He'd be sweet about it, and terribly alarmed.
    others_view: Joel calls me the Duchess. He thinks I was born knowing what to do. >> He's too young to remember me otherwise. That's a bit sad.
    person_response: Joel says, "You'll smash it, sis," whatever it is. >> I could tell him I was on fire.
    feeling_towards: I'd do anything for Joel. I do, in fact. >> There's a little sourness in it that I'm not proud of.
    say_to: I'd say, ask me how I am some time, and then don't believe me. >> That would do for most people I know, actually.
