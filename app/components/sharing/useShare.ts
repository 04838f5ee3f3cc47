import { useMutation } from "@tanstack/react-query"

import { useServices } from "@/services/ServicesProvider"
import {
  buildSessionDocument,
  getSessionFileName,
  type SessionDocumentContent,
} from "@/services/sharing/sessionDocument"
import { buildReflectionText, type SessionOverview } from "@/services/sharing/sessionText"

export function useShareSessionPdf() {
  const { sharing } = useServices()
  return useMutation({
    mutationFn: (content: SessionDocumentContent) =>
      sharing.sharePdf(getSessionFileName(content.session), buildSessionDocument(content)),
  })
}

export function useShareReflectionText() {
  const { sharing } = useServices()
  return useMutation({
    mutationFn: ({ session, body }: { session: SessionOverview; body: string }) => {
      const { title, text } = buildReflectionText(session, body)
      return sharing.shareText(title, text)
    },
  })
}
