import type { QueryClient } from "@tanstack/react-query"

import type { Reflection } from "@/services/reflections/replayEdit"

export type ReflectionsBySessionId = Partial<Record<string, Reflection>>

export const reflectionsQueryKey = ["reflections"] as const

/** Records the server's current reflection for a session, or null for none. */
export function setCachedReflection(
  queryClient: QueryClient,
  sessionId: string,
  reflection: Reflection | null,
): void {
  const queryState = queryClient.getQueryState<ReflectionsBySessionId>(reflectionsQueryKey)
  const reflections = { ...queryState?.data }
  if (reflection) reflections[sessionId] = reflection
  else delete reflections[sessionId]
  queryClient.setQueryData(reflectionsQueryKey, reflections)

  // The list is incomplete if it never loaded, and a response in flight predates this change.
  if (queryState?.data === undefined || queryState.fetchStatus !== "idle") {
    void queryClient.invalidateQueries({ queryKey: reflectionsQueryKey })
  }
}
