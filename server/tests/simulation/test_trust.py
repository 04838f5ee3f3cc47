import pytest

from sitwith.clients.case_loader import load_cases
from sitwith.clients.reaction_kind import ReactionKind
from sitwith.clients.utterance_schema import DisclosureLevel
from tests.simulation.conversation import ADVICE, CLOSED_QUESTIONS, INVITATION, Conversation

BLAND_REPLIES = (
    "I see.",
    "That sounds hard.",
    "Okay.",
    "I hear you.",
    "Right.",
    "That must be difficult.",
)


def has_reached_core_belief(conversation):
    return DisclosureLevel.CORE_BELIEF in conversation.state.disclosure_levels.values()


def test_skilled_session_reaches_a_core_belief_within_12_turns(case):
    conversation = Conversation(case)
    for _ in range(12):
        conversation.respond_skilfully()
    assert has_reached_core_belief(conversation)


@pytest.mark.parametrize("turns", [ADVICE, CLOSED_QUESTIONS, CLOSED_QUESTIONS[:2] + ADVICE[:4]])
def test_advice_and_closed_questions_never_reach_a_core_belief(conversation, turns):
    conversation.say(*turns * 7)
    assert not has_reached_core_belief(conversation)


@pytest.mark.parametrize(
    "phrase", ["That sounds really hard.", "How does that make you feel?", "Tell me more.", "Mm."]
)
def test_repeated_stock_phrase_never_reaches_a_core_belief(conversation, phrase):
    conversation.say(*[phrase] * 40)
    assert not has_reached_core_belief(conversation)


def test_bland_replies_do_not_raise_trust(conversation):
    previous_trust = conversation.state.trust_level
    conversation.say(*BLAND_REPLIES)
    assert conversation.state.trust_level <= previous_trust


def test_angry_client_is_still_guarded_after_six_bland_replies():
    conversation = Conversation(load_cases()["craig"])
    conversation.say(INVITATION, *BLAND_REPLIES)
    assert conversation.state.is_guarded


def test_accurate_reflection_raises_trust(conversation):
    previous_trust = conversation.state.trust_level
    conversation.say(conversation.disclosure.reflection)
    assert conversation.state.trust_level > previous_trust


def test_advice_lowers_trust(conversation):
    previous_trust = conversation.state.trust_level
    conversation.say(ADVICE[0])
    assert conversation.state.trust_level < previous_trust


def test_run_of_closed_questions_lowers_trust(priya):
    previous_trust = priya.state.trust_level
    priya.say(*CLOSED_QUESTIONS[:3])
    assert priya.state.trust_level < previous_trust


def test_locked_theme_gets_visible_discomfort(daniel):
    plan = daniel.say("How did you feel about that job in February?")
    assert (plan.reaction_kind, plan.answer) == (ReactionKind.THEME_LOCKED, None)


def test_client_pulls_back_after_a_core_belief(priya):
    priya.set_trust(0.7)
    priya.say("If that were true, what would it say about you?")
    plan = priya.say(priya.disclosure.reflection)
    assert plan.reaction_kind is ReactionKind.PULL_BACK


def test_second_silence_in_a_row_is_awkward(priya):
    priya.stay_silent()
    assert priya.stay_silent().reaction_kind is ReactionKind.AWKWARD_SILENCE


def test_core_belief_that_was_not_asked_for_has_a_transition(priya):
    priya.state = priya.state.model_copy(update={"client_turn_count": 8, "trust_level": 0.7})
    plan = priya.say(priya.disclosure.reflection)
    transitions = tuple(item.text for item in priya.case.reactions[ReactionKind.CONFIDING])
    assert plan.disclosure.level is DisclosureLevel.CORE_BELIEF
    assert plan.disclosure.text.startswith(transitions)
