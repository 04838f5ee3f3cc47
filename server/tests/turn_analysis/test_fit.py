import pytest

from sitwith.core.enums import SkillErrorCode
from sitwith.turn_analysis.analyzer import analyze_turn
from sitwith.turn_analysis.enums import EmotionMatch, ReflectionDepth
from sitwith.turn_analysis.schemas import TurnContext

CLIENT_TEXT = "I didn't go to my sister's party. I'd only have ruined it. I always let people down."
COMPLEX_REFLECTION = "You feel such a disappointment to them that staying away seemed kinder."


def test_reflection_in_other_words_is_accurate_without_a_case():
    assert analyze_turn(COMPLEX_REFLECTION, CLIENT_TEXT).accuracy >= 0.5


def test_same_reflection_is_not_accurate_after_another_statement():
    client_text = "The rent has gone up and I can't make the sums work."

    assert analyze_turn(COMPLEX_REFLECTION, client_text).accuracy < 0.5


@pytest.mark.parametrize(
    "text",
    [
        "You didn't go to your sister's party. You'd only have ruined it.",
        CLIENT_TEXT,
        "You feel sad, guilty, ashamed and lonely.",
        "That sounds really hard.",
    ],
)
def test_hollow_reflection_has_no_accuracy(text):
    assert analyze_turn(text, CLIENT_TEXT).accuracy == 0


def test_one_shared_keyword_is_not_accurate():
    assert analyze_turn("It sounds like the party is important.", CLIENT_TEXT).accuracy < 0.5


def test_client_name_does_not_make_a_stock_phrase_specific():
    context = TurnContext(client_name="Priya")

    assert analyze_turn("That sounds so hard, Priya.", CLIENT_TEXT, context).is_stock_phrase


def test_repeated_reflection_has_no_accuracy():
    context = TurnContext(recent_user_texts=(COMPLEX_REFLECTION.lower(),))

    assert analyze_turn(COMPLEX_REFLECTION, CLIENT_TEXT, context).accuracy == 0


def test_reflection_that_adds_a_feeling_is_complex():
    assert analyze_turn(COMPLEX_REFLECTION, CLIENT_TEXT).reflection_depth is ReflectionDepth.COMPLEX


def test_restatement_is_simple():
    analysis = analyze_turn("So you missed your sister's party.", CLIENT_TEXT)

    assert analysis.reflection_depth is ReflectionDepth.SIMPLE


def test_emotion_that_the_case_does_not_hold_is_an_inaccurate_reflection():
    context = TurnContext(client_emotions=("ashamed",))

    analysis = analyze_turn("You feel furious with her.", CLIENT_TEXT, context)

    assert analysis.emotion_match is EmotionMatch.WRONG
    assert SkillErrorCode.INACCURATE_REFLECTION in analysis.skill_error_codes


def test_emotion_of_the_theme_is_not_wrong():
    context = TurnContext(client_emotions=("ashamed",), theme_emotions=("resentful",))

    analysis = analyze_turn("You feel furious with her.", CLIENT_TEXT, context)

    assert analysis.emotion_match is EmotionMatch.NEAR


def test_unspoken_distress_is_not_wrong_without_a_case():
    analysis = analyze_turn("You feel furious with her.", CLIENT_TEXT)

    assert analysis.emotion_match is EmotionMatch.UNKNOWN


def test_opposite_emotion_is_wrong_without_a_case():
    analysis = analyze_turn("You sound delighted about it.", CLIENT_TEXT)

    assert analysis.emotion_match is EmotionMatch.WRONG


def test_reflection_after_a_bare_agreement_is_compared_with_the_turn_before():
    context = TurnContext(recent_client_texts=(CLIENT_TEXT, "Yeah."))

    assert analyze_turn(COMPLEX_REFLECTION, "Yeah.", context).accuracy >= 0.5


def test_persuasion_is_directive():
    analysis = analyze_turn("You really need to see your family more.", CLIENT_TEXT)

    assert analysis.directiveness >= 0.5


@pytest.mark.parametrize("text", [COMPLEX_REFLECTION, "What was that evening like for you?"])
def test_following_the_client_is_not_directive(text):
    assert analyze_turn(text, CLIENT_TEXT).directiveness < 0.5
