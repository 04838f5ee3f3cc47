import { openSettings } from "expo-linking"

import { createHttpClient } from "./api/httpClient"
import { SecureTokenStore } from "./auth/tokenStore"
import { deviceLiveSessionServices } from "./deviceLiveSessionServices"
import type { Services } from "./Services"
import { DeviceSharingService } from "./sharing/DeviceSharingService"

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    httpClient: createHttpClient(apiUrl),
    tokenStore: new SecureTokenStore(),
    openDeviceSettings: openSettings,
    liveSession: deviceLiveSessionServices,
    sharing: new DeviceSharingService(),
  }
}
