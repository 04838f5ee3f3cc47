from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, Column, Identity, Index, UniqueConstraint
from sqlmodel import Field, SQLModel

from sitwith.core.database import build_enum_type
from sitwith.core.enums import Plan


class Store(StrEnum):
    APP_STORE = auto()
    PLAY_STORE = auto()


class StoreStatus(StrEnum):
    ACTIVE = auto()
    EXPIRED = auto()
    BILLING_ISSUE = auto()


class LedgerReason(StrEnum):
    GRANT = auto()
    SESSION_MINUTE = auto()
    REFUND = auto()


class Entitlement(SQLModel, table=True):
    __tablename__ = "entitlement"
    __table_args__ = (
        CheckConstraint("credits_used BETWEEN 0 AND monthly_credits", name="balance_in_range"),
    )

    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", primary_key=True)
    plan: Plan = Field(sa_type=build_enum_type(Plan))
    period_id: UUID = Field(default_factory=uuid4)
    period_start: datetime
    period_end: datetime
    monthly_credits: int
    credits_used: int = 0
    store_status: StoreStatus = Field(
        default=StoreStatus.ACTIVE, sa_type=build_enum_type(StoreStatus)
    )
    # Free periods start a whole number of months after this time.
    free_period_anchor: datetime

    @property
    def balance(self) -> int:
        return self.monthly_credits - self.credits_used


class CreditLedgerEntry(SQLModel, table=True):
    """A change of balance. The entries of an entitlement's `period_id` sum to its balance."""

    __tablename__ = "credit_ledger_entry"
    __table_args__ = (
        UniqueConstraint("session_id", "minute_index", "reason"),
        Index(None, "user_id", "sequence_number"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    sequence_number: int | None = Field(default=None, sa_column=Column(BigInteger, Identity()))
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE")
    period_id: UUID
    session_id: UUID | None = Field(
        default=None, foreign_key="practice_session.id", ondelete="SET NULL"
    )
    minute_index: int | None = None
    delta: int
    reason: LedgerReason = Field(sa_type=build_enum_type(LedgerReason))
    at: datetime


class Subscription(SQLModel, table=True):
    """A store subscription, and the last paid period for which it granted credits."""

    __tablename__ = "subscription"

    # The SHA-256 of the store and its id for the subscription.
    id: str = Field(primary_key=True)
    store: Store = Field(sa_type=build_enum_type(Store))
    # Account deletion clears these two. The row stays until `period_end`, so that restoring the
    # purchase on a new account does not refill the credits.
    user_id: UUID | None = Field(
        default=None, foreign_key="user_account.id", ondelete="SET NULL", index=True
    )
    purchase_token: str | None = None

    plan: Plan = Field(sa_type=build_enum_type(Plan))
    transaction_hash: str | None = None
    period_end: datetime
    # While a subscription is current, the user's entitlement follows it and counts its usage.
    is_current: bool = False
    is_replaced: bool = False
    credits_used: int = 0

    # Null when the subscription will not renew.
    renewal_plan: Plan | None = Field(default=None, sa_type=build_enum_type(Plan))
    checked_at: datetime
    next_check_at: datetime | None = Field(default=None, index=True)
