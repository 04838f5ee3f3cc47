import { type QueryClient, useMutation, useQuery, useQueryClient } from "@tanstack/react-query"

import type { ApiClient } from "@/services/api/ApiClient"
import type { Schemas } from "@/services/api/types"
import { useApi } from "@/services/auth/AuthProvider"

export type Feedback = Schemas["FeedbackResponse"]
export type FeedbackItem = Schemas["FeedbackItemResponse"]
export type FeedbackSummary = Schemas["FeedbackSummary"]

// Feedback normally takes about a second. A language model or a lost connection takes longer.
const FAST_POLL_COUNT = 10
const FAST_POLL_INTERVAL_MS = 400
const SLOW_POLL_INTERVAL_MS = 2_000

export function getFeedbackQueryKey(sessionId: string) {
  return ["feedback", sessionId] as const
}

/** Polls until the feedback is no longer pending. */
export function useFeedback(sessionId: string) {
  const api = useApi()
  return useQuery({
    queryKey: getFeedbackQueryKey(sessionId),
    queryFn: () => requestFeedback(api, sessionId, { retry: false }),
    refetchInterval: ({ state }) => {
      if (state.data?.status !== "pending") return false
      const pollCount = state.dataUpdateCount + state.errorUpdateCount
      return pollCount < FAST_POLL_COUNT ? FAST_POLL_INTERVAL_MS : SLOW_POLL_INTERVAL_MS
    },
  })
}

export function useRetryFeedback(sessionId: string) {
  const api = useApi()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: () => requestFeedback(api, sessionId, { retry: true }),
    onSuccess: (feedback) => queryClient.setQueryData(getFeedbackQueryKey(sessionId), feedback),
  })
}

/** Shows the change at once, and reverts it if the server does not accept it. */
export function useSetBookmark({ sessionId, turnId }: FeedbackItem) {
  const api = useApi()
  const queryClient = useQueryClient()
  const setCachedBookmark = (isBookmarked: boolean) =>
    updateCachedItem(queryClient, sessionId, turnId, (item) => ({ ...item, isBookmarked }))

  return useMutation({
    // Mutations with one scope run in order, so the last press wins on the server too.
    scope: { id: `bookmark:${turnId}` },
    mutationFn: (isBookmarked: boolean) =>
      api.request("put", "/sessions/{session_id}/turns/{turn_id}/bookmark", {
        path: { session_id: sessionId, turn_id: turnId },
        body: { isBookmarked },
      }),
    onMutate: setCachedBookmark,
    onSuccess: (_, isBookmarked) => setCachedBookmark(isBookmarked),
    onError: (_, isBookmarked) => setCachedBookmark(!isBookmarked),
  })
}

export function useCreateAttempt({ sessionId, turnId }: FeedbackItem) {
  const api = useApi()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (body: Schemas["TurnAttemptRequest"]) =>
      api.request("post", "/sessions/{session_id}/turns/{turn_id}/attempts", {
        path: { session_id: sessionId, turn_id: turnId },
        body,
      }),
    onSuccess: (attempt) =>
      updateCachedItem(queryClient, sessionId, turnId, (item) => ({
        ...item,
        attempts: [...item.attempts.filter(({ id }) => id !== attempt.id), attempt],
      })),
    // The server may have stored the attempt, or another device may have used the last one.
    onError: () => void queryClient.invalidateQueries({ queryKey: getFeedbackQueryKey(sessionId) }),
  })
}

function requestFeedback(api: ApiClient, sessionId: string, body: Schemas["FeedbackRequest"]) {
  const path = { session_id: sessionId }
  return api.request("post", "/sessions/{session_id}/feedback", { path, body })
}

async function updateCachedItem(
  queryClient: QueryClient,
  sessionId: string,
  turnId: string,
  updateItem: (item: FeedbackItem) => FeedbackItem,
): Promise<void> {
  const queryKey = getFeedbackQueryKey(sessionId)
  await queryClient.cancelQueries({ queryKey })
  queryClient.setQueryData<Feedback>(queryKey, (feedback) => {
    if (!feedback) return feedback
    const items = feedback.items.map((item) => (item.turnId === turnId ? updateItem(item) : item))
    return { ...feedback, items }
  })
}
