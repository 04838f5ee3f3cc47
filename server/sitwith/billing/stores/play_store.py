"""The Google Play Developer API's `purchases.subscriptionsv2.get` and acknowledgement."""

import re
from dataclasses import dataclass
from datetime import datetime, timedelta

import httpx
import jwt
from pydantic import AliasPath, BaseModel, Field, SecretStr

from sitwith.billing.errors import InvalidPurchaseError, PendingPurchaseError, StoreUnavailableError
from sitwith.billing.models import Store
from sitwith.billing.plans import PRODUCT_IDS
from sitwith.billing.stores.verifier import (
    STORE_TIMEOUT_SECONDS,
    SubscriptionSnapshot,
    SubscriptionStatus,
    get_product_plan,
    translate_store_errors,
)
from sitwith.core.clock import Clock
from sitwith.core.schemas import ApiModel

API_URL = "https://androidpublisher.googleapis.com"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"

UNKNOWN_TOKEN_STATUS_CODES = {httpx.codes.BAD_REQUEST, httpx.codes.NOT_FOUND, httpx.codes.GONE}
CANCELLED_STATE = "SUBSCRIPTION_STATE_CANCELED"
STATUSES = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionStatus.ACTIVE,
    CANCELLED_STATE: SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionStatus.GRACE_PERIOD,
    "SUBSCRIPTION_STATE_ON_HOLD": SubscriptionStatus.ON_HOLD,
    "SUBSCRIPTION_STATE_PAUSED": SubscriptionStatus.ENDED,
    "SUBSCRIPTION_STATE_EXPIRED": SubscriptionStatus.ENDED,
}


class ServiceAccount(BaseModel, hide_input_in_errors=True):
    """The fields of a service account's JSON key file."""

    client_email: str
    private_key: SecretStr
    token_uri: str


class AccessToken(BaseModel):
    access_token: str


class LineItem(ApiModel):
    product_id: str
    # An item that is not paid for yet, such as the target of a downgrade, has neither of these.
    expiry_time: datetime | None = None
    latest_successful_order_id: str | None = None
    is_auto_renewing: bool = Field(
        False, validation_alias=AliasPath("autoRenewingPlan", "autoRenewEnabled")
    )
    replacement_product_id: str | None = Field(
        None, validation_alias=AliasPath("deferredItemReplacement", "productId")
    )

    @property
    def renewal_product_id(self) -> str | None:
        return self.replacement_product_id or (self.product_id if self.is_auto_renewing else None)


class SubscriptionPurchase(ApiModel):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[LineItem]
    linked_purchase_token: str | None = None
    account_token: str | None = Field(
        None,
        validation_alias=AliasPath("externalAccountIdentifiers", "obfuscatedExternalAccountId"),
    )


@dataclass(frozen=True)
class PlayStoreVerifier:
    clock: Clock
    package_name: str
    service_account: ServiceAccount
    url: str

    def fetch_subscription(self, purchase_token: str) -> SubscriptionSnapshot:
        # The token becomes a path segment of the request.
        if not re.fullmatch(r"[A-Za-z0-9_-][A-Za-z0-9._-]*", purchase_token):
            raise InvalidPurchaseError("purchaseToken is not a Google Play purchase token")
        with translate_store_errors(Store.PLAY_STORE):
            response = self._send_request("GET", f"subscriptionsv2/tokens/{purchase_token}")
            if response.status_code in UNKNOWN_TOKEN_STATUS_CODES:
                raise InvalidPurchaseError("Google Play has no subscription for this token")
            purchase = SubscriptionPurchase.model_validate_json(response.raise_for_status().content)
        return build_snapshot(purchase_token, purchase, self.clock.get_time())

    def acknowledge_purchase(self, snapshot: SubscriptionSnapshot) -> None:
        path = f"subscriptions/{PRODUCT_IDS[snapshot.plan]}/tokens/{snapshot.purchase_token}"
        with translate_store_errors(Store.PLAY_STORE):
            self._send_request("POST", f"{path}:acknowledge").raise_for_status()

    def _send_request(self, method: str, path: str) -> httpx.Response:
        return httpx.request(
            method,
            f"{self.url}/androidpublisher/v3/applications/{self.package_name}/purchases/{path}",
            headers={"Authorization": f"Bearer {self._fetch_access_token()}"},
            timeout=STORE_TIMEOUT_SECONDS,
        )

    def _fetch_access_token(self) -> str:
        account, now = self.service_account, self.clock.get_time()
        claims = {
            "iss": account.client_email,
            "scope": OAUTH_SCOPE,
            "aud": account.token_uri,
            "iat": now,
            "exp": now + timedelta(minutes=5),
        }
        signing_key = jwt.Key.load(account.private_key.get_secret_value(), "RS256")
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, signing_key),
        }
        response = httpx.post(account.token_uri, data=form, timeout=STORE_TIMEOUT_SECONDS)
        return AccessToken.model_validate_json(response.raise_for_status().content).access_token


def build_snapshot(
    purchase_token: str, purchase: SubscriptionPurchase, now: datetime
) -> SubscriptionSnapshot:
    paid_items = {
        item.expiry_time: item
        for item in purchase.line_items
        if item.expiry_time and item.latest_successful_order_id
    }
    if not paid_items:
        raise PendingPurchaseError(f"state={purchase.subscription_state} has no completed payment")
    if purchase.subscription_state not in STATUSES:
        raise StoreUnavailableError(f"state={purchase.subscription_state} is not supported")

    expires_at = max(paid_items)
    item = paid_items[expires_at]
    # A cancellation during an account hold has an expiry in the past.
    has_ended = purchase.subscription_state == CANCELLED_STATE and expires_at <= now
    return SubscriptionSnapshot(
        store=Store.PLAY_STORE,
        subscription_id=purchase_token,
        purchase_token=purchase_token,
        transaction_id=str(item.latest_successful_order_id),
        plan=get_product_plan(item.product_id),
        renewal_plan=get_product_plan(item.renewal_product_id) if item.renewal_product_id else None,
        status=SubscriptionStatus.ENDED if has_ended else STATUSES[purchase.subscription_state],
        expires_at=expires_at,
        account_token=purchase.account_token,
        replaced_subscription_id=purchase.linked_purchase_token,
        needs_acknowledgement=purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
    )
