"""Reading and deleting stored sessions and turns."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from sitwith.clients.service import get_client
from sitwith.core.enums import ReportReason, Speaker
from sitwith.sessions.errors import SessionNotFoundError, SessionStillLiveError, TurnNotFoundError
from sitwith.sessions.models import ACTIVE_STATES, PracticeSession, ReplyReport, Turn
from sitwith.sessions.schemas import PracticeSessionDetail


def get_user_session(
    db_session: Session, user_id: UUID, session_id: UUID, *, for_update: bool = False
) -> PracticeSession:
    """Return a session of this user. Another user's session is reported as missing."""
    statement = select(PracticeSession).where(
        PracticeSession.id == session_id, PracticeSession.user_id == user_id
    )
    if for_update:
        statement = statement.with_for_update().execution_options(populate_existing=True)
    practice_session = db_session.exec(statement).first()
    if practice_session is None:
        raise SessionNotFoundError(session_id)
    return practice_session


def lock_active_session(db_session: Session, user_id: UUID) -> PracticeSession | None:
    """Lock and return the user's `setup` or `live` session. There is at most one."""
    return db_session.exec(
        select(PracticeSession)
        .where(PracticeSession.user_id == user_id, col(PracticeSession.state).in_(ACTIVE_STATES))
        .with_for_update()
    ).first()


def list_turns(db_session: Session, session_id: UUID) -> Sequence[Turn]:
    statement = select(Turn).where(Turn.session_id == session_id).order_by(col(Turn.index))
    return db_session.exec(statement).all()


def get_turn(db_session: Session, session_id: UUID, turn_id: UUID, speaker: Speaker) -> Turn:
    turn = db_session.get(Turn, turn_id)
    if turn is None or turn.session_id != session_id or turn.speaker is not speaker:
        raise TurnNotFoundError(f"session_id={session_id} has no {speaker} turn_id={turn_id}")
    return turn


def build_session_detail(
    db_session: Session, practice_session: PracticeSession, turns: Sequence[Turn]
) -> PracticeSessionDetail:
    client = get_client(db_session, practice_session.client_id)
    return PracticeSessionDetail.model_validate(
        {**practice_session.model_dump(), "client": client, "turns": turns}
    )


def delete_session(db_session: Session, user_id: UUID, session_id: UUID) -> None:
    """Delete an ended session and, by cascade, its content. Its ledger entries are unlinked."""
    practice_session = get_user_session(db_session, user_id, session_id, for_update=True)
    if practice_session.is_active:
        raise SessionStillLiveError(session_id)
    db_session.delete(practice_session)
    db_session.commit()


def report_reply(db_session: Session, turn: Turn, reason: ReportReason, now: datetime) -> None:
    db_session.exec(
        insert(ReplyReport)
        .values(turn_id=turn.id, reason=reason, created_at=now)
        .on_conflict_do_update(index_elements=["turn_id"], set_={"reason": reason})
    )
    db_session.commit()
