label: my mum and dad
cues: parents, mum, dad, mother, father, family, Grimsby, back home, going home, Christmas, overtime, cold store, rent, first in your family, sister, phone home, proud
example_responses:
  person_centred: They matter a great deal to you, and that makes this harder to carry.
  cbt: What do you picture happening if they knew how this term has been?
  psychodynamic: I wonder what you learned at home about what to do when things are hard.
  integrative: Home has come up. How would it be to give that a few minutes?
  solution_focused: What has helped you and your family through something difficult before?
  motivational_interviewing: You want to protect them, and keeping it up is wearing on you.
  gestalt: What happens in your voice as you speak about home?
  existential: Where do you feel you belong, these days?
disclosures:
  - text: Mum and Dad think I'm going in. She rings on Thursdays, and I read her bits off the module page. >> I told her all about a lecture on floodplains. She said it sounded really interesting. I felt like scum.
    emotions: guilty, ashamed, trapped
    key_phrase: think I'm going in
    reflection: You're keeping a whole term going for them, and it sits badly with you.
    open_question: What are those calls like for you?
    confirmation: It doesn't sit right, no.
    transition: It's not like it's free, either.
    follow_ups:
      feeling: I feel guilty about Mum and Dad. I'm rubbish at lying, and it's working anyway. >> It's only working because she trusts me.
      thought: I think, I'll fix it first, and then it won't have been a lie. >> It's getting a bit big to fix. That panics me.
      meaning: I've never lied to Mum and Dad before. Not about anything proper. >> I feel further off than an hour and a half.
      cause: The first week, she asked how it was going and I said fine. Then I had to keep matching it. >> It was only one word. I really regret it.
      What does she ask? What do you talk about? Does she suspect?: She asks what I've learned and what I've had for tea. I make both up. >> She said I sounded bunged up, last time. I'd just woken up. It was five o'clock.
  - text: Dad does Saturdays now, at the cold store, to cover my rent. It's minus twenty-five in there. And I'm in bed. >> He's never mentioned it. I only know because Mum let it slip. I wake up on a Saturday and he's already done eight hours.
    emotions: guilty, ashamed, grateful
    key_phrase: And I'm in bed
    reflection: You set his Saturdays beside yours, and the guilt is hard to bear.
    open_question: What goes on in you when you think of him there?
    confirmation: Saturdays are the worst, yeah.
    transition: And it's a big thing for them, me being here.
    follow_ups:
      feeling: I feel sick about Dad's Saturdays. I can't have the heater on, that day. >> I know that doesn't help him. It just feels wrong being warm.
      thought: I think, he's paying ninety-five quid a week for me to look at a ceiling. >> You'd think that'd get me up. It just makes me heavier.
      meaning: It's how he says stuff. He doesn't talk, he does a shift. >> So it's like he's said something massive and I've ignored him.
      cause: My loan doesn't cover it, and he didn't want me working in term. He said I'd need the time for studying. >> That's the bit that makes me wince.
      What does your dad do? What is the cold store? How long has he worked there?: Dad drives a forklift in a giant freezer, by the docks. Fish fingers, mostly. Twenty-six years. >> His knuckles split every winter. I hate seeing them.
      Did you ask him to? Have you talked to him about the money?: I never asked, and we've never talked about it. It just turns up, with "rent" on it. >> I'd like to say thanks. I'd feel two-faced, now.
  - text: I'm the first one to go to uni. Mum's got my offer letter on the fridge still. And I've got to go home for Christmas in three weeks. >> A month of people asking how it's going. I can do ten minutes on the phone. I can't do a month with my face there.
    emotions: anxious, pressured, trapped
    key_phrase: on the fridge still
    reflection: They're so proud, and going home means there'll be nowhere to hide.
    open_question: What do you imagine when you think about Christmas?
    confirmation: There's no hiding in our house.
    transition: It was already a bit odd in the summer.
    follow_ups:
      feeling: I'm dreading Christmas, and I really want to go home. Both. >> I want my own bed and a proper dinner. I just don't want looking at.
      thought: I think, she'll know as soon as I get off the train. >> Part of me's counting on it, maybe.
      meaning: It's like I'm going for all of us. So I'm not going for all of us, as well. >> That's a lot of people to have in one bed.
      cause: They both left school at sixteen. Mum was clever, she just had to get a job. >> She reads my reading lists. It makes me feel terrible.
      What does the letter say? Why is it on the fridge?: It just says I've got a place. She put it in a plastic wallet, for splashes. >> I was embarrassed at the time, but I liked it.
      What is Christmas like at home? Who will be there?: Christmas is us four, and my nan, and two uncles on Boxing Day. They call me Professor. >> I used to quite like that. I'm going to flinch.
  - text: (Frowns at his hands) I get homesick, and then I go home and I'm still homesick. I said "lunch" in the summer and Dad looked at me. >> He wasn't being funny. He just looked, like I was someone who'd come about the meter. It really hurt.
    level: emotional
    emotions: homesick, lonely, sad, hurt
    key_phrase: still homesick
    reflection: You miss a home that you don't quite fit any more.
    open_question: What is it that you're homesick for?
    confirmation: It's all still there, and I can't get back in it.
    transition: I did nearly tell him, once.
    follow_ups:
      feeling: Sort of stranded. Like I've got off between stations. >> Nobody warns you about that at the open day.
      thought: I thought, he thinks I think I'm better than him. >> I don't. I think he's better than me. It upset me for days.
      meaning: The more it works, uni, the less I'm like them. And they're paying for it. >> It seems a sad thing to save up for.
      cause: I've changed a bit without meaning to. My mates there have got vans and babies. >> We run out of stuff to say by the second pint. I miss them.
      What is wrong with saying lunch? What would you normally say?: It's dinner, at ours. Dinner and tea. >> Here they laugh when I say dinner. So I'm self-conscious at twelve o'clock wherever I am.
      What do you miss about home? What are you homesick for?: I'm homesick for being about fifteen, I think. All of us watching telly, and not having to be anything. >> You can't get a train to that.
  - text: Dad rang, the other week. He never rings. He said, "You all right, then?" and my throat went. I said yeah. He said, "Good lad." >> We both just stayed on for a bit. I could hear his indicator going. I wanted him to come and get me so badly.
    level: emotional
    emotions: sad, lonely, guilty
    key_phrase: my throat went
    reflection: You came so close to telling him, and you both stopped at the edge.
    open_question: What did you want to say to him?
    confirmation: It was right there in my mouth.
    transition: I think I know why I can't.
    follow_ups:
      feeling: Choked. I sat holding the phone for ages after. >> I felt about seven.
      thought: I thought, ask me again. If you ask twice I'll tell you. >> He's not an ask-twice person. Nor am I.
      meaning: I think he knew something was up. That was him trying. >> And I sent him away. It makes me really sad for both of us.
      cause: We've not got the words for it, me and Dad. There's only "all right" and "yeah". >> I was scared of what'd happen if I said a different one.
      Why did he ring? Where was he? What else did he say?: He was pulled over somewhere, after work. Said he was checking my radiator worked. >> He's never cared about a radiator that much.
      What was it like to hear good lad? What does good lad mean?: The top thing Dad says is "good lad". I've had about six. >> It was horrible getting one for a lie.
  - text: (Voice cracks) Mum and Dad put everything on one horse, and it's me. And I don't think I was ever worth it. >> They could've had a new kitchen. They could've saved it for my sister. >> I don't know how you pay someone back for believing in you wrong.
    level: core_belief
    emotions: unworthy, guilty, sad
    key_phrase: everything on one horse
    reflection: What they've given feels like a debt, and you doubt you deserved it.
    open_question: What do you think they were hoping for, for you?
    follow_ups:
      feeling: I feel sorry, to Mum and Dad. Just really, really sorry, all the time. >> I didn't know it was that near the top.
      thought: It's, all them Saturdays, for this. >> I see his gloves on the radiator when I think it.
      meaning: It means I can't just be having a bad time. It's their bad time as well. >> So I've got to keep it from them, and that's lonely.
      cause: Nothing gets wasted at ours. You finish your plate, you turn lights off. >> And I'm the dearest thing they ever bought.
      Would they see it that way? Have they said you owe them? What do they want for you?: They've never said I owe them. Mum just says she wants me to have a job where I'm warm. >> It's not a lot to ask. It makes me want to cry.
