import type { Tone } from "@/theme"

/** The tone of a turn's rating or of a mean rating. 3 is "Sound". */
export function getRatingTone(rating: number): Tone {
  if (rating >= 3) return "success"
  return rating >= 2 ? "warning" : "error"
}
