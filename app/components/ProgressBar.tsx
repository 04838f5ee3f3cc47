import { StyleSheet, View } from "react-native"

import { type ColorName, radius, useColors } from "@/theme"

interface ProgressBarProps {
  /** The filled fraction. Values outside 0 to 1 are clamped. */
  value: number
  label: string
  height?: number
  color?: ColorName
  trackColor?: ColorName
}

export function ProgressBar({
  value,
  label,
  height = 8,
  color = "accent",
  trackColor = "accentSurface",
}: ProgressBarProps) {
  const colors = useColors()
  const percentage = Math.min(1, Math.max(0, value)) * 100
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View
        style={[styles.bar, { height, width: `${percentage}%`, backgroundColor: colors[color] }]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.full, overflow: "hidden" },
})
