from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from sitwith.accounts.dependencies import CurrentUser
from sitwith.core.dependencies import ClockDependency, DbSession
from sitwith.core.enums import Speaker
from sitwith.sessions import service
from sitwith.sessions.schemas import PracticeSessionDetail, ReplyReportRequest

router = APIRouter(prefix="/sessions", tags=["sessions"])


@router.get("/{session_id}")
def get_session(
    session_id: UUID, user: CurrentUser, db_session: DbSession
) -> PracticeSessionDetail:
    practice_session = service.get_user_session(db_session, user.id, session_id)
    turns = service.list_turns(db_session, session_id)
    return service.build_session_detail(db_session, practice_session, turns)


@router.delete("/{session_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_session(session_id: UUID, user: CurrentUser, db_session: DbSession) -> None:
    service.delete_session(db_session, user.id, session_id)


@router.put("/{session_id}/turns/{turn_id}/report", status_code=HTTPStatus.NO_CONTENT)
def report_reply(
    session_id: UUID,
    turn_id: UUID,
    body: ReplyReportRequest,
    user: CurrentUser,
    db_session: DbSession,
    clock: ClockDependency,
) -> None:
    """Store a report of a client turn for the operator."""
    practice_session = service.get_user_session(db_session, user.id, session_id)
    turn = service.get_turn(db_session, practice_session.id, turn_id, Speaker.CLIENT)
    service.report_reply(db_session, turn, body.reason, clock.get_time())
