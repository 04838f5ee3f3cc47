import { fireEventAsync, screen } from "@testing-library/react-native"

import type { Progress } from "@/queries/progress"
import { skillTagValues } from "@/services/api/schema"
import { fakeApi } from "@test/fakeApi"
import { buildProgress, buildWeeks } from "@test/history/builders"
import { pressButton, pressControl } from "@test/press"
import { renderScreen } from "@test/render"

import { ProgressScreen } from "./ProgressScreen"

jest.mock("expo-localization", () => ({ getCalendars: () => [{ timeZone: "Pacific/Auckland" }] }))

function renderProgress(overrides?: Partial<Progress>) {
  fakeApi.onGet("/progress").reply(200, buildProgress(overrides))
  return renderScreen("Progress", ProgressScreen)
}

it("acceptance 1: a new account is asked to complete a session", async () => {
  renderProgress({ sessionCount: 0, weeks: [], sessionsBySkillTag: [], suggestion: null })

  expect(await screen.findByText("Complete a session to see progress.")).toBeOnTheScreen()
})

it("requests weeks in the device's time zone", async () => {
  renderProgress()
  await screen.findByText("3.6")

  const request = fakeApi.history.get.find(({ url }) => url === "/progress")

  expect(request?.params).toEqual({ timeZone: "Pacific/Auckland" })
})

it("explains that a single week has no trend", async () => {
  renderProgress({ weeks: buildWeeks([3.6]) })

  expect(await screen.findByText("Practise in another week to see a trend.")).toBeOnTheScreen()
})

it("starts at twelve weeks and widens to two years", async () => {
  renderProgress({ weeks: buildWeeks([2, ...Array<number>(102).fill(3), 3.5]) })
  expect(await screen.findByText("Up 0.5 in 12 weeks")).toBeOnTheScreen()

  await pressControl("radio", "All")

  expect(screen.getByText("Up 1.5 in 104 weeks")).toBeOnTheScreen()
})

it("lets a screen reader step to the previous rated week", async () => {
  renderProgress({ weeks: buildWeeks([2.8, null, 3.6]) })
  const chart = await screen.findByRole("slider")

  await fireEventAsync(chart, "accessibilityAction", { nativeEvent: { actionName: "decrement" } })

  expect(chart).toHaveAccessibilityValue({ text: /^2.8 out of 5 in the week of 21 Dec/ })
})

it("shows minutes by mode before any session is rated", async () => {
  renderProgress({ weeks: [], sessionsBySkillTag: [] })

  expect(await screen.findByLabelText("Voice: 71 minutes")).toBeOnTheScreen()
})

it("lists every skill tag once expanded", async () => {
  renderProgress({
    sessionsBySkillTag: skillTagValues.map((skillTag) => ({ skillTag, sessionCount: 3 })),
  })

  await pressButton(/^Show all/)

  expect(screen.getAllByLabelText(/: 3 sessions$/)).toHaveLength(skillTagValues.length)
})

it("opens Setup for the suggested skill", async () => {
  const { getCurrentRoute } = renderProgress()

  await pressButton(/Silence, with Margaret/)

  expect(getCurrentRoute()).toMatchObject({
    name: "SessionSetup",
    params: { clientId: "margaret", focusSkill: "silence" },
  })
})
