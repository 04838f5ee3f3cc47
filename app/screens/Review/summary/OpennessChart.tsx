import { useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import Svg, { Circle, Path } from "react-native-svg"

import { Touchable } from "@/components/Touchable"
import type { FeedbackSummary } from "@/queries/feedback"
import { radius, toneColors, useColors } from "@/theme"

import { keyMomentStyles } from "./keyMomentStyles"
import { buildCurvePaths, CHART_HEIGHT, layOutPoints } from "./opennessGeometry"

const POINT_RADIUS = 4
const KEY_MOMENT_RADIUS = 7

interface OpennessChartProps {
  summary: FeedbackSummary
  onSelectTurn: (turnId: string) => void
}

/** Each point's whole column is its touch target. */
export function OpennessChart({ summary, onSelectTurn }: OpennessChartProps) {
  const { t } = useTranslation()
  const colors = useColors()
  const [width, setWidth] = useState(0)
  const { opennessPoints: points, keyMoments } = summary
  const positions = layOutPoints(
    points.map(({ openness }) => openness),
    width,
  )
  const { line, area } = buildCurvePaths(positions)
  const hasRoomForPoints = width / points.length > 3 * POINT_RADIUS
  const outline = { stroke: colors.surface, strokeWidth: 1.5 }

  return (
    <View style={styles.root} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={width} height={CHART_HEIGHT}>
          <Path d={area} fill={colors.accentSurface} />
          <Path d={line} fill="none" stroke={colors.accent} strokeWidth={2} />
          {hasRoomForPoints &&
            positions.map(({ x, y }) => (
              <Circle key={x} cx={x} cy={y} r={POINT_RADIUS} fill={colors.accent} {...outline} />
            ))}
          {keyMoments.map(({ turnNumber, kind }) => (
            <Circle
              key={turnNumber}
              cx={positions[turnNumber - 1]?.x}
              cy={positions[turnNumber - 1]?.y}
              r={KEY_MOMENT_RADIUS}
              fill={colors[toneColors[keyMomentStyles[kind].tone].foreground]}
              {...outline}
            />
          ))}
        </Svg>
      </View>
      {points.map(({ turnId, turnNumber, openness }) => (
        <Touchable
          key={turnId}
          aria-label={t("review.openness.point", {
            number: turnNumber,
            percent: Math.round(openness * 100),
          })}
          style={styles.column}
          onPress={() => onSelectTurn(turnId)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  root: { height: CHART_HEIGHT, flexDirection: "row" },
  column: { flex: 1, borderRadius: radius.sm },
})
