"""The life cycle of feedback generation: request, retry, run and recovery."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, func, select, update

from sitwith.core.clock import Clock
from sitwith.core.database import Database
from sitwith.core.enums import SessionState, Speaker
from sitwith.core.task_queue import TaskQueue
from sitwith.feedback.generator import FeedbackGenerator, GeneratedFeedback
from sitwith.feedback.models import FeedbackItem, FeedbackJob, SessionSummary
from sitwith.feedback.session_record import build_session_record
from sitwith.feedback.validation import validate_cards
from sitwith.sessions.models import PracticeSession, Turn
from sitwith.sessions.service import list_turns

logger = logging.getLogger(__name__)

GENERATE_TASK_NAME = "feedback.generate_feedback"
MIN_SPOKEN_TURN_COUNT = 2
MAX_RETRY_COUNT = 3
MAX_RUN_COUNT = 3
QUEUE_TIMEOUT = timedelta(seconds=20)


def request_feedback(
    db_session: Session, task_queue: TaskQueue, practice_session: PracticeSession, now: datetime
) -> None:
    """Start generation for an `ended` session, and commit. One that is too short stays `ended`.

    The caller holds the session's row lock, or is ending the session in this transaction.
    """
    is_ended = practice_session.state is SessionState.ENDED
    if is_ended and _count_spoken_turns(db_session, practice_session.id) >= MIN_SPOKEN_TURN_COUNT:
        job = FeedbackJob(session_id=practice_session.id)
        _enqueue_job(db_session, task_queue, practice_session, job, now)
    else:
        db_session.commit()


def retry_feedback(
    db_session: Session, task_queue: TaskQueue, practice_session: PracticeSession, now: datetime
) -> None:
    """Use one retry if generation has failed and one remains. The caller holds the row lock."""
    if practice_session.state is not SessionState.FEEDBACK_FAILED:
        return
    job = db_session.get_one(FeedbackJob, practice_session.id)
    if job.retry_count < MAX_RETRY_COUNT:
        job.retry_count += 1
        _enqueue_job(db_session, task_queue, practice_session, job, now)


def run_job(
    database: Database, clock: Clock, generator: FeedbackGenerator, session_id: UUID
) -> None:
    """Generate and store feedback. Does nothing unless the job is waiting for a worker."""
    with database.open_session() as db_session:
        practice_session = _claim_job(db_session, session_id, clock.get_time() + generator.timeout)
        if practice_session is None:
            return
        turns = list_turns(db_session, session_id)

    feedback: GeneratedFeedback | None
    try:
        record = build_session_record(practice_session, turns)
        feedback = generator.generate_feedback(record)
        validate_cards(record, feedback.cards)
    except Exception:
        logger.exception("feedback generation failed for session_id=%s", session_id)
        feedback = None

    with database.open_session() as db_session:
        if pending_session := _lock_pending_session(db_session, session_id):
            _finish_job(db_session, pending_session, feedback)


def enqueue_stale_jobs(db_session: Session, task_queue: TaskQueue, now: datetime) -> None:
    """Enqueue again each job whose message was lost or whose worker died."""
    session_ids = db_session.scalars(
        update(FeedbackJob)
        .where(col(FeedbackJob.stale_at) <= now)
        .values(is_running=False, stale_at=now + QUEUE_TIMEOUT)
        .returning(col(FeedbackJob.session_id))
    ).all()
    db_session.commit()
    for session_id in session_ids:
        task_queue.enqueue_task(GENERATE_TASK_NAME, str(session_id))


def _count_spoken_turns(db_session: Session, session_id: UUID) -> int:
    return db_session.exec(
        select(func.count()).where(
            Turn.session_id == session_id, Turn.speaker == Speaker.USER, Turn.text != ""
        )
    ).one()


def _enqueue_job(
    db_session: Session,
    task_queue: TaskQueue,
    practice_session: PracticeSession,
    job: FeedbackJob,
    now: datetime,
) -> None:
    practice_session.state = SessionState.FEEDBACK_PENDING
    job.run_count = 0
    job.stale_at = now + QUEUE_TIMEOUT
    db_session.add_all([practice_session, job])
    db_session.commit()
    task_queue.enqueue_task(GENERATE_TASK_NAME, str(practice_session.id))


def _lock_pending_session(db_session: Session, session_id: UUID) -> PracticeSession | None:
    practice_session = db_session.get(PracticeSession, session_id, with_for_update=True)
    if practice_session and practice_session.state is SessionState.FEEDBACK_PENDING:
        return practice_session
    return None


def _claim_job(db_session: Session, session_id: UUID, stale_at: datetime) -> PracticeSession | None:
    practice_session = _lock_pending_session(db_session, session_id)
    if practice_session is None:
        return None
    job = db_session.get_one(FeedbackJob, session_id, with_for_update=True)
    if job.is_running:
        return None
    if job.run_count >= MAX_RUN_COUNT:
        logger.error("session_id=%s did not finish in run_count=%d", session_id, job.run_count)
        _finish_job(db_session, practice_session, None)
        return None
    job.run_count += 1
    job.is_running = True
    job.stale_at = stale_at
    db_session.commit()
    return practice_session


def _finish_job(
    db_session: Session, practice_session: PracticeSession, feedback: GeneratedFeedback | None
) -> None:
    job = db_session.get_one(FeedbackJob, practice_session.id)
    job.is_running = False
    job.stale_at = None
    if feedback is None:
        practice_session.state = SessionState.FEEDBACK_FAILED
    else:
        practice_session.state = SessionState.FEEDBACK_READY
        _add_feedback_rows(db_session, practice_session.id, feedback)
    db_session.commit()


def _add_feedback_rows(db_session: Session, session_id: UUID, feedback: GeneratedFeedback) -> None:
    details = feedback.summary.model_dump(
        mode="json", by_alias=False, exclude={"overall_text", "mean_rating"}
    )
    skill_tags = sorted({card.skill_tag.value for card in feedback.cards})
    summary_fields = {"session_id": session_id, "skill_tags": skill_tags, "details": details}
    db_session.add(SessionSummary.model_validate(feedback.summary, update=summary_fields))
    db_session.add_all(
        FeedbackItem.model_validate(
            card.model_dump(mode="json", by_alias=False), update={"session_id": session_id}
        )
        for card in feedback.cards
    )
