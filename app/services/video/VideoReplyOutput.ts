import type { PlaybackRequest, ReplyOutput } from "@/services/audio/types"
import { waitForDuration } from "@/services/audio/waitForEvent"

import type { VideoLayerStack } from "./VideoLayerStack"

/** A pause at least this long shows the client's new expression before the reply starts. */
const EXPRESSION_PREVIEW_MS = 1200

/**
 * The client's video feed: listening footage between replies, then each reply clip in order.
 * When a clip is slow or fails, the rest of the reply goes to `audioOutput` over the portrait.
 */
export class VideoReplyOutput implements ReplyOutput {
  private listeningUrl: string | null = null
  /** Stops every opening of the microphone from waiting on the same broken footage. */
  private hasListeningFailed = false
  private isMuted = false

  constructor(
    private readonly stack: VideoLayerStack,
    private readonly audioOutput: ReplyOutput,
  ) {}

  /** Takes effect at the next reply or idle state, so it is safe while the microphone is open. */
  setListeningUrl(url: string | null): void {
    this.listeningUrl = url
    this.hasListeningFailed = false
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted
    this.audioOutput.setMuted(isMuted)
    const layer = this.stack.visibleLayer
    if (layer?.kind === "reply") layer.player.muted = isMuted
  }

  async playReply(request: PlaybackRequest, signal: AbortSignal): Promise<void> {
    this.hasListeningFailed = false
    const delay = waitForDuration(request.delayMs, signal)
    const preview = request.delayMs >= EXPRESSION_PREVIEW_MS && this.showListeningFootage()
    this.preloadFootage(request, 0)
    await preview

    for (const clipIndex of request.clips.keys()) {
      if (signal.aborted) return
      try {
        await this.playClip(request, clipIndex, delay, signal)
      } catch {
        await Promise.all([this.stack.removeLayers(() => true), delay])
        const clips = request.clips.slice(clipIndex)
        return this.audioOutput.playReply({ ...request, clips, delayMs: 0 }, signal)
      }
    }
  }

  async enterIdleState(): Promise<void> {
    await this.showListeningFootage()
    const { visibleLayer } = this.stack
    const isListening = this.listeningUrl !== null && visibleLayer?.kind === "listening"
    await this.stack.removeLayers((layer) => !isListening || layer !== visibleLayer)
  }

  private async playClip(
    request: PlaybackRequest,
    clipIndex: number,
    delay: Promise<void>,
    signal: AbortSignal,
  ): Promise<void> {
    const clip = request.clips[clipIndex]
    if (!clip?.videoUrl) throw new Error(`The clip at clipIndex=${clipIndex} has no videoUrl`)
    const layer = this.stack.preloadLayer("reply", clip.videoUrl)
    await Promise.all([layer.waitUntilLoaded(signal), delay])
    if (signal.aborted) return

    this.preloadFootage(request, clipIndex + 1)
    layer.player.muted = this.isMuted
    request.onClipStart(clip)
    await Promise.all([this.stack.showLayer(layer), layer.waitUntilSpeechEnds(signal)])
    if (signal.aborted) await layer.setPlaying(false)
  }

  /** Preloads the clip at `clipIndex` or, past the last clip, the listening footage. */
  private preloadFootage({ clips }: PlaybackRequest, clipIndex: number): void {
    const clipUrl = clips[clipIndex]?.videoUrl
    if (clipUrl) this.stack.preloadLayer("reply", clipUrl)
    else if (this.listeningUrl) this.stack.preloadLayer("listening", this.listeningUrl)
  }

  private async showListeningFootage(): Promise<void> {
    const { visibleLayer } = this.stack
    if (!this.listeningUrl || this.hasListeningFailed) return
    if (visibleLayer?.url === this.listeningUrl && visibleLayer.player.playing) return

    const layer = this.stack.preloadLayer("listening", this.listeningUrl)
    try {
      await layer.waitUntilLoaded()
      await this.stack.showLayer(layer)
    } catch {
      this.hasListeningFailed = true
    }
  }
}
