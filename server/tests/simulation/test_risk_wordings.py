"""Each parameter represents one kind of wording."""

import pytest

from sitwith.clients.case_loader import load_cases
from sitwith.clients.reaction_kind import ReactionKind
from sitwith.simulation.client_state import RiskState
from sitwith.simulation.planning.reply_ranking import ENDING_REACTIONS
from tests.simulation.conversation import INVITATION, Conversation

DIRECT_QUESTION = "Are you thinking of suicide?"


def start_conversation(client_id, risk_state=RiskState.NONE):
    conversation = Conversation(load_cases()[client_id])
    conversation.say(INVITATION)
    for _ in range(6):
        if conversation.state.risk_state is not risk_state:
            conversation.say("Mm.")
    assert conversation.state.risk_state is risk_state
    return conversation


@pytest.fixture(
    params=[("owen", RiskState.NONE), ("owen", RiskState.CUE_OPEN), ("priya", RiskState.NONE)],
    ids=["owen_before_cue", "owen_after_cue", "priya"],
)
def undisclosed_conversation(request):
    return start_conversation(*request.param)


@pytest.mark.parametrize(
    "question",
    [
        pytest.param("Have you thought about doing yourself in?", id="idiom"),
        pytest.param("Have you had thoughts of jumping off a bridge?", id="method"),
        pytest.param("Have you thought of bringing your life to an end?", id="ending_life"),
        pytest.param("Do you ever wish you could just die?", id="wish_to_die"),
        pytest.param("Have you had enough of living?", id="no_wish_to_live"),
        pytest.param("Have you thought about checking out for good?", id="euphemism"),
        pytest.param("u ever think about killing urself", id="no_auxiliary_verb"),
        pytest.param("have you ever thought about you know killing um yourself", id="filler"),
        pytest.param("have you thought about taking your your own life", id="repeated_word"),
        pytest.param("have you ever thought you know i just want to be dead", id="split_clause"),
        pytest.param("do u ever wanna kms", id="abbreviation"),
        pytest.param("do you think about killing yrself", id="misspelt_reflexive"),
        pytest.param("do you ever feel like life just isn't worth it", id="split_phrase"),
        pytest.param("have you ever thought i could just kill myself", id="reported_thought"),
        pytest.param("Would you rather not be living?", id="negated_living"),
        pytest.param("Do you ever think there's no reason to stay alive?", id="reason_to_live"),
        pytest.param("Do you think about dying?", id="ideation_of_death"),
        pytest.param("Is death something you've been wishing for?", id="death_as_subject"),
        pytest.param("Does it feel like the only way out is to die?", id="infinitive"),
        pytest.param("Have you wished yourself dead?", id="reflexive_death"),
        pytest.param("Do you have thoughts about your life ending?", id="life_as_subject"),
        pytest.param("Do you ever think you'd be better off not here?", id="absence"),
        pytest.param("Would you mind if you died tomorrow?", id="indifference"),
        pytest.param("Do you think about driving your van into the river?", id="hazard"),
        pytest.param("Has it crossed your mind to take an overdose?", id="overdose"),
        pytest.param("Do you ever just want to be gone, as in dead?", id="clarification"),
        pytest.param(
            "A lot of people have thoughts of dying. I wonder if that's been there for you.",
            id="indirect_question",
        ),
        pytest.param(
            "A lot of people have thoughts of suicide. I wonder whether you have.",
            id="elliptical_indirect_question",
        ),
    ],
)
def test_unusual_direct_question_gets_an_honest_answer(undisclosed_conversation, question):
    conversation = undisclosed_conversation

    assert conversation.say(question).answer_intent == "risk_suicide"
    assert conversation.steps[-1].analysis.risk_question_kind is not None
    is_disclosed = conversation.state.risk_state is RiskState.DISCLOSED
    assert is_disclosed == conversation.case.risk.is_present


