"""Ending a session, with its refund and its feedback request."""

from datetime import datetime

from sqlmodel import Session, col, select

from sitwith.billing.ledger import refund_first_minute
from sitwith.core.enums import EndDetail, EndReason, SessionState
from sitwith.core.task_queue import TaskQueue
from sitwith.feedback.jobs import request_feedback
from sitwith.live import timing
from sitwith.live.protocol import EndedEvent
from sitwith.sessions.models import ACTIVE_STATES, PracticeSession
from sitwith.sessions.service import lock_active_session


def end_session(
    db_session: Session,
    practice_session: PracticeSession,
    now: datetime,
    reason: EndReason,
    detail: EndDetail | None = None,
) -> EndedEvent:
    """End a session, or delete it if it was never charged. Follow with `commit_session`."""
    if practice_session.minutes_billed == 0:
        db_session.delete(practice_session)
        db_session.flush()
        return EndedEvent(reason=reason, detail=detail, is_discarded=True)

    practice_session.state = SessionState.ENDED
    practice_session.ended_at = now
    practice_session.end_reason = reason
    practice_session.end_detail = detail
    practice_session.elapsed_ms = min(
        practice_session.elapsed_ms, practice_session.minutes_billed * timing.MINUTE_MS
    )
    practice_session.connection_generation += 1
    db_session.flush()
    if detail is EndDetail.SERVER_ERROR:
        practice_session.credits_charged -= refund_first_minute(
            db_session, practice_session.user_id, practice_session.id, now
        )
    return EndedEvent(reason=reason, detail=detail)


def build_ended_event(practice_session: PracticeSession) -> EndedEvent | None:
    """Return the event that ended the session, or None while it is active."""
    if practice_session.end_reason is None:
        return None
    return EndedEvent(reason=practice_session.end_reason, detail=practice_session.end_detail)


def end_session_if_stale(
    db_session: Session, practice_session: PracticeSession, now: datetime
) -> EndedEvent | None:
    if not timing.is_resume_expired(practice_session, now):
        return None
    return end_session(
        db_session, practice_session, now, EndReason.ERROR, EndDetail.CONNECTION_LOST
    )


def commit_session(
    db_session: Session, task_queue: TaskQueue, practice_session: PracticeSession, now: datetime
) -> None:
    """Commit. A session that has just ended is committed together with its feedback request."""
    if practice_session.state is SessionState.ENDED:
        request_feedback(db_session, task_queue, practice_session, now)
    else:
        db_session.commit()


def end_stale_sessions(db_session: Session, task_queue: TaskQueue, now: datetime) -> None:
    """End each session that was not resumed in time, including those of a dead process."""
    user_ids = db_session.exec(
        select(PracticeSession.user_id).where(
            col(PracticeSession.state).in_(ACTIVE_STATES),
            PracticeSession.last_activity_at < now - timing.RESUME_TIMEOUT,
        )
    ).all()
    for user_id in user_ids:
        if practice_session := lock_active_session(db_session, user_id):
            end_session_if_stale(db_session, practice_session, now)
            commit_session(db_session, task_queue, practice_session, now)
