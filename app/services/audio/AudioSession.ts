import type { AudioMode } from "expo-audio"

import { SerialQueue } from "@/utils/SerialQueue"

import type {
  MicrophoneBuffer,
  MicrophoneStream,
  PlaybackRequest,
  Recorder,
  Recording,
  ReplyOutput,
} from "./types"
import { waitForAbort, waitForEvent } from "./waitForEvent"

/** Buffers arrive about every 100 ms, so this gap means that the system has cut the capture. */
export const BUFFER_TIMEOUT_MS = 1500
const MAX_CAPTURE_ATTEMPTS = 3

const PLAYBACK_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  allowsRecording: false,
  interruptionMode: "doNotMix",
}
const CAPTURE_MODE: Partial<AudioMode> = { ...PLAYBACK_MODE, allowsRecording: true }

export type AudioSessionState = "idle" | "recording" | "streaming" | "playing"

export interface AudioActivity<Result = void> {
  /** Resolves to undefined when the activity was stopped before it could start. */
  result: Promise<Result | undefined>
  stop: () => void
}

interface AudioDevices {
  setAudioMode: (mode: Partial<AudioMode>) => Promise<void>
  recorder: Recorder
  microphoneStream: MicrophoneStream
  output: ReplyOutput
}

/**
 * The half-duplex state machine that orders every call to the device's audio session.
 *
 * Each activity runs idle → (recording | streaming | playing) → idle, and requesting one stops
 * the previous one first. On iOS, capture selects a category that playback does not restore, and a
 * video player that changes state selects one that cuts capture. So the mode is set on entry to
 * each state, and the output is idle before the microphone opens.
 */
export class AudioSession {
  state: AudioSessionState = "idle"
  private readonly queue = new SerialQueue()
  private controller: AbortController | null = null

  constructor(private readonly devices: AudioDevices) {}

  /** Records until stopped. `onStart` is called once the microphone is open. */
  startRecording(onStart: () => void): AudioActivity<Recording | null> {
    return this.startActivity("recording", async (signal) => {
      await this.devices.recorder.start()
      if (!signal.aborted) onStart()
      await waitForAbort(signal)
      return this.devices.recorder.stop()
    })
  }

  /** Streams until stopped, restarting capture whenever buffers stop arriving. */
  startStreaming(onBuffer: (buffer: MicrophoneBuffer) => void): AudioActivity {
    return this.startActivity("streaming", async (signal) => {
      let attemptCount = 0
      while (!signal.aborted) {
        if (attemptCount === MAX_CAPTURE_ATTEMPTS) {
          throw new Error(`The microphone delivered no buffer in attemptCount=${attemptCount}`)
        }
        attemptCount += 1
        await this.streamUntilStalled(signal, (buffer) => {
          attemptCount = 0
          onBuffer(buffer)
        })
      }
    })
  }

  startPlayback(request: PlaybackRequest): AudioActivity {
    return this.startActivity("playing", (signal) => this.devices.output.playReply(request, signal))
  }

  /** Puts the output in its idle state as soon as no activity is running. */
  prepareOutput(): void {
    void this.queue.enqueueTask(() => this.devices.output.enterIdleState())
  }

  private startActivity<Result>(
    state: Exclude<AudioSessionState, "idle">,
    runActivity: (signal: AbortSignal) => Promise<Result>,
  ): AudioActivity<Result> {
    const { output, setAudioMode } = this.devices
    const isCapture = state !== "playing"
    const controller = new AbortController()
    const { signal } = controller
    this.controller?.abort()
    this.controller = controller

    const result = this.queue.enqueueTask(async () => {
      if (signal.aborted) return undefined
      if (isCapture) await output.enterIdleState()
      await setAudioMode(isCapture ? CAPTURE_MODE : PLAYBACK_MODE)
      this.state = state
      return runActivity(signal).finally(() => (this.state = "idle"))
    })
    void this.queue.enqueueTask(async () => {
      const hasNextActivity = this.controller !== controller
      if (!hasNextActivity) await output.enterIdleState()
    })
    return { result, stop: () => controller.abort() }
  }

  private async streamUntilStalled(
    signal: AbortSignal,
    onBuffer: (buffer: MicrophoneBuffer) => void,
  ): Promise<void> {
    let hasRecentBuffer = false
    await this.devices.microphoneStream.start((buffer) => {
      hasRecentBuffer = true
      if (!signal.aborted) onBuffer(buffer)
    })
    await waitForEvent(
      ({ resolve }) => {
        const interval = setInterval(() => {
          if (!hasRecentBuffer) resolve()
          hasRecentBuffer = false
        }, BUFFER_TIMEOUT_MS)
        return () => clearInterval(interval)
      },
      { signal },
    )
    this.devices.microphoneStream.stop()
  }
}
