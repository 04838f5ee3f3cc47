import { screen } from "@testing-library/react-native"
import { openBrowserAsync } from "expo-web-browser"

import { createFakeBilling, serveEntitlement } from "@test/billing/fakePurchases"
import { fakeApi, resetFakeApi } from "@test/fakeApi"
import { setOnline } from "@test/network"
import { pressButton, pressControl } from "@test/press"
import { renderScreen } from "@test/render"

import { PlansScreen } from "./PlansScreen"

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }))

function renderPlans(billing = createFakeBilling()) {
  return renderScreen("Plans", PlansScreen, { services: { billing } })
}

it("lists each plan with its store price, credits and client access", async () => {
  renderPlans()
  await screen.findByText("£9.99")

  const [free, standard, pro, max] = screen.getAllByRole("radio")

  expect(free).toHaveTextContent(/Free.*Current plan.*10 credits.*Starter clients/)
  expect(standard).toHaveTextContent(/Standard.*£9.99 a month.*36 credits.*Every client/)
  expect(pro).toHaveTextContent(/Pro.*£14.99 a month.*60 credits.*Every client/)
  expect(max).toHaveTextContent(/Max.*£24.99 a month.*120 credits.*up to 15 minutes/)
})

it("shows the balance and the reset date", async () => {
  serveEntitlement({ balance: 7 })

  renderPlans()

  expect(await screen.findByText("7 of 10 credits left")).toBeOnTheScreen()
  expect(screen.getByText("Resets 3 February")).toBeOnTheScreen()
})

it("says when a cancelled plan ends", async () => {
  serveEntitlement({ plan: "pro", renewalPlan: "free" })

  renderPlans()

  expect(await screen.findByText(/Pro lasts until 3 February.*Free/)).toBeOnTheScreen()
})

it.each([
  ["pro", /Update your details in the App Store to keep Pro/],
  ["free", /you’re on Free for now/],
])("shows the billing-issue banner on %s", async (plan, expected) => {
  serveEntitlement({ plan, storeStatus: "billing_issue" })

  renderPlans()

  expect(await screen.findByText(expected)).toBeOnTheScreen()
})

it("loads the plans on Retry after a server error", async () => {
  fakeApi.onGet("/plans").reply(500)
  renderPlans()
  await screen.findByText("That didn’t load")
  resetFakeApi()

  await pressButton("Retry")

  expect(await screen.findByText("£9.99")).toBeOnTheScreen()
})

it("loads the prices on Retry after the store was unavailable", async () => {
  const billing = createFakeBilling()
  jest.spyOn(billing, "getPlans").mockRejectedValueOnce(new Error("unavailable"))
  renderPlans(billing)

  await pressButton("Retry")

  expect(await screen.findByText("£9.99")).toBeOnTheScreen()
})

it("disables the purchase when the store has no products", async () => {
  const billing = createFakeBilling()
  jest.spyOn(billing, "getPlans").mockResolvedValue([])

  renderPlans(billing)

  expect(await screen.findByText(/can’t be bought from the App Store/)).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Choose Standard" })).toBeDisabled()
})

it("disables the purchase when the server cannot verify the device's store", async () => {
  serveEntitlement({ configuredStores: ["play_store"] })

  renderPlans()
  await screen.findByText("£9.99")

  expect(screen.getByRole("button", { name: "Choose Standard" })).toBeDisabled()
})

it("disables the purchase while offline", async () => {
  renderPlans()
  await screen.findByText("£9.99")

  setOnline(false)

  expect(screen.getByText(/Connect to change your plan/)).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Choose Standard" })).toBeDisabled()
})

it("opens the store's subscription management", async () => {
  const billing = createFakeBilling()
  const openManagement = jest.spyOn(billing, "openManagement")
  renderPlans(billing)

  await pressControl("link", "Manage subscription")

  expect(openManagement).toHaveBeenCalledTimes(1)
})

it("sends a subscriber of the other store there, in place of a second purchase", async () => {
  serveEntitlement({ plan: "standard", store: "play_store" })
  renderPlans()

  await pressButton("Change in Google Play")

  expect(openBrowserAsync).toHaveBeenCalledWith(
    "https://play.google.com/store/account/subscriptions",
  )
})
