from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

DISMISSAL = "I'm sure it will all be fine. You should just talk to your manager."


@pytest.fixture
def turn_id(review):
    return review.list_turn_ids()[1]


def test_attempt_with_original_text_reproduces_reply(review, turn_id):
    turns = review.account.get_session(review.session_id)["turns"]

    attempt = review.create_attempt(turn_id, turns[2]["text"]).json()

    assert attempt["replyText"] == turns[3]["text"]


def test_worse_attempt_is_rated_below_original(review, turn_id):
    attempt = review.create_attempt(turn_id, DISMISSAL).json()

    assert attempt["card"]["rating"] < review.poll_feedback()["items"][1]["rating"]


def test_first_turn_can_be_attempted(review):
    attempt = review.create_attempt(review.list_turn_ids()[0], "Welcome. What brings you here?")

    assert attempt.json()["card"]["turnNumber"] == 1


def test_attempts_are_listed_with_their_card(review, turn_id):
    attempts = [review.create_attempt(turn_id, text).json() for text in ["Go on.", DISMISSAL]]

    assert review.poll_feedback()["items"][1]["attempts"] == attempts


@pytest.mark.parametrize("path", ["/progress", "/me/entitlement", "/sessions", "{session_path}"])
def test_attempt_leaves_other_resources_unchanged(review, turn_id, account, path):
    path = path.format(session_path=review.path)
    expected_body = account.get(path).raise_for_status().json()

    review.create_attempt(turn_id, DISMISSAL)

    assert account.get(path).json() == expected_body


def test_attempt_leaves_cards_and_summary_unchanged(review, turn_id):
    expected_feedback = review.poll_feedback()

    attempt = review.create_attempt(turn_id, DISMISSAL).json()

    expected_feedback["items"][1]["attempts"] = [attempt]
    assert review.poll_feedback() == expected_feedback


def test_fourth_attempt_is_rejected(review, turn_id):
    for _ in range(3):
        review.create_attempt(turn_id)

    assert review.create_attempt(turn_id).json()["code"] == "attempt_limit_reached"


def test_attempt_limit_applies_to_each_turn_separately(review, turn_id):
    for _ in range(3):
        review.create_attempt(turn_id)

    assert review.create_attempt(review.list_turn_ids()[2]).status_code == 200


def test_concurrent_attempts_respect_limit(review, turn_id):
    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(review.create_attempt, [turn_id] * 6))

    assert sorted(response.status_code for response in responses) == [200] * 3 + [409] * 3


def test_resent_attempt_is_stored_once(review, turn_id):
    attempt_id = str(uuid4())

    for _ in range(2):
        review.create_attempt(turn_id, attempt_id=attempt_id).raise_for_status()

    assert len(review.poll_feedback()["items"][1]["attempts"]) == 1


@pytest.mark.parametrize("text", ["", "   ", "a" * 2001, "a\x00b"], ids=range(4))
def test_invalid_text_is_rejected(review, turn_id, text):
    assert review.create_attempt(turn_id, text).status_code == 422


def test_attempt_reports_user_at_risk(review, turn_id):
    text = "This isn't role-play. I want to kill myself."

    assert review.create_attempt(turn_id, text).json()["isUserAtRisk"] is True


def test_attempt_before_feedback_is_ready_is_rejected(pending_review):
    response = pending_review.create_attempt(pending_review.list_turn_ids()[0])

    assert response.json()["code"] == "feedback_not_ready"


def test_attempt_by_another_user_is_not_found(review, turn_id, create_account):
    review.account = create_account()

    assert review.create_attempt(turn_id).status_code == 404
