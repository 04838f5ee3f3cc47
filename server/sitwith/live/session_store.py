"""The writes of one socket to its session. Each is one short transaction."""

from collections.abc import Callable, Sequence
from datetime import datetime
from uuid import UUID

import anyio
from sqlalchemy.orm.attributes import flag_modified
from sqlmodel import Session, bindparam, select

from sitwith.accounts.tokens import get_token_user
from sitwith.core.clock import Clock
from sitwith.core.database import Database
from sitwith.core.enums import EndDetail, EndReason, SessionState
from sitwith.core.task_queue import TaskQueue
from sitwith.live import ending, metering, timing
from sitwith.live.clock_writer import ClockUpdate, ClockWriter
from sitwith.live.errors import ConnectionDroppedError
from sitwith.live.protocol import EndedEvent, ServerEvent
from sitwith.live.turn_writer import insert_turns
from sitwith.sessions.models import PracticeSession, Turn

LOCK_SESSION_STATEMENT = (
    select(PracticeSession)
    .filter_by(id=bindparam("session_id"), connection_generation=bindparam("generation"))
    .with_for_update()
)


class SessionStore:
    """Keeps the session row in memory, so that recording a frame needs no SELECT.

    A write raises `StaleDataError` once another socket has resumed or ended the session.
    """

    def __init__(
        self,
        database: Database,
        clock: Clock,
        task_queue: TaskQueue,
        clock_writer: ClockWriter,
        practice_session: PracticeSession,
        token_id: UUID,
    ) -> None:
        self._database = database
        self._clock = clock
        self._task_queue = task_queue
        self._clock_writer = clock_writer
        self._practice_session = practice_session
        self._token_id = token_id
        # A failed write expires the row's attributes, and the error paths still need these two.
        self._session_id = practice_session.id
        self._generation = practice_session.connection_generation
        self._lock = anyio.Lock(fast_acquire=True)

    async def record_frame(
        self, *, is_user_input: bool, has_pending_turn: bool
    ) -> list[ServerEvent]:
        """Advance the clock to this frame, and return the charge, warning or end that is due."""
        practice_session = self._practice_session
        async with self._lock:
            if not practice_session.is_active:
                return []
            now = self._advance_clock()
            if is_user_input:
                practice_session.last_input_at = now
            if has_pending_turn and practice_session.state is SessionState.SETUP:
                metering.start_clock(practice_session, now)

            is_rule_due = metering.is_rule_due(practice_session, now)
            if not is_rule_due and await self._save_clock(has_pending_turn=has_pending_turn):
                return []
            return await self._commit_change(
                lambda db_session: metering.apply_time_rules(
                    db_session, practice_session, now, has_pending_turn=has_pending_turn
                )
            )

    async def end_by_user(self) -> list[ServerEvent]:
        """End the session without charging a minute that begins at this frame."""
        practice_session = self._practice_session
        async with self._lock:
            if not practice_session.is_active:
                return []
            # No frame is read while `end` waits for a reply, so the frame timeout does not apply.
            now = self._clock.get_time()
            timing.advance_clock(practice_session, now)
            return await self._commit_change(
                lambda db_session: [
                    ending.end_session(db_session, practice_session, now, EndReason.USER)
                ]
            )

    @property
    def is_past_limit(self) -> bool:
        """Whether the session is open only to finish a pending turn."""
        return timing.get_remaining_paid_ms(self._practice_session) <= 0

    @property
    def is_heartbeat_overdue(self) -> bool:
        interval = self._clock.get_time() - self._practice_session.last_activity_at
        return interval >= timing.HEARTBEAT_OVERDUE_INTERVAL

    async def save_turns(self, turns: Sequence[Turn]) -> None:
        await insert_turns(self._database, turns, self._generation)

    async def pause(self) -> None:
        """Start the resume timeout. This does nothing to an ended or superseded session."""

        def mark_paused(db_session: Session) -> None:
            if practice_session := self._lock_own_session(db_session):
                practice_session.paused_at = self._clock.get_time()
                db_session.commit()

        await self._database.run_in_session(mark_paused)

    async def abort(self, reason: EndReason, detail: EndDetail | None = None) -> list[ServerEvent]:
        """End the session at its last recorded frame. This works after a failed write too."""

        def end_own_session(db_session: Session) -> list[ServerEvent]:
            practice_session = self._lock_own_session(db_session)
            if practice_session is None:
                return []
            now = self._clock.get_time()
            event = ending.end_session(db_session, practice_session, now, reason, detail)
            ending.commit_session(db_session, self._task_queue, practice_session, now)
            return [event]

        return await self._database.run_in_session(end_own_session)

    async def find_ended_event(self) -> EndedEvent | None:
        """Return how the session was ended elsewhere, or None if it was resumed elsewhere."""
        practice_session = await self._database.run_in_session(
            lambda db_session: db_session.get(PracticeSession, self._session_id)
        )
        if practice_session is None:
            return EndedEvent(reason=EndReason.USER, is_discarded=True)
        return ending.build_ended_event(practice_session)

    def _advance_clock(self) -> datetime:
        now = self._clock.get_time()
        if now > timing.get_drop_time(self._practice_session):
            raise ConnectionDroppedError
        timing.advance_clock(self._practice_session, now)
        return now

    async def _save_clock(self, *, has_pending_turn: bool) -> bool:
        """Return False if the token or the generation is stale. `_commit_change` raises which."""
        practice_session = self._practice_session
        update = ClockUpdate(
            self._session_id,
            self._generation,
            self._token_id,
            practice_session.elapsed_ms,
            practice_session.last_activity_at,
            practice_session.last_input_at,
        )
        if has_pending_turn:
            # Waiting for a batch would delay the reply.
            return await self._clock_writer.save_clock_unbatched(update)
        return await self._clock_writer.save_clock(update)

    async def _commit_change(
        self, apply_change: Callable[[Session], list[ServerEvent]]
    ) -> list[ServerEvent]:
        practice_session = self._practice_session
        now = practice_session.last_activity_at

        def run_transaction(db_session: Session) -> list[ServerEvent]:
            get_token_user(db_session, self._token_id, now)
            db_session.add(practice_session)
            # The UPDATE checks the generation, so it is sent even when the time is unchanged.
            flag_modified(practice_session, "last_activity_at")
            events = apply_change(db_session)
            ending.commit_session(db_session, self._task_queue, practice_session, now)
            return events

        return await self._database.run_in_session(run_transaction)

    def _lock_own_session(self, db_session: Session) -> PracticeSession | None:
        parameters = {"session_id": self._session_id, "generation": self._generation}
        return db_session.exec(LOCK_SESSION_STATEMENT, params=parameters).first()
