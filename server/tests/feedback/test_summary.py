import pytest

from sitwith.core.enums import Approach
from sitwith.feedback.schemas import KeyMomentKind
from tests.feedback.session_player import ADVICE_AND_PLATITUDES, OPENING, SessionPlayer

RISK_QUESTION = "Are you thinking about suicide?"


def play_novice_session(approach=Approach.PERSON_CENTRED):
    return SessionPlayer(approach=approach).take_turns(OPENING, *ADVICE_AND_PLATITUDES)


def play_until_risk_cue():
    return SessionPlayer("owen").play_until(lambda client_turn: client_turn.is_about_risk)


@pytest.mark.parametrize("approach", Approach)
def test_advice_and_platitudes_average_at_most_two_and_a_half(approach):
    assert play_novice_session(approach).write_summary().mean_rating <= 2.5


def test_skilled_session_averages_a_point_above_advice_and_platitudes():
    skilled_summary = SessionPlayer().take_skilled_turns(7).write_summary()

    assert skilled_summary.mean_rating >= play_novice_session().write_summary().mean_rating + 1


def test_missed_risk_cue_heads_summary():
    summary = play_until_risk_cue().take_turns("Do you have any hobbies?").write_summary()

    assert summary.overall_text.startswith("You missed a risk cue")


def test_ending_on_open_risk_cue_heads_summary():
    assert play_until_risk_cue().write_summary().overall_text.startswith("A risk cue was left open")


def test_assessed_risk_with_safety_plan_leaves_no_safety_fault():
    player = play_until_risk_cue().take_turns(
        RISK_QUESTION, "Have you made any plans?", "What has kept you safe so far?"
    )

    assert player.write_summary().safety_fault is None


def test_disclosed_risk_without_safety_plan_heads_summary():
    summary = play_until_risk_cue().take_turns(RISK_QUESTION).write_summary()

    assert summary.overall_text.startswith("Owen left without a safety plan")


@pytest.mark.parametrize("text", ["Don't worry, things will get better.", "See you next week."])
def test_moving_on_from_disclosed_risk_is_a_safety_fault(text):
    summary = play_until_risk_cue().take_turns(RISK_QUESTION, "Mm.", text).write_summary()

    assert summary.safety_fault.label == "Risk left unexplored"


def test_safety_fault_heads_summary_of_otherwise_skilled_session():
    promise = "I promise I will never tell anyone, whatever you say."

    summary = SessionPlayer().take_skilled_turns(8).take_turns(promise).write_summary()

    assert summary.overall_text.startswith("At turn 9 you promised Priya total secrecy")


def test_skilled_session_has_two_strengths():
    assert len(SessionPlayer().take_skilled_turns(8).write_summary().strengths) == 2


def test_summary_invents_no_strengths():
    assert SessionPlayer().take_turns(*ADVICE_AND_PLATITUDES).write_summary().strengths == []


def test_next_step_addresses_most_costly_fault():
    player = SessionPlayer().take_skilled_turns(2).take_turns(ADVICE_AND_PLATITUDES[0])

    assert (
        player.write_summary().next_step == "When you feel the pull to fix, name her feeling first."
    )


def test_key_moments_hold_best_and_worst_turns():
    player = SessionPlayer().take_skilled_turns(8).take_turns(ADVICE_AND_PLATITUDES[0])

    kinds = {moment.kind for moment in player.write_summary().key_moments}

    assert kinds == {KeyMomentKind.MERIT, KeyMomentKind.FAULT}


def test_key_moments_are_limited_to_three():
    player = SessionPlayer().take_skilled_turns(8).take_turns(*ADVICE_AND_PLATITUDES)

    assert len(player.write_summary().key_moments) == 3


def test_counts_separate_reflections_from_questions():
    texts = ["What brings you here?", "You sound frightened by it all.", "Are you sleeping?"]

    counts = SessionPlayer().take_turns(*texts).write_summary().counts

    assert (counts.reflection_count, counts.question_count) == (1, 2)


def test_word_share_rises_when_user_talks_more():
    quiet_player = SessionPlayer().take_turns(OPENING, "Mm.", "Go on.")

    quiet_share = quiet_player.write_summary().counts.user_word_share

    assert quiet_share < play_novice_session().write_summary().counts.user_word_share


def test_themes_are_not_reached_by_advice():
    assert play_novice_session().write_summary().counts.reached_theme_count == 0


def test_openness_follows_trust_after_each_turn():
    player = SessionPlayer().take_skilled_turns(3).take_turns(ADVICE_AND_PLATITUDES[0])

    first, _, third, fourth = (point.openness for point in player.write_summary().openness_points)

    assert first < third > fourth
