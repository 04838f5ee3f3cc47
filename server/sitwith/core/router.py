"""The health route."""

from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from sitwith.core.dependencies import DbSession
from sitwith.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@router.head("/health", include_in_schema=False)
@router.get("/health")
def check_health(db_session: DbSession) -> HealthResponse:
    """Answer 200 when the database answers, and 503 when it does not."""
    db_session.exec(select(1))
    return HealthResponse()
