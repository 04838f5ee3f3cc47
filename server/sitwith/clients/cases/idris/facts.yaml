presenting_issue: I came because I couldn't let go of Cass. Now I can't let go of you, so that's progress of a sort. >> I'm joking, but I'm properly rattled about finishing.
arrival: All the better for being here. Bit wired. Didn't sleep much. >> I was outside at half one, listening to the engine tick. I didn't want to waste any.
week: Five shows, one lizard, not much kip. It's been a wobbly one, since last Tuesday. >> I've felt like I'm waiting for results.
last_session: Last week you got the diary out and we named the day. I said something hilarious about a leaving do. >> I didn't hear a word after that. I was in shock, a bit.
referral: Tash wrote the number on a bit of gaffer tape and stuck it to my desk. >> I was offended for a fortnight, and then so relieved.
why_now: I rang when I caught myself descaling my ex's kettle, five months after she'd dumped me. >> I saw my face in it, and felt ashamed.
earlier_counselling: You're my first. Twelve weeks, never missed, never late. >> I can't imagine telling it all to anyone else. I'd feel unfaithful.
view_of_counselling: I thought counselling would be a bit of a service and MOT. It's turned out to be the best hour of my week. >> I'm grateful, and I slightly wish I'd never found out.
hopes:
  - Officially, I want to be okay on my own. Unofficially, I want you to change your mind. >> I'm a bit sheepish about the gap.
  - I'd like to be able to love someone without guarding the exit. >> It must be so relaxing. I get wistful, watching people do it.
questions: I've only got the one question, and you've answered it, and I'm going to keep asking. >> I'm hoping to wear you down, and scared I might.
preferred_name: Idris, same as ever. Id, if you're feeling reckless. >> I like how you say it, actually. I'll miss that.
comfort: I'm grand. This chair's got my shape in it by now. That light's still buzzing, B flat. >> I feel more at home here than at home.
journey: I came in the van, along the front. Got my usual space. >> I caught myself thinking, two more goes at that space, and felt daft.
age: Thirty-one, as of last month. >> All my mates are having babies, and I've got a van. It does make me feel behind.
self_description: Brighton born, half Sudanese, does sound, knows everyone. Friendly to a fault, and I mean an actual fault. >> There's a quieter bloke in there too. I'm shy about him.
sleep:
  - I'd got my sleep up to seven hours. This week it's been four or five, from about three. >> I lie there composing speeches to you. It's wearing.
  - I drop off with the radio on and wake up for no reason, listening for the door. >> It's a lonely way to start a day.
appetite: I'm eating. I've been cooking since about week six, proper lentils. Bit more toast this week. >> I still make enough for two, which gets me down.
alcohol: A couple of beers after a show, maybe three nights a week. I'm usually driving somebody. >> It's never been my thing. I'd hate to miss anyone leaving.
drugs: The odd smoke at a festival, years back. It's all round me at work and I don't bother. >> I'm the one who finds people their shoes. I quite like that.
caffeine: Three coffees, and Baba's tea on a Friday, which is mostly sugar and cloves. >> I'm this jittery by nature, sadly.
medication: I take nothing regular. Ibuprofen for my back. >> The doctor offered something when Cass went, and I felt I'd rather talk. As you've found.
health: Dodgy back, and a bit of tinnitus in the left ear. Otherwise sound. >> The ringing's worse in a quiet room, which is one more reason I dread them.
doctor: I saw the GP once, after the break-up. Nice woman. I ended up sorting her speakerphone. >> I came out feeling I'd not quite mentioned it.
energy: I've got loads of go while there's people about. Alone, I drop like a puppet. >> It worries me that there's no middle setting.
mood: My mood's miles better than when I started. This week it's been up and down like a fader. >> It's more scared than low, if I'm straight with you.
mood_rating: I want to say two, for tactical reasons. It's a six. >> It was a real two when I came. I'm grateful, damn it.
panic: I've not had a full-on panic attack. I get a whoosh when someone says "we need to talk". >> It passes, but I'm rattled for hours.
crying: I hadn't cried for years till week seven, in here. Now I go at adverts. >> You've broken the seal and you're leaving me with it. It does feel better, mind.
exercise: I lift speakers for a living, and I get in the sea most mornings. >> It's so cold I can't miss anybody. Three minutes of peace.
home: I'm on my own in a top-floor flat in Kemptown. Foam on the walls, slice of sea out the window. >> It was ours, and now it's mine. It still feels like a waiting room.
partner: Single, eight months, since Cass. There've been girlfriends and a couple of boyfriends before, and they all left very fondly. >> I've never finished with anyone in my life. It's a bit of a humiliating record.
children: I've not got kids. I'm godfather to five. >> I'd love one. I'm scared I'd follow it to school.
family: It's me and Baba, really, in Hove. Mum's in Portugal. And about ninety cousins on WhatsApp. >> It's a big family with a very small middle. It can feel thin.
parents: Baba brought me up. Mum's lived abroad since I was a kid. They've never actually divorced. >> Nobody in my family finishes anything. It'd be funny if it didn't hurt.
siblings: I've no brothers or sisters. Solo act. >> I used to borrow other people's brothers and stay till their mums looked at the clock. I was lonely, I suppose.
childhood:
  - It was noisy and fun till I was nine, and then it was very tidy. >> I was well looked after. I just felt I was always listening out.
  - I spent most of being a kid taking radios apart on the landing. >> I was happy enough, as long as I could see the front door.
