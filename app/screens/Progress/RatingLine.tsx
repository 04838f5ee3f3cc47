import { CurveType, LineChart, type lineDataItem } from "react-native-gifted-charts"

import { typography, useColors } from "@/theme"

import { MAX_RATING, MIN_RATING, type RatingPoint, splitAtGaps } from "./ratingSeries"

export const Y_AXIS_WIDTH = 20
const PLOT_HEIGHT = 116
const PLOT_INSET = 8
/** With less room for each week, only the selected point and isolated points have markers. */
const MIN_MARKED_WEEK_WIDTH = 14

/** Maps week indexes to horizontal positions in the plot, and back. A single week is centred. */
export function createWeekScale(points: RatingPoint[], plotWidth: number) {
  const weekIndexes = points.map((point) => point.weekIndex)
  const [firstIndex, lastIndex] = [Math.min(...weekIndexes), Math.max(...weekIndexes)]
  const middleIndex = (firstIndex + lastIndex) / 2
  const weekWidth = (plotWidth - 2 * PLOT_INSET) / Math.max(1, lastIndex - firstIndex)
  return {
    weekWidth,
    getX: (weekIndex: number) => plotWidth / 2 + (weekIndex - middleIndex) * weekWidth,
    getWeekIndex: (x: number) => middleIndex + (x - plotWidth / 2) / weekWidth,
  }
}

interface RatingLineProps {
  points: RatingPoint[]
  selectedPoint: RatingPoint
  plotWidth: number
}

export function RatingLine({ points, selectedPoint, plotWidth }: RatingLineProps) {
  const colors = useColors()
  const { weekWidth, getX } = createWeekScale(points, plotWidth)
  const isDense = weekWidth < MIN_MARKED_WEEK_WIDTH
  const markerRadius = isDense ? 1.5 : 3.5

  // One data set for each segment, because the library would interpolate across a gap.
  const segments = splitAtGaps(points).map((segment) =>
    segment.map((point): lineDataItem => ({
      x: getX(point.weekIndex),
      value: point.rating - MIN_RATING,
      dataPointRadius: point === selectedPoint ? 6 : markerRadius,
      hideDataPoint: isDense && segment.length > 1 && point !== selectedPoint,
    })),
  )
  const area = {
    data: buildAreaOutline(segments, plotWidth),
    areaChart: true,
    color: "transparent",
    hideDataPoints: true,
  }
  const lines = segments.map((data) => ({
    data,
    color: colors.accent,
    dataPointsColor: colors.accent,
  }))

  return (
    <LineChart
      dataSet={[area, ...lines]}
      width={plotWidth}
      height={PLOT_HEIGHT}
      xOffset={0}
      xScale={1}
      initialSpacing={0}
      endSpacing={0}
      spacing={plotWidth / (area.data.length - 1)}
      maxValue={MAX_RATING - MIN_RATING}
      noOfSections={2}
      yAxisLabelTexts={["1", "3", "5"]}
      yAxisLabelWidth={Y_AXIS_WIDTH}
      yAxisTextStyle={{ ...typography.caption, color: colors.textSecondary }}
      yAxisThickness={0}
      allowFontScaling={false}
      // The library would label each point with its `x`.
      xAxisLabelTextStyle={{ display: "none" }}
      xAxisColor={colors.border}
      rulesColor={colors.border}
      thickness={isDense ? 2 : 2.5}
      startFillColor={colors.accent}
      endFillColor={colors.accent}
      startOpacity={0.16}
      endOpacity={0.05}
      curved
      // The default cubic curve overshoots, which would show ratings that were never given.
      curveType={CurveType.QUADRATIC}
      disableScroll
    />
  )
}

/** The library fills from edge to edge, so the outline follows the axis through each gap. */
function buildAreaOutline(segments: lineDataItem[][], plotWidth: number): lineDataItem[] {
  const outline = segments.flatMap((segment) => [
    { x: segment.at(0)?.x, value: 0 },
    ...segment,
    { x: segment.at(-1)?.x, value: 0 },
  ])
  return [{ x: 0, value: 0 }, ...outline, { x: plotWidth, value: 0 }]
}
