import type { LucideIcon } from "lucide-react-native"
import { ActivityIndicator } from "react-native"

import { type ColorName, createThemedStyles, radius, sizes, spacing, useColors } from "@/theme"

import { InlineIcon } from "./InlineIcon"
import { Text } from "./Text"
import { Touchable, type TouchableProps } from "./Touchable"

const labelColors = {
  primary: "onAccent",
  secondary: "accent",
  tinted: "accent",
  text: "accent",
  destructive: "onError",
} as const satisfies Record<string, ColorName>

/** A button that a banner or an empty state offers. */
export interface ButtonAction {
  label: string
  onPress: () => void
}

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string
  variant?: keyof typeof labelColors
  size?: "regular" | "compact"
  icon?: LucideIcon
  isLoading?: boolean
}

export function Button({
  label,
  variant = "primary",
  size = "regular",
  icon,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles()
  const colors = useColors()
  const labelColor = disabled ? "textSecondary" : labelColors[variant]
  const isCompact = size === "compact"

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.root,
        styles[variant],
        isCompact && styles.compact,
        disabled && variant !== "text" && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} />}
      {!isLoading && icon && (
        <InlineIcon icon={icon} color={labelColor} size={isCompact ? 18 : 20} />
      )}
      <Text
        variant={isCompact ? "small" : "subheading"}
        weight={isCompact ? "semibold" : "bold"}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.accent },
  tinted: { backgroundColor: colors.accentSurface },
  text: {},
  destructive: { backgroundColor: colors.error },
  disabled: { backgroundColor: colors.neutralSurface, borderColor: colors.neutralSurface },
}))
