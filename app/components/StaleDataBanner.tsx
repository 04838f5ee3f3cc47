import { useTranslation } from "react-i18next"

import { useIsOnline } from "@/services/network"

import { Banner } from "./Banner"
import { OfflineBanner } from "./OfflineBanner"
import type { QuerySnapshot } from "./QueryState"

interface StaleDataBannerProps {
  query: QuerySnapshot<unknown>
  offlineMessage?: string
}

/** Says that the data on screen is cached, because the device is offline or a refetch failed. */
export function StaleDataBanner({ query, offlineMessage }: StaleDataBannerProps) {
  const { t } = useTranslation()
  if (!useIsOnline()) return <OfflineBanner message={offlineMessage} />
  if (!query.error) return null
  const retryAction = { label: t("common.retry"), onPress: () => void query.refetch() }
  return <Banner tone="warning" message={t("history.refreshFailed")} action={retryAction} />
}
