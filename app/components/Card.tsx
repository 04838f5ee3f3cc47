import { View, type ViewProps } from "react-native"

import { createThemedStyles, radius, spacing } from "@/theme"

import { Touchable } from "./Touchable"

interface CardProps extends ViewProps {
  onPress?: () => void
}

export function Card({ onPress, style, ...viewProps }: CardProps) {
  const styles = useStyles()
  if (onPress) return <Touchable style={[styles.root, style]} onPress={onPress} {...viewProps} />
  return <View style={[styles.root, style]} {...viewProps} />
}

const useStyles = createThemedStyles((colors) => ({
  root: { padding: spacing.md, borderRadius: radius.md, backgroundColor: colors.surface },
}))
