"""Assembles the Celery application from each package's tasks."""

from celery import Celery
from celery.signals import worker_init

from sitwith.account_deletion import tasks as account_deletion_tasks
from sitwith.accounts import tasks as accounts_tasks
from sitwith.billing import tasks as billing_tasks
from sitwith.clients.case_loader import load_cases
from sitwith.core.enums import Approach
from sitwith.core.settings import Settings
from sitwith.core.task_queue import create_celery_app, register_broker_tasks
from sitwith.feedback import tasks as feedback_tasks
from sitwith.feedback.rubric import load_rubric
from sitwith.live import tasks as live_tasks
from sitwith.services import Services
from sitwith.simulation.pipeline import warm_up_analysis


@worker_init.connect
def warm_up_worker(**signal_arguments: object) -> None:
    """Fill the caches that feedback needs. This precedes the fork, so the pool inherits them."""
    warm_up_analysis(load_cases().values())
    for approach in Approach:
        load_rubric(approach)


def create_worker(settings: Settings, services: Services) -> Celery:
    celery_app = create_celery_app(settings)
    database, clock, task_queue = services.database, services.clock, services.task_queue
    if settings.celery_broker_url is None:
        register_broker_tasks(celery_app, database)
    accounts_tasks.register_tasks(celery_app, database, clock)
    account_deletion_tasks.register_tasks(celery_app, database, clock)
    billing_tasks.register_tasks(celery_app, database, clock, task_queue, services.store_verifiers)
    feedback_tasks.register_tasks(
        celery_app, database, clock, task_queue, services.feedback_generator
    )
    live_tasks.register_tasks(celery_app, database, clock, task_queue)
    return celery_app
