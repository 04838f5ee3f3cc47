import { fireEventAsync, screen, waitFor } from "@testing-library/react-native"

import { buildPage } from "@test/builders"
import { fakeApi } from "@test/fakeApi"
import { buildHistoryItem } from "@test/history/builders"
import { FakeReflectionServer } from "@test/history/FakeReflectionServer"
import { pressButton } from "@test/press"
import { renderWithProviders } from "@test/render"

import { CpdExportForm } from "./CpdExportForm"

function buildItemOnDay(day: number) {
  return buildHistoryItem({
    id: `session-${day}`,
    startedAt: new Date(2026, 5, day, 23, 30).toISOString(),
  })
}

const firstPage = buildPage([20, 15].map(buildItemOnDay), "second-page")
const secondPage = buildPage([10, 5].map(buildItemOnDay))

beforeEach(() => {
  fakeApi.onGet("/sessions").reply(({ params }) => [200, params.cursor ? secondPage : firstPage])
})

async function renderForm(from: string, to: string) {
  const { services } = renderWithProviders(<CpdExportForm />)
  await fireEventAsync.changeText(await screen.findByLabelText("From"), from)
  await fireEventAsync.changeText(screen.getByLabelText("To"), to)
  return jest.mocked(services.sharing.shareCsv)
}

async function exportRange(from: string, to: string) {
  const shareCsv = await renderForm(from, to)
  await screen.findByText(/sessions? · \d+ min/)
  await pressButton("Share CSV")
  await waitFor(() => expect(shareCsv).toHaveBeenCalled())
  return shareCsv.mock.lastCall?.[1]
}

it("exports the range's sessions from every page, oldest first", async () => {
  const csv = await exportRange("10/06/2026", "15/06/2026")

  expect(csv?.match(/2026-06-\d+/g)).toEqual(["2026-06-10", "2026-06-15"])
})

it("exports each session's reflection", async () => {
  new FakeReflectionServer().setBody("I rushed.", "session-15")

  expect(await exportRange("15/06/2026", "15/06/2026")).toContain('"I rushed."')
})

it("refuses to export while part of the range is missing", async () => {
  fakeApi.onGet("/sessions").reply(({ params }) => (params.cursor ? [500] : [200, firstPage]))

  await renderForm("01/06/2026", "30/06/2026")

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Share CSV" })).toBeDisabled()
})

it("says when the range has no sessions", async () => {
  await renderForm("16/06/2026", "19/06/2026")

  expect(await screen.findByText("No sessions between these dates.")).toBeOnTheScreen()
})

it("rejects an end date before the start date", async () => {
  const shareCsv = await renderForm("15/06/2026", "10/06/2026")

  await pressButton("Share CSV")

  expect(await screen.findByText("This is before the start date.")).toBeOnTheScreen()
  expect(shareCsv).not.toHaveBeenCalled()
})
