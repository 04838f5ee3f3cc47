import { useTranslation } from "react-i18next"
import type { StyleProp, ViewStyle } from "react-native"

import { useIsOnline } from "@/services/network"

import { Banner } from "./Banner"
import { OfflineBanner } from "./OfflineBanner"

interface StaleDataBannerProps {
  query: { isRefetchError: boolean; refetch: () => unknown }
  offlineMessage?: string
  style?: StyleProp<ViewStyle>
}

/** Says that the data on screen is cached, because the device is offline or a refetch failed. */
export function StaleDataBanner({ query, offlineMessage, style }: StaleDataBannerProps) {
  const { t } = useTranslation()
  const { isRefetchError, refetch } = query
  if (!useIsOnline()) return <OfflineBanner message={offlineMessage} style={style} />
  if (!isRefetchError) return null
  const action = { label: t("common.retry"), onPress: () => void refetch() }
  return <Banner tone="warning" message={t("common.refreshFailed")} action={action} style={style} />
}
