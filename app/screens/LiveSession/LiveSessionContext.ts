import { createContext } from "react"

import type { ClientSummary, SessionMode } from "@/services/api/types"
import type { LiveSession } from "@/services/sessionSocket/createLiveSession"
import type { EndedEvent } from "@/services/sessionSocket/protocol"
import type { LiveTurn, SessionState } from "@/services/sessionSocket/sessionState"
import { useRequiredContext } from "@/utils/useRequiredContext"

export interface LiveSessionContextValue extends LiveSession {
  sessionId: string
  mode: SessionMode
  client: ClientSummary
  state: SessionState
  /** Set once the session has ended, unless the user ended it on this screen. */
  unrequestedEnd: EndedEvent | null
  isSheetOpen: boolean
  /** Asks for confirmation where there is something to lose, then ends the session. */
  requestEnd: () => void
  reportReply: (turn: LiveTurn) => void
  /** Opens Review, or goes back when the session has none. */
  leaveScreen: () => void
}

export const LiveSessionContext = createContext<LiveSessionContextValue | null>(null)

export function useLiveSession(): LiveSessionContextValue {
  return useRequiredContext(LiveSessionContext, "LiveSessionContext")
}
