from datetime import datetime
from uuid import UUID

from pydantic import Field

from sitwith.billing.models import LedgerReason, Store, StoreStatus
from sitwith.core.enums import Plan
from sitwith.core.schemas import ApiModel


class CountsByMode(ApiModel):
    text: int
    voice: int
    video: int


class PlanResponse(ApiModel):
    plan: Plan
    product_id: str | None
    """The subscription's id in both stores. Null for Free."""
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
    store: Store | None
    """The store that bills the plan. Null for Free."""
    configured_stores: list[Store]
    """The stores whose purchases this server can verify. The app offers no other."""
    renewal_plan: Plan
    """The plan after `periodEnd`: Free after a cancellation, a lower plan after a downgrade."""


class CreditLedgerEntryResponse(ApiModel):
    id: UUID
    period_id: UUID
    session_id: UUID | None
    delta: int
    reason: LedgerReason
    at: datetime


class PurchaseRequest(ApiModel):
    store: Store
    purchase_token: str = Field(min_length=1, max_length=4096)
    """An App Store transaction id, or a Google Play purchase token."""
