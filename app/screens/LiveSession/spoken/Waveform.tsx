import { useEffect, useState } from "react"
import { StyleSheet, View } from "react-native"
import { type SharedValue, useReducedMotion } from "react-native-reanimated"
import Svg, { Path } from "react-native-svg"

import { type ColorName, useColors } from "@/theme"

const SAMPLE_INTERVAL_MS = 80
const BAR_WIDTH = 5
const BAR_PITCH = 9

interface WaveformProps {
  level: SharedValue<number>
  /** While false, the bars rest as a row of dots. */
  isActive: boolean
  barCount: number
  height: number
  color: ColorName
  opacity?: number
}

/** The recent history of `level`, newest on the right. */
export function Waveform({ level, isActive, barCount, height, color, opacity }: WaveformProps) {
  const stroke = useColors()[color]
  const isMotionReduced = useReducedMotion()
  const [levels, setLevels] = useState<number[]>([])

  useEffect(() => {
    if (!isActive || isMotionReduced) return
    const interval = setInterval(() => {
      const newestLevel = level.get()
      setLevels((previousLevels) => [newestLevel, ...previousLevels].slice(0, barCount))
    }, SAMPLE_INTERVAL_MS)
    return () => {
      clearInterval(interval)
      setLevels([])
    }
  }, [barCount, isActive, isMotionReduced, level])

  // One path for all bars, so that an update changes one native property and causes no layout.
  const width = barCount * BAR_PITCH
  const bars = Array.from({ length: barCount }, (_, index) => {
    const length = Math.max(0.1, (levels[index] ?? 0) ** 2 * (height - BAR_WIDTH))
    return `M${width - (index + 0.5) * BAR_PITCH} ${(height - length) / 2}v${length}`
  })

  return (
    <View aria-hidden style={[styles.root, { opacity }]}>
      <Svg width={width} height={height}>
        <Path d={bars.join("")} stroke={stroke} strokeWidth={BAR_WIDTH} strokeLinecap="round" />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  root: { alignSelf: "center" },
})
