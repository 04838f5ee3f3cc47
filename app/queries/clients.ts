import { queryOptions, useQuery } from "@tanstack/react-query"
import { useCallback } from "react"

import type { ApiClient } from "@/services/api/ApiClient"
import { ApiError } from "@/services/api/ApiError"
import type { Client } from "@/services/api/types"
import { useApi } from "@/services/auth/AuthProvider"

export const clientsQueryKey = ["clients"] as const

function getClientsQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: clientsQueryKey,
    queryFn: async () => (await api.request("get", "/clients")).items,
  })
}

export function useClients() {
  return useQuery(getClientsQueryOptions(useApi()))
}

/** Selects one client from the catalogue, which already holds every brief. */
export function useClient(clientId: string) {
  const selectClient = useCallback(
    (clients: Client[]) => {
      const client = clients.find(({ id }) => id === clientId)
      if (!client) throw new ApiError("client_not_found")
      return client
    },
    [clientId],
  )
  return useQuery({ ...getClientsQueryOptions(useApi()), select: selectClient })
}
