import { DeviceMicrophoneStream } from "@/services/audio/DeviceMicrophoneStream"
import type { LiveSessionServices } from "@/services/liveSessionServices"

import { FakeSocketServer } from "./FakeSocketServer"

/** Live session services that talk to `server`, and touch neither files nor the screen lock. */
export function createFakeLiveSessionServices(
  server = new FakeSocketServer(),
): LiveSessionServices {
  return {
    openSocket: server.openSocket,
    createMicrophoneStream: (audioStream) => new DeviceMicrophoneStream(audioStream),
    recordingFiles: {
      appendToForm: async (form, fieldName, uri) => form.append(fieldName, uri),
      deleteFile: () => undefined,
      deleteAllFiles: () => undefined,
    },
    acquireWakeLock: () => () => undefined,
  }
}
