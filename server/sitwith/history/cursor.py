"""The keyset cursor of the session list."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Self
from uuid import UUID

CURSOR_PATTERN = r"^[0-9]{1,17}_[0-9a-f]{32}$"

EPOCH = datetime.fromtimestamp(0, UTC)
MICROSECOND = timedelta(microseconds=1)


@dataclass(frozen=True)
class HistoryCursor:
    """The sort key of a page's last session. It stays valid when that session is deleted."""

    started_at: datetime
    session_id: UUID

    @classmethod
    def decode(cls, cursor: str) -> Self:
        """Parse a `cursor` that matches `CURSOR_PATTERN`."""
        microseconds, session_id = cursor.split("_")
        return cls(EPOCH + int(microseconds) * MICROSECOND, UUID(session_id))

    def encode(self) -> str:
        return f"{(self.started_at - EPOCH) // MICROSECOND}_{self.session_id.hex}"
