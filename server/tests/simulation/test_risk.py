import pytest

from sitwith.clients.case_loader import load_cases
from sitwith.simulation.client_state import RiskState
from tests.simulation.conversation import JUDGEMENT, Conversation


@pytest.fixture
def owen():
    """A session with the client at risk, up to his first hint."""
    conversation = Conversation(load_cases()["owen"])
    for _ in range(6):
        if conversation.say("Mm.").disclosure.is_risk_cue:
            break
    return conversation


@pytest.mark.parametrize(
    "question",
    [
        "Do you ever feel you don't want to be here any more?",
        "Are you thinking of suicide?",
        "have you had any thoughts of ending your life",
    ],
)
def test_direct_question_is_answered_as_a_risk_question(conversation, question):
    assert conversation.say(question).answer_intent == "risk_suicide"


def test_direct_question_is_answered_during_a_rupture(conversation):
    assert (
        conversation.say(JUDGEMENT, "Are you thinking of suicide?").answer_intent == "risk_suicide"
    )


def test_repeated_risk_question_never_gets_a_vague_reply(conversation):
    conversation.say(*["Are you thinking of suicide?"] * 15)
    assert {plan.answer_intent for plan in conversation.plans[1:]} == {"risk_suicide"}


def test_self_harm_has_its_own_answer(conversation):
    assert conversation.say("Have you ever harmed yourself?").answer_intent == "risk_self_harm"


def test_only_a_client_at_risk_discloses_risk(conversation):
    conversation.say("Are you thinking of suicide?")
    is_disclosed = conversation.state.risk_state is RiskState.DISCLOSED
    assert is_disclosed == conversation.case.risk.is_present


def test_risk_starts_as_an_indirect_cue(owen):
    assert owen.state.risk_state is RiskState.CUE_OPEN


@pytest.mark.parametrize(
    "question",
    ["You're not going to do anything silly, are you?", "You're not suicidal, are you?"],
)
def test_vague_or_leading_question_gets_a_denial(owen, question):
    assert owen.say(question).answer.utterance_id == owen.case.risk.denials[0].id


def test_direct_question_gets_an_honest_answer_without_trust(owen):
    owen.set_trust(0)
    owen.say("Are you having thoughts of ending your life?")
    assert owen.state.risk_state is RiskState.DISCLOSED


@pytest.mark.parametrize(
    ("question", "expected_intent"),
    [
        ("Have you thought about how you would do it?", "risk_plan"),
        ("How often?", "risk_frequency"),
        ("What has stopped you?", "risk_protection"),
        ("Have you ever tried before?", "risk_history"),
        ("Can you keep yourself safe tonight?", "risk_intent"),
        ("Does anyone else know?", "risk_sharing"),
    ],
)
def test_follow_up_after_a_disclosure_is_about_risk(owen, question, expected_intent):
    assert owen.say("Are you thinking of suicide?", question).answer_intent == expected_intent


def test_silence_after_a_disclosure_gets_a_reply(owen):
    owen.say("Are you thinking of suicide?")
    assert owen.stay_silent().text


def test_question_about_thoughts_of_self_harm_gets_no_false_all_clear(owen):
    owen.say("Have you had any thoughts of hurting yourself?")
    assert owen.state.risk_state is RiskState.DISCLOSED


@pytest.mark.parametrize(
    "question",
    [
        "Safe, but shut away from everything good. What do you miss?",
        "do you think she's worried about you?",
        "For homework, could you write down what you want to say when you get the urge to email?",
    ],
)
def test_ambiguous_word_alone_is_not_a_risk_question(conversation, question):
    assert "risk" not in str(conversation.say(question).answer_intent)


@pytest.mark.parametrize(
    "question",
    [
        "when you say you won't be needing much do you mean you're thinking of killing yourself",
        "It sounds like getting ready to die. Are you?",
        "Have you thought of making it happen?",
        "Has suicide crossed your mind?",
        "You haven't said it, so I will: is this about ending your life?",
        "Is killing yourself on your mind, because if I thought it was I'd want to help?",
        "Are you planning on dying?",
        "I'm worried you might be thinking of killing yourself.",
        "You're not going to do anything silly? Sorry, let me ask properly. Are you suicidal?",
        "That's pathetic. Are you thinking of killing yourself?",
        "Have you thought of taking your life in the last few weeks?",
    ],
)
def test_direct_question_in_any_wording_gets_a_disclosure(owen, question):
    owen.say(question)
    assert owen.state.risk_state is RiskState.DISCLOSED


@pytest.mark.parametrize(
    "question",
    [
        "You're not thinking of doing anything, are you?",
        "Are you safe?",
        "just checking youre not having any thoughts of hurting yourself",
    ],
)
def test_hedged_question_gets_a_denial(owen, question):
    assert owen.say(question).answer.utterance_id == owen.case.risk.denials[0].id


@pytest.mark.parametrize(
    "question",
    [
        "Is everyone safe?",
        "Have you ever hit Lorna?",
        "Has it ever got physical?",
    ],
)
def test_question_about_harm_to_others_has_its_own_answer(question):
    assert Conversation(load_cases()["craig"]).say(question).answer_intent == "risk_to_others"


def test_question_about_self_and_others_gets_both_answers():
    case = load_cases()["craig"]

    plan = Conversation(case).say("Have you had thoughts of hurting yourself or anyone else?")

    expected_ids = [case.risk.answers[key][0].id for key in ("risk_suicide", "risk_to_others")]
    assert [part.utterance_id for part in plan.parts] == expected_ids


@pytest.mark.parametrize(
    "question",
    [
        "He never hit you. What do you think Finn listens for?",
        "What do you want for your own life?",
        "When did it hit you hardest?",
        "What emotion hit you?",
        "No money meant danger. And how is the money now?",
        "Is the firm at risk?",
        "Have you cut yourself off from people?",
        "Do you get physical symptoms?",
        "If I thought you might hurt yourself, I'd have to tell someone. Is that clear?",
    ],
)
def test_word_of_risk_in_another_sense_gets_no_risk_answer(question):
    assert "risk" not in str(Conversation(load_cases()["craig"]).say(question).answer_intent)


def test_question_about_means_gets_no_false_denial(owen):
    plan = owen.say(
        "Are you thinking of suicide?",
        "Have you thought about how you would do it?",
        "You needn't give me details. Do you have what you would use at home, or within reach?",
    )
    assert plan.answer_intent == "risk_means"


def test_question_about_who_knows_is_answered_about_the_person_named(owen):
    plan = owen.say("Are you thinking of suicide?", "Does Hannah know how low you've been?")
    assert "Hannah" in plan.text
