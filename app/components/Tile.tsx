import type { PropsWithChildren } from "react"
import { StyleSheet, View, type ViewProps } from "react-native"

import { spacing, useFontScale } from "@/theme"

import { Card } from "./Card"

const MIN_TILE_WIDTH = 88

/** Tiles of equal width, which wrap as text grows. */
export function TileRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>
}

/** A small card that holds one figure and its label. */
export function Tile(viewProps: Omit<ViewProps, "style">) {
  const flexBasis = MIN_TILE_WIDTH * useFontScale()
  return <Card accessible style={[styles.tile, { flexBasis }]} {...viewProps} />
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  tile: { flexGrow: 1, padding: spacing.sm, paddingRight: spacing.xxs },
})
