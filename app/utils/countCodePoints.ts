/** The length of `text` as the server counts it. `text.length` counts UTF-16 code units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length
}
