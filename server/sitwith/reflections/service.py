"""Reading and writing reflections, with optimistic concurrency between a user's devices."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from sitwith.reflections.errors import ReflectionConflictError
from sitwith.reflections.models import Reflection
from sitwith.reflections.schemas import ReflectionRequest
from sitwith.sessions.service import get_user_session


def list_reflections(
    db_session: Session, user_id: UUID, first_id: UUID | None, limit: int
) -> Sequence[Reflection]:
    """List by id, so that an edit between two pages moves no reflection to another page."""
    statement = select(Reflection).where(Reflection.user_id == user_id)
    if first_id is not None:
        statement = statement.where(Reflection.id >= first_id)
    return db_session.exec(statement.order_by(col(Reflection.id)).limit(limit)).all()


def find_reflection(
    db_session: Session, user_id: UUID, session_id: UUID, *, for_update: bool = False
) -> Reflection | None:
    """Return the session's reflection. `for_update` locks the session, which always has a row."""
    get_user_session(db_session, user_id, session_id, for_update=for_update)
    return db_session.exec(select(Reflection).where(Reflection.session_id == session_id)).first()


def check_version(reflection: Reflection, base_version: int | None) -> None:
    if base_version is not None and base_version != reflection.version:
        raise ReflectionConflictError(base_version, reflection.version)


def save_reflection(
    db_session: Session, user_id: UUID, session_id: UUID, request: ReflectionRequest, now: datetime
) -> Reflection:
    """Create or replace the reflection. Repeating a request returns the stored result."""
    existing_reflection = find_reflection(db_session, user_id, session_id, for_update=True)
    if existing_reflection is not None:
        if existing_reflection.body == request.body:
            return existing_reflection
        check_version(existing_reflection, request.base_version)

    statement = insert(Reflection).values(
        session_id=session_id, user_id=user_id, body=request.body, created_at=now, updated_at=now
    )
    reflection = db_session.scalars(
        statement.on_conflict_do_update(
            index_elements=["session_id"],
            set_={"body": request.body, "version": statement.excluded.version, "updated_at": now},
        ).returning(Reflection),
        execution_options={"populate_existing": True},
    ).one()
    db_session.commit()
    return reflection


def delete_reflection(
    db_session: Session, user_id: UUID, session_id: UUID, base_version: int | None
) -> None:
    """Delete the reflection. Repeating a request is not an error."""
    reflection = find_reflection(db_session, user_id, session_id, for_update=True)
    if reflection is None:
        return
    check_version(reflection, base_version)
    db_session.delete(reflection)
    db_session.commit()
