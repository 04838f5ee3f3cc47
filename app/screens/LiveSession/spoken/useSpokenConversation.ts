import { useEffect, useState } from "react"
import type { SharedValue } from "react-native-reanimated"

import type { ReplyOutput } from "@/services/audio/types"

import { useLiveSession } from "../LiveSessionContext"
import { getSpokenPhase } from "./spokenPhase"
import { useAudioSession } from "./useAudioSession"
import { useEndOfTurnPreference } from "./useEndOfTurnPreference"
import { useOpenMic } from "./useOpenMic"
import { usePushToTalk } from "./usePushToTalk"
import { useRecordingUpload } from "./useRecordingUpload"
import { useReplyPlayback } from "./useReplyPlayback"
import { useSilenceTurn } from "./useSilenceTurn"
import { useVoiceSetting } from "./useVoiceSetting"

type InputMode = "push_to_talk" | "open_mic" | "open_mic_muted"

export type SpokenConversation = ReturnType<typeof useSpokenConversation>

export interface SpokenConversationProps {
  conversation: SpokenConversation
}

/** Turn-taking for voice and video. `level` receives the loudness of the microphone. */
export function useSpokenConversation(output: ReplyOutput, level: SharedValue<number>) {
  const { state, connection, turnSender, isSheetOpen } = useLiveSession()
  const [inputMode, setInputMode] = useState<InputMode>("push_to_talk")
  const audioSession = useAudioSession(output, level)
  const voice = useVoiceSetting(output)
  const playback = useReplyPlayback(audioSession)
  const upload = useRecordingUpload()
  const { endOfTurnMs, saveEndOfTurnMs } = useEndOfTurnPreference()
  // A call that is answered from a banner takes the microphone while the app stays in front.
  const onMicrophoneError = () => connection.pauseSession("microphone_unavailable")
  const pushToTalk = usePushToTalk(audioSession, {
    onRecorded: upload.uploadRecording,
    onMicrophoneError,
  })

  const phase = getSpokenPhase(state, {
    replyStage: playback.stage,
    isRecording: pushToTalk.isMicrophoneOpen,
    isUploading: upload.isUploading,
  })
  const isLive = state.status === "live"
  const canUserSpeak = phase === "ready" || phase === "listening"
  const isStreaming = inputMode === "open_mic" && canUserSpeak

  useOpenMic(audioSession, { isOpen: isStreaming, endOfTurnMs, level, onMicrophoneError })

  const isUserOccupied = isSheetOpen || pushToTalk.isRecording || upload.error !== null
  useSilenceTurn(phase === "ready" && inputMode !== "open_mic_muted" && !isUserOccupied)

  useEffect(() => {
    if (isLive) audioSession.prepareOutput()
  }, [audioSession, isLive, state.listeningVideoUrl])

  function startRecording() {
    playback.interruptReply()
    upload.dismissError()
    void pushToTalk.startRecording()
  }

  function changeInputMode(nextMode: InputMode) {
    // Whatever has been said so far is sent, not lost.
    if (state.userSpeech) turnSender.submitSpeech()
    pushToTalk.finishRecording()
    if (upload.error) upload.dismissError()
    setInputMode(nextMode)
  }

  const isOpenMic = inputMode !== "push_to_talk"
  const isMuted = inputMode === "open_mic_muted"
  return {
    phase,
    isOpenMic,
    isMuted,
    toggleOpenMic: () => changeInputMode(isOpenMic ? "push_to_talk" : "open_mic"),
    toggleMute: () => changeInputMode(isMuted ? "open_mic" : "open_mic_muted"),
    endOfTurnMs,
    saveEndOfTurnMs,
    isMicrophoneOpen: isStreaming || pushToTalk.isMicrophoneOpen,
    isRecording: pushToTalk.isRecording,
    startRecording,
    finishRecording: pushToTalk.finishRecording,
    playback,
    upload,
    voice,
  }
}
