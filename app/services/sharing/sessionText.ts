import { format } from "date-fns/format"
import { t } from "i18next"

import type { PracticeSession } from "../api/types"

/** The fields that a History item and a session's detail share. */
export type SessionOverview = Omit<PracticeSession, "turns">

export function formatSessionTime({ startedAt }: SessionOverview): string {
  return format(startedAt, "EEEE d MMMM yyyy, HH:mm")
}

export function formatSilence(silenceMs: number): string {
  return t("sharing.silence", { count: Math.round(silenceMs / 1000) })
}

export function buildReflectionText(session: SessionOverview, body: string) {
  const title = t("sharing.reflectionTitle", { name: session.client.name })
  const details = [
    formatSessionTime(session),
    t(`approach.${session.approach}`),
    t(`mode.${session.mode}`),
    t("common.minutes", { count: session.minutesBilled }),
  ].join(" · ")
  return { title, text: `${title}\n${details}\n\n${body}\n\n${t("sharing.simulationNotice")}` }
}
