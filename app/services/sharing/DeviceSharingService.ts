import { Directory, File, Paths } from "expo-file-system"
import { printToFileAsync } from "expo-print"
import { shareAsync } from "expo-sharing"
import { Share } from "react-native"

import { pdfPage } from "./pdfPage"
import type { SharingService } from "./SharingService"

/** Shares through the system share sheet. Files outlive the call, since receivers read them later. */
export class DeviceSharingService implements SharingService {
  async sharePdf(fileName: string, html: string): Promise<void> {
    const { width, height, margin } = pdfPage
    // iOS reads these margins, and Android reads the document's @page rule.
    const margins = { top: margin, right: margin, bottom: margin, left: margin }
    const { uri } = await printToFileAsync({ html, width, height, margins })
    const file = prepareExportFile(fileName)
    await new File(uri).move(file)
    await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" })
  }

  async shareCsv(fileName: string, csv: string): Promise<void> {
    const file = prepareExportFile(fileName)
    file.create()
    file.write(csv)
    await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" })
  }

  async shareText(title: string, text: string): Promise<void> {
    await Share.share({ title, message: text }, { subject: title })
  }

  deleteSharedFiles(): void {
    const directory = getExportDirectory()
    if (directory.exists) directory.delete()
  }
}

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, "exports")
}

/** Returns a file that does not exist, in a directory that does. */
function prepareExportFile(fileName: string): File {
  const directory = getExportDirectory()
  directory.create({ idempotent: true })
  const file = new File(directory, fileName)
  if (file.exists) file.delete()
  return file
}
