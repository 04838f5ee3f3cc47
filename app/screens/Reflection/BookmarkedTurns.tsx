import Bookmark from "lucide-react-native/icons/bookmark"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Badge } from "@/components/Badge"
import { Button } from "@/components/Button"
import { Card } from "@/components/Card"
import { Hint } from "@/components/Hint"
import { InlineIcon } from "@/components/InlineIcon"
import { Quotation } from "@/components/Quotation"
import { Text } from "@/components/Text"
import { useFeedback } from "@/queries/feedback"
import { useSession } from "@/queries/session"
import type { Turn } from "@/services/api/types"
import { type BookmarkedTurn, listBookmarkedTurns } from "@/services/sharing/bookmarkedTurns"
import { formatSilence } from "@/services/sharing/sessionText"
import { spacing } from "@/theme"
import { getRatingTone } from "@/utils/getRatingTone"

interface BookmarkedTurnsProps {
  sessionId: string
  onQuote: (text: string) => void
}

export function BookmarkedTurns({ sessionId, onQuote }: BookmarkedTurnsProps) {
  const { t } = useTranslation()
  const { data: session } = useSession(sessionId)
  const { data: feedback } = useFeedback(sessionId)
  if (!session || feedback?.status !== "ready") return null

  const bookmarkedTurns = listBookmarkedTurns(session.turns, feedback.items)
  if (bookmarkedTurns.length === 0) {
    return (
      <Card>
        <Hint icon={Bookmark} message={t("reflection.noBookmarks")} />
      </Card>
    )
  }
  return (
    <>
      <Text role="heading" weight="semibold">
        {t("reflection.bookmarksTitle")}
      </Text>
      {bookmarkedTurns.map((bookmarkedTurn) => (
        <BookmarkCard
          key={bookmarkedTurn.turn.id}
          clientName={session.client.name}
          onQuote={onQuote}
          {...bookmarkedTurn}
        />
      ))}
    </>
  )
}

interface BookmarkCardProps extends BookmarkedTurn {
  clientName: string
  onQuote: (text: string) => void
}

function BookmarkCard({ turn, clientTurn, feedbackItem, clientName, onQuote }: BookmarkCardProps) {
  const { t } = useTranslation()
  const { turnNumber: number, skillTag, rating, rationale } = feedbackItem
  const text = formatUserTurn(turn)

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <InlineIcon icon={Bookmark} color="accent" size={16} isFilled />
        <Text variant="small" weight="semibold" style={styles.turnNumber}>
          {t("reflection.turnNumber", { number })}
        </Text>
        <Badge label={`${t(`skillTag.${skillTag}`)} · ${rating}/5`} tone={getRatingTone(rating)} />
      </View>
      {!!clientTurn?.text && (
        <Text variant="small" color="textSecondary">
          {clientName}: {clientTurn.text}
        </Text>
      )}
      <Quotation text={text} />
      <Text variant="small" color="textSecondary">
        {rationale}
      </Text>
      <Button
        label={t("reflection.quoteTurn")}
        icon={Plus}
        variant="tinted"
        size="compact"
        onPress={() => onQuote(t("reflection.quotedTurn", { number, text }))}
      />
    </Card>
  )
}

function formatUserTurn({ text, silenceMs }: Turn): string {
  return silenceMs === null ? `“${text}”` : formatSilence(silenceMs)
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.xxs },
  turnNumber: { flexGrow: 1 },
})
