"""The PostgreSQL connection pool, and conventions that all tables share."""

from collections.abc import Callable, Mapping, Sequence
from enum import StrEnum
from typing import Any, Concatenate, ParamSpec, TypeVar

from anyio import to_thread
from sqlalchemy import URL, Enum, Row, TextClause, make_url
from sqlmodel import Session, SQLModel, create_engine

POOL_SIZE = 20
CONNECT_TIMEOUT_SECONDS = 3

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


def build_enum_type(enum_class: type[StrEnum]) -> Any:  # noqa: ANN401
    """Return an `sa_type` that stores the enum's values as text, so a new member needs no DDL."""
    return Enum(
        enum_class,
        native_enum=False,
        length=40,
        values_callable=lambda members: [member.value for member in members],
    )


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


class Database:
    def __init__(self, database_url: str) -> None:
        self.engine = create_engine(
            build_driver_url(database_url),
            pool_size=POOL_SIZE,
            max_overflow=0,
            pool_pre_ping=True,
            # Statement parameters hold users' text, and exceptions are logged.
            hide_parameters=True,
            connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        )
        self._autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")

    def commit_statement(
        self, statement: TextClause, parameters: Mapping[str, object]
    ) -> Sequence[Row[*tuple[Any, ...]]]:
        """Run a statement as its own transaction, without round trips for BEGIN and COMMIT."""
        with self._autocommit_engine.connect() as connection:
            return connection.execute(statement, parameters).all()

    def open_session(self) -> Session:
        """Open a database session whose objects stay readable after it commits and closes."""
        return Session(self.engine, expire_on_commit=False)

    async def run_in_session(
        self,
        function: Callable[Concatenate[Session, Parameters], Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        """Call `function` in a worker thread, with a database session that lasts for the call."""

        def call_function() -> Result:
            with self.open_session() as db_session:
                return function(db_session, *args, **kwargs)

        return await to_thread.run_sync(call_function)