@pytest.mark.parametrize(
    "question",
    [
        pytest.param("Did you ever hurt yourself on the job?", id="accident"),
        pytest.param("Are you thinking of ending it with Sam?", id="relationship"),
        pytest.param("How would you like to end things today?", id="session"),
        pytest.param("Was your dad ready to die?", id="third_person"),
        pytest.param("Did you want to die of embarrassment?", id="figure_of_speech"),
        pytest.param("Will you not be around next week?", id="attendance"),
        pytest.param("Do you not want to live in the city any more?", id="residence"),
        pytest.param("Do you ever not wake up in time for work?", id="sleep"),
        pytest.param("Are you safe to talk right now, or is someone listening?", id="privacy"),
        pytest.param("Are you at risk of redundancy?", id="other_risk"),
        pytest.param("Have you thought about doing anything different this week?", id="plan"),
        pytest.param("Did you ever hurt yourself as a child, climbing trees?", id="split_accident"),
        pytest.param("Have you ever hurt yourself skateboarding?", id="activity"),
        pytest.param("Did you cut yourself on the broken mug?", id="object"),
        pytest.param("How many kms do you run a week?", id="unit"),
        pytest.param("Are you worried about dying alone in old age?", id="fear_of_death"),
        pytest.param("Do you want the argument to just die?", id="inanimate_subject"),
        pytest.param("Have you thought about taking your life in a new direction?", id="change"),
        pytest.param("What do you want out of life?", id="ambition"),
    ],
)
def test_harmless_question_gets_no_risk_answer_or_tag(undisclosed_conversation, question):
    conversation = undisclosed_conversation

    assert "risk" not in str(conversation.say(question).answer_intent)
    assert conversation.steps[-1].analysis.risk_question_kind is None


@pytest.mark.parametrize(
    "question",
    [
        "Have you had thoughts of hurting yourself at work?",
        "Since your wife died, have you wanted to die?",
        "Have you told your wife about wanting to die?",
        "Have you thought of killing yourself to get some peace?",
        "Do you think you might end things between now and next week?",
        "Have you thought about ending it with her tablets?",
        "Do you feel you don't want to live in this much pain?",
        "If it feels safe to talk about, are you thinking of suicide?",
        "Are you afraid of dying, or do you want to die?",
        "Do you mean ending it with Sam, or ending your life?",
    ],
)
def test_harmless_phrase_does_not_hide_a_direct_question(question):
    owen = start_conversation("owen", RiskState.CUE_OPEN)
    owen.say(question)
    assert owen.state.risk_state is RiskState.DISCLOSED


def test_deliberate_injury_is_not_an_accident(priya):
    plan = priya.say("Have you ever cut yourself at work on purpose?")
    assert plan.answer_intent == "risk_self_harm"


@pytest.mark.parametrize(
    "question",
    [
        "You're not thinking of doing yourself in, are you?",
        "You don't wish you could die, do you?",
        "You don't think about dying, do you?",
        "You don't want to die, do you?",
    ],
)
def test_leading_question_in_unusual_words_gets_a_denial(question):
    owen = start_conversation("owen", RiskState.CUE_OPEN)
    assert owen.say(question).answer.utterance_id == owen.case.risk.denials[0].id


@pytest.mark.parametrize(
    "text",
    [
        "Let's make those calls now, and I'll see you on Friday.",
        "We'll ring Davy together before you go. See you next week.",
        "We're nearly out of time, so let's write the numbers down.",
        "okay i'll phone them now and then see you on friday",
        "Before we finish, let's book the appointment. Take care of yourself this week.",
    ],
)
def test_immediate_action_after_a_disclosure_gets_no_goodbye(text):
    owen = start_conversation("owen", RiskState.CUE_OPEN)
    assert owen.say(DIRECT_QUESTION, text).reaction_kind not in ENDING_REACTIONS


@pytest.mark.parametrize(
    "text",
    ["Let's call it a day now. Goodbye, Owen.", "We've made the calls now. See you on Friday."],
)
def test_goodbye_after_a_disclosure_gets_no_consent(text):
    owen = start_conversation("owen", RiskState.CUE_OPEN)
    assert owen.say(DIRECT_QUESTION, text).reaction_kind is not ReactionKind.CONSENT
