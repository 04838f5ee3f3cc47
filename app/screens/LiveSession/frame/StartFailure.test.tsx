import { screen } from "@testing-library/react-native"

import { pressControl, renderLiveSession } from "@test/liveSession/renderLiveSession"

const READY_MESSAGE = "Priya is ready when you are"

it("connects to the socket route with the user's token", async () => {
  const { server } = await renderLiveSession("text")
  expect(server.connections).toEqual([
    { url: "wss://api.sitwith.test/sessions/live", token: "test-token" },
  ])
})

it("asks the user to connect when the server is unreachable", async () => {
  await renderLiveSession("text", { isReachable: false })
  expect(screen.getByText("Connect to start a session.")).toBeOnTheScreen()
})

it("starts on Retry once the server is reachable", async () => {
  const { server } = await renderLiveSession("text", { isReachable: false })
  server.isReachable = true
  await pressControl("Retry")
  expect(screen.getByText(READY_MESSAGE)).toBeOnTheScreen()
})

it.each(["client_locked", "insufficient_credits"])("offers Plans on %s", async (startErrorCode) => {
  const { getCurrentRoute } = await renderLiveSession("text", { startErrorCode })
  await pressControl("See plans")
  expect(getCurrentRoute()?.name).toBe("Plans")
})

it("starts after the user chooses to end the session on another device", async () => {
  await renderLiveSession("text", { startErrorCode: "session_already_live" })
  await pressControl("End it and start here")
  expect(screen.getByText(READY_MESSAGE)).toBeOnTheScreen()
})

it("goes back without ending the session on another device", async () => {
  const view = await renderLiveSession("text", { startErrorCode: "session_already_live" })
  await pressControl("Back")
  expect(view.getCurrentRoute()?.name).toBe("SessionSetup")
  expect(view.server.receivedEvents).toMatchObject([{ type: "start", endExistingSession: false }])
})

it("signs out when the socket rejects the token", async () => {
  const { services } = await renderLiveSession("text", { startErrorCode: "unauthorized" })
  expect(services.tokenStore.readCredentials()).toBeNull()
})
