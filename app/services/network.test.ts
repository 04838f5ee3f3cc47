import { addEventListener, configure } from "@react-native-community/netinfo"
import { onlineManager } from "@tanstack/react-query"

import { API_URL } from "@test/fakeApi"

import { monitorConnectivity } from "./network"

it("probes the API's health route and no other address", () => {
  monitorConnectivity(API_URL)

  expect(configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${API_URL}/health`, useNativeReachability: false }),
  )
})

it.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])("maps %j to isOnline=%s", (networkState, expectedIsOnline) => {
  monitorConnectivity(API_URL)
  const [listener] = jest.mocked(addEventListener).mock.lastCall

  listener(networkState)

  expect(onlineManager.isOnline()).toBe(expectedIsOnline)
})
