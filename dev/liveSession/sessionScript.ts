import type { PracticeSession, Schemas, SessionMode } from "@/services/api/types"
import type { ClientTurnEvent } from "@/services/sessionSocket/protocol"
import { buildSession } from "@test/builders"

export interface SessionScript {
  /** Answered in order, one per user turn, and then again from the first. */
  replies: Partial<ClientTurnEvent>[]
  /** Sent at the start, for a client who speaks first. */
  openingReply?: Partial<ClientTurnEvent>
  balance: number
  /** Refuses `start` with this code, unless it carries `endExistingSession`. */
  startErrorCode?: string
}

export const defaultScript: SessionScript = {
  replies: [
    { text: "It’s work, really." },
    { text: "I suppose I could.", nonverbalCue: "Sits back", emotion: "withdrawn" },
    { text: "I haven’t said that to anyone.", nonverbalCue: "Looks down", emotion: "sad" },
  ],
  balance: 10,
}

export function buildSnapshot(request: Schemas["StartEvent"]): PracticeSession {
  return buildSession({
    id: request.sessionId,
    mode: request.mode,
    state: "setup",
    capMinutes: request.plannedMinutes ?? 10,
    minutesBilled: 0,
    creditsCharged: 0,
    endedAt: null,
    endReason: null,
  })
}

/** Gives a spoken reply one clip for each sentence, at `/reply-<turn>-<clip>.<wav|mp4>`. */
export function buildClientTurn(
  mode: SessionMode,
  index: number,
  overrides: Partial<ClientTurnEvent>,
): ClientTurnEvent {
  const { text = "", emotion = "neutral" } = overrides
  const sentences = mode === "text" ? [] : (text.match(/[^.?]+[.?]/g) ?? [])
  const clips = sentences.map((sentence, clipIndex) => {
    const path = `/reply-${index}-${clipIndex}`
    return mode === "video"
      ? { text: sentence, url: `${path}.mp4`, audioUrl: `${path}.wav` }
      : { text: sentence, url: `${path}.wav`, audioUrl: null }
  })
  return {
    type: "client_turn",
    turnId: `client-turn-${index}`,
    index,
    replyToTurnId: null,
    text,
    nonverbalCue: null,
    emotion,
    pauseMs: 0,
    clips,
    speechStatus: mode === "text" ? null : "available",
    listeningVideoUrl: mode === "video" ? `/listening-${emotion}.mp4` : null,
    ...overrides,
  }
}
