import { useMutation } from "@tanstack/react-query"

import { useApi } from "@/services/auth/AuthProvider"
import { useServices } from "@/services/ServicesProvider"

export interface RecordedTurn {
  uri: string
  /** Lets the server keep the turn when the session reaches its limit during transcription. */
  turnId: string
}

export function useTranscribeRecording(sessionId: string) {
  const api = useApi()
  const { recordingFiles } = useServices().liveSession
  return useMutation({
    async mutationFn({ uri, turnId }: RecordedTurn) {
      const body = new FormData()
      body.append("turnId", turnId)
      await recordingFiles.appendToForm(body, "file", uri)
      const path = { session_id: sessionId }
      return api.request("post", "/sessions/{session_id}/audio", { path, body })
    },
  })
}
