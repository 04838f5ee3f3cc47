from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest
from sqlmodel import select

from sitwith.billing.models import Subscription
from tests.support.fake_stores import FakeAppStore, FakePlayStore

play_store_only = pytest.mark.parametrize("store", [FakePlayStore], indirect=True)


@pytest.fixture(params=[FakeAppStore, FakePlayStore])
def store(request, clock):
    with request.param(clock) as store:
        yield store


@pytest.fixture
def services(services, store):
    return replace(services, store_verifiers={store.name: store.build_verifier()})


@pytest.fixture
def confirm_purchase(store):
    return lambda account, token: account.post(
        "/purchases", json={"store": store.name, "purchaseToken": token}
    ).json()


@pytest.fixture
def record(store, account, confirm_purchase, open_socket):
    """The store's record of `account`'s Pro subscription, of which one credit is used."""
    record = store.sell_plan(account.user.id, "pro")
    confirm_purchase(account, record.token)
    open_socket(account).complete_session(["Hello."], clientId="daniel")
    return record


@pytest.fixture
def check_subscriptions(celery_app, run_tasks, clock):
    def run_check(**elapsed_time):
        clock.advance_time(**elapsed_time)
        celery_app.tasks["billing.check_subscriptions"]()
        run_tasks()

    return run_check


@pytest.fixture
def send_notification(store, http_client, check_subscriptions):
    def post_notification(record):
        notification = store.build_notification(record)
        http_client.post(store.notification_path, json=notification).raise_for_status()
        check_subscriptions()

    return post_notification


def get_entitlement(account):
    entitlement = account.get("/me/entitlement").json()
    return entitlement["plan"], entitlement["balance"], entitlement["storeStatus"]


def test_acceptance_11_purchase(store, account, confirm_purchase):
    entitlement = confirm_purchase(account, store.sell_plan(account.user.id, "standard").token)

    assert (entitlement["balance"], account.get("/clients/daniel").json()["locked"]) == (36, False)


def test_renewal_grants_once(store, record, account, check_subscriptions, send_notification):
    store.renew_plan(record)

    check_subscriptions(days=31)
    send_notification(record)

    assert account.get_ledger_deltas() == [10, 60, -1, 60]


def test_upgrade_starts_a_full_period_at_once(store, record, account, confirm_purchase):
    token = store.upgrade_plan(record, "max").token

    for replayed_token in (token, record.token, token):
        confirm_purchase(account, replayed_token)

    assert account.get_ledger_deltas() == [10, 60, -1, 120]


def test_downgrade_changes_nothing_before_renewal(store, record, account, confirm_purchase):
    entitlement = confirm_purchase(account, store.change_renewal_plan(record, "standard").token)

    assert (entitlement["renewalPlan"], get_entitlement(account)) == (
        "standard",
        ("pro", 59, "active"),
    )


def test_downgrade_applies_at_renewal(
    store, record, account, confirm_purchase, check_subscriptions
):
    record = store.change_renewal_plan(record, "standard")
    confirm_purchase(account, record.token)
    store.renew_plan(record)

    check_subscriptions(days=31)

    assert account.get_ledger_deltas() == [10, 60, -1, 36]


@pytest.fixture
def second_record(store, record, account, confirm_purchase, clock):
    """A Max subscription that `account` bought ten days later, without cancelling Pro."""
    clock.advance_time(days=10)
    second_record = store.sell_plan(account.user.id, "max")
    confirm_purchase(account, second_record.token)
    return second_record


def test_renewal_of_a_lower_subscription_keeps_the_higher_plan(
    store, record, second_record, account, check_subscriptions
):
    store.renew_plan(record)

    check_subscriptions(days=21)

    assert get_entitlement(account) == ("max", 120, "active")


def test_remaining_subscription_applies_when_the_current_one_ends(
    second_record, account, check_subscriptions, send_notification
):
    check_subscriptions()
    second_record.state = "revoked"

    send_notification(second_record)
    check_subscriptions()

    assert get_entitlement(account) == ("pro", 59, "active")


def test_cancelled_plan_lasts_to_its_period_end(record, account, check_subscriptions):
    record.renewal_plan = None

    check_subscriptions(days=30)

    assert get_entitlement(account) == ("pro", 59, "active")


def test_expiry_starts_one_free_period(record, account, check_subscriptions, send_notification):
    record.state = "expired"

    check_subscriptions(days=31)
    send_notification(record)

    assert get_entitlement(account) == ("free", 10, "expired")
    assert account.get_ledger_deltas() == [10, 60, -1, 10]


def test_session_with_an_advanced_client_is_readable_after_expiry(
    record, account, check_subscriptions
):
    record.state = "expired"
    check_subscriptions(days=31)

    (session,) = account.get("/sessions").json()["items"]

    assert account.get_session(session["id"])["turns"][0]["text"] == "Hello."


