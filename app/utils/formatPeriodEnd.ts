import { format } from "date-fns/format"

import type { Entitlement } from "@/services/api/types"

export function formatPeriodEnd({ periodEnd }: Entitlement): string {
  return format(periodEnd, "d MMMM")
}
