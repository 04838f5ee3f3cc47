/** Mono, signed 16-bit little-endian PCM. */
export interface MicrophoneBuffer {
  data: ArrayBuffer
  sampleRate: number
}

/** Continuous capture, used by open mic. */
export interface MicrophoneStream {
  start(onBuffer: (buffer: MicrophoneBuffer) => void): Promise<void>
  stop(): void
}

export interface Recording {
  uri: string
  durationMs: number
}

/** Capture to a file, used by push-to-talk. */
export interface Recorder {
  start(): Promise<void>
  stop(): Promise<Recording | null>
}

/** Access to the files that a `Recorder` produced. */
export interface RecordingFiles {
  appendToForm(form: FormData, fieldName: string, uri: string): Promise<void>
  deleteFile(uri: string): void
  /** Includes the files that remain from an earlier run of the app. */
  deleteAllFiles(): void
}

export interface ReplyClip {
  text: string
  audioUrl: string
  /** Null outside video mode. */
  videoUrl: string | null
}

export interface PlaybackRequest {
  clips: readonly ReplyClip[]
  /** The client's pause before the first clip. Loading overlaps it. */
  delayMs: number
  onClipStart: (clip: ReplyClip) => void
}

/** Plays the client's replies: audio in voice mode, video in video mode. */
export interface ReplyOutput {
  /** Resolves when the last clip ends or `signal` aborts. Rejects when a clip cannot be played. */
  playReply(request: PlaybackRequest, signal: AbortSignal): Promise<void>
  setMuted(isMuted: boolean): void
  /** Resolves once no player will start, stop or change mute until the next call to this output. */
  enterIdleState(): Promise<void>
}

/** Receives a loudness between 0 (silence) and 1. */
export type AudioLevelListener = (level: number) => void
