import { useEffect, useEffectEvent } from "react"
import type { SharedValue } from "react-native-reanimated"

import { measurePcmLevel } from "@/services/audio/audioLevel"
import type { AudioSession } from "@/services/audio/AudioSession"
import type { MicrophoneBuffer } from "@/services/audio/types"
import type { EndOfTurnMs } from "@/services/sessionSocket/protocol"

import { useLiveSession } from "../LiveSessionContext"

interface OpenMicOptions {
  isOpen: boolean
  endOfTurnMs: EndOfTurnMs
  level: SharedValue<number>
  onMicrophoneError: () => void
}

/** Streams the microphone to the server for as long as `isOpen` holds. */
export function useOpenMic(audioSession: AudioSession, options: OpenMicOptions): void {
  const { isOpen, endOfTurnMs, level, onMicrophoneError } = options
  const { turnSender } = useLiveSession()

  const handleBuffer = useEffectEvent((buffer: MicrophoneBuffer) => {
    level.set(measurePcmLevel(buffer.data))
    turnSender.sendAudio(buffer, endOfTurnMs)
  })
  const handleError = useEffectEvent(onMicrophoneError)

  useEffect(() => {
    if (!isOpen) return
    const streaming = audioSession.startStreaming((buffer) => handleBuffer(buffer))
    streaming.result.catch(() => handleError())
    return () => {
      streaming.stop()
      turnSender.stopAudio()
    }
  }, [audioSession, isOpen, turnSender])
}
