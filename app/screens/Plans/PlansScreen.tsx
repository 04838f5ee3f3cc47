import { useTranslation } from "react-i18next"

import { Header } from "@/components/Header"
import { QueryFallback } from "@/components/QueryState"
import { Screen } from "@/components/Screen"
import { Skeleton } from "@/components/Skeleton"
import type { RootScreenProps } from "@/navigators/routes"
import { useClients } from "@/queries/clients"
import { useEntitlement } from "@/queries/entitlement"
import { usePlans } from "@/queries/plans"
import { planValues } from "@/services/api/schema"
import { radius } from "@/theme"

import { PlansContent } from "./PlansContent"

export function PlansScreen({ route }: RootScreenProps<"Plans">) {
  const { t } = useTranslation()
  const plansQuery = usePlans()
  const entitlementQuery = useEntitlement()
  const client = useClients().data?.find(({ id }) => id === route.params?.clientId)

  if (plansQuery.data && entitlementQuery.data) {
    return (
      <PlansContent plans={plansQuery.data} entitlement={entitlementQuery.data} client={client} />
    )
  }

  const { error, isPaused } = plansQuery.data ? entitlementQuery : plansQuery
  const refetch = () => Promise.all([plansQuery.refetch(), entitlementQuery.refetch()])
  return (
    <Screen header={<Header title={t("plans.title")} />}>
      <QueryFallback
        query={{ data: undefined, error, isPaused, refetch }}
        skeleton={<PlansSkeleton />}
      />
    </Screen>
  )
}

function PlansSkeleton() {
  return (
    <>
      <Skeleton height={76} borderRadius={radius.md} />
      {planValues.map((plan) => (
        <Skeleton key={plan} height={98} borderRadius={radius.md} />
      ))}
    </>
  )
}
