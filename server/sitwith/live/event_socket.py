"""Converts between WebSocket frames and protocol events."""

from collections.abc import Iterable
from contextlib import suppress
from uuid import UUID

import anyio
from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.websockets import WebSocketState
from pydantic import ValidationError

from sitwith.core.errors import AppError, format_validation_errors
from sitwith.core.schemas import MAX_JSON_BYTES
from sitwith.live.errors import (
    ConnectionDroppedError,
    FrameTooLargeError,
    InvalidFrameError,
    TurnTooLongError,
)
from sitwith.live.protocol import AppEvent, AppFrame, ErrorEvent, ServerEvent
from sitwith.live.timing import FRAME_TIMEOUT
from sitwith.sessions.schemas import MAX_TURN_LENGTH


def parse_frame(frame: str | bytes) -> AppEvent | bytes:
    """Return the event of a text frame, or a binary frame unchanged."""
    frame_bytes = len(frame.encode(errors="replace") if isinstance(frame, str) else frame)
    if frame_bytes > MAX_JSON_BYTES:
        raise FrameTooLargeError(f"frame_bytes={frame_bytes} exceeds max_bytes={MAX_JSON_BYTES}")
    if isinstance(frame, bytes):
        return frame
    try:
        return AppFrame.model_validate_json(frame).root
    except ValidationError as validation_error:
        errors = validation_error.errors()
    if any(error["type"] == "string_too_long" and "text" in error["loc"] for error in errors):
        raise TurnTooLongError(f"text exceeds max_characters={MAX_TURN_LENGTH}")
    raise InvalidFrameError(format_validation_errors(errors))


class EventSocket:
    def __init__(self, websocket: WebSocket) -> None:
        self._websocket = websocket

    async def receive_event(self) -> AppEvent | bytes:
        """Return the next valid frame. Each invalid frame before it is answered with `error`."""
        while True:
            frame = await self._receive_frame()
            try:
                return parse_frame(frame)
            except AppError as error:
                await self.send_error(error)

    async def send_events(self, events: Iterable[ServerEvent]) -> None:
        """Send to an open socket. A closed one is reported by the next `receive_event`."""
        with suppress(WebSocketDisconnect):
            for event in events:
                if self._is_open:
                    await self._websocket.send_text(event.model_dump_json())

    async def send_error(self, error: AppError, turn_id: UUID | None = None) -> None:
        await self.send_events([ErrorEvent(code=error.code, message=str(error), turn_id=turn_id)])

    async def close(self, code: int = status.WS_1000_NORMAL_CLOSURE) -> None:
        if self._is_open:
            with suppress(WebSocketDisconnect):
                await self._websocket.close(code)

    @property
    def _is_open(self) -> bool:
        websocket = self._websocket
        return websocket.client_state is websocket.application_state is WebSocketState.CONNECTED

    async def _receive_frame(self) -> str | bytes:
        with anyio.move_on_after(FRAME_TIMEOUT.total_seconds()):
            message = await self._websocket.receive()
            if message["type"] == "websocket.receive":
                text: str | None = message.get("text")
                return bytes(message["bytes"]) if text is None else text
        raise ConnectionDroppedError
