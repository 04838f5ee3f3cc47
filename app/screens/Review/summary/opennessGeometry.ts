export const CHART_HEIGHT = 96
const VERTICAL_PADDING = 14
/** The vertical axis spans at least this much, so that a small change does not look dramatic. */
const MIN_OPENNESS_SPAN = 0.3

interface Position {
  x: number
  y: number
}

/** Centres each value in one of `values.length` equal columns. */
export function layOutPoints(values: number[], width: number): Position[] {
  const lowest = Math.min(...values)
  const highest = Math.max(...values)
  const span = Math.max(highest - lowest, MIN_OPENNESS_SPAN)
  const top = (highest + lowest + span) / 2
  return values.map((value, index) => ({
    x: ((index + 0.5) / values.length) * width,
    y: VERTICAL_PADDING + ((top - value) / span) * (CHART_HEIGHT - 2 * VERTICAL_PADDING),
  }))
}

/** SVG paths of a curve that is level at each point, and so never overshoots, and of its area. */
export function buildCurvePaths(positions: Position[]): { line: string; area: string } {
  const line = positions
    .map(({ x, y }, index) => {
      const previous = positions[index - 1]
      if (!previous) return `M${x},${y}`
      const middleX = (previous.x + x) / 2
      return `C${middleX},${previous.y} ${middleX},${y} ${x},${y}`
    })
    .join(" ")
  return { line, area: `${line} V${CHART_HEIGHT} H${positions[0]?.x} Z` }
}
