import { parseDateInput, parseDateRange } from "./dateRangeForm"

it.each(["04/01/2027", "4/1/27", " 4.1.2027 ", "4 jan 2027", "4 January 27", "2027-01-04"])(
  "reads %j as 4 January 2027",
  (text) => {
    expect(parseDateInput(text)).toEqual(new Date(2027, 0, 4))
  },
)

it.each(["", "31/02/2027", "31/02/27", "01/31/2027", "4/1/202", "soon"])("rejects %j", (text) => {
  expect(parseDateInput(text)).toBeUndefined()
})

it("includes the whole of the last day", () => {
  expect(parseDateRange({ from: "4/1/27", to: "4/1/27" })?.end).toEqual(
    new Date(2027, 0, 4, 23, 59, 59, 999),
  )
})
