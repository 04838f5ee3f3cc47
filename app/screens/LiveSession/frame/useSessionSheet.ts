import { useState } from "react"

import {
  isSessionOver,
  type LiveTurn,
  type SessionState,
} from "@/services/sessionSocket/sessionState"

import { useHasElapsed } from "./useHasElapsed"

/** iOS drops a modal that is presented while another one is still fading out. */
export const SHEET_DISMISSAL_MS = 500

type SessionSheet = { name: "end" } | { name: "support" } | { name: "report"; turn: LiveTurn }

/** One sheet at a time. A support notice waits for an open sheet to close. */
export function useSessionSheet(state: SessionState) {
  const [requestedSheet, setRequestedSheet] = useState<SessionSheet | null>(null)
  const [hasOpenedSheet, setHasOpenedSheet] = useState(false)
  const [dismissedNoticeCount, setDismissedNoticeCount] = useState(0)

  const isObsolete = requestedSheet?.name === "end" && isSessionOver(state)
  const userSheet = isObsolete ? null : requestedSheet
  const hasUserSheetClosed = useHasElapsed(userSheet ? null : "closed", SHEET_DISMISSAL_MS)
  const hasSupportNotice = state.supportNoticeCount > dismissedNoticeCount
  const supportSheet: SessionSheet | null =
    hasSupportNotice && (!hasOpenedSheet || hasUserSheetClosed) ? { name: "support" } : null
  const sheet = userSheet ?? supportSheet

  function openSheet(nextSheet: SessionSheet) {
    setHasOpenedSheet(true)
    setRequestedSheet(nextSheet)
  }

  function closeSheet() {
    if (sheet?.name === "support") setDismissedNoticeCount(state.supportNoticeCount)
    setRequestedSheet(null)
  }

  return { sheet, hasSupportNotice, openSheet, closeSheet }
}
