from http import HTTPStatus
from uuid import UUID

from sitwith.core.errors import AppError


class FeedbackNotReadyError(AppError):
    code = "feedback_not_ready"
    status_code = HTTPStatus.CONFLICT

    def __init__(self, turn_id: UUID) -> None:
        super().__init__(f"turn_id={turn_id} has no feedback item")


class AttemptLimitReachedError(AppError):
    code = "attempt_limit_reached"
    status_code = HTTPStatus.CONFLICT

    def __init__(self, turn_id: UUID, attempt_limit: int) -> None:
        super().__init__(f"turn_id={turn_id} has reached attempt_limit={attempt_limit}")


class InvalidFeedbackError(Exception):
    """Generated cards do not fit the transcript. The message holds no transcript text."""
