import type { ApisauceInstance } from "apisauce"

import type { TokenStore } from "./auth/tokenStore"
import type { BillingService } from "./billing/BillingService"
import type { LiveSessionServices } from "./liveSessionServices"
import type { SharingService } from "./sharing/SharingService"

/** What the app needs from its environment. Each entry point builds its own implementations. */
export interface Services {
  apiUrl: string
  httpClient: ApisauceInstance
  tokenStore: TokenStore
  openDeviceSettings: () => Promise<void>
  liveSession: LiveSessionServices
  billing: BillingService
  sharing: SharingService
}