def test_grace_period_keeps_access_without_a_grant(record, account, check_subscriptions):
    record.state = "grace_period"

    check_subscriptions(days=32)

    assert get_entitlement(account) == ("pro", 59, "billing_issue")


def test_access_ends_after_the_grace_period(record, account, check_subscriptions):
    record.state = "on_hold"

    check_subscriptions(days=40)

    assert get_entitlement(account) == ("free", 10, "billing_issue")


@pytest.mark.parametrize("state", ["grace_period", "on_hold"])
def test_recovered_payment_starts_a_full_period(store, record, account, check_subscriptions, state):
    record.state = state
    check_subscriptions(days=32)
    store.renew_plan(record)

    check_subscriptions(days=1)

    assert get_entitlement(account) == ("pro", 60, "active")


def test_revocation_ends_access_on_notification(record, account, send_notification):
    record.state = "revoked"

    send_notification(record)

    assert get_entitlement(account) == ("free", 10, "expired")


def test_store_outage_at_renewal_keeps_the_plan(store, record, account, check_subscriptions):
    store.is_available = False

    check_subscriptions(days=32)

    assert get_entitlement(account) == ("pro", 59, "active")


def test_renewal_is_applied_after_a_store_outage(store, record, account, check_subscriptions):
    store.renew_plan(record)
    store.is_available = False
    check_subscriptions(days=31)
    store.is_available = True

    check_subscriptions(minutes=10)

    assert account.get_balance() == 60


def test_concurrently_replayed_transaction_grants_once(store, account, confirm_purchase):
    token = store.sell_plan(account.user.id, "pro").token

    with ThreadPoolExecutor(5) as executor:
        list(executor.map(confirm_purchase, [account] * 5, [token] * 5))

    assert account.get_ledger_deltas() == [10, 60]


def test_restore_does_not_refill_credits(record, account, confirm_purchase):
    assert confirm_purchase(account, record.token)["balance"] == 59


def test_another_accounts_transaction_is_refused(store, account, create_account, confirm_purchase):
    token = store.sell_plan(create_account().user.id, "pro").token

    error = confirm_purchase(account, token)

    assert (error["code"], account.get_balance()) == ("purchase_belongs_to_another_account", 10)


def test_another_apps_transaction_is_refused(store, account, confirm_purchase):
    token = store.sell_plan(account.user.id, "pro", application_id="com.example.other").token

    assert (confirm_purchase(account, token)["code"], account.get_balance()) == (
        "purchase_invalid",
        10,
    )


@pytest.mark.parametrize("token", ["123456789", "../../token", "1?status=1"])
def test_forged_transaction_is_refused(account, confirm_purchase, token):
    assert (confirm_purchase(account, token)["code"], account.get_balance()) == (
        "purchase_invalid",
        10,
    )


def test_forged_notification_changes_nothing(store, record, account, send_notification):
    forged_record = replace(record, renewal_plan="max")
    store.renew_plan(forged_record)

    send_notification(forged_record)

    assert get_entitlement(account) == ("pro", 59, "active")


def test_expired_transaction_is_refused(store, account, confirm_purchase):
    token = store.sell_plan(account.user.id, "pro", state="expired").token

    assert confirm_purchase(account, token)["code"] == "purchase_inactive"


def test_restore_after_account_deletion_keeps_the_usage(
    record, account, create_account, confirm_purchase, run_tasks
):
    account.delete("/me")
    run_tasks()

    assert confirm_purchase(create_account(), record.token)["balance"] == 59


def test_unlinked_subscription_is_deleted_after_its_period(
    record, account, check_subscriptions, db_session
):
    account.delete("/me")

    check_subscriptions(days=32)

    assert db_session.exec(select(Subscription)).all() == []


def test_production_without_store_credentials_refuses_purchases(
    store, account, confirm_purchase, http_client, services, production_services
):
    http_client.app.state.services = replace(
        services, store_verifiers=production_services.store_verifiers
    )

    error = confirm_purchase(account, store.sell_plan(account.user.id, "pro").token)

    assert error["code"] == "store_not_configured"


@play_store_only
def test_play_purchase_is_acknowledged(store, record):
    assert store.acknowledged_tokens == {record.token}


@play_store_only
def test_pending_play_purchase_grants_nothing(store, account, confirm_purchase):
    token = store.sell_plan(account.user.id, "pro", state="pending").token

    assert (confirm_purchase(account, token)["code"], account.get_balance()) == (
        "purchase_pending",
        10,
    )


@play_store_only
def test_cancelling_during_an_account_hold_does_not_restore_the_plan(
    record, account, check_subscriptions, send_notification
):
    record.state = "on_hold"
    check_subscriptions(days=40)
    record.state, record.renewal_plan = "canceled", None

    send_notification(record)

    assert get_entitlement(account) == ("free", 10, "expired")
