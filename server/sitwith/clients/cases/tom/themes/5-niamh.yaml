label: what happened with Niamh
cues: Niamh, girlfriend, ex, break up, breakup, broke up, split up, dumped, finished with you, ended it, relationship, August, seafront, dating, heartbroken, voicemail
example_responses:
  person_centred: She mattered to you, more than you've been able to say.
  cbt: When she comes to mind, what do you find yourself concluding about you?
  psychodynamic: I wonder where the feelings about her have gone since then.
  integrative: This seems tender. How much of it would you like to look at today?
  solution_focused: What did that time show you about how you'd like to be with someone?
  motivational_interviewing: Part of you would leave this shut, and part of you has brought it up.
  gestalt: What is here in you now, having said her name?
  existential: What did it mean to you to be known by someone?
disclosures:
  - text: (Long pause) There was someone. Niamh. She finished it in August. I told everyone I wasn't bothered, and I was. >> Eight months, we were together. I've not said her name since, till just then. It still hurts.
    level: emotional
    emotions: hurt, sad, lonely
    key_phrase: I wasn't bothered, and I was
    reflection: It hurt a lot, and you've kept that entirely to yourself.
    open_question: What has it been like since August?
    confirmation: I was really bothered, yeah.
    transition: It's what she said, more than anything.
    follow_ups:
      feeling: Like I'd been kicked, for about a week. Then it all went quiet. >> I thought that was me getting over it. I'm not sure now.
      thought: When Niamh finished it I thought, well, that was always going to happen. >> I'd been surprised every day she hadn't. It still floored me.
      meaning: Niamh's the only person who's ever been curious about me. >> It's hard going back to nobody wondering.
      cause: I said I wasn't bothered because everyone gets dumped. It's not a thing. >> I'd have felt soft, making it one.
      How did you meet her? How long were you together?: We met in the launderette at halls, last December. Eight months, it lasted. >> She talked for a whole wash and dry. I'd never been so happy.
      Who did you tell? What did you tell people?: I told Mum and the lads it fizzled out. >> They all believed me straight off. I was a bit hurt by that.
  - text: Niamh said it was like going out with a voicemail. She'd say all this stuff, and nothing came back. >> She wasn't being nasty, she was crying. That's why it's stuck. It'd be easier if she'd been nasty.
    level: emotional
    emotions: hurt, ashamed, sad
    key_phrase: going out with a voicemail
    reflection: Those words went in deep, and you've been hearing them ever since.
    open_question: What was going on in you when she talked to you?
    confirmation: I hear it most days.
    transition: And then I went and proved it.
    follow_ups:
      feeling: The voicemail thing stung like anything. Because I'd thought I was good at listening. >> I thought that was what I was giving her. I felt so stupid.
      thought: I thought, but I kept them all. Everything she said. >> I could tell you it now. I just never let her know it had arrived.
      meaning: It means Niamh was lonely, with me sat right there. >> I hate that I did that to somebody.
      cause: It takes me ages to know what I think. By the time I do, it's the next day. >> It seemed too late to bring it up. It's so frustrating.
      What did she want from you? What did she want you to say?: Just what I felt about things. About her. She'd ask what I was thinking, and I'd say "nothing much". >> It was usually her. I wish I'd said.
  - text: We were on the front at Cleethorpes. She said, "Say something, then." And I looked at the sea. She waited ages, and then she went for her train. >> The tide was out, so it wasn't even the sea. I lost her looking at some mud. I can't forgive myself for that.
    level: emotional
    emotions: regretful, helpless, ashamed, sad
    key_phrase: Say something, then
    reflection: It mattered so much, and no words would come.
    open_question: What was happening inside you while she waited?
    confirmation: It all jammed, yeah.
    transition: I know what I should've said, now.
    follow_ups:
      feeling: On that bench it was panic. It probably looked like nothing, from outside. >> It was like them dreams where you can't shout. I was trying as hard as I could, and nothing moved.
      thought: I was thinking, get it right, you only get one go. >> So I kept checking it over, and she'd gone. I felt sick.
      meaning: She was giving me a chance. She'd come all that way hoping I'd stop her. >> That's the bit I can't get round.
      cause: There was too much, and it all got to the door at once. >> The more something matters, the less comes out. I hate it.
      What did you do after she left? Did you go after her?: I sat on the wall till it got dark. Then I went home and had my tea. >> Mum asked if we'd had a nice day. I said yeah. I felt hollow.
      How long did she wait? Why was she in Cleethorpes?: She'd come over from Stockport to see me for the day. She gave me about five minutes. >> That's a long time, on a bench. She really tried.
  - text: (Touches his pocket) I've written it all in my phone. What I'd have said. It's about four pages. I'm never going to send it. >> I add bits, at night. It's the most I've ever said to anyone, and she's not there. It's sad, really.
    level: emotional
    emotions: sad, regretful, longing
    key_phrase: about four pages
    reflection: There was so much in you for her, and it's had nowhere to go.
    open_question: What would you most want her to know?
    confirmation: It was all in there. It was just slow.
    transition: And I've seen her since.
    follow_ups:
      feeling: When I'm writing it I miss her so much I feel sick. >> I sort of prefer that to the blank.
      thought: I think, where was all this in August? >> It's like the bus coming when you've already walked home.
      meaning: While I'm still adding to it, it's not totally over. >> I suppose I'm scared of finishing it.
      cause: It wouldn't be fair to send it. She asked when she needed it. >> I don't want to land on her now she's all right.
      What does it say? What have you written? What would you have said?: What I've written is that I loved her, mainly. And a lot of small stuff, like how she reads menus out. >> I've gone red. I've never said the first bit aloud.
  - text: I saw her outside the library, in October, laughing with some people. I hid behind a van. That was the week I stopped going in, actually. >> I've always said it was the cold. I did have a cold. I've never put them two together, and it's shaken me a bit.
    level: emotional
    emotions: shaken, hurt, embarrassed, sad
    key_phrase: the week I stopped going in
    reflection: Seeing her knocked you harder than you'd realised.
    open_question: What do you make of those two things coming together?
    confirmation: It must've knocked me, yeah.
    transition: I think it's because of what she found out.
    follow_ups:
      feeling: Like going over a humpback bridge. Then just really, really tired. >> I went home and lay down, and I've sort of not got up.
      thought: I thought, she looks lighter. >> Like she'd put down something heavy, and I knew what it was. That hurt.
      meaning: Niamh could be round any corner on campus. >> So maybe it's not just lectures I'm scared of.
      cause: I hid because she'd have been nice, and asked how I was. >> And I'd have stood there again with nothing coming out.
      Did she see you? Who was she with? Is she with someone else?: She didn't see me. They were just people off her course, I think. >> One of them was talking loads. I was so jealous of him.
      How long did you hide? What happened with the van?: I stayed behind the van till it drove off. Then I was just crouching in a road. >> It'd be funny if it was someone else.
  - text: (Eyes wet) People think if you're quiet there's loads going on. She had a really good look. I think there's just not much to me. >> Like a big box with a little thing in it, and all that paper. >> So I'd rather people didn't get close enough to open it.
    level: core_belief
    emotions: inadequate, ashamed, sad, empty
    key_phrase: not much to me
    reflection: You fear she came close enough to know you, and found too little there.
    open_question: How does that sit beside all you've told me today?
    follow_ups:
      feeling: Ashamed. Like I got her under false pretences. >> And sad. I'd have liked to be what she thought.
      thought: It's just, you're boring, mate. >> It doesn't sound much. It goes right through me.
      meaning: It means it'd go the same with anyone. They'd just take different amounts of time. >> That's a lonely thing to know at twenty.
      cause: She's the only one who's ever checked, and she left. >> It's one out of one. It feels like proof.
      Did she say there was nothing there? Is that what she meant? What did she see in you?: She never said that. She said she knew it was in there and she couldn't get at it. >> That's different, isn't it. I've been remembering it wrong.
