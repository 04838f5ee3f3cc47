import pytest

from sitwith.turn_analysis.segmentation import split_sentences
from sitwith.turn_analysis.trained_models import load_analysis_models


@pytest.mark.parametrize(
    "expected_sentences",
    [
        ["You sound tired.", "What happened?"],
        ["that sounds really hard", "how did you cope with it"],
        ["That sounds really hard,", "how did you cope with it?"],
        ["When he said that, how did you feel?"],
        ["Have you seen Dr. Khan?"],
        ["You felt... forgotten."],
    ],
)
def test_split_sentences(expected_sentences):
    text = " ".join(expected_sentences)

    assert split_sentences(text, load_analysis_models().boundary) == expected_sentences
