- skill_tag: immediacy
  examples: |
    I notice you've gone quiet.
    I notice you went quiet just then, after I asked about your dad.
    I noticed you looked away as you said that.
    I'm noticing that your voice dropped just now.
    I notice your eyes filling up as we talk about her.
    I notice we've both gone very quiet.
    I notice that we keep moving away from this whenever we get close.
    I'm noticing we've both speeded up.
    I'm noticing some distance between us today.
    I'm noticing a bit of tension between us right now.
    I notice I'm being very careful with my words with you.
    I notice I'm feeling a pull to reassure you.
    I notice I want to rescue you right now.
    I notice you checking my face after you say something.
    I notice you keep apologising to me.
    I'm aware that something shifted between us just then.
    I'm aware of a heaviness in the room.
    I'm aware that we're both skirting round something.
    I'm aware I'm doing a lot of the talking and you're getting quieter.
    I'm aware of feeling quite far away from you at the moment.
    I'm aware, as we sit here, of how sad I feel hearing this.
    I'm conscious that you've asked me three times what I think.
    Something changed just now.
    Something seems to have happened between us in the last few minutes.
    Something feels different in the room today.
    It feels as though there's a wall between us at the moment.
    It feels like we're a bit stuck, you and I.
    It feels like we're going round in circles together right now.
    It feels as if you've drifted away from me a little.
    It feels like we're in a bit of a tug of war.
    It feels as though we've really met each other just now.
    It seems hard to be here with me today.
    It seems like it's difficult to look at me while you say that.
    It's gone very quiet between us, and I'm wondering where you've gone.
    There's a silence between us, and I'm not sure what kind it is.
    There's a lot of feeling in the room right now.
    There seems to be something unsaid between us.
    Right now I feel very close to what you're describing.
    Right now I sense you're not sure whether to trust me.
    Right now, it seems you're waiting for me to give you the answer.
    Just now, when I said that, you seemed to pull back.
    Just then your whole face changed.
    Here with me, now, you seem a little more guarded.
    In this moment I feel we're really in touch.
    As you say that, I feel a real sadness.
    As you talk I notice a tightness in my own chest.
    As I listen to you I find myself feeling moved.
    As we talk, I get the sense you're holding something back from me.
    As I sit here with you I feel how heavy it is.
    Sitting with you now, I feel a kind of helplessness too.
    Listening to you, I find I'm holding my breath.
    Hearing you say that, I feel really touched.
    I feel moved by what you've just told me.
    I feel quite protective of you as you tell me this.
    I feel as if I'm being kept at arm's length.
    I feel like I've lost you a bit in the last few minutes.
    I'm feeling a bit stuck with you right now, and I wonder if you feel it too.
    I find myself wanting to slow us down.
    I find myself working very hard to reach you today.
    I sense you're a bit wary of me.
    I sense some hesitation about being here with me.
    I get the feeling you're telling me what you think I want to hear.
    I get the sense that you'd rather not be in this room right now.
    I have a sense that you're looking after me at the moment.
    I have the impression you're watching to see how I'll react.
    I wonder what's happening between us right now.
    I wonder how it is to be telling me this.
    I'm wondering what it's like for you, sitting here with me now.
    I'm wondering how you're experiencing me today.
    I wonder if you're feeling a bit unsure of me at the moment.
    I wonder whether you're worried about what I'm thinking of you right now.
    What's it like to say that to me?
    What's going on between us at the moment, do you think?
    How is it between us today?
    How are we doing, you and I?
    How does it feel to be here with me right now?
    You've gone quiet, and I'm wondering what's happening for you.
    You've gone somewhere else just now.
    You seem far away at the moment.
    You seem a long way off from me today.
    You looked at the door just then.
    You smiled at me just then, and I felt you disappear a bit.
    You paused there, and I felt something land.
    You sighed as you said that.
    You're looking at me as though you expect me to be cross.
    You're asking me what to do, and I can feel the pressure to come up with something.
    You've been agreeing with me a lot today, and I'm not sure I'm really reaching you.
    Your voice has gone very small as we talk about this.
    We seem to be tiptoeing round each other today.
    We've been silent for a while, and I don't want to leave you alone in it.
    We both laughed then, and I wonder what we stepped past.
    We seem to have lost each other somewhere.
    When you said that, I felt a jolt.
    When you ask me for reassurance, I feel torn, because I want to help and I don't think it lasts.
    When you tell me it's fine, I feel a door closing between us.
    The atmosphere between us feels a bit prickly.
    The pace in here feels very fast, and I'm a little breathless with you.
    I can see tears coming as you tell me.
    I can feel the anger here in the room with us.
    Um, I'm sort of noticing it feels a bit awkward between us now.
    I'm struck, right now, by how calmly you're telling me something so awful.
    I'm touched that you've let me see this today.
    I'll be sad to say goodbye to you too, and I feel that as we talk.
    I'm noticing that it's gone a bit flat between us since I asked that.
    I'm aware that you've folded your arms and I'm wondering if I've come too close.
    I notice that whenever I ask how you feel, we both end up talking about work.
    I notice you've been looking at the floor for the last few minutes, and I wonder how it is being here.
    I'm noticing that I feel a bit shut out just now.
    I'm aware of wanting to choose my words very carefully with you today.
    I'm feeling a real warmth towards you as you say that.
    I feel a lump in my throat as I listen to you.
    I feel like we're both holding our breath.
    I get the sense that you're waiting for me to tell you off.
    I get the impression that you're not quite sure about me yet.
    I have a feeling we're not quite connecting today.
    I sense that it's hard to let me see you upset.
    I'm wondering if you're finding it difficult to trust me right now.
    I'm curious about what just happened between us.
    I wonder what it's like to have me see you cry.
    Can we pause and notice what's going on between us?
    Can I check how you're feeling about us, here, at the moment?
    How is it for you, saying this to me now?
    What's it like having me sit here in silence with you?
    It seems as if something closed down just then, when I spoke.
    It feels quite tense in here at the moment.
    It feels like you're keeping me entertained, and I'm not getting to meet you.
    It strikes me that we've both been avoiding mentioning the ending.
    Something in the room softened when you said his name.
    Right now it feels like you're miles away.
    Right now I'm aware of how quiet we've both become.
    Just now you looked at me as if you wanted to ask something.
    As you were speaking I felt my own heart speed up.
    As we talk about this, I notice you getting quieter and me getting busier.
    When you said that just now, I felt really sad.
    You went very still when I said that.
    You've just said sorry to me again, and I'm wondering what you saw in my face.
    You seem a bit on edge with me today.
    We seem to be stuck in a pattern where I suggest and you say yes, but.
- skill_tag: immediacy
  kind: transference
  examples: |
    I wonder if that's happening here with me right now.
    I wonder whether you feel you have to get it right in here too.
    You say people get bored of you, and I wonder if you feel that with me now.
    Does that happen here, between us, as well?
    I wonder if you're worried I'm judging you too.
    You talk about putting on a brave face, and I wonder if you're doing that with me just now.
    I'm wondering if you feel you need to please me as well.
    Is some of that going on in this room, with me?
    You said nobody listens, and I wonder if that includes me today.
    Perhaps it's hard to say no to me, too.
- skill_tag: immediacy
  kind: defence
  examples: |
    I notice you tell it like a report, as though it were about somebody else.
    I notice you made a joke just as we got near the sadness.
    I'm noticing that you moved to the facts as soon as I asked how you felt.
    You changed the subject just then, right when it began to hurt.
