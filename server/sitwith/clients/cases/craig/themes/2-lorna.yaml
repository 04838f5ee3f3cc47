label: me and Lorna
cues: Lorna, wife, marriage, married, ultimatum, move out, leave you, last chance, your relationship, the two of you, on trial, divorce, separate, holdall, eggshells, couple
example_responses:
  person_centred: She matters enormously to you, and you don't know where you stand with her.
  cbt: When she goes quiet, what do you tell yourself that it means?
  psychodynamic: I wonder whether feeling assessed at home is something that you feel here with me too.
  integrative: Would it help to think about what you might say to her, or first about how this is for you?
  solution_focused: What would Lorna see you doing that would tell her things were on the mend?
  motivational_interviewing: Coming here was her condition. What would you want from it for yourself?
  gestalt: What happens in you right now, as you picture her?
  existential: What kind of husband do you want to be, whatever she decides?
disclosures:
  - text: I'm on trial in my own house. Lorna said see somebody or move out, so I'm seeing somebody, and she's still watching me like a pan of milk. >> She never says anything. I put a cup down a bit hard and her head comes up. It gets right under my skin.
    emotions: resentful, judged, frustrated, insecure
    key_phrase: on trial in my own house
    reflection: You've done what she asked, and you still can't relax at home.
    open_question: What is it like to be watched like that?
    confirmation: No verdict and no date for one.
    transition: So I'm on my best behaviour, and that's wrong too.
    follow_ups:
      feeling: I'm tense in the house. Like driving with the police behind you. You start making mistakes you'd never make. >> I used to breathe out when I came in that door. I miss it.
      thought: I think, what more do you want? I'm going, I'm paying, I've not said boo. >> Then I think, she wants to be sure, and I can't give her that. It's maddening.
      meaning: It means fourteen years count for less than one teatime. >> I know it wasn't only the one. It still hurts.
      cause: She watches because she doesn't trust it yet. I've said sorry before and been back at it in a fortnight. >> I'd not trust it either. That doesn't make it nicer to live with.
      What exactly did she say? How did she tell you? When did she give you the ultimatum?: It was the night of the cupboard door, once the kids were down. Lorna said, "I'll not have them brought up listening for you." >> She was dead calm, folding towels. That frightened me more than a row would have.
      Do you think she means it? Would she really make you leave?: Lorna's never said a thing she didn't mean in her life. >> It's what I liked about her. It's not so comfortable from this end.
  - text: I've been that careful not to shout at home that I've more or less stopped talking. Lorna says it's like living with a lodger who's had bad news. >> I thought quiet was what she ordered. I feel like I can't win.
    emotions: stuck, frustrated, lonely, confused
    key_phrase: more or less stopped talking
    reflection: The only safe way that you've found is to shut down, and that loses her too.
    open_question: What are you holding back when you go quiet?
    confirmation: It's loud or it's off. I've no dimmer.
    transition: And then I found out something I wasn't meant to.
    follow_ups:
      feeling: I feel bottled. And lonely, if that's not daft, with three other people in the room. >> I can hear them laughing in the kitchen and I stay where I am.
      thought: I think, say nothing and you can't say the wrong thing. >> I run every sentence past myself first, and by then they've moved on. It's tiring.
      meaning: It means not shouting isn't going to be enough, and that was my whole plan. >> I don't know what else there is. That's a worry.
      cause: Because I don't trust what's behind the first sentence. If I start on my day, it might all come. >> It feels safer with the water off at the mains.
      What did she mean by a lodger? What does she want from you?: Lorna says she never asked for silence, she asked for me without the roaring. She wants to know what's wrong. >> That's the one thing I'm not keen to supply.
      What did you say back? How did you answer her?: I said I was just tired, and went and put the bins out. It wasn't bin night. >> She watched me from the window. I felt a right clown.
  - text: I saw a text on Lorna's phone, to Erin. It said, "Dad's had a bad day, keep it down." I scrolled up. There was months of them. >> She's been putting out a forecast. I thought I was coming home to a peaceful house, and I was gutted.
    emotions: hurt, shocked, ashamed
    key_phrase: months of them
    reflection: You saw how they've been arranging themselves around you, and it shook you.
    open_question: What went on in you as you scrolled?
    confirmation: A whole system, and I never knew it was running.
    transition: I did ask her one thing, after that.
    follow_ups:
      feeling: I was angry for about three seconds, at being talked about. Then I just felt winded. >> I had to sit down on the edge of the bath.
      thought: I thought, how does she know it's a bad day? And it's from how I say hello on the phone. >> She's had to get that good at me. It's shaming.
      meaning: It means there's them, and there's me. They're a wee team, and I'm what they're a team about. >> I've never felt so far outside my own family.
      cause: She does it to protect them. And to protect me from myself, knowing her. >> I can't even be annoyed. I'd like to be.
      Why were you looking at her phone? How did you see the text? Do you check her phone?: She'd handed me it to find a photo, and the messages were open. I don't go through her phone. >> I shouldn't have scrolled. I felt like a burglar.
      What did Erin reply? What did your daughter say back?: Erin just sends a thumbs up. One time she put, "I'll take Finn upstairs." >> She's twelve. That one went through me like a nail.
      Does she know you saw them? Did you tell her you read the texts?: I never let on I'd seen them. I handed the phone back and said it was a nice photo. >> I'd not know how to bring it up without it sounding like a complaint.
  - text: (Turns his wedding ring) I asked Lorna if she was scared of me. I was expecting "don't be daft". She had to think about it. >> It was maybe four seconds. I've never stood in anything as long as those four seconds.
    level: emotional
    emotions: devastated, ashamed, hurt, shocked
    key_phrase: She had to think about it
    reflection: That pause told you something that you never wanted to be true.
    open_question: What was it like, waiting for her answer?
    confirmation: The pause was the answer, really.
    transition: So now there's a thing I do every night.
    follow_ups:
      feeling: Heartsick. I'm the one that's meant to go downstairs when there's a noise. >> And it turns out I'm the noise.
      thought: I thought, say no. Please, just say no, even if it's a lie. >> She thought too much of me to lie. I'm trying to be grateful.
      meaning: It means never lifting my hands isn't the defence I thought it was. >> I've leaned on that for years. I feel I've nothing to say for myself.
      cause: I asked because I wanted let off. I was fishing for a cuddle, if I'm truthful. >> I'd not have asked if I'd thought there was any doubt. That's how blind I was.
      What did she say in the end? What was her answer? person_response: Lorna said, "Not that you'd hit me. But my stomach goes when I hear the van." >> She said it kindly. I'd have found it easier if she'd thrown something.
      What did you do then? What did you say to her?: I said, "Right." And I dried the same pot till she went up to bed. >> I didn't argue, at least. I was too ashamed to.
  - text: Every night when I turn into our street, I look for Lorna's car. Till I see it I can't get a breath. I'm terrified she'll have taken them and gone. >> Then it's there, and I walk in with a face like fizz, because I've had a fright. She's no idea I'm glad to see her.
    level: emotional
    emotions: terrified, insecure, lonely
    key_phrase: I look for Lorna's car
    reflection: You're so afraid of losing her, and all that she gets to see is the scowl.
    open_question: What would you want her to know about that moment?
    confirmation: She gets the face and never the reason.
    transition: I've never really understood why she stayed this long.
    follow_ups:
      feeling: It's dread, from the roundabout on. Then a relief that makes my legs weak. >> Every night, that. I'm done in before I've my jacket off.
      thought: I think, this is the night, and you've nobody to blame. >> I've even pictured where she'd leave the note. It's torture.
      meaning: She's the only person that ever made me feel easy. Without her I'm just a man with a van. >> I love her. I don't think I've said it since her fortieth.
      cause: I think Lorna might go because she'd be within her rights. If it was Erin married to me, I'd be round with the van to flit her. >> That's a sore thing to know about yourself.
      Has the car ever not been there? What if the car was gone?: One night she was at the big Asda. I sat outside the house for ten minutes and couldn't go in. >> I carried the bags in for her and said nothing. I was near greeting.
      Where would she go? Would you try to stop her?: She'd go to her sister's in Largs. I'd not stand in her road. >> I'd just be sitting in that good kitchen on my own, heartbroken.
  - text: (Voice roughens) I don't think I'm somebody you'd keep for the company. I'm handy and I bring money in. Take that off me and I can't see what she'd want. >> So I do another job on the house when what she's asking for is me. I'm scared there's not enough there to hand over.
    level: core_belief
    emotions: unlovable, sad, frightened
    key_phrase: somebody you'd keep for the company
    reflection: You can believe that you're useful to her, and hardly at all that you're wanted.
    open_question: What is it like to live with that doubt beside her?
    follow_ups:
      feeling: I feel sad. A heavy, old kind of sad. I'm not used to it sitting still like this. >> Usually I'd have turned it into something louder by now.
      thought: It's, earn your keep. That's all. Earn your keep, son. >> I can't sit on my own couch without feeling I should be fixing it.
      meaning: It means I can never have a bad year. I'd be out of a job as a husband. >> No wonder I'm wound so tight.
      cause: I never saw a man just be liked, in a house. He provided and you put up with him. >> I thought that was the deal. It's a bleak one.
      What would Lorna say she wants? Why did she marry you? What does she see in you?: She says I made her laugh till she was sick on the Millport ferry. I'd not a penny then. >> So that doesn't fit my theory. I'd love to believe her.
      What jobs have you done on the house? What have you built for her?: Since the cupboard I've done her a window seat and shelved the whole utility. >> She said, "It's lovely, Craig, will you sit down." I didn't know how.
