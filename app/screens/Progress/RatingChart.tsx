import { useState } from "react"
import { useTranslation } from "react-i18next"
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"

import { Text } from "@/components/Text"
import { LIMITED_FONT_SCALE } from "@/theme"

import { formatWeekStart } from "./formatWeekStart"
import { createWeekScale, RatingLine, Y_AXIS_WIDTH } from "./RatingLine"
import { findNearestPoint, type RatingPoint } from "./ratingSeries"

const CHART_HEIGHT = 136
const DRAG_THRESHOLD = 8

interface RatingChartProps {
  points: RatingPoint[]
  selectedPoint: RatingPoint
  onSelect: (point: RatingPoint) => void
}

/** The line and its date labels. A tap, a drag or a screen reader's swipe selects a week. */
export function RatingChart({ points, selectedPoint, onSelect }: RatingChartProps) {
  const { t } = useTranslation()
  const [plotWidth, setPlotWidth] = useState(0)
  const scale = createWeekScale(points, plotWidth)
  const labelledPoints = points.filter((_, index) => index === 0 || index === points.length - 1)

  function selectNearestPoint({ x }: { x: number }) {
    onSelect(findNearestPoint(points, scale.getWeekIndex(x - Y_AXIS_WIDTH)))
  }

  function selectAdjacentPoint({ nativeEvent }: AccessibilityActionEvent) {
    const offset = nativeEvent.actionName === "increment" ? 1 : -1
    onSelect(points[points.indexOf(selectedPoint) + offset] ?? selectedPoint)
  }

  const gesture = Gesture.Race(
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onEnd(selectNearestPoint),
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectNearestPoint),
  )

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={t("progress.ratingTitle")}
        aria-valuetext={t("progress.weekRating", {
          rating: selectedPoint.rating.toFixed(1),
          date: formatWeekStart(selectedPoint.weekStart),
        })}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={selectAdjacentPoint}
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width - Y_AXIS_WIDTH)}
      >
        <View style={styles.plot}>
          {plotWidth > 0 && (
            <RatingLine points={points} selectedPoint={selectedPoint} plotWidth={plotWidth} />
          )}
        </View>
        <View style={[styles.dateLabels, points.length === 1 && styles.singleDateLabel]}>
          {labelledPoints.map(({ weekStart }) => (
            <Text
              key={weekStart}
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {formatWeekStart(weekStart, points[0]?.weekStart)}
            </Text>
          ))}
        </View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT, pointerEvents: "none" },
  dateLabels: { flexDirection: "row", justifyContent: "space-between", marginLeft: Y_AXIS_WIDTH },
  singleDateLabel: { justifyContent: "center" },
})
