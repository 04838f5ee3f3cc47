import { t } from "i18next"

import type { LiveTurn } from "@/services/sessionSocket/sessionState"

type ClientTurn = Pick<LiveTurn, "text" | "nonverbalCue" | "pauseMs">

const MIN_NOTICEABLE_PAUSE_MS = 2000

/** Shorter pauses are ordinary turn-taking, and the screen does not name them. */
export function hasNoticeablePause(turn: ClientTurn): boolean {
  return turn.pauseMs >= MIN_NOTICEABLE_PAUSE_MS
}

/** A client turn with neither words nor a cue still needs something on screen. */
export function getCueText({ text, nonverbalCue }: ClientTurn): string | null {
  return nonverbalCue ?? (text ? null : t("liveSession.clientSilence"))
}

/** The whole turn as a screen reader says it. */
export function describeClientTurn(name: string, turn: ClientTurn): string {
  const text = [getCueText(turn), turn.text].filter(Boolean).join(". ")
  return t("liveSession.clientSaid", { name, text })
}
