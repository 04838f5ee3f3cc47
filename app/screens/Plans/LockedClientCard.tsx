import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card } from "@/components/Card"
import { Portrait } from "@/components/Portrait"
import { Text } from "@/components/Text"
import type { Client } from "@/services/api/types"
import { createThemedStyles, spacing } from "@/theme"

export function LockedClientCard({ client }: { client: Client }) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Card style={styles.root}>
      <Portrait url={client.portraitUrl} size={48} />
      <View style={styles.labels}>
        <Text weight="semibold">{t("plans.lockedClient.title", { name: client.name })}</Text>
        <Text variant="small" color="textSecondary">
          {t("plans.lockedClient.description")}
        </Text>
      </View>
    </Card>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.accentSurface,
  },
  labels: { flex: 1 },
}))
