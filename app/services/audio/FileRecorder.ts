import { type AudioRecorder, type RecordingOptions, RecordingPresets } from "expo-audio"

import { convertDecibelsToLevel } from "./audioLevel"
import type { AudioLevelListener, Recorder } from "./types"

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

  constructor(
    private readonly recorder: AudioRecorder,
    private readonly onLevel: AudioLevelListener,
  ) {}

  async start(): Promise<void> {
    // With options, iOS records to a new file; without, it overwrites one that may await a retry.
    await this.recorder.prepareToRecordAsync(SPEECH_RECORDING_OPTIONS)
    this.recorder.record()
    this.meteringInterval = setInterval(() => {
      this.onLevel(convertDecibelsToLevel(this.recorder.getStatus().metering ?? -Infinity))
    }, METERING_INTERVAL_MS)
  }

  async stop(): Promise<string | null> {
    clearInterval(this.meteringInterval)
    await this.recorder.stop()
    return this.recorder.uri
  }
}
