import { registerRootComponent } from "expo"

import { App } from "@/App"
import { getApiUrl } from "@/config/apiUrl"
import { createDeviceServices } from "@/services/createDeviceServices"

const services = createDeviceServices(getApiUrl())

registerRootComponent(function ProductionApp() {
  return <App services={services} />
})
