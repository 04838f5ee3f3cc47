import { format } from "date-fns/format"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Portrait } from "@/components/Portrait"
import { RowLabels } from "@/components/RowLabels"
import type { SessionOverview } from "@/services/sharing/sessionText"
import { LimitedFontScale, sizes, spacing } from "@/theme"

export function SessionHeading({ session }: { session: SessionOverview }) {
  const { t } = useTranslation()
  return (
    <View accessible style={styles.root}>
      <Portrait url={session.client.portraitUrl} size={sizes.touchTarget} />
      <LimitedFontScale>
        <RowLabels
          title={session.client.name}
          description={`${t("common.simulatedClient")} · ${format(session.startedAt, "d MMM yyyy")}`}
        />
      </LimitedFontScale>
    </View>
  )
}

const styles = StyleSheet.create({
  root: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
})
