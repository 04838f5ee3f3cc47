import { isBefore } from "date-fns/isBefore"
import { isWithinInterval } from "date-fns/isWithinInterval"

import { useHistoryUntil } from "@/queries/history"
import { getReflectionBody, useReflectionState, useServerReflections } from "@/queries/reflections"
import type { CpdEntry, DateRange } from "@/services/sharing/cpdLog"

import type { QuerySnapshot } from "../QueryState"

/** The ended sessions in `range`, oldest first. There is no data until all of them have loaded. */
export function useCpdEntries(range: DateRange | undefined): QuerySnapshot<CpdEntry[]> {
  const reflectionState = useReflectionState((state) => state)
  const reflections = useServerReflections()
  const { query: history, isComplete } = useHistoryUntil(
    (items) => !range || items.some((item) => isBefore(item.startedAt, range.start)),
  )

  function listEntries(): CpdEntry[] | undefined {
    if (!range || !isComplete || !reflections.data) return undefined
    return history.data
      ?.filter((session) => session.endedAt && isWithinInterval(session.startedAt, range))
      .map((session) => ({
        session,
        reflectionBody: getReflectionBody(session.id, reflectionState, reflections.data),
      }))
      .reverse()
  }

  return {
    data: listEntries(),
    error: history.error ?? reflections.error,
    isPaused: history.isPaused || reflections.isPaused,
    refetch: () => Promise.all([history.refetch(), reflections.refetch()]),
  }
}
