import { waitForDuration } from "@/services/audio/waitForEvent"

import { VideoLayer, type VideoLayerKind } from "./VideoLayer"

export const CROSSFADE_MS = 160
/** On iOS, expo-video changes the audio category up to 70 ms after it emits `playingChange`. */
export const AUDIO_CATEGORY_DELAY_MS = 100

export interface StackedLayer {
  layer: VideoLayer
  /** 0 while the layer is loading, and invisible. Higher layers cover lower ones. */
  zIndex: number
}

/**
 * The video layers on screen. A new layer fades in over the previous one, which is removed only
 * afterwards, so a join has no empty frame.
 */
export class VideoLayerStack {
  /** The layer on top, or null when the portrait underneath is visible. */
  visibleLayer: VideoLayer | null = null
  private entries: readonly StackedLayer[] = []
  private topZIndex = 0
  private readonly listeners = new Set<() => void>()

  getSnapshot = (): readonly StackedLayer[] => this.entries

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  /** Returns the invisible layer for `url`, and starts loading it if there is none. */
  preloadLayer(kind: VideoLayerKind, url: string): VideoLayer {
    const preloaded = this.entries.find(({ layer, zIndex }) => layer.url === url && zIndex === 0)
    if (preloaded) return preloaded.layer
    const layer = new VideoLayer(kind, url)
    this.setEntries([...this.entries, { layer, zIndex: 0 }])
    return layer
  }

  /** Plays a loaded layer, and resolves once it has replaced the visible one. */
  async showLayer(layer: VideoLayer): Promise<void> {
    await layer.setPlaying(true)
    const previousLayer = this.visibleLayer
    const zIndex = ++this.topZIndex
    this.visibleLayer = layer
    this.setEntries(
      this.entries.map((entry) => (entry.layer === layer ? { layer, zIndex } : entry)),
    )
    await waitForDuration(CROSSFADE_MS)
    await this.removeLayers((candidate) => candidate === previousLayer)
  }

  /** Resolves once the removed players can no longer affect the audio session. */
  async removeLayers(shouldRemove: (layer: VideoLayer) => boolean): Promise<void> {
    const removedLayers = this.entries.map(({ layer }) => layer).filter(shouldRemove)
    if (removedLayers.length === 0) return
    const wasAnyShown = this.entries.some(({ layer, zIndex }) => zIndex > 0 && shouldRemove(layer))
    if (this.visibleLayer && removedLayers.includes(this.visibleLayer)) this.visibleLayer = null
    await Promise.all(removedLayers.map((layer) => layer.releasePlayer()))
    this.setEntries(this.entries.filter(({ layer }) => !removedLayers.includes(layer)))
    if (wasAnyShown) await waitForDuration(AUDIO_CATEGORY_DELAY_MS)
  }

  private setEntries(entries: readonly StackedLayer[]): void {
    this.entries = entries
    this.listeners.forEach((listener) => listener())
  }
}
