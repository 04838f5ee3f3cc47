from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sitwith.accounts.dependencies import CurrentUser
from sitwith.core.dependencies import ClockDependency, DbSession
from sitwith.core.schemas import Page
from sitwith.reflections import service
from sitwith.reflections.schemas import ReflectionRequest, ReflectionResponse

PAGE_SIZE = 200

router = APIRouter(tags=["reflections"])


@router.get("/reflections")
def list_reflections(
    user: CurrentUser, db_session: DbSession, cursor: UUID | None = None
) -> Page[ReflectionResponse]:
    reflections = service.list_reflections(db_session, user.id, cursor, PAGE_SIZE + 1)
    return Page(
        items=[ReflectionResponse.model_validate(row) for row in reflections[:PAGE_SIZE]],
        next_cursor=str(reflections[-1].id) if len(reflections) > PAGE_SIZE else None,
    )


@router.get("/sessions/{session_id}/reflection")
def get_reflection(
    session_id: UUID, user: CurrentUser, db_session: DbSession
) -> ReflectionResponse | None:
    """Return the session's reflection, or null when it has none."""
    reflection = service.find_reflection(db_session, user.id, session_id)
    return ReflectionResponse.model_validate(reflection) if reflection else None


@router.put("/sessions/{session_id}/reflection")
def save_reflection(
    session_id: UUID,
    body: ReflectionRequest,
    user: CurrentUser,
    db_session: DbSession,
    clock: ClockDependency,
) -> ReflectionResponse:
    """Create or replace the reflection. A stale `baseVersion` is a 409."""
    reflection = service.save_reflection(db_session, user.id, session_id, body, clock.get_time())
    return ReflectionResponse.model_validate(reflection)


@router.delete("/sessions/{session_id}/reflection", status_code=HTTPStatus.NO_CONTENT)
def delete_reflection(
    session_id: UUID,
    user: CurrentUser,
    db_session: DbSession,
    base_version: Annotated[int | None, Query(alias="baseVersion", ge=0)] = None,
) -> None:
    """Delete the reflection. A stale `baseVersion` is a 409."""
    service.delete_reflection(db_session, user.id, session_id, base_version)
