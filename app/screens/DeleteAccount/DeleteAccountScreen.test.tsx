import { fireEventAsync, renderAsync, screen } from "@testing-library/react-native"

import { App } from "@/App"
import { UserStorage } from "@/services/storage/UserStorage"
import { serveEntitlement } from "@test/billing/fakePurchases"
import { createTestServices } from "@test/createTestServices"
import { fakeApi } from "@test/fakeApi"
import { setOnline } from "@test/network"
import { pressButton } from "@test/press"

import { confirmationSchema } from "./confirmationSchema"

async function openDeleteAccount() {
  const services = createTestServices()
  await renderAsync(<App services={services} />)
  await screen.findByText(/^\d+ credits$/)
  await pressButton("Settings")
  await pressButton("Delete account and data")
  return services
}

async function submitConfirmation(text) {
  await fireEventAsync.changeText(screen.getByLabelText("Type DELETE to confirm"), text)
  await pressButton("Delete my account")
}

it("acceptance 12: account deletion returns to onboarding with no data on the device", async () => {
  fakeApi.onDelete("/me").reply(204)
  const storage = new UserStorage("user-1")
  const { tokenStore } = await openDeleteAccount()
  expect(await storage.entries()).not.toEqual([])

  await submitConfirmation("DELETE")

  expect(await screen.findByText("I understand, continue")).toBeOnTheScreen()
  expect(tokenStore.readCredentials()).toBeNull()
  expect(await storage.entries()).toEqual([])
})

it.each(["delete", " Delete "])("accepts the confirmation %j", (confirmation) => {
  expect(confirmationSchema.isValidSync({ confirmation })).toBe(true)
})

it.each(["", "DELET"])("deletes nothing with the confirmation %j", async (text) => {
  await openDeleteAccount()

  await submitConfirmation(text)

  expect(await screen.findByText("Type the word DELETE to go ahead.")).toBeOnTheScreen()
  expect(fakeApi.history.delete).toEqual([])
})

it("keeps the sign-in and the cached data when the request fails", async () => {
  fakeApi.onDelete("/me").timeout()
  const { tokenStore } = await openDeleteAccount()

  await submitConfirmation("DELETE")

  expect(await screen.findByText(/That took too long/)).toBeOnTheScreen()
  expect(tokenStore.readCredentials()).not.toBeNull()
  expect(await new UserStorage("user-1").entries()).not.toEqual([])
})

it("clears the device when the deletion gets a 401", async () => {
  fakeApi.onDelete("/me").reply(401, { code: "unauthorized" })
  await openDeleteAccount()

  await submitConfirmation("DELETE")
  await screen.findByText(/You’ve been signed out/)

  expect(await new UserStorage("user-1").entries()).toEqual([])
})

it("disables deletion while offline", async () => {
  await openDeleteAccount()

  setOnline(false)

  expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled()
})

it("offers the CPD export", async () => {
  await openDeleteAccount()

  await pressButton("Export CPD log")

  expect(await screen.findByRole("heading", { name: "Export CPD log" })).toBeOnTheScreen()
})

it.each([
  [{ plan: "pro", store: "play_store" }, /Cancel them in Google Play/],
  [{ plan: "free", storeStatus: "billing_issue" }, /Cancel them in the App Store/],
])("tells a user with %j to cancel in the store", async (entitlement, expected) => {
  serveEntitlement(entitlement)

  await openDeleteAccount()

  expect(screen.getByText(expected)).toBeOnTheScreen()
})

it("omits the store reminder for a Free user", async () => {
  await openDeleteAccount()

  expect(screen.queryByText("Cancel your subscription")).not.toBeOnTheScreen()
})
