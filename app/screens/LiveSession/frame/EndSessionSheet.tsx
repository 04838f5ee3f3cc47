import { useTranslation } from "react-i18next"

import { ConfirmSheet } from "@/components/ConfirmSheet"
import { hasSessionBegun } from "@/services/sessionSocket/sessionState"

import { useLiveSession } from "../LiveSessionContext"

const MIN_TURNS_FOR_FEEDBACK = 2

interface EndSessionSheetProps {
  isVisible: boolean
  hasDraft: boolean
  onConfirm: () => void
  onClose: () => void
}

export function EndSessionSheet({ hasDraft, ...sheetProps }: EndSessionSheetProps) {
  const { t } = useTranslation(undefined, { keyPrefix: "liveSession.confirmEnd" })
  const { state, mode } = useLiveSession()
  const hasBegun = hasSessionBegun(state)
  const userTurnCount = state.turns.filter((turn) => turn.speaker === "user" && turn.text).length
  const hasUnsentText = hasDraft || (mode === "text" && !!state.pendingTurn?.turn.text)
  const sentences = [
    hasBegun && t(userTurnCount < MIN_TURNS_FOR_FEEDBACK ? "tooShortMessage" : "message"),
    hasUnsentText && t("unsentMessage"),
  ]

  return (
    <ConfirmSheet
      title={t(hasBegun ? "title" : "leaveTitle")}
      message={sentences.filter(Boolean).join(" ")}
      confirmLabel={t(hasBegun ? "confirm" : "leave")}
      cancelLabel={t("cancel")}
      {...sheetProps}
    />
  )
}
