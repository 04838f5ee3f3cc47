import { useEffect } from "react"
import type { DimensionValue, StyleProp, ViewStyle } from "react-native"
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated"

import { radius, useColors } from "@/theme"

interface SkeletonProps {
  width?: DimensionValue
  height: DimensionValue
  borderRadius?: number
  style?: StyleProp<ViewStyle>
}

/** A pulsing block in the position of content that is loading. */
export function Skeleton({ width, height, borderRadius = radius.sm, style }: SkeletonProps) {
  const colors = useColors()
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 900 }), -1, true)), [opacity])

  return (
    <Animated.View
      style={[
        { width, height, borderRadius, backgroundColor: colors.neutralSurface },
        style,
        pulseStyle,
      ]}
    />
  )
}
