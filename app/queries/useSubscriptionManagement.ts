import { useMutation } from "@tanstack/react-query"
import { openBrowserAsync } from "expo-web-browser"
import { useTranslation } from "react-i18next"

import type { Store } from "@/services/billing/BillingService"
import { useServices } from "@/services/ServicesProvider"

import { useEntitlement } from "./entitlement"

const managementUrls: Record<Store, string> = {
  app_store: "https://apps.apple.com/account/subscriptions",
  play_store: "https://play.google.com/store/account/subscriptions",
}

export interface SubscriptionManagement {
  /** The store that bills the plan, or the device's store on Free, as it reads in a sentence. */
  storeName: string
  isBilledByOtherStore: boolean
  errorMessage: string | undefined
  openManagement: () => void
}

export function useSubscriptionManagement(): SubscriptionManagement {
  const { t } = useTranslation()
  const { billing } = useServices()
  const { data: entitlement, refetch } = useEntitlement()
  const store = entitlement?.store ?? billing.store
  const storeName = t(`plans.store.${store}`)
  const isBilledByOtherStore = store !== billing.store

  const { mutate, isError } = useMutation({
    mutationFn: async () => {
      if (isBilledByOtherStore) await openBrowserAsync(managementUrls[store])
      else await billing.openManagement()
    },
    onSuccess: () => void refetch(),
  })

  return {
    storeName,
    isBilledByOtherStore,
    errorMessage: isError ? t("plans.managementFailed", { storeName }) : undefined,
    openManagement: () => mutate(),
  }
}
