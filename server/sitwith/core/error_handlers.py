"""Converts exceptions to `{code, message}` responses."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from sitwith.core.errors import AppError, format_validation_errors

logger = logging.getLogger(__name__)


def build_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "message": message}, status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AppError)
    async def handle_app_error(request: Request, error: AppError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, str(error))

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = format_validation_errors(error.errors())
        return build_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", message)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return build_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(OperationalError)
    async def handle_database_outage(request: Request, error: OperationalError) -> JSONResponse:
        logger.error("the database is unavailable", exc_info=error)
        return build_error_response(
            HTTPStatus.SERVICE_UNAVAILABLE, "database_unavailable", "the database is unavailable"
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        """Starlette raises `error` again after this response, so the server logs it."""
        return await handle_http_error(request, HTTPException(HTTPStatus.INTERNAL_SERVER_ERROR))
