import { useQuery } from "@tanstack/react-query"

import { useApi } from "@/services/auth/AuthProvider"

export const entitlementQueryKey = ["entitlement"] as const

export function useEntitlement() {
  const api = useApi()
  return useQuery({
    queryKey: entitlementQueryKey,
    queryFn: () => api.request("get", "/me/entitlement"),
    // Another device or a new period can change the balance, so each screen reads it again.
    staleTime: 0,
  })
}
