import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Badge } from "@/components/Badge"
import { Card } from "@/components/Card"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import type { FeedbackSummary } from "@/queries/feedback"
import { radius, sizes, spacing } from "@/theme"

import { keyMomentStyles } from "./keyMomentStyles"
import { OpennessChart } from "./OpennessChart"

interface OpennessCardProps {
  clientName: string
  summary: FeedbackSummary
  onSelectTurn: (turnId: string) => void
}

export function OpennessCard({ clientName, summary, onSelectTurn }: OpennessCardProps) {
  const { t } = useTranslation()
  return (
    <Card style={styles.root}>
      <Text role="heading" weight="semibold">
        {t("review.openness.title", { name: clientName })}
      </Text>
      <Text variant="small" color="textSecondary">
        {t("review.openness.hint")}
      </Text>
      <OpennessChart summary={summary} onSelectTurn={onSelectTurn} />
      <View style={styles.keyMoments}>
        {summary.keyMoments.map(({ turnId, turnNumber, kind, label }) => (
          <Touchable key={turnId} style={styles.keyMoment} onPress={() => onSelectTurn(turnId)}>
            <Badge
              label={t("review.openness.keyMoment", { number: turnNumber, label })}
              {...keyMomentStyles[kind]}
            />
          </Touchable>
        ))}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  root: { paddingBottom: spacing.xs },
  keyMoments: {
    minHeight: spacing.xs,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.xs,
  },
  keyMoment: {
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    borderRadius: radius.sm,
  },
})
