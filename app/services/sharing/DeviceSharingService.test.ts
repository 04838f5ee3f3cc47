import { File, Paths } from "expo-file-system"
import { printToFileAsync } from "expo-print"
import { shareAsync } from "expo-sharing"

import { DeviceSharingService } from "./DeviceSharingService"

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }))
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))

const sharing = new DeviceSharingService()

function getSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? "")
}

it("shares the printed PDF under the given name", async () => {
  const printedFile = new File(Paths.cache, "printed.pdf")
  printedFile.create()
  printedFile.write("PDF content")
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 })

  await sharing.sharePdf("session.pdf", "<p>Session</p>")

  expect(getSharedFile().name).toBe("session.pdf")
  expect(await getSharedFile().text()).toBe("PDF content")
})

it("replaces an earlier export with the same name", async () => {
  await sharing.shareCsv("log.csv", "first export")

  await sharing.shareCsv("log.csv", "second")

  expect(await getSharedFile().text()).toBe("second")
})

it("deletes the files that it shared", async () => {
  await sharing.shareCsv("log.csv", "rows")

  sharing.deleteSharedFiles()

  expect(getSharedFile().exists).toBe(false)
})
