import { Image } from "expo-image"
import { StyleSheet, useWindowDimensions, View } from "react-native"

import { radius, spacing } from "@/theme"

import danielPortrait from "../../../assets/welcome/daniel.webp"
import margaretPortrait from "../../../assets/welcome/margaret.webp"
import priyaPortrait from "../../../assets/welcome/priya.webp"

/** With less height, in points of unscaled text, the portraits would push the notice out of view. */
const MIN_WINDOW_HEIGHT = 700

/** These portraits are bundled, so the first screen is complete without a connection. */
export function WelcomePortraits() {
  const { height, fontScale } = useWindowDimensions()
  if (height / fontScale < MIN_WINDOW_HEIGHT) return null
  return (
    <View aria-hidden style={styles.root}>
      <Image source={danielPortrait} style={styles.portrait} />
      <Image source={priyaPortrait} style={[styles.portrait, styles.large]} />
      <Image source={margaretPortrait} style={styles.portrait} />
    </View>
  )
}

const styles = StyleSheet.create({
  root: { flexDirection: "row", alignItems: "center", gap: 10, marginVertical: spacing.xxs },
  portrait: { flex: 1, aspectRatio: 1, borderRadius: radius.lg },
  large: { flex: 1.45 },
})
