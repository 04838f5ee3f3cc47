import { fireEvent, screen } from "@testing-library/react-native"

import type { FeedbackItem } from "@/queries/feedback"
import { fakeApi, getRequestBodies } from "@test/fakeApi"
import { pressButton } from "@test/press"
import {
  buildAttempt,
  buildFeedbackItem,
  buildReadyFeedback,
  buildTurns,
  renderReview,
  SESSION_URL,
} from "@test/reviewFixtures"

const ATTEMPTS_URL = `${SESSION_URL}/turns/user-2/attempts`

function renderSecondCard(overrides: Partial<FeedbackItem> = {}) {
  const feedback = buildReadyFeedback({ items: [buildFeedbackItem(2, overrides)] })
  renderReview(feedback, { turns: buildTurns(2) })
}

function getInput() {
  return screen.getByLabelText("What would you say instead?")
}

async function typeAttempt(text: string) {
  renderSecondCard()
  await pressButton("Try this turn again")
  fireEvent.changeText(getInput(), text)
}

async function sendAttempt() {
  await typeAttempt("You sound frightened.")
  await pressButton("See what happens")
}

it("shows the new rating and what the client would have said", async () => {
  fakeApi.onPost(ATTEMPTS_URL).reply(200, buildAttempt(1))

  await sendAttempt()

  expect(await screen.findByText("Attempt reply 1")).toBeOnTheScreen()
  expect(screen.getByText("4/5")).toBeOnTheScreen()
})

it("keeps the turn's own rating", async () => {
  fakeApi.onPost(ATTEMPTS_URL).reply(200, buildAttempt(1))
  await sendAttempt()
  await screen.findByText("Attempt reply 1")

  await pressButton("Close")

  expect(screen.getByText(/^\d\/5$/)).toHaveTextContent("2/5")
})

it("counts down the tries", async () => {
  fakeApi.onPost(ATTEMPTS_URL).reply(200, buildAttempt(1))

  await sendAttempt()

  expect(await screen.findByText(/2 tries left/)).toBeOnTheScreen()
})

it("has no input once three tries are used", async () => {
  renderSecondCard({ attempts: [1, 2, 3].map((number) => buildAttempt(number)) })

  await pressButton("See your tries")

  expect(screen.getByText("You’ve used your three tries for this turn.")).toBeOnTheScreen()
  expect(screen.queryByLabelText("What would you say instead?")).toBeNull()
})

it("keeps typed text when the sheet is closed and reopened", async () => {
  await typeAttempt("Half a thought")

  await pressButton("Close")
  await pressButton("Try this turn again")

  expect(getInput()).toHaveDisplayValue("Half a thought")
})

it("resends a failed attempt with the same id", async () => {
  fakeApi.onPost(ATTEMPTS_URL).timeout()
  await sendAttempt()
  await screen.findByText(/took too long/)
  fakeApi.onPost(ATTEMPTS_URL).reply(200, buildAttempt(1))

  await pressButton("See what happens")

  await screen.findByText("Attempt reply 1")
  const [firstBody, secondBody] = getRequestBodies("post", ATTEMPTS_URL)
  expect(secondBody).toEqual(firstBody)
})

it.each([
  ["blank", "   "],
  ["over the turn limit", "a".repeat(2001)],
])("cannot send text that is %s", async (_, text) => {
  await typeAttempt(text)

  expect(screen.getByLabelText("See what happens")).toBeDisabled()
})

it("offers support when the attempt says that the user is at risk", async () => {
  fakeApi.onPost(ATTEMPTS_URL).reply(200, buildAttempt(1, { isUserAtRisk: true }))

  await sendAttempt()

  expect(await screen.findByText("Call Samaritans on 116 123")).toBeOnTheScreen()
})
