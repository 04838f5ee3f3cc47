import { useMutation } from "@tanstack/react-query"

import { type ConfirmationStatus, useConfirmPurchases } from "@/queries/purchases"
import type { Entitlement, Plan } from "@/services/api/types"
import { useAuth } from "@/services/auth/AuthProvider"
import { useServices } from "@/services/ServicesProvider"

export type CheckoutStatus = ConfirmationStatus | "cancelled" | "store_unavailable"

export type CheckoutRequest =
  { type: "purchase" | "downgrade"; plan: Plan; productId: string } | { type: "restore" }

interface CheckoutAttempt {
  request: CheckoutRequest
  /** The store's answer to an earlier attempt. With it, only the server is asked again. */
  purchaseTokens?: string[]
}

interface CheckoutResult {
  status: CheckoutStatus
  purchaseTokens?: string[]
}

export interface Checkout {
  request: CheckoutRequest | undefined
  /** Undefined until `request` has an outcome. */
  status: CheckoutStatus | undefined
  isRunning: boolean
  startCheckout: (request: CheckoutRequest) => void
  retryConfirmation: () => void
  clearStatus: () => void
}

/** Runs a purchase or a restore: first in the store, and then on the server. */
export function useCheckout(entitlement: Entitlement): Checkout {
  const { billing } = useServices()
  const { credentials } = useAuth()
  const confirmPurchases = useConfirmPurchases()

  async function confirmTokens(purchaseTokens: string[]): Promise<CheckoutResult> {
    return { status: await confirmPurchases(purchaseTokens), purchaseTokens }
  }

  async function restorePurchases(): Promise<CheckoutResult> {
    const result = await billing.restore()
    return result.status === "success" ? confirmTokens(result.purchaseTokens) : result
  }

  async function purchaseProduct(productId: string, isDowngrade: boolean): Promise<CheckoutResult> {
    if (!credentials) throw new Error(`productId=${productId} requires a signed-in user`)
    const result = await billing.purchase({ productId, userId: credentials.userId, isDowngrade })
    return result.status === "success" ? confirmTokens([result.purchaseToken]) : result
  }

  const { data, variables, isError, isPending, mutate, reset } = useMutation({
    mutationFn: ({ request, purchaseTokens }: CheckoutAttempt) => {
      if (purchaseTokens) return confirmTokens(purchaseTokens)
      if (request.type === "restore") return restorePurchases()
      return purchaseProduct(request.productId, request.type === "downgrade")
    },
  })
  const request = variables?.request

  function getStatus(): CheckoutStatus | undefined {
    if (!request || isPending) return undefined
    // usePurchaseRecovery can complete a pending or interrupted purchase while this screen is open.
    if (request.type !== "restore" && request.plan === entitlement.renewalPlan) return "confirmed"
    return isError ? "store_unavailable" : data?.status
  }

  return {
    request,
    status: getStatus(),
    isRunning: isPending,
    startCheckout: (nextRequest) => mutate({ request: nextRequest }),
    retryConfirmation: () => request && mutate({ request, purchaseTokens: data?.purchaseTokens }),
    clearStatus: reset,
  }
}
