import { screen } from "@testing-library/react-native"

import { MIXED_SCRIPT_TEXT } from "@test/history/builders"
import { FakeReflectionServer } from "@test/history/FakeReflectionServer"
import { pressButton, pressControl } from "@test/press"
import { renderWithProviders } from "@test/render"
import {
  buildEmptyFeedback,
  buildReadyFeedback,
  serveFeedback,
  serveSession,
} from "@test/reviewFixtures"

import { ShareSessionButton } from "./ShareSessionButton"

async function openSheet(feedback = buildReadyFeedback()) {
  new FakeReflectionServer().setBody(MIXED_SCRIPT_TEXT)
  serveSession()
  serveFeedback(feedback)
  const { services } = renderWithProviders(<ShareSessionButton sessionId="session-1" />)
  await pressButton("Share session")
  await screen.findByText("Share reflection as text")
  return jest.mocked(services.sharing)
}

it("leaves the transcript out of the PDF by default", async () => {
  const { sharePdf } = await openSheet()

  await pressButton("Share PDF")

  expect(sharePdf.mock.lastCall?.[1]).not.toContain("Reply 6")
})

it("includes the transcript by choice", async () => {
  const { sharePdf } = await openSheet()

  await pressControl("checkbox", "Include the transcript")
  await pressButton("Share PDF")

  expect(sharePdf.mock.lastCall?.[1]).toContain("Reply 6")
})

it("shares the reflection verbatim, followed by the simulation notice", async () => {
  const { shareText } = await openSheet()

  await pressButton("Share reflection as text")

  expect(shareText.mock.lastCall?.[1]).toContain(`${MIXED_SCRIPT_TEXT}\n\nThe client was simulated`)
})

it("says that pending feedback will be missing", async () => {
  await openSheet(buildEmptyFeedback("pending"))

  expect(screen.getByText(/Feedback isn’t ready/)).toBeOnTheScreen()
})

it("reports a failure to share", async () => {
  const { sharePdf } = await openSheet()
  sharePdf.mockRejectedValue(new Error("printing failed"))

  await pressButton("Share PDF")

  expect(await screen.findByText(/couldn’t share that/)).toBeOnTheScreen()
})
