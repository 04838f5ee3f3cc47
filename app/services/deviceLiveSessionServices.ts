import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"

import { DeviceMicrophoneStream } from "./audio/DeviceMicrophoneStream"
import { deviceRecordingFiles } from "./audio/deviceRecordingFiles"
import type { LiveSessionServices } from "./liveSessionServices"
import { openDeviceSocket } from "./sessionSocket/socketTransport"

const WAKE_LOCK_TAG = "live-session"

export const deviceLiveSessionServices: LiveSessionServices = {
  openSocket: openDeviceSocket,
  createMicrophoneStream: (audioStream) => new DeviceMicrophoneStream(audioStream),
  recordingFiles: deviceRecordingFiles,
  acquireWakeLock() {
    void activateKeepAwakeAsync(WAKE_LOCK_TAG)
    return () => void deactivateKeepAwake(WAKE_LOCK_TAG)
  },
}
