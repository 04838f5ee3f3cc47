import { hasNoticeablePause } from "../frame/clientTurnText"
import { useHasElapsed } from "../frame/useHasElapsed"
import { useLiveSession } from "../LiveSessionContext"

/**
 * True while the latest reply is held back for the client's pause. A turn sent into the pause, or
 * the end of the session, reveals the reply at once.
 */
export function useClientPause(): boolean {
  const { latestReply, pendingTurn, end } = useLiveSession().state
  const pausedTurnId = latestReply && hasNoticeablePause(latestReply) ? latestReply.turnId : null
  const hasPauseElapsed = useHasElapsed(pausedTurnId, latestReply?.pauseMs ?? 0)
  return pausedTurnId !== null && !hasPauseElapsed && !pendingTurn && !end
}
