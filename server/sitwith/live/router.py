from typing import Annotated

from fastapi import APIRouter, Depends, WebSocket
from fastapi.security.utils import get_authorization_scheme_param

from sitwith.live.audio_upload import router as audio_upload_router
from sitwith.live.connection import serve_socket
from sitwith.live.dependencies import LiveServices
from sitwith.live.event_socket import EventSocket
from sitwith.live.media.router import router as media_router

router = APIRouter(tags=["live"])
router.include_router(audio_upload_router)
router.include_router(media_router)


@router.websocket("/sessions/live")
async def accept_socket(websocket: WebSocket, services: Annotated[LiveServices, Depends()]) -> None:
    await websocket.accept()
    _, header_token = get_authorization_scheme_param(websocket.headers.get("Authorization"))
    with websocket.app.state.memory_releaser.track_socket():
        await serve_socket(EventSocket(websocket), services, header_token)
