import { QueryClientProvider } from "@tanstack/react-query"
import { type PropsWithChildren, useEffect, useLayoutEffect, useState } from "react"

import { useAuth } from "@/services/auth/AuthProvider"
import { UserStorageProvider, useUserStorage } from "@/services/storage/UserStorageProvider"

import { createQueryClient } from "./createQueryClient"
import { OfflineDataPrefetcher } from "./OfflineDataPrefetcher"
import { createQueryPersistence } from "./queryPersistence"
import { ReflectionProvider } from "./ReflectionProvider"

/** Gives each user a cache and a reflection queue of their own, by remounting on a change of user. */
export function QueryProvider({ children }: PropsWithChildren) {
  const { credentials } = useAuth()
  return (
    <UserStorageProvider key={credentials?.userId}>
      <PersistedQueryProvider>
        {credentials && <OfflineDataPrefetcher />}
        <ReflectionProvider>{children}</ReflectionProvider>
      </PersistedQueryProvider>
    </UserStorageProvider>
  )
}

/** Renders its children once the stored queries are in the cache. */
function PersistedQueryProvider({ children }: PropsWithChildren) {
  const storage = useUserStorage()
  const [queryClient] = useState(createQueryClient)
  const [persistence] = useState(() => createQueryPersistence(queryClient, storage))
  const [isRestored, setIsRestored] = useState(false)

  useEffect(() => {
    void persistence.restoreQueries().then(() => setIsRestored(true))
  }, [persistence])

  // A layout effect subscribes before the children's effects can write to the cache.
  useLayoutEffect(
    () => (isRestored ? persistence.startPersisting() : undefined),
    [isRestored, persistence],
  )

  return <QueryClientProvider client={queryClient}>{isRestored && children}</QueryClientProvider>
}
