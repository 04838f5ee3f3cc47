import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line"
import { useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, StyleSheet, View } from "react-native"

import { Button } from "@/components/Button"
import { OfflineBanner } from "@/components/OfflineBanner"
import type { QuerySnapshot } from "@/components/QueryState"
import { ReportReplySheet } from "@/components/ReportReplySheet"
import { Text } from "@/components/Text"
import type { Feedback } from "@/queries/feedback"
import type { PracticeSession, Turn } from "@/services/api/types"
import { LimitedFontScale, spacing } from "@/theme"

import { AttemptSheet } from "./attempt/AttemptSheet"
import { Overview } from "./summary/Overview"
import { ExchangeRow } from "./transcript/ExchangeRow"
import { buildExchanges } from "./transcript/exchanges"
import { TranscriptHeading } from "./transcript/TranscriptHeading"
import { useTranscriptList } from "./transcript/useTranscriptList"

interface ReviewContentProps {
  session: PracticeSession
  feedbackQuery: QuerySnapshot<Feedback>
}

export function ReviewContent({ session, feedbackQuery }: ReviewContentProps) {
  const { t } = useTranslation()
  const feedback = feedbackQuery.data
  const clientName = session.client.name
  const exchanges = useMemo(() => buildExchanges(session.turns, feedback), [session, feedback])
  const { filter, setFilter, selectedTurnId, goToTurn, goToTop, listProps } =
    useTranscriptList(exchanges)
  const [attemptTurnId, setAttemptTurnId] = useState<string | null>(null)
  const [reportedTurn, setReportedTurn] = useState<Turn | null>(null)

  return (
    <>
      {!!selectedTurnId && (
        <LimitedFontScale>
          <Button
            variant="text"
            size="compact"
            icon={ArrowUpToLine}
            label={t("review.backToSummary")}
            onPress={goToTop}
          />
        </LimitedFontScale>
      )}
      <FlatList
        {...listProps}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineBanner />
            <Overview session={session} feedbackQuery={feedbackQuery} onSelectTurn={goToTurn} />
            <TranscriptHeading
              hasFilters={!!feedback?.summary}
              filter={filter}
              onSelectFilter={setFilter}
            />
          </View>
        }
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.empty}>
            {t(`review.transcript.empty.${filter}`)}
          </Text>
        }
        renderItem={({ item: exchange, index }) => (
          <ExchangeRow
            exchange={exchange}
            clientName={clientName}
            // Otherwise the reply opens the next row.
            showsReply={exchange.reply !== listProps.data[index + 1]?.clientTurn}
            isSelected={exchange.key === selectedTurnId}
            onTryAgain={setAttemptTurnId}
            onReport={setReportedTurn}
          />
        )}
      />
      <AttemptSheet
        exchange={exchanges.find(({ key }) => key === attemptTurnId)}
        clientName={clientName}
        onClose={() => setAttemptTurnId(null)}
      />
      <ReportReplySheet
        sessionId={session.id}
        turn={reportedTurn}
        onClose={() => setReportedTurn(null)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  header: { gap: spacing.sm, paddingTop: spacing.xxs },
  empty: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
})
