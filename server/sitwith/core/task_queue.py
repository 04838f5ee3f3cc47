"""The Celery application, and the interface through which the API enqueues tasks.

The PostgreSQL broker never redelivers a task, and a broker can be unreachable. So a task takes
only ids and is idempotent, and its domain has a periodic task that enqueues stale work again.
"""

import logging
from datetime import timedelta
from typing import Protocol

from celery import Celery
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from sitwith.core.database import Database, build_driver_url
from sitwith.core.settings import Settings

logger = logging.getLogger(__name__)


class TaskQueue(Protocol):
    def enqueue_task(self, task_name: str, *arguments: str) -> None:
        """Send a task to the worker. Call this after committing the row that records the work."""


class CeleryTaskQueue:
    def __init__(self, celery_app: Celery) -> None:
        self._celery_app = celery_app

    def enqueue_task(self, task_name: str, *arguments: str) -> None:
        try:
            self._celery_app.send_task(task_name, arguments)
        except (BrokerError, DBAPIError):
            logger.exception("task_name=%s was not enqueued; its periodic task retries", task_name)


def create_celery_app(settings: Settings) -> Celery:
    celery_app = Celery("sitwith", set_as_current=False)
    celery_app.conf.update(
        # Every schedule is a short interval, so beat needs no state file.
        beat_scheduler="celery.beat:Scheduler",
        task_ignore_result=True,
        task_publish_retry=False,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
    )
    if settings.celery_broker_url:
        celery_app.conf.update(
            broker_url=settings.celery_broker_url, broker_transport_options={"max_retries": 0}
        )
    else:
        driver_url = build_driver_url(str(settings.database_url))
        celery_app.conf.update(
            broker_url=f"sqla+{driver_url.render_as_string(hide_password=False)}",
            broker_transport_options={"pool_pre_ping": True},
        )
    return celery_app


def schedule_task(celery_app: Celery, task_name: str, interval: timedelta) -> None:
    """Have beat send `task_name` every `interval`. A run that waited longer is discarded."""
    celery_app.add_periodic_task(
        interval.total_seconds(), celery_app.signature(task_name), expires=interval.total_seconds()
    )


def register_broker_tasks(celery_app: Celery, database: Database) -> None:
    """Register the clean-up of the PostgreSQL broker, which keeps every delivered message."""

    @celery_app.task(name="core.delete_delivered_messages", shared=False)
    def delete_delivered_messages() -> None:
        with database.engine.begin() as connection:
            connection.execute(text("DELETE FROM kombu_message WHERE NOT visible"))

    schedule_task(celery_app, delete_delivered_messages.name, timedelta(minutes=10))
