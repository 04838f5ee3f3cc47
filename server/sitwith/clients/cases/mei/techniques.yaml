agenda: I'd like to look at why I feel ashamed all the time, when nobody's accusing me. >> It seems to be under all the other things.
belief_rating: I believe it eighty-five per cent. >> The other fifteen is what comes here. It feels outnumbered.
belief_rerating: I believe the old thought about seventy per cent now. There's a hairline crack. >> I'm cautious, but cracks do spread.
evidence_for: I can't talk to my own grandmother, and strangers ask where I'm from. That's both sides heard. >> It feels a fairly damning survey.
evidence_against:
  - My family have never once said I'm not enough of anything. >> I'm startled to find that's true.
  - A girl on work experience, Vietnamese, said seeing me there made her apply. >> I felt real for the rest of that day.
alternative_view: It could be that I'm not half of two things. I might be a whole one of something less common. >> I feel wary of it. It's nice, though.
friend_perspective: I'd tell a friend there's no exam, and she'd be it whatever she did. >> I'd feel quite fierce on her behalf.
double_standard: Other people had circumstances. I feel I had choices. >> I can see that's harsh, and it still feels right.
likelihood: The worst is perhaps one in five. >> I design for it as if it were certain. It's tiring.
coping_with_worst: I'd go very quiet for a month. Then Dad would come and fetch me. >> It comforts me that I know that.
personal_rule: The rule is, never make anyone uncomfortable about what you are. >> I'm not counted as anyone. That's a bit sad.
responsibility: I'd been putting it all down to me. If I drew it to scale, other people might get half. >> I feel impertinent, giving it them.
experiment: I could try it once, as a test piece. >> I'm apprehensive, but I do like a mock-up.
prediction: I predict a dreadful pause, and me wishing I hadn't. >> I'm good at pauses, I suppose. It still scares me.
record_keeping: I can keep notes. I carry a sketchbook anyway. >> I'm franker on paper, so I'm a bit nervous what'll turn up.
plan_details: I'd do it on Saturday morning, before I've had time to reconsider. >> After eleven I lose my nerve.
obstacles: I'll decide I'm not ready. It'll sound very responsible. >> I'm frustrated by how convincing I am.
grounding: (Feet flat, breathes) All right. The floor's there. My teeth have come apart. >> I feel a bit more in my own outline.
after_exercise: I feel quieter now. It's a different quiet from my usual. >> I felt self-conscious, and then I forgot to.
miracle: I'd wake up and not rehearse. I'd say something dull in the kitchen, and get a train to see my grandmother. >> I'd feel light. I'd probably hum.
who_would_notice: Hattie would notice. My door would be open. >> I think she'd be so glad, and that touches me.
benefits_of_change:
  - I'd get my family back, while they're all still there. >> I want that so much it's hard to say.
  - I'd be a better architect. You have to be able to say, "That's mine." >> I feel a flicker of ambition, saying so.
progress_scale: I'm at three and a bit. >> The bit is since last week. I'm quietly pleased with it.
why_not_lower: I've come back twice, and I've stopped calling it nothing. >> That took some nerve, for me.
one_point_higher: I'd have said one true thing to someone outside this room. >> It feels a tall step, but a legal one.
next_step: I could ring Mum, instead of texting, and not have a reason. >> She'll think someone's died. I'm nervous already.
strengths: I'm observant, and I'm patient. I'm funnier than people find out. >> I feel boastful now.
past_success: I failed a crit in second year, and went back and asked why. I took it in writing. >> I was proud of going back.
importance: Changing this is a nine, for importance. Some of it won't wait. >> I feel the urgency in my stomach.
confidence: My confidence is about four. >> I've a long record of nearly. It discourages me.
no_change: If nothing changes I'll be a pleasant woman nobody knows, with a big regret. >> I can see her quite clearly, and she frightens me.
values: I care about things being honest. Materials that are what they look like. And looking after old people. >> I'm pained by how I'm doing on both.
life_meaning: It's making places where someone can sit down and not feel in the way. >> I've only just heard that. It's rather moved me.
identity: I don't know who I am. I know what I'm taken for. >> I feel blank, and a little curious about the blank.
choice: I didn't choose how I'm seen. I suppose I do choose to go along with it. >> That's daunting, having a say.
mortality: I think about time in terms of my grandmother. It's not a lot of Saturdays. >> It makes me feel cold and hurried.
needs: I need someone to wait, and not decide what I am in the meantime. >> Being waited for feels an enormous thing to ask.
dream: I dream I find an extra room in my parents' house. Everyone's in it, eating. The door's too small for me. >> They aren't shutting me out. I wake up bereft anyway.
free_association: Morecambe Bay with the tide out. Not land and not sea. >> People drown there, not knowing the ground. I love it, and it scares me.
early_memory: I remember being tied on my grandmother's back while she hoovered. I could feel her talking through her ribs. >> I've never felt so safe.
family_emotions: At home we're loud about small things and silent about big ones. Sorry is a plate of cut fruit. >> I do feel loved. I'd just like it confirmed.
family_expectations: They expected me to fit in and be happy. Nobody mentioned medicine. >> I overdid the first, and feel I've failed the second.
younger_self: (Long pause) I'd tell her there's nothing the matter with her lunch. >> She'd not believe me. I feel so sorry for her.
whose_voice: The voice is a sort of committee. Some girls from school and some aunties. They've nothing else in common. >> I feel outvoted.
between_us: With you I'm still testing the floor. It's held so far. >> I'm wary, and I look forward to it. Both.
counsellor_view: I imagine you find me slow going, and are worried about saying the wrong thing. >> I feel responsible for your nerves.
present_awareness:
  - My ears are hot, and I'm holding my own sleeve. >> I feel looked at, though not unkindly.
  - There's a pressure behind my breastbone, like a word. >> It's sad, whatever it is.
  - Just now I feel fairly still. >> It's unfamiliar, not planning the next bit.
