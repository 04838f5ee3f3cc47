from dataclasses import asdict
from typing import Annotated

from fastapi import APIRouter, Query

from sitwith.accounts.dependencies import CurrentUser
from sitwith.billing import entitlements, ledger
from sitwith.billing.models import Entitlement
from sitwith.billing.plans import CREDITS_PER_MINUTE, PLAN_TERMS
from sitwith.billing.schemas import CreditLedgerEntryResponse, EntitlementResponse, PlanResponse
from sitwith.core.dependencies import ClockDependency, DbSession
from sitwith.core.enums import Plan
from sitwith.core.schemas import Page

LEDGER_PAGE_SIZE = 200

router = APIRouter(tags=["billing"])


def build_plan_response(plan: Plan) -> PlanResponse:
    return PlanResponse.model_validate(
        {"plan": plan, "credits_per_minute": CREDITS_PER_MINUTE, **asdict(PLAN_TERMS[plan])}
    )


def build_entitlement_response(entitlement: Entitlement) -> EntitlementResponse:
    plan_fields = dict(build_plan_response(entitlement.plan))
    return EntitlementResponse.model_validate(
        {**plan_fields, **entitlement.model_dump(), "balance": entitlement.balance}
    )


@router.get("/plans")
async def list_plans(user: CurrentUser) -> Page[PlanResponse]:
    return Page(items=[build_plan_response(plan) for plan in Plan])


@router.get("/me/entitlement")
def get_entitlement(
    user: CurrentUser, db_session: DbSession, clock: ClockDependency
) -> EntitlementResponse:
    entitlement = entitlements.get_entitlement(db_session, user.id, clock.get_time())
    return build_entitlement_response(entitlement)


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
