import { formatDayTitle } from "./formatDayTitle"

it.each([
  ["Today", new Date(2027, 0, 10, 0, 1)],
  ["Yesterday", new Date(2027, 0, 9, 23, 59)],
  ["Thursday 7 January", new Date(2027, 0, 7)],
  ["Thursday 31 December 2026", new Date(2026, 11, 31)],
])("formats the title %j", (expectedTitle, date) => {
  expect(formatDayTitle(date, new Date(2027, 0, 10, 8))).toBe(expectedTitle)
})
