import { useState } from "react"
import { RefreshControl } from "react-native"

import { refreshConnectivity, useIsOnline } from "@/services/network"
import { useColors } from "@/theme"

/** Returns a pull-to-refresh control, which does not spin for background refetches. */
export function useRefreshControl(refetch: () => Promise<unknown>) {
  const colors = useColors()
  const isOnline = useIsOnline()
  const [isRefreshing, setIsRefreshing] = useState(false)

  function handleRefresh() {
    refreshConnectivity()
    setIsRefreshing(true)
    void refetch().finally(() => setIsRefreshing(false))
  }

  return (
    <RefreshControl
      // An offline refetch stays pending until the connection returns.
      refreshing={isRefreshing && isOnline}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      onRefresh={handleRefresh}
    />
  )
}
