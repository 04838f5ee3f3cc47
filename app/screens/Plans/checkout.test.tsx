import { screen } from "@testing-library/react-native"

import { ClientDetailScreen } from "@/screens/ClientDetail/ClientDetailScreen"
import { ClientLibraryScreen } from "@/screens/ClientLibrary/ClientLibraryScreen"
import {
  acceptPurchases,
  createFakeBilling,
  serveEntitlement,
  standardPurchaseOptions,
} from "@test/billing/fakePurchases"
import { fakeApi, getRequestBodies } from "@test/fakeApi"
import { pressButton, pressControl } from "@test/press"
import { renderScreen } from "@test/render"

import { PlansScreen } from "./PlansScreen"

async function openPlans(billing) {
  renderScreen("Plans", PlansScreen, { services: { billing } })
  await screen.findByText("£9.99")
}

async function openLockedClient(billing) {
  const view = renderScreen("Clients", ClientLibraryScreen, {
    services: { billing },
    otherScreens: { Plans: PlansScreen, ClientDetail: ClientDetailScreen },
  })
  await pressButton(/^Daniel/)
  await screen.findByText("£9.99")
  return view
}

beforeEach(acceptPurchases)

describe("from a locked client", () => {
  it("acceptance 2: a locked client opens Plans, and no session starts", async () => {
    const { navigation } = await openLockedClient(createFakeBilling())

    expect(screen.getByText("Practise with Daniel")).toBeOnTheScreen()
    expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual(["Clients", "Plans"])
  })

  it("acceptance 11: buying Standard gives 36 credits and unlocks advanced clients", async () => {
    await openLockedClient(createFakeBilling("success"))

    await pressButton("Choose Standard")
    expect(await screen.findByText("36 of 36 credits left")).toBeOnTheScreen()

    await pressButton("Continue to Daniel")
    expect(await screen.findByRole("button", { name: "Practise" })).toBeOnTheScreen()
  })

  it("replaces Plans with that client after a purchase", async () => {
    const { navigation } = await openLockedClient(createFakeBilling("success"))

    await pressButton("Choose Standard")
    await pressButton("Continue to Daniel")

    expect(navigation.getRootState().routes).toMatchObject([
      { name: "Clients" },
      { name: "ClientDetail", params: { clientId: "daniel" } },
    ])
  })
})

describe("purchase", () => {
  it.each([
    [null, /You haven’t been charged/],
    ["pending", /awaiting approval/],
    ["billing_issue", /That payment didn’t go through/],
    ["unavailable", /We couldn’t reach the App Store/],
  ])("explains the store choice %s without calling the server", async (choice, expected) => {
    await openPlans(createFakeBilling(choice))

    await pressButton("Choose Standard")

    expect(await screen.findByText(expected)).toBeOnTheScreen()
    expect(getRequestBodies("post", "/purchases")).toEqual([])
  })

  it.each([
    ["Max", "Upgrade to Max", false],
    ["Standard", "Switch to Standard", true],
  ])(
    "gives the store the user id and the direction of a change from Pro to %s",
    async (planName, label, isDowngrade) => {
      serveEntitlement({ plan: "pro" })
      const billing = createFakeBilling()
      const purchase = jest.spyOn(billing, "purchase")
      await openPlans(billing)

      await pressControl("radio", new RegExp(`^${planName}`))
      await pressButton(label)

      const productId = `app.sitwith.${planName.toLowerCase()}.monthly`
      expect(purchase).toHaveBeenCalledWith({ productId, userId: "user-1", isDowngrade })
    },
  )

  it("says when a downgrade starts", async () => {
    const billing = createFakeBilling("success", "success")
    await billing.purchase({ ...standardPurchaseOptions, productId: "app.sitwith.pro.monthly" })
    serveEntitlement({ plan: "pro" })
    await openPlans(billing)

    await pressControl("radio", /^Standard/)
    await pressButton("Switch to Standard")

    expect(await screen.findByText("Your change is arranged")).toBeOnTheScreen()
    expect(screen.getByText(/Pro lasts until 3 February.*Standard/)).toBeOnTheScreen()
  })

  it("retries a failed confirmation without a second purchase", async () => {
    fakeApi.onPost("/purchases").timeout()
    const billing = createFakeBilling("success")
    const purchase = jest.spyOn(billing, "purchase")
    await openPlans(billing)
    await pressButton("Choose Standard")
    await screen.findByText(/couldn’t confirm your purchase yet/)
    acceptPurchases()

    await pressButton("Confirm my purchase")

    expect(await screen.findByText("Welcome to Standard")).toBeOnTheScreen()
    expect(purchase).toHaveBeenCalledTimes(1)
  })
})

describe("restore", () => {
  it("restores the store account's subscription", async () => {
    const billing = createFakeBilling("success")
    await billing.purchase(standardPurchaseOptions)
    await openPlans(billing)

    await pressButton("Restore purchases")

    expect(await screen.findByText("Standard is restored")).toBeOnTheScreen()
  })

  it("says when there is nothing to restore", async () => {
    await openPlans(createFakeBilling())

    await pressButton("Restore purchases")

    expect(await screen.findByText(/Nothing to restore/)).toBeOnTheScreen()
  })

  it.each([
    ["purchase_inactive", /Nothing to restore/],
    ["purchase_belongs_to_another_account", /belongs to another Sitwith account/],
  ])("explains the server's %s", async (code, expected) => {
    fakeApi.onPost("/purchases").reply(409, { code })
    const billing = createFakeBilling("success")
    await billing.purchase(standardPurchaseOptions)
    await openPlans(billing)

    await pressButton("Restore purchases")

    expect(await screen.findByText(expected)).toBeOnTheScreen()
  })
})
