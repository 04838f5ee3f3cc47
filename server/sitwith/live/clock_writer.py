"""Saves the clocks of a process's sessions in batches. Most frames change nothing else."""

import asyncio
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text

from sitwith.core.database import Database

# The pause between batches while updates keep arriving. An idle process saves at once.
BATCH_INTERVAL_SECONDS = 0.03

SAVE_CLOCKS_STATEMENT = text("""
    UPDATE practice_session
    SET elapsed_ms = batch.elapsed_ms,
        last_activity_at = batch.last_activity_at,
        last_input_at = batch.last_input_at
    FROM json_to_recordset(:updates) AS batch (
        session_id uuid, generation int, token_id uuid,
        elapsed_ms int, last_activity_at timestamptz, last_input_at timestamptz
    )
    WHERE id = batch.session_id
        AND connection_generation = batch.generation
        AND EXISTS (SELECT FROM auth_token WHERE auth_token.id = batch.token_id)
    RETURNING id, connection_generation
""")


@dataclass(frozen=True)
class ClockUpdate:
    session_id: UUID
    generation: int
    token_id: UUID
    elapsed_ms: int
    last_activity_at: datetime
    last_input_at: datetime


class ClockWriter:
    def __init__(self, database: Database) -> None:
        self._database = database
        self._pending_updates: list[ClockUpdate] = []
        self._last_batch: asyncio.Task[set[tuple[UUID, int]]] | None = None

    async def save_clock(self, update: ClockUpdate) -> bool:
        """Return whether the update was committed. One with a stale generation or token is not."""
        if self._last_batch is None or not self._pending_updates:
            self._last_batch = asyncio.create_task(self._save_batch(self._last_batch))
        self._pending_updates.append(update)
        # The batch holds other sockets' updates, so it must outlive a cancelled caller.
        return (update.session_id, update.generation) in await asyncio.shield(self._last_batch)

    async def save_clock_unbatched(self, update: ClockUpdate) -> bool:
        """Like `save_clock`, but without waiting for a batch."""
        return bool(await asyncio.to_thread(self._execute_updates, [update]))

    async def _save_batch(
        self, previous_batch: asyncio.Task[set[tuple[UUID, int]]] | None
    ) -> set[tuple[UUID, int]]:
        if previous_batch and not previous_batch.done():
            await asyncio.wait([previous_batch])
            await asyncio.sleep(BATCH_INTERVAL_SECONDS)
        updates, self._pending_updates = self._pending_updates, []
        return await asyncio.to_thread(self._execute_updates, updates)

    def _execute_updates(self, updates: list[ClockUpdate]) -> set[tuple[UUID, int]]:
        parameters = {"updates": to_json(updates).decode()}
        rows = self._database.commit_statement(SAVE_CLOCKS_STATEMENT, parameters)
        return {(session_id, generation) for session_id, generation in rows}
