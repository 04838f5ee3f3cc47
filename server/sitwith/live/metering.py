"""Charges each started minute, and warns and ends at the limits. The caller commits."""

import math
from datetime import datetime
from typing import Literal

from sqlmodel import Session

from sitwith.billing import ledger
from sitwith.billing.entitlements import lock_entitlement
from sitwith.billing.models import Entitlement
from sitwith.billing.plans import CREDITS_PER_MINUTE
from sitwith.core.enums import EndDetail, EndReason, SessionState
from sitwith.live import timing
from sitwith.live.ending import end_session
from sitwith.live.protocol import MinuteChargedEvent, ServerEvent, WarningEvent
from sitwith.sessions.models import PracticeSession


def start_clock(practice_session: PracticeSession, now: datetime) -> None:
    practice_session.state = SessionState.LIVE
    practice_session.started_at = now


def is_rule_due(practice_session: PracticeSession, now: datetime) -> bool:
    is_live = practice_session.state is SessionState.LIVE
    is_minute_unpaid = is_live and timing.get_remaining_paid_ms(practice_session) <= 0
    return is_minute_unpaid or timing.is_idle(practice_session, now)


def apply_time_rules(
    db_session: Session, practice_session: PracticeSession, now: datetime, *, has_pending_turn: bool
) -> list[ServerEvent]:
    """Apply, in order, the idle timeout, the cap, the balance and the charge for a new minute."""
    if not is_rule_due(practice_session, now):
        return []
    if timing.is_idle(practice_session, now):
        return [
            end_session(db_session, practice_session, now, EndReason.USER, EndDetail.IDLE_TIMEOUT)
        ]

    # Every transaction locks the session row before the entitlement row.
    db_session.flush()
    entitlement = lock_entitlement(db_session, practice_session.user_id, now)
    limit_reason = find_limit_reason(practice_session, entitlement)
    if limit_reason is None:
        return charge_minute(db_session, practice_session, entitlement, now)

    # The upload can have reached another process.
    db_session.refresh(practice_session, ["transcription_started_at"])
    has_pending_turn = has_pending_turn or timing.is_upload_pending(practice_session, now)
    if has_pending_turn and timing.can_finish_pending_turn(practice_session):
        return []
    return [end_session(db_session, practice_session, now, limit_reason)]


def find_limit_reason(
    practice_session: PracticeSession, entitlement: Entitlement
) -> Literal[EndReason.CAP, EndReason.CREDITS] | None:
    """Return why the session cannot have another minute, or None when it can."""
    if practice_session.minutes_billed >= practice_session.cap_minutes:
        return EndReason.CAP
    if not ledger.can_afford_minute(entitlement, practice_session.mode):
        return EndReason.CREDITS
    return None


def charge_minute(
    db_session: Session, practice_session: PracticeSession, entitlement: Entitlement, now: datetime
) -> list[ServerEvent]:
    ledger.charge_minute(
        db_session,
        entitlement,
        practice_session.id,
        practice_session.mode,
        minute_index=practice_session.minutes_billed,
        now=now,
    )
    practice_session.minutes_billed += 1
    practice_session.credits_charged += CREDITS_PER_MINUTE[practice_session.mode]
    charge_event = MinuteChargedEvent(
        balance=entitlement.balance,
        credits_charged=practice_session.credits_charged,
        elapsed_ms=practice_session.elapsed_ms,
    )
    return [charge_event, *build_warning_events(practice_session, entitlement)]


def build_warning_events(
    practice_session: PracticeSession, entitlement: Entitlement
) -> list[WarningEvent]:
    """Return a warning when the minute that is paid for is the last one."""
    limit_reason = find_limit_reason(practice_session, entitlement)
    remaining_seconds = math.ceil(timing.get_remaining_paid_ms(practice_session) / 1000)
    if limit_reason is None or remaining_seconds <= 0:
        return []
    return [WarningEvent(reason=limit_reason, remaining_seconds=remaining_seconds)]
