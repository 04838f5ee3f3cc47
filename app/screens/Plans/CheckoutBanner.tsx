import type { LucideIcon } from "lucide-react-native"
import CreditCard from "lucide-react-native/icons/credit-card"
import Hourglass from "lucide-react-native/icons/hourglass"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/Banner"
import { useServices } from "@/services/ServicesProvider"
import type { Tone } from "@/theme"

import type { CheckoutStatus } from "./useCheckout"

type IncompleteStatus = Exclude<CheckoutStatus, "confirmed">

const bannerProps: Record<IncompleteStatus, { tone: Tone; icon?: LucideIcon }> = {
  cancelled: { tone: "neutral" },
  inactive: { tone: "neutral" },
  pending: { tone: "accent", icon: Hourglass },
  unconfirmed: { tone: "warning" },
  other_account: { tone: "warning" },
  billing_issue: { tone: "error", icon: CreditCard },
  store_unavailable: { tone: "error" },
}

/** Explains a purchase or restore that did not change the plan. */
export function CheckoutBanner({ status }: { status: CheckoutStatus }) {
  const { t } = useTranslation()
  const { billing } = useServices()
  if (status === "confirmed") return null
  const storeName = t(`plans.store.${billing.store}`)
  return <Banner message={t(`plans.outcome.${status}`, { storeName })} {...bannerProps[status]} />
}
