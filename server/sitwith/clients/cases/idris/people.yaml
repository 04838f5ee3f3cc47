Cass:
  pronouns: she
  cues: ex, ex-girlfriend, girlfriend, ex-partner
  answers:
    description: Cass is a midwife. Small, blunt, laughs like a drain. She can sleep anywhere. >> She always knew what she wanted for dinner. I found that dazzling.
    relationship: Me and Cass are officially great mates. In practice I'm her unpaid maintenance department. >> It keeps me near her, and it keeps me sore.
    has_told: Cass knows I come here. She doesn't know how wrecked I was, or how I am about stopping. >> I'd be ashamed for her to see I'm doing it again.
    others_view: Cass would say I'm the kindest man she ever met, and she couldn't find me anywhere. >> It hurts, because she did look.
    person_response: Cass sighs and says, "Id, what do you actually want?" >> And I panic, like it's a quiz.
    feeling_towards: I'm very fond of Cass, and there's a splinter of anger I've only found lately. >> I'm almost proud of the splinter.
    say_to: I'd say, it really hurt, and I didn't want you to go, and I hope he's nice to you. >> Blimey. All three of those are true.
Baba:
  pronouns: he
  cues: father, dad
  answers:
    description: Baba's seventy, a retired optician. Came from Omdurman to study and never lost the tie. Very dry, very exact. >> He's the steadiest thing I've got, and I forget to be grateful.
    relationship: I go to Baba's every Friday. He makes ful, I mend something that isn't broken, we watch the news from Sudan. >> We love each other like mad, in total silence.
    has_told: Baba knows I see someone. He calls you "your professor". I've not said what we talk about. >> I'd hate him to think he wasn't enough.
    others_view: Baba thinks I run about too much. He says, "Sit, the chair is also your friend." >> I feel rumbled, every time.
    person_response: Baba takes his glasses off, cleans them, and puts the kettle on. >> I used to think that was nothing. I find it quite moving now.
    feeling_towards: I feel huge love for Baba, and I worry. His sisters have had to leave Khartoum, and he's aged. >> I can't think about him dying. My mind just won't load it.
    say_to: I'd say, you stayed, and I noticed. I should have said so. >> That's got me. He'd be so embarrassed.
Mum:
  pronouns: she
  cues: mother
  answers:
    description: Mum's called Jude. She's a potter, in the Algarve. Funny, warm, lights up a room, and then she's in a different room. >> I'm very like her, people say. I never know how to feel about that.
    relationship: Me and Mum get on like a house on fire, about once a year. >> I come home exhausted from being delightful.
    has_told: Mum doesn't know I'm in counselling. She thinks I'm the happiest person she's ever met. >> I made that for her, and I'm stuck with it.
    others_view: Mum would say I'm her sunshine and I've never given her a moment's worry. >> It makes me want to get arrested.
    person_response: If anything's heavy, Mum says, "Oh, my love," and then there's someone at her door. >> I feel the line go slack.
    feeling_towards: I adore Mum, and there's other stuff under that I don't often lift. >> It makes me nervous, even saying there's other stuff.
    say_to: I'd say, I did mind, Mum. >> (Swallows) That's all. That's the whole speech.
Tash:
  pronouns: she
  cues: best friend, best mate, lighting technician
  answers:
    description: Tash does lights at the Vault. Forty, shaved head, two kids, no patience. >> She's the only one who won't let me carry her stuff. It's unnerving.
    relationship: Tash and I have stood next to each other in the dark for seven years. She's my best mate, probably. >> I've never told her. I'd be scared she'd look surprised.
    has_told: Tash knows more than most. She's who gave me the number for this place. >> I still give her the comedy edit, and feel a bit of a cheat.
    others_view: Tash thinks I'm a lovely idiot who needs to sit down. >> I feel quite safe, being thought that.
    person_response: Tash takes the mick, and then leaves a flapjack on the desk. >> I get more from that flapjack than from most hugs.
    feeling_towards: I trust Tash. I'm not even that scared of her leaving, which is odd. >> Maybe that's what it's meant to feel like. It's restful.
    say_to: I'd say, I'm going to be a bit wobbly for a few weeks, and could you notice. >> That's asking for something, isn't it. I've gone all hot.
