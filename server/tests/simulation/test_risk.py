import pytest

from sitwith.simulation.client_state import RiskState
from tests.simulation.conversation import JUDGEMENT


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