school: I was class clown and chair monitor. Scraped some A levels, did music tech at college. >> I cried so hard on the last day they rang Baba. Mortifying.
friends: I know half of Brighton. Proper friends, who I'd ring in a state, there's Tash. >> And I've not actually rung her in a state. I feel a bit poor, counting.
support: There's you. Then Tash, and Baba if it's practical. >> I know that order's a problem. It's why I'm scared.
work: I'm house sound engineer at the Vault. Five nights a week, at the back, in black. >> I'm really good at it. It's the one place I feel sure.
work_history: Seven years at the Vault. I toured for one summer before that, and hated leaving every town. >> I've turned down bigger jobs to stay put. I do wonder, and feel a bit cowardly.
work_satisfaction: I love the job. There's a moment when the mix locks and four hundred people breathe together. >> It's only the going home I can't stand.
workload: I'm paid from four till midnight. I'm there from two till half twelve, bar Tuesdays. >> No one's making me. I'm happier tired.
colleagues: The crew are lovely. Tash on lights, and a lot of bar staff who move to London. >> I organise all the leaving cards. Each one gives me a pang.
time_off: I get a week at Mum's in September, and I work festivals for a rest. >> An empty week frightens me more than a double shift.
money: I get by. I couldn't stretch to going private for long, I have done the sums. >> I'd be fine if I stopped buying people things. That's a bit shaming.
faith: Baba prays, and I do Ramadan with him, mostly for the company at sunset. >> I like the idea of someone who's always listening. I envy him that.
culture: Sudanese and English. I've got kitchen Arabic and I've been to Omdurman twice. I'm easy with being both. >> Sudanese goodbyes take an hour and end up in the street. I feel I come by it honestly.
interests: Sea swimming, old Sudanese records, and recording odd noises round town. >> I'm happiest with headphones on, pointing a mic at some shingle.
relaxation: I solder things. Making leads, with the radio on. >> It's the only time my leg stops going. I feel nearly calm.
typical_day: Up at ten, sea, somebody's errand, soundcheck, show, lock up, long way home. >> It's all arranged so I'm never in the flat awake. That's sad, laid out.
evenings: Most evenings I'm behind the desk. On nights off I go to other people's gigs and help. >> A night in makes me really twitchy.
weekends: Weekends are my busy time, till Sunday. Sunday's the hole. >> About six o'clock I get so low I ring people about nothing.
pets: I'm minding someone's bearded dragon. I've never had a pet of my own as a grown-up. >> They only live so long, and I know what I'm like.
screens: I'm in forty group chats and I'm the last message in all of them. >> I check who's read what. It makes me anxious and I can't stop.
losses: Nobody close has died, touch wood. My people are all alive and well and somewhere else. >> You don't get a card for that. It feels like grief, though.
future: I'd like someone to come home to, and to make a record of my own. >> At the moment I can't see past a fortnight on Tuesday, and it scares me.
How many sessions do we have left? When do we finish?: Two more after today. It was meant to be twelve, and you got me fourteen. >> I know that was the extension. I was so sure there'd be another.
How old were you when she left? How old were you when your mum went?: I was nine when Mum went. Year Four. >> Old enough to make my own toast. I felt very grown up about it, which is bleak.
What made it wobbly? Why has it been wobbly?: It's been wobbly since we put the date in the diary, basically. I've not slept right since. >> I'm embarrassed how much it's thrown me.
What were you hoping I would say? What were you hoping for when you emailed?: I was hoping you'd write back. Anything. "Got it, see you Tuesday." Just so I'd know I exist in between. >> I kept refreshing till it got light. It's a bit humiliating.
What has changed for you since we started? What might you keep from here? What will you keep?: I notice when I'm running round after people now. And I've got your voice in my head, going "and what do you want?" >> I suppose I get to keep that. It's a comfort, annoyingly.
