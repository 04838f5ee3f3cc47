export const ratingAnchors = [
  { value: 1, id: "unhelpful" },
  { value: 2, id: "partlyThere" },
  { value: 3, id: "sound" },
  { value: 4, id: "skilful" },
  { value: 5, id: "exceptional" },
] as const

/** The anchor that is nearest to a turn's rating or to a mean rating. */
export function findNearestAnchor(rating: number) {
  return ratingAnchors.find(({ value }) => value >= Math.round(rating)) ?? ratingAnchors[4]
}
