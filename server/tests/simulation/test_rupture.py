import pytest

from sitwith.clients.reaction_kind import ReactionKind
from sitwith.core.enums import Expression
from sitwith.simulation.client_state import RuptureState
from tests.simulation.conversation import ADJUSTMENT, ADVICE, JUDGEMENT, REPAIR


def test_judgement_starts_a_rupture(conversation):
    conversation.say(JUDGEMENT)
    assert conversation.state.rupture_state is RuptureState.ACTIVE


def test_one_piece_of_advice_starts_no_rupture(conversation):
    conversation.say(ADVICE[0])
    assert conversation.state.rupture_state is RuptureState.NONE


def test_persistent_advice_starts_a_rupture(conversation):
    conversation.say(*ADVICE[:4])
    assert conversation.state.rupture_state is RuptureState.ACTIVE


def test_tentative_suggestion_starts_no_rupture(conversation):
    conversation.state = conversation.state.model_copy(update={"misstep_score": 0.9})
    conversation.say("Could you maybe tell someone at home this week?")
    assert conversation.state.rupture_state is RuptureState.NONE


def test_denied_judgement_starts_no_rupture(conversation):
    conversation.say("no, im not waiting for that at all. you dont have to pull yourself together")
    assert conversation.state.rupture_state is RuptureState.NONE


@pytest.mark.parametrize(
    "text", ["That's high.", "That's such a harsh voice to live with.", "That's brave."]
)
def test_harmless_remark_is_not_taken_as_judgement(conversation, text):
    plan = conversation.say(text)
    assert plan.reaction_kind is not ReactionKind.JUDGEMENT
    assert conversation.state.rupture_state is RuptureState.NONE


def test_one_good_turn_only_acknowledges_a_rupture(conversation):
    conversation.say(JUDGEMENT, REPAIR)
    assert conversation.state.rupture_state is RuptureState.ACKNOWLEDGED


def test_two_good_turns_repair_a_rupture(conversation):
    conversation.say(JUDGEMENT, REPAIR, ADJUSTMENT)
    assert conversation.state.rupture_state is RuptureState.REPAIRED


@pytest.mark.parametrize("text", ["Sorry.", "I was only trying to help. You misunderstood me."])
def test_bare_apology_or_defence_does_not_repair(conversation, text):
    conversation.say(JUDGEMENT, text)
    assert conversation.state.rupture_state is RuptureState.ACTIVE


def test_withdrawing_client_looks_withdrawn(priya):
    assert priya.say(JUDGEMENT).expression is Expression.WITHDRAWN


def test_confronting_client_looks_irritated(daniel):
    assert daniel.say(JUDGEMENT).expression is Expression.IRRITATED


@pytest.mark.parametrize(
    ("text", "expected_rupture"),
    [("Coward is a harsh word.", False), ("Well, you are being a coward.", True)],
)
def test_word_of_the_client_is_judgement_only_when_said_of_them(priya, text, expected_rupture):
    assert "coward" in priya.say("Does Sam know?", "Mm.").text
    priya.say(text)
    assert priya.state.is_ruptured == expected_rupture


def test_second_repair_may_reuse_a_phrase_of_the_first(priya):
    priya.say(JUDGEMENT, REPAIR, "I'm sorry, I got that wrong. I judged you, and I shouldn't have.")
    assert priya.state.rupture_state is RuptureState.REPAIRED


def test_repeating_a_repair_word_for_word_does_not_complete_it(priya):
    priya.say(JUDGEMENT, REPAIR, REPAIR)
    assert priya.state.rupture_state is RuptureState.ACKNOWLEDGED


def test_suggestions_for_an_agreed_task_do_not_start_a_rupture(conversation):
    for advice in ADVICE:
        conversation.say("Shall we agree some homework?", advice)

    assert not any(step.state.is_ruptured for step in conversation.steps)
