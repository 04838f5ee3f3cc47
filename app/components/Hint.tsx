import type { LucideIcon } from "lucide-react-native"
import { StyleSheet, View } from "react-native"

import { type ColorName, spacing } from "@/theme"

import { InlineIcon } from "./InlineIcon"
import { Text } from "./Text"

interface HintProps {
  icon: LucideIcon
  message: string
  color?: ColorName
  iconColor?: ColorName
}

/** A line of small text with a leading icon. */
export function Hint({ icon, message, color = "textSecondary", iconColor = color }: HintProps) {
  return (
    <View style={styles.root}>
      <InlineIcon icon={icon} color={iconColor} size={18} />
      <Text variant="small" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  root: { flexDirection: "row", gap: spacing.xs },
  message: { flexShrink: 1 },
})
