"""The single definition of allowances, client access, costs and session caps."""

from dataclasses import dataclass

from sitwith.core.enums import Difficulty, Plan, SessionMode

CREDITS_PER_MINUTE = {SessionMode.TEXT: 1, SessionMode.VOICE: 1, SessionMode.VIDEO: 3}
DEFAULT_CAP_MINUTES = {SessionMode.TEXT: 10, SessionMode.VOICE: 10, SessionMode.VIDEO: 10}
EXTENDED_CAP_MINUTES = {SessionMode.TEXT: 15, SessionMode.VOICE: 15, SessionMode.VIDEO: 10}


@dataclass(frozen=True)
class PlanTerms:
    monthly_credits: int
    includes_advanced_clients: bool
    cap_minutes: dict[SessionMode, int]


PLAN_TERMS = {
    Plan.FREE: PlanTerms(10, includes_advanced_clients=False, cap_minutes=DEFAULT_CAP_MINUTES),
    Plan.STANDARD: PlanTerms(36, includes_advanced_clients=True, cap_minutes=DEFAULT_CAP_MINUTES),
    Plan.PRO: PlanTerms(60, includes_advanced_clients=True, cap_minutes=DEFAULT_CAP_MINUTES),
    Plan.MAX: PlanTerms(120, includes_advanced_clients=True, cap_minutes=EXTENDED_CAP_MINUTES),
}

# The same in both stores.
PRODUCT_IDS: dict[Plan, str] = {
    plan: f"app.sitwith.{plan}.monthly" for plan in Plan if plan is not Plan.FREE
}


def is_client_locked(plan: Plan, difficulty: Difficulty) -> bool:
    return difficulty is Difficulty.ADVANCED and not PLAN_TERMS[plan].includes_advanced_clients


def is_upgrade(current_plan: Plan, new_plan: Plan) -> bool:
    return PLAN_TERMS[new_plan].monthly_credits > PLAN_TERMS[current_plan].monthly_credits
