import { buildHistoryItem } from "@test/history/builders"

import { groupByDay } from "./daySections"

it("groups sessions by local day", () => {
  const times = [
    new Date(2027, 0, 1, 9),
    new Date(2027, 0, 1, 0, 1),
    new Date(2026, 11, 31, 23, 59),
  ]

  const sections = groupByDay(
    times.map((time) => buildHistoryItem({ startedAt: time.toISOString() })),
  )

  expect(sections.map((section) => section.data.length)).toEqual([2, 1])
})
