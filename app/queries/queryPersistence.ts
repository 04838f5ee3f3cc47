import type { Query, QueryClient } from "@tanstack/react-query"
import { experimental_createQueryPersister as createQueryPersister } from "@tanstack/react-query-persist-client"

import type { UserStorage } from "@/services/storage/UserStorage"

/** Stored with each query. Increment it when older responses would break the screens. */
const CACHE_FORMAT_VERSION = "1"
const KEY_PREFIX = "query"

export interface QueryPersistence {
  restoreQueries: () => Promise<void>
  /** Mirrors the cache to storage until the returned function is called. */
  startPersisting: () => () => void
}

/**
 * Keeps each query's latest data in its own entry, with no expiry. An entry is written as soon as
 * its data changes, and a failed refetch leaves it as it is.
 */
export function createQueryPersistence(
  queryClient: QueryClient,
  storage: UserStorage,
): QueryPersistence {
  const persister = createQueryPersister({
    storage,
    prefix: KEY_PREFIX,
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
  })
  const persistedData = new WeakMap<Query, unknown>()

  function persistChangedQuery(query: Query) {
    // Structural sharing keeps the reference when a refetch returns equal data.
    if (persistedData.get(query) === query.state.data) return
    persistedData.set(query, query.state.data)
    persister.persistQuery(query).catch((error: unknown) => {
      persistedData.delete(query)
      reportStorageError(error)
    })
  }

  return {
    restoreQueries: () => persister.restoreQueries(queryClient).catch(reportStorageError),
    startPersisting: () =>
      queryClient.getQueryCache().subscribe((event) => {
        const query: Query = event.query
        if (event.type === "updated" && event.action.type === "success") persistChangedQuery(query)
        if (event.type === "removed") {
          storage.removeItem(`${KEY_PREFIX}-${query.queryHash}`).catch(reportStorageError)
        }
      }),
  }
}

/** The server has the originals, so the app continues with the cache in memory. */
function reportStorageError(error: unknown): void {
  console.warn("The persisted query cache is unavailable", error)
}
