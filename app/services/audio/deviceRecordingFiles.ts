import { File } from "expo-file-system"

import type { RecordingFiles } from "./types"

declare global {
  interface FormData {
    /** React Native reads a part that has a `uri` from the file system. */
    append(name: string, value: { uri: string; name: string; type: string }): void
  }
}

export const deviceRecordingFiles: RecordingFiles = {
  appendToForm(form, fieldName, uri) {
    form.append(fieldName, { uri, name: "turn.m4a", type: "audio/mp4" })
    return Promise.resolve()
  },
  deleteFile(uri) {
    const file = new File(uri)
    if (file.exists) file.delete()
  },
}
