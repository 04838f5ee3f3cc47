import { useState } from "react"

import {
  isSessionOver,
  type LiveTurn,
  type SessionState,
} from "@/services/sessionSocket/sessionState"

type SessionSheet = { name: "end" } | { name: "support" } | { name: "report"; turn: LiveTurn }

/** One sheet at a time. A support notice waits for an open sheet to close. */
export function useSessionSheet(state: SessionState) {
  const [requestedSheet, setRequestedSheet] = useState<SessionSheet | null>(null)
  const [dismissedNoticeCount, setDismissedNoticeCount] = useState(0)

  const isObsolete = requestedSheet?.name === "end" && isSessionOver(state)
  const supportSheet: SessionSheet | null =
    state.supportNoticeCount > dismissedNoticeCount ? { name: "support" } : null
  const sheet = requestedSheet && !isObsolete ? requestedSheet : supportSheet

  function closeSheet() {
    if (sheet?.name === "support") setDismissedNoticeCount(state.supportNoticeCount)
    setRequestedSheet(null)
  }

  return { sheet, openSheet: setRequestedSheet, closeSheet }
}
