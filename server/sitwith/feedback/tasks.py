from datetime import timedelta
from uuid import UUID

from celery import Celery

from sitwith.core.clock import Clock
from sitwith.core.database import Database
from sitwith.core.task_queue import TaskQueue, schedule_task
from sitwith.feedback import jobs
from sitwith.feedback.generator import FeedbackGenerator


def register_tasks(
    celery_app: Celery,
    database: Database,
    clock: Clock,
    task_queue: TaskQueue,
    generator: FeedbackGenerator,
) -> None:
    @celery_app.task(name=jobs.GENERATE_TASK_NAME, shared=False)
    def generate_feedback(session_id: str) -> None:
        jobs.run_job(database, clock, generator, UUID(session_id))

    @celery_app.task(name="feedback.enqueue_stale_jobs", shared=False)
    def enqueue_stale_jobs() -> None:
        with database.open_session() as db_session:
            jobs.enqueue_stale_jobs(db_session, task_queue, clock.get_time())

    schedule_task(celery_app, enqueue_stale_jobs.name, timedelta(seconds=15))
