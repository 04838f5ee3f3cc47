"""Reading a session's feedback, and bookmarking its cards."""

from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, select

from sitwith.core.enums import SessionState, Speaker
from sitwith.core.task_queue import TaskQueue
from sitwith.feedback.errors import FeedbackNotReadyError
from sitwith.feedback.jobs import MAX_RETRY_COUNT, request_feedback, retry_feedback
from sitwith.feedback.models import FeedbackItem, FeedbackJob, SessionSummary, TurnAttempt
from sitwith.feedback.schemas import (
    FeedbackItemResponse,
    FeedbackResponse,
    FeedbackStatus,
    FeedbackSummary,
)
from sitwith.sessions.models import PracticeSession, Turn
from sitwith.sessions.service import get_turn

ATTEMPT_LIMIT = 3

STATUS_BY_SESSION_STATE = {
    # An app that lost its connection opens Review before the server has ended the session.
    SessionState.SETUP: FeedbackStatus.PENDING,
    SessionState.LIVE: FeedbackStatus.PENDING,
    SessionState.ENDED: FeedbackStatus.TOO_SHORT,
    SessionState.FEEDBACK_PENDING: FeedbackStatus.PENDING,
    SessionState.FEEDBACK_READY: FeedbackStatus.READY,
    SessionState.FEEDBACK_FAILED: FeedbackStatus.FAILED,
}


def poll_feedback(
    db_session: Session,
    task_queue: TaskQueue,
    practice_session: PracticeSession,
    now: datetime,
    *,
    retry: bool,
) -> FeedbackResponse:
    """Start or retry generation where that is due. The caller holds the session's row lock."""
    if practice_session.state is SessionState.ENDED:
        request_feedback(db_session, task_queue, practice_session, now)
    elif retry:
        retry_feedback(db_session, task_queue, practice_session, now)

    status = STATUS_BY_SESSION_STATE[practice_session.state]
    is_ready = status is FeedbackStatus.READY
    job = db_session.get(FeedbackJob, practice_session.id)
    return FeedbackResponse(
        status=status,
        retries_remaining=MAX_RETRY_COUNT - (job.retry_count if job else 0),
        summary=_get_summary(db_session, practice_session.id) if is_ready else None,
        items=_list_items(db_session, practice_session.id) if is_ready else [],
    )


def get_item(db_session: Session, session_id: UUID, turn_id: UUID) -> FeedbackItem:
    turn = get_turn(db_session, session_id, turn_id, Speaker.USER)
    item = db_session.exec(select(FeedbackItem).where(FeedbackItem.turn_id == turn.id)).first()
    if item is None:
        raise FeedbackNotReadyError(turn_id)
    return item


def set_bookmark(db_session: Session, item: FeedbackItem, *, is_bookmarked: bool) -> None:
    item.is_bookmarked = is_bookmarked
    db_session.commit()


def _get_summary(db_session: Session, session_id: UUID) -> FeedbackSummary:
    summary = db_session.get_one(SessionSummary, session_id)
    return FeedbackSummary(
        overall_text=summary.overall_text, mean_rating=float(summary.mean_rating), **summary.details
    )


def _list_items(db_session: Session, session_id: UUID) -> list[FeedbackItemResponse]:
    attempts_by_turn_id = defaultdict(list)
    for attempt in db_session.exec(
        select(TurnAttempt)
        .join(Turn)
        .where(Turn.session_id == session_id)
        .order_by(col(TurnAttempt.attempt_number))
    ):
        attempts_by_turn_id[attempt.turn_id].append(attempt)

    items = db_session.exec(
        select(FeedbackItem)
        .where(FeedbackItem.session_id == session_id)
        .order_by(col(FeedbackItem.turn_number))
    )
    return [
        FeedbackItemResponse.model_validate(
            item.model_dump()
            | {"attempts": attempts_by_turn_id[item.turn_id], "attempt_limit": ATTEMPT_LIMIT}
        )
        for item in items
    ]
