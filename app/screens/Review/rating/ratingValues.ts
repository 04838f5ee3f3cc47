export const ratingValues = [1, 2, 3, 4, 5] as const

/** The anchor that is nearest to a turn's rating or to a mean rating. */
export function findNearestRating(rating: number): (typeof ratingValues)[number] {
  return ratingValues.find((value) => value >= Math.round(rating)) ?? 5
}
