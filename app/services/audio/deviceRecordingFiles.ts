import { Directory, File, Paths } from "expo-file-system"

import type { RecordingFiles } from "./types"

declare global {
  interface FormData {
    /** React Native reads a part that has a `uri` from the file system. */
    append(name: string, value: { uri: string; name: string; type: string }): void
  }
}

/** The cache directories that expo-audio records to, on iOS and on Android. */
const RECORDING_DIRECTORY_NAMES = ["ExpoAudio", "Audio"]

export const deviceRecordingFiles: RecordingFiles = {
  appendToForm(form, fieldName, uri) {
    form.append(fieldName, { uri, name: "turn.m4a", type: "audio/mp4" })
    return Promise.resolve()
  },
  deleteFile(uri) {
    const file = new File(uri)
    if (file.exists) file.delete()
  },
  deleteAllFiles() {
    for (const name of RECORDING_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name)
      if (directory.exists) directory.delete()
    }
  },
}
