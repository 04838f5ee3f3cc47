"""The writes of one socket to its session. Each is one short transaction."""

from collections.abc import Callable, Sequence
from datetime import datetime

import anyio
from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm.attributes import flag_modified
from sqlalchemy.orm.exc import StaleDataError
from sqlmodel import Session, select

from sitwith.core.clock import Clock
from sitwith.core.database import Database
from sitwith.core.enums import EndDetail, EndReason, SessionState
from sitwith.core.task_queue import TaskQueue
from sitwith.live import ending, metering, timing
from sitwith.live.errors import ConnectionDroppedError, TurnIdConflictError
from sitwith.live.protocol import EndedEvent, ServerEvent
from sitwith.sessions.models import PracticeSession, Turn

SessionChange = Callable[[Session, datetime], list[ServerEvent]]


class SessionStore:
    """Keeps the session row in memory, so that recording a frame is a single UPDATE.

    A write raises `StaleDataError` once another socket has resumed or ended the session.
    """

    def __init__(
        self,
        database: Database,
        clock: Clock,
        task_queue: TaskQueue,
        practice_session: PracticeSession,
    ) -> None:
        self._database = database
        self._clock = clock
        self._task_queue = task_queue
        self._practice_session = practice_session
        # A failed write expires the row's attributes, and the error paths still need these two.
        self._session_id = practice_session.id
        self._connection_generation = practice_session.connection_generation
        self._lock = anyio.Lock()

    async def record_frame(
        self, *, is_user_input: bool, has_pending_turn: bool
    ) -> list[ServerEvent]:
        """Advance the clock to this frame, and return the charge, warning or end that is due."""
        practice_session = self._practice_session

        def apply_frame(db_session: Session, now: datetime) -> list[ServerEvent]:
            if is_user_input:
                practice_session.last_input_at = now
            if has_pending_turn and practice_session.state is SessionState.SETUP:
                metering.start_clock(practice_session, now)
            return metering.apply_time_rules(
                db_session, practice_session, now, has_pending_turn=has_pending_turn
            )

        return await self._advance_and_commit(apply_frame)

    async def end_by_user(self) -> list[ServerEvent]:
        """End the session without charging a minute that begins at this frame."""
        return await self._advance_and_commit(
            lambda db_session, now: [
                ending.end_session(db_session, self._practice_session, now, EndReason.USER)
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
        def insert_turns(db_session: Session) -> None:
            if self._lock_own_session(db_session) is None:
                raise StaleDataError(f"session_id={self._session_id} has a newer connection")
            db_session.add_all(turns)
            db_session.commit()

        turn_id = turns[0].id
        try:
            await self._database.run_in_session(insert_turns)
        except IntegrityError as error:
            if not isinstance(error.orig, UniqueViolation):
                raise
            raise TurnIdConflictError(f"turn_id={turn_id} belongs to another turn") from error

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

    async def _advance_and_commit(self, apply_change: SessionChange) -> list[ServerEvent]:
        practice_session = self._practice_session

        def run_transaction(db_session: Session, now: datetime) -> list[ServerEvent]:
            db_session.add(practice_session)
            timing.advance_clock(practice_session, now)
            # The UPDATE checks the generation, so it is sent even when the time is unchanged.
            flag_modified(practice_session, "last_activity_at")
            events = apply_change(db_session, now)
            ending.commit_session(db_session, self._task_queue, practice_session, now)
            return events

        async with self._lock:
            if not practice_session.is_active:
                return []
            now = self._clock.get_time()
            if now > timing.get_drop_time(practice_session):
                raise ConnectionDroppedError
            return await self._database.run_in_session(run_transaction, now)

    def _lock_own_session(self, db_session: Session) -> PracticeSession | None:
        return db_session.exec(
            select(PracticeSession)
            .where(
                PracticeSession.id == self._session_id,
                PracticeSession.connection_generation == self._connection_generation,
            )
            .with_for_update()
        ).first()
