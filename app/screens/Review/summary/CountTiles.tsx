import { useTranslation } from "react-i18next"
import { StyleSheet, useWindowDimensions, View } from "react-native"

import { Card } from "@/components/Card"
import { Text } from "@/components/Text"
import type { FeedbackSummary } from "@/queries/feedback"
import { spacing } from "@/theme"

const MIN_TILE_WIDTH = 88

export function CountTiles({ counts }: Pick<FeedbackSummary, "counts">) {
  const { t } = useTranslation()
  return (
    <View style={styles.root}>
      <CountTile
        value={t("review.counts.wordShare", { percent: Math.round(counts.userWordShare * 100) })}
        label={t("review.counts.wordShareLabel")}
      />
      <CountTile
        value={t("review.counts.ratio", {
          reflections: counts.reflectionCount,
          questions: counts.questionCount,
        })}
        label={t("review.counts.ratioLabel")}
      />
      <CountTile
        value={t("review.counts.themes", {
          reached: counts.reachedThemeCount,
          total: counts.themeCount,
        })}
        label={t("review.counts.themesLabel")}
      />
    </View>
  )
}

function CountTile({ value, label }: { value: string; label: string }) {
  const { fontScale } = useWindowDimensions()
  return (
    <Card accessible style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
      <Text variant="heading">{value}</Text>
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  root: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  tile: { flexGrow: 1, padding: spacing.sm, paddingRight: spacing.xxs },
})
