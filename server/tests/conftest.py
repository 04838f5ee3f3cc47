"""Fixtures for tests of the assembled application: real PostgreSQL and SMTP, and a fake clock.

To replace a service, override `services` and return `dataclasses.replace(services, ...)`.
"""

from contextlib import ExitStack
from dataclasses import replace
from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient
from sqlmodel import SQLModel

from dev.databases import create_temporary_database
from dev.fake_clock import FakeClock
from dev.fake_task_queue import FakeTaskQueue
from dev.smtp_receiver import run_smtp_receiver
from sitwith.application import create_app
from sitwith.core.settings import Settings
from sitwith.services import build_services
from sitwith.tasks import create_worker
from tests.support.accounts import create_signed_in_account
from tests.support.live_socket import LiveSocket

START_TIME = datetime(2027, 1, 4, 9, 0, tzinfo=UTC)


@pytest.fixture(scope="session")
def smtp_receiver():
    with run_smtp_receiver() as receiver:
        yield receiver


@pytest.fixture(scope="session")
def settings(smtp_receiver):
    with create_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            jwt_secret="test-secret-0123456789-abcdefghijklmnop",
            smtp_url=smtp_receiver.url,
            mail_from="Sitwith <sitwith@example.com>",
            celery_broker_url=None,
            language_model_url=None,
            speech_synthesis_url=None,
        )


@pytest.fixture(scope="session")
def production_services(settings):
    services = build_services(settings)
    yield services
    services.database.engine.dispose()


@pytest.fixture
def database(production_services):
    """The migrated database. Every table but the catalogue is emptied after the test."""
    yield production_services.database
    with production_services.database.engine.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            if table.name != "client":
                connection.execute(table.delete())


@pytest.fixture
def db_session(database):
    with database.open_session() as db_session:
        yield db_session


@pytest.fixture
def clock():
    return FakeClock(START_TIME)


@pytest.fixture
def task_queue():
    return FakeTaskQueue()


@pytest.fixture
def services(production_services, database, clock, task_queue):
    return replace(production_services, clock=clock, task_queue=task_queue)


@pytest.fixture
def celery_app(settings, services):
    """Run a periodic task with `celery_app.tasks[name]()`."""
    return create_worker(settings, services)


@pytest.fixture
def run_tasks(celery_app, task_queue):
    return lambda: task_queue.run_tasks(celery_app)


@pytest.fixture
def http_client(settings, services):
    """A client without a token."""
    with TestClient(create_app(settings, services)) as http_client:
        yield http_client


@pytest.fixture
def create_account(http_client, settings, services):
    """Create an onboarded account: `create_account(plan=Plan.MAX, balance=4)`."""
    return lambda **options: create_signed_in_account(http_client, settings, services, **options)


@pytest.fixture
def account(create_account):
    """A Free account with its full allowance."""
    return create_account()


@pytest.fixture
def open_socket(http_client, clock):
    """Open a live socket, with the account's Authorization header if one is given."""
    with ExitStack() as exit_stack:
        yield lambda account=None: exit_stack.enter_context(
            LiveSocket(http_client, clock, account.headers if account else {})
        )
