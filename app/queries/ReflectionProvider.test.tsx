import { act, waitFor } from "@testing-library/react-native"
import { millisecondsInWeek } from "date-fns/constants"
import { randomUUID } from "expo-crypto"

import { INITIAL_RETRY_DELAY_MS } from "@/services/reflections/ReflectionSynchronizer"
import { fakeApi } from "@test/fakeApi"
import { MIXED_SCRIPT_TEXT } from "@test/history/builders"
import { FakeReflectionServer, REFLECTION_URL_PATTERN } from "@test/history/FakeReflectionServer"
import { launchApp } from "@test/history/launchApp"
import { setOnline } from "@test/network"

import { useReflectionStore } from "./ReflectionProvider"
import { useReflectionBody, useUnsyncedReflectionCount } from "./reflections"

const SEPARATOR = "\n\n— Also edited on a second device —\n\n"

let server: FakeReflectionServer

beforeEach(() => {
  jest.useFakeTimers()
  server = new FakeReflectionServer()
})

afterEach(() => jest.useRealTimers())

function useReflectionProbe() {
  return {
    store: useReflectionStore(),
    body: useReflectionBody("session-1"),
    unsyncedCount: useUnsyncedReflectionCount(),
  }
}

async function launchDevice(userId?: string) {
  const { result, services, killApp } = await launchApp(useReflectionProbe, userId)
  const getState = () => result.current.store.getState()
  return {
    result,
    services,
    killApp,
    getState,
    queueEdit: (
      body: string | null,
      { sessionId = "session-1", baseBody = result.current.body } = {},
    ) =>
      act(() =>
        result.current.store.dispatch({
          type: "edit_queued",
          edit: { id: randomUUID(), sessionId, body, baseBody },
        }),
      ),
    saveDraft: (body: string) =>
      act(() =>
        result.current.store.dispatch({
          type: "draft_changed",
          sessionId: "session-1",
          draft: { body, baseBody: null },
        }),
      ),
    waitForEmptyQueue: () => waitFor(() => expect(getState().queuedEdits).toEqual([])),
  }
}

/** Launches with `body` on the server and in the cache, then disconnects. */
async function launchOffline(body: string | null = null) {
  server.setBody(body)
  const device = await launchDevice()
  await waitFor(() => expect(device.result.current.body).toBe(body))
  setOnline(false)
  return device
}

async function reconnectDevice(device: Awaited<ReturnType<typeof launchDevice>>) {
  setOnline(true)
  await device.waitForEmptyQueue()
}

it("replays offline edits and deletions in order", async () => {
  const device = await launchOffline()
  for (const body of ["First", "Second", null, "Third"]) await device.queueEdit(body)

  await reconnectDevice(device)

  expect(server.writes).toEqual(["First", "Second", null, "Third"])
})

it("counts a reflection with several queued edits once", async () => {
  const device = await launchOffline()

  await device.queueEdit("First")
  await device.queueEdit("Second")

  expect(device.result.current.unsyncedCount).toBe(1)
})

it("ignores a list response that predates a synced edit", async () => {
  let sendStaleList = () => {}
  fakeApi
    .onGet("/reflections")
    .reply(() => new Promise((resolve) => (sendStaleList = () => resolve([200, { items: [] }]))))
  const device = await launchDevice()
  server.registerRoutes()
  await device.queueEdit("First")
  await device.waitForEmptyQueue()

  await act(async () => sendStaleList())

  await waitFor(() => expect(device.result.current.body).toBe("First"))
})

describe("when the app is killed", () => {
  it("sends text that was saved offline, unchanged", async () => {
    const device = await launchOffline()
    await device.queueEdit(MIXED_SCRIPT_TEXT)
    await device.killApp()

    await reconnectDevice(await launchDevice())

    expect(server.getBody()).toBe(MIXED_SCRIPT_TEXT)
  })

  it("sends an edit after a week offline", async () => {
    const device = await launchOffline()
    await device.queueEdit("Written last week")
    await device.killApp()
    jest.setSystemTime(Date.now() + millisecondsInWeek)

    await reconnectDevice(await launchDevice())

    expect(server.getBody()).toBe("Written last week")
  })

  it("resends a request that never reached the server", async () => {
    fakeApi.onPut(REFLECTION_URL_PATTERN).reply(() => new Promise(() => {}))
    const device = await launchDevice()
    await device.queueEdit("In flight")
    await waitFor(() => expect(fakeApi.history.put).toHaveLength(1))
    await device.killApp()
    server.registerRoutes()

    await launchDevice()

    await waitFor(() => expect(server.getBody()).toBe("In flight"))
  })

  it("does not duplicate text whose response was lost", async () => {
    jest.spyOn(server, "deliverReply").mockReturnValueOnce(new Promise(() => {}))
    const device = await launchDevice()
    await device.queueEdit("First")
    await waitFor(() => expect(server.getBody()).toBe("First"))
    await device.queueEdit("Second")
    await device.killApp()

    await reconnectDevice(await launchDevice())

    expect(server.getBody()).toBe("Second")
  })
})

