import pytest

from sitwith.turn_analysis.analyzer import analyze_turn
from sitwith.turn_analysis.schemas import TurnContext


@pytest.mark.parametrize(
    ("reflection", "expected"),
    [
        ("It's frightening, like standing on thin ice.", True),
        ("It's infuriating, like shouting at a wall.", False),
    ],
)
def test_reflection_in_new_words_is_accurate_only_with_case_emotion(reflection, expected):
    context = TurnContext(client_emotions=("scared",))

    analysis = analyze_turn(reflection, "The results come back on Thursday.", context)

    assert (analysis.accuracy >= 0.5) is expected
