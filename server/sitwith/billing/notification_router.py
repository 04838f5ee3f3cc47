"""Store notifications. One is never trusted: it only makes the server ask the store again."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter
from pydantic import Base64Bytes, BeforeValidator, Json, TypeAdapter

from sitwith.billing.models import Store
from sitwith.billing.purchases import mark_subscription_due
from sitwith.billing.stores.app_store import FromJws
from sitwith.core.dependencies import ClockDependency, DbSession
from sitwith.core.schemas import ApiModel

router = APIRouter(prefix="/store-notifications", tags=["billing"])

FromBase64 = BeforeValidator(TypeAdapter(Base64Bytes).validate_python, json_schema_input_type=str)


class AppStoreTransaction(ApiModel):
    original_transaction_id: str


class AppStoreData(ApiModel):
    signed_transaction_info: Annotated[AppStoreTransaction, FromJws] | None = None


class AppStorePayload(ApiModel):
    data: AppStoreData = AppStoreData()


class AppStoreNotification(ApiModel):
    signed_payload: Annotated[AppStorePayload, FromJws]


class PlayStoreSubscription(ApiModel):
    purchase_token: str


class PlayStorePayload(ApiModel):
    subscription_notification: PlayStoreSubscription | None = None


class PubSubMessage(ApiModel):
    data: Annotated[Json[PlayStorePayload], FromBase64]


class PlayStoreNotification(ApiModel):
    message: PubSubMessage


@router.post("/app-store", status_code=HTTPStatus.NO_CONTENT)
def receive_app_store_notification(
    body: AppStoreNotification, db_session: DbSession, clock: ClockDependency
) -> None:
    """Receive an App Store Server Notification, version 2."""
    if transaction := body.signed_payload.data.signed_transaction_info:
        store_id = transaction.original_transaction_id
        mark_subscription_due(db_session, Store.APP_STORE, store_id, clock.get_time())


@router.post("/play-store", status_code=HTTPStatus.NO_CONTENT)
def receive_play_store_notification(
    body: PlayStoreNotification, db_session: DbSession, clock: ClockDependency
) -> None:
    """Receive a real-time developer notification from a Pub/Sub push subscription."""
    if subscription := body.message.data.subscription_notification:
        store_id = subscription.purchase_token
        mark_subscription_due(db_session, Store.PLAY_STORE, store_id, clock.get_time())
