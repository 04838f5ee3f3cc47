import { useEffect } from "react"

import { useMe, useUpdateMe } from "@/queries/me"
import type { ReplyOutput } from "@/services/audio/types"

/**
 * The account's spoken-replies setting. A change mutes or unmutes `output` at once; the server
 * applies it from the next reply.
 */
export function useVoiceSetting(output: ReplyOutput) {
  const savedValue = useMe().data?.spokenRepliesEnabled
  const update = useUpdateMe()
  const isVoiceOn = (update.isPending ? update.variables.spokenRepliesEnabled : savedValue) ?? true

  useEffect(() => output.setMuted(!isVoiceOn), [output, isVoiceOn])

  return {
    isVoiceOn,
    toggleVoice: () => update.mutate({ spokenRepliesEnabled: !isVoiceOn }),
    error: update.error,
    dismissError: update.reset,
  }
}
