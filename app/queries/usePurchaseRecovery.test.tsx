import { focusManager } from "@tanstack/react-query"
import { act, renderAsync, screen, waitFor } from "@testing-library/react-native"

import { App } from "@/App"
import {
  acceptPurchases,
  createFakeBilling,
  standardPurchaseOptions,
} from "@test/billing/fakePurchases"
import { createTestServices } from "@test/createTestServices"
import { fakeApi, getRequestBodies } from "@test/fakeApi"
import { setOnline } from "@test/network"
import { pressButton } from "@test/press"

async function launchWithUnfinishedPurchase() {
  const billing = createFakeBilling("success")
  await billing.purchase(standardPurchaseOptions)
  await renderAsync(<App services={createTestServices({ billing })} />)
}

async function failConfirmationAtLaunch() {
  fakeApi.onPost("/purchases").networkError()
  await launchWithUnfinishedPurchase()
  await waitFor(() => expect(getRequestBodies("post", "/purchases")).toHaveLength(1))
  await screen.findByText("10 credits")
  acceptPurchases()
}

it("completes an interrupted purchase at the next launch", async () => {
  acceptPurchases()

  await launchWithUnfinishedPurchase()

  expect(await screen.findByText("36 credits")).toBeOnTheScreen()
})

it("completes an interrupted purchase on reconnection", async () => {
  await failConfirmationAtLaunch()

  setOnline(false)
  setOnline(true)

  expect(await screen.findByText("36 credits")).toBeOnTheScreen()
})

it("completes an interrupted purchase on return to the foreground", async () => {
  await failConfirmationAtLaunch()

  act(() => focusManager.setFocused(false))
  act(() => focusManager.setFocused(true))

  expect(await screen.findByText("36 credits")).toBeOnTheScreen()
})

it("shows success when a pending purchase is approved while Plans is open", async () => {
  acceptPurchases()
  const billing = createFakeBilling("pending", "activate")
  await renderAsync(<App services={createTestServices({ billing })} />)
  await pressButton("10 credits")
  await screen.findByText("£9.99")
  await pressButton("Choose Standard")
  await screen.findByText(/awaiting approval/)

  await act(() => billing.openManagement())

  expect(await screen.findByText("Welcome to Standard")).toBeOnTheScreen()
})
