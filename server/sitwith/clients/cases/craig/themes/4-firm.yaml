label: the business
cues: business, firm, Drummond, developer, owed, owes, debt, invoice, payment, wages, overdraft, bank, savings, cash flow, bust, bankrupt, loft, thirty-eight thousand, accountant
example_responses:
  person_centred: A lot of people depend on you, and you feel the weight of every one of them.
  cbt: When you look at the figures, what do you predict, and how does that affect the rest of your day?
  psychodynamic: I wonder where your feelings about the business go, when they can't be shown there.
  integrative: There's a practical problem here, and there's what it is doing to you. Where shall we start?
  solution_focused: How have you kept the firm going through all of this?
  motivational_interviewing: You take pride in handling it yourself, and it's getting heavy to handle alone.
  gestalt: What happens to your breathing as you talk about the firm?
  existential: What does it mean to you to have your own name on the van?
disclosures:
  - text: There's a developer, Drummond, owes me thirty-eight thousand pounds. Nine kitchens, fitted and signed off eight months ago. There's folk making their dinner in them. >> I paid for every hinge up front. I drive past those flats and I could chew the steering wheel.
    emotions: angry, powerless, worried, wronged
    key_phrase: thirty-eight thousand pounds
    reflection: You kept your side of it, and you've been left to carry the cost.
    open_question: What have those eight months been like?
    confirmation: I did the work and I'm the one that's paying.
    transition: And you should hear me on the phone to him.
    follow_ups:
      feeling: Robbed. And a mug, for letting it get to nine before I saw a penny. >> I was that flattered to get the contract. It makes me squirm.
      thought: I think, he's looked at me and decided I'm somebody you don't have to pay. >> He's paid the roofer. That eats at me.
      meaning: For a firm my size that's the whole year. It's the difference between a business and a hobby. >> Eleven years' graft, hanging on one man's whim. I feel sick.
      cause: Drummond doesn't pay because he doesn't have to. He's got lawyers and I've got a van. >> It's not even personal, which is somehow more insulting.
      Why has he not paid? What is his excuse? What does he say? person_response: Drummond always says it's with accounts, or it's in the next run, or there's a snag list nobody can find. >> He calls me "big man". I could scream.
      Have you taken legal advice? Can you take him to court? Have you chased it?: A solicitor told me I'd win, in about a year, and he'd likely fold the company the week before. >> That cost me two hundred and forty pounds to hear. I felt completely stuck.
  - text: I phone Drummond every Friday and I'm as nice as ninepence. "No bother, whenever you can." The one man that deserves a roaring, and I laugh at his jokes. >> If I annoy him I go to the bottom of the pile. I come off that phone wanting a wash.
    emotions: humiliated, powerless, angry
    key_phrase: I laugh at his jokes
    reflection: You have to swallow it with him, and it's humiliating.
    open_question: Where does all that go when you put the phone down?
    confirmation: Cap in hand, for my own money.
    transition: And Friday's wages day as well.
    follow_ups:
      feeling: Small. Like a wee boy asking for his ball back. >> I can feel myself smiling down the phone, and I despise it.
      thought: I'm thinking, you crawler, the whole time I'm talking. >> I'm harder on me than I am on him. It's degrading.
      meaning: It means I can keep my temper fine with somebody that's got power over me. >> So it's the ones who can't hit back that get it. That's an ugly thing to see.
      cause: I'm nice to Drummond because being pleasant is the only card I've got left. >> I hate needing anything off a man like that.
      Where does the anger go? What happens after the call? Who gets it instead?: After I've phoned Drummond, whoever I meet next gets it. The cupboard door was a Friday, now I think of it. >> I'd never put that together. I feel a bit ill.
      What would you like to say to him? What would you say if you could?: I'd say, that's my children's money, and you're wearing it. >> I've said it in the van a few hundred times. It's no relief.
  - text: I've three men's wages to find every week. I check the bank on my phone at five in the morning, and then again at ten past, in case it's changed. >> Shug's got a mortgage, Marek's got a new baby. I feel I've the lot of them on my back going up a stair.
    emotions: anxious, burdened, exhausted
    key_phrase: three men's wages
    reflection: The worry starts before you're up, and it's for their families as well as yours.
    open_question: What is it like to carry all of them?
    confirmation: Four households, and one overdraft.
    transition: You'll be wondering how I've been paying them.
    follow_ups:
      feeling: Worried sick. It's like a compressor running in the next room, all day. >> You only get peace on a Friday night, and by Saturday it's kicked in again.
      thought: It's just sums. If she pays Monday, and I hold off the merchant, and the van passes. >> I'm doing them when folk are talking to me. It's exhausting.
      meaning: Those men left steady jobs because I asked them. >> I gave my word there'd be work and wages. I'd be ashamed to face them.
      cause: I check because for the second it's loading, the money might be in. >> It's like a scratchcard. I feel a fool every time.
      Do the men know? Have you told your staff?: The boys know he's slow. They don't know how near the edge it is. >> Shug's guessed, I think. He's started bringing his own blades, and it shames me.
      Have you missed any wages? Are you paying yourself? How bad is the overdraft?: They've never been a day late. I've not paid myself properly in five months, and the overdraft's at its limit. >> I'm proud of the first part. It's about all I am proud of.
  - text: (Glances at the door) We had seventeen thousand saved for the loft, so Erin could have a decent room. I've put it through the firm. Lorna thinks it's still there. >> It was only to be for a fortnight. She shows me pictures of skylights, and I feel like a thief.
    level: emotional
    emotions: guilty, ashamed, frightened, trapped
    key_phrase: Lorna thinks it's still there
    reflection: You did it to keep everyone afloat, and now you're alone with a secret that frightens you.
    open_question: What has it been like to keep that from her?
    confirmation: Every day I don't say, it gets bigger.
    transition: And I'm running out of road.
    follow_ups:
      feeling: Sick with guilt. Half of that was her overtime. >> I've never lied to her before. I didn't know it would be so constant.
      thought: I think, Drummond pays, I put it back, and she never needs to know. >> I've been thinking that for five months. I'm not even convincing myself.
      meaning: It means I took a decision that was half hers. That's worse than the money. >> She'd have said yes, as well. That's what I can't forgive myself.
      cause: I didn't ask Lorna because that meant saying I was in trouble. It was easier to press a button at five in the morning. >> Pure pride. It's a dear thing to keep.
      How much is left? When did you take it? What did you spend it on?: It went in five lots, all on wages and the merchant. There's three hundred and twelve pounds left. >> I know it to the penny. I see it when I shut my eyes.
      What if she finds out? Will you tell her? How would she react?: She could look any day. I think she'd get over the money. I don't know about the five months. >> On top of the temper, it might be the finish. I'm petrified.
  - text: I reckon the firm's got till about the end of next month. I've not said that out loud. I'm that tired, and there's nobody I can turn round to and say, what do I do? >> Everybody turns round to me. I'd give anything for somebody to come in and say, shift over, son, I'll get this.
    level: emotional
    emotions: exhausted, alone, frightened, overwhelmed
    key_phrase: nobody I can turn round to
    reflection: You're worn out and frightened, and there's no one behind you.
    open_question: What would it be like to have someone to turn to?
    confirmation: I look over my shoulder and it's just wall.
    transition: Not that I'd ask, if there was.
    follow_ups:
      feeling: Done in. And lonely, in a way I didn't know you could be at work. >> It's a relief to say it, and I didn't expect that.
      thought: I think, just get to Friday. I've not had a thought longer than a week since the spring. >> It's like bailing. You daren't look up.
      meaning: It'd be peeling my own name off the van. In a town where everybody knows me. >> I can feel the heat gun in my hand. It's humiliating.
      cause: There's nobody because I've made sure of it. I've told the whole world I'm flying. >> I built this corner myself, and I'm trapped in it.
      What happens at the end of next month? Why then?: The VAT's due, and the merchant's stopping my account. I can do one or the other. >> I've known the date for weeks. It's like watching a lorry reverse at you.
      What would you do if the firm closed? Could you get another job?: I'd get a start with anybody, a good joiner always will. I'd likely earn more. >> It's not starving I'm scared of. It's being seen to have failed.
  - text: (Very level) A man that can't pay his way is nothing. I'd never say that about anybody else. But if I need help, I'm nothing, and I'd rather be hated than have folk know. >> So I let them think I'm a bad-tempered swine. It's less shameful than them knowing I'm sinking.
    level: core_belief
    emotions: ashamed, worthless, frightened
    key_phrase: if I need help, I'm nothing
    reflection: Being feared has felt more bearable than being seen to struggle.
    open_question: How is it that I know now?
    follow_ups:
      feeling: Stripped. Like one of those dreams where you're at the shops in your pants. >> I keep checking your face for pity. I couldn't stand that.
      thought: It's, stand on your own feet or don't stand. >> It's that deep in me I took it for common sense. It's a hard way to live.
      meaning: It means I've been letting my family pay for my pride. >> I thought I was sparing them. That's a bitter one.
      cause: Where I grew up, you could be a drunk or a bully and still hold your head up. But not if you owed. >> I swallowed that whole. I never thought to check it.
      Why is it different for other people? Would you think that of a friend?: When Shug went bankrupt years ago I thought he was the bravest man I knew, turning up at my door for a start. >> I never thought less of him for a second. It's confusing, that.
      Who would you least want to know? Who would think you were nothing?: It's my father I'd least want knowing. He can hardly speak, and I'd still hear it. >> Forty-one, and I'm scared of a look.
