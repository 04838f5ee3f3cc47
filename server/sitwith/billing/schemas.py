from datetime import datetime
from uuid import UUID

from sitwith.billing.models import LedgerReason, StoreStatus
from sitwith.core.enums import Plan
from sitwith.core.schemas import ApiModel


class CountsByMode(ApiModel):
    text: int
    voice: int
    video: int


class PlanResponse(ApiModel):
    plan: Plan
    monthly_credits: int
    includes_advanced_clients: bool
    cap_minutes: CountsByMode
    credits_per_minute: CountsByMode


class EntitlementResponse(PlanResponse):
    period_id: UUID
    period_start: datetime
    period_end: datetime
    credits_used: int
    balance: int
    store_status: StoreStatus


class CreditLedgerEntryResponse(ApiModel):
    id: UUID
    period_id: UUID
    session_id: UUID | None
    delta: int
    reason: LedgerReason
    at: datetime
