import { type AudioPlayerOptions, useAudioPlayer, useAudioSampleListener } from "expo-audio"
import { useMemo } from "react"
import type { SharedValue } from "react-native-reanimated"

import { measureSampleLevel } from "@/services/audio/audioLevel"
import { AudioReplyOutput } from "@/services/audio/AudioReplyOutput"

const PLAYER_OPTIONS: AudioPlayerOptions = {
  // Otherwise iOS deactivates the audio session 100 ms after a clip, when capture has restarted.
  keepAudioSessionActive: true,
  crossOrigin: "anonymous",
}

/** Plays audio clips, and writes their loudness to `level`. */
export function useAudioReplyOutput(level: SharedValue<number>): AudioReplyOutput {
  const player = useAudioPlayer(null, PLAYER_OPTIONS)
  useAudioSampleListener(player, ({ channels }) => {
    level.set(measureSampleLevel(channels[0]?.frames ?? []))
  })
  return useMemo(() => new AudioReplyOutput(player), [player])
}
