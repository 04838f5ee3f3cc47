"""A headless app that drives a production API process, for evaluation and benchmarks."""

import asyncio
import json
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from dataclasses import dataclass
from typing import TypeVar
from uuid import uuid4

import httpx
import psutil
from websockets.asyncio.client import ClientConnection, connect

from dev.databases import create_temporary_database
from dev.processes import ApiProcess, build_environment, run_api, wait_until
from dev.settings import DevSettings
from dev.users import create_user_token
from sitwith.core.database import Database
from sitwith.core.enums import Approach, Plan, SessionMode
from sitwith.core.schemas import ApiModel
from sitwith.live.protocol import (
    ClientTurnEvent,
    EndedEvent,
    ErrorEvent,
    ServerFrame,
    SessionStartedEvent,
)

HEARTBEAT_INTERVAL_SECONDS = 4
REQUEST_TIMEOUT_SECONDS = 60
IDLE_CPU_PERCENT = 3

Event = TypeVar("Event", bound=ApiModel)


class LiveClient:
    def __init__(self, socket: ClientConnection, http_client: httpx.AsyncClient) -> None:
        self._socket = socket
        self._http_client = http_client
        self._session_id = str(uuid4())

    async def start_session(self, client_id: str, mode: SessionMode) -> None:
        """Return when the session has started and, in video, its feed is playable."""
        options = {"clientId": client_id, "approach": Approach.PERSON_CENTRED, "mode": mode}
        await self.send_event("start", sessionId=self._session_id, **options)
        event = await self.receive_event(SessionStartedEvent)
        if event.listening_video_url:
            await self.download_media(event.listening_video_url)

    async def send_event(self, event_type: str, **fields: object) -> None:
        await self._socket.send(json.dumps({"type": event_type, **fields}))

    async def send_pcm(self, pcm: bytes) -> None:
        await self._socket.send(pcm)

    async def send_heartbeats(self) -> None:
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            await self.send_event("heartbeat")

    async def receive_event(self, event_class: type[Event]) -> Event:
        while True:
            event = ServerFrame.model_validate_json(await self._socket.recv()).root
            if isinstance(event, event_class):
                return event
            if isinstance(event, ErrorEvent | EndedEvent):
                raise RuntimeError(f"expected {event_class.__name__}, received {event!r}")

    async def receive_reply(self) -> ClientTurnEvent:
        """Return the next answer to a user turn. A client's opening turn is skipped."""
        event = await self.receive_event(ClientTurnEvent)
        return event if event.reply_to_turn_id else await self.receive_reply()

    async def take_turn(self, text: str) -> ClientTurnEvent:
        await self.send_event("user_turn", turnId=str(uuid4()), text=text)
        return await self.receive_reply()

    async def upload_recording(self, content: bytes) -> str:
        """Return the transcript, which is empty when the server hears no words."""
        path = f"/sessions/{self._session_id}/audio"
        response = await self._http_client.post(path, files={"file": content})
        if response.json().get("code") == "no_speech_detected":
            return ""
        return str(response.raise_for_status().json()["text"])

    async def download_media(self, url: str) -> bytes:
        return (await self._http_client.get(url)).raise_for_status().content


@dataclass(frozen=True)
class LiveServer:
    api: ApiProcess
    settings: DevSettings
    database: Database

    @asynccontextmanager
    async def open_session(self, client_id: str, mode: SessionMode) -> AsyncIterator[LiveClient]:
        """Start a session for a new Max user."""
        token = create_user_token(self.database, self.settings, Plan.MAX)
        headers = {"Authorization": f"Bearer {token}"}
        async with (
            httpx.AsyncClient(
                base_url=self.api.url, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS
            ) as http_client,
            connect(
                self.api.socket_url, additional_headers=headers, compression=None, max_queue=None
            ) as socket,
        ):
            live_client = LiveClient(socket, http_client)
            heartbeat_task = asyncio.create_task(live_client.send_heartbeats())
            try:
                await live_client.start_session(client_id, mode)
                yield live_client
            finally:
                heartbeat_task.cancel()


@contextmanager
def run_live_server() -> Iterator[LiveServer]:
    """Yield a server that has finished its background start-up work."""
    with create_temporary_database() as database_url:
        settings = DevSettings(database_url=database_url)
        with run_api(build_environment(settings)) as api:
            process = psutil.Process(api.process.pid)
            wait_until(lambda: process.cpu_percent(interval=1) < IDLE_CPU_PERCENT)
            yield LiveServer(api, settings, Database(database_url))
