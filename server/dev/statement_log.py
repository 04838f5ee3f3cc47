"""Records the SQL statements that an engine executes."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Engine, event


@contextmanager
def record_statements(engine: Engine) -> Iterator[list[str]]:
    statements: list[str] = []

    def append_statement(statement: str, **_event_arguments: object) -> None:
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", append_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", append_statement)
