import type { RecordingFiles } from "@/services/audio/types"
import type { LiveSessionServices } from "@/services/liveSessionServices"
import { createSocketTransport, type OpenSocket } from "@/services/sessionSocket/socketTransport"

import { BrowserMicrophoneStream } from "./BrowserMicrophoneStream"

/** A browser cannot set a socket's headers, so the token goes in the first frame. */
const openBrowserSocket: OpenSocket = (url, token, handlers) => {
  const socket = new WebSocket(url)
  return createSocketTransport(socket, {
    ...handlers,
    onOpen() {
      socket.send(JSON.stringify({ type: "authenticate", token }))
      handlers.onOpen()
    },
  })
}

/** In a browser, a recording's URI is a blob URL. */
const browserRecordingFiles: RecordingFiles = {
  async appendToForm(form, fieldName, uri) {
    const response = await fetch(uri)
    form.append(fieldName, await response.blob(), "turn.webm")
  },
  deleteFile: (uri) => URL.revokeObjectURL(uri),
  // No blob outlives the page.
  deleteAllFiles: () => undefined,
}

async function requestWakeLock(): Promise<WakeLockSentinel | null> {
  try {
    return await navigator.wakeLock.request("screen")
  } catch {
    // Insecure origins have no wakeLock, and hidden or headless pages are refused one.
    return null
  }
}

export const browserLiveSessionServices: LiveSessionServices = {
  openSocket: openBrowserSocket,
  createMicrophoneStream: () => new BrowserMicrophoneStream(),
  recordingFiles: browserRecordingFiles,
  acquireWakeLock() {
    const request = requestWakeLock()
    return () => void request.then((wakeLock) => wakeLock?.release())
  },
}
