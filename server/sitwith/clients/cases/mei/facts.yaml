presenting_issue: I don't seem to belong anywhere, and I've started avoiding people because of it. >> It looked very thin on the form. I was embarrassed to send it.
arrival: I'm all right. I've been deciding what to say since about Monday. >> Most of what I'd planned to say has gone now I've sat down, which is annoying.
week: It's been a quiet week. I drew forty toilets and spoke to almost nobody. >> I felt flat, but nothing went wrong.
last_session: Last week I talked about the office, mainly, and then stopped for a long time. >> I'd got near the subject of my grandmother, last week. I was cross with myself for swerving.
referral: I referred myself, online, at one in the morning. >> It was easier to type than say. I felt furtive.
why_now: I had to write three lines about myself for a course application, and sat there for two evenings. >> It alarmed me, having nothing to put.
earlier_counselling: These sessions with you are all I've had. I got as far as the door of the university service. >> I read the noticeboard and left, feeling silly.
view_of_counselling: I find counselling difficult, and I keep coming. >> It's the one place my pauses aren't a fault. I value that.
hopes:
  - I'd like to stop feeling I owe everyone an apology for what I am. >> I can't imagine the spare time. It would be a relief.
  - I'd like to be able to sit with my family and not feel like a guest. >> I miss them, even at the table.
questions: I did have a question. It may come back. >> I get flustered when it's my turn.
preferred_name: Mei, please. Like the month, but E, I. >> I'm glad to be asked.
comfort: The chair's fine. I like that it isn't straight opposite. >> I feel less inspected at an angle.
journey: I walked here, along the canal. >> It gives me time to get nervous properly.
age: I'm twenty-four. >> I still get asked for ID for scissors. It's irritating.
self_description: I'm from Morecambe. I draw buildings. I notice things and don't mention them. >> That's about as far as I ever get, and it bothers me.
sleep:
  - I take a long while to drop off. Then I get six hours or so. >> Lying there is when old things come up, and I wince.
  - At weekends I sleep until eleven, to shorten the day. >> I wake up feeling stale.
appetite: I eat enough. A lot of toast, in my room. >> I can't cook anything I grew up on, which makes me sad.
alcohol: I have a half of cider now and then. I go scarlet. >> People comment, so I'm too self-conscious for a second.
drugs: I don't take drugs. I tried a joint once and went even quieter. >> It wasn't a success.
caffeine: I drink tea, about four mugs. Yorkshire, with milk. >> People look let down. I enjoy that, a bit.
medication: I only take antihistamines. >> I don't feel this is a tablet sort of problem.
health: I'm well, physically. I grind my teeth. >> The dentist asked if I was holding anything in. I felt rumbled.
doctor: I haven't seen a doctor about this. >> I couldn't get it into ten minutes. I'd panic.
energy: I've energy for drawing. People use it up very fast. >> By Friday I feel like a flat battery.
mood: My mood's overcast. Not black. I function. >> It's been dull for long enough to worry me slightly.
mood_rating: I'd put my mood at four and a half. >> The half is for accuracy. I'm not very happy.
panic: I don't have panic attacks. I freeze instead. >> From outside it looks like poise, and inside it's awful.
crying: I cry about once a fortnight, with no sound. >> I learned that sharing a bedroom. It doesn't relieve much.
exercise: I walk everywhere, and I used to go bouldering. >> I liked having a problem I could hold. I miss it.
home: I share a flat with my friend Hattie, in an old mill. Bare brick, big windows, freezing. >> I loved it until lately. Now I feel like the lodger.
partner: I'm single. There was someone at university, for a year. >> I found out his last three girlfriends were Chinese too. I've been wary since.
children: I've no children. >> I wonder what I'd have to hand on, and feel a bit bare.
family: There's Mum and Dad in Morecambe, my brother Calvin, and my grandmother. They're not strict, before you wonder. >> They're nice. I feel I'm the one who's drifted.
parents: Dad teaches driving and Mum alters wedding dresses. Both came from Hong Kong as teenagers. >> They only ever wanted me to be comfortable here. I feel bad that I'm not.
siblings: I have a younger brother, Calvin. He's nineteen. >> Same house, same face, no trouble with it. It baffles me.
childhood:
  - Home was warm and noisy, and outside I was on my guard. I changed over at the front gate. >> It was tiring, for a child.
  - I spent a lot of time on the sands with my grandmother, poking things. >> That's the happiest I can remember being.
