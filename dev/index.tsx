import "./browser.css"

import { registerRootComponent } from "expo"

import { App } from "@/App"

import { createDevServices } from "./createDevServices"
import { FakeStoreDialog } from "./FakeStoreDialog"

const services = createDevServices()

registerRootComponent(function DevApp() {
  return (
    <>
      <App services={services} />
      <FakeStoreDialog />
    </>
  )
})
