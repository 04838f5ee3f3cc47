from datetime import timedelta

from celery import Celery

from sitwith.core.clock import Clock
from sitwith.core.database import Database
from sitwith.core.task_queue import TaskQueue, schedule_task
from sitwith.live import ending


def register_tasks(
    celery_app: Celery, database: Database, clock: Clock, task_queue: TaskQueue
) -> None:
    @celery_app.task(name="live.end_stale_sessions", shared=False)
    def end_stale_sessions() -> None:
        with database.open_session() as db_session:
            ending.end_stale_sessions(db_session, task_queue, clock.get_time())

    schedule_task(celery_app, end_stale_sessions.name, timedelta(seconds=5))
