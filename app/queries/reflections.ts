import { useMutation, useQuery } from "@tanstack/react-query"
import { useSyncExternalStore } from "react"

import type { ApiClient } from "@/services/api/ApiClient"
import { useApi } from "@/services/auth/AuthProvider"
import {
  findLatestEdit,
  type ReflectionAction,
  type ReflectionState,
} from "@/services/reflections/reflectionState"
import type { Reflection } from "@/services/reflections/replayEdit"

import { type ReflectionsBySessionId, reflectionsQueryKey } from "./reflectionCache"
import { useReflectionStore } from "./ReflectionProvider"

/** This device's edits update the cache directly, so a refetch only brings another device's. */
const STALE_TIME_MS = 5 * 60_000

async function fetchReflections(api: ApiClient, cursor?: string): Promise<Reflection[]> {
  const { items, nextCursor } = await api.request("get", "/reflections", { query: { cursor } })
  return nextCursor ? [...items, ...(await fetchReflections(api, nextCursor))] : items
}

/** Every reflection that the server holds, without the queued edits. */
export function useServerReflections() {
  const api = useApi()
  return useQuery({
    queryKey: reflectionsQueryKey,
    queryFn: async (): Promise<ReflectionsBySessionId> => {
      const reflections = await fetchReflections(api)
      return Object.fromEntries(reflections.map((reflection) => [reflection.sessionId, reflection]))
    },
    staleTime: STALE_TIME_MS,
  })
}

/** `selectValue` must return a primitive or a part of the state, never a new object. */
export function useReflectionState<Value>(selectValue: (state: ReflectionState) => Value): Value {
  const store = useReflectionStore()
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()))
}

/** Changes the local state. The mutation fails only when the device cannot store the change. */
export function useReflectionAction() {
  const store = useReflectionStore()
  return useMutation({
    mutationFn: (action: ReflectionAction) => store.dispatch(action),
    // Each keystroke is a mutation that holds the whole draft.
    gcTime: 0,
  })
}

/** The saved text as the user last left it: a queued edit takes precedence over the server's. */
export function getReflectionBody(
  sessionId: string,
  state: ReflectionState,
  serverReflections: ReflectionsBySessionId | undefined,
): string | null {
  const edit = findLatestEdit(state, sessionId)
  return edit ? edit.body : (serverReflections?.[sessionId]?.body ?? null)
}

export function useReflectionBody(sessionId: string): string | null {
  const { data: serverReflections } = useServerReflections()
  return useReflectionState((state) => getReflectionBody(sessionId, state, serverReflections))
}

export function useHasReflection(sessionId: string): boolean {
  return useReflectionBody(sessionId) !== null
}

/** The number of reflections with a queued edit, a draft or recovered text on this device only. */
export function useUnsyncedReflectionCount(): number {
  return useReflectionState(({ drafts, queuedEdits, recoveredTexts }) => {
    const sessionIds = [...queuedEdits, ...recoveredTexts].map(({ sessionId }) => sessionId)
    return new Set([...sessionIds, ...Object.keys(drafts)]).size
  })
}
