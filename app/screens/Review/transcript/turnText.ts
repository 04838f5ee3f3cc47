import { t } from "i18next"

import type { Turn } from "@/services/api/types"

export function getUserText({ text, silenceMs }: Turn): string {
  return silenceMs === null ? text : t("sharing.silence", { count: Math.round(silenceMs / 1000) })
}

export function joinCaption(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(" · ")
}
