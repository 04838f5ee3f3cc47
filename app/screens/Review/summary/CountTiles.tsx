import { useTranslation } from "react-i18next"

import { Text } from "@/components/Text"
import { Tile, TileRow } from "@/components/Tile"
import type { FeedbackSummary } from "@/queries/feedback"

export function CountTiles({ counts }: Pick<FeedbackSummary, "counts">) {
  const { t } = useTranslation()
  return (
    <TileRow>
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
    </TileRow>
  )
}

function CountTile({ value, label }: { value: string; label: string }) {
  return (
    <Tile>
      <Text variant="heading">{value}</Text>
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
    </Tile>
  )
}
