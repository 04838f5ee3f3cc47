label: the state of the job
cues: service, system, NHS, queue, waiting, waits, hospital, targets, management, shifts, understaffed, resources, pandemic, covid, radio, the job has changed, ambulance, overtime
example_responses:
  person_centred: You know how the job should be done, and you're kept from doing it.
  cbt: In those moments, what do you tell yourself that you ought to be able to do?
  psychodynamic: You speak of what the service is going through. I wonder where you are in that.
  integrative: The system is real and we can't mend it here. Shall we look at what it does to you?
  solution_focused: On a shift that's a little better than most, what are you doing differently?
  motivational_interviewing: You're loyal to the work, and you can see what it's taking from you.
  gestalt: You say "you" when you describe it. How would it be to say "I"?
  existential: What keeps you choosing this work, as it is now?
disclosures:
  - text: If you want a diagnosis, it's structural. I used to do nine or ten jobs a shift. Now I do three, and spend the rest parked outside A and E. >> It's a flow problem. No beds, so no handover, so no ambulances. I could draw you a diagram. It's wearing, is all.
    emotions: frustrated, weary, powerless
    key_phrase: it's structural
    reflection: You're ready to do the job, and you spend most of the day prevented from doing it.
    open_question: What are those hours outside the hospital like for you?
    confirmation: Prevented from doing it, yes.
    transition: The waiting I could stand, if it were quiet.
    follow_ups:
      feeling: It's tedious and it's maddening, in about equal parts. You're exhausted from doing nothing. >> I never minded being tired from working.
      thought: I sit there thinking, I could have done four jobs by now. >> I can't stop doing the sum. It's corrosive.
      meaning: It means I'm a very expensive trolley. Nineteen years' training, to keep someone company in a car park. >> It's hard to keep any pride in that.
      cause: There's nowhere to put people. The wards can't discharge, so it backs up to the pavement. >> Everybody knows. That's what's so dispiriting.
      How long do you wait? What do you do while you wait?: Four hours is normal. My record's nine. You do obs and make conversation. >> You run out of ways to say "shouldn't be long now". It's demeaning for everyone.
  - text: And you can hear the radio the whole time. Control asking for anyone free for a cardiac arrest, two streets away. And there's eleven of us in a row, and nobody can move. >> You hear them ask again, and the dispatcher's voice going up. I've started turning it down. I never used to.
    emotions: powerless, angry, guilty
    key_phrase: nobody can move
    reflection: You can hear someone dying within reach, and you have to sit there.
    open_question: What happens in you when that call goes out?
    confirmation: Sat there listening, yes.
    transition: And then you do finally go, hours late.
    follow_ups:
      feeling: Listening to those calls, I feel useless. It's like being held by the collar. >> I used to punch the dashboard. Now I just work out their odds.
      thought: I think, I know that road, I could be there in three minutes. >> And then I count the minutes anyway. It's a kind of torture.
      meaning: It's the exact thing I'm for, and I'm listening to it on the radio. >> I don't know a worse feeling. When I had them.
      cause: You can't leave your patient until the hospital signs for them. That's the rule, and it's a fair one. >> So there's nobody to be angry with. It just sits in you.
      Have you raised it? Have you told management?: I've filed forty-one incident reports. I got an automated reply to each. >> Then they sent round a mindfulness app. I did laugh.
  - text: So every job starts with an apology now. People used to be glad to see us. You'd come through the door and watch their shoulders drop. >> Now they look at the clock. I don't blame them. But it was what I ran on, that look, and I do feel the lack.
    emotions: sad, weary, unappreciated
    key_phrase: starts with an apology
    reflection: You used to arrive as the relief, and now you arrive as the one who's late.
    open_question: What did it give you, that look?
    confirmation: It's a comedown, yes.
    transition: I said I didn't feel much. That's not entirely accurate.
    follow_ups:
      feeling: It grinds you down. Being sorry all day for something you didn't do. >> After a while you either feel all of it or none of it.
      thought: Walking up the path I think, here we go, how angry is this one going to be. >> I used to be thinking about the patient. I regret that.
      meaning: It means I've gone from being the answer to being the face of the problem. >> Same uniform. It's a sad thing to put on now.
      cause: Because they've waited six hours and I'm the first person they can say it to. >> I'd be the same. It still wears you away.
      Why do you stay? What keeps you in the job?: I stay in the job because if I go, that's one fewer. And I don't know how to be anything else. >> It isn't noble. It's more like being stuck.
  - text: (Jaw tight) I am angry, as it happens. We went through Covid in bin bags. I lost a friend, Winston. They clapped, and then they went back to timing our meal breaks. >> He was fifty-one. I took him in myself. I was back on shift the next morning, and nobody thought that was odd, including me.
    level: emotional
    emotions: angry, betrayed, grieving
    key_phrase: They clapped
    reflection: You gave everything and lost a friend, and it feels like a betrayal.
    open_question: Where has that anger had to go?
    confirmation: Betrayed would be the word.
    transition: But the anger's the easy part. There's something I do that's worse.
    follow_ups:
      feeling: Bitter. I believed in it, you see. I feel like a mug. >> It's like finding out a marriage was one-sided.
      thought: I think, you had everything we'd got, and you didn't even keep the receipt. >> I don't know who "you" is. That's the frustrating part.
      meaning: It means the deal was never real. I thought if we looked after everyone, someone would look after us. >> I feel naive, at my age.
      cause: Because it cost something, and everyone's agreed to forget. >> I can't forget and I can't mention it. So it just burns.
      Tell me about Winston? Who was your friend? What was he like?: Winston was my first crewmate. Terrible driver. He taught me to always accept the cup of tea. >> I've still got his number in my phone. I miss him, when I stop.
  - text: I keep a count. People who'd have lived if we'd got there when we should. It's fourteen. I've never told anyone that. >> I know the addresses. I take a different route to avoid some of them. It's getting hard to cross Lewisham.
    level: emotional
    emotions: guilty, haunted, sad
    key_phrase: I keep a count
    reflection: You carry each of them, privately, as though they were yours.
    open_question: What is it like to carry that number alone?
    confirmation: I do carry them as mine.
    transition: And I know why, if I'm honest.
    follow_ups:
      feeling: Guilty. I know it's irrational. It was my face at the door, though. >> Somebody ought to remember them, and the service isn't going to.
      thought: I go through them in order, some nights. Age, address, minutes. >> Like a rosary. It's no comfort at all.
      meaning: It means they're not just a statistic to somebody. Even if it's only me. >> It's a heavy way of showing respect.
      cause: Because nobody else is counting. They go down as natural causes. >> It feels like a cover-up, and I feel part of it.
      Why do you keep count? What is the count for?: It started as evidence, for a report. Now it's more like a debt. >> I don't know who I think I'm going to pay.
  - text: (Rubs his face) If I can't get there in time, I'm just part of what's failing them. I wear the uniform. So it's me. I let them die. >> I can give you all the reasons why that's false. I've given them to students. It makes no difference at all.
    level: core_belief
    emotions: guilty, ashamed, helpless
    key_phrase: So it's me
    reflection: You know that it's the system, and in your heart you've found yourself guilty.
    open_question: What would it mean to put some of that down?
    follow_ups:
      feeling: Heavy. Like the carry chair, on the fourth floor, with nobody on the other end. >> It's something to have said it, I suppose.
      thought: It's, you were the ambulance, and the ambulance didn't come. >> There's no appeal against it. I've tried.
      meaning: It means every shift I add to the charge sheet, just by turning up. >> No wonder I've stopped feeling it. It'd be unbearable.
      cause: Because they didn't ring the system. They rang for someone like me. >> I can't get round that. It hurts too much to try.
      What could you have done? Could you have done anything differently?: There's nothing I could have done differently for any of the fourteen. I've been through every one. >> I think I'd rather be guilty than helpless. At least guilty has a job to do.
