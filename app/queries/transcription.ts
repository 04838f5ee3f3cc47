import { useMutation } from "@tanstack/react-query"

import { useApi } from "@/services/auth/AuthProvider"
import { useServices } from "@/services/ServicesProvider"

export function useTranscribeRecording(sessionId: string) {
  const api = useApi()
  const { recordingFiles } = useServices().liveSession
  return useMutation({
    async mutationFn(uri: string) {
      const body = new FormData()
      await recordingFiles.appendToForm(body, "file", uri)
      const path = { session_id: sessionId }
      return api.request("post", "/sessions/{session_id}/audio", { path, body })
    },
  })
}
