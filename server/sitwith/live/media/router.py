"""Serves signed media URLs. Any process can render a clip from its stored turn."""

from collections.abc import AsyncIterator, Awaitable
from contextlib import asynccontextmanager
from uuid import UUID

import anyio
from fastapi import APIRouter, Depends, FastAPI, Request, Response
from sqlmodel import Session, select

from sitwith.core.dependencies import ClockDependency, DatabaseDependency, SettingsDependency
from sitwith.core.enums import Expression
from sitwith.live.dependencies import MediaRendererDependency
from sitwith.live.media import urls
from sitwith.live.media.errors import MediaNotFoundError, VideoUnavailableError
from sitwith.live.media.range_response import build_range_response
from sitwith.live.media.renderer import MediaRenderer, ReplyClip, build_reply_clips
from sitwith.sessions.models import PracticeSession, Turn

VIDEO_TIMEOUT_SECONDS = 20.0


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    app.state.media_renderer = MediaRenderer(app.state.services.speech_synthesizer)
    yield


async def verify_media_url(
    request: Request,
    settings: SettingsDependency,
    clock: ClockDependency,
    expires: int = 0,
    signature: str = "",
) -> None:
    path = request.scope["path"].removeprefix(request.scope.get("root_path", ""))
    urls.verify_signature(settings.jwt_secret, path, expires, signature, clock.get_time())


router = APIRouter(
    dependencies=[Depends(verify_media_url)], default_response_class=Response, lifespan=run_lifespan
)


@router.get(urls.CLIP_AUDIO_PATH)
async def get_clip_audio(
    turn_id: UUID,
    clip_index: int,
    request: Request,
    database: DatabaseDependency,
    renderer: MediaRendererDependency,
) -> Response:
    clip = await database.run_in_session(load_reply_clip, turn_id, clip_index)
    content = await renderer.render_clip_audio(clip)
    return build_range_response(content, "audio/wav", request.headers)


@router.get(urls.CLIP_VIDEO_PATH)
async def get_clip_video(
    turn_id: UUID,
    clip_index: int,
    initial_expression: Expression,
    request: Request,
    database: DatabaseDependency,
    renderer: MediaRendererDependency,
) -> Response:
    """A slow or failed render is a 503, and the app plays the clip's `audioUrl` instead."""
    clip = await database.run_in_session(load_reply_clip, turn_id, clip_index)
    return await serve_video(renderer.render_clip_video(clip, initial_expression), request)


@router.get(urls.LISTENING_VIDEO_PATH)
async def get_listening_video(
    client_id: str, expression: Expression, request: Request, renderer: MediaRendererDependency
) -> Response:
    return await serve_video(renderer.render_listening_video(client_id, expression), request)


async def serve_video(render: Awaitable[bytes], request: Request) -> Response:
    with anyio.move_on_after(VIDEO_TIMEOUT_SECONDS):
        return build_range_response(await render, "video/mp4", request.headers)
    raise VideoUnavailableError(f"the render exceeded timeout_seconds={VIDEO_TIMEOUT_SECONDS}")


def load_reply_clip(db_session: Session, turn_id: UUID, clip_index: int) -> ReplyClip:
    row = db_session.exec(
        select(PracticeSession.client_id, Turn).join(Turn).where(Turn.id == turn_id)
    ).first()
    if row is None:
        raise MediaNotFoundError(f"turn_id={turn_id} does not exist")
    client_id, turn = row
    clips = build_reply_clips(client_id, turn.emotion or Expression.NEUTRAL, turn.text)
    if clip_index >= len(clips):
        raise MediaNotFoundError(f"turn_id={turn_id} has no clip_index={clip_index}")
    return clips[clip_index]
