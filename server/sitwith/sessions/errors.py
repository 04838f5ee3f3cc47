from http import HTTPStatus
from uuid import UUID

from sitwith.core.errors import AppError


class SessionNotFoundError(AppError):
    code = "session_not_found"
    status_code = HTTPStatus.NOT_FOUND

    def __init__(self, session_id: UUID) -> None:
        super().__init__(f"session_id={session_id} does not exist for this user")


class TurnNotFoundError(AppError):
    code = "turn_not_found"
    status_code = HTTPStatus.NOT_FOUND


class SessionStillLiveError(AppError):
    code = "session_still_live"
    status_code = HTTPStatus.CONFLICT

    def __init__(self, session_id: UUID) -> None:
        super().__init__(f"session_id={session_id} has not ended")
