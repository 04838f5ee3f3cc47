from typing import Annotated

from fastapi import APIRouter, Query

from sitwith.accounts.dependencies import CurrentUser
from sitwith.core.dependencies import DbSession
from sitwith.core.schemas import Page
from sitwith.history import service
from sitwith.history.cursor import CURSOR_PATTERN, HistoryCursor
from sitwith.history.schemas import HistoryItem

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 200

router = APIRouter(tags=["history"])


@router.get("/sessions")
def list_sessions(
    user: CurrentUser,
    db_session: DbSession,
    cursor: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> Page[HistoryItem]:
    """List the sessions that have started, newest first."""
    decoded_cursor = HistoryCursor.decode(cursor) if cursor else None
    return service.get_history_page(db_session, user.id, decoded_cursor, limit)
