import type { LucideIcon } from "lucide-react-native"
import { StyleSheet, View, type ViewProps } from "react-native"

import { radius, spacing, type Tone, toneColors, useColors } from "@/theme"

import { InlineIcon } from "./InlineIcon"
import { Text } from "./Text"

interface BadgeProps extends ViewProps {
  label: string
  tone?: Tone
  icon?: LucideIcon
}

export function Badge({ label, tone = "neutral", icon, style, ...viewProps }: BadgeProps) {
  const colors = useColors()
  const { foreground, background } = toneColors[tone]
  return (
    <View style={[styles.root, { backgroundColor: colors[background] }, style]} {...viewProps}>
      {icon && <InlineIcon icon={icon} color={foreground} size={14} textVariant="caption" />}
      <Text variant="caption" weight="semibold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  root: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1, fontSize: 13 },
})
