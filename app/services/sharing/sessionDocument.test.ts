import { buildSession, buildTurn } from "@test/builders"
import { MIXED_SCRIPT_TEXT } from "@test/history/builders"
import {
  buildEmptyFeedback,
  buildFeedbackItem,
  buildReadyFeedback,
  buildSummary,
  buildTurns,
} from "@test/reviewFixtures"

import { buildSessionDocument, type SessionDocumentContent } from "./sessionDocument"

function buildDocument(overrides: Partial<SessionDocumentContent> = {}) {
  const items = [1, 2, 3].map((number) => buildFeedbackItem(number, { isBookmarked: number === 2 }))
  return buildSessionDocument({
    session: buildSession({ turns: buildTurns(3) }),
    feedback: buildReadyFeedback({ items }),
    reflectionBody: "I rushed.",
    userName: "Sam",
    includesTranscript: false,
    ...overrides,
  })
}

it.each([
  ["the simulation notice", "The client was simulated"],
  ["the reflection", "I rushed."],
  ["the summary", "Priya opened up as you went."],
])("includes %s", (_, expectedText) => {
  expect(buildDocument()).toContain(expectedText)
})

it("includes only bookmarked turns, each after the client's turn, without the transcript", () => {
  expect(buildDocument().match(/(Reply|Response|Strength) \d/g)).toEqual([
    "Reply 1",
    "Response 2",
    "Strength 2",
  ])
})

it("puts each card after its turn in the transcript", () => {
  expect(buildDocument({ includesTranscript: true })).toMatch(/Response 3.*Strength 3.*Reply 3/s)
})

it("has no summary for a session that was too short", () => {
  expect(buildDocument({ feedback: buildEmptyFeedback("too_short") })).not.toContain(
    "Feedback summary",
  )
})

it("gives each line of a reflection its own text direction", () => {
  expect(buildDocument({ reflectionBody: MIXED_SCRIPT_TEXT })).toContain(
    'dir="auto">شعرت بالقلق في البداية</p>',
  )
})

it("escapes markup wherever the user's words can appear", () => {
  const text = "<script>alert(1)</script>"
  const card = { strength: text, rationale: text, suggestion: text, isBookmarked: true }
  const summary = buildSummary({ overallText: text, strengths: [text], nextStep: text })

  const markup = buildDocument({
    session: buildSession({ turns: [buildTurn({ id: "user-1", text })] }),
    feedback: buildReadyFeedback({ summary, items: [buildFeedbackItem(1, card)] }),
    reflectionBody: text,
    userName: text,
    includesTranscript: true,
  })

  expect(markup).not.toContain("<script")
  expect(markup).toContain("&lt;script&gt;alert(1)&lt;/script&gt;")
})