describe("when replay fails", () => {
  it("keeps the edit for the next sign-in after a 401", async () => {
    fakeApi.onPut(REFLECTION_URL_PATTERN).reply(401, { code: "unauthorized" })
    const device = await launchDevice()
    await device.queueEdit("Before the token expired")
    await waitFor(() => expect(device.services.tokenStore.readCredentials()).toBeNull())
    await device.killApp()
    server.registerRoutes()

    await launchDevice()

    await waitFor(() => expect(server.getBody()).toBe("Before the token expired"))
  })

  it.each([500, 409, 404])("retries in order after a %i", async (status) => {
    fakeApi.onPut(REFLECTION_URL_PATTERN).reply(status)
    const device = await launchOffline()
    await device.queueEdit("First")
    await device.queueEdit("Second")
    setOnline(true)
    await waitFor(() => expect(fakeApi.history.put).toHaveLength(1))
    server.registerRoutes()

    await act(() => jest.advanceTimersByTimeAsync(INITIAL_RETRY_DELAY_MS))

    await waitFor(() => expect(server.writes).toEqual(["First", "Second"]))
  })

  it("offers back text that the server rejects", async () => {
    fakeApi.onPut(REFLECTION_URL_PATTERN).reply(422, { code: "invalid_request" })
    const device = await launchDevice()

    await device.queueEdit("Pasted \u0000 text")
    await device.waitForEmptyQueue()

    expect(device.getState().recoveredTexts).toMatchObject([{ body: "Pasted \u0000 text" }])
  })
})

describe("when the session was deleted elsewhere", () => {
  it("offers back the latest text", async () => {
    const device = await launchOffline()
    await device.queueEdit("First")
    await device.queueEdit("Second")
    server.deleteSession()

    await reconnectDevice(device)

    expect(device.getState().recoveredTexts).toMatchObject([
      { body: "Second", reason: "session_deleted" },
    ])
  })

  it("continues with the rest of the queue", async () => {
    const device = await launchOffline()
    await device.queueEdit("First")
    await device.queueEdit("Other session", { sessionId: "session-2", baseBody: null })
    server.deleteSession()

    await reconnectDevice(device)

    expect(server.getBody("session-2")).toBe("Other session")
  })

  it("offers back a draft that was never saved", async () => {
    const device = await launchOffline()
    await device.saveDraft("Unfinished")
    server.deleteSession()

    setOnline(true)

    await waitFor(() =>
      expect(device.getState().recoveredTexts).toMatchObject([{ body: "Unfinished" }]),
    )
  })
})

describe("when two devices edit", () => {
  it("keeps both texts and records the conflict", async () => {
    const device = await launchOffline("Original")
    await device.queueEdit("From the phone")
    server.setBody("From the tablet")

    await reconnectDevice(device)

    expect(server.getBody()).toBe(`From the tablet${SEPARATOR}From the phone`)
    expect(device.getState().conflictOutcomes).toEqual({ "session-1": "merged" })
  })

  it("keeps the other text through later queued edits", async () => {
    const device = await launchOffline("Original")
    await device.queueEdit("First")
    await device.queueEdit("Second")
    server.setBody("From the tablet")

    await reconnectDevice(device)

    expect(server.getBody()).toBe(`From the tablet${SEPARATOR}Second`)
  })

  it("does not delete text that this device has not seen", async () => {
    const device = await launchOffline("Original")
    await device.queueEdit(null)
    server.setBody("From the tablet")

    await reconnectDevice(device)

    expect(server.getBody()).toBe("From the tablet")
  })

  it("restores an edited reflection that the other device deleted", async () => {
    const device = await launchOffline("Original")
    await device.queueEdit("From the phone")
    server.setBody(null)

    await reconnectDevice(device)

    expect(server.getBody()).toBe("From the phone")
  })

  it("offers back this device's text when both exceed the limit together", async () => {
    const device = await launchOffline()
    await device.queueEdit("a".repeat(6000))
    server.setBody("b".repeat(6000))

    await reconnectDevice(device)

    expect(server.getBody()).toBe("b".repeat(6000))
    expect(device.getState().recoveredTexts).toMatchObject([{ body: "a".repeat(6000) }])
  })
})

it("neither shows nor sends a user's text while a second user is signed in", async () => {
  const firstDevice = await launchOffline()
  await firstDevice.queueEdit("Private")
  await firstDevice.saveDraft("Private draft")
  await firstDevice.killApp()

  const secondDevice = await launchDevice("user-2")
  await reconnectDevice(secondDevice)

  expect(secondDevice.result.current).toMatchObject({ body: null, unsyncedCount: 0 })
  expect(server.writes).toEqual([])
})
