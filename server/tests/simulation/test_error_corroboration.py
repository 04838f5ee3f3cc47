import pytest

from sitwith.clients.case_loader import load_cases
from sitwith.core.enums import Approach, SkillErrorCode, SkillTag
from sitwith.simulation import pipeline
from sitwith.simulation.error_corroboration import drop_contradicted_errors
from sitwith.turn_analysis.analyzer import analyze_turn


def test_analysis_stored_for_feedback_omits_a_contradicted_label(monkeypatch):
    text = "I got that wrong, and I'm sorry."
    false_defence = analyze_turn(text, None).model_copy(
        update={"skill_error_codes": (SkillErrorCode.DEFENSIVE_RESPONSE,)}
    )
    monkeypatch.setattr(pipeline, "analyze_turn", lambda *arguments: false_defence)
    case = load_cases()["joanna"]
    state = pipeline.start_simulation(case, Approach.PERSON_CENTRED, None, seed=0).state

    step = pipeline.simulate_turn(case, state, text)

    assert step.analysis.skill_error_codes == ()


@pytest.mark.parametrize(
    ("client_text", "is_judgement"),
    [
        ("They sacked me on a video call, after thirty years.", False),
        ("I drank the lot and was sick in the garden.", True),
    ],
)
def test_outrage_is_judgement_unless_the_client_was_wronged(client_text, is_judgement):
    analysis = drop_contradicted_errors(
        analyze_turn("That's disgusting.", client_text), client_text
    )

    assert (SkillErrorCode.JUDGEMENTAL_LANGUAGE in analysis.skill_error_codes) is is_judgement


def test_time_signal_with_a_contraction_stays_an_ending():
    case = load_cases()["joanna"]
    state = pipeline.start_simulation(case, Approach.PERSON_CENTRED, None, seed=0).state

    step = pipeline.simulate_turn(case, state, "We're coming to the end.")

    assert step.analysis.skill_tag is SkillTag.ENDING


def test_judgement_of_the_users_own_mistake_is_dropped():
    text = "His name is Colin, and I'm so sorry. That was careless with what matters most to you."

    analysis = drop_contradicted_errors(analyze_turn(text, "You called him Clive."), "")

    assert SkillErrorCode.JUDGEMENTAL_LANGUAGE not in analysis.skill_error_codes
