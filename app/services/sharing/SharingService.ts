/** Hands an export to another app. Each method also resolves when the user cancels. */
export interface SharingService {
  sharePdf(fileName: string, html: string): Promise<void>
  shareCsv(fileName: string, csv: string): Promise<void>
  shareText(title: string, text: string): Promise<void>
  /** Removes this app's copies of the files that were shared. */
  deleteSharedFiles(): void
}
