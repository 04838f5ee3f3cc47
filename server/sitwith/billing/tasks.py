from datetime import timedelta

from celery import Celery

from sitwith.billing import purchases
from sitwith.billing.stores.verifier import StoreVerifiers
from sitwith.core.clock import Clock
from sitwith.core.database import Database
from sitwith.core.task_queue import TaskQueue, schedule_task


def register_tasks(
    celery_app: Celery,
    database: Database,
    clock: Clock,
    task_queue: TaskQueue,
    verifiers: StoreVerifiers,
) -> None:
    @celery_app.task(name="billing.refresh_subscription", shared=False)
    def refresh_subscription(subscription_id: str) -> None:
        with database.open_session() as db_session:
            purchases.refresh_subscription(db_session, verifiers, subscription_id, clock.get_time())

    @celery_app.task(name="billing.check_subscriptions", shared=False)
    def check_subscriptions() -> None:
        with database.open_session() as db_session:
            purchases.delete_expired_unlinked_subscriptions(db_session, clock.get_time())
            for subscription_id in purchases.claim_due_subscriptions(db_session, clock.get_time()):
                task_queue.enqueue_task(refresh_subscription.name, subscription_id)

    schedule_task(celery_app, check_subscriptions.name, timedelta(seconds=15))
