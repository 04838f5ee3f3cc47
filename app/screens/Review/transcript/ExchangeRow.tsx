import { memo } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { ReportButton } from "@/components/ReportButton"
import { TurnBubble } from "@/components/TurnBubble"
import type { Turn } from "@/services/api/types"
import { spacing } from "@/theme"
import { formatElapsedTime } from "@/utils/formatElapsedTime"

import type { Exchange } from "./exchanges"
import { FeedbackCard } from "./FeedbackCard"
import { getUserText, joinCaption } from "./turnText"

interface ExchangeRowProps {
  exchange: Exchange
  clientName: string
  showsReply: boolean
  isSelected: boolean
  onTryAgain: (turnId: string) => void
  onReport: (turn: Turn) => void
}

export const ExchangeRow = memo(function ExchangeRow(props: ExchangeRowProps) {
  const { exchange, clientName, showsReply, isSelected, onTryAgain, onReport } = props
  const { clientTurn, userTurn, reply, item, turnNumber } = exchange
  const { t } = useTranslation()

  const renderClientTurn = (turn: Turn) => (
    <View style={styles.clientRow}>
      <TurnBubble
        speaker="client"
        text={turn.text}
        caption={joinCaption(clientName, formatElapsedTime(turn.startedAtMs), turn.nonverbalCue)}
      />
      <ReportButton onPress={() => onReport(turn)} />
    </View>
  )

  return (
    <View style={[styles.root, showsReply && styles.lastOfGroup]}>
      {clientTurn && renderClientTurn(clientTurn)}
      {userTurn && (
        <View style={styles.userTurn}>
          <TurnBubble
            speaker="user"
            text={getUserText(userTurn)}
            caption={t("review.transcript.userCaption", {
              number: turnNumber,
              time: formatElapsedTime(userTurn.startedAtMs),
            })}
          />
          {item && (
            <FeedbackCard
              item={item}
              isSelected={isSelected}
              onTryAgain={() => onTryAgain(userTurn.id)}
            />
          )}
        </View>
      )}
      {showsReply && reply && renderClientTurn(reply)}
    </View>
  )
})

const styles = StyleSheet.create({
  root: { gap: spacing.sm, paddingTop: spacing.sm },
  lastOfGroup: { paddingBottom: spacing.lg },
  userTurn: { gap: 6 },
  clientRow: { flexDirection: "row", alignItems: "flex-end" },
})
