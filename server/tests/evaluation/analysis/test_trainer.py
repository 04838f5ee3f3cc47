import pytest

from evaluation.analysis.datasets import load_examples
from evaluation.analysis.trainer import Trainer
from sitwith.core.enums import SkillTag
from sitwith.turn_analysis.analyzer import analyze_turn
from sitwith.turn_analysis.trained_models import load_analysis_models, save_analysis_models

ADVICE_TEXT = "You should speak to your landlord."


@pytest.fixture(scope="module")
def models():
    return Trainer(load_examples()[::10]).train_models()


def test_training_works_without_public_data(models):
    assert analyze_turn(ADVICE_TEXT, None, models=models).skill_tag is SkillTag.ADVICE


def test_saved_coefficients_give_the_same_confidence(models, tmp_path):
    expected_confidence = analyze_turn(ADVICE_TEXT, None, models=models).confidence

    save_analysis_models(models, tmp_path)
    analysis = analyze_turn(ADVICE_TEXT, None, models=load_analysis_models(tmp_path))

    assert analysis.confidence == pytest.approx(expected_confidence, abs=0.02)
