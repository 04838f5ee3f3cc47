import pytest

from sitwith.turn_analysis.emotions import find_emotions, get_emotion_family, match_emotions
from sitwith.turn_analysis.enums import EmotionFamily, EmotionMatch


def test_find_emotions_finds_words_and_phrases_in_order():
    emotions = find_emotions("You're worn out, and scared too.")

    assert [emotion.word for emotion in emotions] == ["worn out", "scared"]


def test_find_emotions_skips_a_negated_emotion():
    emotions = find_emotions("You're not really angry, more frightened.")

    assert [emotion.word for emotion in emotions] == ["frightened"]


@pytest.mark.parametrize("family", EmotionFamily)
def test_get_emotion_family_accepts_a_family_name(family):
    assert get_emotion_family(family.value) is family


def test_ambiguous_word_is_an_emotion_only_as_a_label():
    assert get_emotion_family("flat") is EmotionFamily.NUMBNESS
    assert find_emotions("You moved to a new flat.") == ()


@pytest.mark.parametrize(
    ("text", "client_text", "expected_match"),
    [
        ("terrified", "worried", EmotionMatch.EXACT),
        ("guilty", "ashamed", EmotionMatch.NEAR),
        ("ashamed", "guilty", EmotionMatch.NEAR),
        ("angry", "frightened", EmotionMatch.WRONG),
        ("angry", "busy", EmotionMatch.UNKNOWN),
        ("busy", "angry", EmotionMatch.NOT_NAMED),
    ],
)
def test_match_emotions_compares_families(text, client_text, expected_match):
    assert match_emotions(find_emotions(text), find_emotions(client_text)) is expected_match
