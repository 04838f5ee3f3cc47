"""Creates onboarded users without the sign-in flow, for test logins, tests and benchmarks."""

from datetime import datetime
from uuid import uuid4

from sqlmodel import Session

from sitwith.accounts.models import User
from sitwith.billing.entitlements import lock_entitlement, start_period
from sitwith.core.enums import Approach, Plan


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
