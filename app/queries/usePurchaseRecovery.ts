import { focusManager } from "@tanstack/react-query"
import { useEffect } from "react"

import { useIsOnline } from "@/services/network"
import { useServices } from "@/services/ServicesProvider"

import { useConfirmPurchases } from "./purchases"

/**
 * Confirms the store's unfinished purchases at launch, on reconnection, on return to the
 * foreground, and when the store reports a change.
 */
export function usePurchaseRecovery(): void {
  const { billing } = useServices()
  const confirmPurchases = useConfirmPurchases()
  const isOnline = useIsOnline()

  useEffect(() => {
    if (!isOnline) return

    function recoverPurchases() {
      billing
        .getUnfinishedPurchases()
        .then(confirmPurchases)
        .catch((error: unknown) => console.warn("Unfinished purchases are unavailable", error))
    }

    recoverPurchases()
    const storeSubscription = billing.addListener("onPurchasesChanged", recoverPurchases)
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
      if (isFocused) recoverPurchases()
    })
    return () => {
      storeSubscription.remove()
      unsubscribeFromFocus()
    }
  }, [billing, confirmPurchases, isOnline])
}
