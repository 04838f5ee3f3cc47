"""Inserts a session's turns in one statement, which also checks the connection generation."""

from collections.abc import Sequence

from anyio import to_thread
from psycopg.errors import UniqueViolation
from pydantic_core import to_json
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm.exc import StaleDataError

from sitwith.core.database import Database
from sitwith.live.errors import TurnIdConflictError
from sitwith.sessions.models import Turn

# With the row lock, a concurrent resume either lists these turns or prevents their insertion.
INSERT_TURNS_STATEMENT = text("""
    INSERT INTO turn
    SELECT * FROM json_populate_recordset(NULL::turn, :turns)
    WHERE EXISTS (
        SELECT FROM practice_session
        WHERE id = :session_id AND connection_generation = :generation
        FOR UPDATE
    )
    RETURNING id
""")


async def insert_turns(database: Database, turns: Sequence[Turn], generation: int) -> None:
    """Commit all of `turns`, or raise `StaleDataError` if their session is past `generation`."""
    session_id = turns[0].session_id
    parameters = {
        "turns": to_json(turns).decode(),
        "session_id": session_id,
        "generation": generation,
    }
    try:
        rows = await to_thread.run_sync(
            database.commit_statement, INSERT_TURNS_STATEMENT, parameters
        )
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        raise TurnIdConflictError(f"turn_id={turns[0].id} belongs to another turn") from error
    if not rows:
        raise StaleDataError(f"session_id={session_id} has a newer connection")
