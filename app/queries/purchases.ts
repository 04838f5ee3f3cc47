import { type QueryClient, useQueryClient } from "@tanstack/react-query"
import { useCallback } from "react"

import type { ApiClient } from "@/services/api/ApiClient"
import { ApiError } from "@/services/api/ApiError"
import type { Client, Entitlement, Schemas } from "@/services/api/types"
import { useApi } from "@/services/auth/AuthProvider"
import { useServices } from "@/services/ServicesProvider"

import { clientsQueryKey } from "./clients"
import { entitlementQueryKey } from "./entitlement"

/** In order of precedence, for a store account that has several purchases. */
const confirmationStatuses = [
  "confirmed",
  "unconfirmed",
  "pending",
  "billing_issue",
  "other_account",
  "inactive",
] as const

export type ConfirmationStatus = (typeof confirmationStatuses)[number]

const statusesByErrorCode: Partial<Record<string, ConfirmationStatus>> = {
  purchase_pending: "pending",
  purchase_belongs_to_another_account: "other_account",
  purchase_inactive: "inactive",
}

/** The server has applied the purchase. After any other status, the store must offer it again. */
const finalStatuses: ConfirmationStatus[] = ["confirmed", "billing_issue", "inactive"]

/** Returns a function that has the server verify each purchase, and only then finishes it. */
export function useConfirmPurchases(): (purchaseTokens: string[]) => Promise<ConfirmationStatus> {
  const api = useApi()
  const queryClient = useQueryClient()
  const { billing } = useServices()

  return useCallback(
    async (purchaseTokens) => {
      const statuses = new Set<ConfirmationStatus>()
      for (const purchaseToken of purchaseTokens) {
        const status = await submitPurchase(api, queryClient, {
          store: billing.store,
          purchaseToken,
        })
        if (finalStatuses.includes(status)) await billing.finishPurchase(purchaseToken)
        statuses.add(status)
      }
      return confirmationStatuses.find((status) => statuses.has(status)) ?? "inactive"
    },
    [api, billing, queryClient],
  )
}

async function submitPurchase(
  api: ApiClient,
  queryClient: QueryClient,
  body: Schemas["PurchaseRequest"],
): Promise<ConfirmationStatus> {
  try {
    const entitlement = await api.request("post", "/purchases", { body })
    await cacheEntitlement(queryClient, entitlement)
    return entitlement.plan === "free" ? "billing_issue" : "confirmed"
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
    // An ended subscription, or a request whose response was lost, can have changed the plan.
    void queryClient.invalidateQueries({ queryKey: entitlementQueryKey })
    return statusesByErrorCode[error.code] ?? "unconfirmed"
  } finally {
    void queryClient.invalidateQueries({ queryKey: clientsQueryKey })
  }
}

async function cacheEntitlement(queryClient: QueryClient, entitlement: Entitlement): Promise<void> {
  // A response in flight could still hold the previous plan.
  await queryClient.cancelQueries({ queryKey: entitlementQueryKey })
  queryClient.setQueryData(entitlementQueryKey, entitlement)
  if (!entitlement.includesAdvancedClients) return
  queryClient.setQueryData<Client[]>(clientsQueryKey, (clients) =>
    clients?.map((client) => ({ ...client, locked: false })),
  )
}