answers:
  feeling:
    - Round Lorna I feel like a dog that's been at the bin. Guilty, and hoping to be spoken to. >> Then I get annoyed at feeling like that in my own house.
    - I miss Lorna. She's eighteen inches away every night and I miss her. >> It's a sore, stupid kind of feeling.
  thought:
    - I think, Lorna's already made her mind up. This is just so she can say she tried. >> It makes me want to chuck it before I'm chucked.
    - I think, she used to be on my side. >> She was the one person I never had to argue my case with. That's a big loss.
  body: When Lorna says "can we talk", my chest goes like a ratchet strap. One click tighter every word. >> I have to stand up. She thinks I'm squaring up, and I'm only trying to breathe.
  example: On Saturday I dropped a fork and swore, just ordinary swearing. Lorna was in the doorway in a second with her eyes on the kids. >> It was a fork. I felt like a criminal.
  meaning: The hardest bit is she's not being unfair. If she was, I could fight it. >> I've no practice at being in the wrong for this long. It's grinding me down.
  self_view: As a husband I'd say I'm reliable and hard to live with. >> It's not what you'd want on your headstone. It saddens me.
  onset: Lorna and I were good up to about last year. It's been polite since the cupboard door, so six weeks. >> We were never polite. I can't stand it.
  frequency: The atmosphere's there every night. We get maybe ten minutes a week where we both forget. >> Then one of us remembers, and you feel it go.
  trigger: It's when she asks, "Are you all right?" in the careful voice. >> I feel handled. Like something that came with a warning on the box.
  impact: We don't have folk round any more. She goes up at ten and I sit till I know she's sleeping. >> It's a lonely way to be married.
  behaviour: I say "fine" and go out to the garage. There's always something needing sharpened. >> I've the sharpest chisels in Renfrewshire and I'm miserable.
  coping: I do things for her. Fill her car, de-ice it, fix stuff before she's noticed it's broke. >> I'm hoping she can read it. It's frustrating when she can't.
  aftermath: After words, Lorna goes very calm and gets on with the packed lunches. I hang about. >> Nothing gets settled. I go to bed with it lying on my chest.
  fear:
    - I'm feart Lorna will tell me to go, and be nice about it. >> I'd have no answer. That's what frightens me.
    - I'm feart I'd move out and they'd all be happier. The house would be noisy again. >> I can picture it very clearly, and it cuts me in two.
  cause: She's had years of smoothing things over, and the door was the finish. >> It was because it was in front of the wee man. I respect her for it, sore as it is.
  function: If I keep my distance I can't do her any damage. And she can't ask me things. >> It's safe enough. It's just perishing cold.
  barrier: If I open up to Lorna, one thing leads to another, and there's things I'm not ready for her to know. >> Nothing like another woman. I'm just ashamed of how I've managed.
  exception: Two Sundays ago we took the dog up the Braes and she took my arm on the muddy bit. And kept it. >> It's easier side by side, walking. I was happy for a mile.
  origin: My mother used to watch my father the way Lorna watches me. Same tilt of the head. >> I'd rather not have noticed that. It turns my stomach.
  others_view: Lorna's sister thinks I should've been out on my ear. Lorna says I'm a good man making a bad job of it. >> I hang on to the first half of that.
  wish: I want Lorna to slag me off again. She used to take the mickey out of me all day long. >> You only do that to somebody you feel safe with. I'd love it back.
  scale: Me and Lorna are at about four out of ten. We were a nine for years. >> I know what we can be, which makes four harder to take.
  evidence_for: She's not booked next summer. She always has it booked by now. >> And she's gone up to four days at her work. I read a lot into that, and it worries me.
  evidence_against: She found your number, and she asks how I got on. She still keeps my dinner warm. >> You'd not go to that bother for a man you'd finished with. That's some comfort.
  alternative_view: Could be she's not decided anything. Could be she's hoping, and scared to show it. >> That would make two of us. I feel softer, thinking that.
  friend_perspective: I'd tell a pal, she's given you a chance, ya eejit, not your jotters. Go in and talk to her. >> I'm full of sense for other people.
  next_step: I could go up to bed when Lorna does, one night, and tell her one true thing about my day. >> In the dark might be easier. I'm nervous even planning it.
  prediction: If I talked to Lorna properly I think she'd go quiet, then ask a lot of questions, then maybe take my hand. >> It's the questions I'm dreading.
  has_told: None of my pals know I'm on a last warning at home. I've not told Lorna how much it's got to me, either. >> It's a lot to cart about by yourself.
  How did you meet? Where did you meet Lorna?: I met Lorna when I got a skelf in my eye and she was the optician. She called me an idiot for not wearing goggles. >> I went back twice with nothing wrong with me. It still makes me grin.
  Do you argue? Do you shout at Lorna? What do you row about?: I've shouted at her, over bills and nonsense. Not since the cupboard door. We don't even argue now. >> I never thought I'd be nostalgic for a row.
  Would you go to couples counselling? Would she come with you?: Lorna says it's mine to sort first, and she'll come when it's about the two of us. >> I was raging at that. She's probably right.
  Do you control what she does? Can she see her friends? Does she have her own money?: Lorna's got her own wage, her own car and her own pals, and goes where she likes. >> I know why you're asking. It's grim being a man that gets asked.
