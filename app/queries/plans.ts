import { useQuery } from "@tanstack/react-query"

import { useApi } from "@/services/auth/AuthProvider"

export function usePlans() {
  const api = useApi()
  return useQuery({
    queryKey: ["plans"],
    queryFn: async () => (await api.request("get", "/plans")).items,
  })
}
