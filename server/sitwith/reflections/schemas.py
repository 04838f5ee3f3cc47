from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import NonNegativeInt, StringConstraints

from sitwith.core.schemas import ApiModel

MAX_REFLECTION_LENGTH = 10_000


class ReflectionRequest(ApiModel):
    body: Annotated[str, StringConstraints(min_length=1, max_length=MAX_REFLECTION_LENGTH)]
    """Stored exactly as sent. The length is in Unicode code points."""
    base_version: NonNegativeInt | None = None
    """The version that this text replaces, or 0 for none. Omit it to write unconditionally."""


class ReflectionResponse(ApiModel):
    id: UUID
    session_id: UUID
    body: str
    version: int
    created_at: datetime
    updated_at: datetime
