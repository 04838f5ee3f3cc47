import type { Schemas } from "@/services/api/types"

export type AppEvent = Schemas["AppFrame"]
export type ServerEvent = Schemas["ServerFrame"]

export type SessionRequest = Omit<Schemas["StartEvent"], "type" | "endExistingSession">
export type ClientTurnEvent = Schemas["ClientTurnEvent"]
export type EndedEvent = Schemas["EndedEvent"]
export type WarningReason = Schemas["WarningEvent"]["reason"]
export type EndOfTurnMs = Schemas["AudioStartEvent"]["endOfTurnMs"]

export const MINUTE_MS = 60_000
export const HEARTBEAT_INTERVAL_MS = 4000
/** A connection that delivers no frame for this long has dropped. */
export const FRAME_TIMEOUT_MS = 10_000
/** How long the server keeps a dropped session resumable. */
export const RESUME_WINDOW_MS = 30_000
/** How long the user waits, or is taken to have waited, for a silence to count as a turn. */
export const SILENCE_TURN_MS = 8000
/** In code points, as the server counts. */
export const MAX_TURN_LENGTH = 2000