saying_aloud:
  - It sounds smaller out loud, and more mine. >> I'm relieved nothing fell down.
  - It's odd to hear it in my accent. >> I feel shy of it, now it's out.
stay_with_feeling:
  - (Long silence) It's hot, and it wants me to look down. Under that it's only sorrow. >> I can stand it, I find.
  - (Closes her eyes) It's spreading out a bit. Like ink. >> It hurts less, thinner.
give_voice: It would say, "Don't look at me." And then, "Why does nobody look at me?" >> I'm embarrassed that it wants both.
image: It's a porch. Not in the house and not in the street, with the wet shoes. >> I'm cold there, and used to it.
enactment: (Says it again, a little louder) Oh. That had a floor under it. >> I feel rude, and rather well.
empty_chair: (Looks at the chair a long while) I've been keeping away from you. It isn't that I don't care. It's the opposite. >> My hands have gone numb. That was real.
chair_reply: I think the answer would be, "Silly girl. Sit down." >> I'd love to be told that.
takeaway: I'm starting to think being ashamed isn't proof I've done something. The shame might just have been left with me. >> I feel a bit less to blame.
session_feedback: It's been hard, and I don't wish I hadn't come. >> The parts where I didn't have to hurry helped most.
view_of_ending: I'd not like to stop yet. I take a long time to arrive. >> I'd want notice. I get anxious about sudden things.
anything_else: There's more, but it isn't ready. >> I feel all right leaving it to prove.
next_session: Next Wednesday, yes. I'd like that. >> It steadies me, having it in the week.
coping_plan: I could put my feet flat and ask whose embarrassment it actually is. >> I'd feel I had something to hold.
learning: If it went well, it would mean people can bear more of me than I've been giving them. >> I'd be glad, and sorry about the wasted years.
plan_recap: I'm to try the one thing, without waiting to be ready, and notice what really happens. >> I'm daunted, but it's clear.
fear_of_closeness: Up close, people would see the joins. >> I feel safer at about three metres.
being_let_down: It's never the people who say things. It's the ones beside me, looking at their shoes. >> That's the hurt that lasts.
confidentiality:
  - I remember the exceptions. Thank you. It's a small community, so it matters.
  - Good. I'd not want it getting to Morecambe.
session_frame: That's fine. I like to know the dimensions.
no_pressure:
  - Thank you. That makes it likelier.
  - (Nods) I'll hold you to that.
take_your_time:
  - (A long, easier pause) I'll take my time, then.
  - You may regret that. Thank you.
permission_to_feel:
  - (Blinks) I'll try to let it.
  - All right. It's out of practice.
normalising:
  - I'd not thought of there being others. We'd hardly have told each other. >> It's a bit less lonely.
  - So it follows from something. I'd assumed it was a defect. >> That eases me, somewhat.
praise:
  - (Looks at her knees) I'll not contradict you. That's the best I can do. >> I'm pleased, somewhere at the back.
  - That's a different compliment from the ones I get. >> It's made me feel shy.
thanks:
  - (Small nod) You waited for it.
  - It's better out here than in me.
sympathy:
  - Thank you for not explaining it away.
  - (Quietly) I'm sorry about it too.
