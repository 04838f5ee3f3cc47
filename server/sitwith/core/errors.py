"""The base class of the errors that the API and the socket report as `{code, message}`."""

from collections.abc import Iterable, Mapping
from http import HTTPStatus
from typing import Any, ClassVar


class AppError(Exception):
    """Subclass once per cause. The message is technical; the app chooses its wording by `code`."""

    code: ClassVar[str]
    status_code: ClassVar[HTTPStatus] = HTTPStatus.BAD_REQUEST


def format_validation_errors(errors: Iterable[Mapping[str, Any]]) -> str:
    """Name each invalid field and its rule. The input is omitted, because it can be a secret."""
    return "; ".join(
        f"{'.'.join(str(part) for part in error['loc']) or 'input'}: {error['msg']}"
        for error in errors
    )
