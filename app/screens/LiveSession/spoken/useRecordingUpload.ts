import { useEffect } from "react"

import { useTranscribeRecording } from "@/queries/transcription"
import { ApiError } from "@/services/api/ApiError"
import type { Recording } from "@/services/audio/types"
import { useServices } from "@/services/ServicesProvider"

import { useLiveSession } from "../LiveSessionContext"

/** The server refused the audio itself, so sending the same file again cannot succeed. */
const REJECTED_AUDIO_STATUSES: (number | undefined)[] = [413, 422]

/** Turns a recording into a user turn. The file is kept only for as long as a retry could need it. */
export function useRecordingUpload() {
  const { sessionId, turnSender } = useLiveSession()
  const { recordingFiles } = useServices().liveSession
  const {
    mutate,
    reset,
    variables: latestRecording,
    error,
    isPending,
    isSuccess,
  } = useTranscribeRecording(sessionId)

  const isRejected = error instanceof ApiError && REJECTED_AUDIO_STATUSES.includes(error.status)
  const isFileNeeded = !isSuccess && !isRejected
  useEffect(() => {
    if (!latestRecording) return
    if (isFileNeeded) return () => recordingFiles.deleteFile(latestRecording.uri)
    recordingFiles.deleteFile(latestRecording.uri)
  }, [isFileNeeded, latestRecording, recordingFiles])

  function uploadRecording(recording: Recording) {
    mutate(recording, { onSuccess: ({ text }) => turnSender.sendText(text) })
  }

  return {
    isUploading: isPending,
    error,
    uploadRecording,
    retryUpload:
      error && isFileNeeded && latestRecording ? () => uploadRecording(latestRecording) : null,
    dismissError: reset,
  }
}
