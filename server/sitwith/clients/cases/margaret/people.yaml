Colin:
  pronouns: he
  cues: husband, late husband, partner
  answers:
    description: Colin was tall and slow and thorough. He inspected weights and measures, and grew tomatoes. He'd say one funny thing a day, very quietly, and you had to be there for it. >> I was always there for it. Thank you for asking, nobody does.
    relationship: Colin and I had forty-four years. I did the talking and he did the thinking. We suited. >> I was never once bored to see him coming up the path. I miss him dreadfully.
    has_told: I tell Colin more than I tell the living. Mostly while I'm washing up. >> I leave the gaps for him. He was never quick to answer, so it's some time before it hurts.
    others_view: Colin would be troubled to see me like this. He'd say, "Have you had anything to eat, Mags?" >> He wouldn't tell me to cheer up. He never did, and I loved him for it.
    person_response: When I was upset Colin never said much. He'd come and stand next to me, and after a bit he'd put the kettle on. >> He's the one I need to get me through this. That's what's so stupid.
    feeling_towards: I love Colin. I shan't put it in the past tense, it hasn't stopped. >> It just keeps arriving, like milk one's forgotten to cancel.
    say_to: I'd say, I'm sorry I wasn't there, love. And the tomatoes came good. And where is the key to the meter cupboard? >> (Presses a knuckle to her mouth) And that I was happy. I'd want him to have that.
    How old was Colin? What age was he?: Colin was seventy-one. He'd have been seventy-two in August. >> His father lived to ninety-three. I feel we were given short weight.
Catherine:
  introduction: my daughter Catherine
  pronouns: she
  cues: daughter
  answers:
    description: Catherine's forty-one, and something in personnel. She's in Reading, with a husband and two children. She's very capable and never sits down. >> She was her father's girl. I worry about her.
    relationship: Catherine and I are devoted, and we get on each other's nerves. We're too alike. >> We both show love by bringing a folder. I wish we had another way.
    has_told: Catherine gets the edited version. She knows I come here, because she found the number. >> She'd like a report, I think. I feel guilty for not providing one.
    others_view: Catherine thinks I'm too thin and too far away. >> She's right on both counts, which is irritating.
    person_response: Catherine looks things up and sends links. If I sigh, something arrives in a van next day. >> It's all love. I just feel rather buried under it.
    feeling_towards: I'm so proud of Catherine, and I could scream at her. >> Underneath, I just want to brush her hair and tell her it's all right.
    say_to: I'd say, stop arranging me, darling, and come and miss him with me. >> Goodness. I didn't know I had that ready.
Neil:
  introduction: my son Neil
  pronouns: he
  cues: son
  answers:
    description: Neil's thirty-eight, and surveys the sea bed, out of Aberdeen. He's not married. He's quiet, like his father. >> He has the same cough. It gives me such a jolt on the telephone.
    relationship: Neil and I are easy together. He rings on Sundays, and we have long pauses at his expense. >> I find it restful. I wish he weren't so far off.
    has_told: I've said nothing much to Neil. He asks if the car's running all right, and I say it is. >> I believe we both know it's not about the car.
    others_view: Neil thinks I should be left to go at my own speed. >> I'm grateful, though I sometimes wish he'd interfere a little.
    person_response: Neil mends things. After the funeral he rehung every door in the bungalow. >> I heard him crying in the garage, and I let him be. I regret that.
    feeling_towards: I feel very soft about Neil. He has nobody at home to notice how he is. >> It worries me, now that I know what that's like.
    say_to: I'd say, your dad was so proud of you. He had your ship on a map. >> I don't think Neil knows. I really ought to tell him.
Pauline:
  introduction: my friend Pauline
  pronouns: she
  cues: best friend, oldest friend
  answers:
    description: Pauline was the school cook. She's large and loud and says whatever comes into her head. She's married to Ken. >> She's the only person who ever made me get the giggles in assembly. I do miss her.
    relationship: Pauline and I have been friends for thirty years. Lately I've kept her at arm's length. >> She'd have it all out of me in five minutes, and I'm afraid of that.
    has_told: I've told Pauline I'm managing. She said, "And I'm the Queen of Sheba." >> I nearly gave way there and then. I said I had something on the stove.
    others_view: Pauline thinks I'm bottling it up and shall go off bang. >> She's known me a long while. It makes me uneasy.
    person_response: Pauline just keeps turning up. She leaves soup in the porch and shouts through the letter box. >> I stand in the hall, feeling loved and quite unable to move.
    feeling_towards: I'm deeply fond of Pauline, and I can't forgive her for having Ken. >> It's not her fault. I feel horrid about it.
    say_to: I'd say, don't give up on me. I'm going to say yes one of these weeks. >> I should hate her to stop just before I did.
Mother:
  pronouns: she
  cues: mum, mother
  answers:
    description: Mother was widowed at thirty-six, and took in alterations. She was upright, clean and fair. She died eleven years ago. >> I never saw her sit in an easy chair. I find I'm sorrier for her than I was.
    relationship: Mother and I were dutiful. I did her shopping for twenty years and we never had a cross word, or any other kind. >> I'd have liked to know her. It's a sadness.
    has_told: I never told Mother anything that mattered. It would have embarrassed us both. >> And she's the one who'd have known about this. That does seem a waste.
    others_view: Mother would think I was doing very properly, apart from coming here. >> Her approval feels rather cold, now I've earned it.
    person_response: If one was upset, Mother found one a job. Generally the brasses. >> I still feel tearful at the smell of Brasso.
    feeling_towards: I was a little afraid of Mother, and I thought her hard. Now I think she was holding her breath for fifty years. >> I feel such pity, and it's too late to be of use.
    say_to: I'd ask her, did you get two cups down as well? And why ever didn't you say? >> We might have been some comfort to each other.
Father:
  pronouns: he
  cues: dad, father
  answers:
    description: Father was a signalman at Craven Arms. He whistled, and carried me on his crossbar. He had a stroke when I was nine. >> That's nearly all I have of him. It's sad how little it comes to.
    relationship: I was Father's pet, I believe. He let me pull one of the levers once, with a duster. >> I felt enormously important. I don't think I did again until Colin.
    has_told: I used to tell Father things in bed, after he'd died, in a whisper. >> I thought it was probably not allowed. I seem to have gone back to it.
    others_view: I think Father would just have sat me on his knee. >> Sixty-eight years old, and I feel the want of it.
    person_response: When I cried, Father used to give me his whole handkerchief and say, "Have it all out." >> I'd quite forgotten that. So somebody did, once.
    feeling_towards: I adored Father. I don't think I was ever given the chance to miss him. >> It seems to have been kept for me, and delivered with this one.
    say_to: I'd say, I wanted to come to your funeral. I didn't stay away on purpose. >> (Swallows) That's been there a long time.
