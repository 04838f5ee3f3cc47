import CreditCard from "lucide-react-native/icons/credit-card"
import { useTranslation } from "react-i18next"
import type { StyleProp, ViewStyle } from "react-native"

import { useEntitlement } from "@/queries/entitlement"
import { useSubscriptionManagement } from "@/queries/useSubscriptionManagement"

import { Banner } from "./Banner"

/** Renders only while the store is retrying a failed renewal payment. */
export function BillingIssueBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation()
  const { data: entitlement } = useEntitlement()
  const { storeName, errorMessage, openManagement } = useSubscriptionManagement()
  if (entitlement?.storeStatus !== "billing_issue") return null

  const message =
    entitlement.plan === "free"
      ? t("plans.billingIssue.onHold", { storeName })
      : t("plans.billingIssue.gracePeriod", { storeName, plan: t(`plan.${entitlement.plan}`) })
  return (
    <Banner
      tone="warning"
      icon={CreditCard}
      message={errorMessage ?? message}
      action={{ label: t("plans.billingIssue.action"), onPress: openManagement }}
      style={style}
    />
  )
}
