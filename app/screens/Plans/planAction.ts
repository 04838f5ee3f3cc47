import type { Entitlement, Schemas } from "@/services/api/types"

export type PlanTerms = Schemas["PlanResponse"]

/** What the main button does: buy a plan, open the store's management, or nothing. */
export const planActionTypes = {
  subscribe: "purchase",
  upgrade: "purchase",
  downgrade: "purchase",
  cancel: "management",
  resume: "management",
  other_store: "management",
  current: "none",
  scheduled: "none",
} as const

export type PlanAction = keyof typeof planActionTypes

/** Returns the action that takes the user from `entitlement` to the `selected` plan. */
export function getPlanAction(
  entitlement: Entitlement,
  selected: PlanTerms,
  isBilledByOtherStore: boolean,
): PlanAction {
  const isCurrent = selected.plan === entitlement.plan
  if (entitlement.plan === "free") return isCurrent ? "current" : "subscribe"
  if (isCurrent) return entitlement.renewalPlan === "free" ? "resume" : "current"
  if (selected.plan === entitlement.renewalPlan) return "scheduled"
  if (selected.plan === "free") return "cancel"
  // A purchase in this device's store would be billed as well as the existing subscription.
  if (isBilledByOtherStore) return "other_store"
  return selected.monthlyCredits > entitlement.monthlyCredits ? "upgrade" : "downgrade"
}

/** Returns the next plan above the current one in `plans`, which ascend, or else the current one. */
export function getSuggestedPlan(plans: PlanTerms[], entitlement: Entitlement): PlanTerms {
  return plans.find((terms) => terms.monthlyCredits > entitlement.monthlyCredits) ?? entitlement
}
