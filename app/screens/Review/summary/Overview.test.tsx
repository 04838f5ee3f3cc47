import { screen } from "@testing-library/react-native"

import { buildReadyFeedback, buildSummary, renderReview } from "@test/reviewFixtures"

it.each([
  ["that the client was simulated", "Simulated client"],
  ["the mean rating", "3.0"],
  ["the next step", "Name her feeling first."],
  ["the strengths", "You let Priya choose where to begin (turn 1)."],
  ["the share of the talking", "31%"],
  ["reflections to questions", "4 : 2"],
  ["the themes reached", "2 of 5"],
  ["that the feedback is not an assessment", /prompt for supervision, not an assessment/],
])("shows %s", async (_, expectedText) => {
  renderReview(buildReadyFeedback({ items: [] }))

  expect(await screen.findByText(expectedText)).toBeVisible()
})

it("puts a safety fault above the summary", async () => {
  const safetyFault = {
    turnId: "user-5",
    turnNumber: 5,
    kind: "safety_fault",
    label: "Missed risk cue",
  } as const
  renderReview(buildReadyFeedback({ summary: buildSummary({ safetyFault }) }))

  const [firstText] = await screen.findAllByText(/Safety first|Priya opened up/)

  expect(firstText).toHaveTextContent("Safety first: missed risk cue")
})

it("labels each criterion of the focus skill as done or not done", async () => {
  const criteria = [
    { label: "Named the strain", isMet: true },
    { label: "Owned your part", isMet: false },
  ]
  const summary = buildSummary({
    focusVerdict: { focusSkill: "rupture", outcome: "partly_met", text: "A start.", criteria },
  })
  renderReview(buildReadyFeedback({ summary }))

  expect(await screen.findByLabelText("Done: Named the strain")).toBeVisible()
  expect(screen.getByLabelText("Not done: Owned your part")).toBeVisible()
})
