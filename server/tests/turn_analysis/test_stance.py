import pytest

from sitwith.turn_analysis.analyzer import analyze_turn


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("You want to cut down, and it feels out of reach.", True),
        ("It is important to cut down, so try to stay positive.", False),
    ],
)
def test_reflection_probability_separates_reflection_from_opinion(text, expected):
    assert (analyze_turn(text, "I drink too much.").reflection_probability > 0.5) is expected
