import type { AudioStream } from "expo-audio"

import type { MicrophoneStream, RecordingFiles } from "./audio/types"
import type { OpenSocket } from "./sessionSocket/socketTransport"

/** What a live session needs from the platform that it runs on. */
export interface LiveSessionServices {
  openSocket: OpenSocket
  /** `audioStream` is the result of expo-audio's `useAudioStream`. */
  createMicrophoneStream: (audioStream: AudioStream) => MicrophoneStream
  recordingFiles: RecordingFiles
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock: () => () => void
}
