export const MEDIA_LOAD_MS = 50
export const CLIP_DURATION_MS = 2000

function createDeviceState() {
  return {
    /** As on iOS, capture gets no input under "playback", and players are silent under "record". */
    audioCategory: "playback" as "playback" | "record" | "playAndRecord",
    isMicrophoneOpen: false,
    isMicrophoneAvailable: true,
    isSamplingAvailable: true,
    /** The file names that a listener has heard start, in order. */
    heardFiles: [] as string[],
    playingFiles: [] as string[],
    playerChanges: [] as { change: string; isMicrophoneOpen: boolean }[],
    failingFiles: null as RegExp | null,
    stalledFiles: null as RegExp | null,
  }
}

/** The audio hardware that the expo-audio and expo-video fakes share. */
export const fakeDevice = createDeviceState()

export function resetFakeDevice(): void {
  Object.assign(fakeDevice, createDeviceState())
}

export function getFileName(url: string): string {
  return url.slice(url.lastIndexOf("/") + 1)
}

export function recordPlayerChange(change: string): void {
  fakeDevice.playerChanges.push({ change, isMicrophoneOpen: fakeDevice.isMicrophoneOpen })
}

export function recordPlaying(fileName: string, isPlaying: boolean, isMuted: boolean): void {
  const { playingFiles, heardFiles, audioCategory } = fakeDevice
  recordPlayerChange(`${isPlaying ? "start" : "stop"} ${fileName}`)
  if (isPlaying) playingFiles.push(fileName)
  else playingFiles.splice(playingFiles.indexOf(fileName), 1)
  if (isPlaying && !isMuted && audioCategory !== "record") heardFiles.push(fileName)
}

/** Calls back with the outcome after `MEDIA_LOAD_MS`, or never for a stalled file. */
export function loadFile(fileName: string, onResult: (hasLoaded: boolean) => void): void {
  if (fakeDevice.stalledFiles?.test(fileName)) return
  setTimeout(() => onResult(!fakeDevice.failingFiles?.test(fileName)), MEDIA_LOAD_MS)
}

export class FakeEmitter {
  private readonly listeners = new Set<{ name: string; callback: (payload?: object) => void }>()

  addListener(name: string, callback: (payload?: object) => void) {
    const listener = { name, callback }
    this.listeners.add(listener)
    return { remove: () => this.listeners.delete(listener) }
  }

  protected emitEvent(name: string, payload?: object): void {
    for (const listener of [...this.listeners])
      if (listener.name === name) listener.callback(payload)
  }
}
