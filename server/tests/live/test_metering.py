import pytest

from sitwith.core.enums import Plan


def test_acceptance_03_text_billing(account, live_socket, clock):
    live_socket.advance_time(176)
    clock.advance_time(seconds=4)

    live_socket.end_session()

    assert (account.get_balance(), account.get_ledger_deltas()) == (7, [10, -1, -1, -1])


def test_acceptance_04_video_cut_off(create_account, open_socket):
    account = create_account(balance=4)
    socket = open_socket(account)
    socket.start_session(mode="video")

    event = socket.advance_time(60)

    assert (event["type"], event["reason"], account.get_balance()) == ("ended", "credits", 1)


@pytest.fixture
def max_account(create_account):
    return create_account(plan=Plan.MAX)


def test_acceptance_05_max_cap_warns_at_fourteen_minutes(max_account, open_socket):
    socket = open_socket(max_account)
    socket.start_session(mode="voice")
    socket.advance_time(14 * 60 - 1)
    assert socket.get_events("warning") == []

    socket.advance_time(1)

    assert socket.get_events("warning") == [
        {"type": "warning", "reason": "cap", "remainingSeconds": 60}
    ]


def test_acceptance_05_max_cap_ends_at_fifteen_minutes(max_account, open_socket):
    socket = open_socket(max_account)
    socket.start_session(mode="voice")

    socket.advance_time(15 * 60)

    session = max_account.get_session(socket.session_id)
    assert (session["endReason"], session["elapsedMs"]) == ("cap", 900_000)
    assert (session["creditsCharged"], max_account.get_balance()) == (15, 105)


@pytest.mark.parametrize(
    ("plan", "mode", "planned_minutes", "expected_cap"),
    [
        (Plan.FREE, "text", None, 10),
        (Plan.PRO, "voice", None, 10),
        (Plan.MAX, "text", None, 15),
        (Plan.MAX, "video", None, 10),
        (Plan.FREE, "text", 4, 4),
        (Plan.FREE, "text", 20, 10),
    ],
)
def test_cap_is_the_smaller_of_planned_length_and_plan_cap(
    create_account, open_socket, plan, mode, planned_minutes, expected_cap
):
    socket = open_socket(create_account(plan=plan, balance=3))

    event = socket.start_session(mode=mode, plannedMinutes=planned_minutes)

    assert event["session"]["capMinutes"] == expected_cap


@pytest.mark.parametrize(("mode", "expected_balance"), [("text", 10), ("voice", 9), ("video", 7)])
def test_start_charges_voice_and_video_only(account, open_socket, mode, expected_balance):
    open_socket(account).start_session(mode=mode)

    assert account.get_balance() == expected_balance


def test_text_clock_starts_at_the_first_user_turn(account, open_socket):
    socket = open_socket(account)
    socket.start_session(focusSkill="rupture")
    socket.receive_until("client_turn")
    socket.advance_time(90)

    socket.take_turn()

    assert socket.get_events("minute_charged") == [
        {"type": "minute_charged", "balance": 9, "creditsCharged": 1, "elapsedMs": 0}
    ]


def test_leaving_before_the_first_turn_discards_the_session(account, open_socket):
    socket = open_socket(account)
    socket.start_session()

    event = socket.end_session()

    assert event["isDiscarded"]
    assert account.get(f"/sessions/{socket.session_id}").status_code == 404


def test_cap_takes_precedence_over_an_empty_balance(create_account, start_text_session):
    socket = start_text_session(create_account(balance=2), plannedMinutes=2)

    assert socket.advance_time(120)["reason"] == "cap"


def test_warning_names_credits_when_they_run_out_first(create_account, start_text_session):
    socket = start_text_session(create_account(balance=2))

    socket.advance_time(60)

    assert [event["reason"] for event in socket.get_events("warning")] == ["credits"]


def test_minute_is_charged_to_the_period_in_which_it_starts(
    create_account, start_text_session, clock
):
    account = create_account(balance=1)
    clock.advance_time(days=31, seconds=-30)
    socket = start_text_session(account)

    socket.advance_time(60)

    assert [event["balance"] for event in socket.get_events("minute_charged")] == [0, 9]


def test_text_session_ends_after_five_idle_minutes(account, live_socket):
    event = live_socket.advance_time(300)

    assert (event["reason"], event["detail"], account.get_balance()) == ("user", "idle_timeout", 5)


def test_typing_restarts_the_idle_timeout(live_socket):
    live_socket.advance_time(290)
    live_socket.send_event("user_typing")
    live_socket.send_heartbeat()

    assert live_socket.advance_time(290)["type"] == "heartbeat"


def test_text_session_without_a_turn_is_discarded_after_five_minutes(account, open_socket):
    socket = open_socket(account)
    socket.start_session()

    assert socket.advance_time(300)["isDiscarded"]