answers:
  feeling:
    - About Mum and Dad, guilty, mainly. It's like a stone in my shoe. >> The nicer they are, the bigger it gets.
    - I miss them. I don't think you're meant to, by second year. >> I miss them more when I'm on the phone to them.
  thought:
    - I think, if they find out, they'll be ashamed of me. >> They wouldn't shout. I could cope with shouting.
    - I think, I've took Mum and Dad's money and lied to their faces. >> There's a word for people who do that. I feel sick about it.
  body: When it says Home on my phone, my chest goes tight. I stand up to answer, so I sound awake. >> I'm worn out after, like I've been holding a door shut.
  example: Mum posted me a box last week. Teabags, socks, and some highlighters for my revision. >> I had to put the highlighters in a drawer. I felt that bad.
  meaning: They're who I'd normally go to. Not to talk, just to be near. >> And they're the main ones I'm hiding from. It's lonely.
  self_view: Ungrateful. Spoilt, even, and we've never had enough to be spoilt with. >> I don't like myself much on Thursdays.
  onset: I've been lying to them since the middle of October. >> Six phone calls. I remember all of them, unfortunately.
  frequency: Mum rings once a week, and texts most days. So it's a little lie daily and a big one Thursdays. >> I start dreading it on the Wednesday.
  trigger: The guilt's worst when the rent money lands. First of the month. >> I can't look at my bank. It makes me go hot.
  impact: I've not been home all term. I keep saying I've got too much work on. >> I missed my nan's eightieth. I feel awful about that.
  behaviour: I let it ring, get my story straight, then ring back. Say I was in the library. >> It's scary how smooth I've got.
  coping: I keep the calls short, and ask about the dog. >> You can get five minutes out of the dog. I feel a coward.
  aftermath: After I've spoken to home I get straight back in bed. >> I can still hear her saying "ta-ra, love". It sits on me all night.
  fear:
    - I'm scared Dad'll just nod, and go and do something to the car. >> And never bring it up, for the rest of our lives. That terrifies me.
    - I'm scared Mum'll think it was her fault for encouraging me. >> She'd take the letter off the fridge when I wasn't looking. I couldn't bear it.
  cause: They've given up a lot for me to be here. So it's got to be going well. >> They never said that. I just feel it.
  function: As long as they don't know, there's somewhere I'm still doing well. >> I quite like visiting him, the one they think I am. That's sad, isn't it.
  barrier: I'd have to tell Mum and Dad two things. That I stopped, and that I lied. >> It's the second one I'm ashamed of.
  exception: It's easier with my sister. She sent "u sound dead lol", and I put "bit, yeah". >> That's the truest thing I've told anyone. I felt better for an hour.
  origin: We've never been talkers. When Grandad died, Dad creosoted the fence. >> I held the tin. I felt close to him, actually.
  others_view: Mum and Dad think I'm working too hard. >> She tells me to have a night off. I don't know where to look.
  wish: I wish they just knew, without me having to tell them. And Mum'd put the tea on. >> I'd be so relieved I think I'd sleep for a normal amount.
  scale: The guilt about home's a nine out of ten. >> It's the one thing that's not gone numb. Typical.
  evidence_for: Dad's got no time for skivers. He's had four days off sick in my life. >> I've heard what he calls them. It makes me shrink.
  evidence_against: When I failed my driving test, Dad just took me for chips. And he's been good with my uncle, who has bad spells. >> He goes round and sits with him. I'd forgotten. That helps a bit.
  alternative_view: They might be more upset that I was on my own than about the lectures. >> That sounds like Mum, actually. It gives me a lump.
  friend_perspective: I'd tell him to say something before Christmas, so it's not over the turkey. And that they'd want to know. >> It's dead easy when it's not your mum.
  next_step: I could text Mum that this term's not been great. Text, not ring. >> She'd ring straight back, mind. That's the scary part.
  prediction: Mum'd cry, and Dad'd go silent. Then I reckon they'd get in the car. >> I don't know if I'm dreading that or hoping.
  has_told: Nobody at home knows I've stopped going. >> It's the biggest secret I've ever had. I hate having it.
  Where are you from? Where is home? Where do your parents live?: I'm from Grimsby. The family's all still there. >> People do a face when you say it. I get quite protective.
  When did you last go home? How often do you see your parents?: I've not seen them at home since September, when Dad dropped me off. >> Last year I went every month, with my washing. I miss that.
  Did they push you to go to university? Do your parents put pressure on you? Whose idea was university?: They never pushed. It was my geography teacher's idea, and then mine. >> They just got behind it so hard. I can't even resent them.
  What do your parents do? What does your mum do?: Dad's on the forklifts in a cold store. Mum's in a school kitchen. >> They're both on the go by six. I think about that, and feel useless.
