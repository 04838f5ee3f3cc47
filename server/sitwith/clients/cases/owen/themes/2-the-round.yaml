label: the round
cues: the round, your round, postman, the post, delivery, deliveries, van, route, Royal Mail, sorting office, customers, farms, January, reorganised, Gary, Mrs Dodds, parcels, Ashington
example_responses:
  person_centred: That round has been far more to you than a job.
  cbt: When you think about January, what's the first thing that goes through your mind?
  psychodynamic: I wonder whether this change at work touches other things that you've had taken from you.
  integrative: Would it be more use to look at your options at work, or at what the round has meant?
  solution_focused: Which part of the working day still goes a little better, and what do you bring to it?
  motivational_interviewing: You didn't choose this change, and the people on that round still matter to you.
  gestalt: Take me up the valley with you, as if it were now. What do you notice?
  existential: What has it given your life, to be the one who comes up that road each day?
disclosures:
  - text: They've put a date on it, with the round. The twelfth of January. It's to be split between two vans from Alnwick, and I'm offered parcels in Ashington. >> Twenty-nine years, and it was one side of a sheet of paper. I read it in the yard and then I went and did the round.
    emotions: discarded, sad, powerless, resigned
    key_phrase: put a date on it
    reflection: Most of your working life, ended in a few lines, and you had no say.
    open_question: What was it like to read that?
    confirmation: No say at all.
    transition: They don't know what the job is, that's the thing.
    follow_ups:
      feeling: I felt like an old gate they'd found they could do without. >> I'd have expected to be angry. I just went heavy.
      thought: I thought, well, that's the last one. That's the set. >> It seemed to fit, somehow, with the rest of the year.
      meaning: The round's the only reason I've had for getting up. >> I can see as far as the twelfth, and then it's like the edge of the map.
      cause: It's eighty miles for a hundred and forty doors, and nobody writes letters. It doesn't pay. >> I can't even say they're wrong. That makes it harder to swallow.
      What would the new job be? Will you take the parcels job? What about Ashington?: Ashington's a hundred and fifty drops a day round the estates, with a machine timing you. I've not sent the form back. >> I can't picture myself there. I've not really tried.
      Who told you? How did you find out? What did your manager say?: Gary, the manager, handed it me. He's about thirty. He said it wasn't a reflection on me. >> He was that uncomfortable, I ended up feeling sorry for him.
  - text: It's not the letters. I take prescriptions up, I tell them if there's a ewe on her back. There's old Mrs Dodds sees nobody else from Monday to Saturday. >> I know by her curtains if she's all right. You can't put that on a handover sheet, and it worries me.
    emotions: worried, protective, sad, unappreciated
    key_phrase: It's not the letters
    reflection: You've been quietly watching over that whole valley, and nobody has counted it.
    open_question: What has it meant to you, being that person for them?
    confirmation: I've kept an eye, aye.
    transition: Not that I've been much good to them lately.
    follow_ups:
      feeling: I was proud of it, on the quiet. Now I feel I'm walking out on them. >> It's not my doing, but it's my face they'll miss.
      thought: I think, who's going to notice, when it's a different lad every day? >> Somebody could be in a bad way for weeks, and nobody know. It bothers me.
      meaning: It's where I fitted. I'm no talker, but I could do two minutes at a gate. >> A hundred and forty lots of two minutes was all the company I needed.
      cause: You can't go to a door every day for years and not get to care what's behind it. >> Nobody asked me to. It just grew, and I was glad of it.
      Who is Mrs Dodds? Have you told her? What will happen to her?: Mrs Dodds is ninety-one, at the very top house. I found her with a broken hip once. I've not told her I'm finishing. >> She has a scone out for me every day. I haven't the heart.
  - text: I've started making mistakes. I put the Robsons' post in at the wrong farm, twice. And I leave things in the box at the road end now, so as not to have to talk. >> I never had a wrong delivery in my life. I sat in the van after and felt the shame go right down to my boots.
    emotions: ashamed, withdrawn, low
    key_phrase: started making mistakes
    reflection: You've always taken such care, and it shames you to feel it slipping.
    open_question: What is it like to find yourself avoiding them?
    confirmation: It's slipping, and I can't get a grip of it.
    transition: And some days I just stop.
    follow_ups:
      feeling: I feel a fraud in the uniform. They wave, and I make out I've not seen. >> These are folk that came to my wedding. It's a mean feeling.
      thought: I think, they're right to be shot of you. >> It's almost a comfort, having it make sense.
      meaning: The job was the one thing I'd not made a mess of. >> I'd have liked to hand it back in good order. It grieves me.
      cause: My head's full of wet wool. I read an address and it's gone by the time I've looked up. >> I've wondered if I'm going the way of Dad, and that frightens me.
      Has anyone noticed? Did anyone complain? What did they say about the mistake?: Nobody's complained. Jean Robson just drove it over herself and asked if I was keeping well. >> I'd sooner she'd played war. Kindness goes through me, just now.
  - text: (Rubs his knee) I pull in at the top of the valley, where there's no signal, and turn the engine off. Last Tuesday I found I was crying. I don't know how long for. >> There was no noise to it. It just ran, like a drain. Then I wiped my face on a mail sack and did the rest.
    level: emotional
    emotions: sad, lonely, ashamed, despairing
    key_phrase: I found I was crying
    reflection: You had to get to where nobody could reach you before it could come out.
    open_question: What do you think those tears were for?
    confirmation: It's the only place it can come.
    transition: I think I know what started it.
    follow_ups:
      feeling: I felt like something left out on the hill. >> It didn't ease me, the way they say. I was just colder after.
      thought: I thought, I could sit here all day and it'd be teatime before anybody wondered. >> And it'd be the van they were looking for. That's a lonely thought.
      meaning: It showed me I'm not holding. I'd thought I was, just about. >> It shook me, it coming without my say-so.
      cause: That's the turning place. It's as far as the road goes, and then you've to come back. >> It's the coming back I find hard.
      How long do you stop for? How often do you pull in there? Had you cried before?: I stop up there most days now, twenty minutes or so. That's the first I'd cried since I was a bairn. >> I didn't know what it was, for a second. I felt daft.
  - text: It hurts, how easy it's been to do without me. I dug that van through the snow in 2010 to get folk their pensions. And it turns out a computer can rub me out in an afternoon. >> I wasn't wanting a medal. I just thought it had been adding up to something.
    level: emotional
    emotions: hurt, discarded, bitter, sad
    key_phrase: do without me
    reflection: You gave it everything, believing it counted, and you feel rubbed out.
    open_question: What had you hoped it was adding up to?
    confirmation: I did think it counted.
    transition: And without it I don't amount to much.
    follow_ups:
      feeling: It's a sore, foolish feeling. Like finding you've been waving at somebody who wasn't waving at you. >> I gave that job the best of me. There were others could have done with it.
      thought: I think, by Easter they'll have forgotten what you were called. >> I think the valley will close over me like water. It makes me feel very slight.
      meaning: It means I was only ever a cost. I'd been going about thinking I was a neighbour. >> That's hard to learn at my age.
      cause: The ones that decide have never been up the valley. It's just a long thin line on a screen. >> There's nobody to be angry at, so it goes inward.
      What happened in the snow? What did you do in 2010?: The road was blocked nine days. I went as far as I could dig, and did the top farms on foot, with a sledge. >> They came out and cheered at Barrowburn. I've never felt so much use.
  - text: (Quietly) Take the red van away and there's nobody there. Folk aren't pleased to see me, they're pleased to see the post. I've never had any other reason to knock on a door. >> I've hid behind that job all my life. On my own account, I don't think I'm worth opening to.
    level: core_belief
    emotions: worthless, lonely, ashamed
    key_phrase: there's nobody there
    reflection: You can't believe that anyone would want Owen, with nothing in his hands.
    open_question: What is it like to be here with me, with nothing to deliver?
    follow_ups:
      feeling: I feel like I'm stood on a step in my vest. >> It's a raw thing to own. I've known it a long time.
      thought: It's, what would they want with you? >> I hear it whenever I think of calling on anybody. It turns me back at the gate.
      meaning: It means that come January I'll not see a soul. I'll not have the excuse. >> I've looked at that, and it's very dark.
      cause: I was a shy lad, and the uniform did the talking. I never had to find out if I'd do without it. >> It feels late to be finding out now.
      Has anyone wanted to see you for yourself? Does anyone ask you in? What about on your days off?: Mrs Dodds did send a scone down with the relief man, the week I had flu. There was no post in that for her. >> I'd forgotten. I don't know what to do with it, quite.
