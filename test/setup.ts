import "@testing-library/react-native/dont-cleanup-after-each"
import "@/i18n"

import AsyncStorage from "@react-native-async-storage/async-storage"
import { onlineManager, timeoutManager } from "@tanstack/react-query"
import { cleanupAsync, configure } from "@testing-library/react-native"
import { setUpTests } from "react-native-reanimated"

import { resetFakeApi } from "./fakeApi"

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
)
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
)
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
)
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
)
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }))
// These two throw on import without their native modules. Tests that play media replace them.
jest.mock("expo-audio", () => ({ RecordingPresets: {} }))
jest.mock("expo-video", () => ({}))

setUpTests()
configure({ asyncUtilTimeout: 10_000 })
// React Query's garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timeoutId) => clearTimeout(timeoutId),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (intervalId) => clearInterval(intervalId),
})

beforeEach(async () => {
  resetFakeApi()
  onlineManager.setOnline(true)
  await AsyncStorage.clear()
})

// The automatic clean-up first yields to timers, whose state updates then fall outside `act`.
afterEach(() => cleanupAsync())
