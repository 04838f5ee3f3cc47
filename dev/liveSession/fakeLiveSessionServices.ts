import { DeviceMicrophoneStream } from "@/services/audio/DeviceMicrophoneStream"
import type { LiveSessionServices } from "@/services/liveSessionServices"

export function createFakeLiveSessionServices(): LiveSessionServices {
  return {
    openSocket: () => ({ send: () => undefined, close: () => undefined }),
    createMicrophoneStream: (audioStream) => new DeviceMicrophoneStream(audioStream),
    recordingFiles: { appendToForm: () => Promise.resolve(), deleteFile: () => undefined },
    acquireWakeLock: () => () => undefined,
  }
}
