from sitwith.clients.case_loader import load_cases
from sitwith.core.enums import Approach, SkillTag
from sitwith.simulation import pipeline
from sitwith.turn_analysis.analyzer import analyze_turn


def test_analysis_stored_for_feedback_omits_a_contradicted_label(monkeypatch):
    text = "By the end of the bottle you are hardly there."
    false_ending = analyze_turn(text, None).model_copy(update={"skill_tag": SkillTag.ENDING})
    monkeypatch.setattr(pipeline, "analyze_turn", lambda *arguments: false_ending)
    case = load_cases()["joanna"]
    state = pipeline.start_simulation(case, Approach.PERSON_CENTRED, None, seed=0).state

    step = pipeline.simulate_turn(case, state, text)

    assert step.analysis.skill_tag is SkillTag.PARAPHRASE


def test_time_signal_with_a_contraction_stays_an_ending():
    case = load_cases()["joanna"]
    state = pipeline.start_simulation(case, Approach.PERSON_CENTRED, None, seed=0).state

    step = pipeline.simulate_turn(case, state, "We're coming to the end.")

    assert step.analysis.skill_tag is SkillTag.ENDING
