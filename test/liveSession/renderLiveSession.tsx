import { StackActions } from "@react-navigation/native"
import { act, fireEvent, screen } from "@testing-library/react-native"
import { AppState, type AppStateStatus } from "react-native"

import { LiveSessionScreen } from "@/screens/LiveSession/LiveSessionScreen"
import type { SessionMode } from "@/services/api/types"
import type { ServerEvent } from "@/services/sessionSocket/protocol"

import { resetFakeDevice } from "./fakeDevice"
import { advanceTime } from "./timers"
import { createFakeLiveSessionServices } from "../../dev/liveSession/fakeLiveSessionServices"
import { FakeSocketServer } from "../../dev/liveSession/FakeSocketServer"
import type { SessionScript } from "../../dev/liveSession/sessionScript"
import { fakeApi } from "../fakeApi"
import { renderScreen } from "../render"

export const AUDIO_ROUTE = /\/sessions\/.+\/audio$/
export const TRANSCRIPT = "It sounds exhausting."

interface LiveSessionOptions extends Partial<SessionScript> {
  plannedMinutes?: number
  isReachable?: boolean
}

beforeEach(() => {
  jest.useFakeTimers()
  resetFakeDevice()
  jest.mocked(AppState.addEventListener).mockClear()
  fakeApi.onPost(AUDIO_ROUTE).reply(200, { text: TRANSCRIPT })
})

afterEach(() => jest.clearAllTimers())

/** Opens the screen from Session Setup, against a fake socket server and on fake timers. */
export async function renderLiveSession(mode: SessionMode, options: LiveSessionOptions = {}) {
  const { plannedMinutes = 10, isReachable = true, ...script } = options
  const server = new FakeSocketServer(script)
  server.isReachable = isReachable
  const liveSession = createFakeLiveSessionServices(server)
  const deleteFile = jest.spyOn(liveSession.recordingFiles, "deleteFile")
  const wakeLock = { isHeld: false }
  liveSession.acquireWakeLock = () => {
    wakeLock.isHeld = true
    return () => (wakeLock.isHeld = false)
  }

  const view = renderScreen("SessionSetup", () => null, {
    services: { liveSession },
    otherScreens: { LiveSession: LiveSessionScreen },
  })
  const params = { clientId: "priya", approach: "person_centred", mode, plannedMinutes }
  act(() => view.navigation.dispatch(StackActions.push("LiveSession", params)))
  await flushUpdates()

  async function emitEvent(event: ServerEvent) {
    await runAndFlush(() => server.emitEvent(event))
  }

  return { ...view, server, emitEvent, deleteFile, wakeLock }
}

/** Lets requests, socket frames and the effects that they cause complete, without time passing. */
async function flushUpdates(): Promise<void> {
  for (let round = 0; round < 3; round++) await advanceTime()
}

export async function runAndFlush(action: () => void): Promise<void> {
  await act(async () => action())
  await flushUpdates()
}

export function pressControl(name: string, role: "button" | "switch" | "radio" = "button") {
  return runAndFlush(() => fireEvent.press(screen.getByRole(role, { name })))
}

export function typeDraft(text: string): void {
  fireEvent.changeText(screen.getByLabelText("Your reply"), text)
}

export async function sendText(text: string): Promise<void> {
  typeDraft(text)
  await pressControl("Send")
}

/** Holds the talk button for a second, which the fake API transcribes as `TRANSCRIPT`. */
export async function holdToTalk(): Promise<void> {
  const button = screen.getByRole("button", { name: "Hold to talk" })
  await runAndFlush(() => fireEvent(button, "pressIn"))
  await advanceTime(1000)
  await runAndFlush(() => {
    fireEvent(button, "pressOut")
    fireEvent.press(button)
  })
}

export function setAppState(appState: AppStateStatus): Promise<void> {
  return runAndFlush(() => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(appState)
  })
}
