import { registerRootComponent } from "expo"

import { App } from "@/App"
import { getApiUrl } from "@/config/apiUrl"
import { requireStoreBilling } from "@/services/billing/requireStoreBilling"
import { createDeviceServices } from "@/services/createDeviceServices"

const services = createDeviceServices(getApiUrl(), requireStoreBilling())

registerRootComponent(function ProductionApp() {
  return <App services={services} />
})
