import { parse } from "papaparse"

import { buildHistoryItem, MIXED_SCRIPT_TEXT } from "@test/history/builders"

import { buildCpdLog } from "./cpdLog"

const session = buildHistoryItem({
  startedAt: new Date(2027, 0, 10, 23, 30).toISOString(),
  minutesBilled: 9,
})

function exportRow(reflectionBody: string | null, options?: { includesReflections: boolean }) {
  const csv = buildCpdLog([{ session, reflectionBody }], options)
  return parse<Record<string, string>>(csv, { header: true }).data[0]
}

it("describes a session in local time", () => {
  expect(exportRow(null)).toMatchObject({
    Date: "2027-01-10",
    Time: "23:30",
    Approach: "Person-centred",
    Mode: "Text",
    Minutes: "9",
    Hours: "0.15",
    Reflection: "",
  })
})

it("says in each row that the client was simulated", () => {
  expect(exportRow(null)?.Activity).toContain("simulated client")
})

it("changes a multi-line reflection only by marking its leading = as text", () => {
  expect(exportRow(MIXED_SCRIPT_TEXT)?.Reflection).toBe(`'${MIXED_SCRIPT_TEXT}`)
})

it.each(["+1", "- a list", "@name", "\t=1", " \n=1"])("marks %j as text", (body) => {
  expect(exportRow(body)?.Reflection).toBe(`'${body}`)
})

it("leaves ordinary text unchanged", () => {
  expect(exportRow("Silence = space")?.Reflection).toBe("Silence = space")
})

it("omits reflections on request", () => {
  expect(exportRow("Private", { includesReflections: false })).not.toHaveProperty("Reflection")
})

it("starts with a byte order mark", () => {
  expect(buildCpdLog([]).codePointAt(0)).toBe(0xfeff)
})
