import { useState, useSyncExternalStore } from "react"
import { useTranslation } from "react-i18next"

import { Header } from "@/components/Header"
import { LoadingState } from "@/components/LoadingState"
import { Screen } from "@/components/Screen"
import { Skeleton } from "@/components/Skeleton"
import type { RootScreenProps } from "@/navigators/routes"
import { useReflectionStore } from "@/queries/ReflectionProvider"
import { useServerReflections } from "@/queries/reflections"
import { useRefetchOnFocus } from "@/queries/useRefetchOnFocus"
import { radius, sizes } from "@/theme"

import { ReflectionForm } from "./ReflectionForm"

export function ReflectionScreen({ route }: RootScreenProps<"Reflection">) {
  const { t } = useTranslation()
  const store = useReflectionStore()
  const hasStoreSettled = useSyncExternalStore(store.subscribe, store.getHasLoadSettled)
  // Offline or after an error the user can still write, because saving keeps any other text.
  const { isLoading, refetch } = useServerReflections()
  useRefetchOnFocus(refetch)

  // Once the editor is open, a later load must not replace it with the skeleton.
  const [isReady, setIsReady] = useState(false)
  if (!isReady && hasStoreSettled && !isLoading) setIsReady(true)

  if (isReady) {
    return <ReflectionForm key={route.params.sessionId} sessionId={route.params.sessionId} />
  }
  return (
    <Screen header={<Header title={t("reflection.title")} />}>
      <LoadingState>
        <Skeleton width="60%" height={sizes.touchTarget} borderRadius={radius.md} />
        <Skeleton height={sizes.touchTarget} borderRadius={radius.md} />
        <Skeleton height={280} borderRadius={radius.md} />
      </LoadingState>
    </Screen>
  )
}
