"""Structured logging: one JSON object a line, without users' content."""

import logging
import re
import traceback
from types import TracebackType

from pythonjsonlogger.json import JsonFormatter

# A query string can hold the signature of a media URL.
QUERY_STRING_PATTERN = re.compile(r"\?\S+")

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class RedactingJsonFormatter(JsonFormatter):
    def formatException(self, ei: ExceptionInfo) -> str:  # noqa: N802
        """Format the stack and the type. An exception's message can quote a user's text."""
        exception_type, _, exception_traceback = ei
        return "".join([*traceback.format_tb(exception_traceback), str(exception_type)])


def redact_query_strings(record: logging.LogRecord) -> bool:
    record.msg, record.args = QUERY_STRING_PATTERN.sub("", record.getMessage()), None
    return True


def redact_task_exceptions(record: logging.LogRecord) -> bool:
    """Celery copies a task's exception into the dictionary that is both `args` and `data`."""
    if record.name == "celery.app.trace" and record.exc_info and isinstance(record.args, dict):
        record.args.update(exc=record.exc_info[0], traceback=None)
    return True


def create_log_handler() -> logging.Handler:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingJsonFormatter(["levelname", "name", "message"], timestamp=True))
    handler.addFilter(redact_task_exceptions)
    handler.addFilter(redact_query_strings)
    return handler


def configure_logging() -> None:
    logging.basicConfig(level=logging.INFO, handlers=[create_log_handler()], force=True)
    for name in ("uvicorn", "uvicorn.access"):
        logging.getLogger(name).handlers.clear()
        logging.getLogger(name).propagate = True
    # At INFO these log each request's URL, and a store's URL holds the purchase token.
    for name in ("httpx", "httpx2"):
        logging.getLogger(name).setLevel(logging.WARNING)
