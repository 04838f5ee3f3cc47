import { File, Paths } from "expo-file-system"

import { deviceRecordingFiles } from "./deviceRecordingFiles"

it.each(["ExpoAudio", "Audio"])("deletes the recordings that remain in %s", (directoryName) => {
  const file = new File(Paths.cache, directoryName, "recording-1.m4a")
  file.create({ intermediates: true })

  deviceRecordingFiles.deleteAllFiles()

  expect(file.exists).toBe(false)
})
