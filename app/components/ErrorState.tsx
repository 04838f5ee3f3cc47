import { useTranslation } from "react-i18next"

import { getErrorMessage } from "@/i18n/errorMessages"
import { refreshConnectivity } from "@/services/network"

import { EmptyState } from "./EmptyState"

interface ErrorStateProps {
  /** Null when no request was made because the device is offline. */
  error: Error | null
  onRetry: () => void
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation()

  function handleRetry() {
    refreshConnectivity()
    onRetry()
  }

  return (
    <EmptyState
      illustration={error ? "error" : "offline"}
      title={error ? t("common.errorTitle") : t("common.offlineTitle")}
      message={error ? getErrorMessage(error) : t("common.offlineMessage")}
      action={{ label: t("common.retry"), onPress: handleRetry }}
    />
  )
}
