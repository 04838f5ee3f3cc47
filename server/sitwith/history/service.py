"""The list of a user's sessions, with their ratings and reflection indicators."""

from uuid import UUID

import sqlalchemy
from sqlmodel import Session, col, select, tuple_

from sitwith.clients.models import Client
from sitwith.clients.schemas import ClientSummary
from sitwith.core.enums import SessionState
from sitwith.core.schemas import Page
from sitwith.feedback.models import SessionSummary
from sitwith.history.cursor import HistoryCursor
from sitwith.history.schemas import HistoryItem
from sitwith.reflections.models import Reflection
from sitwith.sessions.models import PracticeSession

# Whole rows would also load each session's simulation state.
SESSION_COLUMNS = [
    getattr(PracticeSession, name)
    for name in HistoryItem.model_fields
    if name in PracticeSession.model_fields
]


def get_history_page(
    db_session: Session, user_id: UUID, cursor: HistoryCursor | None, limit: int
) -> Page[HistoryItem]:
    items = list_history_items(db_session, user_id, cursor, limit + 1)
    if len(items) <= limit:
        return Page(items=items)
    last_item = items[limit - 1]
    next_cursor = HistoryCursor(last_item.started_at, last_item.id)
    return Page(items=items[:limit], next_cursor=next_cursor.encode())


def list_history_items(
    db_session: Session, user_id: UUID, cursor: HistoryCursor | None, limit: int
) -> list[HistoryItem]:
    sort_columns = (col(PracticeSession.started_at), col(PracticeSession.id))
    statement = (
        sqlalchemy.select(
            *SESSION_COLUMNS,
            col(SessionSummary.mean_rating),
            col(Reflection.id).is_not(None).label("has_reflection"),
        )
        .select_from(PracticeSession)
        .outerjoin(SessionSummary)
        .outerjoin(Reflection)
        .where(col(PracticeSession.user_id) == user_id)
        .where(col(PracticeSession.state) != SessionState.SETUP)
        .order_by(*(column.desc() for column in sort_columns))
        .limit(limit)
    )
    if cursor is not None:
        statement = statement.where(tuple_(*sort_columns) < (cursor.started_at, cursor.session_id))

    clients = {
        client.id: ClientSummary.model_validate(client)
        for client in db_session.exec(select(Client))
    }
    return [
        HistoryItem.model_validate({**row, "client": clients[row["client_id"]]})
        for row in db_session.connection().execute(statement).mappings().all()
    ]
