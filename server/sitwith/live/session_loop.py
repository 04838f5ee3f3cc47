"""The frame loop of an opened session."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence

import anyio

from sitwith.accounts.models import User
from sitwith.core.enums import SessionMode
from sitwith.core.errors import AppError
from sitwith.live.conversation import Conversation
from sitwith.live.dependencies import LiveServices
from sitwith.live.errors import UnexpectedEventError
from sitwith.live.event_socket import EventSocket
from sitwith.live.media.session_media import SessionMedia
from sitwith.live.open_microphone import OpenMicrophone, SpokenTurn
from sitwith.live.protocol import (
    AudioStartEvent,
    AudioStopEvent,
    ClientTurnEvent,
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

QueuedTurn = UserTurnEvent | UserSilenceEvent | SpokenTurn


class SessionLoop:
    """Reads frames and answers turns in separate tasks, so a slow reply delays no heartbeat."""

    def __init__(
        self,
        socket: EventSocket,
        services: LiveServices,
        store: SessionStore,
        opened_session: OpenedSession,
        verify_token: Callable[[], Awaitable[User]],
    ) -> None:
        self._socket = socket
        self._store = store
        self._verify_token = verify_token
        self._has_audio = opened_session.practice_session.mode is not SessionMode.TEXT
        self._conversation = Conversation(
            opened_session.practice_session,
            opened_session.turns,
            services.reply_generator,
            store.save_turns,
        )
        self._turn_queue = asyncio.Queue[QueuedTurn](MAX_QUEUED_TURNS)
        self._pending_turn_count = 0
        self._task_group = anyio.create_task_group()
        self._microphone = OpenMicrophone(socket, services.transcriber, self._enqueue_turn)
        self._media = SessionMedia(services, opened_session, self._task_group)
        opened_session.started_event.listening_video_url = self._media.build_listening_video_url()
        self._opening_events = [opened_session.started_event, *opened_session.timer_events]

    async def run(self) -> None:
        """Return when the session has ended. A drop or a failure raises an `ExceptionGroup`."""
        async with self._task_group:
            await self._send_events(self._opening_events)
            self._task_group.start_soon(self._answer_turns)
            if self._has_audio:
                self._task_group.start_soon(self._microphone.transcribe_segments)
                self._task_group.start_soon(self._media.start_video_feed)
            while True:
                await self._handle_next_frame()

    async def _handle_next_frame(self) -> None:
        event = await self._socket.receive_event()
        match event:
            case HeartbeatEvent():
                await self._record_heartbeat()
                await self._send_events([event])
            case UserTypingEvent():
                await self._record_frame(is_user_input=True)
            case UserTurnEvent() | UserSilenceEvent():
                await self._enqueue_turn(event)
            case AudioStartEvent() | AudioStopEvent() | bytes() if self._has_audio:
                # Audio frames are too frequent to record each one.
                if self._store.is_heartbeat_overdue:
                    await self._record_heartbeat()
                await self._microphone.handle_frame(event)
            case EndEvent():
                await self._turn_queue.join()
                await self._send_events(await self._store.end_by_user())
            case _:
                frame_type = "binary" if isinstance(event, bytes) else event.type
                await self._socket.send_error(
                    UnexpectedEventError(f"frame type={frame_type} is not valid in this session")
                )

    async def _enqueue_turn(self, turn: QueuedTurn) -> None:
        self._pending_turn_count += 1
        await self._record_frame(is_user_input=True)
        await self._turn_queue.put(turn)

    async def _answer_turns(self) -> None:
        await self._send_reply(await self._conversation.speak_opening())
        while True:
            turn = await self._turn_queue.get()
            try:
                await self._answer_turn(turn)
            except AppError as error:
                await self._socket.send_error(error, turn.turn_id)
            self._pending_turn_count -= 1
            if self._store.is_past_limit:
                await self._record_frame(is_user_input=False)
            self._turn_queue.task_done()

    async def _answer_turn(self, turn: QueuedTurn) -> None:
        if not isinstance(turn, SpokenTurn):
            await self._send_reply(await self._conversation.answer_turn(turn))
        elif transcribed_turn := await self._microphone.finish_transcript(turn):
            await self._answer_turn(transcribed_turn)

    async def _send_reply(self, events: Sequence[ServerEvent]) -> None:
        for event in events:
            if self._has_audio and isinstance(event, ClientTurnEvent):
                user = await self._verify_token()
                event = await self._media.attach_media(event, is_spoken=user.spoken_replies_enabled)
                self._microphone.close()
            await self._send_events([event])

    async def _record_heartbeat(self) -> None:
        await self._record_frame(is_user_input=False)
        if self._store.is_past_limit:
            await self._microphone.submit_and_close()

    async def _record_frame(self, *, is_user_input: bool) -> None:
        has_pending_turn = self._pending_turn_count > 0 or self._microphone.is_user_speaking
        events = await self._store.record_frame(
            is_user_input=is_user_input, has_pending_turn=has_pending_turn
        )
        await self._send_events(events)

    async def _send_events(self, events: Sequence[ServerEvent]) -> None:
        """Send the events. `ended` is the last event, so it stops every task."""
        await self._socket.send_events(events)
        if any(isinstance(event, EndedEvent) for event in events):
            self._task_group.cancel_scope.cancel()
            await anyio.lowlevel.checkpoint()
