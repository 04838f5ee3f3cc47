import { isSameDay } from "date-fns/isSameDay"
import { useMemo } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, type ListRenderItemInfo, StyleSheet } from "react-native"

import { Banner } from "@/components/Banner"
import { EmptyState } from "@/components/EmptyState"
import { Header } from "@/components/Header"
import { QueryState } from "@/components/QueryState"
import { Screen } from "@/components/Screen"
import { Skeleton } from "@/components/Skeleton"
import { StaleDataBanner } from "@/components/StaleDataBanner"
import { Text } from "@/components/Text"
import { useRefreshControl } from "@/components/useRefreshControl"
import { getErrorMessage } from "@/i18n/errorMessages"
import { useHistory } from "@/queries/history"
import { type CreditLedgerEntry, useLedger } from "@/queries/ledger"
import { radius, spacing } from "@/theme"
import { formatDayTitle } from "@/utils/formatDayTitle"

import { LedgerRow } from "./LedgerRow"

export function CreditHistoryScreen() {
  const { t } = useTranslation()
  const query = useLedger()
  return (
    <Screen
      layout={query.data ? "fixed" : "scroll"}
      header={<Header title={t("plans.creditHistory.title")} />}
    >
      <QueryState query={query} skeleton={<LedgerSkeleton />}>
        {(entries) => <LedgerList entries={entries} query={query} />}
      </QueryState>
    </Screen>
  )
}

interface LedgerListProps {
  entries: CreditLedgerEntry[]
  query: ReturnType<typeof useLedger>
}

function LedgerList({ entries, query }: LedgerListProps) {
  const { t } = useTranslation()
  const refreshControl = useRefreshControl(query.refetch)
  const { data: sessions } = useHistory()
  const sessionsById = useMemo(() => new Map(sessions?.map((item) => [item.id, item])), [sessions])

  function loadNextPage() {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false })
  }

  function renderEntry({ item: entry, index }: ListRenderItemInfo<CreditLedgerEntry>) {
    const isOnSameDay = (other?: CreditLedgerEntry) => !!other && isSameDay(other.at, entry.at)
    const isFirstOfDay = !isOnSameDay(entries[index - 1])
    return (
      <>
        {isFirstOfDay && (
          <Text role="heading" weight="semibold" color="textSecondary" style={styles.dayTitle}>
            {formatDayTitle(new Date(entry.at))}
          </Text>
        )}
        <LedgerRow
          entry={entry}
          session={entry.sessionId ? sessionsById.get(entry.sessionId) : undefined}
          isFirst={isFirstOfDay}
          isLast={!isOnSameDay(entries[index + 1])}
        />
      </>
    )
  }

  function renderFooter() {
    if (query.isFetchingNextPage) return <Skeleton height={60} borderRadius={radius.md} />
    if (!query.isFetchNextPageError) return null
    const action = { label: t("common.retry"), onPress: loadNextPage }
    return <Banner tone="error" message={getErrorMessage(query.error)} action={action} />
  }

  return (
    <FlatList
      data={entries}
      renderItem={renderEntry}
      initialNumToRender={15}
      refreshControl={refreshControl}
      contentContainerStyle={styles.list}
      ListHeaderComponent={<StaleDataBanner query={query} />}
      ListEmptyComponent={
        <EmptyState illustration="notebook" message={t("plans.creditHistory.empty")} />
      }
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.footer}
      onEndReached={loadNextPage}
    />
  )
}

function LedgerSkeleton() {
  return (
    <>
      <Skeleton width={96} height={20} />
      <Skeleton height={240} borderRadius={radius.md} />
      <Skeleton width={140} height={20} />
      <Skeleton height={120} borderRadius={radius.md} />
    </>
  )
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  dayTitle: { marginTop: spacing.sm, marginBottom: spacing.xs },
  footer: { marginTop: spacing.sm },
})
