import type { Turn } from "@/services/api/types"
import { formatSilence } from "@/services/sharing/sessionText"

export function getUserText({ text, silenceMs }: Turn): string {
  return silenceMs === null ? text : formatSilence(silenceMs)
}

export function joinCaption(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(" · ")
}
