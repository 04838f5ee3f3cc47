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
  const filters = { queryKey: reflectionsQueryKey }
  const reflections = queryClient.setQueryData<ReflectionsBySessionId>(
    reflectionsQueryKey,
    (data) => {
      if (!data) return data
      const nextData = { ...data }
      if (reflection) nextData[sessionId] = reflection
      else delete nextData[sessionId]
      return nextData
    },
  )

  // A response that is still in flight predates this change.
  if (!reflections || queryClient.isFetching(filters)) {
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters))
  }
}
