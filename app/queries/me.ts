import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query"

import type { Schemas } from "@/services/api/types"
import { useApi } from "@/services/auth/AuthProvider"

export const meQueryKey = ["me"] as const

export function useMe() {
  const api = useApi()
  return useQuery({ queryKey: meQueryKey, queryFn: () => api.request("get", "/me") })
}

export function useUpdateMe() {
  const api = useApi()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (body: Schemas["UserUpdate"]) => api.request("patch", "/me", { body }),
    onSuccess: (user) => queryClient.setQueryData(meQueryKey, user),
  })
}
