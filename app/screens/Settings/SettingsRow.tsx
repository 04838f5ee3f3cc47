import type { LucideIcon } from "lucide-react-native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import ExternalLink from "lucide-react-native/icons/external-link"
import type { ReactNode } from "react"
import { StyleSheet } from "react-native"

import { Icon } from "@/components/Icon"
import { RowLabels } from "@/components/RowLabels"
import { Touchable, type TouchableProps } from "@/components/Touchable"
import { sizes, spacing } from "@/theme"

const ICON_SIZE = 22
export const ROW_LABEL_INSET = spacing.md + ICON_SIZE + spacing.sm

interface SettingsRowProps extends Omit<TouchableProps, "children" | "style"> {
  icon: LucideIcon
  label: string
  description?: string
  /** Replaces the chevron, or the arrow of a link. */
  accessory?: ReactNode
  isDestructive?: boolean
}

export function SettingsRow({
  icon,
  label,
  description,
  accessory,
  isDestructive = false,
  ...touchableProps
}: SettingsRowProps) {
  const trailingIcon = touchableProps.role === "link" ? ExternalLink : ChevronRight
  return (
    <Touchable style={styles.root} {...touchableProps}>
      <Icon icon={icon} color={isDestructive ? "error" : "accent"} size={ICON_SIZE} />
      <RowLabels
        title={label}
        description={description}
        titleColor={isDestructive ? "error" : "text"}
        titleWeight="medium"
      />
      {accessory ?? <Icon icon={trailingIcon} color="textSecondary" size={18} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  root: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
})
