import { randomUUID } from "expo-crypto"
import { useEffect } from "react"

import { type RecordedTurn, useTranscribeRecording } from "@/queries/transcription"
import { ApiError } from "@/services/api/ApiError"
import { useServices } from "@/services/ServicesProvider"

import { useLiveSession } from "../LiveSessionContext"

/** The server refused the audio itself, so sending the same file again cannot succeed. */
const REJECTED_AUDIO_STATUSES: (number | undefined)[] = [413, 422]

/** Turns a recording into a user turn. The file is kept only for as long as a retry could need it. */
export function useRecordingUpload() {
  const { sessionId, turnSender } = useLiveSession()
  const { recordingFiles } = useServices().liveSession
  const { mutate, reset, variables, error, isPending, isSuccess } =
    useTranscribeRecording(sessionId)

  const isRejected = error instanceof ApiError && REJECTED_AUDIO_STATUSES.includes(error.status)
  const retainedTurn = isSuccess || isRejected ? undefined : variables
  const retainedUri = retainedTurn?.uri
  useEffect(() => {
    if (retainedUri) return () => recordingFiles.deleteFile(retainedUri)
  }, [recordingFiles, retainedUri])

  function uploadTurn(turn: RecordedTurn) {
    mutate(turn, { onSuccess: ({ text }) => turnSender.sendText(text, turn.turnId) })
  }

  return {
    isUploading: isPending,
    error,
    uploadRecording: (uri: string) => uploadTurn({ uri, turnId: randomUUID() }),
    retryUpload: error && retainedTurn ? () => uploadTurn(retainedTurn) : null,
    dismissError: reset,
  }
}
