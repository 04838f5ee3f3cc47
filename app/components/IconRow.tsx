import type { LucideIcon } from "lucide-react-native"
import { View } from "react-native"

import { createThemedStyles, radius, spacing, useIsTextLarge } from "@/theme"

import { Icon } from "./Icon"
import { RowLabels } from "./RowLabels"

interface IconRowProps {
  icon: LucideIcon
  title: string
  description: string
}

/** A title and a description beside an icon in a tinted circle. Large text hides the icon. */
export function IconRow({ icon, title, description }: IconRowProps) {
  const styles = useStyles()
  const isTextLarge = useIsTextLarge()
  return (
    <View style={styles.root}>
      {!isTextLarge && (
        <View style={styles.iconCircle}>
          <Icon icon={icon} color="accent" />
        </View>
      )}
      <RowLabels title={title} description={description} />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  iconCircle: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.accentSurface,
  },
}))
