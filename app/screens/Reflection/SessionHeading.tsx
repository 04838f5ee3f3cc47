import { format } from "date-fns/format"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Portrait } from "@/components/Portrait"
import { Text } from "@/components/Text"
import type { SessionOverview } from "@/services/sharing/sessionText"
import { sizes, spacing } from "@/theme"

export function SessionHeading({ session }: { session: SessionOverview }) {
  const { t } = useTranslation()
  return (
    <View accessible style={styles.root}>
      <Portrait url={session.client.portraitUrl} size={sizes.touchTarget} />
      <View style={styles.labels}>
        <Text weight="semibold">{session.client.name}</Text>
        <Text variant="small" color="textSecondary">
          {t("common.simulatedClient")} · {format(session.startedAt, "d MMM yyyy")}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  root: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  labels: { flex: 1 },
})
