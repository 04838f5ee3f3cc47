import pytest

from sitwith.simulation.planning.question_echo import echo_question


@pytest.mark.parametrize(
    ("question", "expected_echo"),
    [
        ("Which record will you pick?", "Which record will I pick?"),
        ("And what’s in it for you?", "What is in it for me?"),
        ("If it went, who are you protecting", "Who am I protecting?"),
        ("Where does your mind take you?", "Where does my mind take me?"),
    ],
)
def test_short_question_is_said_back_in_the_first_person(question, expected_echo):
    assert echo_question(question) == expected_echo


@pytest.mark.parametrize(
    "question",
    [
        "What do you think you want?",
        "What would you like me to do?",
        "What would Sam pick?",
        "Is it far?",
        "What about {term}?",
    ],
)
def test_question_with_unclear_grammar_is_not_said_back(question):
    assert echo_question(question) is None
