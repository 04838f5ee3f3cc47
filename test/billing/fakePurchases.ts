import type { Entitlement } from "@/services/api/types"

import { FakeBillingService } from "../../dev/FakeBillingService"
import { buildCatalogue, buildEntitlement, buildPage } from "../builders"
import { fakeApi } from "../fakeApi"

export const standardPurchaseOptions = {
  productId: "app.sitwith.standard.monthly",
  userId: "user-1",
  isDowngrade: false,
}

/** A store whose dialogs are answered with `choices` in order, and then dismissed. */
export function createFakeBilling(...choices: (string | null)[]): FakeBillingService {
  return new FakeBillingService(jest.fn().mockImplementation(async () => choices.shift() ?? null))
}

/** Makes the API answer for a user with this entitlement. */
export function serveEntitlement(overrides: Partial<Entitlement>): Entitlement {
  const entitlement = buildEntitlement(overrides)
  fakeApi.onGet("/me/entitlement").reply(200, entitlement)
  fakeApi.onGet("/clients").reply(200, buildPage(buildCatalogue(entitlement.plan)))
  return entitlement
}

/** Makes the API grant the plan that a fake purchase token describes. */
export function acceptPurchases(): void {
  fakeApi.onPost("/purchases").reply(({ data }) => {
    const { plan, renewalPlan } = JSON.parse(JSON.parse(data).purchaseToken)
    return [200, serveEntitlement({ plan, renewalPlan: renewalPlan ?? "free" })]
  })
}
