Josh:
  introduction: my housemate Josh
  pronouns: he
  cues: Josh, best mate, best friend, closest friend
  answers:
    description: Josh does engineering. Tall, from Devon, always eating. He whistles without knowing. >> He's never minded me being quiet. I felt lucky, getting him.
    relationship: Josh is my best mate here. Or was. We've hardly spoken since October. >> Nothing's broken. I've just left it out in the rain, and I feel bad.
    has_told: I've not told Josh anything. Just that I'm knackered. >> He'd be the one, if I did. I get nervous even thinking it.
    others_view: Josh probably knows something's up, and thinks I want leaving alone. >> I've given him every reason to. I don't, though.
    person_response: Josh just goes "no worries, mate", and hangs about a second longer than he needs to. >> I feel that second for the rest of the day.
    feeling_towards: I really like Josh. I feel guilty whenever I hear him whistling. >> I miss him, and he's about nine feet away.
    say_to: I'd say to Josh, it's not you, mate, I've not been right. Knock again. >> That's not even long, is it. It's made my throat hurt.
Dr Kaur:
  introduction: my tutor Dr Kaur
  pronouns: she
  cues: tutor, personal tutor, lecturer, Kaur
  answers:
    description: Dr Kaur does rivers. She's small, walks really fast, wears boots indoors. >> She's the sort you want to do well for. That's what makes it awkward.
    relationship: I've only met Dr Kaur about five times. She lent me one of her own books last year. >> I've still got it. I feel like I've nicked it.
    has_told: I've not said a word to Dr Kaur. She only knows I'm not there. >> I think it was her that told welfare. I'm sort of grateful.
    others_view: Dr Kaur once said I notice things. Now she probably thinks she got me mixed up with someone. >> I lived off that comment for months.
    person_response: Dr Kaur keeps emailing. In person she just waits, with her head on one side, till you've finished. >> She's never been sharp with me. I'm still scared.
    feeling_towards: I look up to Dr Kaur. And I'd cross a motorway to avoid her. >> It's shame, I think, more than fear.
    say_to: I'd say to Dr Kaur, sorry, it wasn't your lectures. Is there any way back? >> It's the answer I'm frightened of.
Mum:
  pronouns: she
  cues: mother, mam
  answers:
    description: Mum works in a school kitchen. She knows which kids haven't had breakfast. She does the talking for all of us. >> She's lovely. It'd be easier if she was a bit worse.
    relationship: Me and Mum get on. She talks and I go "mm". >> She can usually tell how I am from how I shut a door. I miss being that easy to read.
    has_told: Mum's got no idea. She thinks I'm in the library a lot. >> I feel sick that she's pleased about it.
    others_view: Mum thinks I'm a genius, because I can name clouds. >> If she saw me now she'd be heartbroken. Then she'd hoover.
    person_response: Mum asks about nine questions and answers them herself. Then she posts you something. >> It's easy to hide in. I sometimes wish she'd leave a gap.
    feeling_towards: I love Mum, obviously. I feel rotten every time she's nice. >> And she's always nice, so.
    say_to: I'd say, Mum, I've not been going, and I don't know what's up with me. >> I can picture her putting the tea towel down. That's set me off a bit.
Dad:
  pronouns: he
  cues: father, old man
  answers:
    description: Dad drives a forklift. He's big, and he says about forty words a day. He goes fishing off the sea wall. >> Everyone says I'm him all over. I used to be proud of that.
    relationship: Me and Dad are fine. We sit in the same places. He took me to the football for years. >> It's close, in its way. It's just no use over the phone.
    has_told: I've told Dad nothing. I wouldn't know what voice to use. >> He's the one I'm most scared of knowing.
    others_view: Dad thinks I've got it made, I reckon. Indoors, sitting down. >> I don't see how I'd explain being tired to him. I'd be ashamed.
    person_response: Dad says "right", and goes off. Then a few days later he's mended something of yours. >> You have to know how to read it. I worry I'd not get anything mended.
    feeling_towards: I think Dad's the best bloke I know. I feel about this big next to him. >> I've never told him either of them things.
    say_to: I'd say, I know about the Saturdays. And did you ever get like this? >> I've wondered, sometimes. All that fishing.
Ellie:
  introduction: my sister Ellie
  pronouns: she
  cues: sister, little sister
  answers:
    description: Ellie's fourteen. Gobby. She got all the words I didn't. >> She's the funniest person I know. I'm dead proud of her.
    relationship: Ellie sends me ugly pictures of the dog, and I rate them. >> It's about the only thing I've kept up. I'd hate to let that go.
    has_told: I've not told Ellie, not properly. She's only a kid. >> She's noticed I answer at four in the morning, though. That worries me.
    others_view: Ellie thinks I'm a boring old man. But she's started saying she might go to uni. >> That's because of me. It makes me feel responsible.
    person_response: Ellie takes the mick, and then sends a heart and says it was an accident. >> It cheers me up more than she knows.
    feeling_towards: I'm soft about Ellie. Protective. >> I don't want her seeing me like this and thinking it can't be done.
    say_to: I'd say, still go to uni, even if I make a mess of it. And keep sending the dog. >> She'd tell me to stop being weird.
Niamh:
  introduction: my ex Niamh
  pronouns: she
  cues: ex, girlfriend, ex-girlfriend
  answers:
    description: Niamh does English. Green coat, talks with her whole arms. >> I never worked out why she picked me. I felt lucky the whole time.
    relationship: Me and Niamh were together eight months. It finished in the summer. We don't speak. >> It's not a thing I find easy to go into.
    has_told: Niamh doesn't know any of this. >> I'd hate her to think it was her fault.
    others_view: Niamh probably thinks I'm fine. I always looked fine. >> That was sort of the trouble.
    person_response: Niamh would ask you something and really look at you, waiting. >> I loved it and it made me panic.
    feeling_towards: (Looks at the door) I've nothing against Niamh. It's just a bit sore. >> More than a bit, some days.
    say_to: I'd tell Niamh I was listening. The whole time. >> That's as much as I can do out loud.
