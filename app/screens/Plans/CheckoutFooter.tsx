import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { Text } from "@/components/Text"
import { TextLink } from "@/components/TextLink"
import { useSubscriptionManagement } from "@/queries/useSubscriptionManagement"
import type { Entitlement } from "@/services/api/types"
import { spacing } from "@/theme"
import { formatPeriodEnd } from "@/utils/formatPeriodEnd"

import { CheckoutBanner } from "./CheckoutBanner"
import { getPlanAction, planActionTypes, type PlanTerms } from "./planAction"
import type { Checkout } from "./useCheckout"

interface CheckoutFooterProps {
  checkout: Checkout
  entitlement: Entitlement
  selectedTerms: PlanTerms
  /** The store's price for `selectedTerms`. Undefined while the plan cannot be bought. */
  price: string | undefined
}

export function CheckoutFooter({
  checkout,
  entitlement,
  selectedTerms,
  price,
}: CheckoutFooterProps) {
  const { t } = useTranslation()
  const management = useSubscriptionManagement()
  const { plan, productId, monthlyCredits } = selectedTerms
  const action = getPlanAction(entitlement, selectedTerms, management.isBilledByOtherStore)
  const actionType = planActionTypes[action]
  const isHintVisible = !checkout.status && (actionType !== "purchase" || !!price)
  const labelValues = {
    plan: t(`plan.${plan}`),
    price: price ?? "",
    credits: monthlyCredits,
    date: formatPeriodEnd(entitlement),
    storeName: management.storeName,
  }

  function purchasePlan() {
    const type = action === "downgrade" ? "downgrade" : "purchase"
    if (productId) checkout.startCheckout({ type, plan, productId })
  }

  function renderButton() {
    const label = t(`plans.action.${action}`, labelValues)
    if (checkout.isRunning) {
      const isRestoring = checkout.request?.type === "restore"
      return <Button isLoading label={t(isRestoring ? "plans.restoring" : "plans.purchasing")} />
    }
    if (checkout.status === "unconfirmed") {
      return <Button label={t("plans.confirmAgain")} onPress={checkout.retryConfirmation} />
    }
    if (actionType === "management") {
      return <Button label={label} variant="secondary" onPress={management.openManagement} />
    }
    const isDisabled = actionType === "none" || !price || checkout.status === "pending"
    return <Button label={label} disabled={isDisabled} onPress={purchasePlan} />
  }

  return (
    <>
      {!!management.errorMessage && <Banner tone="error" message={management.errorMessage} />}
      {checkout.status && <CheckoutBanner status={checkout.status} />}
      {isHintVisible && (
        <Text variant="small" color="textSecondary" align="center">
          {t(`plans.actionHint.${action}`, labelValues)}
        </Text>
      )}
      {renderButton()}
      <View style={styles.links}>
        <TextLink
          role="button"
          label={t("plans.restore")}
          disabled={checkout.isRunning}
          onPress={() => checkout.startCheckout({ type: "restore" })}
        />
        <TextLink
          label={t("plans.manage")}
          disabled={checkout.isRunning}
          onPress={management.openManagement}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    marginVertical: -spacing.xs,
  },
})
