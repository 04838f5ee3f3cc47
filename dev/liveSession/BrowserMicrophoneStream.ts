import type { MicrophoneBuffer, MicrophoneStream } from "@/services/audio/types"

const SAMPLE_RATE = 16000
const SAMPLES_PER_BUFFER = SAMPLE_RATE / 10
const PROCESSOR_NAME = "pcm-capture"

/** Runs on the audio thread: converts to 16-bit PCM and posts a buffer every 100 ms. */
const PROCESSOR_SOURCE = `
registerProcessor("${PROCESSOR_NAME}", class extends AudioWorkletProcessor {
  samples = []
  process([[channel = []]]) {
    for (const sample of channel) this.samples.push(Math.max(-1, Math.min(1, sample)) * 32767)
    if (this.samples.length >= ${SAMPLES_PER_BUFFER}) {
      this.port.postMessage(Int16Array.from(this.samples.splice(0)).buffer)
    }
    return true
  }
})`

/** Web Audio stand-in for expo-audio's stream, which is null in a browser. */
export class BrowserMicrophoneStream implements MicrophoneStream {
  private releaseDevices: (() => void) | null = null

  async start(onBuffer: (buffer: MicrophoneBuffer) => void): Promise<void> {
    const mediaStream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } })
    const context = new AudioContext({ sampleRate: SAMPLE_RATE })
    await context.audioWorklet.addModule(
      `data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`,
    )
    const processor = new AudioWorkletNode(context, PROCESSOR_NAME, { numberOfOutputs: 0 })
    processor.port.onmessage = (event: MessageEvent<ArrayBuffer>) =>
      onBuffer({ data: event.data, sampleRate: context.sampleRate })
    context.createMediaStreamSource(mediaStream).connect(processor)

    this.releaseDevices = () => {
      processor.port.close()
      mediaStream.getTracks().forEach((track) => track.stop())
      void context.close()
    }
  }

  stop(): void {
    this.releaseDevices?.()
    this.releaseDevices = null
  }
}
