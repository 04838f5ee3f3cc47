import { Fragment } from "react"

import { Header } from "@/components/Header"
import { QueryFallback, type QuerySnapshot } from "@/components/QueryState"
import { Screen } from "@/components/Screen"
import { Skeleton } from "@/components/Skeleton"
import type { RootScreenProps } from "@/navigators/routes"
import { useClient } from "@/queries/clients"
import { useEntitlement } from "@/queries/entitlement"
import { useMe } from "@/queries/me"
import { radius } from "@/theme"

import { SetupForm } from "./SetupForm"

const SKELETON_SECTION_HEIGHTS = [52, 98, 96, 64]

export function SessionSetupScreen({ route: { params } }: RootScreenProps<"SessionSetup">) {
  const clientQuery = useClient(params.clientId)
  const entitlementQuery = useEntitlement()
  const meQuery = useMe()

  if (!clientQuery.data) return <SetupFallback query={clientQuery} />
  if (!entitlementQuery.data) return <SetupFallback query={entitlementQuery} />
  if (!meQuery.data) return <SetupFallback query={meQuery} />

  return (
    <SetupForm
      client={clientQuery.data}
      entitlement={entitlementQuery.data}
      initialValues={{
        approach: params.approach ?? meQuery.data.defaultApproach ?? "person_centred",
        mode: params.mode ?? "text",
        focusSkill: params.focusSkill,
      }}
    />
  )
}

function SetupFallback({ query }: { query: QuerySnapshot<unknown> }) {
  const skeleton = (
    <>
      {SKELETON_SECTION_HEIGHTS.map((height) => (
        <Fragment key={height}>
          <Skeleton width="30%" height={18} />
          <Skeleton height={height} borderRadius={radius.md} />
        </Fragment>
      ))}
    </>
  )
  return (
    <Screen header={<Header />}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  )
}
