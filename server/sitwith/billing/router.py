from dataclasses import asdict
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlmodel import Session

from sitwith.accounts.dependencies import CurrentUser
from sitwith.billing import entitlements, ledger, purchases
from sitwith.billing.plans import CREDITS_PER_MINUTE, PLAN_TERMS, PRODUCT_IDS
from sitwith.billing.schemas import (
    CreditLedgerEntryResponse,
    EntitlementResponse,
    PlanResponse,
    PurchaseRequest,
)
from sitwith.billing.stores.verifier import StoreVerifiers
from sitwith.billing.subscriptions import find_current_subscription
from sitwith.core.dependencies import ClockDependency, DatabaseDependency, DbSession, inject_service
from sitwith.core.enums import Plan
from sitwith.core.schemas import Page

LEDGER_PAGE_SIZE = 200

VerifiersDependency = Annotated[StoreVerifiers, inject_service("store_verifiers")]

router = APIRouter(tags=["billing"])


def build_plan_response(plan: Plan) -> PlanResponse:
    return PlanResponse.model_validate(
        {
            **asdict(PLAN_TERMS[plan]),
            "plan": plan,
            "product_id": PRODUCT_IDS.get(plan),
            "credits_per_minute": CREDITS_PER_MINUTE,
        }
    )


def read_entitlement(
    db_session: Session, verifiers: StoreVerifiers, user_id: UUID, now: datetime
) -> EntitlementResponse:
    entitlement = entitlements.get_entitlement(db_session, user_id, now)
    subscription = find_current_subscription(db_session, user_id)
    return EntitlementResponse.model_validate(
        {
            **dict(build_plan_response(entitlement.plan)),
            **entitlement.model_dump(),
            "balance": entitlement.balance,
            "configured_stores": list(verifiers),
            "store": subscription and subscription.store,
            "renewal_plan": (subscription and subscription.renewal_plan) or Plan.FREE,
        }
    )


@router.get("/plans")
async def list_plans(user: CurrentUser) -> Page[PlanResponse]:
    return Page(items=[build_plan_response(plan) for plan in Plan])


@router.get("/me/entitlement")
def get_entitlement(
    user: CurrentUser, verifiers: VerifiersDependency, db_session: DbSession, clock: ClockDependency
) -> EntitlementResponse:
    return read_entitlement(db_session, verifiers, user.id, clock.get_time())


@router.post("/purchases")
def confirm_purchase(
    body: PurchaseRequest,
    user: CurrentUser,
    verifiers: VerifiersDependency,
    database: DatabaseDependency,
    clock: ClockDependency,
) -> EntitlementResponse:
    """Ask the store about a new or restored purchase, and apply its answer. Idempotent."""
    now = clock.get_time()
    with database.open_session() as db_session:
        purchases.confirm_purchase(db_session, verifiers, body, user.id, now)
        return read_entitlement(db_session, verifiers, user.id, now)


@router.get("/me/ledger")
def list_ledger_entries(
    user: CurrentUser,
    db_session: DbSession,
    clock: ClockDependency,
    cursor: Annotated[str | None, Query(pattern=r"^[0-9]{1,18}$")] = None,
) -> Page[CreditLedgerEntryResponse]:
    """List the entries of every period, newest first."""
    # Reading the entitlement adds the grant of a Free period that has just begun.
    entitlements.get_entitlement(db_session, user.id, clock.get_time())
    entries = ledger.list_ledger_entries(
        db_session, user.id, int(cursor) if cursor else None, LEDGER_PAGE_SIZE + 1
    )
    return Page(
        items=[
            CreditLedgerEntryResponse.model_validate(entry) for entry in entries[:LEDGER_PAGE_SIZE]
        ],
        next_cursor=str(entries[-1].sequence_number) if len(entries) > LEDGER_PAGE_SIZE else None,
    )
