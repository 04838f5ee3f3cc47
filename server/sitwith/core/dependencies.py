"""FastAPI dependencies for the services that every package uses."""

from collections.abc import AsyncIterator
from typing import Annotated, Any

from fastapi import Depends
from fastapi.concurrency import contextmanager_in_threadpool
from fastapi.requests import HTTPConnection
from sqlmodel import Session

from sitwith.core.clock import Clock
from sitwith.core.database import POOL_SIZE, Database
from sitwith.core.settings import Settings
from sitwith.core.task_queue import TaskQueue

# A request holds its connection while it waits for a thread. With this limit below the pool size,
# a thread that waits for a connection always gets one, so the two pools cannot deadlock.
MAX_REQUEST_DB_SESSIONS = POOL_SIZE // 2


def inject_service(name: str) -> Any:  # noqa: ANN401
    """Return a dependency on the field `name` of the `Services` that `create_app` received."""

    async def get_service(connection: HTTPConnection) -> object:
        return getattr(connection.app.state.services, name)

    return Depends(get_service)


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
ClockDependency = Annotated[Clock, inject_service("clock")]
DatabaseDependency = Annotated[Database, inject_service("database")]
TaskQueueDependency = Annotated[TaskQueue, inject_service("task_queue")]


async def open_request_db_session(
    connection: HTTPConnection, database: DatabaseDependency
) -> AsyncIterator[Session]:
    async with (
        connection.app.state.db_session_semaphore,
        contextmanager_in_threadpool(database.open_session()) as db_session,
    ):
        yield db_session


DbSession = Annotated[Session, Depends(open_request_db_session, scope="function")]
"""A database session for a short route. A route that does slow work takes `DatabaseDependency`."""
