label: being on my own in the house
cues: quiet house, empty house, two cups, second cup, teapot, teatime, four o'clock, keeping busy, keep busy, paperwork, box file, marvellous, brave face, living alone, cupboards, grief, grieving, without Colin
example_responses:
  person_centred: You get through each day, and each one is a day without him.
  cbt: Could we go through yesterday together, and see which hours were heaviest?
  psychodynamic: I wonder where you first learnt what to do with a great sadness.
  integrative: We could look at how your days go, or simply make some room for missing him. Which feels right?
  solution_focused: On the days that are a little more bearable, what have you found yourself doing?
  motivational_interviewing: Standing on your own feet matters to you, and something has brought you back here too.
  gestalt: There's no hurry. What do you notice in yourself as you speak of home?
  existential: What is it like to wake into a day that he isn't in?
disclosures:
  - text: Well, I'm managing. I've finished all the paperwork since Colin died, and I've had the gutters done. It's only that the house is so very quiet. >> He wasn't a noisy man. But there was always a page turning somewhere, or a cough. I hadn't known I was listening to him all day. >> (Looks at her hands) I'm still listening. That's what's so tiring.
    emotions: lonely, sad, bereft
    key_phrase: so very quiet
    reflection: You've seen to everything, and the house feels so quiet and lonely without Colin.
    open_question: What is that quiet like for you?
    confirmation: It's a quiet with a shape to it, yes.
    transition: There's one part of the day in particular.
    follow_ups:
      feeling: It's like being homesick, only I'm at home. >> I walk from room to room wanting to go back, and there's nowhere to go back to.
      thought: I think, he's been a long time down that garden. Just for a second. >> Then I have to tell myself all over again. It's a wretched thing to keep being told.
      meaning: The quiet is how I know it's true. The certificate never really convinced me. >> I put the wireless on, but I can hear the quiet underneath it.
      cause: I suppose while there were forms to fill in, I was still doing something for him. Now there are none left. >> I was sorry to post the last one. I stood at the box for some time.
      What does managing mean? What do you mean by managing? Are you really managing?: Managing means I'm up and dressed and the bins go out on the right day. >> It's a useful word. It's not a lie, and it stops people asking anything further.
      What paperwork was there? What did you have to sort out? What about the gutters?: The paperwork was probate, the pension, the bank, and then the jobs he used to do. Twenty-three letters, all in a box file. >> I had to write "deceased" on every one. It never stopped looking like a spelling mistake.
  - text: Four o'clock is the worst. He'd come in from the garden and we'd have a pot of tea. I still get two cups down, more often than not. >> (A long pause) It's the putting one back. I do it very gently, so that it doesn't chink. >> I can't think who I'm afraid will hear. It makes me feel so foolish, and so sad.
    emotions: bereft, lonely, sad, foolish
    key_phrase: two cups down
    reflection: Your hands still expect him, and every afternoon you lose him again.
    open_question: What happens in you when you see the second cup?
    confirmation: My hands haven't been told, no.
    transition: So I try not to be sitting still.
    follow_ups:
      feeling: It's a sort of drop, when I see his cup there. Then an ache that goes on until about the news. >> I almost don't want to stop doing it. For that moment he's only outside.
      thought: I think, oh, you silly woman. And then I think, oh, Colin. >> There's nothing after that. It's simply his name, and wanting him.
      meaning: That pot of tea was when we told each other things. Nothing that mattered. Who'd got a skip outside. >> I still save things up to tell him, and they've nowhere to go.
      cause: It's habit, I dare say. One does a thing every day for years and the arm goes up by itself. >> I dread the day I only get one down without thinking.
      What did you talk about? What was teatime like? What was it like when he came in?: He'd leave his boots on the step and report on the slugs. I'd read him bits out of the Shropshire Star. >> I was perfectly happy and I thought I was just having tea.
      Which is his cup? What do you do with the second cup?: Colin's cup is a brown one from Ironbridge, with a chip. It goes back on its hook. >> I was always on at him to throw it out. I'd run into a fire for it now.
  - text: I keep busy. I've turned out every kitchen cupboard twice. People stop me in the Co-op and tell me I'm marvellous. >> I say, "Oh, well, one gets on." And they look so relieved, and I go and stand by the tinned fruit until I can see properly.
    emotions: lonely, weary, unseen
    key_phrase: tell me I'm marvellous
    reflection: You work so hard to keep going, and it's lonely when nobody sees what it takes.
    open_question: How is it for you to be called marvellous?
    confirmation: It's hard work, being marvellous.
    transition: And there's something they don't know.
    follow_ups:
      feeling: Being called marvellous is rather like having a door closed on one, very kindly. >> I go home lonelier than I came out.
      thought: I think, if you knew I'd had cream crackers for my dinner, standing up. >> But I smile. I should hate them to know, and I mind that they don't.
      meaning: It means I've been marked as finished. They can cross me off. >> And I feel I've hardly begun.
      cause: If I have a cloth in my hand, I know what the next five minutes are for. >> It's the unallotted time that frightens me.
      Who says that? Who tells you that you are marvellous? Which people?: The people who stop me are old parents from the school, chiefly. I can't get down the High Street without meeting three. >> They remember me with the plasters and the spare knickers. I feel I mustn't disappoint them.
      What do you do to keep busy? How do you fill the time? Why the cupboards?: I write a list each night. Cupboards, brasses, the airing cupboard. Last week I ironed the dusters. >> I did see that was peculiar. It got me to half past eleven, though.
  - text: (Very still) I haven't cried, you know. Not properly, not even at the funeral. Forty-four years, and I handed round sandwiches. >> My eyes fill, and it gets as far as my collar, and there it stops. I'm afraid it must look as though I didn't care for him.
    level: emotional
    emotions: ashamed, numb, sad, afraid
    key_phrase: I haven't cried
    reflection: So much love, and the tears won't come, and that troubles you.
    open_question: What is it like, having it all held there?
    confirmation: It troubles me a good deal.
    transition: It isn't that there's nothing there.
    follow_ups:
      feeling: I feel stopped up. And ashamed, because the woman from the paper shop wept buckets. >> I found her a tissue. I remember envying her.
      thought: I think, what sort of wife are you? >> I cried over a guinea pig once, at the school. It seems such an insult to him.
      meaning: I'm afraid that if I cried properly, it would be agreeing to it. >> So long as I haven't, it's somehow not been signed off.
      cause: I think it's too big to get out. Like a wardrobe on a landing. >> And there'd be nobody to say "that'll do now, Mags". I'm frightened to start without him.
      What was the funeral like? What do you remember of the funeral? Who came?: There were a hundred and twelve at the church. I counted, from habit. We had "The Day Thou Gavest", and ham afterwards. >> I felt I was running somebody else's prize day. I kept looking round to see where he'd got to.
      What would happen if you cried? What if you let the tears come?: If I once began crying, I imagine I'd make a dreadful noise, and be found on the kitchen floor days later, still at it. >> I know people do stop. I just can't feel that I would.
  - text: (Her voice goes) I miss him. That's all it is. I miss him so much that I don't know where to put myself. >> (Silent for some time) It's his back I miss, in bed. It was just always there, like a wall with the sun on it.
    level: emotional
    emotions: heartbroken, lonely, sad
    key_phrase: where to put myself
    reflection: You miss him, with the whole of you.
    open_question: What do you miss most, just now?
    confirmation: With every bit of me.
    transition: I oughtn't to be going on like this.
    follow_ups:
      feeling: It's a real pain, under the breastbone. I hadn't expected missing someone to hurt like a tooth. >> And yet it's a relief to call it by its name.
      thought: I only think, come home now. That's long enough. >> As if he'd made his point. It's not sensible, but I do so long for it.
      meaning: It means there's nobody I come first with. I'm on a number of lists, but I'm not at the top. >> I had that for forty-four years, and never noticed the weight it took.
      cause: He was who I was talking to. All my life, even in my head, it was addressed to Colin. >> Now it all comes back undelivered.
      What do you miss most? What do you miss about him?: I miss Colin's humming. His hand on my shoulder as he went behind my chair. Being called Mags. >> Nobody will ever call me that again. I think of it at the oddest times.
  - text: (Takes off her glasses) I've always believed that if you can't cope, you're a nuisance. People will put up with a widow, so long as she doesn't make an exhibition. >> So I've been good. I've been so good, for six months, and I think I expected to be given him back. >> (Tears run, and she lets them) Well. There it is.
    level: core_belief
    emotions: afraid, ashamed, sad, lonely
    key_phrase: you're a nuisance
    reflection: It has felt as though you're only welcome if your grief doesn't show.
    open_question: How is it to let a little of it show here?
    follow_ups:
      feeling: I feel as if I'd come out without my skirt. And rather rested. >> You haven't looked at the clock. I did check.
      thought: It goes, nobody wants to see that, Margaret. Go and wash your face. >> I've obeyed it for so long that I feel quite wicked sitting here.
      meaning: It means I've done the worst thing in my life entirely by myself, and called it manners. >> That does seem a pity, now I look at it.
      cause: When my father died I was nine, and I was praised for being no trouble. It was the only thing anyone said to me. >> I held on to it very tightly. I'd nothing else.
      Who said that? Who taught you that? Where does making an exhibition come from?: That was my mother's expression. "We don't make an exhibition." She said it doing up my coat. >> Her hands were shaking. I've only lately thought how unhappy she must have been.
