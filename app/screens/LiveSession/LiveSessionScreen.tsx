import { ErrorState } from "@/components/ErrorState"
import { Header } from "@/components/Header"
import { Screen } from "@/components/Screen"
import { Skeleton } from "@/components/Skeleton"
import type { RootScreenProps } from "@/navigators/routes"
import { useClient } from "@/queries/clients"
import { sizes } from "@/theme"

import { SessionFrame } from "./SessionFrame"

export function LiveSessionScreen({ route }: RootScreenProps<"LiveSession">) {
  // Session Setup has already loaded the client, so this normally renders from the cache.
  const { data: client, error, isFetching, refetch } = useClient(route.params.clientId)
  if (client) return <SessionFrame client={client} params={route.params} />

  return (
    <Screen header={<Header title="" />}>
      {isFetching ? (
        <Skeleton height={sizes.control} />
      ) : (
        <ErrorState error={error} onRetry={() => void refetch()} />
      )}
    </Screen>
  )
}
