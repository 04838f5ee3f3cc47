/** Formats a duration as `mm:ss`, rounding down to the second. */
export function formatElapsedTime(elapsedMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(elapsedMs / 1000))
  return [Math.floor(totalSeconds / 60), totalSeconds % 60]
    .map((value) => String(value).padStart(2, "0"))
    .join(":")
}
