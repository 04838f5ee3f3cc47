"""Applies a store's answer to a subscription and its owner's entitlement. The caller commits."""

import hashlib
from collections.abc import Sequence
from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, func, select

from sitwith.accounts.models import User
from sitwith.billing.entitlements import lock_entitlement, start_free_period, start_period
from sitwith.billing.errors import InactivePurchaseError, PurchaseOwnershipError
from sitwith.billing.models import Entitlement, Store, StoreStatus, Subscription
from sitwith.billing.plans import is_upgrade
from sitwith.billing.stores.verifier import SubscriptionSnapshot, SubscriptionStatus
from sitwith.core.enums import Plan

MIN_CHECK_INTERVAL = timedelta(minutes=10)
# A daily check finds a revocation whose notification was lost.
MAX_CHECK_INTERVAL = timedelta(days=1)

STORE_STATUSES = {
    SubscriptionStatus.ACTIVE: StoreStatus.ACTIVE,
    SubscriptionStatus.GRACE_PERIOD: StoreStatus.BILLING_ISSUE,
    SubscriptionStatus.ON_HOLD: StoreStatus.BILLING_ISSUE,
    SubscriptionStatus.ENDED: StoreStatus.EXPIRED,
}


def hash_store_id(store: Store, store_id: str) -> str:
    return hashlib.sha256(f"{store}:{store_id}".encode()).hexdigest()


def lock_subscriptions(db_session: Session) -> None:
    """Serialise changes to subscriptions. They are rare, and one can involve two accounts."""
    db_session.exec(select(func.pg_advisory_xact_lock(func.hashtext("subscriptions"))))
    db_session.expire_all()


def list_subscriptions(db_session: Session, user_id: UUID) -> Sequence[Subscription]:
    return db_session.exec(select(Subscription).filter_by(user_id=user_id)).all()


def find_current_subscription(db_session: Session, user_id: UUID) -> Subscription | None:
    return db_session.exec(
        select(Subscription).where(Subscription.user_id == user_id, Subscription.is_current)
    ).first()


def apply_snapshot(
    db_session: Session, snapshot: SubscriptionSnapshot, user_id: UUID, now: datetime
) -> None:
    """Apply the answer to a request sent at `now`. Applying it again changes nothing."""
    lock_subscriptions(db_session)
    subscription = get_or_create_subscription(db_session, snapshot, now)
    if subscription.is_replaced:
        raise InactivePurchaseError("the purchase was replaced by a later one")
    assign_owner(db_session, subscription, snapshot, user_id, now)
    if now < subscription.checked_at:
        return

    entitlement = lock_entitlement(db_session, user_id, now)
    if snapshot.grants_access:
        grant_access(db_session, entitlement, subscription, snapshot, now)
    elif subscription.is_current:
        end_access(db_session, entitlement, now)
    if subscription.is_current or entitlement.plan is Plan.FREE:
        entitlement.store_status = STORE_STATUSES[snapshot.status]

    subscription.purchase_token = snapshot.purchase_token
    subscription.renewal_plan = snapshot.renewal_plan
    subscription.checked_at = now
    subscription.next_check_at = compute_next_check_time(snapshot, now)


def get_or_create_subscription(
    db_session: Session, snapshot: SubscriptionSnapshot, now: datetime
) -> Subscription:
    subscription_id = hash_store_id(snapshot.store, snapshot.subscription_id)
    if subscription := db_session.get(Subscription, subscription_id):
        return subscription

    subscription = Subscription(
        id=subscription_id, store=snapshot.store, plan=Plan.FREE, period_end=now, checked_at=now
    )
    # Google Play gives a changed plan a new token, which continues the record of the old one.
    replaced_id = snapshot.replaced_subscription_id
    replaced = replaced_id and db_session.get(
        Subscription, hash_store_id(snapshot.store, replaced_id)
    )
    if replaced:
        subscription.sqlmodel_update(
            replaced.model_dump(exclude={"id", "is_replaced", "checked_at"})
        )
        replaced.sqlmodel_update({"is_replaced": True, "is_current": False, "next_check_at": None})
    db_session.add(subscription)
    return subscription


