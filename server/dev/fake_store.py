"""Accepts the purchases of the app's FakeBillingService, whose token describes itself as JSON."""

from dataclasses import dataclass

from pydantic import AwareDatetime, ValidationError

from sitwith.billing.entitlements import compute_monthly_period
from sitwith.billing.errors import InvalidPurchaseError
from sitwith.billing.models import Store
from sitwith.billing.stores.verifier import SubscriptionSnapshot, SubscriptionStatus
from sitwith.core.clock import Clock
from sitwith.core.enums import Plan
from sitwith.core.schemas import ApiModel


class FakePurchase(ApiModel):
    subscription_id: str
    plan: Plan
    purchased_at: AwareDatetime
    renewal_plan: Plan | None
    """The plan from the second month on. Null for a cancelled subscription."""
    status: SubscriptionStatus = SubscriptionStatus.ACTIVE


@dataclass(frozen=True)
class FakeStoreVerifier:
    clock: Clock
    store: Store

    def fetch_subscription(self, purchase_token: str) -> SubscriptionSnapshot:
        try:
            purchase = FakePurchase.model_validate_json(purchase_token)
        except ValidationError as error:
            raise InvalidPurchaseError("purchaseToken is not a FakePurchase") from error
        now = max(self.clock.get_time(), purchase.purchased_at)
        period_start, period_end = compute_monthly_period(purchase.purchased_at, now)
        plan = purchase.plan if period_start == purchase.purchased_at else purchase.renewal_plan
        return SubscriptionSnapshot(
            store=self.store,
            subscription_id=purchase.subscription_id,
            purchase_token=purchase_token,
            transaction_id=period_start.isoformat(),
            plan=plan or purchase.plan,
            renewal_plan=purchase.renewal_plan,
            status=purchase.status if plan else SubscriptionStatus.ENDED,
            expires_at=period_end,
            account_token=None,
        )

    def acknowledge_purchase(self, snapshot: SubscriptionSnapshot) -> None:
        """A fake purchase needs no acknowledgement."""
