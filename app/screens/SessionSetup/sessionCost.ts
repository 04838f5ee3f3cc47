import type { Entitlement, SessionMode } from "@/services/api/types"

/** Returns the whole minutes of `mode` that the balance pays for. */
export function getAffordableMinutes(entitlement: Entitlement, mode: SessionMode): number {
  return Math.floor(entitlement.balance / entitlement.creditsPerMinute[mode])
}