def assign_owner(
    db_session: Session,
    subscription: Subscription,
    snapshot: SubscriptionSnapshot,
    user_id: UUID,
    now: datetime,
) -> None:
    """Give the subscription to `user_id`, unless another live account bought or restored it."""
    owner_id = find_purchaser_id(db_session, snapshot) or subscription.user_id or user_id
    if owner_id != user_id:
        raise PurchaseOwnershipError("the subscription belongs to another account")
    if subscription.user_id and subscription.user_id != user_id and subscription.is_current:
        end_access(db_session, lock_entitlement(db_session, subscription.user_id, now), now)
    subscription.user_id = user_id


def find_purchaser_id(db_session: Session, snapshot: SubscriptionSnapshot) -> UUID | None:
    with suppress(ValueError):
        user = db_session.get(User, UUID(snapshot.account_token or ""))
        if user and user.email:
            return user.id
    return None


def grant_access(
    db_session: Session,
    entitlement: Entitlement,
    subscription: Subscription,
    snapshot: SubscriptionSnapshot,
    now: datetime,
) -> None:
    """Start a full period for a new payment, or continue a restored one with its usage."""
    transaction_hash = hash_store_id(snapshot.store, snapshot.transaction_id)
    is_new_period = transaction_hash != subscription.transaction_hash and (
        snapshot.expires_at > subscription.period_end
        or is_upgrade(subscription.plan, snapshot.plan)
    )
    # A user who changed platform can be paying both stores. A renewal never lowers their plan.
    is_secondary = subscription.transaction_hash is not None and not subscription.is_current
    has_precedence = not (is_secondary and is_upgrade(snapshot.plan, entitlement.plan))
    becomes_current = entitlement.plan is Plan.FREE or (is_new_period and has_precedence)
    if becomes_current:
        release_current_subscription(db_session, entitlement)
    if is_new_period:
        subscription.plan, subscription.credits_used = snapshot.plan, 0
    if becomes_current:
        subscription.is_current = True
        start_period(
            db_session,
            entitlement,
            subscription.plan,
            period_start=now,
            period_end=snapshot.expires_at,
            now=now,
            credits_used=subscription.credits_used,
        )
    subscription.transaction_hash = transaction_hash
    if snapshot.status is SubscriptionStatus.ACTIVE:
        subscription.period_end = snapshot.expires_at
    if subscription.is_current:
        # A store can extend a period without a payment.
        entitlement.period_end = snapshot.expires_at


def end_access(db_session: Session, entitlement: Entitlement, now: datetime) -> None:
    """Start a Free period, and schedule a check of any other subscription of the user."""
    release_current_subscription(db_session, entitlement)
    entitlement.free_period_anchor = now
    start_free_period(db_session, entitlement, now)
    for subscription in list_subscriptions(db_session, entitlement.user_id):
        if subscription.next_check_at:
            subscription.next_check_at = now


def release_current_subscription(db_session: Session, entitlement: Entitlement) -> None:
    """Detach the entitlement's subscription, which keeps the period's usage for a restore."""
    if subscription := find_current_subscription(db_session, entitlement.user_id):
        subscription.credits_used = entitlement.credits_used
        subscription.is_current = False


def unlink_subscriptions(db_session: Session, user_id: UUID, now: datetime) -> None:
    """Remove everything that links a deleted user to their subscriptions."""
    lock_subscriptions(db_session)
    release_current_subscription(db_session, lock_entitlement(db_session, user_id, now))
    for subscription in list_subscriptions(db_session, user_id):
        subscription.user_id = subscription.purchase_token = subscription.next_check_at = None


def compute_next_check_time(snapshot: SubscriptionSnapshot, now: datetime) -> datetime | None:
    if snapshot.grants_access:
        return min(max(snapshot.expires_at, now + MIN_CHECK_INTERVAL), now + MAX_CHECK_INTERVAL)
    # A subscription that is on hold or paused can renew later.
    return now + MAX_CHECK_INTERVAL if snapshot.renewal_plan else None
