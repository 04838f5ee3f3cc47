"""Asks a store about a subscription: for the app, at renewal, and after a notification."""

import logging
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, delete, update

from sitwith.billing.errors import (
    InactivePurchaseError,
    StoreNotConfiguredError,
    StoreUnavailableError,
)
from sitwith.billing.models import Store, Subscription
from sitwith.billing.schemas import PurchaseRequest
from sitwith.billing.stores.verifier import StoreVerifiers, SubscriptionSnapshot, SubscriptionStatus
from sitwith.billing.subscriptions import MIN_CHECK_INTERVAL, apply_snapshot, hash_store_id
from sitwith.core.errors import AppError

logger = logging.getLogger(__name__)


def verify_purchase(
    db_session: Session,
    verifiers: StoreVerifiers,
    purchase: PurchaseRequest,
    user_id: UUID,
    now: datetime,
) -> SubscriptionSnapshot:
    verifier = verifiers.get(purchase.store)
    if verifier is None:
        raise StoreNotConfiguredError(f"the server has no credentials for store={purchase.store}")
    snapshot = verifier.fetch_subscription(purchase.purchase_token)
    apply_snapshot(db_session, snapshot, user_id, now)
    db_session.commit()
    if snapshot.grants_access and snapshot.needs_acknowledgement:
        try:
            verifier.acknowledge_purchase(snapshot)
        except StoreUnavailableError as error:
            # Google Play allows three days, and the daily check tries again.
            logger.warning("a purchase of user_id=%s is not acknowledged: %s", user_id, error)
    return snapshot


def confirm_purchase(
    db_session: Session,
    verifiers: StoreVerifiers,
    purchase: PurchaseRequest,
    user_id: UUID,
    now: datetime,
) -> None:
    snapshot = verify_purchase(db_session, verifiers, purchase, user_id, now)
    if snapshot.status is SubscriptionStatus.ENDED:
        raise InactivePurchaseError("the subscription has ended")


def refresh_subscription(
    db_session: Session, verifiers: StoreVerifiers, subscription_id: str, now: datetime
) -> None:
    """Apply the store's current record. Without an answer, the subscriber keeps their plan."""
    subscription = db_session.get(Subscription, subscription_id)
    # No transaction stays open during the request to the store.
    db_session.commit()
    if subscription is None or subscription.user_id is None:
        return
    purchase = PurchaseRequest.model_validate(subscription)
    try:
        verify_purchase(db_session, verifiers, purchase, subscription.user_id, now)
    except AppError as error:
        logger.warning("subscription_id=%s is not refreshed: %s", subscription_id, error)


def mark_subscription_due(db_session: Session, store: Store, store_id: str, now: datetime) -> None:
    db_session.exec(
        update(Subscription)
        .where(
            col(Subscription.id) == hash_store_id(store, store_id),
            col(Subscription.user_id).is_not(None),
            ~col(Subscription.is_replaced),
        )
        .values(next_check_at=now)
    )
    db_session.commit()


def claim_due_subscriptions(db_session: Session, now: datetime) -> Sequence[str]:
    """Return the ids to refresh now. One whose refresh fails becomes due again."""
    subscription_ids = db_session.scalars(
        update(Subscription)
        .where(col(Subscription.next_check_at) <= now)
        .values(next_check_at=now + MIN_CHECK_INTERVAL)
        .returning(col(Subscription.id))
    ).all()
    db_session.commit()
    return subscription_ids


def delete_expired_unlinked_subscriptions(db_session: Session, now: datetime) -> None:
    db_session.exec(
        delete(Subscription).where(
            col(Subscription.user_id).is_(None), col(Subscription.period_end) < now
        )
    )
    db_session.commit()