school: I was the only Chinese pupil in my year. I liked art. Then architecture, here in Manchester. >> I don't look back on school much. It makes me uneasy.
friends: I've Hattie, and some people from my course. They're all white, I noticed recently. >> I used to steer round the Chinese students. I'm not proud of it.
support: I haven't really anyone for this. It's either people who wouldn't follow or people it would hurt. >> So it's you, on Wednesdays. That feels precarious.
work: I'm an architectural assistant, at a practice in Ancoats. Stairs, doors, toilets. >> I'm at the very bottom, but I'm proud when a thing fits.
work_history: I've been at the practice two years. Before that, a degree and a year in a frame shop. >> I was thrilled to get in. That seems a while ago.
work_satisfaction: I love the drawing. It's the kitchen and the corridors I find hard. >> I'd be sorry to be put off the whole profession.
workload: I work nine till half five, later before a deadline. It's manageable. >> I let my family think it's worse, and feel guilty.
colleagues: My colleagues are pleasant, and all own the same jacket. >> I feel like a visitor they've got used to.
time_off: I took a week off and went to Rotterdam alone, to look at housing. >> Being an actual foreigner was very relaxing.
money: I earn just enough. Rent takes half. >> Two more years of study would mean more debt, which makes me nervous.
faith: I'm not religious. My grandmother kept a shelf with oranges and incense for my grandad. >> I don't know what you're meant to say at it. I worry it'll stop with me.
culture: My family's Cantonese, from Hong Kong. I was born in Lancaster. I know the food and none of the reasons. >> I feel like someone who's inherited a piano.
interests: I make small card models of houses. And I draw railway stations. >> I'm content while the glue's drying.
relaxation: I look at floor plans of houses for sale, and correct them. >> It's the nearest I get to peace.
typical_day: I walk in, draw, have lunch outside, draw, walk back, go to my room. >> Some days I say thirty words. It's lonely when I count.
evenings: In the evenings I'm on my bed with the laptop and the door shut. >> It's restful for an hour and then it's dismal.
weekends: At weekends I mean to go and see family, and mostly don't. >> By Sunday night I feel ashamed of the whole two days.
pets: My parents have an elderly cat called Eric. I've only a plant. >> I miss Eric. He's comfortable with a pause.
screens: I watch videos of other people's grandmothers cooking, late at night. >> It's not good for me. I get wistful.
losses: My grandad died before I was born. I've not lost anyone I knew. >> I feel bereaved anyway, lately, and can't justify it.
future: I'm supposed to apply for my master's, and qualify at about twenty-eight. >> I can picture the buildings but not the person, which unnerves me.
Where are you from? Where were you born? Where did you grow up?: I'm from Morecambe. I was born in Lancaster, at the Infirmary. >> I always wait for the second question. It makes me tense.
Where are you really from? Where are you from originally?: (A level look) It's still Morecambe. My parents were born in Hong Kong, if that's the question. >> I get asked most weeks. It's wearying.
Have you been to see her since the stroke? Have you visited your grandmother? When did you last see her?: I went to see Por Por a few times at first. I haven't been for seven weeks. >> I'm ashamed of that number. I know it to the day.
When did you stop speaking Cantonese? Why did you stop speaking Cantonese?: My Cantonese went when I started school. By seven I was answering in English, and by twelve I was doing it on purpose. >> Nobody took it off me. That's what I feel worst about.
