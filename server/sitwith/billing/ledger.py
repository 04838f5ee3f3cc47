"""Charges and refunds, each of which changes the balance and the ledger together.

The caller commits.
"""

from collections.abc import Sequence
from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from sqlmodel import Session, col, select

from sitwith.billing.entitlements import lock_entitlement
from sitwith.billing.models import CreditLedgerEntry, Entitlement, LedgerReason
from sitwith.billing.plans import CREDITS_PER_MINUTE
from sitwith.core.enums import SessionMode
from sitwith.core.errors import AppError


class InsufficientCreditsError(AppError):
    code = "insufficient_credits"
    status_code = HTTPStatus.PAYMENT_REQUIRED

    def __init__(self, balance: int, mode: SessionMode) -> None:
        super().__init__(f"balance={balance} is below minute_cost={CREDITS_PER_MINUTE[mode]}")


def can_afford_minute(entitlement: Entitlement, mode: SessionMode) -> bool:
    return entitlement.balance >= CREDITS_PER_MINUTE[mode]


def charge_minute(
    db_session: Session,
    entitlement: Entitlement,
    session_id: UUID,
    mode: SessionMode,
    minute_index: int,
    now: datetime,
) -> None:
    """Charge one minute to the current period of a locked entitlement."""
    if not can_afford_minute(entitlement, mode):
        raise InsufficientCreditsError(entitlement.balance, mode)
    entitlement.credits_used += CREDITS_PER_MINUTE[mode]
    db_session.add(
        CreditLedgerEntry(
            user_id=entitlement.user_id,
            period_id=entitlement.period_id,
            session_id=session_id,
            minute_index=minute_index,
            delta=-CREDITS_PER_MINUTE[mode],
            reason=LedgerReason.SESSION_MINUTE,
            at=now,
        )
    )


def refund_first_minute(db_session: Session, user_id: UUID, session_id: UUID, now: datetime) -> int:
    """Refund a session's only charge to the period that paid it, and return the credits refunded.

    A session with more than one entry is past its first minute or already refunded, and gets 0.
    """
    entitlement = lock_entitlement(db_session, user_id, now)
    entries = db_session.exec(
        select(CreditLedgerEntry).where(CreditLedgerEntry.session_id == session_id)
    ).all()
    if len(entries) != 1:
        return 0
    charge = entries[0]
    refund = CreditLedgerEntry(
        user_id=user_id,
        period_id=charge.period_id,
        session_id=session_id,
        minute_index=charge.minute_index,
        delta=-charge.delta,
        reason=LedgerReason.REFUND,
        at=now,
    )
    db_session.add(refund)
    if refund.period_id == entitlement.period_id:
        entitlement.credits_used -= refund.delta
    return refund.delta


def list_ledger_entries(
    db_session: Session, user_id: UUID, max_sequence_number: int | None, limit: int
) -> Sequence[CreditLedgerEntry]:
    """Return the user's entries, newest first."""
    sequence_number = col(CreditLedgerEntry.sequence_number)
    statement = select(CreditLedgerEntry).where(CreditLedgerEntry.user_id == user_id)
    if max_sequence_number is not None:
        statement = statement.where(sequence_number <= max_sequence_number)
    return db_session.exec(statement.order_by(sequence_number.desc()).limit(limit)).all()
