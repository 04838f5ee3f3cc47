"""Alembic's entry point. It migrates the database that DATABASE_URL names."""

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import sitwith.tables  # noqa: F401
from sitwith.core.database import build_driver_url
from sitwith.core.settings import DatabaseSettings

# Celery's PostgreSQL broker creates these itself.
BROKER_TABLES = {"kombu_queue", "kombu_message"}

database_url = context.config.attributes.get("database_url") or str(
    DatabaseSettings.load_from_environment().database_url
)

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=SQLModel.metadata,
        user_module_prefix="sqlmodel.",
        include_name=lambda name, object_type, parent_names: name not in BROKER_TABLES,
    )
    with context.begin_transaction():
        context.run_migrations()
