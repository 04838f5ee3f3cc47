import { renderHookAsync } from "@testing-library/react-native"

import { createFakeBilling } from "@test/billing/fakePurchases"
import { buildEntitlement } from "@test/builders"
import { fakeApi } from "@test/fakeApi"
import { createTestProviders } from "@test/render"

import { useConfirmPurchases } from "./purchases"

async function confirmPurchases(purchaseTokens) {
  const billing = createFakeBilling()
  const finishPurchase = jest.spyOn(billing, "finishPurchase")
  const { wrapper } = createTestProviders({ services: { billing } })
  const { result } = await renderHookAsync(useConfirmPurchases, { wrapper })
  return { status: await result.current(purchaseTokens), finishPurchase }
}

it.each([
  [200, buildEntitlement({ plan: "standard" })],
  [409, { code: "purchase_inactive" }],
])("finishes a purchase that the server applied with status %i", async (statusCode, body) => {
  fakeApi.onPost("/purchases").reply(statusCode, body)

  const { finishPurchase } = await confirmPurchases(["1001"])

  expect(finishPurchase).toHaveBeenCalledWith("1001")
})

it.each([
  ["store_unavailable", 503],
  ["store_not_configured", 403],
  ["purchase_invalid", 400],
  ["purchase_pending", 409],
  ["purchase_belongs_to_another_account", 409],
])("leaves a purchase unfinished after %s", async (code, statusCode) => {
  fakeApi.onPost("/purchases").reply(statusCode, { code })

  const { finishPurchase } = await confirmPurchases(["1001"])

  expect(finishPurchase).not.toHaveBeenCalled()
})

it("confirms a valid purchase that follows a refused one", async () => {
  fakeApi.onPost("/purchases").replyOnce(409, { code: "purchase_belongs_to_another_account" })
  fakeApi.onPost("/purchases").replyOnce(200, buildEntitlement({ plan: "standard" }))

  const { status } = await confirmPurchases(["1001", "1002"])

  expect(status).toBe("confirmed")
})

it("reports a subscription on hold as a billing issue", async () => {
  fakeApi.onPost("/purchases").reply(200, buildEntitlement({ storeStatus: "billing_issue" }))

  const { status } = await confirmPurchases(["1001"])

  expect(status).toBe("billing_issue")
})
