label: the works closing
cues: factory, plant, Maddock's, closure, closed, shut down, redundancy, redundant, lost your job, losing your job, old job, thirty-nine years, presses, site, gates, production manager, head office, Slovakia, laid off
example_responses:
  person_centred: It was far more than a job, and you're still feeling the size of what went.
  cbt: When you think about the closure, what do you tell yourself it says about you?
  psychodynamic: I wonder whether being out of work stirs something from long before this year.
  integrative: Before looking ahead, would it help to give a little time to what you've lost?
  solution_focused: What did you bring to that place that is still yours to take elsewhere?
  motivational_interviewing: Part of you is still there, and part of you has been getting ready to move.
  gestalt: As you describe the place, what do you hear and feel now?
  existential: What do those years mean to you, now that the place has gone?
disclosures:
  - text: I went past Maddock's again on Sunday. They've got the roof off now. You can see straight into my office from the road. >> My year planner's still on the wall. Out in the rain, with everybody's holidays on. It felt indecent.
    emotions: sad, bereft, shocked
    key_phrase: They've got the roof off
    reflection: The place that held your working life is lying open, and it hurts to see.
    open_question: What was it like, standing there?
    confirmation: Like seeing somebody without their teeth.
    transition: And it was a good plant, that's what I can't get over.
    follow_ups:
      feeling: I was winded, seeing the works like that. I had to hold the fence. >> You'd think I'd be used to it, the number of times I've been.
      thought: I thought, somebody ought to get a sheet over that. >> I was looking round for who to tell. I still think it's mine to see to.
      meaning: While it was standing, some daft bit of me thought they might ring. >> Well, they won't now. It's final, and I feel it.
      cause: I go because the car goes. Thirty-nine years of turning left. >> And it's like visiting someone in hospital. You don't like to leave them on their own.
      How often do you go past? Do you go there a lot?: I go down to the works twice a week, now. It was every day when I first came to you. >> I take a flask. I'd be mortified if anyone saw.
      What is happening to the site? What are they building?: They're putting two hundred houses on the site. Foundry Meadows, they're calling it. >> It was never a foundry. That annoys me more than it should.
  - text: Best figures in the group, we had. And a man on a screen, who'd never been to Newport, moved the lot to Slovakia in nine minutes. >> He thanked us for our journey. I'd got slides ready, on scrap rates. I never got to show them.
    emotions: angry, betrayed, powerless
    key_phrase: in nine minutes
    reflection: You did everything right, and it counted for nothing with them.
    open_question: What has it been like to have had no say?
    confirmation: It made no odds what we did.
    transition: And then I had to take it apart for them.
    follow_ups:
      feeling: Tamping, I was. I still am, if I prod it. >> There's nowhere to take it, see. He's left the company himself since.
      thought: I kept thinking, if he'd only come and see it running. >> As though it was a misunderstanding. I was that innocent.
      meaning: I'd always told the boys, keep the numbers up and they can't touch us. >> I believed it like chapel. I feel I sold them something.
      cause: Labour's cheaper there, and that's all there was to it. >> I've been through it for something I missed. I'd nearly prefer it to be my fault.
      What did you say to him? Did you fight it? Did you argue?: I said, "Thank you for letting us know." Then I wrote a forty-page case for keeping us. >> My forty pages were never opened. You can tell, on the system. That hurt.
      How many people lost their jobs? How many worked there?: A hundred and forty lost their jobs. Some of them third generation. >> I knew all their children's names. I feel every one.
  - text: I was last out. I crated up the presses myself, and wrote instructions for the new people. Then I switched off the compressor. I'd never heard the place quiet. >> You could hear pigeons. That hum had been going since before I was married, and I stopped it with one finger.
    emotions: bereft, lonely, sad
    key_phrase: never heard the place quiet
    reflection: You looked after it to the very end, and then you were alone in the silence.
    open_question: What stays with you from that moment?
    confirmation: It was like sitting with someone when they go.
    transition: And since then I don't know what to call myself.
    follow_ups:
      feeling: I was desolate, when the place went quiet. I took my hard hat off, I don't know why. >> Well, I do know why.
      thought: I thought, that's it, then, old girl. >> I said it aloud, I think. There was nobody to hear.
      meaning: I'd spent my life keeping that noise going. Christmases, snow, the lot. >> It's hard to be the one who ends what you were for.
      cause: I stayed because I wouldn't have strangers doing it rough. >> Lynne said I was a mug. I'd do the same again.
      Why did you write instructions? What did you write for them?: Number four press sticks in cold weather. Somebody had to tell them. >> It's not their fault, out there. I hope they're good to her.
      What did you do afterwards? Where did you go after locking up?: Posted the keys through the agent's door and was home by three. >> I'd never seen our street at three on a weekday. I felt like a burglar.
  - text: (Straightens his cuffs) A woman at a wedding asked what I did. I said, "I used to be," and I couldn't finish. I went and stood by the coats. >> Gareth Maddock's, they called me, round town. Like it was my surname. It's a strange thing to outlive your own name.
    level: emotional
    emotions: ashamed, adrift, sad
    key_phrase: I used to be
    reflection: Without the job you hardly know how to say who you are.
    open_question: What was going on in you, there by the coats?
    confirmation: I'd nothing to put after it.
    transition: And I know what I'm afraid of turning into.
    follow_ups:
      feeling: Like one of those dreams where you've no trousers. >> She was only being sociable. I was ashamed for the rest of the night.
      thought: I thought, she's looking at a man who's over. >> I could see her hunting for someone else to talk to.
      meaning: I'd put everything in the one account. No hobbies, no other strings. >> I thought that was dedication. I feel foolish now.
      cause: I won't say unemployed, and I'm not retired. There's no word left. >> Between things, Lynne says. It sounds like something down the side of the cooker.
      Whose wedding was it? When was the wedding?: The wedding was my niece's, in August. Lovely do, it was. >> I spent the disco helping the staff stack chairs. It was the happiest I was all day.
  - text: Dad was finished at Llanwern when I was eleven. He sat down in the chair by the window, and he was there nineteen years. I've caught myself in ours, at the same angle. >> He used to tell us what time the neighbours went out. Last month I told Lynne the post was late, and my blood ran cold.
    level: emotional
    emotions: frightened, sad, ashamed
    key_phrase: at the same angle
    reflection: You watched him stop, and you're terrified that it's starting in you.
    open_question: What was it like for you, as a boy, seeing him there?
    confirmation: Scared stiff of that chair, I am.
    transition: And I know what I thought of him, that's the trouble.
    follow_ups:
      feeling: It was dread, finding myself in that chair. I jumped up as if it was hot. >> I've been eating my dinner standing, some days, so as not to sit.
      thought: I think, it's in the blood, it was only waiting. >> All that running, and I've arrived at the same window.
      meaning: Everything I did was so as not to be my father. Never a day off, never late. >> And it came for me just the same. It seems so unfair.
      cause: I think his heart was broken, and nobody knew that was a thing you could have. >> There was no six sessions for him. It grieves me, that.
      Did he ever work again? What did your father do? What happened to him?: A furnaceman, he was. He went for two jobs, didn't get them, and never tried again. He died when I was thirty. >> I've gone for forty-three. I do hang on to that.
      How are you different from him? Are you really like him?: The difference is I've kept getting up. And I've talked, which Dad never did. >> It's not much of a gap, some days. But I'm glad of it.
  - text: (Voice thickens) I thought he was scrap. My own father. If you're not producing, you're scrap, that's what I believed. So now I know what I am. >> We had a red bin for it, at the end of the line. Nothing wrong with the metal. Just no use to anyone. >> I wish I'd sat down by him, once, and asked.
    level: core_belief
    emotions: ashamed, worthless, guilty, sad
    key_phrase: If you're not producing
    reflection: You judged him by his use, and now you're passing the same sentence on yourself.
    open_question: Knowing what you know now, how do you see him?
    follow_ups:
      feeling: Ashamed twice over. Once for me and once for how I looked at him. >> He must have seen it. I was not a subtle boy.
      thought: It's, what are you for, then? Every morning, before I've got my slippers on. >> I never have an answer ready.
      meaning: If I was wrong about him, I might be wrong about me. >> But then I owe him an apology, and he's not here to have it.
      cause: It's how everybody talked. A good worker was the best you could say of anyone. >> It's on half the gravestones. I never heard there was another kind of good.
      What was good about your father? Was he only that? What did he give you?: Dad was always in when I came home from school. He'd have the toast on. >> Nineteen years, he was the one who was there. I never counted that as anything.
