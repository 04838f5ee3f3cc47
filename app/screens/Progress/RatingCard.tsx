import MoveRight from "lucide-react-native/icons/move-right"
import TrendingDown from "lucide-react-native/icons/trending-down"
import TrendingUp from "lucide-react-native/icons/trending-up"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Badge } from "@/components/Badge"
import { Card } from "@/components/Card"
import { SegmentedControl } from "@/components/SegmentedControl"
import { Text } from "@/components/Text"
import type { WeeklyRating } from "@/queries/progress"
import { spacing } from "@/theme"

import { formatWeekStart } from "./formatWeekStart"
import { RatingChart } from "./RatingChart"
import { type ChartRange, computeTrend, listChartRanges, listRatingPoints } from "./ratingSeries"

const trendAppearances = {
  rising: { icon: TrendingUp, tone: "success" },
  falling: { icon: TrendingDown, tone: "neutral" },
  level: { icon: MoveRight, tone: "neutral" },
} as const

export function RatingCard({ weeks }: { weeks: WeeklyRating[] }) {
  const { t } = useTranslation()
  const ranges = listChartRanges(weeks.length)
  const [range, setRange] = useState<ChartRange>("quarter")
  const [selectedWeekStart, setSelectedWeekStart] = useState<string>()
  const points = listRatingPoints(weeks, range)
  const selectedPoint =
    points.find((point) => point.weekStart === selectedWeekStart) ?? points.at(-1)
  const trend = computeTrend(points)
  const title = (
    <Text role="heading" weight="semibold">
      {t("progress.ratingTitle")}
    </Text>
  )

  if (!selectedPoint) {
    return (
      <Card>
        {title}
        <Text variant="small" color="textSecondary">
          {t("progress.noRatings")}
        </Text>
      </Card>
    )
  }
  return (
    <Card style={styles.root}>
      <View>
        {title}
        <View style={styles.headline}>
          <Text variant="title" color="accent">
            {selectedPoint.rating.toFixed(1)}
          </Text>
          {trend && (
            <Badge
              label={t(`progress.trend.${trend.direction}`, {
                change: trend.change.toFixed(1),
                count: trend.weekCount,
              })}
              {...trendAppearances[trend.direction]}
            />
          )}
        </View>
        <Text variant="small" color="textSecondary">
          {t("progress.weekSummary", {
            date: formatWeekStart(selectedPoint.weekStart),
            count: selectedPoint.sessionCount,
          })}
        </Text>
      </View>
      <RatingChart
        points={points}
        selectedPoint={selectedPoint}
        onSelect={(point) => setSelectedWeekStart(point.weekStart)}
      />
      {weeks.length === 1 && (
        <Text variant="small" color="textSecondary" align="center">
          {t("progress.singleWeek")}
        </Text>
      )}
      {ranges.length > 1 && (
        <SegmentedControl
          options={ranges.map((value) => ({ value, label: t(`progress.range.${value}`) }))}
          selectedValue={range}
          onSelect={setRange}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  root: { gap: spacing.xs },
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.xs,
  },
})
