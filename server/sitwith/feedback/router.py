from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from sitwith.accounts.dependencies import CurrentUser
from sitwith.core.dependencies import (
    ClockDependency,
    DatabaseDependency,
    DbSession,
    TaskQueueDependency,
    inject_service,
)
from sitwith.feedback import attempts, service
from sitwith.feedback.schemas import (
    BookmarkRequest,
    FeedbackRequest,
    FeedbackResponse,
    TurnAttemptRequest,
    TurnAttemptResponse,
)
from sitwith.sessions.service import get_user_session
from sitwith.simulation.reply_generator import ReplyGenerator

router = APIRouter(prefix="/sessions/{session_id}", tags=["feedback"])


@router.post("/feedback")
def poll_feedback(
    session_id: UUID,
    user: CurrentUser,
    db_session: DbSession,
    task_queue: TaskQueueDependency,
    clock: ClockDependency,
    body: FeedbackRequest | None = None,
) -> FeedbackResponse:
    """Return the feedback or its status. Only `retry` on a failed generation uses a retry."""
    practice_session = get_user_session(db_session, user.id, session_id, for_update=True)
    retry = body is not None and body.retry
    return service.poll_feedback(
        db_session, task_queue, practice_session, clock.get_time(), retry=retry
    )


@router.put("/turns/{turn_id}/bookmark", status_code=HTTPStatus.NO_CONTENT)
def set_bookmark(
    session_id: UUID, turn_id: UUID, body: BookmarkRequest, user: CurrentUser, db_session: DbSession
) -> None:
    """Mark or unmark a turn's card for supervision."""
    practice_session = get_user_session(db_session, user.id, session_id, for_update=True)
    item = service.get_item(db_session, practice_session.id, turn_id)
    service.set_bookmark(db_session, item, is_bookmarked=body.is_bookmarked)


@router.post("/turns/{turn_id}/attempts")
async def create_turn_attempt(
    session_id: UUID,
    turn_id: UUID,
    body: TurnAttemptRequest,
    user: CurrentUser,
    database: DatabaseDependency,
    reply_generator: Annotated[ReplyGenerator, inject_service("reply_generator")],
) -> TurnAttemptResponse:
    """Rate another response to a turn, and return what the client would have said."""
    practice_session = await database.run_in_session(get_user_session, user.id, session_id)
    attempt = await attempts.create_attempt(
        database, reply_generator, practice_session, turn_id, body
    )
    return TurnAttemptResponse.model_validate(attempt)
