import type { SessionState } from "@/services/sessionSocket/sessionState"

import type { ReplyStage } from "./useReplyPlayback"
import { hasNoticeablePause } from "../frame/clientTurnText"

/** Whose turn it is. `ready` is the user's turn before they have begun to speak. */
export type SpokenPhase =
  | "connecting"
  | "reconnecting"
  | "paused"
  | "ended"
  | "ready"
  | "listening"
  | "thinking"
  | "client_pausing"
  | "client_speaking"

interface DeviceState {
  replyStage: ReplyStage
  isRecording: boolean
  isUploading: boolean
}

export function getSpokenPhase(state: SessionState, device: DeviceState): SpokenPhase {
  const { status, latestReply, pendingTurn, userSpeech } = state
  if (status === "connecting" || status === "reconnecting" || status === "paused") return status
  if (device.replyStage === "speaking")
    return latestReply?.text ? "client_speaking" : "client_pausing"
  if (device.replyStage === "waiting") {
    return latestReply && hasNoticeablePause(latestReply) ? "client_pausing" : "thinking"
  }
  if (status !== "live") return "ended"
  if (pendingTurn || device.isUploading || userSpeech?.isSubmitted) return "thinking"
  return device.isRecording || userSpeech ? "listening" : "ready"
}
