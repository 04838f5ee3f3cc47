import { fireEventAsync, screen } from "@testing-library/react-native"

import { buildPage, buildSession } from "@test/builders"
import { fakeApi } from "@test/fakeApi"
import { renderScreen } from "@test/render"

import { CreditHistoryScreen } from "./CreditHistoryScreen"

function buildEntry(overrides) {
  const at = "2027-01-10T12:00:00Z"
  return {
    id: "entry-1",
    periodId: "period-1",
    sessionId: null,
    delta: 10,
    reason: "grant",
    at,
    ...overrides,
  }
}

it.each([
  ["grant", 10, null, /^Monthly credits, .*10 credits added/],
  ["session_minute", -1, "session-1", /^Text with Priya, .*1 credit used/],
  ["session_minute", -3, "session-2", /^Practice session, .*3 credits used/],
  ["session_minute", -1, null, /^Deleted session, .*1 credit used/],
  ["refund", 1, "session-1", /^Refund for a failed session, .*1 credit added/],
])("describes a %s of %i with sessionId=%s", async (reason, delta, sessionId, expected) => {
  fakeApi.onGet("/sessions").reply(200, buildPage([buildSession()]))
  fakeApi.onGet("/me/ledger").reply(200, buildPage([buildEntry({ reason, delta, sessionId })]))

  renderScreen("CreditHistory", CreditHistoryScreen)

  expect(await screen.findByLabelText(expected)).toBeOnTheScreen()
})

it("loads the next page at the end of the list", async () => {
  fakeApi
    .onGet("/me/ledger")
    .reply(({ params }) => [
      200,
      params.cursor === "7"
        ? buildPage([buildEntry({ id: "entry-2", delta: 36 })])
        : buildPage([buildEntry()], "7"),
    ])
  renderScreen("CreditHistory", CreditHistoryScreen)

  await fireEventAsync(await screen.findByText("+10"), "endReached")

  expect(await screen.findByText("+36")).toBeOnTheScreen()
})
