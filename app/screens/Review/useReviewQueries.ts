import { type InfiniteData, type QueryClient, useQueryClient } from "@tanstack/react-query"
import { useEffect } from "react"

import { type Feedback, useFeedback } from "@/queries/feedback"
import { historyQueryKey, type HistoryItem } from "@/queries/history"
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
  const meanRating = feedbackQuery.data?.summary?.meanRating ?? null

  // History then agrees with Review, even if the connection drops before it is refetched.
  useEffect(() => {
    if (finalState) updateHistoryItem(queryClient, { id: sessionId, state: finalState, meanRating })
  }, [finalState, meanRating, queryClient, sessionId])

  useEffect(() => {
    if (!isSessionOutdated) return
    for (const queryKey of [getSessionQueryKey(sessionId), historyQueryKey, progressQueryKey]) {
      void queryClient.invalidateQueries({ queryKey })
    }
  }, [isSessionOutdated, queryClient, sessionId])

  return { sessionQuery, feedbackQuery }
}

function updateHistoryItem(
  queryClient: QueryClient,
  update: Pick<HistoryItem, "id" | "state" | "meanRating">,
): void {
  const isOutdated = (item: HistoryItem) => item.id === update.id && item.state !== update.state
  const history = queryClient.getQueryData<InfiniteData<{ items: HistoryItem[] }>>(historyQueryKey)
  if (!history?.pages.some((page) => page.items.some(isOutdated))) return

  const pages = history.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (isOutdated(item) ? { ...item, ...update } : item)),
  }))
  queryClient.setQueryData(historyQueryKey, { ...history, pages })
}
