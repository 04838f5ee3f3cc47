import { useTranslation } from "react-i18next"

import { ProgressBar } from "@/components/ProgressBar"
import { MINUTE_MS } from "@/services/sessionSocket/protocol"

import { useLiveSession } from "../LiveSessionContext"
import { useElapsedMs } from "./useElapsedMs"

export function SessionProgress() {
  const { t } = useTranslation()
  const { capMinutes, warningReason } = useLiveSession().state
  const elapsedMs = useElapsedMs()
  return (
    <ProgressBar
      value={capMinutes ? elapsedMs / (capMinutes * MINUTE_MS) : 0}
      label={t("liveSession.progress")}
      height={3}
      color={warningReason ? "warning" : "accent"}
      trackColor="border"
    />
  )
}
