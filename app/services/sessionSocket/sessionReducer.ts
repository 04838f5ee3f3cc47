import type { Schemas } from "@/services/api/types"

import type { ClientTurnEvent } from "./protocol"
import { stopClock } from "./sessionClock"
import {
  createUserTurn,
  type LiveTurn,
  type PendingTurn,
  type SessionEvent,
  type SessionState,
  type SessionStatus,
} from "./sessionState"

export function reduceSession(state: SessionState, event: SessionEvent, now: number): SessionState {
  switch (event.type) {
    case "start_requested":
      return { ...state, status: "connecting", errorCode: null }
    case "start_failed":
      return { ...state, status: "start_failed", errorCode: event.code }
    case "session_started":
      return applySnapshot(state, event, now)
    case "connection_dropped":
      return suspendSession(state, "reconnecting", now)
    case "pause_requested":
      return { ...suspendSession(state, "paused", now), pauseReason: event.reason }
    case "end_requested":
      return suspendSession(state, "ending", now)
    case "ended":
      return { ...suspendSession(state, "ended", now), end: event }

    case "minute_charged":
      return {
        ...state,
        clock: { elapsedMs: event.elapsedMs, runningSince: now },
        creditsCharged: event.creditsCharged,
        warningReason: null,
      }
    case "warning":
      return { ...state, warningReason: event.reason }

    case "turn_sent":
      return setPendingTurn(state, event.turn)
    case "user_transcript":
      return setPendingTurn(state, createUserTurn(event.turnId, event.text))
    case "turn_timed_out":
      return setPendingStatus(state, "overdue")
    case "turn_discarded":
      return { ...state, pendingTurn: null, errorCode: null }
    case "client_turn":
      return applyReply(state, event)

    case "user_speaking":
      return { ...state, userSpeech: state.userSpeech ?? { partialText: "", isSubmitted: false } }
    case "user_partial_transcript":
      return {
        ...state,
        userSpeech: state.userSpeech && { ...state.userSpeech, partialText: event.text },
      }
    case "speech_submitted":
      return {
        ...state,
        userSpeech: state.userSpeech && { ...state.userSpeech, isSubmitted: true },
      }
    case "speech_cancelled":
    case "user_speech_discarded":
      return { ...state, userSpeech: null }

    case "support_notice":
      return { ...state, supportNoticeCount: state.supportNoticeCount + 1 }
    case "error":
      return { ...setPendingStatus(state, "rejected"), userSpeech: null, errorCode: event.code }
    default:
      return state
  }
}

function applySnapshot(
  state: SessionState,
  { session, listeningVideoUrl }: Schemas["SessionStartedEvent"],
  now: number,
): SessionState {
  // A pending turn that the server has stored stays pending: its resend fetches the reply's clips.
  const pendingIndex = session.turns.findIndex((turn) => turn.id === state.pendingTurn?.turn.id)
  return {
    ...state,
    status: state.status === "ending" ? "ending" : "live",
    capMinutes: session.capMinutes,
    clock: { elapsedMs: session.elapsedMs, runningSince: session.state === "live" ? now : null },
    creditsCharged: session.creditsCharged,
    turns: pendingIndex === -1 ? session.turns : session.turns.slice(0, pendingIndex),
    listeningVideoUrl: listeningVideoUrl ?? null,
  }
}

function suspendSession(state: SessionState, status: SessionStatus, now: number): SessionState {
  return { ...state, status, clock: stopClock(state.clock, now), userSpeech: null }
}

function setPendingTurn(state: SessionState, turn: LiveTurn): SessionState {
  if (state.turns.some(({ id }) => id === turn.id)) return state
  return { ...state, pendingTurn: { turn, status: "sent" }, userSpeech: null, errorCode: null }
}

function setPendingStatus(state: SessionState, status: PendingTurn["status"]): SessionState {
  return { ...state, pendingTurn: state.pendingTurn && { ...state.pendingTurn, status } }
}

function applyReply(state: SessionState, reply: ClientTurnEvent): SessionState {
  // A turn that was resent is answered twice.
  if (reply.turnId === state.latestReply?.turnId) return state

  const { turnId: id, text, nonverbalCue, pauseMs } = reply
  const clientTurn: LiveTurn = {
    id,
    speaker: "client",
    text,
    silenceMs: null,
    nonverbalCue,
    pauseMs,
  }
  const answeredTurn = state.pendingTurn?.turn.id === reply.replyToTurnId && state.pendingTurn.turn
  const earlierTurns = state.turns.filter((turn) => turn.id !== id)
  return {
    ...state,
    turns: [...earlierTurns, ...(answeredTurn ? [answeredTurn] : []), clientTurn],
    pendingTurn: answeredTurn ? null : state.pendingTurn,
    userSpeech: null,
    latestReply: reply,
    listeningVideoUrl: reply.listeningVideoUrl ?? state.listeningVideoUrl,
    errorCode: null,
  }
}
