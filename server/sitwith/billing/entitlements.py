"""Entitlements and their periods. The caller commits."""

from datetime import datetime
from uuid import UUID, uuid4

from dateutil.relativedelta import relativedelta
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from sitwith.accounts.models import User
from sitwith.billing.models import CreditLedgerEntry, Entitlement, LedgerReason
from sitwith.billing.plans import PLAN_TERMS
from sitwith.core.enums import Plan


def lock_entitlement(db_session: Session, user_id: UUID, now: datetime) -> Entitlement:
    """Lock and return the user's entitlement for the period that contains `now`.

    A Free period rolls forward here, with one grant however many months have passed. A paid
    period changes only when the store reports it.
    """
    entitlement = db_session.get(Entitlement, user_id, with_for_update=True, populate_existing=True)
    if entitlement is None:
        insert_empty_entitlement(db_session, db_session.get_one(User, user_id))
        entitlement = db_session.get_one(Entitlement, user_id, with_for_update=True)
    has_period = entitlement.monthly_credits > 0
    if not has_period or (entitlement.plan is Plan.FREE and now >= entitlement.period_end):
        start_free_period(db_session, entitlement, now)
    return entitlement


def insert_empty_entitlement(db_session: Session, user: User) -> None:
    """Insert a row without credits for concurrent first reads to lock, so that one grants."""
    entitlement = Entitlement(
        user_id=user.id,
        plan=Plan.FREE,
        period_start=user.created_at,
        period_end=user.created_at,
        monthly_credits=0,
        free_period_anchor=user.created_at,
    )
    db_session.exec(insert(Entitlement).values(entitlement.model_dump()).on_conflict_do_nothing())


def compute_monthly_period(anchor: datetime, now: datetime) -> tuple[datetime, datetime]:
    """Return the start and end of the month, counted from `anchor`, that contains `now`."""
    age = relativedelta(now, anchor)
    month_count = age.years * 12 + age.months
    return (
        anchor + relativedelta(months=month_count),
        anchor + relativedelta(months=month_count + 1),
    )


def start_free_period(db_session: Session, entitlement: Entitlement, now: datetime) -> None:
    period_start, period_end = compute_monthly_period(entitlement.free_period_anchor, now)
    start_period(db_session, entitlement, Plan.FREE, period_start, period_end, now)


def start_period(
    db_session: Session,
    entitlement: Entitlement,
    plan: Plan,
    period_start: datetime,
    period_end: datetime,
    now: datetime,
    credits_used: int = 0,
) -> None:
    """Give a locked entitlement a new period, and grant the allowance less `credits_used`."""
    entitlement.plan = plan
    entitlement.period_id = uuid4()
    entitlement.period_start = period_start
    entitlement.period_end = period_end
    entitlement.monthly_credits = PLAN_TERMS[plan].monthly_credits
    entitlement.credits_used = credits_used
    db_session.add(
        CreditLedgerEntry(
            user_id=entitlement.user_id,
            period_id=entitlement.period_id,
            delta=entitlement.balance,
            reason=LedgerReason.GRANT,
            at=now,
        )
    )


def get_entitlement(db_session: Session, user_id: UUID, now: datetime) -> Entitlement:
    """Return the current entitlement for reading. Unlike the functions above, this commits."""
    entitlement = lock_entitlement(db_session, user_id, now)
    db_session.commit()
    return entitlement
