from uuid import uuid4

from sqlmodel import select

from sitwith.clients.case_loader import load_cases
from sitwith.feedback.models import FeedbackItem, FeedbackJob, SessionSummary, TurnAttempt


def test_acceptance_06_single_turn_session_is_too_short(create_review):
    feedback = create_review(["Where would you like to start?"]).poll_feedback()

    assert (feedback["status"], feedback["summary"], feedback["items"]) == ("too_short", None, [])


def test_acceptance_07_each_of_six_user_turns_has_a_rated_card(review):
    items = review.poll_feedback()["items"]

    assert [item["turnId"] for item in items] == review.list_turn_ids()
    assert [1 <= item["rating"] <= 5 for item in items] == [True] * 6


def test_silence_does_not_count_towards_minimum_turn_count(account, open_socket):
    socket = open_socket(account)
    socket.start_session()
    socket.take_turn()
    socket.send_event("user_silence", turnId=str(uuid4()), durationMs=8000)
    socket.receive_until("client_turn")
    socket.end_session()

    assert account.post(f"/sessions/{socket.session_id}/feedback").json()["status"] == "too_short"


def test_live_session_polls_as_pending(account, open_socket):
    socket = open_socket(account)
    socket.start_session()
    socket.take_turn()

    assert account.post(f"/sessions/{socket.session_id}/feedback").json()["status"] == "pending"


def test_feedback_is_pending_until_task_runs(pending_review):
    assert pending_review.poll_feedback() == {
        "status": "pending",
        "retriesRemaining": 3,
        "summary": None,
        "items": [],
    }


def test_mean_rating_is_mean_of_card_ratings(review):
    feedback = review.poll_feedback()

    ratings = [item["rating"] for item in feedback["items"]]
    assert feedback["summary"]["meanRating"] == round(sum(ratings) / len(ratings), 2)


def test_feedback_holds_no_undisclosed_case_material(review):
    case = load_cases()["priya"]
    transcript = review.account.get(review.path).text
    phrases = [item.key_phrase for theme in case.themes.values() for item in theme.disclosures]
    hidden_phrases = [phrase for phrase in phrases if phrase not in transcript]

    response_text = review.account.post(f"{review.path}/feedback").text

    assert [phrase for phrase in hidden_phrases if phrase in response_text] == []


def test_feedback_of_another_user_is_not_found(review, create_account):
    assert create_account().post(f"{review.path}/feedback").status_code == 404


def test_bookmark_marks_only_its_turn(review):
    turn_id = review.list_turn_ids()[2]

    review.set_bookmark(turn_id)

    items = review.poll_feedback()["items"]
    assert [item["turnId"] for item in items if item["isBookmarked"]] == [turn_id]


def test_bookmark_can_be_removed(review):
    turn_id = review.list_turn_ids()[0]
    review.set_bookmark(turn_id)

    review.set_bookmark(turn_id, is_bookmarked=False)

    assert review.poll_feedback()["items"][0]["isBookmarked"] is False


def test_bookmark_on_client_turn_is_rejected(review):
    response = review.set_bookmark(review.list_turn_ids("client")[0])

    assert response.json()["code"] == "turn_not_found"


def test_bookmark_before_feedback_is_ready_is_rejected(pending_review):
    response = pending_review.set_bookmark(pending_review.list_turn_ids()[0])

    assert response.json()["code"] == "feedback_not_ready"


def test_bookmark_by_another_user_is_not_found(review, create_account):
    turn_id = review.list_turn_ids()[0]
    review.account = create_account()

    assert review.set_bookmark(turn_id).status_code == 404


def test_deleting_session_removes_feedback_rows(review, db_session):
    review.create_attempt(review.list_turn_ids()[0])

    review.account.delete(review.path)

    models = [FeedbackItem, FeedbackJob, SessionSummary, TurnAttempt]
    assert [row for model in models for row in db_session.exec(select(model))] == []
