import AsyncStorage from "@react-native-async-storage/async-storage"
import { useQueryClient } from "@tanstack/react-query"
import { act, waitFor } from "@testing-library/react-native"
import { millisecondsInWeek } from "date-fns/constants"

import { buildPage, buildSession } from "@test/builders"
import { fakeApi } from "@test/fakeApi"
import { buildHistoryItem } from "@test/history/builders"
import { FakeReflectionServer } from "@test/history/FakeReflectionServer"
import { launchApp } from "@test/history/launchApp"
import { setOnline } from "@test/network"

import { useClients } from "./clients"
import { useFeedback } from "./feedback"
import { useDeleteSession, useHistory } from "./history"
import { useServerReflections } from "./reflections"
import { useSession } from "./session"
import { useClearUserData } from "./useClearUserData"

let server: FakeReflectionServer

beforeEach(() => {
  jest.useFakeTimers()
  server = new FakeReflectionServer()
  server.setBody("I rushed.")
  fakeApi.onGet("/sessions").reply(200, buildPage([buildHistoryItem()]))
  fakeApi.onGet("/sessions/session-1").reply(200, buildSession())
  fakeApi.onPost("/sessions/session-1/feedback").reply(200, { status: "too_short", items: [] })
})

afterEach(() => jest.useRealTimers())

function useScreenData() {
  const queries = [
    useClients(),
    useHistory(),
    useServerReflections(),
    useSession("session-1"),
    useFeedback("session-1"),
  ]
  return {
    data: queries.map((query) => query.data),
    queryClient: useQueryClient(),
    clearUserData: useClearUserData(),
  }
}

async function launchWithLoadedData() {
  const app = await launchApp(useScreenData)
  await waitFor(() => expect(app.result.current.data).not.toContain(undefined))
  return app
}

async function readDataAfterOfflineLaunch(userId?: string) {
  setOnline(false)
  const { result } = await launchApp(useScreenData, userId)
  return result.current.data
}

it("restores the library, History, reflections and an opened Review two years later", async () => {
  const { result, killApp } = await launchWithLoadedData()
  await killApp()

  jest.setSystemTime(Date.now() + 104 * millisecondsInWeek)

  expect(await readDataAfterOfflineLaunch()).toEqual(result.current.data)
})

it("restores data whose last refetch failed", async () => {
  const { result, killApp } = await launchWithLoadedData()
  const expectedData = result.current.data
  fakeApi.reset()
  fakeApi.onAny().reply(500)

  await act(() => result.current.queryClient.refetchQueries())
  await killApp()

  expect(await readDataAfterOfflineLaunch()).toEqual(expectedData)
})

it("shows a second user nothing of the first", async () => {
  const { killApp } = await launchWithLoadedData()
  await killApp()

  const data = await readDataAfterOfflineLaunch("user-2")

  expect(data.filter(Boolean)).toEqual([])
})

it("loads History as far back as the oldest reflection", async () => {
  server.setBody("Long ago.", "session-2")
  fakeApi.onGet("/sessions").reply(({ params }) => {
    const pageNumber = Number(params.cursor ?? 1)
    return [
      200,
      buildPage([buildHistoryItem({ id: `session-${pageNumber}` })], `${pageNumber + 1}`),
    ]
  })

  const { result } = await launchApp(useHistory)

  await waitFor(() => expect(result.current.data).toHaveLength(2))
  await act(() => jest.runOnlyPendingTimersAsync())
  expect(result.current.data).toHaveLength(2)
})

it("removes a deleted session from storage", async () => {
  fakeApi.onDelete("/sessions/session-1").reply(204)
  await (await launchWithLoadedData()).killApp()
  const { result } = await launchApp(useDeleteSession)

  await act(() => result.current.mutateAsync("session-1"))

  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  expect(JSON.stringify(rows)).not.toContain("session-1")
})

it("leaves nothing on the device after the user's data is cleared", async () => {
  const { result, services } = await launchWithLoadedData()

  await act(() => result.current.clearUserData())

  expect(await AsyncStorage.getAllKeys()).toEqual([])
  expect(services.sharing.deleteSharedFiles).toHaveBeenCalled()
})

it("deletes remaining recordings when the user's data is cleared", async () => {
  const { result, services } = await launchWithLoadedData()
  const deleteAllFiles = jest.spyOn(services.liveSession.recordingFiles, "deleteAllFiles")

  await act(() => result.current.clearUserData())

  expect(deleteAllFiles).toHaveBeenCalled()
})
