"""The services that a socket needs, as one FastAPI dependency."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from sitwith.core.dependencies import (
    ClockDependency,
    DatabaseDependency,
    SettingsDependency,
    TaskQueueDependency,
    inject_service,
)
from sitwith.live.clock_writer import ClockWriter
from sitwith.live.media.renderer import MediaRenderer
from sitwith.simulation.reply_generator import ReplyGenerator
from sitwith.speech.transcription import Transcriber


async def get_media_renderer(connection: HTTPConnection) -> MediaRenderer:
    media_renderer: MediaRenderer = connection.app.state.media_renderer
    return media_renderer


async def get_clock_writer(connection: HTTPConnection) -> ClockWriter:
    clock_writer: ClockWriter = connection.app.state.clock_writer
    return clock_writer


MediaRendererDependency = Annotated[MediaRenderer, Depends(get_media_renderer)]
TranscriberDependency = Annotated[Transcriber, inject_service("transcriber")]


@dataclass(frozen=True)
class LiveServices:
    settings: SettingsDependency
    database: DatabaseDependency
    clock: ClockDependency
    task_queue: TaskQueueDependency
    reply_generator: Annotated[ReplyGenerator, inject_service("reply_generator")]
    transcriber: TranscriberDependency
    media_renderer: MediaRendererDependency
    clock_writer: Annotated[ClockWriter, Depends(get_clock_writer)]