answers:
  feeling:
    - About the works, it's grief. You gave me that word and I didn't want it. >> It comes in waves, like they say. Smaller ones, lately.
    - Bitter, some days. I gave them my knees and my daughter's sports days. >> And I got a voucher for a CV workshop.
  thought:
    - I think, thirty-nine years, and nothing to show it ever happened. >> It'll be somebody's patio. That's a hollow feeling.
    - I keep thinking I should have seen the closure coming. They'd stopped painting the railings. >> I go back over the signs like a detective. It does no good.
  body: I still wake at ten past five, with my legs ready. Then it drops on my chest. >> The body's not been told, see.
  example: I was behind a Qashqai at the lights, and I thought, we made your seat brackets. I nearly got out and told him. >> I was low the whole afternoon.
  meaning: It was where I made sense. I could tell from the car park if something was running wrong. >> I'll never know anywhere that well again. That's the loss.
  self_view: Obsolete. Like a fax machine, in good working order. >> You can't even be cross with people for not wanting one.
  onset: We shut on the twenty-seventh of March. I was all right till May, I had the fence to do. >> It was when I ran out of fence that it hit me.
  frequency: I think of the place every day. At six, two and ten, when the shifts changed. >> I look at my watch and feel I should be somewhere.
  trigger: Seeing men in hi-vis at the garage, buying their breakfast. >> Moaning about work, they are. I'm that envious I have to look at the screenwash.
  impact: It's knocked the stuffing out of me. I'm quieter, and I avoid people who'll ask. >> I go to the far Asda. That's no way to live in your own town.
  behaviour: When it comes over me I drive down and look at the site. Or go through my old diaries. >> It's picking at it, I know.
  coping: I walk. Five miles along the sea wall, most mornings, since we talked about it. >> It doesn't cure it, but I come back fit to speak to.
  aftermath: After I've been down there I'm no company till teatime. >> Lynne can tell from how I put the keys down. I feel bad for bringing it home.
  fear:
    - My fear is that the best of me's been had, and the rest is just filling in. >> Could be thirty years, with my mother's genes. It's daunting.
    - I'm afraid I'll give my heart to another place, and they'll shut that. >> I don't think I could crate up another one.
  cause: It's hit so hard because I never kept anything back. It was my job, my club and my village. >> I'd not advise it. But I was happy.
  function: Going back keeps it company. If I stop minding, there's nobody left who does. >> It'd feel like desertion.
  barrier: Moving on feels like saying it was all right, what they did. >> And it wasn't. I'm stubborn about that.
  exception: When I've got my grandson in the garage, I don't think of it at all. We made a crane. >> Three hours went by. I was as content as I've ever been.
  origin: I grew up in a house with no work in it. I know what it smells like. >> So a job was never only a job to me. It was dry land.
  others_view: People think I've done nicely. Lump sum and a lie-in. >> "All right for some," they say. I could cry, or clout them.
  wish: I'd like to be able to drive past and think, that was a good place, and keep driving. >> Just be fond of it. That'd be peace.
  scale: It's a five now, the works. It was a nine when I first came. >> I'd not have believed it would shift. I'm thankful.
  evidence_for: The building's going, the name's gone, and the website sends you to Bratislava. >> You can't argue with a bulldozer.
  evidence_against: I trained thirty-one apprentices. One's running a plant in Derby. He sent me a card. >> So it's walking about, some of it. That does warm me.
  alternative_view: Perhaps it was never the building. It was forty years of people paying their mortgages. >> That happened, and they can't ship it anywhere. I like that.
  friend_perspective: I'd tell him it was done to him, not by him. And it's only right to be cut up. >> I did tell them that, one by one. Nobody was left to tell me.
  next_step: I could go down one last time, on purpose, and ask the demolition boys for a brick. >> And then go home the other way. It'd be a wrench.
  prediction: If I stopped going, I expect I'd feel guilty for a week or two. >> And then lighter, which I'd feel guilty about as well.
  has_told: You're the only one who knows I go down there. Lynne thinks I'm at the tip. >> We've never had so little rubbish. I don't like deceiving her.
  What did the factory make? What did you do there? What was your job?: We made steel pressings, for car seats. I ran production, three shifts. >> You've sat on my work, I guarantee. I was always proud of that.
  How long were you there? When did you start at the factory?: Thirty-nine years. Apprentice toolmaker at eighteen, and manager for the last sixteen. >> I never so much as applied anywhere else. It was home.
  Did you get a payout? Were you treated fairly? What was the redundancy package?: A year's money, near enough, and you. It was all done correctly. >> You can be treated correctly and still feel put out with the bins.
  What do you miss most about the factory? What did you love about it?: What I miss is walking in at ten to six, with it all running, and somebody shouting, "Gar, got a minute?" >> I used to moan I never had a minute. I've got them all now.
