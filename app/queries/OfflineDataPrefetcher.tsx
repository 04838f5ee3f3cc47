import { useHistoryUntil } from "./history"
import { useProgress } from "./progress"
import { useServerReflections } from "./reflections"

/** Caches Progress, every reflection and the History pages that lead to them, unopened. */
export function OfflineDataPrefetcher() {
  const { data: reflections = {} } = useServerReflections()
  useProgress()
  useHistoryUntil((items) => {
    const loadedSessionIds = new Set(items.map((item) => item.id))
    return Object.keys(reflections).every((sessionId) => loadedSessionIds.has(sessionId))
  })
  return null
}
