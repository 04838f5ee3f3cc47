import { randomUUID } from "expo-crypto"
import { useEffect, useState, useSyncExternalStore } from "react"
import { AppState } from "react-native"

import type { RootStackParams } from "@/navigators/routes"
import { useAuth } from "@/services/auth/AuthProvider"
import { useServices } from "@/services/ServicesProvider"
import { createLiveSession } from "@/services/sessionSocket/createLiveSession"

/** Starts one session for the life of the screen, and pauses it whenever the app is not in front. */
export function useSessionConnection(params: RootStackParams["LiveSession"]) {
  const { apiUrl, liveSession } = useServices()
  const { credentials, signOut } = useAuth()
  const [sessionId] = useState(() => randomUUID())
  const [session] = useState(() => {
    const url = `${apiUrl.replace(/^http/, "ws")}/sessions/live`
    return createLiveSession({
      request: { ...params, sessionId },
      openTransport: (handlers) => liveSession.openSocket(url, credentials?.token ?? "", handlers),
    })
  })
  const { connection, store } = session
  const state = useSyncExternalStore(store.subscribe, store.getState)

  useEffect(() => {
    connection.startSession()
    // An incoming call makes the app "inactive" on iOS and "background" on Android.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") connection.resumeSession()
      else connection.pauseSession("background")
    })
    return () => {
      subscription.remove()
      connection.close()
    }
  }, [connection])

  const isTokenRejected = state.errorCode === "unauthorized" && credentials !== null
  useEffect(() => {
    if (isTokenRejected) void signOut("expired")
  }, [isTokenRejected, signOut])

  return { sessionId, session, state }
}
