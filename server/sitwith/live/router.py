from typing import Annotated

from fastapi import APIRouter, Depends, WebSocket
from fastapi.security.utils import get_authorization_scheme_param

from sitwith.live.connection import serve_socket
from sitwith.live.dependencies import LiveServices
from sitwith.live.event_socket import EventSocket

router = APIRouter(tags=["live"])


@router.websocket("/sessions/live")
async def accept_socket(websocket: WebSocket, services: Annotated[LiveServices, Depends()]) -> None:
    await websocket.accept()
    _, header_token = get_authorization_scheme_param(websocket.headers.get("Authorization"))
    await serve_socket(EventSocket(websocket), services, header_token)
