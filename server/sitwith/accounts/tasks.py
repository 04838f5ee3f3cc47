from datetime import timedelta

from celery import Celery
from sqlmodel import col, delete

from sitwith.accounts.models import AuthToken, SignInCode
from sitwith.accounts.sign_in_codes import RATE_LIMIT_WINDOW
from sitwith.core.clock import Clock
from sitwith.core.database import Database
from sitwith.core.task_queue import schedule_task


def register_tasks(celery_app: Celery, database: Database, clock: Clock) -> None:
    @celery_app.task(name="accounts.delete_expired_credentials", shared=False)
    def delete_expired_credentials() -> None:
        now = clock.get_time()
        with database.open_session() as db_session:
            db_session.exec(
                delete(SignInCode).where(col(SignInCode.created_at) < now - RATE_LIMIT_WINDOW)
            )
            db_session.exec(delete(AuthToken).where(col(AuthToken.expires_at) < now))
            db_session.commit()

    schedule_task(celery_app, delete_expired_credentials.name, timedelta(minutes=10))
