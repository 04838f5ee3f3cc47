import type { LucideIcon } from "lucide-react-native"
import { View } from "react-native"

import { createThemedStyles, radius, spacing } from "@/theme"

import { Icon } from "./Icon"
import { Text } from "./Text"

interface IconRowProps {
  icon: LucideIcon
  title: string
  description: string
}

/** A title and a description beside an icon in a tinted circle. */
export function IconRow({ icon, title, description }: IconRowProps) {
  const styles = useStyles()
  return (
    <View style={styles.root}>
      <View style={styles.iconCircle}>
        <Icon icon={icon} color="accent" />
      </View>
      <View style={styles.labels}>
        <Text weight="semibold">{title}</Text>
        <Text variant="small" color="textSecondary">
          {description}
        </Text>
      </View>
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
  labels: { flex: 1 },
}))
