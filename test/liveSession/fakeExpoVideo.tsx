/** Stands in for expo-video, with the audio-category behaviour of its iOS source. */
import { View } from "react-native"

import {
  CLIP_DURATION_MS,
  fakeDevice,
  FakeEmitter,
  getFileName,
  loadFile,
  recordPlayerChange,
  recordPlaying,
} from "./fakeDevice"

const STATE_CHANGE_DELAY_MS = 10
const CATEGORY_CHANGE_DELAY_MS = 70
const LISTENING_DURATION_MS = 660_000

function scheduleCategoryChange() {
  setTimeout(() => {
    fakeDevice.audioCategory = "playback"
    recordPlayerChange("select the playback category")
  }, CATEGORY_CHANGE_DELAY_MS)
}

class FakeVideoPlayer extends FakeEmitter {
  status = "loading"
  playing = false
  readonly duration: number
  private isMuted = false
  timeUpdateEventInterval = 0
  private timeUpdateInterval?: ReturnType<typeof setInterval>
  private endTimer?: ReturnType<typeof setTimeout>

  constructor(readonly fileName: string) {
    super()
    this.duration =
      (fileName.startsWith("listening") ? LISTENING_DURATION_MS : CLIP_DURATION_MS) / 1000
    unreleasedPlayers.add(this)
    loadFile(fileName, (hasLoaded) => {
      this.status = hasLoaded ? "readyToPlay" : "error"
      this.emitEvent("statusChange", { status: this.status })
    })
  }

  set muted(isMuted: boolean) {
    this.isMuted = isMuted
    recordPlayerChange(`set muted=${isMuted}`)
    scheduleCategoryChange()
  }

  set loop(isLooping: boolean) {
    throw new Error(`loop=${isLooping} would restart the player at any moment`)
  }

  play() {
    this.endTimer = setTimeout(() => {
      this.emitEvent("playToEnd")
      this.pause()
    }, this.duration * 1000)
    setTimeout(() => this.setPlaying(true), STATE_CHANGE_DELAY_MS)
  }

  pause() {
    clearTimeout(this.endTimer)
    setTimeout(() => this.setPlaying(false), STATE_CHANGE_DELAY_MS)
  }

  release() {
    unreleasedPlayers.delete(this)
  }

  private startTimeUpdates() {
    const startedAt = Date.now()
    this.timeUpdateInterval = setInterval(() => {
      this.emitEvent("timeUpdate", { currentTime: (Date.now() - startedAt) / 1000 })
    }, this.timeUpdateEventInterval * 1000)
  }

  private setPlaying(isPlaying: boolean) {
    if (isPlaying === this.playing) return
    this.playing = isPlaying
    recordPlaying(this.fileName, isPlaying, this.isMuted)
    clearInterval(this.timeUpdateInterval)
    if (isPlaying && this.timeUpdateEventInterval > 0) this.startTimeUpdates()
    this.emitEvent("playingChange", { isPlaying })
    scheduleCategoryChange()
  }
}

export const unreleasedPlayers = new Set<FakeVideoPlayer>()

export const createVideoPlayer = (url: string) => new FakeVideoPlayer(getFileName(url))

export function VideoView({ player }: { player: FakeVideoPlayer }) {
  return <View testID={player.fileName} />
}
