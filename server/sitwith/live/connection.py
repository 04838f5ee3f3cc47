"""The life of one socket: authentication, opening a session, and what each failure leads to."""

import logging
from contextlib import suppress
from uuid import UUID

import anyio
from fastapi import status
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm.exc import StaleDataError

from sitwith.accounts.errors import UnauthorizedError
from sitwith.accounts.models import User
from sitwith.accounts.tokens import decode_token_id, get_token_user
from sitwith.core.enums import EndDetail, EndReason
from sitwith.core.errors import AppError
from sitwith.live.dependencies import LiveServices
from sitwith.live.errors import ConnectionDroppedError, SessionSupersededError, UnexpectedEventError
from sitwith.live.event_socket import EventSocket
from sitwith.live.protocol import (
    AuthenticateEvent,
    EndedEvent,
    HeartbeatEvent,
    ResumeEvent,
    StartEvent,
)
from sitwith.live.session_loop import SessionLoop
from sitwith.live.session_store import SessionStore
from sitwith.live.starting import OpenedSession, resume_session, start_session

logger = logging.getLogger(__name__)


async def serve_socket(socket: EventSocket, services: LiveServices, header_token: str) -> None:
    try:
        token = header_token or await receive_token(socket)
        token_id = decode_token_id(services.settings.jwt_secret, token)
        await Connection(socket, services, token_id).run()
    except* UnauthorizedError:
        await socket.send_error(UnauthorizedError("the token is missing, invalid or revoked"))
        await socket.close(status.WS_1008_POLICY_VIOLATION)
    except* OperationalError:
        # The session stays live, and the app resumes it when the database is back.
        logger.warning("closing a socket because the database is unavailable")
        await socket.close(status.WS_1013_TRY_AGAIN_LATER)
    except* ConnectionDroppedError:
        await socket.close(status.WS_1001_GOING_AWAY)
    else:
        await socket.close()


async def receive_token(socket: EventSocket) -> str:
    event = await socket.receive_event()
    if not isinstance(event, AuthenticateEvent):
        raise UnauthorizedError("the first frame is not `authenticate`")
    return event.token


class Connection:
    def __init__(self, socket: EventSocket, services: LiveServices, token_id: UUID) -> None:
        self._socket = socket
        self._services = services
        self._token_id = token_id

    async def run(self) -> None:
        await self._verify_token()
        result = None
        while result is None:
            try:
                result = await self._handle_opening_frame()
            except UnauthorizedError:
                raise
            except AppError as error:
                await self._socket.send_error(error)
        if isinstance(result, EndedEvent):
            await self._socket.send_events([result])
        else:
            await self._run_session(result)

    async def _verify_token(self) -> User:
        return await self._services.database.run_in_session(
            get_token_user, self._token_id, self._services.clock.get_time()
        )

    async def _handle_opening_frame(self) -> OpenedSession | EndedEvent | None:
        """Handle a frame of a socket that has no session yet."""
        event = await self._socket.receive_event()
        user = await self._verify_token()
        database, task_queue = self._services.database, self._services.task_queue
        now = self._services.clock.get_time()
        match event:
            case StartEvent():
                return await database.run_in_session(start_session, task_queue, user.id, event, now)
            case ResumeEvent():
                return await database.run_in_session(
                    resume_session, task_queue, user.id, event.session_id, now
                )
            case HeartbeatEvent():
                await self._socket.send_events([event])
                return None
        raise UnexpectedEventError("the socket has no session; send `start` or `resume`")

    async def _run_session(self, opened_session: OpenedSession) -> None:
        socket, services = self._socket, self._services
        session_id = opened_session.practice_session.id
        store = SessionStore(
            services.database,
            services.clock,
            services.task_queue,
            services.clock_writer,
            opened_session.practice_session,
            self._token_id,
        )
        try:
            await SessionLoop(socket, services, store, opened_session, self._verify_token).run()
        except* (ConnectionDroppedError, OperationalError):
            raise
        except* UnauthorizedError:
            await store.abort(EndReason.USER)
            raise
        except* StaleDataError:
            await self._report_superseded(store, session_id)
        except* Exception as errors:
            logger.error("session_id=%s failed", session_id, exc_info=errors.exceptions[0])
            await socket.send_events(await store.abort(EndReason.ERROR, EndDetail.SERVER_ERROR))
        finally:
            # Without the pause, the frame timeout starts the resume timeout.
            with anyio.CancelScope(shield=True), suppress(OperationalError):
                await store.pause()

    async def _report_superseded(self, store: SessionStore, session_id: UUID) -> None:
        if ended_event := await store.find_ended_event():
            await self._socket.send_events([ended_event])
        else:
            await self._socket.send_error(
                SessionSupersededError(f"session_id={session_id} was resumed on another socket")
            )
