import type { HistoryItem } from "@/queries/history"
import type { Progress } from "@/queries/progress"

import { buildSession } from "../builders"

/** Emoji, Welsh, Arabic, curly quotes, markup and a leading formula character. */
export const MIXED_SCRIPT_TEXT = [
  '=SUM(1,2), "quoted"',
  "Roedd hi’n ŵyl i’r tŷ 😢 👩🏽‍⚕️",
  "شعرت بالقلق في البداية",
  "“I just feel sick” <script>alert(1)</script> & {{count}} $t(common.save)",
].join("\n")

export function buildHistoryItem(overrides: Partial<HistoryItem> = {}): HistoryItem {
  return { ...buildSession(), hasReflection: false, meanRating: 3.6, ...overrides }
}

export function buildProgress(overrides: Partial<Progress> = {}): Progress {
  return {
    sessionCount: 1,
    weeks: buildWeeks([3.6]),
    minutesByMode: { text: 46, voice: 71, video: 12 },
    sessionsBySkillTag: [{ skillTag: "open_question", sessionCount: 14 }],
    suggestion: { focusSkill: "silence", reason: "not_practised", clientId: "margaret" },
    ...overrides,
  }
}

/** Consecutive weeks, of which the last starts on 4 January 2027. */
export function buildWeeks(ratings: (number | null)[]): Progress["weeks"] {
  return ratings.map((meanRating, index) => {
    const weekStart = new Date(Date.UTC(2027, 0, 4 - 7 * (ratings.length - 1 - index)))
    return {
      weekStart: weekStart.toISOString().slice(0, 10),
      meanRating,
      ratedSessionCount: meanRating === null ? 0 : 1,
    }
  })
}
