"""The test logins: a new Free account, and a Max account with six weeks of sessions."""

import asyncio
from dataclasses import replace
from datetime import timedelta
from itertools import cycle
from uuid import uuid4

from sqlmodel import Session, select

from dev.fake_clock import FakeClock
from dev.fake_store import FakePurchase, FakeStoreVerifier
from dev.fake_task_queue import FakeTaskQueue
from dev.sample_sessions import play_sample_session
from dev.services import build_dev_services
from dev.users import create_user
from sitwith.accounts.models import AuthToken, User
from sitwith.billing.models import Store
from sitwith.billing.subscriptions import apply_snapshot
from sitwith.clients.case_loader import load_cases
from sitwith.clients.service import synchronize_catalogue
from sitwith.core.enums import Approach, Plan, SessionMode
from sitwith.core.settings import Settings
from sitwith.live.protocol import StartEvent
from sitwith.reflections.schemas import ReflectionRequest
from sitwith.reflections.service import save_reflection
from sitwith.services import Services
from sitwith.tasks import create_worker

FREE_EMAIL = "free@example.com"
MAX_EMAIL = "max@example.com"

HISTORY_DURATION = timedelta(weeks=6)
SESSION_AGES_IN_DAYS = (40, 37, 33, 30, 26, 23, 19, 16, 12, 9, 6, 3, 2.95, 0.05)
SESSION_MODES = (SessionMode.TEXT, SessionMode.VOICE, SessionMode.VOICE, SessionMode.VIDEO)
REFLECTION_BODIES = (
    "I noticed how quickly I wanted to fix things. Next time I would like to name the feeling "
    "first and then wait.",
    None,
    "My questions come in pairs when I am nervous. For supervision: what am I afraid will happen "
    "in the gap?",
    None,
    None,
)


def create_test_logins(settings: Settings) -> None:
    """Create both accounts, unless the database has a user already."""
    settings = settings.model_copy(update={"language_model_url": None})
    services = build_dev_services(settings)
    now = services.clock.get_time()
    clock, task_queue = FakeClock(now), FakeTaskQueue()
    services = replace(services, clock=clock, task_queue=task_queue)

    with services.database.open_session() as db_session:
        if db_session.exec(select(User)).first() is None:
            synchronize_catalogue(db_session, load_cases().values())
            create_user(db_session, now, email=FREE_EMAIL)
            create_max_user(db_session, services, clock)
    task_queue.run_tasks(create_worker(settings, services))
    services.database.engine.dispose()


def create_max_user(db_session: Session, services: Services, clock: FakeClock) -> None:
    now = clock.get_time()
    user = create_user(db_session, now - HISTORY_DURATION, email=MAX_EMAIL, display_name="Alex")
    token = AuthToken(user_id=user.id, expires_at=now)
    db_session.add(token)
    store_verifier = FakeStoreVerifier(clock, Store.APP_STORE)
    purchase_token = FakePurchase(
        subscription_id=str(user.id),
        plan=Plan.MAX,
        renewal_plan=Plan.MAX,
        purchased_at=user.created_at,
    ).model_dump_json()
    for age_in_days, client_id, mode, reflection_body in zip(
        SESSION_AGES_IN_DAYS, cycle(load_cases()), cycle(SESSION_MODES), cycle(REFLECTION_BODIES)
    ):
        age = timedelta(days=age_in_days)
        clock.set_time(now - age)
        snapshot = store_verifier.fetch_subscription(purchase_token)
        apply_snapshot(db_session, snapshot, user.id, clock.get_time())
        db_session.commit()
        event = StartEvent(
            type="start",
            session_id=uuid4(),
            client_id=client_id,
            approach=Approach.PERSON_CENTRED,
            mode=mode,
        )
        skill_level = 0.95 - 0.5 * (age / HISTORY_DURATION)
        asyncio.run(play_sample_session(services, clock, token, event, skill_level))
        if reflection_body:
            request = ReflectionRequest(body=reflection_body)
            save_reflection(db_session, user.id, event.session_id, request, clock.get_time())
