import Pause from "lucide-react-native/icons/pause"
import Timer from "lucide-react-native/icons/timer"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/Banner"
import { getErrorCodeMessage } from "@/i18n/errorMessages"

import { useLiveSession } from "../LiveSessionContext"

interface SessionNoticesProps {
  /** Moves a turn that the server refused back to the composer. */
  onEditTurn?: () => void
}

/** The banners that every mode shows: connection, time limit and an unanswered turn. */
export function SessionNotices({ onEditTurn }: SessionNoticesProps) {
  const { t } = useTranslation()
  const { state, connection, turnSender } = useLiveSession()
  const { status, warningReason, pendingTurn, errorCode } = state

  if (status === "reconnecting") {
    return <Banner tone="warning" icon={WifiOff} message={t("liveSession.notice.reconnecting")} />
  }
  if (status === "paused") {
    const onPress = () => connection.resumeSession()
    const action = { label: t("liveSession.notice.resume"), onPress }
    return (
      <Banner
        tone="warning"
        icon={Pause}
        message={t(`liveSession.notice.paused.${state.pauseReason}`)}
        action={action}
      />
    )
  }
  if (status !== "live") return null

  const canEditTurn = !!onEditTurn && !!pendingTurn?.turn.text
  const dismissAction = {
    label: t(canEditTurn ? "liveSession.notice.edit" : "liveSession.notice.dismiss"),
    onPress() {
      if (canEditTurn) onEditTurn()
      turnSender.discardPendingTurn()
    },
  }

  return (
    <>
      {warningReason && (
        <Banner
          tone="warning"
          icon={Timer}
          message={t(`liveSession.notice.${warningReason}Warning`)}
        />
      )}
      {pendingTurn?.status === "overdue" && (
        <Banner
          tone="warning"
          message={t("liveSession.notice.overdue")}
          action={{ label: t("common.retry"), onPress: () => turnSender.resendPendingTurn() }}
        />
      )}
      {errorCode !== null && (
        <Banner tone="error" message={getErrorCodeMessage(errorCode)} action={dismissAction} />
      )}
    </>
  )
}
