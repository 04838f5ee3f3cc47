import { useNavigation, useScrollToTop } from "@react-navigation/native"
import { useMemo, useRef } from "react"
import { useTranslation } from "react-i18next"
import { SectionList, StyleSheet, View } from "react-native"

import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { ConfirmSheet } from "@/components/ConfirmSheet"
import { EmptyState } from "@/components/EmptyState"
import { RecoveredTextBanner } from "@/components/RecoveredTextBanner"
import { StaleDataBanner } from "@/components/StaleDataBanner"
import { Text } from "@/components/Text"
import { useRefreshControl } from "@/components/useRefreshControl"
import type { HistoryItem, useHistory } from "@/queries/history"
import { useServerReflections } from "@/queries/reflections"
import { spacing } from "@/theme"
import { formatDayTitle } from "@/utils/formatDayTitle"

import { ConflictBanner } from "./ConflictBanner"
import { type DaySection, groupByDay } from "./daySections"
import { SessionCardSkeleton } from "./HistorySkeleton"
import { SwipeableSessionRow } from "./SwipeableSessionRow"
import { useSessionDeletion } from "./useSessionDeletion"

interface SessionListProps {
  items: HistoryItem[]
  query: ReturnType<typeof useHistory>
}

export function SessionList({ items, query }: SessionListProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const listRef = useRef<SectionList<HistoryItem, DaySection>>(null)
  const sections = useMemo(() => groupByDay(items), [items])
  const { refetch: refetchReflections } = useServerReflections()
  const refreshControl = useRefreshControl(() =>
    Promise.all([query.refetch(), refetchReflections()]),
  )
  const { requestDeletion, confirmSheetProps } = useSessionDeletion()
  useScrollToTop(listRef)

  const emptyState = (
    <EmptyState
      illustration="notebook"
      title={t("history.emptyTitle")}
      message={t("history.emptyMessage")}
      action={{
        label: t("common.chooseClient"),
        onPress: () => navigation.navigate("Tabs", { screen: "Clients" }),
      }}
    />
  )

  const deletionHint =
    items.length === 0 ? null : (
      <Text variant="small" color="textSecondary" align="center">
        {t("history.deletionHint")}
      </Text>
    )

  return (
    <>
      <SectionList
        ref={listRef}
        testID="session-list"
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
        renderSectionHeader={({ section }) => (
          <Text role="heading" weight="semibold" color="textSecondary" style={styles.row}>
            {formatDayTitle(section.date)}
          </Text>
        )}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <SwipeableSessionRow item={item} onDelete={requestDeletion} />
          </View>
        )}
        ListHeaderComponent={
          <>
            <StaleDataBanner
              query={query}
              offlineMessage={t("history.offline")}
              style={styles.row}
            />
            <RecoveredTextBanner style={styles.row} />
            <ConflictBanner style={styles.row} />
          </>
        }
        ListEmptyComponent={query.hasNextPage ? null : emptyState}
        ListFooterComponent={query.hasNextPage ? <NextPageStatus query={query} /> : deletionHint}
        onEndReached={() => void loadNextPage(query)}
      />
      <ConfirmSheet {...confirmSheetProps} />
    </>
  )
}

/** Waits for a refetch in progress, which fetching the next page would otherwise cancel. */
async function loadNextPage(query: SessionListProps["query"]): Promise<void> {
  if (!query.hasNextPage) return
  if (query.isRefetching) await query.refetch({ cancelRefetch: false })
  await query.fetchNextPage({ cancelRefetch: false })
}

function NextPageStatus({ query }: Pick<SessionListProps, "query">) {
  const { t } = useTranslation()
  if (query.isFetching) return <SessionCardSkeleton />
  if (query.isPaused) return <Banner message={t("history.nextPageOffline")} />

  const handlePress = () => void loadNextPage(query)
  if (!query.isFetchNextPageError) {
    return (
      <Button
        label={t("history.loadNextPage")}
        variant="text"
        size="compact"
        onPress={handlePress}
      />
    )
  }
  const retryAction = { label: t("common.retry"), onPress: handlePress }
  return <Banner tone="warning" message={t("history.nextPageFailed")} action={retryAction} />
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
  },
  row: { marginBottom: spacing.sm },
})
