import { impactAsync, ImpactFeedbackStyle } from "expo-haptics"
import { useEffect, useState } from "react"

import type { AudioSession } from "@/services/audio/AudioSession"
import type { Recording } from "@/services/audio/types"
import { useServices } from "@/services/ServicesProvider"
import { isSessionOver } from "@/services/sessionSocket/sessionState"

import { useLiveSession } from "../LiveSessionContext"

/** Just inside the server's limit of 120 s, so that a long turn is sent rather than refused. */
export const MAX_RECORDING_MS = 115_000

interface PushToTalkOptions {
  onRecorded: (recording: Recording) => void
  onMicrophoneError: () => void
}

export function usePushToTalk(audioSession: AudioSession, options: PushToTalkOptions) {
  const { state, store } = useLiveSession()
  const { recordingFiles } = useServices().liveSession
  const [activity, setActivity] = useState<{ stop: () => void } | null>(null)
  const [isMicrophoneOpen, setIsMicrophoneOpen] = useState(false)

  // Recording continues through a reconnection. A pause sends what has been said so far.
  const mustStop = state.status === "paused" || isSessionOver(state)
  useEffect(() => {
    if (!activity) return
    const timer = setTimeout(activity.stop, mustStop ? 0 : MAX_RECORDING_MS)
    return () => {
      clearTimeout(timer)
      activity.stop()
    }
  }, [activity, mustStop])

  async function startRecording() {
    const nextActivity = audioSession.startRecording(() => {
      setIsMicrophoneOpen(true)
      void impactAsync(ImpactFeedbackStyle.Medium)
    })
    setActivity(nextActivity)
    try {
      const recording = await nextActivity.result
      if (!recording) return
      if (isSessionOver(store.getState())) recordingFiles.deleteFile(recording.uri)
      else options.onRecorded(recording)
    } catch {
      options.onMicrophoneError()
    } finally {
      setActivity(null)
      setIsMicrophoneOpen(false)
    }
  }

  return {
    isRecording: activity !== null,
    isMicrophoneOpen,
    startRecording,
    finishRecording: () => activity?.stop(),
  }
}
