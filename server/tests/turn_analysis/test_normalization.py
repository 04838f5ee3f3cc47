import pytest

from sitwith.turn_analysis.normalization import (
    extract_content_stems,
    extract_specific_stems,
    normalize_text,
)


@pytest.mark.parametrize(
    "text",
    [
        "You're feeling really anxious.",
        "You’re feeling really anxious",
        "youre feeling really anxious",
        "YOU'RE   FEELING\nREALLY ANXIOUS!!",
        "You're feelign realy anxous",
        "u r feeling rly anxious",
        "You're feeling reallllly anxious 😟",
    ],
)
def test_normalize_text_gives_one_form_however_it_was_typed(text):
    assert normalize_text(text) == "you are feeling really anxious"


@pytest.mark.parametrize("name", ["Priya", "Mei", "Idris", "Aisha", "Gareth"])
def test_normalize_text_does_not_correct_a_name(name):
    assert normalize_text(name) == name.lower()


def test_extract_content_stems_drops_grammatical_words():
    assert extract_content_stems("She was checking the emails") == ("check", "email")


def test_extract_specific_stems_drops_generic_counselling_talk():
    assert extract_specific_stems("It sounds like that's really hard for you") == ()
