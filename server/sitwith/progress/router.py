from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Query

from sitwith.accounts.dependencies import CurrentUser
from sitwith.core.dependencies import ClockDependency, DbSession
from sitwith.progress import service
from sitwith.progress.schemas import ProgressResponse, TimeZoneName

router = APIRouter(tags=["progress"])


@router.get("/progress")
def get_progress(
    user: CurrentUser,
    db_session: DbSession,
    clock: ClockDependency,
    time_zone: Annotated[TimeZoneName, Query(alias="timeZone")] = "UTC",
) -> ProgressResponse:
    """Summarise the ended sessions. Weeks start on Monday in `timeZone`."""
    return service.get_progress(db_session, user.id, ZoneInfo(time_zone), clock.get_time())