answers:
  feeling:
    - In the house I feel like somebody left behind at a station. Quite calm, with my bag, and nobody coming. >> It's loneliness, I suppose. I'd always thought that was for other people.
    - Some days I feel nothing much, as though I'd had an injection at the dentist's. >> Then it wears off, generally when I'm doing something like pairing socks.
  thought:
    - I think, you ought to be further on than this by now. >> Six months is two school terms. I feel I'm being kept down a year.
    - I think, I must tell Colin that. A dozen times a day. >> It's such a cheerful little thought, until it lands.
  body: There's a weight on my chest, as though someone had left a flat iron there. And my throat aches. >> I sigh a good deal. I hear it and wonder who it is.
  example: On Monday there was a nuthatch on the feeder, and I called out, "Colin, quick." Quite loudly. >> I stood there with the tea towel until it flew off. I felt so desolate.
  meaning: The hardest part is that it's every day. I could do it beautifully if it were only until Christmas. >> It's the never that I can't take in.
  self_view: I'd thought I was an independent sort of person. It turns out I was only independent with him in the next room. >> That's been rather humbling.
  onset: The quiet set in about July, when the cards stopped and the forms ran out. Until then I was run off my feet. >> Everyone thought the worst was over, just as it arrived.
  frequency: I miss him all the time, like a fridge running. Then three or four times a day it comes right over me. >> It lasts ten minutes or so. I hold on to the worktop.
  trigger: It's small things that catch me. A car like ours. His handwriting on a freezer bag. >> I can prepare for birthdays. I've no defence against "damsons, September".
  impact: I don't cook, I don't read, and I don't sit in the sitting room. I live in the kitchen, more or less. >> My life's gone down to about the size of a tray.
  behaviour: When it comes over me I get up and wipe something. >> I have the cleanest draining board in Shropshire, and I'm worn out.
  coping: I go by the clock and the list, and I have Radio Four on for the voices. >> It gets the day used up. I wouldn't call it comfort.
  aftermath: Once a bad spell has passed I feel scoured, and rather cold. Then I draw the curtains. >> There's nobody to tell that it happened, which is the lonely part.
  fear:
    - I'm afraid that if I once sat down and gave way, I shouldn't get up again. >> And somebody would have to be sent for. I'd be mortified.
    - I'm afraid of getting used to it. That one day the house will seem normal with no Colin in it. >> That would be like losing him a second time.
  cause: I went from my mother's house to his. I'd never spent a week by myself until April. >> I'm a beginner, at sixty-eight, and I don't care for it.
  function: Saying I'm managing keeps people on the doorstep. And keeping busy keeps me on the doorstep, I suppose. >> I'm not sure what's inside, and I'm nervous of looking.
  barrier: People ask how I am while they're holding their shopping. One can't very well tell them. >> And I'm frightened of what my face would do.
  exception: First thing, when I fill the bird feeders, I'm nearly all right. It was his job, and I use his scoop. >> I feel I'm with him then, instead of without him. It lasts about as long as the peanuts.
  origin: Our house went quiet like this when my father died. I was nine. The clock seemed to get louder. >> I'd forgotten until this summer. I knew the feeling at once, like a smell.
  others_view: The general opinion is that I've taken it very well. >> I've worked hard for that opinion, and it's left me quite alone.
  wish: I want him to come in and wash his hands. Failing that, I'd like to think of him without bracing myself. >> There were so many nice things, and I can't get at them.
  scale: The missing him is six out of ten in the mornings. At teatime it's ten. >> He'd have wanted to know how the scale was calibrated. Oh dear.
  evidence_for: There's a woman at church who was widowed after me, and she's been on a cruise. And I still can't sit in my own sitting room. >> I do feel a dunce beside her.
  evidence_against: It's six months, set against forty-four years. And I don't know what other widows do when their doors are shut. >> They may all think I'm the one who's got over it. What a dismal idea.
  alternative_view: I suppose there may not be a timetable. It may take a long while because it was a long marriage. >> I could almost be proud of it, looked at that way.
  friend_perspective: I'd tell another widow to sit down, never mind the cupboards, and tell me all about him. >> How I should like someone to say that.
  next_step: I might take my tea into the sitting room one afternoon, and leave the list, and just think about him. >> A quarter of an hour. I feel apprehensive, but I could set the pinger.
  prediction: If I sat still with it, I expect it would hurt very much, and then it would be time to do the curtains. >> Put like that, it sounds survivable.
  has_told: I've told no one what it's like in that house. I say it's a bit quiet, and they say it must be. >> You're the only one who's had the rest.
  How long were you married? How long were you together?: Colin and I were married forty-four years last November, with two years courting before that. >> I was twenty-three when we married. I can hardly remember being anybody else.
  How did you meet? Where did you meet Colin?: I met Colin at a bus stop in Shrewsbury, in the rain. He told me the timetable was out of date, and then held his umbrella over me for fifty minutes. >> He was wet through down one side. It still makes me smile.
  What was your marriage like? Were you happy together?: We were happy, in an unremarkable way. We bickered about the thermostat. I was always glad to hear his key. >> I don't think I ever said so. I hope it was obvious.
  Do you talk to him? Do you ever feel him near? Do you sense his presence?: I say good night to Colin, and I tell him when I'm going out. Once I was sure I smelt his soap in the hall. >> It didn't alarm me. I stood quite still so as not to use it up.
  What is your favourite memory? Do you have a happy memory of him?: My favourite memory is Colin at Barmouth, with his trousers rolled, measuring the children's sandcastle with a proper tape. >> He looked up and grinned at me. It hurts, but it's nice to have it out.
