import { useQuery } from "@tanstack/react-query"

import { useApi } from "@/services/auth/AuthProvider"

export function getSessionQueryKey(sessionId: string) {
  return ["session", sessionId] as const
}

export function useSession(sessionId: string) {
  const api = useApi()
  return useQuery({
    queryKey: getSessionQueryKey(sessionId),
    queryFn: () =>
      api.request("get", "/sessions/{session_id}", { path: { session_id: sessionId } }),
  })
}
