import type { HistoryItem } from "@/queries/history"
import { useReflectionState, useServerReflections } from "@/queries/reflections"
import { findLatestEdit } from "@/services/reflections/reflectionState"

export type ReflectionStatus = "saved" | "waiting" | "deleting" | "draft"

/** Returns undefined for a session without a reflection. */
export function useReflectionStatus(item: HistoryItem): ReflectionStatus | undefined {
  const { data: serverReflections } = useServerReflections()
  const isOnServer = serverReflections ? item.id in serverReflections : item.hasReflection
  return useReflectionState((state) => {
    const edit = findLatestEdit(state, item.id)
    if (edit) return edit.body === null ? "deleting" : "waiting"
    if (state.drafts[item.id]) return "draft"
    return isOnServer ? "saved" : undefined
  })
}
