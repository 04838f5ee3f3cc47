from http import HTTPStatus

from sitwith.core.errors import AppError


class UnauthorizedError(AppError):
    code = "unauthorized"
    status_code = HTTPStatus.UNAUTHORIZED


class IncorrectCodeError(AppError):
    code = "code_incorrect"


class ExpiredCodeError(AppError):
    code = "code_expired"


class CodeAttemptsExceededError(AppError):
    code = "code_attempts_exceeded"
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class CodeRateLimitError(AppError):
    code = "code_rate_limited"
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class MailUnavailableError(AppError):
    code = "mail_unavailable"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
