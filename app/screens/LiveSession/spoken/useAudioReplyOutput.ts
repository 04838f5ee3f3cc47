import { type AudioPlayerOptions, useAudioPlayer } from "expo-audio"
import { useEffect, useMemo } from "react"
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

  // `useAudioSampleListener` would crash the screen on an Android phone whose Visualizer fails.
  useEffect(() => {
    try {
      player.setAudioSamplingEnabled(true)
    } catch (error) {
      console.warn("Audio sampling is unavailable", error)
    }
    const subscription = player.addListener("audioSampleUpdate", ({ channels }) => {
      level.set(measureSampleLevel(channels[0]?.frames ?? []))
    })
    return () => subscription.remove()
  }, [level, player])

  return useMemo(() => new AudioReplyOutput(player), [player])
}
