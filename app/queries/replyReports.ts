import { useMutation } from "@tanstack/react-query"

import type { Schemas } from "@/services/api/types"
import { useApi } from "@/services/auth/AuthProvider"

export function useReportReply(sessionId: string, turnId: string) {
  const api = useApi()
  return useMutation({
    mutationFn: (reason: Schemas["ReportReason"]) =>
      api.request("put", "/sessions/{session_id}/turns/{turn_id}/report", {
        path: { session_id: sessionId, turn_id: turnId },
        body: { reason },
      }),
  })
}