answers:
  feeling:
    - It's sore, about Niamh. Like a bruise I keep forgetting about and leaning on. >> It's the one place I'm not numb.
    - Regret, mostly. It wasn't bad luck, it was me. >> I'd give a lot for another go at one afternoon.
  thought:
    - I think, she got to know me, and that's why she went. >> You can't really take that any way but personally.
    - I keep thinking of stuff to tell her. Then I remember. >> I've more to say to her now than I ever had. It's cruel.
  body: It's in my throat, when I think about her. Like a swallowed sweet. >> It's there now. It hurts a bit to talk round.
  example: I found one of her hair bobbles in my coat on Friday. I stood in the Co-op holding it. >> I came out without the milk. I was in bits, quietly.
  meaning: She was the first person I was properly myself with, and it wasn't enough. >> I've not got another self to try. That's what hurts.
  self_view: I think I'm hard work to love. Like getting the last bit out of a jar. >> I don't blame her for getting tired.
  onset: It ended on the nineteenth of August. It'd been going wrong since about June. >> Summer was all phone calls, and I'm hopeless on the phone.
  frequency: I think about her every day. Mostly about four in the morning. >> I thought it'd have worn off. It's embarrassing.
  trigger: Launderette smell brings Niamh back. Or anyone with a green coat. >> There's a lot of green coats, it turns out. My heart goes every time.
  impact: I've talked even less since she went. You'd think it'd be the other way. >> I've lost my nerve with everybody.
  behaviour: I scroll up through our messages. Hers are like paragraphs, and mine say "haha yeah". >> I want to shake him.
  coping: I just didn't think about her. I did loads of shifts, then came back here. >> I thought I'd done really well. I feel a bit daft now.
  aftermath: After I've been thinking about her, I go blank for a day or so. >> Like a fuse going. It's a relief, in a way.
  fear:
    - I'm scared I'll bump into Niamh, and freeze again. >> I couldn't stand her looking sorry for me.
    - I'm scared I'll never be able to say stuff when it counts, to anyone. >> And I'll end up a nice quiet man nobody knows. That scares me.
  cause: It ended because I didn't talk. There wasn't anyone else or anything. >> It'd be nice to have someone to be angry at.
  function: If I say I'm not bothered, nobody's kind to me about it. >> I don't think I could've held it together if they were.
  barrier: It's been three months. It feels too late to start being upset. >> I missed my slot. I'd feel silly.
  exception: There was a night coach once, in the dark, and I talked to her for two hours. >> We were both facing forwards. It was easy. I was so happy.
  origin: I've never seen anyone do it, say feelings. Dad de-ices Mum's car. >> I did that sort of thing. I fixed her bike. I really thought she knew.
  others_view: Everyone thinks I took it really well. >> She probably thinks I didn't care. That's the one that keeps me up.
  wish: I'd just like her to know it mattered. I'm not after getting her back. >> Well. Mostly not. I'd feel more peaceful, anyway.
  scale: When I let myself think about her, it's an eight out of ten. >> So I don't let myself, much.
  evidence_for: She liked me at the start, when she didn't know me. And she left when she did. >> It's a pretty clear graph. It's miserable to look at.
  evidence_against: She stayed eight months. And she said she wanted more of me, not less. >> You don't ask for more of something rubbish. That's confusing, in a good way.
  alternative_view: Maybe she didn't get to know me, and that's why she went. >> That's still sad. But you could do something about that one.
  friend_perspective: I'd tell him it was his first go, and he froze. And it's all right to be gutted. >> I'd probably just buy him a pint, but that's what it'd mean.
  next_step: I could tell Josh it didn't fizzle out. That I got dumped and it was horrible. >> It's one sentence. I feel wobbly thinking about it.
  prediction: If I talked about her, I reckon I'd cry, and nobody'd know where to look. >> I'm sort of doing it now, though, and it's not so bad.
  has_told: I've told nobody how it really ended. >> It's been just me and it since August. It's strange having someone else in here.
  Are you still in touch? Have you spoken to her since? Has she contacted you?: She texted in September, hoping I was okay. I put "yeah you". >> I spent two hours on that. I could kick myself.
  Do you want her back? Do you still love her? Do you miss her?: I miss her loads. I don't think she should have me back, as I am. >> I still love her, probably. It doesn't seem to need her there.
  Was she your first girlfriend? Have you had other relationships?: Niamh was my first girlfriend. There'd not been anyone before. >> So I've nothing to compare it to. I don't know if it's meant to hurt this long.
  What was it like when you were together? What did you do together?: Walked about, mainly. She'd talk and I'd carry stuff. We went to every park in Sheffield. >> It's ruined parks a bit. They were the best days I've had.
