import threading
from dataclasses import replace
from uuid import uuid4

import pytest
from anyio import to_thread

from sitwith.simulation.reply_generator import AuthoredReplyGenerator


class FakeReplyGenerator(AuthoredReplyGenerator):
    """Waits while `release_event` is clear, and raises while `should_fail` is set."""

    def __init__(self):
        self.should_fail = False
        self.release_event = threading.Event()
        self.release_event.set()

    async def generate_reply(self, case, step, transcript):
        await to_thread.run_sync(self.release_event.wait, abandon_on_cancel=True)
        if self.should_fail:
            raise RuntimeError("reply generation failed")
        return await super().generate_reply(case, step, transcript)


@pytest.fixture
def reply_generator():
    reply_generator = FakeReplyGenerator()
    yield reply_generator
    reply_generator.release_event.set()


@pytest.fixture
def services(services, reply_generator):
    return replace(services, reply_generator=reply_generator)


@pytest.fixture
def waiting_socket(account, start_text_session, reply_generator):
    """A one-minute session at 0:58, whose second turn is being answered."""
    socket = start_text_session(account, plannedMinutes=1)
    socket.advance_time(58)
    reply_generator.release_event.clear()
    socket.send_event("user_turn", turnId=str(uuid4()), text="We need to stop there.")
    socket.send_heartbeat()
    return socket


def test_turn_being_answered_at_the_limit_is_kept(waiting_socket, reply_generator):
    waiting_socket.advance_time(4)

    reply_generator.release_event.set()

    events = [waiting_socket.receive_event(), waiting_socket.receive_event()]
    assert [event["type"] for event in events] == ["client_turn", "ended"]


def test_turn_queued_before_the_limit_is_kept(account, waiting_socket, reply_generator):
    waiting_socket.send_event("user_turn", turnId=str(uuid4()), text="See you next week.")
    waiting_socket.send_heartbeat()
    waiting_socket.advance_time(4)

    reply_generator.release_event.set()
    waiting_socket.receive_until("ended")

    turns = account.get_session(waiting_socket.session_id)["turns"]
    assert turns[-2]["text"] == "See you next week."


def test_end_that_waits_for_a_slow_reply_is_not_a_drop(waiting_socket, reply_generator, clock):
    waiting_socket.send_event("end")
    clock.advance_time(seconds=11)

    reply_generator.release_event.set()

    assert waiting_socket.receive_until("ended")["reason"] == "user"


def test_reply_of_a_superseded_socket_is_not_stored(
    account, waiting_socket, reply_generator, open_socket
):
    resumed_event = open_socket(account).resume_session(waiting_socket.session_id)

    reply_generator.release_event.set()

    assert waiting_socket.receive_event()["code"] == "session_superseded"
    turns = account.get_session(waiting_socket.session_id)["turns"]
    assert turns == resumed_event["session"]["turns"]


def test_pending_turn_extends_the_session_by_at_most_fifteen_seconds(waiting_socket):
    assert waiting_socket.advance_time(17)["reason"] == "cap"


def test_server_error_ends_the_session(live_socket, reply_generator):
    reply_generator.should_fail = True

    event = live_socket.take_turn()

    assert (event["type"], event["reason"], event["detail"]) == ("ended", "error", "server_error")


def test_server_error_in_the_first_minute_is_refunded_once(
    account, live_socket, reply_generator, open_socket
):
    live_socket.advance_time(59)
    reply_generator.should_fail = True
    live_socket.take_turn()

    open_socket(account).resume_session(live_socket.session_id)

    assert (account.get_balance(), account.get_ledger_deltas()) == (10, [10, -1, 1])


def test_server_error_after_the_first_minute_is_not_refunded(account, live_socket, reply_generator):
    live_socket.advance_time(61)
    reply_generator.should_fail = True

    live_socket.take_turn()

    assert account.get_balance() == 8


def test_refund_does_not_raise_the_balance_of_a_new_period(
    account, start_text_session, reply_generator, clock
):
    clock.advance_time(days=31, seconds=-10)
    socket = start_text_session(account)
    socket.advance_time(20)
    reply_generator.should_fail = True

    socket.take_turn()

    assert (account.get_balance(), account.get_ledger_deltas()) == (10, [10, -1, 10, 1])
