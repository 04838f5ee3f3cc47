/** A4, in points. */
export const pdfPage = { width: 595, height: 842, margin: 48 } as const
