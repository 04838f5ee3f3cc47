import { type AudioRecorder, type RecordingOptions, RecordingPresets } from "expo-audio"

import { convertDecibelsToLevel } from "./audioLevel"
import type { AudioLevelListener, Recorder, Recording } from "./types"

const METERING_INTERVAL_MS = 80

/** Mono AAC at the transcriber's sample rate: about 6 KB a second to upload. */
export const SPEECH_RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 16000,
  numberOfChannels: 1,
  bitRate: 48000,
  isMeteringEnabled: true,
}

/** Records with expo-audio and reports the input level while it does. */
export class FileRecorder implements Recorder {
  private meteringInterval: ReturnType<typeof setInterval> | undefined
  private startedAtMs = 0

  constructor(
    private readonly recorder: AudioRecorder,
    private readonly onLevel: AudioLevelListener,
  ) {}

  async start(): Promise<void> {
    // With options, iOS records to a new file; without, it overwrites one that may await a retry.
    await this.recorder.prepareToRecordAsync(SPEECH_RECORDING_OPTIONS)
    try {
      this.recorder.record()
    } catch (error) {
      // Android refuses to prepare a recorder again until it has been stopped.
      await this.recorder.stop()
      throw error
    }
    this.startedAtMs = Date.now()
    this.meteringInterval = setInterval(() => {
      this.onLevel(convertDecibelsToLevel(this.recorder.getStatus().metering ?? -Infinity))
    }, METERING_INTERVAL_MS)
  }

  async stop(): Promise<Recording | null> {
    const durationMs = Date.now() - this.startedAtMs
    clearInterval(this.meteringInterval)
    await this.recorder.stop()
    const { uri } = this.recorder
    return uri ? { uri, durationMs } : null
  }
}
