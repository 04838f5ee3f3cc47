import { formatElapsedTime } from "./formatElapsedTime"

it.each([
  [-5, "00:00"],
  [59_999, "00:59"],
  [161_000, "02:41"],
  [900_000, "15:00"],
])("formats %i ms as %s", (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected)
})
