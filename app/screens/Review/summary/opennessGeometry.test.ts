import { CHART_HEIGHT, layOutPoints } from "./opennessGeometry"

function measureRise(values: [number, number]): number {
  const [first = 0, second = 0] = layOutPoints(values, 100).map(({ y }) => y)
  return first - second
}

it("centres each point in its column", () => {
  expect(layOutPoints([0.2, 0.4], 100).map(({ x }) => x)).toEqual([25, 75])
})

it("draws a more open turn higher", () => {
  expect(measureRise([0.2, 0.8])).toBeGreaterThan(CHART_HEIGHT / 2)
})

it("does not stretch a small change over the whole chart", () => {
  expect(measureRise([0.3, 0.32])).toBeLessThan(CHART_HEIGHT / 10)
})

it("draws unchanged openness through the middle", () => {
  expect(layOutPoints([0.3, 0.3], 100)[0]?.y).toBeCloseTo(CHART_HEIGHT / 2)
})
