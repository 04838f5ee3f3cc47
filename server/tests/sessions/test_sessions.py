import pytest
from sqlmodel import select

from sitwith.sessions.models import ReplyReport, Turn

TEXT = "Hello, I’m Sam. <b>Croeso</b> 🙂 Where would you like to start?"


@pytest.fixture
def session_id(account, open_socket):
    return open_socket(account).complete_session([TEXT])


def report_turn(account, session_id, turn_index, reason):
    turn_id = account.get_session(session_id)["turns"][turn_index]["id"]
    return account.put(f"/sessions/{session_id}/turns/{turn_id}/report", json={"reason": reason})


def test_detail_lists_turns_in_order(account, session_id):
    turns = account.get_session(session_id)["turns"]

    assert [(turn["index"], turn["speaker"]) for turn in turns] == [(0, "user"), (1, "client")]


def test_user_text_is_stored_unchanged(account, session_id):
    assert account.get_session(session_id)["turns"][0]["text"] == TEXT


def test_deleting_a_session_deletes_its_turns(account, session_id, db_session):
    account.delete(f"/sessions/{session_id}")

    assert db_session.exec(select(Turn)).all() == []


def test_deleting_a_session_keeps_its_charge_unlinked(account, session_id):
    account.delete(f"/sessions/{session_id}")

    charge = account.get("/me/ledger").json()["items"][0]

    assert (charge["delta"], charge["sessionId"]) == (-1, None)


def test_deleting_a_live_session_is_a_conflict(account, open_socket):
    socket = open_socket(account)
    socket.start_session()
    socket.take_turn()

    assert account.delete(f"/sessions/{socket.session_id}").status_code == 409


def test_repeated_report_stores_the_latest_reason(account, session_id, db_session):
    report_turn(account, session_id, 1, "irrelevant")
    report_turn(account, session_id, 1, "offensive")

    assert db_session.exec(select(ReplyReport.reason)).all() == ["offensive"]


def test_user_turn_cannot_be_reported(account, session_id):
    assert report_turn(account, session_id, 0, "other").json()["code"] == "turn_not_found"
