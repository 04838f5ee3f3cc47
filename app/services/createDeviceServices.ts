import { openSettings } from "expo-linking"

import { createHttpClient } from "./api/httpClient"
import { SecureTokenStore } from "./auth/tokenStore"
import type { BillingService } from "./billing/BillingService"
import { deviceLiveSessionServices } from "./deviceLiveSessionServices"
import type { Services } from "./Services"
import { DeviceSharingService } from "./sharing/DeviceSharingService"

/** `billing` is a parameter because Expo Go lacks the native billing module. */
export function createDeviceServices(apiUrl: string, billing: BillingService): Services {
  return {
    apiUrl,
    httpClient: createHttpClient(apiUrl),
    tokenStore: new SecureTokenStore(),
    openDeviceSettings: openSettings,
    liveSession: deviceLiveSessionServices,
    billing,
    sharing: new DeviceSharingService(),
  }
}
