import { setAudioModeAsync, useAudioRecorder, useAudioStream } from "expo-audio"
import { useMemo } from "react"
import type { SharedValue } from "react-native-reanimated"

import { AudioSession } from "@/services/audio/AudioSession"
import { SPEECH_STREAM_OPTIONS } from "@/services/audio/DeviceMicrophoneStream"
import { FileRecorder, SPEECH_RECORDING_OPTIONS } from "@/services/audio/FileRecorder"
import type { ReplyOutput } from "@/services/audio/types"
import { useServices } from "@/services/ServicesProvider"

/** Connects the audio state machine to the device. A recording's loudness goes to `level`. */
export function useAudioSession(output: ReplyOutput, level: SharedValue<number>): AudioSession {
  const { createMicrophoneStream } = useServices().liveSession
  const recorder = useAudioRecorder(SPEECH_RECORDING_OPTIONS)
  const { stream } = useAudioStream(SPEECH_STREAM_OPTIONS)

  return useMemo(
    () =>
      new AudioSession({
        setAudioMode: setAudioModeAsync,
        recorder: new FileRecorder(recorder, (value) => level.set(value)),
        microphoneStream: createMicrophoneStream(stream),
        output,
      }),
    [createMicrophoneStream, level, output, recorder, stream],
  )
}
