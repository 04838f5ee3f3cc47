"""What the server needs to learn from a store, in terms common to both stores."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import Protocol

import httpx
from pydantic import ValidationError

from sitwith.billing.errors import InvalidPurchaseError, StoreUnavailableError
from sitwith.billing.models import Store
from sitwith.billing.plans import PRODUCT_IDS
from sitwith.core.enums import Plan

STORE_TIMEOUT_SECONDS = 4


class SubscriptionStatus(StrEnum):
    ACTIVE = auto()
    # A renewal payment failed, and the store allows access while it retries.
    GRACE_PERIOD = auto()
    # A renewal payment failed, and access has stopped while the store retries.
    ON_HOLD = auto()
    # Expired, revoked or paused.
    ENDED = auto()


@dataclass(frozen=True)
class SubscriptionSnapshot:
    store: Store
    # Constant across renewals.
    subscription_id: str
    # What the store's API takes to answer about this subscription again.
    purchase_token: str
    # Different for each payment.
    transaction_id: str
    plan: Plan
    renewal_plan: Plan | None
    status: SubscriptionStatus
    expires_at: datetime
    # The user id that the app gave the store with the purchase.
    account_token: str | None
    replaced_subscription_id: str | None = None
    needs_acknowledgement: bool = False

    @property
    def grants_access(self) -> bool:
        return self.status in (SubscriptionStatus.ACTIVE, SubscriptionStatus.GRACE_PERIOD)


class StoreVerifier(Protocol):
    def fetch_subscription(self, purchase_token: str) -> SubscriptionSnapshot:
        """Return the store's current record, or raise an error of `billing.errors`."""

    def acknowledge_purchase(self, snapshot: SubscriptionSnapshot) -> None:
        """Tell the store that a purchase with `needs_acknowledgement` has been delivered."""


StoreVerifiers = Mapping[Store, StoreVerifier]


def get_product_plan(product_id: str) -> Plan:
    for plan, plan_product_id in PRODUCT_IDS.items():
        if plan_product_id == product_id:
            return plan
    raise InvalidPurchaseError(f"product_id={product_id} is not a Sitwith plan")


@contextmanager
def translate_store_errors(store: Store) -> Iterator[None]:
    """Report a failed request or an unreadable response as an outage, which changes no plan."""
    try:
        yield
    except httpx.HTTPStatusError as error:
        status_code = error.response.status_code
        raise StoreUnavailableError(f"store={store} answered status_code={status_code}") from error
    except (httpx.HTTPError, ValidationError) as error:
        raise StoreUnavailableError(f"store={store} failed with {type(error).__name__}") from error
