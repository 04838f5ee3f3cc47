"""Closing an account at once, and removing its rows afterwards."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, delete, select

from sitwith.accounts.models import AuthToken, User
from sitwith.accounts.service import lock_user
from sitwith.billing.subscriptions import unlink_subscriptions
from sitwith.core.enums import EndReason
from sitwith.core.task_queue import TaskQueue
from sitwith.live.ending import end_session
from sitwith.sessions.service import lock_active_session

DELETE_TASK_NAME = "account_deletion.delete_closed_accounts"


def close_account(db_session: Session, task_queue: TaskQueue, user_id: UUID, now: datetime) -> None:
    """Release the address, revoke every token, end a live session and free the subscriptions."""
    user = lock_user(db_session, user_id)
    db_session.exec(delete(AuthToken).where(col(AuthToken.user_id) == user_id))
    if practice_session := lock_active_session(db_session, user_id):
        end_session(db_session, practice_session, now, EndReason.USER)
    unlink_subscriptions(db_session, user_id, now)
    # Updating a unique column blocks ledger inserts, so it follows the locks that they hold.
    user.email = None
    db_session.commit()
    task_queue.enqueue_task(DELETE_TASK_NAME)


def delete_closed_accounts(db_session: Session, now: datetime) -> None:
    """Delete each closed account. Foreign keys cascade to everything that it owns."""
    next_closed_user_id = (
        select(User.id)
        .where(col(User.email).is_(None))
        .with_for_update(skip_locked=True, key_share=True)
        .limit(1)
    )
    while user_id := db_session.exec(next_closed_user_id).first():
        # A purchase that was being verified while the account closed can have linked itself again.
        unlink_subscriptions(db_session, user_id, now)
        db_session.exec(delete(User).where(col(User.id) == user_id))
        db_session.commit()
