import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useQueryClient } from "@tanstack/react-query"
import { useCallback, useEffect, useState } from "react"

import type { RootScreenProps } from "@/navigators/routes"
import type { SessionConnection } from "@/services/sessionSocket/SessionConnection"
import { hasSessionBegun, type SessionState } from "@/services/sessionSocket/sessionState"

interface SessionExitOptions {
  connection: SessionConnection
  state: SessionState
  hasDraft: boolean
  /** The screen stays until the user has dismissed the helplines. */
  hasSupportNotice: boolean
  requestConfirmation: () => void
}

/** Routes End and Android's back button through one confirmation, and leaves once it has ended. */
export function useSessionExit(options: SessionExitOptions) {
  const { connection, state, hasDraft, hasSupportNotice, requestConfirmation } = options
  const navigation = useNavigation<RootScreenProps<"LiveSession">["navigation"]>()
  const queryClient = useQueryClient()
  const [hasUserEnded, setHasUserEnded] = useState(false)
  const hasEnded = state.status === "ended"
  const hasReview = !state.end?.isDiscarded

  function endSession() {
    setHasUserEnded(true)
    connection.endSession()
  }

  function requestEnd() {
    if (!hasEnded && (hasSessionBegun(state) || hasDraft)) requestConfirmation()
    else endSession()
  }

  const leaveScreen = useCallback(() => {
    // The session has changed the balance, History and Progress.
    void queryClient.invalidateQueries()
    if (!hasReview) return navigation.goBack()
    const reviewRoute = { name: "Review", params: { sessionId: connection.sessionId } } as const
    navigation.reset({ index: 1, routes: [{ name: "Tabs" }, reviewRoute] })
  }, [connection, hasReview, navigation, queryClient])

  usePreventRemove(state.status !== "start_failed" && hasReview, ({ data }) => {
    if (data.action.type === "RESET") navigation.dispatch(data.action)
    else requestEnd()
  })

  useEffect(() => {
    if (hasUserEnded && hasEnded && !hasSupportNotice) leaveScreen()
  }, [hasUserEnded, hasEnded, hasSupportNotice, leaveScreen])

  return { unrequestedEnd: hasUserEnded ? null : state.end, requestEnd, endSession, leaveScreen }
}