answers:
  feeling:
    - About the business, I'm worried from the minute I wake. It just comes out looking like bad temper. >> I don't have a worried face. I've only got the one.
    - Bitter. I did everything right and I'm the one lying awake. >> I used to believe good work looked after you. I feel cheated.
  thought:
    - I think, it's all going down and it's my fault for being greedy. >> I should have stuck to wee jobs for nice people. I kick myself daily.
    - I think, one more thing goes wrong and that's us. >> So every dropped screw sounds like the one. I'm a bag of nerves.
  body: Money gets me in the gut. Heartburn, right up to the back of my throat. >> I buy Rennies by the box. It's like I've swallowed flux.
  example: My card got declined at the merchant's last week, with two plumbers I know standing behind me. I made a joke about the chip. >> I could feel my ears burning all the way to the van.
  meaning: That firm's the one thing I made from nothing. It's my proof I turned out all right. >> If it goes, I'm frightened the proof goes with it.
  self_view: It tells me I'm a good joiner that got above himself. >> I can hear folk saying it. It makes me cringe.
  onset: The money was due eight months ago. I started properly sweating about two months after. >> Before that I'd never been overdrawn in my life. It's been a shock.
  frequency: I think about the money every few minutes. It's easier to tell you when I don't. >> When I'm scribing a panel, that's about it. It's wearing me away.
  trigger: The worry starts when the phone goes with a number I know. Or anybody at home mentions something we need. >> School shoes can do it. I feel cornered.
  impact: I'm taking every job going, six days a week, and pricing at night. There's nothing left of me for the house. >> I'm doing it for them and they never see me. It's a sickener.
  behaviour: I shuffle it about. Pay who's shouting, dodge who isn't, and keep the envelopes in the van. >> I've turned into a wee Drummond myself. I hate that.
  coping: I work. If I'm on the tools I feel I'm doing something about it. >> You can't plane your way out of thirty-eight grand, but it calms me.
  aftermath: Once the wages are out I get about an hour's peace. Then I start on next week's. >> There's no finish to it. That's what gets you down.
  fear:
    - I'm feart I'll have to stand in the unit and tell three men that's it. >> I've rehearsed it. I never get past Shug's face.
    - Then it's the house, because I signed a guarantee. And everybody knowing. >> I come out in a sweat just saying it.
  cause: I put too many eggs in one basket and took a man's handshake for a deposit. >> I'd have slaughtered anybody else for that. I'm embarrassed.
  function: Keeping the figures to myself means I'm still the man that's doing well. >> As long as nobody knows, it's not quite happened. That's a comfort, of a sort.
  barrier: To get help I'd have to lay it all out on somebody's desk and watch them read it. >> I'd sooner have a tooth out. It's the shame.
  exception: I did a wee kitchen for an old couple in Elderslie last month. They paid on the day and she cried at the drawers. >> I remembered I'm good at this. I whistled going home.
  origin: My father was laid off when I was nine, and that was the worst year in our house. >> I learned that no money means look out. I still feel it in my stomach.
  others_view: Everybody thinks I'm coining it. Two vans, booked solid. >> They say, it's all right for you. I just grin, and feel a fraud.
  wish: I want paid. Failing that, I want to know where I stand, even if it's bad. >> It's the dangling I can't take.
  scale: The money worry's an eight out of ten. Nine and a half on a Thursday night. >> I've got so used to it that it's strange to hear it's high.
  evidence_for: I took the job without a deposit, I ignored two folk who warned me, and the account's empty. >> That's fairly conclusive. I feel stupid.
  evidence_against: Drummond's done the same to a plumber and a tiler, both smarter than me. And my order book's full. >> So it's a sound firm with one hole in it. That's a wee bit easier to look at.
  alternative_view: You could say I was stolen from, and I've kept three men in work for eight months regardless. >> I'd admire that in somebody else. It feels odd on me.
  friend_perspective: I'd tell a pal, get to your accountant on Monday and tell your wife tonight. It's only money. >> I'd think he was daft to be ashamed. Funny, that.
  next_step: I could take the envelopes out of the van and go and see the accountant. She's left three messages. >> It's an hour of my life. I'm dreading it, but I could.
  prediction: I expect the accountant would take her glasses off and ask why I didn't come sooner. >> Then there'd maybe be a plan. I'm nearly scared to hope.
  has_told: Lorna knows there's a slow payer. Nobody knows the size of it but me, the bank and a solicitor. >> It's a heavy thing to have to yourself.
  How long have you had the business? How did you start the firm?: I've had the firm eleven years. I started with a second-hand Transit and a card in the chip shop. >> I was never happier than that first year. I'm proud of it yet.
  Who is Drummond? What is the developer like?: Drummond does up old mills into flats. Gilet, good teeth, remembers your children's names. >> I liked him. That's what galls me.
  Have you had debt advice? Have you spoken to the bank? Have you seen your accountant?: I've been dodging the accountant since the summer, and the bank's just an app. >> I know there's helplines. I'd feel like a charity case.
  Is the anger linked to the money? Did your temper get worse when he did not pay?: The money's eight months late and I've been murder for about eight months. I can count. >> I don't want it used as an excuse, though. That would feel like cheating.
