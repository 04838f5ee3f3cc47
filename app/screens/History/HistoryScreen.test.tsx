import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native"
import { setStringAsync } from "expo-clipboard"

import type { HistoryItem } from "@/queries/history"
import { buildClient, buildPage } from "@test/builders"
import { fakeApi } from "@test/fakeApi"
import { buildHistoryItem } from "@test/history/builders"
import { FakeReflectionServer } from "@test/history/FakeReflectionServer"
import { setOnline } from "@test/network"
import { pressButton } from "@test/press"
import { renderScreen } from "@test/render"

import { HistoryScreen } from "./HistoryScreen"
import { ReflectionScreen } from "../Reflection/ReflectionScreen"

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }))
// Metro resolves this module to its source. Jest would take the build, whose worklets are missing.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
)

const tomItem = buildHistoryItem({ id: "session-2", client: buildClient({ name: "Tom" }) })

let server: FakeReflectionServer

beforeEach(() => {
  // The list renders further rows on a timer.
  jest.useFakeTimers()
  server = new FakeReflectionServer()
})

afterEach(() => jest.useRealTimers())

function renderHistory(items: HistoryItem[] = [buildHistoryItem()], nextCursor?: string) {
  fakeApi.onGet("/sessions").reply(200, buildPage(items, nextCursor))
  return renderScreen("History", HistoryScreen, { otherScreens: { Reflection: ReflectionScreen } })
}

function findRow(name = /^Priya/) {
  return screen.findByRole("button", { name })
}

async function performRowAction(actionName: "delete" | "openReflection") {
  await fireEventAsync(await findRow(), "accessibilityAction", { nativeEvent: { actionName } })
}

async function saveReflection(body: string) {
  await performRowAction("openReflection")
  await fireEventAsync.changeText(await screen.findByLabelText("Your reflection"), body)
  await pressButton("Save")
}

it("acceptance 1: a new account sees History's empty state", async () => {
  renderHistory([])

  expect(await screen.findByText("No sessions yet")).toBeOnTheScreen()
})

it("acceptance 8: the indicator follows saving, editing and deleting a reflection", async () => {
  renderHistory()
  expect(await findRow(/out of 5$/)).toBeOnTheScreen()

  await saveReflection("I rushed.")
  expect(await findRow(/Reflection written$/)).toBeOnTheScreen()

  await saveReflection("I slowed down.")
  expect(await findRow(/Reflection written$/)).toBeOnTheScreen()

  await performRowAction("openReflection")
  await pressButton("Delete reflection")
  await pressButton("Delete")
  expect(await findRow(/out of 5$/)).toBeOnTheScreen()
  expect(server.writes).toEqual(["I rushed.", "I slowed down.", null])
})

it("shows a session's client, date, mode, minutes, credits and rating", async () => {
  const startedAt = new Date(2027, 0, 7, 14, 5).toISOString()
  renderHistory([buildHistoryItem({ startedAt, mode: "video", creditsCharged: 9 })])

  expect(await findRow()).toHaveAccessibleName(
    "Priya, 7 January, 14:05, Video, 3 min, 9 credits, Rated 3.6 out of 5",
  )
})

it.each([
  ["live", "In progress"],
  ["ended", "Too short"],
  ["feedback_pending", "Generating…"],
  ["feedback_failed", "Feedback failed"],
] as const)("labels the state %s", async (state, expectedLabel) => {
  renderHistory([buildHistoryItem({ state, meanRating: null })])

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen()
})

it("opens Review when a session is pressed", async () => {
  const { getCurrentRoute } = renderHistory()

  await pressButton(/^Priya/)

  expect(getCurrentRoute()).toMatchObject({ name: "Review", params: { sessionId: "session-1" } })
})

it("appends the next page at the end of the list", async () => {
  renderHistory([buildHistoryItem()], "second-page")
  await findRow()
  fakeApi.onGet("/sessions").reply(200, buildPage([tomItem]))

  await fireEventAsync(screen.getByTestId("session-list"), "endReached")

  expect(await findRow(/^Tom/)).toBeOnTheScreen()
  expect(await findRow(/^Priya/)).toBeOnTheScreen()
})

it("reloads on pull to refresh", async () => {
  renderHistory()
  await findRow()
  fakeApi.onGet("/sessions").reply(200, buildPage([tomItem]))

  await act(async () => screen.getByTestId("session-list").props.refreshControl.props.onRefresh())

  expect(await findRow(/^Tom/)).toBeOnTheScreen()
})

describe("deleting a session", () => {
  it("asks first", async () => {
    renderHistory()

    await performRowAction("delete")

    expect(screen.getByText("Delete this session?")).toBeOnTheScreen()
    expect(fakeApi.history.delete).toEqual([])
  })

  it.each([
    [204, undefined],
    [404, { code: "session_not_found" }],
  ])("removes the row after a %i", async (status, body) => {
    fakeApi.onDelete("/sessions/session-1").reply(status, body)
    renderHistory([buildHistoryItem(), tomItem])

    await performRowAction("delete")
    await pressButton("Delete session")

    await waitFor(() => expect(screen.queryByText("Priya")).not.toBeOnTheScreen())
    expect(screen.getByText("Tom")).toBeOnTheScreen()
  })

  it("keeps the row and explains a failure", async () => {
    fakeApi.onDelete("/sessions/session-1").networkError()
    renderHistory()

    await performRowAction("delete")
    await pressButton("Delete session")

    expect(await screen.findByText(/can’t reach Sitwith/)).toBeOnTheScreen()
    expect(screen.getByText("Priya")).toBeOnTheScreen()
  })
})

it("shows that an offline edit is waiting", async () => {
  renderHistory()
  await findRow()
  setOnline(false)

  await saveReflection("I rushed.")

  expect(await screen.findByText("Reflection waiting to sync")).toBeOnTheScreen()
})

it("leads to a reflection that another device also edited", async () => {
  renderHistory()
  await findRow()
  setOnline(false)
  await saveReflection("From the phone")
  server.setBody("From the tablet")
  setOnline(true)

  await pressButton("View")

  expect(await screen.findByDisplayValue(/From the tablet.*From the phone/s)).toBeOnTheScreen()
})

describe("text whose session was deleted elsewhere", () => {
  beforeEach(async () => {
    renderHistory()
    server.deleteSession()
    await saveReflection("I rushed.")
    await pressButton("View")
  })

  it("can be copied", async () => {
    await pressButton("Copy text")

    expect(setStringAsync).toHaveBeenCalledWith("I rushed.")
  })

  it("is discarded only after confirmation", async () => {
    await pressButton("Discard")
    expect(screen.getByText("I rushed.")).toBeOnTheScreen()

    await pressButton("Discard for good")

    expect(screen.queryByText(/couldn’t be saved/)).not.toBeOnTheScreen()
  })
})
