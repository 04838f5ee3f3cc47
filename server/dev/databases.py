"""Creates, migrates and drops databases for development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from psycopg.rows import TupleRow
from sqlalchemy import make_url

from dev.settings import DevSettings

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection[TupleRow]:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)


def create_database(database_url: str) -> None:
    """Create the database that `database_url` names, unless it exists."""
    name = str(make_url(database_url).database)
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(
                sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(
                    sql.Identifier(name)
                )
            )


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on DATABASE_URL's server, and then drop it."""
    name = f"sitwith_temporary_{uuid4().hex[:12]}"
    server_url = make_url(str(DevSettings().database_url))
    database_url = server_url.set(database=name).render_as_string(hide_password=False)
    create_database(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        with connect_to_maintenance_database(database_url) as connection:
            connection.execute(
                sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name))
            )
