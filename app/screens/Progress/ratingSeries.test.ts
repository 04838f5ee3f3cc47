import { buildWeeks } from "@test/history/builders"

import {
  computeTrend,
  findNearestPoint,
  listChartRanges,
  listRatingPoints,
  splitAtGaps,
} from "./ratingSeries"

function buildPoints(ratings: (number | null)[]) {
  return listRatingPoints(buildWeeks(ratings), "all")
}

it("breaks the line at a week without a rating", () => {
  const segments = splitAtGaps(buildPoints([2, 3, null, 4]))

  expect(segments.map((segment) => segment.map((point) => point.rating))).toEqual([[2, 3], [4]])
})

it.each([
  [12, ["all"]],
  [13, ["quarter", "all"]],
  [104, ["quarter", "year", "all"]],
])("offers only the ranges that differ for %i weeks", (weekCount, expectedRanges) => {
  expect(listChartRanges(weekCount)).toEqual(expectedRanges)
})

it.each([
  [[2.84, null, 3.56], { direction: "rising", change: 0.8, weekCount: 3 }],
  [[3.5, 3.2], { direction: "falling", change: 0.3, weekCount: 2 }],
  [[3.51, 3.54], { direction: "level", change: 0, weekCount: 2 }],
  [[3.5], undefined],
])("computes the trend of %j from the displayed ratings", (ratings, expectedTrend) => {
  expect(computeTrend(buildPoints(ratings))).toEqual(expectedTrend)
})

it("selects the nearest rated week from inside a gap", () => {
  expect(findNearestPoint(buildPoints([2, null, null, 4]), 2).rating).toBe(4)
})
