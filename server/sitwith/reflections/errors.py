from http import HTTPStatus

from sitwith.core.errors import AppError


class ReflectionConflictError(AppError):
    code = "reflection_conflict"
    status_code = HTTPStatus.CONFLICT

    def __init__(self, base_version: int, version: int) -> None:
        super().__init__(f"base_version={base_version} differs from the stored version={version}")
