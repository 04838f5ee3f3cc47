"""The limit on request bodies. A route raises its own with FastAPI's `max_body_size`."""

from http import HTTPStatus

from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY, RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sitwith.core.error_handlers import build_error_response
from sitwith.core.schemas import MAX_JSON_BYTES


class BodyLimitMiddleware:
    """Applies Starlette's limit, and replaces its plain-text 413 with one that names the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = RequestBodyLimitMiddleware(app, MAX_JSON_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                is_replaced = True
                detail = f"the request body exceeds max_bytes={scope[MAX_BODY_SIZE_SCOPE_KEY]}"
                response = build_error_response(message["status"], "body_too_large", detail)
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, send_message if scope["type"] == "http" else send)
