import { type AudioPlayer, clearAllPreloadedSources, preload } from "expo-audio"

import type { PlaybackRequest, ReplyOutput } from "./types"
import { waitForDuration, waitForEvent } from "./waitForEvent"

/** The longest that a clip may take to load, or may go without advancing once it plays. */
export const AUDIO_STALL_TIMEOUT_MS = 6000

/** Plays a reply's audio clips in order through one expo-audio player. */
export class AudioReplyOutput implements ReplyOutput {
  private isMuted = false

  constructor(private readonly player: AudioPlayer) {}

  async playReply({ clips, delayMs, onClipStart }: PlaybackRequest, signal: AbortSignal) {
    // A failed preload is not an error: the player requests that clip again when it is due.
    void Promise.allSettled(clips.slice(1).map((clip) => preload(clip.audioUrl)))
    try {
      for (const [clipIndex, clip] of clips.entries()) {
        if (signal.aborted) return
        const delay = waitForDuration(clipIndex === 0 ? delayMs : 0, signal)
        await Promise.all([this.loadClip(clip.audioUrl, signal), delay])
        await this.playLoadedClip(() => onClipStart(clip), signal)
      }
    } finally {
      void clearAllPreloadedSources()
      this.player.pause()
      // After a call or in the foreground, expo-audio resumes an interrupted clip despite `pause`.
      this.player.muted = true
    }
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted
    if (this.player.playing) this.player.muted = isMuted
  }

  enterIdleState(): Promise<void> {
    return Promise.resolve()
  }

  private loadClip(url: string, signal: AbortSignal): Promise<void> {
    // A player that is not paused starts its replacement source by itself.
    this.player.pause()
    this.player.replace(url)
    return waitForEvent(
      ({ resolve, reject }) => {
        const subscription = this.player.addListener("playbackStatusUpdate", (status) => {
          if (status.error) reject(new Error(`Audio clip failed to load: ${status.error}`))
          else if (status.isLoaded) resolve()
        })
        return () => subscription.remove()
      },
      { signal, timeoutMs: AUDIO_STALL_TIMEOUT_MS },
    )
  }

  private playLoadedClip(onStart: () => void, signal: AbortSignal): Promise<void> {
    return waitForEvent(
      ({ resolve, reject, restartTimeout }) => {
        this.player.muted = this.isMuted
        this.player.play()
        onStart()
        let previousTime = 0
        const subscription = this.player.addListener("playbackStatusUpdate", (status) => {
          if (status.error) reject(new Error(`Audio clip failed to play: ${status.error}`))
          else if (status.didJustFinish) resolve()
          else if (status.currentTime !== previousTime) restartTimeout()
          previousTime = status.currentTime
        })
        return () => subscription.remove()
      },
      { signal, timeoutMs: AUDIO_STALL_TIMEOUT_MS },
    )
  }
}
