import { screen, within } from "@testing-library/react-native"

import { historyQueryKey } from "@/queries/history"
import { buildPage } from "@test/builders"
import { fakeApi } from "@test/fakeApi"
import { buildHistoryItem } from "@test/history/builders"
import { pressButton } from "@test/press"
import {
  buildEmptyFeedback,
  buildReadyFeedback,
  buildTurns,
  RATINGS,
  renderReview,
  renderReviewScreen,
  serveFeedback,
  serveSession,
  SESSION_URL,
} from "@test/reviewFixtures"

it("acceptance 6: a session with one user turn is too short for feedback", async () => {
  renderReview(buildEmptyFeedback("too_short"), { state: "ended", turns: buildTurns(1) })

  expect(await screen.findByText("Too short for feedback.")).toBeVisible()
})

it("acceptance 7: each of six user turns has a card with a rating from 1 to 5", async () => {
  renderReview()

  for (const [index, rating] of RATINGS.entries()) {
    const card = await screen.findByLabelText(`Feedback on turn ${index + 1}`)
    expect(within(card).getByText(`${rating}/5`)).toBeVisible()
  }
})

it("opens Reflection for this session", async () => {
  const { getCurrentRoute } = renderReview()

  await pressButton("Write reflection")

  expect(getCurrentRoute()).toMatchObject({
    name: "Reflection",
    params: { sessionId: "session-1" },
  })
})

it("offers to edit a reflection that exists", async () => {
  fakeApi.onGet("/reflections").reply(200, buildPage([{ sessionId: "session-1", body: "Notes" }]))

  renderReview()

  expect(await screen.findByText("Edit reflection")).toBeVisible()
})

it("opens Setup with the same choices on Practise again", async () => {
  const choices = {
    clientId: "priya",
    approach: "cbt",
    mode: "voice",
    focusSkill: "silence",
  } as const
  const { getCurrentRoute } = renderReview(buildReadyFeedback(), choices)

  await pressButton("Practise again")

  expect(getCurrentRoute()).toMatchObject({ name: "SessionSetup", params: choices })
})

it.each([
  [{ endReason: "user" }, /You ended/],
  [{ endReason: "cap" }, /time limit/],
  [{ endReason: "credits" }, /credits ran out/],
  [{ endReason: "user", endDetail: "idle_timeout" }, /five idle minutes/],
  [{ endReason: "error", endDetail: "connection_lost" }, /connection was lost/],
  [{ endReason: "error", endDetail: "server_error" }, /fault on our side/],
] as const)("says why the session ended for %j", async (session, expectedText) => {
  renderReview(buildEmptyFeedback("too_short"), { state: "ended", ...session })

  expect(await screen.findByText(expectedText)).toBeVisible()
})

it("reloads a session that was still live once its feedback arrives", async () => {
  renderReview(buildEmptyFeedback("pending"), { state: "live", endReason: null })
  await screen.findByText(/still closing/)

  serveSession({ endReason: "error", endDetail: "connection_lost" })
  serveFeedback(buildReadyFeedback())

  expect(await screen.findByText(/connection was lost/)).toBeVisible()
})

it("offers Retry when the session times out", async () => {
  fakeApi.onGet(SESSION_URL).timeout()
  serveFeedback(buildReadyFeedback())
  renderReviewScreen()
  await screen.findByText(/took too long/)
  serveSession()

  await pressButton("Retry")

  expect(await screen.findByText("Response 1")).toBeVisible()
})

it("writes the mean rating to the cached History item", async () => {
  const item = buildHistoryItem({ id: "session-1", state: "feedback_pending", meanRating: null })
  const { queryClient } = renderReview()
  queryClient.setQueryData(historyQueryKey, { pages: [{ items: [item] }], pageParams: [null] })

  await screen.findByText("Next time")

  expect(queryClient.getQueryData(historyQueryKey)).toMatchObject({
    pages: [{ items: [{ state: "feedback_ready", meanRating: 3 }] }],
  })
})
