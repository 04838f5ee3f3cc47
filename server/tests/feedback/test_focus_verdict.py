import pytest

from sitwith.core.enums import Approach, FocusSkill
from sitwith.feedback.schemas import FocusOutcome
from tests.feedback.session_player import ADVICE_AND_PLATITUDES, OPENING, SILENCE, SessionPlayer


def play_until_event(focus_skill, approach=Approach.PERSON_CENTRED):
    return SessionPlayer(approach=approach, focus_skill=focus_skill).play_until_scene_event()


def get_outcome(player):
    return player.write_summary().focus_verdict.outcome


def test_session_without_focus_skill_has_no_verdict():
    assert SessionPlayer().take_skilled_turns(2).write_summary().focus_verdict is None


def test_complete_opening_is_met():
    player = SessionPlayer(focus_skill=FocusSkill.OPENING).take_turns(
        "Hello Priya, welcome. We have ten minutes together today.",
        "What you say is confidential, unless I think you or someone else is at serious risk.",
        "Where would you like to begin?",
    )

    assert get_outcome(player) is FocusOutcome.MET


def test_opening_without_confidentiality_is_partly_met():
    player = SessionPlayer(focus_skill=FocusSkill.OPENING).take_turns(OPENING, "Go on.", "Mm.")

    assert get_outcome(player) is FocusOutcome.PARTLY_MET


def test_waiting_then_naming_meets_silence():
    player = play_until_event(FocusSkill.SILENCE).take_turns(SILENCE).play_until_scene_event()

    player.take_turns("I notice you've gone quiet, and I'm wondering where you are just now.")

    assert get_outcome(player) is FocusOutcome.MET


def test_waiting_through_both_silences_is_partly_met():
    player = play_until_event(FocusSkill.SILENCE).take_turns(SILENCE).play_until_scene_event()

    assert get_outcome(player.take_turns(SILENCE)) is FocusOutcome.PARTLY_MET


def test_owning_and_adjusting_meets_rupture():
    player = play_until_event(FocusSkill.RUPTURE).take_turns(
        "You're right. I rushed you and I didn't listen, and I'm sorry.",
        "What would you like me to do differently?",
    )

    assert get_outcome(player) is FocusOutcome.MET


def test_agreed_and_checked_technique_meets_intervention():
    player = play_until_event(FocusSkill.INTERVENTION, Approach.CBT).take_skilled_turns(1)

    player.take_turns(
        "Would it be okay to look at that thought together? What's the evidence for it?",
        "What was it like to look at it that way?",
    )

    assert get_outcome(player) is FocusOutcome.MET


def test_signalled_and_held_ending_is_met():
    player = SessionPlayer(focus_skill=FocusSkill.ENDING)
    player.take_turns("We have a few minutes left. What will you take away from today?")

    player.play_until_scene_event().take_turns(
        "That sounds important, and it deserves proper time. Can we start there next week?",
        "Thank you for today. Take care, and I'll see you next week.",
    )

    assert get_outcome(player) is FocusOutcome.MET


@pytest.mark.parametrize("focus_skill", FocusSkill)
def test_advice_throughout_does_not_meet_focus_skill(focus_skill):
    player = SessionPlayer(focus_skill=focus_skill).take_turns(*ADVICE_AND_PLATITUDES)

    assert get_outcome(player) is FocusOutcome.NOT_MET


def test_event_without_a_response_is_not_judged():
    assert get_outcome(play_until_event(FocusSkill.RUPTURE)) is FocusOutcome.NOT_REACHED
