import { addEventListener, configure, refresh } from "@react-native-community/netinfo"
import { focusManager, onlineManager } from "@tanstack/react-query"
import { useSyncExternalStore } from "react"
import { AppState } from "react-native"

import { REQUEST_TIMEOUT_MS } from "./api/httpClient"

/**
 * Reports connectivity and foreground changes to React Query until the returned function is called.
 * Online means that the API's health route answers, so no third-party address is probed.
 */
export function monitorConnectivity(apiUrl: string): () => void {
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) => response.ok,
    reachabilityRequestTimeout: REQUEST_TIMEOUT_MS,
    useNativeReachability: false,
  })
  const unsubscribeFromNetwork = addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
  )
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    focusManager.setFocused(appState === "active")
    if (appState === "active") refreshConnectivity()
  })
  return () => {
    unsubscribeFromNetwork()
    appStateSubscription.remove()
  }
}

/** Probes the API now, ahead of the next scheduled check. */
export function refreshConnectivity(): void {
  void refresh()
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline())
}
