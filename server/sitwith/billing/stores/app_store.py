"""The App Store Server API's "Get All Subscription Statuses"."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated, Any, Literal

import httpx
import jwt
from pydantic import BeforeValidator

from sitwith.billing.errors import InvalidPurchaseError
from sitwith.billing.models import Store
from sitwith.billing.stores.verifier import (
    STORE_TIMEOUT_SECONDS,
    SubscriptionSnapshot,
    SubscriptionStatus,
    get_product_plan,
    translate_store_errors,
)
from sitwith.core.clock import Clock
from sitwith.core.schemas import ApiModel

PRODUCTION_URL = "https://api.storekit.apple.com"
SANDBOX_URL = "https://api.storekit-sandbox.apple.com"

# InvalidTransactionIdError, AccountNotFoundError and TransactionIdNotFoundError.
UNKNOWN_TRANSACTION_ERROR_CODES = {4000006, 4040001, 4040010}
STATUSES = {
    1: SubscriptionStatus.ACTIVE,
    2: SubscriptionStatus.ENDED,
    3: SubscriptionStatus.ON_HOLD,
    4: SubscriptionStatus.GRACE_PERIOD,
    5: SubscriptionStatus.ENDED,
}


def decode_unverified_payload(signed_value: object) -> dict[str, Any]:
    """Read a JWS without its signature. Only one that came from Apple over TLS can be trusted."""
    try:
        return jwt.decode(str(signed_value), options={"verify_signature": False})
    except jwt.InvalidTokenError as error:
        raise ValueError("the value is not a JWS") from error


FromJws = BeforeValidator(decode_unverified_payload, json_schema_input_type=str)


class TransactionInfo(ApiModel):
    transaction_id: str
    bundle_id: str
    product_id: str
    expires_date: datetime
    app_account_token: str | None = None


class RenewalInfo(ApiModel):
    auto_renew_status: bool
    auto_renew_product_id: str


class LastTransaction(ApiModel):
    status: Literal[1, 2, 3, 4, 5]
    original_transaction_id: str
    signed_transaction_info: Annotated[TransactionInfo, FromJws]
    signed_renewal_info: Annotated[RenewalInfo, FromJws]


class SubscriptionGroup(ApiModel):
    last_transactions: list[LastTransaction]


class StatusResponse(ApiModel):
    data: list[SubscriptionGroup]


class ErrorPayload(ApiModel):
    error_code: int


@dataclass(frozen=True)
class AppStoreVerifier:
    clock: Clock
    bundle_id: str
    issuer_id: str
    key_id: str
    private_key: jwt.Key
    # Tried in order, until one knows the transaction.
    urls: Sequence[str]

    def fetch_subscription(self, purchase_token: str) -> SubscriptionSnapshot:
        if not re.fullmatch(r"[0-9]{1,30}", purchase_token):
            raise InvalidPurchaseError("purchaseToken is not an App Store transaction id")
        with translate_store_errors(Store.APP_STORE):
            last_transactions = self._fetch_last_transactions(purchase_token)
        if not last_transactions:
            raise InvalidPurchaseError("the App Store has no subscription for this transaction")

        latest = max(last_transactions, key=lambda item: item.signed_transaction_info.expires_date)
        transaction, renewal = latest.signed_transaction_info, latest.signed_renewal_info
        if transaction.bundle_id != self.bundle_id:
            raise InvalidPurchaseError(f"the transaction is for bundle_id={transaction.bundle_id}")
        return SubscriptionSnapshot(
            store=Store.APP_STORE,
            subscription_id=latest.original_transaction_id,
            purchase_token=latest.original_transaction_id,
            transaction_id=transaction.transaction_id,
            plan=get_product_plan(transaction.product_id),
            renewal_plan=(
                get_product_plan(renewal.auto_renew_product_id)
                if renewal.auto_renew_status
                else None
            ),
            status=STATUSES[latest.status],
            expires_at=transaction.expires_date,
            account_token=transaction.app_account_token,
        )

    def acknowledge_purchase(self, snapshot: SubscriptionSnapshot) -> None:
        """The App Store needs no acknowledgement: the app finishes the transaction."""

    def _fetch_last_transactions(self, transaction_id: str) -> list[LastTransaction]:
        for url in self.urls:
            response = httpx.get(
                f"{url}/inApps/v1/subscriptions/{transaction_id}",
                headers={"Authorization": f"Bearer {self._create_api_token()}"},
                timeout=STORE_TIMEOUT_SECONDS,
            )
            if not is_unknown_transaction(response):
                body = StatusResponse.model_validate_json(response.raise_for_status().content)
                return [item for group in body.data for item in group.last_transactions]
        return []

    def _create_api_token(self) -> str:
        now = self.clock.get_time()
        claims = {
            "iss": self.issuer_id,
            "iat": now,
            "exp": now + timedelta(minutes=5),
            "aud": "appstoreconnect-v1",
            "bid": self.bundle_id,
        }
        return jwt.encode(claims, self.private_key, headers={"kid": self.key_id})


def is_unknown_transaction(response: httpx.Response) -> bool:
    if response.status_code not in (httpx.codes.BAD_REQUEST, httpx.codes.NOT_FOUND):
        return False
    error = ErrorPayload.model_validate_json(response.content)
    return error.error_code in UNKNOWN_TRANSACTION_ERROR_CODES
