import type { AudioStream, AudioStreamOptions } from "expo-audio"

import type { MicrophoneBuffer, MicrophoneStream } from "./types"

export const SPEECH_STREAM_OPTIONS: AudioStreamOptions = {
  sampleRate: 16000,
  channels: 1,
  encoding: "int16",
}

/** The phone's microphone, through the stream that expo-audio's `useAudioStream` owns. */
export class DeviceMicrophoneStream implements MicrophoneStream {
  private subscription: { remove(): void } | null = null

  constructor(private readonly stream: AudioStream) {}

  async start(onBuffer: (buffer: MicrophoneBuffer) => void): Promise<void> {
    await this.stream.start()
    this.subscription = this.stream.addListener("audioStreamBuffer", onBuffer)
  }

  stop(): void {
    this.subscription?.remove()
    this.stream.stop()
  }
}
