import Constants from "expo-constants"
import { Platform } from "react-native"

import { getApiUrl } from "@/config/apiUrl"
import { createDeviceServices } from "@/services/createDeviceServices"
import type { Services } from "@/services/Services"

import { BrowserSharingService } from "./BrowserSharingService"
import { BrowserTokenStore } from "./BrowserTokenStore"
import { FakeBillingService } from "./FakeBillingService"
import { requestDialogChoice } from "./FakeStoreDialog"
import { browserLiveSessionServices } from "./liveSession/browserLiveSessionServices"

const DEFAULT_API_PORT = "8000"

/** The API runs beside Metro. The end-to-end tests select their own with `?apiPort=`. */
function getLocalApiUrl(isBrowser: boolean): string {
  const bundleUrl = new URL(isBrowser ? location.href : `http://${Constants.expoConfig?.hostUri}`)
  const port = bundleUrl.searchParams.get("apiPort") ?? DEFAULT_API_PORT
  return `http://${bundleUrl.hostname}:${Number(port)}`
}

function createBrowserStandIns(): Partial<Services> {
  return {
    tokenStore: new BrowserTokenStore(),
    openDeviceSettings: async () => alert("Change this site's permissions in the address bar."),
    liveSession: browserLiveSessionServices,
    sharing: new BrowserSharingService(),
  }
}

export function createDevServices(): Services {
  const isBrowser = Platform.OS === "web"
  const billing = new FakeBillingService(requestDialogChoice)
  return {
    ...createDeviceServices(getApiUrl(getLocalApiUrl(isBrowser)), billing),
    ...(isBrowser && createBrowserStandIns()),
  }
}
