import type { Feedback, FeedbackItem } from "@/queries/feedback"
import type { Turn } from "@/services/api/types"

/** A user turn with its card and the client turns on either side of it. */
export interface Exchange {
  /** The id of `userTurn`, or of `clientTurn` when the user never spoke. */
  key: string
  turnNumber: number
  clientTurn?: Turn
  userTurn?: Turn
  reply?: Turn
  item?: FeedbackItem
  isKeyMoment: boolean
}

export const transcriptFilters = ["all", "keyMoments", "bookmarked"] as const
export type TranscriptFilter = (typeof transcriptFilters)[number]

export function buildExchanges(turns: Turn[], feedback: Feedback | undefined): Exchange[] {
  const userTurns = turns.filter(({ speaker }) => speaker === "user")
  if (userTurns.length === 0) {
    return turns.map((turn) => ({
      key: turn.id,
      turnNumber: 0,
      clientTurn: turn,
      isKeyMoment: false,
    }))
  }
  const itemsByTurnId = new Map(feedback?.items.map((item) => [item.turnId, item]))
  const keyTurnIds = new Set(feedback?.summary?.keyMoments.map(({ turnId }) => turnId))
  return userTurns.map((userTurn, index) => ({
    key: userTurn.id,
    turnNumber: index + 1,
    clientTurn: turns[userTurn.index - 1],
    userTurn,
    reply: turns[userTurn.index + 1],
    item: itemsByTurnId.get(userTurn.id),
    isKeyMoment: keyTurnIds.has(userTurn.id),
  }))
}

export function filterExchanges(exchanges: Exchange[], filter: TranscriptFilter): Exchange[] {
  if (filter === "keyMoments") return exchanges.filter(({ isKeyMoment }) => isKeyMoment)
  if (filter === "bookmarked") return exchanges.filter(({ item }) => item?.isBookmarked)
  return exchanges
}
