import { StyleSheet, useColorScheme } from "react-native"

import { type Colors, darkColors, lightColors } from "./colors"

export function useIsDark(): boolean {
  return useColorScheme() === "dark"
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors
}

/** Builds a style sheet once per palette, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors))
  const darkStyles = StyleSheet.create(buildStyles(darkColors))
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles
  }
}
