import Pencil from "lucide-react-native/icons/pencil"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card } from "@/components/Card"
import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import type { User } from "@/services/api/types"
import { createThemedStyles, radius, sizes, spacing, useIsTextLarge } from "@/theme"

export function ProfileCard({ user, onPress }: { user: User; onPress: () => void }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const isTextLarge = useIsTextLarge()
  const [initial] = Array.from(user.displayName ?? user.email)

  return (
    <Card
      aria-label={[t("settings.profile.edit"), user.displayName, user.email].join(", ")}
      style={styles.root}
      onPress={onPress}
    >
      {!isTextLarge && (
        <View style={styles.avatar}>
          <Text variant="heading" color="onAccent">
            {initial?.toUpperCase()}
          </Text>
        </View>
      )}
      <View style={styles.labels}>
        <Text variant="subheading" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="small" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
      </View>
      <Icon icon={Pencil} color="textSecondary" size={18} />
    </Card>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  avatar: {
    width: sizes.control,
    height: sizes.control,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
  labels: { flex: 1 },
}))
