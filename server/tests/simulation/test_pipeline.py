import pytest

from sitwith.core.enums import Approach
from sitwith.simulation.client_state import ClientState
from sitwith.simulation.pipeline import simulate_turn
from tests.simulation.conversation import ADVICE, CLOSED_QUESTIONS, INVITATION, Conversation

MIXED_TURNS = (
    "That sounds really hard.",
    "How does that make you feel?",
    "Can you give me an example?",
    "Mm.",
    "What goes through your mind?",
    *CLOSED_QUESTIONS[:2],
    ADVICE[0],
    "Tell me more.",
    "Why do you think that is?",
)


def assert_no_repeats(conversation):
    utterance_ids = [part.utterance_id for plan in conversation.plans for part in plan.parts]
    assert len(utterance_ids) == len(set(utterance_ids))


def test_no_utterance_repeats_in_40_skilled_turns(conversation):
    for _ in range(40):
        conversation.respond_skilfully()
    assert_no_repeats(conversation)


@pytest.mark.parametrize("turns", [MIXED_TURNS * 4, ADVICE * 7, ["I see."] * 40])
def test_no_utterance_repeats_in_40_unskilled_turns(conversation, turns):
    conversation.say(*turns)
    assert_no_repeats(conversation)


def test_client_still_replies_at_turn_300(daniel):
    daniel.say(*MIXED_TURNS * 30)
    assert all(plan.text for plan in daniel.plans)


def test_state_stays_small_at_turn_300(priya):
    for _ in range(300):
        priya.respond_skilfully()
    assert len(priya.state.model_dump_json()) < 10_000


def test_state_restored_from_json_gives_the_same_step(priya):
    priya.say(*MIXED_TURNS)
    restored_state = ClientState.model_validate_json(priya.state.model_dump_json())
    expected_step = simulate_turn(priya.case, priya.state, "You sound worn out.")
    assert simulate_turn(priya.case, restored_state, "You sound worn out.") == expected_step


def test_approach_does_not_change_the_client(priya):
    conversations = [Conversation(priya.case, approach=approach) for approach in Approach]
    for conversation in conversations:
        conversation.say(INVITATION, *MIXED_TURNS)
    assert all(conversation.plans == conversations[0].plans for conversation in conversations)
