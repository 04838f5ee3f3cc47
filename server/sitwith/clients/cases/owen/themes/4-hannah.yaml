label: Hannah and the baby
cues: Hannah, daughter, baby, bairn, pregnant, expecting, grandad, grandfather, grandchild, scan, cradle, March, Gateshead, her calls
example_responses:
  person_centred: She matters enormously to you, and being close to her is hard just now.
  cbt: When her name comes up on your phone, what do you tell yourself?
  psychodynamic: I wonder what becoming a grandfather stirs up about being a father, and a son.
  integrative: Could we stay with Hannah for a while? She seems close to the heart of this.
  solution_focused: When did you last feel like her dad, even briefly, and what were you doing?
  motivational_interviewing: You want to spare her, and you also want to be in her life.
  gestalt: What do you notice in yourself when you say her name?
  existential: A new life is coming into your family. Where do you see yourself in that?
disclosures:
  - text: Hannah's expecting, in March. It's her first. She sent me the scan picture, and I've got it on the fridge. Everybody says I must be over the moon. >> I stand and look at it, waiting to be. It's like news from another country, and I feel rotten about that.
    emotions: numb, guilty, sad, distant
    key_phrase: I must be over the moon
    reflection: You know it's meant to be joyful, and the joy can't get through.
    open_question: What happens in you when you look at that picture?
    confirmation: It's not getting through, no.
    transition: I have done something for it, mind.
    follow_ups:
      feeling: I'm glad for her, in my head. It doesn't get down as far as my chest. >> It's a horrible thing, being numb to your own grandbairn.
      thought: I think, that's her set up, then. She's got her own family now. >> It feels like being let off a duty. I don't like how relieved I am.
      meaning: If that can't lift me, I don't know what's going to. >> I'd been sort of counting on it. It's left me more hopeless than before.
      cause: March just seems an awful long way off. It's the other side of the winter. >> I can't seem to feel things that far away.
      Is it a boy or a girl? Do they know what they are having? Is the pregnancy going well?: The baby's a little lass, and all's well. You can see a hand up on the scan, like she's stopping a bus. >> (Almost smiles) I do go back and look at that hand.
  - text: I've done up the old cradle for her. It was Dad's, and mine, and Hannah's. I took it down last week. She said, "Dad, there's four months yet." I said I wanted it done. >> She asked me to stop for my tea, and I said I'd to get back for the dog. I had a good look at her, going out.
    emotions: sad, tender, resigned
    key_phrase: I wanted it done
    reflection: So much love went into it, and something made it feel urgent.
    open_question: What made it important to take it to her now?
    confirmation: It felt like it couldn't wait.
    transition: She's been ringing a lot since.
    follow_ups:
      feeling: I felt near to her, sanding it. Nearer than I did in her kitchen. >> Handing it over, I just felt finished.
      thought: I thought, there, the bairn will have something of me, anyhow. >> It seemed a better thing to give than myself.
      meaning: That cradle's me saying what I can't say. I hope she can read it. >> I'd hate her ever to think I didn't care.
      cause: (Shifts in the chair) I just don't like leaving things to chance. You don't know how you'll be fixed, come March. >> I was uneasy till it was out of the house.
      What is the cradle like? What did you do to it? How long did it take?: The cradle's oak, with a hood. I put new rockers on, and gave it five coats of wax. It took me most of October. >> It's the one thing I've done right this year.
  - text: Hannah rings most nights, and I watch it ring. Then I send a message to say I was out with the dog. >> She can tell by my voice, you see, she always could. I sit there with it buzzing in my hand, wanting her, till it stops.
    emotions: lonely, guilty, torn
    key_phrase: I watch it ring
    reflection: You long to hear her, and you're afraid of what she'd hear in you.
    open_question: What is it like while the phone is ringing?
    confirmation: She'd hear it straight off.
    transition: I've done this before, that's the worst of it.
    follow_ups:
      feeling: It's like being outside a lit window. >> And I feel a heel, because I know she's sat there frowning at her phone.
      thought: I think, not tonight, pet. You don't want this in your ear, in your condition. >> It feels like protecting her. It's awful lonely, though.
      meaning: I suppose I'm getting her used to hearing less of me. >> (Frowns) That sounds bad, said out.
      cause: I can do cheerful for two minutes at a gate. I can't keep it up for Hannah. >> She'd say, "Dad, what's wrong?" and I'm frightened I'd tell her.
      What does she say? Does she leave messages? When did you last speak to her?: She leaves messages. "Only me, Dad, nothing important." We've not properly talked for a month. >> I've kept every one. I play them in the van, and they make my throat hurt.
  - text: (Heavily) It's how I lost her mam. Lesley said it was like being married to a shut door. She stood in the kitchen with her case and said, "Just ask me to stay." And I carried it to the car. >> The words were right there. I've never been so sorry for anything, and I've never told her that either.
    level: emotional
    emotions: regretful, ashamed, sad, lonely
    key_phrase: a shut door
    reflection: You wanted her to stay with all your heart, and you couldn't get it out.
    open_question: What was happening behind that door?
    confirmation: I wanted to, and it wouldn't come.
    transition: And now I see Hannah getting the same look.
    follow_ups:
      feeling: It's regret, like a cold stone I've swallowed. >> Twenty-five years, and she only wanted the one word.
      thought: I thought, she'll be happier away, and it'd be selfish to ask. >> She is happier. So I feel I was right, and that's the worst of it.
      meaning: It showed me that folk pick up once they're clear of me. She's had her hair cut. She goes to Portugal. >> I'm glad for her, and it goes through me like a knife.
      cause: When it matters most, my throat shuts. It always has. >> Folk think there's nothing going on in there. It's that there's too much.
      Why did she leave? What went wrong in the marriage? Was there someone else?: There was nobody else. She was lonely, and then Dad came, and I gave him what little talk I had. >> She tried for years. I don't blame her, I only miss her.
  - text: (His eyes redden) Hannah used to ride round with me in the holidays and do the gates. She thought I was the king of the valley. Now she looks at me the way I look at Dad. >> Worried, and working out how long she can stop. I can't bear to be that to her.
    level: emotional
    emotions: ashamed, sad, heartbroken
    key_phrase: the way I look at Dad
    reflection: You were her hero, and it breaks your heart to be her worry.
    open_question: What do you feel when you see that look?
    confirmation: I never wanted to be her worry.
    transition: I've thought a lot about what's best for her.
    follow_ups:
      feeling: I feel ashamed, and I love her that much it's like a pulled muscle. >> That's one feeling that's not gone, then.
      thought: I think, she's starting. She's starting on what I did, and she's only twenty-six. >> It fills me with dread for her.
      meaning: It means it's turned round too soon. I should have had twenty more years of being the one she leaned on. >> I feel I've short-changed her.
      cause: She's seen the weight come off me. And she works in a hospital, she's not daft. >> I can't hide from her, and it makes me want to keep away.
      What was she like as a child? What were those days like? What do you remember of her in the van?: She'd a little hi-vis down to her knees, and she sang the whole eighty miles. >> Those were the best days I had. It hurts to get them out.
  - text: I've nothing to give that bairn but this. It's in me like damp, and it gets into whoever's near. The best thing I can do for them is not be around to spoil it. >> Better a nice photo and a cradle than the real thing. That's what I've come to.
    level: core_belief
    is_risk_cue: true
    emotions: worthless, hopeless, sad, ashamed
    key_phrase: not be around to spoil it
    reflection: You love them, and you've come to think they need you gone. Owen, are you thinking of killing yourself?
    open_question: When you say not be around, do you mean that you're thinking of suicide?
    follow_ups:
      feeling: It's the saddest thing I know. But it feels like doing right by them. >> I'd have liked to show her the lambs. I would have liked that.
      thought: It's, keep it away from them. Like you would with foot-and-mouth. >> I feel like something that wants fencing off.
      meaning: It means loving them and keeping away have got to be the same thing. >> I can't find where I went wrong in the working. I half hope I have.
      cause: I watched Lesley fade, living with me, and come back when she left. >> I've taken that as proof. It's hard to feel otherwise.
      What would Hannah say to that? Would she want a photo instead? Have you asked her?: (Covers his eyes) Hannah would say she doesn't want a bloody cradle, she wants her dad. >> I can hear her as plain as anything. I've been trying not to.
