import { StatusBar } from "expo-status-bar"
import { StyleSheet } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg"

import { darkColors, spacing } from "@/theme"

/** Keeps a light status bar legible over any room. */
export function StatusBarScrim() {
  const height = useSafeAreaInsets().top + spacing.xl
  return (
    <>
      <StatusBar style="light" />
      <Svg width="100%" height={height} style={styles.root}>
        <Defs>
          <LinearGradient id="statusBarScrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={darkColors.background} stopOpacity={0.65} />
            <Stop offset={1} stopColor={darkColors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
      </Svg>
    </>
  )
}

const styles = StyleSheet.create({
  root: { position: "absolute", top: 0 },
})
