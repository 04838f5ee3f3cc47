"""The session clock and its time limits. The clock advances only when a frame arrives."""

from datetime import datetime, timedelta

from sitwith.core.enums import SessionMode, SessionState
from sitwith.sessions.models import PracticeSession

MINUTE_MS = 60_000
FRAME_TIMEOUT = timedelta(seconds=10)
HEARTBEAT_OVERDUE_INTERVAL = timedelta(seconds=5)
RESUME_TIMEOUT = timedelta(seconds=30)
IDLE_TIMEOUT = timedelta(minutes=5)
# How long a session can stay open past its limit, free of charge, to finish a pending turn.
PENDING_TURN_TIMEOUT = timedelta(seconds=15)

ONE_MILLISECOND = timedelta(milliseconds=1)


def advance_clock(practice_session: PracticeSession, now: datetime) -> None:
    if practice_session.state is SessionState.LIVE:
        interval = max(now - practice_session.last_activity_at, timedelta())
        practice_session.elapsed_ms += round(interval / ONE_MILLISECOND)
    practice_session.last_activity_at = now


def get_remaining_paid_ms(practice_session: PracticeSession) -> int:
    """Return the time until the next minute boundary. It is negative past an unpaid boundary."""
    return practice_session.minutes_billed * MINUTE_MS - practice_session.elapsed_ms


def get_drop_time(practice_session: PracticeSession) -> datetime:
    """Return when the connection dropped, or will have dropped if no further frame arrives."""
    frame_deadline = practice_session.last_activity_at + FRAME_TIMEOUT
    return min(practice_session.paused_at or frame_deadline, frame_deadline)


def is_resume_expired(practice_session: PracticeSession, now: datetime) -> bool:
    if practice_session.state is SessionState.SETUP:
        return is_idle(practice_session, now)
    return now > get_drop_time(practice_session) + RESUME_TIMEOUT


def is_idle(practice_session: PracticeSession, now: datetime) -> bool:
    return (
        practice_session.mode is SessionMode.TEXT
        and now >= practice_session.last_input_at + IDLE_TIMEOUT
    )


def is_upload_pending(practice_session: PracticeSession, now: datetime) -> bool:
    """Return whether a recording was uploaded just now and its `user_turn` has yet to arrive."""
    started_at = practice_session.transcription_started_at
    return started_at is not None and (
        started_at > max(practice_session.last_input_at, now - PENDING_TURN_TIMEOUT)
    )


def can_finish_pending_turn(practice_session: PracticeSession) -> bool:
    overrun = -get_remaining_paid_ms(practice_session) * ONE_MILLISECOND
    return practice_session.minutes_billed > 0 and overrun < PENDING_TURN_TIMEOUT
