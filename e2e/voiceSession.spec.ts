import { endSession, expect, startSession } from "./fixtures"
import {
  expectFeedbackCards,
  HEARD_WORDS,
  holdToTalk,
  measureNextReplyPeak,
  test,
} from "./spokenSession"

const MIN_AUDIBLE_PEAK = 0.1

test("push-to-talk gives a transcript, an audible reply and cards in Review", async ({
  libraryPage: page,
}) => {
  await startSession(page, "Priya", "Voice")
  const replyPeak = measureNextReplyPeak(page)

  await holdToTalk(page)
  await expect(page.getByText(HEARD_WORDS)).toBeVisible()
  expect(await replyPeak).toBeGreaterThan(MIN_AUDIBLE_PEAK)

  await holdToTalk(page)
  await expect(page.getByText("Priya is speaking")).toBeVisible()
  await endSession(page)
  await expectFeedbackCards(page, 2)
})

test("open mic gives a transcript, an audible reply and cards in Review", async ({
  libraryPage: page,
}) => {
  await startSession(page, "Priya", "Voice")
  const replyPeak = measureNextReplyPeak(page)

  await page.getByRole("switch", { name: "Open mic" }).click()
  await expect(page.getByText(HEARD_WORDS)).toBeVisible()
  expect(await replyPeak).toBeGreaterThan(MIN_AUDIBLE_PEAK)

  await expect(page.getByText("Priya is listening")).toBeVisible()
  await expect(page.getByText("Priya is speaking")).toBeVisible()
  await endSession(page)
  await expectFeedbackCards(page, 2)
})
