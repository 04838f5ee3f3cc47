import type { LucideIcon } from "lucide-react-native"
import { StyleSheet, View } from "react-native"

import { type ColorName, spacing } from "@/theme"

import { Icon } from "./Icon"
import { Text } from "./Text"

interface HintProps {
  icon: LucideIcon
  message: string
  color?: ColorName
}

/** A line of small text with a leading icon. */
export function Hint({ icon, message, color = "textSecondary" }: HintProps) {
  return (
    <View style={styles.root}>
      <Icon icon={icon} color={color} size={18} />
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
