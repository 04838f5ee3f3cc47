"""Creates onboarded users without the sign-in flow, for test logins, tests and benchmarks."""

from datetime import datetime
from uuid import uuid4

from sqlmodel import Session

from sitwith.accounts.models import User
from sitwith.accounts.tokens import issue_token
from sitwith.billing.entitlements import lock_entitlement, start_period
from sitwith.core.clock import SystemClock
from sitwith.core.database import Database
from sitwith.core.enums import Approach, Plan
from sitwith.core.settings import Settings


def create_user(
    db_session: Session, now: datetime, plan: Plan = Plan.FREE, **user_fields: object
) -> User:
    default_fields = {
        "email": f"{uuid4().hex}@example.com",
        "display_name": "Sam",
        "default_approach": Approach.PERSON_CENTRED,
        "disclaimer_accepted_at": now,
        "created_at": now,
    }
    user = User.model_validate(default_fields | user_fields)
    db_session.add(user)
    entitlement = lock_entitlement(db_session, user.id, now)
    if plan is not Plan.FREE:
        start_period(db_session, entitlement, plan, now, entitlement.period_end, now)
    db_session.commit()
    return user


def create_user_token(database: Database, settings: Settings, plan: Plan = Plan.FREE) -> str:
    """Create a user at the system time, and return their bearer token."""
    now = SystemClock().get_time()
    with database.open_session() as db_session:
        return issue_token(db_session, settings.jwt_secret, create_user(db_session, now, plan), now)
