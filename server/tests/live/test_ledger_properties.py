"""Seeded random sequences of starts, turns, drops, resumes and period changes."""

import random
from datetime import timedelta

import pytest
from sqlmodel import func, select

from sitwith.billing.entitlements import lock_entitlement, start_period
from sitwith.billing.models import CreditLedgerEntry
from sitwith.core.enums import Plan

STEP_COUNT = 60


class RandomUser:
    def __init__(self, seed, account, open_socket, services, celery_app):
        self._random = random.Random(seed)
        self._account = account
        self._open_socket = open_socket
        self._services = services
        self._celery_app = celery_app
        self._socket = None
        self._session_id = None

    def run_step(self):
        if self._socket:
            steps = [self.take_turn, self.send_heartbeats] * 3
            steps += [self.drop_connection, self.drop_connection, self.end_session]
        else:
            steps = [self.start_session, self.resume_session, self.stay_offline] * 3
        self._random.choice([*steps, self.start_session, self.change_period])()

    def start_session(self):
        socket = self._open_socket(self._account)
        event = socket.start_session(
            mode=self._random.choice(["text", "voice", "video"]),
            plannedMinutes=self._random.randint(1, 10),
            endExistingSession=self._random.choice([True, False]),
        )
        self._adopt_socket(socket, event)

    def resume_session(self):
        if self._session_id:
            socket = self._open_socket(self._account)
            self._adopt_socket(socket, socket.resume_session(self._session_id))

    def take_turn(self):
        self._discard_socket_if_ended(self._socket.take_turn("Tell me more."))

    def send_heartbeats(self):
        self._discard_socket_if_ended(self._socket.advance_time(self._random.randint(1, 150)))

    def end_session(self):
        self._discard_socket_if_ended(self._socket.end_session())

    def drop_connection(self):
        self._socket.close()
        self._socket = None

    def stay_offline(self):
        self._services.clock.advance_time(seconds=self._random.choice([5, 29, 31, 3600]))
        self._celery_app.tasks["live.end_stale_sessions"]()

    def change_period(self):
        """Start a period of two minutes. A Free one then rolls forward by itself."""
        now = self._services.clock.get_time()
        plan = self._random.choice([Plan.FREE, Plan.FREE, Plan.STANDARD])
        with self._services.database.open_session() as db_session:
            entitlement = lock_entitlement(db_session, self._account.user.id, now)
            start_period(db_session, entitlement, plan, now, now + timedelta(minutes=2), now)
            db_session.commit()

    def _adopt_socket(self, socket, event):
        if event["type"] == "session_started":
            self._socket, self._session_id = socket, socket.session_id

    def _discard_socket_if_ended(self, event):
        if event["type"] == "ended":
            self._socket = None


@pytest.mark.usefixtures("render_reply_clip", "render_listening_video")
@pytest.mark.parametrize("seed", range(8))
def test_balance_is_never_negative_and_equals_its_period_entries(
    seed, account, open_socket, services, celery_app, db_session
):
    random_user = RandomUser(seed, account, open_socket, services, celery_app)

    for _ in range(STEP_COUNT):
        random_user.run_step()

        entitlement = account.get("/me/entitlement").json()
        period_sum = db_session.exec(
            select(func.sum(CreditLedgerEntry.delta)).where(
                CreditLedgerEntry.period_id == entitlement["periodId"]
            )
        ).one()
        assert 0 <= entitlement["balance"] == period_sum
    assert min(account.get_ledger_deltas()) < 0, "the sequence charged no minute"
