"""User records and profiles."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, select

from sitwith.accounts.models import User
from sitwith.accounts.schemas import UserUpdate


def get_or_create_user(db_session: Session, email: str, now: datetime) -> User:
    user = db_session.exec(select(User).where(User.email == email)).first()
    if user is None:
        user = User(email=email, created_at=now)
        db_session.add(user)
        db_session.flush()
    return user


def lock_user(db_session: Session, user_id: UUID) -> User:
    """Lock with FOR NO KEY UPDATE, which does not block inserts that refer to the user."""
    return db_session.get_one(User, user_id, with_for_update={"key_share": True})


def update_user(db_session: Session, user: User, changes: UserUpdate, now: datetime) -> None:
    db_session.add(user)
    user.sqlmodel_update(
        changes.model_dump(by_alias=False, exclude_none=True, exclude={"disclaimer_accepted"})
    )
    if changes.disclaimer_accepted and not user.disclaimer_accepted:
        user.disclaimer_accepted_at = now
    db_session.commit()