congratulation: Thank you. I hadn't thought of it as good news. >> I'm slow to feel pleased.
presence:
  - (Long pause) I can tell you're here with me. It's rather a lot. >> I feel accompanied. I'm not sure where to look.
  - Nobody's usually still there when I look up. >> It's warming.
counsellor_unsure:
  - I prefer that to your being sure.
  - Have a pause. I've had plenty.
no_answers: I'd have distrusted an answer, to be fair. >> I'm a little disappointed all the same.
offer_of_help: I'd like the help. I've only ever surveyed it alone. >> I feel hopeful, to a small scale.
cycle: So I hide because I'm ashamed, and then I'm ashamed of hiding. It's self-supporting. >> It's dismaying, and quite elegant.
psychoeducation: So the freezing is something bodies do. I'd thought it was my character. >> I feel slightly let off.
label: I've met that term. I'm a bit tired of being a kind of thing. >> It makes me feel filed.
link_to_past:
  - (Slowly) It's the school playground all over again. It's the same feeling, with better furniture. >> I'm sad that I never left.
  - I do feel about four foot tall when it happens. >> It's a relief to know whose height that is.
link_to_counsellor:
  - I do it with you, yes. I give you the version that needs least explaining. >> I feel caught, and not sorry to be.
  - I have been keeping you comfortable. It's automatic. >> I'm nervous of what happens if I stop.
protection:
  - Keeping to myself has kept the weather out. >> It's kept everything else out too, and I'm lonely.
  - I needed the hiding once. I don't know that I've checked since. >> I'd feel very bare without.
pattern: I do leave before I can be found wanting. Work, home, the flat. >> It's sobering to see the one detail repeated.
inner_critic:
  - It is severe. I'd thought of it as having standards. >> I'm weary of being marked.
  - I say things to myself I'd report a stranger for. >> That's shocked me a little.
hidden_anger: (Pause) There's a good deal of anger, yes. It's very well insulated. >> I'm afraid of what it would do to people I like.
self_neglect: I see to everyone else's comfort first. There's not usually time after. >> I feel a bit neglected, now you raise it.
notice_smile: That smile's the one that means no harm done. It goes off by itself. >> Some harm was done, whatever my face said. I feel it now.
notice_tears: (Lets them run) I know. I'd rather not stop them by talking. >> They're old ones.
notice_body:
  - (Looks down at herself) I'm making myself narrower. >> I do it when I feel conspicuous.
  - I hadn't known that showed. >> It's unnerving, and a bit nice, being read.
notice_minimising:
  - I do draw it at a reduced scale. >> Full size, it hurts a great deal.
  - It's so that nobody else can tell me it's small. >> I'm frightened of hearing that.
notice_avoidance:
  - I went round it, yes. I know exactly where it is. >> I'm ashamed of what's there.
  - I thought I'd done that quite smoothly. >> I get scared, close to.
notice_quiet: I had something, and I was checking whether you'd need it explained. >> Then I felt tired, and let it go.
scepticism: I do doubt it. Talking won't change my face, or anyone's manners. >> I hope it might change who I blame.
hidden_sadness: (Nods for some time) It's mostly sadness. The dryness is just the lid. >> I've lost something, and there was never a funeral.
dependence: I don't like needing people. You have to tell them what for. >> I feel safer going without, and hungrier.
conditional_worth: I've always felt I was here on good behaviour. >> It's a strain, in the place you were born.
childhood_burden: (Pause) I suppose it was a lot, for a child. I was doing it all with no one to ask. >> I feel tender about that, for once.
advice_talk: I could talk to them. It's the thing I'm worst at, but I could. >> I feel tired just being told.
advice_rest: I've plenty of time on my own already. >> Rest is when it gets at me.
advice_relaxation: People often assume I meditate. >> Sitting in silence isn't what I'm short of. It makes me lonelier.
advice_exercise: I walk about ten kilometres a day. >> It comes with me, sadly.
advice_sleep: I could go to bed earlier. I'd be the same person in the morning. >> I feel a bit missed.
advice_writing: I've written it all down, several times. It's very well put. >> I'm still alone with it.
advice_limits: Objecting costs more when you're the only one. >> I feel you may not have priced that in.
advice_social: There are groups, I know. I'd be the least Chinese person at them. >> The idea makes me shrivel.
advice_positivity: Best of both worlds. I have been told. >> It makes me feel ungrateful as well.
advice_big_change: I could go somewhere else. I'd be taking the face. >> It's disheartening that it's me who'd have to move.
advice_doctor: I'm not sure what a doctor would examine. >> I feel slightly passed along.
