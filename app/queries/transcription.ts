import { useMutation } from "@tanstack/react-query"

import { REQUEST_TIMEOUT_MS } from "@/services/api/httpClient"
import type { Recording } from "@/services/audio/types"
import { useApi } from "@/services/auth/AuthProvider"
import { useServices } from "@/services/ServicesProvider"

/** Uploading at 250 kbit/s and transcribing take about this fraction of a recording's duration. */
const PROCESSING_TIME_RATIO = 0.25

export function useTranscribeRecording(sessionId: string) {
  const api = useApi()
  const { recordingFiles } = useServices().liveSession
  return useMutation({
    async mutationFn({ uri, durationMs }: Recording) {
      const body = new FormData()
      await recordingFiles.appendToForm(body, "file", uri)
      const path = { session_id: sessionId }
      const timeoutMs = REQUEST_TIMEOUT_MS + Math.round(durationMs * PROCESSING_TIME_RATIO)
      return api.request("post", "/sessions/{session_id}/audio", { path, body, timeoutMs })
    },
  })
}