answers:
  feeling:
    - About the job? Worn down. It's like bailing with a teaspoon. >> I used to be furious, but that takes calories.
    - Frustrated, chiefly. I'm good at something and I'm not allowed to do it. >> It's a waste, and I hate waste.
  thought:
    - I look at the time the call came in and think, well, we're too late for this one. >> Before I've even started the engine. It's a grim way to set off.
    - I think, nobody's coming to fix this. This is just what it is now. >> I don't say that to the new ones.
  body: Lower back, from the cab. And a sort of acid feeling when the radio goes. >> I get through a lot of antacids. We all do.
  example: Tuesday, we sat five hours with a man who needed a bed, and listened to three emergency calls go unanswered. Then we got sent home late. >> He kept offering us his mints. It was a fairly typical day, which is the depressing part.
  meaning: The worst of it is knowing exactly what would have helped, and turning up after it's any use. >> Ignorance would be a mercy, really.
  self_view: What it says about me is that I've gone along with a broken service. I used to think I was someone who wouldn't. >> That's not comfortable.
  onset: It was always stretched. It broke about three winters ago and stayed broken. >> We kept saying, once spring comes. I feel foolish about that.
  frequency: Every shift. Four on, four off, and I usually work two of the off. >> A day without a queue gets talked about, like snow.
  trigger: Winter, Mondays, and any email with "resilience" in the subject line. >> That word does something to my blood pressure.
  impact: I've got nothing left by the end of a run. It takes two days to be fit for company, and then I'm back on. >> So my family get the convalescence. I'm not happy about that.
  behaviour: I do the paperwork, very thoroughly, and I pick up another shift. >> As if I could clear the backlog personally. It's a bit grandiose.
  coping: I cope with black humour and flapjack. That's the official pathway. >> The humour's worn thin lately. I notice I've stopped joining in.
  aftermath: You hand over, wipe down, press the button, and there's another one that's been waiting six hours. >> There's no after. That's what's so tiring.
  fear:
    - If I eased off, that's a vehicle not on the road, and somebody waits longer. >> That's not anxiety, it's arithmetic. It does keep me saying yes.
    - My fear is that one day it'll be my own address on the screen, and I'll be stuck in the queue listening. >> I've taught both my kids CPR. That's how much it worries me.
  cause: Social care, mainly. They can't discharge, so it backs up to us. We're the end of the pipe. >> I've read the reports. It's a bleak sort of hobby.
  function: Talking about the system keeps it at a sensible scale, I suppose. It's easier than talking about particular people. >> Don't look so pleased.
  barrier: You can't say no when they ring. You know who's left holding it if you do. >> I'd feel like a deserter.
  exception: Now and then you get a clean one. There in six minutes, right treatment, straight in. We had a stroke like that in April. >> He walked out. For an afternoon I remembered what it was for.
  origin: I know what it is to be in a house waiting for an ambulance. I'll put it that way. >> It was a long time ago. It's a long wait, whatever the clock says.
  others_view: Everyone on station feels the same. The young ones last about three years and go to work in GP surgeries. >> I write their references. I feel a bit abandoned, if I'm honest.
  wish: I'd like to get there in time. That's all. Turn up when I'm needed and do what I'm trained for. >> It's not much of an ambition. It makes me sad that it sounds like one.
  scale: The frustration's a steady seven. Nine, when the radio's going. >> It hasn't been under five since before the pandemic.
  evidence_for: People have died waiting, and I was the one who turned up late. That's simply on record. >> It's hard to feel innocent on the doorstep.
  evidence_against: I've never once been late because of anything I did. I was always with another patient. >> That's true in every case. I've checked. It ought to help more than it does.
  alternative_view: You could say I'm a witness to it, rather than the cause. One of the people it's being done to. >> I don't care for being a victim. But it's more accurate.
  friend_perspective: I'd tell him he can't be in two places, and that it's above his pay grade. I'd be quite firm. >> I'd be angry on his behalf, actually.
  next_step: I could let the overtime call go to voicemail. One rest day. >> I'll feel like a deserter. But I could.
  prediction: I'll spend the day listening for sirens and feeling guilty. And they'll fill the shift with someone else. >> I'm not sure which of those I mind more.
  has_told: We all moan about the queues. I've never told anyone what it actually does to me. >> Moaning's allowed. The other thing would embarrass everyone.
  Have you thought of leaving? Do you want to leave the job? Do you want to stay in the service?: I look at the job adverts. Then I think of who'd be left, and close the page. >> I don't want to leave. I want the job I had. It's a sort of homesickness.
  What was the pandemic like? How was Covid for you? Did you work through Covid?: I worked all of the pandemic. You took people from their front doors and told the family they couldn't come. >> I've never really gone back over it. I'm wary of starting.
  Do you get any support at work? Is there a debrief? Does the service offer support?: There's a helpline, and you can ask for ten minutes after a bad one. With calls waiting, nobody does. >> It's there so that it can be said to be there. I'm cynical about it.
  You must see some terrible things? What is the worst thing you have seen? Do you see a lot of trauma?: People always ask that. It isn't the gore that stays. It's the slippers by the bed. >> And lately it's not what I see, it's how late I am to see it. That's what weighs.
