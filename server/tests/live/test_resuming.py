import pytest
from starlette.websockets import WebSocketDisconnect


@pytest.fixture
def dropped_session_id(live_socket):
    """A session whose socket closed at 0:55."""
    live_socket.advance_time(55)
    live_socket.close()
    return live_socket.session_id


@pytest.fixture
def end_stale_sessions(celery_app):
    return celery_app.tasks["live.end_stale_sessions"]


def test_clock_is_stopped_while_paused(account, dropped_session_id, open_socket, clock):
    clock.advance_time(seconds=30)

    event = open_socket(account).resume_session(dropped_session_id)

    assert (event["session"]["elapsedMs"], account.get_balance()) == (55_000, 9)


def test_resume_returns_the_turns_so_far(account, dropped_session_id, open_socket):
    turns = open_socket(account).resume_session(dropped_session_id)["session"]["turns"]

    assert [turn["speaker"] for turn in turns] == ["user", "client"]


def test_next_minute_is_charged_on_the_session_clock(
    account, dropped_session_id, open_socket, clock
):
    clock.advance_time(seconds=20)
    socket = open_socket(account)
    socket.resume_session(dropped_session_id)

    socket.advance_time(4)
    socket.advance_time(1)

    assert [event["elapsedMs"] for event in socket.get_events("minute_charged")] == [60_000]


def test_resume_after_thirty_seconds_is_answered_with_ended(
    account, dropped_session_id, open_socket, clock
):
    clock.advance_time(seconds=31)

    event = open_socket(account).resume_session(dropped_session_id)

    assert (event["type"], event["reason"], event["detail"]) == (
        "ended",
        "error",
        "connection_lost",
    )


def test_resume_repeats_a_warning_that_is_due(account, start_text_session, open_socket):
    first_socket = start_text_session(account, plannedMinutes=1)
    first_socket.advance_time(20)
    socket = open_socket(account)

    socket.resume_session(first_socket.session_id)

    assert socket.receive_until("warning")["remainingSeconds"] == 40


def test_another_user_cannot_resume_the_session(live_socket, create_account, open_socket):
    event = open_socket(create_account()).resume_session(live_socket.session_id)

    assert event["code"] == "session_not_found"
    assert live_socket.send_heartbeat()["type"] == "heartbeat"


def test_superseded_socket_cannot_charge(account, live_socket, open_socket):
    live_socket.advance_time(55)
    open_socket(account).resume_session(live_socket.session_id)

    event = live_socket.advance_time(10)

    assert (event["code"], account.get_balance()) == ("session_superseded", 9)


def test_superseded_socket_cannot_end_the_session(account, live_socket, open_socket):
    open_socket(account).resume_session(live_socket.session_id)

    live_socket.end_session()

    assert account.get_session(live_socket.session_id)["state"] == "live"


def test_superseded_socket_cannot_pause_the_session(
    account, live_socket, open_socket, clock, end_stale_sessions
):
    open_socket(account).resume_session(live_socket.session_id)
    live_socket.close()
    clock.advance_time(seconds=35)

    end_stale_sessions()

    assert account.get_session(live_socket.session_id)["state"] == "live"


def test_gap_of_more_than_ten_seconds_is_a_drop(account, live_socket, clock):
    live_socket.advance_time(55)
    clock.advance_time(seconds=11)

    with pytest.raises(WebSocketDisconnect):
        live_socket.send_heartbeat()

    assert account.get_session(live_socket.session_id)["elapsedMs"] == 55_000


def test_connection_lost_at_55_seconds_costs_one_credit(
    account, dropped_session_id, clock, end_stale_sessions
):
    clock.advance_time(seconds=31)

    end_stale_sessions()

    session = account.get_session(dropped_session_id)
    assert (session["endDetail"], account.get_ledger_deltas()) == ("connection_lost", [10, -1])


def test_session_of_a_dead_process_gets_feedback(
    account, live_socket, clock, end_stale_sessions, run_tasks
):
    live_socket.take_turn("That sounds exhausting.")
    clock.advance_time(seconds=41)

    end_stale_sessions()
    run_tasks()

    assert account.get_session(live_socket.session_id)["state"] == "feedback_ready"
