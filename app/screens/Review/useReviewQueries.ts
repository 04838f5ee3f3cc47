import { useQueryClient } from "@tanstack/react-query"
import { useEffect } from "react"

import { type Feedback, useFeedback } from "@/queries/feedback"
import { historyQueryKey } from "@/queries/history"
import { progressQueryKey } from "@/queries/progress"
import { getSessionQueryKey, useSession } from "@/queries/session"
import type { PracticeSession } from "@/services/api/types"

const finalStates: Partial<Record<Feedback["status"], PracticeSession["state"]>> = {
  ready: "feedback_ready",
  failed: "feedback_failed",
  too_short: "ended",
}

/** Loads the session and its feedback, and refreshes what was cached before the feedback settled. */
export function useReviewQueries(sessionId: string) {
  const queryClient = useQueryClient()
  const sessionQuery = useSession(sessionId)
  const feedbackQuery = useFeedback(sessionId)

  const finalState = feedbackQuery.data && finalStates[feedbackQuery.data.status]
  const isSessionOutdated =
    !!finalState && !!sessionQuery.data && sessionQuery.data.state !== finalState

  useEffect(() => {
    if (!isSessionOutdated) return
    for (const queryKey of [getSessionQueryKey(sessionId), historyQueryKey, progressQueryKey]) {
      void queryClient.invalidateQueries({ queryKey })
    }
  }, [isSessionOutdated, queryClient, sessionId])

  return { sessionQuery, feedbackQuery }
}
