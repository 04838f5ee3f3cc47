import { useQueryClient } from "@tanstack/react-query"
import { createContext, type PropsWithChildren, useEffect, useState } from "react"

import { useApi } from "@/services/auth/AuthProvider"
import { ReflectionStore } from "@/services/reflections/ReflectionStore"
import { ReflectionSynchronizer } from "@/services/reflections/ReflectionSynchronizer"
import { useUserStorage } from "@/services/storage/UserStorageProvider"
import { useRequiredContext } from "@/utils/useRequiredContext"

import { setCachedReflection } from "./reflectionCache"

const ReflectionStoreContext = createContext<ReflectionStore | null>(null)

/** Provides the user's drafts and queued edits, and replays the queue while it is mounted. */
export function ReflectionProvider({ children }: PropsWithChildren) {
  const api = useApi()
  const queryClient = useQueryClient()
  const storage = useUserStorage()
  const [store] = useState(() => new ReflectionStore(storage))

  useEffect(() => {
    const synchronizer = new ReflectionSynchronizer(store, api, (sessionId, reflection) =>
      setCachedReflection(queryClient, sessionId, reflection),
    )
    return synchronizer.start()
  }, [api, queryClient, store])

  return <ReflectionStoreContext value={store}>{children}</ReflectionStoreContext>
}

export function useReflectionStore(): ReflectionStore {
  return useRequiredContext(ReflectionStoreContext, "ReflectionProvider")
}
