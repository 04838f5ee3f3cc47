from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError
from sqlmodel import select

from sitwith.sessions.models import PracticeSession


def list_sessions(db_session):
    return db_session.exec(select(PracticeSession)).all()


def test_acceptance_02_locked_client_starts_no_session(account, open_socket, db_session):
    event = open_socket(account).start_session(clientId="daniel")

    assert (event["code"], list_sessions(db_session)) == ("client_locked", [])


def test_unknown_client_is_refused(account, open_socket):
    assert open_socket(account).start_session(clientId="nobody")["code"] == "client_not_found"


@pytest.mark.parametrize(("mode", "balance"), [("text", 0), ("voice", 0), ("video", 2)])
def test_start_needs_the_cost_of_one_minute(create_account, open_socket, mode, balance):
    event = open_socket(create_account(balance=balance)).start_session(mode=mode)

    assert event["code"] == "insufficient_credits"


@pytest.mark.parametrize("field", ["disclaimer_accepted_at", "display_name", "default_approach"])
def test_start_needs_completed_onboarding(create_account, open_socket, field):
    event = open_socket(create_account(**{field: None})).start_session()

    assert event["code"] == "onboarding_incomplete"


def test_twenty_simultaneous_voice_starts_give_one_session_and_one_charge(
    account, open_socket, db_session
):
    sockets = [open_socket(account) for _ in range(20)]

    for socket in sockets:
        socket.send_start(mode="voice")
    codes = [socket.receive_event().get("code") for socket in sockets]

    assert codes.count("session_already_live") == 19
    assert (len(list_sessions(db_session)), account.get_ledger_deltas()) == (1, [10, -1])


def test_resent_start_is_not_charged_again(account, open_socket):
    first_socket = open_socket(account)
    first_socket.start_session(mode="voice")

    event = open_socket(account).start_session(mode="voice", sessionId=first_socket.session_id)

    assert (event["type"], account.get_balance()) == ("session_started", 9)


def test_start_with_another_users_session_id_is_refused(live_socket, create_account, open_socket):
    event = open_socket(create_account()).start_session(sessionId=live_socket.session_id)

    assert event["code"] == "session_not_found"


def test_second_device_can_end_the_first_session(account, live_socket, open_socket):
    open_socket(account).start_session(endExistingSession=True)

    assert live_socket.send_heartbeat()["type"] == "ended"


def test_refused_start_leaves_the_first_session_live(account, live_socket, open_socket):
    open_socket(account).start_session(clientId="daniel", endExistingSession=True)

    assert live_socket.send_heartbeat()["type"] == "heartbeat"


def test_start_discards_a_session_that_was_never_charged(account, open_socket, db_session):
    open_socket(account).start_session()
    socket = open_socket(account)

    socket.start_session()

    assert [str(session.id) for session in list_sessions(db_session)] == [socket.session_id]


def test_start_ends_a_stale_session(account, live_socket, open_socket, clock):
    clock.advance_time(seconds=41)

    open_socket(account).start_session()

    assert account.get_session(live_socket.session_id)["endDetail"] == "connection_lost"


@pytest.mark.usefixtures("live_socket")
def test_database_refuses_a_second_active_session(db_session):
    (practice_session,) = list_sessions(db_session)
    db_session.add(PracticeSession(**practice_session.model_dump() | {"id": uuid4()}))

    with pytest.raises(IntegrityError):
        db_session.commit()
