import { useEffect } from "react"
import { StyleSheet, View } from "react-native"
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"

import { type ColorName, radius, useColors } from "@/theme"

const SAMPLE_INTERVAL_MS = 90
const BAR_WIDTH = 5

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
  const backgroundColor = useColors()[color]
  const isMotionReduced = useReducedMotion()
  const history = useSharedValue<number[]>([])

  useEffect(() => {
    if (!isActive || isMotionReduced) return
    const interval = setInterval(() => {
      history.set([level.get(), ...history.get()].slice(0, barCount))
    }, SAMPLE_INTERVAL_MS)
    return () => {
      clearInterval(interval)
      history.set([])
    }
  }, [barCount, history, isActive, isMotionReduced, level])

  return (
    <View aria-hidden style={[styles.root, { height, opacity }]}>
      {Array.from({ length: barCount }, (_, index) => (
        <Bar key={index} {...{ history, index, height, backgroundColor }} />
      ))}
    </View>
  )
}

interface BarProps {
  history: SharedValue<number[]>
  index: number
  height: number
  backgroundColor: string
}

function Bar({ history, index, height, backgroundColor }: BarProps) {
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(Math.max(BAR_WIDTH, (history.get()[index] ?? 0) * height), {
      duration: SAMPLE_INTERVAL_MS,
    }),
  }))
  return <Animated.View style={[styles.bar, { backgroundColor }, heightStyle]} />
}

const styles = StyleSheet.create({
  root: { flexDirection: "row-reverse", alignItems: "center", justifyContent: "center", gap: 4 },
  bar: { width: BAR_WIDTH, borderRadius: radius.full },
})
