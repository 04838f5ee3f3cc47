import pytest

from sitwith.feedback.restatement import restate_in_second_person


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("I'm on edge the whole time.", "You're on edge the whole time"),
        ("And I was by myself all weekend.", "You were by yourself all weekend"),
        ("I’ve lost my nerve, really.", "You've lost your nerve"),
    ],
)
def test_plain_statement_is_restated(sentence, expected):
    assert restate_in_second_person([sentence]) == expected


@pytest.mark.parametrize(
    "sentence",
    [
        'I said "leave me alone" and went upstairs.',
        "I don't think you understand me.",
        "I thought we were happy.",
        "It never lets up at all.",
    ],
)
def test_statement_that_would_change_meaning_is_not_restated(sentence):
    assert restate_in_second_person([sentence]) is None
