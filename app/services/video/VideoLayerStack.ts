import { waitForDuration } from "@/services/audio/waitForEvent"
import { ObservableState } from "@/utils/ObservableState"

import { VideoLayer, type VideoLayerKind } from "./VideoLayer"

export const CROSSFADE_MS = 160
/** On iOS, expo-video changes the audio category up to 70 ms after it emits `playingChange`. */
export const AUDIO_CATEGORY_DELAY_MS = 100

export interface StackedLayer {
  layer: VideoLayer
  /** False while the layer is loading, and invisible. */
  isShown: boolean
}

/**
 * The video layers on screen, bottom first. A new layer fades in over the previous one, which is
 * removed only afterwards, so a join has no empty frame. Layers are never reordered: that detaches
 * a native view, which destroys its video surface on Android. So preload them in playing order.
 */
export class VideoLayerStack extends ObservableState<readonly StackedLayer[]> {
  /** The layer on top, or null when the portrait underneath is visible. */
  visibleLayer: VideoLayer | null = null

  constructor() {
    super([])
  }

  /** Returns the invisible layer for `url`, and starts loading it if there is none. */
  preloadLayer(kind: VideoLayerKind, url: string): VideoLayer {
    const preloaded = this.getState().find(({ layer, isShown }) => layer.url === url && !isShown)
    if (preloaded) return preloaded.layer
    const layer = new VideoLayer(kind, url)
    this.setState([...this.getState(), { layer, isShown: false }])
    return layer
  }

  /** Plays a loaded layer, and resolves once it has replaced the visible one. */
  async showLayer(layer: VideoLayer): Promise<void> {
    await layer.setPlaying(true)
    const previousLayer = this.visibleLayer
    this.visibleLayer = layer
    this.setState(
      this.getState().map((entry) => (entry.layer === layer ? { layer, isShown: true } : entry)),
    )
    await waitForDuration(CROSSFADE_MS)
    await this.removeLayers((candidate) => candidate === previousLayer)
  }

  /** Resolves once the removed players can no longer affect the audio session. */
  async removeLayers(shouldRemove: (layer: VideoLayer) => boolean): Promise<void> {
    const removedLayers = this.getState()
      .map(({ layer }) => layer)
      .filter(shouldRemove)
    if (removedLayers.length === 0) return
    const wasAnyShown = this.getState().some(({ layer, isShown }) => isShown && shouldRemove(layer))
    if (this.visibleLayer && removedLayers.includes(this.visibleLayer)) this.visibleLayer = null
    await Promise.all(removedLayers.map((layer) => layer.releasePlayer()))
    this.setState(this.getState().filter(({ layer }) => !removedLayers.includes(layer)))
    if (wasAnyShown) await waitForDuration(AUDIO_CATEGORY_DELAY_MS)
  }
}
