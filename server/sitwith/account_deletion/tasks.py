from datetime import timedelta

from celery import Celery

from sitwith.account_deletion import service
from sitwith.core.clock import Clock
from sitwith.core.database import Database
from sitwith.core.task_queue import schedule_task


def register_tasks(celery_app: Celery, database: Database, clock: Clock) -> None:
    @celery_app.task(name=service.DELETE_TASK_NAME, shared=False)
    def delete_closed_accounts() -> None:
        with database.open_session() as db_session:
            service.delete_closed_accounts(db_session, clock.get_time())

    schedule_task(celery_app, service.DELETE_TASK_NAME, timedelta(minutes=10))
