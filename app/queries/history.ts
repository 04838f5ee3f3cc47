import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from "@tanstack/react-query"
import { useEffect } from "react"

import type { ApiClient } from "@/services/api/ApiClient"
import { ApiError } from "@/services/api/ApiError"
import type { Schemas } from "@/services/api/types"
import { useApi } from "@/services/auth/AuthProvider"

import { getFeedbackQueryKey } from "./feedback"
import { progressQueryKey } from "./progress"
import { setCachedReflection } from "./reflectionCache"
import { useReflectionStore } from "./ReflectionProvider"
import { getSessionQueryKey } from "./session"

export type HistoryItem = Schemas["HistoryItem"]
type HistoryPages = InfiniteData<Schemas["Page_HistoryItem_"]>

export const historyQueryKey = ["history"] as const

// A refetch requests the loaded pages one after another, so later pages are large.
const FIRST_PAGE_SIZE = 30
const LATER_PAGE_SIZE = 200
const FEEDBACK_POLL_INTERVAL_MS = 3_000

function flattenPages({ pages }: HistoryPages): HistoryItem[] {
  return pages.flatMap((page) => page.items)
}

function hasPendingFeedback(data: HistoryPages | undefined): boolean {
  return !!data && flattenPages(data).some((item) => item.state === "feedback_pending")
}

/** The sessions loaded so far, newest first. */
export function useHistory({ shouldPoll = false } = {}) {
  const api = useApi()
  return useInfiniteQuery({
    queryKey: historyQueryKey,
    queryFn: ({ pageParam: cursor }) =>
      api.request("get", "/sessions", {
        query: { cursor, limit: cursor ? LATER_PAGE_SIZE : FIRST_PAGE_SIZE },
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    refetchInterval: ({ state }) =>
      shouldPoll && hasPendingFeedback(state.data) && FEEDBACK_POLL_INTERVAL_MS,
  })
}

/** Loads pages until `isSufficient` accepts the loaded sessions, or there are no more. */
export function useHistoryUntil(isSufficient: (items: HistoryItem[]) => boolean) {
  const query = useHistory()
  const { data: items, hasNextPage, fetchStatus, isError, fetchNextPage } = query
  const isComplete = !!items && (!hasNextPage || isSufficient(items))
  const shouldFetch = !!items && !isComplete && fetchStatus === "idle" && !isError

  useEffect(() => {
    if (shouldFetch) void fetchNextPage({ cancelRefetch: false })
  }, [fetchNextPage, items, shouldFetch])

  return { query, isComplete }
}

export function useDeleteSession() {
  const api = useApi()
  const queryClient = useQueryClient()
  const reflectionStore = useReflectionStore()
  return useMutation({
    mutationFn: (sessionId: string) => deleteSession(api, sessionId),
    onSuccess: async (_, sessionId) => {
      await removeCachedSession(queryClient, sessionId)
      await reflectionStore.dispatch({ type: "session_deleted", sessionId })
    },
  })
}

async function deleteSession(api: ApiClient, sessionId: string): Promise<void> {
  try {
    await api.request("delete", "/sessions/{session_id}", { path: { session_id: sessionId } })
  } catch (error) {
    const isAlreadyDeleted = error instanceof ApiError && error.code === "session_not_found"
    if (!isAlreadyDeleted) throw error
  }
}

async function removeCachedSession(queryClient: QueryClient, sessionId: string): Promise<void> {
  // A response in flight could still list the session.
  await queryClient.cancelQueries({ queryKey: historyQueryKey })
  queryClient.setQueryData<HistoryPages>(historyQueryKey, (data) => {
    if (!data) return data
    const pages = data.pages.map((page) => ({
      ...page,
      items: page.items.filter(({ id }) => id !== sessionId),
    }))
    return { ...data, pages }
  })
  setCachedReflection(queryClient, sessionId, null)
  queryClient.removeQueries({ queryKey: getSessionQueryKey(sessionId) })
  queryClient.removeQueries({ queryKey: getFeedbackQueryKey(sessionId) })
  void queryClient.invalidateQueries({ queryKey: progressQueryKey })
}
