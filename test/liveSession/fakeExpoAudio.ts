/** Stands in for expo-audio, with the behaviour of its iOS and Android source. */
import { useState } from "react"

import {
  CLIP_DURATION_MS,
  fakeDevice,
  FakeEmitter,
  getFileName,
  loadFile,
  recordPlaying,
} from "./fakeDevice"

/** Differs from the requested rate, as it may on a phone. */
export const HARDWARE_SAMPLE_RATE = 48000

function assertMicrophoneAvailable() {
  if (!fakeDevice.isMicrophoneAvailable) throw new Error("Failed to configure audio session")
}

class FakeAudioPlayer extends FakeEmitter {
  playing = false
  muted = false
  private fileName = ""
  private endTimer?: ReturnType<typeof setTimeout>

  setAudioSamplingEnabled() {
    if (!fakeDevice.isSamplingAvailable) throw new Error("Cannot initialize Visualizer engine")
  }

  replace(url: string) {
    this.fileName = getFileName(url)
    loadFile(this.fileName, (isLoaded) =>
      this.emitEvent("playbackStatusUpdate", { isLoaded, error: isLoaded ? null : "HTTP 503" }),
    )
  }

  play() {
    this.playing = true
    recordPlaying(this.fileName, true, this.muted)
    this.endTimer = setTimeout(() => {
      this.pause()
      this.emitEvent("playbackStatusUpdate", { didJustFinish: true })
    }, CLIP_DURATION_MS)
  }

  pause() {
    clearTimeout(this.endTimer)
    if (this.playing) recordPlaying(this.fileName, false, this.muted)
    this.playing = false
  }
}

class FakeAudioRecorder {
  uri: string | null = null
  private recordingCount = 0
  private isPrepared = false

  async prepareToRecordAsync() {
    if (this.isPrepared) throw new Error("The recorder is already prepared")
    this.isPrepared = true
    this.uri = `file:///recording-${++this.recordingCount}.m4a`
  }

  record() {
    assertMicrophoneAvailable()
    if (fakeDevice.audioCategory !== "playAndRecord") throw new Error("Recording is not allowed")
    fakeDevice.isMicrophoneOpen = true
  }

  getStatus() {
    return { metering: -20 }
  }

  async stop() {
    this.isPrepared = false
    fakeDevice.isMicrophoneOpen = false
  }
}

class FakeAudioStream extends FakeEmitter {
  private interval?: ReturnType<typeof setInterval>

  async start() {
    assertMicrophoneAvailable()
    fakeDevice.audioCategory = "record"
    fakeDevice.isMicrophoneOpen = true
    const buffer = { data: new ArrayBuffer(64), sampleRate: HARDWARE_SAMPLE_RATE }
    this.interval = setInterval(() => {
      const hasInput = fakeDevice.audioCategory !== "playback" && fakeDevice.isMicrophoneAvailable
      if (hasInput) this.emitEvent("audioStreamBuffer", buffer)
    }, 100)
  }

  stop() {
    clearInterval(this.interval)
    fakeDevice.isMicrophoneOpen = false
  }
}

let latestPlayer: FakeAudioPlayer

function createPlayer() {
  latestPlayer = new FakeAudioPlayer()
  return latestPlayer
}

/** Pauses playback as a phone call does. The returned function ends the call, which resumes it. */
export function interruptPlayback(): () => void {
  latestPlayer.pause()
  return () => latestPlayer.play()
}

export const RecordingPresets = {}
export const useAudioPlayer = () => useState(createPlayer)[0]
export const useAudioRecorder = () => useState(() => new FakeAudioRecorder())[0]
export const useAudioStream = () => useState(() => ({ stream: new FakeAudioStream() }))[0]
export const preload = async () => undefined
export const clearAllPreloadedSources = async () => undefined

export async function setAudioModeAsync({ allowsRecording }: { allowsRecording: boolean }) {
  fakeDevice.audioCategory = allowsRecording ? "playAndRecord" : "playback"
}
