import type { Schemas } from "@/services/api/types"

import type { ClientTurnEvent, EndedEvent, ServerEvent, WarningReason } from "./protocol"
import type { SessionClock } from "./sessionClock"

/**
 * connecting → live ⇄ (reconnecting | paused) → ending → ended
 * connecting ⇄ start_failed
 *
 * `paused` is a deliberate drop: the app is in the background, or a call holds the microphone.
 */
export type SessionStatus =
  "connecting" | "start_failed" | "live" | "reconnecting" | "paused" | "ending" | "ended"

export type PauseReason = "background" | "microphone_unavailable"

export type LiveTurn = Pick<
  Schemas["TurnResponse"],
  "id" | "speaker" | "text" | "silenceMs" | "nonverbalCue" | "pauseMs"
>

/** A user turn that the server has not answered yet. */
export interface PendingTurn {
  turn: LiveTurn
  status: "sent" | "overdue" | "rejected"
}

/** An open-mic turn that the server has not transcribed in full yet. */
export interface UserSpeech {
  partialText: string
  isSubmitted: boolean
}

export interface SessionState {
  status: SessionStatus
  /** Meaningful while `status` is "paused". */
  pauseReason: PauseReason
  /** Null until the server has accepted the session. */
  capMinutes: number | null
  clock: SessionClock
  creditsCharged: number
  turns: readonly LiveTurn[]
  pendingTurn: PendingTurn | null
  userSpeech: UserSpeech | null
  latestReply: ClientTurnEvent | null
  listeningVideoUrl: string | null
  warningReason: WarningReason | null
  supportNoticeCount: number
  /** Why the start failed, or why the server refused the last event. */
  errorCode: string | null
  end: EndedEvent | null
}

/** What happens on the phone, as opposed to what the server reports. */
export type LocalEvent =
  | { type: "start_requested" }
  | { type: "start_failed"; code: string }
  | { type: "connection_dropped" }
  | { type: "pause_requested"; reason: PauseReason }
  | { type: "end_requested" }
  | { type: "turn_sent"; turn: LiveTurn }
  | { type: "turn_timed_out" }
  | { type: "turn_discarded" }
  | { type: "speech_submitted" }
  | { type: "speech_cancelled" }

export type SessionEvent = ServerEvent | LocalEvent

export const initialSessionState: SessionState = {
  status: "connecting",
  pauseReason: "background",
  capMinutes: null,
  clock: { elapsedMs: 0, runningSince: null },
  creditsCharged: 0,
  turns: [],
  pendingTurn: null,
  userSpeech: null,
  latestReply: null,
  listeningVideoUrl: null,
  warningReason: null,
  supportNoticeCount: 0,
  errorCode: null,
  end: null,
}

export function createUserTurn(
  id: string,
  text: string,
  silenceMs: number | null = null,
): LiveTurn {
  return { id, speaker: "user", text, silenceMs, nonverbalCue: null, pauseMs: 0 }
}

/** A turn taken while disconnected is accepted, and sent when the session resumes. */
export function canSendTurn({ status, pendingTurn }: SessionState): boolean {
  return !pendingTurn && (status === "live" || status === "reconnecting" || status === "paused")
}

export function isSessionOver({ status }: SessionState): boolean {
  return status === "ending" || status === "ended"
}

/** False for a text session before its first turn, which costs nothing to leave. */
export function hasSessionBegun({ creditsCharged, pendingTurn }: SessionState): boolean {
  return creditsCharged > 0 || pendingTurn !== null
}
