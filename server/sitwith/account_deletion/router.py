from http import HTTPStatus

from fastapi import APIRouter

from sitwith.account_deletion.service import close_account
from sitwith.accounts.dependencies import CurrentUser
from sitwith.core.dependencies import ClockDependency, DbSession, TaskQueueDependency

router = APIRouter(tags=["accounts"])


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_user(
    user: CurrentUser,
    db_session: DbSession,
    task_queue: TaskQueueDependency,
    clock: ClockDependency,
) -> None:
    """Close the account at once; a task then removes its data. No subscription is cancelled."""
    close_account(db_session, task_queue, user.id, clock.get_time())
