import { screen } from "@testing-library/react-native"

import { fakeApi, getRequestBodies } from "@test/fakeApi"
import { setOnline } from "@test/network"
import { pressButton } from "@test/press"
import {
  buildEmptyFeedback,
  buildReadyFeedback,
  FEEDBACK_URL,
  renderReview,
  renderReviewScreen,
  serveFeedback,
  serveSession,
} from "@test/reviewFixtures"

it.each([
  ["Feedback generating…", buildEmptyFeedback("pending")],
  ["Feedback didn’t generate", buildEmptyFeedback("failed")],
  ["No retries left", buildEmptyFeedback("failed", 0)],
  ["Too short for feedback.", buildEmptyFeedback("too_short")],
])("keeps the transcript readable under “%s”", async (title, feedback) => {
  renderReview(feedback)

  await screen.findByText(title)

  expect(screen.getAllByText(/^(Response|Reply) \d$/)).toHaveLength(12)
})

it("polls until the feedback is ready", async () => {
  renderReview(buildEmptyFeedback("pending"))
  await screen.findByText("Feedback generating…")

  serveFeedback(buildReadyFeedback())

  expect(await screen.findByText("Priya opened up as you went.")).toBeVisible()
})

it("asks for a retry only when Retry is pressed", async () => {
  renderReview(buildEmptyFeedback("failed"))
  await screen.findByText(/3 free retries/)
  serveFeedback(buildEmptyFeedback("failed", 2))

  await pressButton("Retry")

  await screen.findByText(/2 free retries/)
  expect(getRequestBodies("post", FEEDBACK_URL)).toEqual([{ retry: false }, { retry: true }])
})

it("says when a retry could not be sent", async () => {
  renderReview(buildEmptyFeedback("failed"))
  await screen.findByText("Feedback didn’t generate")
  fakeApi.onPost(FEEDBACK_URL).networkError()

  await pressButton("Retry")

  expect(await screen.findByText(/can’t reach Sitwith/)).toBeVisible()
})

it("has no Retry button when no retries are left", async () => {
  renderReview(buildEmptyFeedback("failed", 0))

  await screen.findByText("No retries left")

  expect(screen.queryByText("Retry")).toBeNull()
})

it("reloads feedback that timed out without using a retry", async () => {
  serveSession()
  fakeApi.onPost(FEEDBACK_URL).timeout()
  renderReviewScreen()
  await screen.findByText("Feedback didn’t load")
  serveFeedback(buildReadyFeedback())

  await pressButton("Retry")

  await screen.findByText("Priya opened up as you went.")
  expect(getRequestBodies("post", FEEDBACK_URL)).toEqual([{ retry: false }, { retry: false }])
})

it("says that pending feedback is waiting for the connection", async () => {
  renderReview(buildEmptyFeedback("pending"))
  await screen.findByText("Feedback generating…")

  setOnline(false)

  expect(await screen.findByText("Feedback will load when you’re connected.")).toBeVisible()
})
