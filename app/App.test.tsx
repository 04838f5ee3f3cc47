import { render, screen } from "@testing-library/react-native"

import { createTestServices } from "@test/createTestServices"
import { fakeApi } from "@test/fakeApi"
import { pressButton } from "@test/press"

import { App } from "./App"

function launchApp() {
  const services = createTestServices()
  render(<App services={services} />)
  return services
}

it("opens the library for a stored token", async () => {
  launchApp()

  expect(await screen.findByText("Priya, 29")).toBeOnTheScreen()
})

it("returns to sign-in and forgets the token after a 401", async () => {
  fakeApi.onGet("/clients").reply(401, { code: "unauthorized" })

  const { tokenStore } = launchApp()

  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen()
  expect(tokenStore.readCredentials()).toBeNull()
})

it("stays signed in when the server is unreachable at launch", async () => {
  fakeApi.onGet("/me").networkError()
  const { tokenStore } = launchApp()

  await pressButton("Retry")

  expect(await screen.findByText(/can’t reach Sitwith/)).toBeOnTheScreen()
  expect(tokenStore.readCredentials()).not.toBeNull()
})