answers:
  feeling:
    - About the round, I feel like I'm at a long funeral. Every gate, I think, that's forty more times I'll open you. >> It's a dull, steady sadness.
    - I feel thrown out, and too tired to be properly sore about it. >> The union man was angrier than me. I envied him the energy.
  thought:
    - I think, I'm no good for anything else. >> Fifty-two, with one skill, and it's knowing where folk live. It makes me feel finished.
    - I think, just get them through Christmas. Do that right. >> It's something to steer by. I don't look past it.
  body: My stomach drops when I turn into the yard. And I grip that wheel till my hands ache. >> By the last farm I can hardly lift my arm to wave.
  example: On Monday they sent a lad round with me, to map it. He asked what the scone was for, and I said it wasn't for anything. >> I felt I'd been showing a buyer round my own house.
  meaning: The round's the last place I'm expected. >> If I'm ten minutes late, somebody looks at a clock. I'll miss being looked for.
  self_view: I reckon I'm a leftover. Like the phone boxes. >> Folk are fond of them, but they'd not use one. It's a humbling thought.
  onset: There's been talk about the round since the spring. We were told in September, and now there's a date. >> I'd been holding on to its maybe not happening. I felt that go.
  frequency: Losing the round's on my mind from loading up to cashing in, six days a week. >> You can't get away from a thing when you're driving through it.
  trigger: It's worst when somebody says, "See you tomorrow, Owen," or, "What would we do without you?" >> They'll find out soon enough. It catches me under the ribs.
  impact: It's taken the good out of the weeks I've got left on it. I can't enjoy a mile. >> And that was the last part of the day I could stand.
  behaviour: I keep my head down and get round quick. I've stopped taking my bait in with the others. >> I eat it in the van, or I don't. It's lonely, but it's less effort.
  coping: I just do the next gate. I don't let myself think further than that. >> It gets the post out. It does nowt for me.
  aftermath: When I hang the keys up, it's like being switched off at the wall. >> I've to stand a minute before I can think how to go home.
  fear:
    - I'm afraid I'd not keep up, on parcels. Some young lad having to carry me. >> I'd be mortified, being the slow one.
    - I'm afraid of that first Monday, waking up with nowhere I've to be. >> I don't trust myself with that much day.
  cause: I put too much in the one basket. Whenever things were bad at home, I'd the round to go to. >> I never thought it could be taken off me. I feel a fool for that.
  function: Keeping off the doorsteps means nobody gets a good look at me. >> They're stock folk. They can tell when a beast's not right, and I'm scared they'd see.
  barrier: The union would appeal it if I asked, and the valley would get up a petition. I can't face being a cause. >> All that fuss, with my name on. I'd want the ground to open.
  exception: I got a tup out of a cattle grid the other week. For a quarter of an hour I never thought about myself. >> I was clarted to the eyes, and I felt nearly like a person.
  origin: Dad was put off the hill at sixty, when the estate planted it with trees. He got a letter and all. >> I watched him shrink that winter. It frightened me then, and here I am.
  others_view: The lads in the office think I've taken it well. Most of the valley doesn't know yet. >> They'll be sorry, I suppose. I can't seem to feel that it's anything to do with me.
  wish: I'd have liked to do it till I was sixty-five and then show the next one where the dogs bite. >> It wasn't a big thing to want. That's what stings.
  scale: Losing the round's a seven out of ten, day to day. It was ten when I saw the date in print. >> It's the sort of pain you go quiet with.
  evidence_for: I left school with two exams, I can't work a computer, and I'm getting the job I do know wrong. >> I'd not take me on. That's a dismal thing to know.
  evidence_against: I can wall, and lamb, and drive anything. And the community bus did ask if I'd ever think of it. >> I'd put that clean out of my mind. It's funny what you don't let count.
  alternative_view: I suppose it's the round they've finished with, and that's not just the same as me being finished. >> I can see there's a gap between the two. I can't get my fingers in it yet.
  friend_perspective: I'd tell another man it was a rotten way to be treated, and he'd every right to be cut up. >> I'd not tell him he was scrap. It'd never enter my head.
  next_step: I could tell Mrs Dodds myself, before she hears it. Go in and sit down for the scone, for once. >> I'd be nervous. She's a way of looking at you.
  prediction: If I told them up the valley, they'd be up in arms, and then they'd be kind. I'd likely fill up. >> I dread that more than the parcels.
  has_told: I've told nobody what the round going has done to me. I said, "Ah well, it's progress." >> They seemed glad to leave it there, and I felt a bit more alone.
  Could you appeal? Is the union involved? Can you fight it?: There's an appeal form, to be in by the end of the month. It's in the glovebox. >> It seems a lot of writing, for a man who can't see the spring.
  Could you take redundancy? Could you retire? What are your options?: The choice they've given me is parcels or a bit of a pay-off. I'm too young for the pension. >> I look at the two boxes and feel nothing for either.
  Where does your round go? What is the round like? How far do you drive?: My round goes from Rothbury right up the Coquet to the border, near enough. Eighty miles, and thirty-one gates. >> I know every pothole like a relation. I've loved it, really.
  Are you safe to drive? Have you thought of going off sick? Are you fit for work?: I'm steady enough at the wheel, and I go slow. The doctor offered me a sick note and I'd not have it. >> I'm better in the van than in the house. The house is what I'm wary of.
