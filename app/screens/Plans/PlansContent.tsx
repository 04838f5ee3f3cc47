import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Banner } from "@/components/Banner"
import { BillingIssueBanner } from "@/components/BillingIssueBanner"
import { Button } from "@/components/Button"
import { Header } from "@/components/Header"
import { OfflineBanner } from "@/components/OfflineBanner"
import { Screen } from "@/components/Screen"
import { useEntitlement } from "@/queries/entitlement"
import { useStorePlans } from "@/queries/storePlans"
import type { Client, Entitlement } from "@/services/api/types"
import { useIsOnline } from "@/services/network"
import { useServices } from "@/services/ServicesProvider"
import { spacing } from "@/theme"

import { BalanceCard } from "./BalanceCard"
import { CheckoutFooter } from "./CheckoutFooter"
import { CheckoutSuccess } from "./CheckoutSuccess"
import { LockedClientCard } from "./LockedClientCard"
import { getSuggestedPlan, type PlanTerms } from "./planAction"
import { PlanCard } from "./PlanCard"
import { SubscriptionTerms } from "./SubscriptionTerms"
import { useCheckout } from "./useCheckout"

interface PlansContentProps {
  plans: PlanTerms[]
  entitlement: Entitlement
  /** The locked client that led to this screen. */
  client: Client | undefined
}

export function PlansContent({ plans, entitlement, client }: PlansContentProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const { billing } = useServices()
  const { refetch: refetchEntitlement } = useEntitlement()
  const checkout = useCheckout(entitlement)
  const storePlansQuery = useStorePlans(plans.flatMap(({ productId }) => productId ?? []))
  const [selectedTerms, setSelectedTerms] = useState(() => getSuggestedPlan(plans, entitlement))
  // The store must not take a payment that the server has no credentials to verify.
  const isStoreAvailable =
    !storePlansQuery.isError && entitlement.configuredStores.includes(billing.store)

  function findPrice({ productId }: PlanTerms): string | undefined {
    return storePlansQuery.data?.find((storePlan) => storePlan.productId === productId)
      ?.displayPrice
  }

  function recheckStore() {
    void storePlansQuery.refetch()
    void refetchEntitlement()
  }

  function selectPlan(terms: PlanTerms) {
    setSelectedTerms(terms)
    const isUnresolved = checkout.status === "pending" || checkout.status === "unconfirmed"
    if (!isUnresolved) checkout.clearStatus()
  }

  if (checkout.request && checkout.status === "confirmed") {
    return (
      <CheckoutSuccess type={checkout.request.type} entitlement={entitlement} client={client} />
    )
  }

  const creditHistoryButton = (
    <Button
      label={t("plans.creditHistory.title")}
      variant="text"
      size="compact"
      onPress={() => navigation.navigate("CreditHistory")}
    />
  )
  return (
    <Screen
      header={<Header title={t("plans.title")} right={creditHistoryButton} />}
      footer={
        <CheckoutFooter
          checkout={checkout}
          entitlement={entitlement}
          selectedTerms={selectedTerms}
          price={isOnline && isStoreAvailable ? findPrice(selectedTerms) : undefined}
        />
      }
    >
      <OfflineBanner message={t("plans.offline")} />
      <BillingIssueBanner />
      {isOnline && !isStoreAvailable && (
        <Banner
          tone="warning"
          message={t("plans.storeUnavailable", { storeName: t(`plans.store.${billing.store}`) })}
          action={{ label: t("common.retry"), onPress: recheckStore }}
        />
      )}
      {client?.locked && <LockedClientCard client={client} />}
      <BalanceCard entitlement={entitlement} />
      <View role="radiogroup" aria-label={t("plans.title")} style={styles.plans}>
        {plans.map((terms) => (
          <PlanCard
            key={terms.plan}
            terms={terms}
            entitlement={entitlement}
            price={findPrice(terms)}
            isPriceLoading={storePlansQuery.isLoading}
            hasLongerSessions={plans.some(
              ({ capMinutes }) => capMinutes.voice < terms.capMinutes.voice,
            )}
            isSelected={terms.plan === selectedTerms.plan}
            disabled={checkout.isRunning}
            onSelect={() => selectPlan(terms)}
          />
        ))}
      </View>
      <SubscriptionTerms entitlement={entitlement} />
    </Screen>
  )
}

const styles = StyleSheet.create({ plans: { gap: spacing.sm } })
