"""The frame loop of an opened session."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence

import anyio

from sitwith.core.errors import AppError
from sitwith.live.conversation import Conversation
from sitwith.live.dependencies import LiveServices
from sitwith.live.errors import UnexpectedEventError
from sitwith.live.event_socket import EventSocket
from sitwith.live.protocol import (
    EndedEvent,
    EndEvent,
    HeartbeatEvent,
    ServerEvent,
    UserSilenceEvent,
    UserTurnEvent,
    UserTypingEvent,
)
from sitwith.live.session_store import SessionStore
from sitwith.live.starting import OpenedSession

MAX_QUEUED_TURNS = 8


class SessionLoop:
    """Reads frames and answers turns in separate tasks, so a slow reply delays no heartbeat."""

    def __init__(
        self,
        socket: EventSocket,
        services: LiveServices,
        store: SessionStore,
        opened_session: OpenedSession,
        verify_token: Callable[[], Awaitable[object]],
    ) -> None:
        self._socket = socket
        self._store = store
        self._verify_token = verify_token
        self._opening_events = [opened_session.started_event, *opened_session.timer_events]
        self._conversation = Conversation(
            opened_session.practice_session,
            opened_session.turns,
            services.reply_generator,
            store.save_turns,
        )
        self._turn_queue = asyncio.Queue[UserTurnEvent | UserSilenceEvent](MAX_QUEUED_TURNS)
        self._pending_turn_count = 0
        self._task_group = anyio.create_task_group()

    async def run(self) -> None:
        """Return when the session has ended. A drop or a failure raises an `ExceptionGroup`."""
        async with self._task_group:
            await self._send_events(self._opening_events)
            self._task_group.start_soon(self._answer_turns)
            while True:
                await self._handle_next_frame()

    async def _handle_next_frame(self) -> None:
        event = await self._socket.receive_event()
        match event:
            case HeartbeatEvent():
                await self._record_frame(is_user_input=False)
                await self._send_events([event])
            case UserTypingEvent():
                await self._record_frame(is_user_input=True)
            case UserTurnEvent() | UserSilenceEvent():
                await self._enqueue_turn(event)
            case EndEvent():
                await self._turn_queue.join()
                await self._send_events(await self._store.end_by_user())
            case _:
                frame_type = "binary" if isinstance(event, bytes) else event.type
                await self._socket.send_error(
                    UnexpectedEventError(f"frame type={frame_type} is not valid in this session")
                )

    async def _enqueue_turn(self, event: UserTurnEvent | UserSilenceEvent) -> None:
        self._pending_turn_count += 1
        await self._record_frame(is_user_input=True)
        await self._turn_queue.put(event)

    async def _answer_turns(self) -> None:
        await self._send_events(await self._conversation.speak_opening())
        while True:
            event = await self._turn_queue.get()
            try:
                await self._send_events(await self._conversation.answer_turn(event))
            except AppError as error:
                await self._socket.send_error(error, event.turn_id)
            self._pending_turn_count -= 1
            if self._store.is_past_limit:
                await self._send_events(
                    await self._store.record_frame(is_user_input=False, has_pending_turn=False)
                )
            self._turn_queue.task_done()

    async def _record_frame(self, *, is_user_input: bool) -> None:
        await self._verify_token()
        events = await self._store.record_frame(
            is_user_input=is_user_input, has_pending_turn=self._pending_turn_count > 0
        )
        await self._send_events(events)

    async def _send_events(self, events: Sequence[ServerEvent]) -> None:
        """Send the events. `ended` is the last event, so it stops both tasks."""
        await self._socket.send_events(events)
        if any(isinstance(event, EndedEvent) for event in events):
            self._task_group.cancel_scope.cancel()
            await anyio.lowlevel.checkpoint()
