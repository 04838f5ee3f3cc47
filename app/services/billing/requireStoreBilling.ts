import { requireNativeModule } from "expo"

import type { BillingService } from "./BillingService"

/** Returns the native module in modules/store-billing. It throws in Expo Go, which lacks it. */
export function requireStoreBilling(): BillingService {
  return requireNativeModule<BillingService>("StoreBilling")
}
