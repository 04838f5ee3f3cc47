import type { WeeklyRating } from "@/queries/progress"

export const MIN_RATING = 1
export const MAX_RATING = 5

export interface RatingPoint {
  /** The number of weeks since the first rated week. A jump between two points is a gap. */
  weekIndex: number
  weekStart: string
  rating: number
  sessionCount: number
}

export interface Trend {
  direction: "rising" | "falling" | "level"
  change: number
  weekCount: number
}

const weekCountsByRange = { quarter: 12, year: 52, all: Infinity }

export type ChartRange = keyof typeof weekCountsByRange

/** Returns the ranges that would each show a different number of weeks. */
export function listChartRanges(weekCount: number): ChartRange[] {
  const limitedRanges = ["quarter", "year"] as const
  return [...limitedRanges.filter((range) => weekCountsByRange[range] < weekCount), "all"]
}

/** Returns the rated weeks in `range`, which ends at the latest rated week. */
export function listRatingPoints(weeks: WeeklyRating[], range: ChartRange): RatingPoint[] {
  const firstWeekIndex = weeks.length - weekCountsByRange[range]
  return weeks.flatMap(({ weekStart, meanRating, ratedSessionCount }, weekIndex) =>
    meanRating === null || weekIndex < firstWeekIndex
      ? []
      : [{ weekIndex, weekStart, rating: meanRating, sessionCount: ratedSessionCount }],
  )
}

/** Splits `points` into segments of consecutive weeks. */
export function splitAtGaps(points: RatingPoint[]): RatingPoint[][] {
  const segments: RatingPoint[][] = []
  for (const point of points) {
    const segment = segments.at(-1)
    if (segment?.at(-1)?.weekIndex === point.weekIndex - 1) segment.push(point)
    else segments.push([point])
  }
  return segments
}

/** Compares the first and last points as they are displayed, to one decimal place. */
export function computeTrend(points: RatingPoint[]): Trend | undefined {
  const [first, last] = [points.at(0), points.at(-1)]
  if (!first || !last || first === last) return undefined
  const change = roundRating(roundRating(last.rating) - roundRating(first.rating))
  const weekCount = last.weekIndex - first.weekIndex + 1
  if (change === 0) return { direction: "level", change, weekCount }
  return { direction: change > 0 ? "rising" : "falling", change: Math.abs(change), weekCount }
}

export function findNearestPoint(points: RatingPoint[], weekIndex: number): RatingPoint {
  const getDistance = (point: RatingPoint) => Math.abs(point.weekIndex - weekIndex)
  return points.reduce((nearest, point) =>
    getDistance(point) < getDistance(nearest) ? point : nearest,
  )
}

function roundRating(rating: number): number {
  return Number(rating.toFixed(1))
}
