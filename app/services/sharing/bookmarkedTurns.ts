import type { Schemas, Turn } from "@/services/api/types"

type FeedbackItem = Schemas["FeedbackItemResponse"]

export interface BookmarkedTurn {
  turn: Turn
  feedbackItem: FeedbackItem
  /** What the user was responding to. The session's first turn has none. */
  clientTurn: Turn | undefined
}

/** Returns the turns bookmarked for supervision, in transcript order. */
export function listBookmarkedTurns(
  turns: Turn[],
  feedbackItems: FeedbackItem[],
): BookmarkedTurn[] {
  const bookmarkedItems = feedbackItems.filter((item) => item.isBookmarked)
  return turns.flatMap((turn, index) => {
    const feedbackItem = bookmarkedItems.find((item) => item.turnId === turn.id)
    return feedbackItem ? [{ turn, feedbackItem, clientTurn: turns[index - 1] }] : []
  })
}
