import type { LucideIcon } from "lucide-react-native"

import { createThemedStyles, radius, sizes, spacing } from "@/theme"

import { InlineIcon } from "./InlineIcon"
import { Text } from "./Text"
import { Touchable, type TouchableProps } from "./Touchable"

interface ChipProps extends Omit<TouchableProps, "children"> {
  label: string
  isSelected?: boolean
  trailingIcon?: LucideIcon
  role?: "button" | "radio" | "checkbox"
}

export function Chip({
  label,
  isSelected = false,
  trailingIcon,
  role = "button",
  style,
  ...touchableProps
}: ChipProps) {
  const styles = useStyles()
  const color = isSelected ? "onAccent" : "textSecondary"
  const selectionProp = role === "button" ? "aria-selected" : "aria-checked"
  return (
    <Touchable
      role={role}
      aria-label={label}
      style={[styles.root, isSelected && styles.selected, style]}
      {...{ [selectionProp]: isSelected }}
      {...touchableProps}
    >
      <Text weight="medium" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <InlineIcon icon={trailingIcon} color={color} size={18} />}
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}))