answers:
  feeling:
    - With Hannah it's love and shame, that tangled I can't get one without the other. >> So I keep off, and then I miss her.
    - I feel I'm seeing her from a boat that's going out. >> She's waving away, thinking I'm coming in. It's desperately sad.
  thought:
    - I think, she'd have an easier life without me to fret over. >> It seems plain as day, when I'm on my own. It leaves me very low.
    - I think, don't spoil this for her. She only gets a first baby once. >> So I keep my mouth shut, and feel further off.
  body: My throat closes when I see her name on the phone. Like a hand round it. >> And when she hugs me I go stiff as a post, for fear I'd hang on.
  example: Last week she took my hand and put it on her belly, for the kicking. I said, "Aye, that's grand," and looked at the clock. >> I did feel it, mind. I've felt it in my palm ever since.
  meaning: Hannah's the one thing I ever had a hand in that came out right. >> I'm terrified of marking it.
  self_view: I think I was a fair dad to a little lass, and I'm no good to a grown one. >> Gates and piggybacks I could do. I feel useless now it's talking.
  onset: I started keeping out of her way about August. We used to speak every other day. >> I told myself it was till I felt better. It's got to be a habit, and a miserable one.
  frequency: She rings five nights out of seven, and I've not answered for a month, bar the once, for a minute. I think about her all the time. >> She'd never guess it. That's the pity.
  trigger: What sets me off is Hannah talking about next summer. Me pushing the pram by the river, and that. >> I say, "Aye, we'll see," and feel like a liar.
  impact: She thinks I'm not bothered about the baby. Her mam told me that. >> It's the last thing I meant. It made me feel sick.
  behaviour: I do things for her instead of speaking. Logs, tyres, a bit of money in her account. >> I leave them and go. It's like I'm delivering to my own daughter.
  coping: I send her pictures of the dog. It lets her know I'm there without me having to be. >> It's a poor substitute, and I feel it.
  aftermath: After I've dodged her I feel safe for a minute, and then lower than before. >> The house is never so quiet as when that phone's just stopped.
  fear:
    - I'm afraid that if she knew the state of me, she'd make herself ill, and it'd harm the baby. >> I'd never forgive myself.
    - I'm afraid she'd take me on, like I did Dad, and lose her own man over it. >> I've seen where looking after a parent ends up. It horrifies me, for Hannah.
  cause: Dads where I come from don't go to their bairns with trouble. It only runs the one way, like a burn. >> I'd feel I was going against nature.
  function: If I keep back, she gets to keep the dad she had. >> He was all right, that one. I'm protective of him.
  barrier: I'd not know how to start. You can't just say a thing like that, between the weather and the car. >> And I'm scared of the silence after.
  exception: She came up in September and fell asleep on my settee. I put a coat over her and sat there two hours. >> I didn't have to be anything. I felt like her dad.
  origin: Mam was poorly a year before they told me. They didn't want me bothered. >> I was that hurt, when I found out. I'd have wanted the chance.
  others_view: Lesley says I'm breaking the lass's heart and I should pick up the phone. >> She's generally right. It just makes me feel more of a blight.
  wish: I'd like to hold that bairn and feel it. Properly, right through. >> I hardly dare want it. It hurts more than not wanting.
  scale: Missing Hannah's about an eight out of ten. It's the one thing that still gets through the numbness. >> I suppose that tells you something.
  evidence_for: She's tired, and she's driving up here when she should have her feet up. She cried on the phone to her mam about me. >> That's my doing, and it shames me.
  evidence_against: She keeps on ringing. She asked if she could call the baby Nancy, for my mam. She said she wants her to know the valley. >> You'd not say that to somebody you wanted rid of. It unsettles my sums.
  alternative_view: It might be the shutting her out that's wearing her down, and not me as such. >> That's what her mam always said. It's a painful thought, but there's a bit of daylight in it.
  friend_perspective: I'd tell another man his lass would sooner have him poorly than not at all. >> (Goes quiet) I'd be certain of it, for him.
  next_step: I could pick up, next time she rings. Just say I've not been so grand. >> My heart's thumping at the thought. It's only five words.
  prediction: If I told Hannah, she'd say, "I know, Dad," and have a cry, and be up the road by dinner time. >> I'd feel terrible. And I'd be that glad to see the car.
  has_told: Hannah knows I've been to the doctor. She doesn't know I come here, or how bad it's been. >> I've told her it's my sleep. I hate fobbing her off.
  How do you feel about becoming a grandfather? Are you looking forward to the baby?: I always thought I'd make a canny granda. I had it all planned, once, the pet lambs and that. >> Now I can't get myself into the picture, and it grieves me.
  Where does Hannah live? How often do you see her? Does she live nearby?: Hannah's in Gateshead, an hour off. I see her maybe once a month, and I don't stop long. >> It's not the miles. I wish it was.
  Does she have a partner? Who is the father? Do you get on with her partner?: She's with Josh, who's an electrician. He's a good lad, and he talks. >> She'll be well looked after. I take a lot of comfort from that.
  When is the baby due? How far along is she?: The baby's due on the nineteenth of March, just before the hill lambing. >> She's told me to book the week off. I've not, and I feel bad.
