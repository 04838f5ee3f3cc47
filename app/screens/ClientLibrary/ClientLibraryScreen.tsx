import { useScrollToTop } from "@react-navigation/native"
import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet } from "react-native"

import { BillingIssueBanner } from "@/components/BillingIssueBanner"
import { EmptyState } from "@/components/EmptyState"
import { OfflineBanner } from "@/components/OfflineBanner"
import { QueryState } from "@/components/QueryState"
import { Screen } from "@/components/Screen"
import { TabHeader } from "@/components/TabHeader"
import { useRefreshControl } from "@/components/useRefreshControl"
import type { TabScreenProps } from "@/navigators/routes"
import { useClients } from "@/queries/clients"
import type { Client } from "@/services/api/types"
import { spacing } from "@/theme"

import { ClientCard, ClientCardSkeleton } from "./ClientCard"
import { type ClientFilter, filterClients } from "./clientFilter"
import { FilterBar } from "./FilterBar"

const SKELETON_CARD_COUNT = 5

export function ClientLibraryScreen({ navigation }: TabScreenProps<"Clients">) {
  const { t } = useTranslation()
  const clientsQuery = useClients()
  const clients = clientsQuery.data ?? []
  const [filter, setFilter] = useState<ClientFilter>({})
  const refreshControl = useRefreshControl(clientsQuery.refetch)
  const listRef = useRef<ScrollView>(null)
  useScrollToTop(listRef)

  function changeFilter(nextFilter: ClientFilter) {
    setFilter(nextFilter)
    listRef.current?.scrollTo({ y: 0, animated: false })
  }

  function openClient({ id: clientId, locked }: Client) {
    navigation.navigate(locked ? "Plans" : "ClientDetail", { clientId })
  }

  function renderClients() {
    const matchingClients = filterClients(clients, filter)
    if (matchingClients.length > 0) {
      return matchingClients.map((client) => (
        <ClientCard key={client.id} client={client} onPress={() => openClient(client)} />
      ))
    }
    if (clients.length === 0) {
      return (
        <EmptyState
          illustration="chairs"
          message={t("clientLibrary.emptyMessage")}
          action={{ label: t("common.retry"), onPress: () => void clientsQuery.refetch() }}
        />
      )
    }
    return (
      <EmptyState
        illustration="search"
        title={t("clientLibrary.noMatchesTitle")}
        message={t("clientLibrary.noMatchesMessage")}
        action={{ label: t("clientLibrary.clearFilters"), onPress: () => setFilter({}) }}
      />
    )
  }

  const header = (
    <>
      <TabHeader title={t("tabs.Clients")} />
      <FilterBar clients={clients} filter={filter} onChange={changeFilter} />
    </>
  )

  return (
    <Screen isTab layout="fixed" header={header}>
      <ScrollView ref={listRef} refreshControl={refreshControl} contentContainerStyle={styles.list}>
        {clients.length > 0 && <OfflineBanner message={t("clientLibrary.offline")} />}
        <BillingIssueBanner />
        <QueryState query={clientsQuery} skeleton={<LibrarySkeleton />}>
          {renderClients}
        </QueryState>
      </ScrollView>
    </Screen>
  )
}

function LibrarySkeleton() {
  return Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
    <ClientCardSkeleton key={index} />
  ))
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
})
