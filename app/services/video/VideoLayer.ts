import { createVideoPlayer, type VideoPlayer } from "expo-video"

import { waitForEvent } from "@/services/audio/waitForEvent"

/** A clip that takes longer to load, or stalls for longer, falls back to the portrait. */
export const VIDEO_LOAD_TIMEOUT_MS = 4000
const STATE_CHANGE_TIMEOUT_MS = 2000
/** Every clip ends in 160 ms of silence. The next footage starts inside it, so nothing freezes. */
const OVERLAP_SECONDS = 0.14
const TIME_UPDATE_SECONDS = 0.04
const FORWARD_BUFFER_SECONDS = 20
/** The view must unmount before its player is released. */
const RELEASE_DELAY_MS = 1000

export type VideoLayerKind = "listening" | "reply"

let nextLayerId = 0

/** One video file with a player of its own, so that it can load while another file is on screen. */
export class VideoLayer {
  readonly id = nextLayerId++
  readonly player: VideoPlayer

  constructor(
    readonly kind: VideoLayerKind,
    readonly url: string,
  ) {
    this.player = createVideoPlayer(url)
    this.player.muted = kind === "listening"
    this.player.bufferOptions = { preferredForwardBufferDuration: FORWARD_BUFFER_SECONDS }
  }

  async waitUntilLoaded(signal?: AbortSignal): Promise<void> {
    const loadError = new Error(`Video of kind=${this.kind} failed to load`)
    if (this.player.status === "error") throw loadError
    if (this.player.status === "readyToPlay") return
    await waitForEvent(
      ({ resolve, reject }) => {
        const subscription = this.player.addListener("statusChange", ({ status }) => {
          if (status === "error") reject(loadError)
          if (status === "readyToPlay") resolve()
        })
        return () => subscription.remove()
      },
      { signal, timeoutMs: VIDEO_LOAD_TIMEOUT_MS },
    )
  }

  /** Resolves once the native player has confirmed the change. */
  async setPlaying(shouldPlay: boolean): Promise<void> {
    const wasPlaying = this.player.playing
    if (shouldPlay) this.player.play()
    else this.player.pause()
    if (wasPlaying === shouldPlay) return
    await waitForEvent(
      ({ resolve }) => {
        const subscription = this.player.addListener("playingChange", ({ isPlaying }) => {
          if (isPlaying === shouldPlay) resolve()
        })
        return () => subscription.remove()
      },
      { timeoutMs: STATE_CHANGE_TIMEOUT_MS },
    )
  }

  waitUntilSpeechEnds(signal: AbortSignal): Promise<void> {
    this.player.timeUpdateEventInterval = TIME_UPDATE_SECONDS
    return waitForEvent(
      ({ resolve, restartTimeout }) => {
        let previousTime = 0
        const subscriptions = [
          this.player.addListener("playToEnd", resolve),
          this.player.addListener("timeUpdate", ({ currentTime }) => {
            if (currentTime === previousTime) return
            previousTime = currentTime
            if (currentTime >= this.player.duration - OVERLAP_SECONDS) resolve()
            else restartTimeout()
          }),
        ]
        return () => subscriptions.forEach((subscription) => subscription.remove())
      },
      { signal, timeoutMs: VIDEO_LOAD_TIMEOUT_MS },
    )
  }

  async releasePlayer(): Promise<void> {
    this.player.timeUpdateEventInterval = 0
    // A player that never confirms the pause is released all the same.
    await this.setPlaying(false).catch(() => undefined)
    setTimeout(() => this.player.release(), RELEASE_DELAY_MS)
  }
}
