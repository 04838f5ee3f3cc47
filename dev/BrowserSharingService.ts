import type { SharingService } from "@/services/sharing/SharingService"

const PRINT_FRAME_ID = "print-frame"

/** Stands in for the share sheet: a PDF opens the print dialog, and other exports download. */
export class BrowserSharingService implements SharingService {
  async sharePdf(fileName: string, html: string): Promise<void> {
    this.deleteSharedFiles()
    const frame = document.createElement("iframe")
    Object.assign(frame, { id: PRINT_FRAME_ID, title: fileName, hidden: true, srcdoc: html })
    frame.addEventListener("load", () => frame.contentWindow?.print())
    document.body.append(frame)
  }

  async shareCsv(fileName: string, csv: string): Promise<void> {
    downloadFile(fileName, new Blob([csv], { type: "text/csv" }))
  }

  async shareText(title: string, text: string): Promise<void> {
    downloadFile(`${title}.txt`, new Blob([text], { type: "text/plain" }))
  }

  deleteSharedFiles(): void {
    document.getElementById(PRINT_FRAME_ID)?.remove()
  }
}

function downloadFile(fileName: string, content: Blob): void {
  const link = document.createElement("a")
  link.download = fileName
  link.href = URL.createObjectURL(content)
  link.click()
  URL.revokeObjectURL(link.href)
}
