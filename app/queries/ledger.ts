import { type InfiniteData, useInfiniteQuery } from "@tanstack/react-query"

import type { Schemas } from "@/services/api/types"
import { useApi } from "@/services/auth/AuthProvider"

export type CreditLedgerEntry = Schemas["CreditLedgerEntryResponse"]

function selectEntries({ pages }: InfiniteData<{ items: CreditLedgerEntry[] }>) {
  return pages.flatMap((page) => page.items)
}

/** The ledger entries loaded so far, newest first. */
export function useLedger() {
  const api = useApi()
  return useInfiniteQuery({
    queryKey: ["ledger"],
    queryFn: ({ pageParam: cursor }) => api.request("get", "/me/ledger", { query: { cursor } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectEntries,
    staleTime: 0,
  })
}
