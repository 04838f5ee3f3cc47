from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest
from sqlalchemy.exc import IntegrityError
from sqlmodel import delete

from sitwith.billing import router
from sitwith.billing.entitlements import compute_monthly_period
from sitwith.billing.models import CreditLedgerEntry, Entitlement
from sitwith.core.enums import Plan


def parse_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=UTC)


@pytest.mark.parametrize(
    ("now", "expected_start", "expected_end"),
    [
        ("2027-01-31T10:00", "2027-01-31T10:00", "2027-02-28T10:00"),
        ("2027-02-28T09:59", "2027-01-31T10:00", "2027-02-28T10:00"),
        ("2027-02-28T10:00", "2027-02-28T10:00", "2027-03-31T10:00"),
        ("2027-03-30T10:00", "2027-02-28T10:00", "2027-03-31T10:00"),
        ("2028-03-01T00:00", "2028-02-29T10:00", "2028-03-31T10:00"),
    ],
)
def test_free_periods_are_computed_from_the_original_start(now, expected_start, expected_end):
    period = compute_monthly_period(parse_time("2027-01-31T10:00"), parse_time(now))

    assert period == (parse_time(expected_start), parse_time(expected_end))


def test_plans_list_their_allowances(account):
    plans = account.get("/plans").json()["items"]

    allowances = {plan["plan"]: plan["monthlyCredits"] for plan in plans}

    assert allowances == {"free": 10, "standard": 36, "pro": 60, "max": 120}


def test_concurrent_first_reads_give_one_grant(account, db_session):
    db_session.exec(delete(CreditLedgerEntry))
    db_session.exec(delete(Entitlement))
    db_session.commit()

    with ThreadPoolExecutor(10) as executor:
        list(executor.map(lambda _: account.get_balance(), range(10)))

    assert account.get_ledger_deltas() == [10]


def test_unused_credits_do_not_roll_over(create_account, clock):
    account = create_account(balance=4)
    clock.advance_time(days=31)

    assert account.get_balance() == 10


def test_long_absence_gives_one_grant(account, clock):
    clock.advance_time(days=150)

    assert account.get_ledger_deltas() == [10, 10]


def test_paid_period_does_not_roll_forward_without_the_store(create_account, clock):
    account = create_account(plan=Plan.PRO, balance=5)
    clock.advance_time(days=32)

    assert account.get_balance() == 5


def test_database_refuses_usage_above_the_allowance(account, db_session):
    db_session.get_one(Entitlement, account.user.id).credits_used = 11

    with pytest.raises(IntegrityError):
        db_session.commit()


def test_ledger_cursor_continues_after_the_first_page(create_account, monkeypatch):
    monkeypatch.setattr(router, "LEDGER_PAGE_SIZE", 2)
    account = create_account(plan=Plan.PRO, balance=59)
    cursor = account.get("/me/ledger").json()["nextCursor"]

    page = account.get("/me/ledger", params={"cursor": cursor}).json()

    assert ([entry["delta"] for entry in page["items"]], page["nextCursor"]) == ([10], None)
